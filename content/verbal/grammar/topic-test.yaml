- id: grammar-topic-test-01
  difficulty: 1
  stem: |
    Choose the option that best completes the sentence.

    Harpreet is ____ honest officer with ____ university degree in law.
  options: ['an, a', 'an, an', 'a, a', 'a, an']
  answer: A
  explanation: |
    The choice of article depends on sound, not spelling. 'Honest' begins with a vowel sound because the h is silent, while 'university' begins with the consonant sound of 'you'. 'A, an' comes from looking only at the first letters.
- id: grammar-topic-test-02
  difficulty: 1
  stem: |
    Choose the word that means 'a remedy for all diseases or difficulties'.
  options: ['panacea', 'tonic', 'placebo', 'antidote']
  answer: A
  explanation: |
    'Panacea' contains the Greek 'pan', meaning all, and is a cure for everything. An antidote counters one particular poison, and a placebo is a treatment with no active ingredient.
- id: grammar-topic-test-03
  difficulty: 2
  stem: |
    Choose the part of the sentence that contains an error.

    Mr Bose, who joined in May, / is senior than me / by several years, / though he looks younger.
  options:
    - 'Mr Bose, who joined in May'
    - 'is senior than me'
    - 'by several years'
    - 'though he looks younger'
  answer: B
  explanation: |
    'Senior', like 'junior', 'superior' and 'prior', is followed by 'to' and not by 'than', so it should read 'is senior to me'. 'By several years' is the correct way to give the size of a difference.
- id: grammar-topic-test-04
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    It is high time the municipality ____ these roads.
  options: ['is repairing', 'will repair', 'has repaired', 'repaired']
  answer: D
  explanation: |
    'It is high time' is followed by a past form, which marks the action as overdue rather than past. 'Will repair' is tempting because the work lies in the future, but the construction does not allow it.
- id: grammar-topic-test-05
  difficulty: 2
  stem: |
    Choose the sentence that is punctuated correctly.
  options:
    - 'The firm has lost its way, it''s founders know it''s in trouble.'
    - 'The firm has lost its'' way; its founders know it''s in trouble.'
    - 'The firm has lost its way; its founders know it''s in trouble.'
    - 'The firm has lost it''s way; its founders know its in trouble.'
  answer: C
  explanation: |
    The possessive 'its' has no apostrophe, and 'it's' means 'it is' or 'it has'. Test each by expanding it: only 'it is in trouble' makes sense. The version with 'it's founders' fails that test and also joins two full sentences with a mere comma.
- id: grammar-topic-test-06
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    The talks nearly ____ over wages, but a mediator finally ____ a settlement.
  options:
    - 'broke down, brought round'
    - 'broke into, brought up'
    - 'broke down, brought about'
    - 'broke out, brought about'
  answer: C
  explanation: |
    Talks that fail break down, and to cause something to happen is to bring it about. 'Broke out' is used of the sudden start of a war or fire. 'Brought round' means persuaded or revived, and its object is a person rather than a settlement.
- id: grammar-topic-test-07
  difficulty: 2
  stem: |
    Choose the passive form that keeps the tense and meaning of the sentence below.

    The auditors are examining the accounts.
  options:
    - 'The accounts were being examined by the auditors.'
    - 'The accounts are being examined by the auditors.'
    - 'The accounts are examined by the auditors.'
    - 'The accounts have been examined by the auditors.'
  answer: B
  explanation: |
    The present continuous becomes 'is being' or 'are being' with the past participle. 'Are examined' is also present and passive, but it describes a routine and loses the sense of work now in progress.
- id: grammar-topic-test-08
  difficulty: 3
  stem: |
    Choose the option that best completes the sentence.

    The argument was ____: it seemed so sound at first hearing that only a very ____ listener would have spotted the flaw.
  options: ['specious, discerning', 'specious, credulous', 'cogent, discerning', 'fatuous, obtuse']
  answer: A
  explanation: |
    The colon defines the first word as seeming sound while being flawed, which is 'specious'. Spotting the flaw takes a discerning, or perceptive, listener. 'Cogent' fits 'seemed so sound' but means really convincing and well founded, and a credulous listener is the least likely to notice a fault.
- id: grammar-topic-test-09
  difficulty: 3
  stem: |
    Which sentence tells us that Dev bought a ticket and that buying it proved unnecessary?
  options:
    - 'Dev can''t have bought a ticket.'
    - 'Dev needn''t buy a ticket any more.'
    - 'Dev ought to have bought a ticket.'
    - 'Dev needn''t have bought a ticket.'
  answer: D
  explanation: |
    'Needn't have' with a past participle says that something was done although it was not required. 'Can't have bought' is a deduction that he did not buy one, and 'ought to have bought' suggests that he failed to. 'Needn't buy' speaks only of present or future need.
- id: grammar-topic-test-10
  difficulty: 3
  stem: |
    Choose the sentence that says that all the trainees passed the test and all were hired.
  options:
    - 'Such trainees as had passed the test were hired.'
    - 'The trainees were hired if they had passed the test.'
    - 'Only those trainees who had passed the test were hired.'
    - 'The trainees, who had passed the test, were hired.'
  answer: D
  explanation: |
    A relative clause set off by commas adds information about the whole group, so every trainee passed and every trainee was hired. 'Those trainees who' and 'such trainees as' pick out a part of the group, and 'if' leaves open how many passed.
