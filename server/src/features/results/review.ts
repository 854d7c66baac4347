import type { ReviewedQuestion } from '@mba/domain/api/results';
import { averageTimeMs, type QuestionFigures } from '@mba/domain/figures';
import { indianClock } from '@mba/domain/india-time';
import { verdictOf } from '@mba/domain/marking';
import { takersOf } from '@mba/domain/percentile';
import { latestResultTime } from '@mba/domain/schedule';
import type { Entry } from '@mba/domain/sheet';
import type { Core } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { readAttempt } from '../attempts/reading';

export async function reviewOf(core: Core, userId: string, attemptId: string) {
  const { paper, sheet, scores, figures } = await readAttempt(core, userId, attemptId);
  if (!scores) throw new Refusal('conflict', 'Solutions open once you have submitted the test.');
  if (scores.pending) {
    const latest = indianClock(latestResultTime(paper.test.closesAt, paper.test.durationMin));
    throw new Refusal('conflict', `Solutions open when everybody has finished, by ${latest} IST.`);
  }
  const items = paper.questions.map((question, position): ReviewedQuestion => {
    const { choice, marked, timeMs } = sheet.entries[position] as Entry;
    const takers = figures.questions[position] as QuestionFigures;
    return {
      ...question,
      number: position + 1,
      chosenIndex: choice,
      verdict: verdictOf(choice, question.key),
      marked,
      timeMs,
      averageTimeMs: averageTimeMs(takers),
      chose: takers.chose,
    };
  });
  return { items, title: paper.test.title, takers: takersOf(figures.overall), sets: paper.sets };
}
