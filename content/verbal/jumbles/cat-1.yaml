- id: jumbles-cat-1-01
  difficulty: 2
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Parents who take it are rarely indifferent to their heritage; they have noticed which language gets people hired.
    2. Languages are often said to die, as though they had simply grown old.
    3. Unless that calculation changes, no quantity of dictionaries and recordings will bring the old speech back to the dinner table.
    4. The metaphor hides a decision, taken in one household after another, to raise the children in a different tongue.
  options: ['2, 4, 1, 3', '4, 1, 3, 2', '2, 1, 4, 3', '4, 2, 3, 1']
  answer: A
  explanation: |
    The paragraph runs 2, 4, 1, 3. 'The metaphor' in sentence 4 is the talk of dying in sentence 2. 'Take it' in sentence 1 means taking the decision named in sentence 4, and the parents' reasoning about jobs is 'that calculation' in sentence 3. The order 2, 1, 4, 3 leaves the parents with no decision to take and separates the calculation from its explanation.
- id: jumbles-cat-1-02
  difficulty: 3
  stem: |
    Choose the order in which the five sentences form a coherent paragraph.

    1. The division seems sensible, since emergencies are where judgement is needed.
    2. Automation is usually given the routine parts of a job, leaving the emergencies to a human being.
    3. Deprived of this apprenticeship, the operator is kept on for a competence that the arrangement itself erodes.
    4. The answer is thousands of uneventful hours spent on exactly the tasks that have now been handed over.
    5. It overlooks the question of where that judgement came from in the first place.
  options: ['2, 1, 3, 5, 4', '2, 5, 4, 1, 3', '2, 1, 5, 3, 4', '2, 1, 5, 4, 3']
  answer: D
  explanation: |
    The paragraph runs 2, 1, 5, 4, 3. Sentence 2 describes a division of labour, sentence 1 grants its appeal, and sentence 5 questions 'that judgement'. Sentence 4 answers the question, and its hours of routine work are 'this apprenticeship' in sentence 3. The order 2, 5, 4, 1, 3 moves quickly to the criticism but uses 'that judgement' before sentence 1 has mentioned any.
