import { setImmediate as breathe } from 'node:timers/promises';
import type { Key } from '@mba/domain/marking';
import { notebookEntryOf } from '@mba/domain/notebook';
import { and, asc, count, eq, inArray, min, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { chunksOf, type Db, isAnyOf } from '../../db/database';
import { practiceLogs } from '../../db/schema/practice';
import { TallyChanges } from '../account/topic-tallies';
import { groupBy, writeEntries } from '../notebook/entries';
import type { KeyChange } from '../rekey/rescore-test';
import { dropPracticeCatalogue } from './catalogue';

const verdictBy = (key: Key) => sql`(${practiceLogs.chosenIndex} = ${key}::smallint)`;

async function remarkUsers(tx: Db, questionId: string, key: Key, userIds: string[]): Promise<void> {
  const theirs = and(eq(practiceLogs.questionId, questionId), isAnyOf(practiceLogs.userId, userIds));
  const logs = await tx.select().from(practiceLogs).where(theirs).orderBy(asc(practiceLogs.seq));
  const tallies = new TallyChanges();
  for (const { userId, topicId, chosenIndex, correct } of logs) {
    if (correct !== null) tallies.add(userId, topicId, [1, Number(correct)], -1);
    if (key !== null) tallies.add(userId, topicId, [1, Number(chosenIndex === key)]);
  }
  await tallies.write(tx);

  await tx
    .update(practiceLogs)
    .set({ correct: verdictBy(key), pays: false })
    .where(theirs);
  const firstRight = tx
    .select({ seq: min(practiceLogs.seq) })
    .from(practiceLogs)
    .where(and(theirs, eq(practiceLogs.correct, true)))
    .groupBy(practiceLogs.userId);
  await tx
    .update(practiceLogs)
    .set({ pays: true })
    .where(and(theirs, inArray(practiceLogs.seq, firstRight)));

  const entries = [...groupBy(logs, ({ userId }) => userId)].map(([userId, history]) => ({
    userId,
    questionId,
    fromTest: false,
    entry: notebookEntryOf(history, key),
  }));
  await writeEntries(tx, entries);
}

/** Marks a question's practice answers again, in the transaction that holds the question. A dry run only counts those that change. */
export async function remarkPractice(tx: Db, { questionId, newIndex, dryRun }: KeyChange) {
  const changes = sql`${practiceLogs.correct} is distinct from ${verdictBy(newIndex)}`;
  const byUser = await tx
    .select({ userId: practiceLogs.userId, answers: count() })
    .from(practiceLogs)
    .where(and(eq(practiceLogs.questionId, questionId), changes))
    .groupBy(practiceLogs.userId)
    .orderBy(asc(practiceLogs.userId));
  const userIds = dryRun ? [] : byUser.map(({ userId }) => userId);
  for (const slice of chunksOf(userIds)) {
    await remarkUsers(tx, questionId, newIndex, slice);
    await breathe();
  }
  return { answers: byUser.reduce((sum, { answers }) => sum + answers, 0), userIds };
}

/** Call after the re-key's commit. Done counts follow from the catalogue, which a void changes. */
export async function announceRemarking(core: Core, userIds: string[]): Promise<void> {
  await dropPracticeCatalogue(core);
  for (const userId of userIds) core.signals.send({ type: 'practice.recorded' }, userId);
}
