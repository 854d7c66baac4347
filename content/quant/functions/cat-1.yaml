- id: functions-cat-1-01
  difficulty: 2
  stem: |
    What is the sum of all real $x$ for which $\log_{x - 1}(2x^2 - 9x + 11) = 2$?
  options: ['10', '7', '2', '5']
  answer: D
  explanation: |
    The equation means $2x^2 - 9x + 11 = (x - 1)^2$, or $x^2 - 7x + 10 = 0$, so $x$ is 2 or 5. At $x = 2$ the base is 1, which is not allowed, so only 5 remains. The sum 7 comes from checking that the base and argument are positive but not that the base differs from 1.

- id: functions-cat-1-02
  difficulty: 3
  stem: |
    A quadratic function $f$ satisfies $2x + 1 \le f(x) \le x^2 + 2$ for every real $x$. If $f(3) = 9$, what is $f(7)$?
  options: ['33', '51', '27', '21']
  answer: A
  explanation: |
    The two bounds differ by $(x - 1)^2$, so they meet at $x = 1$. Hence $f(x) - (2x + 1)$ is a quadratic that is never negative and is zero at 1, so it equals $a(x - 1)^2$. From $f(3) = 7 + 4a = 9$ we get $a = \frac{1}{2}$, and $f(7) = 15 + 18 = 33$. The value 51 is only the upper bound at 7.
