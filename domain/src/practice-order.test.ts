import { expect, it } from 'vitest';
import { groupsToFill, practiceOrder } from './practice-order';

const bank = (fields) =>
  Object.entries<object>(fields).map(([id, rest], seq) => ({
    ...{ id, seq, setId: null, difficulty: 2, locked: false, lastCorrect: null, bookmarked: false },
    ...rest,
  }));
const order = (questions, filter = {}) =>
  practiceOrder(questions, filter).map((unit) => unit.questions.map(({ id }) => id).join('+'));

const mixed = bank({
  locked: { locked: true, difficulty: 1 },
  solved: { lastCorrect: true, difficulty: 1, bookmarked: true },
  missed: { lastCorrect: false, difficulty: 3 },
  hard: { difficulty: 3 },
  easy: { difficulty: 1 },
});

it('puts the unseen first, easy to hard, then the missed, the solved and the locked', () => {
  expect(order(mixed)).toEqual(['easy', 'hard', 'missed', 'solved', 'locked']);
});

it('filters by difficulty and by new, wrong or bookmarked', () => {
  expect(order(mixed, { difficulty: '3' })).toEqual(['hard', 'missed']);
  expect(order(mixed, { show: 'new', difficulty: '3' })).toEqual(['hard']);
  expect(order(mixed, { show: 'wrong' })).toEqual(['missed']);
  expect(order(mixed, { show: 'bookmarked' })).toEqual(['solved']);
});

it('keeps a set together and in order, and goes back to one left half done', () => {
  const withSet = (lastCorrect) =>
    bank({
      a: { setId: 's', difficulty: 3, lastCorrect },
      easy: { difficulty: 1 },
      b: { setId: 's', difficulty: 1 },
    });
  expect(order(withSet(null).reverse())).toEqual(['easy', 'a+b']);
  expect(order(withSet(true))).toEqual(['a+b', 'easy']);
});

it('runs a page over sooner than split a set', () => {
  expect([1, 2, 4, 5, 9].map((size) => groupsToFill([[1], [2, 3, 4], [5]], size))).toEqual([1, 2, 2, 3, 3]);
});
