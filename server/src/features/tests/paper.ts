import type { ShownSet } from '@mba/domain/api/questions';
import type { KeyedQuestion } from '@mba/domain/marking';
import { sheetLayout, type SheetLayout } from '@mba/domain/sheet';
import { eq } from 'drizzle-orm';
import { SharedCache } from '../../core/cache';
import { type Core, perServer, type Store } from '../../core/core';
import { found } from '../../core/refusal';
import { type Db, isAnyOf } from '../../db/database';
import { topics } from '../../db/schema/bank';
import { testFigures, tests } from '../../db/schema/tests';
import { type QuestionRow, questionsById, setsOf } from '../bank/question-rows';
import type { TestRow } from './test-rows';

/** A test with its questions and keys. Never sent as it is. */
export interface Paper {
  test: TestRow;
  keyVersion: number;
  questions: (QuestionRow & KeyedQuestion)[];
  /** Those that its questions have. */
  topics: { id: string; seq: number }[];
  sets: ShownSet[];
  layout: SheetLayout;
}

export async function readPaper(db: Db, testId: string): Promise<Paper> {
  // The version is read before the keys, so a re-key in between makes the paper look stale, never fresh.
  const [row] = await db
    .select({ test: tests, keyVersion: testFigures.keyVersion })
    .from(tests)
    .innerJoin(testFigures, eq(testFigures.testId, tests.id))
    .where(eq(tests.id, testId));
  const { test, keyVersion } = found(row, 'test');
  const rows = await questionsById(db, test.questionIds);
  const topicIds = rows.map(({ topicId }) => topicId);
  const itsTopics = await db
    .select({ id: topics.id, seq: topics.seq })
    .from(topics)
    .where(isAnyOf(topics.id, topicIds));
  const questions = rows.map((question) => ({
    ...question,
    key: question.correctIndex,
    sectionIndex: test.sections.findIndex(({ section }) => section === question.section),
    topicIndex: itsTopics.findIndex(({ id }) => id === question.topicId),
  }));
  return {
    test,
    keyVersion,
    questions,
    topics: itsTopics,
    sets: await setsOf(db, questions),
    layout: sheetLayout(questions, test),
  };
}

/** Drop a test's paper after any change to the test, and all papers after a change to a question or set. */
export const papers = perServer(
  (store: Store) => new SharedCache(store, 'papers', 500, (id) => readPaper(store.db, id)),
);

/** Keeps what `make` derives from a paper for as long as that paper is in use. */
export function oncePerPaper<Derived extends object>(make: (paper: Paper) => Derived) {
  const made = new WeakMap<Paper, Derived>();
  return (paper: Paper): Derived => made.get(paper) ?? (made.set(paper, make(paper)).get(paper) as Derived);
}

/** Tells every process and every phone that a test has changed. */
export async function announceTests(core: Core, testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    await papers(core).drop(testId);
    core.signals.send({ type: 'test.updated', testId });
  }
}
