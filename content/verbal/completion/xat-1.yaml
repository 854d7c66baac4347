- id: completion-xat-1-01
  difficulty: 2
  stem: |
    Choose the pair of sentences that best fills the two gaps in the paragraph.

    A code of ethics can tell an employee not to accept a bribe. ____(i)____ Should she keep a promise to a supplier when doing so will cost a loyal colleague his job? On such a question the code, which commends both honesty and loyalty, is silent. ____(ii)____
  options:
    - '(i) It is less useful when two duties collide. (ii) Judgement has to begin where the rules run out.'
    - '(i) It is less useful when two duties collide. (ii) She need therefore only look up the right clause.'
    - '(i) Bribery takes many different forms. (ii) Stiffer penalties for it are clearly needed.'
    - '(i) It settles harder cases just as easily. (ii) Judgement has to begin where the rules run out.'
  answer: A
  explanation: |
    The first gap must lead from an easy case to a clash between two good things, and the second must follow from the code's silence. Only the pair about colliding duties and judgement does both. Looking up the right clause is impossible when the code has just been called silent.
- id: completion-xat-1-02
  difficulty: 3
  stem: |
    Choose the sentence that best completes the paragraph.

    The traveller who spends a week in a country comes home ready to write a book about it. After a year there, he might venture an article. After twenty, asked what its people are like, he begins three sentences and finishes none. It is not that he has forgotten what he knew in the first week. ____
  options:
    - 'He has merely been away from the country for too long.'
    - 'He has merely met an exception to every part of it.'
    - 'He has merely found that all of it was perfectly right.'
    - 'He has merely lost interest in the people around him.'
  answer: B
  explanation: |
    Confidence falls as acquaintance grows, and 'it is not that he has forgotten' calls for the true cause. Knowing too many exceptions explains why each generalisation breaks off midway. Loss of interest might explain silence, but not three attempts to answer, and it misses the point that he knows more.
