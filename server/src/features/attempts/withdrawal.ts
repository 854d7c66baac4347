import { countAttempt } from '@mba/domain/figures';
import { markPaper } from '@mba/domain/marking';
import { choicesOf } from '@mba/domain/sheet';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/account';
import { attempts, tests } from '../../db/schema/tests';
import { lockFigures, writeFigures } from '../tests/figures';
import { readPaper } from '../tests/paper';
import { unpackSheet } from './packed-sheet';

/** Call in the transaction that deletes a user. Running figures drop them; published figures stay as they were. */
export async function withdrawFromFigures(tx: Db, userId: string): Promise<void> {
  // No new attempt can start behind this lock, and none can be scored behind the next.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  const own = eq(attempts.userId, userId);
  const taken = await tx.selectDistinct({ testId: attempts.testId }).from(attempts).where(own);
  const held = await lockFigures(
    tx,
    taken.map(({ testId }) => testId),
  );
  const counted = await tx
    .select({ testId: attempts.testId, sheet: attempts.sheet })
    .from(attempts)
    .innerJoin(tests, eq(tests.id, attempts.testId))
    .where(and(own, eq(attempts.number, 1), isNotNull(attempts.score), eq(tests.published, false)));
  for (const { testId, figures } of held) {
    const attempt = counted.find((row) => row.testId === testId);
    if (!attempt) continue;
    const { questions } = await readPaper(tx, testId);
    const sheet = unpackSheet(attempt.sheet, questions.length);
    countAttempt(figures, sheet, markPaper(questions, choicesOf(sheet)), -1);
  }
  await writeFigures(tx, held);
}
