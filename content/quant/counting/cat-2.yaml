- id: counting-cat-2-01
  difficulty: 2
  stem: |
    How many ordered triples $(a, b, c)$ of positive even integers have product 1,440?
  options: ['108', '180', '18', '378']
  answer: A
  explanation: |
    Since $1440 = 2^5 \times 3^2 \times 5$, give each number one 2 and share out what remains. The two spare twos can be shared in 6 ways, the two threes in 6 ways and the five in 3 ways, giving 108. The count 378 allows odd numbers as well.
