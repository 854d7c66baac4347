import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countScore, emptyHistogram, scoreReaching, standingIfMoved, standingOf } from './percentile';

function histogramOf(scores) {
  const histogram = emptyHistogram(10);
  for (const score of scores) countScore(histogram, score);
  return histogram;
}

/** The definition, in exact fractions, comparing one taker with each of the others. */
function slowStanding(scores, taker) {
  const others = scores.filter((_, index) => index !== taker);
  const count = (compare) => others.filter((other) => compare(other, scores[taker])).length;
  const [below, tied] = [count((a, b) => a < b), count((a, b) => a === b)];
  const [top, bottom] = [10_000n * BigInt(2 * below + tied), 2n * BigInt(others.length)];
  const hundredths = bottom === 0n ? 10_000n : top / bottom + (2n * (top % bottom) >= bottom ? 1n : 0n);
  return {
    percentile: Number(hundredths) / 100,
    rank: 1 + count((a, b) => a > b),
    below,
    tied,
    takers: scores.length,
  };
}

const score = fc.integer({ min: -10, max: 30 });
const scoreLists = fc.array(score, { minLength: 1, maxLength: 120 });

it('agrees with the definition for every taker', () => {
  fc.assert(
    fc.property(scoreLists, (scores) => {
      const histogram = histogramOf(scores);
      expect(scores.map((own) => standingOf(histogram, own))).toEqual(
        scores.map((_, taker) => slowStanding(scores, taker)),
      );
    }),
    { seed: 2 },
  );
});

it('agrees with the definition on another score, and on the score that reached a percentile', () => {
  fc.assert(
    fc.property(scoreLists, score, fc.constantFrom(50, 90, 99), (scores, other, percentile) => {
      const histogram = histogramOf(scores);
      expect(standingIfMoved(histogram, scores[0], other)).toEqual(
        slowStanding([other, ...scores.slice(1)], 0),
      );
      const reached = scores.filter((_, taker) => slowStanding(scores, taker).percentile >= percentile);
      expect(scoreReaching(histogram, percentile)).toBe(reached.length > 0 ? Math.min(...reached) : null);
    }),
    { seed: 3 },
  );
});

it('shares ranks and percentiles between equal scores', () => {
  const standings = [30, 20, 20, 10].map((own) => standingOf(histogramOf([10, 20, 20, 30]), own));
  expect(standings.map(({ percentile, rank }) => [percentile, rank])).toEqual([
    [100, 1],
    [50, 2],
    [50, 2],
    [0, 4],
  ]);
});

it('rounds half up where floating point would round down', () => {
  const scores = [...Array(11).fill(0), 5, 5, ...Array(1988).fill(9)];
  expect(standingOf(histogramOf(scores), 5)).toMatchObject({ takers: 2001, percentile: 0.58 });
});

it('gives a lone taker 100, and takers who all tie 50', () => {
  expect(standingOf(histogramOf([-10]), -10)).toMatchObject({ percentile: 100, rank: 1 });
  expect(standingOf(histogramOf([7, 7, 7]), 7)).toMatchObject({ percentile: 50, rank: 1 });
  expect(scoreReaching(histogramOf([]), 50)).toBeNull();
});
