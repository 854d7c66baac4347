- id: reading-practice-s1
  passage: |
    Economists have long regarded the queue as a small scandal. When a ticket is sold for less than people would pay, the difference does not vanish; it is collected in hours spent standing on a pavement. And whereas money paid by a buyer reaches a seller, who can do something with it, time surrendered in a queue reaches nobody. It is a price that is paid but not received. Raise the fare until the line disappears, the argument runs, and society recovers all those mornings at no cost.

    The public has remained stubbornly unconvinced, and its usual defence is that queues favour the poor. Money is unevenly distributed, but everyone has twenty-four hours. This is less true than it sounds. A salaried officer who spends a morning at a hospital counter is paid for the morning all the same. The mason behind him loses a day's wage, and the woman behind the mason has had to find someone to mind her children. If our aim were simply to get scarce things to those who have least, we could hardly choose a clumsier instrument.

    There is, however, a better defence. A queue is one of the few places in which strangers act out the belief that none of them matters more than another. Its rule, order of arrival, is valuable precisely because it is so empty: it says nothing about who is richer, cleverer or more deserving. To be fortieth in line is tiresome, but it is no insult. This explains why a person who has waited placidly for an hour will erupt when someone slips in ahead, adding perhaps thirty seconds to the wait. It also explains why the same person makes way without complaint for a patient on a stretcher. An emergency could befall any of us, and in yielding to it we acknowledge no superior.

    Seen in this light, the paid fast lane now found at airports, amusement parks and even temples is a more troubling invention than a simple rise in price. Its operators point out that the fees often pay for extra counters, so that the ordinary line moves no slower than before. They may well be right. But a high price merely keeps some people at home, whereas the fast lane brings everyone to the same hall and then ranks them in full view of one another. We should shorten queues wherever we can. We should also notice what people have been saying to each other by standing in them.
  questions:
    - id: reading-practice-s1-1
      difficulty: 1
      stem: |
        Which of the following best states the main idea of the passage?
      options:
        - 'Queues, though wasteful, have value as an expression of equal standing.'
        - 'Queues, though slow, are a dependable way of getting goods to the poor.'
        - 'Queues should be preserved at their present length to teach people patience.'
        - 'Queues persist because the public misunderstands how prices do their work.'
      answer: A
      explanation: |
        The author accepts that queues waste time, rejects the claim that they favour the poor, and offers a better defence: they act out the belief that nobody matters more than another. Getting goods to the poor is the tempting answer, but it is the defence the second paragraph dismisses.
    - id: reading-practice-s1-2
      difficulty: 1
      stem: |
        The officer and the mason are mentioned in order to show that
      options:
        - 'public hospitals attend to salaried people sooner than to labourers.'
        - 'the same wait can cost different people very different amounts.'
        - 'people of different classes come to respect one another in a queue.'
        - 'the poor would rather pay a higher fee than lose a morning.'
      answer: B
      explanation: |
        Both men wait for a morning, but only the mason loses pay, so equal hours are not equal sacrifices. The passage does not say what the poor would prefer, so their willingness to pay a higher fee goes beyond the example.
    - id: reading-practice-s1-3
      difficulty: 2
      stem: |
        The author would most likely explain the anger at a queue-jumper as a response to
      options:
        - 'the fear that the goods on offer will run out before one''s own turn comes.'
        - 'the failure of officials to enforce the order of arrival.'
        - 'the strain that has built up over a long period of waiting.'
        - 'the implied claim that the jumper counts for more than others.'
      answer: D
      explanation: |
        The delay caused is trivial, and the same person gladly yields to a stretcher because doing so acknowledges no superior. The anger is therefore about rank. Accumulated strain would not explain why one interruption enrages and the other does not.
    - id: reading-practice-s1-4
      difficulty: 2
      stem: |
        Suppose a temple proved that its paid fast lane had shortened the wait in the free line. The author would most likely say that this
      options:
        - 'is unimportant, since the length of a queue is of little concern.'
        - 'confirms that fast lanes are less troubling than a general rise in price.'
        - 'is a gain, but leaves the objection to visible ranking unanswered.'
        - 'removes the main objection, since no visitor is now worse off in time.'
      answer: C
      explanation: |
        The author wants queues shortened, so a shorter wait is welcome. But the complaint against fast lanes is that they rank people in full view, and it is made after granting that the ordinary line may be no slower. Saying that the objection is removed mistakes it for one about time.
- id: reading-practice-s2
  passage: |
    A seed bank is an appealing answer to a frightening problem. As farmers abandon thousands of local crop varieties for a few high-yielding ones, collectors gather samples of what is being lost, dry them and store them well below freezing. Should a new blight appear, breeders can search the shelves for a plant that resists it. The method is cheap, compact and proven, and many of the crops we eat already carry genes recovered in this way.

    Yet the language of banking misleads. A gold coin left in a vault for fifty years is as useful on the day it comes out as on the day it went in. A seed is useful only in relation to a world, and the world does not wait. In a farmer's field, a traditional rice is less a fixed type than a shifting crowd of slightly different plants. Each season pests, floods and the farmer's own eye remove some and favour others, so that the crowd keeps pace with its surroundings. The frozen sample is excused from these examinations. It may emerge in perfect health, superbly prepared for the insects and the rainfall of 1975.

    Something else is left behind at the door of the cold room. The collector's label records a place, a date and perhaps a local name. It seldom records that this rice was sown on the lowest terrace in years when the rains came late, or that it was kept for feeding new mothers. A breeder confronted with a hundred thousand packets can afford to test only a few, and without such clues has little idea where to start. A variety can thus be perfectly safe and, for practical purposes, lost.

    Some campaigners conclude that the money spent on freezers should go instead to keeping old varieties in the fields. But fields have their own weaknesses. A single cyclone can erase a variety grown in only three villages, and the same responsiveness that keeps a crop up to date allows it to shed traits that are useless today and might be priceless tomorrow. Nor is it obvious why a poor household should go on growing a low-yielding grain so that the rest of us may feel insured. If we want that service, we must pay for it. The freezer protects what a crop has been, and the field allows it to become something else. Each does its job by failing at the other's.
  questions:
    - id: reading-practice-s2-1
      difficulty: 1
      stem: |
        The remark that a seed may emerge "superbly prepared for the insects and the rainfall of 1975" suggests that stored seeds
      options:
        - 'are hardier than the varieties grown today.'
        - 'slowly lose their vigour in the cold.'
        - 'were collected in unusually good years.'
        - 'may suit conditions that have since changed.'
      answer: D
      explanation: |
        A frozen sample misses the selection that keeps a field crop in step with its surroundings, so it stays adapted to the past. Loss of vigour is not the point: the author says that the seed may emerge in perfect health.
    - id: reading-practice-s2-2
      difficulty: 2
      stem: |
        Which of the following is most like a variety that is "perfectly safe and, for practical purposes, lost"?
      options:
        - 'A detailed recipe whose chief ingredient can no longer be bought anywhere'
        - 'A well-indexed film whose last print has decayed in a damp storeroom'
        - 'A famous painting that a private owner refuses to lend to any museum'
        - 'A sound manuscript in a vast library whose catalogue omits its subject'
      answer: D
      explanation: |
        The variety survives, but nobody knows enough about it to pick it out from a huge collection. The poorly catalogued manuscript has the same problem. The withheld painting is also safe and unused, but the obstacle there is permission rather than missing information.
    - id: reading-practice-s2-3
      difficulty: 2
      stem: |
        Which policy would the author most likely support?
      options:
        - 'Paying farmers to grow old varieties while also keeping frozen samples'
        - 'Moving the budget of seed banks to village schemes for growing old varieties'
        - 'Ending support for field schemes once the varieties are frozen and labelled'
        - 'Requiring farmers to set aside some of their land for old varieties unpaid'
      answer: A
      explanation: |
        The author holds that freezer and field do different jobs, and that households which keep old varieties should be paid. Shifting the budget to villages is the campaigners' proposal, which the last paragraph resists.
    - id: reading-practice-s2-4
      difficulty: 2
      stem: |
        "Each does its job by failing at the other's." This implies that
      options:
        - 'the success of one method tends to draw funds and attention away from the other.'
        - 'the feature that makes each method useful is also the source of its limitation.'
        - 'the two methods were each devised after the other had been found to fail.'
        - 'the two methods would work better if each adopted the techniques of the other.'
      answer: B
      explanation: |
        The freezer preserves old traits because it halts change, and so cannot adapt; the field adapts because it permits change, and so cannot preserve. Strength and weakness have the same cause. Having each copy the other would, on this reasoning, destroy what each is good for.
- id: reading-practice-s3
  passage: |
    It is a commonplace among publishers that a classic needs a new translation every generation or so. Nobody proposes that it needs a new original. The Russian or Bengali novel is allowed to grow old with dignity, while its English version, though decades younger, is pronounced stale and sent into retirement. Why should the copy age faster than the thing it copies?

    The flattering answer is that scholarship advances and we correct our predecessors' mistakes. Occasionally we do. But some of the most thoroughly retired translations contain hardly an error, and some that remain in print are full of them. A better answer begins with what a translator does when a sentence can be taken in two ways. The author was free to leave the matter open, and may never have noticed that it was open. The translator, whose language seldom offers an expression that is uncertain in just the same way, has to decide. Over a long book there are thousands of such decisions, and most are made without any sense of deciding, in favour of whatever seems natural. What seems natural, however, is exactly what a period shares and cannot see. Fifty years later, it is all that anyone can see.

    Of course the original, too, is soaked in its period. But there the period is part of what we came for. When a novel of the 1870s sounds like the 1870s, we call it atmosphere. When it sounds like the London of the 1930s, we become aware of a third person in the room, someone we had not asked to meet. A new translation seems to show this person out. In truth it substitutes a contemporary of ours, whose accent we are unable to hear. Reviewers then announce that the author has at last been allowed to speak directly, in much the same words that greeted the previous version.

    There are exceptions: a few old translations of scriptures and epics have outlived all their replacements. It is telling that these are the ones readers have ceased to treat as a means of reaching something else. They are quoted and loved for their own phrases, and their oddities have become atmosphere in turn. For the rest, obsolescence need not be a cause of regret. Each version sets down what one age was able to find in a book, and a reader with four of them on the shelf may notice possibilities that a native reader, gliding over the original, has never been made to stop for.
  questions:
    - id: reading-practice-s3-1
      difficulty: 1
      stem: |
        The "third person in the room" is
      options:
        - 'the translator, made noticeable by a dated idiom.'
        - 'the scholar, who points out errors in old versions.'
        - 'the author, whose own period colours the story.'
        - 'the reviewer, who shapes the response to a book.'
      answer: A
      explanation: |
        Reader and author are the two expected parties. When a novel of the 1870s sounds like the 1930s, the voice intruding is its translator's. The author's own period is no intrusion: the passage calls it part of what we came for.
    - id: reading-practice-s3-2
      difficulty: 2
      stem: |
        The author's attitude to reviewers who praise a new translation for letting the writer "speak directly" is that they
      options:
        - 'value its freedom from errors more than they value its literary quality.'
        - 'repeat the opinions of earlier critics without having read the new work.'
        - 'exaggerate its merits in order to help publishers sell another edition.'
        - 'mistake the familiarity of its idiom for an absence of interpretation.'
      answer: D
      explanation: |
        The new translator has an accent too, but contemporaries cannot hear it, so the version seems transparent. The echo of earlier reviews shows that each generation has the same illusion; it does not suggest that reviewers copy one another or act dishonestly.
    - id: reading-practice-s3-3
      difficulty: 2
      stem: |
        It can be inferred that the old translations which survive do so because they
      options:
        - 'have come to be read much as original works are.'
        - 'avoided the habits of speech of their own period.'
        - 'kept open the ambiguities of the texts they render.'
        - 'were made with unusual care for scholarly accuracy.'
      answer: A
      explanation: |
        These versions are loved for their own phrases, and their oddities have become atmosphere, the word earlier used for the period flavour of an original. They did not avoid the habits of their time; readers have come to want those habits.
    - id: reading-practice-s3-4
      difficulty: 3
      stem: |
        Which finding would most weaken the author's explanation of why translations age?
      options:
        - 'Readers find decades-old translations as fresh as new ones, whatever their idiom, once factual slips are corrected.'
        - 'Translators who reread their own early work are often surprised by choices that they do not remember having made.'
        - 'Publishers earn more from a newly commissioned translation than from reprinting one that has been on sale for decades.'
        - 'Readers who compare several translations of a novel often disagree sharply about which of them is the most faithful.'
      answer: A
      explanation: |
        The author denies that errors make translations stale and blames the period's unnoticed habits. If removing errors restores freshness regardless of idiom, the rejected explanation wins. Publishers' profits might explain why new versions are commissioned, but not why old ones read as stale, and forgotten choices support the author.
- id: reading-practice-s4
  passage: |
    We tend to assume that a measure is better the less it varies. By that standard the old rural units of much of the world were absurd. Land might be reckoned by the quantity of seed needed to sow it, or by the area a pair of oxen could plough in a day, so that the same unit covered more ground in one village than in the next, and more on the plain than on the hillside. Reformers who encountered such units took them as evidence that peasants could not think precisely.

    But consider what a cultivator wants to know. To be told that two plots are each of one hectare is to learn rather little, since one may feed a family and the other scarcely a goat. To be told that each takes four days to plough is to learn something on which a season can be planned. The customary unit varied in area because it was holding something else constant. Its defect appeared only when someone wished to compare plots that he had never seen, and never intended to see. That person was usually a tax official or a distant purchaser. Uniform measures did not so much bring knowledge where there had been none as change the place from which things could be known.

    It is tempting to finish the story there, with local wisdom flattened by the state. The difficulty is that villagers were often among the loudest in demanding uniformity. A measure that rests on custom rests on whoever has the power to say what the custom is. The landlord who could not openly raise a rent fixed at ten baskets could acquire a slightly larger basket, or insist that it be heaped when he was collecting grain and level when he was lending it. Against such manoeuvres, a metal vessel stamped in a faraway capital was an ally. Its indifference to local circumstances, the very thing that made it a poor description of anyone's life, made it difficult for a local magnate to bend.

    The same bargain is on offer whenever an examination score replaces a teacher's recommendation, or a credit rating replaces a bank manager's opinion. Those who protest that the number leaves out what matters are generally right. But before agreeing to restore judgement, it is worth asking whose judgement it will be. People who expect to be understood by those above them are apt to prefer discretion. People who do not will often settle for being counted.
  questions:
    - id: reading-practice-s4-1
      difficulty: 1
      stem: |
        According to the passage, reformers misjudged customary units because they
      options:
        - 'relied on the accounts of landlords rather than those of tenants.'
        - 'failed to see that the units tracked something other than area.'
        - 'underestimated how far the units could be bent by the powerful.'
        - 'supposed that the units were the same from village to village.'
      answer: B
      explanation: |
        Reformers took variation in area for imprecision, when the units were holding labour or seed constant. Manipulation by landlords is a real defect raised later, but it is not what the reformers are said to have misunderstood.
    - id: reading-practice-s4-2
      difficulty: 2
      stem: |
        What is the function of the third paragraph?
      options:
        - 'It withdraws the preceding claim that customary units told cultivators something useful.'
        - 'It illustrates the preceding claim that uniform measures served distant tax officials.'
        - 'It complicates the preceding account by showing why the weak might welcome uniformity.'
        - 'It extends the preceding account by showing how states allied themselves with landlords.'
      answer: C
      explanation: |
        After defending customary units, the author shows that landlords could manipulate them and that tenants wanted a standard. This adds a complication without withdrawing anything: the standard is still called a poor description of anyone's life.
    - id: reading-practice-s4-3
      difficulty: 2
      stem: |
        Which applicant best illustrates the last sentence of the passage?
      options:
        - 'A newcomer who prefers an interview because a test would leave out the hardships she has overcome'
        - 'An alumnus''s son who prefers an interview because the panel is likely to appreciate his background'
        - 'An outsider who thinks the entrance test crude but prefers it to an interview with a clannish panel'
        - 'A topper who prefers the entrance test because she believes it captures her abilities completely'
      answer: C
      explanation: |
        To "settle for being counted" is to accept an admittedly thin measure because one does not trust those who would judge. The outsider does this. The topper is not settling for anything, and the alumnus's son illustrates the previous sentence, about those who expect to be understood.
    - id: reading-practice-s4-4
      difficulty: 2
      stem: |
        The passage best supports which of the following generalisations?
      options:
        - 'A measure imposed from a distance tends to benefit the state at the expense of the poor.'
        - 'A measure becomes fairer as it takes in more of the circumstances of those measured.'
        - 'A measure that people themselves demand is likely to describe their lives accurately.'
        - 'A measure''s neglect of context can make it both less informative and harder to abuse.'
      answer: D
      explanation: |
        The stamped vessel's indifference to circumstances made it a poor description and also hard to bend. The view that distant standards hurt the poor is the story at which the author refuses to stop, and the villagers demanded a measure that did not describe them well.
- id: reading-practice-s5
  passage: |
    Forgiveness is easily confused with its neighbours. If I discover that you missed our appointment because you were ill, I do not forgive you; I excuse you, having learnt that there was nothing to resent. If I decide that the matter was too slight to bother with, I overlook it. If the grievance merely fades, I have forgotten. Forgiveness comes into play only when the act was wrong, the agent responsible and the resentment deserved. And this makes it puzzling, for it seems to consist in giving up an attitude while continuing to affirm everything that makes the attitude correct.

    One popular solution appeals to repentance. The offender who sincerely disowns the deed has put a distance between it and himself, and resentment, which was aimed at a person who stood behind that deed, finds its target gone. This makes forgiveness reasonable, but at a price that its advocates seldom notice. If repentance really renders resentment mistaken, then the victim who goes on resenting is simply in error, like a creditor who keeps sending bills after the debt is paid. The offender could demand to be forgiven. Yet an offender who did demand it would give us excellent grounds for doubting his repentance. Those who best understand what they have done ask, and know that they may be refused.

    The opposite school makes forgiveness a pure gift, the more admirable the less it is earned. This preserves the victim's freedom, but leaves us unable to say why forgiving a remorseful friend differs from forgiving a gloating bully who means to do it again, or why the second so often looks like a failure of self-respect. A gift that answers to no reasons is hard to tell from a whim.

    Both schools assume that a reason, if it is good enough, must compel. That may hold for belief: once the evidence is conclusive, I am not at liberty to think otherwise. But much of life is governed by reasons that invite. Your wit and kindness are good reasons for me to seek your friendship; they would make sense of my doing so, as your shoe size would not. Still, I neither wrong you nor miscalculate if I do not. Repentance, I suggest, is a reason of this kind. It leaves resentment warranted, while making something else warranted too. What the apology accomplishes is to bring about a situation with two right answers, and to leave the choice between them to the person who, in the original injury, was given no choice at all.
  questions:
    - id: reading-practice-s5-1
      difficulty: 3
      premium: true
      stem: |
        The author mentions the offender who demands to be forgiven in order to
      options:
        - 'argue that repentance has no bearing on whether forgiving is reasonable.'
        - 'show that one account permits a stance which seems at odds with real remorse.'
        - 'argue that an offender''s debt remains unpaid until he has made good the loss.'
        - 'show that victims can seldom be certain whether an offender''s remorse is real.'
      answer: B
      explanation: |
        If repentance made resentment mistaken, the repentant could demand forgiveness; yet such a demand itself looks unrepentant. That awkward consequence counts against the repentance account. The author does not conclude that repentance is irrelevant, and later calls it a reason that invites forgiveness.
    - id: reading-practice-s5-2
      difficulty: 3
      premium: true
      stem: |
        Meera accepts that her brother sincerely repents a serious betrayal, yet continues to resent it. Her sister, equally betrayed, forgives him. The author would most likely hold that
      options:
        - 'the sisters must differ, at bottom, over how serious the betrayal really was.'
        - 'Meera is within her rights, though her resentment is no longer warranted.'
        - 'each sister''s response is supported by good reasons, and neither need be in error.'
        - 'the sister has excused him, since she cannot still think resentment deserved.'
      answer: C
      explanation: |
        Repentance leaves resentment warranted while making forgiveness warranted too, so there are two right answers on the same facts. Saying that Meera is within her rights sounds close, but adding that her resentment is unwarranted contradicts the author's central claim.
    - id: reading-practice-s5-3
      difficulty: 3
      premium: true
      stem: |
        The reference to shoe size serves to establish that
      options:
        - 'a choice ceases to be free once the grounds in its favour are strong enough.'
        - 'a choice which is optional can still have relevant and irrelevant grounds.'
        - 'a choice which is personal can rest on whatever grounds the chooser likes.'
        - 'a choice of friends depends on character more than a choice to forgive does.'
      answer: B
      explanation: |
        Wit and kindness make sense of a friendship and shoe size does not, though none of them obliges it. Freedom therefore need not be whim, which answers the pure-gift school. That strong grounds remove freedom is the very assumption that the author is rejecting.
    - id: reading-practice-s5-4
      difficulty: 3
      premium: true
      stem: |
        Which of the following, if true, would most directly challenge the author's own proposal?
      options:
        - 'One who is sincerely repentant may still feel deeply hurt at being refused forgiveness.'
        - 'One who forgives an unrepentant offender often comes to regret having done so.'
        - 'One who withholds forgiveness after full repentance thereby wrongs the offender.'
        - 'One who has conclusive evidence for a claim is irrational to withhold belief in it.'
      answer: C
      explanation: |
        The proposal is that repentance invites forgiveness without requiring it, so a refusal wrongs nobody. If refusal does wrong the offender, there are not two right answers. An offender's hurt feelings do not show that he has been wronged, and the author already allows that evidence may compel belief.
