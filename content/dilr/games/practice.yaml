- id: games-practice-s1
  passage: |
    Aditi, Bala, Chetna, Dinesh and Ekta play a badminton league in which each plays every other once. There are no draws. Aditi and Bala win three matches each, Chetna wins two and Dinesh wins one. Aditi loses to Ekta.
  questions:
    - id: games-practice-s1-1
      difficulty: 1
      stem: |
        How many matches does Ekta lose?
      options: ['1', '2', '3', '4']
      answer: C
      explanation: |
        The ten matches give ten wins, so Ekta has just one, against Aditi. Aditi's only loss is that match, so she beats Bala, whose three wins must be against Chetna, Dinesh and Ekta. Chetna's two wins are then against Dinesh and Ekta, and Dinesh beats Ekta. Ekta loses three of her four matches; 1 is the number she wins.
    - id: games-practice-s1-2
      difficulty: 1
      stem: |
        Who beats Bala?
      options: ['Aditi', 'Dinesh', 'Chetna', 'Ekta']
      answer: A
      explanation: |
        The ten matches give ten wins, so Ekta has just one, against Aditi. Aditi's only loss is that match, so she beats Bala, whose three wins must be against Chetna, Dinesh and Ekta. Chetna's two wins are then against Dinesh and Ekta, and Dinesh beats Ekta. Only Aditi beats Bala; Ekta beats Aditi, but that does not mean she beats Bala.
    - id: games-practice-s1-3
      difficulty: 1
      stem: |
        Whom does Chetna beat?
      options: ['Bala and Dinesh', 'Dinesh and Ekta', 'Bala and Ekta', 'Aditi and Dinesh']
      answer: B
      explanation: |
        The ten matches give ten wins, so Ekta has just one, against Aditi. Aditi's only loss is that match, so she beats Bala, whose three wins must be against Chetna, Dinesh and Ekta. Chetna's two wins are then against Dinesh and Ekta, and Dinesh beats Ekta. Chetna beats Dinesh and Ekta; a win over Bala would give Bala a second loss.
    - id: games-practice-s1-4
      difficulty: 1
      stem: |
        Players are ranked by wins, and a tie between two players goes to the winner of their match. Who are ranked first and last, respectively?
      options: ['Aditi and Dinesh', 'Bala and Dinesh', 'Aditi and Ekta', 'Bala and Ekta']
      answer: C
      explanation: |
        The ten matches give ten wins, so Ekta has just one, against Aditi. Aditi's only loss is that match, so she beats Bala, whose three wins must be against Chetna, Dinesh and Ekta. Chetna's two wins are then against Dinesh and Ekta, and Dinesh beats Ekta. Aditi wins the tie at the top and Ekta loses the one at the bottom; her win over the leader does not count in that tie-break.
    - id: games-practice-s1-5
      difficulty: 2
      stem: |
        A cycle is a group of three players in which each beats one of the other two. How many cycles are there?
      options: ['1', '2', '3', '4']
      answer: C
      explanation: |
        The ten matches give ten wins, so Ekta has just one, against Aditi. Aditi's only loss is that match, so she beats Bala, whose three wins must be against Chetna, Dinesh and Ekta. Chetna's two wins are then against Dinesh and Ekta, and Dinesh beats Ekta. Every result follows alphabetical order except Ekta's win over Aditi, so a cycle needs those two and any one of the other three. That gives three cycles, not just the one through Bala.

- id: games-practice-s2
  passage: |
    Sixteen players, seeded 1 (best) to 16, enter a knockout tournament. In the first round, Match 1 is seed 1 against seed 16, Match 2 is seed 2 against seed 15, and so on up to Match 8.

    In the quarter-finals, the winners of Matches 1 and 8 meet, as do those of 2 and 7, of 3 and 6, and of 4 and 5. In one semi-final, the survivor from Matches 1 and 8 meets the survivor from Matches 4 and 5; the other two survivors play the other semi-final.

    An **upset** is a match won by the player with the larger seed number. There are no draws.
  questions:
    - id: games-practice-s2-1
      difficulty: 1
      stem: |
        If there are no upsets, whom does seed 2 beat in the semi-final?
      options: ['Seed 3', 'Seed 4', 'Seed 6', 'Seed 7']
      answer: A
      explanation: |
        Without upsets, the seeds in a match add up to 17 in the first round, 9 in the quarter-finals and 5 in the semi-finals. So seed 2 meets seed 3; seed 7 is the quarter-final opponent.
    - id: games-practice-s2-2
      difficulty: 2
      stem: |
        Seeds 3 and 6 lose in the first round, and there is no other upset in the tournament. Whom does seed 2 meet in the semi-final?
      options: ['Seed 4', 'Seed 7', 'Seed 11', 'Seed 14']
      answer: C
      explanation: |
        Seeds 14 and 11 win Matches 3 and 6 and meet in a quarter-final. With no further upset, seed 11 wins it and meets seed 2. Seed 14 takes over seed 3's place in the draw, but not seed 3's ranking.
    - id: games-practice-s2-3
      difficulty: 2
      stem: |
        Which of these players can seed 5 meet only in the final?
      options: ['Seed 9', 'Seed 10', 'Seed 13', 'Seed 16']
      answer: B
      explanation: |
        Two players meet only in the final when they are in different halves. Seed 5's half holds Matches 1, 8, 4 and 5, that is, seeds 1, 16, 8, 9, 4, 13, 5 and 12. Seed 10 plays Match 7 in the other half, whereas seed 9 can meet seed 5 in a semi-final.
    - id: games-practice-s2-4
      difficulty: 3
      stem: |
        What is the least number of upsets in the whole tournament if seed 12 wins it?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        Seed 12 plays four matches, and each is an upset unless the opponent is seeded 13 or worse. Such an opponent must have caused an upset in the first round, so nothing is saved. The least is 4; meeting seed 13 in the quarter-final only moves one upset to another match.
    - id: games-practice-s2-5
      difficulty: 3
      stem: |
        If there are exactly two upsets in the whole tournament, what is the largest seed number that the champion can have?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        Seed 4 can win with two upsets, over seeds 1 and 2, while seed 2 removes seed 3 in the ordinary way. For anyone seeded 5 or worse, the best seed of his or her own quarter, the best seed of the neighbouring quarter and the best seed of the other half must each lose to a worse seed, which makes at least three upsets. Stopping at seed 3 assumes that every better seed needs a separate upset.

- id: games-practice-s3
  passage: |
    Riya and Sahil play with a pile of counters. They take turns, and Riya goes first. In a turn a player must remove exactly 1, 3 or 4 counters. The player who removes the last counter wins. Both play as well as possible.
  questions:
    - id: games-practice-s3-1
      difficulty: 1
      stem: |
        With which of these starting piles does Sahil win?
      options: ['5 counters', '6 counters', '7 counters', '8 counters']
      answer: C
      explanation: |
        Work upwards: a pile is losing for the player to move if every move leaves a winning pile. Piles of 1, 3 and 4 win at once, 2 loses, and 5 and 6 win by leaving 2. From 7 every move leaves 6, 4 or 3, so Riya loses. A pile of 5 looks lost because removing 1 or 4 fails, but removing 3 wins.
    - id: games-practice-s3-2
      difficulty: 2
      stem: |
        The pile starts with 20 counters. How many counters must Riya leave after her first turn to be sure of winning?
      options: ['14', '16', '17', '19']
      answer: B
      explanation: |
        Working upwards, the piles that lose for the player to move are 0, 2, 7, 9, 14, 16, …, which leave remainder 0 or 2 on division by 7. Riya can reach 19, 17 or 16, and only 16 is on this list. The pile of 14 also loses, but she cannot remove 6.
    - id: games-practice-s3-3
      difficulty: 2
      stem: |
        For how many starting piles from 1 to 50 counters, both included, does Sahil win?
      options: ['7', '10', '14', '15']
      answer: C
      explanation: |
        Working upwards, the player to move loses at 2, 7, 9, 14, 16, …, the piles with remainder 0 or 2 on division by 7. Up to 50 there are seven multiples of 7 and seven piles from 2 to 44, making 14. A count of 15 includes the empty pile.
    - id: games-practice-s3-4
      difficulty: 2
      stem: |
        With which of these starting piles does Riya have two different winning first moves?
      options: ['22 counters', '24 counters', '25 counters', '26 counters']
      answer: B
      explanation: |
        A winning move leaves a pile with remainder 0 or 2 on division by 7, as working upwards from 0, 2, 7 and 9 shows. Nearby such piles are 21 and 23, and from 24 Riya reaches both, by removing 3 or 1. From 25 she can reach 21, but 23 would need a move of 2.
    - id: games-practice-s3-5
      difficulty: 3
      stem: |
        The rule is changed so that the player who removes the last counter loses. With which of these starting piles does Sahil now win?
      options: ['28 counters', '30 counters', '31 counters', '32 counters']
      answer: C
      explanation: |
        Rebuild the list: the player to move now loses at 1, wins at 2, loses at 3 (leaving 2 or taking the last), and wins at 4 to 7 by leaving 1 or 3. The pattern repeats every 7, so the losing piles have remainder 1 or 3, and 31 is one of them. Piles of 28 and 30 lose only under the old rule.

- id: games-practice-s4
  passage: |
    Four football clubs played one another once each. A win earned 3 points, a draw 1 and a loss 0. The final table is below.

    | Club | Points | Goals scored | Goals conceded |
    |---|---|---|---|
    | Kochi | 5 | 3 | 2 |
    | Goa | 4 | 6 | 4 |
    | Pune | 4 | 3 | 3 |
    | Shillong | 2 | 1 | 4 |

    Goa beat Shillong.
  questions:
    - id: games-practice-s4-1
      difficulty: 2
      premium: true
      stem: |
        Which of these must be true?
      options: ['Goa beat Shillong 3–0', 'Pune beat Goa', 'Kochi drew with Pune', 'Kochi beat Goa']
      answer: B
      explanation: |
        The points show that Shillong drew with Kochi and Pune, Kochi drew with Goa and beat Pune, and Pune beat Goa; goal differences make the margins 3 for Goa's win and 1 for the other two. Shillong's only goal then fixes all the scores (clubs by initials):
        (i) against Kochi: K–S 1–1, P–S 0–0, G–S 3–0, K–G 1–1, K–P 1–0, P–G 3–2
        (ii) against Pune: K–S 0–0, P–S 1–1, G–S 3–0, K–G 2–2, K–P 1–0, P–G 2–1
        (iii) against Goa: K–S 0–0, P–S 0–0, G–S 4–1, K–G 1–1, K–P 2–1, P–G 2–1

        Pune's win over Goa holds in every case. Goa's margin over Shillong is three, but the score can be 4–1.
    - id: games-practice-s4-2
      difficulty: 3
      premium: true
      stem: |
        How many different sets of six scores agree with the information?
      options: ['3', '4', '5', '6']
      answer: A
      explanation: |
        The points show that Shillong drew with Kochi and Pune, Kochi drew with Goa and beat Pune, and Pune beat Goa; goal differences make the margins 3 for Goa's win and 1 for the other two. Shillong's only goal then fixes all the scores (clubs by initials):
        (i) against Kochi: K–S 1–1, P–S 0–0, G–S 3–0, K–G 1–1, K–P 1–0, P–G 3–2
        (ii) against Pune: K–S 0–0, P–S 1–1, G–S 3–0, K–G 2–2, K–P 1–0, P–G 2–1
        (iii) against Goa: K–S 0–0, P–S 0–0, G–S 4–1, K–G 1–1, K–P 2–1, P–G 2–1

        There are three; a fourth fits the table but has Goa drawing with Shillong.
    - id: games-practice-s4-3
      difficulty: 3
      premium: true
      stem: |
        If exactly two matches were goalless, what was the score in Kochi's match against Pune, with Kochi's goals first?
      options: ['1–0', '1–1', '3–2', '2–1']
      answer: D
      explanation: |
        The points show that Shillong drew with Kochi and Pune, Kochi drew with Goa and beat Pune, and Pune beat Goa; goal differences make the margins 3 for Goa's win and 1 for the other two. Shillong's only goal then fixes all the scores (clubs by initials):
        (i) against Kochi: K–S 1–1, P–S 0–0, G–S 3–0, K–G 1–1, K–P 1–0, P–G 3–2
        (ii) against Pune: K–S 0–0, P–S 1–1, G–S 3–0, K–G 2–2, K–P 1–0, P–G 2–1
        (iii) against Goa: K–S 0–0, P–S 0–0, G–S 4–1, K–G 1–1, K–P 2–1, P–G 2–1

        Only case (iii) has two goalless matches, and there Kochi won 2–1; 1–0 belongs to the cases with one.
    - id: games-practice-s4-4
      difficulty: 3
      premium: true
      stem: |
        If no match had more than four goals, how many goals did Goa score against Kochi?
      options: ['0', '1', '2', '3']
      answer: C
      explanation: |
        The points show that Shillong drew with Kochi and Pune, Kochi drew with Goa and beat Pune, and Pune beat Goa; goal differences make the margins 3 for Goa's win and 1 for the other two. Shillong's only goal then fixes all the scores (clubs by initials):
        (i) against Kochi: K–S 1–1, P–S 0–0, G–S 3–0, K–G 1–1, K–P 1–0, P–G 3–2
        (ii) against Pune: K–S 0–0, P–S 1–1, G–S 3–0, K–G 2–2, K–P 1–0, P–G 2–1
        (iii) against Goa: K–S 0–0, P–S 0–0, G–S 4–1, K–G 1–1, K–P 2–1, P–G 2–1

        Cases (i) and (iii) each have a five-goal match, so case (ii) holds and Goa scored 2. One goal is the figure in the two rejected cases.
    - id: games-practice-s4-5
      difficulty: 3
      premium: true
      stem: |
        What is the largest number of matches in which both clubs could have scored?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        The points show that Shillong drew with Kochi and Pune, Kochi drew with Goa and beat Pune, and Pune beat Goa; goal differences make the margins 3 for Goa's win and 1 for the other two. Shillong's only goal then fixes all the scores (clubs by initials):
        (i) against Kochi: K–S 1–1, P–S 0–0, G–S 3–0, K–G 1–1, K–P 1–0, P–G 3–2
        (ii) against Pune: K–S 0–0, P–S 1–1, G–S 3–0, K–G 2–2, K–P 1–0, P–G 2–1
        (iii) against Goa: K–S 0–0, P–S 0–0, G–S 4–1, K–G 1–1, K–P 2–1, P–G 2–1

        The counts are 3, 3 and 4, so the largest is 4. Assuming that Goa's win was 3–0 gives only 3.
