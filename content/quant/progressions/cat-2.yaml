- id: progressions-cat-2-01
  difficulty: 2
  stem: |
    An arithmetic progression starts with 60, and the sum of its first 9 terms equals the sum of its first 16 terms. What is the sum of the absolute values of its first 25 terms?
  options: ['780', '750', '390', '0']
  answer: A
  explanation: |
    The seven terms from the 10th to the 16th add up to zero, so the middle one, the 13th, is zero and $d=-5$. The 25 terms run from 60 down to −60, and their absolute values total 2 × (5 + 10 + … + 60) = 780. 0 is their sum with the signs kept.
- id: progressions-cat-2-02
  difficulty: 3
  stem: |
    Five positive numbers are in geometric progression. Their sum is 242, and the sum of their reciprocals is $\frac{121}{162}$. By how much does the largest exceed the smallest?
  options: ['144', '162', '48', '160']
  answer: D
  explanation: |
    The sum divided by the sum of the reciprocals is the square of the middle term, so that term is $\sqrt{324}=18$. With $t=r+\frac1r$, the sum is $18(t^2+t-1)=242$, which gives $t=\frac{10}{3}$ and a ratio of 3 or $\frac13$. The numbers are 2, 6, 18, 54 and 162, and the gap is 160. 162 is the largest number itself.
