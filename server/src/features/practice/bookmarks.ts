import { PRACTICE_LIMITS } from '@mba/domain/api/practice';
import { groupDigits } from '@mba/domain/characters';
import { groupSets, groupsToFill } from '@mba/domain/practice-order';
import { and, desc, eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { cursorParts } from '../../core/paging';
import { found, Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import type { Db } from '../../db/database';
import { questions } from '../../db/schema/bank';
import { bookmarks } from '../../db/schema/practice';
import { inUse, isPractice } from './catalogue';
import { lockLearner } from './progress';
import { practiceQuestionsFor } from './questions';

/** The latest first. Withdrawn questions are left out, so they take up none of the limit. */
const bookmarksOf = (db: Db, userId: string) =>
  db
    .select({ id: questions.id, setId: questions.setId, seq: questions.seq, place: bookmarks.seq })
    .from(bookmarks)
    .innerJoin(questions, eq(questions.id, bookmarks.questionId))
    .where(and(eq(bookmarks.userId, userId), isPractice, inUse))
    .orderBy(desc(bookmarks.seq));

export const bookmarkedIds = async (db: Db, userId: string): Promise<string[]> =>
  (await bookmarksOf(db, userId)).map(({ id }) => id);

const latestPlace = (group: { place: number }[] = []) => Math.max(...group.map(({ place }) => place));

export async function bookmarkedQuestions(core: Core, viewer: Viewer, cursor?: string) {
  const [before = Infinity] = cursorParts(cursor);
  const groups = groupSets(await bookmarksOf(core.db, viewer.id)).filter(
    (group) => latestPlace(group) < before,
  );
  const taken = groupsToFill(groups, PRACTICE_LIMITS.questionsPerPage);
  const ids = groups.slice(0, taken).flatMap((group) => group.map(({ id }) => id));
  const next = taken < groups.length ? String(latestPlace(groups[taken - 1])) : undefined;
  return { ...(await practiceQuestionsFor(core, viewer, ids)), next };
}

export async function addBookmark(core: Core, userId: string, questionId: string): Promise<void> {
  await core.transaction(async (tx) => {
    const [question] = await tx
      .select({ id: questions.id })
      .from(questions)
      .where(and(eq(questions.id, questionId), isPractice, inUse))
      .for('key share');
    found(question, 'practice question');
    await lockLearner(tx, userId);
    const held = await bookmarkedIds(tx, userId);
    if (held.includes(questionId)) return;
    if (held.length >= PRACTICE_LIMITS.bookmarks) {
      const most = groupDigits(PRACTICE_LIMITS.bookmarks);
      throw new Refusal('conflict', `You can keep at most ${most} bookmarks. Remove one first.`);
    }
    await tx.insert(bookmarks).values({ userId, questionId });
  });
}

export async function removeBookmark(core: Core, userId: string, questionId: string): Promise<void> {
  await core.db
    .delete(bookmarks)
    .where(and(eq(bookmarks.userId, userId), eq(bookmarks.questionId, questionId)));
}
