- id: arrangements-topic-test-s1
  passage: |
    At a trade meeting, four hosts (Anil, Bela, Chirag and Divya) sit in a row facing north. Four visitors (Paul, Qadir, Ritu and Sana) sit in a parallel row facing south, so that each host faces one visitor. Left and right are always those of the person referred to.

    1. Bela sits second to the right of Anil.
    2. Ritu faces Bela.
    3. Paul sits immediately to the left of Ritu.
    4. Chirag does not face Paul.
    5. Qadir does not sit next to Ritu.
  questions:
    - id: arrangements-topic-test-s1-1
      difficulty: 1
      stem: |
        Whom does Chirag face?
      options: ['Paul', 'Qadir', 'Ritu', 'Sana']
      answer: D
      explanation: |
        A host's right is east, but a visitor's left is east too. Paul needs a seat east of Ritu, so Bela and Ritu are third from the west and Anil is first. From west to east the hosts are Anil, Chirag, Bela, Divya and the visitors are Qadir, Sana, Ritu, Paul. Chirag faces Sana; Qadir cannot have that seat, since it is next to Ritu.
    - id: arrangements-topic-test-s1-2
      difficulty: 1
      stem: |
        Which two people sit at the eastern end of the rows?
      options: ['Divya and Sana', 'Divya and Paul', 'Anil and Qadir', 'Bela and Ritu']
      answer: B
      explanation: |
        A host's right is east, but a visitor's left is east too. Paul needs a seat east of Ritu, so Bela and Ritu are third from the west and Anil is first. From west to east the hosts are Anil, Chirag, Bela, Divya and the visitors are Qadir, Sana, Ritu, Paul. Divya and Paul are at the eastern end; Anil and Qadir are at the western end.
    - id: arrangements-topic-test-s1-3
      difficulty: 2
      stem: |
        Who sits second to the right of Ritu?
      options: ['Sana', 'Anil', 'Paul', 'Qadir']
      answer: D
      explanation: |
        A host's right is east, but a visitor's left is east too. Paul needs a seat east of Ritu, so Bela and Ritu are third from the west and Anil is first. From west to east the hosts are Anil, Chirag, Bela, Divya and the visitors are Qadir, Sana, Ritu, Paul. Ritu's right is west, so the second seat that way is Qadir's; Sana is immediately to her right.
    - id: arrangements-topic-test-s1-4
      difficulty: 2
      stem: |
        Who faces the person sitting immediately to the left of Sana?
      options: ['Anil', 'Bela', 'Chirag', 'Divya']
      answer: B
      explanation: |
        A host's right is east, but a visitor's left is east too. Paul needs a seat east of Ritu, so Bela and Ritu are third from the west and Anil is first. From west to east the hosts are Anil, Chirag, Bela, Divya and the visitors are Qadir, Sana, Ritu, Paul. Ritu is on Sana's left, and Bela faces her. Anil results from treating a visitor's left as west.
    - id: arrangements-topic-test-s1-5
      difficulty: 2
      stem: |
        Every host moves one seat to his or her right, and the host who has no seat to the right takes the seat freed at the other end. The visitors do the same in their row. Whom does Anil now face?
      options: ['Ritu', 'Qadir', 'Paul', 'Sana']
      answer: A
      explanation: |
        A host's right is east, but a visitor's left is east too. Paul needs a seat east of Ritu, so Bela and Ritu are third from the west and Anil is first. From west to east the hosts are Anil, Chirag, Bela, Divya and the visitors are Qadir, Sana, Ritu, Paul. Anil moves east to the second seat while Ritu moves west to the second seat, so they face each other. Qadir results from moving both rows the same way.

- id: arrangements-topic-test-s2
  passage: |
    A grocer stacks seven cartons one above another. They hold coffee, dal, flour, rice, salt, sugar and tea, one item to a carton.

    1. The tea is above the rice, with exactly three cartons between them.
    2. The sugar is immediately above the dal.
    3. The number of cartons above the coffee equals the number below the salt.
    4. The coffee is somewhere above the salt.
  questions:
    - id: arrangements-topic-test-s2-1
      difficulty: 2
      stem: |
        How many different stacks are possible?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        Counting from the bottom, rice and tea are at 1 and 5, 2 and 6, or 3 and 7, and the places of salt and coffee add up to 8. Fitting in the dal–sugar pair gives four stacks, bottom first:
        (i) rice, salt, dal, sugar, tea, coffee, flour
        (ii) salt, rice, dal, sugar, flour, tea, coffee
        (iii) salt, rice, flour, dal, sugar, tea, coffee
        (iv) flour, salt, rice, dal, sugar, coffee, tea

        There are four; 3 comes from missing that the pair fits in two ways when the rice is second.
    - id: arrangements-topic-test-s2-2
      difficulty: 2
      stem: |
        Which item can never be in the top carton?
      options: ['Sugar', 'Tea', 'Flour', 'Coffee']
      answer: A
      explanation: |
        Counting from the bottom, rice and tea are at 1 and 5, 2 and 6, or 3 and 7, and the places of salt and coffee add up to 8. Fitting in the dal–sugar pair gives four stacks, bottom first:
        (i) rice, salt, dal, sugar, tea, coffee, flour
        (ii) salt, rice, dal, sugar, flour, tea, coffee
        (iii) salt, rice, flour, dal, sugar, tea, coffee
        (iv) flour, salt, rice, dal, sugar, coffee, tea

        Flour, coffee and tea each reach the top, but sugar is always fourth or fifth. Flour is tempting because no condition mentions it.
    - id: arrangements-topic-test-s2-3
      difficulty: 2
      stem: |
        If the flour is in the bottom carton, how many cartons are between the salt and the sugar?
      options: ['1', '2', '3', '4']
      answer: B
      explanation: |
        Counting from the bottom, rice and tea are at 1 and 5, 2 and 6, or 3 and 7, and the places of salt and coffee add up to 8. Fitting in the dal–sugar pair gives four stacks, bottom first:
        (i) rice, salt, dal, sugar, tea, coffee, flour
        (ii) salt, rice, dal, sugar, flour, tea, coffee
        (iii) salt, rice, flour, dal, sugar, tea, coffee
        (iv) flour, salt, rice, dal, sugar, coffee, tea

        This is stack (iv), with rice and dal between them; 3 is the difference of their places, not the number between.
    - id: arrangements-topic-test-s2-4
      difficulty: 2
      stem: |
        Which of these must be true?
      options:
        - 'The coffee is above the tea'
        - 'The salt is below the rice'
        - 'The tea and the coffee are next to each other'
        - 'The dal and the rice are next to each other'
      answer: C
      explanation: |
        Counting from the bottom, rice and tea are at 1 and 5, 2 and 6, or 3 and 7, and the places of salt and coffee add up to 8. Fitting in the dal–sugar pair gives four stacks, bottom first:
        (i) rice, salt, dal, sugar, tea, coffee, flour
        (ii) salt, rice, dal, sugar, flour, tea, coffee
        (iii) salt, rice, flour, dal, sugar, tea, coffee
        (iv) flour, salt, rice, dal, sugar, coffee, tea

        Tea and coffee touch in all four stacks. The coffee is above the tea in three of them, but not in (iv).
    - id: arrangements-topic-test-s2-5
      difficulty: 3
      stem: |
        If the flour is somewhere above the sugar, what is the sum of all the possible numbers of cartons below the tea?
      options: ['5', '9', '11', '15']
      answer: B
      explanation: |
        Counting from the bottom, rice and tea are at 1 and 5, 2 and 6, or 3 and 7, and the places of salt and coffee add up to 8. Fitting in the dal–sugar pair gives four stacks, bottom first:
        (i) rice, salt, dal, sugar, tea, coffee, flour
        (ii) salt, rice, dal, sugar, flour, tea, coffee
        (iii) salt, rice, flour, dal, sugar, tea, coffee
        (iv) flour, salt, rice, dal, sugar, coffee, tea

        Stacks (i) and (ii) qualify, with 4 and 5 cartons below the tea, so the sum is 9. Adding the tea's places instead gives 11.
