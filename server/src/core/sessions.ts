import { hash, randomBytes } from 'node:crypto';
import type { Role } from '@mba/domain/api/account';
import { DAY } from '@mba/domain/india-time';
import { LIMITS } from '@mba/domain/limits';
import { passIsRunning } from '@mba/domain/pass';
import { desc, eq, inArray, lt } from 'drizzle-orm';
import { sessions } from '../db/schema/account';
import { batched } from './batch';
import { SharedCache } from './cache';
import { type Core, perServer } from './core';
import { Refusal } from './refusal';

/** Who is asking. */
export interface Viewer {
  id: string;
  role: Role;
  premiumUntil: number | null;
  tokenHash: string;
}

type Session = Viewer & { expiresAt: number };

export const VIEWERS = 'viewers';

export const hasPass = ({ premiumUntil }: Pick<Viewer, 'premiumUntil'>, now: number): boolean =>
  passIsRunning(premiumUntil, now);

export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url');

const SESSIONS = `
  select json_agg(held) as sessions from (
    select id, role, premium_until as "premiumUntil", token_hash as "tokenHash", expires_at as "expiresAt"
    from sessions join users on id = user_id where user_id = any($1::text::uuid[])
  ) as held`;

const sessionsByUser = perServer((core) => {
  const load = batched<string, Session[]>(core, async (userIds) => {
    const [held] = await core.prepared<{ sessions: Session[] | null }>(SESSIONS, [`{${userIds}}`]);
    // In arrays with no room to spare, which halves what a rush's takers occupy.
    const byUser = new Map<string, Session[]>();
    for (const session of held?.sessions ?? [])
      byUser.set(session.id, [session].concat(byUser.get(session.id) ?? []));
    return userIds.map((userId) => byUser.get(userId) ?? []);
  });
  return new SharedCache(core, VIEWERS, 100_000, load);
});

/** Call after a commit that changes a user's role or pass, or removes the user. */
export const refreshViewer = (core: Core, userId: string): Promise<void> => sessionsByUser(core).drop(userId);

// A token starts with its user's id, so that one cache entry, dropped as one, holds all of a user's sessions.
export const newToken = (userId: string): string => `${userId}.${randomBytes(32).toString('base64url')}`;
const TOKEN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.[\w-]{43}$/;

export async function openSession(core: Core, userId: string): Promise<string> {
  const token = newToken(userId);
  const expiresAt = core.now() + LIMITS.sessionDays * DAY;
  // Room is made first, so that the new session is never the one to go.
  const oldest = core.db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.expiresAt))
    .offset(LIMITS.sessionsPerUser - 1);
  await core.db.delete(sessions).where(inArray(sessions.tokenHash, oldest));
  await core.db.insert(sessions).values({ tokenHash: hashSecret(token), userId, expiresAt });
  await refreshViewer(core, userId);
  return token;
}

export async function closeSession(core: Core, { id, tokenHash }: Viewer): Promise<void> {
  await core.db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  await refreshViewer(core, id);
}

export async function authenticate(core: Core, token: string): Promise<Viewer> {
  if (!TOKEN.test(token)) throw new Refusal('signedOut', 'Sign in to continue.');
  const userId = token.slice(0, token.indexOf('.'));
  const tokenHash = hashSecret(token);
  const cache = sessionsByUser(core);
  const isThis = (session: Session) => session.tokenHash === tokenHash;
  // A session that another process opened a moment ago may not be in the cache yet.
  const session = cache.peek(userId)?.find(isThis) ?? (await cache.reload(userId)).find(isThis);
  if (!session || session.expiresAt <= core.now()) {
    throw new Refusal('signedOut', 'Your session has ended. Sign in again.');
  }
  return session;
}

export async function forgetEndedSessions(core: Core): Promise<void> {
  await core.db.delete(sessions).where(lt(sessions.expiresAt, core.now()));
}
