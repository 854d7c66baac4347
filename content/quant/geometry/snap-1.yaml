- id: geometry-snap-1-01
  difficulty: 1
  stem: |
    A bicycle wheel has a diameter of 70 cm. Taking $\pi = \frac{22}{7}$, how many turns does it make in 3.3 km?
  options: ['150', '1,500', '3,000', '750']
  answer: B
  explanation: |
    One turn covers $\frac{22}{7} \times 70 = 220$ cm, or 2.2 m. So 3,300 m takes 1,500 turns. Treating 70 cm as the radius gives 750.

- id: geometry-snap-1-02
  difficulty: 1
  stem: |
    A rectangular garden measures 30 m by 20 m. A path 2 m wide runs all round it, just inside its boundary, leaving the shaded lawn. What is the area of the path?

    ```figure
    {"alt":"A rectangular garden with a shaded lawn inside a path of even width","points":{"_a":[0,0],"_b":[30,0],"_c":[30,20],"_d":[0,20],"_e":[2,2],"_f":[28,2],"_g":[28,18],"_h":[2,18]},"lines":[["_a","_b","_c","_d","_a"],["_e","_f","_g","_h","_e"]],"shaded":[["_e","_f","_g","_h"]],"labels":[{"at":[15,-1.6],"text":"30 m"},{"at":[-3,10],"text":"20 m"}]}
    ```
  options: ['200 m²', '96 m²', '184 m²', '216 m²']
  answer: C
  explanation: |
    The lawn is 26 m by 16 m, or 416 m², so the path is 600 − 416 = 184 m². Multiplying the perimeter by the width gives 200 m², which counts the four corners twice.
