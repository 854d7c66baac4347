- id: jumbles-live-01
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. These markers worked well by day but were invisible after dark.
    2. A fishing village in Odisha once lost many of its nets to passing trawlers.
    3. That last difficulty was solved by tying a small solar lamp to every flagpole.
    4. To protect them, the fishers began marking each net with a bright flag.
  options: ['2, 1, 4, 3', '2, 4, 1, 3', '2, 4, 3, 1', '1, 3, 2, 4']
  answer: B
  explanation: |
    The paragraph runs 2, 4, 1, 3. The nets of sentence 2 are 'them' in sentence 4, and the flags of sentence 4 are 'these markers' in sentence 1. The night-time problem in sentence 1 is 'that last difficulty' in sentence 3. The order 2, 4, 3, 1 fits the lamps first and then says that the markers could not be seen at night.
- id: jumbles-live-02
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. The compensation paid on those occasions is small beside the extra fares collected on all the others.
    2. Now and then the gamble fails, and everybody arrives.
    3. Rather than fly their seats empty, it sells more tickets than the aircraft has places.
    4. An airline knows that a few passengers on almost every flight will fail to turn up.
  options: ['4, 2, 3, 1', '4, 3, 2, 1', '3, 2, 1, 4', '3, 4, 1, 2']
  answer: B
  explanation: |
    The paragraph runs 4, 3, 2, 1. The absent passengers of sentence 4 own 'their seats' in sentence 3. Overselling is 'the gamble' in sentence 2, and the days on which it fails are 'those occasions' in sentence 1. The order 4, 2, 3, 1 lets the gamble fail before the airline has made it.
- id: jumbles-live-03
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. It is this accidental honesty that makes a heap of bones and broken pots so valuable.
    2. The former was never meant for an audience, so nobody bothered to falsify it.
    3. The latter were built to be seen, and say only what rulers wished to have said.
    4. Archaeologists learn more from a city's rubbish than from its monuments.
  options: ['4, 3, 2, 1', '4, 1, 3, 2', '4, 3, 1, 2', '3, 2, 1, 4']
  answer: A
  explanation: |
    The paragraph runs 4, 3, 2, 1. Sentence 4 supplies the pair that 'the latter' and 'the former' need. 'This accidental honesty' in sentence 1 describes the rubbish in sentence 2, so those two are adjacent and sentence 3 comes before them. The order 4, 3, 1, 2 attaches the honesty to the monuments, which have just been called self-serving.
- id: jumbles-live-04
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. A newly hatched turtle finds the sea by crawling towards the brightest horizon.
    2. The same instinct now leads the hatchling inland, towards their car parks.
    3. Then came seafront hotels, whose lamps outshine any wave.
    4. For millions of years the rule was sound, as open water reflects more of the night sky than land does.
  options: ['4, 3, 1, 2', '1, 4, 3, 2', '1, 4, 2, 3', '1, 3, 2, 4']
  answer: B
  explanation: |
    The paragraph runs 1, 4, 3, 2. Sentence 1 gives 'the rule' that sentence 4 says was long reliable. 'Then came' in sentence 3 ends that period, and 'their car parks' in sentence 2 belong to the hotels. The order 1, 4, 2, 3 gives the present result before its cause and leaves 'their' without an owner.
- id: jumbles-live-05
  difficulty: 2
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. Under that arrangement, a family that wasted a thousand litres paid for only a sliver of the waste.
    2. Within months of their installation, consumption had fallen by a third.
    3. A housing society in Thane used to divide its water bill equally among all its flats.
    4. Most of the saving came not from shorter baths but from leaks that were at last worth mending.
    5. Individual meters, fitted last year, put an end to this hidden subsidy.
  options: ['3, 1, 5, 2, 4', '5, 2, 4, 3, 1', '3, 5, 2, 4, 1', '3, 1, 5, 4, 2']
  answer: A
  explanation: |
    The paragraph runs 3, 1, 5, 2, 4. 'That arrangement' in sentence 1 is the equal split in sentence 3, and sentence 1 reveals what sentence 5 calls 'this hidden subsidy'. 'Their installation' in sentence 2 refers to the meters, and the fall in sentence 2 is 'the saving' in sentence 4. The order 3, 1, 5, 4, 2 analyses the saving before reporting that there was one.
- id: jumbles-live-06
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. Any reform that hands her a receipt, however well meant, risks reopening it.
    2. The market in votes is thus undermined by making the goods unverifiable rather than by making the traders virtuous.
    3. Without such proof she has nothing to sell, since no buyer can check that he got what he paid for.
    4. Less often noticed is that it also deprives her of something: the ability to prove how she voted.
    5. A secret ballot is usually defended as a way of shielding the voter from threats.
  options: ['5, 4, 1, 3, 2', '5, 4, 2, 3, 1', '5, 4, 3, 2, 1', '5, 3, 4, 2, 1']
  answer: C
  explanation: |
    The paragraph runs 5, 4, 3, 2, 1. 'Also' in sentence 4 adds to the usual defence in sentence 5, and 'such proof' in sentence 3 follows from 'prove'. The selling and buying in sentence 3 yield 'the market in votes' in sentence 2, which is the 'it' that a receipt might reopen in sentence 1. The order 5, 4, 1, 3, 2 is tempting because a receipt is a kind of proof, but there is then nothing closed that could be reopened.
- id: jumbles-live-07
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. To her surprise, that tiny audience soon grew to two lakh strangers.
    2. She put the videos online, intending them only for her cousins.
    3. Afraid that the dishes would be lost, Meenakshi began filming her at the stove.
    4. Meenakshi's grandmother never wrote down a single recipe.
  options: ['4, 2, 3, 1', '3, 1, 4, 2', '3, 2, 1, 4', '4, 3, 2, 1']
  answer: D
  explanation: |
    The paragraph runs 4, 3, 2, 1. The unwritten recipes in sentence 4 explain the fear in sentence 3. Filming in sentence 3 produces 'the videos' in sentence 2, and the cousins are 'that tiny audience' in sentence 1. The order 4, 2, 3, 1 uploads the videos before they have been shot.
- id: jumbles-live-08
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. That possibility is one that a study of winners alone can never rule out.
    2. A trait common to both extremes may widen the range of outcomes without improving the average.
    3. Boldness appears on nearly every such list.
    4. Writers on success like to study thriving companies and list the traits they share.
    5. It would appear just as often on a list drawn from bankrupt companies, if anyone cared to compile one.
  options: ['4, 3, 2, 5, 1', '4, 5, 3, 2, 1', '4, 3, 5, 2, 1', '4, 3, 1, 5, 2']
  answer: C
  explanation: |
    The paragraph runs 4, 3, 5, 2, 1. The listing in sentence 4 gives 'such list' in sentence 3, and 'it would appear just as often' in sentence 5 echoes sentence 3. Only with thriving and bankrupt firms both mentioned can sentence 2 say 'both extremes', and the 'may' in sentence 2 is 'that possibility' in sentence 1. The order 4, 3, 2, 5, 1 reaches 'both extremes' when only one has been described.
- id: jumbles-live-09
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. For a singer used to unfolding a raga over an hour, the limit seemed absurd.
    2. Later listeners, knowing only these miniatures, sometimes assumed that the old masters had always sung so briefly.
    3. Early sound recordings could hold only about three minutes of music.
    4. Those who accepted it nevertheless learnt to compress a whole performance into a miniature.
  options: ['3, 1, 2, 4', '1, 4, 3, 2', '3, 4, 2, 1', '3, 1, 4, 2']
  answer: D
  explanation: |
    The paragraph runs 3, 1, 4, 2. The three minutes of sentence 3 are 'the limit' in sentence 1. 'Nevertheless' in sentence 4 opposes the absurdity felt in sentence 1, and 'a miniature' becomes 'these miniatures' in sentence 2. The order 3, 4, 2, 1 drops the objection to the end, leaving 'nevertheless' with nothing to push against.
- id: jumbles-live-10
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. This growing stake is then used to justify a higher wall, which makes the low ground look safer still.
    2. The better a flood barrier works, the less often the people behind it see a flood.
    3. Each new street there adds to what would be lost if the barrier were ever overtopped.
    4. Protection and exposure thus climb together, each supplying the reason for the other.
    5. As the memory of water fades, they build on low ground that their grandparents left to cattle.
  options: ['2, 5, 1, 3, 4', '2, 3, 5, 1, 4', '5, 3, 2, 4, 1', '2, 5, 3, 1, 4']
  answer: D
  explanation: |
    The paragraph runs 2, 5, 3, 1, 4. Rare floods in sentence 2 explain the fading memory in sentence 5, and 'there' in sentence 3 is the low ground of sentence 5. What would be lost in sentence 3 is 'this growing stake' in sentence 1, and sentence 4 sums up the spiral. The order 2, 5, 1, 3, 4 cites the growing stake before it has been described, and puts the higher wall between the low ground and the streets first built on it.
