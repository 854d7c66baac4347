import { getMe, type User } from '@mba/domain/api/account';
import { receipt, verifyPurchase, type Receipt } from '@mba/domain/api/purchases';
import { formatIndianDay } from '@mba/domain/india-time';
import { passIsRunning, type ProductId } from '@mba/domain/pass';
import { useMutation, useQuery } from '@tanstack/react-query';
import { toast } from '@/src/lib/toast';
import type { Billing } from '@/src/platform/billing';
import { defineJob } from '@/src/stores/outbox';
import { setUser } from '@/src/stores/session';
import { call } from './api';
import { queryClient } from './query-client';
import { serverNow } from './server-clock';

export function passOf({ premiumUntil }: User) {
  if (premiumUntil === null) return { running: false, summary: 'You have no pass yet' };
  const end = Date.parse(premiumUntil);
  const running = passIsRunning(end, serverNow());
  return { running, summary: `Your pass ${running ? 'runs until' : 'ended on'} ${formatIndianDay(end)}` };
}

async function takePass(user: User) {
  setUser(user);
  if (passOf(user).running) toast.success(`${passOf(user).summary}.`);
  else toast.error('This account has no running pass to restore.');
  // Any list may hold something that was locked.
  await queryClient.invalidateQueries();
}

export const receipts = defineJob({
  kind: 'purchase',
  schema: receipt,
  send: (body) => call(verifyPurchase, { body }),
  onSent: ({ user }) => takePass(user),
  onRefused: (error) => toast.error(error.message),
});

const sendReceipt = (sale: Receipt) => receipts.enqueue(sale, sale.transactionId);

export const useProducts = (billing: Billing) =>
  useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), networkMode: 'always' });

export const useBuy = (billing: Billing) =>
  useMutation({
    async mutationFn(productId: ProductId) {
      const sale = await billing.buy(productId);
      if (sale) await sendReceipt(sale);
    },
  });

/** A pass belongs to the account, so one bought elsewhere is found even where there is no billing. */
export const useRestore = (billing: Billing | null) =>
  useMutation({
    async mutationFn() {
      const sales = (await billing?.restore()) ?? [];
      if (sales.length > 0) await Promise.all(sales.map(sendReceipt));
      else await takePass(await call(getMe));
    },
  });
