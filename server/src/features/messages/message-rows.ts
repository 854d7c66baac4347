import type { SentMessage } from '@mba/domain/api/messages';
import { toIso } from '@mba/domain/india-time';
import { and, desc, type SQL, sql } from 'drizzle-orm';
import { cursorParts } from '../../core/paging';
import type { Db } from '../../db/database';
import { messages } from '../../db/schema/messages';

export type MessageRow = typeof messages.$inferSelect;

export const placeOf = ({ sentAt, id }: Pick<MessageRow, 'sentAt' | 'id'>) => [sentAt, id];

export function messageView({ id, type, title, body, targetRef, sentAt }: MessageRow): SentMessage {
  return { id: String(id), type, title, body, targetRef, sentAt: toIso(sentAt) };
}

export function olderThan(cursor?: string): SQL | undefined {
  const [sentAt, id = 0] = cursorParts(cursor);
  return cursor ? sql`(${messages.sentAt}, ${messages.id}) < (${sentAt}, ${id})` : undefined;
}

/** The newest of one addressee. Sorting by the addressee too lets the index give the order when it is null. */
export const newestWhere = (db: Db, count: number, ...conditions: (SQL | undefined)[]) =>
  db
    .select()
    .from(messages)
    .where(and(...conditions))
    .orderBy(desc(messages.userId), desc(messages.sentAt), desc(messages.id))
    .limit(count);
