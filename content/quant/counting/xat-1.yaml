- id: counting-xat-1-01
  difficulty: 2
  stem: |
    Gauri and Harsh each reach a café at an independent, uniformly random time between 5 pm and 6 pm. Gauri waits 10 minutes for Harsh before leaving, while Harsh waits 20 minutes for Gauri. What is the probability that they meet?
  options: ['$\frac{31}{72}$', '$\frac{7}{16}$', '$\frac{41}{72}$', '$\frac{1}{2}$']
  answer: A
  explanation: |
    Plot the two arrival times in a 60 by 60 square. They miss each other in two corner triangles with legs 50 and 40, whose areas total 1,250 + 800 = 2,050. So they meet with probability $\frac{1550}{3600} = \frac{31}{72}$. Giving both the average wait of 15 minutes yields $\frac{7}{16}$, but the areas depend on squares and do not average.

- id: counting-xat-1-02
  difficulty: 3
  stem: |
    Four people enter a lift on the ground floor. Each independently chooses one of the five upper floors at random, and the lift stops only at the chosen floors. Given that it stops at the top floor, what is the probability that it makes exactly three stops on the upper floors?
  options: ['$\frac{12}{41}$', '$\frac{24}{41}$', '$\frac{72}{125}$', '$\frac{216}{625}$']
  answer: B
  explanation: |
    The top floor is chosen in $5^4 - 4^4 = 369$ outcomes. For exactly three stops including the top, pick the other two floors in 6 ways and send four people onto all three floors in 36 ways, giving 216. The probability is $\frac{216}{369} = \frac{24}{41}$. The answer $\frac{72}{125}$ is the chance of three stops without the given information.
