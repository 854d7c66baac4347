- id: tables-live-s1
  passage: |
    The table shows the season so far for four batters of a club. A batter is dismissed once in every innings except those in which he is not out. His average is runs per dismissal, and his strike rate is runs per 100 balls faced.

    | Batter | Innings | Not out | Runs | Balls |
    | --- | --- | --- | --- | --- |
    | Arjun | 12 | 2 | 480 | 400 |
    | Bhuvan | 10 | 4 | 330 | 220 |
    | Chirag | 14 | 0 | 630 | 500 |
    | Danish | 11 | 3 | 416 | 260 |
  questions:
    - id: tables-live-s1-1
      difficulty: 1
      stem: |
        Who has the highest average?
      options: ['Danish', 'Bhuvan', 'Arjun', 'Chirag']
      answer: B
      explanation: |
        The dismissals are 10, 6, 14 and 8, so the averages are Arjun 48, Bhuvan 55, Chirag 45 and Danish 52. Bhuvan has the highest. Dividing by innings instead of dismissals wrongly favours Chirag.
    - id: tables-live-s1-2
      difficulty: 2
      stem: |
        Arjun is dismissed in his next innings, and his average becomes exactly 52. How many runs does he score in it?
      options: ['40', '56', '92', '196']
      answer: C
      explanation: |
        He will have 11 dismissals, so he needs 11 × 52 = 572 runs, which is 92 more than he has. Equivalently, he scores 52 plus 4 for each of his 10 earlier dismissals. A score of 40 would be enough only if he were not out.
    - id: tables-live-s1-3
      difficulty: 2
      stem: |
        How many runs must Chirag score off his next 100 balls to take his strike rate for the season to exactly 135?
      options: ['135', '144', '180', '171']
      answer: C
      explanation: |
        A strike rate of 135 over 600 balls needs 810 runs, and he has 630, so he needs 180. The figure 144 averages with his present 126 to give 135, but the earlier balls carry five times the weight.
    - id: tables-live-s1-4
      difficulty: 3
      stem: |
        Danish made a different score in each of his innings, and his highest was 60. What is the least possible value of his second-highest score?
      options: ['42', '41', '40', '36']
      answer: B
      explanation: |
        His other 10 innings total 356. If the second-highest is $x$, ten different scores total at most $x+(x-1)+\dots+(x-9)=10x-45$. With 40 they reach only 355, so $x$ is at least 41, and 41 with 39, 38, …, 31 gives exactly 356. The value 36 ignores the condition that the scores differ.
- id: tables-live-s2
  passage: |
    The table is the timetable of a morning express, with each station's distance from Arni. The train runs on time, at a constant speed between one station and the next.

    | Station | Km | Arrives | Leaves |
    | --- | --- | --- | --- |
    | Arni | 0 | – | 06:00 |
    | Bela | 90 | 07:12 | 07:20 |
    | Chanda | 210 | 08:50 | 09:00 |
    | Deori | 280 | 09:50 | 10:02 |
    | Erna | 420 | 12:00 | – |
  questions:
    - id: tables-live-s2-1
      difficulty: 1
      stem: |
        On which stretch is the train the fastest?
      options: ['Bela to Chanda', 'Arni to Bela', 'Deori to Erna', 'Chanda to Deori']
      answer: D
      explanation: |
        The stretches are 90 km in 72 minutes, 120 km in 90, 70 km in 50 and 140 km in 118. The speeds are 75, 80, 84 and about 71 km/h, so Chanda to Deori is the fastest. Timing a stretch from arrival to arrival includes a halt and wrongly favours Arni to Bela.
    - id: tables-live-s2-2
      difficulty: 2
      stem: |
        What is the train's approximate average speed from Arni to Erna, leaving out the halts?
      options: ['70.0 km/h', '73.7 km/h', '77.5 km/h', '76.4 km/h']
      answer: D
      explanation: |
        The journey takes 6 hours, of which the halts take 8 + 10 + 12 = 30 minutes. The average is 420 ÷ 5.5, or about 76.4 km/h. Keeping the halts in gives 70 km/h.
    - id: tables-live-s2-3
      difficulty: 2
      stem: |
        How far is the train from Erna at 08:05?
      options: ['270 km', '260 km', '150 km', '60 km']
      answer: A
      explanation: |
        It leaves Bela at 07:20 and covers 120 km in 90 minutes, so by 08:05 it is halfway to Chanda, 150 km from Arni. Erna is 420 − 150 = 270 km away. The figure 150 km is measured from the wrong end.
    - id: tables-live-s2-4
      difficulty: 3
      stem: |
        A goods train leaves Erna at 07:00 and runs towards Arni on a parallel track at 60 km/h without stopping. How far from Arni do the two trains meet?
      options: ['280 km', '262.5 km', '255 km', '247.5 km']
      answer: B
      explanation: |
        At 09:00 the express leaves Chanda, at 210 km, and the goods train is at 300 km. The express now runs at 84 km/h, so it covers 84/144 of the 90 km gap, or 52.5 km. They meet 262.5 km from Arni, before Deori. Adding the goods train's 37.5 km to 210 instead gives 247.5 km.
- id: tables-live-s3
  passage: |
    A publisher printed 12,000 copies of a novel in three languages: Hindi, Tamil and English. Each copy is a paperback or a hardback.

    1. Hindi copies are 40% of the total, and there are 1,200 more English copies than Tamil copies.
    2. A quarter of all the copies are hardbacks.
    3. In Hindi, there are five paperbacks for every hardback.
    4. There are 600 more English hardbacks than Tamil hardbacks.
  questions:
    - id: tables-live-s3-1
      difficulty: 1
      stem: |
        How many Tamil copies were printed?
      options: ['2,400', '3,600', '4,200', '3,000']
      answer: D
      explanation: |
        Hindi takes 4,800 copies, which leaves 7,200. Set aside the 1,200 extra English copies and halve the rest to get 3,000. Halving first and then subtracting 1,200 gives 2,400, which doubles the gap.
    - id: tables-live-s3-2
      difficulty: 2
      stem: |
        How many English paperbacks were printed?
      options: ['3,400', '3,150', '2,800', '2,200']
      answer: C
      explanation: |
        Tamil and English share 7,200 copies, so English has 4,200. Of the 3,000 hardbacks, Hindi has a sixth of 4,800, or 800, and the other 2,200 split into 800 Tamil and 1,400 English. That leaves 2,800 English paperbacks. The figure 3,150 assumes that a quarter of each language is in hardback.
    - id: tables-live-s3-3
      difficulty: 2
      stem: |
        Approximately what percentage of all the paperbacks are in Hindi?
      options: ['44.4%', '33.3%', '42.7%', '83.3%']
      answer: A
      explanation: |
        Five-sixths of the 4,800 Hindi copies, or 4,000, are paperbacks. There are 9,000 paperbacks in all, so the share is about 44.4%. The figure 83.3% is the share of Hindi copies that are paperbacks, which uses the wrong base.
    - id: tables-live-s3-4
      difficulty: 2
      stem: |
        A paperback is priced at ₹200 and a hardback at ₹300. How many Hindi paperbacks must be rebound as hardbacks for the Hindi paperbacks and the Hindi hardbacks to have the same total value?
      options: ['1,120', '1,600', '1,920', '2,800']
      answer: A
      explanation: |
        The values are equal when paperbacks and hardbacks are in the ratio 3 : 2, so the 4,800 Hindi copies must include 1,920 hardbacks. There are 800 already, so 1,120 must be rebound. Rebinding 1,600 makes the numbers equal, not the values.
