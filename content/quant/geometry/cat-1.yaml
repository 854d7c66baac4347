- id: geometry-cat-1-01
  difficulty: 2
  stem: |
    A right-angled triangle has an inradius of 6 cm and a circumradius of 14.5 cm. What is its area?
  options: ['420 cm²', '210 cm²', '123 cm²', '174 cm²']
  answer: B
  explanation: |
    The hypotenuse is a diameter of the circumcircle, 29 cm. In a right triangle, the semi-perimeter equals the hypotenuse plus the inradius, here 35 cm. The area is inradius × semi-perimeter = 210 cm². Multiplying by the whole perimeter gives 420 cm².

- id: geometry-cat-1-02
  difficulty: 3
  stem: |
    Parallelogram ABCD has area 120 cm². E is the midpoint of BC, and F lies on CD with DF : FC = 1 : 2. Diagonal BD meets AE at P and AF at Q. What is the area of pentagon PECFQ?

    ```figure
    {"alt":"Parallelogram ABCD with AE and AF crossing diagonal BD at P and Q, and pentagon PECFQ shaded","points":{"A":[0,0],"B":[12,0],"C":[15,10],"D":[3,10],"E":[13.5,5],"F":[7,10],"P":[9,3.33],"Q":[5.25,7.5]},"lines":[["A","B","C","D","A"],["B","D"],["E","A","F"]],"shaded":[["P","E","C","F","Q"]]}
    ```
  options: ['40 cm²', '45 cm²', '50 cm²', '48 cm²']
  answer: B
  explanation: |
    Similar triangles give BP : PD = BE : AD = 1 : 2 and DQ : QB = DF : AB = 1 : 3. Triangle BCD is 60 cm². Of this, BPE takes $\frac{1}{3} \times \frac{1}{2}$, or 10 cm², and DQF takes $\frac{1}{4} \times \frac{1}{3}$, or 5 cm², leaving 45 cm². The answer 40 cm² assumes that P and Q trisect BD, which needs F to be a midpoint too.

- id: geometry-cat-1-03
  difficulty: 2
  stem: |
    What is the length of the chord that the circle $x^2 + y^2 - 6x + 4y - 12 = 0$ cuts from the line $3x + 4y = 16$?
  options: ['6', '4', '$2\sqrt{3}$', '8']
  answer: D
  explanation: |
    The circle has centre (3, −2) and radius $\sqrt{9 + 4 + 12} = 5$. The centre is $\frac{|9 - 8 - 16|}{5} = 3$ from the line, so half the chord is 4 and the chord is 8. The answer 4 stops at the half-chord.
