- id: completion-practice-01
  difficulty: 1
  stem: |
    Choose the sentence that best completes the paragraph.

    Kavita had always blamed her poor sleep on the traffic outside her flat. Then she spent a week at her aunt's silent farmhouse, took her phone to bed as usual, and slept as badly as ever. On the last two nights, with the charger lost and the phone dead, she slept soundly. ____
  options:
    - 'The real culprit, it seemed, had been in her hand all along.'
    - 'Farmhouses, she decided, were no place for a short holiday.'
    - 'The quiet of the countryside had cured her from the very start.'
    - 'She went home more certain than ever about the traffic.'
  answer: A
  explanation: |
    The paragraph tests two causes: removing the noise changed nothing, while removing the phone worked. The ending should draw that conclusion, which 'in her hand all along' does. Crediting the quiet countryside ignores the nights on which she slept badly there.
- id: completion-practice-02
  difficulty: 1
  stem: |
    Choose the sentence that best completes the paragraph.

    Millets need far less water than rice and will grow in soil too poor for wheat. They also survive heat that would wither most other cereals. For years these qualities counted for little, as irrigation was expanding. Now, however, wells are running dry and summers are growing hotter. ____
  options:
    - 'The neglected grains suddenly look like a sensible choice.'
    - 'Millets can be made into porridge as well as flatbread.'
    - 'The hardiness of millets thus matters less than it once did.'
    - 'Farmers therefore have every reason to switch over to rice.'
  answer: A
  explanation: |
    'Now, however' signals that qualities which once counted for little have begun to count. Drought and heat are exactly what millets withstand, so they now look sensible. The sentence on porridge and flatbread stays with millets but does not complete the contrast.
- id: completion-practice-03
  difficulty: 1
  stem: |
    Choose the sentence that best opens the paragraph.

    ____ A tailor uses it to estimate how much cloth a shirt will take. A cook relies on it to turn a recipe for four into a meal for forty. Even a child dividing sweets among friends is practising it, though she would never call it a lesson.
  options:
    - 'Arithmetic is at work in many places outside the classroom.'
    - 'Calculators have made mental arithmetic quite unnecessary.'
    - 'Arithmetic is the subject that schoolchildren fear the most.'
    - 'Patience is the first thing that a skilled trade teaches.'
  answer: A
  explanation: |
    An opening sentence must name the 'it' and cover all three examples. Estimating, scaling and dividing are everyday uses of arithmetic. The sentence about children's fear names the right subject, but none of the examples shows fear.
- id: completion-practice-04
  difficulty: 1
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    Bamboo has much to offer a builder. It is light, it is strong, and it is ready to cut within a few years of planting. ____ Untreated poles are quickly attacked by insects, and they rot if left standing in damp ground.
  options:
    - 'It is, moreover, remarkably cheap to transport.'
    - 'It does, however, have some serious weaknesses.'
    - 'It therefore lasts longer than most other materials.'
    - 'It is also used to make paper and flutes.'
  answer: B
  explanation: |
    The sentences before the gap praise bamboo and the one after it lists faults, so the gap needs a turn. Only the sentence about weaknesses provides it. Cheap transport continues the praise and leaves the insects and rot unannounced.
- id: completion-practice-05
  difficulty: 1
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** This bird, however, was no ordinary pigeon.

    **Paragraph:** ___(1)___ Imran kept the window of his workshop open all summer. ___(2)___ One morning a pigeon flew in and settled on a shelf, as pigeons often did. ___(3)___ It wore a numbered ring on one leg and a tiny tube on the other. ___(4)___ Imran opened the tube and found a note with a telephone number. By evening, the racer's owner had come to collect it.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: C
  explanation: |
    'This bird' needs a pigeon to have been mentioned, and 'however' opposes the ordinariness of 'as pigeons often did'. The ring and tube then show what was unusual, so the sentence goes in blank 3. In blank 4 the 'however' would oppose a sentence that has already shown the bird to be unusual.
- id: completion-practice-06
  difficulty: 2
  stem: |
    Choose the sentence that best completes the paragraph.

    A museum that displays a ritual mask does its best to protect it. The mask is kept behind glass, at a steady temperature, and is never touched. Yet its makers meant it to be danced in, repainted each year and finally burnt. For them it was less an object than a part in a performance. ____
  options:
    - 'In saving the thing, the museum has ended the life it was made for.'
    - 'Its makers would thus be glad to find that it has been kept unchanged.'
    - 'With better climate control, the museum could honour its makers'' wishes.'
    - 'Museums should therefore collect only those masks that are in good repair.'
  answer: A
  explanation: |
    The paragraph sets preservation against a purpose that required use and destruction. The ending must capture that irony: the object survives while its role is lost. Better climate control would only preserve it longer, which is not what its makers wanted.
- id: completion-practice-07
  difficulty: 2
  stem: |
    Choose the sentence that best completes the paragraph.

    Online ratings are supposed to tell us what the typical customer thought. But writing a review takes effort, and people make the effort mainly when they are delighted or furious. The many who found the product merely adequate close the page and get on with their day. ____
  options:
    - 'Firms have consequently taken to paying for false praise of their goods.'
    - 'A larger number of reviews would thus reveal what the majority thought.'
    - 'Most products must therefore be either excellent or quite dreadful.'
    - 'The typical customer is thus the one we are least likely to hear from.'
  answer: D
  explanation: |
    The paragraph begins with what ratings should reveal and then shows that ordinary customers stay silent. The ending ties the two together. More reviews would not help, since they would come from the same two extremes, and false praise is a new subject.
- id: completion-practice-08
  difficulty: 2
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    It is often said that the camera cannot lie. ____ A photographer who shows six angry men and leaves out the empty square around them has altered nothing in the scene. Every detail in the picture is accurate, and yet the viewer comes away believing in a riot.
  options:
    - 'That is why courts place such trust in photographs.'
    - 'But viewers seldom believe what they are shown.'
    - 'But it can mislead simply through what it excludes.'
    - 'But software now makes it easy to add false details.'
  answer: C
  explanation: |
    The example that follows involves no alteration, only framing, so the gap must say that omission can deceive. The sentence on software also challenges the saying, but it is contradicted by 'has altered nothing' and 'every detail is accurate'.
- id: completion-practice-09
  difficulty: 2
  stem: |
    Choose the sentence that best opens the paragraph.

    ____ A new drug is compared with a dummy pill because patients often improve merely on being treated. The doctors are kept from knowing which is which because their hopes might colour their notes. Even the analysis is fixed in advance, lest the researchers go hunting for a pleasing result.
  options:
    - 'The hopes of a patient are often more powerful than any medicine.'
    - 'Testing a new drug takes far longer than most patients can afford to wait.'
    - 'A clinical trial is largely a set of guards against fooling ourselves.'
    - 'A clinical trial is designed chiefly to catch doctors who take bribes.'
  answer: C
  explanation: |
    The opener has to cover patients, doctors and researchers, each of whom may be misled by expectation. Guarding against self-deception covers all three. The sentence about a patient's hopes fits only the first example and overstates even that.
- id: completion-practice-10
  difficulty: 2
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** That saving, though, is made only if the bag is used again and again.

    **Paragraph:** A cotton bag seems an obvious improvement on a plastic one. ___(1)___ Each time it goes to the market, one less piece of plastic is thrown away, and the resources needed to make that piece are saved. ___(2)___ The reason is that growing and weaving cotton takes so much water and energy that the first few dozen trips merely repay the debt. ___(3)___ Many households, unfortunately, own a cupboard full of such bags, each used twice. ___(4)___ They have bought the symbol of thrift without the substance.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: B
  explanation: |
    'That saving' points back to the resources saved, and 'the reason is' needs a claim about repeated use to explain. Both links are met in blank 2. Blank 3 is tempting because of the 'few dozen trips', but it leaves 'the reason is' explaining a sentence that it actually undercuts.
- id: completion-practice-11
  difficulty: 2
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** The second is slower and far less visible.

    **Paragraph:** ___(1)___ A glacier can threaten the valley below it in two ways. ___(2)___ The first is the sudden flood, released when a lake of meltwater bursts its bank of rubble. ___(3)___ Such a flood can sweep away bridges in minutes, and it makes headlines everywhere. ___(4)___ As the ice shrinks over decades, the summer flow on which farms depend dwindles. No camera records the day on which a village becomes impossible to live in.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: D
  explanation: |
    The first threat takes up two sentences, joined by 'such a flood', and the second begins with the shrinking ice. The missing sentence marks the change in blank 4, where 'slower' and 'less visible' answer 'minutes' and 'headlines'. Blank 3 would make the swift, famous flood an account of the slow threat.
- id: completion-practice-12
  difficulty: 2
  stem: |
    Choose the sentence that best completes the paragraph.

    Managers like to promote their best salesperson to lead the sales team. The reward seems only fair. But selling calls for a hunger to win each deal oneself, whereas leading calls for the patience to let others win it, and there is little reason to expect the two in the same person. ____
  options:
    - 'The team is thus sure to learn the habits that win deals.'
    - 'Fairness thus demands that sales targets be lowered for everyone.'
    - 'The firm should thus promote whoever has sold the least.'
    - 'The firm may thus lose a fine seller and gain a poor manager.'
  answer: D
  explanation: |
    If the two jobs need different qualities, the promotion takes someone out of work done well and into work that may be done badly. Promoting the weakest seller goes too far: the paragraph says that good selling does not predict good leading, not that bad selling does.
- id: completion-practice-13
  difficulty: 2
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    Desert plants face a dilemma. To take in the carbon dioxide they need, they must open tiny pores, but open pores lose water quickly in the heat of the day. ____ The gas collected in those cool hours is stored as an acid and used after sunrise, when the pores are safely shut.
  options:
    - 'Many cacti solve the problem by sending their roots very deep.'
    - 'Many cacti solve the problem by opening theirs only at night.'
    - 'Many cacti therefore keep theirs open throughout the afternoon.'
    - 'Many cacti avoid the loss by keeping theirs shut at all times.'
  answer: B
  explanation: |
    Read past the gap: 'those cool hours' and 'after sunrise' require a mention of night. Deep roots might ease a shortage of water, but they give 'those cool hours' nothing to refer to, and pores that never opened would collect no gas.
- id: completion-practice-14
  difficulty: 2
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** Neither explanation survived a look at the attendance registers.

    **Paragraph:** ___(1)___ When girls' marks at a district school fell sharply in Class 8, the staff had two theories. ___(2)___ Some blamed the harder syllabus, and others a new teacher. ___(3)___ These showed that the girls whose marks had dropped were missing several days every month, while those who came daily did as well as ever. ___(4)___ Further inquiry revealed that the school's only girls' toilet had been locked since June. Once it was reopened, attendance and marks recovered together.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: C
  explanation: |
    'These showed' needs a plural source of evidence, and the registers are the only one available. The sentence therefore goes in blank 3, after both theories have been stated. In blank 2 it would be separated from 'these showed' by the sentence about the syllabus and the teacher.
- id: completion-practice-15
  difficulty: 2
  stem: |
    Choose the sentence that best completes the paragraph.

    Proverbs are praised as the distilled wisdom of a people. Yet for nearly every one there is another that says the reverse: we are told to look before we leap, and also that he who hesitates is lost. Whichever way a decision turns out, a saying is waiting to show that the result was obvious. ____
  options:
    - 'They have survived mainly because they are easy to remember.'
    - 'They are thus a dependable guide for anyone facing a decision.'
    - 'They serve better to explain the past than to guide a choice.'
    - 'The more cautious of the two sayings is usually the wiser.'
  answer: C
  explanation: |
    Contradictory sayings cannot tell us what to do, but one of them will always fit afterwards. The ending should state this contrast between hindsight and guidance. Ease of remembering may be true of proverbs, but nothing in the paragraph leads to it.
- id: completion-practice-16
  difficulty: 3
  premium: true
  stem: |
    Choose the sentence that best completes the paragraph.

    A rule that is never enforced might seem to be no rule at all. But consider a city in which every shop breaches some forgotten regulation, and in which inspectors ordinarily look the other way. No trader there is punished for the breach as such, since all are equally guilty. Any trader, however, can be punished for it on the day he offends someone important. ____
  options:
    - 'The dormant rule thus does no harm beyond cluttering the statute book.'
    - 'Such traders would be safer if the city employed many more inspectors.'
    - 'Rules of this kind thus teach traders that the powerful can be ignored.'
    - 'The dormant rule governs after all, by making his safety a favour.'
  answer: D
  explanation: |
    The opening 'might seem' promises a reversal: the unenforced rule does have force. That force lies in official discretion, which leaves each trader dependent on goodwill. Calling the rule harmless clutter repeats the view being overturned, and more inspectors would not remove the discretion.
- id: completion-practice-17
  difficulty: 3
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    Critics of economic models complain that they leave out most of what is true about people. ____ A map of the metro omits every street, park and gradient in the city, and is useful for just that reason. It fails only if it drops a station or is handed to someone who means to walk. The question to ask of a model, likewise, is whether what it ignores matters for the purpose at hand.
  options:
    - 'But no omission can make a model fail.'
    - 'But a good model leaves nothing out.'
    - 'And the charge is a fatal one.'
    - 'But omission is not in itself a fault.'
  answer: D
  explanation: |
    The map example shows that leaving things out can be a merit, though some omissions do matter. The gap needs exactly that limited claim. Saying that no omission can make a model fail points the right way but goes too far, since the map fails if it drops a station.
- id: completion-practice-18
  difficulty: 3
  premium: true
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** But the same reasoning is open to every other reader.

    **Paragraph:** Suppose a newspaper reports, correctly, that a certain company is about to prosper. A reader concludes that its shares are worth more than yesterday's price and decides to buy. ___(1)___ Their combined orders lift the price before any but the very quickest can be filled. ___(2)___ By mid-morning the shares cost as much as the good news justifies, and the bargain has gone. ___(3)___ Information can thus be perfectly true and, because it is public, perfectly unprofitable. ___(4)___
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: A
  explanation: |
    'The same reasoning' needs the single reader's inference before it, and 'their combined orders' needs many readers. Blank 1 meets both needs. Blank 3 is tempting as a lead-in to 'because it is public', but it would leave 'their' referring to one reader.
- id: completion-practice-19
  difficulty: 3
  stem: |
    Choose the sentence that best completes the paragraph.

    We tend to judge a decision by how it turns out. In chess this does little harm, since a bad result can nearly always be traced to a bad move. In farming or investing, however, a careful choice may be wrecked by the weather and a reckless one rescued by it. Someone who simply repeats whatever worked last time will, in such fields, be taking lessons from chance. ____
  options:
    - 'The more luck matters, the less point there is in choosing with care.'
    - 'The more luck matters, the less a single result says about the choice.'
    - 'A good result in such fields is therefore a sign of a reckless choice.'
    - 'Farmers and investors would therefore profit from a close study of chess.'
  answer: B
  explanation: |
    The contrast between chess and farming concerns how well outcomes reveal the quality of decisions. The ending generalises that point. Saying that care becomes pointless is the tempting slip: the paragraph doubts results as evidence, not the value of choosing well.
- id: completion-practice-20
  difficulty: 3
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** Such agreement would be impressive if the witnesses were independent.

    **Paragraph:** Five chronicles describe the king's last battle, and historians long treated its details as certain. ___(1)___ All five give the same date, the same number of elephants and the same dying words. ___(2)___ Four of them, however, share a peculiar misspelling of the river's name that first occurs in the fifth. ___(3)___ Their authors had evidently been copying from it, slips and all. ___(4)___ What looked like five testimonies is one testimony heard five times.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: B
  explanation: |
    'Such agreement' must follow the list of matching details, and the conditional prepares for the evidence of copying. That fixes blank 2. Blank 3 is tempting because a shared misspelling is also a kind of agreement, but a shared error is not what made the account impressive, and the sentence would cut 'it' off from the fifth chronicle.
