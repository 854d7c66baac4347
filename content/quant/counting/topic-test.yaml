- id: counting-topic-test-01
  difficulty: 1
  stem: |
    In a kabaddi league every team plays every other team exactly twice, and there are 182 matches in all. How many teams are there?
  options: ['19', '13', '14', '26']
  answer: C
  explanation: |
    With $n$ teams there are $n(n - 1)$ matches, and 182 = 14 × 13, so there are 14 teams. The answer 13 is the number of opponents that each team has.

- id: counting-topic-test-02
  difficulty: 1
  stem: |
    Three analysts check a report independently. Their chances of spotting a certain error are $\frac{2}{5}$, $\frac{1}{4}$ and $\frac{1}{3}$. What is the probability that the error is spotted?
  options: ['$\frac{7}{10}$', '$\frac{59}{60}$', '$\frac{29}{30}$', '$\frac{3}{10}$']
  answer: A
  explanation: |
    All three miss it with probability $\frac{3}{5} \times \frac{3}{4} \times \frac{2}{3} = \frac{3}{10}$, so it is spotted with probability $\frac{7}{10}$. Adding the three chances gives $\frac{59}{60}$, which counts more than once the cases where several analysts spot it.

- id: counting-topic-test-03
  difficulty: 2
  stem: |
    Seven people are to speak one after another at a seminar. In how many orders does Kavya speak at some time before both Manoj and Nisha?
  options: ['1,260', '2,520', '840', '1,680']
  answer: D
  explanation: |
    Each of the three is equally likely to be the earliest among them, so one-third of the 5,040 orders work, which is 1,680. Dividing by 6 gives 840, but that also fixes the order of Manoj and Nisha.

- id: counting-topic-test-04
  difficulty: 2
  stem: |
    Eight students are to be split into four unnamed pairs for a project. Two of them, Tara and Uday, refuse to be paired together. How many splits are possible?
  options: ['75', '90', '105', '2,160']
  answer: B
  explanation: |
    Tara has 6 possible partners. The remaining six students pair off in 5 × 3 × 1 = 15 ways, giving 90. The count 2,160 treats the four pairs as if they were numbered.

- id: counting-topic-test-05
  difficulty: 2
  stem: |
    A table tennis match ends as soon as one player has won three games. Diya wins each game against Esha with probability $\frac{2}{3}$, independently, and no game is drawn. What is the probability that the match lasts exactly four games?
  options: ['$\frac{10}{27}$', '$\frac{40}{81}$', '$\frac{8}{27}$', '$\frac{32}{81}$']
  answer: A
  explanation: |
    The winner must take the fourth game and lose exactly one of the first three. For Diya this has probability $3 \times \frac{8}{27} \times \frac{1}{3} = \frac{8}{27}$, and for Esha $3 \times \frac{1}{27} \times \frac{2}{3} = \frac{2}{27}$, a total of $\frac{10}{27}$. The answer $\frac{40}{81}$ lets the loss come in the fourth game, when the match would already be over.

- id: counting-topic-test-06
  difficulty: 2
  stem: |
    How many odd four-digit numbers have digits that strictly decrease from left to right?
  options: ['80', '126', '105', '130']
  answer: A
  explanation: |
    Once the last digit is fixed, any three larger digits can be placed in just one order. Last digits 1, 3 and 5 give $\binom{8}{3} + \binom{6}{3} + \binom{4}{3} = 56 + 20 + 4 = 80$. Halving the 210 decreasing numbers gives 105, but even endings are more common because 0 can come last.

- id: counting-topic-test-07
  difficulty: 2
  stem: |
    Three fair dice are rolled. What is the probability that the highest number shown is 5?
  options: ['$\frac{25}{72}$', '$\frac{2}{9}$', '$\frac{61}{216}$', '$\frac{125}{216}$']
  answer: C
  explanation: |
    All three dice are at most 5 in 125 outcomes, and at most 4 in 64 of those. So the highest is 5 in 61 of the 216 outcomes. Fixing one die as 5 and letting the others be 1 to 5 gives $\frac{25}{72}$, which counts outcomes with several 5s more than once.

- id: counting-topic-test-08
  difficulty: 2
  stem: |
    Rohan climbs from the floor to the tenth step of a staircase, going up one or two steps at a time. The sixth step is freshly painted and he must not land on it. In how many ways can he climb?
  options: ['89', '40', '24', '65']
  answer: C
  explanation: |
    The ways to reach successive steps run 1, 2, 3, 5, 8, so he can reach the fifth in 8 ways. He must then jump to the seventh, and the last three steps can be climbed in 3 ways, giving 24. The count 65 is the number of climbs that do land on the sixth step.

- id: counting-topic-test-09
  difficulty: 3
  stem: |
    How many four-digit numbers have digits that add up to 20?
  options: ['633', '597', '594', '660']
  answer: B
  explanation: |
    Take 1 from the first digit; then four non-negative integers add to 19, in $\binom{22}{3} = 1540$ ways. Remove the $\binom{13}{3} = 286$ in which the first digit exceeds 9, and the $3 \times \binom{12}{3} = 660$ in which another does. The 3 cases in which the first digit and another both exceed 9 were removed twice, so the count is 1,540 − 946 + 3 = 597. Not adding them back gives 594.

- id: counting-topic-test-10
  difficulty: 2
  stem: |
    A rack holds six different pairs of shoes. Five shoes are picked at random. What is the probability that they include exactly one complete pair?
  options: ['$\frac{25}{33}$', '$\frac{5}{66}$', '$\frac{10}{11}$', '$\frac{20}{33}$']
  answer: D
  explanation: |
    Choose the complete pair in 6 ways, three other pairs in 10 ways, and one shoe from each of those in 8 ways. That is 480 of the $\binom{12}{5} = 792$ selections, or $\frac{20}{33}$. The answer $\frac{25}{33}$ is the chance of at least one pair, which includes two pairs.
