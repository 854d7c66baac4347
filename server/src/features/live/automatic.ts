import { DAY, formatIndianDay, indianDate, startOfIndianDay } from '@mba/domain/india-time';
import { LIVE_PAPER } from '@mba/domain/live-paper';
import { liveWindowOn } from '@mba/domain/schedule';
import { and, arrayOverlaps, eq, gt, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import type { Db } from '../../db/database';
import { tests } from '../../db/schema/tests';
import { insertTest, removeTests } from '../tests/building';
import { announceTests } from '../tests/paper';
import { drawFreshPaper, drawRepeatedPaper } from './reserve';

/** One transaction at a time decides which test a day gets. (The embedded engine runs one at a time anyway.) */
export const lockLivePlan = (tx: Db) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtext('mba-prep live plan'))`);

const liveOn = (time: number) =>
  and(
    eq(tests.kind, 'LIVE'),
    eq(tests.scheduled, true),
    gte(tests.opensAt, startOfIndianDay(time)),
    lt(tests.opensAt, startOfIndianDay(time) + DAY),
  );

async function dissolveUnopened(tx: Db, which: SQL | undefined, now: number): Promise<string[]> {
  await lockLivePlan(tx);
  const unopened = await tx
    .select({ id: tests.id })
    .from(tests)
    .where(and(eq(tests.automatic, true), gt(tests.opensAt, now), which))
    .for('update');
  const testIds = unopened.map(({ id }) => id);
  await removeTests(tx, testIds);
  return testIds;
}

/** Removes that day's automatic test if it has not opened. Pass the answer to `announceTests` after the commit. */
export const dissolveAutomaticOn = (tx: Db, time: number, now: number) =>
  dissolveUnopened(tx, liveOn(time), now);

/** Frees questions from automatic tests that have not opened; those days are then planned afresh. */
export const dissolveAutomaticHolding = (tx: Db, questionIds: string[], now: number) =>
  dissolveUnopened(tx, arrayOverlaps(tests.questionIds, questionIds), now);

async function planDay(tx: Db, time: number, now: number): Promise<string[]> {
  await lockLivePlan(tx);
  const planned = await tx.select().from(tests).where(liveOn(time));
  // A repeated paper gives way to new stock for as long as it has not opened.
  if (planned.some(({ repeated, opensAt }) => !repeated || opensAt <= now)) return [];
  const fresh = await drawFreshPaper(tx);
  const questionIds = fresh ?? (planned.length === 0 ? await drawRepeatedPaper(tx) : null);
  if (!questionIds) return [];
  await dissolveAutomaticOn(tx, time, now);
  const id = `live-${indianDate(time)}`;
  await insertTest(tx, {
    ...liveWindowOn(time),
    id,
    title: `Daily live test, ${formatIndianDay(time, 'd MMM')}`,
    kind: 'LIVE',
    questionIds,
    durationMin: LIVE_PAPER.durationMin,
    premium: false,
    scheduled: true,
    automatic: true,
    repeated: !fresh,
  });
  return [id];
}

/** Gives today and tomorrow a live test where no admin has. A day that is over gets none: nobody could take it. */
export async function planLiveTests(core: Core): Promise<void> {
  const now = core.now();
  for (const time of [now, now + DAY]) {
    if (liveWindowOn(time).closesAt <= now) continue;
    await announceTests(core, await core.transaction((tx) => planDay(tx, time, core.now())));
  }
}
