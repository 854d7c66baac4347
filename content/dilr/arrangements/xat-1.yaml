- id: arrangements-xat-1-s1
  passage: |
    An office has eight parking bays in a line, numbered 1 to 8. Five cars (blue, grey, red, white and yellow) are parked in five of the bays, and the other three bays are empty.

    1. No two empty bays are next to each other.
    2. The red car has an empty bay on each side of it.
    3. The number of the blue car's bay is twice that of the white car's bay.
    4. The grey car is in a bay next to the blue car's.
    5. The yellow car is in a higher-numbered bay than the red car.
  questions:
    - id: arrangements-xat-1-s1-1
      difficulty: 2
      stem: |
        Which of these bays can never hold the blue car?
      options: ['Bay 2', 'Bay 4', 'Bay 6', 'Bay 8']
      answer: C
      explanation: |
        Try the white and blue cars in bays 1 and 2, 2 and 4, 3 and 6, and 4 and 8, and look for three free bays in a row for the red car; 3 and 6 leaves none. With a dash for an empty bay, the layouts from bay 1 are:
        (i) white, blue, grey, –, red, –, yellow, –
        (ii) –, white, grey, blue, –, red, –, yellow
        (iii) –, red, –, white, yellow, –, grey, blue
        (iv) –, red, –, white, –, yellow, grey, blue

        The blue car is never in bay 6. Bay 8 looks doubtful because it is at the end, but the grey car needs only one side.
    - id: arrangements-xat-1-s1-2
      difficulty: 2
      stem: |
        If bay 1 is occupied, which bay holds the yellow car?
      options: ['Bay 5', 'Bay 6', 'Bay 7', 'Bay 8']
      answer: C
      explanation: |
        Try the white and blue cars in bays 1 and 2, 2 and 4, 3 and 6, and 4 and 8, and look for three free bays in a row for the red car; 3 and 6 leaves none. With a dash for an empty bay, the layouts from bay 1 are:
        (i) white, blue, grey, –, red, –, yellow, –
        (ii) –, white, grey, blue, –, red, –, yellow
        (iii) –, red, –, white, yellow, –, grey, blue
        (iv) –, red, –, white, –, yellow, grey, blue

        Only layout (i) fills bay 1, and it has the yellow car in bay 7. Bay 8 would leave bays 6 and 7, or 4 and 5, empty together.
    - id: arrangements-xat-1-s1-3
      difficulty: 3
      stem: |
        What is the smallest possible sum of the numbers of the three empty bays?
      options: ['9', '10', '13', '18']
      answer: A
      explanation: |
        Try the white and blue cars in bays 1 and 2, 2 and 4, 3 and 6, and 4 and 8, and look for three free bays in a row for the red car; 3 and 6 leaves none. With a dash for an empty bay, the layouts from bay 1 are:
        (i) white, blue, grey, –, red, –, yellow, –
        (ii) –, white, grey, blue, –, red, –, yellow
        (iii) –, red, –, white, yellow, –, grey, blue
        (iv) –, red, –, white, –, yellow, grey, blue

        The sums are 18, 13, 10 and 9, so the least is 9. Stopping at the first layout with the red car in bay 2 gives 10.
    - id: arrangements-xat-1-s1-4
      difficulty: 3
      stem: |
        An attendant knows the five conditions. He is told only the bay of the grey car, and from it he can tell the bay of the red car for certain. Which of these must then be true?
      options: ['Bay 3 is empty', 'Bay 4 is empty', 'Bay 5 is empty', 'Bay 6 is empty']
      answer: A
      explanation: |
        Try the white and blue cars in bays 1 and 2, 2 and 4, 3 and 6, and 4 and 8, and look for three free bays in a row for the red car; 3 and 6 leaves none. With a dash for an empty bay, the layouts from bay 1 are:
        (i) white, blue, grey, –, red, –, yellow, –
        (ii) –, white, grey, blue, –, red, –, yellow
        (iii) –, red, –, white, yellow, –, grey, blue
        (iv) –, red, –, white, –, yellow, grey, blue

        Grey in bay 3 would leave the red car in 5 or 6, so he must have heard bay 7, which means layout (iii) or (iv). Bay 3 is empty in both, while bays 5 and 6 are each empty in only one.
