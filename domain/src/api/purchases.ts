import { z } from 'zod';
import { PRODUCT_IDS } from '../pass';
import { user } from './account';
import { isoTime } from './common';
import { endpoint } from './endpoint';

export const PURCHASE_LIMITS = { transactionId: 1_000, checksPerHour: 120, yearsAhead: 100 } as const;

/** `local` is the sandbox of `serve --local`, and `sandbox` is another name for it. */
const PLATFORMS = ['ios', 'android', 'local', 'sandbox'] as const;
export type Platform = Exclude<(typeof PLATFORMS)[number], 'sandbox'>;

const A_TRANSACTION = `A transaction id has 1 to ${PURCHASE_LIMITS.transactionId} ASCII characters and no spaces.`;

export const receipt = z.object({
  productId: z.enum(PRODUCT_IDS, `The product is one of ${PRODUCT_IDS.join(', ')}.`),
  /** For Google Play, the purchase token. */
  transactionId: z
    .string(A_TRANSACTION)
    .max(PURCHASE_LIMITS.transactionId, A_TRANSACTION)
    .regex(/^[!-~]+$/, A_TRANSACTION),
  platform: z.enum(PLATFORMS, `The platform is one of ${PLATFORMS.join(', ')}.`),
  /** Ignored: the server works out the expiry itself. */
  expiresAt: z.string().nullish(),
});
export type Receipt = z.infer<typeof receipt>;

export const verifyPurchase = endpoint({
  method: 'POST',
  path: '/purchases/verify',
  summary: 'Check a purchase with its store and add it to the pass; harmless to repeat',
  body: receipt,
  reply: receipt.extend({ expiresAt: isoTime, verified: z.literal(true), user }),
});
