- id: grammar-xat-1-01
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    Far from being ____, as his critics alleged, the old trustee was so ____ that he gave away most of his income.
  options:
    - 'avaricious, penurious'
    - 'munificent, parsimonious'
    - 'magnanimous, benevolent'
    - 'parsimonious, munificent'
  answer: D
  explanation: |
    'Far from' requires opposites, and giving away one's income fixes the second word as generous. 'Parsimonious' means stingy and 'munificent' means very generous. 'Avaricious' suits the first blank, but 'penurious' means very poor or miserly and cannot explain the giving.
- id: grammar-xat-1-02
  difficulty: 3
  stem: |
    Which of these sentences are correct in standard written English?

    1. The number of complaints has fallen since March.
    2. Attached to this letter is the three receipts you asked for.
    3. The chairman, together with his advisers, was present.
    4. The criteria for selection has been changed again.
  options: ['1, 3 and 4 only', '1 and 4 only', '1 and 3 only', '2 and 3 only']
  answer: C
  explanation: |
    Find the true subject each time. 'The number' is singular, and 'together with his advisers' does not make 'the chairman' plural, so 1 and 3 are correct. In 2 the subject, 'the three receipts', follows the verb and needs 'are'. Sentence 4 is the tempting one, but 'criteria' is the plural of 'criterion' and needs 'have'.
- id: grammar-xat-1-03
  difficulty: 3
  stem: |
    Choose the option that is closest in meaning to the sentence below.

    The minister's calm manner belied her misgivings about the scheme.
  options:
    - 'She was sure of the scheme, but her manner suggested some doubt.'
    - 'She had doubts about the scheme, but her manner did not show them.'
    - 'She had doubts about the scheme, and her manner gave them away.'
    - 'She had lied about the scheme, and her manner helped her to do so.'
  answer: B
  explanation: |
    To belie something is to give a false impression of it, and misgivings are doubts. Her calm therefore hid real doubts. 'Gave them away' confuses 'belied' with 'betrayed', which has almost the opposite sense here.
