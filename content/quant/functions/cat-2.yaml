- id: functions-cat-2-01
  difficulty: 2
  stem: |
    If $\log_2 x + \log_4 y = 7$ and $\log_4 x + \log_2 y = 8$, what is $x + y$?
  options: ['1,024', '80', '64', '10']
  answer: B
  explanation: |
    Put $a = \log_2 x$ and $b = \log_2 y$. Then $a + \frac{b}{2} = 7$ and $\frac{a}{2} + b = 8$, so $a = 4$ and $b = 6$. Hence $x + y = 16 + 64 = 80$. Adding the equations and stopping gives 1,024, which is the product $xy$.

- id: functions-cat-2-02
  difficulty: 3
  stem: |
    Let $f(x) = \lfloor 2x \rfloor + \lfloor 3x \rfloor + \lfloor 4x \rfloor$ for real $x$, where $\lfloor t \rfloor$ is the greatest integer not exceeding $t$. How many of the integers from 1 to 100 are values of $f$?
  options: ['66', '56', '67', '78']
  answer: C
  explanation: |
    For $0 \le x < 1$, the function jumps only at $\frac{1}{4}$, $\frac{1}{3}$, $\frac{1}{2}$, $\frac{2}{3}$ and $\frac{3}{4}$, taking the values 0, 1, 2, 4, 5 and 6. Also $f(x + 1) = f(x) + 9$, so exactly these six remainders on division by 9 occur. That gives 66 values from 1 to 99, and 100, with remainder 1, makes 67. The count 78 allows remainder 3, but two terms jump together at $\frac{1}{2}$ and skip it.

- id: functions-cat-2-03
  difficulty: 2
  stem: |
    A function satisfies $f(xy) = f(x) + f(y)$ for all positive rational numbers $x$ and $y$. If $f(12) = 11$ and $f(18) = 13$, what is $f\left(\frac{27}{16}\right)$?
  options: ['−11', '3', '$\frac{5}{4}$', '27']
  answer: B
  explanation: |
    Factorising gives $2f(2) + f(3) = 11$ and $f(2) + 2f(3) = 13$, so $f(2) = 3$ and $f(3) = 5$. The rule turns a quotient into a difference, so the value is $3f(3) - 4f(2) = 3$. Dividing $f(27) = 15$ by $f(16) = 12$ gives $\frac{5}{4}$, which misuses the rule.
