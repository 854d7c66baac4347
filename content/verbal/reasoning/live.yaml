- id: reasoning-live-01
  difficulty: 1
  stem: |
    Since a city launched an app for reporting potholes, the number of potholes reported each month has tripled. A newspaper concludes that the city's roads have become much worse.

    Which of the following, if true, most weakens the conclusion?
  options:
    - 'Before the app, the city''s roads were already worse than those of nearby cities.'
    - 'Since the app, the city has reduced the amount that it spends each year on maintaining its roads.'
    - 'Before the app, most people who noticed a pothole found it too troublesome to report.'
    - 'Since the app, the number of heavy lorries using the city''s roads has increased.'
  answer: C
  explanation: |
    Easier reporting can triple the reports with no change in the roads. Lower spending and more lorries would support the newspaper, and a comparison with other cities says nothing about change over time.
- id: reasoning-live-02
  difficulty: 2
  stem: |
    Sparrows in a noisy city sing at a higher pitch than sparrows of the same species in the countryside. A biologist proposes that individual birds raise their pitch in response to the low rumble of traffic, rather than inheriting a higher voice.

    Which of the following, if true, best supports the proposal?
  options:
    - 'Several other species of bird also sing at a higher pitch in cities than in the countryside.'
    - 'City sparrows hatched and reared in silence sing at the same high pitch as their parents.'
    - 'City sparrows with higher voices raise more chicks than those that have lower voices.'
    - 'Country sparrows raise their pitch within minutes when recordings of traffic are played.'
  answer: D
  explanation: |
    A change within minutes in the same bird shows adjustment and cannot be inheritance. High pitch in birds reared in silence, or more chicks for high singers, would favour the inherited explanation. The pattern in other species fits either.
- id: reasoning-live-03
  difficulty: 2
  stem: |
    A company will replace its annual written test for drivers with a test on a simulator. Since the simulator measures reaction time, which the written test cannot, the company expects it to be better at identifying drivers likely to have accidents.

    The argument assumes that
  options:
    - 'reaction time on the simulator has some relation to the risk of an accident.'
    - 'drivers who do badly on the simulator can improve with further training.'
    - 'the written test is of no use in identifying drivers likely to have accidents.'
    - 'slow reaction is the most common cause of accidents among the drivers.'
  answer: A
  explanation: |
    The only advantage cited is the measurement of reaction time, which is worthless for the purpose unless it bears on accidents. It need not be the most common cause, and the written test can be of some use while still being bettered.
- id: reasoning-live-04
  difficulty: 2
  stem: |
    The average salary at a firm fell this year. Yet everyone who worked there last year is still there, and each of them has received a rise.

    If these statements are true, which of the following must also be true?
  options:
    - 'The firm has taken on more people this year than it took on in the previous year.'
    - 'Each person whom the firm has taken on earns less than last year''s average.'
    - 'The firm has taken on at least one person who earns less than last year''s average.'
    - 'The firm''s total spending on salaries is lower this year than it was last year.'
  answer: C
  explanation: |
    The old staff now average more than before, so only newcomers earning below the old average could pull the figure under it. At least one must do so, but not each: a highly paid recruit could be outweighed by several juniors. Total spending has risen.
- id: reasoning-live-05
  difficulty: 2
  stem: |
    No study has shown that the new food colouring is harmful. Indeed, it is so new that no study of its effects has been completed. We may therefore be confident that it is safe.

    The reasoning is flawed because it
  options:
    - 'takes for granted that a newer product is safer than the one that it is to replace.'
    - 'treats a lack of evidence of harm as proof of safety when nobody has yet looked.'
    - 'assumes that a substance which is harmful in large doses is harmful in small ones.'
    - 'relies on studies conducted by people who have an interest in the product''s success.'
  answer: B
  explanation: |
    A failure to find harm is reassuring only if there has been a search capable of finding it. Here there has been none. The colouring's newness is mentioned to explain the absence of studies, not to compare it with an older product.
- id: reasoning-live-06
  difficulty: 3
  stem: |
    A school introduced a fine of ₹50 for parents who collect their children late, and late collections increased. The principal concludes that the fine led parents to see lateness as a service they could buy rather than as a wrong done to teachers.

    Which of the following, if true, most strengthens the principal's explanation?
  options:
    - 'Most parents, when asked about the new arrangement, were unaware that any fine had been introduced.'
    - 'Roadworks, which began in the week the fine was introduced, have slowed the traffic near the school.'
    - 'Teachers, who used to overlook short delays, now record each one so that the fine can be collected.'
    - 'Late parents, who used to apologise to the teachers, now seldom do so and simply ask for a receipt.'
  answer: D
  explanation: |
    The explanation is about a change in attitude, and replacing apologies with requests for receipts is direct evidence of it. Roadworks and stricter recording are rival explanations of the increase, and parents unaware of the fine could not have been changed by it.
- id: reasoning-live-07
  difficulty: 3
  stem: |
    Economist: Our region's exporters will survive only if the port is modernised. The port will not be modernised unless the state guarantees the loan. Fortunately, the state has just agreed to guarantee it. So the exporters will survive.

    Which of the following best describes the flaw?
  options:
    - 'It treats conditions that are required for an outcome as though they ensured it.'
    - 'It infers that the exporters will all survive from the fact that some of them will.'
    - 'It overlooks the possibility that the port could be modernised with no guarantee.'
    - 'It treats conditions that would ensure an outcome as though they were required.'
  answer: A
  explanation: |
    The guarantee is necessary for modernisation, and modernisation for survival, but neither is said to be enough. The port may still not be modernised, or the exporters may fail anyway. Modernisation without a guarantee is excluded by a premise, so it is not an overlooked possibility.
- id: reasoning-live-08
  difficulty: 2
  stem: |
    After bright lamps were installed in one ward of a city, night-time thefts there fell by 200 a year. The commissioner concludes that installing such lamps in that ward has reduced theft in the city as a whole.

    Which of the following would be most useful to know in evaluating the conclusion?
  options:
    - 'Whether the ward had more thefts than other wards before the lamps came'
    - 'Whether thefts in the neighbouring wards rose after the lamps were installed'
    - 'Whether the lamps cost more to run than the value of the goods once stolen'
    - 'Whether residents of the ward feel safer since the lamps were installed'
  answer: B
  explanation: |
    The conclusion moves from one ward to the whole city, and fails if thieves have merely shifted next door. Running costs bear on whether the lamps are good value, and residents' feelings do not measure the number of thefts.
