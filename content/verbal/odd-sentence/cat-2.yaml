- id: odd-sentence-cat-2-01
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. What had started as a servant of the performer's memory had become the performer's master.
    2. Musical notation began as a reminder for singers who already knew the tune.
    3. A composer could then send instructions to strangers, and expect them to be obeyed.
    4. As it grew more exact, it became possible to perform a piece that one had never heard.
    5. Singers generally find a tune easier to remember when its words rhyme.
  options: ['Sentence 2', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: D
  explanation: |
    Sentences 2, 4, 3 and 1, in that order, trace how notation changed from an aid to an authority. Sentence 5 shares singers and memory with the opening but is about rhyme and has nothing to do with writing music down. Sentence 3 brings in the composer, whose instructions explain the word 'master' in sentence 1.
- id: odd-sentence-cat-2-02
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Once enough such people have agreed, the habits of someone who refused can be inferred with ease.
    2. Individual consent, however well informed, cannot govern a loss that falls on those who were never party to the deal.
    3. Consent forms are so long and obscure that few users understand what they are agreeing to surrender.
    4. Privacy is usually treated as something that each person may keep or trade away as she pleases.
    5. But the data she surrenders also teaches a company about everyone who resembles her.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 5']
  answer: C
  explanation: |
    Sentences 4, 5, 1 and 2, in that order, argue that consent fails because one person's data exposes other people. Sentence 3 attacks consent on a different ground, that users are ill informed, which sentence 2 expressly makes irrelevant with 'however well informed'. Sentence 1 is the step that shows how the loss reaches someone who refused.
