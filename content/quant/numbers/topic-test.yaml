- id: numbers-topic-test-01
  difficulty: 1
  stem: |
    What is the smallest positive integer by which 1,176 must be multiplied to give a perfect cube?
  options: ['63', '21', '6', '147']
  answer: A
  explanation: |
    Since $1176 = 2^3 \times 3 \times 7^2$, two more threes and one more seven are needed to make every exponent a multiple of 3. The multiplier is 9 × 7 = 63. Multiplying by 6 gives a perfect square instead.

- id: numbers-topic-test-02
  difficulty: 1
  stem: |
    A number leaves a remainder of 75 when divided by 204. What remainder does its square leave when divided by 17?
  options: ['2', '7', '14', '15']
  answer: D
  explanation: |
    Since 204 is a multiple of 17, the number leaves the same remainder as 75 does, which is 7. Its square leaves the same remainder as 49, which is 15. The answer 7 forgets to square.

- id: numbers-topic-test-03
  difficulty: 2
  stem: |
    What is the remainder when $1! + 2! + 3! + \dots + 50!$ is divided by 35?
  options: ['13', '33', '3', '0']
  answer: B
  explanation: |
    Every factorial from $7!$ onwards contains both 5 and 7 and leaves no remainder. The first six add to 873 = 24 × 35 + 33. Stopping at $5!$ gives 13, but $6!$ is not a multiple of 7.

- id: numbers-topic-test-04
  difficulty: 2
  stem: |
    How many positive factors of $2^7 \times 3^4 \times 5^3$ are perfect squares and also multiples of 12?
  options: ['18', '24', '12', '6']
  answer: C
  explanation: |
    All exponents must be even, with at least two twos and at least one three. The exponent of 2 can be 2, 4 or 6, that of 3 can be 2 or 4, and that of 5 can be 0 or 2, giving 3 × 2 × 2 = 12. The count 24 includes every square factor.

- id: numbers-topic-test-05
  difficulty: 2
  stem: |
    What is the sum of the digits of $4^{12} \times 5^{20} - 7$?
  options: ['189', '181', '180', '171']
  answer: C
  explanation: |
    The product is $2^{24} \times 5^{20} = 16 \times 10^{20}$. Subtracting 7 gives 15, followed by nineteen 9s and a 3. The digit sum is 6 + 171 + 3 = 180. The total 189 counts twenty 9s, although the last of the twenty places holds the 3.

- id: numbers-topic-test-06
  difficulty: 2
  stem: |
    A number is divided by 4, the quotient is divided by 5, and the new quotient is divided by 7. The remainders are 3, 2 and 4 in that order. What is the largest three-digit number for which this happens?
  options: ['931', '907', '991', '951']
  answer: A
  explanation: |
    Work backwards from a last quotient of $k$: the number is $4(5(7k + 4) + 2) + 3 = 140k + 91$. The largest with three digits has $k = 6$ and is 931. The number 907 leaves these remainders when it is itself divided by 4, 5 and 7, which is a different condition.

- id: numbers-topic-test-07
  difficulty: 2
  stem: |
    Numbering the pages of a book from 1 takes 1,047 digits in all. How many pages does the book have?
  options: ['286', '386', '349', '385']
  answer: D
  explanation: |
    Pages 1 to 99 use 9 + 180 = 189 digits. The remaining 858 digits number 286 three-digit pages, so the last page is 99 + 286 = 385. Adding 286 to 100 gives 386, which forgets that page 100 is the first of them.

- id: numbers-topic-test-08
  difficulty: 2
  stem: |
    Which of these numbers is the largest?
  options: ['$3^{42}$', '$2^{70}$', '$5^{28}$', '$11^{21}$']
  answer: D
  explanation: |
    Every exponent is a multiple of 7, so compare the seventh roots: $2^{10} = 1024$, $3^6 = 729$, $5^4 = 625$ and $11^3 = 1331$. The largest is $11^{21}$. The number $2^{70}$ has the largest exponent but comes only second.

- id: numbers-topic-test-09
  difficulty: 3
  stem: |
    For how many integers $n$ from 1 to 500 is the fraction $\frac{n^2 + 14}{n + 7}$ not in lowest terms?
  options: ['286', '214', '238', '71']
  answer: B
  explanation: |
    Since $n^2 + 14 = (n + 7)(n - 7) + 63$, a common factor must divide 63. So $n + 7$, which runs from 8 to 507, must be a multiple of 3 or 7. There are 167 multiples of 3, 71 of 7 and 24 of 21, giving 167 + 71 − 24 = 214. The count 71 notices only the factor 7.

- id: numbers-topic-test-10
  difficulty: 3
  stem: |
    How many four-digit multiples of 11 have digits that add up to 17?
  options: ['40', '35', '20', '30']
  answer: B
  explanation: |
    The two sums of alternate digits add to 17, so their difference is odd and must be 11; they are 14 and 3. If the first and third digits add to 14 (5 ways), the other two add to 3 (4 ways), giving 20. If the first and third add to 3 (3 ways, as the first is not 0), the others add to 14 (5 ways), giving 15. The total is 35; allowing a leading zero gives 40.
