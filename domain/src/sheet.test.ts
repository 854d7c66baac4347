import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MINUTE } from './india-time';
import { answersOf, blankSheet, choicesOf, mergeSheet, nextStamp, sheetLayout } from './sheet';

const layout = sheetLayout(
  [
    { id: 'a', sectionIndex: 0 },
    { id: 'b', sectionIndex: 1 },
  ],
  { durationMin: 20, sectionTimesMin: [10, 10] },
);
const merged = (...arrivals) =>
  arrivals.reduce((sheet, [changes, elapsed]) => mergeSheet(sheet, changes, layout, elapsed), blankSheet(2));
const change = (id, choice, stamp?) => ({
  answers: { [id]: choice },
  changedAt: stamp === undefined ? {} : { [id]: stamp },
});

it('ends with the last answers given in time, however requests are repeated and reordered', () => {
  const step = fc.record({
    id: fc.constantFrom('a', 'b'),
    choice: fc.option(fc.nat(3)),
    stamp: fc.nat(22 * MINUTE),
  });
  const histories = fc
    .uniqueArray(step, { selector: ({ stamp }) => stamp, maxLength: 20 })
    .chain((steps) =>
      fc.tuple(
        fc.constant(steps),
        fc.shuffledSubarray([...steps, ...steps], { minLength: 2 * steps.length }),
      ),
    );
  fc.assert(
    fc.property(histories, ([steps, arrivals]) => {
      const lastInTime = (id, end) =>
        steps
          .filter((given) => given.id === id && given.stamp <= end)
          .sort((x, y) => x.stamp - y.stamp)
          .at(-1)?.choice ?? null;
      const sheet = merged(
        ...arrivals.map(({ id, choice, stamp }) => [change(id, choice, stamp), 24 * MINUTE]),
      );
      expect(choicesOf(sheet)).toEqual([lastInTime('a', 10 * MINUTE), lastInTime('b', 20 * MINUTE)]);
    }),
    { seed: 5 },
  );
});

it("keeps a change stamped at its section's end, and ignores one a millisecond later", () => {
  expect(choicesOf(merged([change('a', 1, 10 * MINUTE), 15 * MINUTE]))).toEqual([1, null]);
  expect(choicesOf(merged([change('a', 1, 10 * MINUTE + 1), 15 * MINUTE]))).toEqual([null, null]);
});

it('counts a stamp from the future as now for the lock, but keeps it for the order', () => {
  const future = [change('a', 1, 60 * MINUTE), MINUTE];
  expect(choicesOf(merged(future, [change('a', 2, 2 * MINUTE), 2 * MINUTE]))).toEqual([1, null]);
  expect(choicesOf(merged(future, [change('a', 2, nextStamp(60 * MINUTE, 2 * MINUTE)), 2 * MINUTE]))).toEqual(
    [2, null],
  );
});

it('dates an unstamped answer on arrival, or at the deadline in the grace', () => {
  const inGrace = 23 * MINUTE;
  expect(
    choicesOf(merged([change('a', 1), inGrace], [change('b', 1), inGrace], [change('b', 2), inGrace])),
  ).toEqual([null, 2]);
  expect(choicesOf(merged([change('b', 1), 5000], [change('b', 2, 4999), 6000]))).toEqual([null, 1]);
});

it('keeps the latest review marks and the longest time', () => {
  const sheet = merged(
    [{ marked: ['b'], markedAt: 9, timeSpentMs: { a: 900, b: 99 * MINUTE } }, 10],
    [{ marked: ['a'], markedAt: 8, timeSpentMs: { a: 400 } }, 11],
  );
  expect(answersOf(sheet, layout)).toEqual({ answers: {}, marked: ['b'] });
  expect(sheet.entries.map(({ timeMs }) => timeMs)).toEqual([900, 20 * MINUTE]);
});
