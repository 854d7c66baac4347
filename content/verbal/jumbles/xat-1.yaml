- id: jumbles-xat-1-01
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. While she is present, this saves time, since any question can be settled by walking into her room.
    2. The omission is discovered only on the day the room is empty.
    3. The founder of a family firm often keeps its most important knowledge in her head.
    4. That very convenience ensures that nobody troubles to write the answers down.
  options: ['3, 1, 2, 4', '3, 1, 4, 2', '3, 4, 2, 1', '1, 4, 3, 2']
  answer: B
  explanation: |
    The paragraph runs 3, 1, 4, 2. 'This' in sentence 1 is the habit described in sentence 3. The time saved is 'that very convenience' in sentence 4, and the failure to write things down is 'the omission' in sentence 2, whose empty room echoes sentence 1. The order 3, 1, 2, 4 discovers an omission before anything has been omitted.
- id: jumbles-xat-1-02
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. Tolerance is often confused with having no strong opinions.
    2. It is therefore rarer than our easy-going age supposes, much of what passes for it being indifference or weakness.
    3. The virtue appears only when both are present and the hand is nevertheless stayed.
    4. Nor is objection enough, for a person who lacks the power to interfere is merely enduring.
    5. Yet one can tolerate only what one objects to; the rest one simply likes or ignores.
  options: ['1, 5, 3, 4, 2', '5, 4, 3, 1, 2', '1, 5, 4, 3, 2', '1, 4, 5, 3, 2']
  answer: C
  explanation: |
    The paragraph runs 1, 5, 4, 3, 2. Sentence 5 corrects the confusion in sentence 1 by naming a first condition, objection. 'Nor is objection enough' in sentence 4 adds a second, power, so that sentence 3 can say 'both'; sentence 2 then names what is left when either is missing. The order 1, 5, 3, 4, 2 says 'both' when only one condition has been given.
