import fc from 'fast-check';
import { expect, it } from 'vitest';
import { accuracyOf, addTally, formatAccuracy, isWeak, markPaper } from './marking';

const option = fc.option(fc.integer({ min: 0, max: 3 }));
const row = fc.record({ key: option, choice: option, topicIndex: fc.nat(2) });

it('marks as a question-by-question count does', () => {
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 80 }), (rows) => {
      const questions = rows.map((question) => ({ ...question, sectionIndex: 0 }));
      const marks = markPaper(
        questions,
        rows.map(({ choice }) => choice),
      );
      const counted = rows.filter(({ key }) => key !== null);
      const answered = counted.filter(({ choice }) => choice !== null);
      const right = answered.filter(({ key, choice }) => key === choice);
      const counts = {
        correct: right.length,
        wrong: answered.length - right.length,
        skipped: counted.length - answered.length,
      };
      expect(marks).toMatchObject({
        ...counts,
        score: 3 * counts.correct - counts.wrong,
        sections: [counts],
      });
      const inTopic = (some, topic) => some.filter(({ topicIndex }) => topicIndex === topic).length;
      for (const { topicIndex } of rows)
        expect(marks.topics[topicIndex]).toEqual([inTopic(answered, topicIndex), inTopic(right, topicIndex)]);
    }),
    { seed: 1 },
  );
});

it('adds and takes away tallies, whatever a topic is called', () => {
  const tallies = {};
  addTally(tallies, 'constructor', [5, 3]);
  addTally(tallies, 'algebra', [2, 2]);
  addTally(tallies, 'constructor', [1, 1], -1);
  expect(Object.entries(tallies)).toEqual([
    ['constructor', [4, 2]],
    ['algebra', [2, 2]],
  ]);
});

it('shows accuracy, or a dash when nothing was attempted', () => {
  expect([accuracyOf(6, 8), accuracyOf(2, 3), accuracyOf(0, 4), accuracyOf(0, 0)]).toEqual([
    75,
    66.67,
    0,
    null,
  ]);
  expect([75, 66.67, 0, null].map(formatAccuracy)).toEqual(['75%', '66.7%', '0%', '—']);
});

it('does not call exactly 50% weak', () => {
  expect(isWeak({ correct: 5, attempted: 10 })).toBe(false);
  expect(isWeak({ correct: 4999, attempted: 10_000 })).toBe(true);
  expect(isWeak({ correct: 0, attempted: 0 })).toBe(false);
});
