import type { Pool, Section } from '@mba/domain/exams';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { sequence } from '../columns';

export const topics = pgTable('topics', {
  id: text().primaryKey(),
  /** What attempts call the topic, since it is far shorter than its id. */
  seq: sequence(),
  section: text().$type<Section>().notNull(),
  name: text().notNull(),
  order: integer().notNull(),
  archived: boolean().notNull().default(false),
});

const topic = () =>
  text()
    .notNull()
    .references(() => topics.id);

/** A set's questions share its topic and pool, and are in `seq` order. */
export const questionSets = pgTable(
  'question_sets',
  {
    id: text().primaryKey(),
    seq: sequence(),
    topicId: topic(),
    pool: text().$type<Pool>().notNull(),
    passage: text().notNull(),
    imageUrl: text(),
  },
  (table) => [index().on(table.seq)],
);

/** Any other question is found by `importedAs`, so an import has one index fewer to fill. */
export const NOT_AS_IMPORTED = sql`(fingerprint = imported_as) is not true`;

export const questions = pgTable(
  'questions',
  {
    id: text().primaryKey(),
    seq: sequence(),
    topicId: topic(),
    pool: text().$type<Pool>().notNull(),
    setId: text().references(() => questionSets.id),
    /** The test that holds it. A repeated live paper borrows questions without changing this. */
    testId: text(),
    stem: text().notNull(),
    imageUrl: text(),
    options: json().$type<string[]>().notNull(),
    /** Null once voided. */
    correctIndex: smallint(),
    explanation: text().notNull(),
    difficulty: smallint().notNull(),
    premium: boolean().notNull(),
    archived: boolean().notNull().default(false),
    /** The fingerprint of the spreadsheet row that it came from, which outlives any edit. */
    importedAs: text().unique(),
    /** Of its passage, stem and options as they are now. An edit clears it, and the next import works it out. */
    fingerprint: text(),
  },
  (table) => [
    index().on(table.pool, table.topicId, table.seq),
    index().on(table.seq),
    index()
      .on(table.setId)
      .where(sql`set_id is not null`),
    index()
      .on(table.testId)
      .where(sql`test_id is not null`),
    index().on(table.fingerprint).where(NOT_AS_IMPORTED),
  ],
);
