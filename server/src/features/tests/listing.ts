import type { listTests, Test } from '@mba/domain/api/tests';
import type { Parsed } from '@mba/domain/api/endpoint';
import { DAY, toIso } from '@mba/domain/india-time';
import { latestResultTime, liveWindowOn, statusOf } from '@mba/domain/schedule';
import { and, asc, eq, gt, min } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found } from '../../core/refusal';
import { hasPass, type Viewer } from '../../core/sessions';
import { isAnyOf } from '../../db/database';
import { attempts, testFigures, tests } from '../../db/schema/tests';
import { isScored } from '../attempts/attempt-rows';
import { summaryOf } from '../attempts/views';
import { overallScores } from './figures';
import { isPending, outlineOf, pageOfTests, readTest, type TestRow } from './test-rows';

export async function nextLiveOpening(core: Core, now: number): Promise<number> {
  const [next] = await core.db
    .select({ opensAt: min(tests.opensAt) })
    .from(tests)
    .where(and(eq(tests.kind, 'LIVE'), eq(tests.scheduled, true), gt(tests.opensAt, now)));
  const tonight = liveWindowOn(now).opensAt;
  return next?.opensAt ?? (tonight > now ? tonight : tonight + DAY);
}

/** Read with their histograms in one statement, so that a score and its standing always agree. */
function attemptsAt(core: Core, userId: string, testIds: string[]) {
  const { id, testId, number, startedAt, deadline, score, correct, wrong, skipped } = attempts;
  return core.db
    .select({
      id,
      testId,
      number,
      startedAt,
      deadline,
      score,
      correct,
      wrong,
      skipped,
      overall: overallScores,
    })
    .from(attempts)
    .innerJoin(testFigures, eq(testFigures.testId, testId))
    .where(and(eq(attempts.userId, userId), isAnyOf(testId, testIds)))
    .orderBy(asc(number));
}

/** Tests as this user sees them. */
export async function testsFor(core: Core, viewer: Viewer, rows: TestRow[]): Promise<Test[]> {
  const now = core.now();
  const mine = await attemptsAt(
    core,
    viewer.id,
    rows.map(({ id }) => id),
  );
  const nextOpensAt = rows.some(({ kind }) => kind === 'LIVE')
    ? toIso(await nextLiveOpening(core, now))
    : null;
  return rows.map((row) => {
    const own = mine.filter(({ testId }) => testId === row.id);
    const running = own.find(({ score }) => score === null);
    const live = row.kind === 'LIVE';
    return {
      ...outlineOf(row),
      questionIds: row.questionIds,
      status: statusOf(row, now),
      locked: row.premium && !hasPass(viewer, now),
      resultBy: live ? toIso(latestResultTime(row.closesAt, row.durationMin)) : null,
      nextOpensAt: live ? nextOpensAt : null,
      running: running ? { id: running.id, deadline: toIso(running.deadline) } : null,
      attempts: own.filter(isScored).map((attempt) => summaryOf(attempt, attempt.overall, isPending(row))),
    };
  });
}

export async function listTestsFor(core: Core, viewer: Viewer, query: Parsed<typeof listTests>['query']) {
  const { kind, exam, cursor } = query;
  const filter = and(eq(tests.scheduled, true), kind && eq(tests.kind, kind), exam && eq(tests.exam, exam));
  const { items, next } = await pageOfTests(core.db, filter, cursor);
  return { items: await testsFor(core, viewer, items), next };
}

export async function testFor(core: Core, viewer: Viewer, testId: string): Promise<Test> {
  const row = await readTest(core.db, testId);
  const [test] = await testsFor(core, viewer, row.scheduled || viewer.role === 'admin' ? [row] : []);
  return found(test, 'test');
}
