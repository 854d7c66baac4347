- id: geometry-topic-test-01
  difficulty: 1
  stem: |
    In the figure, AB is parallel to CD, ∠ABE = 140° and ∠CDE = 115°. What is ∠BED?

    ```figure
    {"alt":"Parallel segments AB and CD, with B and D joined to a point E between the parallels","points":{"E":[0,0],"B":[-3.83,3.21],"A":[-9,3.21],"D":[-1.69,-3.63],"C":[-9,-3.63]},"lines":[["A","B","E","D","C"]]}
    ```
  options: ['95°', '115°', '75°', '105°']
  answer: D
  explanation: |
    Draw a line through E parallel to AB. It splits the angle into 180° − 140° = 40° and 180° − 115° = 65°, which add to 105°. In short, the three angles total 360°. The answer 75° is the supplement of the required angle.

- id: geometry-topic-test-02
  difficulty: 1
  stem: |
    Three faces of a cuboid that meet at a corner have areas 24 cm², 40 cm² and 60 cm². What is its volume?
  options: ['248 cm³', '480 cm³', '240 cm³', '124 cm³']
  answer: C
  explanation: |
    The product of the three areas uses each edge twice, so it is the square of the volume. The volume is $\sqrt{24 \times 40 \times 60} = 240$ cm³. The number 248 is the total surface area.

- id: geometry-topic-test-03
  difficulty: 2
  stem: |
    In triangle ABC, AB = 11 cm, AC = 13 cm and BC = 16 cm. How far is the centroid from A?
  options: ['6 cm', '3 cm', '4.5 cm', '9 cm']
  answer: A
  explanation: |
    By Apollonius' theorem, the median $m$ from A satisfies $121 + 169 = 2(m^2 + 64)$, so it is 9 cm. The centroid is two-thirds of the way along it, 6 cm from A. The answer 3 cm is its distance from the midpoint of BC.

- id: geometry-topic-test-04
  difficulty: 2
  stem: |
    Circles with centres P and Q have radii 5 cm and 3 cm, and PQ = 17 cm. A common tangent passes between the circles and touches them at S and T. What is the length of ST?

    ```figure
    {"alt":"Two separate circles with centres P and Q and a tangent ST passing between them","points":{"P":[0,0],"Q":[17,0],"S":[2.35,4.41],"T":[15.59,-2.65]},"lines":[["S","T"]],"dashed":[["P","Q"]],"circles":[{"centre":"P","radius":5},{"centre":"Q","radius":3}]}
    ```
  options: ['15 cm', '9 cm', '$\sqrt{353}$ cm', '$\sqrt{285}$ cm']
  answer: A
  explanation: |
    The radii PS and QT are both perpendicular to ST and point in opposite directions. Sliding ST along them forms a right triangle with hypotenuse 17 and one leg 5 + 3 = 8, so ST = 15 cm. Using the difference of the radii gives $\sqrt{285}$ cm, the tangent that does not pass between the circles.

- id: geometry-topic-test-05
  difficulty: 2
  stem: |
    A rectangular sheet ABCD has AB = 16 cm and BC = 12 cm. It is folded so that A falls on C, making the crease EF. How long is the crease?

    ```figure
    {"alt":"Rectangle ABCD with a crease from E on AB to F on CD","points":{"A":[0,0],"B":[16,0],"C":[16,12],"D":[0,12],"E":[12.5,0],"F":[3.5,12]},"lines":[["A","B","C","D","A"]],"dashed":[["E","F"]]}
    ```
  options: ['20 cm', '15 cm', '12.5 cm', '7.5 cm']
  answer: B
  explanation: |
    The crease is the perpendicular bisector of the 20 cm diagonal AC. If they cross at M, triangle AME is similar to ABC, so ME = 10 × 12 ÷ 16 = 7.5 cm. The crease is twice this, 15 cm. The answer 12.5 cm is the length AE.

- id: geometry-topic-test-06
  difficulty: 2
  stem: |
    Regular hexagon ABCDEF has area 96 cm². P, Q and R are the midpoints of AB, CD and EF. What is the area of triangle PQR?

    ```figure
    {"alt":"Regular hexagon ABCDEF with triangle PQR joining the midpoints of alternate sides","points":{"A":[-3,-5.2],"B":[3,-5.2],"C":[6,0],"D":[3,5.2],"E":[-3,5.2],"F":[-6,0],"P":[0,-5.2],"Q":[4.5,2.6],"R":[-4.5,2.6]},"lines":[["A","B","C","D","E","F","A"],["P","Q","R","P"]],"shaded":[["P","Q","R"]]}
    ```
  options: ['48 cm²', '24 cm²', '36 cm²', '32 cm²']
  answer: C
  explanation: |
    If the hexagon has side $a$, then PQ is the mid-line of a trapezium with parallel sides $a$ and $2a$, so it is $1.5a$. The hexagon is six equilateral triangles of side $a$, each 16 cm², so PQR is 2.25 × 16 = 36 cm². The answer 48 cm² belongs to the triangle joining alternate vertices.

- id: geometry-topic-test-07
  difficulty: 2
  stem: |
    A tall cylindrical jar of inner radius 10 cm holds water 12 cm deep. A solid iron cylinder of radius 5 cm and height 30 cm is stood upright on the bottom of the jar. By how much does the water level rise?
  options: ['7.5 cm', '3 cm', '4 cm', '6 cm']
  answer: C
  explanation: |
    The water, $1200\pi$ cm³, now fills a ring of area $100\pi - 25\pi = 75\pi$ cm². Its depth becomes 16 cm, still below the top of the iron, so the rise is 4 cm. The answer 7.5 cm assumes that the whole iron cylinder is under water.

- id: geometry-topic-test-08
  difficulty: 2
  stem: |
    A building 20 m tall and a tower stand on level ground. The angle of elevation of the top of the tower is 60° from the foot of the building and 30° from the top of the building, directly above that foot. How tall is the tower?
  options: ['30 m', '$10\sqrt{3}$ m', '$20\sqrt{3}$ m', '40 m']
  answer: A
  explanation: |
    If the tower is $d$ m away and $h$ m tall, then $h = d\sqrt{3}$ and $h - 20 = \frac{d}{\sqrt{3}}$. So $h = 3(h - 20)$, and $h = 30$. The answer $10\sqrt{3}$ m is the distance between the building and the tower.

- id: geometry-topic-test-09
  difficulty: 3
  stem: |
    In triangle ABC, AB = 17 cm, AC = 18 cm and BC = 15 cm. Segment DE is parallel to BC and touches the incircle, with D on AB and E on AC. What is the length of DE?

    ```figure
    {"alt":"Triangle ABC with its incircle and a tangent DE parallel to BC","points":{"A":[6.33,15.78],"B":[0,0],"C":[15,0],"D":[3.8,9.47],"E":[9.8,9.47],"_i":[7,4.73]},"lines":[["A","B","C","A"],["D","E"]],"circles":[{"centre":"_i","radius":4.73}]}
    ```
  options: ['7.5 cm', '6 cm', '5 cm', '9 cm']
  answer: B
  explanation: |
    The semi-perimeter is 25 cm, so each tangent from A to the incircle is 25 − 15 = 10 cm. Because tangents from D are equal, and so are those from E, the perimeter of ADE is these two tangents together, 20 cm. ADE is similar to ABC in the ratio 20 : 50, so DE = 6 cm. The answer 5 cm uses the ratio 1 : 3 of an equilateral triangle.

- id: geometry-topic-test-10
  difficulty: 3
  stem: |
    In quadrilateral ABCD, ∠A = 60° and the angles at B and D are right angles. If AB = 8 cm and AD = 7 cm, what is the length of AC?

    ```figure
    {"alt":"Quadrilateral ABCD with right angles at B and D and diagonal AC","points":{"A":[0,0],"B":[8,0],"C":[8,3.46],"D":[3.5,6.06]},"lines":[["A","B","C","D","A"]],"dashed":[["A","C"]],"rightAngles":[["A","B","C"],["A","D","C"]]}
    ```
  options: ['$\sqrt{57}$ cm', '$\frac{16}{\sqrt{3}}$ cm', '$\sqrt{113}$ cm', '$2\sqrt{19}$ cm']
  answer: D
  explanation: |
    The two right angles put all four vertices on a circle with diameter AC. By the cosine rule, BD² = 64 + 49 − 56 = 57. The sine rule gives the diameter as $\frac{\sqrt{57}}{\sin 60^\circ} = 2\sqrt{19}$ cm. The answer $\frac{16}{\sqrt{3}}$ cm assumes that AC bisects angle A, which needs AB = AD.
