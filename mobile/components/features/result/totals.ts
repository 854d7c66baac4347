import { MARKS } from '@mba/domain/marking';
import type { Result } from '@/src/services/results';

/** An attempt's counts are null only while it runs, and then it has no Result. */
export function totalsOf({ attempt }: Result) {
  const correct = attempt.correct ?? 0;
  const wrong = attempt.wrong ?? 0;
  const skipped = attempt.skipped ?? 0;
  return {
    correct,
    wrong,
    skipped,
    score: attempt.score ?? 0,
    maxScore: (correct + wrong + skipped) * MARKS.correct,
  };
}
