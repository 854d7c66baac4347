- id: numbers-live-01
  difficulty: 1
  stem: |
    Three different prime numbers add up to 40. What is their product?
  options: ['714', '434', '310', '722']
  answer: B
  explanation: |
    Three odd primes have an odd sum, so one prime is 2 and the others add to 38. The only different primes that do so are 7 and 31, and the product is 434. The product 722 uses 19 twice.

- id: numbers-live-02
  difficulty: 2
  stem: |
    What is the remainder when $41^{35} + 29^{35} + 100$ is divided by 35?
  options: ['30', '7', '0', '5']
  answer: A
  explanation: |
    For odd $n$, $a^n + b^n$ is divisible by $a + b$. So the two powers add to a multiple of 70, and only 100 matters, leaving 30. The answer 7 treats both powers as leaving 6, but the second leaves 29.

- id: numbers-live-03
  difficulty: 2
  stem: |
    The product of all the positive factors of 72 is $2^a \times 3^b$. What is $a + b$?
  options: ['12', '30', '60', '25']
  answer: B
  explanation: |
    The 12 factors of $72 = 2^3 \times 3^2$ form 6 pairs, each with product 72. The whole product is $72^6 = 2^{18} \times 3^{12}$, so $a + b = 30$. Raising 72 to the number of factors, instead of the number of pairs, gives 60.

- id: numbers-live-04
  difficulty: 2
  stem: |
    What is the sum of all the fractions between 0 and 1 that have denominator 84 when written in lowest terms?
  options: ['41.5', '12', '14', '24']
  answer: B
  explanation: |
    The numerators are the numbers below 84 that are coprime to it, and there are $84 \times \frac{1}{2} \times \frac{2}{3} \times \frac{6}{7} = 24$ of them. They pair off as $k$ and $84 - k$, each pair of fractions adding to 1, so the sum is 12. The sum 41.5 includes the fractions that can be reduced.

- id: numbers-live-05
  difficulty: 2
  stem: |
    A painter numbers the seats of a stadium stand from 1 to 750. How many times does he paint the digit 7?
  options: ['145', '195', '196', '201']
  answer: C
  explanation: |
    Count by position. The units place has a 7 once in every ten numbers, 75 times; the tens place has it ten times in each of the first seven hundreds, 70 times; and the hundreds place has it from 700 to 750, 51 times. The total is 196. Counting 700 to 750 as 50 numbers gives 195.

- id: numbers-live-06
  difficulty: 3
  stem: |
    Let $k = 5^7$. What is the remainder when $3^k$ is divided by 17?
  options: ['10', '13', '12', '5']
  answer: C
  explanation: |
    By Fermat's theorem $3^{16}$ leaves 1 on division by 17, so reduce $k$ by 16. As $5^4 = 625$ leaves 1, $k$ leaves the same remainder as 125, which is 13. Now $3^4$ leaves −4, so $3^{13}$ leaves the same remainder as −64 × 3, which is 12. Reading the power as $3^{35}$ gives 10.

- id: numbers-live-07
  difficulty: 2
  stem: |
    A fair sells coupons worth only ₹8 and ₹11, and its stalls give no change. What is the largest whole-rupee amount that cannot be paid exactly with these coupons?
  options: ['₹87', '₹69', '₹79', '₹61']
  answer: B
  explanation: |
    For coprime values $a$ and $b$, the largest amount that cannot be made is $ab - a - b$, here ₹69. To see why, 69 leaves 5 on division by 8, and the first multiple of 11 that does so is 77, the last remainder to be reached. ₹61 cannot be paid either, but it is not the largest such amount.

- id: numbers-live-08
  difficulty: 2
  stem: |
    What is the HCF of $2^{36} - 1$ and $2^{60} - 1$?
  options: ['4,095', '4,096', '15', '63']
  answer: A
  explanation: |
    Euclid's algorithm on numbers of the form $2^n - 1$ mirrors the same algorithm on their exponents. The HCF of 36 and 60 is 12, so the answer is $2^{12} - 1 = 4095$. The number 63 divides both, but it comes from the smaller common factor 6.

- id: numbers-live-09
  difficulty: 2
  stem: |
    What is the greatest integer that divides $(n^2 - 1)(n^2 - 9)$ for every odd integer $n$ greater than 3?
  options: ['192', '64', '1,920', '384']
  answer: D
  explanation: |
    With $n = 2k + 1$, the product is $16(k - 1)k(k + 1)(k + 2)$. Four consecutive integers always have a product divisible by 24, so 384 always divides it. At $n = 5$ the product is exactly 384, so nothing larger works. The answer 192 takes 8 from each bracket and one 3, missing that one bracket is always a multiple of 16.
