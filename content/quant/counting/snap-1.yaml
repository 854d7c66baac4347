- id: counting-snap-1-01
  difficulty: 2
  stem: |
    A grid is made of 4 rows and 5 columns of equal square cells. How many rectangles formed by its lines are not squares?
  options: ['150', '110', '130', '40']
  answer: B
  explanation: |
    Choosing two of the 5 horizontal lines and two of the 6 vertical lines gives 10 × 15 = 150 rectangles. The squares number 20 + 12 + 6 + 2 = 40, leaving 110. Removing only the 20 single cells gives 130.

- id: counting-snap-1-02
  difficulty: 1
  stem: |
    One card is drawn at random from a standard pack of 52. What is the probability that it is a spade or a face card (jack, queen or king)?
  options: ['$\frac{3}{52}$', '$\frac{25}{52}$', '$\frac{19}{52}$', '$\frac{11}{26}$']
  answer: D
  explanation: |
    There are 13 spades and 9 face cards in the other suits, making 22 of 52, or $\frac{11}{26}$. Adding 13 and 12 gives $\frac{25}{52}$, which counts the three spade face cards twice.
