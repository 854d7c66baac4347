- id: selection-topic-test-s1
  passage: |
    A start-up fund has ₹20 lakh to spend on some of six projects. A project is funded in full or not at all, and money may be left unspent. Costs and gains are in ₹ lakh.

    | Project | Cost | Gain |
    |---|---|---|
    | P | 8 | 13 |
    | Q | 6 | 10 |
    | R | 5 | 7 |
    | S | 4 | 8 |
    | T | 7 | 11 |
    | U | 3 | 4 |

    Q and T cannot both be funded. S can be funded only if R is funded.
  questions:
    - id: selection-topic-test-s1-1
      difficulty: 1
      stem: |
        Which of these sets of projects can be funded together?
      options: ['P, Q and S', 'Q, T and U', 'P, Q, R and U', 'P, R and T']
      answer: D
      explanation: |
        Test each set against the budget and the two rules. P, R and T cost exactly ₹20 lakh and break neither rule. P, Q and S are affordable but have S without R; Q, T and U have the barred pair; and P, Q, R and U cost ₹22 lakh.
    - id: selection-topic-test-s1-2
      difficulty: 2
      stem: |
        In how many ways can exactly four projects be funded?
      options: ['3', '4', '5', '6']
      answer: A
      explanation: |
        Without S, the cheapest four cost 3 + 5 + 6 + 8 = 22, so S is needed, and R with it. The other two must cost at most ₹11 lakh: U with P, Q or T. That is three ways; 4 comes from allowing Q, S, T and U, which breaks both rules.
    - id: selection-topic-test-s1-3
      difficulty: 2
      stem: |
        What is the largest total gain possible?
      options: ['₹30 lakh', '₹31 lakh', '₹32 lakh', '₹33 lakh']
      answer: C
      explanation: |
        Split on whether S is funded. With R and S (cost 9, gain 15), the best use of the other ₹11 lakh is P and U, for a total gain of ₹32 lakh. Without S the best is P, R and T, at ₹31 lakh. Picking by gain per rupee leads to Q, R, S and U, which gains only ₹29 lakh.
    - id: selection-topic-test-s1-4
      difficulty: 2
      stem: |
        If project R is withdrawn, what is the largest total gain possible?
      options: ['₹27 lakh', '₹28 lakh', '₹31 lakh', '₹32 lakh']
      answer: B
      explanation: |
        Losing R also rules out S, leaving P, U and one of Q and T. P, T and U cost ₹18 lakh and gain ₹28 lakh, one more than P, Q and U. A gain of ₹32 lakh from P, S and T forgets that S needs R.
    - id: selection-topic-test-s1-5
      difficulty: 3
      stem: |
        What is the smallest budget with which the fund could gain at least ₹35 lakh, under the same two rules?
      options: ['₹21 lakh', '₹22 lakh', '₹23 lakh', '₹24 lakh']
      answer: C
      explanation: |
        No three allowed projects gain more than ₹31 lakh, so at least four are needed. The sets of four with R, S and U gain at most ₹32 lakh, and P, Q, R and U (cost 22) gain ₹34 lakh. The next cheapest, P, Q, R and S or P, R, T and U, cost ₹23 lakh and reach the target. ₹21 lakh, for P, Q, S and U, forgets that S needs R.

- id: selection-topic-test-s2
  passage: |
    A bank posts seven trainees, Hari, Ila, Jai, Kriti, Manu, Nita and Om, to three branches: three to Pune, two to Kochi and two to Indore.

    1. Hari and Ila go to the same branch.
    2. Jai and Kriti go to different branches.
    3. Manu goes to Kochi.
    4. Nita does not go to Pune.
    5. Om goes neither to Manu's branch nor to Hari's.
  questions:
    - id: selection-topic-test-s2-1
      difficulty: 1
      stem: |
        Which of these must be true?
      options: ['Kriti goes to Indore', 'Jai goes to Pune', 'Om goes to Indore', 'Nita goes to Kochi']
      answer: C
      explanation: |
        If Hari and Ila filled Indore, Nita would join Manu and both Jai and Kriti would be in Pune, so Hari and Ila go to Pune and Om to Indore. Pune's third place goes to Jai or Kriti. The other of those two and Nita take the last places at Kochi and Indore, in either order. Only Om's posting is forced among these; Nita can go to Indore as well as Kochi.
    - id: selection-topic-test-s2-2
      difficulty: 2
      stem: |
        In how many ways can the seven be posted?
      options: ['1', '2', '3', '4']
      answer: D
      explanation: |
        If Hari and Ila filled Indore, Nita would join Manu and both Jai and Kriti would be in Pune, so Hari and Ila go to Pune and Om to Indore. Pune's third place goes to Jai or Kriti. The other of those two and Nita take the last places at Kochi and Indore, in either order. The two independent choices give 2 × 2 = 4 ways; making only one of them gives 2.
    - id: selection-topic-test-s2-3
      difficulty: 2
      stem: |
        If Kriti goes to Kochi, who goes to Indore?
      options: ['Jai and Om', 'Nita and Om', 'Hari and Ila', 'Jai and Nita']
      answer: B
      explanation: |
        If Hari and Ila filled Indore, Nita would join Manu and both Jai and Kriti would be in Pune, so Hari and Ila go to Pune and Om to Indore. Pune's third place goes to Jai or Kriti. The other of those two and Nita take the last places at Kochi and Indore, in either order. Kriti in Kochi sends Jai to Pune and Nita to Indore with Om; Jai with Om would leave Pune one short.
    - id: selection-topic-test-s2-4
      difficulty: 2
      stem: |
        Which two trainees can never be at the same branch?
      options: ['Ila and Kriti', 'Jai and Nita', 'Kriti and Om', 'Manu and Nita']
      answer: B
      explanation: |
        If Hari and Ila filled Indore, Nita would join Manu and both Jai and Kriti would be in Pune, so Hari and Ila go to Pune and Om to Indore. Pune's third place goes to Jai or Kriti. The other of those two and Nita take the last places at Kochi and Indore, in either order. Jai is in Pune or in the branch that Nita does not take, so they never meet, though no condition says so directly. Kriti and Om can share Indore.
    - id: selection-topic-test-s2-5
      difficulty: 3
      stem: |
        If the condition that Jai and Kriti go to different branches is dropped, how many additional ways of posting become possible?
      options: ['1', '2', '3', '4']
      answer: A
      explanation: |
        If Hari and Ila filled Indore, Nita would join Manu and both Jai and Kriti would be in Pune, so Hari and Ila go to Pune and Om to Indore. Pune's third place goes to Jai or Kriti. The other of those two and Nita take the last places at Kochi and Indore, in either order. A new posting must have Jai and Kriti together, and the only one is the rejected case of Jai, Kriti and Om in Pune. Swapping the two pairs seems to give a second, but Pune's third place would then go to Nita or Om, who are both barred.
