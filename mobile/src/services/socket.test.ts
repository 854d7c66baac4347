import { QueryObserver } from '@tanstack/react-query';
import { useSession } from '@/src/stores/session';
import { fakeApi, fakeSocket, signIn } from '@/testing';
import { queryClient } from './query-client';
import { connectSocket, POLL_MS, refreshOn } from './socket';

refreshOn(['feed'], 'post.created');
const fetchFeed = jest.fn(async () => []);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
let disconnect;
let stopWatching;

beforeEach(async () => {
  jest.useFakeTimers();
  signIn();
  stopWatching = new QueryObserver(queryClient, { queryKey: ['feed', 1], queryFn: fetchFeed }).subscribe(
    jest.fn(),
  );
  disconnect = connectSocket('token-user-1');
  await pass(1000);
  fetchFeed.mockClear();
});
afterEach(() => {
  disconnect();
  stopWatching();
  jest.useRealTimers();
});

it('sends the token in the first message, not in the address', () => {
  expect(fakeSocket.opened).toMatchObject([
    { url: 'ws://localhost:3000/socket', sent: [{ token: 'token-user-1' }] },
  ]);
});

it('refreshes once for a burst of the declared events', async () => {
  for (const postId of ['a', 'b', 'c']) fakeSocket.emit({ type: 'post.created', postId });
  await pass(1000);
  expect(fetchFeed).toHaveBeenCalledTimes(1);
});

it('fetches nothing for other or unknown events, and does not poll while connected', async () => {
  fakeSocket.emit({ type: 'message.new' });
  fakeSocket.emit({ type: 'from.a.later.release' });
  await pass(POLL_MS * 4);
  expect(fetchFeed).not.toHaveBeenCalled();
});

it('polls every 15 seconds while disconnected, and redials with backoff', async () => {
  fakeSocket.goDown();
  await pass(60_000);
  expect(fetchFeed).toHaveBeenCalledTimes(4);
  expect(fakeSocket.opened.length).toBeGreaterThanOrEqual(7);
  expect(fakeSocket.opened.length).toBeLessThanOrEqual(10);
});

it('catches up on reconnecting', async () => {
  fakeSocket.goDown();
  fakeSocket.comeBack();
  await pass(2000);
  expect(fetchFeed).toHaveBeenCalledTimes(1);
});

it('replaces the socket when the network returns, and gives up on a silent one', async () => {
  fakeSocket.goSilent();
  fakeApi.setOnline(false);
  fakeApi.setOnline(true);
  await pass(11_000);
  expect(fakeSocket.opened.map((socket) => socket.closed)).toEqual([true, true, false]);
});

it('signs out on close code 4401, and does not redial', async () => {
  fakeSocket.signOut();
  await pass(60_000);
  expect(useSession.getState()).toEqual({ session: null, expired: true });
  expect(fakeSocket.opened).toHaveLength(1);
});
