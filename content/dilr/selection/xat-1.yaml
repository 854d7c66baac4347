- id: selection-xat-1-s1
  passage: |
    A printing press has five orders waiting at the start of a shift. It runs them one at a time, in any sequence, with no gaps and without interrupting an order. An order is **late** if it ends after its due time, and its **delay** is the number of hours by which it is late. Due times are counted from the start of the shift.

    | Order | Hours needed | Due at hour |
    |---|---|---|
    | P | 4 | 6 |
    | Q | 2 | 5 |
    | R | 7 | 13 |
    | S | 3 | 11 |
    | T | 5 | 18 |
  questions:
    - id: selection-xat-1-s1-1
      difficulty: 2
      stem: |
        What is the largest number of orders that can be finished on time?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        The work takes 21 hours and the last due time is hour 18, so some order must be late. Put the longest order last: Q, P, S and T then end at hours 2, 6, 9 and 14, all on time. Running everything in order of due time finishes only 3 on time.
    - id: selection-xat-1-s1-2
      difficulty: 2
      stem: |
        What is the smallest possible average of the five finishing times?
      options: ['10.2 hours', '10.4 hours', '10.8 hours', '12.6 hours']
      answer: A
      explanation: |
        An early order's hours are counted in every later finishing time, so run the shortest first. Q, S, P, T, R end at 2, 5, 9, 14 and 21, which total 51 and average 10.2. The sequence by due time averages 10.8.
    - id: selection-xat-1-s1-3
      difficulty: 3
      stem: |
        The press pays ₹500 for each hour of delay on each order. What is the least it can pay?
      options: ['₹1,500', '₹3,000', '₹3,500', '₹4,000']
      answer: B
      explanation: |
        The last order ends at hour 21, so it is 3 hours late if it is T and at least 8 otherwise. With T last, the fourth order ends at hour 16 and is at least 3 hours late, the best case being R. Q, P, S, R, T achieves these 6 hours, for ₹3,000. Having only one late order costs at least ₹4,000.
    - id: selection-xat-1-s1-4
      difficulty: 3
      stem: |
        Order R is for a key client and must be on time, and at most one order may be late. What is the smallest possible delay of the late order?
      options: ['3 hours', '8 hours', '10 hours', '15 hours']
      answer: C
      explanation: |
        P, Q, R and S need 16 hours but are all due by hour 13, so the late order is one of P, Q and S, and dropping Q frees too little. T can then be on time only if the late order runs last and ends at hour 21. S is then 10 hours late (Q, P, R, T, S), while P would be 15 hours late. A delay of 8 hours needs R itself to be late.
