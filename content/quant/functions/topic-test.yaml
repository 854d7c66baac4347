- id: functions-topic-test-01
  difficulty: 1
  stem: |
    If $\log_3(\log_2(x - 7)) = 2$, what is $x$?
  options: ['88', '512', '519', '71']
  answer: C
  explanation: |
    Undo the outer logarithm first: $\log_2(x - 7) = 9$. Then $x - 7 = 512$, so $x = 519$. Undoing the bases in the wrong order gives $3^4 + 7 = 88$.

- id: functions-topic-test-02
  difficulty: 1
  stem: |
    If $f(2x - 1) = 4x^2 + 2x$ for every real $x$, what is $f(5)$?
  options: ['342', '110', '42', '20']
  answer: C
  explanation: |
    The input $2x - 1$ equals 5 when $x = 3$, so $f(5) = 36 + 6 = 42$. Putting $x = 5$ gives 110, which is $f(9)$.

- id: functions-topic-test-03
  difficulty: 2
  stem: |
    Let $f(x) = ax^5 + bx^3 + cx + 9$, where $a$, $b$ and $c$ are constants. If $f(4) = -6$, what is $f(-4)$?
  options: ['6', '12', '15', '24']
  answer: D
  explanation: |
    The odd powers change sign with $x$, so $f(x) + f(-x) = 18$. Hence $f(-4) = 18 + 6 = 24$. The answer 6 treats the whole function as odd, but the constant does not change sign.

- id: functions-topic-test-04
  difficulty: 2
  stem: |
    If $4^a = 5^b = 10$, what is $\frac{1}{a} + \frac{2}{b}$?
  options: ['2', '3', '1', '$\frac{1}{2}$']
  answer: A
  explanation: |
    Here $4 = 10^{1/a}$ and $5 = 10^{1/b}$. So 10 raised to the required power is 4 × 25 = 100, and the value is 2. The answer $\frac{1}{2}$ swaps base and argument, finding $\log_{100} 10$.

- id: functions-topic-test-05
  difficulty: 2
  stem: |
    As $x$ runs over all real numbers, how many integer values does $\frac{x^2 + 8x + 4}{x^2 + 4}$ take?
  options: ['3', '4', '9', '5']
  answer: D
  explanation: |
    The expression is $1 + \frac{8x}{x^2 + 4}$. Since $x^2 + 4 \ge 4|x|$, the fraction runs from −2 to 2, reaching the ends at $x = \pm 2$. So the expression covers −1 to 3, which holds 5 integers. The count 3 leaves out the two ends, although both are reached.

- id: functions-topic-test-06
  difficulty: 2
  stem: |
    What is the product of all positive $x$ that satisfy $x^{\log_3 x} = 81x^3$?
  options: ['$\frac{1}{81}$', '3', '81', '27']
  answer: D
  explanation: |
    Take logarithms to base 3 and put $t = \log_3 x$: then $t^2 = 4 + 3t$, so $t$ is 4 or −1. The solutions are 81 and $\frac{1}{3}$, with product 27. The answer 81 rejects $t = -1$, but a logarithm may be negative.

- id: functions-topic-test-07
  difficulty: 2
  stem: |
    Let $f(x) = \frac{3x^2 + 1}{x^2 + 1}$. What is the sum of the values of $f$ at the 19 numbers $\frac{1}{10}, \frac{1}{9}, \dots, \frac{1}{2}, 1, 2, \dots, 10$?
  options: ['40', '38', '76', '36']
  answer: B
  explanation: |
    Since $f\left(\frac{1}{x}\right) = \frac{3 + x^2}{x^2 + 1}$, the values at a number and its reciprocal add to 4. Nine such pairs give 36, and $f(1) = 2$ brings the total to 38. The total 40 counts $f(1)$ twice.

- id: functions-topic-test-08
  difficulty: 2
  stem: |
    A decreasing linear function $f$ satisfies $f(f(x)) = 9x - 8$ for every real $x$. What is $f(2)$?
  options: ['−10', '−8', '−2', '4']
  answer: C
  explanation: |
    If $f(x) = ax + b$, then $a^2 = 9$ and $ab + b = -8$. A decreasing function has $a = -3$, so $b = 4$ and $f(2) = -2$. The value 4 comes from the increasing solution, $3x - 2$.

- id: functions-topic-test-09
  difficulty: 3
  stem: |
    A function satisfies $f(3 + x) = f(3 - x)$ and $f(8 + x) = f(8 - x)$ for every real $x$, and $f(1) = 0$. What is the least possible number of solutions of $f(x) = 0$ with $-50 \le x \le 103$?
  options: ['31', '32', '30', '16']
  answer: A
  explanation: |
    Two mirror lines 5 apart make the function repeat every 10. Reflecting the zero at 1 in $x = 3$ gives a zero at 5, so all numbers $10k + 1$ and $10k + 5$ are zeros, and no others are forced. The first family runs from −49 to 101 (16 values) and the second from −45 to 95 (15 values), making 31. The count 16 uses the period but misses the reflected family.

- id: functions-topic-test-10
  difficulty: 3
  stem: |
    Real numbers $x$ and $y$, both greater than 1, have product 512. What is the least possible value of $\log_x 8 + \log_y 4096$?
  options: ['$\frac{10}{3}$', '3', '$\frac{8}{3}$', '$\frac{9}{2}$']
  answer: B
  explanation: |
    Put $x = 2^a$ and $y = 2^b$, so $a + b = 9$ and the expression is $\frac{3}{a} + \frac{12}{b}$. Multiplying by $a + b$ gives $15 + \frac{3b}{a} + \frac{12a}{b}$, which is at least 15 + 12 = 27 by AM–GM. So the least value is 27 ÷ 9 = 3, at $x = 8$ and $y = 64$. Taking $x = y$ gives $\frac{10}{3}$, but the two terms are not symmetric.
