import {
  getMe,
  signInByEmail,
  signOut as endOnServer,
  updateMe,
  type Profile,
} from '@mba/domain/api/account';
import { useMutation, useQuery } from '@tanstack/react-query';
import { incomingLinks } from '@/src/platform/incoming-links';
import { queue } from '@/src/stores/outbox-queue';
import { discardPapersOf } from '@/src/stores/player-papers';
import { eraseRecords } from '@/src/stores/records';
import { currentUserId, endSession, setUser, startSession } from '@/src/stores/session';
import { call } from './api';
import { queryClient, TRY_TWICE } from './query-client';

const ME = ['me'];

/** Sends a code to the address or, given the code, signs in. */
export const useEmailSignIn = () =>
  useMutation({
    async mutationFn(body: { email: string; code?: string }) {
      const reply = await call(signInByEmail, { body });
      if ('token' in reply) await startSession(reply);
    },
  });

/** Keeps the session's user in step with the server: a pass, a role or a name changed elsewhere. */
export const useUserRefresh = () =>
  useQuery({
    queryKey: ME,
    async queryFn({ signal }) {
      const user = await call(getMe, {}, { signal });
      setUser(user);
      return user;
    },
  });

export const refreshUser = () => queryClient.invalidateQueries({ queryKey: ME });

export const useSaveProfile = () =>
  useMutation({
    // One at a time, so that the last switch flipped is the last one saved.
    scope: { id: 'profile' },
    mutationFn: (body: Profile) => call(updateMe, { body }),
    ...TRY_TWICE,
    async onSuccess(user) {
      // A read that began before the save would put the old profile back.
      await queryClient.cancelQueries({ queryKey: ME });
      setUser(user);
    },
  });

async function leave() {
  const userId = currentUserId();
  await endSession();
  incomingLinks.forget();
  if (userId) await eraseRecords(userId, 'cache');
}

/** Signs out at once, online or not. Unsent work stays for this user's return. */
export async function signOut() {
  // If the server is out of reach, the forgotten token is left to expire there.
  call(endOnServer).catch(() => undefined);
  await leave();
}

/** After the account is deleted: signs out and leaves nothing of the user on this phone. */
export async function forgetAccount(userId: string) {
  await leave();
  queue.unload(userId);
  await Promise.all([
    eraseRecords(userId, 'precious'),
    eraseRecords(userId, 'cache'),
    discardPapersOf(userId),
  ]);
}
