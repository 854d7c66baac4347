import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { batched } from './batch';

const on = (engine) => ({ engine, crowd: { queued: 0, arrivals: 0 } });

it('runs concurrent requests together, and fails only those at fault', async () => {
  const batches = [];
  const double = batched(on('embedded'), async (numbers) => {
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
  const ask = batched(on('postgresql'), async () => {
    runs += 1;
    throw Object.assign(new Error(), { code: 'ECONNREFUSED' });
  });
  const results = await Promise.allSettled([1, 2, 3, 4].map(ask));
  expect([runs, results.filter(({ status }) => status === 'rejected').length]).toEqual([1, 4]);
});

it('shares a crowd among the lanes, and opens no further lane for a few stragglers', async () => {
  const sizes = [];
  const commits = [];
  const ask = batched(on('postgresql'), (requests) => {
    sizes.push(requests.length);
    return new Promise((resolve) => commits.push(() => resolve(requests)));
  });
  const askMany = (length) => Promise.all(Array.from({ length }, (_, index) => ask(index)));
  const turns = async () => {
    for (let turn = 0; turn < 10; turn++) await nextTurn();
  };

  const crowd = askMany(100);
  await turns();
  expect(sizes).toEqual([34, 33, 33]);
  const stragglers = askMany(3);
  commits.splice(0, 2).forEach((commit) => commit());
  await turns();
  expect(sizes).toHaveLength(3);
  commits.shift()();
  await turns();
  commits.shift()();
  expect(sizes).toEqual([34, 33, 33, 3]);
  expect([(await crowd)[99], await stragglers]).toEqual([99, [0, 1, 2]]);
});
