- id: equations-topic-test-01
  difficulty: 1
  stem: |
    A fraction becomes $\frac{3}{4}$ when 2 is added to both its numerator and its denominator, and $\frac{2}{3}$ when 3 is subtracted from both. What is the sum of its numerator and denominator?
  options: ['25', '35', '31', '29']
  answer: C
  explanation: |
    For the fraction $\frac{a}{b}$, the conditions give $4a - 3b = -2$ and $3a - 2b = 3$. So $a = 13$ and $b = 18$, with sum 31. The value 35 belongs to $\frac{15}{20}$, the fraction after 2 has been added to both parts.

- id: equations-topic-test-02
  difficulty: 1
  stem: |
    What is the sum of all values of $k$ for which $x^2 - 2(k - 1)x + k + 11 = 0$ has equal roots?
  options: ['−3', '5', '3', '7']
  answer: C
  explanation: |
    Equal roots need a zero discriminant, so $(k - 1)^2 = k + 11$, or $k^2 - 3k - 10 = 0$. Its roots 5 and −2 add to 3, which can be read straight from the coefficient. The answer 5 drops the negative value, which is equally valid.

- id: equations-topic-test-03
  difficulty: 2
  stem: |
    Three pens, four notebooks and two files cost ₹300. Five pens, seven notebooks and three files cost ₹505. What do one pen, one notebook and one file cost together?
  options: ['₹205', '₹105', '₹85', '₹95']
  answer: D
  explanation: |
    Two equations cannot fix three prices, but they can fix this combination. Twice the first purchase is 6 pens, 8 notebooks and 4 files for ₹600; removing the second leaves one of each for ₹95. The plain difference of the bills, ₹205, buys two pens, three notebooks and one file.

- id: equations-topic-test-04
  difficulty: 2
  stem: |
    What is the least value of $3|x - 2| + |x - 7| + |x - 15|$ for real $x$?
  options: ['13', '18', '21', '23']
  answer: B
  explanation: |
    The expression is the total distance from $x$ to the five points 2, 2, 2, 7 and 15. Such a total is least at the median, $x = 2$, where it is 0 + 5 + 13 = 18. Taking the middle point 7 ignores the weight of 3 and gives 23.

- id: equations-topic-test-05
  difficulty: 2
  stem: |
    What is the product of the real roots of $(x^2 - 4x)^2 + x^2 - 4x = 30$?
  options: ['−5', '6', '−30', '4']
  answer: A
  explanation: |
    With $t = x^2 - 4x$, the equation is $t^2 + t - 30 = 0$, so $t$ is 5 or −6. The first gives $x = 5$ or $x = -1$; the second has a negative discriminant. The real roots multiply to −5. The value −30 is the product of all four roots, real or not.

- id: equations-topic-test-06
  difficulty: 2
  stem: |
    Real numbers $x$ and $y$ satisfy $-4 \le x \le 3$ and $-5 \le y \le 2$. What is the least possible value of $x^2 - xy$?
  options: ['−20', '$-\frac{25}{4}$', '−4', '−6']
  answer: B
  explanation: |
    Write the expression as $\left(x - \frac{y}{2}\right)^2 - \frac{y^2}{4}$. It is least when $y = -5$ and $x = -\frac{5}{2}$, both allowed, giving $-\frac{25}{4}$. Testing only the end points gives −4, but a square can be least inside an interval.

- id: equations-topic-test-07
  difficulty: 2
  stem: |
    One root of $x^3 - 12x^2 + kx - 30 = 0$ equals the sum of the other two. What is $k$?
  options: ['36', '31', '41', '11']
  answer: C
  explanation: |
    The three roots add to 12, so one is 6 and the other two add to 6. Substituting $x = 6$ gives $216 - 432 + 6k - 30 = 0$, so $k = 41$; the roots are 1, 5 and 6. The value 36 leaves the product of the two smaller roots out of the sum of pairwise products.

- id: equations-topic-test-08
  difficulty: 2
  stem: |
    How many integers $x$ satisfy $\big||x - 3| - 5\big| < 3$?
  options: ['15', '10', '14', '5']
  answer: B
  explanation: |
    Removing the outer modulus gives $2 < |x - 3| < 8$. The distance from 3 can be 3, 4, 5, 6 or 7, on either side, which makes 10 integers. The value 15 uses only $|x - 3| < 8$ and forgets the lower bound.

- id: equations-topic-test-09
  difficulty: 3
  stem: |
    For how many integers $k$ does $x^2 - 2kx + k + 12 = 0$ have two distinct real roots, both lying strictly between 1 and 15?
  options: ['5', '7', '8', '4']
  answer: D
  explanation: |
    The vertex $x = k$ must lie between 1 and 15, and distinct roots need $k^2 - k - 12 > 0$, so $k > 4$. The quadratic must also be positive at both ends: $13 - k > 0$ at 1, and $237 - 29k > 0$ at 15. The last condition gives $k \le 8$, so $k$ is 5, 6, 7 or 8. Checking only the left end allows 5 to 12 and gives 8 values.

- id: equations-topic-test-10
  difficulty: 3
  stem: |
    Positive real numbers $x$ and $y$ satisfy $xy + 2x + 3y = 44$. What is the least possible value of $x + 2y$?
  options: ['13', '14', '20', '$15\sqrt{2} - 7$']
  answer: A
  explanation: |
    Add 6 to both sides to get $(x + 3)(y + 2) = 50$, so $(x + 3)(2y + 4) = 100$. Two positive numbers with product 100 add to at least 20, so $x + 2y \ge 13$, with equality at $x = 7$, $y = 3$. The value $15\sqrt{2} - 7$ makes $x + 3$ and $y + 2$ equal, which minimises $x + y$ instead.
