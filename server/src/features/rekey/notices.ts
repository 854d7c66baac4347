import { sql } from 'drizzle-orm';
import { type Db, rowsOf } from '../../db/database';

/** Sends a message for each moved score that its taker has not been told of. A live test's wait for publication. Answers whom it told. */
export async function tellMovedTakers(tx: Db, testId: string, now: number): Promise<string[]> {
  const told = await rowsOf<{ userId: string }>(
    tx,
    sql`with due as (
          update corrections set told = true from tests
          where tests.id = ${testId} and test_id = ${testId} and not told and (kind <> 'LIVE' or published)
          returning corrections.*, title
        )
        insert into messages (user_id, type, title, body, target_ref, sent_at)
        select user_id, 'EXAM_UPDATE', 'Your score changed: ' || title,
          format('Question %s %s, so your score went from %s to %s.', question_number,
            case when new_index is null then 'was voided' else 'had its key corrected' end, old_score, new_score),
          'result:' || attempt_id, ${now}::bigint
        from due join attempts on attempts.id = attempt_id order by due.seq
        returning user_id as "userId"`,
  );
  return told.map(({ userId }) => userId);
}
