- id: odd-sentence-live-01
  difficulty: 1
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Rare stamps with printing errors can fetch large sums at auction.
    2. Closing it would therefore cut the valley off from its money as well as its mail.
    3. With no bank for miles, it is where villagers keep their savings.
    4. The post office in a remote Himalayan valley does far more than deliver letters.
    5. It also pays out the pensions on which many of the elderly live.
  options: ['Sentence 1', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: A
  explanation: |
    Sentences 4, 3, 5 and 2, in that order, show why one post office matters as a financial lifeline. Sentence 1 is loosely connected with post and money, but it concerns stamp collecting. Sentence 3 mentions a bank only to explain the first of the office's extra roles.
- id: odd-sentence-live-02
  difficulty: 1
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Seen from the ground, stars appear to twinkle.
    2. There, shifting pockets of warm and cool air bend it this way and that.
    3. Sailors once relied on the stars to find their way across the ocean.
    4. Astronauts, who are above this disturbance, see the stars shine without a flicker.
    5. Their light is in fact steady until it enters our atmosphere.
  options: ['Sentence 2', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: B
  explanation: |
    Sentences 1, 5, 2 and 4, in that order, explain why stars twinkle. Sentence 3 is about using stars for navigation and does not touch on their flicker. The astronauts in sentence 4 may seem just as new as the sailors, but 'this disturbance' shows that they confirm the explanation.
- id: odd-sentence-live-03
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Whoever designs the form is, in effect, making the decision for much of the workforce.
    2. A company that enrols its staff in a pension plan unless they object will therefore have many savers.
    3. Most people stay with whichever option a form has already ticked for them.
    4. Pension funds invest in a mixture of shares and bonds in order to spread their risk.
    5. One that waits for them to apply will have far fewer, even with an identical plan.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: D
  explanation: |
    Sentences 3, 2, 5 and 1, in that order, show the power of a default choice, with pensions as the example. Sentence 4 mistakes the example for the subject and explains how funds invest. Sentence 3 says nothing of pensions, but it is the principle from which 'therefore' in sentence 2 follows.
- id: odd-sentence-live-04
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. The villages drowned by a reservoir are seldom the ones that receive its electricity.
    2. The water is eventually let through, but the silt stays behind on the reservoir floor.
    3. A river carries soil as well as water, and a dam stops both.
    4. A coastline can thus retreat because of a wall built a thousand kilometres inland.
    5. Far downstream, the delta is denied the fresh mud that used to replace what the waves removed.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 5']
  answer: A
  explanation: |
    Sentences 3, 2, 5 and 4, in that order, follow trapped silt to its consequence, a shrinking coast. Sentence 1 is another criticism of dams, but it concerns fairness to displaced people and has no place in the chain. Sentence 5 names neither dam nor reservoir, yet it connects the silt with the coastline.
- id: odd-sentence-live-05
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. A subtitle must be read in the few seconds for which a line is spoken.
    2. Streaming services have brought regional films to audiences in every part of the country.
    3. The subtitler drops first whatever the screen already conveys, such as a greeting or an obvious anger.
    4. Done well, this pruning leaves the audience convinced that it has missed nothing.
    5. Since viewers need time to watch the picture too, part of the dialogue has to go.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 5']
  answer: B
  explanation: |
    Sentences 1, 5, 3 and 4, in that order, explain why and how subtitles shorten dialogue. Sentence 2 concerns the distribution of films, for which subtitles may be useful, but it says nothing about the craft being described. Sentence 3 gives the method that sentence 4 calls 'this pruning'.
- id: odd-sentence-live-06
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. An antibiotic does not teach bacteria to resist it.
    2. In any large population, a few cells already happen to carry a protective mutation.
    3. What looks like learning by individuals is really a change in who is left.
    4. Several of the best-known antibiotics were first found in microbes living in soil.
    5. The drug merely kills their competitors, leaving these few to multiply unchecked.
  options: ['Sentence 2', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: C
  explanation: |
    Sentences 1, 2, 5 and 3, in that order, explain resistance as selection rather than learning. Sentence 4 is about where the drugs were discovered. Sentence 3 contains no medical word, but its 'learning' returns to 'teach' in sentence 1 and closes the argument.
- id: odd-sentence-live-07
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. A roadside tea stall can be set up with less capital than almost any other business.
    2. Clearing them away in the name of order removes these unofficial guards.
    3. A street lined with shops and stalls is watched all day by people who are not paid to watch it.
    4. The tidier pavement may well be the more frightening one to walk along at dusk.
    5. The tea seller and the cobbler know who belongs and notice when something is wrong.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 4', 'Sentence 5']
  answer: A
  explanation: |
    Sentences 3, 5, 2 and 4, in that order, argue that vendors make a street safer. Sentence 1 keeps the tea stall but turns to the economics of starting one. Sentence 4 does not mention vendors, but it gives the result of the clearance in sentence 2.
- id: odd-sentence-live-08
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Readers are shown a true report and, lacking the rest, draw a false conclusion.
    2. Of twenty teams testing a useless remedy, one is likely to find an effect by chance alone.
    3. Pressure to publish has tempted some teams to invent the striking results that their experiments failed to give.
    4. A journal that prints only striking results may mislead even if every paper in it is honest.
    5. That team publishes, while the other nineteen put their findings in a drawer.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 5']
  answer: C
  explanation: |
    Sentences 4, 2, 5 and 1, in that order, show how selection alone can mislead when nobody lies. Sentence 3 is about fraud, which the paragraph excludes by supposing every paper honest and the report true. Sentence 5 may sound like misconduct too, but it is the selection on which the argument turns.
- id: odd-sentence-live-09
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. A string quartet takes as many players and as many minutes to perform today as it did two centuries ago.
    2. Musicians must be paid something like those wages, or they will choose other work.
    3. Over the same period, the output of a factory worker has multiplied many times, and wages have risen with it.
    4. Concerts therefore grow costlier relative to goods, not through any waste but because other trades have improved.
    5. Concert halls could fill more of their seats if they did not rely so heavily on music written two centuries ago.
  options: ['Sentence 1', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: D
  explanation: |
    Sentences 1, 3, 2 and 4, in that order, explain why live music becomes relatively dearer when productivity rises elsewhere. Sentence 5 is about repertoire and demand, not cost. Sentence 3 looks the outsider because it is about factories, but 'those wages' in sentence 2 and 'other trades' in sentence 4 both depend on it.
- id: odd-sentence-live-10
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. We assume that a vivid memory must be an accurate one.
    2. Shown their own earlier account, some prefer the new version, so clearly can they see it.
    3. Shocking news tends to travel faster than ordinary news, whether or not it is accurate.
    4. The sense of reliving an event, it seems, can stay intact while the contents are being replaced.
    5. Yet people who write down how they heard some shocking news often tell a different story years later.
  options: ['Sentence 1', 'Sentence 3', 'Sentence 4', 'Sentence 5']
  answer: B
  explanation: |
    Sentences 1, 5, 2 and 4, in that order, separate the vividness of a memory from its accuracy. Sentence 3 repeats 'shocking news' and 'accurate', but it is about how reports spread among people, not how one person remembers. Sentence 5 supplies the written record that sentence 2 calls 'their own earlier account'.
