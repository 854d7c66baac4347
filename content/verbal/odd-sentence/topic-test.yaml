- id: odd-sentence-topic-test-01
  difficulty: 1
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Contrary to popular belief, a camel's hump does not hold water.
    2. As the fat is used up, the hump shrinks and may flop to one side.
    3. It is actually a store of fat.
    4. The animal draws on this reserve when food is scarce.
    5. The camel fair at Pushkar draws traders from all over Rajasthan.
  options: ['Sentence 1', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: D
  explanation: |
    Sentences 1, 3, 4 and 2, in that order, explain what a hump contains and how it is used. Sentence 5 is about trade in camels and has no link with the hump. Sentence 4 does not name the hump, but 'this reserve' is the fat of sentence 3.
- id: odd-sentence-topic-test-02
  difficulty: 1
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Visitors could now simply point to the design they wanted.
    2. She began photographing every outfit she made and putting the pictures in an album.
    3. With the guesswork gone, far fewer of them left without ordering.
    4. Lakshmi's tailoring shop used to lose orders because customers could not picture the finished garment.
    5. Modern sewing machines can produce dozens of different stitches.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 5']
  answer: D
  explanation: |
    Sentences 4, 2, 1 and 3, in that order, give a shop's problem, the owner's remedy and its result. Sentence 5 is about tailoring equipment, which is neither the problem nor the remedy. Photography in sentence 2 may seem a change of subject, but it is what lets visitors point to a design.
- id: odd-sentence-topic-test-03
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Tall buildings allow a city to house more residents without spreading into the countryside.
    2. Tall buildings then trap this warmth by blocking its escape to the open sky.
    3. Between them, the two effects deny residents the cool hours in which the body recovers.
    4. Their concrete and tar soak up sunshine all day and release the heat after dark.
    5. Cities are often several degrees warmer at night than the countryside around them.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: A
  explanation: |
    Sentences 5, 4, 2 and 3, in that order, give two causes of hot city nights and their result. Sentence 1 reuses 'tall buildings', 'residents' and 'countryside' for a point about land use. Sentence 2 is the second of 'the two effects' in sentence 3, so it must stay.
- id: odd-sentence-topic-test-04
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Adults who take up a new language rarely manage to lose their original accent.
    2. Yet she is unlikely to have heard the word from any adult.
    3. A child who says 'goed' instead of 'went' appears to have made a simple blunder.
    4. Her error is thus better evidence of learning than a correct imitation would be.
    5. She must have worked out the rule for the past tense herself and applied it where it does not hold.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 4', 'Sentence 5']
  answer: A
  explanation: |
    Sentences 3, 2, 5 and 4, in that order, show that a child's mistake reveals a grasp of rules. Sentence 1 shifts to adult learners and to pronunciation. Sentence 2 also mentions adults, but only to rule out imitation, which is the step that sentence 5 needs.
- id: odd-sentence-topic-test-05
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Farmers in some districts prefer red onions to white because cooks like their sharper taste.
    2. When onion prices soar, farmers everywhere decide to plant more onions.
    3. The glut drives prices down, persuading the same farmers to plant less the next season.
    4. That retreat creates a fresh shortage, and the cycle begins again.
    5. Each decision is sensible by itself, but all the extra crops reach the market together.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 4', 'Sentence 5']
  answer: A
  explanation: |
    Sentences 2, 5, 3 and 4, in that order, trace a cycle in which farmers' responses to prices cause the next swing. Sentence 1 also concerns what farmers plant, but the choice between varieties is no stage of the cycle. Sentence 5 does not mention prices, but it creates 'the glut' of sentence 3.
- id: odd-sentence-topic-test-06
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. A vital fact may be slipped into a dull list, or mentioned just before a distracting quarrel.
    2. The author's art lies in keeping this promise without being seen to do so.
    3. At the end, the reader should feel not cheated but annoyed at having missed it.
    4. Real detectives solve most of their cases through routine inquiries rather than brilliant deduction.
    5. A detective story makes its reader a promise that every necessary clue will be shown.
  options: ['Sentence 1', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: C
  explanation: |
    Sentences 5, 2, 1 and 3, in that order, describe how a writer shows clues fairly while hiding them. Sentence 4 compares fiction with real police work, a question that the others never raise. Sentence 1 mentions neither author nor detective, but its vital fact is the 'it' that the reader misses in sentence 3.
- id: odd-sentence-topic-test-07
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Managers came to see this stock as idle money and cut it to a few hours' supply.
    2. When such a crisis came, one closed port was enough to halt production on three continents.
    3. Modern ports can unload in hours a cargo that once took weeks to handle.
    4. Factories once held weeks of spare parts as a cushion against late deliveries.
    5. The savings showed up every quarter, while the cushion was missed only in a rare crisis.
  options: ['Sentence 2', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: B
  explanation: |
    Sentences 4, 1, 5 and 2, in that order, explain how cutting stocks traded resilience for savings. Sentence 3 echoes 'port', 'hours' and 'weeks', but it is about the speed of cargo handling and leads nowhere in the argument. Sentence 5 introduces the crisis that sentence 2 calls 'such a crisis'.
- id: odd-sentence-topic-test-08
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Years of practice have fused what were once separate steps into a single act of recognition.
    2. The learner who follows this sincere account is thus imitating a method that the master does not employ.
    3. Some masters deliberately hold back part of their method for fear of training a future rival.
    4. Experts are often poor at explaining how they do what they do.
    5. Asked for those steps, they tend to recite the textbook rules that they themselves stopped using long ago.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: C
  explanation: |
    Sentences 4, 1, 5 and 2, in that order, say that experts fail to pass on their skill because they no longer have access to its steps. Sentence 3 is about concealment by choice, whereas the account in sentence 2 is expressly 'sincere'. Sentence 1 is the most abstract, but it supplies the cause and the 'steps' to which sentence 5 refers.
- id: odd-sentence-topic-test-09
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. What the visitor takes for the absence of the modern economy is one of its more finished products.
    2. Tourists who go in search of an untouched village bring with them a clear idea of how it should look.
    3. Much of what visitors spend in such villages leaks away to tour operators based in the cities.
    4. The place grows more traditional in appearance as it becomes more commercial in fact.
    5. Villagers who depend on their spending soon learn to supply it, hiding the satellite dishes and reviving abandoned costumes.
  options: ['Sentence 1', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: B
  explanation: |
    Sentences 2, 5, 4 and 1, in that order, argue that the look of tradition is manufactured to meet tourists' demand. Sentence 3 is also critical of tourism and picks up 'spending', but it asks who keeps the money, not whether the tradition is real. Sentence 4 states the paradox that sentence 1 then sharpens.
- id: odd-sentence-topic-test-10
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. We fine the first and imprison the second, although nothing within their control distinguishes them.
    2. Two drivers run the same red light with the same carelessness, but only one finds a pedestrian in the way.
    3. Drivers are deterred more by the likelihood of being caught than by the size of the punishment.
    4. Asked in the abstract, however, most of us insist that people should be blamed only for what they control.
    5. Either that principle or our treatment of the two drivers has to give.
  options: ['Sentence 1', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: B
  explanation: |
    Sentences 2, 1, 4 and 5, in that order, expose a conflict between how we blame and what we believe about luck and control. Sentence 3 is about which penalties work, a question of deterrence rather than desert. Sentence 4 leaves the drivers aside, but it states 'that principle' for sentence 5.
