- id: summary-practice-01
  difficulty: 1
  stem: |
    Choose the option that best captures the essence of the passage.

    Mangroves were long cleared as useless swamp to make room for ports and prawn farms. Yet their tangled roots slow storm waves, hold the shore together and shelter the young of many fish that are later caught at sea. Coastal districts that removed them have often had to spend heavily on sea walls, while watching their catches decline. What seemed to be idle land had been working all along.
  options:
    - 'Mangroves, once thought useless, provide benefits that prove very costly to lose.'
    - 'Mangroves are cleared mainly because ports and prawn farms earn more money.'
    - 'Sea walls protect coastal districts from storms less well than mangroves do.'
    - 'Falling fish catches have led coastal districts to replant their mangroves.'
  answer: A
  explanation: |
    The paragraph contrasts the old view of mangroves with their services and the cost of losing them. Sea walls are only an example of that cost, and are not compared for effectiveness. Replanting is never mentioned.
- id: summary-practice-02
  difficulty: 1
  stem: |
    Choose the option that best captures the essence of the passage.

    Students often prefer rereading their notes to testing themselves, because rereading feels smooth and testing feels like failure. But the ease of rereading comes from recognising the words, which is not the same as being able to produce the ideas. The effort of trying to recall, even when it is only partly successful, does far more to fix material in the mind. The method that feels worse works better.
  options:
    - 'Students avoid self-testing because they do not care to learn deeply.'
    - 'Rereading is useful once students have tested themselves on the ideas.'
    - 'Self-testing aids the memory provided that the answers are correct.'
    - 'Self-testing feels harder than rereading but leads to more lasting learning.'
  answer: D
  explanation: |
    The point is the mismatch between how a method feels and how well it works. Requiring correct answers contradicts the remark that even partly successful recall helps, and students are said to be misled by ease, not to be indifferent.
- id: summary-practice-03
  difficulty: 1
  stem: |
    Choose the option that best captures the essence of the passage.

    Public libraries were expected to fade away once information became available on every phone. Borrowing has indeed fallen in many places. But the reading rooms are full: of students with no quiet corner at home, of job-seekers who need help with forms, of old people who want company. The library is turning out to matter less as a store of books than as one of the few indoor places where a person may stay without paying.
  options:
    - 'Libraries have revived the habit of borrowing by offering people help and company.'
    - 'Libraries remain valuable, now more as free public spaces than as lenders of books.'
    - 'Libraries should give up their books to make more room for students and job-seekers.'
    - 'Libraries are declining because phones supply information more cheaply than books.'
  answer: B
  explanation: |
    The paragraph says that libraries have kept their importance while their role has shifted. It describes this change without recommending that books be given up, and it admits that borrowing has fallen.
- id: summary-practice-04
  difficulty: 1
  stem: |
    Choose the option that best captures the essence of the passage.

    The shipping container is only a steel box, and contains no technology that was not available decades before it was adopted. Its power lay in agreement. Once ports, ships, trains and lorries were all built to take boxes of the same size, goods could cross the world without being unpacked, and the cost of handling them collapsed. Some of the greatest advances come from getting everyone to do a simple thing in the same way.
  options:
    - 'The container cut costs by allowing ships to take over the work of trains and lorries.'
    - 'The container shows that simple devices are more dependable than complicated ones.'
    - 'The container transformed world trade through standardisation rather than technical novelty.'
    - 'The container was adopted late because the technology to build it had been neglected.'
  answer: C
  explanation: |
    The paragraph locates the container's power in a shared standard, not in new technology. Its lesson is about agreement; a comparison of the dependability of simple and complex devices is not made.
- id: summary-practice-05
  difficulty: 1
  stem: |
    Choose the option that best captures the essence of the passage.

    Many parents who speak one language at home and another outside worry that hearing both will confuse a young child. Such children do sometimes mix the two in a sentence. But the mixing follows regular patterns, and even small children adjust it to suit the listener, using less of it with those who know only one language. What parents take for muddle is in fact a sign of skill.
  options:
    - 'Children stop mixing two languages once their parents begin to correct them.'
    - 'Children who hear two languages become more intelligent than other children.'
    - 'Children''s mixing of two languages shows competence rather than confusion.'
    - 'Children are confused by two languages at first but soon outgrow the problem.'
  answer: C
  explanation: |
    The patterned, listener-sensitive mixing is offered as evidence of skill. The idea of early confusion that is later outgrown concedes what the paragraph denies, and general intelligence is not discussed.
- id: summary-practice-06
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Microcredit was promoted as a means of turning the poor into entrepreneurs, and by that standard it has disappointed: few borrowers build businesses that grow. It would be hasty, though, to call it a failure. Households use the loans to repair a roof, meet a hospital bill or get through a lean month without selling a buffalo. For people whose incomes are irregular as well as low, the ability to move money across time is worth a good deal, even if it makes nobody rich.
  options:
    - 'Microcredit should be redesigned for emergencies, since poor households have shown little interest in running businesses of their own.'
    - 'Microcredit has done little to create growing businesses, but it usefully helps poor households to manage uneven incomes.'
    - 'Microcredit has made poor households more secure, which will in time enable them to build businesses that grow.'
    - 'Microcredit has failed to create growing businesses because poor households divert their loans to everyday needs.'
  answer: B
  explanation: |
    The paragraph concedes failure on the original goal and then identifies a different benefit. Blaming the failure on diverted loans invents a cause and loses the favourable verdict, while later business growth is never promised.
- id: summary-practice-07
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    A map that showed everything would be as large and as bewildering as the territory. The metro diagram is useful because it falsifies distances and straightens curves, keeping only the order of stations and the places where lines meet. The same diagram would badly mislead someone travelling on foot. It makes little sense, then, to ask whether a map distorts; one should ask whether its distortions suit the journey that its user has in mind.
  options:
    - 'Since maps must simplify, those that leave out the most detail are the most useful to travellers.'
    - 'Since maps serve different users, there is no basis for calling one of them better than another.'
    - 'Since maps must simplify, they should be judged by how well their simplifications fit a purpose.'
    - 'Since maps distort distances, travellers should consult several before deciding on a journey.'
  answer: C
  explanation: |
    The paragraph replaces the test of distortion with the test of fitness for a purpose. That is still a standard, so it is wrong to say that maps cannot be compared, and nothing suggests that more omission is better in itself.
- id: summary-practice-08
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    We tend to credit inventions to lone geniuses, yet the record is full of discoveries made at almost the same moment by people who knew nothing of one another. This suggests that an idea becomes available once the necessary tools and concepts are in place, and that if one person misses it, another will not. Talent still decides who gets there first, and how elegantly. It has much less say in whether anyone gets there at all.
  options:
    - 'Simultaneous discoveries suggest that inventors borrow from one another more freely than stories of lone genius would allow.'
    - 'Simultaneous discoveries suggest that conditions largely determine whether an advance occurs, while talent affects who makes it.'
    - 'Simultaneous discoveries suggest that genius is commoner than we suppose, although few gifted people get the tools they need.'
    - 'Simultaneous discoveries suggest that talent plays no real part in invention, and that credit is awarded largely by accident.'
  answer: B
  explanation: |
    The summary needs both halves: ripe conditions make the discovery likely, and talent picks the winner. Denying talent any part overstates the case, and borrowing is excluded because the discoverers knew nothing of one another.
- id: summary-practice-09
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Firms removed office walls in the belief that people who could see each other would talk more. In several workplaces where the change was measured, face-to-face conversation fell and electronic messaging rose. Deprived of physical privacy, employees built a substitute out of headphones and averted eyes, and avoided remarks that thirty colleagues might overhear. It appears that people talk freely when they can control who is listening, and that the walls had been supplying this control.
  options:
    - 'Open offices can reduce conversation, because people need some privacy in order to talk freely.'
    - 'Open offices can reduce output, because overheard conversations make it hard for people to concentrate.'
    - 'Open offices encourage conversation only when firms forbid headphones and private messaging.'
    - 'Open offices have failed because employees now prefer electronic messages to conversation.'
  answer: A
  explanation: |
    The paragraph reports a result opposite to the one intended and explains it by the loss of privacy. More messaging is a symptom of that loss, not its cause, and output is not discussed.
- id: summary-practice-10
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Tourists who go in search of untouched cultures create a demand that their hosts learn to meet. Dances are shortened, costumes brightened, and television sets moved out of sight. It is easy to call the result fake. But the earnings often keep alive skills that the young would otherwise abandon, and performances devised for visitors have been known to become, within a generation, cherished parts of local life. Cultures have always been shaped by their dealings with outsiders; tourism is one more such dealing.
  options:
    - 'Tourism is the most effective way of preserving traditions unchanged, since it gives the young a financial reason to learn the old skills.'
    - 'Though tourism alters traditions, the results need not be false, since it can sustain them and cultures have always changed through contact.'
    - 'Tourists who seek untouched cultures are bound to be disappointed, since their hosts have already adopted the comforts of modern life.'
    - 'Though tourism brings in money, it empties traditions of their meaning, since hosts learn to perform whatever the visitors expect to see.'
  answer: B
  explanation: |
    The author admits that tourism changes practices but resists calling them fake. Preservation "unchanged" contradicts the shortened dances, and the claim that traditions are emptied of meaning is the view being questioned.
- id: summary-practice-11
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    For decades, foresters in some dry regions put out every fire as quickly as they could. The forests, which had been accustomed to frequent light burns, began to accumulate dead wood and dense undergrowth. When fires did escape control, they now had enough fuel to reach the crowns and kill trees that had survived centuries of smaller blazes. The policy had not removed fire from the landscape. It had exchanged many mild fires for a few catastrophic ones.
  options:
    - 'Suppressing fires in dry regions failed because foresters lacked the means to reach blazes in the crowns of trees.'
    - 'Forest fires are best left to burn wherever they occur, since old trees are able to survive them without any help.'
    - 'Forest fires have become more frequent in dry regions because foresters failed to clear away the dead wood and dense undergrowth.'
    - 'Suppressing all fires in forests used to light burns let fuel build up, making the eventual fires far more destructive.'
  answer: D
  explanation: |
    The chain runs from suppression to accumulated fuel to rarer but worse fires. Fires became more severe, not more frequent, and the paragraph makes no recommendation for forests everywhere.
- id: summary-practice-12
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    When a language dies, it is often said that its speakers chose to give it up for a more useful one. In a narrow sense this is so: parents decide what to speak to their children. But they decide in a world where one language brings schooling, jobs and a hearing in court, and the other brings ridicule. Those conditions were set by governments and employers. To describe the outcome as a free choice is to look only at the last step of a long process.
  options:
    - 'Calling language loss a free choice ignores the institutional pressures under which families make that choice.'
    - 'Families play no part in the loss of a language, which is brought about by official bans on speaking it at home.'
    - 'Governments and employers should be required to give each language an equal place in schools, offices and courts.'
    - 'Languages die because parents value their children''s earnings more than they value their own cultural heritage.'
  answer: A
  explanation: |
    The author grants that parents decide but stresses that others set the terms. Saying that families play no part drops the concession, and a demand for equal status is a policy that the paragraph does not state.
- id: summary-practice-13
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Gross domestic product was designed to measure market output, and it does that tolerably well. It rises when a forest is felled and ignores a parent's care of a child, but these are not errors, any more than it is an error in a thermometer to ignore humidity. The trouble began when governments started to treat the figure as a verdict on how well a nation was doing. Critics who want to repair the statistic might do better to put it back in its place.
  options:
    - 'The fault lies less in GDP itself than in its use as a measure of overall national well-being.'
    - 'GDP gives a false account of market output because it leaves out damage to nature and unpaid care.'
    - 'GDP should be widened to include nature and unpaid care, so that it reflects well-being.'
    - 'Governments should stop compiling GDP, since it rewards activities that damage a nation.'
  answer: A
  explanation: |
    The paragraph defends GDP as a narrow tool and blames its promotion to a general verdict. Widening it is the critics' repair, which the author gently sets aside; putting it in its place does not mean abolishing it.
- id: summary-practice-14
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    A placebo cannot shrink a tumour or set a bone. It can, however, alter pain, nausea and fatigue, which the brain constructs partly from its expectations. This is why the effect is both less and more than enthusiasts and sceptics respectively suppose. A patient with asthma who is given a dummy inhaler may sincerely report easier breathing while the capacity of her lungs is unchanged. The relief is real, and so is the danger that it will hide a condition that still needs treatment.
  options:
    - 'Placebos can cure mild conditions by changing expectations, although serious diseases need proper treatment.'
    - 'Placebos appear to ease symptoms only because patients misreport what they feel, which makes them dangerous.'
    - 'Placebos are as effective as medicines against pain and fatigue, although they should not be used for asthma.'
    - 'Placebos can truly ease felt symptoms without affecting the disease itself, which makes them both helpful and risky.'
  answer: D
  explanation: |
    The distinction is between experienced symptoms, which change, and the underlying condition, which does not. It is not a distinction between mild and serious diseases, and the author insists that the relief is real rather than misreported.
- id: summary-practice-15
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Household appliances were sold with the promise of leisure, yet for decades after their arrival the hours that women spent on housework barely fell. Washing a shirt became easier, so shirts were expected to be washed after a single wearing. Tasks once sent out to laundries, or shared with other members of the family, returned to one person, who was now thought to have a machine to do them. The technology raised what a household could achieve, and expectations rose to absorb the gain.
  options:
    - 'Appliances saved women little time, as standards rose and tasks became concentrated on one person.'
    - 'Appliances saved women little time, as the early machines were harder to use than had been promised.'
    - 'Appliances gave families more leisure, but it was enjoyed by women only after a delay of some decades.'
    - 'Appliances made homes cleaner, as manufacturers had intended, but put many laundries out of business.'
  answer: A
  explanation: |
    Two mechanisms explain the missing leisure: higher expectations and the return of work to one person. The machines did make each task easier, so difficulty of use is not the reason.
- id: summary-practice-16
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    Transparency is prescribed for nearly every ailment of government, on the theory that officials who are watched will behave better. They will certainly behave differently. Negotiators whose every offer is broadcast cannot explore a concession without being denounced for it, so they make speeches, and the real bargaining moves to corridors where no minutes are kept. A rule that demanded reasons for decisions, while sheltering the discussion that preceded them, might leave the public knowing more than one that demands to see everything.
  options:
    - 'Since real bargaining takes place in corridors, rules on transparency should be extended to cover officials'' informal discussions.'
    - 'Since negotiators fear being denounced for concessions, governments reach better decisions when they need not explain them.'
    - 'Since officials evade whatever rules are imposed on them, the public would be better served by trusting them to bargain in private.'
    - 'Since total exposure drives real deliberation out of the record, requiring decisions to be justified may inform the public better.'
  answer: D
  explanation: |
    The author argues that watching everything displaces the real discussion, and proposes a narrower form of openness. Simple trust and unexplained decisions both drop the demand for reasons, while extending the rules to corridors is the opposite remedy.
- id: summary-practice-17
  difficulty: 3
  premium: true
  stem: |
    Choose the option that best captures the essence of the passage.

    It is tempting to think that a scientific theory should be dropped as soon as an observation contradicts it. But no theory faces the evidence alone: a prediction also relies on assumptions about instruments, background conditions and much else, and a failure shows only that something in the bundle is wrong. Blaming an assumption has sometimes led to a great discovery and sometimes merely prolonged the life of a bad idea. Logic cannot say in advance which it will be; the difference appears in whether the rescue goes on to predict anything new.
  options:
    - 'Since theories rely on many assumptions, scientists should establish each of these by logic before they attempt a new prediction.'
    - 'A failed prediction usually points to faulty assumptions, and scientists who stand by their theories tend to be rewarded in the end.'
    - 'A failed prediction does not single out the theory as false, and attempts to save it are to be judged by their later fruitfulness.'
    - 'Since any theory can be saved by blaming an assumption, the choice between keeping and dropping it cannot be assessed by evidence.'
  answer: C
  explanation: |
    The paragraph makes two moves: failure does not locate the error, and a rescue proves itself by new predictions. The claim that evidence cannot assess the choice keeps the first move and denies the second. Nothing says that the assumptions are usually the culprit.
- id: summary-practice-18
  difficulty: 3
  premium: true
  stem: |
    Choose the option that best captures the essence of the passage.

    A society that hands out its rewards by birth is unjust, but it leaves the unsuccessful a consolation: their position says nothing about them. The more nearly a society succeeds in rewarding merit, the more completely it withdraws this comfort, and the more it encourages the successful to regard their advantages as owed. This is no reason to go back to appointing people by pedigree. It is a reason to separate the question of who should do a job from the question of how much honour and security should depend on getting it.
  options:
    - 'Selection by merit humiliates those who fail, so jobs should be allotted with more regard to need and less regard to ability.'
    - 'Selection by merit is less just than it appears, because the successful owe their abilities to the advantages of their birth.'
    - 'Selection by merit breeds arrogance when it is imperfect, so societies should work harder to remove the influence of pedigree.'
    - 'Selection by merit makes unequal outcomes feel like personal verdicts, so it should be kept while less is made to hang on it.'
  answer: D
  explanation: |
    The author keeps merit as the way to fill jobs but would loosen its link with honour and security. The problem grows as meritocracy is perfected, so blaming imperfection reverses the argument. That ability itself comes from birth is a familiar point which this paragraph does not make.
- id: summary-practice-19
  difficulty: 3
  premium: true
  stem: |
    Choose the option that best captures the essence of the passage.

    Historians know how the story ended, and this, their chief advantage over the people they study, is also their chief handicap. Knowing that a war came, they comb the preceding years for its causes and pass over the equally abundant signs of peace, until those who failed to see it coming look blind. But the expectations of those people, including the mistaken ones, were among the reasons they acted as they did. To explain what happened, the historian must therefore recover the plausibility of things that did not.
  options:
    - 'Hindsight lets historians see causes that were hidden at the time, and they should use it without blaming those who lacked it.'
    - 'Hindsight hides how open the future once looked, and historians must recapture that openness to explain why people acted as they did.'
    - 'Historians cannot explain past actions, since their knowledge of the outcome prevents them from sharing the expectations of the time.'
    - 'Historians should give as much space to events that might have occurred as to those that did, since outcomes are a matter of chance.'
  answer: B
  explanation: |
    The argument is that people acted on futures that seemed possible, so explanation requires recovering those possibilities. Merely withholding blame misses this point about explanation. The author sets historians a task rather than declaring it impossible, and does not say that outcomes are chance.
- id: summary-practice-20
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    Defenders of the humanities increasingly argue that literature and philosophy produce adaptable employees. The claim may be true, and in a budget meeting it may be the only one that gets a hearing. But whoever offers it has agreed that subjects are to be valued by their contribution to earnings, and has staked the survival of poetry on there being no cheaper way to make a good manager. A defence can win the day's argument while conceding the principle on which the next one will be lost.
  options:
    - 'Defending the humanities by their career value fails in budget meetings, where their cultural worth would count for more.'
    - 'Defending the humanities by their career value is dishonest, since there are cheaper ways of training good managers.'
    - 'Defending the humanities by their career value may work for now, but accepts a standard that leaves them vulnerable.'
    - 'Defending the humanities by their career value is unavoidable, and so their teachers should gather better evidence for it.'
  answer: C
  explanation: |
    The author allows that the defence may be true and effective, but warns that it concedes the test of earnings. It is not called dishonest, and a cheaper way of training managers is a risk that is raised, not a fact that is asserted.
