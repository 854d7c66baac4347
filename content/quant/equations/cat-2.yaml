- id: equations-cat-2-01
  difficulty: 2
  stem: |
    The roots of $x^2 - px + q = 0$ are real, and their squares are the two roots of $x^2 - 29x + 100 = 0$. What is the least possible value of $p + q$?
  options: ['−13', '3', '−17', '−7']
  answer: A
  explanation: |
    The squares are 4 and 25, so the roots are ±2 and ±5. The four choices give $(p, q)$ = (7, 10), (−7, 10), (3, −10) and (−3, −10), and the least sum is −13. The value −17 pairs $p = -7$ with $q = -10$, but two negative roots have a positive product.

- id: equations-cat-2-02
  difficulty: 3
  stem: |
    For how many integers $k$ does $\sqrt{12x + k} = x + 2$ have exactly two distinct real solutions?
  options: ['16', '37', '35', '36']
  answer: D
  explanation: |
    A solution needs $x \ge -2$, and squaring gives $k = (x - 4)^2 - 12$. On $x \ge -2$ this curve falls from 24 at $x = -2$ to −12 at $x = 4$, and then rises for ever. A level $k$ is met twice exactly when $-12 < k \le 24$, which holds for 36 integers. The count 35 drops $k = 24$, but $x = -2$ is valid there, as both sides are zero.
