import type { MockExam, Section, TestKind } from '@mba/domain/exams';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { sequence, time } from '../columns';
import { owner } from './account';
import { topics } from './bank';

export const tests = pgTable(
  'tests',
  {
    id: text().primaryKey(),
    seq: sequence(),
    title: text().notNull(),
    kind: text().$type<TestKind>().notNull(),
    exam: text().$type<MockExam>(),
    topicId: text().references(() => topics.id),
    questionIds: text().array().notNull(),
    sections: json().$type<{ section: Section; count: number }[]>().notNull(),
    durationMin: integer().notNull(),
    sectionTimesMin: json().$type<number[]>(),
    opensAt: time().notNull(),
    closesAt: time().notNull(),
    premium: boolean().notNull(),
    scheduled: boolean().notNull().default(false),
    published: boolean().notNull().default(false),
    automatic: boolean().notNull().default(false),
    repeated: boolean().notNull().default(false),
  },
  (table) => [index().on(table.kind, table.opensAt)],
);

const test = () =>
  text()
    .notNull()
    .references(() => tests.id, { onDelete: 'cascade' });

/** Scoring and re-keying both lock this row, so no attempt is ever marked with an outdated key. */
export const testFigures = pgTable('test_figures', {
  testId: test().primaryKey(),
  keyVersion: integer().notNull().default(1),
  /** Flat, so that a statement can add to them; features/tests/figures.ts has the layout. */
  scores: integer().array().notNull(),
  details: bigint({ mode: 'number' }).array().notNull(),
});

/** An attempt is in progress while its score is null. */
export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    testId: test(),
    /** 1 for the user's first attempt at the test, which alone counts. */
    number: smallint().notNull(),
    startedAt: time().notNull(),
    deadline: time().notNull(),
    /** Stays null when the clock, not the taker, ended the attempt. */
    submittedAt: time(),
    score: smallint(),
    correct: smallint(),
    wrong: smallint(),
    skipped: smallint(),
    /** Packed by features/attempts/packed-sheet.ts. */
    sheet: text().notNull().default(''),
    /** What it adds to its user's topic figures, as first marked; packed by features/account/topic-tallies.ts. */
    topicTallies: text(),
  },
  (table) => [
    unique().on(table.userId, table.testId, table.number),
    index().on(table.testId, table.score),
    index()
      .on(table.deadline)
      .where(sql`score is null`),
  ],
);

/** A score that a re-key moved. */
export const corrections = pgTable(
  'corrections',
  {
    seq: sequence().primaryKey(),
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    testId: test(),
    questionNumber: smallint().notNull(),
    oldIndex: smallint(),
    newIndex: smallint(),
    oldScore: smallint().notNull(),
    newScore: smallint().notNull(),
    at: time().notNull(),
    told: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.attemptId),
    index()
      .on(table.testId)
      .where(sql`not told`),
  ],
);
