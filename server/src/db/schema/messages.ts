import type { MessageType } from '@mba/domain/api/account';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sequence, time } from '../columns';
import { users } from './account';

export const messages = pgTable(
  'messages',
  {
    id: sequence().primaryKey(),
    /** Null for a message to everybody, which is one row however many users there are. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    type: text().$type<MessageType>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** What a tap opens: "test:<id>", "result:<attempt id>" or "topic:<id>". */
    targetRef: text(),
    sentAt: time().notNull(),
  },
  (table) => [index().on(table.userId, table.id)],
);
