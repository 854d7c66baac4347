- id: summary-topic-test-01
  difficulty: 1
  stem: |
    Choose the option that best captures the essence of the passage.

    Vultures are few people's favourite birds, and when their numbers in India collapsed, poisoned by a drug given to cattle, the loss at first drew little notice. Then carcasses that the birds would have stripped in an hour began to lie rotting for days. Feral dogs multiplied on the new supply of food, and with them came more bites and more rabies. A creature's importance, it turned out, has little to do with its charm.
  options:
    - 'The vultures declined because feral dogs competed with them for the supply of food.'
    - 'The public ignores the decline of wildlife unless the species concerned is a useful one.'
    - 'The spread of rabies in India was caused by a drug that was given to dogs and cattle.'
    - 'The harm that followed the vultures'' decline showed that unloved species can be vital.'
  answer: D
  explanation: |
    The paragraph traces the consequences of losing an unattractive bird to show its importance. Dogs multiplied after the decline and did not cause it, and nothing suggests that the drug was given to dogs.
- id: summary-topic-test-02
  difficulty: 1
  stem: |
    Choose the option that best captures the essence of the passage.

    People commonly put off saving for retirement, even when they intend to save and can afford to. Lectures on thrift make little difference. But when employers enrol workers in a pension scheme automatically, leaving them free to withdraw, most stay in. The same inertia that kept them from joining now keeps them from leaving. Changing what happens when people do nothing can achieve more than trying to change the people.
  options:
    - 'Automatic enrolment raises saving more than persuasion does, by putting inertia to use.'
    - 'Compulsory pension schemes are needed, since most workers have no real wish to save for old age.'
    - 'Automatic enrolment succeeds by teaching workers the value of saving for retirement.'
    - 'Workers stay in pension schemes mainly because employers make it difficult to leave.'
  answer: A
  explanation: |
    The paragraph contrasts ineffective lectures with a default that makes inertia helpful. Workers remain free to leave, so the scheme is not compulsory, and it works without teaching them anything.
- id: summary-topic-test-03
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    A confident witness is persuasive, and courts have been criticised for being persuaded, since many people convicted on confident testimony were later cleared. Yet in a good number of those cases the witness had been hesitant at the first identification, and grew certain only after months of questioning and encouragement. Confidence expressed at a first, fairly conducted line-up is a reasonably good guide to accuracy. The mistake lies in listening to the confidence displayed at the trial.
  options:
    - 'A witness who hesitates at the first identification is more likely to be accurate than one who is certain.'
    - 'A witness''s memory improves with repeated questioning, although courts tend to distrust such improvement.'
    - 'A witness''s confidence is informative at a fair first identification, but can be inflated by the time of trial.'
    - 'A witness''s confidence is a poor guide to accuracy at any stage, and courts have been wrong to rely upon it.'
  answer: C
  explanation: |
    The paragraph separates early confidence, which is useful, from later confidence, which may be manufactured. Rejecting confidence at every stage is the broad criticism that the author is refining.
- id: summary-topic-test-04
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Dishes that are now defended as the essence of a national cuisine often depend on ingredients that arrived quite recently. The chilli and the potato reached India from the Americas, as the tomato reached Italy. Pointing this out is supposed to embarrass the traditionalist, but it need not. What makes a cuisine distinctive is the way it treats whatever comes to hand, and the same chilli was put to quite different uses in Andhra, Sichuan and Hungary. The grammar is local even when the words are borrowed.
  options:
    - 'A cuisine''s oldest dishes are its most distinctive, since they were created before the arrival of imports.'
    - 'A cuisine''s identity lies in how it uses ingredients, so their foreign origin does not undermine it.'
    - 'A cuisine''s claim to be distinctive is doubtful, since its chief ingredients often come from abroad.'
    - 'A cuisine grows richer as it borrows ingredients, so traditionalists are wrong to resist new ones.'
  answer: B
  explanation: |
    The author says that borrowed ingredients need not embarrass tradition because distinctiveness lies in treatment. Doubting distinctiveness is the view being answered, and the paragraph does not accuse traditionalists of resisting new foods.
- id: summary-topic-test-05
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    As automatic systems take over the routine parts of flying, pilots are left to handle only the situations that the machines cannot. These are, by definition, the strangest and most difficult. But skill in a crisis is built through routine practice, which is precisely what has been taken away. The more dependable the automation, the less prepared its human supervisor is likely to be on the rare occasion when it gives up.
  options:
    - 'Automation should be extended to emergencies, since pilots can no longer be trusted to deal with them safely.'
    - 'Reliable automation has made flying more dangerous, since machines give up in situations that pilots could handle.'
    - 'Automation handles routine flying well, which frees pilots to concentrate on preparing for rare emergencies.'
    - 'Reliable automation leaves pilots the hardest tasks while depriving them of the practice that those tasks need.'
  answer: D
  explanation: |
    The irony is that automation both reserves crises for people and erodes their readiness. The paragraph does not say that flying has become more dangerous overall, and it proposes no remedy.
- id: summary-topic-test-06
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    It was long assumed that a pasture or fishery open to a whole community must be ruined, since each user gains by taking more while the loss is shared. The only remedies were thought to be private ownership or state control. Yet many villages have managed such resources for centuries, with rules of their own about who may take how much, and penalties that neighbours enforce. They do not always succeed. But the gloomy theory had confused a resource that is shared with one that is ungoverned.
  options:
    - 'Shared resources are not doomed, since communities can often govern them without private or state control.'
    - 'Shared resources are ruined by self-interest unless the state enforces the rules that villages have made for themselves.'
    - 'Shared resources are managed better by village communities than by either private owners or the state.'
    - 'Shared resources have survived for centuries because villagers do not seek to gain at each other''s cost.'
  answer: A
  explanation: |
    The paragraph shows that community rules are a third possibility. It does not rank that possibility above the other two, and the need for penalties shows that villagers are not assumed to be selfless.
- id: summary-topic-test-07
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    A photograph does not have to be altered in order to mislead. The photographer chooses where to stand, what to leave outside the frame and which of two hundred exposures to print; a thin crowd can be made dense by a step to the left. Our present anxiety about fabricated images, though justified, may therefore have an unfortunate side effect. By concentrating on whether a picture has been tampered with, we encourage the belief that one which passes the test has told the truth.
  options:
    - 'Photographers mislead the public more often by selecting their images than they do by fabricating them.'
    - 'Concern about faked images is misplaced, since photographs have been altered for as long as they have existed.'
    - 'Tests for tampering are unreliable, and so they lead people to accept fabricated photographs as genuine.'
    - 'Concern about faked images may obscure the fact that genuine photographs can mislead through selection.'
  answer: D
  explanation: |
    The author calls the anxiety justified but fears that it makes unaltered pictures seem automatically truthful. The worry is not that the tests miss fakes, and no claim is made about which kind of deception is more frequent.
- id: summary-topic-test-08
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    We usually suppose that people first hold opinions and then join the party that matches them. Over a few issues that they care about deeply, this may be so. But there is no logical reason why a view on taxation should predict a view on dams or school textbooks, and the bundles differ from one country to the next. When a party reverses its position, most supporters follow it rather than leave. The coherence that citizens feel among their beliefs may be less that of an argument than that of a team.
  options:
    - 'Parties combine unrelated positions in order to attract the widest range of citizens, at some cost to coherence.'
    - 'People choose parties on a few core issues, and leave them when the parties reverse their stand on other matters.'
    - 'Beyond a few core issues, people''s political views seem to follow from party loyalty more than to determine it.'
    - 'People''s political views are insincere, since they profess whatever their party says while privately disagreeing.'
  answer: C
  explanation: |
    Arbitrary bundles and supporters who follow reversals both suggest that allegiance shapes opinion, with an exception for a few deep concerns. The views are not called insincere: citizens really feel them to be coherent. The motives of parties are not discussed.
- id: summary-topic-test-09
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    Making a machine use less fuel seems an obvious way to save fuel. But efficiency also makes the machine's work cheaper, and people buy more of what is cheap. Where appetite is nearly satisfied, the effect is small: nobody irons a shirt twice because the iron is economical. Where it is not, new uses may swallow the whole saving and more. Efficiency makes us better off in either case. Whether it also reduces consumption depends on demand, and those who need that result cannot leave it to the engineers.
  options:
    - 'Efficiency saves fuel where demand is still growing, but makes little difference where appetite is satisfied.'
    - 'Efficiency brings benefits, but how far it saves fuel depends on how much extra use the lower cost calls forth.'
    - 'Efficiency is of little value as a goal, since the saving of fuel is a matter for policy rather than engineering.'
    - 'Efficiency brings benefits, but it ends up raising the use of fuel, since people buy more of whatever is cheap.'
  answer: B
  explanation: |
    The claim is conditional: savings survive where demand is nearly satisfied and may vanish where it is not. Saying that efficiency raises fuel use turns one case into the rule, and locating the savings in growing demand reverses the two cases.
- id: summary-topic-test-10
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    Tolerance is often confused with open-mindedness, but a person who finds nothing objectionable has nothing to tolerate. The virtue requires both that one disapprove and that one refrain, on principle, from interfering when one could. This is why those who are tolerated are seldom grateful: they hear the disapproval, and are reminded of the power. They would prefer acceptance, reasonably enough. Yet where convictions really conflict, acceptance cannot be had on demand, and a society that scorns mere tolerance may find that it has nothing to put in its place.
  options:
    - 'Tolerance, being a first step towards acceptance, deserves more gratitude than it receives from those whose ways are disapproved of.'
    - 'Tolerance, being a reminder of one group''s power over another, is rightly resented, and should give way to full acceptance of differences.'
    - 'Tolerance, being restraint despite disapproval, understandably falls short of what people want, yet is needed where differences run deep.'
    - 'Tolerance, being the habit of finding little to object to, is the best foundation for a society in which convictions often conflict.'
  answer: C
  explanation: |
    The paragraph defines tolerance, grants why it is resented and still defends it as necessary. It does not say that tolerance leads on to acceptance or that gratitude is owed, and replacing it with acceptance is what the last sentence warns may be impossible.
