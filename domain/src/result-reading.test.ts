import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isGoodResult, scoreBands, weakestSection } from './result-reading';

it.each([
  [20, null, true],
  [19, null, false],
  [10, { percentile: 90, takers: 30 }, true],
  [10, { percentile: 89.99, takers: 30 }, false],
  [10, { percentile: 100, takers: 29 }, false],
  [0, { percentile: 100, takers: 500 }, false],
])('takes %i of 30 with %o as good: %s', (score, standing, good) => {
  expect(isGoodResult(score, { maxScore: 30, standing })).toBe(good);
});

it('finds the weakest section by its share of the marks, and none among equals', () => {
  const [long, short, voided] = [
    { score: 12, maxScore: 60 },
    { score: 6, maxScore: 12 },
    { score: 0, maxScore: 0 },
  ];
  expect(weakestSection([voided, short, long])).toBe(long);
  expect(weakestSection([short, { score: 30, maxScore: 60 }])).toBeUndefined();
  expect(weakestSection([long])).toBeUndefined();
});

it('puts every taker in exactly one band', () => {
  const band = fc.record({
    score: fc.integer({ min: -200, max: 600 }),
    takers: fc.integer({ min: 1, max: 999 }),
  });
  const total = (bands) => bands.reduce((sum, { takers }) => sum + takers, 0);
  fc.assert(
    fc.property(fc.array(band), (distribution) => {
      const bands = scoreBands(distribution, [0, 30], 14);
      expect(bands.length).toBeLessThanOrEqual(14);
      expect(total(bands)).toBe(total(distribution));
      expect(bands[0].from).toBeLessThanOrEqual(0);
      expect(bands.at(-1).to).toBeGreaterThanOrEqual(30);
    }),
    { seed: 1 },
  );
});
