- id: grammar-practice-01
  difficulty: 1
  stem: |
    Choose the option that best completes the sentence.

    The quality of the mangoes sent by these two orchards ____ improved since last year.
  options: ['have', 'are', 'were', 'has']
  answer: D
  explanation: |
    Strip away the phrases after the subject: 'the quality… has improved'. The head noun 'quality' is singular, and 'since last year' calls for the present perfect. 'Have' is tempting only because the plural 'orchards' stands next to the verb.
- id: grammar-practice-02
  difficulty: 1
  stem: |
    Choose the option that best completes the sentence.

    Ms Iyer ____ at this school since 2015, and she has no plans to leave.
  options: ['was teaching', 'has been teaching', 'had been teaching', 'is still teaching']
  answer: B
  explanation: |
    An activity that began at a stated past time and still continues takes the present perfect continuous with 'since'. 'Is still teaching' cannot be combined with 'since 2015', and 'had been teaching' would need a past moment at which the period ended.
- id: grammar-practice-03
  difficulty: 1
  stem: |
    Choose the word closest in meaning to the word in bold.

    The manager gave a **candid** account of why the project had failed.
  options: ['cautious', 'brief', 'bitter', 'frank']
  answer: D
  explanation: |
    'Candid' means open and truthful, especially about something uncomfortable, so 'frank' is the match. An account of failure might well be cautious, but that suggests holding things back, which is nearly the reverse.
- id: grammar-practice-04
  difficulty: 1
  stem: |
    Choose the option that best completes the sentence.

    The new tax will ____ small traders most, and its full ____ will be felt only next year.
  options: ['affect, affect', 'effect, affect', 'effect, effect', 'affect, effect']
  answer: D
  explanation: |
    The first blank needs the verb 'affect', meaning to influence, and the second needs the noun 'effect', meaning result. 'Effect' can be a verb, but it then means to bring about, and a tax does not bring about traders.
- id: grammar-practice-05
  difficulty: 1
  stem: |
    Choose the meaning of the expression in bold.

    After years of rivalry, the two brothers decided to **bury the hatchet**.
  options: ['close their business', 'divide the land', 'end their quarrel', 'hide the evidence']
  answer: C
  explanation: |
    To bury the hatchet is to make peace, from the image of putting a weapon away for good. 'After years of rivalry' supports this. 'Hide the evidence' takes the burying literally.
- id: grammar-practice-06
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    If the driver ____ the warning sign, the accident would not have happened.
  options: ['has noticed', 'would notice', 'would have noticed', 'had noticed']
  answer: D
  explanation: |
    An unreal past condition takes 'if' with the past perfect, and 'would have' in the main clause. 'Would have noticed' is a common slip that copies the main clause's form into the 'if' clause.
- id: grammar-practice-07
  difficulty: 2
  stem: |
    Choose the sentence that is correct in standard written English.
  options:
    - 'Walking into the office, it was noticed that the lights were on.'
    - 'Walking into the office, Ritu noticed that the lights were on.'
    - 'Walking into the office, Ritu''s eye was caught by the lights.'
    - 'Walking into the office, the lights were seen by Ritu to be on.'
  answer: B
  explanation: |
    An opening participle phrase must describe the subject of the main clause, and only Ritu can be walking. The version with 'Ritu's eye' is tempting because her name comes next, but its subject is the eye, not Ritu.
- id: grammar-practice-08
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    No sooner had the umpire called for play ____ the rain came down again.
  options: ['that', 'then', 'than', 'when']
  answer: C
  explanation: |
    'Sooner' is a comparative, so it is completed by 'than'. 'When' is tempting because it completes the similar patterns 'hardly had' and 'scarcely had', which contain no comparative.
- id: grammar-practice-09
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    The internship taught her to analyse accounts, to negotiate with suppliers and ____.
  options:
    - 'small team management'
    - 'she managed a small team'
    - 'to manage a small team'
    - 'managing a small team'
  answer: C
  explanation: |
    Items in a list should have the same grammatical form. 'To analyse' and 'to negotiate' require a third infinitive, 'to manage'. 'Managing a small team' has the right meaning but breaks the pattern.
- id: grammar-practice-10
  difficulty: 2
  stem: |
    Choose the part of the sentence that contains an error.

    The consultant gave us / several useful advices / on reducing our costs / before the audit began.
  options:
    - 'The consultant gave us'
    - 'several useful advices'
    - 'on reducing our costs'
    - 'before the audit began'
  answer: B
  explanation: |
    'Advice' is uncountable in the sense of guidance, so it takes neither a plural nor 'several'. Write 'some useful advice' or 'several useful pieces of advice'. 'On reducing our costs' is sound, since a preposition is followed by the -ing form.
- id: grammar-practice-11
  difficulty: 2
  stem: |
    Choose the word opposite in meaning to the word in bold.

    The minister's **laconic** reply surprised the reporters.
  options: ['wordy', 'terse', 'energetic', 'truthful']
  answer: A
  explanation: |
    'Laconic' means using very few words, so its opposite is 'wordy'. 'Terse' is a synonym, and 'energetic' attracts those who confuse 'laconic' with 'lethargic'.
- id: grammar-practice-12
  difficulty: 2
  stem: |
    Choose the option that correctly reports the question below.

    The officer asked me, "Where do you live?"
  options:
    - 'The officer asked me where did I live.'
    - 'The officer asked me that where I lived.'
    - 'The officer asked me where I lived.'
    - 'The officer asked me where do I live.'
  answer: C
  explanation: |
    A reported question takes the word order of a statement, with no auxiliary 'do' and no 'that' before the question word. 'Where did I live' shifts the tense but wrongly keeps the order of a direct question.
- id: grammar-practice-13
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    Although the first reviews were ____, the film went on to win wide ____ from critics.
  options: ['scathing, acclaim', 'glowing, acclaim', 'hostile, derision', 'scathing, censure']
  answer: A
  explanation: |
    'Although' demands a contrast between the two blanks. Scathing reviews are harshly critical and acclaim is praise, so that pair supplies it. 'Glowing, acclaim' reads smoothly, but both words are favourable and leave 'although' with no work to do.
- id: grammar-practice-14
  difficulty: 2
  stem: |
    Choose the option that best completes the sentence.

    We look forward to ____ you in Kochi, although we are not used to ____ so far.
  options: ['meeting, travel', 'meet, travelling', 'meet, have travelled', 'meeting, travelling']
  answer: D
  explanation: |
    In both 'look forward to' and 'be used to', the word 'to' is a preposition and takes the -ing form. 'Meeting, travel' confuses 'are used to travelling' (are accustomed to it) with 'used to travel' (did so in the past).
- id: grammar-practice-15
  difficulty: 2
  stem: |
    Choose the sentence that is correct in standard written English.
  options:
    - 'The climate of Pune is milder than those of Nagpur.'
    - 'The climate of Pune is more milder than Nagpur''s.'
    - 'The climate of Pune is milder than that of Nagpur.'
    - 'The climate of Pune is milder to that of Nagpur.'
  answer: C
  explanation: |
    A climate must be compared with a climate, and the singular 'that' stands in for it after 'than'. 'Nagpur's' would also serve, but the version that uses it has the double comparative 'more milder'.
- id: grammar-practice-16
  difficulty: 3
  premium: true
  stem: |
    Choose the option that best completes the sentence.

    In formal English, one would write: "Give the contract to ____ you think is best qualified, and not to a firm ____ you happen to know."
  options:
    - 'whoever, whose owner'
    - 'whomever, of whom owner'
    - 'whoever, who''s owner'
    - 'whomever, whose owner'
  answer: A
  explanation: |
    The pronoun's case is set by its own clause. Remove 'you think' and it is the subject of 'is best qualified', so 'whoever' is right; the object of 'to' is the whole clause. 'Whomever' is tempting because it follows a preposition. The second blank needs the possessive 'whose', not 'who's', which means 'who is'.
- id: grammar-practice-17
  difficulty: 3
  premium: true
  stem: |
    Choose the option that best completes the sentence.

    The firm's poor record ____ against its bid, and nothing could ____ the damage done when its chairman openly ____ the tender rules.
  options:
    - 'mitigated, mitigate, flaunted'
    - 'militated, mitigate, flouted'
    - 'mitigated, militate, flouted'
    - 'militated, mitigate, flaunted'
  answer: B
  explanation: |
    To militate against something is to weigh against it, to mitigate is to make less severe, and to flout a rule is to defy it openly. 'Flaunted' is tempting after 'openly', but to flaunt is to show off. 'Mitigate against' is a blend of the first two verbs.
- id: grammar-practice-18
  difficulty: 3
  stem: |
    In which sentence is the word in bold used incorrectly?
  options:
    - 'A brisk swim so **enervated** her that she felt fresh and strong all day.'
    - 'His **perfunctory** glance at the file showed how little he cared about it.'
    - 'The **ingenuous** young clerk believed every word that the swindler said.'
    - 'The treaty **proscribes** such weapons, so no member state may own them.'
  answer: A
  explanation: |
    'Enervate' sounds like 'energise' but means to drain of strength, so it cannot leave someone fresh and strong. 'Perfunctory' means done without care and 'proscribe' means forbid. 'Ingenuous' looks like a slip for 'ingenious', but it means innocent and trusting, which suits the clerk.
- id: grammar-practice-19
  difficulty: 3
  stem: |
    Which of these sentences are correct in standard written English?

    1. Not until the audit was over did the directors learn of the loss.
    2. Only after the guests had left she noticed the broken vase.
    3. Not only the clerks but also the manager was questioned.
    4. Seldom the committee has met on a Sunday.
  options: ['2 and 4 only', '1 and 3 only', '1 and 2 only', '1, 3 and 4 only']
  answer: B
  explanation: |
    A negative or restrictive adverbial at the front of a sentence forces inversion in the main clause. Sentence 1 has it, while 2 needs 'did she notice' and 4 needs 'has the committee met'. Sentence 3 looks as if it needs inversion too, but there 'not only' is part of the subject, and the verb rightly agrees with the nearer noun, 'manager'.
- id: grammar-practice-20
  difficulty: 3
  stem: |
    Choose the option that best completes the sentence.

    Yesterday the surveyor ____ his maps on the table, where they have ____ ever since, while he himself ____ down for a rest as soon as he got home.
  options: ['laid, lain, lay', 'laid, laid, lay', 'lay, laid, laid', 'laid, lain, laid']
  answer: A
  explanation: |
    The verb 'lay' (past and participle 'laid') takes an object, whereas 'lie' (past 'lay', participle 'lain') does not. He laid the maps (object), they have lain there (no object), and he lay down (no object, past tense). 'Laid, lain, laid' fails at the last step, where nothing is being put down.
