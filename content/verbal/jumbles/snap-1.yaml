- id: jumbles-snap-1-01
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Inside it there was no address, only a dentist's appointment card.
    2. The receptionist who answered put him in touch with the grateful owner.
    3. He rang the number on the card the next morning.
    4. Rohan found a wallet on the last train home.
  options: ['4, 1, 3, 2', '4, 3, 1, 2', '1, 4, 2, 3', '1, 3, 2, 4']
  answer: A
  explanation: |
    The paragraph runs 4, 1, 3, 2. The wallet in sentence 4 is 'it' in sentence 1, and the card found in sentence 1 supplies the number in sentence 3. The call is answered in sentence 2. The order 4, 3, 1, 2 has Rohan use the card before he has found it.
- id: jumbles-snap-1-02
  difficulty: 1
  stem: |
    Choose the order in which the four sentences form a coherent paragraph.

    1. Each then has its three red threads pulled out and dried.
    2. During this short season, every blossom must be picked by hand.
    3. The saffron crocus flowers for only a few weeks each autumn.
    4. All this labour explains why the spice costs so much.
  options: ['3, 1, 2, 4', '3, 4, 2, 1', '3, 2, 1, 4', '2, 1, 3, 4']
  answer: C
  explanation: |
    The paragraph runs 3, 2, 1, 4. 'A few weeks' in sentence 3 is 'this short season' in sentence 2. Picking in sentence 2 comes before the step marked 'then' in sentence 1, and 'all this labour' in sentence 4 covers both. The order 3, 4, 2, 1 sums up the labour before any has been described.
