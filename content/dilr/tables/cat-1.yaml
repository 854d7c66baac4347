- id: tables-cat-1-s1
  passage: |
    A florist opened on Monday with no stock and bought roses every morning. A rose sells for ₹20 on the day it is bought (fresh) and for ₹12 on the next day (day-old). Every rose not sold fresh is offered the next day, and if still unsold is discarded that night. On each day, she sold more fresh roses than day-old ones.

    The table is her record. A question mark stands for a missing entry.

    | Day | Bought | Sold | Discarded | Revenue (₹) |
    | --- | --- | --- | --- | --- |
    | Mon | 50 | ? | 0 | ? |
    | Tue | 60 | 50 | 4 | 936 |
    | Wed | ? | ? | 5 | 856 |
    | Thu | 70 | ? | 3 | 1,004 |
    | Fri | 40 | ? | 5 | 908 |
  questions:
    - id: tables-cat-1-s1-1
      difficulty: 2
      stem: |
        How many roses did she sell on Monday?
      options: ['38', '34', '42', '46']
      answer: A
      explanation: |
        Had Tuesday's 50 roses all been fresh they would have fetched ₹1,000, and each day-old rose lowers that by ₹8. The shortfall of ₹64 means that 8 were day-old. With the 4 discarded on Tuesday, 12 of Monday's roses were carried over, so she sold 38 on Monday. Forgetting the discarded roses gives 42.
    - id: tables-cat-1-s1-2
      difficulty: 2
      stem: |
        How many roses did she sell on Wednesday?
      options: ['35', '48', '50', '53']
      answer: B
      explanation: |
        Tuesday's 50 roses for ₹936 must be 42 fresh and 8 day-old, so 18 of its 60 were carried over. On Wednesday 5 of these were discarded and 13 were sold for ₹156. The other ₹700 came from 35 fresh roses, which makes 48 in all. Counting all 18 carried-over roses as sold along with these 35 gives 53.
    - id: tables-cat-1-s1-3
      difficulty: 3
      stem: |
        How many roses did she buy on Wednesday?
      options: ['40', '42', '70', '45']
      answer: D
      explanation: |
        Tuesday's sales were 42 fresh and 8 day-old, so on Wednesday she sold 18 − 5 = 13 day-old roses and hence 35 fresh ones. If she sold $f$ fresh and $d$ day-old roses on Thursday, then $5f+3d=251$ with $f>d$, so $f$ is 49, 46, 43, 40, 37 or 34. Friday's day-old sales are $65-f$, and what they leave of ₹908 is a multiple of ₹20 only for $f=46$, which gives $d=7$. So Wednesday's purchase was 35 + 7 + 3 = 45. The value 70 comes from $f=31$, $d=32$, which breaks the rule that fresh sales are higher.
    - id: tables-cat-1-s1-4
      difficulty: 3
      stem: |
        How many roses did she have left to offer as day-old on Saturday?
      options: ['15', '11', '6', '1']
      answer: C
      explanation: |
        Thursday's ₹1,004, with more fresh roses than day-old, allows 49, 46, 43, 40, 37 or 34 fresh roses. After 5 are discarded, Friday's day-old sales would be 16, 19, 22, 25, 28 or 31, and only 19 leaves a multiple of ₹20 out of ₹908. Friday's fresh sales were (908 − 228) ÷ 20 = 34, which leaves 6 of the 40. Subtracting the 5 discarded roses again gives 1, but those were Thursday's.
    - id: tables-cat-1-s1-5
      difficulty: 3
      stem: |
        Of the purchases made from Monday to Thursday, which day's had the lowest percentage of its roses eventually discarded?
      options: ['Tuesday', 'Thursday', 'Wednesday', 'Monday']
      answer: C
      explanation: |
        A day's discards come from the previous day's purchase, so the rates are Monday 4/50 (8%), Tuesday 5/60 (8.3%), Thursday 5/70 (7.1%) and, for Wednesday, 3 out of its purchase. Tuesday leaves 18 roses, so Wednesday's sales are 13 day-old and 35 fresh. The revenues of Thursday and Friday agree only if Thursday's sales are 46 fresh and 7 day-old, so Wednesday's purchase is 35 + 7 + 3 = 45. Its rate of 6.7% is the lowest. Dividing the discards by the same day's purchase wrongly points to Monday.
