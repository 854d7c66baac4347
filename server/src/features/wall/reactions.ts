import { type Post, WALL_LIMITS } from '@mba/domain/api/wall';
import { and, eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { reports, upvotes } from '../../db/schema/wall';
import { changePost, lockOpenPost, readPost, spendHourly } from './post-rows';

export async function upvote(core: Core, userId: string, postId: string, upvoted: boolean): Promise<Post> {
  const { post, changed } = await core.transaction(async (tx) => {
    const row = await lockOpenPost(tx, userId, postId);
    const theirs = and(eq(upvotes.postId, postId), eq(upvotes.userId, userId));
    const votes = upvoted
      ? await tx.insert(upvotes).values({ postId, userId }).onConflictDoNothing().returning()
      : await tx.delete(upvotes).where(theirs).returning();
    if (votes.length > 0) {
      await spendHourly(tx, 'reactions', userId, core.now());
      await changePost(tx, postId, { upvotes: row.upvotes + (upvoted ? 1 : -1) });
    }
    return { post: await readPost(tx, userId, postId), changed: votes.length > 0 };
  });
  if (changed) core.signals.send({ type: 'post.updated', postId });
  return post;
}

export async function report(core: Core, userId: string, postId: string): Promise<Post> {
  const post = await core.transaction(async (tx) => {
    await lockOpenPost(tx, userId, postId);
    const seen = await readPost(tx, userId, postId);
    if (seen.authorId === userId) {
      throw new Refusal('forbidden', 'You cannot report your own post. Delete it instead.');
    }
    const added = await tx.insert(reports).values({ postId, userId }).onConflictDoNothing().returning();
    if (added.length === 0) return seen;
    await spendHourly(tx, 'reports', userId, core.now());
    const reported = seen.reported + 1;
    const standing = { reported, hidden: reported >= WALL_LIMITS.reportsToHide };
    await changePost(tx, postId, standing);
    return { ...seen, ...standing };
  });
  if (post.hidden) core.signals.send({ type: 'post.updated', postId });
  return post;
}
