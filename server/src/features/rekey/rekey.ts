import type { Key } from '@mba/domain/marking';
import { arrayContains, eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found } from '../../core/refusal';
import type { Db } from '../../db/database';
import { questions } from '../../db/schema/bank';
import { tests } from '../../db/schema/tests';
import { dissolveAutomaticHolding } from '../live/automatic';
import { announceRemarking, remarkPractice } from '../practice/remarking';
import { rerank } from '../ranking/rerank';
import { lockFigures } from '../tests/figures';
import { announceTests, readPaper } from '../tests/paper';
import { tellMovedTakers } from './notices';
import { type KeyChange, rescoreTest } from './rescore-test';

async function rescoreTests(tx: Db, change: KeyChange) {
  const holding = await tx
    .select({ id: tests.id })
    .from(tests)
    .where(arrayContains(tests.questionIds, [change.questionId]));
  const testIds = holding.map(({ id }) => id);
  // A dry run must not hold up the takers who are submitting.
  if (!change.dryRun) await lockFigures(tx, testIds);
  const effects = [];
  for (const testId of testIds) effects.push(await rescoreTest(tx, await readPaper(tx, testId), change));
  return effects;
}

/** Changes a key and everything that follows from it in one commit. */
export async function rekey(core: Core, questionId: string, newIndex: Key, dryRun: boolean) {
  const at = core.now();
  const { reply, changedTests, told, remarked } = await core.transaction(async (tx) => {
    const thisQuestion = eq(questions.id, questionId);
    const voiding = newIndex === null && !dryRun;
    // An automatic paper that has not opened is drawn again, so that it keeps its full count.
    const changedTests = voiding ? await dissolveAutomaticHolding(tx, [questionId], at) : [];
    const [question] = await tx.select().from(questions).where(thisQuestion).for('no key update');
    const oldIndex = found(question, 'question').correctIndex;
    const change = { questionId, oldIndex, newIndex, at, dryRun: dryRun || oldIndex === newIndex };
    const effects = await rescoreTests(tx, change);
    const { answers: practiceAnswers, userIds: remarked } = await remarkPractice(tx, change);
    const reply = { dryRun, oldIndex, correctIndex: newIndex, tests: effects, practiceAnswers };
    const told: string[][] = [];
    if (!change.dryRun) {
      await tx.update(questions).set({ correctIndex: newIndex }).where(thisQuestion);
      await rerank(tx, effects, remarked);
      for (const { id } of effects) told.push(await tellMovedTakers(tx, id, at));
      changedTests.push(...effects.map(({ id }) => id));
    }
    return { reply, changedTests, told: told.flat(), remarked };
  });
  await announceTests(core, changedTests);
  if (!dryRun) await announceRemarking(core, remarked);
  for (const userId of new Set(told)) core.signals.send({ type: 'message.new' }, userId);
  return reply;
}
