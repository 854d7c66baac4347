- id: counting-live-01
  difficulty: 1
  stem: |
    A basket holds 4 mangoes, 3 apples and 2 guavas, and fruits of the same kind are identical. How many different selections contain at least one mango?
  options: ['47', '24', '48', '59']
  answer: C
  explanation: |
    There are 4 choices for the number of mangoes (1 to 4), 4 for apples (0 to 3) and 3 for guavas (0 to 2), giving 48. Subtracting 1 to get 47 is a mistake, as the empty selection has already been excluded.

- id: counting-live-02
  difficulty: 2
  stem: |
    Two fair dice are rolled. Given that at least one of them shows a 5, what is the probability that their total is 9 or more?
  options: ['$\frac{1}{2}$', '$\frac{5}{11}$', '$\frac{5}{18}$', '$\frac{5}{36}$']
  answer: B
  explanation: |
    There are 11 outcomes with at least one 5. Of these, (5, 4), (4, 5), (5, 5), (5, 6) and (6, 5) total 9 or more, so the probability is $\frac{5}{11}$. The answer $\frac{1}{2}$ assumes that a particular die shows the 5.

- id: counting-live-03
  difficulty: 2
  stem: |
    A box holds 9 red, 7 blue, 4 green and 12 white bangles. What is the least number that must be taken out, without looking, to be sure of having 8 of one colour?
  options: ['25', '19', '26', '29']
  answer: C
  explanation: |
    The worst case is 7 red, 7 white, all 7 blue and all 4 green, which is 25 bangles. The next one must be an eighth red or white, so 26 are needed. The answer 29 allows 7 of every colour, but there are only 4 green bangles.

- id: counting-live-04
  difficulty: 2
  stem: |
    One bag holds 3 red and 2 black balls, and a second holds 2 red and 4 black balls. A random ball is moved from the first bag to the second, and then a random ball is drawn from the second. What is the probability that the ball drawn is red?
  options: ['$\frac{5}{11}$', '$\frac{13}{30}$', '$\frac{5}{14}$', '$\frac{13}{35}$']
  answer: D
  explanation: |
    The second bag has 3 red balls out of 7 with probability $\frac{3}{5}$, and 2 out of 7 otherwise. The chance of red is $\frac{9}{35} + \frac{4}{35} = \frac{13}{35}$. The answer $\frac{5}{14}$ treats the two kinds of transfer as equally likely.

- id: counting-live-05
  difficulty: 1
  stem: |
    In how many ways can two identical coins be placed on the cells of a 6 × 6 board so that they share neither a row nor a column?
  options: ['630', '900', '450', '225']
  answer: C
  explanation: |
    The first coin has 36 cells, and the second has the 25 outside that row and column. The coins are identical, so halve 900 to get 450. The count 900 would be right for two different coins.

- id: counting-live-06
  difficulty: 2
  stem: |
    In how many ways can three different numbers be chosen from 1 to 15 so that one of them is the average of the other two?
  options: ['56', '98', '49', '42']
  answer: C
  explanation: |
    The two outer numbers fix the middle one, and they must be both odd or both even. There are 8 odd and 7 even numbers, giving $\binom{8}{2} + \binom{7}{2} = 49$. The count 98 takes each choice in both increasing and decreasing order.

- id: counting-live-07
  difficulty: 3
  stem: |
    Four married couples sit round a circular table with eight seats. In how many seatings does nobody sit next to his or her spouse, if rotations count as the same and mirror images count as different?
  options: ['4,944', '744', '1,392', '1,488']
  answer: D
  explanation: |
    If $k$ chosen couples sit together, gluing each into a block gives $2^k(7 - k)!$ seatings. Inclusion and exclusion gives 5,040 − 4 × 1,440 + 6 × 480 − 4 × 192 + 96 = 1,488. The count 4,944 removes only the 96 seatings in which all four couples are together.

- id: counting-live-08
  difficulty: 2
  stem: |
    Exactly two of seven bulbs are faulty. The bulbs are tested one at a time in a random order. What is the probability that the second faulty bulb turns up on the fourth test?
  options: ['$\frac{1}{7}$', '$\frac{2}{7}$', '$\frac{1}{21}$', '$\frac{4}{21}$']
  answer: A
  explanation: |
    The faulty bulbs are equally likely to occupy any of the 21 pairs of positions. One must be fourth and the other among the first three, which is 3 pairs, giving $\frac{1}{7}$. The answer $\frac{2}{7}$ is the chance that the fourth bulb is faulty, whether it is the first or the second such bulb.
