import { INDIA_OFFSET } from './india-time';

export const PRODUCT_IDS = ['premium_3m', 'premium_12m'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PASS_MONTHS: Record<ProductId, number> = { premium_3m: 3, premium_12m: 12 };

export const passIsRunning = (premiumUntil: number | null, now: number): boolean =>
  premiumUntil !== null && premiumUntil >= now;

/**
 * When a pass bought at `now` ends: whole months on India's calendar, after any pass that is still running.
 * A day that the last month lacks becomes that month's last day.
 */
export function passExpiry(productId: ProductId, premiumUntil: number | null, now: number): number {
  // By hand, because date-fns counts months in the machine's own zone.
  const end = new Date(Math.max(premiumUntil ?? now, now) + INDIA_OFFSET);
  const day = end.getUTCDate();
  end.setUTCMonth(end.getUTCMonth() + PASS_MONTHS[productId] + 1, 0);
  end.setUTCDate(Math.min(day, end.getUTCDate()));
  return end.getTime() - INDIA_OFFSET;
}
