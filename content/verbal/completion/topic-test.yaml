- id: completion-topic-test-01
  difficulty: 1
  stem: |
    Choose the sentence that best completes the paragraph.

    The new footbridge over the highway was built to keep pedestrians safe. To use it, however, they must walk three hundred metres out of their way and climb sixty steps. Dashing across the road takes twenty seconds. ____
  options:
    - 'The highway was widened to six lanes some years ago.'
    - 'As a result, accidents on the highway have ceased altogether.'
    - 'Not surprisingly, the bridge is crowded from morning to night.'
    - 'Not surprisingly, the bridge stands empty for most of the day.'
  answer: D
  explanation: |
    The paragraph compares a tiring safe route with a quick dangerous one, after a 'however' that signals the plan's failure. The natural result is an unused bridge. An end to accidents is what the builders intended, not what the comparison suggests.
- id: completion-topic-test-02
  difficulty: 1
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** Its owner, an elderly watchmaker, refused every offer.

    **Paragraph:** A developer wanted an entire lane in the old city for a shopping centre. Within a year he had bought every building there but one. ___(1)___ Even a blank cheque could not persuade the old man to move. ___(2)___ In the end, the architects were told to redraw their plans. ___(3)___ The shopping centre now curves politely round a tiny watch shop. ___(4)___
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: A
  explanation: |
    'Its owner' refers to the one unsold building, and 'the old man' in the next sentence needs the watchmaker to have been introduced. Both point to blank 1. Blank 2 would mention the old man before saying who he is.
- id: completion-topic-test-03
  difficulty: 2
  stem: |
    Choose the sentence that best completes the paragraph.

    When a language borrows a word, purists see a sign of weakness. Yet the borrowed word is soon pronounced in the local way, given local endings and used in senses that its first owners would not recognise. Within a generation, few speakers suspect that it ever came from abroad. ____
  options:
    - 'Borrowing looks less like surrender than like digestion.'
    - 'The purists'' fears are thus borne out within a generation.'
    - 'A language that borrows soon loses its own grammar.'
    - 'Foreign words should thus be kept in their original form.'
  answer: A
  explanation: |
    Everything after 'yet' shows the language reshaping what it takes in, which is a sign of strength. The image of digestion sums this up and answers the purists. That speakers forget a word's origin does not bear out the purists' fears; it shows how fully the word has been absorbed.
- id: completion-topic-test-04
  difficulty: 2
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    A start-up that sells below cost can grow at an astonishing rate. Its founders point to the lengthening list of customers as proof that people love the product. ____ The only way to tell the two apart is to raise the price and see who stays.
  options:
    - 'But a long list of customers is expensive to maintain.'
    - 'But what those people love may simply be the discount.'
    - 'And a product that is loved will always find its buyers.'
    - 'Investors, too, are impressed by growth of this kind.'
  answer: B
  explanation: |
    'Tell the two apart' needs a second explanation to set beside love of the product, and one that a price rise would test. Love of the discount is that rival. The cost of maintaining customers starts with a promising 'but' and supplies no second explanation.
- id: completion-topic-test-05
  difficulty: 2
  stem: |
    Choose the sentence that best opens the paragraph.

    ____ The potato, now at home in every Indian kitchen, came from the Andes. The chilli and the tomato also crossed the ocean from the Americas only a few centuries ago. A cook from Ashoka's time would be baffled by much of what we serve as the food of our ancestors.
  options:
    - 'Much that seems timeless in our cooking is a fairly recent import.'
    - 'Indian cooking has changed very little since the time of Ashoka.'
    - 'Indian spices transformed the kitchens of Europe and the Americas.'
    - 'Imported vegetables have done lasting harm to the Indian diet.'
  answer: A
  explanation: |
    Each example is a familiar ingredient that arrived late from abroad, and the last sentence mocks the idea that our food is ancient. The opener must state that theme. The sentence on Indian spices reverses the direction of travel, and nothing in the paragraph suggests harm.
- id: completion-topic-test-06
  difficulty: 2
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** The cure, unfortunately, created a problem of its own.

    **Paragraph:** The first mass-market electric cars could not travel far on a charge. ___(1)___ Drivers worried constantly about being stranded between towns. ___(2)___ Manufacturers responded by fitting much larger batteries, and the worry faded. ___(3)___ The cars became so heavy that they wore out their tyres noticeably faster. ___(4)___ Engineers are now trying to shed that weight without giving back the range.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: C
  explanation: |
    'The cure' is the larger battery, and the new problem is weight, so the sentence belongs between them in blank 3. Blank 4 is tempting, but by then the problem has already been described, and 'that weight' would be cut off from the heavy cars.
- id: completion-topic-test-07
  difficulty: 2
  stem: |
    Choose the sentence that best completes the paragraph.

    A coach notices that players whom she praises after a brilliant match usually do worse in the next, while those she scolds after a dreadful one usually improve. She concludes that scolding works and praise does not. But exceptional performances, good or bad, owe something to luck, and luck seldom repeats itself. ____
  options:
    - 'Both groups would probably have improved had she scolded them all.'
    - 'Praise must therefore be the more effective of her two methods.'
    - 'Her players evidently care little about what she thinks of them.'
    - 'Both groups would probably have drifted back had she said nothing.'
  answer: D
  explanation: |
    If extremes are partly luck, the next performance will tend to be more ordinary whatever the coach says. The ending should make this point, which removes the basis of her conclusion. It does not follow that praise is better: her evidence simply shows nothing about either method.
- id: completion-topic-test-08
  difficulty: 3
  stem: |
    Choose the sentence that best completes the paragraph.

    Institutions are often urged to be transparent, on the ground that people behave better when watched. So they do, if behaving better means doing what onlookers will applaud. A negotiator, however, is useful only if she can float a concession, hear it refused and withdraw it without having betrayed anyone. Put a camera in the room and she will address every word to her supporters outside. ____
  options:
    - 'The public will at last learn which concessions she is prepared to make.'
    - 'The public will see everything, but no bargaining will be left to see.'
    - 'Secrecy is thus the best policy for public institutions of every kind.'
    - 'Her supporters will then have good reason to feel that she betrayed them.'
  answer: B
  explanation: |
    The paragraph argues that watching a negotiation turns it into a performance. The ending completes the irony: openness destroys the activity it was meant to reveal. A call for secrecy everywhere stretches one case too far, and she will float no concessions for the public to learn about.
- id: completion-topic-test-09
  difficulty: 3
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    The ruins of an ancient city give a lopsided picture of how it was built. Temples were made of stone and survive; houses were made of mud and timber and do not. ____ We call such peoples obsessed with the next world, when all we really know is which of their buildings were better at resisting rain.
  options:
    - 'Archaeologists have therefore learnt a great deal about ordinary homes.'
    - 'Their builders plainly cared more for their gods than for their families.'
    - 'A difference in durability is then read as a difference in devotion.'
    - 'Stone, moreover, had to be hauled from quarries a long way off.'
  answer: C
  explanation: |
    The gap must connect unequal survival with the mistaken judgement in the last sentence. The sentence about durability being read as devotion names that mistake. Asserting that the builders cared more for their gods commits the very error that the author goes on to expose.
- id: completion-topic-test-10
  difficulty: 3
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** These are the objections of someone who is counting hours and sacks.

    **Paragraph:** A hill farmer who sows a dozen varieties of rice on scattered plots seems to be acting foolishly. ___(1)___ He walks for hours between his fields and reaps less, in an average year, than a single improved variety would give him. ___(2)___ The farmer himself is counting something else, namely the chance of a year with nothing at all. ___(3)___ Since no one blight or hailstorm can strike every plot and variety, that chance is very small. ___(4)___ The grain he forgoes is the premium on an insurance policy that nobody else will sell him.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: B
  explanation: |
    The missing sentence closes the outsider's view, with 'hours and sacks' recalling the walking and the smaller harvest, and it sets up 'counting something else'. It therefore goes in blank 2. Blank 1 is tempting because the farmer has just been called foolish, but no objections have been listed at that point.
