- id: reasoning-topic-test-01
  difficulty: 1
  stem: |
    A town's bus service is losing money. The transport manager proposes to raise fares by 20%, saying that this will increase the money collected from tickets.

    The proposal assumes that
  options:
    - 'the cost of running the buses will not go up during the coming year.'
    - 'the fares are at present lower than those in the neighbouring towns.'
    - 'the rise will not lead even a single passenger to stop using the bus.'
    - 'the rise will not drive away enough passengers to cancel its effect.'
  answer: D
  explanation: |
    Collections depend on both the fare and the number of passengers, so the loss of passengers must be small enough. It need not be zero: a few could leave and collections still rise. Running costs affect profit, not the money collected.
- id: reasoning-topic-test-02
  difficulty: 1
  stem: |
    Either we ban private cars from the city centre, or we accept that its air will never improve. Since we cannot accept dirty air, the cars must be banned.

    The argument is most open to the objection that it
  options:
    - 'assumes that dirty air is something undesirable.'
    - 'confuses the city centre with the city as a whole.'
    - 'appeals to the popularity of the measure proposed.'
    - 'ignores other possible ways of improving the air.'
  answer: D
  explanation: |
    The argument offers only two choices, though cleaner fuel, charges or controls on dust might also help. It does take dirty air to be undesirable, but that is a reasonable premise and not a flaw.
- id: reasoning-topic-test-03
  difficulty: 2
  stem: |
    A study found that elderly people who walk every day have better memories than those who do not. The researchers conclude that daily walking protects memory.

    Which of the following, if true, most weakens the conclusion?
  options:
    - 'People whose memory begins to fail often stop going out for fear of getting lost.'
    - 'People who solve puzzles every day also have better memories than others do.'
    - 'People who walk every day have a better flow of blood to parts of the brain.'
    - 'People who walk every day sometimes forget names and appointments as well.'
  answer: A
  explanation: |
    If failing memory makes people give up walking, the cause runs the other way and the same pattern appears. A benefit from puzzles does not show that walking has none, and occasional lapses among walkers are compatible with better memory on average.
- id: reasoning-topic-test-04
  difficulty: 2
  stem: |
    A publisher made the full text of several of its textbooks free to read online. It expected sales of the printed editions to fall, but they rose, while sales of its other textbooks were unchanged.

    Which of the following, if true, best explains the result?
  options:
    - 'Students who could read the books online found it easy to search them, and stopped visiting libraries.'
    - 'Printing became cheaper during the year, and the publisher kept the saving instead of cutting its prices.'
    - 'Teachers who could inspect the books online prescribed them more often, and their students prefer print.'
    - 'Enrolment grew in all the subjects that the publisher covers, and students bought more books of every kind.'
  answer: C
  explanation: |
    The explanation must raise print sales for the free titles alone. Online inspection leading to more prescriptions does that. Growth in enrolment would have lifted the publisher's other textbooks too, and their sales did not move.
- id: reasoning-topic-test-05
  difficulty: 2
  stem: |
    It is often said that street vendors should be cleared from footpaths to make walking safer. But that would be a mistake. Vendors keep streets busy and watched after dark, and people are far less likely to be attacked on such streets. Admittedly, some stalls do force walkers on to the road, but marked pitches can prevent this.

    Which of the following is the main conclusion?
  options:
    - 'People are less likely to be attacked on streets that are kept busy and watched at night.'
    - 'Vendors should not be cleared from footpaths for the sake of walkers'' safety.'
    - 'Vendors do more than the police to keep the streets safe after dark.'
    - 'Marked pitches can prevent stalls from forcing walkers on to the road.'
  answer: B
  explanation: |
    "That would be a mistake" is the claim that everything else supports. The point about watched streets is a reason for it, and marked pitches answer an objection to it. No comparison with the police is made.
- id: reasoning-topic-test-06
  difficulty: 2
  stem: |
    All the trustees of a school are former pupils. Some former pupils are donors. No donor sits on the school's audit panel, but at least one trustee does.

    Which of the following must be true?
  options:
    - 'Every member of the panel is a former pupil.'
    - 'No trustee of the school is also a donor.'
    - 'At least one former pupil is not a donor.'
    - 'At least one of the trustees is a donor.'
  answer: C
  explanation: |
    The trustee on the panel is a former pupil and, being on the panel, is not a donor. The donors among former pupils may or may not include other trustees, so neither statement about trustees who donate is certain. The panel may also have outside members.
- id: reasoning-topic-test-07
  difficulty: 2
  stem: |
    Manager: We should not hire Tara as a designer, since she has no degree in design.

    Director: Our three best designers have no such degree either, so it cannot be needed for doing the job well.

    The director responds by
  options:
    - 'showing that the manager''s conclusion contradicts the reason he has given for it.'
    - 'citing cases that contradict an unstated premise of the manager''s argument.'
    - 'offering evidence that a factual claim made by the manager about Tara is false.'
    - 'arguing that people without degrees make better designers than people with them.'
  answer: B
  explanation: |
    The manager takes for granted that a degree is needed, and the director gives counter-examples. The director claims only that a degree is unnecessary, not that lacking one is an advantage, and does not dispute that Tara has none.
- id: reasoning-topic-test-08
  difficulty: 3
  stem: |
    A species of moth makes ultrasonic clicks when bats approach, and bats seldom eat it. One hypothesis is that the clicks warn bats that the moth tastes foul, a signal that bats must learn. Another is that the clicks jam the bats' echolocation.

    Which finding would most favour the first hypothesis over the second?
  options:
    - 'Young bats catch clicking moths easily at first, and avoid them after tasting a few.'
    - 'Moths begin to click only when an approaching bat has come within a few metres.'
    - 'Young bats miss clicking moths from the first, and go on chasing them without success.'
    - 'Moths whose clicking organs are removed are caught more often than moths left intact.'
  answer: A
  explanation: |
    A learnt warning predicts that inexperienced bats will catch the moths and later avoid them, whereas jamming should hinder them from the start. Silenced moths being caught more often shows that the clicks protect, but both hypotheses predict that.
- id: reasoning-topic-test-09
  difficulty: 3
  stem: |
    A screening system flags 95% of fraudulent insurance claims and only 5% of honest ones. A manager concludes that a claim which the system has flagged is very probably fraudulent.

    The conclusion depends on assuming that
  options:
    - 'fraudulent claims are not for larger amounts than the honest claims are.'
    - 'fraudulent claims that escape the system are not detected by other means.'
    - 'fraudulent claims are not a very small fraction of all the claims screened.'
    - 'fraudulent claims make up more than nine in ten of all the claims screened.'
  answer: C
  explanation: |
    If only 1 claim in 100 is fraudulent, about five honest claims are flagged for every fraudulent one, and the conclusion fails. So fraud must not be very rare. It need not be as common as nine in ten: if half the claims were fraudulent, 95% of flagged claims would be.
- id: reasoning-topic-test-10
  difficulty: 3
  stem: |
    A state gave a grant to every small firm that hired an apprentice last year, and 10,000 apprentices were hired by firms that took the grant. The minister says that the grant therefore added 10,000 to the number of people employed in the state.

    Each of the following, if true, weakens the minister's claim EXCEPT:
  options:
    - 'Many of the firms won orders from larger local rivals, which cut their staff as a result.'
    - 'Many of the firms dismissed other workers and gave their tasks to the apprentices.'
    - 'Many of the firms had decided to hire apprentices before the grant was announced.'
    - 'Many of the firms found the grant slow to arrive and the forms hard to complete.'
  answer: D
  explanation: |
    The claim fails if the hires would have happened anyway, replaced other workers, or cost jobs at rival firms. Each of those makes the net addition less than 10,000. Slow payment and awkward forms are faults of the scheme, but do not alter how many jobs it added.
