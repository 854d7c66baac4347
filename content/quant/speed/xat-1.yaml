- id: speed-xat-1-01
  difficulty: 2
  stem: |
    Two traffic signals stand 600 m and 1,500 m beyond a toll gate. Both are red for the first 30 seconds of every minute and green for the other 30. A car passes the gate just as they turn red, and keeps a constant speed of at most 70 km/h. What is the highest speed at which it can pass both on green? (It may pass at the instant a signal turns green.)
  options: ['60 km/h', '70 km/h', '45 km/h', '54 km/h']
  answer: A
  explanation: |
    At 70 km/h the car reaches the second signal after about 77 seconds, during the red spell from 60 to 90 seconds. It must therefore take at least 90 seconds over 1,500 m, which is 60 km/h, and at that speed it passes the first signal on green at 36 seconds. 70 km/h clears only the first signal.
- id: speed-xat-1-02
  difficulty: 2
  stem: |
    Two clocks are set right at 8 am. One gains 3 minutes and the other loses 2 minutes in every true hour. What does the slow clock show when the fast one shows 6:30 pm that day?
  options: ['6:10 pm', '6:00 pm', '5:40 pm', '5:37 pm']
  answer: C
  explanation: |
    The fast clock has advanced 630 minutes at 63 an hour, so 10 true hours have passed. The slow clock has lost 20 minutes and shows 5:40 pm. 6:00 pm is the true time, and about 5:37 pm comes from treating the fast clock's 10.5 hours as true.
- id: speed-xat-1-03
  difficulty: 3
  stem: |
    At a constant speed of $v$ km/h, an electric car uses $\frac{v}{400}$ units of charge per km. It starts a 300 km trip with a full battery of 30 units. It can stop anywhere, as often as needed, to recharge at 25 units an hour, and may arrive with an empty battery. If it is driven at one constant speed, what is the least time for the trip, including charging?
  options: ['297 minutes', '360 minutes', '450 minutes', '288 minutes']
  answer: D
  explanation: |
    The trip uses $0.75v$ units, so above 40 km/h it takes $\frac{300}{v}+\frac{0.75v-30}{25}=\frac{300}{v}+0.03v-1.2$ hours. The first two terms have a fixed product, so their sum is least when they are equal, at $v=100$. The time is 4.8 hours, or 288 minutes. Crawling at 40 km/h to avoid charging takes 450 minutes, and 360 minutes forgets the charge that the car starts with.
