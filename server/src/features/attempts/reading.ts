import type { Figures } from '@mba/domain/figures';
import { toIso } from '@mba/domain/india-time';
import { acceptsSheets, GRACE } from '@mba/domain/schedule';
import { and, asc, eq, gte, isNull } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found } from '../../core/refusal';
import { attempts, testFigures, tests } from '../../db/schema/tests';
import { flatFigures, unflatten } from '../tests/figures';
import { papers } from '../tests/paper';
import { isPending } from '../tests/test-rows';
import { isScored } from './attempt-rows';
import { commitChange } from './commit-queue';
import { unpackSheet } from './packed-sheet';
import type { HeldAttempt } from './views';

export const expire = (core: Core, attemptId: string, userId: string, now: number) =>
  commitChange(core)({ intent: 'expire', attemptId, userId, body: null, arrivedAt: now });

/** This user's attempt, scored first if its window has ended. Its score, figures and keys are all of one key version. */
export async function readAttempt(
  core: Core,
  userId: string,
  attemptId: string,
): Promise<HeldAttempt & { figures: Figures }> {
  const { keyVersion } = testFigures;
  const [joined] = await core.db
    .select({ row: attempts, keyVersion, flat: flatFigures, kind: tests.kind, published: tests.published })
    .from(attempts)
    .innerJoin(tests, eq(tests.id, attempts.testId))
    .innerJoin(testFigures, eq(testFigures.testId, attempts.testId))
    .where(and(eq(attempts.id, attemptId), eq(attempts.userId, userId)));
  const { row, ...test } = found(joined, 'attempt');
  const now = core.now();
  if (!isScored(row) && !acceptsSheets(row.deadline, now)) {
    await expire(core, attemptId, userId, now);
    return readAttempt(core, userId, attemptId);
  }
  const paper = await papers(core).get(row.testId);
  if (paper.keyVersion !== test.keyVersion) {
    await papers(core).reload(row.testId);
    return readAttempt(core, userId, attemptId);
  }
  const figures = unflatten(test.flat, paper.test);
  const scores = isScored(row) ? { overall: figures.overall, pending: isPending(test) } : undefined;
  return { row, paper, scores, figures, sheet: unpackSheet(row.sheet, paper.questions.length) };
}

export async function runningAttempts(core: Core, userId: string) {
  const rows = await core.db
    .select({ id: attempts.id, testId: attempts.testId, title: tests.title, deadline: attempts.deadline })
    .from(attempts)
    .innerJoin(tests, eq(tests.id, attempts.testId))
    .where(
      and(eq(attempts.userId, userId), isNull(attempts.score), gte(attempts.deadline, core.now() - GRACE)),
    )
    .orderBy(asc(attempts.deadline));
  return { items: rows.map((row) => ({ ...row, deadline: toIso(row.deadline) })) };
}
