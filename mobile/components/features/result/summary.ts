import { formatAccuracy } from '@mba/domain/marking';
import { formatPercentile } from '@mba/domain/percentile';
import { marksText, rankText } from '@/components/features/tests/wording';
import type { Result } from '@/src/services/results';
import { totalsOf } from './totals';

/** Totals only, so that it gives nothing away to somebody who has yet to take the test. */
export function summaryText(result: Result): string {
  const { score, maxScore, correct, wrong, skipped } = totalsOf(result);
  const { accuracy, retake } = result.attempt;
  const standing = result.analysis?.standing;
  return [
    `I scored ${marksText(score)} out of ${maxScore} in “${result.test.title}”${retake ? ' (a retake)' : ''}.`,
    `${correct} correct, ${wrong} wrong, ${skipped} skipped. Accuracy ${formatAccuracy(accuracy)}.`,
    standing &&
      `${formatPercentile(standing.percentile)} percentile, rank ${rankText(standing.rank, standing.takers)}.`,
  ]
    .filter(Boolean)
    .join('\n');
}
