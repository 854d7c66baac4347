- id: equations-xat-1-01
  difficulty: 2
  stem: |
    A cab firm in Ranchi offers three plans for a day's hire.
    Plan P: ₹600 for up to 20 km, and ₹14 for each further km.
    Plan Q: ₹22 for each km.
    Plan R: a flat ₹1,500.
    For how many whole-number distances, in km, is Plan P strictly cheaper than both the other plans?
  options: ['45', '43', '44', '64']
  answer: C
  explanation: |
    Up to 20 km, Plan Q costs at most ₹440 and beats Plan P. Beyond that, Plan P costs $320 + 14d$ for $d$ km, which is below $22d$ when $d > 40$ and below 1,500 when $d \le 84$. The distances 41 to 84 number 44. The count 45 includes 40 km, where Plans P and Q both cost ₹880.

- id: equations-xat-1-02
  difficulty: 3
  stem: |
    If $a$, $b$ and $c$ are the roots of $x^3 - 5x^2 + 2x + 3 = 0$, what is $(a^2 + 1)(b^2 + 1)(c^2 + 1)$?
  options: ['5', '65', '31', '73']
  answer: B
  explanation: |
    The roots have sum 5, sum of pairwise products 2 and product −3. So $a^2 + b^2 + c^2 = 25 - 4 = 21$, and $a^2b^2 + b^2c^2 + c^2a^2 = 2^2 - 2(-3)(5) = 34$. Expanding the required product gives 1 + 21 + 34 + 9 = 65. Taking the product of the roots as +3 turns the 34 into −26 and gives 5.

- id: equations-xat-1-03
  difficulty: 2
  stem: |
    For real numbers $x$ and $y$, is $x$ greater than $y$?
    Statement I: $x^2 > y^2$
    Statement II: $x + y < 0$
    Which of these describes the information needed to answer with a definite yes or no?
  options:
    - 'Even both together are not sufficient'
    - 'Both together are sufficient, but neither alone is'
    - 'Statement II alone is sufficient'
    - 'Statement I alone is sufficient'
  answer: B
  explanation: |
    Statement I fits both (3, 1) and (−3, 1), and Statement II fits both (1, −3) and (−3, 1), so neither settles the question alone. Together, $(x - y)(x + y)$ is positive and $x + y$ is negative, so $x - y$ is negative. The answer is a definite no, and a definite no is sufficient. Statement I alone looks enough only if the numbers are assumed to be positive.
