- id: equations-live-01
  difficulty: 1
  stem: |
    A two-digit number is 7 times the sum of its digits. Reversing its digits lowers it by 27. What is the product of its digits?
  options: ['8', '28', '32', '18']
  answer: D
  explanation: |
    With tens digit $a$ and units digit $b$, $10a + b = 7(a + b)$ gives $a = 2b$. Reversing lowers the number by $9(a - b)$, so $a - b = 3$. The number is 63 and the product is 18. The product 32 comes from 84, which meets the first condition but falls by 36 when reversed.

- id: equations-live-02
  difficulty: 2
  stem: |
    A quiz of 40 questions gives 5 marks for a right answer, takes away 2 for a wrong one and gives nothing for a question left blank. Ishaan scores 97. What is the greatest number of wrong answers he could have given?
  options: ['15', '14', '9', '19']
  answer: B
  explanation: |
    With $r$ right and $w$ wrong, $5r - 2w = 97$, so $(r, w)$ is (21, 4), (23, 9), (25, 14), (27, 19) and so on. At most 40 questions are attempted, which makes (25, 14) the last that fits. Having 19 wrong answers would need 46 questions.

- id: equations-live-03
  difficulty: 2
  stem: |
    If $x = 2 + \sqrt{7}$, what is $x^3 - 6x^2 + 5x + 11$?
  options: ['5', '$5 + \sqrt{7}$', '11', '17']
  answer: A
  explanation: |
    Squaring $x - 2 = \sqrt{7}$ gives $x^2 - 4x - 3 = 0$. Dividing by this quadratic, the expression is $(x - 2)(x^2 - 4x - 3) + 5$, which equals 5. The answer 11 assumes that the first three terms cancel, but they add to −6.

- id: equations-live-04
  difficulty: 2
  stem: |
    Positive numbers $x$, $y$ and $z$ satisfy $x(y + z) = 22$, $y(z + x) = 40$ and $z(x + y) = 42$. What is $xyz$?
  options: ['52', '120', '3,600', '60']
  answer: D
  explanation: |
    Adding the equations and halving gives $xy + yz + zx = 52$. Subtracting each equation in turn gives $yz = 30$, $zx = 12$ and $xy = 10$. Their product is $(xyz)^2 = 3600$, so $xyz = 60$. The answer 3,600 misses the final square root.

- id: equations-live-05
  difficulty: 2
  stem: |
    If a hostel puts 4 students in each room, 19 students are left without a room. If it puts 7 in each room, every room is full except one, which is neither full nor empty. What is the greatest possible number of students?
  options: ['43', '51', '47', '55']
  answer: B
  explanation: |
    With $r$ rooms there are $4r + 19$ students, and the last room holds $4r + 19 - 7(r - 1) = 26 - 3r$ of them. This must be from 1 to 6, so $r$ is 7 or 8, and the greatest number of students is 51. With 55 students there would be 9 rooms, and one would stay empty.

- id: equations-live-06
  difficulty: 2
  stem: |
    Positive real numbers $x$ and $y$ satisfy $4x + 3y = 20$. What is the greatest possible value of $x^2y^3$?
  options: ['256', '128', '$\frac{6250}{27}$', '243']
  answer: A
  explanation: |
    Split the sum as $2x + 2x + y + y + y = 20$. The product of these five parts is greatest when each is 4, so $x = 2$, $y = 4$ and $x^2y^3 = 256$. In short, share the total in the ratio of the powers, 2 : 3. Sharing it equally, with $4x = 3y = 10$, gives only $\frac{6250}{27}$.

- id: equations-live-07
  difficulty: 3
  stem: |
    What is the least value of $(x^2 - 1)(x^2 + 10x + 24)$ for real $x$?
  options: ['$-\frac{25}{4}$', '−24', '−16', '−25']
  answer: D
  explanation: |
    Factorise and pair again: $(x - 1)(x + 6)$ and $(x + 1)(x + 4)$ are $t - 6$ and $t + 4$, where $t = x^2 + 5x$. Their product is $(t - 1)^2 - 25$. Since $t$ takes every value from $-\frac{25}{4}$ upwards, it can equal 1, and the least value is −25. Trying only integers gives −24, at $x = 0$ or $x = -5$.

- id: equations-live-08
  difficulty: 1
  stem: |
    If $x^3 + ax^2 + bx - 12$ is divisible by $x^2 - 4$, what is $a - b$?
  options: ['1', '−7', '−1', '7']
  answer: D
  explanation: |
    The constant term shows that the other factor is $x + 3$. Expanding $(x^2 - 4)(x + 3)$ gives $a = 3$ and $b = -4$, so $a - b = 7$. The value −1 is $a + b$.
