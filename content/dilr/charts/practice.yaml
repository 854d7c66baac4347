- id: charts-practice-s1
  passage: |
    A company makes only petrol scooters and electric scooters. The chart shows how many of each it sold over five years.

    ```chart
    {"type":"bar","title":"Scooters sold","unit":"thousands","labels":["2020","2021","2022","2023","2024"],"series":[{"name":"Petrol","values":[80,90,84,75,66]},{"name":"Electric","values":[10,18,36,50,69]}]}
    ```
  questions:
    - id: charts-practice-s1-1
      difficulty: 1
      stem: |
        In how many of the five years were petrol scooter sales above their five-year average?
      options: ['4', '3', '2', '1']
      answer: B
      explanation: |
        Petrol sales total 395 thousand, an average of 79 thousand. The sales of 80, 90 and 84 thousand are above it, so the answer is 3. Rounding the average to 80 loses the year 2020 and gives 2.
    - id: charts-practice-s1-2
      difficulty: 1
      stem: |
        In which year did electric scooter sales grow by the highest percentage over the previous year?
      options: ['2021', '2023', '2024', '2022']
      answer: D
      explanation: |
        The growth was 80% in 2021, 100% in 2022, about 39% in 2023 and 38% in 2024. Sales doubled only in 2022. The largest rise in numbers came in 2024, but on a much larger base.
    - id: charts-practice-s1-3
      difficulty: 1
      stem: |
        What percentage of the scooters sold in 2023 were electric?
      options: ['66.7%', '50%', '40%', '30%']
      answer: C
      explanation: |
        The company sold 75 + 50 = 125 thousand scooters, and 50 out of 125 is 40%. Dividing by petrol sales instead of total sales gives 66.7%.
    - id: charts-practice-s1-4
      difficulty: 2
      stem: |
        In 2025, petrol scooter sales fall by a third while total sales rise by 20%. By approximately what percentage do electric scooter sales rise?
      options: ['39%', '42%', '53%', '71%']
      answer: D
      explanation: |
        Total sales go from 135 to 162 thousand and petrol sales from 66 to 44 thousand. Electric sales must be 118 thousand, a rise of 49 on 69, or about 71%. Adding 20% and 33% to get 53% combines percentages that have different bases.
    - id: charts-practice-s1-5
      difficulty: 2
      stem: |
        Throughout the period, a petrol scooter sold for ₹80,000 and an electric scooter for ₹1,20,000. In which year did the two types bring in equal revenue?
      options: ['2023', '2021', '2022', '2024']
      answer: A
      explanation: |
        The prices are in the ratio 2 : 3, so the revenues are equal when the numbers sold are in the ratio 3 : 2. That happens in 2023, with 75 and 50 thousand. The bars are closest in 2024, but equal numbers do not mean equal revenue.
- id: charts-practice-s2
  passage: |
    The charts show how the Nair family used its monthly income, which was ₹50,000 in 2020 and ₹80,000 in 2024.

    ```chart
    {"type":"pie","title":"Use of income in 2020","unit":"%","labels":["Rent","Food","School","Travel","Savings"],"series":[{"name":"Share","values":[30,25,15,10,20]}]}
    ```

    ```chart
    {"type":"pie","title":"Use of income in 2024","unit":"%","labels":["Rent","Food","School","Travel","Savings"],"series":[{"name":"Share","values":[25,20,20,12,23]}]}
    ```
  questions:
    - id: charts-practice-s2-1
      difficulty: 2
      stem: |
        Under which head did the monthly amount grow by the highest percentage from 2020 to 2024?
      options: ['Savings', 'School', 'Food', 'Travel']
      answer: B
      explanation: |
        Income grew by the same factor for every head, so compare only the ratios of the shares. School's is 20/15, ahead of Travel's 12/10 and Savings' 23/20, while the shares of Rent and Food fell. Savings rose by almost as many rupees as School (₹8,400 against ₹8,500), but from a larger base.
    - id: charts-practice-s2-2
      difficulty: 2
      stem: |
        How did the monthly rent change from 2020 to 2024?
      options: ['It rose by 33.3%', 'It rose by 25%', 'It fell by 5%', 'It fell by 16.7%']
      answer: A
      explanation: |
        Rent was 30% of ₹50,000, or ₹15,000, and became 25% of ₹80,000, or ₹20,000. That is a rise of a third. Only its share of income fell, by 5 percentage points.
    - id: charts-practice-s2-3
      difficulty: 2
      stem: |
        What percentage of the increase in monthly income went into additional savings?
      options: ['28%', '3%', '23%', '84%']
      answer: A
      explanation: |
        Savings went from ₹10,000 to ₹18,400, a rise of ₹8,400. Income rose by ₹30,000, and 8,400 is 28% of that. The figure 84% is the growth of the savings themselves.
    - id: charts-practice-s2-4
      difficulty: 2
      stem: |
        In 2025, income and savings stay as in 2024, but rent rises by 20% and school costs by 10%. The family cuts Food and Travel by the same percentage to make up for this. What is that percentage, approximately?
      options: ['7.0%', '15.0%', '21.9%', '30.0%']
      answer: C
      explanation: |
        Work in shares of income: rent rises by 5 points and school costs by 2 points. Food and Travel together hold 32 points, so the cut is 7/32, or about 21.9%. The figure 7% is the cut as a share of income, not of these two heads.
    - id: charts-practice-s2-5
      difficulty: 3
      stem: |
        The family wants a future chart to show Savings at exactly 40% and Rent at exactly 20%, with the amount under none of the five heads lower than in 2024. What is the least monthly income, to the nearest rupee, that allows this?
      options: ['₹93,600', '₹1,00,000', '₹1,04,000', '₹1,02,667']
      answer: C
      explanation: |
        Each part of the new chart sets its own floor on the income. Rent of ₹20,000 at 20% needs ₹1,00,000, and savings of ₹18,400 at 40% need only ₹46,000. Food, School and Travel total ₹41,600 and must fit in the remaining 40%, which needs ₹1,04,000, the highest of the three floors. Pooling all spending into 60% gives ₹1,02,667, but ignores that Rent must take a full 20%.
- id: charts-practice-s3
  passage: |
    The chart shows the percentage by which the revenue of each of two firms, Kaveri and Lotus, grew over its revenue in the previous year.

    ```chart
    {"type":"line","title":"Growth in revenue","unit":"%","labels":["2021","2022","2023","2024"],"series":[{"name":"Kaveri","values":[25,20,10,5]},{"name":"Lotus","values":[10,10,25,20]}]}
    ```
  questions:
    - id: charts-practice-s3-1
      difficulty: 1
      stem: |
        In which of these years was Kaveri's revenue the highest?
      options: ['2021', '2022', '2023', '2024']
      answer: D
      explanation: |
        Every growth rate is positive, so the revenue rose each year and was highest in 2024. The falling line shows only that growth slowed; 2021 had the highest growth, not the highest revenue.
    - id: charts-practice-s3-2
      difficulty: 2
      stem: |
        By what percentage did Lotus's revenue in 2024 exceed its revenue in 2022?
      options: ['50%', '10%', '45%', '65%']
      answer: A
      explanation: |
        Apply the rates for 2023 and 2024: 1.25 × 1.20 = 1.50, a rise of 50%. Adding the rates gives 45%, which misses the growth on the first year's increase.
    - id: charts-practice-s3-3
      difficulty: 2
      stem: |
        Kaveri's revenue in 2022 was ₹300 crore. What was it in 2020?
      options: ['₹200 crore', '₹165 crore', '₹180 crore', '₹250 crore']
      answer: A
      explanation: |
        From 2020 to 2022 the revenue was multiplied by 1.25 × 1.20 = 1.5, so it began at 300 ÷ 1.5 = ₹200 crore. Taking 20% and then 25% off 300 gives ₹180 crore, but a rise is not undone by a fall of the same percentage.
    - id: charts-practice-s3-4
      difficulty: 2
      stem: |
        What is the ratio of the rise in Kaveri's revenue in 2021 to the rise in its revenue in 2023, both measured in rupees over the previous year?
      options: ['2 : 1', '5 : 2', '5 : 3', '25 : 33']
      answer: C
      explanation: |
        Take the revenue in 2020 as 100, so that it becomes 125, 150 and 165 in the next three years. The rises in 2021 and 2023 are 25 and 15, a ratio of 5 : 3. Comparing the rates of 25% and 10% gives 5 : 2, but they apply to different bases.
    - id: charts-practice-s3-5
      difficulty: 3
      stem: |
        The combined revenue of the two firms grew by 16% in 2023. What was the ratio of Kaveri's revenue to Lotus's revenue in 2020?
      options: ['3 : 2', '11 : 8', '121 : 100', '100 : 121']
      answer: C
      explanation: |
        Growth in 2023 is weighted by the revenues of 2022. Since 16 is 6 above Kaveri's 10 and 9 below Lotus's 25, those revenues were in the ratio 3 : 2. From 2020 to 2022 Kaveri grew by a factor of 1.5 and Lotus by 1.21, so the ratio in 2020 was (3 ÷ 1.5) : (2 ÷ 1.21) = 121 : 100. Stopping at 3 : 2 gives the ratio for 2022.
- id: charts-practice-s4
  passage: |
    A college runs a three-year course and counts its students every July. Students join only in the first year, and nobody repeats a year. By the next count, a first- or second-year student has either moved up or dropped out for good, and every third-year student has graduated.

    ```chart
    {"type":"stacked","title":"Students at the July count","unit":"students","labels":["2020","2021","2022","2023","2024"],"series":[{"name":"First year","values":[200,240,220,260,240]},{"name":"Second year","values":[170,180,204,209,230]},{"name":"Third year","values":[150,153,171,192,190]}]}
    ```
  questions:
    - id: charts-practice-s4-1
      difficulty: 1
      stem: |
        How many of the students who joined in 2021 dropped out?
      options: ['36', '48', '60', '87']
      answer: B
      explanation: |
        Follow the batch from bar to bar: 240 in 2021, 204 in 2022 and 192 in 2023. So 48 dropped out. Subtracting within the bar for 2021 gives 87, but compares different batches.
    - id: charts-practice-s4-2
      difficulty: 2
      stem: |
        How many students dropped out between the counts of 2022 and 2023?
      options: ['194', '23', '12', '11']
      answer: B
      explanation: |
        The 220 first-year students became 209 second-year students, and the 204 second-year students became 192 third-year students. The dropouts number 11 + 12 = 23. Adding the 171 who graduated gives 194, which counts everyone who left.
    - id: charts-practice-s4-3
      difficulty: 2
      stem: |
        The batch that joined in which year lost the highest percentage of its students before the second year?
      options: ['2020', '2022', '2023', '2021']
      answer: D
      explanation: |
        Compare each first-year figure with the next July's second-year figure. The losses are 20/200 (10%), 36/240 (15%), 11/220 (5%) and 30/260 (11.5%), so the batch of 2021 lost the most. The batch of 2023 was the largest, but its rate of loss was lower.
    - id: charts-practice-s4-4
      difficulty: 3
      stem: |
        How many students were included in exactly two of the five counts shown?
      options: ['440', '423', '270', '40']
      answer: B
      explanation: |
        For the batches of 2020, 2021 and 2022, these are the students who reached the second year but not the third: 9 + 12 + 19 = 40. The second-year students of 2020 appear twice if they reached the third year, which 153 did. The batch of 2023 appears twice if it reached the second year, which 230 did. The total is 423; the answer 40 misses the two batches that the ends of the chart cut off.
    - id: charts-practice-s4-5
      difficulty: 3
      stem: |
        Assume that, at each of the two stages, the fraction of students who move up in 2025 will be no lower than the lowest such fraction for that stage in the chart. What is the least number of students the college must admit in 2025 to be sure of a count of at least 700 that July?
      options: ['230', '277', '301', '289']
      answer: D
      explanation: |
        From the first year to the second, the fractions are 180/200, 204/240, 209/220 and 230/260, the lowest being 85%. From the second to the third they are 153/170, 171/180, 192/204 and 190/209, the lowest being 90%. At worst, 85% of 240 and 90% of 230 stay on, which is 204 + 207 = 411, so 289 must be admitted. Using 85% for both stages gives 301.
