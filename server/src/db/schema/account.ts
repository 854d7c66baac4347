import type { MessageType, Role } from '@mba/domain/api/account';
import type { TargetExam } from '@mba/domain/exams';
import type { TopicTallies } from '@mba/domain/marking';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { time } from '../columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    email: text().unique(),
    displayName: text(),
    role: text().$type<Role>().notNull().default('aspirant'),
    targetExams: json().$type<TargetExam[]>().notNull().default([]),
    targetYear: integer(),
    publicProfile: boolean().notNull().default(true),
    notifications: json()
      .$type<Record<MessageType, boolean>>()
      .notNull()
      .default({ NEW_SET: true, EXAM_UPDATE: true, OFFER: true }),
    premiumUntil: time(),
    pushToken: text(),
    /** Whatever the user's attempts do not hold themselves, such as practice and re-keys. `talliesOf` adds them up. */
    topicTallies: json().$type<TopicTallies>().notNull().default({}),
    createdAt: time().notNull(),
  },
  (table) => [
    index('users_experts_index')
      .on(table.email)
      .where(sql`role = 'expert'`),
  ],
);

/** A column for rows that go when their user's account does. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), expiresAt: time().notNull() },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: time().notNull(),
});
