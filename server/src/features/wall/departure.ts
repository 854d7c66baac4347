import type { ServerEvent } from '@mba/domain/api/events';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/account';
import { posts, replies, reports, upvotes } from '../../db/schema/wall';

// Each event goes to every phone, and few have scrolled back to an older post.
const MOST_EVENTS = 100;

type Counter = 'replyCount' | 'upvotes' | 'reported';

function discount(
  tx: Db,
  counter: Counter,
  table: typeof replies | typeof upvotes | typeof reports,
  theirs?: SQL,
) {
  const leaving = tx
    .select({ postId: table.postId, amount: count().as('amount') })
    .from(table)
    .where(theirs)
    .groupBy(table.postId)
    .as('leaving');
  return tx
    .update(posts)
    .set({ [counter]: sql`${posts[counter]} - ${leaving.amount}` })
    .from(leaving)
    .where(eq(posts.id, leaving.postId))
    .returning({ id: posts.id, seq: posts.seq });
}

/**
 * Takes a user's replies, upvotes and reports out of the counts; the rows go with the user's own.
 * Call it in the transaction that then deletes the user, and send the events after the commit.
 */
export async function removeFromWall(tx: Db, userId: string): Promise<ServerEvent[]> {
  // The lock keeps the user from adding anything between the counting and the deletion.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  const deleted = await tx
    .delete(posts)
    .where(eq(posts.authorId, userId))
    .returning({ id: posts.id, seq: posts.seq });
  const updated = [
    ...(await discount(tx, 'replyCount', replies, eq(replies.authorId, userId))),
    ...(await discount(tx, 'upvotes', upvotes, eq(upvotes.userId, userId))),
  ];
  await discount(tx, 'reported', reports, and(eq(reports.userId, userId), eq(reports.dismissed, false)));

  const announce = (type: 'post.deleted' | 'post.updated', rows: typeof deleted) =>
    [...new Set(rows.toSorted((one, other) => other.seq - one.seq).map(({ id }) => id))]
      .slice(0, MOST_EVENTS)
      .map((postId) => ({ type, postId }));
  return [...announce('post.deleted', deleted), ...announce('post.updated', updated)];
}
