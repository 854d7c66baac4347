- id: completion-live-01
  difficulty: 1
  stem: |
    Choose the sentence that best completes the paragraph.

    For years, the fishers of the lake used nets with a very fine mesh. These caught even the youngest fish, before they had had a chance to breed. Each season the catch was smaller, and each season the fishers responded by using finer nets still. ____
  options:
    - 'Nylon nets last longer than cotton ones.'
    - 'The lake was soon teeming with fish again.'
    - 'Their patience was at last being rewarded.'
    - 'Their remedy was only deepening the problem.'
  answer: D
  explanation: |
    Fine nets caused the decline, so finer ones must make it worse, and the ending should say so. A lake teeming with fish would follow only if the young were allowed to breed.
- id: completion-live-02
  difficulty: 1
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    Many people believe that a goldfish can remember things for only a few seconds. ____ In experiments, goldfish have learnt to press a lever for food and have still known the trick months later.
  options:
    - 'They are among the most popular of pets.'
    - 'The evidence tells a very different story.'
    - 'Scientists have now confirmed this belief.'
    - 'This is why they are so hard to train.'
  answer: B
  explanation: |
    The gap lies between a popular belief and a finding that contradicts it, so it must signal the contradiction. Saying that scientists have confirmed the belief leads on to 'experiments' but clashes with their result.
- id: completion-live-03
  difficulty: 2
  stem: |
    Choose the sentence that best completes the paragraph.

    A weather forecaster learns by the next evening whether she was right, and she makes such predictions every day. An adviser who foretells the state of the economy twenty years ahead may retire before a single forecast falls due. Both accumulate experience, and both grow more confident with age. ____
  options:
    - 'Neither, though, has any means of finding out when she is wrong.'
    - 'Both, therefore, are equally deserving of the public''s confidence.'
    - 'Only the second, though, has had the time to learn from mistakes.'
    - 'Only the first, though, has had her confidence regularly tested.'
  answer: D
  explanation: |
    The paragraph contrasts quick feedback with almost none, then notes a surface likeness. The ending should return to the difference: only the weather forecaster's confidence has been checked. Calling them equally deserving treats years of experience as if they were years of feedback.
- id: completion-live-04
  difficulty: 2
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** The difficulty was that nobody wanted to be the first to buy one.

    **Paragraph:** The early makers of the telephone had no doubt that it was useful. ___(1)___ An instrument, after all, was worthless until there was someone else to ring. ___(2)___ Salesmen got round this by offering the devices in pairs, to link a merchant's house with his warehouse. ___(3)___ Such private lines were later joined through exchanges. ___(4)___ From then on, each new subscriber made the service more attractive to the next.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: A
  explanation: |
    'After all' introduces a reason for something just said, and an instrument's being worthless alone explains reluctance to buy first. The sentence therefore goes in blank 1. Blank 2 is tempting because 'got round this' could follow it, but 'after all' would then offer worthlessness as a reason for thinking the telephone useful.
- id: completion-live-05
  difficulty: 2
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** Only then did anyone think of asking the nurses.

    **Paragraph:** A hospital wanted to know why medicines on one ward were so often given late. ___(1)___ It first installed software to send reminders, which changed nothing. ___(2)___ Next it hired consultants, whose report ran to two hundred pages. ___(3)___ Their recommendations were followed for a year, at the end of which the delays were as bad as ever. ___(4)___ They explained at once that the ward had a single key to the medicine cupboard.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: D
  explanation: |
    'Only then' follows the last failed remedy, and 'they explained at once' needs people who knew the answer all along. Both point to blank 4. In blank 3 the failed recommendations would become the nurses', and the final 'they' would have nobody suitable to refer to.
- id: completion-live-06
  difficulty: 2
  stem: |
    Choose the sentence that best opens the paragraph.

    ____ In a village, a borrower who defaults must face the lender at every wedding and in every market for the rest of his life. In a city he can simply move to another district. Contracts, credit scores and courts are the costly machinery with which strangers reproduce what neighbours get for nothing.
  options:
    - 'Trust comes cheaply where people cannot avoid meeting again.'
    - 'People who live in villages are by nature more honest than others.'
    - 'Courts are the only means by which a debt can be enforced.'
    - 'Borrowing is far more common in the city than in the village.'
  answer: A
  explanation: |
    The paragraph explains repayment by repeated contact, which cities must replace with institutions. The opener should state that principle. Saying that villagers are more honest by nature gets the cause wrong: it is their situation that differs, not their character.
- id: completion-live-07
  difficulty: 2
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    Octopuses pose a puzzle for the usual account of intelligence. That account holds that large brains evolve in long-lived, sociable animals, which must keep track of allies and rivals over many years. ____ Yet it opens jars, solves mazes and learns to tell one keeper from another.
  options:
    - 'Elephants and chimpanzees both fit this description very well.'
    - 'The typical octopus lives alone and dies within a year or two.'
    - 'The typical octopus is a remarkably quick and curious learner.'
    - 'The typical octopus spends many years in a large, stable group.'
  answer: B
  explanation: |
    The 'yet it' after the gap needs a single animal that ought, on the usual account, to be dull. A solitary, short-lived octopus supplies both the subject and the puzzle. Calling it a quick learner agrees with the last sentence, so 'yet' would have nothing to oppose.
- id: completion-live-08
  difficulty: 3
  stem: |
    Choose the sentence that best completes the paragraph.

    A tradition is commonly pictured as an heirloom, handed down unchanged and spoilt by any alteration. But the schools of music that have lasted longest are full of quarrels over what the founder really meant, and each generation has settled them differently. It is the schools with no remaining students whose repertoire is at last fixed and beyond dispute. ____
  options:
    - 'A school survives only by forgetting that it had a founder.'
    - 'The heirloom is thus a fair image of a flourishing school.'
    - 'Perfect constancy is the mark of a tradition that has died.'
    - 'Quarrels are thus the commonest cause of a tradition''s death.'
  answer: C
  explanation: |
    Living schools argue and change, while only extinct ones stay fixed, so the ending should link constancy with death. Forgetting the founder overshoots: the lasting schools care enough about the founder to keep quarrelling over what was meant.
- id: completion-live-09
  difficulty: 3
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** Its very success, however, removes the evidence that it was ever needed.

    **Paragraph:** ___(1)___ A vaccination campaign begins with every advantage, for parents have seen the disease and dread it. ___(2)___ They queue for hours, and within a generation the wards are empty. ___(3)___ New parents, who have never watched a child struggle for breath, see only the needle and the occasional fever. ___(4)___ Some of them decide, not unreasonably on what they have seen, that the precaution is worse than the risk. It is usually the returning disease that corrects them.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: C
  explanation: |
    'Its very success' needs the empty wards before it, and the lost evidence explains why new parents see only the needle. The turn belongs in blank 3. In blank 2 no success has been reported yet, and the parents would be queuing just after being said to lose their reason for doing so.
- id: completion-live-10
  difficulty: 3
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    Those who want a reform usually compare the present system, with all its known abuses, to their proposal as it appears on paper. ____ The proposal too will be run by tired officials, gamed by clever lawyers and starved of funds in a bad year. It may still be the better choice, but that can be known only after it has been imagined in the same shabby condition as its rival.
  options:
    - 'The contest is unfair, for only one side has had to face reality.'
    - 'The contest is decisive, for a plan on paper has no such faults.'
    - 'The contest is unfair, for the present system''s abuses are invented.'
    - 'The contest is pointless, for no reform can improve on the present.'
  answer: A
  explanation: |
    The sentences after the gap insist that both systems be judged as they would work in practice. The gap must therefore object to comparing a real system with an ideal one. Saying that no reform can improve matters is contradicted by 'it may still be the better choice'.
