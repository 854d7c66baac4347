import type { Platform } from '@mba/domain/api/purchases';
import { DAY } from '@mba/domain/india-time';
import { and, eq, gt, not } from 'drizzle-orm';
import { type Core, perServer } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { purchases } from '../../db/schema/purchases';
import { appStore } from './app-store';
import { googlePlay } from './google-play';
import type { Claim } from './store';

export type Purchase = Claim & { platform: Platform };

const STORE_NAMES = { ios: 'the App Store', android: 'Google Play' };
/** By then Google has refunded a purchase that it was never told of. */
const SETTLE_WITHIN_MS = 3 * DAY;

export const storesOf = perServer((core) => ({
  ios: appStore(core),
  android: googlePlay(core),
  local: null,
}));

export const isPurchase = ({ platform, transactionId }: Purchase) =>
  and(eq(purchases.platform, platform), eq(purchases.transactionId, transactionId));

export const anotherAccount = () =>
  new Refusal('conflict', 'This purchase belongs to another account. Sign in to the one that bought it.');

/** Returns only if the store says that this user paid for this product. */
export async function checkWithStore(core: Core, userId: string, purchase: Purchase): Promise<void> {
  const { platform } = purchase;
  if (platform === 'local') {
    if (core.settings.local) return;
    throw new Refusal('forbidden', 'Sandbox purchases work only on a server started with "serve --local".');
  }
  const name = STORE_NAMES[platform];
  const store = storesOf(core)[platform];
  if (!store) throw new Refusal('forbidden', `This server is not set up for purchases from ${name}.`);
  const sale = await store.lookUp(purchase).catch((error: Error) => {
    if (error instanceof Refusal) throw error;
    core.log.error({ reason: error.message, platform }, 'could not check a purchase');
    throw new Refusal('unavailable', `We could not check this purchase with ${name}. Try again in a moment.`);
  });
  if (sale.buyerId?.toLowerCase() !== userId) throw anotherAccount();
  if (sale.productId !== purchase.productId)
    throw new Refusal('invalid', 'This purchase is of a different product.');
}

/** Never rejects for the store's sake: the pass is already given, and `settleOutstanding` tries again. */
export async function settle(core: Core, purchase: Purchase): Promise<void> {
  const store = storesOf(core)[purchase.platform];
  if (!store?.settle) return;
  try {
    await store.settle(purchase);
  } catch (error) {
    return core.log.warn({ reason: (error as Error).message }, 'could not settle a purchase');
  }
  await core.db.update(purchases).set({ settled: true }).where(isPurchase(purchase));
}

export async function settleOutstanding(core: Core): Promise<void> {
  const outstanding = await core.db
    .select()
    .from(purchases)
    .where(and(not(purchases.settled), gt(purchases.creditedAt, core.now() - SETTLE_WITHIN_MS)));
  for (const purchase of outstanding) await settle(core, purchase);
}
