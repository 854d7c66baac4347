import { setImmediate as breathe } from 'node:timers/promises';
import { HOUR, startOfIndianWeek } from '@mba/domain/india-time';
import { and, asc, eq, gt, isNull, lt, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/account';
import { rankEntries, rankingRuns, rankLevels } from '../../db/schema/ranking';
import { countPoints, lockRanking, rankLevelsOf } from './points';

const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';
/** Slices are sized to take about this long. On the embedded engine every request waits behind one. */
const SLICE_MS = { embedded: 25, postgresql: 250 };
const USERS_IN_A_SLICE = { least: 50, most: 2000 };
const ENTRIES_IN_A_SLICE = 4000;

/** Joins a run that a crash cut short or another process is building, unless it is too old to be of use. */
async function openRun(tx: Db, now: number): Promise<number | undefined> {
  await lockRanking(tx);
  const weekStart = startOfIndianWeek(now);
  const unfinished = eq(rankingRuns.finished, false);
  const outdated = or(ne(rankingRuns.weekStart, weekStart), lte(rankingRuns.startedAt, now - HOUR));
  await tx.delete(rankingRuns).where(and(unfinished, outdated));
  const [begun] = await tx.select().from(rankingRuns).where(unfinished);
  if (begun) return begun.id;
  const fresh = { startedAt: now, weekStart, doneThrough: BEFORE_EVERY_ID };
  return (await tx.insert(rankingRuns).values(fresh).returning())[0]?.id;
}

/** Counts the next users; after the last, puts the run in the place of the one shown. Answers whether more are left. */
export async function advanceRun(tx: Db, runId: number, size: number): Promise<boolean> {
  await lockRanking(tx);
  // A slice that a crash undoes is counted again, so its commit need not wait for the disk.
  await tx.execute(sql`set local synchronous_commit = off`);
  const thisRun = eq(rankingRuns.id, runId);
  const [run] = await tx.select().from(rankingRuns).where(thisRun);
  if (!run || run.finished) return false;
  const next = await tx
    .select({ id: users.id })
    .from(users)
    .where(gt(users.id, run.doneThrough))
    .orderBy(asc(users.id))
    .limit(size);
  const ids = next.map(({ id }) => id);
  await countPoints(tx, run, ids);
  const finished = ids.length < size;
  await tx
    .update(rankingRuns)
    // A finished run must not hold the id of an account that may be deleted.
    .set({ doneThrough: finished ? BEFORE_EVERY_ID : ids.at(-1), finished })
    .where(thisRun);
  if (finished) {
    await rankLevelsOf(tx, run);
    await tx.delete(rankingRuns).where(lt(rankingRuns.id, runId));
  }
  return !finished;
}

async function forgetEarlierRuns(db: Db): Promise<void> {
  const [shown] = await db.select().from(rankingRuns).where(eq(rankingRuns.finished, true));
  if (!shown) return;
  const { userId, runId } = rankEntries;
  const earlier = lt(runId, shown.id);
  for (let after: string | null | undefined = BEFORE_EVERY_ID; after; await breathe()) {
    const onwards: SQL = gt(userId, after);
    const [last] = await db
      .select({ userId })
      .from(rankEntries)
      .where(onwards)
      .orderBy(asc(userId))
      .offset(ENTRIES_IN_A_SLICE)
      .limit(1);
    after = last?.userId;
    await db.delete(rankEntries).where(and(earlier, onwards, after ? lte(userId, after) : undefined));
  }
  await db.delete(rankEntries).where(and(earlier, isNull(userId)));
  await db.delete(rankLevels).where(lt(rankLevels.runId, shown.id));
}

export async function recomputeRanking(core: Core): Promise<void> {
  const runId = await core.transaction((tx) => openRun(tx, core.now()));
  let size = USERS_IN_A_SLICE.least;
  while (runId !== undefined) {
    const start = performance.now();
    if (!(await core.transaction((tx) => advanceRun(tx, runId, size)))) break;
    const fitting = Math.round(size * Math.min(2, SLICE_MS[core.engine] / (performance.now() - start)));
    size = Math.min(USERS_IN_A_SLICE.most, Math.max(USERS_IN_A_SLICE.least, fitting));
    await breathe();
  }
  await forgetEarlierRuns(core.db);
}
