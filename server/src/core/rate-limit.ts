import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { rateLimits } from '../db/schema/operations';
import { Refusal } from './refusal';

export interface Allowance {
  /** The action and whose it is: `posts:${userId}`. */
  key: string;
  most: number;
  withinMs: number;
  refusal: string;
}

/** Uses one of a sliding window's places, or refuses. Kept in the database, so it holds across processes. */
export async function spend(db: Db, { key, most, withinMs, refusal }: Allowance, now: number): Promise<void> {
  const counting = sql`array(select expiry from unnest(${rateLimits.expiries}) expiry where expiry > ${now})`;
  const spent = await db
    .insert(rateLimits)
    .values({ key, expiries: [now + withinMs] })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: { expiries: sql`${counting} || excluded.expiries` },
      setWhere: sql`cardinality(${counting}) < ${most}`,
    })
    .returning({ key: rateLimits.key });
  if (spent.length === 0) throw new Refusal('tooOften', refusal);
}

/** Gives back the last place, for an action that failed through no fault of the user's. */
export async function refund(db: Db, key: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ expiries: sql`${rateLimits.expiries}[1:cardinality(${rateLimits.expiries}) - 1]` })
    .where(eq(rateLimits.key, key));
}

export async function resetAllowance(db: Db, key: string): Promise<void> {
  await db.delete(rateLimits).where(eq(rateLimits.key, key));
}

export async function forgetSpentAllowances(db: Db, now: number): Promise<void> {
  await db.delete(rateLimits).where(sql`${now} >= all(${rateLimits.expiries})`);
}
