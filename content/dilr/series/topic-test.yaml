- id: series-topic-test-01
  difficulty: 2
  stem: |
    What comes next in the series?

    34, 41, 46, 56, 67, 80, ?
  options: ['95', '93', '91', '88']
  answer: D
  explanation: |
    The differences 7, 5, 10, 11 and 13 are the digit sums of 34, 41, 46, 56 and 67. So the next term is 80 + 8 = 88. Continuing 11 and 13 with 15 gives 95, but does not explain the earlier differences.
- id: series-topic-test-02
  difficulty: 1
  stem: |
    In a code, LAMP is written as OZNK. How is DESK written in that code?
  options: ['WVHP', 'GHVN', 'PHVW', 'WVGP']
  answer: A
  explanation: |
    Each letter is replaced by the one equally far from the other end of the alphabet, so the two positions add up to 27. D, E, S and K become W, V, H and P. Looking only at L to O suggests a shift of three and gives GHVN.
- id: series-topic-test-03
  difficulty: 2
  stem: |
    Take these statements as true, and assume that every group named has a member.

    1. All violinists are musicians.
    2. Some students are not musicians.

    Which conclusion must be true?
  options:
    - 'Some violinists are not students.'
    - 'No students are violinists.'
    - 'Some students are not violinists.'
    - 'Some students are musicians.'
  answer: C
  explanation: |
    A student who is not a musician cannot be a violinist, so some students are not violinists. "Some students are musicians" sounds implied in everyday speech, but the second statement is also true if no student is a musician.
- id: series-topic-test-04
  difficulty: 2
  stem: |
    What comes next in the series?

    2, 3, 4, 9, 16, 29, 54, ?
  options: ['99', '83', '103', '108']
  answer: A
  explanation: |
    From the fourth term onwards, each term is the sum of the three before it. The next is 16 + 29 + 54 = 99. Adding only the last two gives 83.
- id: series-topic-test-05
  difficulty: 2
  stem: |
    In a code, RIVER is written as SKYIW. Which word is written as TJDVJ?
  options: ['SHADE', 'SHAPE', 'SHARE', 'SHARK']
  answer: C
  explanation: |
    The letters move forward by 1, 2, 3, 4 and 5 places. Moving T, J, D, V and J back by those amounts gives SHARE. SHAPE differs in the fourth letter and would be written as TJDTJ.
- id: series-topic-test-06
  difficulty: 1
  stem: |
    Which group of letters comes next in the series?

    AZM, CWN, ETP, GQS, ?
  options: ['HNW', 'INW', 'INV', 'IOW']
  answer: B
  explanation: |
    Follow each position separately. A, C, E, G leads to I, and Z, W, T, Q leads to N. The gaps in M, N, P, S are 1, 2 and 3, so a gap of 4 leads to W. Repeating the gap of 3 gives INV.
- id: series-topic-test-07
  difficulty: 2
  stem: |
    For numbers X and Y, "X @ Y" means that X is not less than Y, "X # Y" means that X is neither less than nor equal to Y, and "X & Y" means that X is not greater than Y.

    If P @ Q, Q # R, S & R and T @ R, which of these must be true?
  options: ['T & Q', 'P # S', 'T # S', 'P @ T']
  answer: B
  explanation: |
    The statements give P ≥ Q > R ≥ S and T ≥ R. The chain from P to S contains a strict inequality, so P > S, which is P # S. The claim T # S fails when T, R and S are equal, and T cannot be compared with P or Q.
- id: series-topic-test-08
  difficulty: 3
  stem: |
    Assume that every group named has a member. From which pair of statements does it follow that some traders are not farmers?
  options:
    - 'Some voters are not farmers. All traders are voters.'
    - 'All farmers are voters. Some traders are voters.'
    - 'No farmers are voters. All voters are traders.'
    - 'No traders are voters. Some farmers are voters.'
  answer: C
  explanation: |
    We need a trader who is surely outside the farmers. If all voters are traders and none is a farmer, any voter is such a trader. When all traders are voters and some voters are not farmers, those voters need not be the traders. The pair that begins "No traders are voters" proves only the reverse, that some farmers are not traders.
- id: series-topic-test-09
  difficulty: 3
  stem: |
    A five-digit locker code is valid if 1 × its first digit + 2 × its second + 3 × its third + 4 × its fourth + 5 × its fifth is divisible by 11. A clerk interchanged two neighbouring digits of a valid code and wrote 67142. What is the sum of the second and fourth digits of the valid code?
  options: ['8', '5', '9', '10']
  answer: B
  explanation: |
    The weighted sum of 67142 is 49, so it must rise by 6 or fall by 5. Interchanging two neighbours changes the sum by the left digit minus the right digit, which for the four pairs is −1, +6, −3 and +2. Only the pair 7, 1 works, so the code is 61742 and the required sum is 1 + 4 = 5. Interchanging the first two digits instead gives 10, but leaves a weighted sum of 48.
- id: series-topic-test-10
  difficulty: 3
  stem: |
    The series 2, 3, 5, 6, 7, 10, 11, … lists, in order, the positive integers that are neither perfect squares nor perfect cubes. What is its 500th term?
  options: ['527', '529', '530', '528']
  answer: D
  explanation: |
    Up to 528 there are 22 squares and 8 cubes, with 1 and 64 in both lists, so 28 numbers are left out. That makes 528 the 500th term. Counting only the 27 numbers left out up to 500 gives 527, which misses the cube 512, and counting 1 and 64 twice pushes the answer past 529.
