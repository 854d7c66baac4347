- id: arrangements-snap-1-s1
  passage: |
    Five friends, Kiran, Lata, Mohan, Neha and Om, all have different heights. Kiran is taller than Lata but shorter than Mohan. Exactly one of the five is taller than Neha. Om is taller than Lata but shorter than Kiran.
  questions:
    - id: arrangements-snap-1-s1-1
      difficulty: 1
      stem: |
        If the five stand in order of height, who is in the middle?
      options: ['Kiran', 'Neha', 'Lata', 'Om']
      answer: A
      explanation: |
        The comparisons chain into Mohan, Kiran, Om, Lata, and Neha slots in second. From the tallest, the order is Mohan, Neha, Kiran, Om, Lata. Kiran is third; Om is third only if Neha is left out.
    - id: arrangements-snap-1-s1-2
      difficulty: 1
      stem: |
        How many of the friends are shorter than Neha but taller than Lata?
      options: ['0', '1', '2', '3']
      answer: C
      explanation: |
        The comparisons chain into Mohan, Kiran, Om, Lata, and Neha slots in second. From the tallest, the order is Mohan, Neha, Kiran, Om, Lata. Kiran and Om are the two; 3 wrongly counts Lata as well.
    - id: arrangements-snap-1-s1-3
      difficulty: 1
      stem: |
        If Neha is 170 cm tall and Om is 162 cm tall, which of these could be Kiran's height?
      options: ['158 cm', '161 cm', '166 cm', '172 cm']
      answer: C
      explanation: |
        The comparisons chain into Mohan, Kiran, Om, Lata, and Neha slots in second. From the tallest, the order is Mohan, Neha, Kiran, Om, Lata. Kiran lies between Om and Neha, so only 166 cm fits; 172 cm would put two people above Neha.
    - id: arrangements-snap-1-s1-4
      difficulty: 2
      stem: |
        Pia joins the group. She is taller than exactly two of the five friends. Who is now the fourth shortest of the six?
      options: ['Om', 'Kiran', 'Pia', 'Neha']
      answer: B
      explanation: |
        The comparisons chain into Mohan, Kiran, Om, Lata, and Neha slots in second. From the tallest, the order is Mohan, Neha, Kiran, Om, Lata. From the shortest they now run Lata, Om, Pia, Kiran, so Kiran is fourth; Pia is the fourth tallest.
