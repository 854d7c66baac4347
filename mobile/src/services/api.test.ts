import { getMe, signInByEmail, signOut } from '@mba/domain/api/account';
import { byId, done } from '@mba/domain/api/common';
import { endpoint } from '@mba/domain/api/endpoint';
import { useSession } from '@/src/stores/session';
import { aUser, fakeApi, refusal, signIn } from '@/testing';
import { call, http } from './api';
import { onServerTime, serverNow } from './server-clock';

const answerWith = (status, data) => {
  http.defaults.adapter = jest.fn(async (config) => ({ status, data, config, headers: {} }));
};

beforeEach(() => void signIn());

it('fills in the path, the query and the token', async () => {
  const find = endpoint({ method: 'GET', path: '/things/:id', summary: '', params: byId, reply: done });
  fakeApi.on(find, { ok: true });
  await expect(call(find, { params: { id: 'a' }, query: { kind: 'LIVE' } })).resolves.toEqual({ ok: true });
  expect(fakeApi.calls(find)).toEqual([
    { params: { id: 'a' }, query: { kind: 'LIVE' }, token: 'token-user-1' },
  ]);
});

it('gives an empty POST no content type', async () => {
  answerWith(200, { ok: true });
  await call(signOut);
  expect(http.defaults.adapter.mock.lastCall[0].headers.toJSON()).not.toHaveProperty('Content-Type');
});

it.each([
  [409, true],
  [429, false],
  [503, false],
])('passes on the message of a %i, as a refusal: %s', async (status, isRefusal) => {
  fakeApi.on(getMe, refusal(status, 'In plain words.'));
  await expect(call(getMe)).rejects.toMatchObject({
    status,
    isRefusal,
    isNetwork: false,
    message: 'In plain words.',
  });
});

it('reports no reply as a network failure', async () => {
  fakeApi.setOnline(false);
  await expect(call(getMe)).rejects.toMatchObject({
    isNetwork: true,
    message: expect.stringMatching(/try again/),
  });
});

it.each([200, 401, 403, 404, 502])(
  'does not take a Wi-Fi login page sent with %i for the server',
  async (status) => {
    answerWith(status, '<html>Log in to use this network</html>');
    await expect(call(getMe)).rejects.toMatchObject({ isNetwork: true, isRefusal: false });
    expect(useSession.getState().session).not.toBeNull();
  },
);

it('rejects a reply of the wrong shape', async () => {
  fakeApi.on(getMe, { id: 1 });
  await expect(call(getMe)).rejects.toThrow(/may need an update/);
});

it('signs out on a 401', async () => {
  fakeApi.on(getMe, refusal(401, 'Sign in again.'));
  await expect(call(getMe)).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toEqual({ session: null, expired: true });
});

it('keeps a newer session when an earlier one is refused late', async () => {
  fakeApi.on(getMe, () => {
    signIn(aUser({ id: 'user-2' }));
    return refusal(401, 'Sign in again.');
  });
  await expect(call(getMe)).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().session.user.id).toBe('user-2');
});

it('sends no token to a public route', async () => {
  fakeApi.on(signInByEmail, { ok: true });
  await call(signInByEmail, { body: { email: 'a@example.com' } });
  expect(fakeApi.calls(signInByEmail)[0].token).toBeUndefined();
});

describe("the server's clock", () => {
  const START = Date.UTC(2027, 0, 6);
  const HOUR = 3_600_000;

  beforeEach(async () => {
    jest.useFakeTimers({ now: START });
    fakeApi.setClockAhead(HOUR);
    fakeApi.on(getMe, aUser());
    await call(getMe);
  });
  afterEach(() => jest.useRealTimers());

  it('is heard from refusals too', async () => {
    const listener = jest.fn();
    const stop = onServerTime(listener);
    await call(signOut).catch(stop);
    expect(listener.mock.calls).toEqual([[START + HOUR]]);
  });

  it('runs on when the phone is set back', () => {
    jest.setSystemTime(START - HOUR);
    jest.advanceTimersByTime(5000);
    expect(serverNow()).toBe(START + HOUR + 5000);
  });

  it('counts time asleep, when the monotonic clock stands still', () => {
    jest.setSystemTime(START + 60_000);
    expect(serverNow()).toBe(START + HOUR + 60_000);
  });
});
