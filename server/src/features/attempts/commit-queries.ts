// A batch of changes costs two statements and holds no lock between them: the first reads each row with its
// version (PostgreSQL's xmin), and the second writes everything, or nothing if any version has moved on.
import type { TopicTallies } from '@mba/domain/marking';
import { type Histogram, histogramOf } from '@mba/domain/percentile';
import { sql } from 'drizzle-orm';
import { asJson, type Db, DEADLOCK, errorCode, rowsOf } from '../../db/database';
import { flatten, type HeldFigures } from '../tests/figures';
import type { AttemptRow } from './attempt-rows';

export interface RunningAttempt {
  row: AttemptRow;
  version: string;
  taker: Taker;
}

export interface Taker {
  version: string;
  tallies: TopicTallies;
}

type Read = [string, string, string, number, number, number, string, string, string, TopicTallies];

/** Those of the attempts that are still running. Two attempts of one user share their `taker`. */
export async function readRunning(db: Db, attemptIds: string[], withTallies: boolean) {
  const [result] = await rowsOf<{ rows: Read[] | null }>(
    db,
    // Not `score is null`: in a rush, the planner would walk the whole index of running attempts for it.
    sql`select json_agg(json_build_array(attempts.id, user_id, test_id, number, started_at, deadline, sheet,
          attempts.xmin, users.xmin, case when ${withTallies} then topic_tallies end)) as rows
        from attempts join users on users.id = user_id
        where attempts.id = any(${`{${attemptIds.join()}}`}::text::uuid[]) and num_nulls(score) = 1`,
  );
  const running = new Map<string, RunningAttempt>();
  const takers = new Map<string, Taker>();
  for (const read of result?.rows ?? []) {
    const [id, userId, testId, number, startedAt, deadline, sheet, version, takerVersion, tallies] = read;
    const taker = takers.get(userId) ?? { version: takerVersion, tallies };
    takers.set(userId, taker);
    const row = {
      id,
      userId,
      testId,
      number,
      startedAt,
      deadline,
      sheet,
      submittedAt: null,
      score: null,
      correct: null,
      wrong: null,
      skipped: null,
    };
    running.set(id, { row, version, taker });
  }
  return running;
}

export interface Writes {
  attempts: Map<string, RunningAttempt>;
  /** By user id. */
  takers: Map<string, Taker>;
  /** By test id: what to add to its figures, and the key version that the marking used. */
  additions: Map<string, HeldFigures>;
}

const DIVISION_BY_ZERO = '22012';
const added = (column: string) =>
  sql.raw(
    `array(select held + more from unnest(test_figures.${column}, addition.${column}) as cells(held, more))`,
  );

/** Answers each scored test's new histogram, or null when something changed meanwhile and nothing was written. */
export async function writeAll(
  db: Db,
  { attempts, takers, additions }: Writes,
): Promise<Map<string, Histogram> | null> {
  const attemptRows = Array.from(attempts.values(), ({ row, version }) => {
    const { id, submittedAt: at, score, correct, wrong, skipped, sheet } = row;
    return { id, version, at, score, correct, wrong, skipped, sheet };
  });
  const takerRows = Array.from(takers, ([id, { version, tallies }]) => ({ id, version, tallies }));
  const additionRows = Array.from(additions.values(), ({ testId, keyVersion, figures }) => {
    const { scores, details } = flatten(figures);
    return { id: testId, version: keyVersion, scores: `{${scores}}`, details: `{${details}}` };
  });
  try {
    // The counts run in order, so the busiest rows, the tests' figures, are locked last and for the shortest time.
    const [result] = await rowsOf<{ scores: Record<string, number[]> | null }>(
      db,
      sql`with attempt_rows as (
            update attempts set (submitted_at, score, correct, wrong, skipped, sheet) =
              (new.at, new.score, new.correct, new.wrong, new.skipped, new.sheet)
            from json_to_recordset(${asJson(attemptRows)}) as new(id uuid, version text, at bigint,
              score smallint, correct smallint, wrong smallint, skipped smallint, sheet text)
            where attempts.id = new.id and attempts.xmin::text = new.version returning 1
          ), taker_rows as (
            update users set topic_tallies = new.tallies
            from json_to_recordset(${asJson(takerRows)}) as new(id uuid, version text, tallies json)
            where users.id = new.id and users.xmin::text = new.version returning 1
          ), addition as (
            select addition.* from json_to_recordset(${asJson(additionRows)})
              as addition(id text, version integer, scores integer[], details bigint[])
            join test_figures on test_id = addition.id and key_version = addition.version
            order by test_id for no key update of test_figures
          ), figure_rows as (
            update test_figures set scores = ${added('scores')}, details = ${added('details')}
            from addition where test_id = addition.id returning test_id, test_figures.scores
          )
          select 1 / ((select count(*) from attempt_rows) + (select count(*) from taker_rows) + (select count(*) from figure_rows)
              = ${attempts.size + takers.size + additions.size})::integer as all_or_nothing,
            (select json_object_agg(test_id, scores) from figure_rows) as scores`,
    );
    return new Map(
      Object.entries(result?.scores ?? {}).map(([testId, counts]) => [testId, histogramOf(counts)]),
    );
  } catch (error) {
    if ([DIVISION_BY_ZERO, DEADLOCK].includes(errorCode(error))) return null;
    throw error;
  }
}
