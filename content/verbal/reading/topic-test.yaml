- id: reading-topic-test-s1
  passage: |
    A ruin looks like the one kind of building that nobody is responsible for. The roof has gone, the owners have gone, and time has been left to do as it pleases. In fact a ruin open to the public is among the most closely managed of structures. Left to itself, a roofless wall takes in water, sprouts a peepal sapling and within a few generations becomes a mound. To keep it looking as though it were falling down, engineers must work continually to ensure that it does not. They cap it with hidden mortar, thread it with steel and poison its weeds. What the visitor admires as the work of time is a single frame of a film, at which someone has pressed pause.

    Which frame? Usually the one that happened to be showing when the archaeological department arrived. Conservators defend this choice as a form of modesty. To rebuild the missing dome would be to guess, and to pass off the guess as history; better to keep what was found and add nothing. The scruple is honourable, and it has saved many monuments from confident improvers. But the rule against adding has seldom been matched by a rule against taking away. At site after site, the department found families living in the gateways, a school in the stables, a shrine in a corner of the audience hall. These were classed as encroachments and removed, and lawns were laid in their place. The resulting scene, bare stone rising from silent grass, corresponds to no moment in the building's life. It is as much an invention as a new dome would have been, and a more persuasive one, since a visitor may detect fresh masonry but cannot detect an absence.

    Behind the clearances lay a theory: that a building has one true period, and that what follows is merely something that happened to it. Yet a fort that housed a garrison for sixty years and a market for three hundred has a fair claim to be called a market. Often it was the later occupants, patching a roof because they slept beneath it, who ensured that there was anything left to protect.

    It does not follow that every use should be tolerated; a furnace will destroy a painted ceiling, however long the smith's family has worked there. Choices must be made. But they should be defended as choices, and the signboard that tells us who built the place might also tell us who was asked to leave.
  questions:
    - id: reading-topic-test-s1-1
      difficulty: 2
      stem: |
        Which of the following best expresses the central argument of the passage?
      options:
        - 'Preserved ruins are decaying because departments lack the practical knowledge of their former occupants.'
        - 'Preserved ruins are shaped by decisions that should be acknowledged instead of passed off as restraint.'
        - 'Preserved ruins should be handed back to the communities that occupied them before the state arrived.'
        - 'Preserved ruins would convey history more truthfully if their missing portions were carefully rebuilt.'
      answer: B
      explanation: |
        The author shows that apparently untouched ruins are engineered and cleared, and asks that such choices be defended as choices. Returning the sites to occupants goes too far, since the last paragraph accepts that some uses must end.
    - id: reading-topic-test-s1-2
      difficulty: 2
      stem: |
        Why does the author consider the cleared site a "more persuasive" invention than a new dome?
      options:
        - 'Lawns and bare stone appeal to the modern visitor''s taste for simplicity.'
        - 'Clearance restores the site to its best-documented period.'
        - 'Removal leaves no visible sign that the site has been altered.'
        - 'Official signboards vouch for the accuracy of the scene.'
      answer: C
      explanation: |
        A visitor may spot new masonry but cannot see what has been taken away, so the cleared site passes for authentic. It does not restore any period: the author says that it matches no moment in the building's life.
    - id: reading-topic-test-s1-3
      difficulty: 1
      stem: |
        The comparison with a paused film conveys that a ruin on display is
      options:
        - 'one stage of a process that has been deliberately halted.'
        - 'a spectacle arranged chiefly for the amusement of tourists.'
        - 'a scene that decays too slowly for a visitor to notice.'
        - 'a fragment too small to reveal the building''s original plan.'
      answer: A
      explanation: |
        Decay would carry on until the wall became a mound, but engineers hold it at one point. Slow, unnoticed decay misses the force of "pressed pause", which is that someone has stopped the process on purpose.
    - id: reading-topic-test-s1-4
      difficulty: 3
      stem: |
        Which of the following would a holder of the "theory" in the third paragraph be most likely to do?
      options:
        - 'Leave a palace''s collapsed wing on the ground, to show the passage of the centuries'
        - 'Display a palace''s royal and hospital fittings together, to record its changing fortunes'
        - 'Strip a palace of the fittings from its century as a hospital, to reveal its real character'
        - 'Close a palace''s kitchen to its present users, to keep smoke from their recent murals'
      answer: C
      explanation: |
        The theory gives a building one true period and treats later life as incidental, which is the reasoning behind stripping out the hospital. Closing the kitchen also removes users, but it does so to protect later additions from damage and assumes no single true period.
    - id: reading-topic-test-s1-5
      difficulty: 2
      stem: |
        The example of the furnace is included in order to
      options:
        - 'question whether paintings matter more than people''s livelihoods.'
        - 'mark a limit to the author''s sympathy for continued occupation.'
        - 'suggest that later occupants usually did more harm than good.'
        - 'show that a long period of use gives occupants a right to stay.'
      answer: B
      explanation: |
        Having spoken up for later occupants, the author concedes that some uses are too destructive to allow, however old. One harmful use does not show that occupants usually did harm; the previous paragraph credits them with saving buildings.
- id: reading-topic-test-s2
  passage: |
    When an animal passes a test of intelligence, sceptics line up to offer humbler explanations. Perhaps the horse was reading its trainer's face; perhaps the crow had stumbled on the trick and merely repeated it. This vigilance is proper, and generations of students have been taught to prefer the simplest mental process that will account for a performance. What is curious is that the vigilance so often lapses when the animal fails. A success is treated as a puzzle about the experiment, a failure as a fact about the species.

    Yet failure has at least as many humble explanations. The subject may be frightened, or bored, or not fond of grapes. It may be unable to grip the tool provided. Suppose we offer an elephant a stick with which to knock down fruit, and it declines. We may conclude that it cannot grasp the idea of a tool. But an elephant locates food largely by smell, and to pick up a stick with its trunk is to block its nose at the moment it most needs it. Offer it a box to stand on and we may get a different answer. The original test seemed neutral only because it was designed by a creature whose hands and nose are conveniently separate.

    The imbalance is sometimes defended as caution: better to deny an ability that exists than to credit one that does not. But both are errors, and a procedure that guards against just one of them does not reduce our mistakes so much as decide their direction. Nor is the preferred error harmless, given that our estimates of animals' minds help to settle how they may be housed and killed.

    There is a danger on the other side, which enthusiasts are slow to admit. If every failure can be blamed on the apparatus, then the claim that an animal has some ability can never lose. One simply redesigns the test until, by luck if nothing else, some individual passes. The remedy is to make the excuse do some work. A researcher who says that the animal failed because the task was visual should be able to say beforehand which other versions it will fail and which it will pass, and should show separately that it can see the objects, handle them and care about the reward. A failure that survives such checks is a real discovery. We have rather fewer of those than the textbooks suggest.
  questions:
    - id: reading-topic-test-s2-1
      difficulty: 1
      stem: |
        The "imbalance" that the author criticises is the tendency to
      options:
        - 'test animals'' eyesight more thoroughly than their sense of smell.'
        - 'study animals that resemble humans more often than other kinds.'
        - 'publish animals'' successes more readily than their failures.'
        - 'examine animals'' successes more critically than their failures.'
      answer: D
      explanation: |
        The first paragraph says that a success prompts a search for other explanations whereas a failure is taken at face value. The imbalance is one of scrutiny; what gets published is never discussed.
    - id: reading-topic-test-s2-2
      difficulty: 2
      stem: |
        The elephant example chiefly shows that
      options:
        - 'a test can carry unnoticed assumptions drawn from the human body.'
        - 'elephants understand tools better than most other animals do.'
        - 'a simple mental process can produce an apparently clever act.'
        - 'an animal will not show its abilities for a reward that it dislikes.'
      answer: A
      explanation: |
        The stick test looked neutral only to a creature whose hands and nose are separate. An unattractive reward is another possible cause of failure in the passage, but the elephant's difficulty is that holding the stick blocks its nose.
    - id: reading-topic-test-s2-3
      difficulty: 3
      stem: |
        A procedure that "does not reduce our mistakes so much as decide their direction" is best illustrated by
      options:
        - 'a bank that cuts both bad loans and wrongful refusals by collecting better data.'
        - 'a bank that avoids bad loans by a rule which also turns away many sound borrowers.'
        - 'a bank that conceals its bad loans by recording them under a different heading.'
        - 'a bank that approves loans at random and so errs as often one way as the other.'
      answer: B
      explanation: |
        Guarding against one kind of error alone trades it for the opposite kind, as when fewer bad loans are bought with more wrongful refusals. Concealing bad loans changes how errors are reported, not which errors are made.
    - id: reading-topic-test-s2-4
      difficulty: 2
      stem: |
        A lizard fails a counting task, and a researcher blames the cold laboratory. The author would most approve if she next
      options:
        - 'stated in advance at what temperatures it should succeed, and tested this.'
        - 'accepted the failure as the simplest account and turned to another species.'
        - 'reported that lizards can count, though not under laboratory conditions.'
        - 'varied the task in many ways until one of her lizards managed to pass it.'
      answer: A
      explanation: |
        The author wants an excuse to yield predictions made beforehand and then checked. Varying the task until some animal passes is the very practice warned against, since it may succeed by luck.
    - id: reading-topic-test-s2-5
      difficulty: 2
      stem: |
        The last two sentences of the passage imply that the author believes that
      options:
        - 'many accepted claims about what animals cannot do have since been shown to be false.'
        - 'experiments are unsuited to establishing that an animal lacks an ability.'
        - 'textbooks give too little space to the experiments in which animals fail.'
        - 'many accepted claims about what animals cannot do are inadequately tested.'
      answer: D
      explanation: |
        A failure counts as a discovery once it survives proper checks, and fewer have done so than textbooks suggest. That makes the claims unproven, which is different from their having been proved false.
