- id: completion-cat-2-01
  difficulty: 2
  stem: |
    Choose the blank in the paragraph where the given sentence fits best.

    **Sentence:** The plant, in effect, has called for help.

    **Paragraph:** ___(1)___ A maize seedling cannot run from the caterpillar that is eating it. ___(2)___ It is not, however, as defenceless as it looks. ___(3)___ Within hours of being bitten, its leaves release a blend of chemicals that drifts downwind to parasitic wasps. ___(4)___ The summons is soon answered, as the wasps arrive and lay their eggs in the attacker. Their larvae will eventually consume it from within.
  options: ['Blank 1', 'Blank 2', 'Blank 3', 'Blank 4']
  answer: D
  explanation: |
    'In effect' reinterprets something just described, the release of chemicals, and 'the summons' then picks up 'called for help'. The sentence belongs in blank 4. In blank 3 it would reinterpret an action that has not yet been reported.
- id: completion-cat-2-02
  difficulty: 3
  stem: |
    Choose the sentence that best fills the gap in the paragraph.

    A truly original work of art is often said to be ahead of its time, as though its audience already existed somewhere in the future and had only to be waited for. ____ The first listeners to a new kind of music have no habits with which to hear it; they acquire them from the music itself, through repeated and at first unwilling exposure. Had the piece stayed in a drawer for fifty years, it would have emerged as baffling as ever.
  options:
    - 'In truth, such a work needs only the passing of time to be understood.'
    - 'In truth, such a work is understood best by the first people to hear it.'
    - 'In truth, such a work has to create the taste by which it is enjoyed.'
    - 'In truth, such a work succeeds by appealing to habits we already have.'
  answer: C
  explanation: |
    The last two sentences say that listeners learn from the work itself and that time alone would change nothing. The gap must therefore say that the work makes its own audience. The claim that it needs only time restates the opening view, which the example of the drawer refutes.
