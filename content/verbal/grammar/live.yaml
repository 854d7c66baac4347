- id: grammar-live-01
  difficulty: 1
  stem: |
    Choose the option that best completes the sentence.

    I will telephone you as soon as the parcel ____ tomorrow.
  options: ['will arrive', 'arrive', 'arrives', 'arrived']
  answer: C
  explanation: |
    A time clause introduced by 'as soon as', 'when' or 'until' uses a present tense for a future event, and the singular 'parcel' needs 'arrives'. 'Will arrive' is tempting because of 'tomorrow', but 'will' belongs only in the main clause.
- id: grammar-live-02
  difficulty: 1
  stem: |
    Choose the option that best completes the sentence.

    The lecture was so ____ that even the most ____ students, who had come eager to learn, fell asleep.
  options: ['boredom, interest', 'bored, interesting', 'boring, interested', 'bored, interested']
  answer: C
  explanation: |
    An -ing adjective describes what causes a feeling, and an -ed adjective describes whoever has it. The lecture is boring and the eager students are interested. 'Bored, interested' would give the lecture feelings of its own.
- id: grammar-live-03
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    We cannot afford a taxi, as we have very ____ money left and only ____ coins for the bus.
  options: ['little, a few', 'less, a few', 'few, a little', 'a little, few']
  answer: A
  explanation: |
    'Little' goes with uncountable nouns such as 'money', and 'a few' with countable ones such as 'coins'. 'Very' can strengthen 'little' but not 'a little' or the comparative 'less', which is why 'less, a few' fails.
- id: grammar-live-04
  difficulty: 2
  stem: |
    Choose the word closest in meaning to the word in bold.

    The fame that the song brought her proved **ephemeral**.
  options: ['lasting', 'burdensome', 'heavenly', 'fleeting']
  answer: D
  explanation: |
    'Ephemeral' means lasting a very short time, so 'fleeting' is the match and 'lasting' the opposite. 'Heavenly' comes from confusing it with 'ethereal'.
- id: grammar-live-05
  difficulty: 2
  stem: |
    Choose the part of the sentence that contains an error.

    The committee met on Monday / to discuss about the budget / but could not agree / on a single item.
  options:
    - 'The committee met on Monday'
    - 'to discuss about the budget'
    - 'but could not agree'
    - 'on a single item'
  answer: B
  explanation: |
    'Discuss' takes a direct object, so it should be 'to discuss the budget'; the 'about' is borrowed from 'talk about' or 'a discussion about'. 'Agree on' is correct for reaching a joint decision about something.
- id: grammar-live-06
  difficulty: 2
  stem: |
    Choose the sentence that is correct in standard written English.
  options:
    - 'The teacher made us rewrite the essay but let us leave early.'
    - 'The teacher made us to rewrite the essay but let us leave early.'
    - 'The teacher made us rewrite the essay but let us to leave early.'
    - 'We were made rewrite the essay but were allowed to leave early.'
  answer: A
  explanation: |
    In the active voice, both 'make' and 'let' take an infinitive without 'to'. In the passive, 'make' needs the 'to', so 'we were made rewrite' is wrong although it seems to follow the same rule.
- id: grammar-live-07
  difficulty: 2
  stem: |
    Choose the meaning of the expression in bold.

    Winning the lawsuit was a **Pyrrhic victory** for the company.
  options:
    - 'a win that settled the matter for good'
    - 'a win that cost too much to be worthwhile'
    - 'a win that came when all hope had gone'
    - 'a win that was gained by dishonest methods'
  answer: B
  explanation: |
    A Pyrrhic victory is one whose losses cancel its benefits, after King Pyrrhus, who beat the Romans at ruinous cost to his army. The phrase says nothing about dishonesty; what spoils the win is its price.
- id: grammar-live-08
  difficulty: 3
  stem: |
    Choose the option that best completes the sentence.

    ____ the bank refused the loan last year, the factory ____ standing here today.
  options: ['Had, would not be', 'Should, would not be', 'If, had not been', 'Had, will not be']
  answer: A
  explanation: |
    The condition is an unreal past event and the result is in the present, so the sentence mixes 'had the bank refused' with 'would not be'. Inverted 'had' replaces 'if'. 'Should' can also open a condition, but it refers to the future and takes the bare form 'refuse'.
- id: grammar-live-09
  difficulty: 3
  stem: |
    In which sentence is the phrase in bold used incorrectly?
  options:
    - 'When her savings ran out, she had nothing to **fall back on**.'
    - 'After the chairman resigned, it **fell to** me to break the news.'
    - 'Demand for umbrellas **falls off** sharply once the monsoon is over.'
    - 'The two partners **fell through** over money and never spoke again.'
  answer: D
  explanation: |
    Plans and deals fall through, but people who quarrel fall out, so the partners 'fell out over money'. To fall back on something is to use it as a reserve, and to fall off is to decline. 'It fell to me' may look odd, but it correctly means that it became my duty.
- id: grammar-live-10
  difficulty: 3
  stem: |
    Choose the option that best completes the sentence.

    Asked a direct question, the spokesman would ____, choosing words so ____ that each side could take them as support.
  options:
    - 'expostulate, equitable'
    - 'procrastinate, explicit'
    - 'prevaricate, equivocal'
    - 'prevaricate, unequivocal'
  answer: C
  explanation: |
    Words that each side can read in its own favour are equivocal, or ambiguous, and to speak evasively is to prevaricate. 'Unequivocal' means leaving no doubt, so it spoils an otherwise good pair. 'Equitable' means fair, and to expostulate is to protest, which is not evasion.
