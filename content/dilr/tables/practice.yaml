- id: tables-practice-s1
  passage: |
    A bakery has five outlets in Chennai. The table shows, for one day, the loaves each outlet baked and sold, the selling price of a loaf and the cost of baking a loaf. Unsold loaves earn nothing unless a question says otherwise.

    | Outlet | Baked | Sold | Price (₹) | Cost (₹) |
    | --- | --- | --- | --- | --- |
    | Adyar | 400 | 360 | 40 | 25 |
    | Porur | 500 | 425 | 36 | 20 |
    | Egmore | 300 | 285 | 50 | 32 |
    | Guindy | 250 | 200 | 60 | 36 |
    | Mylapore | 550 | 484 | 30 | 18 |
  questions:
    - id: tables-practice-s1-1
      difficulty: 1
      stem: |
        Which outlet left the highest percentage of its loaves unsold?
      options: ['Guindy', 'Adyar', 'Mylapore', 'Porur']
      answer: A
      explanation: |
        Divide the unsold loaves by the loaves baked: Adyar 10%, Porur 15%, Egmore 5%, Guindy 20% and Mylapore 12%. Guindy is the highest. Porur left the most loaves unsold (75), but out of twice as many baked.
    - id: tables-practice-s1-2
      difficulty: 1
      stem: |
        What percentage of all the loaves baked that day remained unsold?
      options: ['12.3%', '12.4%', '13.2%', '14.0%']
      answer: A
      explanation: |
        The unsold loaves number 40 + 75 + 15 + 50 + 66 = 246, out of 2,000 baked, which is 12.3%. The figure 12.4% is the simple average of the five outlets' percentages, which ignores their different sizes.
    - id: tables-practice-s1-3
      difficulty: 1
      stem: |
        Which outlet earned the highest revenue?
      options: ['Adyar', 'Mylapore', 'Porur', 'Egmore']
      answer: C
      explanation: |
        Revenue is loaves sold × price: Adyar ₹14,400, Porur ₹15,300, Egmore ₹14,250, Guindy ₹12,000 and Mylapore ₹14,520. Porur leads. Mylapore sold the most loaves, but at the lowest price.
    - id: tables-practice-s1-4
      difficulty: 2
      stem: |
        How many outlets made a profit of more than ₹4,500 that day?
      options: ['2', '3', '4', '5']
      answer: B
      explanation: |
        Profit is the revenue from the loaves sold less the cost of all the loaves baked. That gives Adyar ₹4,400, Porur ₹5,300, Egmore ₹4,650, Guindy ₹3,000 and Mylapore ₹4,620, so three outlets qualify. Multiplying the margin per loaf by the loaves sold forgets the cost of the unsold ones and lets all five through.
    - id: tables-practice-s1-5
      difficulty: 2
      stem: |
        Suppose Guindy had cleared all its unsold loaves at one reduced price. At what price per loaf would its profit for the day have been exactly 50% of its total cost?
      options: ['₹54', '₹36', '₹30', '₹24']
      answer: C
      explanation: |
        Guindy's cost is 250 × 36 = ₹9,000, so it needs a revenue of ₹13,500. It already has 200 × 60 = ₹12,000, and the other ₹1,500 must come from 50 loaves, at ₹30 each. ₹54 is the average price needed over all 250 loaves, not the price of the leftovers.
- id: tables-practice-s2
  passage: |
    A scholarship test, marked in whole numbers from 0 to 100, was held at four centres. The table shows how many candidates took it at each centre and how many of them scored at least 20, at least 40, at least 60 and at least 80. A candidate passes with 40 or more.

    | Centre | Took | 20+ | 40+ | 60+ | 80+ |
    | --- | --- | --- | --- | --- | --- |
    | Agra | 200 | 170 | 120 | 50 | 10 |
    | Bhopal | 250 | 230 | 140 | 80 | 30 |
    | Cuttack | 150 | 120 | 100 | 70 | 15 |
    | Dhanbad | 300 | 240 | 130 | 60 | 25 |
  questions:
    - id: tables-practice-s2-1
      difficulty: 1
      stem: |
        How many candidates in all scored from 40 to 59?
      options: ['180', '230', '270', '490']
      answer: B
      explanation: |
        The columns are cumulative, so subtract one from the next. In all, 490 scored at least 40 and 260 scored at least 60, which leaves 230 in the band. Stopping at 490 includes everyone who scored 60 or more.
    - id: tables-practice-s2-2
      difficulty: 2
      stem: |
        At which centre did the highest fraction of those who passed score 80 or more?
      options: ['Cuttack', 'Dhanbad', 'Agra', 'Bhopal']
      answer: D
      explanation: |
        The base is the 40+ column. The fractions are Agra 10/120 (8.3%), Bhopal 30/140 (21.4%), Cuttack 15/100 (15%) and Dhanbad 25/130 (19.2%), so Bhopal is the highest. Dhanbad leads only if the 60+ column is wrongly used as the base.
    - id: tables-practice-s2-3
      difficulty: 2
      stem: |
        At how many centres was the median score at least 40 but less than 60?
      options: ['3', '1', '2', '4']
      answer: A
      explanation: |
        The median is in this band when more than half of the candidates reached 40 and fewer than half reached 60. Half of the candidates is 100 at Agra, 125 at Bhopal and 75 at Cuttack, and each of these lies between that centre's 60+ and 40+ counts. At Dhanbad only 130 of 300 reached 40, so the answer is 3. Counting only the centres where 40 to 59 is the most crowded band finds the mode, not the median.
    - id: tables-practice-s2-4
      difficulty: 2
      stem: |
        What is the lowest possible average score of the candidates at Agra?
      options: ['45', '41', '40', '35']
      answer: D
      explanation: |
        Give each candidate the lowest score in his or her band: 30 get 0, 50 get 20, 70 get 40, 40 get 60 and 10 get 80. The total is 7,000 and the average is 35. As a shortcut, each threshold crossed is worth 20 marks, so the total is 20 × (170 + 120 + 50 + 10). An average of 45 comes from using the middle of each band, which is an estimate and not the minimum.
    - id: tables-practice-s2-5
      difficulty: 2
      stem: |
        Meera scored 65 at Cuttack, and nobody else at any centre scored exactly 65. If the candidates of all four centres are ranked together, with the highest score first, what is the difference between her worst and her best possible rank?
      options: ['259', '180', '179', '54']
      answer: C
      explanation: |
        The 80 candidates with 80 or more are surely ahead of her, so her best rank is 81. At worst she is the last of the 260 who scored 60 or more, at rank 260. The difference is 179. The band from 60 to 79 holds 180 people, but Meera is one of them.
- id: tables-practice-s3
  passage: |
    A bus starts empty at A and runs through B, C and D to E. The stretch between two consecutive stops is called a leg. Every passenger travels at least one leg and pays ₹20 for the first leg and ₹10 for each further leg. A passenger who travels from one stop to another boards at the first and gets off at the second. The table is the conductor's record of one trip.

    | Stop | Boarded | Got off |
    | --- | --- | --- |
    | A | 40 | 0 |
    | B | 25 | 10 |
    | C | 20 | 25 |
    | D | 15 | 20 |
    | E | 0 | 45 |

    1. Of those who boarded at A, as many got off at C as at E.
    2. Exactly 12 passengers travelled from B to C.
    3. Three times as many travelled from C to D as from B to D.
  questions:
    - id: tables-practice-s3-1
      difficulty: 1
      stem: |
        On which leg did the bus carry the most passengers?
      options: ['D to E', 'C to D', 'B to C', 'A to B']
      answer: C
      explanation: |
        Keep a running total of those who boarded less those who got off. The four legs carry 40, 55, 50 and 45 passengers, so B to C is the fullest. The most people boarded at A, but the load kept growing at B.
    - id: tables-practice-s3-2
      difficulty: 2
      stem: |
        How many passengers travelled from A to D?
      options: ['9', '4', '13', '14']
      answer: B
      explanation: |
        The 10 who got off at B all came from A. Of the 25 who got off at C, 12 came from B, so 13 came from A, and hence 13 also went from A to E. That leaves 40 − 10 − 13 − 13 = 4 for A to D. Forgetting those who left at B gives 14.
    - id: tables-practice-s3-3
      difficulty: 2
      stem: |
        How many passengers travelled exactly two legs?
      options: ['29', '25', '21', '17']
      answer: B
      explanation: |
        A to C is 25 − 12 = 13, so A to E is 13 and A to D is 40 − 10 − 26 = 4. The other 16 who got off at D split 1 : 3, with 4 from B and 12 from C, which leaves 8 for C to E. The two-leg trips are A to C, B to D and C to E: 13 + 4 + 8 = 25. Missing the trip from C to E gives 17.
    - id: tables-practice-s3-4
      difficulty: 2
      stem: |
        What was the total fare collected on the trip?
      options: ['₹1,900', '₹3,800', '₹3,900', '₹2,900']
      answer: D
      explanation: |
        A fare is ₹10 for boarding plus ₹10 for every leg, so the individual trips are not needed. There were 100 passengers, and the loads on the four legs add up to 40 + 55 + 50 + 45 = 190. The total is 1,000 + 1,900 = ₹2,900. Charging ₹20 for boarding and ₹10 for every leg counts the first leg twice and gives ₹3,900.
    - id: tables-practice-s3-5
      difficulty: 3
      stem: |
        Suppose the bus could carry at most 42 passengers, and the conductor could choose whom to refuse. A refused passenger does not travel at all. What is the least amount of fare that would have been lost?
      options: ['₹370', '₹380', '₹390', '₹520']
      answer: B
      explanation: |
        The legs B to C, C to D and D to E carry 55, 50 and 45, so they must shed 13, 8 and 3 passengers. A fare is ₹10 a person plus ₹10 a leg, so the loss is at least 130 + 240 = ₹370, reached only by refusing 5 from B to C, 5 from B to D and 3 from B to E. But only 4 travel from B to D: A to C and A to E are 13 each, A to D is 4, and the other 16 who got off at D split 4 from B and 12 from C. Refusing 5 from B to C, 4 from B to D and 4 from B to E works and loses 100 + 120 + 160 = ₹380.
- id: tables-practice-s4
  passage: |
    Four insurance agents each sold life, health and motor policies last month. The twelve counts, one for each agent and type of policy, were the numbers 1 to 12, each occurring exactly once. An agent earns a commission of ₹500 on a life policy, ₹300 on a health policy and ₹200 on a motor policy. Only these totals are on record.

    | Agent | Policies | Commission (₹) |
    | --- | --- | --- |
    | Asha | 20 | 5,700 |
    | Bilal | 31 | 10,700 |
    | Charu | 10 | 3,300 |
    | Dev | 17 | 5,500 |
  questions:
    - id: tables-practice-s4-1
      difficulty: 2
      premium: true
      stem: |
        What is the total number of life and motor policies that Bilal sold?
      options: ['19', '20', '21', '22']
      answer: D
      explanation: |
        Take ₹200 off every policy: in hundreds, 3 × life + health is 45 for Bilal and 21 for Dev. As (life, health, motor), Bilal is (12, 9, 10) or (11, 12, 8), and Dev is (6, 3, 8) or (3, 12, 2). Bilal uses 12 either way, so Dev is (6, 3, 8), which takes the 8 and makes Bilal (12, 9, 10). The total is 22; 19 comes from the case that clashes with Dev.
    - id: tables-practice-s4-2
      difficulty: 3
      premium: true
      stem: |
        For how many of the twelve counts can the exact value be determined?
      options: ['3', '9', '12', '6']
      answer: D
      explanation: |
        In hundreds, 3 × life + health is 17 for Asha, 45 for Bilal, 13 for Charu and 21 for Dev. As (life, health, motor), Bilal is (12, 9, 10) or (11, 12, 8) and Dev is (6, 3, 8) or (3, 12, 2), and only the first of each can go together. The remaining numbers fit in two ways: Asha (2, 11, 7) with Charu (4, 1, 5), or Asha (4, 5, 11) with Charu (2, 7, 1). All six of their counts change between the two, so only 6 are fixed. Stopping at the first arrangement that works suggests 12.
    - id: tables-practice-s4-3
      difficulty: 3
      premium: true
      stem: |
        How many health policies did the four agents sell in all?
      options: ['24', '30', 'It cannot be determined', '18']
      answer: A
      explanation: |
        In hundreds, 3 × life + health is 17 for Asha, 45 for Bilal, 13 for Charu and 21 for Dev. With no number repeated, the (life, health, motor) counts must be (12, 9, 10) for Bilal and (6, 3, 8) for Dev. Asha and Charu are then (2, 11, 7) and (4, 1, 5), or (4, 5, 11) and (2, 7, 1). Their health policies add up to 12 in both cases, so the total is 9 + 3 + 12 = 24 even though the table cannot be completed.
    - id: tables-practice-s4-4
      difficulty: 3
      premium: true
      stem: |
        Which of these additional facts would be enough to determine all twelve counts?
      options:
        - 'Asha sold more health policies than Dev.'
        - 'Charu sold fewer life policies than Dev.'
        - 'Asha sold more life policies than Charu.'
        - 'Asha sold more motor policies than Charu.'
      answer: C
      explanation: |
        In hundreds, 3 × life + health is 17, 45, 13 and 21 for the four agents, which fixes Bilal's (life, health, motor) at (12, 9, 10) and Dev's at (6, 3, 8). Asha and Charu are (2, 11, 7) and (4, 1, 5), or (4, 5, 11) and (2, 7, 1). A useful fact must hold in just one case, and Asha outsells Charu in life policies only in the second. The other three facts, including the comparison of motor policies (7 against 5, or 11 against 1), hold in both cases.
    - id: tables-practice-s4-5
      difficulty: 3
      premium: true
      stem: |
        For each type of policy, the agent who sold the most gets a bonus of ₹100 for every policy of that type by which he or she beat the runner-up. What is the largest total bonus that the company may have to pay?
      options: ['₹1,000', '₹900', '₹1,100', '₹1,200']
      answer: A
      explanation: |
        In hundreds, 3 × life + health is 17, 45, 13 and 21 for the four agents, which fixes Bilal's (life, health, motor) at (12, 9, 10) and Dev's at (6, 3, 8). If Asha and Charu are (2, 11, 7) and (4, 1, 5), the winning margins are 12 − 6, 11 − 9 and 10 − 8, a total of 10. If they are (4, 5, 11) and (2, 7, 1), the margins are 12 − 6, 9 − 7 and 11 − 10, a total of 9. The largest bonus is ₹1,000, and ₹900 comes from finding only the second case.
