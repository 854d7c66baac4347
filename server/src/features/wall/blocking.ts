import { WALL_LIMITS } from '@mba/domain/api/wall';
import { and, eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found, Refusal } from '../../core/refusal';
import { users } from '../../db/schema/account';
import { blocks } from '../../db/schema/wall';
import { shownName } from './post-rows';

export async function readBlocked({ db }: Core, userId: string) {
  const items = await db
    .select({ id: users.id, displayName: shownName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.authorId))
    .where(eq(blocks.userId, userId))
    .orderBy(users.displayName, users.id);
  return { items };
}

export async function block(core: Core, userId: string, authorId: string): Promise<void> {
  if (authorId === userId) throw new Refusal('invalid', 'You cannot block yourself.');
  await core.transaction(async (tx) => {
    const [author] = await tx.select({ id: users.id }).from(users).where(eq(users.id, authorId));
    found(author, 'author');
    await tx.insert(blocks).values({ userId, authorId }).onConflictDoNothing();
    const most = WALL_LIMITS.blockedAuthors;
    if ((await tx.$count(blocks, eq(blocks.userId, userId))) > most) {
      throw new Refusal('conflict', `You can block at most ${most} authors. Unblock one in Settings first.`);
    }
  });
}

export async function unblock({ db }: Core, userId: string, authorId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.authorId, authorId)));
}
