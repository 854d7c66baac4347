- id: counting-cat-1-01
  difficulty: 3
  stem: |
    How many even five-digit numbers are written with exactly two different digits, such as 70,700 and 33,838?
  options: ['540', '675', '615', '580']
  answer: D
  explanation: |
    Call the first digit $a$ and the other digit $b$. If the number ends in $a$, there are 4 choices for $a$, 9 for $b$ and 7 patterns for the middle three places that use $b$, giving 252. If it ends in $b$, there are 9 pairs with $b = 0$ and 4 × 8 = 32 with another even $b$, each with 8 middle patterns, giving 328. The total is 580. Taking four-ninths of all 1,215 numbers with two different digits gives 540, which overlooks that 0 can end a number but not start it.
