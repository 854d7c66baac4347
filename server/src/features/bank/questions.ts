import type { QuestionDetail, QuestionEdit } from '@mba/domain/api/admin-bank';
import type { QuestionDraft } from '@mba/domain/api/questions';
import { movesAnOption } from '@mba/domain/option-order';
import { and, arrayContains, eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { questions } from '../../db/schema/bank';
import { tests } from '../../db/schema/tests';
import { checkReferences, editBank } from './editing';
import { selectQuestions } from './question-rows';
import { checkGains, checkJoins } from './sets';
import { anyUsed } from './usage';

type Stored = typeof questions.$inferSelect;

const withId = (id: string) => eq(questions.id, id);
const conflict = (message: string) => new Refusal('conflict', message);

export async function readQuestion(core: Core, id: string): Promise<QuestionDetail> {
  const [question] = await selectQuestions(core.db).where(withId(id));
  return { ...found(question, 'question'), used: await anyUsed(core.db, withId(id), core.now()) };
}

export async function addQuestion(core: Core, draft: QuestionDraft): Promise<QuestionDetail> {
  const id = newId('q');
  await editBank(core, async (edit) => {
    await checkReferences(edit.tx, draft);
    if (draft.setId) await checkJoins(edit, draft.setId, { ...draft, id });
    await edit.tx.insert(questions).values({ ...draft, id });
  });
  return readQuestion(core, id);
}

function checkUsedStaysPut(before: Stored, after: QuestionEdit): void {
  if (after.pool !== before.pool) throw conflict('This question has been used, so it keeps its pool.');
  if (after.topicId !== before.topicId) throw conflict('This question has been used, so it keeps its topic.');
  if (after.setId !== before.setId)
    throw conflict('This question has been used, so it cannot join or leave a set.');
  if (movesAnOption(before.options, after.options)) {
    throw conflict(
      'This question has been used, so its options keep their letters. To change the answer, re-key it.',
    );
  }
}

async function checkNoFreeTestHolds(tx: Db, id: string): Promise<void> {
  const [test] = await tx
    .select({ title: tests.title })
    .from(tests)
    .where(and(arrayContains(tests.questionIds, [id]), eq(tests.premium, false)));
  if (test) throw conflict(`This question is in the free test "${test.title}", so it cannot be premium.`);
}

/** A set or image that the edit leaves out stays as it is; null removes it. */
export async function editQuestion(core: Core, id: string, change: QuestionEdit): Promise<QuestionDetail> {
  await editBank(core, async (edit) => {
    const { tx, now, take } = edit;
    const before = found((await take(withId(id)))[0], 'question');
    const { correctIndex = before.correctIndex, setId = before.setId, ...rest } = change;
    const after = { ...rest, setId };
    if (correctIndex !== before.correctIndex) throw conflict('A key changes only through a re-key.');
    if (await anyUsed(tx, withId(id), now)) checkUsedStaysPut(before, after);
    if (after.premium && !before.premium) await checkNoFreeTestHolds(tx, id);
    await checkReferences(tx, after, before);
    if (setId) await checkJoins(edit, setId, { ...after, id });
    await tx
      .update(questions)
      .set({ ...after, fingerprint: null })
      .where(withId(id));
  });
  return readQuestion(core, id);
}

export async function setArchived(core: Core, id: string, archived: boolean): Promise<QuestionDetail> {
  await editBank(core, async (edit) => {
    const question = found((await edit.take(withId(id)))[0], 'question');
    if (question.setId && question.archived && !archived && question.testId === null)
      checkGains(await edit.take(eq(questions.setId, question.setId)));
    await edit.tx.update(questions).set({ archived }).where(withId(id));
  });
  return readQuestion(core, id);
}
