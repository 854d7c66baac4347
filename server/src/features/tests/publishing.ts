import { indianClock, formatIndianDay } from '@mba/domain/india-time';
import { statusOf } from '@mba/domain/schedule';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { attempts, tests } from '../../db/schema/tests';
import { scoreOverdueAttempts } from '../attempts/sheets';
import { tellMovedTakers } from '../rekey/notices';
import { announceTests } from './paper';
import { lockTest } from './test-rows';

/** Standings come from the test's histogram on reading, so this rewrites no attempt. Answers why not, or null. */
async function tryToPublish(core: Core, testId: string): Promise<string | null> {
  const now = core.now();
  const { obstacle = null, told } = await core.transaction(async (tx) => {
    const test = await lockTest(tx, testId);
    const status = statusOf(test, now);
    if (status === 'PUBLISHED') return {};
    if (status === 'DRAFT') return { obstacle: 'This test is a draft. Schedule it first.' };
    if (status !== 'CLOSED') {
      const closing = `${indianClock(test.closesAt)} on ${formatIndianDay(test.closesAt)}`;
      return { obstacle: `This test can be published once it closes, at ${closing}.` };
    }
    const running = and(eq(attempts.testId, testId), isNull(attempts.score));
    if ((await tx.select({ id: attempts.id }).from(attempts).where(running).limit(1)).length > 0) {
      return {
        obstacle: 'An attempt is still running. The test will be published by itself once the last one ends.',
      };
    }
    await tx.update(tests).set({ published: true }).where(eq(tests.id, testId));
    return { told: await tellMovedTakers(tx, testId, now) };
  });
  if (told) await announceTests(core, [testId]);
  told?.forEach((userId) => core.signals.send({ type: 'message.new' }, userId));
  return obstacle;
}

export async function publishNow(core: Core, testId: string): Promise<void> {
  await scoreOverdueAttempts(core);
  const obstacle = await tryToPublish(core, testId);
  if (obstacle) throw new Refusal('conflict', obstacle);
}

/** Scores abandoned attempts, then publishes every closed test that has none running. */
export async function sweep(core: Core): Promise<void> {
  await scoreOverdueAttempts(core);
  const closed = await core.db
    .select({ id: tests.id })
    .from(tests)
    .where(and(eq(tests.scheduled, true), eq(tests.published, false), lte(tests.closesAt, core.now())));
  for (const { id } of closed) await tryToPublish(core, id);
}
