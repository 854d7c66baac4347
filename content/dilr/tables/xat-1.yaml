- id: tables-xat-1-s1
  passage: |
    A pump maker in Coimbatore can buy a valve from four suppliers. It pays for every valve ordered, and exactly the stated percentage of any order is defective and is scrapped without a refund. A supplier's fee is paid once if any order is placed with it, and an order cannot exceed the supplier's capacity.

    | Supplier | Price (₹) | Defective (%) | Capacity | Fee (₹) |
    | --- | --- | --- | --- | --- |
    | P | 54 | 10 | 2,000 | 0 |
    | Q | 44 | 20 | 1,500 | 9,000 |
    | R | 48 | 4 | 1,000 | 6,000 |
    | S | 42 | 25 | 2,400 | 3,600 |
  questions:
    - id: tables-xat-1-s1-1
      difficulty: 2
      stem: |
        Leaving the fees aside, which supplier has the lowest cost per good valve?
      options: ['R', 'Q', 'S', 'P']
      answer: A
      explanation: |
        Divide the price by the fraction of valves that are good. P costs 54 ÷ 0.9 = ₹60, Q 44 ÷ 0.8 = ₹55, R 48 ÷ 0.96 = ₹50 and S 42 ÷ 0.75 = ₹56, so R is the cheapest. S has the lowest price, but a quarter of its valves are wasted.
    - id: tables-xat-1-s1-2
      difficulty: 2
      stem: |
        If the firm orders the full capacity of all four suppliers, approximately what percentage of the valves will be defective?
      options: ['14.8%', '18.2%', '19.8%', '16.5%']
      answer: D
      explanation: |
        The defective valves number 200 + 300 + 40 + 600 = 1,140 out of 6,900, or about 16.5%. The simple average of the four rates, about 14.8%, gives too little weight to S, the largest and least reliable supplier.
    - id: tables-xat-1-s1-3
      difficulty: 2
      stem: |
        What is the least total cost of getting 720 good valves from a single supplier?
      options: ['₹43,920', '₹43,200', '₹42,000', '₹36,000']
      answer: C
      explanation: |
        A good valve costs ₹60 from P, ₹55 from Q, ₹50 from R and ₹56 from S. With the fees, 720 of them cost ₹43,200, ₹48,600, ₹42,000 and ₹43,920 respectively, so the least is ₹42,000. P charges no fee, but R's saving of ₹7,200 more than covers its fee of ₹6,000.
    - id: tables-xat-1-s1-4
      difficulty: 2
      stem: |
        For how many good valves is the total cost the same whether they all come from P or all come from S?
      options: ['300', '1,000', '1,200', '900']
      answer: D
      explanation: |
        A good valve costs 54 ÷ 0.9 = ₹60 from P and 42 ÷ 0.75 = ₹56 from S. The saving of ₹4 a valve covers S's fee of ₹3,600 at 900 good valves. Using the difference of ₹12 in the listed prices gives 300, but ignores the defects.
    - id: tables-xat-1-s1-5
      difficulty: 3
      stem: |
        The firm needs 2,940 good valves and may split the order among the suppliers. What is the least total cost?
      options: ['₹1,72,800', '₹1,69,200', '₹1,76,040', '₹1,76,280']
      answer: B
      explanation: |
        Compare each supplier with P, whose good valves cost ₹60 with no fee. At full capacity R saves 960 × 10 − 6,000 = ₹3,600 and S saves 1,800 × 4 − 3,600 = ₹3,600, while Q's saving of 1,200 × 5 never covers its fee. So take 960 good valves from R, 1,800 from S and the last 180 from P, for 2,940 × 60 − 7,200 = ₹1,69,200. Filling the order in the sequence of cost per good valve (R, Q, S) pays three fees and costs ₹1,76,280.
