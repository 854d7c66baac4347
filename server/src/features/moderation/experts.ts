import { type Expert, MODERATION_LIMITS } from '@mba/domain/api/moderation';
import { groupDigits } from '@mba/domain/characters';
import { and, eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found, Refusal } from '../../core/refusal';
import { refreshViewer } from '../../core/sessions';
import { users } from '../../db/schema/account';

const isExpert = eq(users.role, 'expert');
const expertColumns = { id: users.id, email: users.email, displayName: users.displayName };

export async function readExperts({ db }: Core) {
  return { items: await db.select(expertColumns).from(users).where(isExpert).orderBy(users.email) };
}

export async function grant(core: Core, email: string): Promise<Expert> {
  const expert = await core.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.email, email)).for('update');
    if (!user) throw new Refusal('missing', 'No account has that address. Ask them to sign in once first.');
    if (user.role === 'admin')
      throw new Refusal('conflict', 'That account is an admin, so it cannot be an expert.');
    await tx.update(users).set({ role: 'expert' }).where(eq(users.id, user.id));
    if ((await tx.$count(users, isExpert)) > MODERATION_LIMITS.experts) {
      throw new Refusal(
        'conflict',
        `There can be at most ${groupDigits(MODERATION_LIMITS.experts)} experts.`,
      );
    }
    return { id: user.id, email, displayName: user.displayName };
  });
  await refreshViewer(core, expert.id);
  return expert;
}

export async function withdraw(core: Core, userId: string): Promise<void> {
  const [expert] = await core.db
    .update(users)
    .set({ role: 'aspirant' })
    .where(and(eq(users.id, userId), isExpert))
    .returning({ id: users.id });
  await refreshViewer(core, found(expert, 'expert').id);
}
