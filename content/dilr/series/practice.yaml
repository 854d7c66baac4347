- id: series-practice-01
  difficulty: 1
  stem: |
    What comes next in the series?

    7, 12, 22, 37, 57, ?
  options: ['77', '87', '92', '82']
  answer: D
  explanation: |
    The differences are 5, 10, 15 and 20, so the next is 25 and the term is 82. Repeating the last difference gives 77.
- id: series-practice-02
  difficulty: 1
  stem: |
    Which letter comes next in the series?

    K, P, N, S, Q, V, ?
  options: ['X', 'U', 'T', 'W']
  answer: C
  explanation: |
    The positions in the alphabet are 11, 16, 14, 19, 17 and 22, so the series goes five places forward and two places back in turn. Two places back from V is T. Going two places forward instead gives X.
- id: series-practice-03
  difficulty: 1
  stem: |
    In a code, MANGO is written as PDQJR. How is GUAVA written in that code?
  options: ['IWCXC', 'DRXSX', 'JXDZD', 'JXDYD']
  answer: D
  explanation: |
    Each letter moves three places forward, as M to P and A to D show. GUAVA therefore becomes JXDYD. Moving three places back gives DRXSX, which is the decoding step.
- id: series-practice-04
  difficulty: 1
  stem: |
    Take these statements as true, and assume that every group named has a member.

    1. All potters are artists.
    2. No artists are bankers.

    Which conclusion must be true?
  options:
    - 'No potters are bankers.'
    - 'Some bankers are potters.'
    - 'Some artists are not potters.'
    - 'All artists are potters.'
  answer: A
  explanation: |
    The potters lie wholly inside the artists, and the artists are wholly apart from the bankers, so no potter is a banker. "Some artists are not potters" is tempting, but the two groups may be exactly the same people.
- id: series-practice-05
  difficulty: 1
  stem: |
    What comes next in the series?

    1440, 720, 240, 60, ?
  options: ['10', '12', '15', '20']
  answer: B
  explanation: |
    The terms are divided by 2, 3 and 4 in turn, so the next is 60 ÷ 5 = 12. Dividing by 4 again gives 15.
- id: series-practice-06
  difficulty: 2
  stem: |
    What comes next in the series?

    4, 9, 29, 119, 599, ?
  options: ['3599', '2999', '3594', '3600']
  answer: A
  explanation: |
    The steps are × 2 + 1, × 3 + 2, × 4 + 3 and × 5 + 4, so the next term is 599 × 6 + 5 = 3599. It is quicker to add 1 to every term and see 5, 10, 30, 120, 600. Multiplying by 6 without adding 5 gives 3594.
- id: series-practice-07
  difficulty: 2
  stem: |
    Which two numbers come next in the series, in order?

    5, 96, 11, 88, 23, 72, 47, 48, ?, ?
  options: ['95, 16', '95, 24', '94, 16', '71, 24']
  answer: A
  explanation: |
    Two series alternate. In 5, 11, 23, 47 each term is doubled and increased by 1, which gives 95. In 96, 88, 72, 48 the falls are 8, 16 and 24, so a fall of 32 gives 16. Repeating the fall of 24 gives the pair 95, 24.
- id: series-practice-08
  difficulty: 2
  stem: |
    Exactly one term of this series is wrong. Which is it?

    2, 10, 30, 68, 132, 222, 350
  options: ['30', '68', '222', '132']
  answer: D
  explanation: |
    The terms follow $n^3+n$: 1 + 1, 8 + 2, 27 + 3, 64 + 4 and so on. The fifth should be 125 + 5 = 130, so 132 is wrong. The gap before 222 also looks odd, but only because 132 disturbs the gaps on both its sides.
- id: series-practice-09
  difficulty: 2
  stem: |
    In a code, TRAIN is written as OJBSU and BRICK as LDJSC. How is CLOUD written?
  options: ['CTNKB', 'EVPMD', 'DUOLC', 'DMPVE']
  answer: B
  explanation: |
    Reverse the word and move each letter one place forward: TRAIN becomes NIART and then OJBSU. CLOUD becomes DUOLC and then EVPMD. Shifting without reversing gives DMPVE.
- id: series-practice-10
  difficulty: 2
  stem: |
    In a code language each word has its own code, and the codes of a sentence may be written in any order.

    "rain fills lakes" is "ka mo ti".
    "lakes feed farms" is "su ti re".
    "farms need rain" is "mo pa su".

    Which of these could mean "lakes need farms"?
  options: ['ka pa su', 'pa su ti', 'mo su ti', 'pa re ti']
  answer: B
  explanation: |
    A word shared by two sentences has the code that they share, so lakes is ti, rain is mo and farms is su. That leaves pa for need in the third sentence, and the answer is pa su ti. In "mo su ti", mo stands for rain and not for need.
- id: series-practice-11
  difficulty: 2
  stem: |
    Take these statements as true, and assume that every group named has a member.

    1. Some doctors are runners.
    2. No runners are smokers.
    3. All pilots are smokers.

    Which conclusion must be true?
  options:
    - 'Some doctors are not pilots.'
    - 'Some smokers are doctors.'
    - 'Some pilots are not doctors.'
    - 'No doctors are pilots.'
  answer: A
  explanation: |
    The doctors who run are not smokers, and so cannot be pilots, since every pilot smokes. Hence some doctors are not pilots. "No doctors are pilots" goes too far, because the doctors who do not run may be pilots.
- id: series-practice-12
  difficulty: 2
  stem: |
    In a code, P means "multiplied by", Q means "minus", R means "divided by" and S means "plus". With the usual order of operations, what is the value of 18 S 36 R 4 P 3 Q 7?
  options: ['52', '38', '33.5', '14']
  answer: B
  explanation: |
    The expression is 18 + 36 ÷ 4 × 3 − 7. Division and multiplication go from left to right, so 36 ÷ 4 × 3 = 27 and the value is 38. Multiplying 4 by 3 before dividing gives 14.
- id: series-practice-13
  difficulty: 2
  stem: |
    What comes next in the series?

    B3Y, D8W, F15T, H24P, ?
  options: ['J33K', 'J35L', 'J35K', 'I35K']
  answer: C
  explanation: |
    The first letters rise by two places, which gives J. The numbers rise by 5, 7 and 9, so the next is 24 + 11 = 35. The last letters fall by 2, 3 and 4 places, and five places before P is K. Falling by four again gives J35L.
- id: series-practice-14
  difficulty: 2
  stem: |
    In a code, BAG is 30, FACE is 60 and BE is 14. What is HEDGE?
  options: ['29', '87', '145', '116']
  answer: C
  explanation: |
    Add the letters' positions in the alphabet and multiply by the number of letters: BAG is 10 × 3, FACE is 15 × 4 and BE is 7 × 2. HEDGE is (8 + 5 + 4 + 7 + 5) × 5 = 145. Always multiplying by 3 fits only the first example and gives 87.
- id: series-practice-15
  difficulty: 2
  stem: |
    Take these statements as true, and assume that every group named has a member.

    1. All poets are dreamers.
    2. Some poets are teachers.
    3. No dreamers are misers.

    Which of these **cannot** be true?
  options:
    - 'All misers are teachers.'
    - 'All teachers are misers.'
    - 'No teachers are misers.'
    - 'All teachers are dreamers.'
  answer: B
  explanation: |
    The teachers who are poets are dreamers, and so are not misers. It is therefore impossible for all teachers to be misers. The reverse, "All misers are teachers", is possible, because the misers can sit among the teachers who are not dreamers.
- id: series-practice-16
  difficulty: 3
  stem: |
    Take these statements as true, and assume that every group named has a member.

    1. All auditors are graduates.
    2. Some cyclists are not singers.

    Which further statement, added to these, makes it certain that some cyclists are not auditors?
  options:
    - 'No auditors are singers.'
    - 'Only graduates are singers.'
    - 'Only singers are graduates.'
    - 'Some graduates are not cyclists.'
  answer: C
  explanation: |
    We know of some cyclists outside the singers, so it is enough to put every auditor inside the singers. "Only singers are graduates" means that all graduates are singers, which does this. "Only graduates are singers" puts the singers inside the graduates instead, and allows every cyclist to be an auditor who does not sing.
- id: series-practice-17
  difficulty: 3
  stem: |
    A series begins 2, 3. Each later term is found by adding 1 to the previous term and dividing the result by the term before that. From the series, every third term (the 3rd, 6th, 9th and so on) is picked. What is the sum of the first 102 terms picked?
  options: ['180', '183', '184', '185']
  answer: C
  explanation: |
    The series runs 2, 3, 2, 1, 1 and then repeats with a period of five. The picked positions 3, 6, 9, 12 and 15 hold 2, 2, 1, 3 and 1, which also repeat and add up to 9. So 102 picked terms total 20 × 9 + 2 + 2 = 184. Adding the first two terms of the original series for the remainder gives 185.
- id: series-practice-18
  difficulty: 3
  stem: |
    A machine rearranges any eight letters in one fixed way, according to their positions alone. One pass turns COMPUTER into MCOTPERU. If DAUGHTER is fed in, and each output is fed back in, what is the output of the 100th pass?
  options: ['AUDGHTER', 'DAUGHTER', 'UDATGERH', 'UDAGHTER']
  answer: D
  explanation: |
    One pass fills positions 1 to 8 from positions 3, 1, 2, 6, 4, 7, 8 and 5. The first three letters move in a cycle of length 3, and the last five in a cycle of length 5. As 100 is a multiple of 5 and one more than a multiple of 3, GHTER is back in place and DAU has moved once, to UDA. UDATGERH is the output of one pass, and would be right only if the whole word repeated every three passes.
- id: series-practice-19
  difficulty: 3
  premium: true
  stem: |
    Take these statements as true, and assume that every group named has a member.

    1. Only engineers are founders.
    2. No engineers are lawyers.
    3. Some investors are founders.
    4. Some investors are not engineers.

    How many of these conclusions must be true?

    I. Some investors are not lawyers.
    II. Some engineers are not founders.
    III. Some investors are not founders.
    IV. Some lawyers are not investors.
    V. Some investors are engineers.
  options: ['2', '4', '5', '3']
  answer: D
  explanation: |
    The first statement means that all founders are engineers. The investors who are founders are therefore engineers and not lawyers, which proves I and V. The investors who are not engineers cannot be founders, which proves III. II fails if founders and engineers are the same people, and IV fails if every lawyer is an investor, so 3 must be true. Reading "only" as saying that there are other engineers too wrongly adds II.
- id: series-practice-20
  difficulty: 3
  premium: true
  stem: |
    A string of letters is coded by writing A as 1, B as 2 and so on up to Z as 26, with no gaps and no leading zeros. How many different strings of exactly seven letters, meaningful or not, have the code 2112610213?
  options: ['11', '8', '15', '24']
  answer: A
  explanation: |
    The 0 can only be part of 10, so the code splits into 21126, 10 and 213. Ten digits make seven letters when there are three two-digit letters, so two are needed besides 10. Both can come from 21126 in 3 ways (21 and 12, 21 and 26, 11 and 26), or one from each block in 4 × 2 = 8 ways, while 213 cannot supply two. The total is 11. The figure 24 counts the strings of every length.
