- id: numbers-cat-1-01
  difficulty: 2
  stem: |
    How many pairs of positive integers $(x, y)$ with $x < y$ satisfy $\frac{3}{x} + \frac{5}{y} = \frac{1}{2}$?
  options: ['5', '12', '7', '6']
  answer: D
  explanation: |
    Clearing fractions and factorising gives $(x - 6)(y - 10) = 60$, with both factors positive. The two numbers are equal at $x = y = 16$, so $x < y$ needs $x - 6$ to be a factor of 60 below 10. These are 1, 2, 3, 4, 5 and 6, giving 6 pairs. The count 7 includes the equal pair.

- id: numbers-cat-1-02
  difficulty: 3
  stem: |
    For how many positive integers $n$ less than 200 does $n^2$ have exactly 45 positive factors?
  options: ['6', '9', '11', '10']
  answer: D
  explanation: |
    Each exponent $e$ in $n$ contributes $2e + 1$ to the count, and below 200 only the splits 5 × 9 and 5 × 3 × 3 are possible. The first means $n = p^2q^4$, which gives only 144. The second means $n = p^2qr$, which gives 60, 84, 132, 140, 156, 90, 126, 198 and 150. That makes 10. The count 9 overlooks the form with only two primes.
