import { BANK_LIMITS, type SetDetail, type SetDraft } from '@mba/domain/api/admin-bank';
import type { Pool } from '@mba/domain/exams';
import { and, asc, eq, isNotNull } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { questions, questionSets } from '../../db/schema/bank';
import { checkReferences, type Edit, editBank } from './editing';
import { selectQuestions } from './question-rows';
import { anyUsed } from './usage';

const inSet = (id: string) => eq(questions.setId, id);
const isHeld = ({ testId }: { testId: string | null }) => testId !== null;

async function storedSet(db: Db, id: string) {
  return found((await db.select().from(questionSets).where(eq(questionSets.id, id)))[0], 'set');
}

export async function readSet(core: Core, id: string): Promise<SetDetail> {
  return {
    ...(await storedSet(core.db, id)),
    questions: await selectQuestions(core.db).where(inSet(id)).orderBy(asc(questions.seq)),
    used: await anyUsed(core.db, inSet(id), core.now()),
  };
}

/** A test holds a set whole, so from then on the set cannot grow. */
export function checkGains(members: { testId: string | null }[]): void {
  if (members.some(isHeld))
    throw new Refusal('conflict', 'That set is in a test, so it cannot gain a question.');
}

/** Checks that a question may be in this set, whether or not it already is. */
export async function checkJoins(
  { tx, take }: Edit,
  setId: string,
  question: { id: string; topicId: string; pool: Pool },
): Promise<void> {
  const set = await storedSet(tx, setId);
  if (set.topicId !== question.topicId || set.pool !== question.pool)
    throw new Refusal('invalid', "A question in a set must have the set's topic and pool.");
  const members = await take(inSet(setId));
  if (members.some(({ id }) => id === question.id)) return;
  checkGains(members);
  if (members.length >= BANK_LIMITS.questionsPerSet)
    throw new Refusal('conflict', `A set can have at most ${BANK_LIMITS.questionsPerSet} questions.`);
}

export async function addSet(core: Core, draft: SetDraft): Promise<SetDetail> {
  const id = newId('s');
  await editBank(core, async ({ tx }) => {
    await checkReferences(tx, draft);
    await tx.insert(questionSets).values({ ...draft, id });
  });
  return readSet(core, id);
}

export async function editSet(core: Core, id: string, draft: SetDraft): Promise<SetDetail> {
  await editBank(core, async ({ tx, now, take }) => {
    const before = await storedSet(tx, id);
    const { topicId, pool } = draft;
    await take(inSet(id));
    await checkReferences(tx, draft, before);
    if (topicId !== before.topicId || pool !== before.pool) {
      if (await anyUsed(tx, inSet(id), now))
        throw new Refusal('conflict', 'This set has been used, so it keeps its topic and pool.');
      await tx.update(questions).set({ topicId, pool }).where(inSet(id));
    }
    if (draft.passage !== before.passage)
      await tx.update(questions).set({ fingerprint: null }).where(inSet(id));
    await tx.update(questionSets).set(draft).where(eq(questionSets.id, id));
  });
  return readSet(core, id);
}

export async function setAllArchived(core: Core, id: string, archived: boolean): Promise<SetDetail> {
  await editBank(core, async ({ tx, take }) => {
    const held = (await take(inSet(id))).some(isHeld);
    // A question that was left out when a test took the set stays out.
    const which = and(inSet(id), held && !archived ? isNotNull(questions.testId) : undefined);
    await tx.update(questions).set({ archived }).where(which);
  });
  return readSet(core, id);
}
