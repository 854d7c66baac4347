import type { MessageType } from '@mba/domain/api/account';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { sequence, time } from '../columns';
import { owner, users } from './account';

export const messages = pgTable(
  'messages',
  {
    id: sequence().primaryKey(),
    /** Null for a message to everybody, which is one row however many users there are. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    type: text().$type<MessageType>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** What a tap opens; see `sentMessage`. */
    targetRef: text(),
    sentAt: time().notNull(),
    sendId: text().unique(),
  },
  (table) => [index().on(table.userId, table.sentAt, table.id)],
);

/** Messages read one by one. No foreign key: a message goes only with the one account that can read it. */
export const messageReads = pgTable(
  'message_reads',
  { userId: owner(), messageId: bigint({ mode: 'number' }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.messageId] })],
);

/** "Mark all read" is one row: every message up to this id is read. */
export const inboxMarks = pgTable('inbox_marks', {
  userId: owner().primaryKey(),
  readThrough: bigint({ mode: 'number' }).notNull(),
});
