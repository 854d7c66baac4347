export const MARKS = { correct: 3, wrong: -1, skipped: 0 } as const;

/** An option's index, or null for no answer. */
export type Choice = number | null;
/** The right option's index, or null for a voided question. */
export type Key = number | null;
export type Verdict = keyof typeof MARKS | 'voided';

export interface Counts {
  correct: number;
  wrong: number;
  skipped: number;
}

export function verdictOf(choice: Choice, key: Key): Verdict {
  if (key === null) return 'voided';
  if (choice === null) return 'skipped';
  return choice === key ? 'correct' : 'wrong';
}

export const scoreOf = ({ correct, wrong }: Counts): number => correct * MARKS.correct + wrong * MARKS.wrong;

/** numerator ÷ denominator as a percentage to two decimals, rounded half up in integers. */
export const percentage = (numerator: number, denominator: number): number =>
  Math.floor((20_000 * numerator + denominator) / (2 * denominator)) / 100;

/** From 0 to 100, or null when nothing was attempted. */
export const accuracyOf = (correct: number, attempted: number): number | null =>
  attempted === 0 ? null : percentage(correct, attempted);

export const formatAccuracy = (accuracy: number | null): string =>
  accuracy === null ? '—' : `${Number(accuracy.toFixed(1))}%`;

export const isWeak = ({ correct, attempted }: { correct: number; attempted: number }): boolean =>
  2 * correct < attempted;

export type Tally = [attempted: number, correct: number];
/** By topic id. */
export type TopicTallies = Record<string, Tally>;

/** What marking needs to know of a question. The indexes are its section's and its topic's places in the paper. */
export interface KeyedQuestion {
  key: Key;
  sectionIndex: number;
  topicIndex: number;
}

export interface Marks extends Counts {
  score: number;
  sections: Counts[];
  topics: Tally[];
}

// Named fields, since `counts[verdict]` defeats the engine's caches and doubles the cost of marking.
function count(counts: Counts, verdict: keyof Counts): void {
  if (verdict === 'correct') counts.correct += 1;
  else if (verdict === 'wrong') counts.wrong += 1;
  else counts.skipped += 1;
}

export function markPaper(questions: KeyedQuestion[], choices: Choice[]): Marks {
  const marks: Marks = { correct: 0, wrong: 0, skipped: 0, score: 0, sections: [], topics: [] };
  questions.forEach(({ key, sectionIndex, topicIndex }, position) => {
    const section = (marks.sections[sectionIndex] ??= { correct: 0, wrong: 0, skipped: 0 });
    const tally = (marks.topics[topicIndex] ??= [0, 0]);
    const verdict = verdictOf(choices[position] ?? null, key);
    if (verdict === 'voided') return;
    count(marks, verdict);
    count(section, verdict);
    if (verdict !== 'skipped') tally[0] += 1;
    if (verdict === 'correct') tally[1] += 1;
  });
  marks.score = scoreOf(marks);
  return marks;
}

/** Adds to a topic's tally, or takes away from it when `sign` is −1. */
export function addTally(
  tallies: TopicTallies,
  topicId: string,
  [attempted, correct]: Tally,
  sign: 1 | -1 = 1,
): void {
  const held = tallies[topicId];
  // Array.isArray, because a topic's id could be the name of something that every object inherits.
  const tally = Array.isArray(held) ? held : (tallies[topicId] = [0, 0]);
  tally[0] += sign * attempted;
  tally[1] += sign * correct;
}
