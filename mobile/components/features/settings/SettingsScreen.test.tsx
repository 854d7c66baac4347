import { getAbout } from '@mba/domain/api/about';
import { updateMe } from '@mba/domain/api/account';
import { deleteMe } from '@mba/domain/api/deletion';
import { verifyPurchase } from '@mba/domain/api/purchases';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { receipts } from '@/src/services/purchases';
import { currentUserId, useSession } from '@/src/stores/session';
import { aUser, fakeApi, refusal, renderScreen } from '@/testing';
import { SettingsScreen } from './SettingsScreen';

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
const toggle = (name) => screen.getByRole('switch', { name });
const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('user-1'));

async function leaveWorkUnsent() {
  fakeApi.on(verifyPurchase, refusal(503, 'Try later.'));
  await act(() => receipts.enqueue({ productId: 'premium_3m', transactionId: 'one', platform: 'local' }));
}

beforeEach(async () => {
  fakeApi.on(getAbout, { contactEmail: 'help@example.com', sandboxPurchases: true, appleSignIn: false });
  renderScreen(<SettingsScreen />);
  await screen.findByText('help@example.com');
});

test('each switch saves its own choice and keeps the others', async () => {
  fakeApi.on(updateMe, ({ body }) => aUser(body));
  fireEvent.press(toggle('Offers'));
  await waitFor(() => expect(toggle('Offers')).not.toBeChecked());
  fireEvent.press(toggle('Public profile'));
  await waitFor(() =>
    expect(useSession.getState().session.user).toEqual(
      aUser({ publicProfile: false, notifications: { NEW_SET: true, EXAM_UPDATE: true, OFFER: false } }),
    ),
  );
});

test('a switch that could not be saved says so and moves back', async () => {
  act(() => fakeApi.setOnline(false));
  fireEvent.press(toggle('Public profile'));
  await screen.findByText(/Not saved. We could not reach the server/);
  await waitFor(() => expect(toggle('Public profile')).toBeChecked());
});

test('the contact address opens the mail app', async () => {
  await press(/Contact us/);
  expect(openURL).toHaveBeenCalledWith('mailto:help@example.com');
});

test('signing out warns of unsent work, and keeps it', async () => {
  await leaveWorkUnsent();
  await press('Sign out');
  await screen.findByText(/1 change has not reached the server/);
  await press('Sign out anyway');
  await waitFor(() => expect(currentUserId()).toBeUndefined());
  expect(await storedKeys()).toContainEqual(expect.stringContaining('outbox/purchase/'));
});

test('deletion asks first, then leaves nothing of the user on the phone', async () => {
  fakeApi.on(deleteMe, { ok: true });
  await leaveWorkUnsent();
  await press('Delete account');
  await press('Cancel');
  expect(fakeApi.calls(deleteMe)).toEqual([]);
  await press('Delete account');
  await press('Delete for good');
  await waitFor(async () => expect(await storedKeys()).toEqual([]));
  expect(currentUserId()).toBeUndefined();
});

test('a deletion that fails says so and keeps the user signed in', async () => {
  fakeApi.on(deleteMe, refusal(503, 'The server is busy.'));
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText('The server is busy.');
  expect(currentUserId()).toBe('user-1');
});
