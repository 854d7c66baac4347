import { randomUUID } from 'node:crypto';
import { getAbout } from '@mba/domain/api/about';
import { getMe } from '@mba/domain/api/account';
import { startAttempt } from '@mba/domain/api/attempts';
import { deleteMe } from '@mba/domain/api/deletion';
import { PURCHASE_LIMITS, verifyPurchase } from '@mba/domain/api/purchases';
import { indianDateTime, parseIndianTime } from '@mba/domain/india-time';
import { expect, test } from 'vitest';
import { addTest } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();

const sale = (changes = {}) => ({
  body: { productId: 'premium_3m', transactionId: randomUUID(), platform: 'local', ...changes },
});
async function passOf(user) {
  const { premiumUntil } = await user.call(getMe);
  return premiumUntil && indianDateTime(Date.parse(premiumUntil));
}

test('a sandbox purchase unlocks a premium test at once, whatever expiry the phone claims', async () => {
  const user = await server.signIn();
  const params = { id: (await addTest(server, { premium: true })).id };
  expect((await user.send(startAttempt, { params })).status).toBe(403);
  await user.call(verifyPurchase, sale({ expiresAt: '2099-01-01T00:00:00Z' }));
  expect(await passOf(user)).toBe('2027-06-01T10:00');
  expect((await user.send(startAttempt, { params })).status).toBe(200);
});

test('a new pass extends a running one, and starts afresh after a lapsed one', async () => {
  const user = await server.signIn();
  await Promise.all(
    [sale(), sale({ productId: 'premium_12m' })].map((one) => user.call(verifyPurchase, one)),
  );
  expect(await passOf(user)).toBe('2028-06-01T10:00');
  await server.changeUser(user.id, { premiumUntil: parseIndianTime('2027-02-01') });
  await user.call(verifyPurchase, sale());
  expect(await passOf(user)).toBe('2027-06-01T10:00');
});

test('restoring adds no time, under either name of the sandbox or as another product', async () => {
  const user = await server.signIn();
  const { body } = sale();
  await user.call(verifyPurchase, { body });
  server.clock.set('2027-07-01T10:00');
  for (const change of [{}, { platform: 'sandbox' }, { productId: 'premium_12m' }])
    await user.call(verifyPurchase, { body: { ...body, ...change } });
  expect(await passOf(user)).toBe('2027-06-01T10:00');
});

test('a transaction sent by two accounts at once counts once, for one of them', async () => {
  const users = [await server.signIn(), await server.signIn()];
  const one = sale();
  const replies = await Promise.all(
    [...users, ...users, ...users].map((user) => user.send(verifyPurchase, one)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409, 409]);
  expect((await Promise.all(users.map(passOf))).sort()).toEqual(['2027-06-01T10:00', null]);
});

test('a transaction stays spent after its account is deleted', async () => {
  const one = sale();
  const first = await server.signIn('returning@example.com');
  await first.call(verifyPurchase, one);
  await first.call(deleteMe);
  const second = await server.signIn('returning@example.com');
  await expect(second.call(verifyPurchase, one)).rejects.toThrow(/^409 .*deleted/);
  expect(await passOf(second)).toBeNull();
});

test.each([
  [{ productId: 'premium_1m' }, '400 The product is one of premium_3m, premium_12m.'],
  [{ platform: 'web' }, '400 The platform is one of ios, android, local, sandbox.'],
  [{ transactionId: '' }, '400 A transaction id has'],
  [{ transactionId: 'a\0' }, '400 A transaction id has'],
  [{ transactionId: 'a'.repeat(1001) }, '400 A transaction id has'],
  [{ platform: 'ios' }, '403 This server is not set up for purchases from the App Store.'],
])('a bad receipt is refused with the reason (%#)', async (change, message) => {
  const user = await server.signIn();
  await expect(user.call(verifyPurchase, sale(change))).rejects.toThrow(message);
  expect(await passOf(user)).toBeNull();
});

test('checks an hour and years ahead are limited', async () => {
  const user = await server.signIn();
  await server.changeUser(user.id, { premiumUntil: parseIndianTime('2127-03-01') });
  for (let check = 0; check < PURCHASE_LIMITS.checksPerHour; check++)
    await expect(user.call(verifyPurchase, sale())).rejects.toThrow('409 A pass can run at most 100 years');
  await expect(user.call(verifyPurchase, sale())).rejects.toThrow('429 An account can have 120');
});

test('anybody can ask what the server offers', async () => {
  expect(await server.nobody.call(getAbout)).toEqual({
    contactEmail: 'admin@example.com',
    sandboxPurchases: true,
    appleSignIn: false,
  });
});
