import { signInByEmail } from '@mba/domain/api/account';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentUserId } from '@/src/stores/session';
import { aUser, fakeApi, refusal, renderScreen } from '@/testing';
import { WelcomeScreen } from './WelcomeScreen';

const sentBodies = () => fakeApi.calls(signInByEmail).map(({ body }) => body);
const typeCode = async (code) => fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);

function askForCode(email = ' Aspirant@Example.com ') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.on(signInByEmail, ({ body }) => {
    if (!body.code) return { ok: true };
    return body.code === '123456' ? { token: 'new', user: aUser() } : refusal(401, 'That code is wrong.');
  });
  renderScreen(<WelcomeScreen />, { user: null });
});
afterEach(() => jest.useRealTimers());

it('signs in as soon as a whole code is pasted', async () => {
  askForCode();
  await typeCode(' 123 456');
  await waitFor(() => expect(currentUserId()).toBe('user-1'));
  expect(sentBodies()).toEqual([
    { email: 'aspirant@example.com' },
    { email: 'aspirant@example.com', code: '123456' },
  ]);
});

it('explains a malformed address without sending it', async () => {
  askForCode('aspirant@');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  expect(sentBodies()).toEqual([]);
});

it('offers a retry when the server is away, and keeps the address', async () => {
  fakeApi.setOnline(false);
  askForCode();
  await screen.findByText(/could not reach the server/);
  fakeApi.setOnline(true);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  expect(await screen.findByText(/code to aspirant@example.com/)).toBeOnTheScreen();
});

it('shows why a code was refused, and spends no try on a seventh digit', async () => {
  askForCode();
  await typeCode('000000');
  await screen.findByText('That code is wrong.');
  await typeCode('0000001');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(sentBodies()).toHaveLength(2);
});

it('sends a new code only after 30 seconds', async () => {
  askForCode();
  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(31_000));
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
  await screen.findByText('A new code is on its way.');
  expect(sentBodies()).toHaveLength(2);
});

it('goes back to correct the address', async () => {
  askForCode();
  fireEvent.press(await screen.findByRole('button', { name: 'Change e-mail address' }));
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('aspirant@example.com');
});
