- id: progressions-xat-1-01
  difficulty: 2
  stem: |
    One firm offers ₹6,00,000 for the first year, with the yearly pay rising by ₹60,000 every year. Another offers ₹2,80,000 for the first half-year, with the half-yearly pay rising by ₹20,000 every half-year. How do their total payments over 10 years compare?
  options: ['The first pays ₹13,00,000 more', 'The second pays ₹1,60,000 more', 'The first pays ₹2,00,000 more', 'The second pays ₹7,00,000 more']
  answer: D
  explanation: |
    The first pays 10 × 6 + 45 × 0.6 = ₹87 lakh. The second pays 20 × 2.8 + 190 × 0.2 = ₹94 lakh, which is ₹7,00,000 more. Its raises look like ₹40,000 a year, which would favour the first firm, but each half-year is ₹40,000 above the same half of the year before, so its yearly pay rises by ₹80,000.
- id: progressions-xat-1-02
  difficulty: 2
  stem: |
    A rangoli starts with a square of side 12 cm. Going clockwise, each side is divided in the ratio 3 : 4, and the four dividing points are joined to form a second square. The same is done to each new square without end. What is the sum of the areas of all the squares, in square centimetres?
  options: ['150', '288', '294', '504']
  answer: C
  explanation: |
    A side of 7 parts gives a new side of 5 parts, by Pythagoras' theorem, so each area is $\frac{25}{49}$ of the one before. The sum is $144\div\frac{24}{49}=294$. 504 uses the ratio of the sides, $\frac57$, for the areas.
- id: progressions-xat-1-03
  difficulty: 3
  stem: |
    A robot moves 100 m east and turns left through a right angle. It goes on in this way without end, each move being three-quarters as long as the one before and followed by a left turn. How far from its start is the point that it approaches?
  options: ['400 m', '80 m', '64 m', '112 m']
  answer: B
  explanation: |
    The east-west moves alternate in direction with a ratio of $-\frac{9}{16}$, and total $100\div\frac{25}{16}=64$ m east. The north-south moves are three-quarters of these and total 48 m north. The distance is $\sqrt{64^2+48^2}=80$ m. 400 m is the length of the path.
