import type { Counts } from '@mba/domain/marking';
import { sql } from 'drizzle-orm';
import { asJson, type Db, rowsOf } from '../../db/database';
import type { attempts } from '../../db/schema/tests';

export type AttemptRow = Omit<typeof attempts.$inferSelect, 'topicTallies'>;
export type Scored = Counts & { score: number };

export const UNSCORED = { submittedAt: null, score: null, correct: null, wrong: null, skipped: null };

export const isScored = <Row extends { score: number | null }>(row: Row): row is Row & Scored =>
  row.score !== null;

export const ATTEMPT_COLUMNS =
  sql.raw(`id, user_id as "userId", test_id as "testId", number, started_at as "startedAt",
  deadline, submitted_at as "submittedAt", score, correct, wrong, skipped, sheet`);

/** Answers the ids of those that went in. One that repeats a user's attempt number does not, nor one whose test is published. */
export async function insertAttempts(db: Db, rows: AttemptRow[]): Promise<Set<string>> {
  const testIds = [...new Set(rows.map(({ testId }) => testId))];
  const started = rows.map(({ id, userId, testId, number, startedAt, deadline }) => ({
    id,
    userId,
    testId,
    number,
    startedAt,
    deadline,
  }));
  const inserted = await rowsOf<{ id: string }>(
    db,
    // The share lock keeps a start in the window's last instant from slipping in behind publication.
    sql`with open as (
          select id from tests where id = any(${sql.param(testIds)}) and scheduled and not published for share
        )
        insert into attempts (id, user_id, test_id, number, started_at, deadline)
        select started.* from json_to_recordset(${asJson(started)})
          as started(id uuid, "userId" uuid, "testId" text, number smallint, "startedAt" bigint, deadline bigint)
        where "testId" in (select id from open) order by "userId"
        on conflict do nothing returning id`,
  );
  return new Set(inserted.map(({ id }) => id));
}
