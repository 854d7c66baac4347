- id: reasoning-practice-01
  difficulty: 1
  stem: |
    A bakery in Indore began playing classical music in October, and its sales that month were 30% higher than in September. The owner concludes that the music made customers buy more.

    Which of the following, if true, most weakens the conclusion?
  options:
    - 'The bakery charged the same prices in October as it did in September.'
    - 'The music system cost more than the extra profit earned in October.'
    - 'Nearby bakeries that played no music saw a similar rise in October.'
    - 'Some regular customers told the owner that they prefer film songs.'
  answer: C
  explanation: |
    If similar shops rose as much without music, something common to them all, such as the festive season, is the likelier cause. The cost of the system bears on whether the music was worthwhile, not on whether it raised sales.
- id: reasoning-practice-02
  difficulty: 1
  stem: |
    A college plans to reduce crowding in its library by opening a second reading room in the hostel block, a kilometre away.

    The plan assumes that
  options:
    - 'the new room will have at least as many seats as the library has at present.'
    - 'the library is more crowded now than it was a few years earlier.'
    - 'most of the students of the college live in the hostel block.'
    - 'some of those who now use the library would use the new room instead.'
  answer: D
  explanation: |
    Negate each option and see which negation ruins the plan. If no present user moves to the new room, the library stays as crowded as before. The room need not match the library in size, since even a small one could draw some people away.
- id: reasoning-practice-03
  difficulty: 1
  stem: |
    Every employee of a firm who has completed the safety course may enter its boiler room, and no other employee may. Farida, an employee, may enter the boiler room. Gopal, also an employee, has not completed the course.

    Which of the following must be true?
  options:
    - 'Farida is senior to Gopal, and Gopal may enter the room along with her.'
    - 'Farida works in the boiler room, and Gopal works in another section.'
    - 'Farida has completed the course, and Gopal may not enter the room.'
    - 'Farida has completed the course, and Gopal has failed it at least once.'
  answer: C
  explanation: |
    Among employees, permission and completing the course go together exactly. So Farida has completed it, and Gopal lacks permission. Not having completed a course is different from having failed it, and permission to enter does not show where someone works.
- id: reasoning-practice-04
  difficulty: 1
  stem: |
    Councillor: Dr Rao argues that the lake is being polluted by the dye factory. But Dr Rao is known to be rude to her colleagues and was once fined for careless driving. Her claim can safely be dismissed.

    The councillor's reasoning is flawed because it
  options:
    - 'draws a general rule from a single unusual example.'
    - 'attacks the person instead of examining her evidence.'
    - 'treats an effect of the pollution as if it were its cause.'
    - 'relies on the word of an expert from a different field.'
  answer: B
  explanation: |
    Rudeness and a driving fine have no bearing on what is in the lake. The councillor rejects a claim by discrediting its maker. Although one fine is mentioned, no general rule is drawn from it.
- id: reasoning-practice-05
  difficulty: 1
  stem: |
    Farmers in a district who adopted drip irrigation harvested more tomatoes per acre than those who did not. An officer concludes that drip irrigation raises tomato yields.

    Which of the following, if true, most strengthens the conclusion?
  options:
    - 'The two groups had similar soil, seed and yields before the change.'
    - 'The farmers who adopted it received higher prices for their tomatoes.'
    - 'The farmers who adopted it also switched to a better variety of seed.'
    - 'The state government pays half the cost of the equipment required.'
  answer: A
  explanation: |
    A comparison shows a cause only if the groups are otherwise alike, and similar soil, seed and earlier yields establish that. A switch to better seed does the opposite by supplying a rival explanation. Subsidies and prices do not bear on yield per acre.
- id: reasoning-practice-06
  difficulty: 2
  stem: |
    A tiffin service in Nagpur reorganised its routes, and every customer now receives lunch earlier than before. Its customers are the same people, and complaining is no easier than it was. Yet complaints about late delivery have gone up.

    Which of the following, if true, best explains the rise?
  options:
    - 'The service now spends less on fuel, but has not passed the saving on to its customers.'
    - 'The service now covers its routes with fewer riders, each of whom carries more boxes.'
    - 'The service now delivers sooner than its rivals, as most of its customers are aware.'
    - 'The service now promises a much earlier delivery time, which it often fails to meet.'
  answer: D
  explanation: |
    Lateness is judged against what was promised. If the promised time has moved forward by more than the actual time, lunch can arrive earlier and yet be late more often. Fewer riders with heavier loads suggests slower delivery, but we are told that every lunch now arrives earlier, and being quicker than rivals only deepens the puzzle.
- id: reasoning-practice-07
  difficulty: 2
  stem: |
    A business magazine studied fifty highly successful start-ups and found that forty of their founders had ignored early advice to change their product. It concludes that ignoring such advice improves a start-up's chance of success.

    Which of the following would be most useful in evaluating the conclusion?
  options:
    - 'Why the remaining ten founders decided to follow the advice'
    - 'How long each of the fifty start-ups took to earn its first profit'
    - 'How often the founders of failed start-ups ignored such advice'
    - 'Whether the forty founders now give similar advice to others'
  answer: C
  explanation: |
    A trait common among winners means nothing until we know how common it is among losers. If nine in ten failed founders also ignored advice, the habit may even be harmful. The motives of the other ten keep the inquiry within the successful group.
- id: reasoning-practice-08
  difficulty: 2
  stem: |
    **Many residents want the old market demolished because it is unsafe.** Its defects, however, are confined to the roof, which can be replaced for a tenth of the cost of a new building. **The corporation should therefore repair the market rather than pull it down.**

    What roles do the two portions in bold play?
  options:
    - 'The first reports a position that the argument opposes; the second is its conclusion.'
    - 'The first reports a position that the argument opposes; the second is evidence against it.'
    - 'The first is the argument''s conclusion; the second is a recommendation based on it.'
    - 'The first is evidence for the argument''s conclusion; the second is that conclusion.'
  answer: A
  explanation: |
    The residents' demand is introduced in order to be resisted, and "therefore" marks the author's own conclusion. The evidence against demolition is the middle sentence about the roof, which is not in bold.
- id: reasoning-practice-09
  difficulty: 2
  stem: |
    To reduce the rat population, a municipality will pay ₹20 for each dead rat handed in. Officials reason that residents will then kill many more rats than they do now.

    Which of the following, if true, most strongly suggests that the scheme could fail in its aim even if the officials' reasoning is correct?
  options:
    - 'Rats are more numerous near the market than in other areas.'
    - 'Rats can be bred at home for much less than ₹20 each.'
    - 'Many residents would find ₹20 too little to be worth the effort.'
    - 'The scheme will cost more than the present use of poison does.'
  answer: B
  explanation: |
    The question grants that more rats will be killed and asks why the population might still not fall. If breeding is profitable, the rats killed may be ones raised for the reward. Residents finding the reward too small attacks the officials' reasoning instead of granting it.
- id: reasoning-practice-10
  difficulty: 2
  stem: |
    Anita: The museum should stop charging for entry. Its collection was bought with public money, so the public has already paid to see it.

    Bashir: Public money bought the collection, but guarding and conserving it costs crores every year. Those who visit should bear some of that cost.

    Anita and Bashir disagree about whether
  options:
    - 'the museum spends too much on guarding its collection.'
    - 'visitors ought to pay anything to enter the museum.'
    - 'the collection was acquired with the public''s money.'
    - 'entry charges have reduced the number of visitors.'
  answer: B
  explanation: |
    A point of disagreement needs one speaker to affirm it and the other to deny it. Anita wants free entry and Bashir wants visitors to contribute. They agree on how the collection was bought, and neither comments on whether spending is excessive or attendance has fallen.
- id: reasoning-practice-11
  difficulty: 2
  stem: |
    Whenever the river floods, the highway is closed. The highway is closed today. So the river must have flooded.

    Which of the following contains the same error?
  options:
    - 'Whenever Ravi has a fever, he skips lunch. He has skipped lunch today, so he must have a fever.'
    - 'Whenever Ravi has a fever, he skips lunch. He has eaten lunch today, so he cannot have a fever.'
    - 'Whenever Ravi has a fever, he skips lunch. He has a fever today, so skipping lunch must cause it.'
    - 'Whenever Ravi has a fever, he skips lunch. He has a fever today, so he must be skipping lunch.'
  answer: A
  explanation: |
    The original goes from "if P then Q" and Q to P, ignoring other reasons for closing a highway. Inferring a fever from a skipped lunch does the same. Inferring no fever from an eaten lunch looks similar but is valid, and the claim about what causes the fever is a different error.
- id: reasoning-practice-12
  difficulty: 2
  stem: |
    Over ten years, the share of a state's electricity that was generated from coal fell from 70% to 55%. Over the same period, the total electricity generated in the state doubled.

    Which of the following must be true?
  options:
    - 'Solar power accounted for most of the additional electricity.'
    - 'The amount of electricity generated from coal increased.'
    - 'The amount of electricity generated from coal decreased.'
    - 'The number of coal-fired power stations in the state increased.'
  answer: B
  explanation: |
    Take the original total as 100 units. Coal supplied 70 then and supplies 55% of 200, or 110, now. A falling share tempts one to infer a falling amount, and the extra output need not have come from additional stations.
- id: reasoning-practice-13
  difficulty: 2
  stem: |
    An airline emailed a questionnaire to members of its frequent-flyer club, and 88% of those who replied rated its service as good. The airline concludes that most people who have flown with it think well of its service.

    The argument is most vulnerable to the criticism that
  options:
    - 'it fails to explain why the remaining 12% of the respondents did not rate it as good.'
    - 'it assumes that service matters more to passengers than fares and punctuality do.'
    - 'those surveyed were not asked to compare the airline''s service with that of its rivals.'
    - 'those surveyed are likely to be people who liked the airline enough to keep using it.'
  answer: D
  explanation: |
    Passengers who flew once and disliked it are unlikely to be in the club, so the sample is tilted towards the satisfied. A comparison with rivals is unnecessary because the conclusion does not claim that the airline is better than others.
- id: reasoning-practice-14
  difficulty: 2
  stem: |
    Pottery of a style made only in a certain coastal town has been dug up at an ancient settlement 600 km inland. Archaeologists conclude that people from the coastal town must have travelled to the settlement.

    The argument assumes that
  options:
    - 'the people of the settlement did not send any goods back to the coastal town.'
    - 'the pottery did not reach the settlement solely by way of a chain of middlemen.'
    - 'the pottery was not valued more highly inland than it was on the coast.'
    - 'the people of the settlement did not make any kind of pottery of their own.'
  answer: B
  explanation: |
    Objects can travel farther than their makers. If the pots came only through intermediaries, they do not show that any townsperson made the journey. Whether the settlement made other pottery is irrelevant, since this style came only from the coast.
- id: reasoning-practice-15
  difficulty: 2
  stem: |
    Principle: A seller ought to disclose a defect if the seller knows of it and a buyer could not discover it by ordinary inspection.

    Which of the following sellers clearly violates the principle?
  options:
    - 'Lata, who does not mention that her scooter, sold in broad daylight, has a large dent that she made in its front mudguard last year'
    - 'Mohan, who does not mention that his car, sold after a routine service, has an internal crack that neither he nor his mechanic has found'
    - 'Nisha, who does not mention that her shop, sold in perfect condition, has a price that she knows to be higher than others in the street'
    - 'Kiran, who does not mention that his flat, sold in a dry month, has seepage that he has seen each monsoon but that leaves no trace'
  answer: D
  explanation: |
    The duty arises when a defect is both known to the seller and hidden from the buyer. Kiran's seepage meets both conditions. Mohan's crack is hidden but unknown to him, Lata's dent is plain to see, and a high price is not a defect.
- id: reasoning-practice-16
  difficulty: 3
  stem: |
    A company identified the twenty branches with the worst sales last quarter and sent their managers on a course. This quarter, sales at those branches improved, while the company's total sales were flat. The company concludes that the course worked.

    Which of the following, if true, most weakens the conclusion?
  options:
    - 'In earlier years, with no course, the worst twenty branches of a quarter improved about as much in the next.'
    - 'In earlier years, with no course, the company''s total sales tended to rise slightly from quarter to quarter.'
    - 'In this quarter, despite the course, most of the twenty branches still sold less than the company''s average.'
    - 'In this quarter, after the course, several of the twenty managers said that they had found it too theoretical.'
  answer: A
  explanation: |
    Branches picked at their worst are partly picked for bad luck, and tend to recover unaided. The same rebound in years without a course leaves nothing for the course to explain. Remaining below average is compatible with a real improvement, and a general rise cannot be the cause when total sales were flat.
- id: reasoning-practice-17
  difficulty: 3
  premium: true
  stem: |
    Hospital P has a lower death rate than Hospital Q among patients admitted in a critical condition, and also a lower death rate among all its other patients. Yet P's overall death rate is higher than Q's. At each hospital, critical patients die at a higher rate than the others.

    Which of the following must be true?
  options:
    - 'A larger number of critical patients are admitted to P than to Q.'
    - 'A larger number of patients die in the course of a year at P than at Q.'
    - 'Critical patients form more than half of all the admissions at P.'
    - 'Critical patients form a larger share of admissions at P than at Q.'
  answer: D
  explanation: |
    An overall rate is a weighted average of the two group rates. With both rates lower, P can come out higher only by giving more weight to the high-risk group. That is a fact about shares: P may be a much smaller hospital with fewer critical patients and fewer deaths, and the share need not exceed half.
- id: reasoning-practice-18
  difficulty: 3
  premium: true
  stem: |
    Critic: A novel deserves the prize only if it changes how its readers see the world. No novel that was written mainly to please its readers unsettles them. So no novel written mainly to please its readers deserves the prize.

    The conclusion follows logically if which of the following is assumed?
  options:
    - 'Any novel that unsettles its readers changes how they see the world.'
    - 'Any novel that was not written mainly to please its readers unsettles them.'
    - 'Any novel that changes how its readers see the world unsettles them.'
    - 'Any novel that changes how its readers see the world deserves the prize.'
  answer: C
  explanation: |
    The premises give "written to please, so not unsettling" and "no change of view, so no prize". The missing link is "not unsettling, so no change of view", which is the same as saying that every view-changing novel unsettles. The reverse statement, that every unsettling novel changes views, leaves room for a pleasing novel to change them in another way.
- id: reasoning-practice-19
  difficulty: 3
  premium: true
  stem: |
    Among the actors on a leading agency's books, the better-looking tend to be the less talented. A columnist concludes that, among aspiring actors generally, good looks discourage people from developing their talent.

    Which of the following, if true, most undermines the columnist's use of this evidence?
  options:
    - 'The agency finds more work for its better-looking actors than for its more talented ones, and pays them more.'
    - 'The agency has on its books a few actors who are outstanding in both looks and talent, and promotes them hard.'
    - 'The agency signs those who are outstanding in either looks or talent, and few people are outstanding in both.'
    - 'The agency has looks and talent rated by separate panels, and neither panel is told of the other''s ratings.'
  answer: C
  explanation: |
    If either quality is enough for entry, a plain actor on the books must be talented whereas a handsome one need not be. Selection alone then produces the pattern, even if the qualities are unrelated among aspirants. A few actors with both do not refute a tendency, and better prospects for the good-looking would, if anything, help the columnist.
- id: reasoning-practice-20
  difficulty: 3
  stem: |
    A retailer found that customers who joined its paid membership scheme spent twice as much in the following year as non-members did. To answer the objection that heavy spenders are simply more likely to join, it showed that the two groups had spent equally in the year before. It concludes that membership causes higher spending.

    Which of the following, if true, most weakens the argument?
  options:
    - 'Most members joined because a coming event, such as a birth, was about to increase their purchases.'
    - 'Most members received discounts so large that the retailer earned less from them than from others.'
    - 'Most members had been shopping with the retailer for about as many years as the non-members had.'
    - 'Most members said that, having paid the fee, they felt they should use the retailer whenever possible.'
  answer: A
  explanation: |
    Equal past spending rules out old differences but not expected future ones. If people join because they are about to spend more, the spending explains the membership. Wanting to justify the fee is a way in which membership would cause spending, and lower profit is beside the conclusion.
