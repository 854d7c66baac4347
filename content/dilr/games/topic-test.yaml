- id: games-topic-test-s1
  passage: |
    Four school houses, Agni, Jal, Prithvi and Vayu, compete in a debate, a quiz and a relay. In each event the houses placed first to fourth get 6, 4, 2 and 1 points, and there are no ties. Agni finishes with 14 points, Jal with 11 and Vayu with 5.

    Jal wins the debate. Vayu comes last in the quiz.
  questions:
    - id: games-topic-test-s1-1
      difficulty: 1
      stem: |
        How many points does Prithvi finish with?
      options: ['6', '7', '8', '9']
      answer: D
      explanation: |
        Vayu's 5 must be 2 + 1 + 2, and Jal's 11 must be 6 + 4 + 1 with the 1 in the relay. Agni's 14 then needs 4 in the debate, 6 in the quiz and 4 in the relay, as its other scores are taken. In debate, quiz and relay order, the points are Agni 4, 6, 4; Jal 6, 4, 1; Prithvi 1, 2, 6; Vayu 2, 1, 2. Prithvi has 9; the shortcut is 3 × 13 − (14 + 11 + 5), and 7 or 8 comes from dropping one of its small scores.
    - id: games-topic-test-s1-2
      difficulty: 2
      stem: |
        Which house wins the relay?
      options: ['Agni', 'Jal', 'Vayu', 'Prithvi']
      answer: D
      explanation: |
        Vayu's 5 must be 2 + 1 + 2, and Jal's 11 must be 6 + 4 + 1 with the 1 in the relay. Agni's 14 then needs 4 in the debate, 6 in the quiz and 4 in the relay, as its other scores are taken. In debate, quiz and relay order, the points are Agni 4, 6, 4; Jal 6, 4, 1; Prithvi 1, 2, 6; Vayu 2, 1, 2. Prithvi wins it; Agni could win two events only with a third place, and Vayu has the debate's.
    - id: games-topic-test-s1-3
      difficulty: 2
      stem: |
        What is the order of the houses in the quiz, from first to last?
      options:
        - 'Agni, Jal, Prithvi, Vayu'
        - 'Jal, Agni, Prithvi, Vayu'
        - 'Agni, Prithvi, Jal, Vayu'
        - 'Prithvi, Jal, Agni, Vayu'
      answer: A
      explanation: |
        Vayu's 5 must be 2 + 1 + 2, and Jal's 11 must be 6 + 4 + 1 with the 1 in the relay. Agni's 14 then needs 4 in the debate, 6 in the quiz and 4 in the relay, as its other scores are taken. In debate, quiz and relay order, the points are Agni 4, 6, 4; Jal 6, 4, 1; Prithvi 1, 2, 6; Vayu 2, 1, 2. The quiz order is Agni, Jal, Prithvi, Vayu; Jal in third place could not reach 11.
    - id: games-topic-test-s1-4
      difficulty: 2
      stem: |
        Jal is disqualified from the debate and placed last in it, and the other houses each move up one place. By how many points does Agni now lead the second-placed house overall?
      options: ['4', '5', '6', '10']
      answer: C
      explanation: |
        Vayu's 5 must be 2 + 1 + 2, and Jal's 11 must be 6 + 4 + 1 with the 1 in the relay. Agni's 14 then needs 4 in the debate, 6 in the quiz and 4 in the relay, as its other scores are taken. In debate, quiz and relay order, the points are Agni 4, 6, 4; Jal 6, 4, 1; Prithvi 1, 2, 6; Vayu 2, 1, 2. The totals become Agni 16, Prithvi 10, Vayu 7 and Jal 6, a lead of 6. The gap of 10 is to Jal, which is no longer second.
    - id: games-topic-test-s1-5
      difficulty: 3
      stem: |
        A fourth event is added to the original three, with the same points. In how many of its possible finishing orders does Jal end with more points overall than every other house?
      options: ['4', '5', '6', '8']
      answer: A
      explanation: |
        Vayu's 5 must be 2 + 1 + 2, and Jal's 11 must be 6 + 4 + 1 with the 1 in the relay. Agni's 14 then needs 4 in the debate, 6 in the quiz and 4 in the relay, as its other scores are taken. In debate, quiz and relay order, the points are Agni 4, 6, 4; Jal 6, 4, 1; Prithvi 1, 2, 6; Vayu 2, 1, 2. Jal must gain at least 4 on Agni, so it must win with Agni third or fourth, and each case has two orders for the others, making 4. Jal second with Agni last gives only a tie at 15; counting that gives 6.

- id: games-topic-test-s2
  passage: |
    Nine cards numbered 1 to 9 are dealt to Nisha, Omar and Priya, three each. Nisha's cards add up to 12 and Omar's to 15. Omar holds the 9.

    They then play three rounds. In each round every player puts down one card not used before, and the highest card wins the round.
  questions:
    - id: games-topic-test-s2-1
      difficulty: 2
      stem: |
        How many different deals are possible?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        Omar's other two cards add up to 6, so they are 1 and 5 or 2 and 4. Making 12 from the rest gives four deals for Nisha, Omar and Priya: 237, 159, 468; or 246, 159, 378; or 138, 249, 567; or 156, 249, 378. There are four deals; 2 counts only Omar's possible hands.
    - id: games-topic-test-s2-2
      difficulty: 2
      stem: |
        Which of these cards can Priya never hold?
      options: ['2', '3', '4', '5']
      answer: A
      explanation: |
        Omar's other two cards add up to 6, so they are 1 and 5 or 2 and 4. Making 12 from the rest gives four deals for Nisha, Omar and Priya: 237, 159, 468; or 246, 159, 378; or 138, 249, 567; or 156, 249, 378. Priya never holds the 2, which would need 7 and 9 to make her 18. The 3 is possible, with 7 and 8.
    - id: games-topic-test-s2-3
      difficulty: 2
      stem: |
        If Nisha holds the 8, what is the product of Priya's cards?
      options: ['72', '168', '192', '210']
      answer: D
      explanation: |
        Omar's other two cards add up to 6, so they are 1 and 5 or 2 and 4. Making 12 from the rest gives four deals for Nisha, Omar and Priya: 237, 159, 468; or 246, 159, 378; or 138, 249, 567; or 156, 249, 378. Nisha then has 1, 3 and 8, and Priya has 5, 6 and 7, whose product is 210; 72 is the product of Omar's cards.
    - id: games-topic-test-s2-4
      difficulty: 2
      stem: |
        If Priya's cards are all even, which is Nisha's highest card?
      options: ['5', '6', '7', '8']
      answer: C
      explanation: |
        Omar's other two cards add up to 6, so they are 1 and 5 or 2 and 4. Making 12 from the rest gives four deals for Nisha, Omar and Priya: 237, 159, 468; or 246, 159, 378; or 138, 249, 567; or 156, 249, 378. Priya has 4, 6 and 8, so Nisha has 2, 3 and 7. Her highest is 6 in the deal where her own cards are all even.
    - id: games-topic-test-s2-5
      difficulty: 3
      stem: |
        In how many of the possible deals could Nisha win two rounds, for some order of play by the three?
      options: ['0', '1', '2', '4']
      answer: A
      explanation: |
        Omar's other two cards add up to 6, so they are 1 and 5 or 2 and 4. Making 12 from the rest gives four deals for Nisha, Omar and Priya: 237, 159, 468; or 246, 159, 378; or 138, 249, 567; or 156, 249, 378. To win twice, her middle card must beat both rivals' lowest cards and her highest must beat both their middle cards. Priya's middle card is 6 or 7, so only the hands 237 and 138 pass the second test, and their middle card, 3, loses to Priya's lowest. The answer is 0; checking only her highest card gives 2.
