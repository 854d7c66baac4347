- id: reading-xat-1-s1
  passage: |
    In the last year of her life I set out to write down my grandmother's recipes. I came with a notebook, a set of steel measuring spoons and the conviction that I was performing a rescue. She was amused, and co-operated as one might with a child playing doctor. When she reached for the tamarind I would intercept her hand, empty it on to the scales and note the figure. On Monday it was eighteen grams. On Thursday, for the same dish, it was thirty. I asked which was correct. She said that Thursday's tomatoes had been sweet.

    I decided that she had a system and was merely bad at stating it. So I added a note about tomatoes. Then it emerged that the tamarind was new, and that old tamarind behaved otherwise; that it had been raining; that my uncle was expected, and had been unwell. My notes acquired notes. By the end of the month the entry for a simple rasam ran to five pages, and she had still not made it in a way that the five pages would have predicted. What exasperated me was that it always tasted the same. I had supposed that sameness came from doing the same thing.

    She was not, I should say, a mystic about it. She had no patience with relatives who said that the secret was love; she had known loving women who were terrible cooks. When I asked how long to fry the spices she did not smile wisely. She called me over to the pan and said, now, and a few seconds later, now it is too late, and threw them away and had me stand there while she did it again. I remember resenting these interruptions, which kept me from my writing.

    The notebook has since been typed, bound and distributed to cousins on three continents, who follow it to the gram and tell me that it is very nearly right. I am glad that it exists; very nearly is a good deal, in Toronto, in February. I seldom open it myself. But now and then, with my back to the stove and my mind on something else, I notice a change in the smell of the cumin, and my arm has taken the pan off the flame before I have thought anything at all. I had believed that I spent that year taking something down and that she was being rather unhelpful. It occurs to me that she may have had a similar opinion of her pupil, and a better plan.
  questions:
    - id: reading-xat-1-s1-1
      difficulty: 2
      stem: |
        "I had supposed that sameness came from doing the same thing." What has the narrator come to see?
      options:
        - 'A fixed routine can be followed for years without ever being put in words.'
        - 'A fond memory can make quite different dishes seem to have tasted alike.'
        - 'A constant result can require continual small adjustments to changing conditions.'
        - 'A familiar dish can taste the same even when it is quite carelessly made.'
      answer: C
      explanation: |
        The grandmother varied the tamarind because the tomatoes and much else varied, and that is why the taste held steady. An unspoken fixed routine is what the narrator first imagined; the variation was neither routine nor careless.
    - id: reading-xat-1-s1-2
      difficulty: 2
      stem: |
        The grandmother's impatience with the idea that "the secret was love" indicates that she regarded cooking as
      options:
        - 'a duty in which she took little pleasure.'
        - 'a skill of attention that could be trained.'
        - 'a set of formulae best kept within the family.'
        - 'a gift with which a few people are born.'
      answer: B
      explanation: |
        She rejects the sentimental explanation and instead makes the narrator stand by the pan to learn the right moment. Such drilling would be pointless if she thought cooking an inborn gift, and she offers no formulae.
    - id: reading-xat-1-s1-3
      difficulty: 3
      stem: |
        What was the grandmother's "better plan"?
      options:
        - 'To dictate so many exceptions that the narrator would give up the idea of a book'
        - 'To educate the narrator''s senses through the episodes that seemed like interruptions'
        - 'To let the narrator discover the recipes by trial and error, without deliberate instruction'
        - 'To keep the notebook slightly inaccurate so that her own cooking would be missed'
      answer: B
      explanation: |
        The narrator resented being called to the pan, yet it is that training which now moves the arm at the smell of cumin. It was deliberate teaching, so discovery without instruction is wrong, and nothing suggests that she sabotaged the notebook.
    - id: reading-xat-1-s1-4
      difficulty: 2
      stem: |
        The narrator's present attitude to the notebook is best described as
      options:
        - 'appreciative, with a clear sense of its limits.'
        - 'proud, with some irritation at the cousins'' doubts.'
        - 'remorseful, with a wish that it had not been shared.'
        - 'dismissive, with some pity for those who need it.'
      answer: A
      explanation: |
        The narrator is glad that it exists and says that "very nearly" is a good deal, while knowing that it missed something. Seldom opening it may look dismissive, but the remark about Toronto grants it real value.
- id: reading-xat-1-s2
  passage: |
    A company that wishes to become safer will usually begin by counting its accidents and rewarding the managers whose numbers fall. The numbers then fall. Whether anything else has happened is difficult to say, because the people who supply the figures are the people judged by them, and a sprained wrist can be kept off the books far more cheaply than a staircase can be rebuilt. The board, gazing at a descending line, may be watching the gradual failure of its own eyesight.

    The loss is greatest in the case of near misses, the occasions when the wrong drug was drawn up but not injected, or the crane's load fell on an empty yard. These are lessons for which the fee has been waived. They expose the same weaknesses as a disaster, and are far more numerous. But since they leave no wreckage, they are known only if someone chooses to tell, and that is usually the person who made the mistake. Even when told, they are readily misread. The load fell and nobody was hurt: one manager concludes that the firm was lucky, another that its precautions work. Each repetition makes the second manager more confident, on exactly the evidence that ought to alarm him.

    Hence the fashion for the blame-free workplace, in which any error may be confessed without penalty. Its advocates are right that an organisation must often choose between punishing a mistake and finding out about it. But no workforce actually wants a complete amnesty. Nurses do not wish to work beside a colleague who comes in drunk, and a management that shrugs at him forfeits their trust as surely as one that sacks a nurse for misreading a badly printed label. A line has to be drawn. The usual error is to draw it by outcome, so that the same short cut earns a wink on the day it saves time and a dismissal on the day it kills. Staff conclude, correctly, that they are being punished for bad luck.

    The better test asks whether other competent people, with the same information and under the same pressures, might well have done the same. If so, removing the individual merely leaves the trap set for a successor. This test is hard to apply, not least because the pressures often turn out to have been created by those conducting the inquiry. And a chief executive who adopts it must be prepared to explain to shareholders why, in the first year of the new safety programme, reported incidents have tripled, and why she is pleased.
  questions:
    - id: reading-xat-1-s2-1
      difficulty: 2
      stem: |
        The board "may be watching the gradual failure of its own eyesight" because the falling numbers may reflect
      options:
        - 'a decline in what is reported to it.'
        - 'its neglect of long-term investment.'
        - 'its inability to interpret statistics.'
        - 'a decline in its interest in safety.'
      answer: A
      explanation: |
        Managers rewarded for low figures can hide incidents, so the board sees less and less of what happens. The failure is in the flow of information; the board may be both keen on safety and able to read a graph.
    - id: reading-xat-1-s2-2
      difficulty: 3
      stem: |
        The second manager's error is that he
      options:
        - 'draws a general lesson from an incident that occurred once.'
        - 'conceals an incident that his superiors needed to hear about.'
        - 'blames an individual for a weakness that lay in the system.'
        - 'credits the system with an outcome that was owed to chance.'
      answer: D
      explanation: |
        The load fell, and only the emptiness of the yard prevented injury, yet he takes this as proof that precautions work. Generalising from a single incident is not the fault: he grows more confident as the incidents repeat.
    - id: reading-xat-1-s2-3
      difficulty: 3
      stem: |
        Two technicians skip the same check, as most of their competent colleagues do to meet a deadline set by management. One omission causes a fire; the other has no effect. The author would most likely advise the firm to
      options:
        - 'dismiss both so that luck plays no part in the penalty.'
        - 'announce that no future conduct will attract a penalty.'
        - 'judge the two alike and re-examine the deadline.'
        - 'discipline the one who caused the fire and warn the other.'
      answer: C
      explanation: |
        The author rejects judging by outcome and asks whether competent peers would have acted similarly. Here they do, so the pressure is the thing to fix. Dismissing both removes luck but leaves the trap set for their successors, and a complete amnesty is also rejected.
    - id: reading-xat-1-s2-4
      difficulty: 2
      stem: |
        The chief executive in the last sentence is pleased presumably because she believes that
      options:
        - 'a bad first year will make later improvements look more striking.'
        - 'minor accidents are now occurring in place of more serious ones.'
        - 'careless employees can now be identified and then removed.'
        - 'staff are now disclosing problems that were previously hidden.'
      answer: D
      explanation: |
        When honest errors stop being punished, people report them, so a higher count means better information. Using the reports to remove employees would undo the trust that produced them, and nothing suggests that the accidents themselves have changed.
- id: reading-xat-1-s3
  passage: |
    Of all the charges we bring against one another in public, hypocrisy is the most convenient. To show that an opponent is wrong, I must take a position and defend it. To show that she is a hypocrite, I need only lay her words beside her conduct; she has supplied both the law and the evidence. In a society that disagrees about nearly every value, consistency is the one standard that can be enforced on everybody, and so it comes to bear a weight that it was never built for.

    For the charge, even when proved, settles very little. The doctor who smokes is right about smoking. The campaigner who flies to a conference on the climate may be weak, or may have made a defensible calculation, but the atmosphere is unaffected by our opinion of her. When we feel that exposing her has released us from considering what she said, we have been let off on a technicality.

    Worse, a public that punishes inconsistency above all else offers its leaders two ways of escape. They can raise their conduct to the level of their principles, or lower their principles to the level of their conduct, and the second is a great deal easier. The politician who professes nothing cannot be caught out. He may even acquire a reputation for honesty, on the strength of being exactly as bad as he appears. Meanwhile, the official who proclaims a standard and falls short has at least put a weapon in the hands of others. Many a declaration of equal rights was signed by men who had no intention of honouring it, and was later read back to their successors, to great effect, by the people it had been meant to ignore.

    I do not say that conduct is never to the point. If someone tells me that a sacrifice is easy, his own failure to make it is evidence about whether it is. If he asks me to take his word for something I cannot check, I am entitled to notice that he does not act as though he believed it. And one who punishes others for what he permits himself is guilty of injustice, which is a graver thing than untidiness. But in each case we can say what is wrong without resting on the mere gap between word and deed. Some such gap is found in anyone whose ideals are worth having. The person to worry about is the one who has closed it from the wrong end.
  questions:
    - id: reading-xat-1-s3-1
      difficulty: 2
      stem: |
        The author calls the charge of hypocrisy "convenient" because it
      options:
        - 'spares the accuser from defending any view on the issue itself.'
        - 'distracts attention from the accuser''s own record of misconduct.'
        - 'appeals to the many moral values that a society holds in common.'
        - 'can be made to stick even when there is no evidence to support it.'
      answer: A
      explanation: |
        The accuser merely compares an opponent's words with her deeds and need take no position. Evidence is still required; the convenience is that the opponent supplies it, along with the standard.
    - id: reading-xat-1-s3-2
      difficulty: 2
      stem: |
        The declarations of equal rights are cited to show that
      options:
        - 'reformers achieve more by exposing motives than by appealing to principles.'
        - 'even an insincere commitment can give others a means of pressing for change.'
        - 'leaders who announce high principles usually come to believe in them in time.'
        - 'a principle loses its authority when its authors are known to have ignored it.'
      answer: B
      explanation: |
        The signatories did not mean what they said, yet the excluded later used their words effectively. The change came through pressure on successors, so the example does not show that the leaders themselves came to believe.
    - id: reading-xat-1-s3-3
      difficulty: 3
      stem: |
        In which case would the author think a speaker's conduct most relevant to whether his claim should be believed?
      options:
        - 'A professor sets out a full proof that lotteries are a losing bet, while buying a ticket every week.'
        - 'A dentist cites large published trials showing that sugar harms teeth, while eating sweets every day.'
        - 'A minister quotes audited figures showing that helmets save lives, while riding without one himself.'
        - 'An adviser says that his confidential research shows a share will soar, while selling his own holding.'
      answer: D
      explanation: |
        Conduct matters when we must take a speaker's word for something we cannot check, as with confidential research. The dentist, professor and minister offer evidence that can be examined independently, so they resemble the doctor who smokes.
    - id: reading-xat-1-s3-4
      difficulty: 2
      stem: |
        Someone who has closed the gap "from the wrong end" has
      options:
        - 'hidden the lapses for which he might be criticised.'
        - 'improved his conduct merely to protect his reputation.'
        - 'given up the standards that he was failing to meet.'
        - 'imposed on others the rules that he himself ignores.'
      answer: C
      explanation: |
        The gap between word and deed can be closed by raising conduct or lowering principles, and the author fears the second. Hiding lapses leaves the gap in place, while improving conduct, whatever the motive, closes it from the other end.
