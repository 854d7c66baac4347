- id: summary-live-01
  difficulty: 1
  stem: |
    Choose the option that best captures the essence of the passage.

    Stepwells once gave the towns of western India water through the dry months, along with a cool place to meet. When piped supply arrived, they were abandoned and many filled with rubbish. Now that borewells are running dry, some towns are clearing them out, and finding that they collect the monsoon rain and help to restore the groundwater. Structures that had been written off as relics are proving to be of practical use.
  options:
    - 'Stepwells, neglected after piped water came, are proving useful again amid water shortages.'
    - 'Piped water has failed in western India because the stepwells were filled with rubbish.'
    - 'Borewells are being given up in western India because stepwells are cheaper to maintain.'
    - 'Stepwells, valued as cool meeting places, are being restored in order to attract visitors.'
  answer: A
  explanation: |
    The paragraph moves from past use through neglect to renewed usefulness. The revival is about water rather than visitors, and borewells are running dry, not being given up on grounds of cost.
- id: summary-live-02
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Firms like to promote their best performers, which seems only fair. But the qualities that make an outstanding salesperson, such as personal drive and a hunger for credit, are not those that make a good manager of salespeople. The firm may lose its best seller and gain a poor boss in a single stroke. The difficulty is that promotion is being asked to do two jobs, rewarding past work and filling future roles, and it would do the second better if some other way were found of doing the first.
  options:
    - 'Promotion serves badly as both reward and selection, so firms should find other ways to reward performance.'
    - 'Good salespeople make poor managers, so firms should fill senior roles with their weaker performers instead.'
    - 'Firms lose their best sellers by promoting them, so they should train them in management before doing so.'
    - 'Promotion on past performance is unfair, since it favours those who claim the credit for the work of others.'
  answer: A
  explanation: |
    The paragraph diagnoses a conflict between two purposes and suggests separating them. It does not say that weak sellers make good managers, and training is a remedy that it never mentions.
- id: summary-live-03
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Boredom is treated as a void to be filled, and we now carry devices that can fill it in seconds. But boredom is better understood as a signal, like hunger, that what we are doing is not worth our attention and that we should look for something that is. A signal can be silenced without being answered. Scrolling relieves the discomfort just enough to remove the urge to change anything, much as a steady supply of snacks can keep a person from ever sitting down to a meal.
  options:
    - 'Digital devices have made people more easily bored by shortening their span of attention.'
    - 'Boredom is a worthwhile state in itself, and people should learn to remain in it instead of seeking activity.'
    - 'Easy distraction dulls boredom without meeting the need for worthwhile activity that it signals.'
    - 'Boredom, like hunger, is best dealt with by small and frequent doses of what relieves it.'
  answer: C
  explanation: |
    Boredom is valued as a prompt to find something better, and scrolling suppresses the prompt. That differs from valuing boredom for its own sake, just as hunger is useful without being something to prolong.
- id: summary-live-04
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Patents are meant to encourage invention by giving inventors a temporary monopoly. Where a product rests on one costly discovery that is easy to copy, as with many medicines, the bargain can work well. But a phone draws on thousands of small ideas, each of which may have a different owner with the power to block the whole. There, firms amass patents chiefly to threaten and deter one another, and newcomers stay away. A single set of rules is being applied to industries in which invention takes quite different forms.
  options:
    - 'Patents on medicines deserve to last longer than they do, as discoveries in that field are costly and easily copied.'
    - 'Uniform patent rules can aid invention where products rest on one discovery, yet hinder it where they combine many.'
    - 'Patents matter less to phone makers than to drug makers, as the small ideas used in a phone are difficult to copy.'
    - 'Patent rules have ceased to encourage invention, as firms now use them chiefly to threaten and deter their competitors.'
  answer: B
  explanation: |
    The paragraph contrasts two kinds of industry under one system. Saying that patents have ceased to work generalises from phones alone, and no claim is made about lengthening drug patents.
- id: summary-live-05
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    A tradition is often imagined as a parcel, handed down unopened, so that anyone who questions its contents must stand outside it. But the traditions that have lasted, in law, religion or art, consist largely of quarrels: about which precedents matter, what the founders meant and what may be discarded. The participants are united by what they think worth arguing over rather than by their answers. When the quarrelling stops and the contents are merely guarded, the tradition is not at its most secure. It has probably just died.
  options:
    - 'Traditions are weakened by quarrels over their meaning, so those that last are the ones that learn to settle them.'
    - 'Traditions need critics from outside, since those who belong to them are concerned only with guarding the past.'
    - 'Traditions have no lasting content, so the people who claim to belong to one have in fact nothing in common.'
    - 'Traditions live through internal dispute over shared concerns, so unquestioning preservation signals their end.'
  answer: D
  explanation: |
    The paragraph treats argument as the life of a tradition and its absence as death. The questioners are insiders, not outside critics, and they do have something in common: the matters they think worth disputing.
- id: summary-live-06
  difficulty: 2
  stem: |
    Choose the option that best captures the essence of the passage.

    Journals prefer to publish experiments that find an effect, and researchers, knowing this, leave the others in a drawer. No individual paper need be dishonest for the result to be misleading. If twenty teams test a useless remedy, one may well get a striking result by chance, and that is the one the world will read. A doctor who conscientiously studies everything in print can thus end up more confidently wrong than one who has read nothing.
  options:
    - 'Striking experimental results are usually produced by chance, and so journals should decline to publish them.'
    - 'Doctors would make better decisions if they relied on their experience instead of studying published research.'
    - 'Selective publication of positive results can make the research record misleading even when each study is honest.'
    - 'Researchers who hide their failed experiments are dishonest, and have made the medical journals untrustworthy.'
  answer: C
  explanation: |
    The distortion comes from the filter on what appears, not from fraud in any paper. The doctor illustrates how serious this can be; the author is not advising doctors to stop reading, or claiming that most striking results are flukes.
- id: summary-live-07
  difficulty: 3
  stem: |
    Choose the option that best captures the essence of the passage.

    Privacy is commonly defended as a right to hide things, which invites the reply that the innocent have nothing to hide. But a patient who tells her doctor what she would not tell her employer is concealing no wrong, and the information is hardly secret, since she has just disclosed it. She has released it on the terms of a particular relationship. What she fears is its travelling to a setting where it will be used by other rules. Much that is harmful in the trade in personal data involves no secrets at all, only facts that have been moved.
  options:
    - 'Privacy matters most in medicine, since employers can do great harm with facts about a worker''s health.'
    - 'Privacy is needed even by the innocent, since everyone has some secrets that they would disclose to nobody.'
    - 'Privacy is given up once information is disclosed, so people should take more care over what they share.'
    - 'Privacy is less about secrecy than about keeping information within the setting for which it was shared.'
  answer: D
  explanation: |
    The author replaces the idea of hiding with that of appropriate flow between settings. The defence based on everyone's having secrets retains the very idea being rejected, and the patient is an example rather than the subject.
- id: summary-live-08
  difficulty: 1
  stem: |
    Choose the option that best captures the essence of the passage.

    Migration is often pictured as a flight of the very poorest. In fact, moving to another country takes money, contacts and information, which the poorest lack. As a poor country grows richer, more of its people can afford the journey, and emigration tends to rise, falling again only when incomes at home are a good deal higher. Those who expect development aid to reduce migration quickly are therefore likely to be disappointed.
  options:
    - 'Since migrants are fleeing poverty, growth in poor countries tends to bring emigration down quickly.'
    - 'Since migrating takes resources, growth in poor countries tends to raise emigration before lowering it.'
    - 'Since migrants take money and skills abroad, emigration tends to slow the growth of poor countries.'
    - 'Since aid encourages people to emigrate, rich countries should stop offering it to the poorer ones.'
  answer: B
  explanation: |
    The paragraph describes a rise and later fall in emigration and explains it by the cost of moving. It warns against one expectation of aid without recommending that aid be stopped, and does not discuss the effect of emigration on growth.
