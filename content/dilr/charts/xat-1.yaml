- id: charts-xat-1-s1
  passage: |
    An online pickle shop opened on a Monday. Each order is received, then packed, then delivered, and orders pass through every stage in the sequence in which they were received. The chart shows the **cumulative** number of orders that had passed each stage by the end of each day.

    ```chart
    {"type":"bar","title":"Cumulative orders","unit":"orders","labels":["Mon","Tue","Wed","Thu","Fri","Sat"],"series":[{"name":"Received","values":[30,70,100,150,180,200]},{"name":"Packed","values":[20,45,90,120,165,195]},{"name":"Delivered","values":[5,25,55,100,130,170]}]}
    ```
  questions:
    - id: charts-xat-1-s1-1
      difficulty: 2
      stem: |
        At the end of which day were the most orders waiting to be packed?
      options: ['Wednesday', 'Friday', 'Tuesday', 'Thursday']
      answer: D
      explanation: |
        The orders waiting are those received less those packed: 10, 25, 10, 30, 15 and 5. The most is on Thursday. Wednesday and Friday have the most orders packed but not delivered, which is a different queue.
    - id: charts-xat-1-s1-2
      difficulty: 3
      stem: |
        Of the orders delivered by the end of Saturday, how many were delivered exactly two days after the day on which they were received?
      options: ['20', '35', '40', '125']
      answer: C
      explanation: |
        Number the orders in sequence. Monday's are 1 to 30, of which 26 to 30 were delivered on Wednesday; Tuesday's are 31 to 70, of which 56 to 70 were delivered on Thursday. Wednesday's were all delivered on Thursday, and of Thursday's, 131 to 150 were delivered on Saturday. The total is 5 + 15 + 20 = 40. The figure 125 counts the orders delivered one day after receipt.
    - id: charts-xat-1-s1-3
      difficulty: 2
      stem: |
        How many orders were packed on the day on which they were received?
      options: ['105', '85', '90', '195']
      answer: A
      explanation: |
        Each day's packing first clears the earlier orders, so subtract the previous day's cumulative receipts from the day's cumulative packing. That gives 20, 15, 20, 20, 15 and 15, a total of 105. The other 90 of the 195 packed orders waited overnight.
    - id: charts-xat-1-s1-4
      difficulty: 2
      stem: |
        The shop gives a customer a credit of ₹10 for every night that an order has been received but not yet delivered. What is the total credit for the five nights from Monday night to Friday night?
      options: ['₹2,450', '₹2,150', '₹1,250', '₹900']
      answer: B
      explanation: |
        There is no need to track single orders: add up the undelivered orders on each night. These are 25, 45, 45, 50 and 50, a total of 215, so the credit is ₹2,150. Including the 30 orders pending on Saturday night gives ₹2,450.
