- id: jumbles-practice-01
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. The dam held back the next monsoon's rain long enough for it to soak into the ground.
    2. For years, the village of Kesarwadi depended on a single well.
    3. Fed by this seepage, the old well filled up again.
    4. When that well ran dry one summer, the residents built a small dam across a nearby stream.
  options: ['2, 4, 1, 3', '4, 3, 2, 1', '4, 1, 2, 3', '2, 1, 4, 3']
  answer: A
  explanation: |
    The paragraph runs 2, 4, 1, 3. Follow the nouns from first mention to second. 'A single well' in sentence 2 becomes 'that well' in sentence 4, and 'a small dam' in sentence 4 becomes 'the dam' in sentence 1. 'This seepage' in sentence 3 is the water soaking into the ground in sentence 1. The order 2, 1, 4, 3 uses the dam before it has been built.
- id: jumbles-practice-02
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. A honeybee that finds a rich patch of flowers does not keep the discovery to herself.
    2. This dance carries two pieces of information, direction and distance.
    3. Back in the hive, she performs a dance on the comb.
    4. The first is shown by the angle at which she moves, and the second by how long she waggles.
  options: ['2, 4, 1, 3', '2, 1, 3, 4', '1, 3, 2, 4', '1, 3, 4, 2']
  answer: C
  explanation: |
    The paragraph runs 1, 3, 2, 4. Sentence 1 introduces the bee who is 'she' in sentence 3. 'A dance' in sentence 3 must precede 'this dance' in sentence 2, and 'the first' and 'the second' in sentence 4 need the two items listed in sentence 2. The order 1, 3, 4, 2 starts well but explains those two items before naming them.
- id: jumbles-practice-03
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. She answered it by staying open until midnight, and her sales doubled.
    2. Farida opened her bakery expecting office workers to be her main customers.
    3. These unexpected visitors had one complaint: the shop closed too early.
    4. Hardly any of them came, but students from a nearby hostel did.
  options: ['2, 3, 4, 1', '2, 1, 4, 3', '2, 4, 3, 1', '4, 3, 1, 2']
  answer: C
  explanation: |
    The paragraph runs 2, 4, 3, 1. Sentence 2 sets up an expectation that sentence 4 overturns, with 'them' meaning the office workers. The students of sentence 4 are 'these unexpected visitors' in sentence 3, and their complaint is the 'it' that she answers in sentence 1. The order 2, 3, 4, 1 would make the office workers unexpected, although they are the very people she expected.
- id: jumbles-practice-04
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. It emerges, instead, a yellowish green.
    2. Cloth dyed with indigo does not come out of the vat blue.
    3. By the time the reaction is over, the familiar blue has appeared.
    4. That colour lasts only moments, for the dye at once begins to react with the air.
  options: ['2, 1, 3, 4', '2, 4, 3, 1', '1, 4, 2, 3', '2, 1, 4, 3']
  answer: D
  explanation: |
    The paragraph runs 2, 1, 4, 3. The 'not' in sentence 2 is completed by 'instead' in sentence 1. 'That colour' in sentence 4 is the short-lived green, and 'the reaction' in sentence 3 is the one that begins in sentence 4. The order 2, 4, 3, 1 makes blue the colour that lasts only moments and has the cloth emerge after the process has ended.
- id: jumbles-practice-05
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Once the librarian realised this, she scrapped the fine, and hundreds of missing books reappeared.
    2. Our town library used to charge a fine for every overdue book.
    3. In practice it did the opposite, since borrowers who owed money simply stayed away.
    4. The penalty was meant to bring books back sooner.
  options: ['2, 3, 4, 1', '2, 4, 3, 1', '4, 3, 1, 2', '4, 1, 2, 3']
  answer: B
  explanation: |
    The paragraph runs 2, 4, 3, 1. The pattern is rule, purpose, actual effect, remedy. The fine of sentence 2 is 'the penalty' in sentence 4; 'the opposite' in sentence 3 reverses the purpose given in sentence 4; and sentence 1 acts on that discovery. The order 2, 3, 4, 1 says that the fine did the opposite before saying what it was meant to do.
- id: jumbles-practice-06
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Their cars gradually use up the added space, until traffic is as slow as before.
    2. A road that is widened to ease congestion usually does run faster for a while.
    3. This return to a crawl is then cited as proof that the road needs widening again.
    4. The quicker journey, however, attracts people who had earlier taken the train or stayed at home.
  options: ['2, 4, 1, 3', '4, 2, 3, 1', '4, 1, 3, 2', '2, 1, 4, 3']
  answer: A
  explanation: |
    The paragraph runs 2, 4, 1, 3. Sentence 2 gives the early gain, and 'the quicker journey, however' in sentence 4 turns against it. 'Their cars' in sentence 1 belong to the people in sentence 4, and 'this return to a crawl' in sentence 3 sums up sentence 1. Because the argument is a cycle, 4, 1, 3, 2 is tempting, but it opens with a 'however' that has nothing to oppose.
- id: jumbles-practice-07
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. He does turn up in another kind of document, though: the court file, opened whenever he was robbed or sued.
    2. Such records are silent about the pedlar, who carried his accounts in his head.
    3. Historians of trade have long relied on the ledgers kept by great merchant houses.
    4. The trouble with this second source is that it shows him only on his worst days.
  options: ['3, 1, 2, 4', '3, 2, 4, 1', '3, 2, 1, 4', '1, 4, 3, 2']
  answer: C
  explanation: |
    The paragraph runs 3, 2, 1, 4. The ledgers of sentence 3 are 'such records' in sentence 2, which introduces the pedlar. 'He' and 'another kind of document' in sentence 1 depend on sentence 2, and 'this second source' in sentence 4 is the court file. The order 3, 1, 2, 4 seems to make 'such records' the court files, but those files are precisely where the pedlar does appear.
- id: jumbles-practice-08
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Layer by layer, that deposit raises the shore until land stands where there was water.
    2. Some species get round this shortage by sending up roots that stick out into the air like snorkels.
    3. Mangroves grow in mud that holds almost no oxygen.
    4. Besides letting the tree breathe, these spikes slow the tide, making it drop its silt.
  options: ['3, 4, 1, 2', '2, 4, 3, 1', '2, 3, 4, 1', '3, 2, 4, 1']
  answer: D
  explanation: |
    The paragraph runs 3, 2, 4, 1. Sentence 3 states the problem that sentence 2 calls 'this shortage'. The snorkel-like roots are 'these spikes' in sentence 4, which adds a second effect, and the silt of sentence 4 is 'that deposit' in sentence 1. The order 3, 4, 1, 2 keeps the last pair intact but mentions the spikes before any roots have been described.
- id: jumbles-practice-09
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. They did, and the management congratulated itself on having raised the standard of surgery.
    2. Those refused were, of course, the very people who most needed a good surgeon.
    3. An audit later uncovered a less flattering explanation: surgeons had started turning away the sickest patients.
    4. When a hospital began publishing each surgeon's success rate, it expected the figures to improve.
  options: ['4, 1, 3, 2', '4, 1, 2, 3', '4, 3, 2, 1', '3, 2, 4, 1']
  answer: A
  explanation: |
    The paragraph runs 4, 1, 3, 2. 'They did' in sentence 1 means that the figures improved, so it must come straight after sentence 4. Sentence 3 offers an explanation 'less flattering' than the management's, and 'those refused' in sentence 2 are the patients of sentence 3. The order 4, 3, 2, 1 strands 'they did' far from the verb it stands for.
- id: jumbles-practice-10
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Yet such an invention may be the more faithful course, if what the author chiefly wanted was a laugh.
    2. Choosing the former yields a sentence that is accurate and dull.
    3. A translator faced with a pun can keep either its meaning or its playfulness, but seldom both.
    4. Choosing the latter means inventing a joke that the author never made.
  options: ['2, 4, 1, 3', '3, 2, 1, 4', '3, 2, 4, 1', '3, 1, 2, 4']
  answer: C
  explanation: |
    The paragraph runs 3, 2, 4, 1. Sentence 3 names the two things that sentences 2 and 4 call 'the former' and 'the latter'. 'Such an invention' in sentence 1 picks up 'inventing a joke' in sentence 4, so sentences 4 and 1 form a fixed pair at the end. The order 3, 2, 1, 4 puts 'such an invention' after the accurate version, in which nothing is invented.
- id: jumbles-practice-11
  difficulty: 2
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. The owners of a Surat textile mill were puzzled that thread snapped more often on the night shift.
    2. When the added vigilance made no difference, an engineer suggested looking at the building instead of the people.
    3. Resetting that device cost nothing and ended the problem.
    4. Her inspection showed that a timer switched off the humidifiers at dusk, leaving the air dry and the yarn brittle.
    5. They blamed sleepy workers and hired extra supervisors.
  options: ['2, 4, 3, 1, 5', '1, 5, 2, 4, 3', '1, 5, 4, 2, 3', '1, 2, 4, 5, 3']
  answer: B
  explanation: |
    The paragraph runs 1, 5, 2, 4, 3. The story runs from puzzle to wrong diagnosis to right one. The supervisors of sentence 5 are 'the added vigilance' in sentence 2, the engineer of sentence 2 gives us 'her inspection' in sentence 4, and the timer is 'that device' in sentence 3. The order 1, 2, 4, 5, 3 has the added vigilance fail before anyone has been hired.
- id: jumbles-practice-12
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. That harder skill is best built by shutting the book and testing oneself.
    2. Students who reread a chapter several times usually feel that they have mastered it.
    3. But recognising is not what an examination demands; it asks for recall from a blank page.
    4. The feeling comes from the ease with which they now recognise its sentences.
  options: ['2, 1, 4, 3', '4, 2, 3, 1', '3, 1, 4, 2', '2, 4, 3, 1']
  answer: D
  explanation: |
    The paragraph runs 2, 4, 3, 1. 'Feel' in sentence 2 leads to 'the feeling' in sentence 4, and 'recognise' in sentence 4 leads to 'but recognising' in sentence 3. Sentence 3 introduces recall, which is 'that harder skill' in sentence 1. The order 2, 1, 4, 3 jumps to the remedy before two skills have been distinguished, so 'harder' compares nothing.
- id: jumbles-practice-13
  difficulty: 2
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. A grower may therefore lose her entire crop to drought and still receive nothing.
    2. Crop insurance has traditionally required an inspector to visit each damaged field.
    3. The weather at that station, however, is not always the weather on the farm.
    4. Newer policies avoid this expense by paying automatically whenever rainfall at the nearest weather station drops below a set level.
    5. For a tiny holding, the visit can cost more than the claim is worth.
  options: ['4, 3, 1, 2, 5', '2, 5, 4, 3, 1', '2, 5, 1, 4, 3', '2, 4, 3, 1, 5']
  answer: B
  explanation: |
    The paragraph runs 2, 5, 4, 3, 1. The old method in sentence 2 has a cost in sentence 5, which sentence 4 calls 'this expense'. The station in sentence 4 becomes 'that station' in sentence 3, and the mismatch in sentence 3 produces the result in sentence 1. The order 2, 5, 1, 4, 3 is tempting because sentence 1 could sound like a fault of the old system, but it cuts 'this expense' off from the cost and leaves the new system's flaw without its consequence.
- id: jumbles-practice-14
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Trains were fast enough to turn those same minutes into missed connections and even collisions.
    2. Before the railways, each town set its clocks by the sun overhead.
    3. To prevent such mishaps, the companies imposed one time along the whole of a line.
    4. The resulting differences of a few minutes troubled nobody who travelled by cart.
  options: ['2, 4, 1, 3', '2, 4, 3, 1', '4, 1, 2, 3', '2, 1, 3, 4']
  answer: A
  explanation: |
    The paragraph runs 2, 4, 1, 3. Local clocks in sentence 2 produce 'the resulting differences' in sentence 4. 'Those same minutes' in sentence 1 contrasts trains with the carts of sentence 4, and 'such mishaps' in sentence 3 are the missed connections and collisions. The order 2, 1, 3, 4 refers to 'those same minutes' before any have been mentioned.
- id: jumbles-practice-15
  difficulty: 2
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. Restorers of old paintings once aimed to make their repairs impossible to detect.
    2. Embarrassments of this kind led the profession to adopt a different rule.
    3. The visitor thus gets an unbroken picture, and the scholar an honest one.
    4. The best of them succeeded so well that scholars ended up praising the masters for brushwork added centuries later.
    5. A repair should now blend in from across the room but be obvious from a few inches away.
  options: ['1, 4, 2, 5, 3', '5, 3, 1, 4, 2', '1, 4, 2, 3, 5', '1, 2, 4, 5, 3']
  answer: A
  explanation: |
    The paragraph runs 1, 4, 2, 5, 3. Sentence 1 gives the old aim, and sentence 4 shows its success causing the embarrassment named in sentence 2. The 'different rule' of sentence 2 is spelt out in sentence 5, whose two distances explain the visitor and the scholar in sentence 3. The order 1, 4, 2, 3, 5 draws the conclusion with 'thus' before the rule that supports it has been stated.
- id: jumbles-practice-16
  difficulty: 3
  premium: true
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. For a time nothing goes wrong, which appears to vindicate the relaxation and invites more of it.
    2. The record, in other words, has helped to destroy the safety it was taken to demonstrate.
    3. Lenders who accept that reading relax the very precautions that produced the calm.
    4. A long spell without a financial crisis is usually read as evidence that lending is safe.
    5. By the end of several such rounds, the system is at its most fragile just when its record looks best.
  options: ['4, 1, 3, 5, 2', '4, 2, 3, 1, 5', '4, 3, 5, 1, 2', '4, 3, 1, 5, 2']
  answer: D
  explanation: |
    The paragraph runs 4, 3, 1, 5, 2. 'Is usually read' in sentence 4 gives 'that reading' in sentence 3, and 'relax' in sentence 3 gives 'the relaxation' in sentence 1. Only after sentence 1 has described a repeating step can sentence 5 speak of 'several such rounds', and sentence 2 restates the point about the record made in sentence 5. The order 4, 3, 5, 1, 2 is close, but it counts the rounds before the repetition appears and then goes back to the start of the process.
- id: jumbles-practice-17
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. A mind incapable of such loss would have any number of instances and not a single concept.
    2. Thinking, though, depends on treating different things as the same: this dog and that one, today's quarrel and last year's.
    3. It is tempting to think that a perfect memory would make for a perfect thinker.
    4. To do so one must let go of most of the particulars that set them apart.
    5. What looks like a defect of memory thus turns out to be a condition of thought.
  options: ['3, 1, 2, 4, 5', '3, 2, 1, 4, 5', '3, 2, 4, 1, 5', '2, 4, 3, 1, 5']
  answer: C
  explanation: |
    The paragraph runs 3, 2, 4, 1, 5. Sentence 3 states a tempting view and sentence 2 challenges it. 'To do so' in sentence 4 means treating different things as the same, 'such loss' in sentence 1 is the letting go in sentence 4, and sentence 5 concludes. The order 3, 2, 1, 4, 5 is attractive because 'instances' recalls the dogs of sentence 2, but no loss has been mentioned at that point, and 'to do so' is left without its verb.
- id: jumbles-practice-18
  difficulty: 3
  premium: true
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. Their forms, however, allowed one answer where people had been used to giving several, depending on who was asking.
    2. Colonial census officers believed that they were merely recording identities that already existed.
    3. With so much at stake, people began to organise under the labels they had been handed, and in time to feel them.
    4. The single answer might have remained a clerical fiction had jobs and council seats not been allotted on the strength of it.
    5. Later enumerators accordingly found just the sharply bounded communities that their predecessors had only imagined.
  options: ['2, 1, 3, 4, 5', '2, 1, 4, 3, 5', '2, 4, 1, 3, 5', '2, 1, 5, 4, 3']
  answer: B
  explanation: |
    The paragraph runs 2, 1, 4, 3, 5. The belief in sentence 2 is undercut by the forms in sentence 1, and 'one answer' becomes 'the single answer' in sentence 4. The jobs and seats of sentence 4 are what is 'at stake' in sentence 3, and the change in sentence 3 explains the later finding in sentence 5. The order 2, 1, 3, 4, 5 reads smoothly at first, but nothing is at stake until the jobs and seats have been brought in.
- id: jumbles-practice-19
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. Nor is this preference mere cowardice, for loose cables are a good deal commoner than revolutions.
    2. The culprit may be the grand theory under test, or merely the belief that the instrument was working.
    3. When a prediction fails, logic says that something among the assumptions behind it is false, but not which.
    4. Since the second is far cheaper to give up, it is nearly always suspected first.
    5. It becomes a vice only when the cables have been checked again and again and are still being blamed.
  options: ['3, 2, 4, 5, 1', '3, 2, 4, 1, 5', '3, 4, 2, 1, 5', '2, 4, 1, 3, 5']
  answer: B
  explanation: |
    The paragraph runs 3, 2, 4, 1, 5. Sentence 3 says that something is false, and sentence 2 names two candidates for 'the culprit'. 'The second' in sentence 4 needs that pair; sentence 1 defends 'this preference'; and sentence 5 sets the limit of the defence. The order 3, 2, 4, 5, 1 is the near miss: it speaks of 'the cables' before sentence 1 has introduced them, and qualifies a defence that has not yet been made.
- id: jumbles-practice-20
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. His contemporaries, who share these, can no more notice them than hear their own accent.
    2. It is that the forger, in copying an old master, unknowingly adds the mannerisms of his own day.
    3. The reason is not that the later viewers have sharper eyes.
    4. A forged painting that has fooled one generation often looks absurd to the next.
    5. Only when fashion moves on does the accent become audible.
  options: ['4, 1, 3, 2, 5', '4, 3, 2, 5, 1', '4, 2, 1, 3, 5', '4, 3, 2, 1, 5']
  answer: D
  explanation: |
    The paragraph runs 4, 3, 2, 1, 5. Sentence 4 poses the puzzle, and sentences 3 and 2 form the pair 'the reason is not that… it is that'. 'These' in sentence 1 are the mannerisms of sentence 2, and sentence 1 introduces the comparison with an accent that sentence 5 completes. The order 4, 3, 2, 5, 1 uses 'the accent' before the comparison exists and leaves 'these' with nothing plural to point to.
