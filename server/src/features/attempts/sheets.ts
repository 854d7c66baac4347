import { GRACE, WINDOW_ENDED } from '@mba/domain/schedule';
import { and, isNull, lt } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { attempts } from '../../db/schema/tests';
import { commitChange } from './commit-queue';
import { expire, readAttempt } from './reading';
import { attemptJson } from './views';

// Small enough that takers' own saves, which share the queue, are not kept waiting.
const OVERDUE_AT_A_TIME = 250;

/** Answers the attempt as JSON text. */
export async function takeSheet(
  core: Core,
  intent: 'save' | 'submit',
  userId: string,
  attemptId: string,
  body: string | null,
): Promise<string> {
  const applied = await commitChange(core)({ intent, attemptId, userId, body, arrivedAt: core.now() });
  if (applied) return applied;
  const ended = await readAttempt(core, userId, attemptId);
  if (ended.row.submittedAt === null) throw new Refusal('conflict', WINDOW_ENDED);
  if (intent === 'save')
    throw new Refusal('conflict', 'This test has been submitted, so its answers cannot change.');
  return attemptJson(ended, core.now());
}

/** Scores each abandoned attempt from the answers that the server holds. */
export async function scoreOverdueAttempts(core: Core): Promise<void> {
  const now = core.now();
  for (;;) {
    const overdue = await core.db
      .select({ id: attempts.id, userId: attempts.userId })
      .from(attempts)
      .where(and(isNull(attempts.score), lt(attempts.deadline, now - GRACE)))
      .limit(OVERDUE_AT_A_TIME);
    await Promise.all(overdue.map(({ id, userId }) => expire(core, id, userId, now)));
    if (overdue.length < OVERDUE_AT_A_TIME) return;
  }
}
