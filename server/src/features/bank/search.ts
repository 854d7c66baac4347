import { setImmediate as letOthersRun } from 'node:timers/promises';
import { BANK_LIMITS, type QuestionFilter, type SetFilter } from '@mba/domain/api/admin-bank';
import {
  and,
  type Column,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  isNull,
  lt,
  max,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Core } from '../../core/core';
import { cursorParts, pageOf } from '../../core/paging';
import type { Db } from '../../db/database';
import { questions, questionSets, topics } from '../../db/schema/bank';
import { selectQuestions } from './question-rows';
import { inATest } from './usage';

type BankTable = typeof questions | typeof questionSets;

/** How many rows one statement may look through, since a long one stalls the embedded engine. */
export const SLICE = 4000;

async function newestFirst<Row extends { seq: number }>(
  db: Db,
  table: BankTable,
  cursor: string | undefined,
  read: (slice: SQL | undefined, limit: number) => Promise<Row[]>,
) {
  const [newest] = await db.select({ seq: max(table.seq) }).from(table);
  const wanted = BANK_LIMITS.page + 1;
  const rows: Row[] = [];
  let below = Math.min((newest?.seq ?? 0) + 1, ...cursorParts(cursor));
  for (; below > 1 && rows.length < wanted; below -= SLICE) {
    rows.push(
      ...(await read(and(lt(table.seq, below), gte(table.seq, below - SLICE)), wanted - rows.length)),
    );
    await letOthersRun();
  }
  return pageOf(rows, BANK_LIMITS.page, ({ seq }) => [seq]);
}

const equalIfGiven = (column: Column, value: unknown) =>
  value === undefined ? undefined : eq(column, value);

/** The text holds every word of the search, in any case, or the search is the row's id. */
function matching(table: BankTable, text: SQL, { pool, section, topicId, search = '' }: SetFilter) {
  const patterns = search.match(/\S+/g)?.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return and(
    equalIfGiven(table.pool, pool),
    equalIfGiven(topics.section, section),
    equalIfGiven(table.topicId, topicId),
    patterns && or(eq(table.id, search.trim()), sql`(${text}) ilike all(${sql.param(patterns)})`),
  );
}

export function searchQuestions(core: Core, filter: QuestionFilter) {
  const { stem, options, testId } = questions;
  const isFree = or(not(inATest(core.now())), equalIfGiven(testId, filter.forTestId));
  const wanted = and(
    matching(questions, sql`${stem} || ' ' || ${options}::text`, filter),
    eq(questions.archived, filter.archived ?? false),
    equalIfGiven(questions.difficulty, filter.difficulty),
    filter.available ? and(isNotNull(questions.correctIndex), isFree) : undefined,
    filter.standalone ? isNull(questions.setId) : undefined,
  );
  return newestFirst(core.db, questions, filter.cursor, (slice, limit) =>
    selectQuestions(core.db).where(and(slice, wanted)).orderBy(desc(questions.seq)).limit(limit),
  );
}

export function searchSets({ db }: Core, filter: SetFilter) {
  const wanted = matching(questionSets, sql`${questionSets.passage}`, filter);
  const questionCount = db.$count(
    questions,
    and(eq(questions.setId, questionSets.id), not(questions.archived)),
  );
  return newestFirst(db, questionSets, filter.cursor, (slice, limit) =>
    db
      .select({ ...getTableColumns(questionSets), questionCount })
      .from(questionSets)
      .innerJoin(topics, eq(topics.id, questionSets.topicId))
      .where(and(slice, wanted))
      .orderBy(desc(questionSets.seq))
      .limit(limit),
  );
}
