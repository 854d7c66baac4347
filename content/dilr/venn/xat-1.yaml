- id: venn-xat-1-s1
  passage: |
    Eighty factories each went through three audits: Fire, Labour and Pollution. Of them, 40 failed Fire, 35 failed Labour and 30 failed Pollution, while 15 passed all three. Exactly 18 failed both Fire and Labour, whatever their result in Pollution. A condition given in a question applies to that question alone.
  questions:
    - id: venn-xat-1-s1-1
      difficulty: 2
      stem: |
        How many factories failed only the Pollution audit?
      options: ['23', '12', 'It cannot be determined', '8']
      answer: D
      explanation: |
        Fire or Labour was failed by 40 + 35 − 18 = 57 factories, and some audit by 80 − 15 = 65. The other 8 failed only Pollution, however the remaining overlaps are arranged. Forgetting the 15 that passed everything gives 23.
    - id: venn-xat-1-s1-2
      difficulty: 3
      stem: |
        What is the greatest possible number of factories that failed exactly one audit?
      options: ['47', '45', '43', '25']
      answer: C
      explanation: |
        The 105 failures fall on 65 factories, so if $t$ failed all three, $40-2t$ failed exactly two and $25+t$ failed exactly one. Only 18 failed both Fire and Labour, so $t$ is at most 18, and the other 4 double failures can pair Pollution with either audit. The greatest number is 43. Taking $t=20$ gives 45, but breaks the limit of 18.
    - id: venn-xat-1-s1-3
      difficulty: 2
      stem: |
        If no factory failed only the Fire audit, how many failed only the Labour audit?
      options: ['17', '13', '9', '0']
      answer: A
      explanation: |
        Then the 40 − 18 = 22 factories that failed Fire but not Labour all failed Pollution. With the 65 − 57 = 8 that failed only Pollution, they make up all 30 Pollution failures. So none of the 35 − 18 = 17 that failed Labour but not Fire failed Pollution, and the answer is 17. Subtracting the 8 from these gives 9, but those factories passed Labour.
    - id: venn-xat-1-s1-4
      difficulty: 3
      stem: |
        Which of these additional facts is enough to find how many factories failed all three audits?
      options:
        - 'In all, 14 failed Pollution but passed Fire.'
        - 'In all, 24 failed exactly two audits.'
        - 'In all, 12 failed both Labour and Pollution.'
        - 'In all, 12 failed only Fire.'
      answer: B
      explanation: |
        The 105 failures fall on 65 factories, so (exactly two) + 2 × (all three) = 40, and 24 with exactly two gives 8 with all three. Since 8 failed only Pollution, its other 22 failures are shared among three regions: with Fire alone, with Labour alone and with both. The facts about only Fire and about Labour with Pollution each fix just the first of these at 10. The fact about passing Fire fixes just the second at 6, so each leaves the third open.
