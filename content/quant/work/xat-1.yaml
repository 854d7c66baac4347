- id: work-xat-1-01
  difficulty: 2
  stem: |
    Every shirt in a workshop is cut (6 minutes), then stitched (10 minutes) and then packed (4 minutes). There is one worker for each stage, who handles one shirt at a time, and shirts may wait between stages. By how much will a second, equally fast stitcher, working on separate shirts, shorten the least time needed for an order of 25 shirts?
  options: ['100 minutes', '96 minutes', '125 minutes', '120 minutes']
  answer: B
  explanation: |
    With one stitcher, the first shirt takes 20 minutes and the others follow every 10, making 260. With two, cutting becomes the slowest stage, so the others follow every 6 minutes, making 164. The saving is 96 minutes. 120 minutes assumes a shirt every 5 minutes, which the cutter cannot supply.
- id: work-xat-1-02
  difficulty: 2
  stem: |
    A solid iron cuboid block 24 cm high stands on the floor of an empty rectangular tank 60 cm deep. A steady tap brings the water level to the top of the block in 7 minutes, and fills the tank in a further 27 minutes. How long would the tap take to fill the tank without the block?
  options: ['45 minutes', '34 minutes', '67.5 minutes', '41 minutes']
  answer: A
  explanation: |
    Above the block the water covers the whole cross-section, and it rises 36 cm in 27 minutes. Without the block all 60 cm would fill at that pace, in 45 minutes. 34 minutes ignores the space that the block takes up.
