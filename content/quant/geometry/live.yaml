- id: geometry-live-01
  difficulty: 1
  stem: |
    Three vertices of parallelogram ABCD, named in order, are A(1, 2), B(6, 3) and C(8, 7). What is D?
  options: ['(−1, −2)', '(13, 8)', '(3, 6)', '(3, 4)']
  answer: C
  explanation: |
    The diagonals share a midpoint, so D = A + C − B = (3, 6). The point (13, 8) also completes a parallelogram, but one with the vertices in the order A, B, D, C.

- id: geometry-live-02
  difficulty: 2
  stem: |
    PT is a tangent at T to a circle with centre O. A line from P cuts the circle first at A and then at B. If PT = 12 cm, PA = 8 cm and O is 4 cm from AB, what is the radius of the circle?

    ```figure
    {"alt":"A circle with centre O, a tangent PT and a secant PAB","points":{"P":[0,0],"A":[8,0],"B":[18,0],"O":[13,4],"T":[8.46,8.51]},"lines":[["T","P","B"]],"circles":[{"centre":"O","radius":6.4}]}
    ```
  options: ['$\sqrt{41}$ cm', '5 cm', '$\sqrt{97}$ cm', '$2\sqrt{29}$ cm']
  answer: A
  explanation: |
    Since PT² = PA × PB, PB = 18 cm and the chord AB is 10 cm. The perpendicular from O bisects it, so the radius is $\sqrt{5^2 + 4^2} = \sqrt{41}$ cm. Taking 18 cm as the chord, instead of the whole secant, gives $\sqrt{97}$ cm.

- id: geometry-live-03
  difficulty: 2
  stem: |
    P is a point inside rectangle ABCD, with PA = 5 cm, PB = 9 cm and PC = 15 cm. What is PD?

    ```figure
    {"alt":"Rectangle ABCD with an inner point P joined to all four corners","points":{"P":[0,0],"A":[-3,-4],"B":[8.06,-4],"C":[8.06,12.65],"D":[-3,12.65]},"lines":[["A","B","C","D","A"],["A","P","C"],["B","P"]],"dashed":[["P","D"]]}
    ```
  options: ['$\sqrt{119}$ cm', '$\sqrt{281}$ cm', '13 cm', '11 cm']
  answer: C
  explanation: |
    Dropping perpendiculars from P to the sides shows that PA² + PC² = PB² + PD². So PD² = 25 + 225 − 81 = 169, and PD = 13 cm. The answer 11 cm applies the rule to the lengths instead of their squares.

- id: geometry-live-04
  difficulty: 3
  stem: |
    A wooden cube has edges of 6 cm. Three tunnels, each of square section 2 cm by 2 cm, are cut right through it, joining the centres of opposite faces, with their walls parallel to the faces of the cube. What is the total surface area of the remaining solid, including the tunnel walls?
  options: ['312 cm²', '336 cm²', '192 cm²', '288 cm²']
  answer: D
  explanation: |
    Each outer face keeps 36 − 4 = 32 cm², making 192 cm². The tunnels share an empty central cube, so walls exist only in six arms, each 2 cm deep with four walls of 4 cm². These add 96 cm², for a total of 288 cm². Treating the tunnels as three separate 6 cm tubes gives 336 cm².

- id: geometry-live-05
  difficulty: 2
  stem: |
    Square ABPQ is drawn inside regular pentagon ABCDE, on the side AB. What is ∠PCD?

    ```figure
    {"alt":"Regular pentagon ABCDE with square ABPQ inside it and P joined to C","points":{"A":[0,0],"B":[6,0],"C":[7.85,5.71],"D":[3,9.23],"E":[-1.85,5.71],"P":[6,6],"Q":[0,6]},"lines":[["A","B","C","D","E","A"],["B","P","Q","A"]],"dashed":[["P","C"]]}
    ```
  options: ['18°', '27°', '81°', '36°']
  answer: B
  explanation: |
    Each angle of the pentagon is 108°, so ∠PBC = 108° − 90° = 18°. Since BP = BC, ∠BCP = (180° − 18°) ÷ 2 = 81°. Hence ∠PCD = 108° − 81° = 27°. The answer 81° is the other part of the angle at C.

- id: geometry-live-06
  difficulty: 2
  stem: |
    Two medians of a triangle are perpendicular to each other and are 15 cm and 10 cm long. What is the area of the triangle?
  options: ['100 cm²', '112.5 cm²', '150 cm²', '75 cm²']
  answer: A
  explanation: |
    The centroid is 10 cm from one of the two vertices and $\frac{20}{3}$ cm from the other. With them it forms a right triangle of area $\frac{100}{3}$ cm², which is one-third of the whole. So the area is 100 cm². The answer 75 cm² is the quadrilateral that has the two medians as diagonals, only three-quarters of the triangle.

- id: geometry-live-07
  difficulty: 2
  stem: |
    Two circles of radius 6 cm have centres P and Q, and each passes through the centre of the other. What is the area of the region common to both?

    ```figure
    {"alt":"Two equal circles with centres P and Q, each through the centre of the other, crossing at A and B","points":{"P":[0,0],"Q":[6,0],"A":[3,5.2],"B":[3,-5.2]},"dashed":[["P","Q"]],"circles":[{"centre":"P","radius":6},{"centre":"Q","radius":6}]}
    ```
  options: ['$(24\pi - 18\sqrt{3})$ cm²', '$(12\pi - 9\sqrt{3})$ cm²', '$(24\pi - 9\sqrt{3})$ cm²', '$(12\pi + 18\sqrt{3})$ cm²']
  answer: A
  explanation: |
    Triangles PAQ and PBQ are equilateral, so the common chord AB subtends 120° at each centre. Each of the two segments is a sector of $12\pi$ less a triangle of $9\sqrt{3}$. Together they make $(24\pi - 18\sqrt{3})$ cm². The answer $(12\pi - 9\sqrt{3})$ cm² is one segment only.

- id: geometry-live-08
  difficulty: 3
  stem: |
    Every interior angle of hexagon ABCDEF is 120°. If AB = 3 cm, BC = 8 cm, CD = 4 cm and DE = 6 cm, what is its perimeter?
  options: ['31.5 cm', '30 cm', '33 cm', '35 cm']
  answer: C
  explanation: |
    Extending alternate sides forms an equilateral triangle with small equilateral triangles at its corners. This shows that two neighbouring sides add to the same length as the two sides opposite them. So 3 + 8 = 6 + EF gives EF = 5 cm, and 8 + 4 = 5 + FA gives FA = 7 cm, for a perimeter of 33 cm. The answer 30 cm doubles the first three sides, but opposite sides need only be parallel, not equal.

- id: geometry-live-09
  difficulty: 2
  stem: |
    Triangle ABC has a right angle at B, with AB = 21 cm and BC = 28 cm. A semicircle has its centre O on AC and touches both AB and BC. What is the length of AO?

    ```figure
    {"alt":"Right triangle ABC with a semicircle centred at O on AC touching AB and BC","points":{"A":[0,21],"B":[0,0],"C":[28,0],"O":[12,12]},"lines":[["A","B","C","A"]],"arcs":[{"centre":"O","radius":12,"from":143.13,"to":323.13}],"rightAngles":[["A","B","C"]]}
    ```
  options: ['15 cm', '17.5 cm', '20 cm', '12 cm']
  answer: A
  explanation: |
    O is equally far from AB and BC, so BO bisects the right angle. It therefore divides the 35 cm hypotenuse in the ratio 21 : 28, giving AO = 15 cm. The answer 17.5 cm puts O at the midpoint, which needs equal legs.
