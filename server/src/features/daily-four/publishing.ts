import { DAILY_FOUR, type PlannedFour } from '@mba/domain/api/daily-four';
import { dailyFourNoticeOn } from '@mba/domain/daily-four';
import { DAY, formatIndianDay, indianDate } from '@mba/domain/india-time';
import { and, eq, gte } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { dailyFours } from '../../db/schema/daily-four';
import { messages } from '../../db/schema/messages';
import { dailyFourOn, eligibleAmong, lockDay } from './draw';

/** Writes the message for today's four unless they have had theirs. Answers whether it did. */
async function notifyOnce(tx: Db, now: number): Promise<boolean> {
  const day = indianDate(now);
  const claimed = await tx
    .update(dailyFours)
    .set({ notified: true })
    .where(and(eq(dailyFours.day, day), eq(dailyFours.notified, false)))
    .returning();
  if (claimed.length === 0) return false;
  await tx.insert(messages).values({
    type: 'NEW_SET',
    title: `The daily four for ${formatIndianDay(now, 'd MMM')}`,
    body: 'Four questions with solutions, free to all until midnight.',
    targetRef: `daily-four:${day}`,
    sentAt: now,
  });
  return true;
}

export async function notifyWhenDue(core: Core): Promise<void> {
  const now = core.now();
  const questionIds = await dailyFourOn(core, now);
  if (now < dailyFourNoticeOn(now) || questionIds.length === 0) return;
  if (await core.transaction((tx) => notifyOnce(tx, now))) core.signals.send({ type: 'message.new' });
}

export async function publishFour(core: Core, day: string, questionIds: string[]): Promise<PlannedFour> {
  const now = core.now();
  const today = indianDate(now);
  if (day < today || day > indianDate(now + DAILY_FOUR.daysAhead * DAY)) {
    throw new Refusal('invalid', `Choose today or one of the next ${DAILY_FOUR.daysAhead} days.`);
  }
  const questions = await eligibleAmong(core.db, questionIds);
  const unfit = questionIds.findIndex((id, place) => questions[place]?.id !== id);
  if (unfit >= 0) {
    throw new Refusal(
      'invalid',
      `Question ${unfit + 1} cannot be used. Choose a practice question that is not in a set, archived or voided.`,
    );
  }
  const sent = await core.transaction(async (tx) => {
    const stored = await lockDay(tx, day);
    // The same four again, as from a retry, are not news.
    const notified = stored.notified && questionIds.every((id) => stored.questionIds.includes(id));
    await tx.update(dailyFours).set({ questionIds, byAdmin: true, notified }).where(eq(dailyFours.day, day));
    return day === today && notifyOnce(tx, now);
  });
  if (sent) core.signals.send({ type: 'message.new' });
  return { day, byAdmin: true, notified: day === today, questions };
}

export async function plannedFours(core: Core) {
  const now = core.now();
  await dailyFourOn(core, now);
  const rows = await core.db
    .select()
    .from(dailyFours)
    .where(gte(dailyFours.day, indianDate(now)))
    .orderBy(dailyFours.day);
  const items = await Promise.all(
    rows.map(async ({ questionIds, ...row }) => ({
      ...row,
      questions: await eligibleAmong(core.db, questionIds),
    })),
  );
  return { today: indianDate(now), items };
}
