import type { AdminTest } from '@mba/domain/api/admin-tests';
import type { TestKind } from '@mba/domain/exams';
import { standingOf, takersOf } from '@mba/domain/percentile';
import { statusOf } from '@mba/domain/schedule';
import { and, asc, desc, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { cursorParts, pageOf } from '../../core/paging';
import { found } from '../../core/refusal';
import { isAnyOf } from '../../db/database';
import { users } from '../../db/schema/account';
import { attempts, testFigures, tests } from '../../db/schema/tests';
import { isScored } from '../attempts/attempt-rows';
import { overallScores } from './figures';
import { outlineOf, pageOfTests, readTest, type TestRow } from './test-rows';

const SCORES_PAGE = 100;
// Lets a cursor, which has no sign, hold a negative score.
const SCORE_SHIFT = 1000;

export async function adminViewsOf(core: Core, rows: TestRow[]): Promise<AdminTest[]> {
  const histograms = await core.db
    .select({ testId: testFigures.testId, overall: overallScores })
    .from(testFigures)
    .where(
      isAnyOf(
        testFigures.testId,
        rows.map(({ id }) => id),
      ),
    );
  const takers = new Map(histograms.map(({ testId, overall }) => [testId, takersOf(overall)]));
  return rows.map((row) => ({
    ...outlineOf(row),
    questionIds: row.questionIds,
    status: statusOf(row, core.now()),
    automatic: row.automatic,
    takers: takers.get(row.id) ?? 0,
  }));
}

export async function adminView(core: Core, testId: string): Promise<AdminTest> {
  return found((await adminViewsOf(core, [await readTest(core.db, testId)]))[0], 'test');
}

export async function adminList(core: Core, kind?: TestKind, cursor?: string) {
  const { items, next } = await pageOfTests(core.db, kind && eq(tests.kind, kind), cursor);
  return { items: await adminViewsOf(core, items), next };
}

/** The cursor is the last score shown, and how many rows with that score have been shown. */
export async function scoresOf(core: Core, testId: string, cursor?: string) {
  const [held] = await core.db
    .select({ overall: overallScores })
    .from(testFigures)
    .where(eq(testFigures.testId, testId));
  const { overall } = found(held, 'test');
  const [shifted = 2 * SCORE_SHIFT, shown = 0] = cursorParts(cursor);
  const upTo = Math.min(shifted, 2 * SCORE_SHIFT) - SCORE_SHIFT;
  const { id, score, correct, wrong, skipped } = attempts;
  const ofTest = eq(attempts.testId, testId);
  const rows = await core.db
    .select({ attemptId: id, displayName: users.displayName, score, correct, wrong, skipped })
    .from(attempts)
    .innerJoin(users, eq(users.id, attempts.userId))
    .where(and(ofTest, eq(attempts.number, 1), isNotNull(score), lte(score, upTo)))
    .orderBy(desc(score), asc(id))
    .offset(shown)
    .limit(SCORES_PAGE + 1);
  const items = rows.filter(isScored).map((row) => ({ ...row, ...standingOf(overall, row.score) }));
  const placeOf = (last: (typeof items)[number]) => [
    last.score + SCORE_SHIFT,
    items.slice(0, SCORES_PAGE).filter((row) => row.score === last.score).length +
      (last.score === upTo ? shown : 0),
  ];
  return {
    ...pageOf(items, SCORES_PAGE, placeOf),
    running: await core.db.$count(attempts, and(ofTest, isNull(score))),
  };
}
