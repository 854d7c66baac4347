- id: odd-sentence-practice-01
  difficulty: 1
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. In the end the host dies, leaving the banyan standing in its place.
    2. From this perch, it sends thin roots down towards the soil.
    3. Village councils have traditionally met in the shade of a banyan.
    4. Once they reach it, the roots thicken and wrap themselves round the host's trunk.
    5. A banyan begins life as a seed dropped by a bird on the branch of another tree.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: C
  explanation: |
    Sentences 5, 2, 4 and 1, in that order, trace how a banyan grows, from a seed on a branch to a tree that replaces its host. Sentence 3 shares the word 'banyan' but is about a human custom, and no other sentence leads to it or from it. Sentence 1 may look different because it is about the host, but it is the last stage of the same process.
- id: odd-sentence-practice-02
  difficulty: 1
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Anand wanted to find out why his salary never lasted the month.
    2. The record showed that small food orders were costing him more than his rent.
    3. Shocked by this discovery, he began cooking at home.
    4. Rents in most large cities are highest near metro stations.
    5. He therefore noted down every rupee he spent for thirty days.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 4', 'Sentence 5']
  answer: C
  explanation: |
    Sentences 1, 5, 2 and 3, in that order, tell one story: a question, an investigation, a finding and a response. Sentence 4 borrows the word 'rent' for a general remark that plays no part in Anand's problem. Sentence 2 also mentions rent, but it supplies the discovery that sentence 3 refers to.
- id: odd-sentence-practice-03
  difficulty: 1
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. The flash, however, reaches us almost at once, while the sound takes about three seconds to cover a kilometre.
    2. Tall buildings are fitted with metal rods that carry lightning safely to the ground.
    3. A delay of six seconds, for example, means a distance of about two kilometres.
    4. The gap between the two therefore reveals how far away the strike was.
    5. Lightning and thunder are produced at the same instant.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: B
  explanation: |
    Sentences 5, 1, 4 and 3, in that order, explain how the delay before thunder measures distance. Sentence 2 is about protecting buildings, a different matter that only shares the word 'lightning'. Sentence 3 names neither lightning nor thunder, but it is the worked example of the rule in sentence 4.
- id: odd-sentence-practice-04
  difficulty: 1
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Many lived two or three kilometres away, too far to walk in the heat.
    2. The metro's coaches were built at a factory in Andhra Pradesh.
    3. With the last stretch taken care of, passenger numbers rose sharply.
    4. To bridge this distance, the operator introduced a fleet of electric rickshaws.
    5. The first passengers on the city's new metro found it hard to get home from the stations.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: B
  explanation: |
    Sentences 5, 1, 4 and 3, in that order, present a problem, the journey from station to home, and its solution. Where the coaches were built, in sentence 2, has no bearing on either. Sentence 4 brings in a new vehicle, but 'this distance' ties it firmly to sentence 1.
- id: odd-sentence-practice-05
  difficulty: 1
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Even after these precautions, one wet spoon can spoil the whole batch.
    2. That is why the mango pieces are first salted and dried in the sun.
    3. Mango orchards usually bear a heavy crop only in alternate years.
    4. Good pickle depends on keeping water out of the jar.
    5. They are then covered with oil, which seals them off from damp air.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: C
  explanation: |
    Sentences 4, 2, 5 and 1, in that order, are all about keeping moisture away from pickle. Sentence 3 moves from the jar to the orchard and says nothing about preserving. The spoon in sentence 1 is a new detail, but 'these precautions' refers to the drying and the oil.
- id: odd-sentence-practice-06
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Unable to plan even the next few minutes, they can attend to nothing but the wait.
    2. A queue feels longer when those in it do not know how long it will last.
    3. Opening an extra counter at peak hours is the surest way to cut actual waiting times.
    4. It can thus reduce complaints without shortening the queue by a second.
    5. A board showing the expected delay releases them from this vigil.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 5']
  answer: C
  explanation: |
    Sentences 2, 1, 5 and 4, in that order, concern how long a wait feels and how information changes that feeling. Sentence 3 is about making the wait really shorter, which the paragraph never takes up. Sentence 5 also proposes a remedy, but it is the remedy for uncertainty and is the 'it' of sentence 4.
- id: odd-sentence-practice-07
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. More dogs meant more bites, and with them more cases of rabies.
    2. When vultures vanished from much of India, the cattle carcasses they used to strip were left to rot.
    3. Feral dogs moved in on this new supply of food and multiplied.
    4. Vultures can soar for hours on rising warm air with scarcely a wingbeat.
    5. The loss of an unloved bird had turned into a threat to human health.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: D
  explanation: |
    Sentences 2, 3, 1 and 5, in that order, follow a chain of consequences from the vultures' disappearance to human disease. Sentence 4 describes how the birds fly, which is no link in that chain. Sentence 1 does not mention vultures, but without it the conclusion about human health has no support.
- id: odd-sentence-practice-08
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. To ask which of his versions was the original is therefore to misunderstand his craft.
    2. Out of these he rebuilt the story at each performance, stretching or trimming it to suit the audience.
    3. The singer carried instead a stock of ready-made phrases and standard scenes.
    4. Oral epics were not memorised word for word, as a modern actor learns a part.
    5. Audiences for such performances have dwindled since television reached the villages.
  options: ['Sentence 2', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: D
  explanation: |
    Sentences 4, 3, 2 and 1, in that order, explain how an oral epic is composed afresh each time, and why it has no single original. Sentence 5 picks up 'audience' and 'performance' but turns to the decline of the art. The actor in sentence 4 is only a comparison, and 'instead' in sentence 3 depends on that sentence.
- id: odd-sentence-practice-09
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. A mere assurance that it works well is useless, since a dishonest seller would say the same.
    2. Second-hand phones sell fastest in the weeks just after a new model is launched.
    3. The promise is believed precisely because a liar could not afford to make it.
    4. A six-month guarantee is different, because it is expensive to offer only if the phone is bad.
    5. The seller of a second-hand phone knows its faults, while the buyer can only guess at them.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: B
  explanation: |
    Sentences 5, 1, 4 and 3, in that order, ask how a seller can be believed, and answer that the signal must be costly to fake. Sentence 2 is about when used phones sell, not about trust. The guarantee in sentence 4 is a new idea, but it is set against the 'mere assurance' of sentence 1 and is 'the promise' of sentence 3.
- id: odd-sentence-practice-10
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Early mapmakers often misled their users by copying coastlines from travellers' unreliable tales.
    2. One that keeps areas true must, in turn, bend shapes.
    3. The mapmaker's question is therefore not whether to mislead but which error the user can best afford.
    4. A map that keeps angles true has to exaggerate some areas.
    5. Every flat map of the world must distort something, since a globe cannot be flattened without stretching.
  options: ['Sentence 1', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: A
  explanation: |
    Sentences 5, 4, 2 and 3, in that order, are about distortion that geometry makes unavoidable, however good the information. Sentence 1 is about avoidable mistakes caused by bad information. Sentence 3 shares 'mapmaker' and 'mislead' with it, but its 'therefore' concludes the trade-off set out in sentence 4 and sentence 2.
- id: odd-sentence-practice-11
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Those who follow then shade their own views towards it, often without noticing.
    2. Circulating written minutes afterwards helps to ensure that agreed tasks get done.
    3. In many meetings, the most senior person gives an opinion first.
    4. The agreement that results looks like the verdict of ten minds but contains the judgement of only one.
    5. Collecting written views before anyone speaks would preserve the other nine.
  options: ['Sentence 2', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: A
  explanation: |
    Sentences 3, 1, 4 and 5, in that order, show how speaking order destroys independent judgement and how to protect it. Sentence 2 is also advice about meetings, but it concerns follow-up after a decision. Sentence 5 resembles it on the surface, yet 'the other nine' locks it to sentence 4.
- id: odd-sentence-practice-12
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. A fever is easily mistaken for damage done by an infection.
    2. The discomfort, then, is the price of a defence rather than the mark of a defeat.
    3. In fact it is the body that turns up the heat, and it does so on purpose.
    4. Many germs multiply more slowly at the higher temperature, while immune cells work faster.
    5. Digital thermometers have made it much easier to detect a fever at home.
  options: ['Sentence 2', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: D
  explanation: |
    Sentences 1, 3, 4 and 2, in that order, argue that fever is a deliberate defence. Sentence 5 is about measuring a fever and says nothing of its purpose. Sentence 4 is the only one to mention immune cells, but it gives the evidence on which the conclusion in sentence 2 rests.
- id: odd-sentence-practice-13
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Women who came with their pots lingered there to exchange news and settle matters out of men's hearing.
    2. A stepwell was a place to fetch water, but its design made it much more than that.
    3. When piped water made the daily trip unnecessary, this meeting place was lost along with the chore.
    4. Several storeys below the street, its landings stayed cool through the worst of summer.
    5. Piped water in many towns is lost through leaks before it reaches a single tap.
  options: ['Sentence 2', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: D
  explanation: |
    Sentences 2, 4, 1 and 3, in that order, describe the social life of the stepwell and how it ended. Sentence 5 repeats 'piped water' and 'lost' but is about the efficiency of modern supply. Sentence 3 belongs because 'this meeting place' refers to the gatherings in sentence 1.
- id: odd-sentence-practice-14
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. In exchange, she must describe it so fully that any skilled person could reproduce it.
    2. A patent is a bargain between an inventor and the public.
    3. Many inventors lack the commercial skill to turn a good idea into a product.
    4. When the period ends, the public is thus left with knowledge that might otherwise have stayed secret.
    5. The inventor receives the sole right to exploit an idea for a limited period.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: C
  explanation: |
    Sentences 2, 5, 1 and 4, in that order, set out the two sides of the patent bargain and what society gains. Sentence 3 is about inventors' business ability, which is no term of that bargain. Sentence 1 states the inventor's side of the exchange and is needed for the conclusion in sentence 4.
- id: odd-sentence-practice-15
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Bowling machines allow a side to practise for hours without tiring its fast bowlers.
    2. Experts get round this by reading the bowler's wrist and shoulder before the ball is released.
    3. What passes for quick reflexes is, to a large extent, early prediction.
    4. Against a bowling machine, which offers no such clues, much of their advantage disappears.
    5. A batter facing a very fast bowler has too little time to watch the ball and only then choose a stroke.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: A
  explanation: |
    Sentences 5, 2, 4 and 3, in that order, argue that expert batting rests on anticipation. The machine enters sentence 4 only as evidence for this claim, since it removes the clues named in sentence 2. Sentence 1 treats the machine as a subject in itself and praises its convenience, which has nothing to do with the argument.
- id: odd-sentence-practice-16
  difficulty: 3
  premium: true
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. An archive seems to offer the past unedited, before any historian has shaped it.
    2. A researcher who quotes only the documents that suit her thesis can make an archive appear to prove almost anything.
    3. The researcher who resolves to add nothing to the sources thus ends up repeating a selection she does not know was made.
    4. These decisions leave no gap that a reader can see, since the catalogue lists only what was kept.
    5. Yet someone decided which events deserved a document, and someone else which documents deserved a shelf.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 4', 'Sentence 5']
  answer: B
  explanation: |
    Sentences 1, 5, 4 and 3, in that order, locate bias in the making of the archive, so that even a scrupulous historian inherits it. Sentence 2 is about a different bias, the historian's own selective quoting, which the paragraph sets aside by imagining a researcher who adds nothing. Sentence 4 may look like a digression on catalogues, but it explains why she does not know of the selection.
- id: odd-sentence-practice-17
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Statutes would be far easier for citizens to read if their authors gave up archaic words and long sentences.
    2. Legislators are often scolded for using words as loose as 'reasonable' and 'excessive'.
    3. It also shows the ingenious exactly how far they may go while defeating its purpose.
    4. A loose word escapes both weaknesses by leaving the line to be drawn after the facts are known.
    5. A precise rule, however, can cover only the cases that its authors managed to foresee.
  options: ['Sentence 1', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: A
  explanation: |
    Sentences 2, 5, 3 and 4, in that order, defend vagueness in law by giving two weaknesses of precision. Sentence 1 sounds like the opening complaint, but its target is old-fashioned style, which is a different thing from loose meaning and is never answered. Sentence 3 cannot go, because 'both weaknesses' in sentence 4 needs it as well as sentence 5.
- id: odd-sentence-practice-18
  difficulty: 3
  premium: true
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Feathers, for instance, clothed dinosaurs that could not have left the ground.
    2. That an organ serves a purpose today does not show that it arose for that purpose.
    3. To read a structure's origin from its present use is thus to mistake the latest tenant for the builder.
    4. They were probably useful for warmth or display, and were only later pressed into service for flight.
    5. Birds spend hours preening, since feathers serve their purpose in flight only while their fine structure is kept in order.
  options: ['Sentence 2', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: D
  explanation: |
    Sentences 2, 1, 4 and 3, in that order, separate a structure's origin from its present use, with feathers as the example. Sentence 5 repeats 'structure' and 'purpose', but it is about the daily upkeep of feathers and says nothing of how an organ arose. Sentence 3 looks foreign because of its tenant and builder, but the metaphor simply restates sentence 2 as a conclusion.
- id: odd-sentence-practice-19
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Because givers seldom know a recipient's tastes exactly, gifts are often valued at less than they cost.
    2. A gift differs from a purchase in that it leaves the account between two people deliberately open.
    3. The tactful recipient waits, and then gives something a little different, so that nobody can say who is ahead.
    4. To return its exact value the next morning is accordingly an insult, for it declares the relationship closed.
    5. It is this permanent uncertainty about the balance that keeps the two parties coming back to each other.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: A
  explanation: |
    Sentences 2, 4, 3 and 5, in that order, argue that gifts sustain relationships by keeping a debt unsettled. Sentence 1 also speaks of value and imperfect knowledge, but its point is that gifts are economically wasteful. Sentence 4, with its talk of an insult, may seem a turn to etiquette, yet it follows directly from the open account in sentence 2.
- id: odd-sentence-practice-20
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Warned of a crush at a festival, enough pilgrims may stay at home to leave the grounds half empty.
    2. Forecasts of crowds are often wrong because attendance at earlier festivals was so carelessly counted.
    3. In human affairs, therefore, a prediction cannot be judged simply by whether it came true.
    4. A forecast of rain has no effect on the clouds, but a forecast about people is heard by its subjects.
    5. The forecaster then looks foolish, although it was her being believed that made her wrong.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 4', 'Sentence 5']
  answer: B
  explanation: |
    Sentences 4, 1, 5 and 3, in that order, concern predictions that fail because people act on them. Sentence 2 explains failed forecasts by poor data, an ordinary error that could equally affect a forecast of rain and does nothing for the conclusion in sentence 3. Sentence 4 mentions the weather only to set up the contrast on which the paragraph depends.
