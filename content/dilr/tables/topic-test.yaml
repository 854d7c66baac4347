- id: tables-topic-test-s1
  passage: |
    A taxi firm in Jaipur offers four plans. The base charge covers the free kilometres and the free hours. Every kilometre and every hour beyond these is charged at the rates shown, and both extras apply if both limits are crossed.

    | Plan | Base (₹) | Free km | ₹ per km | Free hours | ₹ per hour |
    | --- | --- | --- | --- | --- | --- |
    | Mini | 900 | 40 | 14 | 4 | 120 |
    | Day | 1,600 | 80 | 12 | 8 | 100 |
    | Long | 2,400 | 150 | 10 | 10 | 80 |
    | Flexi | 0 | 0 | 18 | 0 | 60 |
  questions:
    - id: tables-topic-test-s1-1
      difficulty: 1
      stem: |
        What does a trip of 60 km lasting 5 hours cost on the Mini plan?
      options: ['₹1,020', '₹1,180', '₹1,300', '₹1,860']
      answer: C
      explanation: |
        The trip is 20 km and 1 hour over the limits, so it costs 900 + 20 × 14 + 120 = ₹1,300. Leaving out the extra hour gives ₹1,180.
    - id: tables-topic-test-s1-2
      difficulty: 2
      stem: |
        Which plan is the cheapest for a trip of 120 km lasting 9 hours?
      options: ['Day', 'Flexi', 'Mini', 'Long']
      answer: A
      explanation: |
        Mini costs 900 + 1,120 + 600 = ₹2,620, Day 1,600 + 480 + 100 = ₹2,180, Long ₹2,400 and Flexi 2,160 + 540 = ₹2,700. Day is the cheapest. Long has no extras on this trip, but its base charge alone is higher than Day's whole bill.
    - id: tables-topic-test-s1-3
      difficulty: 2
      stem: |
        For a trip lasting 10 hours, at what distance do the Day and Long plans cost the same?
      options: ['50 km', '147 km', '150 km', '130 km']
      answer: D
      explanation: |
        For 10 hours, Day costs ₹1,800 up to 80 km, while Long costs ₹2,400 up to 150 km. The gap of ₹600 closes after 600 ÷ 12 = 50 extra kilometres, at 130 km, and Day is dearer from then on. Ignoring Day's two extra hours gives about 147 km.
    - id: tables-topic-test-s1-4
      difficulty: 2
      stem: |
        Farah needs a taxi for 12 hours and can spend ₹3,000 on a single plan. What is the greatest whole number of kilometres she can travel?
      options: ['194', '126', '163', '210']
      answer: A
      explanation: |
        Pay for the time first and spend the rest on distance. Long costs ₹2,560 for 12 hours, and the remaining ₹440 adds 44 km to the free 150, making 194 km. Day allows only 163 km, Flexi 126 km and Mini 121 km. Forgetting Long's two extra hours gives 210.
    - id: tables-topic-test-s1-5
      difficulty: 2
      stem: |
        For a trip lasting 4 hours, what is the greatest whole number of kilometres for which Flexi is cheaper than every other plan?
      options: ['49', '40', '36', '25']
      answer: C
      explanation: |
        Flexi costs ₹240 plus ₹18 a kilometre, and Mini costs a flat ₹900 up to 40 km. Flexi costs ₹888 at 36 km and ₹906 at 37 km, and it never catches up again because its rate is the highest. So the answer is 36. Leaving out Flexi's hourly charge and comparing with ₹900 gives 49.
- id: tables-topic-test-s2
  passage: |
    A firm has 400 employees in four departments, and 47% of them are women; the rest are men. The table gives each department's staff strength, its percentage of women, and the average age in years of its men, its women and all its staff. A question mark stands for a missing entry.

    | Dept | Staff | Women (%) | Age: men | Age: women | Age: all |
    | --- | --- | --- | --- | --- | --- |
    | Sales | 80 | 25 | 34 | 30 | ? |
    | Tech | 120 | ? | 32 | 27 | 30 |
    | Accounts | ? | 60 | 45 | ? | 39 |
    | Support | 150 | ? | ? | 26 | 28 |
  questions:
    - id: tables-topic-test-s2-1
      difficulty: 1
      stem: |
        What is the average age of all the staff in Sales?
      options: ['33.5 years', '33 years', '32 years', '31 years']
      answer: B
      explanation: |
        Women are a quarter of Sales, so the average lies a quarter of the way from 34 down to 30, at 33 years. The simple average, 32 years, would need equal numbers of men and women.
    - id: tables-topic-test-s2-2
      difficulty: 2
      stem: |
        How many women work in Tech?
      options: ['40', '48', '60', '72']
      answer: B
      explanation: |
        The overall average of 30 is 2 below the men's and 3 above the women's, so men and women are in the ratio 3 : 2. Women are two-fifths of 120, or 48. Reversing the ratio gives 72, which is the number of men.
    - id: tables-topic-test-s2-3
      difficulty: 2
      stem: |
        What is the average age of the women in Accounts?
      options: ['35 years', '30 years', '33 years', '36 years']
      answer: A
      explanation: |
        Men and women are in the ratio 2 : 3. The men are 6 years above the average of 39, so the women must be 6 × 2 ÷ 3 = 4 years below it, at 35. Treating the two groups as equal in size gives 33 years.
    - id: tables-topic-test-s2-4
      difficulty: 2
      stem: |
        What is the average age of the men in Support?
      options: ['29 years', '30 years', '32 years', '31 years']
      answer: D
      explanation: |
        The firm has 188 women: 20 in Sales, 48 in Tech (its averages give men : women = 3 : 2) and 30 among the 50 in Accounts. So Support has 90 women and 60 men. The men's ages total 150 × 28 − 90 × 26 = 1,860, an average of 31 years. Assuming equal numbers of men and women gives 30 years.
    - id: tables-topic-test-s2-5
      difficulty: 3
      stem: |
        Some men, whose average age is 45 years, are to move from Accounts to Tech. What is the least number who must move for the average ages of these two departments to differ by less than 5 years?
      options: ['14', '15', '16', '20']
      answer: B
      explanation: |
        Accounts has 50 people, and moving $k$ men makes its average $39-\frac{6k}{50-k}$ and Tech's $30+\frac{15k}{120+k}$. The gap of 9 years must shrink by more than 4. With 14 men it shrinks by 2.33 + 1.57 = 3.90, which just falls short, and with 15 by 2.57 + 1.67 = 4.24. So 15 must move. Allowing only for the fall in Accounts, the gap reaches 5 years at 20 men.
