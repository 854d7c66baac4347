import type { Reply } from '@mba/domain/api/endpoint';
import { PURCHASE_LIMITS, type Receipt, type verifyPurchase } from '@mba/domain/api/purchases';
import { DAY, HOUR, toIso } from '@mba/domain/india-time';
import { passExpiry } from '@mba/domain/pass';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { spend } from '../../core/rate-limit';
import { found, Refusal } from '../../core/refusal';
import { refreshViewer } from '../../core/sessions';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/account';
import { purchases } from '../../db/schema/purchases';
import { readUser } from '../account/users';
import { anotherAccount, checkWithStore, isPurchase, type Purchase, settle, storesOf } from './stores';

const { checksPerHour, yearsAhead } = PURCHASE_LIMITS;

const recorded = async (db: Db, purchase: Purchase) =>
  (await db.select().from(purchases).where(isPurchase(purchase)))[0];

/** The user's lock puts their purchases in turn, and the primary key lets only one request count each. */
const credit = (core: Core, userId: string, purchase: Purchase) =>
  core.transaction(async (tx) => {
    const now = core.now();
    const [buyer] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    const expiresAt = passExpiry(purchase.productId, found(buyer, 'account').premiumUntil, now);
    if (expiresAt > now + yearsAhead * 366 * DAY)
      throw new Refusal('conflict', `A pass can run at most ${yearsAhead} years ahead.`);
    const settled = !storesOf(core)[purchase.platform]?.settle;
    const [added] = await tx
      .insert(purchases)
      .values({ ...purchase, userId, creditedAt: now, expiresAt, settled })
      .onConflictDoNothing()
      .returning();
    if (added) await tx.update(users).set({ premiumUntil: expiresAt }).where(eq(users.id, userId));
    return added ?? found(await recorded(tx, purchase), 'purchase');
  });

async function checkAndCredit(core: Core, userId: string, purchase: Purchase) {
  const refusal = `An account can have ${checksPerHour} purchases checked an hour. Try again later.`;
  const allowance = { key: `purchases:${userId}`, most: checksPerHour, withinMs: HOUR, refusal };
  await spend(core.db, allowance, core.now());
  await checkWithStore(core, userId, purchase);
  return credit(core, userId, purchase);
}

export async function redeem(
  core: Core,
  userId: string,
  receipt: Receipt,
): Promise<Reply<typeof verifyPurchase>> {
  const platform = receipt.platform === 'sandbox' ? 'local' : receipt.platform;
  const purchase = { platform, productId: receipt.productId, transactionId: receipt.transactionId };
  const row = (await recorded(core.db, purchase)) ?? (await checkAndCredit(core, userId, purchase));
  if (row.userId === null)
    throw new Refusal('conflict', 'This purchase was used by an account that has since been deleted.');
  if (row.userId !== userId) throw anotherAccount();
  await refreshViewer(core, userId);
  if (!row.settled) await settle(core, row);
  const user = await readUser(core, userId);
  return { ...purchase, productId: row.productId, expiresAt: toIso(row.expiresAt), verified: true, user };
}
