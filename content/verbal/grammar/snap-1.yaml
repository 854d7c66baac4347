- id: grammar-snap-1-01
  difficulty: 1
  stem: |
    Choose the word closest in meaning to the word in bold.

    The accountant kept **meticulous** records of every payment.
  options: ['secret', 'thorough', 'occasional', 'lengthy']
  answer: B
  explanation: |
    'Meticulous' means showing great care over detail, so 'thorough' is closest. Such records may also be lengthy, but length is not what the word means.
- id: grammar-snap-1-02
  difficulty: 1
  stem: |
    Choose the word opposite in meaning to the word in bold.

    Water is **scarce** in the district in May.
  options: ['impure', 'precious', 'inadequate', 'plentiful']
  answer: D
  explanation: |
    'Scarce' means in short supply, and its opposite is 'plentiful'. 'Inadequate' is close to a synonym, and 'precious' describes what scarce things tend to become.
- id: grammar-snap-1-03
  difficulty: 1
  stem: |
    Choose the word that is spelt correctly.
  options: ['embarassment', 'accommodate', 'priviledge', 'occurrance']
  answer: B
  explanation: |
    'Accommodate' has a double c and a double m. The others should be 'occurrence', 'embarrassment' and 'privilege'. 'Priviledge' looks right only by analogy with 'knowledge'.
- id: grammar-snap-1-04
  difficulty: 1
  stem: |
    Choose the meaning of the expression in bold.

    Suresh **let the cat out of the bag** at lunch.
  options: ['revealed a secret', 'made a lame excuse', 'started a quarrel', 'escaped a duty']
  answer: A
  explanation: |
    To let the cat out of the bag is to disclose a secret, usually by accident. 'Started a quarrel' comes from confusing it with 'put the cat among the pigeons', which means to stir up trouble.
- id: grammar-snap-1-05
  difficulty: 1
  stem: |
    Choose the option that best completes the sentence.

    All members must abide ____ the rules and refrain ____ smoking on the premises.
  options: ['by, against', 'to, of', 'with, from', 'by, from']
  answer: D
  explanation: |
    The fixed combinations are 'abide by' (obey) and 'refrain from' (keep oneself from). 'With, from' borrows its first preposition from the similar phrase 'comply with'.
- id: grammar-snap-1-06
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    Your sister hardly ever eats out, ____?
  options: ['is she', 'does she', 'doesn''t she', 'isn''t it']
  answer: B
  explanation: |
    'Hardly ever' makes the statement negative, so the tag is positive, and the simple present 'eats' takes 'does'. 'Doesn't she' is tempting because the sentence contains no 'not'.
- id: grammar-snap-1-07
  difficulty: 2
  stem: |
    Choose the pair whose words are related in the same way as the pair below.

    ORNITHOLOGIST : BIRDS
  options:
    - 'anthropologist : spiders'
    - 'philatelist : coins'
    - 'etymologist : fossils'
    - 'entomologist : insects'
  answer: D
  explanation: |
    An ornithologist studies birds, and an entomologist studies insects. The similar-looking 'etymologist' studies the origins of words. A philatelist deals with stamps, not coins, and an anthropologist studies human beings.
- id: grammar-snap-1-08
  difficulty: 2
  stem: |
    Identify the figure of speech in the sentence below.

    The old house groaned and begged the storm for mercy.
  options: ['oxymoron', 'simile', 'personification', 'understatement']
  answer: C
  explanation: |
    The house is given the human act of begging, which is personification. A simile would need an explicit comparison with 'like' or 'as', and an oxymoron joins contradictory words.
- id: grammar-snap-1-09
  difficulty: 2
  stem: |
    Choose the part of the sentence that contains an error.

    Although the train was late, / we reached the hall in time / and did not missed / any of the ceremony.
  options:
    - 'Although the train was late'
    - 'we reached the hall in time'
    - 'and did not missed'
    - 'any of the ceremony'
  answer: C
  explanation: |
    'Did' already marks the past tense, so the verb after it takes its base form: write 'did not miss'. 'In time' may look like a slip for 'on time', but it correctly means early enough.
- id: grammar-snap-1-10
  difficulty: 2
  stem: |
    What part of speech is the word in bold?

    The inspector made a quick **round** of the factory.
  options: ['adjective', 'verb', 'noun', 'preposition']
  answer: C
  explanation: |
    Judge a word by its job in the sentence. Here 'round' follows 'a quick' and is the object of 'made', so it is a noun. It is an adjective in 'a round table' and a preposition in 'round the factory', but here it is followed by 'of'.
- id: grammar-snap-1-11
  difficulty: 2
  stem: |
    Choose the meaning of the expression in bold.

    The board set up an **ad hoc** committee.
  options:
    - 'formed for one particular purpose'
    - 'given permanent legal authority'
    - 'made up of unpaid volunteers'
    - 'meeting in complete secrecy'
  answer: A
  explanation: |
    'Ad hoc' is Latin for 'for this' and describes something arranged to meet a particular need. A permanent body is a standing committee, and a meeting held in private is 'in camera'.
- id: grammar-snap-1-12
  difficulty: 1
  stem: |
    Choose the option that best completes the sentence.

    The ____ of the college is a woman of firm ____.
  options:
    - 'principal, principles'
    - 'principal, principals'
    - 'principle, principles'
    - 'principle, principals'
  answer: A
  explanation: |
    The head of a college is its principal, and moral rules are principles. 'Principle' is never a person, which rules out 'principle, principles' even though its second word is right.
