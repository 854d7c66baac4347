- id: venn-live-s1
  passage: |
    An office asked its 200 employees whether they own a car and whether they own a bike. Some own both. The table shows the replies.

    | Group | Total | Car | Bike | Neither |
    | --- | --- | --- | --- | --- |
    | Men | 120 | 50 | 80 | 15 |
    | Women | 80 | 36 | 30 | 24 |
  questions:
    - id: venn-live-s1-1
      difficulty: 1
      stem: |
        How many employees own both a car and a bike?
      options: ['10', '25', '39', '35']
      answer: D
      explanation: |
        In all, 200 − 39 = 161 employees own a vehicle. The 86 car owners and 110 bike owners add up to 196, so 35 own both. The figure 25 covers only the men.
    - id: venn-live-s1-2
      difficulty: 2
      stem: |
        Among those who own a bike but no car, what is the ratio of men to women?
      options: ['8 : 3', '5 : 2', '25 : 26', '11 : 4']
      answer: D
      explanation: |
        Take the car owners away from those who own something. That leaves 105 − 50 = 55 men and 56 − 36 = 20 women, a ratio of 11 : 4. The ratio 8 : 3 compares all the bike owners.
    - id: venn-live-s1-3
      difficulty: 2
      stem: |
        What percentage of the employees own exactly one of the two kinds of vehicle?
      options: ['57.5%', '63%', '66.7%', '80.5%']
      answer: B
      explanation: |
        Of the 161 who own a vehicle, 86 + 110 − 161 = 35 own both. So 126 of the 200, or 63%, own exactly one kind. The figure 80.5% includes those who own both.
    - id: venn-live-s1-4
      difficulty: 3
      stem: |
        Exactly 70 of the employees have parking permits, and all 70 own cars. What is the least possible number of permit holders who are men without a bike?
      options: ['9', '0', '25', '34']
      answer: A
      explanation: |
        Among the men, 50 + 80 − 105 = 25 own both vehicles, so 25 own a car but no bike. Only 86 − 70 = 16 car owners have no permit, and even if all 16 are from this group, 9 of it hold permits. The figure 34 is the least number of men with permits, with or without a bike.
- id: venn-live-s2
  passage: |
    In a survey of shopkeepers, 60% accepted cards, 50% accepted wallets and 40% accepted cheques. All three were accepted by 12%, and 10% accepted none of them. Exactly one of the three was accepted by 210 shopkeepers.
  questions:
    - id: venn-live-s2-1
      difficulty: 2
      stem: |
        How many shopkeepers were surveyed?
      options: ['350', '450', '500', '700']
      answer: C
      explanation: |
        The three shares total 150% and cover 90%, an excess of 60 points. Those accepting all three account for 24 of these, so 36% accept exactly two and 90 − 36 − 12 = 42% exactly one. As 42% is 210, the total is 500. Subtracting the 12% only once from the excess leads to 700.
    - id: venn-live-s2-2
      difficulty: 2
      stem: |
        What is the ratio of those who accepted at least two of the three to those who accepted at most one?
      options: ['8 : 7', '9 : 13', '3 : 2', '12 : 13']
      answer: D
      explanation: |
        The excess of 150% over 90% is (exactly two) + 2 × 12%, so 36% accept exactly two and 48% at least two. The other 52% accept at most one, and the ratio is 12 : 13. Leaving out the 10% who accept none gives 8 : 7.
    - id: venn-live-s2-3
      difficulty: 2
      stem: |
        If 20% accepted only cards, how many accepted wallets and cheques but not cards?
      options: ['40', '60', '100', '140']
      answer: A
      explanation: |
        Exactly two are accepted by 150 − 90 − 24 = 36% and exactly one by 42%, so 500 were surveyed. Cards with one other method make up 60 − 20 − 12 = 28%, which leaves 8%, or 40 shopkeepers, for wallets with cheques. Including those who accept all three gives 100.
    - id: venn-live-s2-4
      difficulty: 3
      stem: |
        What is the least possible number of shopkeepers who accepted only cards?
      options: ['0', '10', '60', '120']
      answer: C
      explanation: |
        Exactly two are accepted by 150 − 90 − 24 = 36% and exactly one by 42%, so 500 were surveyed. Apart from those who accept all three, 48% accept cards, and at most 36% can pair cards with another method. Wallets and cheques have room for all 36%, so the least is 12%, or 60 shopkeepers. The answer 0 overlooks the limit of 36%.
- id: venn-live-s3
  passage: |
    Thirty trainees at a bank each took tests in four modules. The table shows how many cleared each module. Nothing else is known about the results.

    | Module | Cleared |
    | --- | --- |
    | Accounts | 27 |
    | Banking | 25 |
    | Credit | 24 |
    | Digital | 20 |
  questions:
    - id: venn-live-s3-1
      difficulty: 1
      stem: |
        What is the least possible number of trainees who cleared both Credit and Digital?
      options: ['14', '4', '6', '20']
      answer: A
      explanation: |
        Credit was failed by 6 and Digital by 10. If these are different people, 16 missed one of the two and 14 cleared both. The figure 20 is the greatest possible number, not the least.
    - id: venn-live-s3-2
      difficulty: 2
      stem: |
        What is the greatest possible number of trainees who cleared exactly three modules?
      options: ['6', '20', '24', '30']
      answer: C
      explanation: |
        The modules were failed by 3, 5, 6 and 10 trainees, which is 24 failures. Clearing exactly three means failing exactly one, so at most 24 trainees can do so, with the other 6 clearing all four. The figure 20 wrongly assumes that each of them cleared Digital.
    - id: venn-live-s3-3
      difficulty: 2
      stem: |
        A trainee who clears at least three modules is confirmed. What is the least possible number confirmed?
      options: ['20', '18', '12', '6']
      answer: B
      explanation: |
        There are 3 + 5 + 6 + 10 = 24 failures, and it takes two to stop a trainee, so at most 12 are stopped. This can happen, because the 10 Digital failures can each be paired with another and the remaining 4 with one another. So at least 18 are confirmed. The figure 6 is the least number who clear all four.
    - id: venn-live-s3-4
      difficulty: 3
      stem: |
        What is the greatest possible number of trainees who cleared exactly one module?
      options: ['8', '7', '6', '3']
      answer: B
      explanation: |
        Each such trainee fails three modules, and so at least two of Accounts, Banking and Credit. Those three have only 3 + 5 + 6 = 14 failures, enough for 7 trainees, who can all fail Digital as well. Dividing all 24 failures by 3 gives 8, but 8 trainees cannot use up 10 Digital failures.
