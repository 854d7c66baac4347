- id: percentages-topic-test-01
  difficulty: 1
  stem: |
    Anil earns 20% more than Bela, and Bela earns 25% less than Chitra. By what percentage is Anil's income less than Chitra's?
  options: ['10%', '11.11%', '4%', '5%']
  answer: A
  explanation: |
    If Chitra earns 100, Bela earns 75 and Anil earns 90, which is 10% less than Chitra. 5% subtracts two percentages that have different bases.
- id: percentages-topic-test-02
  difficulty: 1
  stem: |
    A mixer costs ₹4,248 including 18% GST. What will it cost if the GST is cut to 12% and the price before tax stays the same?
  options: ['₹4,032', '₹3,993', '₹4,104', '₹3,600']
  answer: A
  explanation: |
    The price before tax is 4,248 ÷ 1.18 = ₹3,600, and adding 12% gives ₹4,032. ₹3,993 takes 6% off the price with tax, although the tax is reckoned on ₹3,600.
- id: percentages-topic-test-03
  difficulty: 1
  stem: |
    On selling 45 notebooks, a stationer makes a profit equal to the selling price of 9 notebooks. What is his profit percentage?
  options: ['20%', '16.67%', '30%', '25%']
  answer: D
  explanation: |
    Let each notebook sell for ₹1. The revenue is ₹45 and the profit ₹9, so the cost is ₹36 and the profit is 25%. 20% divides the profit by the revenue.
- id: percentages-topic-test-04
  difficulty: 2
  stem: |
    At a fixed rate compounded annually, a deposit earns ₹1,620 in its second year and ₹1,749.60 in its third year. What was the deposit?
  options: ['₹20,250', '₹21,870', '₹18,750', '₹15,000']
  answer: C
  explanation: |
    Each year's interest grows by the rate, which is 129.60 ÷ 1,620 = 8%. The first year's interest was 1,620 ÷ 1.08 = ₹1,500, so the deposit was ₹18,750. ₹20,250 is the balance at the start of the second year.
- id: percentages-topic-test-05
  difficulty: 2
  stem: |
    After the price of rice falls by 12.5%, ₹1,680 buys 5 kg more than before. What was the original price per kg?
  options: ['₹56', '₹48', '₹42', '₹54']
  answer: B
  explanation: |
    The fall frees one-eighth of ₹1,680, or ₹210, which buys 5 kg at the new price of ₹42. The old price was 42 × 8/7 = ₹48. Stopping at ₹42 gives the reduced price.
- id: percentages-topic-test-06
  difficulty: 2
  stem: |
    A watch passes from its maker to a wholesaler at a 20% profit, then to a retailer at a 10% profit, and then to a customer at a 25% profit. The retailer's profit is ₹520 more than the maker's. What does the customer pay?
  options: ['₹4,000', '₹6,600', '₹5,280', '₹6,200']
  answer: B
  explanation: |
    If the watch costs 100 to make, the prices are 120, 132 and 165. The retailer gains 33 and the maker 20, so 13 units are ₹520 and the customer pays 165 × 40 = ₹6,600. ₹6,200 adds the three percentages instead of compounding them.
- id: percentages-topic-test-07
  difficulty: 2
  stem: |
    A cricket team has won 40% of its 45 matches so far. It now wins three out of every four further matches. After how many further matches, counted in complete blocks of four, will it have won exactly 60% of all its matches?
  options: ['45', '36', '48', '60']
  answer: D
  explanation: |
    It has 18 wins, which is 9 short of 60% of 45. Each block of four brings 3 wins against the 2.4 needed, making up 0.6, so 15 blocks or 60 matches are required. 45 is the number of further wins, not of matches.
- id: percentages-topic-test-08
  difficulty: 2
  stem: |
    A cooler sells for ₹9,000 in cash, or for ₹3,000 down and a single payment of ₹6,450 five months later. What annual rate of simple interest does the second plan charge?
  options: ['7.5%', '12%', '18%', '15%']
  answer: C
  explanation: |
    The buyer borrows only ₹6,000 and pays ₹450 on it for five months. That is 7.5% for five months, or 18% a year. 12% treats the whole ₹9,000 as borrowed.
- id: percentages-topic-test-09
  difficulty: 3
  stem: |
    A price is raised by $x$% and the new price is then cut by $x$%, which leaves it ₹625 lower than at first. The same rise and cut are applied once more, and the price falls by a further ₹600. What is the price after the first rise alone?
  options: ['₹15,625', '₹18,750', '₹18,000', '₹16,250']
  answer: B
  explanation: |
    Each rise and cut multiplies the price by $k=1-\left(\frac{x}{100}\right)^2$, so the second fall is $k$ times the first and $k=\frac{600}{625}=0.96$. Hence $x=20$, and ₹625 is 4% of the original price of ₹15,625. The first rise takes it to ₹18,750. ₹16,250 uses 4% for $x$, but that is the net fall.
- id: percentages-topic-test-10
  difficulty: 3
  stem: |
    A dealer's scale shows 1 kg for every 1,100 g when he buys and for every 880 g when he sells. A tenth of the grain that he actually receives rots and is thrown away. He pays and charges by the scale's reading. By what percentage can his selling rate be below his buying rate, per kg shown on the scale, if he is to gain exactly 8% on the money that he paid?
  options: ['4%', '13.6%', '4.5%', '2.8%']
  answer: A
  explanation: |
    For the price of 1 kg he gets 1,100 g, of which 990 g can be sold. That is billed as 990 ÷ 880 = 1.125 kg, so the rate may be multiplied by 1.08 ÷ 1.125 = 0.96, a discount of 4%. 4.5% subtracts 8% from 12.5% instead of dividing, and 13.6% ignores the rot.
