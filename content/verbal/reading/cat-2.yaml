- id: reading-cat-2-s1
  passage: |
    Few complaints about the law are as popular as the complaint that it is vague. Statutes require "reasonable" care and forbid "unfair" practices, and the citizen who asks what these words mean is told that a court will let him know afterwards. Surely a legislature that knew its own mind would say exactly what it wanted. A speed limit does so; why not everything else?

    But consider who benefits from an exact line. The ordinary person, who has no wish to go near the edge of the permissible, gains little from knowing precisely where it is. The person who gains is the one who intends to stand on it. A tax code that lists forty forbidden arrangements is, to a well-advised company, a set of directions to the forty-first. The legislature responds with a further clause, the advisers with a further scheme, and in time the code becomes so intricate that only specialists can say what it requires. Each provision is perfectly clear and the whole is impenetrable. A single vague prohibition on artificial transactions might leave the average taxpayer better able to predict her position than ten thousand exact ones.

    Vagueness has a second use. An exact rule must be written before the cases arise, when its authors know least. A loose standard postpones part of the decision until the facts are in. Where conduct is repetitive and the stakes in each instance are small, as on the roads, it is sensible to do the thinking once and in advance. Where cases are rare and various, most of that thinking would be spent on situations that never occur, and would still miss the one that does.

    It would be pleasant to stop here, but the fog that deters the schemer deters others too. Faced with an uncertain boundary, people keep well back from it, and how far back depends on how badly they would be hurt by a lawsuit. Whether this matters depends on what lies in the abandoned margin. If companies forgo some barely legal tax schemes, little of value is lost. If a ban on "offensive" publications leads small newspapers to forgo barely legal criticism of ministers, what is lost is the very thing a free press is for. And no prosecution need ever be brought, so that an inspector of court records would find the law to be working gently. The question to ask of a vague law, then, is whether we can afford to have people obey it more than it requires.
  questions:
    - id: reading-cat-2-s1-1
      difficulty: 2
      stem: |
        "Each provision is perfectly clear and the whole is impenetrable." This supports the claim that
      options:
        - 'specialists disagree about tax law more often than ordinary taxpayers do.'
        - 'legislatures write complicated rules in order to favour the firms that can afford advice.'
        - 'precise rules become vague when courts apply them to unforeseen schemes.'
        - 'adding precise rules can make the law harder to predict for ordinary people.'
      answer: D
      explanation: |
        Clauses pile up until only specialists can follow the code, so one vague rule might guide the average taxpayer better. The provisions do not become vague; each stays clear, and the difficulty lies in their number.
    - id: reading-cat-2-s1-2
      difficulty: 2
      stem: |
        On the author's reasoning, an exact rule would be most suitable for
      options:
        - 'the weight of luggage that each of millions of rail passengers may carry free.'
        - 'the kinds of ingenious transaction by which large firms may not reduce tax.'
        - 'the steps that directors must take in the varied crises that can hit a company.'
        - 'the precautions owed by makers of a technology whose uses are still unknown.'
      answer: A
      explanation: |
        Exact rules suit conduct that is repetitive and low in stakes, as with luggage. Tax avoidance may seem to call for precision, but the author argues that an exact list simply directs advisers to the next loophole.
    - id: reading-cat-2-s1-3
      difficulty: 3
      stem: |
        Why would an inspector of court records find the ban on offensive publications "to be working gently"?
      options:
        - 'Its meaning has been settled by earlier cases, so editors know what is allowed.'
        - 'Its loose wording lets judges acquit the newspapers that are brought before them.'
        - 'Its main cost takes the form of things left unpublished, which generate no court cases.'
        - 'Its penalties fall on small newspapers, whose cases are seldom fully reported.'
      answer: C
      explanation: |
        Newspapers hold back lawful criticism out of fear, so harm occurs without any prosecution and leaves nothing in the records. Lenient judges or unreported cases would require prosecutions, which the author says need never be brought.
    - id: reading-cat-2-s1-4
      difficulty: 3
      stem: |
        The author's different verdicts on vague tax laws and vague press laws rest chiefly on a difference in
      options:
        - 'the worth of the lawful conduct that each kind of law discourages.'
        - 'the severity of the penalties that each kind of law allows courts to set.'
        - 'the degree of uncertainty in the wording that each kind of law uses.'
        - 'the frequency with which each kind of law is enforced by the authorities.'
      answer: A
      explanation: |
        Both laws make people keep back from the boundary; what matters is "what lies in the abandoned margin". Barely legal tax schemes are no loss, but barely legal criticism is precious. The author does not claim that "offensive" is any vaguer than "artificial".
- id: reading-cat-2-s2
  passage: |
    We speak of forgetting as we speak of rust: as something that happens to a good mechanism because the world is imperfect. On this view an ideal memory would keep everything, and ours falls short through some shortage of space or weakness of material. It is therefore a little embarrassing that nervous systems appear to spend energy on forgetting. There are processes in the brain whose business seems to be to weaken what has been learnt, and when they are blocked in laboratory animals, memories last longer. Nature has apparently gone to some trouble to install the rust.

    The puzzle eases once we ask what memory is for. An animal has no use for the past as such; it needs to guess what will happen next. And as a guide to the future, a record loses value in two ways. The world may change, so that yesterday's fruiting tree is today's wasted journey. Or the record may be too particular. A deer that remembered a tiger in every detail, the angle of the light and the pattern of the stripes, might fail to see that the animal now approaching was another of the same. To recognise a kind of thing, one must let go of what distinguished its instances.

    If this is right, the rate of forgetting should be no accident. It should be fast for information that soon goes out of date, and slow where the world holds still. Something of the sort is familiar to every student. What is crammed in one evening vanishes within weeks, whereas the same hours spread over months leave a lasting trace. We usually treat this as a quirk to be exploited. But it is just what a sensible forecaster would do. Something encountered ten times in a day and never again was probably a passing episode; something that keeps turning up at intervals is probably a fixture. The crammer's memory has not malfunctioned. It has drawn a reasonable conclusion from the evidence he gave it.

    One should resist the consoling inference that whatever we forget was not worth keeping. A policy can be the best available and still be wrong on many occasions, and ours was settled in a world with no passwords, where little that was met only once and without emotion would be demanded, exactly, three years later. Writing was invented for such things. The mistake is to take the ledger, which we devised to do what memory does not, as the standard of what memory was trying to do.
  questions:
    - id: reading-cat-2-s2-1
      difficulty: 2
      stem: |
        "Nature has apparently gone to some trouble to install the rust." The sentence conveys that
      options:
        - 'what looks like a sound mechanism is built of weak material.'
        - 'what looks like passive decay seems to be an active function.'
        - 'the brain clears old memories because it is short of space.'
        - 'the brain spends energy on repairing memories as they decay.'
      answer: B
      explanation: |
        Rust merely happens to a machine, but the brain has processes that work at forgetting, which suggests a purpose. Shortage of space belongs to the view that the author is questioning, and the purposes offered later concern prediction.
    - id: reading-cat-2-s2-2
      difficulty: 3
      stem: |
        Which finding would best support the hypothesis in the third paragraph?
      options:
        - 'Bees whose food sources shift daily forget locations sooner than related bees with stable sources.'
        - 'Bees of many species forget locations at much the same rate, whether their sources shift or not.'
        - 'Bees with larger brains remember locations longer than related bees, whatever their food sources.'
        - 'Bees whose food sources shift daily remember locations longer than related bees with stable sources.'
      answer: A
      explanation: |
        The hypothesis is that forgetting is fast where information soon goes out of date. Bees with shifting sources should therefore forget sooner. An effect of brain size would fit the rival idea of limited capacity, and a uniform rate would count against the hypothesis.
    - id: reading-cat-2-s2-3
      difficulty: 2
      stem: |
        What is the "reasonable conclusion" that the crammer's memory has drawn?
      options:
        - 'Material met in a single burst is unlikely to be needed much later.'
        - 'Material learnt under strain is unlikely to have been learnt correctly.'
        - 'Material repeated many times is likely to be a fixture of the world.'
        - 'Material rich in detail is likely to obscure the general pattern.'
      answer: A
      explanation: |
        Many encounters in one day followed by none signal a passing episode, so memory lets the material go. Repetition alone does not mark a fixture; the encounters have to be spread over time.
    - id: reading-cat-2-s2-4
      difficulty: 3
      stem: |
        The "mistake" described in the last sentence is most like
      options:
        - 'trusting a map over the landscape, when the map was drawn from a hasty survey of the land.'
        - 'faulting legs as badly made wheels, when wheels were invented for work that legs do not do.'
        - 'discarding a calculator as needless, when mental arithmetic is unreliable for longer sums.'
        - 'blaming a clock for running slow, when its owner has neglected to wind it for several days.'
      answer: B
      explanation: |
        We built written records to complement memory and then judge memory as a failed written record. Judging legs by the standard of wheels repeats that error. Discarding the calculator undervalues the tool, whereas the author's complaint is that the tool is made the standard for the natural faculty.
- id: reading-cat-2-s3
  passage: |
    When supermarkets began to spread through Indian cities, the neighbourhood grocer was widely given a decade to live. He had less choice, less space and no power to bargain with manufacturers. His survival is commonly put down to sentiment, or to home delivery. Too little attention has been paid to the notebook under his counter, in which half the street is written down as owing him money.

    The notebook is an odd financial instrument. It charges no stated interest, takes no security and could scarcely be enforced in court. Its borrowers include people to whom no bank would lend. The grocer can lend to them because he gets for nothing the information that a bank would have to buy: he knows whose son has found a job and who has begun buying the cheaper rice. And he holds a hostage, namely the future. A household with an irregular income will need credit again, and to default is to lose the one place where it can be sure of eating in a bad month.

    Observers who notice that the grocer's prices are a little higher than the supermarket's often conclude that his poorer customers are being exploited, or cannot do sums. But those customers go on buying from him even in the weeks when they have cash, and they know what they are doing. The difference in price is a premium, paid in good times for the right to be carried through bad ones. More curious still, many never clear the account, even when they easily could, and the grocer does not press them. A small balance is a sign that both expect to meet again. It is the customer who suddenly pays to the last rupee who makes him uneasy.

    Lenders operating through mobile phones now offer to replace all this with something cleaner, and there is a real case for them. The notebook's knowledge is not portable: twenty years of faithful repayment count for nothing in the next town, and so the good borrower is tied to the spot. The newcomer, or the family of the wrong community, may never get a page at all. But the two lenders read the same event differently. When a customer's earnings stop, the app sees a rise in risk and lowers her limit. The grocer, who can tell a broken leg from a bad character and wants her custom for another twenty years, raises it. A survey that compared their interest rates would conclude that they were selling the same product at different prices.
  questions:
    - id: reading-cat-2-s3-1
      difficulty: 2
      stem: |
        The grocer "holds a hostage, namely the future" in the sense that
      options:
        - 'he can raise his prices later to recover whatever goes unpaid.'
        - 'borrowers fear that their debts will pass on to their children.'
        - 'he can spoil a defaulter''s chances of getting a loan from a bank.'
        - 'borrowers repay because they want to be able to borrow again.'
      answer: D
      explanation: |
        With no security or legal remedy, the grocer relies on the household's need for credit in later bad months. The threat is the loss of his own help, not damage to a bank record; many of these borrowers could not get bank loans anyway.
    - id: reading-cat-2-s3-2
      difficulty: 2
      stem: |
        A customer who pays "to the last rupee" makes the grocer uneasy most probably because the payment
      options:
        - 'suggests that the customer suspects errors in the notebook.'
        - 'deprives him of the interest that was building on the balance.'
        - 'may signal that the customer means to end the relationship.'
        - 'may encourage the customer to ask for a much larger loan.'
      answer: C
      explanation: |
        A small balance shows that both sides expect to meet again, so clearing it hints at a parting. Lost interest is not the worry: the notebook charges none, and his return comes through continued purchases.
    - id: reading-cat-2-s3-3
      difficulty: 3
      stem: |
        Which finding would most weaken the author's explanation of why poorer customers pay the grocer's prices when they have cash?
      options:
        - 'Those who have recently moved into the area are refused credit by him until they have become regulars.'
        - 'Those who have salaried jobs and ample savings do most of their monthly shopping at the supermarket.'
        - 'Those who buy from him regularly can state quite accurately how much less the supermarket would charge for the same goods.'
        - 'Those who take their cash to the supermarket get just as much credit from him in bad months, and know it.'
      answer: D
      explanation: |
        The author treats the higher price as a premium that buys help in bad times. If customers know that the help comes without the premium, it cannot be why they pay. Accurate knowledge of the price gap supports the author's claim that they know what they are doing.
    - id: reading-cat-2-s3-4
      difficulty: 3
      stem: |
        Read with the two sentences before it, the last sentence faults such a survey chiefly because it would
      options:
        - 'understate the grocer''s losses, which are greater than those that the app has to bear.'
        - 'overstate the app''s risks, which are spread over a much larger number of borrowers.'
        - 'overlook that one kind of credit expands in hardship while the other contracts.'
        - 'overlook that one kind of credit travels with the borrower while the other does not.'
      answer: C
      explanation: |
        The sentence follows the contrast between an app that lowers the limit when earnings stop and a grocer who raises it. The error is to think them the same product. The two lenders' losses are never compared, and portability is the earlier point from which the author turns with "But".
- id: reading-cat-2-s4
  passage: |
    A painting hangs in a gallery for forty years, admired by all. A chemist then finds in it a pigment unavailable in the supposed artist's lifetime, and it is carried down to the basement. Not a brushstroke has altered. To the cynic, the episode proves that the admiration was snobbery all along: if the picture was beautiful on Monday it is beautiful on Tuesday, and people who really cared about art would leave it where it was.

    The cynic assumes that what we admire in a picture is a surface. But we do not treat other human performances in that way. A runner's time ceases to thrill us when we learn that she took a short cut, though the figures on the clock are the same. A work of art is likewise something that someone did, and what was done depends on what was available to do it with. The first painter to find a way of rendering light on water solved a problem. The forger who repeats the effect three centuries later has looked up the answer. The two canvases may match, and the accomplishments be quite different. In learning the date, we have learnt that we were wrong about what we were looking at.

    This reply is sound, but it lets the experts off rather lightly, and it misses the most interesting thing about successful forgeries, which is that they seldom stay successful. Fakes that deceived the finest judges of one generation often look preposterous to the undergraduates of the next. The medieval saints turn out to have the cheekbones of film stars. The forger, after all, does not copy the master; he copies what his own age sees in the master, and leaves out what it overlooks. He therefore offers his contemporaries something that no authentic work can, an old master with nothing in it that resists them. It is common for a fake to be hailed, on its appearance, as the artist's very finest work.

    Here lies the real harm. An undetected forgery joins the body of examples by which the next doubtful picture is judged, and shifts the standard a little towards ourselves. Enough of them, and the authentic works begin to look like the master's off days. We go to the past, in part, to meet minds unlike our own, and the forger arranges for us to meet a mirror. That is a reason for changing the label. It may also be a reason for bringing the picture back upstairs, and hanging it among the works of the period that it so faithfully records.
  questions:
    - id: reading-cat-2-s4-1
      difficulty: 2
      stem: |
        The example of the runner is used to argue that
      options:
        - 'forgery is wrong mainly because it is unfair to honest competitors.'
        - 'our estimate of a result properly depends on how it was achieved.'
        - 'our pleasure in a result is easily spoiled by irrelevant knowledge.'
        - 'achievement in art is harder to measure than achievement in sport.'
      answer: B
      explanation: |
        The clock is unchanged but the feat is different, just as matching canvases can be different accomplishments. Treating the new knowledge as irrelevant is the cynic's position, which the example is meant to answer.
    - id: reading-cat-2-s4-2
      difficulty: 3
      stem: |
        The passage suggests that a fake is often hailed as an artist's finest work because it
      options:
        - 'benefits from technical advances that were not available in the artist''s day.'
        - 'is judged by experts who have a stake in announcing an important discovery.'
        - 'reproduces features of the artist''s style that earlier critics had overlooked.'
        - 'concentrates the qualities that its first viewers already prize in that artist.'
      answer: D
      explanation: |
        The forger supplies what his age sees in the master and omits what it does not, so nothing in the picture resists contemporary taste. Later techniques and experts' interests are plausible in general, but neither is the explanation that the passage gives.
    - id: reading-cat-2-s4-3
      difficulty: 2
      stem: |
        Which of the following best illustrates the "real harm" identified by the author?
      options:
        - 'A gifted painter gives up original work because producing fake portraits for dealers is far more profitable.'
        - 'A genuine portrait is rated a weak effort because it lacks the sweetness of several accepted fakes.'
        - 'A museum spends its whole annual budget on a portrait that later turns out to be a modern fake.'
        - 'A visitor stops enjoying a favourite portrait after reading that a chemist has proved it a fake.'
      answer: B
      explanation: |
        The harm is that undetected fakes shift the standard, until authentic works look like off days. The underrated genuine portrait shows exactly this. The museum's loss is real, but it is financial and does not distort our picture of the past.
    - id: reading-cat-2-s4-4
      difficulty: 3
      stem: |
        "The period that it so faithfully records" is the period
      options:
        - 'in which the master worked, whose manner the picture skilfully imitates.'
        - 'in which the saints lived, whose appearance the picture tries to recover.'
        - 'in which the forger worked, whose taste the picture unwittingly preserves.'
        - 'in which the fraud was exposed, whose science the picture helped to prove.'
      answer: C
      explanation: |
        A forger paints what his own age sees in the master, down to its film stars' cheekbones, so the fake is good evidence of that age. Hanging it with the master's period would repeat the very distortion of which the author complains.
