- id: equations-cat-1-01
  difficulty: 2
  stem: |
    If $x$ and $y$ are real numbers such that $5x^2 + y^2 + 16 = 4x(y + 2)$, what is $x + y$?
  options: ['4', '6', '12', '8']
  answer: C
  explanation: |
    Bring everything to one side and group it as $(2x - y)^2 + (x - 4)^2 = 0$. Both squares must be zero, so $x = 4$ and $y = 8$, and the sum is 12. Reading the first square as $x = 2y$ gives 6.

- id: equations-cat-1-02
  difficulty: 3
  stem: |
    Exactly three integers $x$ satisfy $2x^2 - (a + 8)x + 4a < 0$. If $a$ is an integer, what is the sum of all its possible values?
  options: ['31', '48', '32', '16']
  answer: C
  explanation: |
    The inequality is $(x - 4)(2x - a) < 0$, so $x$ lies strictly between 4 and $\frac{a}{2}$. If the three integers are 5, 6 and 7, then $7 < \frac{a}{2} \le 8$ and $a$ is 15 or 16. If they are 1, 2 and 3, then $0 \le \frac{a}{2} < 1$ and $a$ is 0 or 1. The sum is 32. The value 31 assumes that 4 is always the smaller root.

- id: equations-cat-1-03
  difficulty: 2
  stem: |
    A cashier holds 60 notes worth ₹4,500 in all. Each is a ₹20, ₹50 or ₹200 note, and she has more ₹50 notes than ₹20 notes. What is the greatest possible number of ₹20 notes?
  options: ['15', '20', '25', '40']
  answer: B
  explanation: |
    Let there be $a$, $b$ and $c$ notes of ₹20, ₹50 and ₹200. The count and the value give $b = 110 - 6c$ and $a = 5c - 50$. The condition $b > a$ means $11c < 160$, so $c$ is at most 14 and $a$ is at most 20. Rounding $c$ up to 15 gives 25 notes of ₹20 but only 20 notes of ₹50.
