import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { lullIn } from './lull';

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

it('waits until the count stops growing', async () => {
  let count = 0;
  await lullIn(() => (count = Math.min(count + 1, 40)), 50);
  expect(count).toBe(40);
});

it('gives up on a count that never stops', async () => {
  const start = performance.now();
  await lullIn(() => {
    vi.advanceTimersByTime(5);
    return performance.now();
  }, 50);
  expect(performance.now() - start).toBe(50);
});
