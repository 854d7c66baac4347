import { updateMe } from '@mba/domain/api/account';
import {
  listMessages,
  listSentMessages,
  markInboxRead,
  markMessageRead,
  MESSAGE_LIMITS,
  savePushToken,
  sendMessage,
} from '@mba/domain/api/messages';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../../db/schema/account';
import { messages } from '../../db/schema/messages';
import { rateLimits } from '../../db/schema/operations';
import { tests } from '../../db/schema/tests';
import { addTest } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();
const admin = await server.signInAdmin();
const DRAFT = { type: 'OFFER', title: 'A title', body: 'A body' } as const;
const send = (changes = {}) => admin.call(sendMessage, { body: { ...DRAFT, ...changes } });
const insert = (...rows) =>
  server.core.db
    .insert(messages)
    .values(rows.map((row) => ({ ...DRAFT, sentAt: server.clock.now(), ...row })))
    .returning();
const readFlags = async (user) => (await user.call(listMessages)).items.map(({ read }) => read);

const events = [];
server.core.signals.on('event', ({ type }) => type === 'message.new' && events.push(type));
beforeEach(async () => {
  events.length = 0;
  await server.core.db.delete(messages);
  await server.core.db.delete(rateLimits);
});

describe('the inbox', () => {
  it('gets a message to everybody from one row, with a read flag for each user', async () => {
    const [first, second] = [await server.signIn(), await server.signIn()];
    const sent = await send();
    await first.call(markMessageRead, { params: sent });
    await first.call(markMessageRead, { params: sent });
    expect(await first.call(listMessages)).toEqual({ items: [{ ...sent, read: true }], unread: 0 });
    expect(await second.call(listMessages)).toEqual({ items: [{ ...sent, read: false }], unread: 1 });
    expect(await server.core.db.$count(messages)).toBe(1);
  });

  it('starts at the Indian midnight before the account was made', async () => {
    server.clock.set('2027-03-02T00:00');
    await insert({ title: 'Yesterday', sentAt: server.clock.now() - 1 }, { title: 'Today' });
    server.clock.set('2027-03-02T23:59');
    const newcomer = await server.signIn();
    expect(await newcomer.call(listMessages)).toMatchObject({ items: [{ title: 'Today' }], unread: 1 });
  });

  it('keeps a personal message from everybody else', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const [{ id }] = await insert({ userId: owner.id, targetRef: 'result:a1' });
    expect((await owner.call(listMessages)).items).toMatchObject([{ targetRef: 'result:a1' }]);
    expect((await other.call(listMessages)).items).toEqual([]);
    expect((await admin.call(listSentMessages)).items).toEqual([]);
    expect((await other.send(markMessageRead, { params: { id } })).status).toBe(404);
  });

  it('marks all read only as far as the user has seen, and never backwards', async () => {
    const user = await server.signIn();
    const [oldest, seen] = [await send(), await send(), await send()];
    await user.call(markInboxRead, { body: { throughId: seen.id } });
    await user.call(markInboxRead, { body: { throughId: oldest.id } });
    expect(await readFlags(user)).toEqual([false, true, true]);
    expect((await user.send(markInboxRead, { body: { throughId: '9'.repeat(15) } })).status).toBe(404);
  });

  it('pages through both kinds in order, and counts the newest hundred', async () => {
    const user = await server.signIn();
    const rows = await insert(...Array.from({ length: 101 }, (_, n) => ({ userId: n % 3 ? null : user.id })));
    const ids = [];
    let cursor;
    do {
      const page = await user.call(listMessages, { query: { cursor } });
      expect(page.unread).toBe(MESSAGE_LIMITS.counted);
      ids.push(...page.items.map(({ id }) => Number(id)));
      cursor = page.next;
    } while (cursor);
    expect(ids).toEqual(rows.map(({ id }) => id).reverse());
  });

  it('fills even for a type whose notifications are off', async () => {
    const user = await server.signIn();
    const notifications = { NEW_SET: true, EXAM_UPDATE: true, OFFER: false };
    await user.call(updateMe, { body: { ...user.user, notifications } });
    await send();
    expect(await readFlags(user)).toEqual([false]);
  });
});

describe('sending', () => {
  it('sends a retried message once, even when the tries overlap', async () => {
    const [first, second] = await Promise.all([send({ sendId: 'once' }), send({ sendId: 'once' })]);
    expect(second).toEqual(first);
    expect((await admin.call(listSentMessages)).items).toEqual([first]);
    expect(events).toHaveLength(1);
    await expect(send({ sendId: 'once', body: 'Other' })).rejects.toThrow(/^409/);
  });

  it('links only to what a reader can open', async () => {
    const { id } = await addTest(server);
    await send({ targetRef: `test:${id}` });
    await send({ targetRef: 'topic:test-quant' });
    await server.core.db.update(tests).set({ scheduled: false }).where(eq(tests.id, id));
    await expect(send({ targetRef: `test:${id}` })).rejects.toThrow(/^409 That test is a draft/);
    await expect(send({ targetRef: 'test:none' })).rejects.toThrow('404 There is no such test.');
    await expect(send({ targetRef: 'topic:none' })).rejects.toThrow('404 There is no such topic.');
    await expect(send({ targetRef: 'https://example.com' })).rejects.toThrow(/^4\d\d Link to/);
    expect(await server.core.db.$count(messages)).toBe(2);
  });

  it('names the limit on length and on sends an hour', async () => {
    await expect(send({ body: 'क'.repeat(1001) })).rejects.toThrow('at most 1,000 characters');
    for (let n = 0; n < MESSAGE_LIMITS.sendsPerHour; n++) await send({ body: 'क'.repeat(1000) });
    await expect(send()).rejects.toThrow(/^429 At most 60 messages/);
  });

  it('is for admins alone', async () => {
    const user = await server.signIn();
    expect((await user.send(sendMessage, { body: DRAFT })).status).toBe(403);
    expect((await server.nobody.send(sendMessage, { body: DRAFT })).status).toBe(401);
  });
});

it('stores the push token', async () => {
  const user = await server.signIn();
  await user.call(savePushToken, { body: { token: 'local:abc' } });
  await expect(user.call(savePushToken, { body: { token: '' } })).rejects.toThrow('cannot be empty');
  const [row] = await server.core.db.select().from(users).where(eq(users.id, user.id));
  expect(row.pushToken).toBe('local:abc');
});
