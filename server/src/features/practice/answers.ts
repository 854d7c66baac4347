import { answerTime } from '@mba/domain/answer-time';
import type { PracticeAnswer } from '@mba/domain/api/practice';
import { notebookEntryOf } from '@mba/domain/notebook';
import { and, asc, eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import type { Db } from '../../db/database';
import { questions } from '../../db/schema/bank';
import { practiceLogs } from '../../db/schema/practice';
import { TallyChanges } from '../account/topic-tallies';
import { type QuestionRow, selectQuestions } from '../bank/question-rows';
import { writeEntries } from '../notebook/entries';
import { checkRoomForAnswer, locksAt, needsPass, withdrawn } from './access';
import { isPractice, knownEdition } from './catalogue';
import { lockLearner, noteProgress } from './progress';
import { isInUse } from './questions';

/** Access at either time is enough: when the answer was given, or when it arrived. */
async function checkAccess(tx: Db, viewer: Viewer, question: QuestionRow, times: number[]): Promise<void> {
  if (!question.premium) return;
  for (const time of times) if (!(await locksAt(tx, viewer, time))(question)) return;
  throw needsPass();
}

/** Marks an answer with the server's own key, and records it with everything that follows from it. */
export async function recordAnswer(core: Core, viewer: Viewer, answer: PracticeAnswer) {
  const { id, questionId, chosenIndex } = answer;
  const userId = viewer.id;
  const now = core.now();
  const at = answerTime(answer.at, now);

  const correct = await core.transaction(async (tx) => {
    // A re-key waits for this lock, so it finds the answer and marks it again.
    const [row] = await selectQuestions(tx)
      .where(and(eq(questions.id, questionId), isPractice))
      .for('share', { of: questions });
    await lockLearner(tx, userId);
    const own = eq(practiceLogs.userId, userId);
    const [repeated] = await tx
      .select()
      .from(practiceLogs)
      .where(and(own, eq(practiceLogs.id, id)));
    if (repeated) return repeated.correct === true;

    const question = found(row, 'practice question');
    if (!isInUse(question)) throw withdrawn();
    await checkAccess(tx, viewer, question, [at, now]);
    const earlier = await tx
      .select()
      .from(practiceLogs)
      .where(and(own, eq(practiceLogs.questionId, questionId)))
      .orderBy(asc(practiceLogs.seq));
    checkRoomForAnswer(earlier);

    const { topicId, section, correctIndex } = question;
    const correct = chosenIndex === correctIndex;
    const pays = correct && !earlier.some((log) => log.pays);
    const secondsTaken = Math.round(answer.secondsTaken);
    const log = { userId, id, questionId, topicId, section, chosenIndex, correct, pays, at, secondsTaken };
    await tx.insert(practiceLogs).values(log);

    const tallies = new TallyChanges();
    tallies.add(userId, topicId, [1, Number(correct)]);
    await tallies.write(tx);
    const history = [...earlier, log];
    const latest = history.reduce((last, each) => (each.at >= last.at ? each : last));
    await noteProgress(tx, { ...latest, topicId }, knownEdition(core, topicId));
    const entry = notebookEntryOf(history, correctIndex);
    await writeEntries(tx, [{ userId, questionId, fromTest: false, entry }]);
    return correct;
  });
  core.signals.send({ type: 'practice.recorded' }, userId);
  return { correct };
}
