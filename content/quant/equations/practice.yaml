- id: equations-practice-01
  difficulty: 1
  stem: |
    At a canteen, 5 plates of idli and 3 dosas cost ₹410, while 3 plates of idli and 5 dosas cost ₹470. What do one plate of idli and one dosa cost together?
  options: ['₹100', '₹220', '₹110', '₹120']
  answer: C
  explanation: |
    Add the two bills: 8 plates of idli and 8 dosas cost ₹880, so one of each costs ₹110. When the coefficients are swapped like this, there is no need to find the two prices separately. ₹220 comes from dividing the total by 4 instead of 8.

- id: equations-practice-02
  difficulty: 1
  stem: |
    How many integers $x$ satisfy $-7 < 3 - 2x \le 11$?
  options: ['8', '10', '18', '9']
  answer: D
  explanation: |
    Subtract 3 to get $-10 < -2x \le 8$. Dividing by −2 reverses both signs, so $-4 \le x < 5$. The integers from −4 to 4 number 9. A count of 10 wrongly includes 5, where the expression equals −7.

- id: equations-practice-03
  difficulty: 1
  stem: |
    The roots of $x^2 - kx + 45 = 0$ differ by 4. If $k$ is positive, what is $k$?
  options: ['7', '14', '46', '18']
  answer: B
  explanation: |
    The roots have sum $k$ and product 45. Since (sum)² = (difference)² + 4 × product, $k^2 = 16 + 180$ and $k = 14$. Faster still, 5 and 9 are the factors of 45 that differ by 4. The value 18 uses 3 and 15, which have the right product but differ by 12.

- id: equations-practice-04
  difficulty: 1
  stem: |
    If $x - \frac{1}{x} = 5$, what is $x^2 + \frac{1}{x^2}$?
  options: ['29', '25', '23', '27']
  answer: D
  explanation: |
    Squaring gives $x^2 - 2 + \frac{1}{x^2} = 25$, so the value is 27. The value 23 subtracts the 2, which is right only when the sum $x + \frac{1}{x}$ is given.

- id: equations-practice-05
  difficulty: 1
  stem: |
    Meera is four times as old as her son. In 6 years she will be three times as old as he is then. How many years from now will she be twice as old as he is?
  options: ['18', '12', '24', '36']
  answer: C
  explanation: |
    If the son is $s$ years old, $4s + 6 = 3(s + 6)$, so he is 12 and Meera is 48. She is twice his age when his age equals their gap of 36 years, which is 24 years from now. The value 36 is his age at that time, not the wait.

- id: equations-practice-06
  difficulty: 2
  stem: |
    For which value of $k$ do the equations $(k - 1)x + 4y = 6$ and $3x + (k + 3)y = 9$ have no common solution?
  options: ['−5', '−3', '3', '5']
  answer: A
  explanation: |
    The lines have the same slope when $(k - 1)(k + 3) = 12$, that is, when $k = 3$ or $k = -5$. With $k = -5$ they read $-6x + 4y = 6$ and $3x - 2y = 9$, which contradict each other. The value 3 is the trap: both equations then reduce to $x + 2y = 3$, and there are infinitely many solutions.

- id: equations-practice-07
  difficulty: 2
  stem: |
    What is the sum of all real solutions of $|2x - 1| = x^2 - 4$?
  options: ['$2 + \sqrt{6}$', '$2 - \sqrt{6}$', '0', '3']
  answer: B
  explanation: |
    For $x \ge \frac{1}{2}$ the equation is $x^2 - 2x - 3 = 0$, and only the root 3 is in range. For $x < \frac{1}{2}$ it is $x^2 + 2x - 5 = 0$, and only $-1 - \sqrt{6}$ is in range. The sum is $2 - \sqrt{6}$. Adding all four roots without checking their ranges gives 0.

- id: equations-practice-08
  difficulty: 2
  stem: |
    Farhan spends exactly ₹500 on pencils at ₹7 each and pens at ₹11 each, buying at least one of each. How many different purchases are possible?
  options: ['5', '6', '8', '7']
  answer: B
  explanation: |
    In $7x + 11y = 500$, the number $500 - 11y$ must be a multiple of 7, which first happens at $y = 6$. Further solutions come in steps of 7: $y$ = 6, 13, 20, 27, 34 and 41. That makes 6 purchases. Rounding 500 ÷ 77 up to 7 fails, because the next value, 48 pens, costs ₹528.

- id: equations-practice-09
  difficulty: 2
  stem: |
    How many integers $x$ satisfy $\frac{(x + 4)(x - 1)^2}{x - 6} < 0$?
  options: ['9', '4', '8', '10']
  answer: C
  explanation: |
    The squared factor is never negative, so the sign depends on $\frac{x + 4}{x - 6}$, which is negative for $-4 < x < 6$. That interval holds 9 integers, but $x = 1$ makes the expression zero and must go. This leaves 8. A count of 9 overlooks that zero.

- id: equations-practice-10
  difficulty: 2
  stem: |
    If $p$ and $q$ are the roots of $x^2 - 5x + 3 = 0$, what is $\frac{p^2}{q} + \frac{q^2}{p}$?
  options: ['$\frac{80}{3}$', '$\frac{110}{3}$', '$\frac{19}{3}$', '$\frac{170}{3}$']
  answer: A
  explanation: |
    The expression is $\frac{p^3 + q^3}{pq}$, with $p + q = 5$ and $pq = 3$. Now $p^3 + q^3 = (p + q)^3 - 3pq(p + q) = 125 - 45 = 80$, so the value is $\frac{80}{3}$. Adding the 45 instead of subtracting it gives $\frac{170}{3}$.

- id: equations-practice-11
  difficulty: 2
  stem: |
    What is the sum of all real values of $x$ for which $\sqrt{3x + 19} = x - 3$?
  options: ['10', '−1', '9', '11']
  answer: A
  explanation: |
    Squaring gives $x^2 - 9x - 10 = 0$, so $x$ is 10 or −1. A square root cannot be negative, so $x \ge 3$ and only 10 survives. The sum 9 keeps −1, for which the left side is 4 and the right side is −4.

- id: equations-practice-12
  difficulty: 2
  stem: |
    What is the least value of $\frac{x^2 + 2x + 17}{x + 1}$ for $x > -1$?
  options: ['4', '8', '10', '16']
  answer: B
  explanation: |
    Put $t = x + 1$, which is positive; the expression becomes $t + \frac{16}{t}$. By the AM–GM inequality this is at least $2\sqrt{16} = 8$, reached at $t = 4$. The value 16 is the product of the two terms, not their least sum.

- id: equations-practice-13
  difficulty: 2
  stem: |
    For how many integers $k$ is $(k - 2)x^2 + 2(k - 2)x + 7$ positive for every real $x$?
  options: ['6', '8', '7', '9']
  answer: C
  explanation: |
    Write it as $(k - 2)(x + 1)^2 + 9 - k$. It stays positive exactly when $k - 2 \ge 0$ and $9 - k > 0$, so $k$ runs from 2 to 8, which is 7 values. The discriminant test alone gives 6, because it misses $k = 2$, where the expression is the constant 7.

- id: equations-practice-14
  difficulty: 2
  stem: |
    Some students agreed to share equally the ₹14,400 hire of a bus to Mysuru. Six of them dropped out, so each of the others paid ₹80 more. How many students made the trip?
  options: ['30', '24', '36', '40']
  answer: A
  explanation: |
    If $n$ students went, $\frac{14400}{n} - \frac{14400}{n + 6} = 80$, so $n(n + 6) = 1080$. Spotting 1080 = 30 × 36 gives $n = 30$, with the share rising from ₹400 to ₹480. The value 36 is the number who first agreed, not the number who went.

- id: equations-practice-15
  difficulty: 2
  stem: |
    The equations $x^2 - ax + 12 = 0$ and $x^2 - (a + 2)x + 20 = 0$ have one root in common. What is the sum of their two other roots?
  options: ['8', '12', '7', '16']
  answer: A
  explanation: |
    A common root also satisfies the difference of the equations, $2x - 8 = 0$, so it is 4. The products of the roots are 12 and 20, so the other roots are 3 and 5, with sum 8. The value 7 is $a$, which includes the common root.

- id: equations-practice-16
  difficulty: 3
  stem: |
    Both roots of $x^2 - ax + 3a + 3 = 0$ are integers. What is the sum of all possible values of $a$?
  options: ['46', '18', '36', '72']
  answer: C
  explanation: |
    If the roots are $p$ and $q$, then $p + q = a$ and $pq = 3a + 3$. Eliminating $a$ gives $(p - 3)(q - 3) = 12$. The factor pairs of 12 have sums ±13, ±8 and ±7, and $a$ is 6 more than each: 19, 14, 13, −7, −2 and −1. These add to 36. Leaving out the negative factor pairs gives 46.

- id: equations-practice-17
  difficulty: 3
  premium: true
  stem: |
    For which positive value of $k$ does $|x^2 - 10x + 9| = kx$ have exactly three distinct real solutions?
  options: ['16', '6', '$\frac{16}{5}$', '4']
  answer: D
  explanation: |
    Solutions must be positive, so divide by $x$ to get $x + \frac{9}{x} = 10 \pm k$. For positive $x$ the left side takes the value 6 once and every larger value twice. So $10 + k$ always gives two solutions, and a total of three needs $10 - k = 6$, or $k = 4$. The value $\frac{16}{5}$ sends the line through the top of the hump at (5, 16), but a sloping line cuts the hump twice there and gives four solutions.

- id: equations-practice-18
  difficulty: 3
  premium: true
  stem: |
    Real numbers $x$, $y$ and $z$ satisfy $x + y + z = 9$ and $xy + yz + zx = 15$. What is the difference between the greatest and the least possible values of $x$?
  options: ['6', '$2\sqrt{51}$', '7', '8']
  answer: D
  explanation: |
    Here $y + z = 9 - x$ and $yz = 15 - x(9 - x)$. Real $y$ and $z$ exist exactly when $(y + z)^2 \ge 4yz$, which simplifies to $x^2 - 6x - 7 \le 0$. So $x$ runs from −1 (with $y = z = 5$) to 7 (with $y = z = 1$), a difference of 8. The value $2\sqrt{51}$ uses only $x^2 + y^2 + z^2 = 51$ and forgets that the sum must still be 9.

- id: equations-practice-19
  difficulty: 3
  premium: true
  stem: |
    What is the sum of the squares of the real roots of $x^4 - 7x^3 + 10x^2 - 14x + 4 = 0$?
  options: ['36', '37', '32', '29']
  answer: C
  explanation: |
    Divide by $x^2$ and put $t = x + \frac{2}{x}$, so that $x^2 + \frac{4}{x^2} = t^2 - 4$. The equation becomes $t^2 - 7t + 6 = 0$, so $t$ is 1 or 6. The first gives $x^2 - x + 2 = 0$, with no real root; the second gives $x^2 - 6x + 2 = 0$, whose roots have squares adding to 36 − 4 = 32. The value 29 comes from the coefficients of the quartic and includes the two non-real roots.

- id: equations-practice-20
  difficulty: 3
  stem: |
    How many ordered pairs of integers $(x, y)$ satisfy $|x + y| + |x - 2y| \le 6$?
  options: ['28', '85', '23', '33']
  answer: D
  explanation: |
    Put $u = x + y$ and $v = x - 2y$. Since $u - v = 3y$, integers $x$ and $y$ exist exactly when $u$ and $v$ leave the same remainder on division by 3. With remainder 0 there are 13 pairs having $|u| + |v| \le 6$. With remainder 1 the values are 1, −2, 4 and −5, which give 4 + 3 + 2 + 1 = 10 pairs, and remainder 2 mirrors these, for a total of 33. The value 85 counts every integer pair $(u, v)$, including those that make $y$ a fraction.
