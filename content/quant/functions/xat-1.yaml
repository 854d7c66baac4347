- id: functions-xat-1-01
  difficulty: 2
  stem: |
    The noise level in a weaving shed is $10\log_{10}(kn)$ decibels when $n$ identical looms are running, where $k$ is a constant. One loom alone produces 70 decibels. If the level must not exceed 85 decibels, what is the greatest number of looms that can run together?
  options: ['31', '15', '30', '32']
  answer: A
  explanation: |
    Running $n$ looms adds $10\log_{10} n$ to the level of one loom, so $\log_{10} n \le 1.5$. This means $n \le \sqrt{1000}$, and $31^2 = 961$ while $32^2 = 1024$. So 31 looms can run. Rounding 31.6 up to 32 breaks the limit.

- id: functions-xat-1-02
  difficulty: 3
  stem: |
    The polynomial $P(x) = x^4 + ax^3 + bx^2 + cx + d$ has $P(1) = 2$, $P(2) = 5$ and $P(3) = 10$. What is $P(6) + P(-2)$?
  options: ['42', '282', '480', '522']
  answer: D
  explanation: |
    The three values agree with $x^2 + 1$, so $P(x) = (x - 1)(x - 2)(x - 3)(x - r) + x^2 + 1$ for some $r$. Then $P(6) = 60(6 - r) + 37$ and $P(-2) = 60(2 + r) + 5$. The unknown $r$ cancels in the sum, leaving 480 + 42 = 522. The value 42 takes the polynomial to be $x^2 + 1$ itself.

- id: functions-xat-1-03
  difficulty: 2
  stem: |
    Let $p = \log_4 9$, $q = \log_9 25$ and $r = \log_{25} 125$. Which ordering is correct?
  options: ['$q < r < p$', '$q < p < r$', '$p < q < r$', '$r < q < p$']
  answer: A
  explanation: |
    The value of $r$ is exactly 1.5, so compare the others with it. Since $4^{1.5} = 8$ is less than 9, $p$ is above 1.5; since $9^{1.5} = 27$ is more than 25, $q$ is below 1.5. Hence $q < r < p$. The order $p < q < r$ follows the ratios of argument to base, which do not decide a logarithm.
