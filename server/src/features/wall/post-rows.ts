import { type Post, WALL_LIMITS } from '@mba/domain/api/wall';
import { HOUR, toIso } from '@mba/domain/india-time';
import { and, type Column, eq, or, type SQL, sql } from 'drizzle-orm';
import { spend } from '../../core/rate-limit';
import { found, Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/account';
import { blocks, posts, upvotes } from '../../db/schema/wall';
import { discardImage, imageUrlOf } from '../images/storage';

export type PostRow = typeof posts.$inferSelect;

export const shownName = sql<string>`coalesce(${users.displayName}, 'Aspirant')`;
export const authorColumns = { authorName: shownName, authorRole: users.role };

export const notBlockedBy = (readerId: string, author: Column): SQL =>
  sql`${author} not in (select ${blocks.authorId} from ${blocks} where ${blocks.userId} = ${readerId})`;

/** A hidden post stays in its author's sight alone. */
export const visibleTo = (readerId: string) =>
  and(or(eq(posts.hidden, false), eq(posts.authorId, readerId)), notBlockedBy(readerId, posts.authorId));

export const selectPosts = (db: Db, readerId: string) =>
  db
    .select({
      row: posts,
      ...authorColumns,
      upvoted: sql<boolean>`coalesce((select true from ${upvotes}
        where ${upvotes.postId} = ${posts.id} and ${upvotes.userId} = ${readerId}), false)`,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId));

export function postView({ row, ...rest }: Awaited<ReturnType<typeof selectPosts>>[number]): Post {
  const { imageId, createdAt, ...same } = row;
  return {
    ...same,
    ...rest,
    kind: 'USER',
    questionIds: null,
    imageUrl: imageId && imageUrlOf(imageId),
    createdAt: toIso(createdAt),
  };
}

export async function readPost(db: Db, readerId: string, id: string): Promise<Post> {
  const [row] = await selectPosts(db, readerId).where(and(eq(posts.id, id), visibleTo(readerId)));
  return postView(found(row, 'post'));
}

/** Every change to a post, or to what hangs from it, starts here. */
export async function lockPost(tx: Db, readerId: string, id: string): Promise<PostRow> {
  const [row] = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), visibleTo(readerId)))
    .for('update');
  return found(row, 'post');
}

/** As `lockPost`, but a hidden post must stay as it was reported. */
export async function lockOpenPost(tx: Db, readerId: string, id: string): Promise<PostRow> {
  const row = await lockPost(tx, readerId, id);
  if (row.hidden) throw new Refusal('conflict', 'This post is hidden until an admin has reviewed it.');
  return row;
}

export async function changePost(tx: Db, id: string, changes: Partial<PostRow>): Promise<void> {
  await tx.update(posts).set(changes).where(eq(posts.id, id));
}

export async function erasePost(tx: Db, id: string): Promise<void> {
  const [row] = await tx.delete(posts).where(eq(posts.id, id)).returning({ imageId: posts.imageId });
  await discardImage(tx, found(row, 'post').imageId);
}

export function spendHourly(tx: Db, action: keyof typeof WALL_LIMITS.perHour, userId: string, now: number) {
  const most = WALL_LIMITS.perHour[action];
  const refusal = `You can make at most ${most} ${action} an hour. Try again later.`;
  return spend(tx, { key: `${action}:${userId}`, most, withinMs: HOUR, refusal }, now);
}
