- id: charts-snap-1-s1
  passage: |
    The pie chart shows how a village's 1,800 hectares of farmland are divided among five crops. The values are the central angles of the sectors.

    ```chart
    {"type":"pie","title":"Farmland by crop","unit":"degrees","labels":["Rice","Wheat","Cotton","Pulses","Maize"],"series":[{"name":"Angle","values":[120,90,60,50,40]}]}
    ```
  questions:
    - id: charts-snap-1-s1-1
      difficulty: 1
      stem: |
        How many hectares are under pulses?
      options: ['900', '300', '250', '200']
      answer: C
      explanation: |
        The 360° stand for 1,800 hectares, so each degree is 5 hectares and 50° is 250 hectares. Reading 50 as a percentage gives 900.
    - id: charts-snap-1-s1-2
      difficulty: 1
      stem: |
        By what percentage does the area under wheat exceed the area under pulses?
      options: ['180%', '80%', '44.4%', '40%']
      answer: B
      explanation: |
        Compare the angles directly: 90° is 40° more than 50°, and 40/50 is 80%. Using wheat as the base gives 44.4%.
    - id: charts-snap-1-s1-3
      difficulty: 2
      stem: |
        If a quarter of the land under rice is shifted to maize, what will be the central angle for maize?
      options: ['70°', '50°', '65°', '90°']
      answer: A
      explanation: |
        A quarter of rice's 120° is 30°, which takes maize from 40° to 70°. Raising maize by a quarter of its own area gives 50°.
    - id: charts-snap-1-s1-4
      difficulty: 2
      stem: |
        Wheat yields 4 tonnes a hectare and maize yields 6 tonnes a hectare. What is the ratio of the village's wheat output to its maize output?
      options: ['2 : 3', '9 : 4', '27 : 8', '3 : 2']
      answer: D
      explanation: |
        Output is proportional to angle × yield, so the ratio is 90 × 4 : 40 × 6 = 3 : 2. The ratio 9 : 4 compares only the areas.
