- id: progressions-cat-1-01
  difficulty: 2
  stem: |
    A sequence has $x_1=2$ and $x_{n+1}=\frac{1+x_n}{1-x_n}$ for $n\ge 1$. What is the sum of its first 50 terms?
  options: ['−15.5', '−12', '−15', '−14']
  answer: C
  explanation: |
    The terms are $2, -3, -\frac12, \frac13$ and then repeat, each block of four adding up to $-\frac76$. Twelve blocks give −14, and the last two terms add −1, making −15. −14 leaves out those two terms.
- id: progressions-cat-1-02
  difficulty: 3
  stem: |
    All the numbers that occur in at least one of the progressions 2, 5, 8, … and 3, 7, 11, … are listed in increasing order, each once. What is the sum of the first 100 numbers in the list?
  options: ['9,953', '10,001', '10,201', '9,216']
  answer: B
  explanation: |
    The pattern repeats every 12, and the first block is 2, 3, 5, 7, 8, 11, with a sum of 36. Each later block adds 72 more than the one before, so 16 blocks total 16 × 36 + 72 × 120 = 9,216. The last four numbers are 194, 195, 197 and 199, which add 785, making 10,001. Stopping at 9,216 covers only 96 numbers.
