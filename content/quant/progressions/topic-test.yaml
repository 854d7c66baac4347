- id: progressions-topic-test-01
  difficulty: 1
  stem: |
    Eight numbers are inserted between 4 and 67 so that all ten are in arithmetic progression. What is the sum of the eight inserted numbers?
  options: ['355', '288', '284', '252']
  answer: C
  explanation: |
    The inserted numbers pair off from the two ends, each pair adding up to 4 + 67 = 71. Four pairs give 284. 355 includes 4 and 67 themselves.
- id: progressions-topic-test-02
  difficulty: 1
  stem: |
    Mini puts ₹5 into an empty box on day 1, and on each later day puts in twice as much as on the day before. On which day does the total in the box first exceed ₹5,000?
  options: ['Day 11', 'Day 12', 'Day 9', 'Day 10']
  answer: D
  explanation: |
    After $n$ days the box holds $5(2^n-1)$ rupees, which is ₹2,555 after 9 days and ₹5,115 after 10. Day 11 is when a single day's deposit first exceeds ₹5,000.
- id: progressions-topic-test-03
  difficulty: 1
  stem: |
    The 5th and 16th terms of an arithmetic progression add up to 46. What is the sum of its first 20 terms?
  options: ['230', '483', '460', '920']
  answer: C
  explanation: |
    Terms whose positions add up to 21 all have the same sum, 46. The first 20 terms form ten such pairs and total 460. 920 counts twenty pairs.
- id: progressions-topic-test-04
  difficulty: 2
  stem: |
    An arithmetic progression has 100 terms. The terms in odd positions add up to 7,550, and those in even positions add up to 7,700. What is the first term?
  options: ['4', '3', '7', '1']
  answer: A
  explanation: |
    Each of the 50 even-placed terms exceeds the one before it by $d$, so $50d=150$ and $d=3$. The odd-placed terms average 151, which is $a+49d$, so $a=4$. 7 is the first of the even-placed terms.
- id: progressions-topic-test-05
  difficulty: 2
  stem: |
    A timber yard stacks 270 logs with 25 in the bottom row, 24 in the next, and so on, each row being complete. How many logs are in the top row?
  options: ['12', '15', '10', '11']
  answer: D
  explanation: |
    A full stack from 25 down to 1 would hold 325 logs, so the missing rows hold 55, which is 1 + 2 + … + 10. The top row therefore has 11 logs. 15 is the number of rows.
- id: progressions-topic-test-06
  difficulty: 2
  stem: |
    The 2nd term of a harmonic progression is 12 and its 5th term is 6. What is its 11th term?
  options: ['−6', '3', '1.5', '4']
  answer: B
  explanation: |
    The reciprocals are in arithmetic progression, and rise from $\frac{1}{12}$ to $\frac{2}{12}$ in three steps. Six more steps reach $\frac{4}{12}$, so the term is 3. 1.5 halves the term every three steps, as in a geometric progression.
- id: progressions-topic-test-07
  difficulty: 2
  stem: |
    What is the value of $2^2-5^2+8^2-11^2+\dots+56^2-59^2$?
  options: ['−1,830', '−610', '−915', '−3,660']
  answer: A
  explanation: |
    Each pair is a difference of squares, equal to −3 times the sum of its two numbers. The 20 numbers 2, 5, …, 59 add up to 610, so the value is −1,830. −610 treats the numbers in a pair as differing by 1.
- id: progressions-topic-test-08
  difficulty: 2
  stem: |
    A sequence starts with 1, and each later term is 3 more than twice the term before it. What is the sum of its first 10 terms?
  options: ['4,062', '2,045', '4,092', '4,089']
  answer: A
  explanation: |
    Adding 3 to every term gives 4, 8, 16, …, whose first ten terms total 4,092. Taking back 3 from each of the ten leaves 4,062. 2,045 is the 10th term, and 4,089 takes back the 3 only once.
- id: progressions-topic-test-09
  difficulty: 3
  stem: |
    Of four real numbers, the first three are in arithmetic progression and the last three are in geometric progression. The first and last add up to 22, and the middle two add up to 20. What is the sum of all the possible values of the first number?
  options: ['4', '20.5', '22.5', '21.5']
  answer: D
  explanation: |
    Let the second number be $b$. The third is $20-b$, the first $3b-20$ and the last $42-3b$, so $(20-b)^2=b(42-3b)$. This gives $b=8$ or $b=12.5$, and the lists 4, 8, 12, 18 and 17.5, 12.5, 7.5, 4.5. The first numbers total 21.5. 4 overlooks the decreasing list, and 20.5 adds the values of the second number.
- id: progressions-topic-test-10
  difficulty: 3
  stem: |
    How many sets of three different integers from 1 to 50 can be arranged to form a geometric progression?
  options: ['24', '44', '38', '48']
  answer: B
  explanation: |
    If the ratio is $\frac{q}{p}$ in lowest terms with $q>p$, the numbers are $kp^2$, $kpq$ and $kq^2$. For $q$ from 2 to 7, there are 12, 5, 3, 2, 1 and 1 choices of $k$, and 1, 2, 2, 4, 2 and 6 choices of $p$. The total is 12 + 10 + 6 + 8 + 2 + 6 = 44. 24 counts only whole-number ratios and misses sets such as 4, 6, 9.
