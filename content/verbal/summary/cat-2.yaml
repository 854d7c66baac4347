- id: summary-cat-2-01
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    We are told to judge an argument on its merits and ignore who makes it. For a proof in geometry this is good advice, since everything relevant is on the page. But most arguments rest on evidence selected from a larger body that the reader cannot see, and a skilled advocate can assemble a compelling case from true statements for almost any conclusion. How much I should be moved by such a case depends on what the speaker would have told me had the facts pointed the other way. To ask about her interests is then part of weighing the evidence, and no substitute for doing so.
  options:
    - 'Where a speaker has an interest in the conclusion, her factual statements are likely to be false and should be disregarded.'
    - 'Since a skilled advocate can make a case for almost anything, it is wiser to assess speakers than to assess their arguments.'
    - 'Where an argument draws selectively on unseen evidence, the speaker''s motives properly bear on how much weight it deserves.'
    - 'Since true statements can mislead, arguments should be accepted only when all the relevant evidence is set out on the page.'
  answer: C
  explanation: |
    The author makes the source relevant because it tells us how the evidence was selected. The danger comes from true statements, not false ones, and assessing the speaker is part of assessing the argument rather than a replacement for it.
- id: summary-cat-2-02
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Informal settlements are usually described by what they lack, and rehousing schemes set out to supply it: solid walls, drains, a legal title. Officials are then baffled when families sell or sublet the new flats and return to the lanes. But the old dwelling was also a workshop and a shop front, within walking distance of employers and surrounded by neighbours who lent money and minded children. A flat on the ninth floor at the edge of the city improves the shelter while dismantling the livelihood that was to pay for it.
  options:
    - 'Informal settlements offer better shelter than officials suppose, and so do not need the drains and titles that schemes supply.'
    - 'Informal settlements persist because the flats built to replace them are poorly constructed and too costly for families to buy.'
    - 'Rehousing often fails because families would rather make a quick profit from their flats than enjoy better living conditions.'
    - 'Rehousing often fails because it treats homes as shelter alone, overlooking the work and support that their setting provides.'
  answer: D
  explanation: |
    The paragraph explains the return to the lanes by the economic and social functions of the old home. It accepts that the flats are better shelter, so poor construction is not the reason, and selling is a response to lost livelihoods rather than greed.
