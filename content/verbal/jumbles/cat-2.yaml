- id: jumbles-cat-2-01
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. That lake, however, was already a depleted version of the one their teachers had known.
    2. Most take as their standard the lake they knew at the start of their careers.
    3. Ecologists setting out to restore a lake must first decide what it used to be like.
    4. As each generation repeats the error, a vast decline comes to be experienced as a series of small ones.
  options: ['3, 2, 1, 4', '3, 1, 2, 4', '2, 1, 3, 4', '3, 2, 4, 1']
  answer: A
  explanation: |
    The paragraph runs 3, 2, 1, 4. Sentence 3 sets the task and sentence 2 tells how 'most' ecologists perform it. Sentence 1 shows what is wrong with the lake chosen as the standard, and only then can sentence 4 speak of repeating 'the error' across generations. The order 3, 2, 4, 1 calls the choice an error too early and then objects with 'however' to a sentence it agrees with.
- id: jumbles-cat-2-02
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. Failure now reads as a measurement, and the fairer the test, the harder the reading is to dispute.
    2. It is an argument, rather, for making less depend on the result.
    3. Replace birth with a fair examination, and that comfort is withdrawn.
    4. None of this is an argument for going back to inherited rank.
    5. A society that hands out its prizes by birth offers the losers one consolation: their position says nothing about them.
  options: ['5, 4, 2, 3, 1', '5, 3, 1, 2, 4', '5, 1, 3, 4, 2', '5, 3, 1, 4, 2']
  answer: D
  explanation: |
    The paragraph runs 5, 3, 1, 4, 2. The consolation in sentence 5 is 'that comfort' in sentence 3, and sentence 1 describes life 'now', after the change. Sentences 4 and 2 form the pair 'none of this is an argument for… it is an argument, rather, for'. The order 5, 4, 2, 3, 1 keeps the pairs but draws a moral about 'the result' before any examination has been mentioned.
