- id: functions-live-01
  difficulty: 1
  stem: |
    If $3^{x + 2} - 3^x = 648$, what is $x^3$?
  options: ['27', '81', '64', '216']
  answer: C
  explanation: |
    Take out the common factor: $3^x(9 - 1) = 648$, so $3^x = 81$ and $x = 4$. Hence $x^3 = 64$. The value 81 is $3^x$, not $x^3$.

- id: functions-live-02
  difficulty: 2
  stem: |
    For a positive integer $n$, let $f(n) = \frac{n}{2}$ if $n$ is even and $f(n) = n + 5$ if $n$ is odd. For how many positive integers $n$ is $f(f(f(n))) = 16$?
  options: ['8', '4', '6', '5']
  answer: D
  explanation: |
    Work backwards: any value $m$ can come from $2m$, and also from $m - 5$ if that is odd and positive. So 16 comes from 32 or 11, and these come from 64, 27 or 22. These in turn come from 128, 59, 54, 44 or 17, which is 5 numbers. The count 8 gives every value two sources, but an odd value cannot come from adding 5 to an odd number.

- id: functions-live-03
  difficulty: 2
  stem: |
    If $\frac{1}{\log_2 N} + \frac{1}{\log_3 N} + \frac{1}{\log_6 N} = \frac{2}{3}$, what is $N$?
  options: ['54', '36', '24', '216']
  answer: D
  explanation: |
    A reciprocal swaps base and argument, so the left side is $\log_N 2 + \log_N 3 + \log_N 6 = \log_N 36$. Then $N^{2/3} = 36$ and $N = 216$. The value 54 multiplies 36 by $\frac{3}{2}$ instead of raising it to that power.

- id: functions-live-04
  difficulty: 2
  stem: |
    The graph of $y = f(x)$ has a single lowest point, (3, −2). The highest point of the graph of $y = 5 - 3f(2x + 1)$ is $(a, b)$. What is $a + b$?
  options: ['6', '12', '18', '0']
  answer: B
  explanation: |
    The new function is greatest when $f$ is least, which needs $2x + 1 = 3$, so $a = 1$. Its value there is $b = 5 - 3(-2) = 11$, and the sum is 12. Substituting 3 into $2x + 1$, instead of solving for $x$, gives $a = 7$ and a sum of 18.

- id: functions-live-05
  difficulty: 2
  stem: |
    What is the greatest value of $\left(\frac{1}{2}\right)^{x^2 - 6x + 5}$ for real $x$?
  options: ['$\frac{1}{16}$', '$\frac{1}{32}$', '1', '16']
  answer: D
  explanation: |
    A power of a number between 0 and 1 is greatest when the exponent is least. The exponent is $(x - 3)^2 - 4$, whose least value is −4, giving $2^4 = 16$. The answer 1 assumes that the exponent cannot be negative.

- id: functions-live-06
  difficulty: 1
  stem: |
    For $1 \le x \le 7$, what is the sum of the greatest and least values of $f(x) = x^2 - 6x + 13$?
  options: ['28', '24', '16', '12']
  answer: B
  explanation: |
    Since $f(x) = (x - 3)^2 + 4$, the least value is 4, at $x = 3$. The greatest is at the end farther from 3, where $f(7) = 20$, so the sum is 24. Using only the two ends gives 8 + 20 = 28.

- id: functions-live-07
  difficulty: 3
  stem: |
    Real numbers $a$ and $b$ satisfy $a + 2^a = 12$ and $b + \log_2(b - 3) = 15$. What is $a + b$?
  options: ['13.5', '18', '15', '12']
  answer: C
  explanation: |
    Put $c = \log_2(b - 3)$, so that $b = 2^c + 3$ and the second equation becomes $c + 2^c = 12$. The function $t + 2^t$ is strictly increasing, so $c = a$. Then $a + b = a + 2^a + 3 = 15$, with no need to find either number. The value 12 is $a + (b - 3)$, before the shift is undone.

- id: functions-live-08
  difficulty: 2
  stem: |
    The function $f(x) = \frac{kx + 3}{2x - 5}$ satisfies $f(f(x)) = x$ wherever both sides are defined. What is $f(4)$?
  options: ['$\frac{23}{3}$', '$-\frac{17}{3}$', '$\frac{11}{3}$', '4']
  answer: A
  explanation: |
    Solving $y = f(x)$ for $x$ gives the inverse $\frac{5y + 3}{2y - k}$. The function is its own inverse, so $k = 5$ and $f(4) = \frac{23}{3}$. The answer 4 confuses $f(f(x)) = x$ with $f(x) = x$.
