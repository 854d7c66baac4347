import type { PracticeQuestion, PracticeQuestions } from '@mba/domain/api/practice';
import { sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import type { Viewer } from '../../core/sessions';
import { type Db, rowsOf } from '../../db/database';
import { type QuestionRow, questionsById, setsOf } from '../bank/question-rows';
import { locksAt } from './access';

type Marks = Pick<PracticeQuestion, 'id' | 'lastCorrect' | 'bookmarked'>;

export const isInUse = <Row extends Pick<QuestionRow, 'archived' | 'correctIndex'>>(
  row: Row,
): row is Row & { correctIndex: number } => !row.archived && row.correctIndex !== null;

async function marksOf(db: Db, userId: string, ids: string[]): Promise<Map<string, Marks>> {
  const marks = await rowsOf<Marks>(
    db,
    // Each subquery is one probe of an index, however long the user's history.
    sql`select wanted.id,
          (select (array_agg(correct order by at desc, seq desc))[1] from practice_logs
           where question_id = wanted.id and user_id = ${userId}) as "lastCorrect",
          (select count(*) > 0 from bookmarks
           where question_id = wanted.id and user_id = ${userId}) as bookmarked
        from unnest(${sql.param(ids)}::text[]) as wanted(id)`,
  );
  return new Map(marks.map((mark) => [mark.id, mark]));
}

/** Questions with their keys, except the locked. Pass a test question only if its solution is open to the viewer. */
export async function showQuestions(
  core: Core,
  viewer: Viewer,
  rows: QuestionRow[],
): Promise<PracticeQuestions> {
  const isLocked = await locksAt(core.db, viewer, core.now());
  const marks = await marksOf(
    core.db,
    viewer.id,
    rows.map(({ id }) => id),
  );
  const items = rows.filter(isInUse).map((row): PracticeQuestion => {
    const { id, section, topicId, setId, seq, difficulty, premium } = row;
    const { lastCorrect = null, bookmarked = false } = marks.get(id) ?? {};
    const listed = { id, section, topicId, setId, seq, difficulty, premium, lastCorrect, bookmarked };
    const fromTest = row.pool !== 'PRACTICE';
    if (!fromTest && isLocked(row)) return { ...listed, locked: true };
    const { stem, imageUrl, options, correctIndex, explanation } = row;
    return { ...listed, locked: false, stem, imageUrl, options, correctIndex, explanation, fromTest };
  });
  const open = items.filter(({ locked }) => !locked);
  return { items, sets: await setsOf(core.db, open) };
}

/** Practice questions in the order of `ids`. One that is unknown, withdrawn or of another pool is left out. */
export async function practiceQuestionsFor(core: Core, viewer: Viewer, ids: string[]) {
  const rows = await questionsById(core.db, ids);
  return showQuestions(
    core,
    viewer,
    rows.filter(({ pool }) => pool === 'PRACTICE'),
  );
}
