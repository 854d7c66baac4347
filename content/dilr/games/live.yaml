- id: games-live-s1
  passage: |
    In a board game, a token starts on square 0 and moves forward by the number rolled. If a move ends at the foot of a ladder or the head of a snake, the token goes at once to the other end.

    | Feature | From square | To square |
    |---|---|---|
    | Ladder | 3 | 9 |
    | Ladder | 7 | 13 |
    | Snake | 11 | 4 |
    | Snake | 14 | 6 |

    There are no other snakes or ladders, and the board has 30 squares. Zubin rolls three times and gets 2, 3 and 5, in some order.
  questions:
    - id: games-live-s1-1
      difficulty: 1
      stem: |
        What is the highest square on which the token can finish?
      options: ['10', '13', '16', '22']
      answer: C
      explanation: |
        Trace the six orders, noting the square after each turn: rolls 2, 3, 5 give 2, 5, 10; rolls 2, 5, 3 give 2, 13, 16; rolls 3, 2, 5 give 9, 4, 9; rolls 3, 5, 2 give 9, 6, 8; rolls 5, 2, 3 give 5, 13, 16; and rolls 5, 3, 2 give 5, 8, 10. The best finish is 16; 22 assumes that both ladders can be climbed, but the first takes the token past the second.
    - id: games-live-s1-2
      difficulty: 2
      stem: |
        On how many different squares can the token finish?
      options: ['4', '5', '6', '7']
      answer: A
      explanation: |
        Trace the six orders, noting the square after each turn: rolls 2, 3, 5 give 2, 5, 10; rolls 2, 5, 3 give 2, 13, 16; rolls 3, 2, 5 give 9, 4, 9; rolls 3, 5, 2 give 9, 6, 8; rolls 5, 2, 3 give 5, 13, 16; and rolls 5, 3, 2 give 5, 8, 10. The finishes are 8, 9, 10 and 16, so there are four; 6 counts orders, not squares.
    - id: games-live-s1-3
      difficulty: 2
      stem: |
        If the token finishes on square 9, what was the order of the rolls?
      options: ['3, 5, 2', '5, 3, 2', '2, 5, 3', '3, 2, 5']
      answer: D
      explanation: |
        Trace the six orders, noting the square after each turn: rolls 2, 3, 5 give 2, 5, 10; rolls 2, 5, 3 give 2, 13, 16; rolls 3, 2, 5 give 9, 4, 9; rolls 3, 5, 2 give 9, 6, 8; rolls 5, 2, 3 give 5, 13, 16; and rolls 5, 3, 2 give 5, 8, 10. Only 3, 2, 5 ends on 9; the order 3, 5, 2 also visits 9 but ends on 8.
    - id: games-live-s1-4
      difficulty: 2
      stem: |
        Which of these must be true?
      options:
        - 'If the first roll is 2, the token climbs a ladder'
        - 'If the last roll is 5, the token meets a snake'
        - 'If the token climbs a ladder, it finishes beyond square 10'
        - 'If the token meets a snake, it has also climbed a ladder'
      answer: D
      explanation: |
        Trace the six orders, noting the square after each turn: rolls 2, 3, 5 give 2, 5, 10; rolls 2, 5, 3 give 2, 13, 16; rolls 3, 2, 5 give 9, 4, 9; rolls 3, 5, 2 give 9, 6, 8; rolls 5, 2, 3 give 5, 13, 16; and rolls 5, 3, 2 give 5, 8, 10. Both snakes are reached only after the ladder from 3. That same ladder leads to the two worst finishes, so climbing does not ensure a finish beyond 10.

- id: games-live-s2
  passage: |
    Rohan and Sameer bat through one over of six balls, with no extras and no wickets. Rohan faces the first ball. The runs from a ball go to the batter who faces it, and the two change ends only after a single, so that the other faces the next ball.

    The six balls yield 0, 1, 1, 2, 4 and 6 runs, in some order.

    1. The two batters score the same number of runs.
    2. The four comes on the ball immediately after the ball with no run.
    3. The six comes earlier in the over than the two.
    4. The last ball is not a single.
  questions:
    - id: games-live-s2-1
      difficulty: 2
      stem: |
        How many balls does Sameer face?
      options: ['1', '2', '3', '4']
      answer: B
      explanation: |
        Each batter scores 7, including one single, so one has the six and the other has the 0, the four and the two. If Rohan had the six it would come before the two and so before both singles, and the over would end with a single; so Sameer hits it, between the singles. The over is 0, 4, 1, 6, 1, 2 or 1, 6, 1, 0, 4, 2 or 1, 6, 1, 2, 0, 4. Sameer faces just the six and his single; equal runs do not mean three balls each.
    - id: games-live-s2-2
      difficulty: 2
      stem: |
        How many different sequences of runs are possible?
      options: ['2', '3', '4', '6']
      answer: B
      explanation: |
        Each batter scores 7, including one single, so one has the six and the other has the 0, the four and the two. If Rohan had the six it would come before the two and so before both singles, and the over would end with a single; so Sameer hits it, between the singles. The over is 0, 4, 1, 6, 1, 2 or 1, 6, 1, 0, 4, 2 or 1, 6, 1, 2, 0, 4. There are three; 2 misses the over that opens with the 0 and the four.
    - id: games-live-s2-3
      difficulty: 2
      stem: |
        If the over ends with a four, how many runs come from its first three balls?
      options: ['5', '6', '7', '8']
      answer: D
      explanation: |
        Each batter scores 7, including one single, so one has the six and the other has the 0, the four and the two. If Rohan had the six it would come before the two and so before both singles, and the over would end with a single; so Sameer hits it, between the singles. The over is 0, 4, 1, 6, 1, 2 or 1, 6, 1, 0, 4, 2 or 1, 6, 1, 2, 0, 4. This is the last sequence, which starts 1 + 6 + 1 = 8; 5 belongs to the over that opens with the 0.
    - id: games-live-s2-4
      difficulty: 2
      stem: |
        Which of these is impossible?
      options:
        - 'The third ball is hit for four'
        - 'The second ball is hit for four'
        - 'The fifth ball yields no run'
        - 'The fourth ball is hit for six'
      answer: A
      explanation: |
        Each batter scores 7, including one single, so one has the six and the other has the 0, the four and the two. If Rohan had the six it would come before the two and so before both singles, and the over would end with a single; so Sameer hits it, between the singles. The over is 0, 4, 1, 6, 1, 2 or 1, 6, 1, 0, 4, 2 or 1, 6, 1, 2, 0, 4. The third ball is a single in every sequence. The six can come as late as the fourth ball, in the first sequence.

- id: games-live-s3
  passage: |
    Two clubs play a chess match on four boards, one player from each club on each board. On every board the higher-rated player wins, and equal ratings give a draw. A win earns the club 2 points and a draw 1 point.

    The Rooks have announced their order: their players on boards 1 to 4 are rated 1900, 1700, 1500 and 1300. The Knights, whose players are rated 1800, 1600, 1500 and 1200, may now put their players on the boards in any order.
  questions:
    - id: games-live-s3-1
      difficulty: 1
      stem: |
        How many points do the Knights earn if they play in descending order of rating on boards 1 to 4?
      options: ['0', '1', '2', '3']
      answer: B
      explanation: |
        Compare board by board: 1800 loses to 1900, 1600 loses to 1700, 1500 draws with 1500 and 1200 loses to 1300. The draw earns 1 point; 0 overlooks it.
    - id: games-live-s3-2
      difficulty: 2
      stem: |
        What is the largest number of points that the Knights can earn?
      options: ['3', '4', '5', '6']
      answer: D
      explanation: |
        Board 1 is lost whoever plays there, so give it to the 1200 player. Then 1800 beats 1700, 1600 beats 1500 and 1500 beats 1300, for 6 points. Settling for the draw between the two 1500 players gives only 5.
    - id: games-live-s3-3
      difficulty: 2
      stem: |
        If the Knights must put their 1800 player on board 1, what is the largest number of points they can earn?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        Boards 1 and 2 are now both lost, so the 1200 player should take board 2. Then 1600 beats 1500 and 1500 beats 1300, for 4 points. Playing 1500 against 1500 gives only 3.
    - id: games-live-s3-4
      difficulty: 3
      stem: |
        In how many of the 24 possible orders do the Knights earn more points than the Rooks?
      options: ['1', '2', '3', '4']
      answer: B
      explanation: |
        The Knights need at least 5 of the 8 points, so they can lose only board 1, which must therefore go to the 1200 player. Board 2 then needs the 1800 player. The other two can play either way round, for 6 or 5 points, so there are two orders; counting only the best one gives 1.

- id: games-live-s4
  passage: |
    Seven children, Aarav, Bhumi, Chinmay, Diya, Ehan, Fiza and Gagan, stand clockwise in that order in a circle for a counting-out game. One child starts by saying "one", and the count goes on clockwise. The child who says "three" leaves the circle, and the next child clockwise starts again at "one". The last child left wins.

    Unless a question says otherwise, Aarav starts.
  questions:
    - id: games-live-s4-1
      difficulty: 1
      stem: |
        Who is the third child to leave?
      options: ['Bhumi', 'Aarav', 'Gagan', 'Fiza']
      answer: A
      explanation: |
        Chinmay leaves first and Fiza second. The count then runs Gagan, Aarav, Bhumi, so Bhumi is third; Gagan is the one who starts that count.
    - id: games-live-s4-2
      difficulty: 2
      stem: |
        Who wins the game?
      options: ['Gagan', 'Aarav', 'Diya', 'Ehan']
      answer: C
      explanation: |
        Cross off each child and skip those who have left: Chinmay, Fiza, Bhumi, Gagan and Ehan go in that order. With two left, Aarav says "one" and also "three", so Diya wins; Aarav is the last to leave.
    - id: games-live-s4-3
      difficulty: 2
      stem: |
        Who should start if Bhumi is to win?
      options: ['Fiza', 'Gagan', 'Ehan', 'Diya']
      answer: A
      explanation: |
        When Aarav starts, the children leave in the order Chinmay, Fiza, Bhumi, Gagan, Ehan, Aarav, so the winner, Diya, is three places clockwise from the starter. Changing the starter only rotates the game, so go three places back from Bhumi, to Fiza. Going three places forward gives Ehan.
    - id: games-live-s4-4
      difficulty: 2
      stem: |
        If the child who says "two" leaves instead, and the count restarts after each "two", who wins?
      options: ['Gagan', 'Ehan', 'Aarav', 'Chinmay']
      answer: A
      explanation: |
        The first lap removes Bhumi, Diya and Fiza. Gagan then says "one", so Aarav leaves, followed by Ehan and Chinmay, and Gagan wins. Restarting the second lap from Aarav wrongly makes him the winner.
