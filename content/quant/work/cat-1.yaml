- id: work-cat-1-01
  difficulty: 2
  stem: |
    Three painters complete a job, working 12, 8 and 6 days respectively. They are paid in proportion to the work done, and get ₹18,000, ₹16,000 and ₹15,000. How long would the job have taken had all three worked together throughout?
  options: ['$8\frac{1}{6}$ days', '$8\frac{2}{3}$ days', '$9\frac{1}{3}$ days', '8 days']
  answer: A
  explanation: |
    Pay measures work, so their daily rates are ₹1,500, ₹2,000 and ₹2,500 of a job worth ₹49,000. Together they do ₹6,000 worth a day and need $8\frac16$ days. $8\frac23$ days is the plain average of the days worked, which assumes equal rates.
- id: work-cat-1-02
  difficulty: 3
  stem: |
    A tank has inlets P and Q and a drain, all with steady rates, and is empty at 6 am each day. On Monday P is opened at 6 am and Q at 9 am. On Tuesday Q is opened at 6 am and P at 8 am. On Wednesday both are opened at 6 am and the drain at 9 am; the drain is shut on the other days. Each day the tank becomes full at exactly 1 pm. How long would the drain alone take to empty the full tank?
  options: ['$33\frac{5}{6}$ hours', '$19\frac{1}{3}$ hours', '$23\frac{1}{3}$ hours', '$14\frac{1}{2}$ hours']
  answer: B
  explanation: |
    Monday and Tuesday give $7p+4q=5p+7q$, so take $p=3$ and $q=2$, and the tank holds 29. On Wednesday the inlets supply 35, so the drain removes 6 in 4 hours, or 1.5 an hour. It needs 29 ÷ 1.5 = $19\frac13$ hours. $33\frac56$ hours spreads the drain's work over all seven hours.
