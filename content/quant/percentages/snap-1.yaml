- id: percentages-snap-1-01
  difficulty: 1
  stem: |
    What single discount is equal to successive discounts of 25%, 20% and 5%?
  options: ['45%', '57%', '50%', '43%']
  answer: D
  explanation: |
    A price of 100 falls to 75, then 60, then 57, so the discount is 43%. Adding the three to get 50% ignores that each applies to a smaller price.
- id: percentages-snap-1-02
  difficulty: 1
  stem: |
    A sum becomes three times itself in 7 years at compound interest. In how many years from the start will it become 27 times itself?
  options: ['91 years', '63 years', '21 years', '28 years']
  answer: C
  explanation: |
    The sum triples every 7 years, and $27=3^3$, so it needs three such periods, or 21 years. 91 years would be the answer at simple interest.
