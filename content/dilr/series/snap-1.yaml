- id: series-snap-1-01
  difficulty: 1
  stem: |
    Find the missing term.

    15, 16, 20, 29, 45, ?
  options: ['61', '68', '81', '70']
  answer: D
  explanation: |
    The differences are the squares 1, 4, 9 and 16, so the next term is 45 + 25 = 70. Adding 16 again gives 61.
- id: series-snap-1-02
  difficulty: 1
  stem: |
    Which fraction comes next?

    $\frac{3}{4}$, $\frac{7}{8}$, $\frac{11}{16}$, $\frac{15}{32}$, ?
  options: ['$\frac{31}{64}$', '$\frac{19}{48}$', '$\frac{19}{64}$', '$\frac{17}{64}$']
  answer: C
  explanation: |
    The numerators rise by 4 and the denominators double, which gives $\frac{19}{64}$. Adding 16 to the denominator again, instead of doubling it, gives $\frac{19}{48}$.
- id: series-snap-1-03
  difficulty: 1
  stem: |
    If STONE is coded as 52814 and RAIN as 7391, how is SENIOR coded?
  options: ['514987', '541897', '541937', '541987']
  answer: D
  explanation: |
    Each letter keeps its own digit: S is 5, E is 4, N is 1, I is 9, O is 8 and R is 7. So SENIOR is 541987. The code 541897 interchanges I and O.
- id: series-snap-1-04
  difficulty: 1
  stem: |
    Take these statements as true, and assume that every group named has a member.

    1. Some bags are boxes.
    2. All boxes are gifts.

    Which conclusion must be true?
  options:
    - 'Some bags are not gifts.'
    - 'All gifts are boxes.'
    - 'All bags are gifts.'
    - 'Some gifts are bags.'
  answer: D
  explanation: |
    The bags that are boxes are also gifts, so some gifts are bags. Nothing is known about any other bags, so neither "All bags are gifts" nor "Some bags are not gifts" is certain.
- id: series-snap-1-05
  difficulty: 2
  stem: |
    The same rule links the numbers in each pair. Find the missing number.

    (4, 18), (7, 54), (9, 88), (12, ?)
  options: ['154', '142', '146', '156']
  answer: A
  explanation: |
    The second number is $n(n+1)-2$: 20 − 2, 56 − 2 and 90 − 2. For 12 it is 156 − 2 = 154. The rule $n^2+2$ fits only the first pair and gives 146.
- id: series-snap-1-06
  difficulty: 2
  stem: |
    Which letters, placed in the blanks in order, make this series one block of letters repeated three times?

    p q _ r p _ q r _ q q _
  options: ['q q p r', 'r q p q', 'q p q r', 'q q r p']
  answer: A
  explanation: |
    Twelve letters make three blocks of four: pq_r, p_qr and _qq_. Laid over one another, they show that the block is pqqr, so the blanks are q, q, p and r. The choice q q r p fits the first two blocks but reverses the third.
- id: series-snap-1-07
  difficulty: 1
  stem: |
    If GARDEN is written as AGDRNE, how is SILVER written?
  options: ['REVLIS', 'ISVLRE', 'ISLVRE', 'ISVLER']
  answer: B
  explanation: |
    The letters are interchanged in pairs: GA, RD and EN become AG, DR and NE. So SI, LV and ER become ISVLRE. ISLVRE leaves the middle pair unchanged.
- id: series-snap-1-08
  difficulty: 2
  stem: |
    Take these statements as true, and assume that every group named has a member.

    1. All lamps are clocks.
    2. All radios are clocks.
    3. No radios are toys.

    Which of these conclusions must be true?

    I. Some lamps are radios.
    II. Some clocks are not toys.
  options: ['Neither I nor II', 'Only I', 'Only II', 'Both I and II']
  answer: C
  explanation: |
    The radios are clocks and are not toys, so II must be true. Lamps and radios both lie inside the clocks, but they need not overlap, so I does not follow.
- id: series-snap-1-09
  difficulty: 2
  stem: |
    If TIGER is coded as SJFFQ and EAGLE as FBFKF, how is HOUSE coded?
  options: ['GNTRD', 'GPVRF', 'GPTTD', 'INTTD']
  answer: B
  explanation: |
    Vowels move one place forward and consonants one place back, so HOUSE becomes GPVRF. TIGER alone might suggest that the shifts alternate, which gives GPTTD, but EAGLE rules that out.
