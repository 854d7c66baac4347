- id: work-topic-test-01
  difficulty: 1
  stem: |
    Sameer types two-fifths of a manuscript in 8 days. Tina then joins him, and they finish the rest in 4 days. How long would Tina take to type the whole manuscript alone?
  options: ['12 days', '20 days', '5 days', '10 days']
  answer: D
  explanation: |
    Sameer types one-twentieth a day, so in the last 4 days he does one-fifth. Tina does the other two-fifths in those 4 days and needs 10 days for the whole. 5 days assumes that the pair typed the whole manuscript in 4 days.
- id: work-topic-test-02
  difficulty: 1
  stem: |
    One machine caps 120 bottles in 4 minutes, and another caps 150 bottles in 6 minutes. How long do they take together to cap 1,650 bottles?
  options: ['60 minutes', '33 minutes', '30 minutes', '55 minutes']
  answer: C
  explanation: |
    They cap 30 and 25 bottles a minute, or 55 together, so they need 30 minutes. 55 minutes is the time for the first machine alone.
- id: work-topic-test-03
  difficulty: 1
  stem: |
    A sculptor would finish a statue in 10 days at her usual pace. After 4 days an injury lowers her pace by 25%. How long does the statue take in all?
  options: ['8 days', '12 days', '11.5 days', '12.5 days']
  answer: B
  explanation: |
    Six days of normal work remain, and at three-quarters of the pace they take 8 days, making 12. 11.5 days adds 25% to the time, but a quarter less speed means a third more time.
- id: work-topic-test-04
  difficulty: 2
  stem: |
    A reservoir has 9 pipes, each an inlet or an outlet. Each inlet alone can fill it in 12 hours, and each outlet alone can empty it in 18 hours. With all 9 open, the empty reservoir fills in 3 hours. How many are inlets?
  options: ['5', '7', '6', '4']
  answer: C
  explanation: |
    In a reservoir of 36 units, an inlet adds 3 an hour and an outlet removes 2, and the net rate is 12. Nine inlets would give 27, and each change to an outlet costs 5, so there are 3 outlets and 6 inlets. 4 inlets would be enough only with no outlets.
- id: work-topic-test-05
  difficulty: 2
  stem: |
    Two pipes can fill a tank in 24 minutes and 40 minutes respectively. Both are opened on the empty tank. After how long should the slower one be shut so that the tank is just full 18 minutes from the start?
  options: ['13.2 minutes', '10 minutes', '15 minutes', '8 minutes']
  answer: B
  explanation: |
    The faster pipe runs for all 18 minutes and fills three-quarters of the tank. The slower one must supply a quarter, which takes it 10 minutes. 8 minutes is the time for which it stays shut.
- id: work-topic-test-06
  difficulty: 2
  stem: |
    Two weavers working together can make a carpet in 21 days. If one makes half of it and the other then makes the rest, it takes 50 days. How long does the faster weaver take to make a whole carpet alone?
  options: ['30 days', '15 days', '42 days', '70 days']
  answer: A
  explanation: |
    If their times are $a$ and $b$, then $a+b=100$ and $\frac{ab}{a+b}=21$, so $ab=2100$. The times are 30 and 70 days, and the faster takes 30. 15 days is her time for half the carpet.
- id: work-topic-test-07
  difficulty: 2
  stem: |
    Usha needs 18 working days for a job and Vivek needs 36. They start on the same day. Usha rests for a day after every two working days, and Vivek rests for a day after every three. On which day is the job finished?
  options: ['Day 17', 'Day 16', 'Day 12', 'Day 18']
  answer: A
  explanation: |
    Call the job 36 units, with rates of 2 and 1. In 12 days Usha works 8 and Vivek 9, doing 25 units. The next five days add 3, 3, 1, 2 and 3, so the total is 34 after day 16 and passes 36 on day 17. Day 12 ignores the rest days.
- id: work-topic-test-08
  difficulty: 2
  stem: |
    Two pipes can normally fill a cistern in 20 minutes and 30 minutes. They are opened together, but silt limits them to two-thirds and one-half of their normal flows respectively. After some time both are cleared, and the cistern is full 16 minutes after the start. For how long were they silted?
  options: ['8 minutes', '4 minutes', '10 minutes', '6 minutes']
  answer: C
  explanation: |
    In a cistern of 60 units, the normal flow is 3 + 2 = 5 a minute and the silted flow is 2 + 1 = 3. Sixteen normal minutes would give 80, and each silted minute loses 2, so 10 minutes were silted. 4 minutes is only the delay beyond the usual 12.
- id: work-topic-test-09
  difficulty: 3
  stem: |
    Ajay, Babu and Chand can each unload a small lorry in 12, 10 and 15 hours respectively. A large lorry holds 50% more. Ajay starts on a small lorry and Babu on a large one at the same moment. Chand helps Ajay at first and then moves to help Babu, so that both lorries are emptied together. For how long does Chand help Ajay?
  options: ['4 hours', '5 hours', '7.5 hours', '2.5 hours']
  answer: D
  explanation: |
    Call the loads 60 and 90 units, with rates of 5, 6 and 4 an hour. All three work throughout, so the 150 units take 10 hours however Chand divides his time. Ajay unloads 50, leaving 10 for Chand, which is 2.5 hours of work. 7.5 hours is the time that Chand spends with Babu.
- id: work-topic-test-10
  difficulty: 3
  stem: |
    Kamal and Leela do a job together. If Kamal worked twice as fast and Leela at one-third of her speed, they would take 25% less time. If instead Kamal worked at half his speed and Leela twice as fast, they would take one day less than they actually do. How long would Leela take alone at her actual speed?
  options: ['11 days', '22 days', '33 days', '27.5 days']
  answer: D
  explanation: |
    Taking 25% less time means $\frac43$ of the rate, so $2k+\frac{l}{3}=\frac43(k+l)$ and $k:l=3:2$. The second change raises the joint rate from 5 to 5.5, cutting the time by one-eleventh, so they actually take 11 days. The job is 55 units, and Leela needs 27.5 days. 22 days assumes that the two are equally fast.
