- id: ratios-topic-test-01
  difficulty: 1
  stem: |
    What number must be added to each of 7, 13, 19 and 31 so that the results, in that order, are in proportion?
  options: ['5', '3', '2', '7']
  answer: A
  explanation: |
    We need $(7+x)(31+x)=(13+x)(19+x)$, so $217+38x=247+32x$ and $x=5$. Indeed 12 : 18 = 24 : 36. Adding 3 gives 10 : 16 and 22 : 34, which are close but not equal.
- id: ratios-topic-test-02
  difficulty: 1
  stem: |
    When a rower weighing 58 kg is replaced by a new one, the average weight of a crew of eight rises by 1.75 kg. What does the new rower weigh?
  options: ['72 kg', '73.75 kg', '59.75 kg', '70.25 kg']
  answer: A
  explanation: |
    The total rises by 8 × 1.75 = 14 kg, so the new rower weighs 72 kg. 70.25 kg spreads the rise over only seven rowers.
- id: ratios-topic-test-03
  difficulty: 1
  stem: |
    How much water must evaporate from 60 kg of a 7% salt solution to make it a 12% solution?
  options: ['20 kg', '25 kg', '3 kg', '35 kg']
  answer: B
  explanation: |
    The 4.2 kg of salt stays and must be 12% of what is left, which is therefore 35 kg. So 25 kg evaporates. 35 kg is the weight of the final solution.
- id: ratios-topic-test-04
  difficulty: 2
  stem: |
    A sum was to be divided among three cousins in the ratio $\frac12:\frac13:\frac15$, but was divided in the ratio 2 : 3 : 5 by mistake. The second cousin got ₹140 less than was due. What was the sum?
  options: ['₹9,300', '₹3,100', '₹6,200', '₹4,200']
  answer: C
  explanation: |
    The intended ratio is 15 : 10 : 6, so the second cousin was due $\frac{10}{31}$ and got $\frac{3}{10}$. The gap of $\frac{7}{310}$ is ₹140, so the sum is ₹6,200. ₹4,200 takes the due share to be one-third of the sum, but the three fractions do not add up to 1.
- id: ratios-topic-test-05
  difficulty: 2
  stem: |
    Eight friends dine together. Seven of them pay ₹450 each, and the eighth pays ₹280 more than the average paid by all eight. What is the bill?
  options: ['₹3,880', '₹3,600', '₹4,160', '₹3,920']
  answer: D
  explanation: |
    The eighth friend's extra ₹280 makes up the shortfall of the other seven, ₹40 each. The average is ₹490 and the bill ₹3,920. ₹3,880 adds ₹280 to ₹450 rather than to the average of all eight.
- id: ratios-topic-test-06
  difficulty: 2
  stem: |
    A drum holds oil and kerosene in the ratio 7 : 3. When 15 litres of the mixture are replaced with kerosene, the ratio becomes 14 : 11. How much does the drum hold?
  options: ['60 litres', '50 litres', '90 litres', '75 litres']
  answer: D
  explanation: |
    The share of oil falls from 70% to 56%, so one-fifth of the oil, and hence of the mixture, was removed. The drum holds 5 × 15 = 75 litres. 60 litres is what remained before the kerosene was poured in.
- id: ratios-topic-test-07
  difficulty: 2
  stem: |
    Neel and Omar invest in the ratio 3 : 5. Neel manages the business and takes 20% of the profit for it, and the rest is shared in the ratio of their investments. Had Neel taken only 10% for managing, Omar would have got ₹7,500 more. What is the profit?
  options: ['₹75,000', '₹2,00,000', '₹1,20,000', '₹96,000']
  answer: C
  explanation: |
    The change releases 10% of the profit, of which Omar gets five-eighths. So 6.25% of the profit is ₹7,500, and the profit is ₹1,20,000. ₹75,000 gives Omar the whole of the released 10%.
- id: ratios-topic-test-08
  difficulty: 2
  stem: |
    Five years ago, the average age of a family of four was 27 years. Since then one child has been born and nobody has left, and the average age of the five members is now 26 years. What will the family's average age be when that child is 10?
  options: ['33 years', '34 years', '36 years', '35 years']
  answer: B
  explanation: |
    The original four now total 4 × 32 = 128 years and all five total 130, so the child is 2. In 8 more years the average will be 34. 36 years treats the child as newborn today.
- id: ratios-topic-test-09
  difficulty: 3
  stem: |
    Alloy X has copper and zinc in the ratio 2 : 1. Alloy Y has zinc and tin in the ratio 3 : 1. Alloy Z has copper and tin in the ratio 1 : 2. They are melted together into 117 kg of an alloy with equal weights of the three metals. How much of Y is used?
  options: ['45 kg', '36 kg', '27 kg', '39 kg']
  answer: B
  explanation: |
    Write the metals in X as $2x$ and $x$, in Y as $3y$ and $y$, and in Z as $z$ and $2z$. Each metal weighs 39 kg, so $2x+z=39$, $x+3y=39$ and $y+2z=39$. Substituting gives $z=6y-39$ and then $13y=117$, so $y=9$ and Y weighs 36 kg. 39 kg assumes that equal weights of the metals need equal weights of the alloys, and 27 kg is only the zinc in Y.
- id: ratios-topic-test-10
  difficulty: 3
  stem: |
    In a class of more than 40 students, the girls average 78 marks, the boys average 66 and the class average is an integer. If 6 more boys averaging 66 joined, the class average would fall by exactly 1. The class has more girls than boys, and at least 13 boys. How many girls does it have?
  options: ['21', '42', '28', '36']
  answer: C
  explanation: |
    Let the class average be $66+d$, so that girls are $\frac{d}{12}$ of the $n$ students and $d$ is at least 7. The newcomers give $nd=(n+6)(d-1)$, so $n=6(d-1)$. For $d=7, 8, 9$ the girls and boys number 21 and 15, 28 and 14, and 36 and 12, and larger values leave still fewer boys. Only 28 girls fit: 21 makes the class too small, and 36 leaves too few boys.
