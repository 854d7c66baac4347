- id: charts-cat-2-s1
  passage: |
    A furniture chain has one store in each of Agra, Bhuj, Kochi, Patna, Surat and Vapi. The chart shows the stores' sales in two years, but names them only by the codes U to Z, in no particular order.

    ```chart
    {"type":"bar","title":"Sales by store","unit":"₹ lakh","labels":["U","V","W","X","Y","Z"],"series":[{"name":"2023","values":[20,40,60,30,50,80]},{"name":"2024","values":[35,50,66,45,60,72]}]}
    ```

    1. Sales rose by the same amount in Agra as in Bhuj.
    2. In 2023, Kochi's sales were twice Patna's.
    3. In 2024, Surat sold more than Vapi.
    4. In 2023, Agra sold more than Bhuj.
  questions:
    - id: charts-cat-2-s1-1
      difficulty: 3
      stem: |
        What were the combined sales of Kochi and Surat in 2024?
      options: ['₹122 lakh', '₹140 lakh', 'It cannot be determined', '₹138 lakh']
      answer: D
      explanation: |
        Equal rises make Agra and Bhuj either Y and V or X and U. In the first case the only 2 : 1 pair left for Kochi and Patna is W and X, so Surat is Z and Vapi is U. In the second, Kochi and Patna are Z and V, so Surat is W and Vapi is Y. Kochi and Surat are W and Z in some order either way, so the total is 66 + 72 = ₹138 lakh, although neither store can be identified.
    - id: charts-cat-2-s1-2
      difficulty: 2
      stem: |
        If Vapi had the highest percentage growth of the six stores, what were Agra's sales in 2024?
      options: ['₹60 lakh', '₹45 lakh', '₹50 lakh', '₹66 lakh']
      answer: A
      explanation: |
        U grew the fastest, by 75%, so it is Vapi. The only equal rises left are the ₹10 lakh of V and Y, and Agra is the one that was larger in 2023, which is Y. Its sales in 2024 were ₹60 lakh. ₹45 lakh needs Agra to be X, which would make U Bhuj.
    - id: charts-cat-2-s1-3
      difficulty: 3
      stem: |
        Which of these statements must be true?
      options:
        - 'Bhuj''s percentage growth was higher than Agra''s by over 10 points.'
        - 'Patna''s percentage growth was higher than Surat''s.'
        - 'Surat''s sales were lower in 2024 than in 2023.'
        - 'Agra sold more than Vapi in 2024.'
      answer: B
      explanation: |
        The clues allow two matchings for Agra, Bhuj, Kochi, Patna, Surat and Vapi: Y, V, W, X, Z, U and X, U, Z, V, W, Y. Patna against Surat is 50% against −10% in the first and 25% against 10% in the second, so Patna always grew faster. Surat's fall and Agra's lead over Vapi hold only in the first matching, and Bhuj's lead of over 10 points only in the second.
    - id: charts-cat-2-s1-4
      difficulty: 3
      stem: |
        If Patna sold more than Agra in 2024, by approximately what percentage did the combined sales of Bhuj and Vapi grow?
      options: ['47.5%', '41.7%', '35.7%', '26.3%']
      answer: C
      explanation: |
        The clues allow two matchings for Agra, Bhuj, Kochi, Patna, Surat and Vapi: Y, V, W, X, Z, U and X, U, Z, V, W, Y. Patna is ahead of Agra in 2024 only in the second, by 50 to 45. Bhuj and Vapi are then U and Y, whose combined sales went from 70 to 95, a rise of about 35.7%. The figure 41.7% belongs to the other matching, and 47.5% averages the two stores' rates.
    - id: charts-cat-2-s1-5
      difficulty: 3
      stem: |
        If every store's sales change in 2025 by the same percentage as in 2024, what is the least possible value of the combined sales of Agra and Patna in 2025?
      options: ['₹139.5 lakh', '₹134.5 lakh', '₹130 lakh', '₹120 lakh']
      answer: C
      explanation: |
        Agra and Bhuj are Y and V, which makes Patna X, or they are X and U, which makes Patna V. In 2025, Y reaches 60 × 1.2 = 72, X reaches 45 × 1.5 = 67.5 and V reaches 50 × 1.25 = 62.5. The two possible totals are 139.5 and 130, so the least is ₹130 lakh. Repeating the rise in rupees rather than in percentage gives ₹120 lakh.
