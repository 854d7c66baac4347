- id: reading-cat-1-s1
  passage: |
    Historians who wish to write about ordinary people face an awkward fact: ordinary people entered the written record mainly when something went wrong. A weaver who paid his debts, got on with his neighbours and died in his bed might leave no trace. Let him be accused of stealing a goat, and a clerk would take down his age, his movements and the very words he used in the market. Court records have accordingly become the great quarry of social history, and the past built from them is a remarkably quarrelsome place.

    The obvious worry is that we are mistaking the exception for the rule. A subtler one is that the voices we seem to overhear were performing. A widow petitioning for her husband's land knew that judges liked widows helpless, and helpless she duly appeared, though she might have been running the farm for twenty years. Her words were prompted by a lawyer, translated by an interpreter and trimmed by a clerk. Some scholars have concluded that such documents can tell us about nothing except the institution that produced them.

    This despair rests on too narrow an idea of what testimony reveals. A witness who is lying needs, even more than an honest one, to be plausible. When a man falsely swears that he could not have stolen the goat because he was at the well, where the women had sent him to fetch water as usual, we learn nothing dependable about the goat. But we learn that a man's fetching water could be mentioned before a local audience without raising an eyebrow. The point in dispute is the least trustworthy part of a deposition; the background, which neither side thought worth contesting, is the most. And this goes some way to meeting the first worry as well, for although the occasion of the record is exceptional, its scenery is not.

    The method has a limit that its practitioners do not always respect. It works where those listening knew enough to catch a false note. Before a village council, an invented custom would have been laughed out of the meeting. Before a magistrate newly arrived from another continent, it might pass unchallenged, particularly if both parties had something to gain from it; and, once entered in a judgment, it might be enforced until it became true. The historian who afterwards finds the custom flourishing in the countryside, and congratulates herself on having confirmed the document, may have the relationship exactly backwards.
  questions:
    - id: reading-cat-1-s1-1
      difficulty: 2
      stem: |
        Which of the following best captures the author's position on court records?
      options:
        - 'They reveal the expectations of judges and clerks, but little about the lives of those who came before the courts.'
        - 'Their incidental details can reveal ordinary life, provided that the witnesses were truthful about the matter in dispute.'
        - 'Their incidental details can reveal ordinary life, provided that the original audience could have spotted inventions.'
        - 'They give a sound picture of how disputes arose, but a misleading one of the routines that surrounded those disputes.'
      answer: C
      explanation: |
        The author trusts the uncontested background of testimony, then limits that trust to cases where listeners knew local life. Truthfulness about the dispute is not required: the lying witness at the well is informative precisely because he must sound plausible.
    - id: reading-cat-1-s1-2
      difficulty: 2
      stem: |
        In saying that "although the occasion of the record is exceptional, its scenery is not", the author means that
      options:
        - 'disputes were a more normal part of life than historians suppose.'
        - 'serious crimes tended to be committed in familiar public places.'
        - 'courts followed the same routine however strange the case might be.'
        - 'unusual events are narrated against a backdrop of normal practice.'
      answer: D
      explanation: |
        A theft is unusual, but the habits mentioned in passing, such as who fetches water, are everyday ones. "Scenery" stands for that social background, so reading it as the physical location of crimes is too literal.
    - id: reading-cat-1-s1-3
      difficulty: 3
      stem: |
        The historian in the last sentence "may have the relationship exactly backwards" because
      options:
        - 'the practice she observes may be a product of the record it seems to verify.'
        - 'the record she relies on may have been written long after the practice died out.'
        - 'the villagers she observes may be performing for her as they did for the judge.'
        - 'the magistrate she quotes may have learnt of the practice from a village council.'
      answer: A
      explanation: |
        She assumes that the custom came first and the document recorded it. But an invented custom could be enforced until it became real, so the document may have caused the custom. Villagers performing for her would be another problem, not a reversal of cause and effect.
    - id: reading-cat-1-s1-4
      difficulty: 3
      stem: |
        By the author's reasoning, which of these would be the best evidence that women in a district commonly lent money?
      options:
        - 'A passing mention of women lenders, left unchallenged in a boundary case before local elders'
        - 'A woman''s sworn claim to be a lender, denied by her alleged debtor before local elders'
        - 'An account of women lenders, agreed before a foreign judge by two parties who both stood to gain by it'
        - 'A ruling that women customarily lend, issued by a foreign judge soon after he arrived'
      answer: A
      explanation: |
        The best evidence is background to the dispute, uncontested, and heard by people who would know if it were false. The boundary case meets all three conditions. The sworn claim has a knowledgeable audience, but it is the point in dispute, which is the least trustworthy part.
- id: reading-cat-1-s2
  passage: |
    Much of what we know about living things has been learnt from about half a dozen of them. A fly, a worm, a mouse, a yeast and a roadside weed occupy a share of biological research out of all proportion to their place in nature. The justification is that life is conservative: the machinery by which a yeast cell divides is recognisably the machinery by which ours do, so one may as well study it wherever it is cheapest. The bet has paid off so handsomely that it is easy to forget how the candidates were chosen.

    They were chosen for convenience. A laboratory wants a creature that breeds fast, tolerates crowding and develops in the same way regardless of small changes in its surroundings. These are not a random handful of traits. They tend to be found together in opportunists, species that race through a fixed programme of growth to exploit a brief supply of food. An animal whose form depends delicately on temperature, diet or the company it keeps is a nuisance to an experimenter, and is unlikely to be adopted. Having selected organisms for their indifference to the environment, inbred them and raised them in unvarying rooms, biologists then found that development is directed overwhelmingly by genes. The finding was not false. But it was in part a description of the admissions policy.

    One might expect such a bias to correct itself as researchers seek out neglected species. The incentives run the other way. Each discovery about the fly brings with it tools, stocks and databases that make the next discovery about the fly cheaper. A young scientist who takes up an obscure snail must spend years building what her rival can order by post, and must then explain to a funding committee why she has published less. Every such committee may be right, on the evidence before it, to prefer the fly. It is the sum of these correct decisions that is questionable.

    New methods of reading and editing genes, which work in almost any species, are now lowering the cost of venturing out. Some hail the end of the model organism. That would be a pity, for there are things one can learn only by knowing a single creature exhaustively, as there are things about a language that no tourist in twenty countries will discover. The value of the snail is less that it might replace the fly than that it can tell us which of the things we know are about life, and which are merely about flies.
  questions:
    - id: reading-cat-1-s2-1
      difficulty: 3
      stem: |
        By calling the finding "in part a description of the admissions policy", the author suggests that
      options:
        - 'the organisms were chosen with the aim of proving that genes direct development.'
        - 'the criteria for choosing organisms helped to produce the conclusion drawn from them.'
        - 'the results that showed an effect of the environment were kept out of the journals.'
        - 'the laboratories recruited scientists who already believed in the importance of genes.'
      answer: B
      explanation: |
        Species were admitted for being insensitive to their surroundings, so it is unsurprising that surroundings seemed to matter little. The bias was a by-product of convenience; nothing suggests that organisms were picked with the aim of proving a thesis.
    - id: reading-cat-1-s2-2
      difficulty: 2
      stem: |
        Which situation is most similar to the one described in the third paragraph?
      options:
        - 'Each farmer is bribed by a dealer to plant an inferior crop, leaving better ones untried in the region.'
        - 'Each farmer avoids the crop that others are planting, so that no crop gains a market of workable size.'
        - 'Each farmer sensibly plants the crop with the best local support, leaving the region reliant on one crop.'
        - 'Each farmer copies a neighbour''s choice of crop without checking the returns, and most of them lose money.'
      answer: C
      explanation: |
        Each committee chooses correctly, given the tools already built up, yet together they narrow biology. The sensible farmers do the same. Copying without checking also produces uniformity, but through individual mistakes, which the author does not allege.
    - id: reading-cat-1-s2-3
      difficulty: 2
      stem: |
        The reference to a "tourist in twenty countries" is meant to
      options:
        - 'suggest that new genetic methods give unreliable results.'
        - 'caution that breadth of study cannot substitute for depth.'
        - 'show that comparison is the quickest route to general laws.'
        - 'mock scientists who are unwilling to leave familiar ground.'
      answer: B
      explanation: |
        The image supports the claim that some things are learnt only by knowing one creature exhaustively. It is aimed at those who would abandon model organisms, not at those who stay with them, and it says nothing about the reliability of the new methods.
    - id: reading-cat-1-s2-4
      difficulty: 2
      stem: |
        The author would be LEAST likely to agree that
      options:
        - 'research on unfamiliar species can improve our understanding of results from familiar ones.'
        - 'research on a species tends to become more attractive as more of it is carried out.'
        - 'research on a few convenient species has revealed processes that are shared by many others.'
        - 'research on unfamiliar species is valuable mainly as a search for better standard organisms.'
      answer: D
      explanation: |
        The closing sentence says that the snail matters less as a replacement than as a check on which findings are general. Seeking better standard organisms is therefore the view the author rejects. The other statements reflect the first, third and last paragraphs.
- id: reading-cat-1-s3
  passage: |
    The first Indian singers to face a recording horn were asked to do something faintly ridiculous. A raga that might unfold over an hour had to be delivered in about three minutes, the capacity of one side of a disc. Many eminent musicians refused, and it is usual to say that they feared for the integrity of their art. No doubt some did. But a hereditary musician's repertoire was also his capital, released to disciples in return for years of service, and a machine that would repeat a composition to anyone, as often as asked, threatened him rather as a duplicate key threatens a landlord. Those who came forward were often women from professional performing communities, who had less standing to lose within that order and a public to gain outside it.

    Critics have generally located the damage done by recording in the three-minute limit. If they were right, the long-playing record should have repaired it. Yet the deeper change had nothing to do with length, and better technology only advanced it. Before recording, a performance could be compared only with a memory, and memory is an accommodating witness. A disciple might believe in all sincerity that he sang just as his teacher had, and the teacher believe the same of himself, while the style drifted with each throat it passed through. The tradition could change continually because nobody was in a position to prove that it had. Fidelity and invention did not have to be told apart.

    The disc told them apart. The dead master now remained in the room, singing the phrase the same way every time, and any departure became audible as a departure. A musician had either to reproduce or to innovate, and to answer for whichever he did. It is no accident that the age of recording has produced both the purist and the self-declared rebel, each of whom imagines the other to be his opposite, and neither of whom would have made much sense to their common ancestors.

    None of this amounts to a story of decline. A student in a small town can now hear more great singing in a month than a court musician heard in a lifetime, and no teacher can keep her from it. But we should be wary when old discs are held up as the standard from which the present has strayed. They capture the tradition at the moment when it was first captured, and that is their only special claim. The masters we hear on them had strayed too.
  questions:
    - id: reading-cat-1-s3-1
      difficulty: 2
      stem: |
        The comparison with a duplicate key suggests that some musicians refused to record because recording
      options:
        - 'would force them to present a cramped version of a spacious form of art.'
        - 'would weaken their control over access to something that earned them service.'
        - 'would place them in the company of performers of a lower social standing.'
        - 'would let listeners discover how much of their music had been taken from rival families.'
      answer: B
      explanation: |
        The repertoire was capital, handed out in return for years of service, and a disc would let anyone in. Concern about cramping the art is the usual explanation, to which the comparison offers an alternative.
    - id: reading-cat-1-s3-2
      difficulty: 3
      stem: |
        The purist and the rebel are presented as
      options:
        - 'products of the same new ability to check a performance against those of the past.'
        - 'performers who alike lack the discipline that service to a teacher gave.'
        - 'heirs of two rival tendencies that had long divided hereditary musicians.'
        - 'opponents whose quarrel was eased by the arrival of longer recordings.'
      answer: A
      explanation: |
        Once discs made departures audible, musicians had to choose between reproducing and innovating, and the two types arose together. They cannot be heirs of an old division, since neither would have made sense to their ancestors.
    - id: reading-cat-1-s3-3
      difficulty: 3
      stem: |
        Which finding would most weaken the argument of the second and third paragraphs?
      options:
        - 'Long-playing records led singers to restore the slow opening sections that they had been forced to leave out on the early discs.'
        - 'Early discs show that pupils of one master, each claiming to copy him exactly, sang in markedly different ways.'
        - 'Long after recording began, singers went on spending many years in the households of their chosen teachers.'
        - 'Long before recording, singers were checked against exact notations and split into camps over departures from them.'
      answer: D
      explanation: |
        The argument is that change could not be proved before discs, so purists and rebels could not exist. Exact checking and rival camps before recording contradict both steps. Pupils who differed while claiming fidelity would support the author's account of unnoticed drift.
    - id: reading-cat-1-s3-4
      difficulty: 2
      stem: |
        "The masters we hear on them had strayed too." The author's point is that
      options:
        - 'the earliest recorded style was itself a stage in a continuing process of change.'
        - 'the earliest recorded singers knowingly rebelled against what they were taught.'
        - 'the earliest recorded singers distorted their style to suit the three-minute disc.'
        - 'the earliest recorded style was inferior to that of the unrecorded generations.'
      answer: A
      explanation: |
        Styles had always drifted, so the first to be recorded is no pure original. The three-minute limit is a tempting explanation, but the author treats it as the lesser matter and is speaking here of change between generations, without implying decline.
- id: reading-cat-1-s4
  passage: |
    Insurance is a peculiar trade in that it depends on knowledge and is destroyed by too much of it. The insurer must know how many houses in ten thousand will burn this year, or it cannot set a premium. But if it knew which houses, there would be nothing to sell. The owners of the safe ones would decline to pay, and the owners of the doomed ones would be quoted the price of a house. Between knowing the total and not knowing the particulars lies the whole territory of the business.

    That territory is shrinking. Devices in cars report how sharply we brake, watches report how we sleep, and satellite images disclose which side of a street will flood. Each refinement is advertised as a gain in fairness: why should the careful subsidise the reckless? And no single insurer can afford to abstain. A firm that goes on charging an average price will lose its safest customers to a rival that can identify them, and will be left raising its premiums for those who remain. Executives who privately regret the process are as active in it as those who celebrate it.

    The appeal to fairness, however, runs together two kinds of case. A driver who is charged more for speeding can slow down; the price is a message, and if it is heeded there are fewer accidents. A woman who is charged more for an inherited disorder can do nothing with the message except pay. Here better prediction prevents no loss. It merely moves a cost from many shoulders to one. Indeed it deprives her of a protection that she, and everyone else, would gladly have bought before the facts were known: insurance against turning out to be a bad risk.

    It is often said that the old, crude pools expressed a spirit of solidarity that we are now losing. I doubt that the policyholders of the past were any more generous than we are. They shared one another's burdens because they could not tell who was carrying whom. Ignorance did the work of virtue, and did it without anyone's having to be persuaded. What the new data take away is this convenience. We can still decide that the healthy shall pay for the sick, by forbidding certain questions and requiring everyone to join, or by meeting the cost from taxes. But it will have to be a decision, made by people who know quite well that they are the ones who will be paying.
  questions:
    - id: reading-cat-1-s4-1
      difficulty: 2
      stem: |
        The remark about executives who "privately regret the process" indicates that finer pricing
      options:
        - 'is known within the industry to be less accurate than is claimed.'
        - 'is likely to be reversed once its effect on profits becomes clear.'
        - 'is driven by competition, whatever individual insurers may happen to prefer.'
        - 'is promoted by managers who misunderstand its social consequences.'
      answer: C
      explanation: |
        A firm that keeps an average price loses its safest customers, so even reluctant executives must join in. Their regret suggests that they do understand the consequences; it is competition that leaves them no choice.
    - id: reading-cat-1-s4-2
      difficulty: 2
      stem: |
        Which use of data would the author find easiest to justify?
      options:
        - 'Charging a woman more because of an illness she had as an infant'
        - 'Charging a man more because both his parents had heart disease'
        - 'Charging a factory more until it clears its blocked fire exits'
        - 'Charging a family less because its members carry a protective gene'
      answer: C
      explanation: |
        The author approves of prices that act as messages which the customer can heed, so reducing losses. Only the factory can change its risk. A discount for a protective gene sounds benign, but it too sorts people by what they cannot alter.
    - id: reading-cat-1-s4-3
      difficulty: 3
      stem: |
        "Ignorance did the work of virtue" implies that, in the past,
      options:
        - 'policyholders agreed to share burdens because they did not grasp their own interests.'
        - 'insurers kept customers uninformed in order to make the healthy pay for the sick.'
        - 'poorly informed people were more inclined to feel generous towards their neighbours.'
        - 'self-interested people produced a result of a kind that might otherwise have needed generosity.'
      answer: D
      explanation: |
        Not knowing who would suffer, people had a selfish reason to pool risks, and the lucky ended up supporting the unlucky. They were not mistaken about their interests: given what anyone could know, joining was sensible. The author expressly doubts that they were more generous.
    - id: reading-cat-1-s4-4
      difficulty: 3
      stem: |
        It can be inferred that "requiring everyone to join" is needed alongside "forbidding certain questions" because otherwise
      options:
        - 'people who knew themselves to be high risks could be identified by insurers and refused cover.'
        - 'people who knew themselves to be low risks could leave, raising the price for the rest.'
        - 'customers who had bought cover would have little reason to avoid reckless behaviour.'
        - 'insurers would be unable to estimate the total number of claims in a given population.'
      answer: B
      explanation: |
        Banning questions yields an average price, which is a poor bargain for those who know they are safe. As the first two paragraphs show, such people withdraw and premiums rise. Identifying and refusing high risks is what the ban on questions addresses, not what compulsory membership does.
