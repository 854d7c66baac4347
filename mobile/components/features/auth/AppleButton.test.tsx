import { getAbout } from '@mba/domain/api/about';
import { getAppleNonce, signInByApple } from '@mba/domain/api/apple';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { queryClient } from '@/src/services/query-client';
import { currentUserId } from '@/src/stores/session';
import { aUser, fakeApi, refusal, renderScreen } from '@/testing';
import { AppleButton } from './AppleButton';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  AppleAuthenticationButton: ({ onPress }) =>
    require('@/components/ui').Button({ label: 'Continue with Apple', onPress }),
}));

const credential = { identityToken: 'identity', authorizationCode: 'code' };
const pressApple = async () => fireEvent.press(await screen.findByText('Continue with Apple'));

async function show(appleSignIn = true) {
  fakeApi.on(getAbout, { contactEmail: null, sandboxPurchases: false, appleSignIn });
  fakeApi.on(getAppleNonce, { nonce: 'once' });
  renderScreen(<AppleButton />, { user: null });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test('there is no button on Android, or when the server lacks the settings', async () => {
  await show(Platform.OS === 'android');
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

if (Platform.OS === 'ios') {
  test("Apple gets the server's nonce, and the server gets the token and the code", async () => {
    signInAsync.mockResolvedValue(credential);
    fakeApi.on(signInByApple, { token: 'session', user: aUser() });
    await show();
    await pressApple();
    await waitFor(() => expect(currentUserId()).toBe('user-1'));
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'once' }));
    expect(fakeApi.calls(signInByApple)).toMatchObject([{ body: credential }]);
  });

  test('closing the sheet is no error, and a refusal is shown', async () => {
    signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' }).mockResolvedValue(credential);
    fakeApi.on(signInByApple, refusal(401, 'Apple did not confirm this sign-in.'));
    await show();
    await pressApple();
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(screen.queryByText(/went wrong/)).toBeNull();
    await pressApple();
    await screen.findByText('Apple did not confirm this sign-in.');
    expect(fakeApi.calls(signInByApple)).toHaveLength(1);
  });
}
