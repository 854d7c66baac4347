- id: summary-xat-1-01
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    We ask for advice less often to learn what to do than to share the weight of having done it. The person who consults five friends has usually decided already, and is looking for a co-signatory; one can tell by how quickly he moves on from those who disagree. It would be easy to call this dishonest. Yet he frequently does not know that he has decided until he feels his disappointment at the wrong answer. The wise adviser, accordingly, offers an opinion and then attends less to defending it than to the face of the person receiving it.
  options:
    - 'Advice is often sought to confirm a choice made unawares, so its best use may be to help the seeker discover that choice.'
    - 'People who seek advice pretend to be undecided, so a wise adviser exposes the pretence by recommending what they do not want.'
    - 'Advice is often sought to shift the blame for a choice, so a wise adviser avoids giving any opinion that could be held against her.'
    - 'People who seek advice ignore whatever displeases them, so a wise adviser finds out what they want and then recommends it.'
  answer: A
  explanation: |
    The seeker wants endorsement but may learn his own mind only through his reaction, which is why the adviser watches his face. He is not pretending, since he does not know that he has decided, and the adviser does offer an opinion rather than merely echoing his wish.
