- id: ratios-xat-1-01
  difficulty: 2
  stem: |
    A taxi gives 15 km a litre in the city and 20 km a litre on the highway. Over a month it averaged 18 km a litre. What fraction of its distance was on the highway?
  options: ['$\frac{3}{4}$', '$\frac{2}{3}$', '$\frac{2}{5}$', '$\frac{3}{5}$']
  answer: B
  explanation: |
    Alligation on km per litre gives the ratio of the litres used, which is 2 : 3 for city and highway. The distances are then 30 km and 60 km, so two-thirds is on the highway. Three-fifths is the highway's share of the fuel.
- id: ratios-xat-1-02
  difficulty: 3
  stem: |
    Seven salespeople each sold at least one car last month. The numbers that they sold have a mean of 12, a median of 10 and a single mode of 7. What is the greatest number of cars that any one of them could have sold?
  options: ['32', '39', '36', '38']
  answer: C
  explanation: |
    The total is 84, so make the other six numbers as small as possible. With 7 occurring twice, no other number may repeat, and the best list is 1, 7, 7, 10, 11, 12, leaving 36. With three 7s it is 7, 7, 7, 10, 10, 11, leaving only 32. 39 uses 1, 7, 7, 10, 10, 10, whose mode is 10.
- id: ratios-xat-1-03
  difficulty: 2
  stem: |
    Three colleagues share a cab from their office at ₹30 a km, and get off along one road at 9 km, 21 km and 30 km from the office. One plan splits the fare for each stretch equally among those in the cab on that stretch. Another splits the whole fare in proportion to the distances that they travel. How much more does the last passenger pay under the first plan than under the second?
  options: ['₹90', '₹240', '₹45', '₹150']
  answer: A
  explanation: |
    The stretches cost ₹270, ₹360 and ₹270, so under the first plan she pays 90 + 180 + 270 = ₹540. Under the second she pays 30 out of 60 parts of ₹900, or ₹450. The gap is ₹90. ₹240 compares the first plan with an equal three-way split.
