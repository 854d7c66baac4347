- id: ratios-cat-1-01
  difficulty: 2
  stem: |
    A firm has one manager for every four other employees. If each manager gets a raise of 20% and nobody else gets one, the average salary in the firm rises by 8%. Before the raise, what is the ratio of the managers' average salary to that of the others?
  options: ['8 : 5', '5 : 2', '2 : 3', '8 : 3']
  answer: D
  explanation: |
    The managers' pay must be 8 ÷ 20 = 40% of the salary bill. So one manager gets 40 for every 60 shared by four others, and the ratio is 40 : 15, or 8 : 3. 2 : 3 compares the two totals, not the averages.
- id: ratios-cat-1-02
  difficulty: 3
  stem: |
    A tank is full of a 40% alcohol solution. Some of it is replaced with water, and then the same volume of the new mixture is replaced with pure alcohol. The result is 47.5% alcohol. What would the strength have been had pure alcohol been used for the first replacement and water for the second?
  options: ['41.25%', '43.75%', '32.5%', '47.5%']
  answer: A
  explanation: |
    If a fraction $f$ is replaced each time, $0.4(1-f)^2+f=0.475$, which gives $f=\frac14$. In the other order the strength goes from 40% to 30 + 25 = 55%, and then to three-quarters of that, 41.25%. It does not stay 47.5%, because the second replacement now removes some of the added alcohol.
