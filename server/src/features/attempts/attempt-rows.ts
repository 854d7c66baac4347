import type { Counts } from '@mba/domain/marking';
import { sql } from 'drizzle-orm';
import { asJson, type Db, rowsOf } from '../../db/database';
import type { attempts } from '../../db/schema/tests';

export type AttemptRow = typeof attempts.$inferSelect;
export type Scored = Counts & { score: number };

export const isScored = <Row extends { score: number | null }>(row: Row): row is Row & Scored =>
  row.score !== null;

export const ATTEMPT_COLUMNS =
  sql.raw(`id, user_id as "userId", test_id as "testId", number, started_at as "startedAt",
  deadline, submitted_at as "submittedAt", score, correct, wrong, skipped, sheet`);

/** Scored attempts are left unlocked: a re-key may hold them, and nothing here changes them. */
export const lockRunning = (tx: Db, attemptIds: string[]) =>
  rowsOf<AttemptRow>(
    tx,
    sql`select ${ATTEMPT_COLUMNS} from attempts
        where id = any(${sql.param(attemptIds)}) and score is null order by id for no key update`,
  );

export async function writeAttempts(tx: Db, rows: AttemptRow[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.execute(
    sql`update attempts set (submitted_at, score, correct, wrong, skipped, sheet) =
          (changed."submittedAt", changed.score, changed.correct, changed.wrong, changed.skipped, changed.sheet)
        from json_to_recordset(${asJson(rows)}) as changed(id uuid, "submittedAt" bigint,
          score smallint, correct smallint, wrong smallint, skipped smallint, sheet text)
        where attempts.id = changed.id`,
  );
}

/** Answers the ids of those that went in. One that repeats a user's attempt number does not, nor one whose test is published. */
export async function insertAttempts(db: Db, rows: AttemptRow[]): Promise<Set<string>> {
  const testIds = [...new Set(rows.map(({ testId }) => testId))];
  const inserted = await rowsOf<{ id: string }>(
    db,
    // The share lock keeps a start in the window's last instant from slipping in behind publication.
    sql`with open as (
          select id from tests where id = any(${sql.param(testIds)}) and scheduled and not published for share
        )
        insert into attempts (id, user_id, test_id, number, started_at, deadline)
        select started.* from json_to_recordset(${asJson(rows)})
          as started(id uuid, "userId" uuid, "testId" text, number smallint, "startedAt" bigint, deadline bigint)
        where "testId" in (select id from open) order by "userId"
        on conflict do nothing returning id`,
  );
  return new Set(inserted.map(({ id }) => id));
}
