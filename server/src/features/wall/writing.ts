import { randomUUID } from 'node:crypto';
import type { Post, PostChanges, PostDraft } from '@mba/domain/api/wall';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found, Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { questions } from '../../db/schema/bank';
import { posts } from '../../db/schema/wall';
import { discardImage, imageUrlOf, takeUpload } from '../images/storage';
import {
  changePost,
  erasePost,
  lockOpenPost,
  lockPost,
  type PostRow,
  readPost,
  spendHourly,
} from './post-rows';

/** Puts the tag, the question's link and the image on a post; what `changes` leaves out stays. */
async function attach(tx: Db, post: PostRow, changes: PostChanges): Promise<boolean> {
  const { sectionTag = post.sectionTag, questionId = post.questionId, imageUrl } = changes;
  if (questionId) {
    const [question] = await tx
      .select({ id: questions.id })
      .from(questions)
      .where(eq(questions.id, questionId));
    found(question, 'question');
  }
  let { imageId } = post;
  if (imageUrl !== undefined && imageUrl !== (imageId && imageUrlOf(imageId))) {
    await discardImage(tx, imageId);
    imageId = imageUrl && (await takeUpload(tx, imageUrl, post.authorId));
  }
  const differs =
    sectionTag !== post.sectionTag || questionId !== post.questionId || imageId !== post.imageId;
  if (differs) await changePost(tx, post.id, { sectionTag, questionId, imageId });
  return differs;
}

export async function writePost(core: Core, authorId: string, draft: PostDraft): Promise<Post> {
  const { id = randomUUID(), text } = draft;
  const now = core.now();
  const { post, isNew } = await core.transaction(async (tx) => {
    const [added] = await tx
      .insert(posts)
      .values({ id, authorId, text, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (added) {
      await spendHourly(tx, 'posts', authorId, now);
      await attach(tx, added, draft);
    }
    return { post: await readPost(tx, authorId, id), isNew: Boolean(added) };
  });
  if (post.authorId !== authorId) throw new Refusal('conflict', 'Another post has that id. Use a new one.');
  if (isNew) core.signals.send({ type: 'post.created', postId: id });
  return post;
}

function requireAuthor(post: PostRow, userId: string, action: string): void {
  if (post.authorId !== userId) throw new Refusal('forbidden', `Only its author can ${action} a post.`);
}

export async function revisePost(
  core: Core,
  userId: string,
  id: string,
  changes: PostChanges,
): Promise<Post> {
  const post = await core.transaction(async (tx) => {
    const row = await lockOpenPost(tx, userId, id);
    requireAuthor(row, userId, 'edit');
    await spendHourly(tx, 'edits', userId, core.now());
    const { text = row.text } = changes;
    if ((await attach(tx, row, changes)) || text !== row.text)
      await changePost(tx, id, { text, edited: true });
    return readPost(tx, userId, id);
  });
  core.signals.send({ type: 'post.updated', postId: id });
  return post;
}

export async function withdrawPost(core: Core, userId: string, id: string): Promise<void> {
  await core.transaction(async (tx) => {
    requireAuthor(await lockPost(tx, userId, id), userId, 'delete');
    await erasePost(tx, id);
  });
  core.signals.send({ type: 'post.deleted', postId: id });
}
