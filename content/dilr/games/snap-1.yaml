- id: games-snap-1-s1
  passage: |
    At a fair, each player throws three darts. A dart scores 9, 5 or 2 points, or 0 if it misses the board. Isha scores 16 in all, Kabir 18, Mona 12 and Nitin 15.
  questions:
    - id: games-snap-1-s1-1
      difficulty: 1
      stem: |
        Who must have missed the board with one dart?
      options: ['Nitin', 'Mona', 'Kabir', 'Isha']
      answer: C
      explanation: |
        Break each total into three darts: 16 = 9 + 5 + 2, 18 = 9 + 9 + 0, 12 = 5 + 5 + 2 and 15 = 5 + 5 + 5. Only Kabir misses, though he has the highest total; Mona has the lowest but hits with all three.
    - id: games-snap-1-s1-2
      difficulty: 1
      stem: |
        How many of the twelve darts score 5 points?
      options: ['3', '4', '5', '6']
      answer: D
      explanation: |
        Each total splits in only one way: 9 + 5 + 2, 9 + 9 + 0, 5 + 5 + 2 and 5 + 5 + 5. The fives number 1 + 0 + 2 + 3 = 6; leaving out Isha's gives 5.
    - id: games-snap-1-s1-3
      difficulty: 2
      stem: |
        Which of these totals is impossible with three darts?
      options: ['13', '17', '19', '20']
      answer: B
      explanation: |
        Go by the number of nines. For 17, one nine leaves 8, which two darts cannot make, and without a nine the most is 15. The others are 9 + 2 + 2, 9 + 5 + 5 and 9 + 9 + 2.
    - id: games-snap-1-s1-4
      difficulty: 2
      stem: |
        Mona throws her lowest-scoring dart again, and the new score replaces the old. What is the highest total she can now have?
      options: ['15', '16', '19', '21']
      answer: C
      explanation: |
        Mona's 12 can only be 5 + 5 + 2. Replacing the 2 with a 9 gives 19; 21 comes from adding the 9 without removing the 2.
