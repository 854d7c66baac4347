import { boolean, integer, json, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { time } from '../columns';

/** An import's good rows wait here, so that the commit which adds them all is one short copy. */
export const stagedQuestions = pgTable(
  'staged_questions',
  {
    importId: text().notNull(),
    row: integer().notNull(),
    stagedAt: time().notNull(),
    fingerprint: text().notNull(),
    id: text().notNull(),
    topicId: text().notNull(),
    pool: text().notNull(),
    setId: text(),
    passage: text(),
    stem: text().notNull(),
    options: json().notNull(),
    correctIndex: smallint().notNull(),
    explanation: text().notNull(),
    difficulty: smallint().notNull(),
    premium: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.row] })],
);
