import { randomUUID } from 'node:crypto';
import type { Session } from '@mba/domain/api/account';
import type { signInByApple } from '@mba/domain/api/apple';
import type { Parsed } from '@mba/domain/api/endpoint';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found } from '../../core/refusal';
import { openSession } from '../../core/sessions';
import { users } from '../../db/schema/account';
import { appleIdentities } from '../../db/schema/apple';
import { readUser } from '../account/users';
import { refreshTokenFor } from './grants';
import { type Identity, proveIdentity } from './identity-token';

/** An Apple ID keeps its account for good. A new one joins the account of its proved address, if there is one. */
const accountOf = (core: Core, { subject, email }: Identity) =>
  core.transaction(async (tx) => {
    const [known] = await tx.select().from(appleIdentities).where(eq(appleIdentities.subject, subject));
    if (known) return known.userId;
    const freshId = randomUUID();
    const [user] = await tx
      .insert(users)
      .values({ id: freshId, email, createdAt: core.now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id });
    const [linked] = await tx
      .insert(appleIdentities)
      .values({ subject, userId: found(user, 'account').id })
      .onConflictDoUpdate({ target: appleIdentities.subject, set: { subject } })
      .returning();
    const { userId } = found(linked, 'account');
    // A sign-in at the same instant may have made the account first.
    if (userId !== freshId) await tx.delete(users).where(eq(users.id, freshId));
    return userId;
  });

export async function signInWithApple(
  core: Core,
  { identityToken, authorizationCode }: Parsed<typeof signInByApple>['body'],
): Promise<Session> {
  const identity = await proveIdentity(core, identityToken);
  const { subject } = identity;
  const userId = await accountOf(core, identity);
  const refreshToken = authorizationCode && (await refreshTokenFor(core, subject, authorizationCode));
  if (refreshToken)
    await core.db.update(appleIdentities).set({ refreshToken }).where(eq(appleIdentities.subject, subject));
  return { token: await openSession(core, userId), user: await readUser(core, userId) };
}
