import { answerTime } from '@mba/domain/answer-time';
import type { PracticeAnswer } from '@mba/domain/api/practice';
import { and, eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found } from '../../core/refusal';
import { notebookAnswers } from '../../db/schema/practice';
import { questionsById } from '../bank/question-rows';
import { checkRoomForAnswer, withdrawn } from '../practice/access';
import { lockLearner } from '../practice/progress';
import { isInUse } from '../practice/questions';
import { fileTestQuestions } from './filing';
import { checkSolutionOpen } from './solutions';

/** An answer to a test question whose solution this user has been shown. */
export async function recordRevision(core: Core, userId: string, answer: PracticeAnswer) {
  const { id, questionId, chosenIndex } = answer;
  const at = answerTime(answer.at, core.now());
  const correct = await core.transaction(async (tx) => {
    await lockLearner(tx, userId);
    await checkSolutionOpen(tx, userId, questionId);
    const [row] = await questionsById(tx, [questionId]);
    const question = found(row, 'question');
    if (!isInUse(question)) throw withdrawn();
    const earlier = await tx
      .select()
      .from(notebookAnswers)
      .where(and(eq(notebookAnswers.userId, userId), eq(notebookAnswers.questionId, questionId)));
    const repeated = earlier.find((each) => each.id === id);
    if (repeated) return repeated.chosenIndex === question.correctIndex;

    checkRoomForAnswer(earlier);
    await tx
      .insert(notebookAnswers)
      .values({ userId, id, questionId, chosenIndex, at })
      .onConflictDoNothing();
    await fileTestQuestions(tx, userId, [questionId]);
    return chosenIndex === question.correctIndex;
  });
  core.signals.send({ type: 'practice.recorded' }, userId);
  return { correct };
}
