import { randomUUID } from 'node:crypto';
import * as api from '@mba/domain/api/wall';
import { HOUR } from '@mba/domain/india-time';
import { beforeEach, expect, test } from 'vitest';
import { posts } from '../../db/schema/wall';
import { addQuestions } from '../../testing/papers';
import type { TestUser } from '../../testing/server';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();
const questionIds = await addQuestions(server, 4);
const events: unknown[] = [];
server.core.signals.on('event', (event) => events.push(event));

let author: TestUser;
beforeEach(async () => {
  await server.core.db.delete(posts);
  author = await server.signIn();
  events.length = 0;
});
const write = (body: Partial<api.PostDraft> = {}) =>
  author.call(api.createPost, { body: { text: 'A doubt', ...body } });

test("an empty wall still has the day's four", async () => {
  const { items } = await author.call(api.listPosts);
  expect(items).toMatchObject([{ kind: 'DAILY_FOUR' }]);
  expect(items[0]?.questionIds?.toSorted()).toEqual(questionIds.toSorted());
});

test('a post is created, edited and deleted, and each event carries only its id', async () => {
  const text = '<b>Why</b> is 2 < 3?';
  const post = await write({ text, sectionTag: 'QUANT' });
  expect(post).toMatchObject({
    text,
    kind: 'USER',
    authorId: author.id,
    authorRole: 'aspirant',
    edited: false,
  });
  const params = { id: post.id };
  const edit = (body: api.PostChanges) => author.call(api.editPost, { params, body });
  expect(await edit({ text: 'Why?' })).toMatchObject({ text: 'Why?', sectionTag: 'QUANT', edited: true });
  expect(await edit({ sectionTag: null })).toMatchObject({ text: 'Why?', sectionTag: null });
  await author.call(api.deletePost, { params });
  await expect(author.call(api.getPost, { params })).rejects.toThrow('404');
  expect(events).toEqual(
    ['created', 'updated', 'updated', 'deleted'].map((what) => ({ type: `post.${what}`, postId: post.id })),
  );
});

test('pages run newest first, with nothing repeated or skipped when posts come and go between them', async () => {
  const ids = Array.from({ length: 41 }, (_, place) => `post-${place}`);
  await server.core.db
    .insert(posts)
    .values(ids.map((id) => ({ id, authorId: author.id, text: id, createdAt: 0 })));
  const first = await author.call(api.listPosts);
  await write();
  await author.call(api.deletePost, { params: { id: 'post-21' } });
  const second = await author.call(api.listPosts, { query: { cursor: first.next } });
  const third = await author.call(api.listPosts, { query: { cursor: second.next } });
  expect([first, second, third].flatMap(({ items }) => items.map(({ id }) => id))).toEqual([
    'daily-four-2027-03-01',
    ...ids.toReversed(),
  ]);
  expect(third.next).toBeUndefined();
});

test('a post has 1 to 2,000 characters, as a reader counts them', async () => {
  expect((await write({ text: '👨‍👩‍👧'.repeat(2000) })).text).toHaveLength(16_000);
  await expect(write({ text: 'a'.repeat(2001) })).rejects.toThrow(
    '400 A post can have at most 2,000 characters.',
  );
  await expect(write({ text: ' \n' })).rejects.toThrow('400 A post cannot be empty.');
  await expect(write({ text: 'a\0' })).rejects.toThrow('400');
});

test('ten posts fit in an hour, even sent at once, and deleting one gives no place back', async () => {
  const sent = await Promise.allSettled(Array.from({ length: 12 }, () => write()));
  const written = sent.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  expect(written).toHaveLength(10);
  await author.call(api.deletePost, { params: written[0] });
  server.clock.advance(HOUR - 1);
  await expect(write()).rejects.toThrow(/429 .*10 posts an hour/);
  server.clock.advance(1);
  await expect(write()).resolves.toBeDefined();
});

test('a retry is not doubled and costs no second place, nor does a refusal cost one', async () => {
  const id = randomUUID();
  await Promise.all([write({ id }), write({ id }), write({ id })]);
  await expect(write({ questionId: 'none' })).rejects.toThrow('404 There is no such question.');
  for (let count = 1; count < 10; count++) await write();
  expect(await write({ id })).toMatchObject({ id });
  expect(await server.core.db.$count(posts)).toBe(10);
  expect(events).toHaveLength(10);
  const other = await server.signIn();
  await expect(other.call(api.createPost, { body: { id, text: 'Mine' } })).rejects.toThrow('409');
});

test("a post links to a question without giving away the question's text", async () => {
  const [questionId] = await addQuestions(server, 1, { pool: 'TEST' });
  const post = await write({ questionId });
  expect(post.questionId).toBe(questionId);
  expect(JSON.stringify(post)).not.toContain('Stem of');
});

test('upvotes count distinct users, and can be taken back', async () => {
  const params = await write();
  const voter = await server.signIn();
  const vote = (user: TestUser, upvoted: boolean) => user.call(api.setUpvote, { params, body: { upvoted } });
  await Promise.all([vote(voter, true), vote(voter, true), vote(author, true)]);
  expect(await voter.call(api.getPost, { params })).toMatchObject({ upvotes: 2, upvoted: true });
  await vote(voter, false);
  expect(await vote(voter, false)).toMatchObject({ upvotes: 1, upvoted: false });
});

test("blocking hides an author's posts and replies from the blocker alone, until it is undone", async () => {
  const [reader, other] = [await server.signIn(), await server.signIn()];
  await write();
  const params = await other.call(api.createPost, { body: { text: 'Another doubt' } });
  await author.call(api.createReply, { params, body: { text: 'Rude' } });
  const seenBy = async (user: TestUser) => ({
    posts: (await user.call(api.listPosts)).items.filter(({ kind }) => kind === 'USER').length,
    replies: (await user.call(api.listReplies, { params })).items.length,
  });
  await reader.call(api.blockAuthor, { params: author });
  expect(await seenBy(reader)).toEqual({ posts: 1, replies: 0 });
  expect(await seenBy(other)).toEqual({ posts: 2, replies: 1 });
  expect((await reader.call(api.listBlocked)).items).toEqual([
    { id: author.id, displayName: 'Test aspirant' },
  ]);
  await reader.call(api.unblockAuthor, { params: author });
  expect(await seenBy(reader)).toEqual({ posts: 2, replies: 1 });
  await expect(reader.call(api.blockAuthor, { params: reader })).rejects.toThrow('400');
  await expect(reader.call(api.blockAuthor, { params: { id: randomUUID() } })).rejects.toThrow('404');
});
