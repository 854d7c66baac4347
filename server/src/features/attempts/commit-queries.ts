// A batch of changes costs two statements and holds no lock between them: the first reads each row with its
// version (PostgreSQL's xmin), and the second writes everything, or nothing if any version has moved on.
import { type Histogram, histogramOf } from '@mba/domain/percentile';
import { type Database, DEADLOCK, errorCode } from '../../db/database';
import { flatten, type HeldFigures } from '../tests/figures';
import { type AttemptRow, UNSCORED } from './attempt-rows';

export interface RunningAttempt {
  row: AttemptRow;
  version: string;
  tallies: string | null;
}

type Read = [string, string, string, number, number, number, string, string];

// Not `score is null`: in a rush, the planner would walk the whole index of running attempts for it.
const READ = `
  select json_agg(json_build_array(id, user_id, test_id, number, started_at, deadline, sheet, xmin)) as rows
  from attempts where id = any($1::text::uuid[]) and num_nulls(score) = 1`;

/** Those of the attempts that are still running. */
export async function readRunning({ prepared }: Database, attemptIds: string[]) {
  const [result] = await prepared<{ rows: Read[] | null }>(READ, [`{${attemptIds}}`]);
  const running = new Map<string, RunningAttempt>();
  for (const [id, userId, testId, number, startedAt, deadline, sheet, version] of result?.rows ?? []) {
    const row = { id, userId, testId, number, startedAt, deadline, sheet, ...UNSCORED };
    running.set(id, { row, version, tallies: null });
  }
  return running;
}

export interface Writes {
  attempts: Map<string, RunningAttempt>;
  /** By test id: what to add to its figures, and the key version that the marking used. */
  additions: Map<string, HeldFigures>;
}

const DIVISION_BY_ZERO = '22012';

// Each column of the new rows comes as lines of text, which both sides handle several times faster than JSON.
const lines = <Row>(rows: Row[], cell: (row: Row) => string | number | null) => rows.map(cell).join('\n');
const column = (parameter: number, type: string) => `string_to_array($${parameter}, E'\\n', '')::${type}[]`;

// The counts run in order, so the busiest rows, the tests' figures, are locked last and for the shortest time.
// A migration defines `add_to_figures`. As a statement of its own it sees the batch that has just committed,
// where a part of this one would make PostgreSQL set the whole plan up again to catch up with it.
const WRITE = `
  with attempt_rows as (
    update attempts set (submitted_at, score, correct, wrong, skipped, sheet, topic_tallies) =
      (new.at, new.score, new.correct, new.wrong, new.skipped, new.sheet, new.tallies)
    from unnest(${column(1, 'uuid')}, ${column(2, 'xid')}, ${column(3, 'bigint')}, ${column(4, 'smallint')},
      ${column(5, 'smallint')}, ${column(6, 'smallint')}, ${column(7, 'smallint')}, ${column(8, 'text')}, ${column(9, 'text')})
      as new(id, version, at, score, correct, wrong, skipped, sheet, tallies)
    where attempts.id = new.id and attempts.xmin = new.version returning 1
  ), figure_rows as (
    select id, add_to_figures(id, version, scores::integer[], details::bigint[]) as scores
    from unnest(${column(10, 'text')}, ${column(11, 'integer')}, ${column(12, 'text')}, ${column(13, 'text')})
      as addition(id, version, scores, details)
    order by id
  )
  select 1 / ((select count(*) from attempt_rows) + (select count(scores) from figure_rows) = $14)::integer as all_or_nothing,
    (select json_object_agg(id, scores) from figure_rows) as scores`;

/** Answers each scored test's new histogram, or null when something changed meanwhile and nothing was written. */
export async function writeAll(
  { prepared }: Database,
  writes: Writes,
): Promise<Map<string, Histogram> | null> {
  const attempts = [...writes.attempts.values()];
  if (attempts.length === 0) return new Map();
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
      lines(attempts, ({ tallies }) => tallies),
      lines(additions, ({ testId }) => testId),
      lines(additions, ({ keyVersion }) => keyVersion),
      lines(additions, ({ scores }) => `{${scores}}`),
      lines(additions, ({ details }) => `{${details}}`),
      attempts.length + additions.length,
    ]);
    return new Map(
      Object.entries(result?.scores ?? {}).map(([testId, counts]) => [testId, histogramOf(counts)]),
    );
  } catch (error) {
    if ([DIVISION_BY_ZERO, DEADLOCK].includes(errorCode(error))) return null;
    throw error;
  }
}
