- id: speed-cat-2-01
  difficulty: 2
  stem: |
    An express and a slower goods train take 12 seconds to clear each other when running in opposite directions, and 60 seconds when the express overtakes. During the overtaking, a passenger seated in the express takes 27 seconds to pass the whole goods train. How long does the express take to pass a pole?
  options: ['16.5 seconds', '11 seconds', '9 seconds', '13.5 seconds']
  answer: B
  explanation: |
    The sum of the speeds is five times their difference, so take them as 3 and 2 units a second. The lengths then total 60 units, of which the goods train is 27 and the express 33. The express passes a pole in 11 seconds. 9 seconds takes the 27 units to be the express's own length.
- id: speed-cat-2-02
  difficulty: 3
  stem: |
    A cyclist rides at 10 km/h uphill, 15 km/h on level road and 30 km/h downhill. She takes 3 hours from Almora to a village, and 2 hours 20 minutes to return by the same road. If 12 km of the road is level, how much of the outward journey is uphill?
  options: ['19 km', '24 km', '14 km', '9 km']
  answer: A
  explanation: |
    A sloping kilometre takes 6 + 2 = 8 minutes over the round trip, the same as a level one, so 320 minutes mean a road of 40 km, with 28 km on slopes. Each kilometre by which the outward climb exceeds the outward descent makes that journey 4 minutes longer than the return, so the excess is 10 km. The climb is 19 km. 9 km is the outward descent.
