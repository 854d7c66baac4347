- id: progressions-snap-1-01
  difficulty: 1
  stem: |
    What is the value of $11^2+12^2+\dots+20^2$?
  options: ['2,485', '2,585', '2,364', '2,870']
  answer: A
  explanation: |
    Using $\frac{n(n+1)(2n+1)}{6}$, the squares up to 20 total 2,870 and those up to 10 total 385. The difference is 2,485. 2,364 wrongly removes the square of 11 as well.
- id: progressions-snap-1-02
  difficulty: 2
  stem: |
    Two positive numbers have an arithmetic mean of 25 and a geometric mean of 20. What is the difference between them?
  options: ['20', '30', '10', '15']
  answer: B
  explanation: |
    The numbers are $25+x$ and $25-x$, with $625-x^2=400$, so $x=15$. They are 40 and 10, which differ by 30. 15 is the distance of each from the mean.
