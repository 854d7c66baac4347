- id: work-snap-1-01
  difficulty: 1
  stem: |
    If 6 printers print 180 posters in 6 minutes, how many posters do 10 such printers print in 9 minutes?
  options: ['540', '300', '450', '270']
  answer: C
  explanation: |
    Each printer prints 5 posters a minute, so 10 of them print 450 in 9 minutes. 300 allows for the extra printers but not for the extra time.
- id: work-snap-1-02
  difficulty: 2
  stem: |
    Either 8 tailors or 12 trainees can complete an order in 25 days. How long will 6 tailors and 11 trainees take together?
  options: ['12.5 days', '20 days', '18 days', '15 days']
  answer: D
  explanation: |
    A tailor equals 1.5 trainees, so the team equals 20 trainees. The order is 300 trainee-days and takes 15 days. 12.5 days is the time for all 8 tailors with all 12 trainees.
