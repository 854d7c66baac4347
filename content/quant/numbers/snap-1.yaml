- id: numbers-snap-1-01
  difficulty: 1
  stem: |
    A floor measuring 8.4 m by 5.4 m is to be covered exactly with identical square tiles, laid in rows without cutting. What is the least number of tiles needed?
  options: ['252', '504', '126', '60']
  answer: C
  explanation: |
    The largest tile has a side equal to the HCF of 840 cm and 540 cm, which is 60 cm. The floor takes 14 × 9 = 126 of them. Tiles of 30 cm also fit, but 504 are needed.

- id: numbers-snap-1-02
  difficulty: 1
  stem: |
    A drill instructor has 5,400 cadets. What is the least number of extra cadets needed for all of them to stand in a solid square, with as many rows as columns?
  options: ['76', '225', '71', '74']
  answer: A
  explanation: |
    Since $73^2 = 5329$ and $74^2 = 5476$, the next square needs 76 more cadets. The number 71 is how many would have to leave to form the smaller square.
