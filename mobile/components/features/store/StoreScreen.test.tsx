import { getAbout } from '@mba/domain/api/about';
import { getMe } from '@mba/domain/api/account';
import { verifyPurchase } from '@mba/domain/api/purchases';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as billing from '@/src/platform/billing';
import { queryClient } from '@/src/services/query-client';
import { aUser, currentRoute, fakeApi, forgetMemory, refusal, renderScreen } from '@/testing';
import { StoreScreen } from './StoreScreen';
import { UnlockScreen } from './UnlockScreen';

const about = { contactEmail: null, sandboxPurchases: true, appleSignIn: false };
const premiumUntil = '2099-06-01T04:30:00.000Z';
const PASS = 'Your pass runs until 1 Jun 2099';
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const sentIds = () => fakeApi.calls(verifyPurchase).map(({ body }) => body.transactionId);

beforeEach(() => {
  fakeApi.on(getAbout, about);
  fakeApi.on(verifyPurchase, ({ body }) => ({ ...body, verified: true, user: aUser({ premiumUntil }) }));
});
afterEach(() => jest.restoreAllMocks());

test("a purchase returns to the test's lobby and refreshes what was cached", async () => {
  renderScreen(<UnlockScreen testId="t1" />);
  queryClient.setQueryData(['tests'], []);
  fireEvent.press(await screen.findByRole('radio', { name: '12 months, No charge' }));
  await press('Buy 12 months');
  await waitFor(() => expect(currentRoute()).toEqual({ name: 'TestLobby', params: { testId: 't1' } }));
  expect(fakeApi.calls(verifyPurchase)).toMatchObject([
    { body: { productId: 'premium_12m', platform: 'local' } },
  ]);
  expect(queryClient.getQueryState(['tests']).isInvalidated).toBe(true);
});

test('each purchase has a transaction of its own, and restoring sends the same ones', async () => {
  renderScreen(<StoreScreen />);
  await press('Buy 3 months');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Buy 3 more months' })).toBeEnabled());
  await press('Buy 3 more months');
  await waitFor(() => expect(sentIds()).toHaveLength(2));
  await press('Restore purchases');
  await waitFor(() => expect(sentIds()).toHaveLength(4));
  expect(new Set(sentIds()).size).toBe(2);
});

test("the server's refusal is shown and leaves the test locked", async () => {
  fakeApi.on(verifyPurchase, refusal(400, 'This purchase was cancelled or refunded.'));
  renderScreen(<UnlockScreen testId="t1" />);
  await press('Buy 3 months');
  await screen.findByText('This purchase was cancelled or refunded.');
  expect(screen.getByText('You have no pass yet')).toBeOnTheScreen();
  expect(currentRoute().name).toBe('UnderTest');
});

test("a cancellation is silent, the store's refusal is shown, and neither sends a receipt", async () => {
  const buy = jest.fn().mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('Declined'));
  jest.spyOn(billing, 'billingFor').mockReturnValue({ ...billing.billingFor('user-1', about), buy });
  renderScreen(<StoreScreen />);
  await press('Buy 3 months');
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(screen.queryByText(/did not go through/)).toBeNull();
  await press('Buy 3 months');
  await screen.findByText(/did not go through/);
  expect(sentIds()).toEqual([]);
});

test('a receipt that cannot be sent waits through a restart', async () => {
  const { unmount } = renderScreen(<StoreScreen />);
  await screen.findByText('This is a sandbox purchase. Nothing is charged.');
  act(() => fakeApi.setOnline(false));
  await press('Buy 3 months');
  await screen.findByText(/Purchase saved/);
  expect(screen.getByRole('button', { name: 'Buy 3 months' })).toBeDisabled();
  unmount();
  await forgetMemory();
  fakeApi.setOnline(true);
  renderScreen(<StoreScreen />);
  await screen.findByText(PASS);
  expect(sentIds()).toHaveLength(1);
});

test("with no billing the Store says so, and still restores the account's pass", async () => {
  fakeApi.on(getAbout, { ...about, sandboxPurchases: false });
  fakeApi.on(getMe, aUser({ premiumUntil }));
  renderScreen(<StoreScreen />);
  await screen.findByText(/Passes cannot be bought/);
  expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
  await press('Restore purchases');
  await screen.findByText(PASS);
});
