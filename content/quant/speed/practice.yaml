- id: speed-practice-01
  difficulty: 1
  stem: |
    A train 240 m long passes a signal post in 12 seconds. At the same speed, how long does it take to pass completely through a tunnel 360 m long?
  options: ['36 seconds', '18 seconds', '24 seconds', '30 seconds']
  answer: D
  explanation: |
    The train runs at 20 m/s and must cover the tunnel plus its own length, 600 m, which takes 30 seconds. 18 seconds brings only the engine to the far end.
- id: speed-practice-02
  difficulty: 1
  stem: |
    A bus goes from Kochi to Munnar at 36 km/h and returns by the same road at 45 km/h. What is its average speed for the round trip?
  options: ['40.5 km/h', '39 km/h', '40 km/h', '41 km/h']
  answer: C
  explanation: |
    Take the distance as 180 km each way. The trips take 5 and 4 hours, so the average is 360 ÷ 9 = 40 km/h. 40.5 km/h averages the two speeds, although more time is spent at the lower one.
- id: speed-practice-03
  difficulty: 1
  stem: |
    A launch covers 36 km downstream in 2 hours and returns in 3 hours. What is the speed of the current?
  options: ['1.5 km/h', '3 km/h', '15 km/h', '6 km/h']
  answer: B
  explanation: |
    The speeds are 18 km/h and 12 km/h. The current is added one way and subtracted the other, so it is half their difference, 3 km/h. 6 km/h is the whole difference.
- id: speed-practice-04
  difficulty: 1
  stem: |
    Cycling at four-fifths of her usual speed, Neha takes 12 minutes longer than usual to reach college. What is her usual time?
  options: ['36 minutes', '48 minutes', '15 minutes', '60 minutes']
  answer: B
  explanation: |
    Four-fifths of the speed means five-fourths of the time. The extra quarter is 12 minutes, so the usual time is 48 minutes. 60 minutes is the time at the lower speed.
- id: speed-practice-05
  difficulty: 1
  stem: |
    A constable sees a pickpocket 300 m ahead, and both start running at once, at 12 km/h and 10 km/h respectively. How far does the pickpocket run before he is caught?
  options: ['250 m', '1,200 m', '1,500 m', '1,800 m']
  answer: C
  explanation: |
    For every 5 m that the pickpocket runs, the constable runs 6 m and gains 1 m. To gain 300 m takes 1,500 m of the pickpocket's running. 1,800 m is the constable's distance.
- id: speed-practice-06
  difficulty: 2
  stem: |
    Leaving home at the same time each day, Vikram is 10 minutes late for work if he cycles at 12 km/h, and 2 minutes early if he cycles at 15 km/h. At what speed will he be exactly on time?
  options: ['14.4 km/h', '13.5 km/h', '14.5 km/h', '14 km/h']
  answer: A
  explanation: |
    A kilometre takes 5 minutes at the lower speed and 4 at the higher, so a gap of 12 minutes means 12 km. He has 60 − 10 = 50 minutes, which calls for 14.4 km/h. 14.5 km/h divides the gap in speeds in the ratio 10 : 2, but time is not linear in speed.
- id: speed-practice-07
  difficulty: 2
  stem: |
    In a 1,000 m race, Asif beats Bala by 100 m. In an 800 m race, Bala beats Cyrus by 40 m. All run at constant speeds. By how much does Asif beat Cyrus in a 1,000 m race?
  options: ['150 m', '145 m', '140 m', '155 m']
  answer: B
  explanation: |
    Cyrus covers 95% of what Bala does. When Asif finishes, Bala has run 900 m and Cyrus 855 m, so the margin is 145 m. 150 m adds Bala's lead over a full 1,000 m, though he has run only 900 m.
- id: speed-practice-08
  difficulty: 2
  stem: |
    Two hikers set out at the same time from opposite ends of a trail, each at a steady speed. After passing each other, they take 50 minutes and 72 minutes to reach the far ends. How long does the faster one take for the whole trail?
  options: ['132 minutes', '111 minutes', '110 minutes', '122 minutes']
  answer: C
  explanation: |
    Let them meet after $t$ minutes. Each stretch gives the ratio of their speeds, so $\frac{t}{50}=\frac{72}{t}$ and $t=60$. The faster hiker takes 60 + 50 = 110 minutes. 111 minutes uses the arithmetic mean of the two times instead of the geometric mean.
- id: speed-practice-09
  difficulty: 2
  stem: |
    Two runners start together from one point of a circular track and keep running in opposite directions at 15 km/h and 9 km/h. At how many different points of the track do they meet?
  options: ['24', '8', '2', '6']
  answer: B
  explanation: |
    Their speeds are in the ratio 5 : 3, so between meetings the faster covers five-eighths of a lap. The meeting point therefore visits all 8 points that divide the track into eighths. 24 adds the speeds without reducing the ratio, and 2 is the answer for running in the same direction.
- id: speed-practice-10
  difficulty: 2
  stem: |
    A goods train overtakes two people walking beside the track in its direction at 3 km/h and 6 km/h. It passes them completely in 18 seconds and 20 seconds respectively. How long is the train?
  options: ['165 m', '135 m', '150 m', '180 m']
  answer: C
  explanation: |
    The train's length is the same in both cases, so $18(v-3)=20(v-6)$ and $v=33$ km/h. At a relative speed of 30 km/h, 18 seconds cover 150 m. 165 m uses the train's own speed instead of the relative speed.
- id: speed-practice-11
  difficulty: 2
  stem: |
    Walking up a rising escalator at one step a second, Ira reaches the top after taking 36 steps. At two steps a second, she takes 48 steps. How many steps would she climb if the escalator were stopped?
  options: ['96', '60', '84', '72']
  answer: D
  explanation: |
    The two climbs last 36 and 24 seconds. If the escalator supplies $e$ steps a second, $36+36e=48+24e$, so $e=1$ and there are 72 steps. Adding her two counts to get 84 ignores what the escalator contributes.
- id: speed-practice-12
  difficulty: 2
  stem: |
    The hands of a clock are at right angles twice between 4 o'clock and 5 o'clock. How much time passes between these two moments?
  options: ['$32\frac{8}{11}$ minutes', '$38\frac{2}{11}$ minutes', '$16\frac{4}{11}$ minutes', '30 minutes']
  answer: A
  explanation: |
    The minute hand must go from 90° behind the hour hand to 90° ahead of it. It gains 5.5° a minute, so 180° takes $32\frac{8}{11}$ minutes. 30 minutes assumes that the hour hand stays still.
- id: speed-practice-13
  difficulty: 2
  stem: |
    A boatman rowing upstream drops a bottle as he passes a ghat. He notices 20 minutes later, turns at once and, rowing with the same effort, reaches the floating bottle 2 km below the ghat. What is the speed of the river?
  options: ['4 km/h', '3 km/h', '6 km/h', '2 km/h']
  answer: B
  explanation: |
    Relative to the water, the bottle is still and he rows at the same speed both ways, so he takes 20 minutes to return. The bottle drifts 2 km in 40 minutes, which is 3 km/h. 6 km/h counts only the first 20 minutes.
- id: speed-practice-14
  difficulty: 2
  stem: |
    Buses leave both ends of a route at equal intervals and run at one constant speed. A cyclist riding steadily along the route is overtaken by a bus every 15 minutes and meets an oncoming bus every 10 minutes. At what interval do the buses leave each end?
  options: ['5 minutes', '6 minutes', '12.5 minutes', '12 minutes']
  answer: D
  explanation: |
    Let the gap between buses be 30 units. The relative speeds are 2 and 3 units a minute, so a bus does 2.5 and covers the gap in 12 minutes. 12.5 minutes averages the times, whereas it is the relative speeds that must be averaged.
- id: speed-practice-15
  difficulty: 2
  stem: |
    A lorry develops a fault 60 km into a trip, goes on at three-quarters of its speed, and arrives 40 minutes late. Had the fault come 45 km further on, it would have been 25 minutes late. How long is the trip?
  options: ['225 km', '120 km', '180 km', '165 km']
  answer: C
  explanation: |
    The delay is proportional to the distance driven with the fault. As 45 km account for 15 minutes, 40 minutes correspond to 120 km, and the trip is 180 km. 120 km leaves out the distance before the fault.
- id: speed-practice-16
  difficulty: 3
  stem: |
    Two swimmers start together from opposite ends of a pool and swim up and down at steady speeds without pausing. One takes 28 seconds for a length and the other 35 seconds. In the first 14 minutes, how many times are they level with each other, whether crossing, overtaking or touching a wall together?
  options: ['27', '24', '33', '30']
  answer: A
  explanation: |
    In 840 seconds they swim 30 and 24 lengths. They meet head-on whenever their combined lengths are odd, from 1 to 53, which is 27 times. They are level going the same way when the difference in their lengths is odd, at 140, 420 and 700 seconds. These three moments are already in the first list, since both are then at a wall, so the answer is 27. 30 counts them twice.
- id: speed-practice-17
  difficulty: 3
  premium: true
  stem: |
    Three friends must travel 40 km. They have one scooter, which carries two people at 25 km/h, and each can walk at 5 km/h. Two set off on the scooter as the third starts walking. The passenger is dropped on the way and walks on, while the rider turns back, picks up the third friend and rides to the destination. All three arrive together. How long does the journey take?
  options: ['288 minutes', '224 minutes', '160 minutes', '192 minutes']
  answer: D
  explanation: |
    Since they arrive together, the two passengers walk the same distance $x$. While the third friend walks $x$, the scooter goes $40-x$ out and $40-2x$ back, so $80-3x=5x$ and $x=10$. Each walks 10 km in 120 minutes and rides 30 km in 72 minutes, making 192. 288 minutes has each passenger walking half the way.
- id: speed-practice-18
  difficulty: 3
  stem: |
    Two vans start at the same time from towns P and Q, at 40 km/h and 50 km/h respectively, and shuttle between the towns without stopping. The places of their second and third meetings are 60 km apart. How far apart are the towns?
  options: ['180 km', '108 km', '270 km', '135 km']
  answer: D
  explanation: |
    Call the distance 9 parts. By the first three meetings the vans have together covered it 1, 3 and 5 times, so the slower has gone 4, 12 and 20 parts; no overtaking happens this early. These places are 4, 6 and 2 parts from P, so 4 parts are 60 km and the towns are 135 km apart. 270 km uses the gap between the first and second meetings.
- id: speed-practice-19
  difficulty: 3
  premium: true
  stem: |
    Tej and Uday start together from a point on a 400 m circular track and run in opposite directions at 5 m/s and 3 m/s respectively. Each time they meet, Uday instantly reverses direction, while Tej never does. How long after the start do they first meet at the starting point?
  options: ['800 seconds', '400 seconds', '1,000 seconds', '2,000 seconds']
  answer: A
  explanation: |
    The gaps between meetings alternate between 400 ÷ 8 = 50 seconds and 400 ÷ 2 = 200 seconds. They meet at 50, 250, 300, 500, 550, 750, 800, … seconds. Tej is at the start every 80 seconds, and the first multiple of 80 in this list is 800. 400 seconds would be right if Uday never turned, and 2,000 seconds looks only at the ends of complete 250-second cycles.
- id: speed-practice-20
  difficulty: 3
  stem: |
    A procession 900 m long moves at a steady pace. A marshal cycles at a steady speed from its rear to its front and straight back to the rear. In this time the procession advances 675 m. How far does the marshal cycle?
  options: ['2,025 m', '2,475 m', '1,800 m', '1,350 m']
  answer: A
  explanation: |
    Let the marshal be $r$ times as fast as the procession, which then advances $\frac{900}{r-1}+\frac{900}{r+1}=675$ metres. This gives $3r^2-8r-3=0$, so $r=3$ and he cycles 3 × 675 = 2,025 m. 1,800 m is his distance relative to the procession, not along the road.
