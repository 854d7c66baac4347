import { formatIndianDay, indianClock } from '@mba/domain/india-time';
import { LIMITS } from '@mba/domain/limits';
import { deadlineOf, statusOf } from '@mba/domain/schedule';
import { blankSheet } from '@mba/domain/sheet';
import { and, desc, eq } from 'drizzle-orm';
import { v7 as timeOrderedUuid } from 'uuid';
import { batched } from '../../core/batch';
import { type Core, perServer } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { hasPass, type Viewer } from '../../core/sessions';
import { attempts } from '../../db/schema/tests';
import { type Paper, papers } from '../tests/paper';
import type { TestRow } from '../tests/test-rows';
import { type AttemptRow, insertAttempts, isScored, UNSCORED } from './attempt-rows';
import { readAttempt } from './reading';
import type { HeldAttempt } from './views';

const insertAttempt = perServer((core) =>
  batched<AttemptRow, boolean>(core, async (rows) => {
    const inserted = await insertAttempts(core, rows);
    return rows.map(({ id }) => inserted.has(id));
  }),
);

const closed = () => new Refusal('conflict', 'This test has closed.');

function obstacleTo(test: TestRow, viewer: Viewer, number: number, now: number): Refusal | null {
  const status = statusOf(test, now);
  if (status === 'DRAFT') return new Refusal('missing', 'There is no such test.');
  if (number > 1 && test.kind === 'LIVE')
    return new Refusal('conflict', 'A live test can be taken only once.');
  if (status === 'SCHEDULED') {
    return new Refusal(
      'conflict',
      `This test opens at ${indianClock(test.opensAt)} IST on ${formatIndianDay(test.opensAt)}.`,
    );
  }
  if (status !== 'OPEN') return closed();
  if (test.premium && !hasPass(viewer, now))
    return new Refusal('forbidden', 'This test needs a premium pass.');
  if (number > LIMITS.attemptsPerTest) {
    return new Refusal('conflict', `A test can be taken at most ${LIMITS.attemptsPerTest} times.`);
  }
  return null;
}

async function begin(core: Core, paper: Paper, userId: string, number: number, now: number) {
  const row: AttemptRow = {
    // So that a rush touches a few pages of the index, not all of them.
    id: timeOrderedUuid(),
    userId,
    testId: paper.test.id,
    number,
    startedAt: now,
    deadline: deadlineOf(now, paper.test.durationMin),
    ...UNSCORED,
    sheet: '',
  };
  return (await insertAttempt(core)(row)) ? { row, paper, sheet: blankSheet(paper.questions.length) } : null;
}

async function latestAttempt(core: Core, userId: string, testId: string): Promise<HeldAttempt | undefined> {
  const [latest] = await core.db
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(eq(attempts.userId, userId), eq(attempts.testId, testId)))
    .orderBy(desc(attempts.number))
    .limit(1);
  return latest && readAttempt(core, userId, latest.id);
}

/** A running attempt can always be resumed, even after the test closes or the pass ends. */
export async function startOrResume(core: Core, viewer: Viewer, testId: string): Promise<HeldAttempt> {
  const paper = await papers(core).get(testId);
  const now = core.now();
  // Nearly every start is a first one, so that is tried before anything is read.
  for (let number = 1; ;) {
    const obstacle = obstacleTo(paper.test, viewer, number, now);
    const begun = obstacle ? null : await begin(core, paper, viewer.id, number, now);
    if (begun) return begun;
    const latest = await latestAttempt(core, viewer.id, testId);
    if (latest && !isScored(latest.row)) return latest;
    if (!latest || latest.row.number < number) throw obstacle ?? closed();
    number = latest.row.number + 1;
  }
}
