import { randomUUID } from 'node:crypto';
import * as api from '@mba/domain/api/wall';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { users } from '../../db/schema/account';
import { replies } from '../../db/schema/wall';
import type { TestUser } from '../../testing/server';
import { serverForSuite } from '../../testing/suite';
import { removeFromWall } from './departure';
import { changePost } from './post-rows';

const server = await serverForSuite();
const [stranger, expert, admin] = [await server.signIn(), await server.signIn(), await server.signInAdmin()];
await server.changeUser(expert.id, { role: 'expert' });

let author: TestUser;
let replier: TestUser;
let params: { id: string; replyId: string };
beforeEach(async () => {
  [author, replier] = [await server.signIn(), await server.signIn()];
  const { id } = await author.call(api.createPost, { body: { text: 'A doubt' } });
  const reply = await replier.call(api.createReply, { params: { id }, body: { text: 'First' } });
  params = { id, replyId: reply.id };
});
const answer = (user: TestUser, text: string, id?: string) =>
  user.call(api.createReply, { params, body: { id, text } });
const thread = async () => (await author.call(api.listReplies, { params })).items;
const post = () => author.call(api.getPost, { params });

test.each([
  ['edit a post', api.editPost, { text: 'Changed' }, ['author']],
  ['delete a post', api.deletePost, undefined, ['author']],
  ['delete a reply', api.deleteReply, undefined, ['replier']],
  ['accept a reply', api.setAccepted, { accepted: true }, ['author', 'expert']],
])('who may %s', async (_, endpoint, body, allowed) => {
  const everybody = Object.entries({ author, replier, stranger, expert, admin });
  const before = [await post(), await thread()];
  expect((await server.nobody.send(endpoint, { params, body })).status).toBe(401);
  for (const [name, user] of everybody.filter(([name]) => !allowed.includes(name))) {
    expect((await user.send(endpoint, { params, body })).status, name).toBe(403);
  }
  expect([await post(), await thread()]).toEqual(before);
  for (const [name, user] of everybody.filter(([name]) => allowed.includes(name))) {
    expect((await user.send(endpoint, { params, body })).status, name).toBe(200);
  }
});

test('one reply is accepted at a time, and comes first', async () => {
  const second = await answer(expert, 'Second');
  const accept = (replyId: string, accepted: boolean) =>
    author.call(api.setAccepted, { params: { ...params, replyId }, body: { accepted } });
  await accept(params.replyId, true);
  await accept(second.id, true);
  await accept(params.replyId, false);
  expect(await thread()).toMatchObject([
    { text: 'Second', accepted: true, authorRole: 'expert' },
    { text: 'First', accepted: false },
  ]);
  await accept(second.id, false);
  expect(await thread()).toMatchObject([{ text: 'First' }, { accepted: false }]);
});

test("a post of one's own gives no say over another post's replies", async () => {
  const { id } = await stranger.call(api.createPost, { body: { text: 'Mine' } });
  const request = { params: { ...params, id }, body: { accepted: true } };
  await expect(stranger.call(api.setAccepted, request)).rejects.toThrow('404');
});

test('a retried reply counts once, in the thread and in the hourly limit', async () => {
  const id = randomUUID();
  await Promise.all([answer(author, 'Thanks', id), answer(author, 'Thanks', id)]);
  for (let count = 1; count < 60; count++) await answer(author, 'More');
  await expect(answer(author, 'More')).rejects.toThrow(/429 .*60 replies an hour/);
  expect(await answer(author, 'Thanks', id)).toMatchObject({ id });
  await expect(answer(stranger, 'Thanks', id)).rejects.toThrow('409');
  expect((await post()).replyCount).toBe(61);
});

test('a post takes 500 replies', async () => {
  await changePost(server.core.db, params.id, { replyCount: 499 });
  await answer(author, 'The last');
  await expect(answer(author, 'Too many')).rejects.toThrow(/409 .*500 replies/);
});

test('deleting a reply lowers the count, and deleting a post removes its replies', async () => {
  await answer(stranger, 'Second');
  await replier.call(api.deleteReply, { params });
  expect((await post()).replyCount).toBe(1);
  await author.call(api.deletePost, { params });
  expect(await server.core.db.$count(replies, eq(replies.postId, params.id))).toBe(0);
});

test('the counts are right after an account is deleted', async () => {
  const own = await replier.call(api.createPost, { body: { text: 'Leaving' } });
  await replier.call(api.createReply, { params: own, body: { text: 'Goodbye' } });
  for (const user of [replier, stranger]) {
    await answer(user, 'Again');
    await user.call(api.setUpvote, { params, body: { upvoted: true } });
    await user.call(api.reportPost, { params });
  }
  const events = await server.core.transaction(async (tx) => {
    const due = await removeFromWall(tx, replier.id);
    await tx.delete(users).where(eq(users.id, replier.id));
    return due;
  });
  expect(await post()).toMatchObject({ replyCount: 1, upvotes: 1, reported: 1 });
  expect(await thread()).toHaveLength(1);
  expect(events).toEqual([
    { type: 'post.deleted', postId: own.id },
    { type: 'post.updated', postId: params.id },
  ]);
});
