- id: counting-practice-01
  difficulty: 1
  stem: |
    In how many different ways can the letters of KOLKATA be arranged?
  options: ['630', '2,520', '5,040', '1,260']
  answer: D
  explanation: |
    There are 7 letters, with K twice and A twice, so the count is $\frac{7!}{2! \times 2!} = 1260$. Allowing for only one of the repeated letters gives 2,520.

- id: counting-practice-02
  difficulty: 1
  stem: |
    A committee of 3 is to be chosen from 5 men and 4 women. How many possible committees include at least one woman?
  options: ['112', '40', '84', '74']
  answer: D
  explanation: |
    Of the $\binom{9}{3} = 84$ committees, $\binom{5}{3} = 10$ have only men, leaving 74. Choosing one woman first and then any two others gives 112, which counts committees with several women more than once.

- id: counting-practice-03
  difficulty: 1
  stem: |
    Two fair dice are rolled. What is the probability that the product of the two numbers is a multiple of 6?
  options: ['$\frac{11}{36}$', '$\frac{1}{6}$', '$\frac{5}{12}$', '$\frac{4}{9}$']
  answer: C
  explanation: |
    There are 11 outcomes with at least one 6. Without a 6, one die must show 3 and the other 2 or 4, which adds 4 outcomes. The probability is $\frac{15}{36} = \frac{5}{12}$. The answer $\frac{11}{36}$ misses the second group.

- id: counting-practice-04
  difficulty: 1
  stem: |
    How many three-digit even numbers can be formed from the digits 0, 1, 2, 3, 4 and 5, with no digit repeated?
  options: ['48', '50', '52', '60']
  answer: C
  explanation: |
    Numbers ending in 0 can be completed in 5 × 4 = 20 ways. Those ending in 2 or 4 have 4 choices for the first digit and 4 for the middle, giving 32. The total is 52. The count 60 allows a leading zero.

- id: counting-practice-05
  difficulty: 1
  stem: |
    A bag holds 5 red, 4 green and 3 blue marbles. Two are drawn together at random. What is the probability that they are of the same colour?
  options: ['$\frac{19}{66}$', '$\frac{47}{66}$', '$\frac{25}{72}$', '$\frac{1}{3}$']
  answer: A
  explanation: |
    There are 66 possible pairs, of which 10 are red, 6 green and 3 blue. The probability is $\frac{19}{66}$. The answer $\frac{25}{72}$ would be right only if the first marble were put back.

- id: counting-practice-06
  difficulty: 2
  stem: |
    In how many ways can 15 identical laddoos be shared among 4 children so that each child gets at least 2?
  options: ['816', '330', '364', '120']
  answer: D
  explanation: |
    Give each child 2 first, leaving 7 to share freely. Arranging 7 laddoos and 3 dividers gives $\binom{10}{3} = 120$ ways. The count 364 guarantees each child only one laddoo.

- id: counting-practice-07
  difficulty: 2
  stem: |
    Seven friends sit round a circular table. Asha must sit next to Bilal but not next to Charu. How many seatings are possible, if rotations of a seating count as the same and mirror images count as different?
  options: ['192', '240', '144', '96']
  answer: A
  explanation: |
    Fix Asha's seat. Bilal has 2 choices, her other neighbour is one of the 4 friends other than Charu, and the remaining four sit in 24 ways. That gives 2 × 4 × 24 = 192. The count 240 ignores the condition on Charu.

- id: counting-practice-08
  difficulty: 2
  stem: |
    All the arrangements of the letters of SURAT are listed in dictionary order. In which position is SURAT?
  options: ['69', '71', '68', '93']
  answer: A
  explanation: |
    The letters in order are A, R, S, T, U. Words starting with A or R number 48, those starting SA, SR or ST number 18, and those starting SUA number 2. SURAT comes straight after these 68, in position 69. The answer 68 counts only the words before it.

- id: counting-practice-09
  difficulty: 2
  stem: |
    A courier rides on a square grid of roads from junction (0, 0) to junction (6, 4), always moving one block east or one block north. Junction (3, 2) is closed. How many routes are open?
  options: ['190', '110', '210', '100']
  answer: B
  explanation: |
    There are $\binom{10}{4} = 210$ routes in all. Those through the closed junction number $\binom{5}{2} \times \binom{5}{2} = 100$, leaving 110. Adding the two stages instead of multiplying them removes only 20 and gives 190.

- id: counting-practice-10
  difficulty: 2
  stem: |
    A firm's Pune plant makes 60% of its fans and its Hosur plant makes the rest. Of the Pune fans 2% are faulty, and of the Hosur fans 5% are faulty. A fan picked at random is found to be faulty. What is the probability that it came from Hosur?
  options: ['$\frac{5}{7}$', '$\frac{5}{8}$', '$\frac{3}{8}$', '$\frac{2}{5}$']
  answer: B
  explanation: |
    Out of 1,000 fans, Pune makes 600 with 12 faulty and Hosur makes 400 with 20 faulty. Hosur's share of the faulty fans is $\frac{20}{32} = \frac{5}{8}$. The answer $\frac{5}{7}$ compares the fault rates without weighting them by output.

- id: counting-practice-11
  difficulty: 2
  stem: |
    Of 12 points in a plane, 5 lie on one line and 4 others lie on a second line. No other three of the points are collinear. How many triangles have their vertices among these points?
  options: ['206', '136', '210', '220']
  answer: A
  explanation: |
    There are $\binom{12}{3} = 220$ triples. The collinear ones number $\binom{5}{3} + \binom{4}{3} = 14$, leaving 206. Removing $\binom{9}{3}$ gives 136, but points taken from both lines do form a triangle.

- id: counting-practice-12
  difficulty: 2
  stem: |
    A dabbawala hands six different tiffins to their six owners, one each. In how many ways can exactly two of the owners get their own tiffin?
  options: ['345', '90', '135', '360']
  answer: C
  explanation: |
    Choose the two lucky owners in $\binom{6}{2} = 15$ ways. The other four must all get a wrong tiffin, and four items have 9 derangements, giving 135. Arranging those four freely gives 360 and lets more owners get their own.

- id: counting-practice-13
  difficulty: 2
  stem: |
    Anil and Bina take turns to roll a fair die, with Anil first. Anil wins if he rolls a 6, and Bina wins if she rolls a 5 or a 6. They go on until one of them wins. What is the probability that Anil wins?
  options: ['$\frac{5}{8}$', '$\frac{3}{8}$', '$\frac{6}{11}$', '$\frac{1}{3}$']
  answer: B
  explanation: |
    In one round Anil wins with probability $\frac{3}{18}$ and Bina with $\frac{5}{6} \times \frac{1}{3} = \frac{5}{18}$; otherwise the game starts afresh. Their chances are in the ratio 3 : 5, so Anil's is $\frac{3}{8}$. The answer $\frac{1}{3}$ ignores his advantage in rolling first.

- id: counting-practice-14
  difficulty: 2
  stem: |
    What is the sum of all the different four-digit numbers that can be formed by arranging the digits 1, 3, 3 and 8?
  options: ['99,990', '49,995', '53,328', '39,996']
  answer: B
  explanation: |
    There are 12 different numbers, and the average digit in each place is 15 ÷ 4. Each place therefore totals 45, and the sum is 45 × 1,111 = 49,995. Treating the two 3s as different gives 99,990.

- id: counting-practice-15
  difficulty: 2
  stem: |
    A street has 12 lamps in a row. To save power, exactly 4 are switched off, no two of them next to each other. In how many ways can these 4 be chosen?
  options: ['70', '495', '126', '35']
  answer: C
  explanation: |
    The 8 lit lamps create 9 gaps, counting both ends, and each gap can hold at most one dark lamp. That gives $\binom{9}{4} = 126$ ways. Leaving out the two end gaps gives 35.

- id: counting-practice-16
  difficulty: 3
  stem: |
    Six trainees are to be posted to Delhi, Mumbai and Chennai, with at least one in each city. Two of them, Ravi and Sana, must go to different cities. How many postings are possible?
  options: ['390', '540', '486', '360']
  answer: A
  explanation: |
    With no city empty, six trainees can be posted in $3^6 - 3 \times 2^6 + 3 = 540$ ways. Treating Ravi and Sana as one unit gives $3^5 - 3 \times 2^5 + 3 = 150$ postings with them together. So 390 keep them apart. Taking two-thirds of 540 gives 360, but the rule against empty cities makes them less likely than one in three to be together.

- id: counting-practice-17
  difficulty: 3
  premium: true
  stem: |
    In how many arrangements of the letters of MALAYALAM are no two identical letters next to each other?
  options: ['330', '336', '180', '450']
  answer: B
  explanation: |
    Arrange M, M, L, L, Y in 30 ways and put the four As into different gaps among the six, giving 30 × 15 = 450. If the Ms end up together they act as one letter, which happens in 12 × 5 = 60 of these, and the same holds for the Ls. Both pairs are together in 6 × 1 = 6. So the count is 450 − 120 + 6 = 336. Forgetting to add back the overlap gives 330.

- id: counting-practice-18
  difficulty: 3
  premium: true
  stem: |
    How many acute-angled triangles have all three vertices among the vertices of a regular polygon with 14 sides?
  options: ['91', '140', '154', '70']
  answer: D
  explanation: |
    There are $\binom{14}{3} = 364$ triangles. Each of the 7 diameters makes a right angle with any of 12 other vertices, giving 84. An obtuse triangle lies within less than a semicircle: choose its first vertex clockwise in 14 ways and two of the next 6 in 15 ways, giving 210. That leaves 70 acute triangles. The count 154 forgets to remove the right-angled ones.

- id: counting-practice-19
  difficulty: 3
  premium: true
  stem: |
    Nine people queue in a random order for one ₹50 ticket each. Five of them have only a ₹50 note and four have only a ₹100 note. The clerk starts with a single ₹50 note. What is the probability that the clerk has the change ready for each person who needs it, serving the queue in order?
  options: ['$\frac{13}{14}$', '$\frac{2}{7}$', '$\frac{1}{3}$', '$\frac{5}{7}$']
  answer: D
  explanation: |
    There are $\binom{9}{4} = 126$ patterns of notes, and one fails if the ₹100 notes ever lead by two. Swapping the two kinds of note after the first such moment matches each failing pattern with exactly one pattern of seven ₹100 notes and two ₹50 notes. So $\binom{9}{2} = 36$ fail, and the probability is $\frac{90}{126} = \frac{5}{7}$. The answer $\frac{1}{3}$ applies to a clerk who starts with nothing.

- id: counting-practice-20
  difficulty: 3
  stem: |
    A rangoli has six petals in a ring, numbered 1 to 6. Each petal is filled with one of four colours so that neighbouring petals differ and every colour is used at least once. How many colourings are possible?
  options: ['972', '480', '732', '468']
  answer: B
  explanation: |
    A ring of 6 can be coloured from $k$ colours, with neighbours different, in $(k - 1)^6 + (k - 1)$ ways. This is 732 for four colours, 66 for three and 2 for two. By inclusion and exclusion, those using all four number 732 − 4 × 66 + 6 × 2 = 480. The count 732 includes colourings that leave a colour out.
