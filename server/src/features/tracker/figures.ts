import { type LiveResult, type TopicStat, TRACKER_LIMITS } from '@mba/domain/api/tracker';
import { toIso } from '@mba/domain/india-time';
import { isWeak } from '@mba/domain/marking';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { attempts, testFigures, tests } from '../../db/schema/tests';
import { isScored } from '../attempts/attempt-rows';
import { summaryOf } from '../attempts/views';
import { talliedTopics } from '../practice/topics';
import { overallScores } from '../tests/figures';
import { isPending } from '../tests/test-rows';

export async function topicStats(core: Core, userId: string): Promise<{ items: TopicStat[] }> {
  const items = (await talliedTopics(core, userId)).flatMap((topic) => {
    const { id: topicId, name, section, attempted, correct, accuracy } = topic;
    return accuracy === null
      ? []
      : { topicId, name, section, attempted, correct, accuracy, weak: isWeak(topic) };
  });
  return { items };
}

export async function liveResults(core: Core, userId: string): Promise<{ items: LiveResult[] }> {
  const { id, testId, number, startedAt, score, correct, wrong, skipped } = attempts;
  const { title, opensAt, kind, published } = tests;
  const rows = await core.db
    .select({
      ...{ id, testId, number, startedAt, score, correct, wrong, skipped },
      ...{ title, opensAt, kind, published, overall: overallScores },
    })
    .from(attempts)
    .innerJoin(tests, eq(tests.id, testId))
    .innerJoin(testFigures, eq(testFigures.testId, testId))
    .where(and(eq(attempts.userId, userId), eq(kind, 'LIVE'), eq(number, 1), isNotNull(score)))
    .orderBy(desc(opensAt), desc(startedAt))
    .limit(TRACKER_LIMITS.liveTests);
  const items = rows.filter(isScored).map((row) => ({
    ...summaryOf(row, row.overall, isPending(row)),
    testId: row.testId,
    title: row.title,
    opensAt: toIso(row.opensAt),
  }));
  return { items: items.reverse() };
}
