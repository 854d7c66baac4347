- id: venn-cat-1-s1
  passage: |
    Each of the 80 students of a batch belongs to at least one of four clubs: Drama, Music, Quiz and Trekking. The clubs have 32, 52, 30 and 22 members respectively.

    1. Nobody belongs to both Drama and Quiz.
    2. Every member of Trekking also belongs to Music.
    3. Exactly 10 students belong to three clubs.
    4. Twice as many belong only to Drama as belong to all of Drama, Music and Trekking.
    5. More students belong only to Quiz than only to Drama.
  questions:
    - id: venn-cat-1-s1-1
      difficulty: 2
      stem: |
        How many students belong only to Music?
      options: ['6', '8', '12', '18']
      answer: A
      explanation: |
        Drama and Quiz do not overlap, so 80 − 62 = 18 students are in neither, and all of these are in Music. Anyone in three clubs must be in Trekking, so 22 − 10 = 12 are in just Music and Trekking. That leaves 18 − 12 = 6 in Music alone. Stopping at 18 includes those 12 trekkers.
    - id: venn-cat-1-s1-2
      difficulty: 2
      stem: |
        How many students belong to exactly two clubs?
      options: ['46', 'It cannot be determined', '36', '24']
      answer: C
      explanation: |
        The memberships total 136, which is 56 more than the number of students. Nobody is in four clubs, and the 10 in three clubs account for 20 of the excess. So 36 are in exactly two, even though their split among the clubs is not fixed. Subtracting the 10 only once gives 46.
    - id: venn-cat-1-s1-3
      difficulty: 3
      stem: |
        What is the greatest possible number of students who belong to both Drama and Music?
      options: ['20', '24', '32', '26']
      answer: D
      explanation: |
        Let $x$ be in Drama, Music and Trekking, so that $2x$ are only in Drama and $32-2x$ are in both Drama and Music. The 28 students outside Music are only in Drama or only in Quiz, so $28-2x$ are only in Quiz. Quiz also has $10-x$ in three clubs, which leaves $3x-8$ in just Quiz and Music, so $x$ is at least 3. The greatest value is 32 − 6 = 26. Taking $x=0$ gives 32, but makes a region negative.
    - id: venn-cat-1-s1-4
      difficulty: 3
      stem: |
        Which of these could be the number of students who belong to Quiz and Music and to no other club?
      options: ['6', '7', '9', '13']
      answer: B
      explanation: |
        Let $x$ be in Drama, Music and Trekking, so that $2x$ are only in Drama and $10-x$ are in Quiz, Music and Trekking. Of the 28 outside Music, $28-2x$ are only in Quiz, which leaves $3x-8$ of Quiz's 30 in just Quiz and Music. This needs $x\ge3$, and $28-2x>2x$ needs $x\le6$, so the number is 1, 4, 7 or 10. The value 13 needs $x=7$, when only-Quiz and only-Drama would be equal.
