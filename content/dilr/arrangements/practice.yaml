- id: arrangements-practice-s1
  passage: |
    Asha, Bimal, Charu, Dev, Esha and Farid sit in a row of six seats at a concert, all facing the stage. Left and right are as they see them.

    1. Charu sits at an end of the row, and Asha does not.
    2. Exactly two people sit between Charu and Dev.
    3. Asha sits immediately to the left of Farid.
    4. Bimal sits somewhere to the right of Dev, but not next to Dev.
  questions:
    - id: arrangements-practice-s1-1
      difficulty: 1
      stem: |
        Who sits at the right end of the row?
      options: ['Esha', 'Farid', 'Bimal', 'Charu']
      answer: C
      explanation: |
        Start from the end seat: with Charu at the right end, Dev is third and Bimal fifth, which pushes the Asha–Farid pair to the left end, where Asha may not sit. So Charu is at the left end, and the row is Charu, Asha, Farid, Dev, Esha, Bimal. Bimal is at the right end; Charu can be there only if the condition on Asha is overlooked.
    - id: arrangements-practice-s1-2
      difficulty: 1
      stem: |
        How many people sit between Asha and Esha?
      options: ['0', '1', '2', '3']
      answer: C
      explanation: |
        Start from the end seat: with Charu at the right end, Dev is third and Bimal fifth, which pushes the Asha–Farid pair to the left end, where Asha may not sit. So Charu is at the left end, and the row is Charu, Asha, Farid, Dev, Esha, Bimal. Farid and Dev are the two between them; 3 is the difference of the seat numbers, which is one too many.
    - id: arrangements-practice-s1-3
      difficulty: 1
      stem: |
        Who sits second to the left of Esha?
      options: ['Asha', 'Farid', 'Dev', 'Charu']
      answer: B
      explanation: |
        Start from the end seat: with Charu at the right end, Dev is third and Bimal fifth, which pushes the Asha–Farid pair to the left end, where Asha may not sit. So Charu is at the left end, and the row is Charu, Asha, Farid, Dev, Esha, Bimal. Two seats to the left of Esha is Farid; Asha has two people between her and Esha, which makes her third to the left.
    - id: arrangements-practice-s1-4
      difficulty: 1
      stem: |
        Which two people sit next to each other?
      options: ['Bimal and Dev', 'Asha and Esha', 'Charu and Farid', 'Dev and Farid']
      answer: D
      explanation: |
        Start from the end seat: with Charu at the right end, Dev is third and Bimal fifth, which pushes the Asha–Farid pair to the left end, where Asha may not sit. So Charu is at the left end, and the row is Charu, Asha, Farid, Dev, Esha, Bimal. Dev and Farid hold the two middle seats; Charu and Farid have Asha between them.
    - id: arrangements-practice-s1-5
      difficulty: 2
      stem: |
        After the interval the six sit in alphabetical order from left to right. How many of them are in the same seat as before?
      options: ['0', '1', '2', '3']
      answer: C
      explanation: |
        Start from the end seat: with Charu at the right end, Dev is third and Bimal fifth, which pushes the Asha–Farid pair to the left end, where Asha may not sit. So Charu is at the left end, and the row is Charu, Asha, Farid, Dev, Esha, Bimal. Against Asha, Bimal, Charu, Dev, Esha, Farid, only the fourth and fifth seats match, so two people stay. Writing the alphabetical order from the wrong end gives 0.

- id: arrangements-practice-s2
  passage: |
    Gauri, Harsh, Isha, Jatin, Kavya, Lalit, Meera and Nikhil sit equally spaced around a round table, all facing the centre.

    1. Gauri sits opposite Harsh.
    2. Isha sits second to the left of Gauri.
    3. Jatin and Kavya sit next to each other.
    4. Lalit sits opposite Kavya.
    5. Meera does not sit next to Gauri.

    Seatings that differ only by a rotation are the same.
  questions:
    - id: arrangements-practice-s2-1
      difficulty: 1
      stem: |
        Who sits opposite Isha?
      options: ['Meera', 'Kavya', 'Nikhil', 'Jatin']
      answer: D
      explanation: |
        Fix Gauri and go clockwise, which is leftwards for someone facing the centre. Kavya cannot face Isha, so the Jatin–Kavya pair fits only with Jatin facing Isha and Kavya on either side of Jatin. Clockwise, the seating is Gauri, Lalit, Isha, Meera, Harsh, Kavya, Jatin, Nikhil or Gauri, Nikhil, Isha, Lalit, Harsh, Meera, Jatin, Kavya. Jatin faces Isha in both; Kavya cannot, because Lalit faces Kavya.
    - id: arrangements-practice-s2-2
      difficulty: 2
      stem: |
        How many different seatings satisfy all the conditions?
      options: ['2', '3', '4', '5']
      answer: A
      explanation: |
        Fix Gauri and go clockwise, which is leftwards for someone facing the centre. Kavya cannot face Isha, so the Jatin–Kavya pair fits only with Jatin facing Isha and Kavya on either side of Jatin. Clockwise, the seating is Gauri, Lalit, Isha, Meera, Harsh, Kavya, Jatin, Nikhil or Gauri, Nikhil, Isha, Lalit, Harsh, Meera, Jatin, Kavya. That makes two; 4 results from forgetting that Meera cannot be next to Gauri.
    - id: arrangements-practice-s2-3
      difficulty: 2
      stem: |
        Who is certain to sit next to Harsh?
      options: ['Nikhil', 'Kavya', 'Meera', 'Lalit']
      answer: C
      explanation: |
        Fix Gauri and go clockwise, which is leftwards for someone facing the centre. Kavya cannot face Isha, so the Jatin–Kavya pair fits only with Jatin facing Isha and Kavya on either side of Jatin. Clockwise, the seating is Gauri, Lalit, Isha, Meera, Harsh, Kavya, Jatin, Nikhil or Gauri, Nikhil, Isha, Lalit, Harsh, Meera, Jatin, Kavya. Meera is beside Harsh in both, while Kavya and Lalit are each beside him in only one.
    - id: arrangements-practice-s2-4
      difficulty: 2
      stem: |
        If Nikhil sits next to Isha, who sits third to the right of Gauri?
      options: ['Meera', 'Lalit', 'Jatin', 'Kavya']
      answer: A
      explanation: |
        Fix Gauri and go clockwise, which is leftwards for someone facing the centre. Kavya cannot face Isha, so the Jatin–Kavya pair fits only with Jatin facing Isha and Kavya on either side of Jatin. Clockwise, the seating is Gauri, Lalit, Isha, Meera, Harsh, Kavya, Jatin, Nikhil or Gauri, Nikhil, Isha, Lalit, Harsh, Meera, Jatin, Kavya. Nikhil is beside Isha in the second, where going anticlockwise from Gauri gives Kavya, Jatin, Meera. Lalit is third to her left, not her right.
    - id: arrangements-practice-s2-5
      difficulty: 2
      stem: |
        Which of these is impossible?
      options:
        - 'Meera sits next to Jatin'
        - 'Lalit sits next to Gauri'
        - 'Lalit sits next to Jatin'
        - 'Nikhil sits opposite Meera'
      answer: C
      explanation: |
        Fix Gauri and go clockwise, which is leftwards for someone facing the centre. Kavya cannot face Isha, so the Jatin–Kavya pair fits only with Jatin facing Isha and Kavya on either side of Jatin. Clockwise, the seating is Gauri, Lalit, Isha, Meera, Harsh, Kavya, Jatin, Nikhil or Gauri, Nikhil, Isha, Lalit, Harsh, Meera, Jatin, Kavya. Lalit is always beside Isha, across the table from Jatin. Meera next to Jatin looks impossible only if the second seating is missed.

- id: arrangements-practice-s3
  passage: |
    Omkar, Pooja, Rehan, Sneha and Tarun live on different floors of a building, numbered 1 (lowest) to 5. They are an architect, a banker, a chef, a dentist and an editor, in some order.

    1. The chef lives exactly two floors above Pooja.
    2. Rehan is the dentist and lives on an even-numbered floor.
    3. The banker lives on the floor immediately below Sneha's.
    4. Tarun lives on a higher floor than the chef.
    5. The editor lives on a higher floor than the architect.
  questions:
    - id: arrangements-practice-s3-1
      difficulty: 2
      stem: |
        Which profession is certain to belong to the resident of floor 5?
      options: ['Editor', 'Architect', 'Chef', 'Banker']
      answer: A
      explanation: |
        Pooja on floor 3 would leave no floor above the chef for Tarun, and Pooja on 2 would put the chef on 4 and leave no even floor for Rehan, so Pooja is on 1 and the chef on 3. Placing Sneha just above the banker leaves three cases, from floor 1 up:
        (i) Pooja (architect), Omkar (banker), Sneha (chef), Rehan, Tarun (editor)
        (ii) Pooja (architect), Rehan, Omkar (chef), Tarun (banker), Sneha (editor)
        (iii) Pooja (banker), Sneha (architect), Omkar (chef), Rehan, Tarun (editor)

        The resident changes but is always the editor; the architect cannot be on top, since the editor lives higher.
    - id: arrangements-practice-s3-2
      difficulty: 2
      stem: |
        In how many ways can the floors and professions be assigned?
      options: ['3', '4', '5', '6']
      answer: A
      explanation: |
        Pooja on floor 3 would leave no floor above the chef for Tarun, and Pooja on 2 would put the chef on 4 and leave no even floor for Rehan, so Pooja is on 1 and the chef on 3. Placing Sneha just above the banker leaves three cases, from floor 1 up:
        (i) Pooja (architect), Omkar (banker), Sneha (chef), Rehan, Tarun (editor)
        (ii) Pooja (architect), Rehan, Omkar (chef), Tarun (banker), Sneha (editor)
        (iii) Pooja (banker), Sneha (architect), Omkar (chef), Rehan, Tarun (editor)

        There are three ways; 6 comes from letting the architect and the editor change places.
    - id: arrangements-practice-s3-3
      difficulty: 2
      stem: |
        If Rehan lives on floor 2, who is the banker?
      options: ['Omkar', 'Tarun', 'Sneha', 'Pooja']
      answer: B
      explanation: |
        Pooja on floor 3 would leave no floor above the chef for Tarun, and Pooja on 2 would put the chef on 4 and leave no even floor for Rehan, so Pooja is on 1 and the chef on 3. Placing Sneha just above the banker leaves three cases, from floor 1 up:
        (i) Pooja (architect), Omkar (banker), Sneha (chef), Rehan, Tarun (editor)
        (ii) Pooja (architect), Rehan, Omkar (chef), Tarun (banker), Sneha (editor)
        (iii) Pooja (banker), Sneha (architect), Omkar (chef), Rehan, Tarun (editor)

        Only case (ii) has Rehan on floor 2, so Tarun is the banker; Omkar and Pooja are bankers only when Rehan is on floor 4.
    - id: arrangements-practice-s3-4
      difficulty: 2
      stem: |
        Which of these is impossible?
      options:
        - 'Omkar is the architect'
        - 'Sneha is the chef'
        - 'Pooja is the banker'
        - 'Sneha is the architect'
      answer: A
      explanation: |
        Pooja on floor 3 would leave no floor above the chef for Tarun, and Pooja on 2 would put the chef on 4 and leave no even floor for Rehan, so Pooja is on 1 and the chef on 3. Placing Sneha just above the banker leaves three cases, from floor 1 up:
        (i) Pooja (architect), Omkar (banker), Sneha (chef), Rehan, Tarun (editor)
        (ii) Pooja (architect), Rehan, Omkar (chef), Tarun (banker), Sneha (editor)
        (iii) Pooja (banker), Sneha (architect), Omkar (chef), Rehan, Tarun (editor)

        Omkar is the banker or the chef, never the architect. Sneha as architect is easy to miss, but it occurs in case (iii).
    - id: arrangements-practice-s3-5
      difficulty: 3
      stem: |
        Which one of these additional facts would fix everyone's floor and profession?
      options:
        - 'Sneha lives on an even-numbered floor'
        - 'Pooja is the architect'
        - 'Tarun lives on floor 5'
        - 'Omkar is the chef'
      answer: A
      explanation: |
        Pooja on floor 3 would leave no floor above the chef for Tarun, and Pooja on 2 would put the chef on 4 and leave no even floor for Rehan, so Pooja is on 1 and the chef on 3. Placing Sneha just above the banker leaves three cases, from floor 1 up:
        (i) Pooja (architect), Omkar (banker), Sneha (chef), Rehan, Tarun (editor)
        (ii) Pooja (architect), Rehan, Omkar (chef), Tarun (banker), Sneha (editor)
        (iii) Pooja (banker), Sneha (architect), Omkar (chef), Rehan, Tarun (editor)

        A sufficient fact must hold in exactly one case, and Sneha is on an even floor only in (iii). Each of the other facts holds in two cases.

- id: arrangements-practice-s4
  passage: |
    A courier's cabinet has nine lockers in three rows and three columns. The lockers hold 1, 2, 3, …, 9 parcels, each number occurring once. A **block** is a group of four lockers forming a 2 × 2 square, so there are four overlapping blocks.

    1. Every block holds 24 parcels in all.
    2. The top-left locker holds 1 parcel.
    3. The middle locker of the top row holds more parcels than the middle locker of the left column.
  questions:
    - id: arrangements-practice-s4-1
      difficulty: 3
      stem: |
        How many parcels are in the middle locker of the bottom row?
      options: ['3', '5', '6', '7']
      answer: D
      explanation: |
        Adding the four blocks counts each corner once, each side locker twice and the centre four times, so 96 = 45 + (side lockers) + 3 × centre. The centre is therefore 9 with side lockers totalling 24, or 8 with side lockers totalling 27; with a smaller centre the side lockers cannot total enough. Completing the block that holds the 1 and then the others gives only two cabinets, row by row: 1 8 4 / 6 9 3 / 2 7 5 and 1 9 2 / 6 8 5 / 3 7 4. That locker holds 7 in both; 3 or 5 appears there only in the mirror images that the third condition rules out.
    - id: arrangements-practice-s4-2
      difficulty: 3
      stem: |
        In how many ways can the cabinet be filled?
      options: ['2', '3', '4', '8']
      answer: A
      explanation: |
        Adding the four blocks counts each corner once, each side locker twice and the centre four times, so 96 = 45 + (side lockers) + 3 × centre. The centre is therefore 9 with side lockers totalling 24, or 8 with side lockers totalling 27; with a smaller centre the side lockers cannot total enough. Completing the block that holds the 1 and then the others gives only two cabinets, row by row: 1 8 4 / 6 9 3 / 2 7 5 and 1 9 2 / 6 8 5 / 3 7 4. There are two ways; assuming that the largest number must be at the centre finds only one.
    - id: arrangements-practice-s4-3
      difficulty: 3
      stem: |
        For how many of the nine lockers, including the top-left one, is the number of parcels known for certain?
      options: ['1', '2', '3', '4']
      answer: C
      explanation: |
        Adding the four blocks counts each corner once, each side locker twice and the centre four times, so 96 = 45 + (side lockers) + 3 × centre. The centre is therefore 9 with side lockers totalling 24, or 8 with side lockers totalling 27; with a smaller centre the side lockers cannot total enough. Completing the block that holds the 1 and then the others gives only two cabinets, row by row: 1 8 4 / 6 9 3 / 2 7 5 and 1 9 2 / 6 8 5 / 3 7 4. The 1, the 6 and the 7 stay in place, so three lockers are certain. The centre feels fixed, but it can be 8 or 9.
    - id: arrangements-practice-s4-4
      difficulty: 3
      stem: |
        What is the largest possible total of the four corner lockers?
      options: ['9', '10', '11', '12']
      answer: D
      explanation: |
        Adding the four blocks counts each corner once, each side locker twice and the centre four times, so 96 = 45 + (side lockers) + 3 × centre. The centre is therefore 9 with side lockers totalling 24, or 8 with side lockers totalling 27; with a smaller centre the side lockers cannot total enough. Completing the block that holds the 1 and then the others gives only two cabinets, row by row: 1 8 4 / 6 9 3 / 2 7 5 and 1 9 2 / 6 8 5 / 3 7 4. The corners total 12 in the first and 10 in the second; 10 is the answer only if the centre is taken to be 8.
    - id: arrangements-practice-s4-5
      difficulty: 3
      stem: |
        If the right column holds an odd number of parcels in all, how many parcels does the middle row hold?
      options: ['14', '17', '18', '19']
      answer: D
      explanation: |
        Adding the four blocks counts each corner once, each side locker twice and the centre four times, so 96 = 45 + (side lockers) + 3 × centre. The centre is therefore 9 with side lockers totalling 24, or 8 with side lockers totalling 27; with a smaller centre the side lockers cannot total enough. Completing the block that holds the 1 and then the others gives only two cabinets, row by row: 1 8 4 / 6 9 3 / 2 7 5 and 1 9 2 / 6 8 5 / 3 7 4. The right column totals 12 in the first and 11 in the second, so the middle row is 6 + 8 + 5 = 19. The total 18 belongs to the other cabinet.
