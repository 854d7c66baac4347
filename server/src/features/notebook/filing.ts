import { notebookEntryOf } from '@mba/domain/notebook';
import { choicesOf } from '@mba/domain/sheet';
import { and, arrayOverlaps, asc, eq, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { type Db, isAnyOf } from '../../db/database';
import { questions } from '../../db/schema/bank';
import { filedAttempts, notebookAnswers } from '../../db/schema/practice';
import { attempts, testFigures, tests } from '../../db/schema/tests';
import { unpackSheet } from '../attempts/packed-sheet';
import { lockLearner } from '../practice/progress';
import { groupBy, writeEntries } from './entries';
import { isOpenTo } from './solutions';

/** What the user chose in tests that hold any of these questions. A skipped question is no mistake. */
async function answersInTests(tx: Db, userId: string, questionIds: string[]) {
  const { sheet, submittedAt, deadline } = attempts;
  const taken = await tx
    .select({ sheet, submittedAt, deadline, paper: tests.questionIds })
    .from(attempts)
    .innerJoin(tests, eq(tests.id, attempts.testId))
    .where(and(isOpenTo(userId), arrayOverlaps(tests.questionIds, questionIds)))
    .orderBy(asc(attempts.number));
  return taken.flatMap((attempt) => {
    const choices = choicesOf(unpackSheet(attempt.sheet, attempt.paper.length));
    const at = attempt.submittedAt ?? attempt.deadline;
    return attempt.paper.flatMap((questionId, position) => {
      const chosenIndex = choices[position] ?? null;
      return chosenIndex === null ? [] : { questionId, chosenIndex, at };
    });
  });
}

/** Works out these test questions' entries from all of the user's answers to them. Call under `lockLearner`. */
export async function fileTestQuestions(tx: Db, userId: string, questionIds: string[]): Promise<void> {
  const keys = await tx
    .select({ questionId: questions.id, key: questions.correctIndex })
    .from(questions)
    .where(isAnyOf(questions.id, questionIds));
  const revised = await tx
    .select()
    .from(notebookAnswers)
    .where(and(eq(notebookAnswers.userId, userId), isAnyOf(notebookAnswers.questionId, questionIds)))
    .orderBy(asc(notebookAnswers.seq));
  const answers = [...(await answersInTests(tx, userId, questionIds)), ...revised];
  const histories = groupBy(answers, ({ questionId }) => questionId);
  const changes = keys.map(({ questionId, key }) => {
    const entry = notebookEntryOf(histories.get(questionId) ?? [], key);
    return { userId, questionId, fromTest: true, entry };
  });
  await writeEntries(tx, changes);
}

/**
 * Brings in the mistakes of attempts that are new, newly published or re-keyed since they were filed.
 * It runs when the notebook is read, so that a submission has nothing more to do.
 */
export async function fileAttempts(core: Core, userId: string): Promise<void> {
  // The version is read before the keys, so a re-key in between is filed again on the next read.
  const unfiled = await core.db
    .select({ attemptId: attempts.id, keyVersion: testFigures.keyVersion, questionIds: tests.questionIds })
    .from(attempts)
    .innerJoin(tests, eq(tests.id, attempts.testId))
    .innerJoin(testFigures, eq(testFigures.testId, tests.id))
    .leftJoin(filedAttempts, eq(filedAttempts.attemptId, attempts.id))
    .where(
      and(isOpenTo(userId), sql`${filedAttempts.keyVersion} is distinct from ${testFigures.keyVersion}`),
    );
  for (const { attemptId, keyVersion, questionIds } of unfiled) {
    await core.transaction(async (tx) => {
      await lockLearner(tx, userId);
      await fileTestQuestions(tx, userId, questionIds);
      await tx
        .insert(filedAttempts)
        .values({ attemptId, keyVersion })
        .onConflictDoUpdate({ target: filedAttempts.attemptId, set: { keyVersion } });
    });
  }
}
