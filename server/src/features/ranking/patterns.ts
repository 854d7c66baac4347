import type { Comparison } from '@mba/domain/api/ranking';
import { SECOND } from '@mba/domain/india-time';
import { type Activity, type Period, PRIVATE_NAME, startOfPeriod, studyPatternOf } from '@mba/domain/ranking';
import { and, eq, gte, isNotNull, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/account';
import { practiceLogs } from '../../db/schema/practice';
import { attempts, tests } from '../../db/schema/tests';
import { unpackSheet } from '../attempts/packed-sheet';
import { ATTEMPT_ENDED_AT } from './points';
import { PUBLIC_NAME, readStanding } from './reading';

async function practiceOf(db: Db, userId: string, since: number): Promise<Activity[]> {
  const { section, at, secondsTaken, correct } = practiceLogs;
  // A row for each section, since the driver's cost is by the row and a keen user has thousands of answers.
  const sections = await db
    .select({ section, answers: sql<[number, number][]>`json_agg(array[${at}, ${secondsTaken}])` })
    .from(practiceLogs)
    .where(and(eq(practiceLogs.userId, userId), gte(at, since), isNotNull(correct)))
    .groupBy(section);
  return sections.flatMap((row) =>
    row.answers.map(([to, seconds]) => ({
      from: to - seconds * SECOND,
      to,
      isTest: false,
      answered: { [row.section]: 1 },
    })),
  );
}

async function testsOf(db: Db, userId: string, since: number): Promise<Activity[]> {
  const { startedAt, submittedAt, deadline, sheet } = attempts;
  const { sections, questionIds } = tests;
  const voided = sql<string[]>`array(
    select questions.id from questions where questions.id = any(question_ids) and correct_index is null)`;
  const rows = await db
    .select({ startedAt, submittedAt, deadline, sheet, sections, questionIds, voided })
    .from(attempts)
    .innerJoin(tests, eq(tests.id, attempts.testId))
    .where(and(eq(attempts.userId, userId), isNotNull(attempts.score), gte(ATTEMPT_ENDED_AT, since)));
  return rows.map((row) => {
    const { entries } = unpackSheet(row.sheet, row.questionIds.length);
    const sectionAt = row.sections.flatMap(({ section, count }) =>
      Array.from({ length: count }, () => section),
    );
    const answered: Activity['answered'] = {};
    row.questionIds.forEach((id, position) => {
      const section = sectionAt[position];
      if (section && entries[position]?.choice !== null && !row.voided.includes(id))
        answered[section] = (answered[section] ?? 0) + 1;
    });
    // Somebody who walked away from a test studied until their last answer, not until its deadline.
    const lastAnswerAt = row.startedAt + Math.max(0, ...entries.map(({ changedAt }) => changedAt));
    const to = Math.min(row.submittedAt ?? lastAnswerAt, row.deadline);
    return { from: row.startedAt, to, isTest: true, answered };
  });
}

async function patternOf(core: Core, userId: string, period: Period) {
  const since = startOfPeriod(period, core.now());
  const activities = await Promise.all([practiceOf(core.db, userId, since), testsOf(core.db, userId, since)]);
  return studyPatternOf(activities.flat());
}

/** A private user, an unranked one and an unknown id get the same refusal, so that it tells nothing. */
export async function compare(
  core: Core,
  viewerId: string,
  userId: string,
  period: Period,
): Promise<Comparison> {
  const isSelf = viewerId === userId;
  const [user] = await core.db
    .select({ name: isSelf ? users.displayName : sql<string | null>`${PUBLIC_NAME}` })
    .from(users)
    .where(eq(users.id, userId));
  const standing = await readStanding(core, userId, period);
  if (!isSelf && !(user?.name && standing))
    throw new Refusal('missing', 'This aspirant is private, or is not in this ranking.');
  return {
    displayName: user?.name ?? PRIVATE_NAME,
    standing,
    pattern: await patternOf(core, userId, period),
    mine: isSelf ? null : await patternOf(core, viewerId, period),
  };
}
