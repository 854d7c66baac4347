- id: numbers-xat-1-01
  difficulty: 2
  stem: |
    A sweet shop has made between 500 and 1,000 laddoos. Packing them in boxes of 6, 8 or 9 would leave 5, 7 or 8 over respectively, while boxes of 11 would leave none. How many would be left over with boxes of 25?
  options: ['0', '10', '11', '18']
  answer: B
  explanation: |
    Each remainder is one short of the box size, so the number is $72k - 1$. The first such multiple of 11 is 143, and the next is 143 + 792 = 935, the only one in range. Boxes of 25 leave 10. The answer 18 comes from 143, which is below 500.

- id: numbers-xat-1-02
  difficulty: 3
  stem: |
    The integers from 1 to 60 are written side by side to form the number 123456789101112…5960. What is the remainder when this number is divided by 99?
  options: ['3', '84', '48', '30']
  answer: D
  explanation: |
    Since 100 leaves 1 on division by 99, split the number into two-digit blocks from the right and add them. The blocks 10 to 60 add to 1,785, and the first nine digits split as 1, 23, 45, 67 and 89, adding to 225. The total 2,010 leaves 30. Adding 1 to 60 directly gives 48, but the one-digit numbers do not each fill a block.
