import { getMe } from '@mba/domain/api/account';
import * as moderation from '@mba/domain/api/moderation';
import * as wall from '@mba/domain/api/wall';
import { beforeEach, expect, test } from 'vitest';
import { posts } from '../../db/schema/wall';
import type { TestUser } from '../../testing/server';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();
const [author, reader, admin] = [await server.signIn(), await server.signIn(), await server.signInAdmin()];
const reporters = [await server.signIn(), await server.signIn(), await server.signIn()] as const;

let params: { id: string };
beforeEach(async () => {
  await server.core.db.delete(posts);
  params = await author.call(wall.createPost, { body: { text: 'Buy my notes' } });
});
const reportBy = (users: readonly TestUser[]) =>
  Promise.all(users.map((user) => user.call(wall.reportPost, { params })));
const sees = async (user: TestUser) =>
  (await user.call(wall.listPosts)).items.some(({ id }) => id === params.id);
const queue = async () => (await admin.call(moderation.listReportedPosts)).items;

test('the third distinct reporter hides a post from all but its author', async () => {
  const [first, second, third] = reporters;
  await reportBy([first, first, first, second]);
  await expect(reportBy([author])).rejects.toThrow('403');
  expect(await sees(reader)).toBe(true);
  await reportBy([third]);
  expect([await sees(reader), await sees(author)]).toEqual([false, true]);
  expect(await queue()).toMatchObject([{ id: params.id, hidden: true, reported: 3 }]);
});

test('no route of the wall reaches a hidden post for others, and its author cannot rewrite it', async () => {
  const reply = await reader.call(wall.createReply, { params, body: { text: 'No' } });
  await reportBy(reporters);
  const request = { params: { ...params, replyId: reply.id } };
  const body = { text: 'Innocent', upvoted: true, accepted: true };
  const endpoints = Object.values(wall).flatMap((value) =>
    'path' in value && value.path.startsWith('/wall/') ? [value] : [],
  );
  expect(endpoints).toHaveLength(9);
  for (const endpoint of endpoints) {
    const { status } = await reader.send(endpoint, 'body' in endpoint ? { ...request, body } : request);
    expect(status, endpoint.summary).toBe(404);
  }
  await expect(reader.call(wall.createPost, { body: { ...body, id: params.id } })).rejects.toThrow('404');
  await expect(author.call(wall.editPost, { params, body })).rejects.toThrow(/409 .*hidden/);
});

test('a restored post is not hidden again by the same reporters, but is by three new ones', async () => {
  await reportBy(reporters);
  await admin.call(moderation.restorePost, { params });
  await reportBy(reporters);
  expect([await sees(reader), await queue()]).toEqual([true, []]);
  await reportBy([await server.signIn(), await server.signIn(), await server.signIn()]);
  expect(await sees(reader)).toBe(false);
});

test('a removed post is gone for its author too', async () => {
  await reportBy(reporters);
  await admin.call(moderation.removePost, { params });
  expect([await sees(author), await queue()]).toEqual([false, []]);
  await expect(admin.call(moderation.restorePost, { params })).rejects.toThrow('404');
});

test('the queue pages through the hidden posts before the others', async () => {
  const rows = Array.from({ length: 45 }, (_, place) => ({
    ...{ id: `post-${place}`, authorId: author.id, text: 'Spam', createdAt: 0 },
    ...{ reported: 1, hidden: place >= 20 },
  }));
  await server.core.db.insert(posts).values(rows);
  const listed: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await admin.call(moderation.listReportedPosts, { query: { cursor } });
    listed.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  expect(listed).toEqual([...rows.slice(20), ...rows.slice(0, 20)].map(({ id }) => id));
});

test('the expert role is granted and withdrawn at once', async () => {
  const mentor = await server.signIn('mentor@example.com');
  const reply = await mentor.call(wall.createReply, { params, body: { text: 'Use ratios' } });
  const accept = () =>
    mentor.call(wall.setAccepted, { params: { ...params, replyId: reply.id }, body: { accepted: true } });
  await admin.call(moderation.grantExpert, { body: { email: ' Mentor@example.com' } });
  expect((await admin.call(moderation.listExperts)).items).toMatchObject([{ id: mentor.id }]);
  await accept();
  for (const endpoint of [moderation.removePost, moderation.restorePost, moderation.listExperts]) {
    expect((await mentor.send(endpoint, { params })).status).toBe(403);
  }
  await admin.call(moderation.withdrawExpert, { params: mentor });
  await expect(accept()).rejects.toThrow('403');
});

test('an unknown address is refused, and an admin stays an admin', async () => {
  const grant = (email: string) => admin.call(moderation.grantExpert, { body: { email } });
  await expect(grant('nobody@example.com')).rejects.toThrow(/404 .*sign in once/);
  await expect(grant('admin@example.com')).rejects.toThrow('409');
  await expect(admin.call(moderation.withdrawExpert, { params: admin })).rejects.toThrow('404');
  expect((await admin.call(getMe)).role).toBe('admin');
});
