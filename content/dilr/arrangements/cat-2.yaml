- id: arrangements-cat-2-s1
  passage: |
    Six security officers, Tara, Uma, Vikram, Wasim, Yash and Zoya, stand equally spaced in a circle. Exactly two of them face outwards and the rest face the centre. Left and right are always those of the officer referred to.

    1. The two who face outwards are not next to each other.
    2. Uma faces the centre, and Vikram is second to her left.
    3. Wasim is immediately to the right of Vikram.
    4. Yash is second to the right of Wasim.
    5. Zoya is immediately to the left of Yash.

    Arrangements that differ only by a rotation are the same.
  questions:
    - id: arrangements-cat-2-s1-1
      difficulty: 2
      stem: |
        Who stands opposite Wasim?
      options: ['Yash', 'Zoya', 'Tara', 'Uma']
      answer: B
      explanation: |
        Go clockwise from Uma, remembering that left is clockwise only for someone facing the centre. If Vikram faced outwards, Wasim would face the centre, Yash would stand between Uma and Vikram, and Zoya would have no place; so Vikram faces the centre and Wasim is between him and Uma. The cases, clockwise, are:
        (i) Uma, Wasim, Vikram, Tara (out), Zoya, Yash (out)
        (ii) Uma, Wasim (out), Vikram, Yash, Zoya (out), Tara
        (iii) Uma, Wasim (out), Vikram, Yash, Zoya, Tara (out)

        Zoya is opposite Wasim every time; Tara and Yash only change places on either side of her.
    - id: arrangements-cat-2-s1-2
      difficulty: 3
      stem: |
        How many arrangements are possible, counting both the places and the directions faced?
      options: ['2', '3', '4', '5']
      answer: B
      explanation: |
        Go clockwise from Uma, remembering that left is clockwise only for someone facing the centre. If Vikram faced outwards, Wasim would face the centre, Yash would stand between Uma and Vikram, and Zoya would have no place; so Vikram faces the centre and Wasim is between him and Uma. The cases, clockwise, are:
        (i) Uma, Wasim, Vikram, Tara (out), Zoya, Yash (out)
        (ii) Uma, Wasim (out), Vikram, Yash, Zoya (out), Tara
        (iii) Uma, Wasim (out), Vikram, Yash, Zoya, Tara (out)

        There are three; 2 counts the orders of places and misses the choice between Zoya and Tara as the second to face outwards.
    - id: arrangements-cat-2-s1-3
      difficulty: 3
      stem: |
        If Wasim faces the centre, who is immediately to the right of Tara?
      options: ['Zoya', 'Vikram', 'Uma', 'Yash']
      answer: A
      explanation: |
        Go clockwise from Uma, remembering that left is clockwise only for someone facing the centre. If Vikram faced outwards, Wasim would face the centre, Yash would stand between Uma and Vikram, and Zoya would have no place; so Vikram faces the centre and Wasim is between him and Uma. The cases, clockwise, are:
        (i) Uma, Wasim, Vikram, Tara (out), Zoya, Yash (out)
        (ii) Uma, Wasim (out), Vikram, Yash, Zoya (out), Tara
        (iii) Uma, Wasim (out), Vikram, Yash, Zoya, Tara (out)

        In case (i) Tara faces outwards, so her right is clockwise, where Zoya stands. Vikram is the answer only if she is taken to face the centre.
    - id: arrangements-cat-2-s1-4
      difficulty: 3
      stem: |
        Which of these pairs cannot be the two officers who face outwards?
      options: ['Wasim and Zoya', 'Tara and Wasim', 'Tara and Yash', 'Wasim and Yash']
      answer: D
      explanation: |
        Go clockwise from Uma, remembering that left is clockwise only for someone facing the centre. If Vikram faced outwards, Wasim would face the centre, Yash would stand between Uma and Vikram, and Zoya would have no place; so Vikram faces the centre and Wasim is between him and Uma. The cases, clockwise, are:
        (i) Uma, Wasim, Vikram, Tara (out), Zoya, Yash (out)
        (ii) Uma, Wasim (out), Vikram, Yash, Zoya (out), Tara
        (iii) Uma, Wasim (out), Vikram, Yash, Zoya, Tara (out)

        Wasim and Yash never both face outwards: Yash would then be beside Vikram and would need Zoya in Vikram's place. They are not neighbours, so the first condition alone does not expose this.
