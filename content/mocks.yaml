# Each grand test gathers the files of its name from every topic. Sections are in the paper's order.
cat-1:
  title: CAT mock 1
  exam: CAT
  sections: [VERBAL, DILR, QUANT]
  durationMin: 120
  sectionTimesMin: [40, 40, 40]
cat-2:
  title: CAT mock 2
  exam: CAT
  sections: [VERBAL, DILR, QUANT]
  durationMin: 120
  sectionTimesMin: [40, 40, 40]
  premium: true
xat-1:
  title: XAT mock 1
  exam: XAT
  sections: [VERBAL, DILR, QUANT]
  durationMin: 170
snap-1:
  title: SNAP mock 1
  exam: SNAP
  sections: [VERBAL, DILR, QUANT]
  durationMin: 60
