- id: geometry-cat-2-01
  difficulty: 2
  stem: |
    A circle touches all four sides of an isosceles trapezium ABCD, whose parallel sides are AB = 18 cm and DC = 8 cm. What is the area of the trapezium?

    ```figure
    {"alt":"Isosceles trapezium ABCD with a circle touching all four sides","points":{"A":[-9,0],"B":[9,0],"C":[4,12],"D":[-4,12],"_o":[0,6]},"lines":[["A","B","C","D","A"]],"circles":[{"centre":"_o","radius":6}]}
    ```
  options: ['78 cm²', '156 cm²', '169 cm²', '144 cm²']
  answer: B
  explanation: |
    Opposite sides of a quadrilateral drawn round a circle have equal sums, so each slant side is 13 cm. It spans (18 − 8) ÷ 2 = 5 cm horizontally, so the height is 12 cm. The area is 13 × 12 = 156 cm². Using the slant side as the height gives 169 cm².

- id: geometry-cat-2-02
  difficulty: 3
  stem: |
    In triangle ABC, angle A is twice angle B. If AC = 9 cm and AB = 7 cm, what is the area of the triangle?
  options: ['$12\sqrt{5}$ cm²', '$\frac{63}{2}$ cm²', '$\frac{63\sqrt{3}}{4}$ cm²', '$14\sqrt{5}$ cm²']
  answer: D
  explanation: |
    Extend CA beyond A to D with AD = AB = 7 cm. Then angle D is half of angle A and so equals angle ABC, making triangles CAB and CBD similar. Hence BC² = 9 × 16, and BC = 12 cm. Heron's formula gives $\sqrt{14 \times 2 \times 5 \times 7} = 14\sqrt{5}$ cm². The answer $\frac{63}{2}$ cm² takes the angles as 90° and 45°, which would need AB = AC.

- id: geometry-cat-2-03
  difficulty: 2
  stem: |
    A plane parallel to the base cuts a solid cone into a small cone and a frustum. The curved surface areas of the small cone and the frustum are in the ratio 9 : 16. What is the ratio of the volume of the small cone to that of the frustum?
  options: ['27 : 98', '27 : 125', '27 : 37', '27 : 64']
  answer: A
  explanation: |
    The small cone has 9 of the 25 parts of the whole curved surface, so its lengths are $\frac{3}{5}$ of the whole cone's. Its volume is 27 parts out of 125, leaving 98 for the frustum. The ratio 27 : 64 treats the frustum as similar to the small cone.
