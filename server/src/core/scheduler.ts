import { INDIA_OFFSET, MINUTE } from '@mba/domain/india-time';
import { and, eq, sql } from 'drizzle-orm';
import { driverError } from '../db/database';
import { jobClaims } from '../db/schema/operations';
import type { Core } from './core';

export interface Job {
  name: string;
  /** Slots of this length are counted from an Indian midnight. */
  everyMs: number;
  /** Does whatever is due, including what fell due while the server was down. Safe to repeat. */
  run(core: Core): Promise<void>;
}

const TICK_MS = 1000;
/** After this long, a run that crashed or failed is taken up again within its slot. */
const HOLD_MS = 2 * MINUTE;

const slotOf = (job: Job, now: number) => Math.floor((now + INDIA_OFFSET) / job.everyMs);

/** Runs the job unless its current slot is taken. Answers whether the slot is finished, by this process or another. */
export async function runIfDue(core: Core, job: Job): Promise<boolean> {
  const now = core.now();
  const claim = { slot: slotOf(job, now), heldUntil: now + HOLD_MS };
  const thisSlot = and(eq(jobClaims.job, job.name), eq(jobClaims.slot, claim.slot));
  const claimed = await core.db
    .insert(jobClaims)
    .values({ job: job.name, ...claim })
    .onConflictDoUpdate({
      target: jobClaims.job,
      set: claim,
      // One slot ahead is a faster clock on another machine; further ahead, a clock that has since been put right.
      setWhere: sql`${jobClaims.slot} not between ${claim.slot} and ${claim.slot + 1} or ${jobClaims.heldUntil} < ${now}`,
    })
    .returning();
  if (claimed.length === 0) {
    return (await core.db.select().from(jobClaims).where(thisSlot))[0]?.heldUntil === null;
  }
  await job.run(core);
  await core.db.update(jobClaims).set({ heldUntil: null }).where(thisSlot);
  return true;
}

/** Each job runs on its own, so a long one never holds up the sweep. Returns a function that stops and drains them. */
export function startScheduler(core: Core, jobs: Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<unknown>>();
  const finishedSlots = new Map<Job, number>();
  const tick = () => {
    for (const job of jobs) {
      const slot = slotOf(job, core.now());
      if (running.has(job) || finishedSlots.get(job) === slot) continue;
      const run = runIfDue(core, job)
        .then((finished) => finished && finishedSlots.set(job, slot))
        .catch((error) => core.log.error({ err: driverError(error), job: job.name }, 'job failed'))
        .finally(() => running.delete(job));
      running.set(job, run);
    }
  };
  const timer = setInterval(tick, TICK_MS);
  return async () => {
    clearInterval(timer);
    await Promise.all(running.values());
  };
}
