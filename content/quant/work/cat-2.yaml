- id: work-cat-2-01
  difficulty: 3
  stem: |
    One programmer alone can finish a project in 66 days. In a team, each member's output falls by 5% of a lone programmer's output for every other member of the team. If all programmers are alike and the team's size stays fixed, what is the least time in which the project can be finished?
  options: ['13.2 days', '6.6 days', '12 days', '11 days']
  answer: C
  explanation: |
    A team of $n$ has the output of $n(1-0.05(n-1))=\frac{n(21-n)}{20}$ lone programmers. This is greatest at 10 or 11 members, where it is 5.5, so the project takes 12 days. 13.2 days counts each member as slowing himself down too.
- id: work-cat-2-02
  difficulty: 3
  stem: |
    Working alone, Madhu and Nitin each take a whole number of days, less than 50, to do a job, and Madhu is the faster. Together they take exactly 12 days. What is the sum of all the possible numbers of days that Madhu could take?
  options: ['117', '59', '99', '75']
  answer: D
  explanation: |
    From $\frac1m+\frac1n=\frac{1}{12}$ we get $(m-12)(n-12)=144$. With $m<n<50$, the factor pairs are 4 × 36, 6 × 24, 8 × 18 and 9 × 16. Madhu takes 16, 18, 20 or 21 days, which add up to 75. 99 includes 24 days, when the two are equally fast.
