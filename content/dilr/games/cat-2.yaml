- id: games-cat-2-s1
  passage: |
    Tara, Uday and Veer share one table-tennis table. Two of them play a game while the third sits out. The winner stays on, and the loser sits out the next game, being replaced by the player who was waiting. There are no draws.

    They play 11 games in all. Tara plays 9 of them and Uday plays 7. Veer sits out the first game, and Tara wins the last.
  questions:
    - id: games-cat-2-s1-1
      difficulty: 2
      stem: |
        How many games do Tara and Uday play against each other?
      options: ['4', '5', '6', '7']
      answer: B
      explanation: |
        Track who sits out: Tara does so 2 times, Uday 4 times and Veer the other 5, and nobody sits out twice running. Every sit-out after the first game follows a loss in the game before. Tara and Uday meet exactly when Veer sits out, which is 5 times; 6 is the number of games that Veer plays.
    - id: games-cat-2-s1-2
      difficulty: 3
      stem: |
        How many games does Tara win?
      options: ['4', '5', '6', '7']
      answer: D
      explanation: |
        Track who sits out: Tara does so 2 times, Uday 4 times and Veer the other 5, and nobody sits out twice running. Every sit-out after the first game follows a loss in the game before. Tara's two sit-outs mean two losses in the first ten games, and she wins the last, so she wins 9 − 2 = 7. Taking off one more for the last game gives 6, but she does not lose it.
    - id: games-cat-2-s1-3
      difficulty: 3
      stem: |
        If Tara sits out the fifth and eighth games, which of these must be true?
      options:
        - 'Veer wins the seventh game'
        - 'Uday wins the ninth game'
        - 'Veer wins the fourth game'
        - 'Uday wins the fifth game'
      answer: C
      explanation: |
        Track who sits out: Tara does so 2 times, Uday 4 times and Veer the other 5, and nobody sits out twice running. Every sit-out after the first game follows a loss in the game before. The first four sit-outs must be Veer, Uday, Veer, Uday, so Tara loses the fourth game to Veer. Either player can win the fifth game, so neither its winner nor that of the seventh is fixed.
    - id: games-cat-2-s1-4
      difficulty: 3
      stem: |
        If Uday loses the last game, how many games does Veer win?
      options: ['1', '2', '3', '4']
      answer: B
      explanation: |
        Track who sits out: Tara does so 2 times, Uday 4 times and Veer the other 5, and nobody sits out twice running. Every sit-out after the first game follows a loss in the game before. Veer plays 6 games and does not play the last, and four of his five sit-outs follow a loss, so he wins 6 − 4 = 2. Counting his opening sit-out as a loss gives 1.
