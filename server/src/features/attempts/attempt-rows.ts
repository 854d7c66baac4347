import type { Counts } from '@mba/domain/marking';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { attempts } from '../../db/schema/tests';

export type AttemptRow = Omit<typeof attempts.$inferSelect, 'topicTallies'>;
export type Scored = Counts & { score: number };

export const UNSCORED = { submittedAt: null, score: null, correct: null, wrong: null, skipped: null };

export const isScored = <Row extends { score: number | null }>(row: Row): row is Row & Scored =>
  row.score !== null;

export const ATTEMPT_COLUMNS =
  sql.raw(`id, user_id as "userId", test_id as "testId", number, started_at as "startedAt",
  deadline, submitted_at as "submittedAt", score, correct, wrong, skipped, sheet`);

// The share lock keeps a start in the window's last instant from slipping in behind publication.
const INSERT = `
  with started as (
    select * from json_to_recordset($1::text::json)
      as started(id uuid, "userId" uuid, "testId" text, number smallint, "startedAt" bigint, deadline bigint)
  ), open as (
    select id from tests where id in (select "testId" from started) and scheduled and not published for share
  ), inserted as (
    insert into attempts (id, user_id, test_id, number, started_at, deadline)
    select * from started where "testId" in (select id from open) order by "userId"
    on conflict do nothing returning id
  )
  select json_agg(id) as ids from inserted`;

/** Answers the ids of those that went in. One that repeats a user's attempt number does not, nor one whose test is published. */
export async function insertAttempts({ prepared }: Database, rows: AttemptRow[]): Promise<Set<string>> {
  const started = rows.map(({ id, userId, testId, number, startedAt, deadline }) => ({
    id,
    userId,
    testId,
    number,
    startedAt,
    deadline,
  }));
  const [inserted] = await prepared<{ ids: string[] | null }>(INSERT, [JSON.stringify(started)]);
  return new Set(inserted?.ids);
}
