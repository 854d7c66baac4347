import { expect, it } from 'vitest';
import { batched } from './batch';

it('runs concurrent requests together, and fails only those at fault', async () => {
  const batches = [];
  const double = batched({ engine: 'embedded' }, async (numbers) => {
    batches.push(numbers);
    if (numbers.includes(3)) throw new Error('broke the statement');
    return numbers.map((number) => (number === 1 ? new Error('refused') : 2 * number));
  });
  const results = await Promise.allSettled([1, 2, 3, 4].map(double));
  expect(results.map(({ value, reason }) => value ?? reason.message)).toEqual([
    'refused',
    4,
    'broke the statement',
    8,
  ]);
  expect(batches).toEqual([[1, 2, 3, 4], [1, 2], [3, 4], [3], [4]]);
});

it('does not hammer a database that is down', async () => {
  let runs = 0;
  const ask = batched({ engine: 'postgresql' }, async () => {
    runs += 1;
    throw Object.assign(new Error(), { code: 'ECONNREFUSED' });
  });
  const results = await Promise.allSettled([1, 2, 3, 4].map(ask));
  expect([runs, results.filter(({ status }) => status === 'rejected').length]).toEqual([1, 4]);
});
