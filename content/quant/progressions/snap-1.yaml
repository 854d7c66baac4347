- id: progressions-snap-1-01
  difficulty: 1
  stem: |
    What is the value of $9^2+10^2+\dots+24^2$?
  options: ['4,696', '4,760', '4,615', '4,900']
  answer: A
  explanation: |
    Using $\frac{n(n+1)(2n+1)}{6}$, the squares up to 24 total 4,900 and those up to 8 total 204. The difference is 4,696. 4,615 wrongly removes the square of 9 as well.
- id: progressions-snap-1-02
  difficulty: 2
  stem: |
    Two positive numbers have an arithmetic mean of 25 and a geometric mean of 20. What is the difference between them?
  options: ['20', '30', '10', '15']
  answer: B
  explanation: |
    The numbers are $25+x$ and $25-x$, with $625-x^2=400$, so $x=15$. They are 40 and 10, which differ by 30. 15 is the distance of each from the mean.
