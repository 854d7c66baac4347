- id: selection-practice-s1
  passage: |
    A manager must pick a team of four from three engineers (Ajay, Bhavna and Cyrus) and four analysts (Deepa, Ehsan, Farah and Girish).

    1. The team has exactly two engineers.
    2. Ajay and Deepa cannot both be picked.
    3. If Bhavna is picked, Ehsan must be picked.
    4. Farah and Girish cannot both be picked.
  questions:
    - id: selection-practice-s1-1
      difficulty: 1
      stem: |
        Which of these is an acceptable team?
      options:
        - 'Bhavna, Cyrus, Deepa and Farah'
        - 'Ajay, Bhavna, Deepa and Ehsan'
        - 'Ajay, Cyrus, Ehsan and Girish'
        - 'Ajay, Cyrus, Farah and Girish'
      answer: C
      explanation: |
        Split by the pair of engineers. Ajay with Bhavna, or Ajay with Cyrus, rules out Deepa and so needs Ehsan with one of Farah and Girish. Bhavna with Cyrus needs Ehsan with any one of Deepa, Farah and Girish. Ajay, Cyrus, Ehsan and Girish fits; the team of Bhavna, Cyrus, Deepa and Farah fails because Bhavna is without Ehsan.
    - id: selection-practice-s1-2
      difficulty: 1
      stem: |
        If Deepa is picked, who are the other three members?
      options:
        - 'Bhavna, Cyrus and Ehsan'
        - 'Cyrus, Ehsan and Girish'
        - 'Bhavna, Cyrus and Farah'
        - 'Ajay, Bhavna and Ehsan'
      answer: A
      explanation: |
        Split by the pair of engineers. Ajay with Bhavna, or Ajay with Cyrus, rules out Deepa and so needs Ehsan with one of Farah and Girish. Bhavna with Cyrus needs Ehsan with any one of Deepa, Farah and Girish. Deepa appears only with Bhavna, Cyrus and Ehsan; Cyrus, Ehsan and Girish would leave the team with one engineer.
    - id: selection-practice-s1-3
      difficulty: 1
      stem: |
        Who is in every acceptable team?
      options: ['Ehsan', 'Cyrus', 'Bhavna', 'Farah']
      answer: A
      explanation: |
        Split by the pair of engineers. Ajay with Bhavna, or Ajay with Cyrus, rules out Deepa and so needs Ehsan with one of Farah and Girish. Bhavna with Cyrus needs Ehsan with any one of Deepa, Farah and Girish. Ehsan is needed in every case, even without Bhavna; Cyrus is left out when Ajay and Bhavna are picked.
    - id: selection-practice-s1-4
      difficulty: 2
      stem: |
        How many different teams are acceptable?
      options: ['4', '5', '6', '7']
      answer: D
      explanation: |
        Split by the pair of engineers. Ajay with Bhavna, or Ajay with Cyrus, rules out Deepa and so needs Ehsan with one of Farah and Girish. Bhavna with Cyrus needs Ehsan with any one of Deepa, Farah and Girish. The total is 2 + 2 + 3 = 7. Assuming that Ehsan also needs Bhavna gives 5.
    - id: selection-practice-s1-5
      difficulty: 1
      stem: |
        If Girish is unavailable, how many teams are acceptable?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        Split by the pair of engineers. Ajay with Bhavna, or Ajay with Cyrus, rules out Deepa and so needs Ehsan with one of Farah and Girish. Bhavna with Cyrus needs Ehsan with any one of Deepa, Farah and Girish. Without Girish the three cases give 1 + 1 + 2 = 4 teams; 3 is the number of teams that include him.

- id: selection-practice-s2
  passage: |
    An institute schedules six guest lectures, one a day from Monday to Saturday of one week. The subjects are Ethics, Finance, Law, Marketing, Operations and Strategy.

    1. Marketing is two days after Finance.
    2. Law is on the day after Strategy.
    3. Ethics is on neither Monday nor Saturday.
    4. Operations is later in the week than Finance.
  questions:
    - id: selection-practice-s2-1
      difficulty: 1
      stem: |
        On which of these days can Finance not be held?
      options: ['Monday', 'Tuesday', 'Wednesday', 'Thursday']
      answer: B
      explanation: |
        Monday can go only to Finance or Strategy, since each other subject follows something or is barred from it. Fitting the Finance–gap–Marketing block and the Strategy–Law pair gives five schedules, by initials from Monday: FEMSLO, FEMOSL, FOMESL, SLFEMO and SLEFOM. Finance is never on Tuesday, because Monday could not then be filled. Thursday looks too late, but Operations fits on Friday.
    - id: selection-practice-s2-2
      difficulty: 2
      stem: |
        How many different schedules are possible?
      options: ['2', '3', '4', '5']
      answer: D
      explanation: |
        Monday can go only to Finance or Strategy, since each other subject follows something or is barred from it. Fitting the Finance–gap–Marketing block and the Strategy–Law pair gives five schedules, by initials from Monday: FEMSLO, FEMOSL, FOMESL, SLFEMO and SLEFOM. There are five; 3 counts only those that open with Finance.
    - id: selection-practice-s2-3
      difficulty: 2
      stem: |
        If Marketing is on Saturday, which lecture is on Wednesday?
      options: ['Ethics', 'Law', 'Operations', 'Finance']
      answer: A
      explanation: |
        Monday can go only to Finance or Strategy, since each other subject follows something or is barred from it. Fitting the Finance–gap–Marketing block and the Strategy–Law pair gives five schedules, by initials from Monday: FEMSLO, FEMOSL, FOMESL, SLFEMO and SLEFOM. Only SLEFOM ends with Marketing, so Ethics is on Wednesday; Operations there would come before Finance.
    - id: selection-practice-s2-4
      difficulty: 2
      stem: |
        If Operations is on the day just before or just after Marketing, and Law is on Saturday, which of these must be true?
      options:
        - 'Operations is on Tuesday'
        - 'Ethics and Operations are two days apart'
        - 'Ethics is on the day before Strategy'
        - 'Ethics is on Tuesday'
      answer: B
      explanation: |
        Monday can go only to Finance or Strategy, since each other subject follows something or is barred from it. Fitting the Finance–gap–Marketing block and the Strategy–Law pair gives five schedules, by initials from Monday: FEMSLO, FEMOSL, FOMESL, SLFEMO and SLEFOM. FEMOSL and FOMESL both qualify, with Ethics and Operations on Tuesday and Thursday in either order. Ethics on Tuesday is possible but not certain.
    - id: selection-practice-s2-5
      difficulty: 2
      stem: |
        What is the largest possible number of lectures between Strategy and Operations?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        Monday can go only to Finance or Strategy, since each other subject follows something or is barred from it. Fitting the Finance–gap–Marketing block and the Strategy–Law pair gives five schedules, by initials from Monday: FEMSLO, FEMOSL, FOMESL, SLFEMO and SLEFOM. In SLFEMO they open and close the week, with four lectures between; looking only at the schedules that open with Finance gives 2.

- id: selection-practice-s3
  passage: |
    Opening a café involves seven tasks. A task can start only when all the tasks listed against it are complete. Each task is done by one worker without a break, and a worker does one task at a time. Any worker can do any task.

    | Task | Days needed | Must follow |
    |---|---|---|
    | P | 3 | None |
    | Q | 4 | None |
    | R | 2 | P |
    | S | 6 | P |
    | T | 3 | Q, R |
    | U | 2 | S, T |
    | V | 4 | Q |

    Unless a question says otherwise, there are as many workers as needed.
  questions:
    - id: selection-practice-s3-1
      difficulty: 1
      stem: |
        What is the least number of days, counted from the start of the whole job, in which task T can be completed?
      options: ['5', '6', '7', '8']
      answer: D
      explanation: |
        Work forwards, starting each task as soon as those before it end: with enough workers P ends on day 3, Q on 4, R on 5, S on 9, T on 8, V on 8 and U on 11. T waits for the later of Q and R, so it ends after 5 + 3 = 8 days; 7 forgets the chain through P and R.
    - id: selection-practice-s3-2
      difficulty: 2
      stem: |
        What is the least number of days in which all seven tasks can be completed?
      options: ['8', '9', '10', '11']
      answer: D
      explanation: |
        Work forwards, starting each task as soon as those before it end: with enough workers P ends on day 3, Q on 4, R on 5, S on 9, T on 8, V on 8 and U on 11. The longest chain, P–S–U, takes 11 days; 10 is the length of P–R–T–U, but U must also wait for S.
    - id: selection-practice-s3-3
      difficulty: 2
      stem: |
        By at most how many days can task Q overrun without delaying the earliest completion of the whole job?
      options: ['0', '1', '2', '3']
      answer: C
      explanation: |
        Work forwards, starting each task as soon as those before it end: with enough workers P ends on day 3, Q on 4, R on 5, S on 9, T on 8, V on 8 and U on 11. T must start by the end of day 6 for U to start at the end of day 9, so Q can overrun by 2 days. The 3 spare days on the Q–V chain are not the tightest limit.
    - id: selection-practice-s3-4
      difficulty: 2
      stem: |
        A new machine cuts task S to 3 days. By how many days does the shortest time for the whole job fall?
      options: ['0', '1', '2', '3']
      answer: B
      explanation: |
        Work forwards, starting each task as soon as those before it end: with enough workers P ends on day 3, Q on 4, R on 5, S on 9, T on 8, V on 8 and U on 11. P–S–U drops to 8 days, but P–R–T–U still takes 10, so the saving is 1 day. Expecting 3 assumes that the same chain stays the longest.
    - id: selection-practice-s3-5
      difficulty: 3
      stem: |
        If there are only two workers, what is the least number of days in which all seven tasks can be completed?
      options: ['12', '13', '14', '15']
      answer: A
      explanation: |
        Work forwards, starting each task as soon as those before it end: with enough workers P ends on day 3, Q on 4, R on 5, S on 9, T on 8, V on 8 and U on 11. The tasks total 24 days of work, so two workers need at least 12. This is achieved if one does P, R, T and V (ending on days 3, 5, 8 and 12) and the other does Q, S and U (ending on days 4, 10 and 12). Keeping the whole chain P–S–U with one worker leaves the other with 13 days of work.

- id: selection-practice-s4
  passage: |
    Five doctors, Anand, Bose, Chitra, Dutta and Elias, cover the night duty from Monday to Friday of one week. Exactly two doctors are on duty each night, and each doctor is on duty on exactly two nights.

    1. No doctor is on duty on two consecutive nights.
    2. No two doctors are on duty together more than once.
    3. Anand is on duty on Monday.
    4. Bose and Chitra are on duty together on one night.
    5. Dutta is never on duty with Anand.
    6. Chitra is not on duty on Friday.
  questions:
    - id: selection-practice-s4-1
      difficulty: 2
      stem: |
        Which pair of nights cannot be the two duty nights of any doctor?
      options:
        - 'Monday and Thursday'
        - 'Wednesday and Friday'
        - 'Tuesday and Friday'
        - 'Monday and Friday'
      answer: D
      explanation: |
        Tuesday's two doctors must do Tue–Thu and Tue–Fri, and Wednesday's must do Mon–Wed and Wed–Fri, which leaves Mon–Thu for the fifth. Giving these to Anand, Bose, Chitra, Dutta and Elias, in that order, leaves four rosters:
        (i) Mon–Wed, Tue–Thu, Mon–Thu, Tue–Fri, Wed–Fri
        (ii) Mon–Wed, Mon–Thu, Tue–Thu, Tue–Fri, Wed–Fri
        (iii) Mon–Thu, Tue–Fri, Tue–Thu, Wed–Fri, Mon–Wed
        (iv) Mon–Thu, Wed–Fri, Mon–Wed, Tue–Fri, Tue–Thu

        Nobody does Monday and Friday, although those two nights are not consecutive.
    - id: selection-practice-s4-2
      difficulty: 3
      stem: |
        Who is certain to be on duty on Friday?
      options: ['Anand', 'Bose', 'Elias', 'Dutta']
      answer: D
      explanation: |
        Tuesday's two doctors must do Tue–Thu and Tue–Fri, and Wednesday's must do Mon–Wed and Wed–Fri, which leaves Mon–Thu for the fifth. Giving these to Anand, Bose, Chitra, Dutta and Elias, in that order, leaves four rosters:
        (i) Mon–Wed, Tue–Thu, Mon–Thu, Tue–Fri, Wed–Fri
        (ii) Mon–Wed, Mon–Thu, Tue–Thu, Tue–Fri, Wed–Fri
        (iii) Mon–Thu, Tue–Fri, Tue–Thu, Wed–Fri, Mon–Wed
        (iv) Mon–Thu, Wed–Fri, Mon–Wed, Tue–Fri, Tue–Thu

        Dutta has Friday in all four; Elias has it only when Anand does Monday and Wednesday.
    - id: selection-practice-s4-3
      difficulty: 3
      stem: |
        How many different rosters are possible?
      options: ['4', '5', '6', '8']
      answer: A
      explanation: |
        Tuesday's two doctors must do Tue–Thu and Tue–Fri, and Wednesday's must do Mon–Wed and Wed–Fri, which leaves Mon–Thu for the fifth. Giving these to Anand, Bose, Chitra, Dutta and Elias, in that order, leaves four rosters:
        (i) Mon–Wed, Tue–Thu, Mon–Thu, Tue–Fri, Wed–Fri
        (ii) Mon–Wed, Mon–Thu, Tue–Thu, Tue–Fri, Wed–Fri
        (iii) Mon–Thu, Tue–Fri, Tue–Thu, Wed–Fri, Mon–Wed
        (iv) Mon–Thu, Wed–Fri, Mon–Wed, Tue–Fri, Tue–Thu

        There are four; 8 ignores the bar on Chitra's working on Friday.
    - id: selection-practice-s4-4
      difficulty: 3
      stem: |
        If Elias is on duty on Tuesday, which two doctors are on duty on Wednesday?
      options: ['Anand and Chitra', 'Dutta and Elias', 'Bose and Chitra', 'Anand and Elias']
      answer: C
      explanation: |
        Tuesday's two doctors must do Tue–Thu and Tue–Fri, and Wednesday's must do Mon–Wed and Wed–Fri, which leaves Mon–Thu for the fifth. Giving these to Anand, Bose, Chitra, Dutta and Elias, in that order, leaves four rosters:
        (i) Mon–Wed, Tue–Thu, Mon–Thu, Tue–Fri, Wed–Fri
        (ii) Mon–Wed, Mon–Thu, Tue–Thu, Tue–Fri, Wed–Fri
        (iii) Mon–Thu, Tue–Fri, Tue–Thu, Wed–Fri, Mon–Wed
        (iv) Mon–Thu, Wed–Fri, Mon–Wed, Tue–Fri, Tue–Thu

        This is roster (iv), with Bose and Chitra on Wednesday; Anand and Chitra are together in it too, but on Monday.
    - id: selection-practice-s4-5
      difficulty: 3
      stem: |
        Which two doctors are certain to be on duty together on some night?
      options: ['Bose and Dutta', 'Bose and Elias', 'Anand and Chitra', 'Dutta and Elias']
      answer: D
      explanation: |
        Tuesday's two doctors must do Tue–Thu and Tue–Fri, and Wednesday's must do Mon–Wed and Wed–Fri, which leaves Mon–Thu for the fifth. Giving these to Anand, Bose, Chitra, Dutta and Elias, in that order, leaves four rosters:
        (i) Mon–Wed, Tue–Thu, Mon–Thu, Tue–Fri, Wed–Fri
        (ii) Mon–Wed, Mon–Thu, Tue–Thu, Tue–Fri, Wed–Fri
        (iii) Mon–Thu, Tue–Fri, Tue–Thu, Wed–Fri, Mon–Wed
        (iv) Mon–Thu, Wed–Fri, Mon–Wed, Tue–Fri, Tue–Thu

        Dutta and Elias share Friday, Wednesday or Tuesday, depending on the roster. Bose and Dutta meet in three rosters, but not in (ii).
