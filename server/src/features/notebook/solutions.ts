import { and, arrayContains, eq, isNotNull, ne, or, type SQLWrapper, sql } from 'drizzle-orm';
import { Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { attempts, tests } from '../../db/schema/tests';

/** For a query that joins attempts to tests: this user's attempts whose solutions are open. */
export const isOpenTo = (userId: string) =>
  and(
    eq(attempts.userId, userId),
    isNotNull(attempts.score),
    or(ne(tests.kind, 'LIVE'), eq(tests.published, true)),
  );

/** Not in a repeated live paper that is still to be published, where its key would give marks away. */
export const isNotHeldBack = (questionId: SQLWrapper) =>
  sql`${questionId} not in (
    select unnest(question_ids) from tests where kind = 'LIVE' and repeated and not published)`;

/** Refuses in the same words whatever the reason, so that the refusal tells nothing about any paper. */
export async function checkSolutionOpen(db: Db, userId: string, questionId: string): Promise<void> {
  const open = await db
    .select({ id: attempts.id })
    .from(attempts)
    .innerJoin(tests, eq(tests.id, attempts.testId))
    .where(
      and(
        isOpenTo(userId),
        arrayContains(tests.questionIds, [questionId]),
        isNotHeldBack(sql`${questionId}::text`),
      ),
    )
    .limit(1);
  if (open.length > 0) return;
  throw new Refusal(
    'conflict',
    'This question opens once you have taken its test and the solutions are out.',
  );
}
