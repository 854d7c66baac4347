- id: percentages-cat-2-01
  difficulty: 2
  stem: |
    A bookseller's profit on a book after a discount of 10% on its marked price is three times his loss on it after a discount of 30%. What is his profit percentage if he gives a discount of 16%?
  options: ['5%', '14%', '12%', '9%']
  answer: C
  explanation: |
    Let the marked price be 100 and the cost $c$. Then $90-c=3(c-70)$, so $c=75$. A price of 84 gives a profit of 9 on 75, or 12%. 9% measures that profit against the marked price.
- id: percentages-cat-2-02
  difficulty: 3
  stem: |
    Kabir splits a sum between the accounts of his daughters, aged exactly 14 and 16, at 10% a year compounded annually. When each turns 18 she receives her balance, and the younger gets 10% more than the elder got. If the total interest earned by the two accounts is ₹69,510, what sum did he split?
  options: ['₹2,00,000', '₹2,10,000', '₹2,31,000', '₹2,21,000']
  answer: B
  explanation: |
    With shares $y$ and $e$, $1.1^4y=1.1\times 1.1^2e$, so $e=1.1y$. The interest is $0.4641y+0.21\times 1.1y=0.6951y$, so the younger's share is ₹1,00,000 and the elder's ₹1,10,000, making ₹2,10,000. ₹2,21,000 makes the elder's share 1.21 times the younger's, which would give them equal amounts at 18.
