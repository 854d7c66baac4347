- id: progressions-live-01
  difficulty: 1
  stem: |
    Which is the first negative term of the progression 95, 88, 81, …?
  options: ['13th', '15th', '14th', '16th']
  answer: B
  explanation: |
    Thirteen steps of 7 bring 95 down to 4, and the fourteenth brings it to −3. Fourteen steps lead to the 15th term. Answering 14th counts the steps instead of the terms.
- id: progressions-live-02
  difficulty: 2
  stem: |
    Twelve saplings stand in a straight line from a well, the first 6 m from it and the rest at 4 m intervals beyond. A gardener starts at the well and waters them one at a time, refilling at the well for each. She finishes at the farthest sapling and stays there. How far does she walk?
  options: ['622 m', '336 m', '672 m', '666 m']
  answer: A
  explanation: |
    The distances 6, 10, …, 50 m add up to 336 m. Each is walked twice except the last, so she walks 672 − 50 = 622 m. 672 m brings her back to the well at the end.
- id: progressions-live-03
  difficulty: 2
  stem: |
    What is the value of $1\times 3+2\times 4+3\times 5+\dots+15\times 17$?
  options: ['1,360', '1,240', '1,480', '1,495']
  answer: C
  explanation: |
    The $n$th term is $n^2+2n$. The squares up to 15 total 1,240, and twice the sum of 1 to 15 is 240, making 1,480. 1,360 adds the sum of 1 to 15 only once.
- id: progressions-live-04
  difficulty: 2
  stem: |
    The sides of a right-angled triangle are in arithmetic progression, and its area is 216 square centimetres. What is its perimeter?
  options: ['72 cm', '54 cm', '84 cm', '42 cm']
  answer: A
  explanation: |
    From $(a-d)^2+a^2=(a+d)^2$ we get $a=4d$, so the sides are $3d$, $4d$ and $5d$. The area $6d^2=216$ gives $d=6$ and a perimeter of 72 cm. 42 cm leaves out the hypotenuse.
- id: progressions-live-05
  difficulty: 2
  stem: |
    An interest-free loan of ₹72,000 is to be repaid in 30 monthly instalments that are in arithmetic progression. After 20 instalments, ₹34,000 is still due. What is the first instalment?
  options: ['₹850', '₹1,900', '₹950', '₹1,050']
  answer: C
  explanation: |
    The first 20 instalments average ₹1,900 and all 30 average ₹2,400. These averages are $a+9.5d$ and $a+14.5d$, so $d=100$ and the first instalment is ₹950. ₹1,900 is the average of the first 20, not the first.
- id: progressions-live-06
  difficulty: 3
  stem: |
    The first three terms of a geometric progression are $x-2$, $x+4$ and $5x+2$. What is the sum of all the possible values of its fourth term?
  options: ['81', '78', '4', '84']
  answer: D
  explanation: |
    The condition $(x+4)^2=(x-2)(5x+2)$ gives $x^2-4x-5=0$, so $x=5$ or $x=-1$. The progressions are 3, 9, 27, 81 and −3, 3, −3, 3, and the fourth terms total 84. 81 discards the second, but a ratio of −1 is allowed.
- id: progressions-live-07
  difficulty: 2
  stem: |
    In the sequence 3, 8, 16, 27, 41, …, the differences between consecutive terms are in arithmetic progression. What is the 20th term?
  options: ['552', '611', '673', '608']
  answer: B
  explanation: |
    The 20th term is the first plus 19 differences, which run 5, 8, …, 59 and total 608. So it is 611. 673 adds 20 differences.
- id: progressions-live-08
  difficulty: 2
  stem: |
    In an infinite geometric progression, every term is four times the sum of all the terms that follow it. The second term is 8. What is the sum of the progression?
  options: ['10', '42.67', '40', '50']
  answer: D
  explanation: |
    The terms after the second add up to 2, so those after the first add up to 10. The first term is 40 and the sum is 50. 42.67 takes the common ratio as one-quarter, whereas it is one-fifth.
