import type { ReviewedQuestion } from '@mba/domain/api/results';
import { groupDigits } from '@mba/domain/characters';
import type { PageReveal } from '@mba/domain/question-page/view';
import { counted, spanText } from '@/components/features/tests/wording';

/** A question's solution, with the user's time against the average and how the takers split. */
export function revealOf(question: ReviewedQuestion, takers: number): PageReveal {
  const { correctIndex, explanation, chose, timeMs, averageTimeMs, marked } = question;
  const facts = [
    `Your time ${spanText(timeMs)}${averageTimeMs === null ? '' : ` · average ${spanText(averageTimeMs)}`}`,
  ];
  if (correctIndex !== null && takers > 0) {
    const skipped = takers - chose.reduce((sum, count) => sum + count, 0);
    facts.push(
      `${groupDigits(chose[correctIndex] ?? 0)} of ${counted(takers, 'taker')} got it right, ${groupDigits(skipped)} skipped it`,
    );
  }
  if (marked) facts.push('You marked this for review');
  return {
    correctIndex,
    explanation,
    facts,
    shares: takers > 0 ? chose.map((count) => count / takers) : null,
  };
}
