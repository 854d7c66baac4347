- id: summary-cat-1-01
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    The earliest writing from Mesopotamia consists largely of receipts: so much barley, so many sheep. Poetry appears only centuries later. This is sometimes taken to show that the people of the first cities had little inner life, or little interest in it. But songs and stories already had a reliable home in trained memories, and gained nothing from being pressed into clay. It was the debts of strangers that nobody could be trusted to remember. A new medium records first what the old one handled worst, and is a poor guide to what its users valued most.
  options:
    - 'Early writing recorded accounts because memory served these badly, so its contents do not reveal what people cared about most.'
    - 'Early writing was too crude to record poetry, which had therefore to be preserved in trained memories for several centuries.'
    - 'Early writing recorded accounts because trade mattered most in the first cities, and poetry developed only as they grew richer.'
    - 'Early writing displaced memory in commerce and then in literature, showing that new media in time take over from older ones.'
  answer: A
  explanation: |
    The author explains the receipts by the weakness of memory for debts and warns against reading priorities from them. Poetry stayed oral because it was already well served; the paragraph does not say that the script was too crude for it.
- id: summary-cat-1-02
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    Conservationists commonly aim to return an ecosystem to its natural state, and commonly take that to be the state in which they first knew it. Each generation thus measures loss from an already diminished starting point, and regards as abundance what its grandparents would have called collapse. Historical records can correct the amnesia, but they do not supply a true baseline, for however far back one goes, one finds change. What they supply is a sense of how much a place is capable of supporting. Which of its possible states to aim for remains a choice, and the past cannot make it for us.
  options:
    - 'Since ecosystems have always changed, historical records are of little help to those who must decide how to restore them.'
    - 'History can correct our shrunken sense of what ecosystems can support, but cannot settle which state we ought to restore.'
    - 'Since each generation overlooks earlier losses, conservationists should aim for the oldest state of which records survive.'
    - 'History can reveal the natural state of an ecosystem, which each generation mistakes for the state that it first encountered.'
  answer: B
  explanation: |
    Records are given one job, showing what is possible, and denied another, fixing the goal. Treating them as revealing a natural or oldest correct state ignores the denial, while calling them of little help ignores the job that they do.
