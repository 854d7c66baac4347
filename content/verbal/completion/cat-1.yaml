- id: completion-cat-1-01
  difficulty: 2
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** These marks were long dismissed as damage.

    **Paragraph:** Libraries have traditionally prized the cleanest copy of an old book. ___(1)___ Most surviving copies, though, are covered in their owners' underlinings, objections and doodles. ___(2)___ Acting on that verdict, some dealers bleached them away to obtain a better price. ___(3)___ Historians now travel across the world to study the very same scribbles. ___(4)___ A clean copy shows only what an author wrote, but a dirty one shows what a reader made of it.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: B
  explanation: |
    'These marks' must follow the underlinings and doodles, and 'that verdict' needs a judgement on them to have been reported. That gives blank 2. Blank 3 makes a neat contrast with 'historians now', but the dealers would be acting on a verdict that nobody has yet given.
- id: completion-cat-1-02
  difficulty: 3
  stem: |
    Choose the sentence that best completes the paragraph.

    It is often assumed that a more efficient engine must reduce the amount of fuel a society burns. For any given journey, it does. But efficiency also makes journeys cheaper, and people respond by making more of them, living farther from work and sending goods by road that once were not sent at all. How far this goes varies from case to case. ____
  options:
    - 'Engineers should thus give up their pursuit of greater efficiency.'
    - 'Efficient engines thus always raise the total amount of fuel burnt.'
    - 'The net saving depends on our habits as well as on our engines.'
    - 'The fuel used on each journey is thus likely to go on increasing.'
  answer: C
  explanation: |
    The paragraph sets a saving on each journey against a rise in journeys, and says that the balance varies. The ending must keep that openness. Claiming that total fuel always rises follows the drift of the argument but contradicts 'varies from case to case'.
