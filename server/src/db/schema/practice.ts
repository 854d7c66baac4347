import type { Section } from '@mba/domain/exams';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { sequence, time } from '../columns';
import { owner } from './account';
import { questions } from './bank';
import { attempts } from './tests';

const question = () =>
  text()
    .notNull()
    .references(() => questions.id, { onDelete: 'cascade' });

export const practiceLogs = pgTable(
  'practice_logs',
  {
    userId: owner(),
    /** The phone's id for the answer, which makes a retry harmless. */
    id: uuid().notNull(),
    seq: sequence(),
    questionId: question(),
    /** Where the answer was counted, even if the question has moved since. */
    topicId: text().notNull(),
    section: text().$type<Section>().notNull(),
    chosenIndex: smallint().notNull(),
    /** Null while the question is voided, when the answer is left out of every count. */
    correct: boolean(),
    /** True on the one answer that earns the question's ranking points: the first right one to arrive. */
    pays: boolean().notNull(),
    at: time().notNull(),
    secondsTaken: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.questionId, table.userId),
    index().on(table.userId, table.at),
    uniqueIndex()
      .on(table.userId, table.questionId)
      .where(sql`pays`),
  ],
);

/** A digest of the log, so that reading a topic's progress costs one row however much the user has practised. */
export const topicProgress = pgTable(
  'topic_progress',
  {
    userId: owner(),
    topicId: text().notNull(),
    /** Names the topic's questions as they were when this was worked out. */
    edition: text().notNull(),
    /** The latest chosen option, by question id. */
    choices: json().$type<Record<string, number>>().notNull(),
    done: integer().notNull(),
    lastAt: time(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.topicId] })],
);

export const bookmarks = pgTable(
  'bookmarks',
  { userId: owner(), questionId: question(), seq: sequence() },
  (table) => [primaryKey({ columns: [table.userId, table.questionId] }), index().on(table.questionId)],
);

export const notebookEntries = pgTable(
  'notebook_entries',
  {
    userId: owner(),
    questionId: question(),
    fromTest: boolean().notNull(),
    rightInARow: smallint().notNull(),
    dueAt: time().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.questionId] }), index().on(table.questionId)],
);

/** Answers to test questions met again in the notebook. They move its schedule and nothing else. */
export const notebookAnswers = pgTable(
  'notebook_answers',
  {
    userId: owner(),
    id: uuid().notNull(),
    seq: sequence(),
    questionId: question(),
    chosenIndex: smallint().notNull(),
    at: time().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.questionId, table.userId)],
);

/** The attempts whose mistakes are in the notebook, and by which version of the test's key. */
export const filedAttempts = pgTable('filed_attempts', {
  attemptId: uuid()
    .primaryKey()
    .references(() => attempts.id, { onDelete: 'cascade' }),
  keyVersion: integer().notNull(),
});
