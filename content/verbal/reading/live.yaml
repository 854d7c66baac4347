- id: reading-live-s1
  passage: |
    To an eye trained in forestry, a grassland is a place where trees have failed. Colonial officers who surveyed the open country of the Deccan, and whose departments earned their revenue from timber, entered much of it in their registers as waste. The word was at first a fiscal description: it meant land that paid nothing to the treasury. But words do not stay in their columns. In time it came to be read as a statement about the land's health, and then as a statement about its history. If the plains were waste, something must have wasted them, and the herdsman with his goats and his fires was conveniently at hand.

    Some open country is indeed ruined forest. But much is not, and the evidence is living in it. There are plants that keep most of their bulk underground and flower just after a fire, and birds that nest on bare earth and need a clear view to the horizon. Many occur nowhere else. Such specialists take an immense time to evolve, far longer than people have been felling trees. A clearing made a few centuries ago is filled by widespread opportunists; it does not have a cast of its own.

    The old mistake has lately acquired a new sponsor. Governments and companies have promised to plant trees by the billion to absorb carbon, and the trees must go somewhere. Farmland is expensive and has voters on it. The map, however, shows great tracts of wasteland, used only by people who are passing through with their flocks and hold no title. So trenches are dug and saplings installed. Where they die, the money is lost. Where they thrive, they shade out the grasses, draw down the groundwater and evict the birds. It is one of the few kinds of public project in which failure may be the better result.

    The planters are seldom cynical. They are responding to a system of accounts in which a tree can be counted, photographed from orbit and credited to a donor, while carbon held in roots and soil is hard to see, and a landscape left in good order yields no event at which a minister can preside. Restoration is a fine ambition, but the word implies a claim about what was there before. Anyone who proposes to restore a place should first be asked to show that it has been lost.
  questions:
    - id: reading-live-s1-1
      difficulty: 2
      stem: |
        The history of the word "waste" illustrates how
      options:
        - 'a scientific term can lose its precision once it passes into official use.'
        - 'a label adopted for one purpose can be mistaken for a finding of another kind.'
        - 'a description that was once accurate can be overtaken by changes on the land.'
        - 'a government can conceal the damage that its own policies have caused.'
      answer: B
      explanation: |
        A term meaning that land paid no revenue came to be read as a verdict on its ecology and history. It began as a fiscal term, not a scientific one, and it was the reading of the word that changed rather than the land.
    - id: reading-live-s1-2
      difficulty: 3
      stem: |
        The argument of the second paragraph depends on assuming that
      options:
        - 'the specialists would not be able to survive for long if herdsmen stopped burning the grass and grazing their animals on it.'
        - 'the specialists did not evolve in open country elsewhere, move in recently and then vanish from their first home.'
        - 'the forests that people have felled did not contain as many kinds of plant and bird as the open plains do.'
        - 'the opportunists that fill recent clearings are not able to live alongside specialists in older grassland.'
      answer: B
      explanation: |
        The author infers that the grassland is ancient because it holds slow-evolving species found nowhere else. If they had evolved elsewhere and only lately arrived, their age would not date this landscape. The argument does not need opportunists to be absent from old grassland, only specialists to be absent from new clearings.
    - id: reading-live-s1-3
      difficulty: 2
      stem: |
        "Failure may be the better result" because
      options:
        - 'a plantation that dies can enrich the soil in which the native grasses grow.'
        - 'a plantation that dies can persuade donors to pay for more suitable trees.'
        - 'a plantation that survives can cost an ecosystem as well as the money spent on it.'
        - 'a plantation that survives can give the herdsmen a claim to own the land.'
      answer: C
      explanation: |
        Dead saplings waste only money, whereas thriving ones destroy grasses, water and bird habitat. The author does not claim that failure does any positive good, such as enriching the soil; it simply does less harm.
    - id: reading-live-s1-4
      difficulty: 1
      stem: |
        The author attributes the present planting of grasslands mainly to
      options:
        - 'evidence that grassland soils store very little carbon.'
        - 'the wish of forest departments to earn from timber.'
        - 'a deliberate campaign to drive herdsmen off the land.'
        - 'incentives that favour visible and countable results.'
      answer: D
      explanation: |
        The planters are said to be responding to accounts in which trees can be counted and credited. Timber revenue explains the colonial attitude, not the present one, and the author denies that most planters are cynical.
- id: reading-live-s2
  passage: |
    Every few decades someone proposes to make English spelling sensible. The case is strong. Children learning Finnish or Kannada can rely on a written symbol to stand for much the same sound wherever it appears, while those learning English must discover that "though", "through" and "tough" have privately agreed to differ. The cost, in extra schooling and in the humiliation of those who never quite master it, is real, and defenders of the present system who find it charming are generally people who were good at it.

    Yet the reformer's principle, that we should write as we speak, contains an awkward pronoun. A speaker from Glasgow pronounces an r in "card" and a speaker from Sydney does not. For some people "cot" and "caught" are the same word to the ear, and for others plainly two. A spelling faithful to one accent would be a fresh set of riddles for the rest, with the added sting that it was now officially someone else's voice. A spelling faithful to each would divide a written language that Lagos, Chennai and Chicago at present share. The existing system achieves a rough impartiality by representing nobody alive.

    Nor is sound the only thing worth recording. The silent g in "sign" is a nuisance until one meets "signature". We pronounce the plural ending differently in "cats" and "dogs", and few of us have ever noticed, because the spelling sensibly reports that it is doing the same job. Such spellings burden the beginner, who is trying to get from letters to sounds, and assist the practised reader, who is trying to get from letters to meanings. Since the same person is a beginner for a few years and a practised reader for sixty, it is not obvious that the beginner's interests should prevail.

    This defence should not be stretched to cover everything. The h in "ghost" is a habit left behind by Flemish typesetters, and the s in "island" was inserted by scholars who had got their Latin wrong. Hundreds of such oddities could go without injury to any accent or any family of words. That they remain has less to do with linguistics than with the timing of costs. The trouble of changing would fall on those who can already read, and the benefit on those who cannot yet; and by the time a person is in a position to do anything about English spelling, she has changed sides.
  questions:
    - id: reading-live-s2-1
      difficulty: 2
      stem: |
        The pronoun in "we should write as we speak" is called awkward because
      options:
        - 'it suggests that reformers speak more correctly than other people do.'
        - 'it hides the fact that users of English do not share one pronunciation.'
        - 'it includes children, who have no say in how the language is written.'
        - 'it ignores the fact that people write more formally than they speak.'
      answer: B
      explanation: |
        The examples that follow show that there is no single "we" whose speech could be transcribed. Children's lack of a say is the subject of the last paragraph and has no part in this objection.
    - id: reading-live-s2-2
      difficulty: 2
      stem: |
        The example of "cats" and "dogs" shows that
      options:
        - 'departing from sound can let spelling display a shared element of meaning.'
        - 'spelling gradually alters the way in which common words are pronounced.'
        - 'the shortest words of the language tend to have the most faithful spellings.'
        - 'practised readers pronounce words more carefully than beginners are able to.'
      answer: A
      explanation: |
        The two endings sound different but are written alike because both mark the plural. Spelling has kept us from noticing the difference in sound; the author does not say that it has changed the sound.
    - id: reading-live-s2-3
      difficulty: 2
      stem: |
        Which change would the author be most likely to accept?
      options:
        - 'Dropping a letter that is silent in the accent with the greatest number of users'
        - 'Dropping a letter that is silent in one word but sounded in its close relatives'
        - 'Dropping a letter in those countries where it is silent and keeping it elsewhere'
        - 'Dropping a letter that is silent in every accent and links its word to no other'
      answer: D
      explanation: |
        The author would let oddities go where no accent and no family of words is injured. Following the largest accent imposes someone else's voice, and country-by-country spelling divides the written language.
    - id: reading-live-s2-4
      difficulty: 3
      stem: |
        In saying that "she has changed sides", the author means that a person with the power to reform spelling
      options:
        - 'has grown too distant from childhood to recall how difficult it was to learn.'
        - 'has come to depend on the approval of the scholars who introduced its oddities.'
        - 'has studied it closely enough to see that even its most glaring oddities serve a useful purpose.'
        - 'has already paid the cost of learning it and would now bear the cost of altering it.'
      answer: D
      explanation: |
        The sides are those who would gain from reform, the learners, and those who would pay, the literate. Growing up moves a person from one group to the other. It is a change of interest rather than of understanding, since the oddities in question are admitted to be useless.
- id: reading-live-s3
  passage: |
    Video review was brought into sport to end arguments, and it is worth asking why there seem to be as many as ever. The technology has done what was promised. Gross mistakes, of the sort that used to decide championships and be remembered for fifty years, have almost disappeared. Yet spectators who once abused the referee for an afternoon now nurse a settled grievance against the entire system.

    Part of the explanation is that the rules were written for human eyes. When the lawmakers of football said that an attacker must not be ahead of the last defenders, they meant to stop him from loitering near the goal. They did not trouble to say how far ahead, because an official could detect only a margin large enough to matter. The limits of perception supplied a tolerance that nobody had to write down. Remove those limits, and a goal is cancelled on account of a toe. The decision is correct, and serves no purpose that the rule's authors had in mind. We thought that we were enforcing the old law more accurately, and find that we have enacted a new one.

    The natural remedy is to allow a margin, or to intervene only when an error is obvious. This may well bring the rule closer to its purpose, but those who expect it to end hairline decisions will be disappointed. Allow ten centimetres, and someone will be ahead by eleven. Review only obvious errors, and the studio will spend the evening on whether the error was obviously obvious. A boundary can be moved, but wherever it is put, there will be cases next to it.

    There is also a change in what a mistake means. The old referee was part of the conditions, like the wind or a worn pitch. He saw the incident once, at speed, and when he got it wrong a team had been unlucky. An official who has watched six replays and still rules against you cannot be so easily absorbed into the weather. He has had every opportunity, and so supporters reach for other explanations, of which incompetence is the kindest. Errors have become rarer and each has become less forgivable, and there is no law of nature that says the first effect must outweigh the second. None of this is an argument for going back, which is in any case impossible while every spectator has the replay in her pocket. It is an argument for being careful about what we promise when we promise accuracy.
  questions:
    - id: reading-live-s3-1
      difficulty: 1
      stem: |
        The passage is mainly concerned with explaining why
      options:
        - 'video technology has failed to remove the grossest mistakes.'
        - 'more accurate decisions have not brought greater contentment.'
        - 'sporting bodies should return to relying on unaided officials.'
        - 'referees have grown less competent since replays were allowed.'
      answer: B
      explanation: |
        The author grants that review has removed gross errors and asks why arguments continue. A return to unaided officials is expressly ruled out in the closing lines.
    - id: reading-live-s3-2
      difficulty: 3
      stem: |
        Which situation most closely parallels the claim that "we have enacted a new one"?
      options:
        - 'A council lowers the speed limit near a school after finding that the old limit did not prevent injuries.'
        - 'A faulty meter begins to fine drivers for overstaying when they have in fact left within the time allowed.'
        - 'Sensors begin to fine drivers for stopping an inch over a line, under a rule meant to keep crossings clear.'
        - 'Cameras begin to catch drivers who race through red lights at night, when no constable is on duty.'
      answer: C
      explanation: |
        The wording of the rule is unchanged, but precise detection removes an unwritten tolerance and punishes breaches irrelevant to its purpose. The red-light cameras also increase enforcement, but they catch exactly the conduct that the rule was meant to stop.
    - id: reading-live-s3-3
      difficulty: 2
      stem: |
        The author's view of allowing a margin is that it
      options:
        - 'may remove close calls without making the rule more sensible.'
        - 'would work if officials confined themselves to obvious errors.'
        - 'would bring back the gross errors that review had eliminated.'
        - 'may make the rule more sensible without removing close calls.'
      answer: D
      explanation: |
        The author grants that a margin may bring the rule closer to its purpose, but notes that any boundary has cases next to it. Confining review to obvious errors is said to suffer from the same difficulty.
    - id: reading-live-s3-4
      difficulty: 2
      stem: |
        The old referee could be "absorbed into the weather" in the sense that his errors
      options:
        - 'tended to favour each team equally over a whole season.'
        - 'went unnoticed by most of the spectators at the ground.'
        - 'were accepted as bad luck rather than read as culpable.'
        - 'were usually caused by poor light and playing conditions.'
      answer: C
      explanation: |
        Since he saw an incident only once and at speed, his mistakes were put down to fortune, like the wind. They were certainly noticed, as spectators abused him for the afternoon, and the passage does not claim that they evened out.
- id: reading-live-s4
  passage: |
    Pity the forecaster whose warning is believed. She announces that an epidemic will fill the hospitals by March; people take fright and stay at home; the hospitals do not fill; and in April she is denounced for having frightened everybody over nothing. An astronomer has no such trouble, since the comet does not read her papers. But a prediction about people is also an event in their lives, and may set off the very actions that prove it wrong, or, as with a rumour that a bank will fail, the actions that prove it right.

    It follows that we cannot grade such forecasts simply by comparing them with what happened. The rumour-monger who brings down a sound bank has a perfect record. The engineer whose report gets a dam repaired has predicted a flood that never came. A society that hands out credit by outcomes will tend to starve the departments that protect it best, since the longer they succeed, the more imaginary the danger appears. Prevention erases the evidence of its own necessity.

    Forecasters are fond of this argument, and should be watched when they use it. It is equally available to the man who scatters powder on the streets of Pune to keep away polar bears. If disaster vindicates the warning, and the absence of disaster vindicates the precautions, then the expert has arranged never to be wrong, and the public is right to feel that something has been slipped past it. Some alarms really are false, and some costly precautions really do nothing.

    The way out is for warnings to take a more exposed form. A useful forecast has at least two branches: this is what will happen if nothing changes, and this is what will happen if contacts fall by half. Only one branch will be travelled, but that one can be checked. Often, too, the world supplies a rough experiment, because some districts or firms ignore the advice. If they fare no worse than similar ones that took it, the forecaster has some explaining to do. Unfortunately, branches do not fit into headlines. The largest number is extracted, its condition is dropped, and what was offered as a reason to act is remembered as a prophecy. Experts who keep quiet about this while the large number is helping their cause are poorly placed to complain when it is later used to measure them.
  questions:
    - id: reading-live-s4-1
      difficulty: 1
      stem: |
        The astronomer is mentioned in order to
      options:
        - 'contrast forecasts that cannot affect their subject with those that can.'
        - 'show that the physical sciences use better methods than the social ones.'
        - 'suggest that the public pays little attention to scientific publications.'
        - 'illustrate how a forecast can bring about the event that it describes.'
      answer: A
      explanation: |
        A comet is unaffected by what is predicted of it, whereas people react. The contrast lies in the subject matter, not in the quality of the methods; the self-fulfilling forecast is illustrated by the bank rumour.
    - id: reading-live-s4-2
      difficulty: 2
      stem: |
        The man who scatters powder against polar bears illustrates the point that
      options:
        - 'a warning about a remote danger is unlikely to alter people''s behaviour.'
        - 'a precaution that succeeds for long enough comes to appear unnecessary.'
        - 'the absence of a disaster does not by itself show that a precaution worked.'
        - 'the cost of a precaution matters less than the size of the danger averted.'
      answer: C
      explanation: |
        No bears would have come anyway, yet he can claim success just as a real expert does. That successful prevention looks unnecessary is the previous paragraph's point, whose misuse this example exposes.
    - id: reading-live-s4-3
      difficulty: 2
      stem: |
        An expert warns that crops will be lost to a pest unless they are sprayed. Which outcome would, on the author's view, count most against her?
      options:
        - 'Unsprayed farms lose no more of their crop than similar farms that sprayed.'
        - 'Nearly all the farms spray their crop, and hardly any of it is lost to the pest.'
        - 'Sprayed farms lose a little of their crop, and unsprayed farms most of theirs.'
        - 'Newspapers report her worst estimate of the loss, and it does not come about.'
      answer: A
      explanation: |
        Those who ignore advice supply a rough experiment, and if they do no worse the warning is in doubt. Little loss after general spraying cannot count against her, as it is what she would expect, and a worst case stripped of its condition is not her forecast.
    - id: reading-live-s4-4
      difficulty: 3
      stem: |
        The last sentence suggests that some experts
      options:
        - 'are wrong to speak to the press, having seen how often their estimates are misreported.'
        - 'escape being judged at all, having attached too many conditions to what they predicted.'
        - 'deserve to be judged harshly, having inflated their estimates in order to win attention.'
        - 'share the blame for being judged unfairly, having tolerated a distortion that suited them.'
      answer: D
      explanation: |
        They stay silent when headlines drop the condition, because the alarming figure helps their cause, and so cannot fairly object later. The fault is a failure to correct others; the author does not accuse them of inflating the figures themselves.
- id: reading-live-s5
  passage: |
    In life, a coincidence needs no excuse. You run into your old schoolteacher on a railway platform a thousand miles from home, and the fact that it happened is a complete answer to anyone who finds it unlikely. In a novel, the same meeting may cause the reader to throw the book across the room. Beginners, told that an episode is unbelievable, often protest that it really occurred. They have not yet understood that this is no defence.

    The usual account is that fiction must be more probable than life. But readers' tolerance does not follow the odds. We accept without a murmur the wildest accident in a first chapter: two strangers with identical suitcases, twins parted at a fair. We also accept, at almost any stage, an accident that makes matters worse. If the fleeing heroine finds herself in the same compartment as her husband's lawyer, we groan and read on. It is only when the compartment contains a long-lost uncle with a fortune to bestow that we become statisticians. The uncle is no less likely than the lawyer.

    What we object to, I think, is a kind of cheating. A story sets its characters a problem, and our attention is given on the understanding that the outcome will reveal something about them: what they will sacrifice, how far they can see. An accident that creates or deepens the problem raises the value of that promise. An accident that solves it cancels the examination. And since we know that in a novel nothing really happens by chance, we see at once whose convenience has been served. The author, who had been keeping decently out of sight, is discovered moving the furniture.

    It may be objected that older audiences loved rescuing coincidences, and that the popular cinema long reunited its scattered families by means of a locket or a song. Were those audiences simply less sophisticated? It seems more likely that they had been made a different promise. In a world understood to be governed by providence, the lucky meeting is no evasion of the story's question. The question was whether the universe looks after the good, and the meeting is the answer. The hand that arranges it is felt to belong to someone greater than the author. When we call such endings contrived, we believe that we are reporting an advance in technique. We may only be reporting that we no longer think there is anyone else whose hand it could be.
  questions:
    - id: reading-live-s5-1
      difficulty: 2
      stem: |
        "The uncle is no less likely than the lawyer." The author makes this point to show that
      options:
        - 'fortunate accidents are as common in real life as unfortunate ones are.'
        - 'novelists should distribute good and bad luck evenly in their stories.'
        - 'improbability alone does not explain which coincidences readers reject.'
        - 'readers are poor at estimating the chances of events in ordinary life.'
      answer: C
      explanation: |
        Two equally unlikely meetings get opposite receptions, so something other than the odds must be at work. The remark that we "become statisticians" is ironic, and is not a complaint about our skill at estimating real chances.
    - id: reading-live-s5-2
      difficulty: 2
      stem: |
        Which plot development would a modern reader, as the author describes one, be most likely to resent?
      options:
        - 'A clerk learns of a fraud in the opening pages when a letter is delivered to his house by mistake.'
        - 'A clerk about to expose a fraud finds that the culprit happens to be the man whose son his daughter is marrying.'
        - 'A clerk torn between his job and exposing a fraud is spared the choice when lightning kills the culprit.'
        - 'A clerk who has exposed a fraud wins his case by producing records that he took great risks to copy.'
      answer: C
      explanation: |
        Readers resent an accident that solves the problem and so cancels the test of character, as the lightning does. The link through the daughter's marriage is just as much a coincidence, but it deepens the problem, and the misdelivered letter creates it.
    - id: reading-live-s5-3
      difficulty: 3
      stem: |
        How does the last paragraph relate to the explanation offered in the third?
      options:
        - 'It concedes a real counter-example and returns to an explanation based on probability.'
        - 'It adds a supporting example in which audiences felt cheated by a lucky ending.'
        - 'It dismisses an apparent counter-example as the result of a less developed taste.'
        - 'It handles an apparent counter-example by arguing that what a story promises may not be fixed.'
      answer: D
      explanation: |
        Older audiences enjoyed rescuing coincidences, which seems to contradict the theory of a broken promise. The author keeps the theory by saying that they were promised something different. The idea that they were less sophisticated is raised only to be doubted.
    - id: reading-live-s5-4
      difficulty: 2
      stem: |
        The final two sentences suggest that the modern dislike of lucky endings may reflect
      options:
        - 'a change in beliefs about how the world is ordered.'
        - 'a growing curiosity about the lives of authors.'
        - 'a real improvement in the craft of constructing plots.'
        - 'a weariness with devices overused by the cinema.'
      answer: A
      explanation: |
        Without a belief in providence, the only hand that could arrange the lucky meeting is the author's, so it looks contrived. An improvement in craft is what we believe we are reporting, and is the explanation being questioned.
- id: reading-live-s6
  passage: |
    A mathematical proof is commonly supposed to have one job, which is to establish that something is true. If that were so, the habits of mathematicians would be hard to explain. They go on producing new proofs of theorems that nobody has doubted for two thousand years. They describe some perfectly valid arguments as ugly, or as not giving the real reason. And when a famous problem is settled by a computer that checks an enormous number of cases, many of them react like people who have been told the murderer's name instead of being lent the novel.

    Evidently a proof has a second job, which is to make the truth unsurprising. One can verify, by adding, that the first two odd numbers make four, the first three make nine and the first four make sixteen. But lay out pebbles in a square, and notice that each larger square is made by wrapping the next odd number of pebbles around two of its sides, and something different occurs. One sees why it could not have been otherwise, and begins at once to wonder about triangles and cubes. An explanation is fertile in a way that a certificate is not.

    For most of history the two jobs were done together, for an accidental reason. The only instrument for checking an argument was a human mind, which cannot hold very much, and so a proof had to be organised around a few ideas if it was to be checked at all. Our weakness compelled us to be profound. A machine is under no such compulsion. It can follow a billion unrelated steps and report, more reliably than any referee, that each is sound. Those who grumble that such proofs might contain errors have therefore chosen the worst ground on which to fight. What they really fear is that a question, once marked as settled, will cease to attract the effort from which understanding used to come as a by-product.

    Whether that happens depends more on the profession than on the machine. If honours go only to whoever is first, the fear is reasonable. But knowing that a statement is true can also embolden the search for a reason, since nobody need worry about wasting ten years on a falsehood. There remains a less comfortable possibility. We have assumed that behind every simple truth there lies a simple reason, but our evidence consists of the truths that we were able to prove. Some things may be so merely because each of a billion cases happens to come out that way.
  questions:
    - id: reading-live-s6-1
      difficulty: 1
      stem: |
        The comparison with being "told the murderer's name" suggests that the mathematicians
      options:
        - 'resent a rival''s getting the credit for a problem they had worked on.'
        - 'have the answer but miss the process that would make sense of it.'
        - 'find that the answer is less surprising than they had hoped it would be.'
        - 'have the answer but suspect that it will turn out to be mistaken.'
      answer: B
      explanation: |
        Knowing the culprit without reading the novel gives the result without the path that explains it. Doubt about correctness is not the trouble: the author later calls that the worst ground on which to object.
    - id: reading-live-s6-2
      difficulty: 2
      stem: |
        "Our weakness compelled us to be profound" means that
      options:
        - 'the difficulty of mathematics attracted people of an unusually reflective kind.'
        - 'the fear of making errors led people to confine themselves to easy problems.'
        - 'limits on what people could check forced proofs to rest on organising ideas.'
        - 'a lack of instruments forced people to check each of many cases by hand.'
      answer: C
      explanation: |
        A mind cannot hold a billion steps, so a checkable proof had to be built around a few ideas, and those ideas gave understanding. Checking many cases by hand is the opposite of what the limitation is said to have produced.
    - id: reading-live-s6-3
      difficulty: 2
      stem: |
        Which measure would best address what the critics of machine proofs "really fear"?
      options:
        - 'Having human referees inspect a random sample of a machine''s steps'
        - 'Giving major prizes for illuminating proofs of results already established'
        - 'Giving major prizes to the first team to settle a problem by any method'
        - 'Having each machine proof confirmed by a second, independent program'
      answer: B
      explanation: |
        The fear is that settled questions will stop attracting the effort that yields understanding, and rewarding later explanations keeps that effort alive. A second program or a human sample addresses errors, which the author says are not the real concern.
    - id: reading-live-s6-4
      difficulty: 3
      stem: |
        The author's doubt that every simple truth has a simple reason rests on the observation that
      options:
        - 'the known examples were filtered by a method that could find only truths having such reasons.'
        - 'the reasons that satisfy one generation of mathematicians often fail to satisfy the generations that follow.'
        - 'the patterns that hold for the first few cases often break down when more are examined.'
        - 'the machines have already shown that certain simple truths cannot have any such reasons.'
      answer: A
      explanation: |
        Human beings could prove only what had a compact explanation, so the record of proved truths is a biased sample. The author offers reasonless truths as a possibility and does not claim that machines have demonstrated any.
- id: reading-live-s7
  passage: |
    For most of the history of hot cities, shade was something that buildings did for one another. Streets were narrow, houses shared their walls, and upper storeys leaned out over the lane, so that a person could cross the old quarter of a desert town at noon and scarcely meet the sun. No householder provided this comfort and none could have secured it alone. It was a property of the arrangement.

    Modern building codes took the arrangement apart, and for respectable reasons. They descend from rules drawn up in the smoky, sunless industrial towns of northern Europe, where darkness and stale air were associated with disease. Reformers there demanded wide streets and a gap around every building, and their demands travelled, through colonial administrations and later through textbooks, to places whose difficulty had never been a shortage of sunlight. The rule arrived without the reason. A house set back from its boundary on all four sides is a house exposed on all four sides, and the pavement outside it is left to bake.

    The air conditioner made this tolerable, and in doing so made it hard to reverse. The machine does not destroy heat; it moves it outdoors, adding some of its own. Each one installed makes the street slightly worse and the next purchase slightly more necessary. More important, it changes who has a stake in the street. When the judge and the merchant had to walk through the same afternoon as the porter, the temperature of the town was everybody's business. Once the influential can pass from a cooled house to a cooled office in a cooled car, heat becomes a private misfortune, and is discussed, if at all, as a shortage of appliances.

    It would be foolish to conclude that people should be denied the machines. In the worst weeks they save lives, and no arrangement of verandas will do the same. Nor can we simply rebuild the old lanes, which would not admit a fire engine. But a code that can require every plot to provide parking could as easily require it to shade the footpath in front, by an arcade, an awning or a tree. At present, in many cities, an owner who built such an arcade would be served a notice for encroachment. We are accustomed to think of the heat of our streets as weather. A fair part of it is law.
  questions:
    - id: reading-live-s7-1
      difficulty: 2
      stem: |
        "The rule arrived without the reason" means that the building codes
      options:
        - 'were applied where the problem that they addressed did not exist.'
        - 'were imposed on residents who were not told what they were for.'
        - 'were drawn up by reformers who had given little thought to health.'
        - 'were based on a theory of disease that was later found to be false.'
      answer: A
      explanation: |
        Rules meant to bring sunlight into dark northern towns were carried to places with plenty of it. The missing "reason" is the condition that justified them, not an explanation owed to residents.
    - id: reading-live-s7-2
      difficulty: 3
      stem: |
        The author regards which effect of air conditioning as the greater obstacle to cooler streets?
      options:
        - 'It leaves people less able to bear temperatures that they once found normal.'
        - 'It uses up public money that might have been spent on arcades and on trees.'
        - 'It releases waste heat that makes each neighbour more likely to buy a machine.'
        - 'It removes the personal interest that powerful people had in outdoor comfort.'
      answer: D
      explanation: |
        The author describes waste heat and then introduces, with "More important", the change in who has a stake in the street. Waste heat is a real effect in the passage, but it is ranked as the lesser one.
    - id: reading-live-s7-3
      difficulty: 2
      stem: |
        The reference to parking serves to show that
      options:
        - 'codes already oblige owners to provide things, so a duty to give shade is feasible.'
        - 'streets have been widened for vehicles, so the old lanes cannot now be rebuilt.'
        - 'codes have favoured motorists, so the space given to cars should now be reduced.'
        - 'owners routinely evade codes, so a duty to give shade would be hard to enforce.'
      answer: A
      explanation: |
        Parking is offered as a precedent: a code that can demand one provision could as easily demand another. The author may dislike the priority given to cars, but makes no proposal to reduce parking.
    - id: reading-live-s7-4
      difficulty: 1
      stem: |
        Which of the following best restates the closing claim, "A fair part of it is law"?
      options:
        - 'Urban heat should be reduced by a legal limit on appliances.'
        - 'Urban heat results partly from rules that could be changed.'
        - 'Urban heat follows natural laws that planners cannot alter.'
        - 'Urban heat is worsened mainly by owners who break the rules.'
      answer: B
      explanation: |
        Codes that force buildings apart and forbid arcades make streets hotter, so some of the heat is a human choice. The trouble comes from obeying those rules rather than breaking them, and the author opposes denying people air conditioners.
