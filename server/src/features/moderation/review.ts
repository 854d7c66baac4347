import { WALL_LIMITS } from '@mba/domain/api/wall';
import { and, eq, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { cursorParts, pageOf } from '../../core/paging';
import { found } from '../../core/refusal';
import { posts, reports } from '../../db/schema/wall';
import { erasePost, postView, selectPosts } from '../wall/post-rows';

export async function readReported({ db }: Core, adminId: string, cursor?: string) {
  const [afterGroup = 0, afterSeq = 0] = cursorParts(cursor);
  const group = sql`(not ${posts.hidden})::int`;
  const rows = await selectPosts(db, adminId)
    .where(
      and(
        sql`(${posts.hidden} or ${posts.reported} > 0)`,
        sql`(${group}, ${posts.seq}) > (${afterGroup}::bigint, ${afterSeq}::bigint)`,
      ),
    )
    .orderBy(group, posts.seq)
    .limit(WALL_LIMITS.postsPerPage + 1);
  const { items, next } = pageOf(rows, WALL_LIMITS.postsPerPage, ({ row }) => [Number(!row.hidden), row.seq]);
  return { items: items.map(postView), next };
}

export async function restore(core: Core, postId: string): Promise<void> {
  await core.transaction(async (tx) => {
    const [post] = await tx
      .update(posts)
      .set({ hidden: false, reported: 0 })
      .where(eq(posts.id, postId))
      .returning({ id: posts.id });
    found(post, 'post');
    await tx.update(reports).set({ dismissed: true }).where(eq(reports.postId, postId));
  });
  // To everybody who could not see it, it is a new post.
  core.signals.send({ type: 'post.created', postId });
}

export async function remove(core: Core, postId: string): Promise<void> {
  await core.transaction((tx) => erasePost(tx, postId));
  core.signals.send({ type: 'post.deleted', postId });
}
