- id: selection-live-s1
  passage: |
    Five colleagues work from 9:00 to 17:00. The table shows when each is busy today, on the 24-hour clock; they are free at all other times. A meeting starts on the hour, and a person attends only if free for the whole of it.

    | Colleague | Busy | Also busy |
    |---|---|---|
    | Arif | 9–10 | 13–15 |
    | Binita | 10–12 | 16–17 |
    | Chandan | 9–11 | 14–15 |
    | Devika | 11–12 | 13–14 |
    | Elango | 9–10 | 12–13 |
  questions:
    - id: selection-live-s1-1
      difficulty: 1
      stem: |
        At what time can a one-hour meeting of all five start?
      options: ['12:00', '14:00', '15:00', '16:00']
      answer: C
      explanation: |
        Strike out every hour in which someone is busy. That removes all the hours from 9:00 to 15:00 and the hour from 16:00, leaving a start at 15:00. A start at 12:00 suits everyone but Elango.
    - id: selection-live-s1-2
      difficulty: 2
      stem: |
        For how many starting times can a one-hour meeting be attended by at least four of them?
      options: ['2', '3', '4', '5']
      answer: B
      explanation: |
        Count the busy people in each hour from 9:00: 3, 2, 2, 1, 2, 2, 0 and 1. At most one is busy at 12:00, 15:00 and 16:00, so there are three starting times. Counting only hours with exactly four free gives 2.
    - id: selection-live-s1-3
      difficulty: 2
      stem: |
        Which of these pairs can hold a three-hour meeting today?
      options: ['Devika and Elango', 'Binita and Chandan', 'Arif and Elango', 'Arif and Chandan']
      answer: A
      explanation: |
        Look for three unbroken hours common to both. Devika is free from 14:00 and Elango from 13:00, so they can meet from 14:00 to 17:00. Arif and Chandan have four free hours in common, but in two separate spells of two hours.
    - id: selection-live-s1-4
      difficulty: 2
      stem: |
        Binita must attend a two-hour meeting. At most how many people, including her, can attend it?
      options: ['2', '3', '4', '5']
      answer: B
      explanation: |
        Binita can start only at 12:00, 13:00 or 14:00. She is joined by Chandan at 12:00, by Elango at 13:00, and by Devika and Elango at 14:00, so the most is three. Four can meet from 15:00 to 17:00, but Binita is not one of them.

- id: selection-live-s2
  passage: |
    A garage has four mechanics and four jobs. Each mechanic is to do exactly one job. The table shows the minutes that each would take.

    | Mechanic | Brakes | Clutch | Lights | Tyres |
    |---|---|---|---|---|
    | Firoz | 12 | 15 | 19 | 16 |
    | Ganesh | 13 | 20 | 22 | 21 |
    | Harpal | 17 | 16 | 18 | 23 |
    | Irfan | 15 | 18 | 24 | 20 |
  questions:
    - id: selection-live-s2-1
      difficulty: 2
      stem: |
        What is the least possible total of the four mechanics' times?
      options: ['61 minutes', '65 minutes', '66 minutes', '69 minutes']
      answer: B
      explanation: |
        Ganesh loses at least 7 minutes on any job but the brakes, so give him those (13), and give Harpal the lights (18). Firoz on tyres and Irfan on the clutch add 34, against 35 the other way round, for a total of 65. Adding each column's smallest time gives 61, but that uses Firoz three times.
    - id: selection-live-s2-2
      difficulty: 2
      stem: |
        If Firoz must do the brakes, what is the least possible total time?
      options: ['65 minutes', '68 minutes', '69 minutes', '70 minutes']
      answer: C
      explanation: |
        Firoz takes 12 minutes, and Harpal saves the most by doing the lights (18). Ganesh on tyres and Irfan on the clutch add 39, for 69 in all; the other way round gives 70. Giving Harpal his own fastest job, the clutch, also leads to 70 at best.
    - id: selection-live-s2-3
      difficulty: 2
      stem: |
        All four start together. What is the least time after which all four jobs can be complete?
      options: ['16 minutes', '18 minutes', '19 minutes', '20 minutes']
      answer: B
      explanation: |
        Here the longest single time matters, not the total. Nobody does the lights in under 18 minutes, and 18 is achieved with Ganesh on brakes, Irfan on the clutch, Harpal on lights and Firoz on tyres. Every mechanic has a job of 16 minutes or less, but those jobs clash.
    - id: selection-live-s2-4
      difficulty: 2
      stem: |
        In how many ways can the jobs be given out so that no mechanic takes more than 20 minutes?
      options: ['2', '4', '5', '6']
      answer: D
      explanation: |
        Ganesh can do only the brakes or the clutch, and the lights must go to Firoz or Harpal. If Firoz does the lights, Irfan does the tyres and Ganesh and Harpal share the other two jobs in 2 ways. If Harpal does the lights, Ganesh has 2 choices and Firoz and Irfan can share the remaining jobs in 2 ways, making 4. The total is 6; treating exactly 20 minutes as too long loses most of these.

- id: selection-live-s3
  passage: |
    A community hall has seven booking requests for one day, with times on the 24-hour clock. A request is accepted in full or refused. Accepted bookings cannot overlap, but one may start at the moment another ends.

    | Request | From | To | Fee (₹) |
    |---|---|---|---|
    | P | 8 | 11 | 3,000 |
    | Q | 9 | 13 | 5,500 |
    | R | 11 | 14 | 3,500 |
    | S | 13 | 16 | 4,000 |
    | T | 14 | 17 | 2,500 |
    | U | 15 | 20 | 7,000 |
    | V | 17 | 20 | 3,500 |
  questions:
    - id: selection-live-s3-1
      difficulty: 1
      stem: |
        What is the largest number of requests that can be accepted?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        Always accept the request that ends first among those that still fit: P, R, T and V. Every request lasts at least 3 of the 12 hours, so five is impossible. Starting with the well-paid Q allows only 3.
    - id: selection-live-s3-2
      difficulty: 2
      stem: |
        What is the largest total fee that the hall can earn?
      options: ['₹12,500', '₹13,000', '₹13,500', '₹16,500']
      answer: C
      explanation: |
        Split on the last booking. With U, the best before 15:00 is P and R, giving ₹13,500; with V, the best before 17:00 is Q and S, giving ₹13,000. Filling the whole day with P, R, T and V earns only ₹12,500.
    - id: selection-live-s3-3
      difficulty: 2
      stem: |
        The hall must be left empty for at least an hour between bookings, for cleaning. What is the largest total fee it can now earn?
      options: ['₹10,500', '₹11,500', '₹12,500', '₹13,500']
      answer: C
      explanation: |
        Back-to-back pairs such as P and R, Q and S, or T and V are now barred. The only three that fit are P, S and V, for ₹10,500, while Q and U earn ₹12,500. More bookings need not mean more money.
    - id: selection-live-s3-4
      difficulty: 3
      stem: |
        Request T offers to raise its fee. With no cleaning gaps, what is the smallest increase at which the best plan that includes T earns as much as the best plan without T?
      options: ['₹500', '₹1,000', '₹2,000', '₹4,500']
      answer: B
      explanation: |
        The best plan without T is P, R and U, at ₹13,500. The best with T is P, R, T and V, at ₹12,500, so T must add ₹1,000. Matching U's fee alone would need ₹4,500, but that forgets that T leaves room for V.

- id: selection-live-s4
  passage: |
    A van must carry eight crates in exactly three trips. The crates weigh 15, 20, 25, 35, 40, 45, 55 and 65 kg, and the van can carry at most 100 kg on a trip.

    1. The 40 kg crate goes on the first trip.
    2. The 65 kg crate goes on an earlier trip than the 55 kg crate.
  questions:
    - id: selection-live-s4-1
      difficulty: 2
      stem: |
        In how many ways can the crates be assigned to the trips?
      options: ['3', '4', '5', '6']
      answer: A
      explanation: |
        The crates total 300 kg, so every trip carries exactly 100 kg. The 65 needs 35 or 15 + 20 with it, and the 55 needs 45 or 20 + 25, so the 40 travels with neither. In trip order the plans are (15, 20, 25, 40), (35, 65), (45, 55); or (15, 40, 45), (35, 65), (20, 25, 55); or (25, 35, 40), (15, 20, 65), (45, 55). There are three plans; 4 combines both choices freely and uses the 20 kg crate twice.
    - id: selection-live-s4-2
      difficulty: 2
      stem: |
        Which crate can go on any of the three trips?
      options: ['The 15 kg crate', 'The 20 kg crate', 'The 25 kg crate', 'The 45 kg crate']
      answer: B
      explanation: |
        The crates total 300 kg, so every trip carries exactly 100 kg. The 65 needs 35 or 15 + 20 with it, and the 55 needs 45 or 20 + 25, so the 40 travels with neither. In trip order the plans are (15, 20, 25, 40), (35, 65), (45, 55); or (15, 40, 45), (35, 65), (20, 25, 55); or (25, 35, 40), (15, 20, 65), (45, 55). The 20 kg crate goes first, third and second in the three plans. The 15 kg crate is lighter, but it never goes third.
    - id: selection-live-s4-3
      difficulty: 2
      stem: |
        If the second trip carries three crates, which crate travels with the 55 kg crate?
      options: ['The 20 kg crate', 'The 25 kg crate', 'The 35 kg crate', 'The 45 kg crate']
      answer: D
      explanation: |
        The crates total 300 kg, so every trip carries exactly 100 kg. The 65 needs 35 or 15 + 20 with it, and the 55 needs 45 or 20 + 25, so the 40 travels with neither. In trip order the plans are (15, 20, 25, 40), (35, 65), (45, 55); or (15, 40, 45), (35, 65), (20, 25, 55); or (25, 35, 40), (15, 20, 65), (45, 55). This is the last plan, where the 45 kg crate goes with the 55; the 20 and 25 cannot, since the 20 is with the 65.
    - id: selection-live-s4-4
      difficulty: 2
      stem: |
        If the 15 kg and 25 kg crates must not travel together, how many crates go on the first trip?
      options: ['2', '3', '4', '5']
      answer: B
      explanation: |
        The crates total 300 kg, so every trip carries exactly 100 kg. The 65 needs 35 or 15 + 20 with it, and the 55 needs 45 or 20 + 25, so the 40 travels with neither. In trip order the plans are (15, 20, 25, 40), (35, 65), (45, 55); or (15, 40, 45), (35, 65), (20, 25, 55); or (25, 35, 40), (15, 20, 65), (45, 55). Both remaining plans have three crates on the first trip; four crates go only in the plan that is now barred.
