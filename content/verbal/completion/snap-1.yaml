- id: completion-snap-1-01
  difficulty: 1
  stem: |
    Choose the sentence that best completes the paragraph.

    Neha prepared for the interview by memorising answers to fifty likely questions. The panel asked none of them. Forced to think for herself, she spoke more naturally than she had in any rehearsal, and was offered the job. ____
  options:
    - 'She resolved to apply again after preparing more thoroughly.'
    - 'Her memorised answers had clearly impressed the whole panel.'
    - 'The panel had asked exactly what she expected.'
    - 'The failure of her plan had turned out to be a stroke of luck.'
  answer: D
  explanation: |
    Her preparation went unused, and that is why she did well, so the ending should note the lucky failure. The memorised answers could not have impressed anyone, since she never gave them.
