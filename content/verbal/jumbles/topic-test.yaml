- id: jumbles-topic-test-01
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. The tags set off an unplanned contest, as no child wanted to be named on a dying plant.
    2. Each of these young trees carried a tag bearing its keeper's name.
    3. Thanks to this rivalry, nearly all the saplings survived.
    4. Last winter, a school in Shillong gave every pupil a sapling to look after.
  options: ['4, 3, 2, 1', '2, 4, 1, 3', '4, 2, 1, 3', '2, 1, 3, 4']
  answer: C
  explanation: |
    The paragraph runs 4, 2, 1, 3. The saplings of sentence 4 are 'these young trees' in sentence 2. 'A tag' in sentence 2 leads to 'the tags' in sentence 1, and the contest in sentence 1 is 'this rivalry' in sentence 3. The order 4, 3, 2, 1 credits a rivalry that has not yet arisen.
- id: jumbles-topic-test-02
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Through these, a little water constantly seeps to the outer surface.
    2. Its secret lies in the tiny pores in its walls.
    3. An earthen pot keeps water cool without using any electricity.
    4. As this moisture evaporates, it draws heat from the water left inside.
  options: ['1, 4, 3, 2', '3, 2, 1, 4', '3, 2, 4, 1', '3, 1, 2, 4']
  answer: B
  explanation: |
    The paragraph runs 3, 2, 1, 4. Sentence 3 makes the claim, and sentence 2 begins the explanation with the pores. 'Through these' in sentence 1 means through the pores, and 'this moisture' in sentence 4 is the water that has seeped out. The order 3, 2, 4, 1 has the moisture evaporate before it reaches the surface.
- id: jumbles-topic-test-03
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Nothing about that drink has changed, except that it now looks like the moderate choice.
    2. Add a third, enormous cup to the menu, and the same shopper moves up to the large.
    3. The giant cup that makes it look so can therefore earn its place without ever being ordered.
    4. A shopper offered a small coffee and a large one will often take the small.
  options: ['4, 2, 1, 3', '2, 4, 3, 1', '2, 1, 3, 4', '4, 1, 2, 3']
  answer: A
  explanation: |
    The paragraph runs 4, 2, 1, 3. Two sizes in sentence 4 must come before 'a third' in sentence 2. 'That drink' in sentence 1 is the large coffee, now in the middle, and 'makes it look so' in sentence 3 depends on 'looks like the moderate choice'. The order 4, 1, 2, 3 calls a drink moderate while there are still only two sizes.
- id: jumbles-topic-test-04
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Since that disaster, the wardens have been setting small fires of their own.
    2. Their diligence allowed dead wood, which small blazes used to clear, to pile up on the ground.
    3. For decades, the wardens of a pine forest put out every fire as soon as it began.
    4. When lightning finally lit this store of fuel, the flames were beyond anyone's control.
  options: ['4, 1, 3, 2', '3, 2, 1, 4', '3, 4, 1, 2', '3, 2, 4, 1']
  answer: D
  explanation: |
    The paragraph runs 3, 2, 4, 1. The policy in sentence 3 is 'their diligence' in sentence 2. The dead wood in sentence 2 is 'this store of fuel' in sentence 4, and the uncontrollable fire is 'that disaster' in sentence 1. The order 3, 4, 1, 2 follows the dates plausibly but lights the fuel before it has piled up.
- id: jumbles-topic-test-05
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. That extra usage is duly recorded in the next edition, by editors still sure that they influence nothing.
    2. Their readers, just as stubbornly, treat the descriptions as rulings.
    3. Dictionary editors insist that they only describe how words are used.
    4. A meaning that gets into the book is consequently used with more confidence, and so more often.
  options: ['3, 2, 1, 4', '2, 4, 3, 1', '3, 2, 4, 1', '3, 1, 2, 4']
  answer: C
  explanation: |
    The paragraph runs 3, 2, 4, 1. 'Just as stubbornly' in sentence 2 answers 'insist' in sentence 3. The readers' deference has the consequence in sentence 4, and 'more often' there becomes 'that extra usage' in sentence 1. The order 3, 2, 1, 4 records the extra usage before explaining where it comes from.
- id: jumbles-topic-test-06
  difficulty: 2
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. A software firm in Pune offered its testers a bonus for every bug they reported.
    2. To stop this slicing, managers began paying only for bugs with distinct causes.
    3. Reports tripled within a month, although the product was no faultier than before.
    4. The revised scheme ended the padding, but it started endless arguments over what counted as distinct.
    5. The explanation for the surge was that testers were splitting each fault into several.
  options: ['1, 3, 5, 2, 4', '1, 3, 2, 5, 4', '1, 5, 3, 2, 4', '3, 5, 2, 4, 1']
  answer: A
  explanation: |
    The paragraph runs 1, 3, 5, 2, 4. The bonus in sentence 1 produces the rise in sentence 3, which sentence 5 calls 'the surge' and explains. 'This slicing' in sentence 2 is the splitting in sentence 5, and 'the revised scheme' in sentence 4 is the change made in sentence 2. The order 1, 3, 2, 5, 4 has managers stop the slicing before the reader has heard of it.
- id: jumbles-topic-test-07
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. A sample thawed after a century may thus lack defences that those relatives acquired long ago.
    2. The same isolation that protects the seeds also stops them from adapting.
    3. Seed banks preserve crop varieties by freezing them, safe from pests and weather.
    4. Their cousins in farmers' fields, meanwhile, go on evolving against each new disease.
  options: ['4, 1, 3, 2', '3, 2, 4, 1', '2, 4, 3, 1', '3, 2, 1, 4']
  answer: B
  explanation: |
    The paragraph runs 3, 2, 4, 1. Sentence 3 describes the protection, and sentence 2 gives its drawback. Sentence 4 contrasts the frozen seeds with 'their cousins', who are 'those relatives' in the conclusion, sentence 1. The order 3, 2, 1, 4 is tempting because sentence 1 seems to follow from sentence 2, but the relatives would then be unidentified.
- id: jumbles-topic-test-08
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. If that were all, a reliable brain scan showing the regret would do just as well.
    2. What it leaves out is the offender's choosing to stand before the victim and risk being refused.
    3. We commonly suppose that an apology is a report of an inner state, namely regret.
    4. Yet nobody who had been wronged would accept the printout as a substitute.
    5. That exposure, more than the feeling behind it, is what we are asking for.
  options: ['3, 1, 2, 5, 4', '3, 4, 1, 2, 5', '3, 1, 4, 2, 5', '3, 2, 1, 4, 5']
  answer: C
  explanation: |
    The paragraph runs 3, 1, 4, 2, 5. The argument states a view in sentence 3, draws a consequence in sentence 1 and rejects that consequence in sentence 4, where 'the printout' is the scan. Sentence 2 says what the printout omits, and sentence 5 names the omission 'that exposure'. The order 3, 1, 2, 5, 4 is tempting, but it moves 'yet' to the end, where sentence 4 agrees with the sentence before it instead of opposing it.
- id: jumbles-topic-test-09
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. But that verdict assumes a knowledge of what the material could do, which only years of using it would supply.
    2. It is easy to put such borrowing down to a failure of imagination.
    3. The earliest users of a new material tend to make it imitate an old one.
    4. And for those years to begin at all, someone had to build with the only methods then trusted.
    5. The builders of the first iron bridges, for instance, joined their beams as a carpenter would join timber.
  options: ['3, 5, 1, 2, 4', '3, 5, 2, 1, 4', '3, 5, 2, 4, 1', '3, 2, 1, 5, 4']
  answer: B
  explanation: |
    The paragraph runs 3, 5, 2, 1, 4. The general claim in sentence 3 is illustrated at once by sentence 5. Sentence 2 offers a judgement on 'such borrowing', sentence 1 attacks 'that verdict', and 'those years' in sentence 4 are the years of use in sentence 1. The order 3, 2, 1, 5, 4 delays the example until it separates 'years' from 'those years' and illustrates the wrong claim.
- id: jumbles-topic-test-10
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. Anyone who asks passengers how crowded the buses are will get a gloomier answer than the operator's figures give.
    2. The survey, by contrast, hears about the packed bus from eighty people and about the empty one from nobody.
    3. The operator averages over vehicles, so that an empty bus counts for as much as a packed one.
    4. Neither side need be lying.
    5. Crowding, in short, manufactures its own witnesses.
  options: ['1, 4, 2, 3, 5', '3, 2, 4, 1, 5', '1, 3, 4, 5, 2', '1, 4, 3, 2, 5']
  answer: D
  explanation: |
    The paragraph runs 1, 4, 3, 2, 5. Sentence 1 presents two conflicting accounts, and sentence 4 promises to reconcile the two sides. Sentence 3 introduces an empty bus and a packed one, which sentence 2 takes up with 'by contrast' and 'the packed bus'; sentence 5 sums up. The order 1, 4, 2, 3, 5 puts the contrast before the thing it is contrasted with.
