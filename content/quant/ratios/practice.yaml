- id: ratios-practice-01
  difficulty: 1
  stem: |
    A prize of ₹11,800 is shared so that Asha's and Binu's shares are in the ratio 3 : 4, and Binu's and Charu's are in the ratio 5 : 6. How much does Charu get?
  options: ['₹5,400', '₹4,000', '₹3,000', '₹4,800']
  answer: D
  explanation: |
    Make Binu's term 20 in both ratios, so that the shares are 15 : 20 : 24. The 59 parts are ₹200 each, and Charu gets ₹4,800. ₹4,000 is Binu's share.
- id: ratios-practice-02
  difficulty: 1
  stem: |
    The average of 24 marks was worked out as 62. Later it was found that 83 had been entered as 38, and 46 as 55. What is the correct average?
  options: ['63.5', '63', '60.5', '64.25']
  answer: A
  explanation: |
    The first correction adds 45 and the second removes 9, so the total rises by 36. The average rises by 36 ÷ 24 = 1.5, to 63.5. 64.25 adds both errors, though they act in opposite directions.
- id: ratios-practice-03
  difficulty: 1
  stem: |
    In what ratio must tea at ₹340 a kg be mixed with tea at ₹460 a kg for the blend to cost ₹385 a kg?
  options: ['3 : 5', '5 : 3', '8 : 5', '3 : 2']
  answer: B
  explanation: |
    Each kg of the cheaper tea is ₹45 below the target, and each kg of the dearer tea is ₹75 above it. These balance when the quantities are in the ratio 75 : 45, or 5 : 3. The reversed ratio 3 : 5 would put the blend nearer ₹460.
- id: ratios-practice-04
  difficulty: 1
  stem: |
    A box holds ₹2, ₹5 and ₹10 coins whose numbers are in the ratio 7 : 4 : 3. The coins are worth ₹960 in all. How many ₹5 coins are there?
  options: ['105', '300', '60', '45']
  answer: C
  explanation: |
    A bundle of 7, 4 and 3 coins is worth 14 + 20 + 30 = ₹64, so there are 15 bundles and 60 coins of ₹5. 300 is their value in rupees, not their number.
- id: ratios-practice-05
  difficulty: 1
  stem: |
    The ages of Uma and her son are in the ratio 7 : 2. In 10 years they will be in the ratio 9 : 4. How old was Uma when her son was born?
  options: ['30 years', '35 years', '25 years', '20 years']
  answer: C
  explanation: |
    Both terms rise by 2 parts in 10 years, so one part is 5 years. They are now 35 and 10, and she was 25 at his birth. 35 years is her present age.
- id: ratios-practice-06
  difficulty: 2
  stem: |
    A can holds 80 litres of milk. First 8 litres are drawn off and replaced with water, then 16 litres of the mixture, and then 20 litres of the mixture, each again replaced with water. How much milk is left?
  options: ['36 litres', '57.6 litres', '40.5 litres', '43.2 litres']
  answer: D
  explanation: |
    Each step keeps the same fraction of the milk as of the mixture: 0.9, then 0.8, then 0.75. The milk left is 80 × 0.54 = 43.2 litres. 36 litres treats everything drawn off as pure milk.
- id: ratios-practice-07
  difficulty: 2
  stem: |
    Jaya starts a business with ₹60,000. Kiran joins after 3 months with ₹80,000, and Jaya withdraws ₹20,000 after 6 months from the start. The first year's profit of ₹66,000 is shared in proportion to capital and time. What is Kiran's share?
  options: ['₹30,000', '₹44,000', '₹33,000', '₹36,000']
  answer: D
  explanation: |
    In thousand-rupee months, Jaya has 60 × 6 + 40 × 6 = 600 and Kiran has 80 × 9 = 720. The ratio is 5 : 6, so Kiran gets ₹36,000. ₹33,000 overlooks Jaya's withdrawal.
- id: ratios-practice-08
  difficulty: 2
  stem: |
    The incomes of Lata and Mohan are in the ratio 5 : 4, and their expenditures are in the ratio 3 : 2. Lata saves one-fifth of her income. What is the ratio of her savings to Mohan's?
  options: ['3 : 4', '1 : 1', '4 : 3', '5 : 6']
  answer: A
  explanation: |
    Take the incomes as 15 and 12. Lata saves 3 and spends 12, so Mohan spends 8 and saves 4, and the ratio is 3 : 4. Subtracting the given ratios term by term gives 1 : 1, but their parts are of different sizes.
- id: ratios-practice-09
  difficulty: 2
  stem: |
    The value of a gem varies as the square of its weight. A gem breaks into three pieces with weights in the ratio 2 : 3 : 5, and its owner loses ₹93,000 in value. What was the unbroken gem worth?
  options: ['₹1,86,000', '₹1,50,000', '₹57,000', '₹2,43,000']
  answer: B
  explanation: |
    The whole is worth $10^2=100$ units and the pieces 4 + 9 + 25 = 38 units. The loss of 62 units is ₹93,000, so the gem was worth ₹1,50,000. ₹57,000 is what the pieces are worth.
- id: ratios-practice-10
  difficulty: 2
  stem: |
    At a book fair, Anu spends one-third of her money, Bala one-quarter of his and Chitra one-fifth of hers. They spend ₹9,100 in all and are left with equal amounts. How much did the three bring in all?
  options: ['₹25,200', '₹36,400', '₹34,300', '₹27,300']
  answer: C
  explanation: |
    Start from what is equal, and let each be left with 12 parts. They brought 18, 16 and 15 parts and spent 6, 4 and 3, so 13 parts are ₹9,100 and one part is ₹700. The 49 parts that they brought make ₹34,300. ₹25,200 is what they have left.
- id: ratios-practice-11
  difficulty: 2
  stem: |
    A hostel's monthly cost is partly fixed and partly proportional to the number of boarders. The cost per boarder is ₹7,000 with 40 boarders and ₹6,200 with 60. What is it with 80 boarders?
  options: ['₹5,400', '₹4,600', '₹5,800', '₹6,000']
  answer: C
  explanation: |
    The totals are ₹2,80,000 and ₹3,72,000, so each extra boarder costs ₹4,600 and the fixed cost is ₹96,000. With 80 boarders each bears 4,600 + 1,200 = ₹5,800. ₹5,400 assumes that the cost per head falls in a straight line.
- id: ratios-practice-12
  difficulty: 2
  stem: |
    The average of 11 readings is 48. The first six average 44 and the last six average 55. If the sixth reading is dropped, what is the average of the other ten?
  options: ['48', '47.3', '49.5', '46.2']
  answer: D
  explanation: |
    The two groups total 264 + 330 = 594 and count the sixth reading twice, so it is 594 − 528 = 66. The other ten total 462 and average 46.2. 49.5 averages 44 and 55, which keeps the sixth reading in twice.
- id: ratios-practice-13
  difficulty: 2
  stem: |
    Two bars weighing 12 kg and 18 kg contain different percentages of copper. Pieces of equal weight are cut from them, and each piece is melted with the remainder of the other bar. The two new bars have the same percentage of copper. What does each piece weigh?
  options: ['7.2 kg', '6 kg', '7.5 kg', '9 kg']
  answer: A
  explanation: |
    Each new bar must contain the two old alloys in the overall ratio 12 : 18. So three-fifths of the 12 kg bar must come from the other one, which is 7.2 kg. Swapping 6 kg, half of the lighter bar, works only when the bars weigh the same.
- id: ratios-practice-14
  difficulty: 2
  stem: |
    A milkman buys milk at ₹50 a litre, adds free water, and sells the mixture at ₹54 a litre for a profit of 35%. What percentage of the mixture is water?
  options: ['27%', '35%', '25%', '20%']
  answer: D
  explanation: |
    The mixture costs him 54 ÷ 1.35 = ₹40 a litre, so each litre has 40 ÷ 50 = 0.8 litre of milk. Water is 20% of the mixture. 25% is the water as a share of the milk.
- id: ratios-practice-15
  difficulty: 2
  stem: |
    A batter who has been out in every innings is out for 96 in his next one, which raises his average by 3. In the innings after that he is out for 7, which lowers his average by 2. What was his average before these two innings?
  options: ['48', '42', '45', '43']
  answer: B
  explanation: |
    Let the average be $a$ over $n$ innings. The first score gives $96=a+3(n+1)$, and the second gives $7=a+3-2(n+2)$. Subtracting, $89=5n+4$, so $n=17$ and $a=42$. 45 is his average between the two innings, and 43 is his final one.
- id: ratios-practice-16
  difficulty: 3
  stem: |
    Nine distinct positive integers have an average of 30. The five smallest average 18 and the five largest average 42. What is the greatest possible value of the largest integer?
  options: ['78', '90', '84', '96']
  answer: C
  explanation: |
    The two groups total 90 + 210 = 300 and share the middle number, which is therefore 300 − 270 = 30. The four largest total 180 and must exceed 30, so three of them are at least 31, 32 and 33, leaving at most 84. The four smallest can total 60, for example 12, 14, 16 and 18. 90 lets the three equal 30, but the integers are distinct.
- id: ratios-practice-17
  difficulty: 3
  premium: true
  stem: |
    Three solutions contain 20%, 50% and 80% acid and cost ₹30, ₹40 and ₹90 a litre respectively. Only 12 litres of the 50% solution are available, while the others are plentiful. What is the least cost of making 30 litres of a 60% solution from them?
  options: ['₹1,980', '₹1,860', '₹2,100', '₹1,700']
  answer: B
  explanation: |
    A litre each of the 20% and 80% solutions makes two litres of 50% solution for ₹120, against ₹80 if bought ready, so use all 12 litres of the 50% solution. The other 18 litres must hold 18 − 6 = 12 litres of acid, which takes 4 litres of the weakest and 14 of the strongest. The cost is 120 + 480 + 1,260 = ₹1,860. ₹1,700 needs 20 litres of the 50% solution, and ₹2,100 uses none of it.
- id: ratios-practice-18
  difficulty: 3
  stem: |
    Vessel P holds 30 litres of pure syrup and vessel Q holds 30 litres of water. A jug is filled from P and emptied into Q; after stirring, it is filled from Q and emptied into P. This double transfer is done twice in all, with the same jug. P then holds syrup and water in the ratio 13 : 5. What is the capacity of the jug?
  options: ['6 litres', '10 litres', '7.5 litres', '5 litres']
  answer: A
  explanation: |
    With a jug of $x$ litres, one double transfer multiplies the gap between the two concentrations by $\frac{30-x}{30+x}$. The gap starts at 1 and ends at $\frac{13}{18}-\frac{5}{18}=\frac49$, since Q holds all the syrup that P lacks. So $\frac{30-x}{30+x}=\frac23$ and $x=6$. 10 litres comes from using $\frac{30-x}{30}$ as the multiplier.
- id: ratios-practice-19
  difficulty: 3
  stem: |
    The integers from 1 to $n$ are written on a board. Two consecutive integers are erased, and the average of those left is $24\frac{13}{46}$. What is the smaller of the erased integers?
  options: ['29', '30', '24', '23']
  answer: A
  explanation: |
    The count left, $n-2$, must be a multiple of 46 for the total to be an integer. Erasing two numbers shifts the average of $\frac{n+1}{2}$ by at most 1, so $n$ is near 48 and must be 48. The total falls from 1,176 to 46 × 24 + 13 = 1,117, so the erased pair adds up to 59 and is 29 and 30. Choosing 30 gives the larger one.
- id: ratios-practice-20
  difficulty: 3
  premium: true
  stem: |
    Section A has an average score of 60 and section B an average of 75. Some students, whose average is 66, move from B to A. The average of A rises to 61 and that of B to 76.5. The two sections have between 125 and 140 students in all. How many students moved?
  options: ['14', '11', '12', '13']
  answer: B
  explanation: |
    Let $k$ students move. Their surplus of 5 each over 61 lifts every original student of A by 1, so A had $5k$ students. Their shortfall of 9 each from 75 lifts everyone who stays in B by 1.5, so $6k$ stay and B had $7k$. The total $12k$ must be 132, so 11 moved. 12 comes from a total of $11k$, which leaves out the movers themselves.
