- id: percentages-cat-1-01
  difficulty: 2
  stem: |
    In a firm, 60% of the employees are engineers. Of the engineers, 25% work remotely, and engineers make up 37.5% of all who work remotely. What percentage of the non-engineers work remotely?
  options: ['40%', '75%', '62.5%', '25%']
  answer: C
  explanation: |
    Out of 100 employees, 15 are remote engineers, so 15 ÷ 0.375 = 40 people work remotely. The other 25 come from the 40 non-engineers, which is 62.5%. 25% expresses them as a share of the whole firm.
- id: percentages-cat-1-02
  difficulty: 2
  stem: |
    Nisha borrows a sum at 10% a year, compounded annually. She at once lends 60% of it at 20% a year, compounded half-yearly, and the rest at simple interest. After two years she collects both amounts, repays her loan and is left with 14.846% of the sum borrowed. At what annual rate did she lend the rest?
  options: ['8%', '20%', '12.5%', '10%']
  answer: D
  explanation: |
    Borrow 100, so that she owes 121 and must collect 135.846. The 60 grows over four half-years to $60\times 1.1^4=87.846$, so the 40 grows to 48. That is 20% in two years, or 10% a year. 20% is the return for the whole period.
- id: percentages-cat-1-03
  difficulty: 3
  stem: |
    A shop sells a table at a profit of 30% and a chair at a loss of 20%, and gains 10% overall. It then raises the selling prices of both by the same number of rupees, so that the table's profit percentage is exactly twice the chair's, both being positive. The costs do not change. What is the overall profit percentage now?
  options: ['52%', '48.75%', '31%', '45%']
  answer: A
  explanation: |
    By alligation the costs of the table and the chair are in the ratio 30 : 20, so take them as 300 and 200, with profits of 90 and −40. A rise of $k$ on each needs $\frac{90+k}{300}=2\times\frac{k-40}{200}$, so $k=105$. The total profit is 50 + 210 = 260 on 500, or 52%. 48.75% is the simple average of the new rates, 65% and 32.5%, and ignores the unequal costs.
