import { MARKS, percentage } from './marking';

/** How many takers have each score: `counts[0]` is for `lowest`. */
export interface Histogram {
  lowest: number;
  counts: number[];
}

export interface Standing {
  percentile: number;
  rank: number;
  below: number;
  /** Others with the same score. */
  tied: number;
  takers: number;
}

/** With fewer takers than this, a Result says that the group is small. */
export const SMALL_GROUP = 30;

export const emptyHistogram = (questions: number): Histogram => ({
  lowest: 0 + questions * MARKS.wrong,
  counts: Array<number>(questions * (MARKS.correct - MARKS.wrong) + 1).fill(0),
});

/** The histogram whose cells these are. */
export const histogramOf = (counts: number[]): Histogram => ({
  lowest: ((counts.length - 1) / (MARKS.correct - MARKS.wrong)) * MARKS.wrong,
  counts,
});

export function countScore({ lowest, counts }: Histogram, score: number, takers = 1): void {
  counts[score - lowest] = (counts[score - lowest] ?? 0) + takers;
}

function takersUnder({ counts }: Histogram, place: number): number {
  let takers = 0;
  for (let cell = 0; cell < place; cell++) takers += counts[cell] ?? 0;
  return takers;
}

export const takersOf = (histogram: Histogram): number => takersUnder(histogram, histogram.counts.length);

/** The standing of a taker whose score is already in the histogram. */
export function standingOf(histogram: Histogram, score: number): Standing {
  const place = score - histogram.lowest;
  const takers = takersOf(histogram);
  const tied = (histogram.counts[place] ?? 0) - 1;
  const below = takersUnder(histogram, place);
  const percentile = takers === 1 ? 100 : percentage(2 * below + tied, 2 * (takers - 1));
  return { percentile, rank: takers - below - tied, below, tied, takers };
}

/** Where a taker would stand had they scored `other`, everybody else unchanged. */
export function standingIfMoved(histogram: Histogram, score: number, other: number): Standing {
  const moved = { lowest: histogram.lowest, counts: [...histogram.counts] };
  countScore(moved, score, -1);
  countScore(moved, other);
  return standingOf(moved, other);
}

/** The scores that somebody has, lowest first. */
export const scoresOf = ({ lowest, counts }: Histogram): { score: number; takers: number }[] =>
  counts.flatMap((takers, cell) => (takers > 0 ? [{ score: lowest + cell, takers }] : []));

/** The lowest score that reached a percentile, or null when none did. */
export const scoreReaching = (histogram: Histogram, percentile: number): number | null =>
  scoresOf(histogram).find(({ score }) => standingOf(histogram, score).percentile >= percentile)?.score ??
  null;

export const formatPercentile = (percentile: number): string => percentile.toFixed(2);
