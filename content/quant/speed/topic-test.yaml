- id: speed-topic-test-01
  difficulty: 1
  stem: |
    A bus runs at 60 km/h while moving, but averages 48 km/h once its halts are included. For how many minutes in an hour is it halted, on average?
  options: ['15', '10', '20', '12']
  answer: D
  explanation: |
    In an hour it covers 48 km, which needs 48 minutes of running, so it is halted for 12. 15 divides the lost 12 km by the average speed instead of the running speed.
- id: speed-topic-test-02
  difficulty: 1
  stem: |
    Two trains, 180 m and 220 m long, approach each other on parallel tracks at 54 km/h and 90 km/h. How long do they take to clear each other from the moment their engines are level?
  options: ['10 seconds', '5.5 seconds', '16 seconds', '40 seconds']
  answer: A
  explanation: |
    Their relative speed is 144 km/h, or 40 m/s, and they must cover both lengths, 400 m. That takes 10 seconds. 40 seconds subtracts the speeds, as for trains going the same way.
- id: speed-topic-test-03
  difficulty: 1
  stem: |
    Walking to the market and cycling back takes Joseph 70 minutes. Cycling both ways takes 30 minutes. How long does walking both ways take?
  options: ['100 minutes', '140 minutes', '110 minutes', '80 minutes']
  answer: C
  explanation: |
    One way by cycle takes 15 minutes, so one way on foot takes 55 and both ways take 110. 80 minutes subtracts the whole 30 minutes from 70 before doubling.
- id: speed-topic-test-04
  difficulty: 2
  stem: |
    One train leaves Pune at 6 am and reaches Solapur at 11 am. Another leaves Solapur at 7 am and reaches Pune at 2:30 pm. If both run at constant speeds on the same route, when do they meet?
  options: ['9:00 am', '9:40 am', '9:24 am', '10:00 am']
  answer: C
  explanation: |
    Call the route 15 units, so that the speeds are 3 and 2 units an hour. At 7 am the trains are 12 units apart, which takes 2.4 hours to close, so they meet at 9:24 am. 10:00 am ignores the first train's hour of running before 7 am.
- id: speed-topic-test-05
  difficulty: 2
  stem: |
    A boat takes 5 hours to go 20 km upstream and 36 km downstream. It also takes 5 hours to go 30 km upstream and 24 km downstream. What is its speed in still water?
  options: ['11 km/h', '10 km/h', '11.2 km/h', '12 km/h']
  answer: A
  explanation: |
    Comparing the trips, 10 km upstream take as long as 12 km downstream. The first trip thus equals 60 km downstream, so the speeds are 12 km/h down and 10 km/h up, and the still-water speed is 11 km/h. 11.2 km/h is merely the average speed of the first trip.
- id: speed-topic-test-06
  difficulty: 2
  stem: |
    A flight of 1,800 km leaves 30 minutes late, and arrives on time by flying 180 km/h faster than usual. What is its usual speed?
  options: ['600 km/h', '720 km/h', '540 km/h', '900 km/h']
  answer: B
  explanation: |
    From $\frac{1800}{v}-\frac{1800}{v+180}=\frac12$ we get $v(v+180)=720\times 900$, so the usual speed is 720 km/h. As a check, the times are 2.5 hours and 2 hours. 900 km/h is the increased speed.
- id: speed-topic-test-07
  difficulty: 2
  stem: |
    A driver leaves home each day so as to reach the station just as Mrs Rao's train arrives, and drives her straight home. One day she arrives 45 minutes early and walks towards home until the car meets her. They get home 10 minutes earlier than usual. What is the ratio of the car's speed to her walking speed?
  options: ['9 : 2', '9 : 1', '7 : 2', '8 : 1']
  answer: D
  explanation: |
    The car saves 5 minutes each way, so it meets her 5 minutes before the usual arrival time. She has walked for 40 minutes over a stretch that the car covers in 5, so the ratio is 8 : 1. 9 : 1 has her walking for all 45 minutes.
- id: speed-topic-test-08
  difficulty: 2
  stem: |
    Two blasts are set off at a quarry 11 minutes apart. A driver heading straight towards the quarry at a steady speed hears them 10 minutes 30 seconds apart. If sound travels at 336 m/s, what is her speed?
  options: ['32 m/s', '16 m/s', '15.3 m/s', '14 m/s']
  answer: B
  explanation: |
    In 630 seconds she covers the distance that sound would have needed 30 more seconds to travel. Her speed is 336 × 30 ÷ 630 = 16 m/s. 15.3 m/s divides by the 660 seconds between the blasts rather than the time for which she drove.
- id: speed-topic-test-09
  difficulty: 3
  stem: |
    In a 1,000 m race, if Kunal gives Lokesh a start of 100 m, Kunal wins by 25 seconds. If he gives Lokesh a start of 60 seconds instead, Kunal loses by 50 m. Both run at constant speeds. How long does Kunal take to run 1,000 m?
  options: ['200 seconds', '190 seconds', '250 seconds', '225 seconds']
  answer: A
  explanation: |
    Let their times for 1,000 m be $k$ and $l$. The first race gives $0.9l=k+25$, and the second gives $l-60=0.95k$. Substituting, $0.855k+54=k+25$, so $k=200$. 250 seconds is Lokesh's time.
- id: speed-topic-test-10
  difficulty: 3
  stem: |
    A lorry leaves a depot at 8 am at 40 km/h, and a bus follows at 9 am at 60 km/h. A car leaves the depot along the same road at 10 am at a steady speed. It overtakes the bus exactly one hour after overtaking the lorry. How far from the depot does it overtake the bus?
  options: ['300 km', '240 km', '120 km', '160 km']
  answer: B
  explanation: |
    At 10 am the lorry is 80 km ahead and the bus 60 km ahead. So $\frac{60}{v-60}-\frac{80}{v-40}=1$, which simplifies to $v^2=80v$, and the car runs at 80 km/h. It catches the bus after 3 hours, 240 km from the depot. 160 km is where it passes the lorry.
