import { setImmediate as nextTurn } from 'node:timers/promises';
import { beforeEach, describe, expect, it, vi } from 'vitest';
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

describe('with a database server', () => {
  let sizes, commits, askMany;

  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    [sizes, commits] = [[], []];
    const ask = batched(on('postgresql'), (requests) => {
      sizes.push(requests.length);
      return new Promise((resolve) => commits.push(() => resolve(requests)));
    });
    askMany = (length) => Promise.all(Array.from({ length }, (_, index) => ask(index)));
    return () => vi.useRealTimers();
  });

  async function commit(batches) {
    for (const finish of commits.splice(0, batches)) finish();
    for (let turn = 0; turn < 5; turn++) await nextTurn();
  }

  it('spreads a crowd over four lanes, and opens none for a few stragglers', async () => {
    const crowd = askMany(100);
    await commit(0);
    expect(sizes).toEqual([24, 24, 24, 24]);
    await commit(4);
    const stragglers = askMany(3);
    await commit(0);
    expect(sizes).toEqual([24, 24, 24, 24, 4]);
    await commit(1);
    expect(sizes).toEqual([24, 24, 24, 24, 4, 3]);
    await commit(1);
    expect([(await crowd)[99], await stragglers]).toEqual([99, [0, 1, 2]]);
  });

  it('does not leave stragglers behind a batch that is stuck', async () => {
    void askMany(1);
    await commit(0);
    const stragglers = askMany(2);
    vi.runOnlyPendingTimers();
    commits.pop()();
    expect(await stragglers).toEqual([0, 1]);
  });
});
