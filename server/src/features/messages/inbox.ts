import { type InboxPage, MESSAGE_LIMITS } from '@mba/domain/api/messages';
import { startOfIndianDay } from '@mba/domain/india-time';
import { and, eq, gte, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { pageOf } from '../../core/paging';
import { found } from '../../core/refusal';
import { type Db, isAnyOf } from '../../db/database';
import { users } from '../../db/schema/account';
import { inboxMarks, messageReads, messages } from '../../db/schema/messages';
import { messageView, newestWhere, olderThan, placeOf } from './message-rows';

async function readerOf(db: Db, userId: string) {
  const [row] = await db
    .select({ createdAt: users.createdAt, readThrough: inboxMarks.readThrough })
    .from(users)
    .leftJoin(inboxMarks, eq(inboxMarks.userId, users.id))
    .where(eq(users.id, userId));
  const { createdAt, readThrough } = found(row, 'account');
  return {
    userId,
    readThrough: readThrough ?? 0,
    personal: eq(messages.userId, userId),
    // An inbox starts on the day of its account, so a newcomer meets no backlog.
    general: and(isNull(messages.userId), gte(messages.sentAt, startOfIndianDay(createdAt))),
  };
}

type Reader = Awaited<ReturnType<typeof readerOf>>;

async function newestFor(db: Db, reader: Reader, count: number, older?: SQL) {
  const rows = await newestWhere(db, count, reader.general, older)
    .unionAll(newestWhere(db, count, reader.personal, older))
    .orderBy(sql`sent_at desc, id desc`)
    .limit(count);
  const aboveMark = rows.map(({ id }) => id).filter((id) => id > reader.readThrough);
  const reads = await db
    .select({ id: messageReads.messageId })
    .from(messageReads)
    .where(and(eq(messageReads.userId, reader.userId), isAnyOf(messageReads.messageId, aboveMark)));
  const readIds = new Set(reads.map(({ id }) => id));
  return rows.map((row) => ({ ...row, read: row.id <= reader.readThrough || readIds.has(row.id) }));
}

export async function readInbox({ db }: Core, userId: string, cursor?: string): Promise<InboxPage> {
  const { counted, perPage } = MESSAGE_LIMITS;
  const reader = await readerOf(db, userId);
  const newest = await newestFor(db, reader, counted);
  const rows = cursor ? await newestFor(db, reader, perPage + 1, olderThan(cursor)) : newest;
  const { items, next } = pageOf(rows, perPage, placeOf);
  return {
    items: items.map((row) => ({ ...messageView(row), read: row.read })),
    next,
    unread: newest.filter(({ read }) => !read).length,
  };
}

async function assertInInbox(db: Db, userId: string, messageId: number): Promise<void> {
  const { general, personal } = await readerOf(db, userId);
  const [row] = await db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.id, messageId), or(general, personal)));
  found(row, 'message');
}

export async function markRead({ db }: Core, userId: string, messageId: number): Promise<void> {
  await assertInInbox(db, userId, messageId);
  await db.insert(messageReads).values({ userId, messageId }).onConflictDoNothing();
}

export async function markReadThrough({ db }: Core, userId: string, readThrough: number): Promise<void> {
  await assertInInbox(db, userId, readThrough);
  await db
    .insert(inboxMarks)
    .values({ userId, readThrough })
    .onConflictDoUpdate({
      target: inboxMarks.userId,
      set: { readThrough: sql`greatest(${inboxMarks.readThrough}, excluded.read_through)` },
    });
  await db
    .delete(messageReads)
    .where(and(eq(messageReads.userId, userId), lte(messageReads.messageId, readThrough)));
}
