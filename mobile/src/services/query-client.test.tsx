import { getMe } from '@mba/domain/api/account';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { QueryState, Text } from '@/components/ui';
import { aUser, fakeApi, forgetMemory, refusal, renderScreen, storageSettled } from '@/testing';
import { call } from './api';
import { persisted } from './query-client';

function Name({ schema = getMe.reply }) {
  const query = useQuery({ queryKey: ['name'], queryFn: () => call(getMe), ...persisted(schema) });
  return <QueryState query={query}>{(user) => <Text>{user.displayName}</Text>}</QueryState>;
}

async function loadThenRestartOffline() {
  fakeApi.on(getMe, aUser({ displayName: 'Kept' }));
  renderScreen(<Name />);
  await screen.findByText('Kept');
  screen.unmount();
  await forgetMemory();
  fakeApi.setOnline(false);
}

it('shows persisted data offline after a restart, and refreshes it on reconnecting', async () => {
  await loadThenRestartOffline();
  renderScreen(<Name />);
  expect(await screen.findByText('Kept')).toBeOnTheScreen();
  fakeApi.on(getMe, aUser({ displayName: 'Fresh' }));
  act(() => fakeApi.setOnline(true));
  expect(await screen.findByText('Fresh')).toBeOnTheScreen();
});

it.each([
  ['to another user', <Name />, aUser({ id: 'user-2' })],
  ['when its shape has changed', <Name schema={z.object({ added: z.string() })} />, aUser()],
])('does not show it %s', async (_, ui, user) => {
  await loadThenRestartOffline();
  renderScreen(ui, { user });
  await act(async () => {
    await storageSettled();
    await new Promise((resolve) => setTimeout(resolve, 10));
  });
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('goes from loading to an error with Retry, and then to the data', async () => {
  fakeApi.on(getMe, refusal(503, 'The server is busy.'));
  renderScreen(<Name />);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  await screen.findByText('The server is busy.');
  fakeApi.on(getMe, aUser());
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Test Aspirant')).toBeOnTheScreen();
});
