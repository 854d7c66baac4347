- id: charts-live-s1
  passage: |
    The chart shows the sales target and the actual sales of the five members of a sales team for one quarter.

    ```chart
    {"type":"bar","title":"Target and actual sales","unit":"₹ lakh","labels":["Anil","Beena","Chitra","Dinesh","Esha"],"series":[{"name":"Target","values":[40,50,60,80,70]},{"name":"Actual","values":[48,45,75,92,63]}]}
    ```
  questions:
    - id: charts-live-s1-1
      difficulty: 1
      stem: |
        Who exceeded the target by the highest percentage?
      options: ['Anil', 'Esha', 'Chitra', 'Dinesh']
      answer: C
      explanation: |
        Anil is 8 above 40 (20%), Chitra 15 above 60 (25%) and Dinesh 12 above 80 (15%), while the other two fell short. Chitra leads. Dinesh sold the most, but against the highest target.
    - id: charts-live-s1-2
      difficulty: 2
      stem: |
        By approximately what percentage did the team as a whole exceed its combined target?
      options: ['7.1%', '8.0%', '11.7%', '7.7%']
      answer: D
      explanation: |
        The differences are +8, −5, +15, +12 and −7, a net 23 on a target of 300, or about 7.7%. Averaging the five members' percentages gives 8.0%, which ignores their different targets.
    - id: charts-live-s1-3
      difficulty: 2
      stem: |
        A member earns a bonus of ₹2,000 per lakh on sales between 100% and 110% of the target, and ₹5,000 per lakh on sales beyond 110%. What is the team's total bonus?
      options: ['₹1,75,000', '₹1,21,000', '₹85,000', '₹70,000']
      answer: B
      explanation: |
        Anil, Chitra and Dinesh are above target by 8, 15 and 12 lakh, of which 4, 6 and 8 lakh fall in the first slab. So 18 lakh earns ₹36,000 and the other 17 lakh earns ₹85,000, a total of ₹1,21,000. Paying the higher rate on all 35 lakh gives ₹1,75,000.
    - id: charts-live-s1-4
      difficulty: 2
      stem: |
        Suppose every target had been higher by the same percentage. What is the largest such percentage at which the members whose actual sales reached or exceeded their raised targets would account for more than a third of the team's actual sales?
      options: ['10%', '15%', '20%', '25%']
      answer: C
      explanation: |
        The team sold 323 lakh, so those meeting their targets must account for at least 108 lakh. Dinesh drops out beyond 15%, Anil beyond 20% and Chitra beyond 25%. Anil and Chitra together sold 123 lakh, but Chitra alone sold only 75 lakh, so the limit is 20%. Stopping at 15% assumes that Dinesh is needed.
- id: charts-live-s2
  passage: |
    The chart shows price indices for onions and potatoes at a market in Nashik. Each index is that vegetable's price per kilogram as a percentage of its own price in January.

    ```chart
    {"type":"line","title":"Price index","unit":"Jan = 100","labels":["Jan","Feb","Mar","Apr","May"],"series":[{"name":"Onion","values":[100,120,150,135,108]},{"name":"Potato","values":[100,110,90,120,135]}]}
    ```
  questions:
    - id: charts-live-s2-1
      difficulty: 1
      stem: |
        By what percentage did the price of onions fall from March to May?
      options: ['20%', '38.9%', '42%', '28%']
      answer: D
      explanation: |
        The index fell by 42 points from 150, and 42/150 is 28%. A fall of 42 points is 42% only of January's price.
    - id: charts-live-s2-2
      difficulty: 2
      stem: |
        Onions cost ₹36 a kilogram in February. What did a kilogram cost in April?
      options: ['₹40.50', '₹41.40', '₹45.00', '₹48.60']
      answer: A
      explanation: |
        An index of 120 is ₹36, so January's price was ₹30 and April's was 30 × 1.35 = ₹40.50. Treating the rise of 15 points as 15% of ₹36 gives ₹41.40.
    - id: charts-live-s2-3
      difficulty: 2
      stem: |
        If the two vegetables had the same price per kilogram in March, what was the ratio of the onion price to the potato price in May?
      options: ['4 : 3', '4 : 5', '12 : 25', '3 : 5']
      answer: C
      explanation: |
        From March to May the onion price was multiplied by 108/150 = 0.72 and the potato price by 135/90 = 1.5. The ratio is 0.72 : 1.5 = 12 : 25. Comparing May's indices gives 4 : 5, which assumes equal prices in January instead.
    - id: charts-live-s2-4
      difficulty: 3
      stem: |
        A canteen buys a fixed quantity of onions and a fixed quantity of potatoes every month. Its bill for them was 17% higher in May than in January. By what percentage was the bill higher in March than in January?
      options: ['30%', '25%', '20%', '10%']
      answer: A
      explanation: |
        In May onions were up 8% and potatoes 35%, and 17 is 9 from the first and 18 from the second. So onions were two-thirds of January's bill. In March the change was two-thirds of +50% and one-third of −10%, which is 30%. Giving the two vegetables equal weight leads to 20%.
- id: charts-live-s3
  passage: |
    A tea merchant makes four blends from Assam, Nilgiri and Darjeeling leaf. The chart shows the make-up of each blend by weight.

    ```chart
    {"type":"stacked","title":"Make-up of the blends","unit":"%","labels":["Gold","Classic","Strong","Mild"],"series":[{"name":"Assam","values":[20,50,70,30]},{"name":"Nilgiri","values":[30,30,20,60]},{"name":"Darjeeling","values":[50,20,10,10]}]}
    ```
  questions:
    - id: charts-live-s3-1
      difficulty: 1
      stem: |
        How much Nilgiri leaf is needed to make 20 kg of Gold and 30 kg of Mild?
      options: ['13 kg', '24 kg', '21 kg', '22.5 kg']
      answer: B
      explanation: |
        Gold needs 30% of 20 kg and Mild 60% of 30 kg, which is 6 + 18 = 24 kg. Applying the average of the two percentages to 50 kg gives 22.5 kg, but the quantities are unequal.
    - id: charts-live-s3-2
      difficulty: 2
      stem: |
        A kilogram of leaf costs ₹300 for Assam, ₹200 for Nilgiri and ₹800 for Darjeeling. By how much does the leaf in a kilogram of Gold cost more than that in a kilogram of Classic?
      options: ['₹150', '₹190', '₹240', '₹330']
      answer: A
      explanation: |
        The blends have the same share of Nilgiri, and Gold has 300 g of Darjeeling in place of 300 g of Assam. The difference is 0.3 × (800 − 300) = ₹150. Counting the extra Darjeeling without the Assam that it replaces gives ₹240.
    - id: charts-live-s3-3
      difficulty: 2
      stem: |
        Gold and Strong are mixed so that the mixture is 40% Assam. What percentage of the mixture is Darjeeling?
      options: ['26%', '30%', '40%', '34%']
      answer: D
      explanation: |
        The Assam share of 40 is 20 above Gold's and 30 below Strong's, so Gold and Strong are in the ratio 3 : 2. Darjeeling is 0.6 × 50 + 0.4 × 10 = 34%. Reversing the ratio gives 26%.
    - id: charts-live-s3-4
      difficulty: 2
      stem: |
        The merchant has 168 kg of Assam, 90 kg of Nilgiri and 40 kg of Darjeeling. What is the largest quantity of any one blend that he can make?
      options: ['200 kg', '240 kg', '298 kg', '400 kg']
      answer: B
      explanation: |
        Each blend is limited by the leaf that runs out first. Darjeeling limits Gold to 80 kg and Classic to 200 kg, Nilgiri limits Mild to 150 kg, and Assam limits Strong to 168 ÷ 0.7 = 240 kg. The largest is 240 kg. The whole stock of 298 kg cannot be used, since it matches no blend's proportions.
