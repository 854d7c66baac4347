- id: equations-snap-1-01
  difficulty: 1
  stem: |
    A stand holds 45 vehicles, all two-wheeled scooters or three-wheeled autorickshaws, with 107 wheels in all. How many are scooters?
  options: ['28', '31', '26', '17']
  answer: A
  explanation: |
    If all 45 were scooters there would be 90 wheels. Each of the 17 extra wheels marks an autorickshaw, so there are 45 − 17 = 28 scooters. The value 17 is the number of autorickshaws.

- id: equations-snap-1-02
  difficulty: 1
  stem: |
    What is the value of $\frac{47^3 - 29^3 - 18^3}{47 \times 29 \times 6}$?
  options: ['9', '18', '3', '1']
  answer: A
  explanation: |
    When $a + b + c = 0$, $a^3 + b^3 + c^3 = 3abc$. With 47, −29 and −18 the numerator is 3 × 47 × 29 × 18, so the value is 54 ÷ 6 = 9. The answer 3 overlooks that the denominator has 6, not 18.
