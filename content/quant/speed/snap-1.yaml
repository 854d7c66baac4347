- id: speed-snap-1-01
  difficulty: 1
  stem: |
    What is the smaller angle between the hands of a clock at 7:24?
  options: ['84°', '78°', '66°', '72°']
  answer: B
  explanation: |
    The hour hand is at 7 × 30 + 24 × 0.5 = 222° and the minute hand at 144°, so the angle is 78°. 66° leaves the hour hand exactly at 7.
- id: speed-snap-1-02
  difficulty: 2
  stem: |
    A motorcycle wheel of diameter 70 cm makes 300 turns a minute. Taking $\pi=\frac{22}{7}$, what is the motorcycle's speed?
  options: ['79.2 km/h', '66 km/h', '39.6 km/h', '11 km/h']
  answer: C
  explanation: |
    Each turn covers 2.2 m, so the motorcycle does 660 m a minute, or 39.6 km/h. 79.2 km/h takes 70 cm as the radius, and 11 is the speed in metres a second.
