import { bigint, pgTable, text } from 'drizzle-orm/pg-core';
import { time } from '../columns';

/** The latest slot that some process claimed for each job. `heldUntil` is null once the run has finished. */
export const jobClaims = pgTable('job_claims', {
  job: text().primaryKey(),
  slot: bigint({ mode: 'number' }).notNull(),
  heldUntil: time(),
});

/** For each limited action, the times at which its recent uses stop counting. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  expiries: time().array().notNull(),
});

/** Digests of the starter banks that have been loaded. */
export const loadedBanks = pgTable('loaded_banks', { digest: text().primaryKey() });
