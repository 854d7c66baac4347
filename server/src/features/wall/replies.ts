import { randomUUID } from 'node:crypto';
import { mayAccept, type PostReply, type ReplyDraft, WALL_LIMITS } from '@mba/domain/api/wall';
import { toIso } from '@mba/domain/india-time';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found, Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/account';
import { replies } from '../../db/schema/wall';
import {
  authorColumns,
  changePost,
  lockOpenPost,
  lockPost,
  notBlockedBy,
  readPost,
  spendHourly,
} from './post-rows';

interface ReplyAddress {
  /** The post's. */
  id: string;
  replyId: string;
}

async function repliesTo(db: Db, postId: string, where: SQL): Promise<PostReply[]> {
  const rows = await db
    .select({ row: replies, ...authorColumns })
    .from(replies)
    .innerJoin(users, eq(users.id, replies.authorId))
    .where(and(eq(replies.postId, postId), where))
    .orderBy(desc(replies.accepted), replies.seq);
  return rows.map(({ row, ...author }) => ({ ...row, ...author, createdAt: toIso(row.createdAt) }));
}

async function readReply(db: Db, { id, replyId }: ReplyAddress): Promise<PostReply> {
  const [reply] = await repliesTo(db, id, eq(replies.id, replyId));
  return found(reply, 'reply');
}

export async function readReplies({ db }: Core, readerId: string, postId: string) {
  await readPost(db, readerId, postId);
  return { items: await repliesTo(db, postId, notBlockedBy(readerId, replies.authorId)) };
}

export async function writeReply(core: Core, authorId: string, postId: string, draft: ReplyDraft) {
  const { id = randomUUID(), text } = draft;
  const now = core.now();
  const { reply, isNew } = await core.transaction(async (tx) => {
    const { replyCount } = await lockOpenPost(tx, authorId, postId);
    const added = await tx
      .insert(replies)
      .values({ id, postId, authorId, text, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: replies.id });
    if (added.length > 0) {
      if (replyCount >= WALL_LIMITS.repliesPerPost) {
        throw new Refusal('conflict', `A post can have at most ${WALL_LIMITS.repliesPerPost} replies.`);
      }
      await spendHourly(tx, 'replies', authorId, now);
      await changePost(tx, postId, { replyCount: replyCount + 1 });
    }
    const [stored] = await repliesTo(tx, postId, eq(replies.id, id));
    return { reply: stored, isNew: added.length > 0 };
  });
  if (reply?.authorId !== authorId)
    throw new Refusal('conflict', 'Another reply has that id. Use a new one.');
  if (isNew) core.signals.send({ type: 'post.updated', postId });
  return reply;
}

export async function withdrawReply(core: Core, userId: string, address: ReplyAddress): Promise<void> {
  await core.transaction(async (tx) => {
    const post = await lockPost(tx, userId, address.id);
    const reply = await readReply(tx, address);
    if (reply.authorId !== userId) throw new Refusal('forbidden', 'Only its author can delete a reply.');
    await tx.delete(replies).where(eq(replies.id, reply.id));
    await changePost(tx, post.id, { replyCount: post.replyCount - 1 });
  });
  core.signals.send({ type: 'post.updated', postId: address.id });
}

/** A post has one accepted reply, so accepting another replaces it. */
export async function acceptReply(core: Core, viewer: Viewer, address: ReplyAddress, accepted: boolean) {
  await core.transaction(async (tx) => {
    const post = await lockOpenPost(tx, viewer.id, address.id);
    if (!mayAccept(viewer, post)) {
      throw new Refusal('forbidden', "Only the post's author or an expert can accept a reply.");
    }
    const reply = await readReply(tx, address);
    if (reply.accepted === accepted) return;
    await spendHourly(tx, 'reactions', viewer.id, core.now());
    await tx
      .update(replies)
      .set({ accepted: false })
      .where(and(eq(replies.postId, post.id), eq(replies.accepted, true)));
    await tx.update(replies).set({ accepted }).where(eq(replies.id, reply.id));
  });
  core.signals.send({ type: 'post.updated', postId: address.id });
}
