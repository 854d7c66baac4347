- id: tables-cat-2-s1
  passage: |
    Five candidates answered all six true-or-false questions of a quiz. A right answer earns 3 marks and a wrong answer loses 1 mark. The table shows their answers (T for true, F for false) and three of their scores. The answer key has been lost.

    | Q | Isha | Jai | Kavya | Lalit | Mona |
    | --- | --- | --- | --- | --- | --- |
    | 1 | T | T | F | T | F |
    | 2 | T | F | T | T | T |
    | 3 | F | F | T | F | T |
    | 4 | T | F | T | F | F |
    | 5 | F | F | F | T | T |
    | 6 | T | T | T | F | T |
    | Score | 10 | 2 | 10 | ? | ? |
  questions:
    - id: tables-cat-2-s1-1
      difficulty: 2
      stem: |
        How many different answer keys agree with the table?
      options: ['6', '4', '2', '1']
      answer: B
      explanation: |
        Scores of 10 and 2 mean four and two right answers. Jai differs from Isha only on questions 2 and 4, so Isha has both right. Kavya differs from her only on 1 and 3 and has the same score, so Isha has exactly one of those right, and therefore exactly one of 5 and 6. That gives 2 × 2 = 4 keys. Choosing any two of the remaining four questions gives 6, but ignores Kavya's score.
    - id: tables-cat-2-s1-2
      difficulty: 3
      stem: |
        What was Lalit's score?
      options: ['6', '10', '2', 'It cannot be determined']
      answer: A
      explanation: |
        Isha has four right, and comparing her with Jai shows that these include questions 2 and 4. Kavya's equal score shows that Isha has one of 1 and 3 right, and so one of 5 and 6. Lalit differs from Isha on 4, 5 and 6: he loses question 4 and also has exactly one of 5 and 6 right. Three right and three wrong give 6 marks, although the key itself cannot be determined.
    - id: tables-cat-2-s1-3
      difficulty: 3
      stem: |
        If Mona scored less than Lalit, and the key has more answers that are true than false, which questions have false as their answer?
      options: ['1 and 6', '1 and 3', '5 and 6', '3 and 5']
      answer: C
      explanation: |
        Comparing Isha with Jai makes questions 2 and 4 true. Isha has exactly one of 1 and 3 right (from Kavya's score) and so one of 5 and 6, which means that 1 and 3 share an answer, as do 5 and 6. Lalit always has three right, while Mona has four if 5 and 6 are true and two if they are false. So 5 and 6 are false, and a majority of true answers needs 1 and 3 to be true. The key with only 1 and 3 false would put Mona ahead of Lalit.
    - id: tables-cat-2-s1-4
      difficulty: 3
      stem: |
        Naveen knows nothing about the subject, but studies this table before answering all six questions. What is the highest score that he can guarantee himself?
      options: ['2', '6', '14', '10']
      answer: D
      explanation: |
        Comparing Isha with Jai shows that questions 2 and 4 are true. Comparing her with Kavya shows that 1 and 3 share an answer, and then so do 5 and 6, but each pair may be true or false. By marking one true and one false in each pair, Naveen gets exactly one of each pair right, for four right answers and 10 marks. Giving the same answer to both questions of a pair risks losing both, which is why 2 looks like the only safe score.
