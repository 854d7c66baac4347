- id: progressions-practice-01
  difficulty: 1
  stem: |
    The 7th term of an arithmetic progression is 31 and its 15th term is 71. What is its 25th term?
  options: ['111', '121', '126', '116']
  answer: B
  explanation: |
    Eight steps add 40, so the common difference is 5. Ten more steps from the 15th term give 71 + 50 = 121. 126 adds 25 steps to the first term instead of 24.
- id: progressions-practice-02
  difficulty: 1
  stem: |
    What is the sum of all three-digit numbers that leave a remainder of 2 when divided by 15?
  options: ['33,062', '32,850', '31,978', '32,970']
  answer: D
  explanation: |
    The numbers run from 107 to 992 in steps of 15, so there are 885 ÷ 15 + 1 = 60 of them. Their sum is 30 × (107 + 992) = 32,970. 32,850 is the sum of the multiples of 15 themselves.
- id: progressions-practice-03
  difficulty: 1
  stem: |
    The 3rd term of a geometric progression of real numbers is 18 and its 6th term is 486. What is the sum of its first six terms?
  options: ['1,456', '726', '2,186', '728']
  answer: D
  explanation: |
    Three steps multiply by 27, so the ratio is 3 and the first term is 2. The sum is $\frac{2(3^6-1)}{3-1}=728$. 1,456 forgets to divide by $r-1$.
- id: progressions-practice-04
  difficulty: 1
  stem: |
    An auditorium has 20 rows. The first row has 18 seats, and each later row has 3 more than the row before it. How many seats are there in all?
  options: ['930', '960', '750', '990']
  answer: A
  explanation: |
    The last row has 18 + 19 × 3 = 75 seats. The total is 20 times the average of the first and last rows, or 10 × 93 = 930. 960 takes the last row as 78 by adding 20 steps.
- id: progressions-practice-05
  difficulty: 1
  stem: |
    An infinite geometric progression of positive terms has a sum of 45, and its first two terms add up to 40. What is its first term?
  options: ['20', '36', '30', '15']
  answer: C
  explanation: |
    The terms after the first two add up to $r^2$ times the whole sum, so $r^2=\frac{5}{45}$ and $r=\frac13$. The first term is $45(1-r)=30$. 15 multiplies the sum by $r$ instead of by $1-r$.
- id: progressions-practice-06
  difficulty: 2
  stem: |
    For every $n$, the sum of the first $n$ terms of a sequence is $4n^2+7n$. Which term of the sequence equals 275?
  options: ['33rd', '34th', '25th', '35th']
  answer: B
  explanation: |
    The $n$th term is the sum to $n$ terms less the sum to $n-1$ terms, which is $8n+3$. This equals 275 at $n=34$. Stepping from the first term, 11, takes 33 steps of 8, but that reaches the 34th term and not the 33rd.
- id: progressions-practice-07
  difficulty: 2
  stem: |
    How many numbers are common to the progressions 5, 9, 13, …, 401 and 3, 10, 17, …, 500?
  options: ['18', '15', '14', '13']
  answer: C
  explanation: |
    The first common term is 17, and the others follow at steps of 28, the LCM of 4 and 7. They cannot exceed 401, so they run from 17 to 381, which is 14 terms. 18 carries on up to 500, beyond the end of the first progression.
- id: progressions-practice-08
  difficulty: 2
  stem: |
    A ball is dropped from a height of 20 m. After each bounce it rises to three-fifths of the height from which it fell. What total distance does it travel before coming to rest?
  options: ['80 m', '60 m', '50 m', '100 m']
  answer: A
  explanation: |
    The rises are 12, 7.2, … metres and total 12 ÷ 0.4 = 30 m. Each is travelled up and down, so the distance is 20 + 60 = 80 m. 100 m doubles the first drop as well, and 50 m counts only the falls.
- id: progressions-practice-09
  difficulty: 2
  stem: |
    What is the value of $\frac{1}{2\times 5}+\frac{1}{5\times 8}+\dots+\frac{1}{47\times 50}$?
  options: ['$\frac{12}{25}$', '$\frac{6}{25}$', '$\frac{49}{150}$', '$\frac{4}{25}$']
  answer: D
  explanation: |
    Each term is one-third of a difference, as in $\frac{1}{2\times 5}=\frac13\left(\frac12-\frac15\right)$. The middle fractions cancel, leaving $\frac13\left(\frac12-\frac{1}{50}\right)=\frac{4}{25}$. $\frac{12}{25}$ forgets the factor of one-third.
- id: progressions-practice-10
  difficulty: 2
  stem: |
    For every $n$, the sums of the first $n$ terms of two arithmetic progressions are in the ratio $(3n+5):(5n-1)$. What is the ratio of their 8th terms?
  options: ['53 : 79', '25 : 37', '3 : 5', '29 : 39']
  answer: B
  explanation: |
    The 8th term is the average of the first 15 terms, so the 8th terms are in the same ratio as the sums of 15 terms. That is 50 : 74, or 25 : 37. 29 : 39 puts $n=8$ and compares the sums of eight terms.
- id: progressions-practice-11
  difficulty: 2
  stem: |
    What is the greatest value that the sum of the first $n$ terms of 61, 57, 53, … can take?
  options: ['493', '495', '512', '496']
  answer: D
  explanation: |
    The sum grows as long as the terms are positive. The last positive term is 1, the 16th, and the sum to there is 8 × 62 = 496. 493 includes the next term, −3.
- id: progressions-practice-12
  difficulty: 2
  stem: |
    Three numbers in increasing arithmetic progression add up to 24. When 1, 2 and 8 are added to them respectively, the results are in geometric progression. What is the product of the original numbers?
  options: ['312', '384', '440', '1,000']
  answer: B
  explanation: |
    Write the numbers as $8-d$, 8 and $8+d$. Then $(9-d)(16+d)=100$ gives $d=4$ or $d=-11$, and only the first is increasing. The product is 4 × 8 × 12 = 384. 1,000 is the product of the new numbers.
- id: progressions-practice-13
  difficulty: 2
  stem: |
    The positive even numbers are grouped as (2), (4, 6), (8, 10, 12), and so on, each group having one more number than the one before. What is the sum of the 12th group?
  options: ['1,740', '1,728', '1,716', '870']
  answer: A
  explanation: |
    The first 11 groups use 66 numbers, so the 12th runs from 134 to 156. Its sum is 6 × 290 = 1,740. 1,728, the cube of 12, is the answer when odd numbers are grouped in this way.
- id: progressions-practice-14
  difficulty: 2
  stem: |
    What is the sum of the infinite series $2+\frac{5}{3}+\frac{8}{9}+\frac{11}{27}+\dots$, whose numerators rise by 3 and whose denominators are powers of 3?
  options: ['$\frac{7}{2}$', '$\frac{9}{2}$', '$\frac{21}{4}$', '$\frac{39}{4}$']
  answer: C
  explanation: |
    Subtract one-third of the series from itself, matching equal denominators: $\frac23S=2+1+\frac13+\frac19+\dots=\frac72$. So $S=\frac{21}{4}$. Stopping at $\frac72$ gives only two-thirds of the sum.
- id: progressions-practice-15
  difficulty: 2
  stem: |
    The first 10 terms of a geometric progression add up to 12, and the first 20 terms add up to 48. What is the sum of the first 30 terms?
  options: ['108', '84', '156', '192']
  answer: C
  explanation: |
    Successive blocks of ten terms are themselves in geometric progression. The first two blocks are 12 and 36, so the third is 108 and the total is 156. 192 treats the running totals 12 and 48 as the progression.
- id: progressions-practice-16
  difficulty: 3
  stem: |
    How many strictly increasing arithmetic progressions of integers have a first term of 6, at least three terms and a sum of 210?
  options: ['4', '5', '3', '6']
  answer: A
  explanation: |
    With $n$ terms, $n(12+(n-1)d)=420$, so $n$ divides 420. Rewriting it as $(n-1)(12+nd)=408$ shows that $n-1$ divides 408. For $d$ to be positive, $n$ must be below 20, which leaves 3, 4, 5 and 7, with differences of 64, 31, 18 and 8. A count of 5 includes either the two-term case or 35 terms that all equal 6.
- id: progressions-practice-17
  difficulty: 3
  stem: |
    A sequence has $a_1=\frac12$ and $a_{n+1}=\frac{a_n}{1+(2n+2)a_n}$ for $n\ge 1$. What is the sum of its first 40 terms?
  options: ['$\frac{20}{41}$', '$\frac{41}{42}$', '$\frac{39}{40}$', '$\frac{40}{41}$']
  answer: D
  explanation: |
    Taking reciprocals gives $\frac{1}{a_{n+1}}=\frac{1}{a_n}+2n+2$, so $\frac{1}{a_n}=2+4+\dots+2n=n(n+1)$. Then $a_n=\frac1n-\frac{1}{n+1}$, and the sum collapses to $1-\frac{1}{41}=\frac{40}{41}$. $\frac{39}{40}$ stops one term short.
- id: progressions-practice-18
  difficulty: 3
  premium: true
  stem: |
    The 2nd, 5th and 14th terms of an arithmetic progression with a non-zero common difference are, in that order, the first three terms of a geometric progression. The 6th term of that geometric progression is which term of the arithmetic progression?
  options: ['365th', '729th', '122nd', '364th']
  answer: A
  explanation: |
    The gaps between the three terms are $3d$ and $9d$. The gaps of a geometric progression grow by its own ratio, so the ratio is 3 and the next gaps are $27d$, $81d$ and $243d$. The positions are 2, 5, 14, 41, 122 and 365. The 122nd term is only the 5th of the geometric progression.
- id: progressions-practice-19
  difficulty: 3
  premium: true
  stem: |
    One or more of the 13 terms of the progression 3, 8, 13, …, 63 are chosen, each at most once, and added up. How many different totals are possible?
  options: ['377', '367', '427', '364']
  answer: B
  explanation: |
    With $k$ terms, the total can take every value in steps of 5 from the sum of the $k$ smallest to the sum of the $k$ largest, which is $k(13-k)+1$ values. Adding these for $k$ from 1 to 13 gives 377. A total leaves the same remainder as $3k$ on division by 5, so two counts of terms can share a total only if they differ by 5 or 10. The ranges overlap for 3 and 8 terms (164 to 174), 4 and 9 terms (207 to 222), and 5 and 10 terms (255 to 265), repeating 3 + 4 + 3 = 10 totals and leaving 367. 377 counts those ten totals twice.
- id: progressions-practice-20
  difficulty: 3
  stem: |
    An arithmetic progression of integers starts with 500, and $S_n$ is the sum of its first $n$ terms. The largest $n$ for which $S_n$ is positive is 23. What is the greatest value that any $S_n$ can have?
  options: ['3,068', '3,162', '3,096', '3,030']
  answer: C
  explanation: |
    $S_{23}>0$ gives $500+11d>0$, and $S_{24}\le 0$ gives $1000+23d\le 0$, so $d$ is −45 or −44. The sums are larger with −44, when the last positive term is the 12th, equal to 16. The greatest sum is 6 × 516 = 3,096. 3,030 uses the other common difference.
