import type { ImportedRow } from '@mba/domain/api/import';
import { DAY } from '@mba/domain/india-time';
import { and, between, eq, lt, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { newId } from '../../core/ids';
import { asJson, type Db, rowsOf } from '../../db/database';
import { stagedQuestions } from '../../db/schema/import';
import { openSetsOf, setKeyOf } from './bank-index';
import { slicesOf } from './table';

export type NewQuestion = ImportedRow & { fingerprint: string };

async function stage(core: Core, importId: string, rows: NewQuestion[]) {
  const topicsWithSets = new Set(rows.flatMap(({ passage, topicId }) => (passage === null ? [] : topicId)));
  const setIds = await openSetsOf(core.db, [...topicsWithSets]);
  function setIdOf({ passage, topicId, pool }: NewQuestion) {
    if (passage === null) return null;
    const key = setKeyOf({ passage, topicId, pool });
    if (!setIds.has(key)) setIds.set(key, newId('s'));
    return setIds.get(key);
  }
  for await (const slice of slicesOf(rows)) {
    const records = slice.map((question) => ({
      ...question,
      import_id: importId,
      staged_at: core.now(),
      id: newId('q'),
      topic_id: question.topicId,
      set_id: setIdOf(question),
      correct_index: question.correctIndex,
    }));
    await core.db.execute(
      sql`insert into staged_questions
          select * from json_populate_recordset(null::staged_questions, ${asJson(records)})`,
    );
  }
}

/** Answers the rows that another import has added meanwhile. */
async function copyToBank(tx: Db, importId: string): Promise<number[]> {
  // Imports commit one at a time. The embedded engine ignores this lock, but has only one connection.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('import'))`);
  const overtaken = await rowsOf<{ row: number }>(
    tx,
    sql`delete from staged_questions where import_id = ${importId}
        and (select true from questions where imported_as = staged_questions.fingerprint) returning "row"`,
  );
  await tx.execute(
    sql`insert into question_sets (id, topic_id, pool, passage)
        select set_id, topic_id, pool, passage from (
          select distinct on (set_id) set_id, topic_id, pool, passage, "row" from staged_questions
          where import_id = ${importId} and set_id is not null order by set_id, "row"
        ) firsts order by "row" on conflict do nothing`,
  );
  const columns = sql`id, topic_id, pool, set_id, stem, options, correct_index, explanation, difficulty, premium, fingerprint`;
  await tx.execute(
    sql`insert into questions (${columns}, imported_as)
        select ${columns}, fingerprint from staged_questions where import_id = ${importId} order by "row"`,
  );
  return overtaken.map(({ row }) => row);
}

async function unstage(db: Db, importId: string, rows: NewQuestion[]): Promise<void> {
  for await (const slice of slicesOf(rows, 2000)) {
    const range = between(stagedQuestions.row, slice[0]?.row ?? 0, slice.at(-1)?.row ?? 0);
    await db.delete(stagedQuestions).where(and(eq(stagedQuestions.importId, importId), range));
  }
}

/** Adds all of the rows or none. Answers those that another import added first. */
export async function saveQuestions(core: Core, rows: NewQuestion[]): Promise<Set<number>> {
  const importId = newId('i');
  try {
    await stage(core, importId, rows);
    return new Set(await core.transaction((tx) => copyToBank(tx, importId)));
  } finally {
    // The outcome stands even if this fails, and the daily job clears what is left.
    await unstage(core.db, importId, rows).catch(() => core.log.warn('an import left its staged rows'));
  }
}

/** For an import whose server stopped halfway. */
export async function forgetAbandonedImports(core: Core): Promise<void> {
  await core.db.delete(stagedQuestions).where(lt(stagedQuestions.stagedAt, core.now() - DAY));
}
