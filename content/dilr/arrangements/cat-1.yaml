- id: arrangements-cat-1-s1
  passage: |
    A township has 16 towers in a square grid. Rows 1 to 4 run from north to south, so Row 1 is the northernmost; Columns 1 to 4 are numbered from west to east. Each tower is 10, 20, 30 or 40 m tall, and no two towers in the same row or column have the same height.

    A surveyor who looks along a row or column from outside the grid can see a tower only if it is taller than every tower in front of it. She records how many towers she sees.

    | Line | Seen from | Towers seen |
    |---|---|---|
    | Row 1 | West | 3 |
    | Row 1 | East | 2 |
    | Row 2 | East | 3 |
    | Column 1 | North | 3 |
    | Column 4 | South | 2 |
  questions:
    - id: arrangements-cat-1-s1-1
      difficulty: 2
      stem: |
        In which column is the 40 m tower of Row 3?
      options: ['Column 1', 'Column 2', 'Column 3', 'Column 4']
      answer: D
      explanation: |
        Place the tallest towers first: Row 1's is in Column 3, Row 2's is then in Column 2 (Column 1 must show three from the north), Column 4's is in Row 3, and Column 1's is in Row 4. Completing the rows gives five layouts, with heights in tens of metres from Row 1 to Row 4:
        (i) 1243 / 3421 / 2134 / 4312
        (ii) 1243 / 3421 / 2314 / 4132
        (iii) 1342 / 3421 / 2134 / 4213
        (iv) 2341 / 1432 / 3124 / 4213
        (v) 2341 / 1432 / 3214 / 4123

        It is always in Column 4. Column 1 is tempting, but then Column 4's tallest tower would be in Row 4 and would hide the rest from the south.
    - id: arrangements-cat-1-s1-2
      difficulty: 3
      stem: |
        How many different layouts agree with the surveyor's record?
      options: ['2', '3', '4', '5']
      answer: D
      explanation: |
        Place the tallest towers first: Row 1's is in Column 3, Row 2's is then in Column 2 (Column 1 must show three from the north), Column 4's is in Row 3, and Column 1's is in Row 4. Completing the rows gives five layouts, with heights in tens of metres from Row 1 to Row 4:
        (i) 1243 / 3421 / 2134 / 4312
        (ii) 1243 / 3421 / 2314 / 4132
        (iii) 1342 / 3421 / 2134 / 4213
        (iv) 2341 / 1432 / 3124 / 4213
        (v) 2341 / 1432 / 3214 / 4123

        There are five; 3 counts only the ways to fill Row 1, two of which can be completed in two ways.
    - id: arrangements-cat-1-s1-3
      difficulty: 3
      stem: |
        If the tower in Row 4, Column 4 is 20 m tall, what is the total height of the four corner towers?
      options: ['90 m', '100 m', '110 m', '120 m']
      answer: B
      explanation: |
        Place the tallest towers first: Row 1's is in Column 3, Row 2's is then in Column 2 (Column 1 must show three from the north), Column 4's is in Row 3, and Column 1's is in Row 4. Completing the rows gives five layouts, with heights in tens of metres from Row 1 to Row 4:
        (i) 1243 / 3421 / 2134 / 4312
        (ii) 1243 / 3421 / 2314 / 4132
        (iii) 1342 / 3421 / 2134 / 4213
        (iv) 2341 / 1432 / 3124 / 4213
        (v) 2341 / 1432 / 3214 / 4123

        Layouts (i) and (ii) qualify, and both have corners of 10, 30, 40 and 20 m, or 100 m. The two layouts differ only away from the corners, so there is no need to choose between them.
    - id: arrangements-cat-1-s1-4
      difficulty: 3
      stem: |
        If exactly two towers are seen along Row 3 from the west, how tall is the tower in Row 2, Column 3?
      options: ['10 m', '20 m', '30 m', '40 m']
      answer: C
      explanation: |
        Place the tallest towers first: Row 1's is in Column 3, Row 2's is then in Column 2 (Column 1 must show three from the north), Column 4's is in Row 3, and Column 1's is in Row 4. Completing the rows gives five layouts, with heights in tens of metres from Row 1 to Row 4:
        (i) 1243 / 3421 / 2134 / 4312
        (ii) 1243 / 3421 / 2314 / 4132
        (iii) 1342 / 3421 / 2134 / 4213
        (iv) 2341 / 1432 / 3124 / 4213
        (v) 2341 / 1432 / 3214 / 4123

        Row 3 shows two towers only when it starts with 30 m, as in (iv) and (v), where the required tower is 30 m. It is 20 m in the other layouts, whose Row 3 shows three.
    - id: arrangements-cat-1-s1-5
      difficulty: 3
      stem: |
        Which one of these further observations would fix the height of every tower?
      options:
        - 'The north-east corner tower is 20 m tall'
        - 'The tower in Row 3, Column 2 is 10 m tall'
        - 'The south-east corner tower is 20 m tall'
        - 'The north-west corner tower is 20 m tall'
      answer: A
      explanation: |
        Place the tallest towers first: Row 1's is in Column 3, Row 2's is then in Column 2 (Column 1 must show three from the north), Column 4's is in Row 3, and Column 1's is in Row 4. Completing the rows gives five layouts, with heights in tens of metres from Row 1 to Row 4:
        (i) 1243 / 3421 / 2134 / 4312
        (ii) 1243 / 3421 / 2314 / 4132
        (iii) 1342 / 3421 / 2134 / 4213
        (iv) 2341 / 1432 / 3124 / 4213
        (v) 2341 / 1432 / 3214 / 4123

        Only layout (iii) has a 20 m tower at the north-east corner. A 20 m tower at the north-west corner fixes the first two rows but still leaves (iv) and (v).
