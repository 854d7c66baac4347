- id: percentages-practice-01
  difficulty: 1
  stem: |
    The price of cooking oil rises by 25%. A family allows its spending on oil to rise by only 10%. By what percentage must it cut its consumption?
  options: ['20%', '12%', '15%', '13.5%']
  answer: B
  explanation: |
    Spending is price times quantity, so the quantity is multiplied by 1.10 ÷ 1.25 = 0.88, a cut of 12%. Subtracting 10% from 25% gives 15%, but percentage changes in a product divide and do not subtract. A cut of 20% would hold the spending unchanged.
- id: percentages-practice-02
  difficulty: 1
  stem: |
    A shopkeeper marks a kurta 40% above its cost and sells it at a discount of 15%. If her profit is ₹228, what did the kurta cost her?
  options: ['₹1,520', '₹1,428', '₹1,200', '₹912']
  answer: C
  explanation: |
    The selling price is 1.40 × 0.85 = 1.19 times the cost, so ₹228 is 19% of the cost and the cost is ₹1,200. ₹912 comes from taking the profit as 40% − 15% = 25%, which forgets that the discount is on the marked price.
- id: percentages-practice-03
  difficulty: 1
  stem: |
    At simple interest, a deposit amounts to ₹9,440 in 3 years and to ₹10,400 in 5 years. What is the annual rate of interest?
  options: ['12%', '5%', '4.8%', '6%']
  answer: D
  explanation: |
    The two extra years add ₹960, so the interest is ₹480 a year. The principal is 9,440 − 3 × 480 = ₹8,000, and the rate is 480 ÷ 8,000 = 6%. 12% treats the interest for two years as that for one.
- id: percentages-practice-04
  difficulty: 1
  stem: |
    In an examination, Farhan scores 32% and fails by 18 marks. Gauri scores 45% and gets 34 marks more than the pass mark. What is the pass mark?
  options: ['110', '128', '146', '180']
  answer: C
  explanation: |
    Their scores differ by 18 + 34 = 52 marks, which is 13% of the maximum, so the maximum is 400. Farhan has 128, and the pass mark is 128 + 18 = 146. 110 comes from subtracting his shortfall instead of adding it.
- id: percentages-practice-05
  difficulty: 1
  stem: |
    A vendor buys lemons at 8 for ₹30 and sells them at 5 for ₹24. What is his profit percentage?
  options: ['20%', '25%', '28%', '21.875%']
  answer: C
  explanation: |
    Take 40 lemons, the LCM of 8 and 5. They cost ₹150 and sell for ₹192, so the profit is 42 ÷ 150 = 28%. 21.875% measures the profit against the selling price instead of the cost.
- id: percentages-practice-06
  difficulty: 2
  stem: |
    A dealer sells two phones for ₹14,400 each, gaining 20% on one. If he gains ₹800 on the two sales together, what is his percentage loss on the other?
  options: ['10%', '8%', '12.5%', '15%']
  answer: A
  explanation: |
    The first phone cost 14,400 ÷ 1.2 = ₹12,000, so it earned ₹2,400. The second must have lost ₹1,600, so it cost ₹16,000 and the loss is 10%. Taking 20% of the selling price as the first gain is the trap: both percentages are on cost.
- id: percentages-practice-07
  difficulty: 2
  stem: |
    On a certain sum at 10% a year, the compound interest for 3 years, compounded annually, exceeds the simple interest for the same period by ₹775. What is the sum?
  options: ['₹77,500', '₹27,500', '₹25,000', '₹31,000']
  answer: C
  explanation: |
    In three years compound interest is 33.1% of the sum and simple interest is 30%. The gap of 3.1% is ₹775, so the sum is ₹25,000. ₹77,500 uses the gap of 1%, which holds for two years only.
- id: percentages-practice-08
  difficulty: 2
  stem: |
    A grocer marks dal 20% above cost and offers a 10% discount, but hands over only 800 g for every kilogram that he bills. What is his actual profit percentage?
  options: ['29.6%', '37.5%', '28%', '35%']
  answer: D
  explanation: |
    Let a kilogram cost ₹100. He collects 120 × 0.9 = ₹108 for dal that cost him ₹80, a profit of 28 ÷ 80 = 35%. 29.6% treats the short weight as a 20% gain, whereas saving 200 g on the 800 g supplied is a 25% gain.
- id: percentages-practice-09
  difficulty: 2
  stem: |
    In a two-candidate panchayat election, 15% of the listed voters did not vote and 4% of the votes cast were invalid. The winner got 55% of the valid votes and won by 2,040 votes. How many voters were listed?
  options: ['25,000', '24,000', '20,400', '50,000']
  answer: A
  explanation: |
    The margin is 55% − 45% = 10% of the valid votes, so 20,400 votes were valid. The list has 20,400 ÷ (0.96 × 0.85) = 25,000 names. 50,000 comes from taking the margin as the 5% by which the winner crossed half.
- id: percentages-practice-10
  difficulty: 2
  stem: |
    Fresh chillies are 82% water by weight and dried chillies are 10% water. A Guntur trader buys fresh chillies at ₹36 a kg and dries them at no cost. At what price per kg must he sell the dried chillies to gain 25%?
  options: ['₹240', '₹250', '₹180', '₹225']
  answer: D
  explanation: |
    Only water is lost, so 100 kg of fresh chillies with 18 kg of solids become 18 ÷ 0.9 = 20 kg when dried. They cost ₹3,600, or ₹180 per dried kg, and a 25% gain needs ₹225. ₹250 assumes that all the water is removed.
- id: percentages-practice-11
  difficulty: 2
  stem: |
    Meera borrows ₹42,000 at 10% a year, compounded annually, and clears the loan in two equal instalments paid at the ends of the first and second years. How much interest does she pay in all?
  options: ['₹8,820', '₹6,400', '₹8,400', '₹6,300']
  answer: B
  explanation: |
    If each instalment is $x$, then $(46200-x)\times 1.1=x$, so $x=24200$. She pays ₹48,400, of which ₹6,400 is interest. ₹8,820 charges two years of interest on the whole loan, although part of it is repaid after a year.
- id: percentages-practice-12
  difficulty: 2
  stem: |
    Rohit saves 20% of his income. Next year his income rises by 15% and his savings fall by 5%. By what percentage does his expenditure rise?
  options: ['20%', '18.75%', '16%', '17.5%']
  answer: A
  explanation: |
    On an income of 100 he spends 80 and saves 20. Next year he earns 115 and saves 19, so he spends 96, a rise of 16 ÷ 80 = 20%. 16% measures the rise against the old income instead of the old expenditure.
- id: percentages-practice-13
  difficulty: 2
  stem: |
    A store offers "buy 5, get 1 free" on soap and takes a further 10% off the bill. It still gains 20% on a customer who takes six bars. By what percentage is the soap marked above cost?
  options: ['44%', '60%', '66.67%', '50%']
  answer: B
  explanation: |
    Six bars costing ₹100 each must bring in ₹720. The customer pays 90% of five marked prices, so the marked price is 720 ÷ 4.5 = ₹160, which is 60% above cost. 66.67% treats the free bar as a 20% discount, but one bar in six is only 16.67%.
- id: percentages-practice-14
  difficulty: 2
  stem: |
    A trader sells a fan at a 10% profit. Had he bought it for 20% less and sold it for ₹90 less, he would have gained 30%. What did the fan cost him?
  options: ['₹1,650', '₹1,200', '₹450', '₹1,500']
  answer: D
  explanation: |
    The actual selling price is 110% of the cost, and the imagined one is 1.3 × 80% = 104% of it. The gap of 6% is ₹90, so the cost is ₹1,500. ₹450 sets ₹90 equal to 30% − 10%, though those percentages have different bases.
- id: percentages-practice-15
  difficulty: 2
  stem: |
    A sales agent used to earn a commission of 6% on all sales. She now earns a fixed ₹9,000 a month plus 4% on the part of her monthly sales above ₹50,000. In a month with sales above ₹50,000, the new plan pays her ₹2,200 more than the old one would have. What were her sales?
  options: ['₹2,40,000', '₹3,40,000', '₹1,90,000', '₹4,60,000']
  answer: A
  explanation: |
    On sales of $s$ the new plan pays $9000+0.04(s-50000)=7000+0.04s$. Its lead over $0.06s$ is $7000-0.02s=2200$, so the sales are ₹2,40,000. ₹3,40,000 applies the 4% to all sales.
- id: percentages-practice-16
  difficulty: 3
  stem: |
    A retailer marks an item $x$% above cost and then allows a discount of $0.4x$% on the marked price. If she is free to choose $x$, what is the greatest profit percentage that she can make?
  options: ['20%', '30%', '25%', '22.5%']
  answer: D
  explanation: |
    The net change is $x-0.4x-\frac{0.4x^2}{100}=0.004x(150-x)$ per cent. This is zero at 0 and 150 and greatest midway, at $x=75$, where it is 22.5%. Trying only round mark-ups such as 50% or 100% gives 20% and misses the peak between them.
- id: percentages-practice-17
  difficulty: 3
  premium: true
  stem: |
    The percentage of a batch that cleared an interview is strictly between 71% and 71.4%. What is the smallest possible size of the batch?
  options: ['45', '38', '31', '52']
  answer: B
  explanation: |
    The fraction lies just below $\frac57$, which is about 71.43%. If $p$ of $n$ cleared, the shortfall is $\frac{5n-7p}{7n}$, and it must be less than $\frac57-0.71=\frac{3}{700}$. As $5n-7p$ is a positive integer, $n$ exceeds 33, and a value of 2 or more would need $n$ above 66. The first $n$ above 33 with $5n-7p=1$ is 38, and 27 out of 38 is 71.05%. A batch of 31 just fails, since 22 out of 31 is 70.97%.
- id: percentages-practice-18
  difficulty: 3
  premium: true
  stem: |
    A loan at 20% a year, compounded annually, is cleared in three equal year-end instalments. Each instalment first pays that year's interest, and the rest reduces the principal. The interest in the first instalment exceeds the interest in the third by ₹5,500. What was the loan?
  options: ['₹50,050', '₹64,800', '₹45,500', '₹41,250']
  answer: C
  explanation: |
    Whatever principal is repaid in one year saves 20% of itself in interest the next year, so the principal parts are $q$, $1.2q$ and $1.44q$. The instalments are equal, so the fall in interest equals the rise in principal: $0.44q=5500$ and $q=12500$. The loan is $3.64q$, or ₹45,500. ₹41,250 assumes that a third of the principal is repaid each year, and ₹64,800 is the total repaid.
- id: percentages-practice-19
  difficulty: 3
  stem: |
    On each of 12 successive days, the wholesale price of tomatoes rose by 50%, rose by 25% or fell by 20%, compared with the previous day. Over the 12 days it rose by exactly 72.8%. On how many days did it fall?
  options: ['6', '7', '3', '5']
  answer: A
  explanation: |
    The daily multipliers are $\frac32$, $\frac54$ and $\frac45$, and their product is $1.728=\frac{216}{125}$. Only the first supplies a factor of 3, so it occurs three times, leaving $\left(\frac45\right)^3$ for the other nine days. A 25% rise cancels a 20% fall, so falls outnumber 25% rises by three: 6 against 3. The answer 3 counts only the falls that were not cancelled.
- id: percentages-practice-20
  difficulty: 3
  stem: |
    A trader buys some identical lamps and marks them all at one price. He sells the first 30 at the marked price and the rest at a discount of 40%, for an overall profit of 14%. Had he sold the first 45 at the marked price and the rest at that discount, his profit would have been 26%. What would his profit have been had he sold every lamp at the marked price?
  options: ['54%', '50%', '40%', '38%']
  answer: B
  explanation: |
    Moving 15 lamps to the full price adds 12% of the total cost, so each lamp moved adds 0.8%. With none at the full price, the revenue would be 114% − 30 × 0.8% = 90% of the cost. That is 60% of the marked value of the stock, so the marked value is 150% of the cost and the profit would be 50%. 38% adds just one more step of 15 lamps, but there are 75 lamps in all.
