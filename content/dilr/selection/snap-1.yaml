- id: selection-snap-1-s1
  passage: |
    A gift box must contain exactly three different sweets out of barfi, halwa, jalebi, laddoo and peda.

    1. It contains either laddoo or barfi, but not both.
    2. It can contain jalebi only if it contains laddoo.
    3. It cannot contain both jalebi and halwa.
  questions:
    - id: selection-snap-1-s1-1
      difficulty: 1
      stem: |
        Which sweet is in every possible box?
      options: ['Halwa', 'Laddoo', 'Peda', 'Barfi']
      answer: C
      explanation: |
        A box with barfi has no laddoo and so no jalebi, leaving barfi, halwa and peda. A box with laddoo has peda and one of halwa and jalebi. Peda is in all three boxes; laddoo is missing from the one with barfi.
    - id: selection-snap-1-s1-2
      difficulty: 1
      stem: |
        How many different boxes are possible?
      options: ['3', '4', '5', '6']
      answer: A
      explanation: |
        A box with barfi has no laddoo and so no jalebi, leaving barfi, halwa and peda. A box with laddoo has peda and one of halwa and jalebi. That is three boxes; 4 wrongly allows laddoo, jalebi and halwa together.
    - id: selection-snap-1-s1-3
      difficulty: 1
      stem: |
        Which two sweets can never be in the same box?
      options: ['Barfi and jalebi', 'Jalebi and peda', 'Barfi and halwa', 'Halwa and laddoo']
      answer: A
      explanation: |
        A box with barfi has no laddoo and so no jalebi, leaving barfi, halwa and peda. A box with laddoo has peda and one of halwa and jalebi. Barfi and jalebi never meet, because jalebi brings in laddoo. Halwa and laddoo can meet, since laddoo does not require jalebi.
    - id: selection-snap-1-s1-4
      difficulty: 2
      stem: |
        In a box, barfi costs ₹120, halwa ₹90, jalebi ₹60, laddoo ₹100 and peda ₹110. What is the cost of the cheapest possible box?
      options: ['₹250', '₹260', '₹270', '₹300']
      answer: C
      explanation: |
        A box with barfi has no laddoo and so no jalebi, leaving barfi, halwa and peda. A box with laddoo has peda and one of halwa and jalebi. The boxes cost ₹320, ₹300 and ₹270, the last being jalebi, laddoo and peda. The three cheapest sweets cost ₹250 but put jalebi with halwa.
