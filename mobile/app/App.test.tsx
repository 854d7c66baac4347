import { getMe, signInByEmail, updateMe } from '@mba/domain/api/account';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { openLink } from '@/src/lib/navigation';
import { startSession } from '@/src/stores/session';
import { aUser, currentRoute, fakeApi, forgetMemory, refusal } from '@/testing';
import { App } from './App';

const homeTab = () => screen.findByRole('tab', { name: 'Practice' });

async function openSignedIn() {
  await startSession({ token: 'kept', user: aUser() });
  await forgetMemory();
  render(<App />);
}

async function signInAndSetUp() {
  const newcomer = aUser({ displayName: null, targetExams: [], targetYear: null });
  fakeApi.on(signInByEmail, ({ body }) => (body.code ? { token: 'new', user: newcomer } : { ok: true }));
  fakeApi.on(updateMe, ({ body }) => aUser(body));
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'aspirant@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Newcomer');
  fireEvent.press(screen.getByRole('checkbox', { name: 'CAT' }));
  fireEvent.press(screen.getByRole('button', { name: 'Start preparing' }));
}

it('takes a new user through sign-in and profile setup to Home', async () => {
  render(<App />);
  await signInAndSetUp();
  expect(await homeTab()).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Newcomer' })).toBeOnTheScreen();
});

it('opens signed in with no network', async () => {
  fakeApi.setOnline(false);
  await openSignedIn();
  expect(await homeTab()).toBeOnTheScreen();
});

it('returns to Welcome on a 401, and says why', async () => {
  fakeApi.on(getMe, refusal(401, 'Sign in again.'));
  await openSignedIn();
  expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
});

it('keeps the link of a cold start through sign-in and profile setup', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('mbaprep://tests/t1');
  render(<App />);
  await signInAndSetUp();
  await waitFor(() => expect(currentRoute()).toEqual({ name: 'TestLobby', params: { testId: 't1' } }));
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await homeTab()).toBeOnTheScreen();
});

it('keeps a link that arrives on Welcome', async () => {
  render(<App />);
  await screen.findByLabelText('E-mail address');
  const [, deliver] = Linking.addEventListener.mock.lastCall;
  deliver({ url: 'mbaprep://daily-four' });
  await signInAndSetUp();
  await waitFor(() => expect(currentRoute().name).toBe('DailyFour'));
});

it('opens a link over the present screen, and refuses one that names no screen', async () => {
  await openSignedIn();
  await homeTab();
  expect(openLink('practice/HISTORY')).toBe(false);
  expect(openLink('nowhere')).toBe(false);
  act(() => void openLink('practice/QUANT'));
  await waitFor(() =>
    expect(currentRoute()).toEqual({ name: 'PracticeSection', params: { section: 'QUANT' } }),
  );
});
