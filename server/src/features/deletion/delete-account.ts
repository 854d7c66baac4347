import { eq, like } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { refreshViewer } from '../../core/sessions';
import { signInCodes, users } from '../../db/schema/account';
import { rateLimits } from '../../db/schema/operations';
import { appleGrantsOf, revokeAtApple } from '../apple/grants';
import { withdrawFromFigures } from '../attempts/withdrawal';
import { removeFromWall } from '../wall/departure';

export async function deleteAccount(core: Core, userId: string): Promise<void> {
  const { wallEvents, appleGrants } = await core.transaction(async (tx) => {
    await withdrawFromFigures(tx, userId);
    const wallEvents = await removeFromWall(tx, userId);
    const appleGrants = await appleGrantsOf(tx, userId);
    // Every row that the user owns goes with this one. The two tables below name them without a reference.
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning({ email: users.email });
    if (user?.email) await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await tx.delete(rateLimits).where(like(rateLimits.key, `%${userId}%`));
    return { wallEvents, appleGrants };
  });
  await refreshViewer(core, userId);
  for (const event of wallEvents) core.signals.send(event);
  await Promise.all(appleGrants.map((token) => revokeAtApple(core, token)));
}
