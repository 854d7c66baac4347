- id: geometry-practice-01
  difficulty: 1
  stem: |
    In triangle ABC, AB = AC and ∠A = 44°. Point D lies on AC, with BD = BC. What is ∠ABD?

    ```figure
    {"alt":"Isosceles triangle ABC with D on AC, joined to B","points":{"A":[2,4.95],"B":[0,0],"C":[4,0],"D":[2.88,2.78]},"lines":[["A","B","C","A"],["B","D"]]}
    ```
  options: ['24°', '44°', '34°', '22°']
  answer: A
  explanation: |
    The base angles of ABC are each (180° − 44°) ÷ 2 = 68°. Triangle BCD is also isosceles, with 68° at C and D, so ∠DBC = 44°. Hence ∠ABD = 68° − 44° = 24°. The answer 34° assumes that BD bisects angle B.

- id: geometry-practice-02
  difficulty: 1
  stem: |
    Each interior angle of a regular polygon is 132° more than each exterior angle. How many diagonals does the polygon have?
  options: ['180', '105', '54', '90']
  answer: D
  explanation: |
    The two angles add to 180°, so the exterior angle is 24° and there are 360 ÷ 24 = 15 sides. The diagonals number 15 × 12 ÷ 2 = 90. The count 105 joins every pair of vertices and so includes the sides.

- id: geometry-practice-03
  difficulty: 1
  stem: |
    A solid brass sphere of radius 6 cm is melted and recast, without waste, into solid cones of base radius 2 cm and height 3 cm. How many cones are made?
  options: ['24', '72', '36', '54']
  answer: B
  explanation: |
    The sphere has volume $\frac{4}{3}\pi \times 216 = 288\pi$ and each cone has $\frac{1}{3}\pi \times 4 \times 3 = 4\pi$. So 72 cones are made. Leaving out the one-third treats the cones as cylinders and gives 24.

- id: geometry-practice-04
  difficulty: 1
  stem: |
    In triangle ABC, D is on AB and E is on AC, with DE parallel to BC and AD : DB = 2 : 3. The area of the shaded region DBCE is 63 cm². What is the area of triangle ADE?

    ```figure
    {"alt":"Triangle ABC with DE parallel to BC and the region DBCE shaded","points":{"A":[5,10],"B":[0,0],"C":[15,0],"D":[3,6],"E":[9,6]},"lines":[["A","B","C","A"],["D","E"]],"shaded":[["D","B","C","E"]]}
    ```
  options: ['12 cm²', '75 cm²', '28 cm²', '42 cm²']
  answer: A
  explanation: |
    Triangles ADE and ABC are similar in the ratio 2 : 5, so their areas are in the ratio 4 : 25. The shaded region is 21 parts, so a part is 3 cm² and ADE is 12 cm². The answer 28 cm² squares the ratio 2 : 3, but the shaded region is not similar to ADE.

- id: geometry-practice-05
  difficulty: 1
  stem: |
    A rhombus has a perimeter of 68 cm, and one of its diagonals is 16 cm long. What is its area?
  options: ['272 cm²', '240 cm²', '480 cm²', '120 cm²']
  answer: B
  explanation: |
    Each side is 17 cm, and the diagonals bisect each other at right angles. Half of the other diagonal is $\sqrt{17^2 - 8^2} = 15$ cm, so the area is 16 × 30 ÷ 2 = 240 cm². The answer 480 cm² forgets to halve the product of the diagonals.

- id: geometry-practice-06
  difficulty: 2
  stem: |
    Triangle ABC has a right angle at B, and BD is its altitude to AC. If AD = 9 cm and DC = 16 cm, what is the perimeter of triangle ABC?

    ```figure
    {"alt":"Right triangle ABC with altitude BD on the hypotenuse AC","points":{"A":[0,0],"B":[9,12],"C":[25,0],"D":[9,0]},"lines":[["A","B","C","A"]],"dashed":[["B","D"]],"rightAngles":[["A","B","C"],["B","D","C"]],"labels":[{"at":[4.5,-1.4],"text":"9 cm"},{"at":[17,-1.4],"text":"16 cm"}]}
    ```
  options: ['56 cm', '72 cm', '48 cm', '60 cm']
  answer: D
  explanation: |
    By similar triangles, AB² = AD × AC = 9 × 25 and BC² = DC × AC = 16 × 25. So AB = 15 cm and BC = 20 cm, and the perimeter is 60 cm. The answer 72 cm adds the 12 cm altitude, which is not a side.

- id: geometry-practice-07
  difficulty: 2
  stem: |
    Chords AB and CD of a circle cross at right angles at P. If AP = 4 cm, PB = 12 cm and CP = 6 cm, what is the radius of the circle?

    ```figure
    {"alt":"A circle with perpendicular chords AB and CD crossing at P","points":{"A":[-4,0],"B":[12,0],"C":[0,6],"D":[0,-8],"P":[0,0],"_o":[4,-1]},"lines":[["A","B"],["C","D"]],"circles":[{"centre":"_o","radius":8.06}],"rightAngles":[["C","P","B"]]}
    ```
  options: ['$\sqrt{113}$ cm', '8 cm', '$\sqrt{65}$ cm', '$4\sqrt{5}$ cm']
  answer: C
  explanation: |
    Since AP × PB = CP × PD, PD = 8 cm. The midpoint of the 14 cm chord CD is 1 cm from P, so the centre is 1 cm from AB. With half of AB equal to 8 cm, the radius is $\sqrt{64 + 1} = \sqrt{65}$ cm. The answer 8 cm takes AB to be a diameter, but AB does not bisect CD.

- id: geometry-practice-08
  difficulty: 2
  stem: |
    Two parallel chords of a circle are 48 cm and 30 cm long and 27 cm apart. What is the radius of the circle?
  options: ['25 cm', '24 cm', '27.5 cm', '39 cm']
  answer: A
  explanation: |
    Let the centre be $x$ cm from the longer chord, measured towards the shorter. Then $24^2 + x^2 = 15^2 + (27 - x)^2$, so $x = 7$ and the radius is 25 cm. Spotting the triples 7, 24, 25 and 15, 20, 25, with 7 + 20 = 27, is quicker. Placing the centre midway gives about 27.5 cm, but unequal chords are not equally far from the centre.

- id: geometry-practice-09
  difficulty: 2
  stem: |
    In trapezium ABCD, AB is parallel to DC and the diagonals meet at O. Triangles AOB and COD have areas 50 cm² and 18 cm². What is the area of the trapezium?

    ```figure
    {"alt":"Trapezium ABCD with diagonals meeting at O and triangles AOB and COD shaded","points":{"A":[0,0],"B":[15,0],"C":[11,10.67],"D":[2,10.67],"O":[6.88,6.67]},"lines":[["A","B","C","D","A"],["A","C"],["B","D"]],"shaded":[["A","O","B"],["C","O","D"]]}
    ```
  options: ['98 cm²', '118 cm²', '136 cm²', '128 cm²']
  answer: D
  explanation: |
    The two triangles are similar with areas in the ratio 25 : 9, so AO : OC = 5 : 3. Triangle BOC therefore has area 50 × 3 ÷ 5 = 30 cm², and so does AOD. The total is 50 + 18 + 60 = 128 cm². The answer 136 cm² gives each side triangle the arithmetic mean, 34 cm², instead of the geometric mean.

- id: geometry-practice-10
  difficulty: 2
  stem: |
    PA and PB are tangents to a circle with centre O, and ∠APB = 52°. Point C lies on the minor arc AB. What is ∠ACB?

    ```figure
    {"alt":"Tangents PA and PB to a circle with centre O, and C on the minor arc AB","points":{"O":[0,0],"A":[2.19,4.49],"B":[2.19,-4.49],"C":[4.92,0.87],"P":[11.41,0]},"lines":[["A","P","B"],["A","C","B"]],"dashed":[["A","O","B"]],"circles":[{"centre":"O","radius":5}]}
    ```
  options: ['64°', '104°', '128°', '116°']
  answer: D
  explanation: |
    The radii meet the tangents at right angles, so ∠AOB = 180° − 52° = 128°. The angle at C stands on the major arc of 232°, so it is 116°. The answer 64° is the angle at a point on the major arc.

- id: geometry-practice-11
  difficulty: 2
  stem: |
    The sides of an obtuse-angled triangle are 9 cm, 14 cm and $x$ cm, where $x$ is an integer. How many values can $x$ take?
  options: ['11', '5', '17', '6']
  answer: A
  explanation: |
    The triangle inequality allows $x$ from 6 to 22. If 14 is the longest side, we need $x^2 < 196 - 81 = 115$, so $x$ is 6 to 10. If $x$ is the longest, we need $x^2 > 277$, so $x$ is 17 to 22. That makes 5 + 6 = 11 values. The count 6 assumes that $x$ must be the longest side.

- id: geometry-practice-12
  difficulty: 2
  stem: |
    A sector of radius 15 cm and angle 216° is rolled into a cone by joining its two straight edges. What is the volume of the cone?
  options: ['$972\pi$ cm³', '$405\pi$ cm³', '$324\pi$ cm³', '$432\pi$ cm³']
  answer: C
  explanation: |
    The arc becomes the rim, so the base radius is 15 × 216 ÷ 360 = 9 cm. The slant height is 15 cm, so the height is 12 cm and the volume is $\frac{1}{3}\pi \times 81 \times 12 = 324\pi$ cm³. Using the slant height as the height gives $405\pi$ cm³.

- id: geometry-practice-13
  difficulty: 2
  stem: |
    In triangle ABC, AB = 12 cm, AC = 18 cm and BC = 20 cm. The bisector of angle A meets BC at D. What is the length of AD?

    ```figure
    {"alt":"Triangle ABC with the bisector AD of angle A","points":{"A":[5.5,10.67],"B":[0,0],"C":[20,0],"D":[8,0]},"lines":[["A","B","C","A"],["A","D"]]}
    ```
  options: ['$\sqrt{134}$ cm', '$6\sqrt{6}$ cm', '$2\sqrt{30}$ cm', '$4\sqrt{6}$ cm']
  answer: C
  explanation: |
    The bisector divides BC in the ratio 12 : 18, so BD = 8 cm and DC = 12 cm. Then AD² = AB × AC − BD × DC = 216 − 96 = 120, and AD = $2\sqrt{30}$ cm. The length $\sqrt{134}$ cm belongs to the median, which bisects the side rather than the angle.

- id: geometry-practice-14
  difficulty: 2
  stem: |
    What is the area, in square units, of the triangle enclosed by the lines $y = 2x$, $x = 2y$ and $x + y = 12$?
  options: ['36', '24', '40', '48']
  answer: B
  explanation: |
    The lines meet in pairs at (0, 0), (4, 8) and (8, 4). With one vertex at the origin, the area is $\frac{1}{2}|4 \times 4 - 8 \times 8| = 24$. The answer 40 treats the first two lines as perpendicular, but their slopes multiply to 1, not −1.

- id: geometry-practice-15
  difficulty: 2
  stem: |
    In acute triangle ABC, BC = 30 cm and the altitude from A is 20 cm. Square PQRS has P and Q on BC, R on AC and S on AB. What is the area of the square?

    ```figure
    {"alt":"Square PQRS standing on the base BC inside triangle ABC","points":{"A":[10,20],"B":[0,0],"C":[30,0],"P":[6,0],"Q":[18,0],"R":[18,12],"S":[6,12]},"lines":[["A","B","C","A"],["P","S","R","Q"]],"shaded":[["P","Q","R","S"]]}
    ```
  options: ['150 cm²', '100 cm²', '144 cm²', '225 cm²']
  answer: C
  explanation: |
    If the side is $s$, triangle ASR has base $s$ and height $20 - s$, and is similar to ABC. So $\frac{s}{30} = \frac{20 - s}{20}$, giving $s = 12$ and an area of 144 cm². The shortcut is side = base × height ÷ (base + height). Half the triangle, 150 cm², is the largest inscribed rectangle, which here is not a square.

- id: geometry-practice-16
  difficulty: 3
  stem: |
    Triangle ABC has area 165 cm². D is on BC with BD : DC = 1 : 2, and E is on AC with AE : EC = 3 : 2. AD and BE meet at P. What is the area of quadrilateral PDCE?

    ```figure
    {"alt":"Triangle ABC with AD and BE meeting at P and quadrilateral PDCE shaded","points":{"A":[5,15],"B":[0,0],"C":[22,0],"D":[7.33,0],"E":[15.2,6],"P":[6.91,2.73]},"lines":[["A","B","C","A"],["A","D"],["B","E"]],"shaded":[["P","D","C","E"]]}
    ```
  options: ['66 cm²', '54 cm²', '44 cm²', '56 cm²']
  answer: D
  explanation: |
    Balance the triangle with weights 2 at A, 6 at B and 3 at C; then D carries 9, so AP : PD = 9 : 2. Triangle ADC is two-thirds of the whole, or 110 cm². Triangle APE is $\frac{9}{11} \times \frac{3}{5}$ of that, or 54 cm², leaving 56 cm² for PDCE. The answer 44 cm² is triangle DCE alone, without triangle PDE.

- id: geometry-practice-17
  difficulty: 3
  premium: true
  stem: |
    OAB is a quarter circle with centre O and radius 12 cm. A semicircle with diameter OA is drawn inside it. A small circle touches OB, the arc AB and the semicircle, as shown. How far from O does the small circle touch OB?

    ```figure
    {"alt":"Quarter circle OAB holding a semicircle on OA and a small circle touching OB, the arc and the semicircle","points":{"O":[0,0],"A":[12,0],"B":[0,12],"_m":[6,0],"_c":[3,8.49]},"lines":[["A","O","B"]],"circles":[{"centre":"_c","radius":3}],"arcs":[{"centre":"O","radius":12,"from":0,"to":90},{"centre":"_m","radius":6,"from":0,"to":180}],"rightAngles":[["A","O","B"]]}
    ```
  options: ['9 cm', '$4\sqrt{3}$ cm', '$6\sqrt{2}$ cm', '8 cm']
  answer: C
  explanation: |
    Put O at the origin with OA along the x-axis, and let the small circle have radius $r$ and centre $(r, y)$. Touching the arc gives $r^2 + y^2 = (12 - r)^2$, so $y^2 = 144 - 24r$. Touching the semicircle gives $(6 - r)^2 + y^2 = (6 + r)^2$, so $y^2 = 24r$. Hence $r = 3$ and $y = 6\sqrt{2}$ cm. The answer 9 cm is the distance from O to the centre, not to the point of contact.

- id: geometry-practice-18
  difficulty: 3
  premium: true
  stem: |
    Quadrilateral ABCD is inscribed in a circle whose diameter is AD = 18 cm. If AB = BC = 6 cm, what is the length of diagonal AC?

    ```figure
    {"alt":"Quadrilateral ABCD inscribed in a circle on diameter AD, with diagonal AC","points":{"_o":[0,0],"A":[-9,0],"D":[9,0],"B":[-7,5.66],"C":[-1.89,8.8]},"lines":[["A","B","C","D","A"]],"dashed":[["A","C"]],"circles":[{"centre":"_o","radius":9}]}
    ```
  options: ['$6\sqrt{2}$ cm', '$8\sqrt{2}$ cm', '$6\sqrt{3}$ cm', '$12\sqrt{2}$ cm']
  answer: B
  explanation: |
    Let O be the centre. Since AB = BC, the radius OB bisects AC at right angles, say at M. With OM = $x$, AM² equals both $81 - x^2$ and $36 - (9 - x)^2$, so $x = 7$. Then AM = $4\sqrt{2}$ cm and AC = $8\sqrt{2}$ cm. The answer $6\sqrt{3}$ cm takes angle B as 120°, which holds only when the equal chords match the radius.

- id: geometry-practice-19
  difficulty: 3
  premium: true
  stem: |
    A hollow cone of base radius 15 cm and height 36 cm stands on a table. A sphere inside it touches the table and the curved surface all round. A second sphere rests on top of the first and also touches the curved surface all round. What is the radius of the second sphere?
  options: ['$\frac{65}{9}$ cm', '$\frac{20}{3}$ cm', '5 cm', '$\frac{40}{9}$ cm']
  answer: D
  explanation: |
    The cross-section is a triangle with sides 39, 39 and 30, whose inradius is area ÷ semi-perimeter = 540 ÷ 54 = 10 cm. Above the first sphere is a similar cone of height 36 − 20 = 16 cm. Its sphere has radius $10 \times \frac{16}{36} = \frac{40}{9}$ cm. Removing only the radius from the height, instead of the diameter, gives $\frac{65}{9}$ cm.

- id: geometry-practice-20
  difficulty: 3
  stem: |
    P is the point (7, 4). Point Q lies on the x-axis and point R lies on the line $y = x$. What is the least possible perimeter of triangle PQR?
  options: ['$\sqrt{130}$', '$\sqrt{65}$', '$8 + 3\sqrt{2}$', '$2\sqrt{65}$']
  answer: A
  explanation: |
    Reflect P in the x-axis to get (7, −4) and in $y = x$ to get (4, 7). The perimeter equals the length of a path from one image through Q and R to the other, which is shortest when straight. That length is $\sqrt{3^2 + 11^2} = \sqrt{130}$. The value $8 + 3\sqrt{2}$ makes a separate return trip from P to each line, which is longer.
