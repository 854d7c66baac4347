import { and, eq, gt, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { questions } from '../../db/schema/bank';
import { dailyFours } from '../../db/schema/daily-four';
import { bookmarks, practiceLogs } from '../../db/schema/practice';
import { tests } from '../../db/schema/tests';

/** An automatic live test gives its questions up until it opens, so it does not count. */
export const inATest = (now: number): SQL =>
  sql`(${questions.testId} is not null and ${questions.testId} not in (
        select ${tests.id} from ${tests} where ${and(eq(tests.automatic, true), gt(tests.opensAt, now))}))`;

const namedIn = (table: typeof practiceLogs | typeof bookmarks) =>
  sql`exists (select from ${table} where ${table.questionId} = ${questions.id})`;

const inADailyFour = sql`exists (select from ${dailyFours} where ${questions.id} = any(${dailyFours.questionIds}))`;

/** Whether any of these questions is in a test or a daily four, or has been answered or bookmarked. */
export async function anyUsed(db: Db, which: SQL, now: number): Promise<boolean> {
  const isUsed = or(inATest(now), namedIn(practiceLogs), namedIn(bookmarks), inADailyFour);
  return (await db.$count(questions, and(which, isUsed))) > 0;
}
