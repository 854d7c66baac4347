// A batch of changes costs two statements and holds no lock between them: the first reads each row with its
// version (PostgreSQL's xmin), and the second writes everything, or nothing if any version has moved on.
import type { TopicTallies } from '@mba/domain/marking';
import { type Histogram, histogramOf } from '@mba/domain/percentile';
import { type Database, DEADLOCK, errorCode } from '../../db/database';
import { flatten, type HeldFigures } from '../tests/figures';
import { type AttemptRow, UNSCORED } from './attempt-rows';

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

// Not `score is null`: in a rush, the planner would walk the whole index of running attempts for it.
const READ = `
  select json_agg(json_build_array(attempts.id, user_id, test_id, number, started_at, deadline, sheet,
    attempts.xmin, users.xmin, case when $2 then topic_tallies end)) as rows
  from attempts join users on users.id = user_id
  where attempts.id = any($1::text::uuid[]) and num_nulls(score) = 1`;

/** Those of the attempts that are still running. Two attempts of one user share their `taker`. */
export async function readRunning({ prepared }: Database, attemptIds: string[], withTallies: boolean) {
  const [result] = await prepared<{ rows: Read[] | null }>(READ, [`{${attemptIds}}`, withTallies]);
  const running = new Map<string, RunningAttempt>();
  const takers = new Map<string, Taker>();
  for (const read of result?.rows ?? []) {
    const [id, userId, testId, number, startedAt, deadline, sheet, version, takerVersion, tallies] = read;
    const taker = takers.get(userId) ?? { version: takerVersion, tallies };
    takers.set(userId, taker);
    const row = { id, userId, testId, number, startedAt, deadline, sheet, ...UNSCORED };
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
const added = (column: string) => `array(select unnest(test_figures.${column}) + unnest(addition.${column}))`;

// Each column of the new rows comes as lines of text, which both sides handle several times faster than JSON.
const lines = <Row>(rows: Row[], cell: (row: Row) => string | number | null) => rows.map(cell).join('\n');
const column = (parameter: number, type: string) => `string_to_array($${parameter}, E'\\n', '')::${type}[]`;

// The counts run in order, so the busiest rows, the tests' figures, are locked last and for the shortest time.
const WRITE = `
  with attempt_rows as (
    update attempts set (submitted_at, score, correct, wrong, skipped, sheet) =
      (new.at, new.score, new.correct, new.wrong, new.skipped, new.sheet)
    from unnest(${column(1, 'uuid')}, ${column(2, 'xid')}, ${column(3, 'bigint')}, ${column(4, 'smallint')},
      ${column(5, 'smallint')}, ${column(6, 'smallint')}, ${column(7, 'smallint')}, ${column(8, 'text')})
      as new(id, version, at, score, correct, wrong, skipped, sheet)
    where attempts.id = new.id and attempts.xmin = new.version returning 1
  ), taker_rows as (
    update users set topic_tallies = new.tallies
    from unnest(${column(9, 'uuid')}, ${column(10, 'xid')}, ${column(11, 'json')}) as new(id, version, tallies)
    where users.id = new.id and users.xmin = new.version returning 1
  ), addition as (
    select id, addition.scores::integer[], addition.details::bigint[]
    from unnest(${column(12, 'text')}, ${column(13, 'integer')}, ${column(14, 'text')}, ${column(15, 'text')})
      as addition(id, version, scores, details)
    join test_figures on test_id = addition.id and key_version = addition.version
    order by test_id for no key update of test_figures
  ), figure_rows as (
    update test_figures set scores = ${added('scores')}, details = ${added('details')}
    from addition where test_id = addition.id returning test_id, test_figures.scores
  )
  select 1 / ((select count(*) from attempt_rows) + (select count(*) from taker_rows) + (select count(*) from figure_rows)
      = $16)::integer as all_or_nothing,
    (select json_object_agg(test_id, scores) from figure_rows) as scores`;

/** Answers each scored test's new histogram, or null when something changed meanwhile and nothing was written. */
export async function writeAll(
  { prepared }: Database,
  writes: Writes,
): Promise<Map<string, Histogram> | null> {
  const attempts = [...writes.attempts.values()];
  if (attempts.length === 0) return new Map();
  const takers = [...writes.takers];
  const additions = Array.from(writes.additions.values(), (held) => ({ ...held, ...flatten(held.figures) }));
  try {
    const [result] = await prepared<{ scores: Record<string, number[]> | null }>(WRITE, [
      lines(attempts, ({ row }) => row.id),
      lines(attempts, ({ version }) => version),
      lines(attempts, ({ row }) => row.submittedAt),
      lines(attempts, ({ row }) => row.score),
      lines(attempts, ({ row }) => row.correct),
      lines(attempts, ({ row }) => row.wrong),
      lines(attempts, ({ row }) => row.skipped),
      lines(attempts, ({ row }) => row.sheet),
      lines(takers, ([id]) => id),
      lines(takers, ([, { version }]) => version),
      lines(takers, ([, { tallies }]) => JSON.stringify(tallies)),
      lines(additions, ({ testId }) => testId),
      lines(additions, ({ keyVersion }) => keyVersion),
      lines(additions, ({ scores }) => `{${scores}}`),
      lines(additions, ({ details }) => `{${details}}`),
      attempts.length + takers.length + additions.length,
    ]);
    return new Map(
      Object.entries(result?.scores ?? {}).map(([testId, counts]) => [testId, histogramOf(counts)]),
    );
  } catch (error) {
    if ([DIVISION_BY_ZERO, DEADLOCK].includes(errorCode(error))) return null;
    throw error;
  }
}
