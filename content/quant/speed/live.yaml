- id: speed-live-01
  difficulty: 2
  stem: |
    A courier covers the first third of a route at 20 km/h. He rides for half of the remaining time at 30 km/h and for the other half at 50 km/h. What is his average speed over the route?
  options: ['33.3 km/h', '30 km/h', '29 km/h', '32 km/h']
  answer: B
  explanation: |
    Equal times at 30 and 50 km/h average 40 km/h. On a 60 km route, the first 20 km take an hour and the other 40 km another hour, so the average is 30 km/h. 33.3 km/h is the plain average of the three speeds.
- id: speed-live-02
  difficulty: 3
  stem: |
    Ravi and Sana start 4.5 km apart and walk towards each other at 4 km/h and 5 km/h respectively. Ravi's dog starts with him and runs back and forth between them at 12 km/h until they meet. What is the total length of the dog's runs towards Sana, leaving out its runs back towards Ravi?
  options: ['6 km', '3 km', '4 km', '2 km']
  answer: C
  explanation: |
    They meet after half an hour, so the dog runs 6 km in all. It ends with Ravi, 2 km from its start, so its forward runs exceed its backward runs by 2 km. It runs 4 km forward and 2 km back. 3 km assumes that the two directions are equal.
- id: speed-live-03
  difficulty: 2
  stem: |
    Two buses leave opposite ends of a route at the same time, and drive towards each other at 48 km/h and 60 km/h. They meet 18 km from the midpoint of the route. How long is the route?
  options: ['288 km', '162 km', '216 km', '324 km']
  answer: D
  explanation: |
    The faster bus covers 18 km more than half and the slower 18 km less, a gap of 36 km. At 12 km/h this takes 3 hours, so the route is 3 × 108 = 324 km. 162 km takes the gap as only 18 km.
- id: speed-live-04
  difficulty: 1
  stem: |
    At a constant speed, a train completely crosses a 300 m bridge in 25 seconds and a 540 m bridge in 37 seconds. How long is the train?
  options: ['180 m', '240 m', '500 m', '200 m']
  answer: D
  explanation: |
    The extra 240 m take 12 seconds, so the speed is 20 m/s. In 25 seconds the train covers 500 m, of which 200 m is its own length. 500 m includes the bridge.
- id: speed-live-05
  difficulty: 2
  stem: |
    Two athletes start together in a 10 km race on a 400 m track, and run at constant speeds in the ratio 7 : 5. How many times does the faster one lap the slower before finishing?
  options: ['10', '8', '7', '12']
  answer: C
  explanation: |
    The faster runs 25 laps and gains two-sevenths of a lap in each. The total gain is $7\frac17$ laps, so she laps the other 7 times. 10 takes the gain as two-fifths of her laps, which measures it against the slower runner's distance.
- id: speed-live-06
  difficulty: 1
  stem: |
    A pilgrim cycles 63 km at 18 km/h, resting for 6 minutes after every 9 km on the way. How long does he take to arrive?
  options: ['240 minutes', '246 minutes', '210 minutes', '252 minutes']
  answer: B
  explanation: |
    The riding takes 210 minutes. There are seven stretches of 9 km and so six rests, adding 36 minutes, for a total of 246. 252 minutes counts a rest after he has arrived.
- id: speed-live-07
  difficulty: 2
  stem: |
    Walking at her normal pace on an airport's moving walkway, Mala covers its length in 40 seconds going with it, and in 120 seconds going against it. How long does she take going with it if she stands still for the first half of its length and walks the rest?
  options: ['80 seconds', '50 seconds', '60 seconds', '90 seconds']
  answer: A
  explanation: |
    Call the length 120 units. Her speeds are 3 and 1, so she walks at 2 and the walkway moves at 1. The first half takes 60 seconds and the second 20, making 80. 60 seconds would be right if she stood for half of the time.
- id: speed-live-08
  difficulty: 2
  stem: |
    In a fog, a cyclist riding at 12 km/h can see 150 m ahead and 150 m behind. An autorickshaw comes into view behind her, overtakes her, and vanishes ahead 45 seconds after it first appeared. Ignoring the lengths of the vehicles, what is its speed?
  options: ['36 km/h', '48 km/h', '24 km/h', '30 km/h']
  answer: A
  explanation: |
    The autorickshaw gains 300 m in 45 seconds, a relative speed of 24 km/h. Adding the cyclist's 12 km/h gives 36 km/h. 24 km/h is only the relative speed.
