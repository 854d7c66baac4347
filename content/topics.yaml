# The order here is the order in the app. An id is also the topic's folder under its section.
QUANT:
  percentages: Percentages, profit and interest
  ratios: Ratios, averages and mixtures
  work: Time and work
  speed: Speed and distance
  equations: Equations and inequalities
  functions: Functions and logarithms
  progressions: Progressions
  geometry: Geometry and mensuration
  numbers: Number system
  counting: Counting and probability
DILR:
  tables: Tables and caselets
  charts: Charts
  arrangements: Arrangements
  selection: Selection and scheduling
  games: Games and tournaments
  venn: Venn diagrams
  series: Series, coding and syllogisms
VERBAL:
  reading: Reading comprehension
  jumbles: Para jumbles
  odd-sentence: Odd sentence
  summary: Summary
  completion: Para completion
  reasoning: Critical reasoning
  grammar: Grammar and vocabulary
