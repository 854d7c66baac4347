- id: geometry-xat-1-01
  difficulty: 2
  stem: |
    A closed shed ABCD, with AB = 6 m and AD = 4 m, stands in an open field. A goat is tied outside it at corner A with a rope 8 m long. Over what area can the goat graze?

    ```figure
    {"alt":"Rectangular shed ABCD with a rope stretched from corner A to the goat G","points":{"A":[0,0],"B":[6,0],"C":[6,4],"D":[0,4],"G":[-7.25,-3.38]},"lines":[["A","B","C","D","A"]],"dashed":[["A","G"]],"shaded":[["A","B","C","D"]],"labels":[{"at":[3,-0.7],"text":"6 m"},{"at":[-1,2],"text":"4 m"},{"at":[-3.2,-2.5],"text":"8 m"}]}
    ```
  options: ['$58\pi$ m²', '$48\pi$ m²', '$53\pi$ m²', '$52\pi$ m²']
  answer: C
  explanation: |
    The goat sweeps three-quarters of a circle of radius 8 m, which is $48\pi$ m². Round B it has 2 m of rope left and round D it has 4 m, adding quarter circles of $\pi$ and $4\pi$ m² that do not overlap. The total is $53\pi$ m². The answer $48\pi$ m² forgets that the rope bends round the corners.

- id: geometry-xat-1-02
  difficulty: 3
  stem: |
    A conical lampshade has a base radius of 4 cm and a slant height of 12 cm. A wire starts at a point P on the rim, passes once round the cone on its surface, and ends at the midpoint of the slant line from P to the apex. What is the least possible length of the wire?
  options: ['$6\sqrt{3}$ cm', '$6\sqrt{7}$ cm', '$6\sqrt{5}$ cm', '$12\sqrt{3}$ cm']
  answer: B
  explanation: |
    Cut along the slant line through P and flatten the cone into a sector of radius 12 cm and angle 360° × 4 ÷ 12 = 120°. The shortest wire is the straight line between points 12 cm and 6 cm from the apex on the two edges. Its square is 144 + 36 + 72 = 252, so it is $6\sqrt{7}$ cm. Taking cos 120° as positive gives $6\sqrt{3}$ cm.

- id: geometry-xat-1-03
  difficulty: 3
  stem: |
    Two pipes of outer radii 9 cm and 3 cm lie side by side, touching each other. A thin strap is pulled tight once round the pair, as in the cross-section shown. How long is the strap?

    ```figure
    {"alt":"Two touching circles with centres P and Q and a strap running round both","points":{"P":[0,0],"Q":[12,0],"_a":[4.5,7.79],"_b":[13.5,2.6],"_c":[4.5,-7.79],"_d":[13.5,-2.6]},"lines":[["_a","_b"],["_c","_d"]],"circles":[{"centre":"P","radius":9},{"centre":"Q","radius":3}]}
    ```
  options: ['$(24 + 12\pi)$ cm', '$(12\sqrt{3} + 10\pi)$ cm', '$(12\sqrt{3} + 12\pi)$ cm', '$(12\sqrt{3} + 14\pi)$ cm']
  answer: D
  explanation: |
    The centres are 12 cm apart and the radii differ by 6 cm, so each straight part is $\sqrt{144 - 36} = 6\sqrt{3}$ cm, and the radii to its ends make 60° with PQ. The strap covers 240° of the large pipe, or $12\pi$ cm, and 120° of the small one, or $2\pi$ cm. The total is $(12\sqrt{3} + 14\pi)$ cm. Giving each pipe a half-turn makes the arcs $12\pi$ cm in all, but a half-turn each needs equal radii.

- id: geometry-xat-1-04
  difficulty: 2
  stem: |
    A patrol boat leaves Kochi and sails 8 km in a direction 30° west of north. It then sails 7 km due west. How far is it from its starting point?
  options: ['$\sqrt{57}$ km', '15 km', '$\sqrt{113}$ km', '13 km']
  answer: D
  explanation: |
    The first leg takes the boat 4 km west and $4\sqrt{3}$ km north. It ends 11 km west, so its distance is $\sqrt{121 + 48} = 13$ km. The answer $\sqrt{57}$ km uses the 60° turn in the cosine rule, but the angle inside the triangle is 120°.
