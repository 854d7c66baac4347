- id: numbers-cat-2-01
  difficulty: 2
  stem: |
    When a positive integer is added to the sum of its own digits, the result is 3,016. What is the sum of all such integers?
  options: ['6,004', '6,013', '2,993', '3,011']
  answer: A
  explanation: |
    The digit sum is at most 29 here, so the integer lies from 2,987 to 3,015. With last digit $d$, the numbers in the 2980s, 2990s, 3000s and 3010s give totals of $2999 + 2d$, $3010 + 2d$, $3003 + 2d$ and $3014 + 2d$. Only the even totals can be 3,016, giving 2,993 and 3,011, with sum 6,004. The answer 3,011 misses the solution below 3,000.

- id: numbers-cat-2-02
  difficulty: 3
  stem: |
    In how many ways can 1,890 be written as the sum of an even number of consecutive positive integers, in increasing order?
  options: ['9', '8', '6', '15']
  answer: C
  explanation: |
    For $k$ terms starting at $a$, $k(2a + k - 1) = 3780 = 4 \times 945$. When $k$ is even the second factor is odd, so $k$ is 4 times a factor of 945. The second factor must also be the larger, so $k \le 61$, which leaves 4, 12, 20, 28, 36 and 60. The count 15 covers every length above 1, odd as well as even.
