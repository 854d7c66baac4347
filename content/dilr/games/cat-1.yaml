- id: games-cat-1-s1
  passage: |
    Five hockey teams played one another once each. A win earned 3 points, a draw 1 and a loss 0. The five final totals were consecutive whole numbers. From the highest total to the lowest, the teams were Amritsar, Bhopal, Cuttack, Delhi and Ernakulam. At least one match was drawn, and at least one was not.
  questions:
    - id: games-cat-1-s1-1
      difficulty: 2
      stem: |
        How many points did Cuttack earn?
      options: ['4', '5', '6', '7']
      answer: B
      explanation: |
        Ten matches yield 30 points less one for each draw, and five consecutive totals add up to a multiple of 5, so there were five draws and totals of 7, 6, 5, 4 and 3. Five draws fit only with (wins, draws, losses) of Amritsar (2, 1, 1), Bhopal (1, 3, 0), Cuttack (1, 2, 1), Delhi (1, 1, 2) and Ernakulam (0, 3, 1), so Bhopal and Ernakulam drew with each other and with Cuttack. Either Bhopal beat Amritsar, Amritsar beat Cuttack and Delhi, and Delhi lost to Cuttack and beat Ernakulam; or Bhopal beat Delhi, Amritsar beat Ernakulam, and Amritsar, Cuttack and Delhi beat one another in a cycle, in either direction. Cuttack has the middle total, 5; a total of 6 would need 30 points in all, and so no draws.
    - id: games-cat-1-s1-2
      difficulty: 3
      stem: |
        Which team did not lose any match?
      options: ['Bhopal', 'Amritsar', 'Cuttack', 'Ernakulam']
      answer: A
      explanation: |
        Ten matches yield 30 points less one for each draw, and five consecutive totals add up to a multiple of 5, so there were five draws and totals of 7, 6, 5, 4 and 3. Five draws fit only with (wins, draws, losses) of Amritsar (2, 1, 1), Bhopal (1, 3, 0), Cuttack (1, 2, 1), Delhi (1, 1, 2) and Ernakulam (0, 3, 1), so Bhopal and Ernakulam drew with each other and with Cuttack. Either Bhopal beat Amritsar, Amritsar beat Cuttack and Delhi, and Delhi lost to Cuttack and beat Ernakulam; or Bhopal beat Delhi, Amritsar beat Ernakulam, and Amritsar, Cuttack and Delhi beat one another in a cycle, in either direction. Bhopal was unbeaten; Amritsar finished on top, but 7 points from four matches must include a loss.
    - id: games-cat-1-s1-3
      difficulty: 3
      stem: |
        How many different sets of results (win, draw or loss) are possible for the ten matches?
      options: ['1', '2', '3', '4']
      answer: C
      explanation: |
        Ten matches yield 30 points less one for each draw, and five consecutive totals add up to a multiple of 5, so there were five draws and totals of 7, 6, 5, 4 and 3. Five draws fit only with (wins, draws, losses) of Amritsar (2, 1, 1), Bhopal (1, 3, 0), Cuttack (1, 2, 1), Delhi (1, 1, 2) and Ernakulam (0, 3, 1), so Bhopal and Ernakulam drew with each other and with Cuttack. Either Bhopal beat Amritsar, Amritsar beat Cuttack and Delhi, and Delhi lost to Cuttack and beat Ernakulam; or Bhopal beat Delhi, Amritsar beat Ernakulam, and Amritsar, Cuttack and Delhi beat one another in a cycle, in either direction. That is 1 + 2 = 3 sets; 2 misses that the cycle can run either way.
    - id: games-cat-1-s1-4
      difficulty: 3
      stem: |
        If Delhi beat Cuttack, which of these must be true?
      options:
        - 'Cuttack beat Amritsar'
        - 'Bhopal beat Amritsar'
        - 'Delhi beat Ernakulam'
        - 'Delhi beat Amritsar'
      answer: A
      explanation: |
        Ten matches yield 30 points less one for each draw, and five consecutive totals add up to a multiple of 5, so there were five draws and totals of 7, 6, 5, 4 and 3. Five draws fit only with (wins, draws, losses) of Amritsar (2, 1, 1), Bhopal (1, 3, 0), Cuttack (1, 2, 1), Delhi (1, 1, 2) and Ernakulam (0, 3, 1), so Bhopal and Ernakulam drew with each other and with Cuttack. Either Bhopal beat Amritsar, Amritsar beat Cuttack and Delhi, and Delhi lost to Cuttack and beat Ernakulam; or Bhopal beat Delhi, Amritsar beat Ernakulam, and Amritsar, Cuttack and Delhi beat one another in a cycle, in either direction. Delhi beats Cuttack only in a cycle, where Cuttack beats Amritsar and Amritsar beats Delhi. Delhi has just one win, so it cannot also have beaten Ernakulam.
