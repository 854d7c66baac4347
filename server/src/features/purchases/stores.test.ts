import { getAbout } from '@mba/domain/api/about';
import { getMe } from '@mba/domain/api/account';
import { verifyPurchase } from '@mba/domain/api/purchases';
import { beforeEach, describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { serverForSuite } from '../../testing/suite';
import { appStoreStandIn } from './testing/app-store';
import { googlePlayStandIn } from './testing/google-play';

const apple = await appStoreStandIn();
const google = await googlePlayStandIn();
const server = await serverForSuite({
  local: false,
  environment: { ...apple.environment, ...google.environment, LOG_LEVEL: 'silent' },
});
const THREE_MONTHS_ON = '2027-06-01T04:30:00.000Z';

let buyer;
beforeEach(async () => {
  buyer = await server.signIn();
  apple.app.released = google.consuming.works = true;
});

async function outcomeOf(body) {
  const { status } = await buyer.send(verifyPurchase, { body });
  return [status, (await buyer.call(getMe)).premiumUntil];
}

test('plain serve refuses the sandbox', async () => {
  for (const platform of ['local', 'sandbox'])
    expect(await outcomeOf({ productId: 'premium_3m', transactionId: 'one', platform })).toEqual([403, null]);
  expect(await server.nobody.call(getAbout)).toMatchObject({ sandboxPurchases: false });
});

describe.each([
  ['the App Store', apple],
  ['Google Play', google],
])('%s', (_, store) => {
  test('a paid purchase counts once', async () => {
    const receipt = await store.sell(buyer.id);
    expect(await outcomeOf(receipt)).toEqual([200, THREE_MONTHS_ON]);
    expect(await outcomeOf(receipt)).toEqual([200, THREE_MONTHS_ON]);
  });

  test("another's purchase, another product and an unknown id are refused", async () => {
    const receipt = await store.sell(buyer.id);
    expect(await outcomeOf(await store.sell((await server.signIn()).id))).toEqual([409, null]);
    expect(await outcomeOf({ ...receipt, productId: 'premium_12m' })).toEqual([400, null]);
    const id = receipt.transactionId;
    for (const transactionId of ['999999', `0${id}`, `${id}?again`, `other/../${id}`, '..'])
      expect(await outcomeOf({ ...receipt, transactionId })).toEqual([400, null]);
  });

  test('a store that is down gives a 503, and the receipt works later', async () => {
    const receipt = await store.sell(buyer.id);
    store.service.down = true;
    expect(await outcomeOf(receipt)).toEqual([503, null]);
    store.service.down = false;
    expect(await outcomeOf(receipt)).toEqual([200, THREE_MONTHS_ON]);
  });
});

test.each([true, false])("App Review's sandbox purchase counts (app released: %s)", async (released) => {
  apple.app.released = released;
  const receipt = await apple.sell(buyer.id, { environment: 'Sandbox' });
  expect(await outcomeOf(receipt)).toEqual([200, THREE_MONTHS_ON]);
});

test('a receipt is kept for later while production refuses our key', async () => {
  apple.app.released = false;
  expect(await outcomeOf(await apple.sell(buyer.id))).toEqual([503, null]);
});

test('a refund, another app and a signature that is not Apple’s give no pass', async () => {
  expect(await outcomeOf(await apple.sell(buyer.id, { revocationDate: 1 }))).toEqual([400, null]);
  expect(await outcomeOf(await apple.sell(buyer.id, { bundleId: 'com.example.other' }))).toEqual([503, null]);
  expect(await outcomeOf(await apple.sell(buyer.id, {}, { signedByApple: false }))).toEqual([503, null]);
});

test('a cancelled Google payment is refused, and a pending one waits', async () => {
  expect(await outcomeOf(google.sell(buyer.id, { purchaseState: 1 }))).toEqual([400, null]);
  expect(await outcomeOf(google.sell(buyer.id, { purchaseState: 2 }))).toEqual([503, null]);
});

test('a Google purchase is consumed at once, or by the job if that fails', async () => {
  const [first, second] = [google.sell(buyer.id), google.sell(buyer.id)];
  const consumed = () => [first, second].map((sale) => google.sold.get(sale.transactionId).consumptionState);
  await outcomeOf(first);
  google.consuming.works = false;
  expect(await outcomeOf(second)).toEqual([200, '2027-09-01T04:30:00.000Z']);
  expect(consumed()).toEqual([1, 0]);
  google.consuming.works = true;
  await server.runJobs('settle purchases');
  expect(consumed()).toEqual([1, 1]);
});

test.each([
  [{ GOOGLE_PLAY_PACKAGE: 'com.example.prep' }, 'Set GOOGLE_PLAY_URL, GOOGLE_PLAY_KEY_FILE too.'],
  [{ ...apple.environment, APP_STORE_KEY_ID: ' ' }, 'Set APP_STORE_KEY_ID too.'],
  [{ ...apple.environment, APP_STORE_KEY_FILE: apple.environment.APP_STORE_ROOT_FILE }, 'APP_STORE_KEY_FILE'],
])('a store that is set up wrongly stops the start (%#)', async (environment, message) => {
  await expect(startServer({ environment })).rejects.toThrow(message);
});
