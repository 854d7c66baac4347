- id: ratios-cat-2-01
  difficulty: 2
  stem: |
    For positive numbers $a$, $b$ and $c$, the ratio $(a+b):(b+c):(c+a)$ is 7 : 8 : 9, and $abc=480$. What is $a^2+b^2+c^2$?
  options: ['100', '576', '200', '194']
  answer: C
  explanation: |
    The three sums add up to 24 parts, so $a+b+c$ is 12 parts and $a:b:c=4:3:5$. Then $60k^3=480$ gives $k=2$, and the numbers are 8, 6 and 10, whose squares total 200. 576 is the square of their sum.
- id: ratios-cat-2-02
  difficulty: 2
  stem: |
    Pia, Qasim and Ritu hold marbles in the ratio 5 : 4 : 3. Pia gives some to Qasim, and Qasim gives some to Ritu, after which the ratio is 7 : 5 : 8. Qasim gave away 35 more marbles than he received. How many did Pia give him?
  options: ['63', '14', '35', '28']
  answer: D
  explanation: |
    The total is unchanged, so write both ratios out of 60 parts: 25 : 20 : 15 becomes 21 : 15 : 24. Qasim's net loss of 5 parts is 35 marbles, so Pia's 4 parts are 28 marbles. 63 is the number that Ritu received.
- id: ratios-cat-2-03
  difficulty: 3
  stem: |
    Three batches, P, Q and R, take a test. P averages 50 and R averages 80. P and Q together average 56, Q and R together average 72, and all three together average 64. What is the average of Q?
  options: ['62', '63.2', '64.8', '64']
  answer: B
  explanation: |
    Let the sizes be $p$, $q$ and $r$, and balance the groups about 64. P and Q against R gives $8(p+q)=16r$, and Q and R against P gives $8(q+r)=14p$, so $p:q:r=12:10:11$. The 12 parts of P are each 6 below 56, so the 10 parts of Q are each 7.2 above it, at 63.2. 62 assumes that P and Q are of equal size.
