- id: percentages-live-01
  difficulty: 1
  stem: |
    A student multiplies a number by $\frac58$ instead of by $\frac54$, and then adds 10% to her result. By what percentage is her final figure less than the correct product?
  options: ['45%', '55%', '50%', '40%']
  answer: A
  explanation: |
    Her product is half the correct one, and adding 10% makes it 55% of the correct one. She is therefore 45% short. 40% reckons the 10% on the correct product instead of on her own result.
- id: percentages-live-02
  difficulty: 2
  stem: |
    A cinema cuts its ticket price by 20%, and its ticket revenue rises by 12%. Each visitor spends the same on snacks as before. By what percentage does its snack revenue rise?
  options: ['12%', '32%', '40%', '35%']
  answer: C
  explanation: |
    Snack revenue follows the number of visitors. That number is multiplied by 1.12 ÷ 0.80 = 1.4, a rise of 40%. 32% adds the two percentages instead of dividing the multipliers.
- id: percentages-live-03
  difficulty: 2
  stem: |
    A fruit seller sells a third of her stock at a 24% profit and a quarter of it at an 8% loss. At what profit must she sell the rest to gain 16% overall?
  options: ['10%', '24%', '32%', '20%']
  answer: B
  explanation: |
    The first two lots contribute 8 − 2 = 6 percentage points, so the rest must contribute 10. The rest is five-twelfths of the stock, so it needs 10 × 12/5 = 24%. 32% comes from a simple average of the three lots, which are not of equal size.
- id: percentages-live-04
  difficulty: 2
  stem: |
    Harpreet invests ₹60,000, partly at 7% and partly at 11% simple interest a year. Had she swapped the two parts, her yearly interest would have been ₹480 more. What is her actual yearly interest?
  options: ['₹5,400', '₹5,640', '₹5,160', '₹4,920']
  answer: C
  explanation: |
    The actual and swapped interests together equal 18% of ₹60,000, or ₹10,800. They differ by ₹480, so the actual one is (10,800 − 480) ÷ 2 = ₹5,160. ₹4,920 takes the whole ₹480 off the midpoint of ₹5,400 instead of half of it.
- id: percentages-live-05
  difficulty: 1
  stem: |
    A machine loses 20% of its value every year. It lost ₹19,200 in its third year. What was it worth when new?
  options: ['₹1,87,500', '₹1,50,000', '₹96,000', '₹1,20,000']
  answer: B
  explanation: |
    After two years it is worth 64% of its price, so the third year's loss is 12.8% of the price. The price is 19,200 ÷ 0.128 = ₹1,50,000. ₹96,000 is its value at the start of the third year.
- id: percentages-live-06
  difficulty: 2
  stem: |
    Materials, labour and overheads make up the cost of a bag in the ratio 5 : 3 : 2, and it sells at a 25% profit. Materials become 20% dearer, labour 10% dearer and overheads 5% cheaper. If the selling price rises by 12%, what is the new profit percentage?
  options: ['25%', '40%', '12%', '28%']
  answer: A
  explanation: |
    A cost of 50 + 30 + 20 = 100 becomes 60 + 33 + 19 = 112. The price of 125 becomes 140, so the profit is 28 ÷ 112 = 25%: cost and price have both risen by 12%. 28% measures the new profit against the old cost.
- id: percentages-live-07
  difficulty: 2
  stem: |
    A moneylender quotes 20% a year for a one-year loan, but deducts that interest in advance and also withholds a fee of 5% of the loan. The borrower repays the full face value after a year. Counting both the interest and the fee as the cost of the loan, what rate does the borrower pay on the money actually received?
  options: ['33.33%', '26.67%', '31.25%', '25%']
  answer: A
  explanation: |
    On a face value of 100 the borrower receives 75 and repays 100. The cost is 25 on 75, or 33.33%. 25% measures the charges against money that the borrower never had.
- id: percentages-live-08
  difficulty: 2
  stem: |
    Ishaan sells a bicycle at a profit percentage that is numerically one-hundredth of its cost in rupees. The buyer resells it for ₹3,510, at a loss of 10%. What was Ishaan's profit?
  options: ['₹510', '₹1,170', '₹390', '₹900']
  answer: D
  explanation: |
    Ishaan's selling price was 3,510 ÷ 0.9 = ₹3,900. If his profit is $p$%, the cost is $100p$ and the profit is $p^2$ rupees, so $p^2+100p=3900$ and $p=30$. He paid ₹3,000 and gained ₹900. ₹1,170 takes the 30% on the selling price.
- id: percentages-live-09
  difficulty: 2
  stem: |
    Tara spends 30% of her salary on rent and 40% of the remainder on food. She invests two-thirds of what is then left and keeps the rest as cash. If her rent exceeds her cash by ₹9,600, how much does she invest?
  options: ['₹18,000', '₹25,200', '₹8,400', '₹16,800']
  answer: D
  explanation: |
    Out of 100, rent is 30 and food 28, leaving 42, of which 28 is invested and 14 kept. The gap of 16 is ₹9,600, so one unit is ₹600 and she invests ₹16,800. ₹25,200 is the investment and the cash together.
