import { signOut as signOutRoute } from '@mba/domain/api/account';
import { signOut } from '@/src/services/account';
import { aUser, fakeApi, fakeStorage, forgetMemory } from '@/testing';
import { restoreSession, setUser, startSession, useSession } from './session';

async function afterRestart() {
  await forgetMemory();
  await restoreSession();
  return useSession.getState().session;
}

beforeEach(() => startSession({ token: 'secret-token', user: aUser() }));

it('comes back with the latest profile', async () => {
  setUser(aUser({ displayName: 'Renamed' }));
  setUser(aUser({ id: 'somebody-else' }));
  expect(await afterRestart()).toEqual({ token: 'secret-token', user: aUser({ displayName: 'Renamed' }) });
});

it('keeps the token in the keychain alone', () => {
  expect([...fakeStorage.secrets.values()].join()).toContain('secret-token');
  expect([...fakeStorage.items.values()].join()).not.toContain('secret-token');
});

it('ignores a keychain entry that outlived a reinstall', async () => {
  fakeStorage.items.clear();
  expect(await afterRestart()).toBeNull();
});

it('ends the session on the server too', async () => {
  fakeApi.on(signOutRoute, { ok: true });
  await signOut();
  expect(fakeApi.calls(signOutRoute)).toMatchObject([{ token: 'secret-token' }]);
});

it('signs out with no network', async () => {
  fakeApi.setOnline(false);
  await signOut();
  expect(await afterRestart()).toBeNull();
});
