import { HOUR, MINUTE } from '@mba/domain/india-time';
import { expect, it, vi } from 'vitest';
import { serverForSuite } from '../testing/suite';
import { runIfDue } from './scheduler';

const server = await serverForSuite();

it('runs a job once in each Indian hour, whoever asks', async () => {
  const job = { name: 'hourly', everyMs: HOUR, run: vi.fn() };
  for (const [time, runs] of [
    ['10:00', 1],
    ['10:59', 1],
    ['11:00', 2],
    ['10:59', 2],
    ['15:30', 3],
  ]) {
    server.clock.set(`2027-03-01T${time}`);
    await Promise.all([1, 2, 3].map(() => runIfDue(server.core, job)));
    expect(job.run).toHaveBeenCalledTimes(runs);
  }
});

it('takes up a run that never finished', async () => {
  const job = { name: 'crashing', everyMs: HOUR, run: vi.fn().mockRejectedValueOnce(new Error('killed')) };
  await expect(runIfDue(server.core, job)).rejects.toThrow('killed');
  expect(await runIfDue(server.core, job)).toBe(false);
  server.clock.advance(2 * MINUTE + 1);
  expect(await runIfDue(server.core, job)).toBe(true);
  expect(job.run).toHaveBeenCalledTimes(2);
});
