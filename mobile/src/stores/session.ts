import { user as userSchema, type Session, type User } from '@mba/domain/api/account';
import { z } from 'zod';
import { create } from 'zustand';
import { parseJson } from '@/src/lib/json';
import { secret } from '@/src/platform/secret';
import { defineRecord } from './records';

interface SessionState {
  session: Session | null;
  /** The server ended the last session; the user did not ask to leave. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ session: null, expired: false }));

const signIn = z.object({ token: z.string(), userId: z.string() });
// Precious, because without it the app cannot open offline to resume a test.
const lastUser = defineRecord({ name: 'user', storage: 'precious', version: 1, schema: userSchema });
// If the keychain fails, the session still lasts until the app closes.
const ignore = () => null;

export const currentUserId = () => useSession.getState().session?.user.id;

/** The signed-in user, for everything behind sign-in. */
export function useUser(): User {
  const user = useSession((state) => state.session?.user);
  if (!user) throw new Error('useUser was called with nobody signed in.');
  return user;
}

/** Opens the last session from the phone alone, with no network. */
export async function restoreSession() {
  const found = parseJson(signIn, await secret.read().catch(ignore));
  const user = found && (await lastUser.read(found.userId));
  if (user) useSession.setState({ session: { token: found.token, user } });
}

export async function startSession({ token, user }: Session) {
  await lastUser.write(user.id, user);
  await secret.write(JSON.stringify({ token, userId: user.id })).catch(ignore);
  useSession.setState({ session: { token, user }, expired: false });
}

/** Takes a fresh copy of the user from any reply that carries one. */
export function setUser(user: User) {
  const { session } = useSession.getState();
  if (session?.user.id !== user.id) return;
  useSession.setState({ session: { ...session, user } });
  void lastUser.write(user.id, user);
}

/** Signs out on this phone. The user's unsent work stays for their return. */
export async function endSession({ expired = false } = {}) {
  useSession.setState({ session: null, expired });
  await secret.remove().catch(ignore);
}

/** The server refused `token`. A late refusal of an earlier session must not end this one. */
export function expireSession(token: string) {
  if (useSession.getState().session?.token === token) void endSession({ expired: true });
}

/** Calls `listener` when somebody signs in or out. */
export const onUserChange = (listener: (userId: string | undefined) => void) =>
  useSession.subscribe((now, before) => {
    if (now.session?.user.id !== before.session?.user.id) listener(now.session?.user.id);
  });
