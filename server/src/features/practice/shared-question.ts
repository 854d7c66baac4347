import type { Core } from '../../core/core';
import { found } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { questionsById } from '../bank/question-rows';
import { checkSolutionOpen } from '../notebook/solutions';
import { needsPass, withdrawn } from './access';
import { isInUse, showQuestions } from './questions';

/** A question that somebody linked to, if this viewer may see it. */
export async function sharedQuestion(core: Core, viewer: Viewer, questionId: string) {
  const [row] = await questionsById(core.db, [questionId]);
  const question = found(row, 'question');
  if (question.pool !== 'PRACTICE') await checkSolutionOpen(core.db, viewer.id, questionId);
  if (!isInUse(question)) throw withdrawn();
  const shown = await showQuestions(core, viewer, [question]);
  if (shown.items.some(({ locked }) => locked)) throw needsPass();
  return shown;
}
