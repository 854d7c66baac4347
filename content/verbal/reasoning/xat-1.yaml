- id: reasoning-xat-1-01
  difficulty: 2
  stem: |
    A chief executive says: "Our policy of promoting only from within is clearly the best one for the company. I have asked all our senior managers, and every one of them supports it."

    Which of the following, if true, best exposes the weakness of this evidence?
  options:
    - 'The senior managers owe their posts to the policy, and those who objected to it have since left.'
    - 'The senior managers earn less than their counterparts at rival firms, and are aware of it.'
    - 'The senior managers were consulted one at a time, and did not hear each other''s answers.'
    - 'The senior managers disagree about several other policies, and often say so in meetings.'
  answer: A
  explanation: |
    The people consulted are those whom the policy has favoured and retained, so their approval says little about its value to the company. Separate consultation and open disagreement on other matters would make the unanimity more credible, not less.
- id: reasoning-xat-1-02
  difficulty: 3
  stem: |
    "An institution that is never criticised is either perfect or feared. And no institution is perfect."

    If these statements are true, which of the following must also be true?
  options:
    - 'An institution that is criticised at some time is not feared.'
    - 'An institution that is not feared is criticised at some time.'
    - 'An institution that is imperfect is criticised at some time.'
    - 'An institution that is feared is not criticised at any time.'
  answer: B
  explanation: |
    With perfection ruled out, an institution that is never criticised must be feared. The contrapositive is that one which is not feared is sometimes criticised. Saying that feared institutions escape criticism reverses the conditional, and an imperfect one may escape it by being feared.
- id: reasoning-xat-1-03
  difficulty: 3
  stem: |
    A philosopher argues: "We do not blame a person for being short, because he did not choose his height. But nobody chooses the temperament and upbringing from which his choices flow. So we should not blame people for their choices either."

    Which of the following, if true, most directly challenges the analogy?
  options:
    - 'Most societies have blamed people for their choices, and some have mocked the short.'
    - 'People who are blamed for their choices often feel that they have been treated unjustly.'
    - 'Height is influenced by upbringing as well as by birth, just as a person''s temperament is.'
    - 'Blame is fitting for whatever can respond to reasons, as choices can and height cannot.'
  answer: D
  explanation: |
    An analogy is undermined by a relevant difference between its cases. If blame depends on responsiveness to reasons, height and choices differ in just the way that matters, even if both have unchosen origins. What most societies have done describes a practice without justifying it.
- id: reasoning-xat-1-04
  difficulty: 2
  stem: |
    A city doubled the width of its most congested road. Three years later, rush-hour journeys on it took as long as before, although the city's population and its number of vehicles had hardly changed.

    Which of the following, if true, best explains this?
  options:
    - 'Several large offices along the road allowed their staff to begin working from home.'
    - 'Drivers who used to avoid the road at rush hour began using it once it was widened.'
    - 'The city widened a parallel road as well, drawing away some of the heavier traffic.'
    - 'The work of widening the road caused severe delays in the six months that it lasted.'
  answer: B
  explanation: |
    The same vehicles can make different trips, and extra space attracts those who had been choosing other routes or times. Delays during construction ended long ago, while home working and a better parallel road should have made journeys quicker.
- id: reasoning-xat-1-05
  difficulty: 3
  stem: |
    A fund's advertisement says: "Each of the five schemes we offer has beaten the market over the last ten years. This shows that our managers have skill and not just luck."

    The answer to which question would be most useful in evaluating the argument?
  options:
    - 'How many investors have joined the five schemes in the last ten years?'
    - 'How much are the fund''s managers paid compared with those of its rivals?'
    - 'How many schemes did the fund run ten years ago that it has since closed?'
    - 'How far did the market as a whole rise over the course of the ten years?'
  answer: C
  explanation: |
    Five winners out of five is impressive, but five survivors out of fifty could easily be luck. The number of closed schemes tells us which it is. The market's own rise is already allowed for, since the claim is about beating it.
- id: reasoning-xat-1-06
  difficulty: 2
  stem: |
    A consultant argues: "Each department of this hospital has arranged its work so as to keep its own costs as low as possible. So the hospital as a whole must be running at the lowest possible cost."

    Which of the following, if true, best shows why the conclusion need not follow?
  options:
    - 'The laboratory saves money by testing in weekly batches, which keeps patients in costly wards for longer.'
    - 'The pharmacy saves money by buying unbranded drugs, which work just as well as the costly branded ones.'
    - 'The surgical department spends more than any other, although it treats fewer patients than most of them.'
    - 'The hospital spends less on each patient than it used to, but more of its patients complain about the food.'
  answer: A
  explanation: |
    What is cheapest for one part may push larger costs on to another, as the laboratory's batches do to the wards. The sum of separate minimums is then not the overall minimum. Complaints about food concern quality, whereas the conclusion is only about cost.
