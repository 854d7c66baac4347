import { setImmediate as breathe } from 'node:timers/promises';
import { countAttempt } from '@mba/domain/figures';
import { type Key, markPaper, type Tally } from '@mba/domain/marking';
import { choicesOf } from '@mba/domain/sheet';
import { sql } from 'drizzle-orm';
import { asJson, type Db, rowsOf } from '../../db/database';
import { corrections } from '../../db/schema/tests';
import { TallyChanges } from '../account/topic-tallies';
import { ATTEMPT_COLUMNS, type AttemptRow, type Scored } from '../attempts/attempt-rows';
import { unpackSheet } from '../attempts/packed-sheet';
import { blankFigures, writeFigures } from '../tests/figures';
import type { Paper } from '../tests/paper';

export interface KeyChange {
  questionId: string;
  oldIndex: Key;
  newIndex: Key;
  at: number;
  dryRun: boolean;
}

async function* scoredAttempts(tx: Db, testId: string): AsyncGenerator<(AttemptRow & Scored)[]> {
  await tx.execute(
    sql`declare scored no scroll cursor for
        select ${ATTEMPT_COLUMNS} from attempts where test_id = ${testId} and score is not null`,
  );
  for (;;) {
    const rows = await rowsOf<AttemptRow & Scored>(tx, sql`fetch 1000 from scored`);
    if (rows.length === 0) break;
    yield rows;
    await breathe();
  }
  await tx.execute(sql`close scored`);
}

const writeScores = (tx: Db, rows: (Scored & { id: string })[]) =>
  tx.execute(
    sql`update attempts set (score, correct, wrong, skipped) = (new.score, new.correct, new.wrong, new.skipped)
        from json_to_recordset(${asJson(rows)}) as new(id uuid, score smallint, correct smallint, wrong smallint, skipped smallint)
        where attempts.id = new.id`,
  );

/** Marks every surviving attempt again and rebuilds the figures from them. `paper` still has the old key. */
export async function rescoreTest(tx: Db, paper: Paper, change: KeyChange) {
  const { test } = paper;
  const { oldIndex, newIndex, at } = change;
  const position = test.questionIds.indexOf(change.questionId);
  const { topicId, topicIndex } = paper.questions[position] as Paper['questions'][number];
  const rekeyed = paper.questions.map((question, index) =>
    index === position ? { ...question, key: newIndex } : question,
  );
  const figures = blankFigures(test);
  const effect = { id: test.id, title: test.title, attempts: 0, gained: 0, lost: 0 };

  for await (const rows of scoredAttempts(tx, test.id)) {
    const tallies = new TallyChanges();
    const changed: (Scored & { id: string })[] = [];
    const moved: (typeof corrections.$inferInsert)[] = [];
    for (const row of rows) {
      const sheet = unpackSheet(row.sheet, rekeyed.length);
      const choices = choicesOf(sheet);
      const marks = markPaper(rekeyed, choices);
      const { score, correct, wrong, skipped } = marks;
      if (row.number === 1) countAttempt(figures, sheet, marks);
      effect.attempts += 1;
      if (score !== row.score || skipped !== row.skipped)
        changed.push({ id: row.id, score, correct, wrong, skipped });
      if (score === row.score) continue;
      effect[score > row.score ? 'gained' : 'lost'] += 1;
      const scores = { oldScore: row.score, newScore: score };
      moved.push({
        attemptId: row.id,
        testId: test.id,
        questionNumber: position + 1,
        oldIndex,
        newIndex,
        at,
        ...scores,
      });
      if (test.kind === 'LIVE') continue;
      tallies.add(row.userId, topicId, marks.topics[topicIndex] as Tally);
      tallies.add(row.userId, topicId, markPaper(paper.questions, choices).topics[topicIndex] as Tally, -1);
    }
    if (change.dryRun) continue;
    await writeScores(tx, changed);
    await tallies.write(tx);
    if (moved.length > 0) await tx.insert(corrections).values(moved);
  }
  if (!change.dryRun)
    await writeFigures(tx, [{ testId: test.id, keyVersion: paper.keyVersion + 1, figures }]);
  return effect;
}
