- id: arrangements-live-s1
  passage: |
    Six students of different heights stand in a queue, all facing the counter. Each counts the students who are ahead in the queue and taller than him or her.

    | Place in queue | Student | Taller students ahead |
    |---|---|---|
    | 1 (front) | Aman | 0 |
    | 2 | Bina | 1 |
    | 3 | Chetan | 1 |
    | 4 | Dia | 0 |
    | 5 | Eshan | 3 |
    | 6 | Falak | 2 |
  questions:
    - id: arrangements-live-s1-1
      difficulty: 2
      stem: |
        Who is the shortest of the six?
      options: ['Bina', 'Falak', 'Chetan', 'Eshan']
      answer: A
      explanation: |
        Build the height order from the front of the queue, inserting each student below exactly as many as he or she counted. This gives, from the tallest, Dia, Aman, Falak, Chetan, Eshan, Bina. Bina is the shortest; Eshan has the largest count, but one of the four ahead of Eshan is shorter still.
    - id: arrangements-live-s1-2
      difficulty: 2
      stem: |
        How many of the students are taller than Chetan?
      options: ['1', '2', '3', '4']
      answer: C
      explanation: |
        Build the height order from the front of the queue, inserting each student below exactly as many as he or she counted. This gives, from the tallest, Dia, Aman, Falak, Chetan, Eshan, Bina. Dia, Aman and Falak are taller; the 1 in the table counts only those ahead of Chetan.
    - id: arrangements-live-s1-3
      difficulty: 2
      stem: |
        Everyone turns round, so that Falak is at the front, and they count again. What is the sum of the six new counts?
      options: ['7', '8', '9', '15']
      answer: B
      explanation: |
        Build the height order from the front of the queue, inserting each student below exactly as many as he or she counted. This gives, from the tallest, Dia, Aman, Falak, Chetan, Eshan, Bina. Each of the 15 pairs is counted in exactly one of the two directions, so the new sum is 15 − 7 = 8. It is a mistake to assume that the sum stays at 7.
    - id: arrangements-live-s1-4
      difficulty: 2
      stem: |
        Aman and Eshan exchange places in the original queue. How many taller students are now ahead of Bina, Chetan and Aman, respectively?
      options: ['1, 0, 3', '1, 0, 1', '0, 0, 1', '1, 1, 1']
      answer: B
      explanation: |
        Build the height order from the front of the queue, inserting each student below exactly as many as he or she counted. This gives, from the tallest, Dia, Aman, Falak, Chetan, Eshan, Bina. In the queue Eshan, Bina, Chetan, Dia, Aman, Bina has Eshan, Chetan has nobody and Aman has Dia. Keeping Chetan's count at 1 forgets that the only taller student ahead, Aman, has moved behind.

- id: arrangements-live-s2
  passage: |
    A train compartment has six berths: a lower, a middle and an upper berth on the left side, and the same on the right side. Gopal, Hema, Imran, Jaya, Kunal and Leela have one berth each.

    1. Gopal has the lower berth on the left.
    2. Hema's berth is immediately above Imran's, on the same side.
    3. Jaya's and Kunal's berths are at the same level.
    4. Leela and Kunal are on different sides.
  questions:
    - id: arrangements-live-s2-1
      difficulty: 1
      stem: |
        Who has the middle berth on the left?
      options: ['Hema', 'Jaya', 'Leela', 'Imran']
      answer: C
      explanation: |
        Gopal takes a lower berth and the Hema–Imran pair must use a middle one, so Jaya and Kunal have the upper berths. From the bottom, the left side is Gopal, Leela, Jaya and the right side is Imran, Hema, Kunal. Leela has it; Imran there would need Hema in an upper berth, and both are taken.
    - id: arrangements-live-s2-2
      difficulty: 1
      stem: |
        Whose berth is immediately below Kunal's?
      options: ['Leela', 'Imran', 'Gopal', 'Hema']
      answer: D
      explanation: |
        Gopal takes a lower berth and the Hema–Imran pair must use a middle one, so Jaya and Kunal have the upper berths. From the bottom, the left side is Gopal, Leela, Jaya and the right side is Imran, Hema, Kunal. Hema is just below Kunal; Leela cannot be, as she is on the other side.
    - id: arrangements-live-s2-3
      difficulty: 1
      stem: |
        Which three passengers are on the same side?
      options:
        - 'Hema, Imran and Jaya'
        - 'Gopal, Jaya and Leela'
        - 'Gopal, Kunal and Leela'
        - 'Gopal, Hema and Imran'
      answer: B
      explanation: |
        Gopal takes a lower berth and the Hema–Imran pair must use a middle one, so Jaya and Kunal have the upper berths. From the bottom, the left side is Gopal, Leela, Jaya and the right side is Imran, Hema, Kunal. Gopal, Jaya and Leela share the left side; putting Jaya with Hema and Imran would leave Kunal on Leela's side.
    - id: arrangements-live-s2-4
      difficulty: 2
      stem: |
        Imran exchanges berths with Jaya, and then Jaya exchanges berths with Leela. Whose berth is now immediately below Imran's?
      options: ['Jaya', 'Leela', 'Hema', 'Gopal']
      answer: A
      explanation: |
        Gopal takes a lower berth and the Hema–Imran pair must use a middle one, so Jaya and Kunal have the upper berths. From the bottom, the left side is Gopal, Leela, Jaya and the right side is Imran, Hema, Kunal. Imran goes to the upper left, and Jaya goes first to the lower right and then to the middle left, just below him. Leela is the answer if the second exchange is missed.

- id: arrangements-live-s3
  passage: |
    Seven cards numbered 1 to 7 are laid in a row from left to right. The numbers on any two neighbouring cards differ by at least 3. The leftmost card is the 4.
  questions:
    - id: arrangements-live-s3-1
      difficulty: 2
      stem: |
        How many different rows are possible?
      options: ['3', '4', '6', '8']
      answer: D
      explanation: |
        The 4 can touch only 1 or 7, the 3 only 6 or 7, and the 5 only 1 or 2. Branching from 4, 1 gives 4152637, 4152736, 4163725 and 4173625, and replacing each number by 8 minus itself gives the rows that start 4, 7: 4736251, 4736152, 4725163 and 4715263. There are eight rows; 4 counts only those with the 1 in second place.
    - id: arrangements-live-s3-2
      difficulty: 2
      stem: |
        If the rightmost card is the 5, which card is in the middle of the row?
      options: ['2', '3', '6', '7']
      answer: B
      explanation: |
        The 4 can touch only 1 or 7, the 3 only 6 or 7, and the 5 only 1 or 2. Branching from 4, 1 gives 4152637, 4152736, 4163725 and 4173625, and replacing each number by 8 minus itself gives the rows that start 4, 7: 4736251, 4736152, 4725163 and 4715263. Both 4163725 and 4173625 end in 5, and both have the 3 in the middle; the 6 and the 7 are on either side of it.
    - id: arrangements-live-s3-3
      difficulty: 2
      stem: |
        Which two cards are neighbours in every possible row?
      options: ['3 and 7', '1 and 5', '3 and 6', '2 and 6']
      answer: C
      explanation: |
        The 4 can touch only 1 or 7, the 3 only 6 or 7, and the 5 only 1 or 2. Branching from 4, 1 gives 4152637, 4152736, 4163725 and 4173625, and replacing each number by 8 minus itself gives the rows that start 4, 7: 4736251, 4736152, 4725163 and 4715263. The 3 and the 6 touch in all eight rows. The 3 and the 7 touch in six, but not in 4725163 or 4715263.
    - id: arrangements-live-s3-4
      difficulty: 3
      stem: |
        The differences between neighbouring cards are added up, each taken as positive. What is the largest possible total?
      options: ['20', '21', '22', '23']
      answer: D
      explanation: |
        The 4 can touch only 1 or 7, the 3 only 6 or 7, and the 5 only 1 or 2. Branching from 4, 1 gives 4152637, 4152736, 4163725 and 4173625, and replacing each number by 8 minus itself gives the rows that start 4, 7: 4736251, 4736152, 4725163 and 4715263. The four rows that start 4, 1 total 21, 22, 23 and 23, and their partners match them, so the largest is 23. The neat zigzag 4152637 gives only 21.

- id: arrangements-live-s4
  passage: |
    Five flags, P, Q, R, S and T, fly in a row on poles 1 to 5. Three children who have not seen them guess the order, and each is told how many flags he or she has put on the correct pole.

    | Child | Guess for poles 1 to 5 | Correct |
    |---|---|---|
    | Anvi | P Q R S T | 3 |
    | Bhuvan | Q R P T S | 1 |
    | Celina | T P R Q S | 0 |
  questions:
    - id: arrangements-live-s4-1
      difficulty: 2
      stem: |
        For how many poles is the flag known for certain?
      options: ['1', '2', '3', '5']
      answer: B
      explanation: |
        Three correct out of five means that the true order is Anvi's with one pair exchanged. Bhuvan scores exactly 1 only if that pair lies among P, Q and R, and Celina's zero shows that R is not on pole 3. The order is therefore P R Q S T or R Q P S T. Only poles 4 and 5 agree in both; Anvi has three right, but we cannot tell which is her third.
    - id: arrangements-live-s4-2
      difficulty: 2
      stem: |
        Which of these is impossible?
      options: ['P is on pole 3', 'Q is on pole 1', 'Q is on pole 3', 'R is on pole 1']
      answer: B
      explanation: |
        Three correct out of five means that the true order is Anvi's with one pair exchanged. Bhuvan scores exactly 1 only if that pair lies among P, Q and R, and Celina's zero shows that R is not on pole 3. The order is therefore P R Q S T or R Q P S T. Q is never on pole 1. The order Q P R S T suits the first two guesses, but it would give Celina two correct flags.
    - id: arrangements-live-s4-3
      difficulty: 2
      stem: |
        A fourth child guesses S R Q P T and is told that exactly one flag is correct. What is the order on poles 1 to 5?
      options: ['R Q P S T', 'Q P R S T', 'P Q T S R', 'P R Q S T']
      answer: A
      explanation: |
        Three correct out of five means that the true order is Anvi's with one pair exchanged. Bhuvan scores exactly 1 only if that pair lies among P, Q and R, and Celina's zero shows that R is not on pole 3. The order is therefore P R Q S T or R Q P S T. The new guess scores 3 against P R Q S T and 1 against R Q P S T, so the latter is the order.
    - id: arrangements-live-s4-4
      difficulty: 3
      stem: |
        Suppose that only the first three guesses have been made. Which further guess is certain to reveal the order, once its number of correct flags is announced?
      options: ['P Q T S R', 'P S Q R T', 'S T R P Q', 'R T Q S P']
      answer: B
      explanation: |
        Three correct out of five means that the true order is Anvi's with one pair exchanged. Bhuvan scores exactly 1 only if that pair lies among P, Q and R, and Celina's zero shows that R is not on pole 3. The order is therefore P R Q S T or R Q P S T. A useful guess must score differently against the two orders, and P S Q R T scores 3 and 1. The guess P Q T S R tests the doubtful poles too, but scores 2 against both.
