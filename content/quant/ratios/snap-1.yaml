- id: ratios-snap-1-01
  difficulty: 1
  stem: |
    What is the ratio of the third proportional to 12 and 18 to the mean proportional between 4 and 81?
  options: ['4 : 3', '2 : 3', '9 : 4', '3 : 2']
  answer: D
  explanation: |
    The third proportional is 18 × 18 ÷ 12 = 27, and the mean proportional is $\sqrt{4\times 81}=18$. The ratio is 3 : 2. 4 : 3 takes the third proportional as 24, by adding 6 instead of multiplying by 1.5.
- id: ratios-snap-1-02
  difficulty: 1
  stem: |
    The average of seven consecutive odd numbers is 41. What does the average become when the next three odd numbers are included?
  options: ['44', '45', '47', '42.5']
  answer: A
  explanation: |
    The seven numbers run from 35 to 47, and the longer list runs from 35 to 53. Evenly spaced numbers average halfway between their ends, which is 44. 47 adds 2 for each new number, but each moves the average by only 1.
