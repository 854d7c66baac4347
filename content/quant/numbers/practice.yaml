- id: numbers-practice-01
  difficulty: 1
  stem: |
    What is the units digit of $7^{83} + 8^{46}$?
  options: ['1', '3', '5', '7']
  answer: D
  explanation: |
    The units digits of powers of 7 cycle through 7, 9, 3, 1, and those of 8 through 8, 4, 2, 6. The exponents leave remainders 3 and 2 on division by 4, so the digits are 3 and 4, adding to 7. The answer 3 is the units digit of the first term alone.

- id: numbers-practice-02
  difficulty: 1
  stem: |
    How many positive factors does 1,400 have?
  options: ['6', '22', '24', '12']
  answer: C
  explanation: |
    Since $1400 = 2^3 \times 5^2 \times 7$, a factor has 4 choices for its power of 2, 3 for 5 and 2 for 7. That gives 24. Multiplying the exponents without adding 1 to each gives 6.

- id: numbers-practice-03
  difficulty: 1
  stem: |
    Buses on three routes leave a depot every 16, 20 and 24 minutes. All three leave together at 7 am. After how many minutes do they next leave together?
  options: ['240', '120', '60', '480']
  answer: A
  explanation: |
    The wait is the LCM of $2^4$, $2^2 \times 5$ and $2^3 \times 3$, which is 16 × 3 × 5 = 240 minutes. After 120 minutes only two of the routes coincide, since 16 does not divide 120.

- id: numbers-practice-04
  difficulty: 1
  stem: |
    The recurring decimal 0.3181818…, in which 18 repeats, is written as a fraction in lowest terms. What is the sum of its numerator and denominator?
  options: ['145', '218', '29', '439']
  answer: C
  explanation: |
    If the number is $x$, then $1000x - 10x = 318 - 3$, so $x = \frac{315}{990} = \frac{7}{22}$. The sum is 29. Treating all of 318 as repeating gives $\frac{106}{333}$ and a sum of 439.

- id: numbers-practice-05
  difficulty: 1
  stem: |
    The five-digit number $6x83y$, where $x$ and $y$ are digits, is divisible by 72. What is $x + y$?
  options: ['1', '8', '7', '10']
  answer: D
  explanation: |
    Divisibility by 8 depends on the last three digits, and only 832 works, so $y = 2$. The digit sum $19 + x$ must be a multiple of 9, so $x = 8$ and $x + y = 10$. A total of 1 also passes the test for 9, but then the number is not divisible by 8.

- id: numbers-practice-06
  difficulty: 2
  stem: |
    What is the greatest integer $n$ for which $24^n$ divides $50!$?
  options: ['16', '22', '15', '2']
  answer: C
  explanation: |
    The factorial holds 25 + 12 + 6 + 3 + 1 = 47 twos and 16 + 5 + 1 = 22 threes. Each 24 uses three twos and one three, so the twos run out first, after 15. The answer 22 assumes that the larger prime is always the scarcer one.

- id: numbers-practice-07
  difficulty: 2
  stem: |
    What is the remainder when $2^{100}$ is divided by 56?
  options: ['8', '16', '32', '2']
  answer: B
  explanation: |
    Cancel the common factor 8 and divide $2^{97}$ by 7. Since $2^3$ leaves 1, $2^{97}$ leaves 2. Multiplying back by 8 gives the remainder 16. The answer 2 forgets to restore the cancelled factor.

- id: numbers-practice-08
  difficulty: 2
  stem: |
    What is the smallest four-digit number that leaves remainders 1, 2 and 5 when divided by 4, 7 and 9 respectively?
  options: ['1,409', '1,031', '1,157', '1,094']
  answer: C
  explanation: |
    The smallest number that fits 7 and 9 is 23, and adding 63 at a time gives 86 and then 149, which also fits 4. Solutions repeat every 252, so the first with four digits is 149 + 4 × 252 = 1,157. The number 1,031 fits 7 and 9 but leaves 3 when divided by 4.

- id: numbers-practice-09
  difficulty: 2
  stem: |
    Two positive integers add to 420 and have an HCF of 14. How many such pairs are there, if order does not matter?
  options: ['8', '7', '15', '4']
  answer: D
  explanation: |
    Write the numbers as $14a$ and $14b$, where $a + b = 30$ and $a$ and $b$ are coprime. The pairs are (1, 29), (7, 23), (11, 19) and (13, 17), so there are 4. The count 15 ignores the coprime condition and includes pairs with a larger HCF.

- id: numbers-practice-10
  difficulty: 2
  stem: |
    When a positive integer is divided by 21, the remainder is three times the quotient. What is the sum of all such integers?
  options: ['441', '504', '672', '144']
  answer: B
  explanation: |
    With quotient $q$, the integer is $21q + 3q = 24q$. The remainder $3q$ must be less than 21, so $q$ runs from 1 to 6 and the sum is 24 × 21 = 504. The sum 672 allows $q = 7$, but a remainder cannot equal the divisor.

- id: numbers-practice-11
  difficulty: 2
  stem: |
    How many pairs of positive integers $(x, y)$ satisfy $x^2 - y^2 = 360$?
  options: ['6', '12', '24', '8']
  answer: A
  explanation: |
    The factors $x - y$ and $x + y$ have the same parity, so both are even. Halving each leaves a factor pair of 90, which has 12 factors and so 6 pairs. The count 12 uses every factor pair of 360, but an odd and an even factor give fractional $x$ and $y$.

- id: numbers-practice-12
  difficulty: 2
  stem: |
    In a certain base, 23 × 34 = 1145. What is the decimal value of the number written as 256 in that base?
  options: ['213', '139', '108', '174']
  answer: B
  explanation: |
    In base $b$, $(2b + 3)(3b + 4) = b^3 + b^2 + 4b + 5$. For a shortcut, 3 × 4 = 12 leaves a last digit of 5, so the base divides 7 and must be 7. Then 256 means 2 × 49 + 5 × 7 + 6 = 139. The value 174 reads it in base 8, where the product would end in 4.

- id: numbers-practice-13
  difficulty: 2
  stem: |
    What is the sum of all the even positive factors of 600?
  options: ['930', '1,860', '1,136', '1,736']
  answer: D
  explanation: |
    Since $600 = 2^3 \times 3 \times 5^2$, an even factor takes 2, 4 or 8 from the twos. The sum is (2 + 4 + 8)(1 + 3)(1 + 5 + 25) = 1,736. Including 1 in the first bracket gives 1,860, the sum of all the factors.

- id: numbers-practice-14
  difficulty: 2
  stem: |
    How many integers from 1 to 500 are divisible by none of 4, 6 and 10?
  options: ['316', '280', '324', '184']
  answer: A
  explanation: |
    There are 125, 83 and 50 multiples of the three numbers. The overlaps are multiples of the LCMs 12, 20 and 30, numbering 41, 25 and 16, and 8 numbers are multiples of 60. So 258 − 82 + 8 = 184 are divisible by at least one, leaving 316. Using products such as 24 in place of LCMs gives 280.

- id: numbers-practice-15
  difficulty: 2
  stem: |
    $N$ is the greatest number that leaves the same remainder when it divides 347, 599 and 977. What is that remainder?
  options: ['95', '31', '32', '126']
  answer: A
  explanation: |
    $N$ must divide the differences 252 and 378, so it is their HCF, 126. Then 347 = 2 × 126 + 95, and the remainder is 95. The value 126 is the divisor, not the remainder.

- id: numbers-practice-16
  difficulty: 3
  stem: |
    For how many integers $n$ from 1 to 1,000 is $n^2 - 1$ divisible by 120?
  options: ['128', '17', '133', '134']
  answer: C
  explanation: |
    Every odd square leaves 1 on division by 8, and the square of any non-multiple of 3 leaves 1 on division by 3. For 5, $n$ must leave remainder 1 or 4. So $n$ leaves 1, 11, 19 or 29 on division by 30, which gives 132 values up to 990, and 991 makes 133. The count 17 assumes that 120 must divide $n - 1$ or $n + 1$, but its factors can be shared between them.

- id: numbers-practice-17
  difficulty: 3
  premium: true
  stem: |
    How many ordered triples of positive integers $(a, b, c)$ have an LCM of 360 and an HCF of 1?
  options: ['1,296', '4,921', '648', '216']
  answer: A
  explanation: |
    Treat each prime of $360 = 2^3 \times 3^2 \times 5$ separately: its three exponents must have least value 0 and greatest value $e$. If the third exponent equals 0 or $e$ there are 6 arrangements in all, and each of the $e - 1$ values in between gives 6 more, making $6e$. The total is 18 × 12 × 6 = 1,296. The count 4,921 applies only the LCM condition.

- id: numbers-practice-18
  difficulty: 3
  premium: true
  stem: |
    For how many integers $n$ from 1 to 500 is $3^n + n^3$ divisible by 7?
  options: ['72', '71', '83', '66']
  answer: B
  explanation: |
    On division by 7, $n^3$ leaves 1 when $n$ leaves 1, 2 or 4, leaves 6 when $n$ leaves 3, 5 or 6, and otherwise leaves 0. Also $3^n$ leaves 1 when $n$ is a multiple of 6, and 6 when $n$ is an odd multiple of 3. Matching opposite remainders gives $n$ = 6, 9, 12, 15, 24 and 39 in each block of 42. Eleven blocks reach 462 and give 66, and the remaining 38 numbers give 5 more, making 71. The count 72 includes 501, which is out of range.

- id: numbers-practice-19
  difficulty: 3
  stem: |
    For how many integers $k$ from 1 to 150 is there no positive integer $n$ such that $n!$ ends in exactly $k$ zeros?
  options: ['28', '24', '36', '30']
  answer: A
  explanation: |
    The number of zeros rises only at multiples of 5, taking one new value at each. Now $610!$ ends in 122 + 24 + 4 = 150 zeros, so the 122 multiples of 5 up to 610 give 122 of the values from 1 to 150. The other 28 are skipped. The answer 24 counts one skip for each multiple of 25, but each multiple of 125 skips two values.

- id: numbers-practice-20
  difficulty: 3
  premium: true
  stem: |
    What is the sum of all positive integers $n$ for which $n^2 + 17n + 1$ is a perfect square?
  options: ['63', '79', '23', '86']
  answer: D
  explanation: |
    If the expression is $m^2$, multiplying by 4 gives $(2n + 17)^2 - (2m)^2 = 285$. The factor pairs 1 × 285, 3 × 95, 5 × 57 and 15 × 19 make $2n + 17$ equal to 143, 49, 31 and 17. So the positive values of $n$ are 63, 16 and 7, with sum 86. The sum 23 misses the pair 1 × 285.
