- id: functions-snap-1-01
  difficulty: 1
  stem: |
    What is the value of $9^{\log_3 5} + 8^{\log_2 3}$?
  options: ['8', '52', '19', '34']
  answer: B
  explanation: |
    Since $9 = 3^2$, the first term is $5^2 = 25$; since $8 = 2^3$, the second is $3^3 = 27$. The sum is 52. Multiplying by the powers instead of raising to them gives 10 + 9 = 19.

- id: functions-snap-1-02
  difficulty: 1
  stem: |
    An operation is defined by $a \star b = ab - a + 2b$. If $3 \star x = 27$, what is $x$?
  options: ['9', '4.8', '6', '10.5']
  answer: C
  explanation: |
    Putting $a = 3$ and $b = x$ gives $5x - 3 = 27$, so $x = 6$. Reversing the order, as in $x \star 3$, gives 10.5.
