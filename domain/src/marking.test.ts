import fc from 'fast-check';
import { expect, it } from 'vitest';
import { accuracyOf, addTallies, formatAccuracy, isWeak, markPaper } from './marking';

const option = fc.option(fc.integer({ min: 0, max: 3 }));
const row = fc.record({ key: option, choice: option, topicId: fc.constantFrom('a', 'b', 'constructor') });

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
      const inTopic = (some, topic) => some.filter(({ topicId }) => topicId === topic).length;
      const topics = answered.map(({ topicId }) => [
        topicId,
        [inTopic(answered, topicId), inTopic(right, topicId)],
      ]);
      expect(Object.entries(addTallies({}, marks.topics))).toEqual([...new Map(topics)]);
    }),
    { seed: 1 },
  );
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
