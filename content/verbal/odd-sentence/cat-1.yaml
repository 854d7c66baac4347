- id: odd-sentence-cat-1-01
  difficulty: 2
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. By matching the inner rings of a living tree to the outer rings of an old beam, researchers can extend this pattern backwards.
    2. Trees of one region therefore share a pattern of thick and thin bands, as distinctive as a signature.
    3. A tree ring records the year in which it grew, being wide after good rains and narrow after drought.
    4. Beams cut from slow-growing trees were prized by builders for their strength and resistance to rot.
    5. Enough such overlaps yield a calendar reaching far beyond the life of any single tree.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: D
  explanation: |
    Sentences 3, 2, 1 and 5, in that order, explain how ring patterns are joined into a long calendar. Sentence 4 shares the beams and the idea of growth but values wood as a building material, not as a record. Sentence 1 describes the matching that sentence 5 calls 'such overlaps'.
- id: odd-sentence-cat-1-02
  difficulty: 3
  stem: |
    Four of these five jumbled sentences can be arranged into a coherent paragraph. Choose the one that does not belong.

    1. Maintenance suffers from a peculiar handicap in politics: when it succeeds, nothing happens.
    2. Decay on this pattern needs no corruption to explain it, only officials responding to what voters can see.
    3. Contractors who bribe their way to a bridge project commonly recover the expense by using inferior cement.
    4. A minister who diverts money from upkeep to construction thus collects the credit at once and leaves the cracks to a successor.
    5. A new bridge can be inaugurated, but there is no ceremony for an old one that has failed to collapse.
  options: ['Sentence 1', 'Sentence 2', 'Sentence 3', 'Sentence 4']
  answer: C
  explanation: |
    Sentences 1, 5, 4 and 2, in that order, explain decay by the invisibility of good upkeep. Sentence 3 offers bribery as a cause of weak bridges, the very kind of explanation that the paragraph says it does not need, and nothing introduces it as a rival view. Sentence 2 also mentions corruption, but it is the conclusion drawn from the minister's incentives in sentence 4.
