- id: charts-topic-test-s1
  passage: |
    The chart shows the water that flowed into a reservoir and the water released from it in each month, in million cubic metres (MCM). The reservoir held 100 MCM at the start of June. Within a month, both flows are steady. No water is gained or lost in any other way unless a question says so.

    ```chart
    {"type":"line","title":"Reservoir flows","unit":"MCM","labels":["Jun","Jul","Aug","Sep","Oct","Nov"],"series":[{"name":"Inflow","values":[40,90,110,70,30,20]},{"name":"Release","values":[50,45,60,65,55,60]}]}
    ```
  questions:
    - id: charts-topic-test-s1-1
      difficulty: 1
      stem: |
        How much water did the reservoir hold at the end of November?
      options: ['125 MCM', '75 MCM', '60 MCM', '25 MCM']
      answer: A
      explanation: |
        The inflows total 360 and the releases 335, a net gain of 25. Adding the opening stock of 100 gives 125 MCM. The figure 25 MCM leaves out the opening stock.
    - id: charts-topic-test-s1-2
      difficulty: 2
      stem: |
        At the end of which month did the reservoir hold the most water?
      options: ['August', 'July', 'September', 'October']
      answer: C
      explanation: |
        The stock rises for as long as the inflow is above the release. The month-end stocks are 90, 135, 185, 190, 165 and 125, so the peak is at the end of September. The inflow peaks in August, but the reservoir still gains 5 MCM in September.
    - id: charts-topic-test-s1-3
      difficulty: 2
      stem: |
        In how many months did the stock change by more than 20% of what it was at the start of that month?
      options: ['2', '3', '4', '5']
      answer: B
      explanation: |
        The changes are −10 on 100, +45 on 90, +50 on 135, +5 on 185, −25 on 190 and −40 on 165. Those of July (50%), August (37%) and November (24%) exceed 20%, which makes 3. Measuring every change against the original 100 wrongly adds October.
    - id: charts-topic-test-s1-4
      difficulty: 2
      stem: |
        Suppose the reservoir could hold only 160 MCM, and any excess spilled away in addition to the releases shown. How much would it have held at the end of November?
      options: ['125 MCM', '120 MCM', '100 MCM', '95 MCM']
      answer: D
      explanation: |
        The stock reaches 160 in August and stays there through September, spilling 25 and then 5. October and November take away 25 and 40, which leaves 95 MCM. Allowing for August's spill but not September's gives 100 MCM.
    - id: charts-topic-test-s1-5
      difficulty: 3
      stem: |
        A town wants to draw the same additional amount in each of the six months. What is the most it can draw per month if the stock at the end of every month must be at least 80 MCM?
      options: ['45 MCM', '17 MCM', '10 MCM', '7.5 MCM']
      answer: D
      explanation: |
        Without the town, the month-end stocks are above 80 by 10, 55, 105, 110, 85 and 45. The town's draw accumulates, so divide these by 1, 2, 3, 4, 5 and 6 and take the least, which is 45 ÷ 6 = 7.5 MCM. June has the lowest stock and allows 10 MCM, but November is the month that sets the limit.
- id: charts-topic-test-s2
  passage: |
    A business school had 24,000 applicants from four streams, as the pie chart shows (Engg is engineering). The bar chart shows the percentage of each stream's applicants who were shortlisted, and the percentage of those shortlisted who were then admitted.

    ```chart
    {"type":"pie","title":"Applicants by stream","unit":"%","labels":["Engg","Commerce","Arts","Science"],"series":[{"name":"Share","values":[40,25,15,20]}]}
    ```

    ```chart
    {"type":"bar","title":"Success at each stage","unit":"%","labels":["Engg","Commerce","Arts","Science"],"series":[{"name":"Shortlisted","values":[10,15,20,12.5]},{"name":"Admitted","values":[25,40,35,45]}]}
    ```
  questions:
    - id: charts-topic-test-s2-1
      difficulty: 1
      stem: |
        How many Commerce applicants were admitted?
      options: ['540', '900', '360', '2,400']
      answer: C
      explanation: |
        Commerce had 25% of 24,000, or 6,000 applicants. Of these 15%, or 900, were shortlisted, and 40% of the 900, or 360, were admitted. Applying 40% directly to the applicants gives 2,400.
    - id: charts-topic-test-s2-2
      difficulty: 2
      stem: |
        What percentage of all the applicants were shortlisted?
      options: ['12.5%', '13.25%', '14.375%', '15.25%']
      answer: B
      explanation: |
        Weight each rate by the stream's share: 0.40 × 10 + 0.25 × 15 + 0.15 × 20 + 0.20 × 12.5 = 13.25%. The simple average, 14.375%, ignores that the largest stream has the lowest rate.
    - id: charts-topic-test-s2-3
      difficulty: 2
      stem: |
        Which stream had the highest percentage of its applicants admitted?
      options: ['Commerce', 'Arts', 'Engg', 'Science']
      answer: B
      explanation: |
        Multiply the rates of the two stages: Engg 2.5%, Commerce 6%, Arts 7% and Science 5.625%. Arts is the highest. Science has the tallest bar, but that covers only the second stage.
    - id: charts-topic-test-s2-4
      difficulty: 2
      stem: |
        Among those who were shortlisted but not admitted, what is the ratio of Engg applicants to Science applicants?
      options: ['24 : 11', '8 : 5', '15 : 11', '8 : 9']
      answer: A
      explanation: |
        Engg had 960 shortlisted, of whom 75%, or 720, were not admitted. Science had 600, of whom 55%, or 330, were not admitted. The ratio is 24 : 11. Comparing only 75% with 55% gives 15 : 11 and ignores the sizes of the shortlists.
    - id: charts-topic-test-s2-5
      difficulty: 3
      stem: |
        The school adds seats and fills them all from the shortlisted Engg applicants who were not admitted. What is the least number of seats it must add for Engg to make up at least 30% of those admitted?
      options: ['138', '48', '97', '378']
      answer: A
      explanation: |
        The admissions are Engg 240, Commerce 360, Arts 252 and Science 270. The 882 from other streams must be at most 70% of the class, so the class needs 1,260 students, of whom 378 are from Engg. That takes 138 more seats. Taking 30% of the present 1,122 gives 97, but the class grows with every seat added.
