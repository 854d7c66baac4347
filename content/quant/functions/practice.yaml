- id: functions-practice-01
  difficulty: 1
  stem: |
    What is the value of $\log_4 128 + \log_{27} 9$?
  options: ['$\frac{25}{6}$', '$\frac{7}{3}$', '$\frac{26}{21}$', '5']
  answer: A
  explanation: |
    Use $\log_{a^m} a^n = \frac{n}{m}$. The first term is $\frac{7}{2}$ and the second is $\frac{2}{3}$, so the sum is $\frac{25}{6}$. Turning the second fraction upside down gives 5, but 9 is less than 27, so that logarithm must be below 1.

- id: functions-practice-02
  difficulty: 1
  stem: |
    If $f(x) = 3x - 2$ and $g(x) = x^2 + 1$, what is $f(g(2)) - g(f(2))$?
  options: ['0', '−4', '30', '4']
  answer: B
  explanation: |
    Work from the inside out: $f(g(2)) = f(5) = 13$ and $g(f(2)) = g(4) = 17$. The difference is −4. The answer 0 assumes that the order of two functions does not matter.

- id: functions-practice-03
  difficulty: 1
  stem: |
    If $4^{x + 1} = 8^{x - 2}$, what is $x$?
  options: ['8', '4', '3', '5']
  answer: A
  explanation: |
    In base 2 the equation is $2^{2x + 2} = 2^{3x - 6}$, so $2x + 2 = 3x - 6$ and $x = 8$. The value 3 comes from multiplying only the $x$ in each exponent, as in $2x + 1 = 3x - 2$.

- id: functions-practice-04
  difficulty: 1
  stem: |
    If $f(x) = \frac{2x + 5}{x - 3}$ for $x \ne 3$, what is $f^{-1}(4)$?
  options: ['$\frac{7}{2}$', '13', '$\frac{17}{2}$', '$\frac{1}{13}$']
  answer: C
  explanation: |
    The inverse at 4 is the input whose output is 4. Solving $2x + 5 = 4(x - 3)$ gives $x = \frac{17}{2}$, with no need for the inverse formula. The value $\frac{1}{13}$ is the reciprocal of $f(4)$, which is a different thing.

- id: functions-practice-05
  difficulty: 1
  stem: |
    Taking $\log_{10} 2 = 0.301$ and $\log_{10} 3 = 0.477$, what is $\log_{10} 7.2$?
  options: ['0.857', '1.857', '0.778', '1.033']
  answer: A
  explanation: |
    Since $7.2 = \frac{2^3 \times 3^2}{10}$, its logarithm is 0.903 + 0.954 − 1 = 0.857. The value 1.857 is the logarithm of 72; a number below 10 has a logarithm below 1.

- id: functions-practice-06
  difficulty: 2
  stem: |
    How many integers lie in the domain of the real function $f(x) = \frac{\sqrt{36 - x^2}}{\log_{10}(x + 3)}$?
  options: ['9', '10', '8', '7']
  answer: C
  explanation: |
    The root needs $-6 \le x \le 6$ and the logarithm needs $x > -3$. The denominator must also not be zero, which rules out $x = -2$. The integers from −1 to 6 remain, 8 in all. A count of 9 keeps −2, where the logarithm is zero.

- id: functions-practice-07
  difficulty: 2
  stem: |
    A function satisfies $2f(x) + f(6 - x) = 3x^2$ for every real $x$. What is $f(2)$?
  options: ['4', '28', '−8', '8']
  answer: C
  explanation: |
    Put $x = 2$ and $x = 4$ to get $2f(2) + f(4) = 12$ and $2f(4) + f(2) = 48$. Doubling the first and subtracting the second gives $3f(2) = -24$, so $f(2) = -8$. The value 4 assumes that $f(2)$ and $f(4)$ are equal.

- id: functions-practice-08
  difficulty: 2
  stem: |
    What is the sum of all real $x$ that satisfy $\log_2(x - 3) + \log_2(x + 4) = 3$?
  options: ['5', '4', '−1', '$\frac{7}{2}$']
  answer: B
  explanation: |
    Combining the logarithms gives $(x - 3)(x + 4) = 8$, so $x$ is 4 or −5. Both original logarithms need positive arguments, which leaves only 4. The sum −1 keeps −5, at which neither logarithm is defined.

- id: functions-practice-09
  difficulty: 2
  stem: |
    Taking $\log_{10} 2 = 0.3010$ and $\log_{10} 3 = 0.4771$, how many digits does $12^{30}$ have?
  options: ['34', '33', '32', '31']
  answer: B
  explanation: |
    The logarithm of 12 is 2 × 0.3010 + 0.4771 = 1.0791, and 30 times this is 32.373. The number lies between $10^{32}$ and $10^{33}$, so it has 33 digits. The answer 32 forgets that $10^{32}$ itself already has 33 digits.

- id: functions-practice-10
  difficulty: 2
  stem: |
    For real $x$, let $f(x)$ be the smallest of $3x + 2$, $x + 8$ and $18 - x$. What is the greatest value of $f(x)$?
  options: ['18', '11', '13', '14']
  answer: C
  explanation: |
    The function follows $3x + 2$ up to $x = 3$, then $x + 8$ up to $x = 5$, and then falls along $18 - x$. Its peak is $f(5) = 13$. The lines $3x + 2$ and $18 - x$ cross at height 14, but $x + 8$ is only 12 there.

- id: functions-practice-11
  difficulty: 2
  stem: |
    A function satisfies $f(x + y) = f(x) + f(y) + 2xy$ for all real $x$ and $y$. If $f(1) = 4$, what is $f(12)$?
  options: ['180', '48', '204', '114']
  answer: A
  explanation: |
    With $y = 1$, $f(n + 1) = f(n) + 4 + 2n$. So $f(12) = 48 + 2(1 + 2 + \dots + 11) = 180$. As a shortcut, $f(x) - x^2$ is additive and equals 3 at 1, so $f(n) = n^2 + 3n$. Running the sum to 12 instead of 11 gives 204.

- id: functions-practice-12
  difficulty: 2
  stem: |
    Let $f(x) = \frac{x - 1}{x + 1}$. Starting from 3, the function is applied 50 times, each time to the previous result. What is the final result?
  options: ['$\frac{1}{2}$', '−2', '3', '$-\frac{1}{3}$']
  answer: D
  explanation: |
    The results run $\frac{1}{2}$, $-\frac{1}{3}$, −2, 3 and then repeat every four steps. Since 50 leaves remainder 2 on division by 4, the result is the second of these, $-\frac{1}{3}$. Counting the starting 3 as the first result gives $\frac{1}{2}$.

- id: functions-practice-13
  difficulty: 2
  stem: |
    What is the sum of the real roots of $4^x - 11 \cdot 2^{x + 1} + 64 = 0$?
  options: ['11', '6', '22', '8']
  answer: B
  explanation: |
    With $t = 2^x$ the equation is $t^2 - 22t + 64 = 0$, which has two positive roots. Their product is $2^{x_1 + x_2} = 64$, so the two values of $x$ add to 6. The value 22 is the sum of the values of $t$, not of $x$.

- id: functions-practice-14
  difficulty: 2
  stem: |
    If $\log_6 12 = a$, what is $\log_{18} 24$?
  options: ['$\frac{2a - 1}{a + 1}$', '$\frac{3 - a}{2a - 1}$', '$\frac{2a - 1}{3 - a}$', '$\frac{2a + 1}{3 - a}$']
  answer: C
  explanation: |
    Since 12 = 6 × 2, $\log_6 2 = a - 1$, and so $\log_6 3 = 2 - a$. Then $\log_6 24 = 1 + 2(a - 1) = 2a - 1$ and $\log_6 18 = 1 + (2 - a) = 3 - a$. Changing the base gives $\frac{2a - 1}{3 - a}$. Its reciprocal is $\log_{24} 18$, which is below 1.

- id: functions-practice-15
  difficulty: 2
  stem: |
    How many integers $x$ satisfy $\log_{0.5}(x^2 - 6x) \ge -4$?
  options: ['6', '11', '2', '4']
  answer: D
  explanation: |
    A base below 1 reverses the inequality, so $0 < x^2 - 6x \le 16$. The upper bound gives $-2 \le x \le 8$, and the lower bound removes 0 to 6. That leaves −2, −1, 7 and 8. The count 11 forgets that the argument must be positive.

- id: functions-practice-16
  difficulty: 3
  stem: |
    How many real numbers $x$ satisfy $x^2 - 10\lfloor x \rfloor + 14 = 0$, where $\lfloor x \rfloor$ is the greatest integer not exceeding $x$?
  options: ['6', '4', '7', '2']
  answer: B
  explanation: |
    Let $\lfloor x \rfloor = n$, which must be positive; then $x = \sqrt{10n - 14}$, and we need $n^2 \le 10n - 14 < (n + 1)^2$. The left inequality allows $n$ from 2 to 8. The right one is $(n - 3)(n - 5) > 0$, which removes 3, 4 and 5. So there are 4 solutions, from $n$ = 2, 6, 7 and 8. The count 6 keeps $n = 3$ and $n = 5$, but they give $x = 4$ and $x = 6$, whose integer parts do not match.

- id: functions-practice-17
  difficulty: 3
  premium: true
  stem: |
    If $f(x) = x^2 - 2x$, how many distinct real numbers $x$ satisfy $f(f(f(f(x)))) = 3$?
  options: ['8', '16', '5', '9']
  answer: D
  explanation: |
    The equation $f(x) = c$ has roots $1 \pm \sqrt{1 + c}$: two if $c > -1$, and one if $c = -1$. Work backwards from 3: one step gives 3 and −1, two steps give 3, −1 and 1, and three steps give 3, −1, 1 and $1 \pm \sqrt{2}$. Of these five values, −1 has one source and the other four have two each, making 9. The degree, 16, counts repeated roots more than once.

- id: functions-practice-18
  difficulty: 3
  stem: |
    Let $\lfloor x \rfloor$ be the greatest integer not exceeding $x$. What is the smallest $n$ for which $\lfloor \log_3 1 \rfloor + \lfloor \log_3 2 \rfloor + \dots + \lfloor \log_3 n \rfloor$ exceeds 1,500?
  options: ['372', '371', '405', '373']
  answer: A
  explanation: |
    The terms equal 1 for 6 numbers (3 to 8), 2 for 18 numbers, 3 for 54 numbers and 4 for 162 numbers (81 to 242). These add to 852. Each later term is 5, and passing the remaining 648 takes 130 of them, so $n$ = 242 + 130 = 372. At 371 the sum is only 1,497.

- id: functions-practice-19
  difficulty: 3
  premium: true
  stem: |
    How many ordered pairs of integers $(a, b)$, each from 2 to 2,000, satisfy $2\log_a b + 6\log_b a = 7$?
  options: ['56', '43', '86', '54']
  answer: D
  explanation: |
    With $t = \log_a b$, the equation is $2t^2 - 7t + 6 = 0$, so $t = 2$ or $t = \frac{3}{2}$. The first gives $b = a^2$ with $a$ from 2 to 44, which is 43 pairs. The second needs $a = m^2$ and $b = m^3$ with $m$ from 2 to 12, which is 11 more, for a total of 54. The answer 43 assumes that a fractional logarithm gives no integer pairs.

- id: functions-practice-20
  difficulty: 3
  premium: true
  stem: |
    A function on the non-negative integers has $f(0) = 0$ and, for every $n \ge 0$:
    $f(3n) = f(n)$
    $f(3n + 1) = f(n) + 1$
    $f(3n + 2) = f(n) - 1$
    For how many integers $n$ from 1 to 242 is $f(n) = 0$?
  options: ['50', '80', '30', '51']
  answer: A
  explanation: |
    Each rule strips the last digit of $n$ in base 3, so $f(n)$ is the number of 1s minus the number of 2s in that form. The numbers up to 242 are the five-digit strings in base 3, with leading zeros allowed. One 1 and one 2 can be placed in 5 × 4 = 20 ways, and two of each in 10 × 3 = 30 ways, giving 50. The count 51 includes the all-zero string, which is outside the range.
