- id: venn-topic-test-s1
  passage: |
    A cable operator offers Movies, Sports and Kids packs to 160 homes. At present 90 homes take Movies, 60 take Sports, 45 take Kids and 25 take no pack. No home takes both Sports and Kids. Twice as many homes take Movies with Sports as take Movies with Kids.
  questions:
    - id: venn-topic-test-s1-1
      difficulty: 1
      stem: |
        How many homes take exactly two packs?
      options: ['30', '35', '75', '60']
      answer: D
      explanation: |
        The 135 homes with a pack hold 195 packs, and no home can have all three. So 195 − 135 = 60 homes have two. Using all 160 homes gives 35.
    - id: venn-topic-test-s1-2
      difficulty: 2
      stem: |
        How many homes take only the Kids pack?
      options: ['5', '15', '25', '20']
      answer: C
      explanation: |
        There are 195 − 135 = 60 homes with two packs, split 2 : 1 into 40 for Movies with Sports and 20 for Movies with Kids. So 45 − 20 = 25 take only Kids. Reversing the ratio gives 5.
    - id: venn-topic-test-s1-3
      difficulty: 2
      stem: |
        What fraction of the homes that take exactly one pack take Movies?
      options: ['$\frac{2}{9}$', '$\frac{2}{5}$', '$\frac{1}{3}$', '$\frac{2}{3}$']
      answer: B
      explanation: |
        Of the 135 homes with a pack, 195 − 135 = 60 take two and 75 take one. Every two-pack home has Movies, so 90 − 60 = 30 take only Movies, which is $\frac{2}{5}$ of 75. Dividing by all 90 Movies homes gives $\frac{1}{3}$.
    - id: venn-topic-test-s1-4
      difficulty: 2
      stem: |
        Each pack costs ₹100 a month, but a home with two packs gets 25% off its whole bill. What is the operator's monthly income from the packs?
      options: ['₹14,625', '₹16,500', '₹18,000', '₹19,500']
      answer: B
      explanation: |
        The 195 packs would bring ₹19,500 at full price. The 195 − 135 = 60 homes with two packs save ₹50 each, which leaves ₹16,500. Discounting only the second pack gives ₹18,000.
    - id: venn-topic-test-s1-5
      difficulty: 3
      stem: |
        Before a cricket series, 85 homes that do not have Sports add it, and homes are now free to combine it with Kids. Nothing else changes. What is the greatest possible number of homes that then take exactly two packs?
      options: ['110', '85', '115', '145']
      answer: A
      explanation: |
        At present 60 homes take two packs. The 100 homes without Sports are 55 with one pack, 25 with none and 20 with Movies and Kids. The best case uses all 55, which adds 55, and then the 25, which adds nothing. The last 5 must come from those with two packs, who move to three, so the answer is 60 + 55 − 5 = 110. The figure 115 overlooks these last 5.
- id: venn-topic-test-s2
  passage: |
    A gym has 300 lockers, numbered 1 to 300. A red sticker is put on every locker whose number is a multiple of 4, a blue sticker on every multiple of 6 and a green sticker on every multiple of 10.
  questions:
    - id: venn-topic-test-s2-1
      difficulty: 2
      stem: |
        How many lockers have no sticker?
      options: ['110', '145', '195', '190']
      answer: D
      explanation: |
        There are 75 red, 50 blue and 30 green stickers. The overlaps are the multiples of the LCMs 12, 20 and 30, which number 25, 15 and 10, and 5 multiples of 60 have all three. So 155 − 50 + 5 = 110 lockers have a sticker and 190 have none. Ignoring the overlaps gives 145.
    - id: venn-topic-test-s2-2
      difficulty: 2
      stem: |
        How many lockers have only a blue sticker?
      options: ['20', '15', '25', '34']
      answer: A
      explanation: |
        Of the 50 multiples of 6, remove the 25 multiples of 12 and the 10 multiples of 30, and add back the 5 multiples of 60. That leaves 20. Without adding back, the count is 15.
    - id: venn-topic-test-s2-3
      difficulty: 2
      stem: |
        How many lockers have exactly two stickers?
      options: ['35', '40', '45', '50']
      answer: A
      explanation: |
        The pairs of colours fall on the multiples of 12, 20 and 30, which number 25 + 15 + 10 = 50. Each of the 5 multiples of 60 is in all three counts and must be removed from each, which leaves 35. The figure 40 counts lockers with at least two stickers.
    - id: venn-topic-test-s2-4
      difficulty: 2
      stem: |
        How many of the lockers numbered 101 to 200 have at least one sticker?
      options: ['36', '37', '38', '52']
      answer: C
      explanation: |
        In this range there are 25 multiples of 4, 17 of 6 and 10 of 10. There are 8 multiples of 12, 5 of 20, 3 of 30 and 2 of 60, so the count is 52 − 16 + 2 = 38. The first hundred lockers give 36, but the pattern repeats every 60 lockers, not every 100.
    - id: venn-topic-test-s2-5
      difficulty: 3
      stem: |
        The lockers with exactly two stickers are listed in increasing order. What is the number of the 20th locker on the list?
      options: ['150', '156', '168', '160']
      answer: D
      explanation: |
        The pattern repeats every 60 lockers, and in the first block the list has 12, 20, 24, 30, 36, 40 and 48. Two blocks supply 14 lockers, so the 20th is the sixth of the third block: 120 + 40 = 160. Including the multiples of 60, which have three stickers, gives 150.
