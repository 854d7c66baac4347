- id: venn-practice-s1
  passage: |
    A housing society in Lucknow has 120 flats. Of these, 70 take a Hindi newspaper, 55 take an English newspaper and 20 take neither.
  questions:
    - id: venn-practice-s1-1
      difficulty: 1
      stem: |
        How many flats take both newspapers?
      options: ['45', '25', '15', '5']
      answer: B
      explanation: |
        At least one paper goes to 120 − 20 = 100 flats. The two counts add up to 125, so 25 flats have been counted twice. Subtracting 120 instead of 100 gives 5, which forgets the flats that take neither.
    - id: venn-practice-s1-2
      difficulty: 1
      stem: |
        How many flats take exactly one of the two newspapers?
      options: ['75', '45', '95', '100']
      answer: A
      explanation: |
        Both papers go to 70 + 55 − 100 = 25 flats, so 45 take only Hindi and 30 only English, a total of 75. The figure 100 counts the flats that take at least one.
    - id: venn-practice-s1-3
      difficulty: 1
      stem: |
        What fraction of the flats that do not take the Hindi newspaper take the English one?
      options: ['$\frac{1}{4}$', '$\frac{6}{11}$', '$\frac{3}{5}$', '$\frac{2}{5}$']
      answer: C
      explanation: |
        There are 120 − 70 = 50 flats without the Hindi paper, and 20 of them take neither. The other 30 take English, which is $\frac{3}{5}$. The fraction $\frac{6}{11}$ divides by the 55 English readers instead.
    - id: venn-practice-s1-4
      difficulty: 2
      stem: |
        Next month, 10 flats that take only Hindi add English, and 5 flats that take both stop Hindi. How many flats will then take exactly one newspaper?
      options: ['60', '65', '80', '70']
      answer: D
      explanation: |
        At present 25 flats take both and 75 take exactly one. The first change moves 10 flats out of the exactly-one group and the second moves 5 into it, which leaves 70. Subtracting both numbers gives 60, but a flat that stops Hindi still takes English.
    - id: venn-practice-s1-5
      difficulty: 2
      stem: |
        The vendor charges ₹150 a month for Hindi alone, ₹200 for English alone and ₹300 for the two together. How much does he collect from the society in a month?
      options: ['₹20,250', '₹12,750', '₹21,500', '₹29,000']
      answer: A
      explanation: |
        There are 45 flats with only Hindi, 30 with only English and 25 with both. He collects 6,750 + 6,000 + 7,500 = ₹20,250. Charging all 70 and all 55 the single rates gives ₹21,500, which misses the discount of ₹50 for 25 flats.
- id: venn-practice-s2
  passage: |
    The table shows how many of a hostel's 200 students play each sport or combination of sports. Each count includes the students who also play other sports.

    | Sports | Students |
    | --- | --- |
    | Cricket | 100 |
    | Football | 80 |
    | Badminton | 70 |
    | Cricket and football | 35 |
    | Football and badminton | 25 |
    | Cricket and badminton | 30 |
    | All three | 10 |
  questions:
    - id: venn-practice-s2-1
      difficulty: 1
      stem: |
        How many students play none of the three sports?
      options: ['20', '40', '50', '30']
      answer: D
      explanation: |
        Add the single counts, subtract the pairs and add back the triple: 250 − 90 + 10 = 170 play at least one. So 30 play none. Forgetting to add back the 10 gives 40.
    - id: venn-practice-s2-2
      difficulty: 1
      stem: |
        How many students play only cricket?
      options: ['55', '45', '35', '25']
      answer: B
      explanation: |
        From the 100 cricketers remove the 35 who play football and the 30 who play badminton, then add back the 10 who were removed twice. That leaves 45. Skipping the last step gives 35.
    - id: venn-practice-s2-3
      difficulty: 2
      stem: |
        How many students play at least two of the sports?
      options: ['70', '60', '80', '90']
      answer: A
      explanation: |
        The pair counts add up to 90, but include the 10 who play all three sports three times. Counting them once gives 90 − 20 = 70. The figure 60 is the number who play exactly two.
    - id: venn-practice-s2-4
      difficulty: 2
      stem: |
        How many students play cricket or football, or both, but not badminton?
      options: ['100', '75', '90', '145']
      answer: A
      explanation: |
        In all, 250 − 90 + 10 = 170 students play some sport. Removing the 70 badminton players leaves exactly the group asked for, which is 100. The figure 75 misses the 25 who play both cricket and football without badminton.
    - id: venn-practice-s2-5
      difficulty: 2
      stem: |
        The badminton court closes. Those who played only badminton take up football, and nobody else takes up a new sport. How many students now play exactly one sport?
      options: ['100', '110', '135', '145']
      answer: C
      explanation: |
        Everyone who played a sport still does, and that is 250 − 90 + 10 = 170 students. The only ones with two sports are the 35 who play cricket and football, so 135 play exactly one. Leaving out the 25 who move to football gives 110.
- id: venn-practice-s3
  passage: |
    Each of the 150 analysts in a firm knows at least one of three tools: Python, SQL and Excel.

    1. In all, 66 know Python, 76 know SQL and 86 know Excel.
    2. Exactly two of the tools are known by 54 analysts.
    3. Twice as many know only Python as know all three tools.
    4. Twice as many know only Excel as know only SQL.
  questions:
    - id: venn-practice-s3-1
      difficulty: 2
      stem: |
        How many analysts know all three tools?
      options: ['12', '8', '18', '24']
      answer: A
      explanation: |
        The three counts total 228, which is 78 more than the number of analysts. Someone with two tools adds 1 to this excess and someone with three adds 2, so (78 − 54) ÷ 2 = 12 know all three. Forgetting to halve gives 24.
    - id: venn-practice-s3-2
      difficulty: 2
      stem: |
        How many analysts know SQL and Excel but not Python?
      options: ['36', '30', '24', '20']
      answer: C
      explanation: |
        All three tools are known by (228 − 150 − 54) ÷ 2 = 12, so 24 know only Python. The other 66 − 24 − 12 = 30 Python users know exactly two tools. The rest of the 54, which is 24, know just SQL and Excel. Including those who know all three gives 36.
    - id: venn-practice-s3-3
      difficulty: 2
      stem: |
        How many analysts know both Python and SQL?
      options: ['44', '32', '22', '20']
      answer: B
      explanation: |
        All three are known by (228 − 150 − 54) ÷ 2 = 12, so 24 know only Python, and the other 60 with one tool split into 20 for SQL and 40 for Excel. The 84 who lack Python are these 60 and 24 who know just SQL and Excel. So 76 − 20 − 24 = 32 of the SQL users know Python. The figure 20 leaves out those who know all three.
    - id: venn-practice-s3-4
      difficulty: 2
      stem: |
        A course teaches one tool to one analyst. What is the least number of courses needed for every analyst to know at least two tools and at least 40 analysts to know all three?
      options: ['84', '112', '124', '140']
      answer: B
      explanation: |
        At present (228 − 150 − 54) ÷ 2 = 12 know all three and 84 know just one. It takes 84 courses to bring everyone to two tools and 28 more to raise 12 to 40, a total of 112. As a check, the goal needs 110 × 2 + 40 × 3 = 340 skills, against the present 228. Ignoring the 12 who already know all three gives 124.
    - id: venn-practice-s3-5
      difficulty: 3
      stem: |
        A manager picks analysts without knowing their skills. What is the least number she must pick to be sure that some two of those picked know all three tools between them?
      options: ['65', '75', '95', '85']
      answer: D
      explanation: |
        The clues give 12 with all three tools; 24, 20 and 40 with only Python, only SQL and only Excel; and 20, 10 and 24 with just Python and SQL, Python and Excel, and SQL and Excel. A group fails if no two members cover everything, so it can hold at most one kind of two-tool analyst, and then nobody with the third tool. The largest such group is the 150 − 66 = 84 without Python, and the group of all one-tool analysts is also 84. One more, 85, makes it certain. The figure 75 considers only those without SQL.
- id: venn-practice-s4
  passage: |
    Each of the 60 students of a class took papers in Accounts, Business Law and Costing. Of them, 48 passed Accounts, 42 passed Business Law and 36 passed Costing. Nothing else is known, and a condition given in a question applies to that question alone.
  questions:
    - id: venn-practice-s4-1
      difficulty: 2
      stem: |
        What is the least possible number of students who passed all three papers?
      options: ['30', '18', '6', '0']
      answer: C
      explanation: |
        The papers were failed by 12, 18 and 24 students. If these are all different people, 54 students failed something, which leaves 6 who passed everything. The figure 30 is the least overlap of Accounts and Business Law alone.
    - id: venn-practice-s4-2
      difficulty: 2
      stem: |
        What is the greatest possible number of students who passed Accounts and Business Law but failed Costing?
      options: ['6', '24', '30', '42']
      answer: B
      explanation: |
        Only 24 students failed Costing, so the number cannot be higher. All 24 can have passed the other two papers, since the remaining 24 and 18 passes fit among the 36 who passed Costing. The figure 42 is the greatest overlap of the two papers, with no regard to Costing.
    - id: venn-practice-s4-3
      difficulty: 3
      stem: |
        What is the greatest possible number of students who passed exactly one paper?
      options: ['18', '24', '33', '27']
      answer: D
      explanation: |
        There are 180 − 126 = 54 failures, and a student who passed exactly one paper uses two of them, so there are at most 27 such students. This is reached with 15 who passed only Accounts, 9 only Business Law, 3 only Costing and 33 all three. Assuming that each of them must be among the 24 who failed Costing gives 24.
    - id: venn-practice-s4-4
      difficulty: 3
      stem: |
        If exactly 20 students passed all three papers, what is the greatest possible number who failed all three?
      options: ['6', '12', '14', '7']
      answer: D
      explanation: |
        The other students hold 28, 22 and 16 passes, 66 in all, and at most two each. So at least 33 of them passed something, which is possible with 17, 11 and 5 in the three pairs of papers. That leaves 60 − 20 − 33 = 7. The figure 12 counts all who failed Accounts, and needs at least 30 to have passed all three.
    - id: venn-practice-s4-5
      difficulty: 3
      stem: |
        If every student passed at least one paper, and more students passed exactly one paper than passed exactly two, what is the least possible number who passed all three?
      options: ['19', '24', '25', '26']
      answer: C
      explanation: |
        Let $t$ students pass all three. The 126 passes exceed the 60 students by 66, so $66-2t$ passed exactly two and $t-6$ passed exactly one. The condition $t-6>66-2t$ gives $t>24$. The value 25 works, for example with 16 passing just Accounts and Business Law, and 7, 1 and 11 passing only Accounts, only Business Law and only Costing. At 24 the two groups are equal, with 18 each.
