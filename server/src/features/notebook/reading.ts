import { type Notebook, PRACTICE_LIMITS } from '@mba/domain/api/practice';
import { toIso } from '@mba/domain/india-time';
import { groupSets, groupsToFill } from '@mba/domain/practice-order';
import { and, asc, eq, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import type { Viewer } from '../../core/sessions';
import { questions } from '../../db/schema/bank';
import { notebookEntries } from '../../db/schema/practice';
import { questionsById } from '../bank/question-rows';
import { locksAt } from '../practice/access';
import { inUse, isPractice } from '../practice/catalogue';
import { showQuestions } from '../practice/questions';
import { fileAttempts } from './filing';
import { isNotHeldBack } from './solutions';

async function openNotebook(core: Core, viewer: Viewer) {
  await fileAttempts(core, viewer.id);
  const { id, setId, seq, premium } = questions;
  const { dueAt, fromTest } = notebookEntries;
  // A practice question that has since been moved to a test's pool must not show its key.
  const inSamePool = sql`${fromTest} <> (${isPractice})`;
  const entries = await core.db
    .select({ id, setId, seq, premium, dueAt, fromTest })
    .from(notebookEntries)
    .innerJoin(questions, eq(id, notebookEntries.questionId))
    .where(and(eq(notebookEntries.userId, viewer.id), inUse, inSamePool, isNotHeldBack(id)))
    .orderBy(asc(dueAt), asc(seq));
  const now = core.now();
  const isLocked = await locksAt(core.db, viewer, now);
  const open = entries.filter((entry) => entry.fromTest || !isLocked(entry));
  return {
    due: open.filter((entry) => entry.dueAt <= now),
    waiting: open.filter((entry) => entry.dueAt > now),
    locked: entries.length - open.length,
  };
}

export async function notebookOf(core: Core, viewer: Viewer): Promise<Notebook> {
  const { due, waiting, locked } = await openNotebook(core, viewer);
  const nextDueAt = waiting[0] ? toIso(waiting[0].dueAt) : null;
  return { due: due.length, waiting: waiting.length, nextDueAt, locked };
}

/** There is no cursor: answering a question takes it off the list, and the next ones move up. */
export async function dueQuestions(core: Core, viewer: Viewer) {
  const groups = groupSets((await openNotebook(core, viewer)).due);
  const page = groups.slice(0, groupsToFill(groups, PRACTICE_LIMITS.questionsPerPage));
  const ids = page.flat().map(({ id }) => id);
  return showQuestions(core, viewer, await questionsById(core.db, ids));
}
