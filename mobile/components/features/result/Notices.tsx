import type { Analysis } from '@mba/domain/api/results';
import { OPTION_LETTERS } from '@mba/domain/exams';
import { formatIndianDay } from '@mba/domain/india-time';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Repeat from 'lucide-react-native/icons/repeat';
import { clockText, marksText } from '@/components/features/tests/wording';
import { Banner } from '@/components/ui';
import type { Result } from '@/src/services/results';

type Correction = Analysis['corrections'][number];

function reasonFor({ questionNumber, oldIndex, newIndex }: Correction) {
  if (newIndex === null) return `question ${questionNumber} was voided, and counts for nobody`;
  const key = OPTION_LETTERS[newIndex];
  if (oldIndex === null) return `question ${questionNumber} counts again, with ${key} as its answer`;
  return `the answer to question ${questionNumber} was corrected from ${OPTION_LETTERS[oldIndex]} to ${key}`;
}

export function Notices({ result: { attempt, test, analysis } }: { result: Result }) {
  return (
    <>
      {attempt.pending && (
        <Banner
          tone="warning"
          icon={Hourglass}
          message={`Your percentile, rank and solutions appear here once everybody has finished, by ${clockText(Date.parse(test.resultBy ?? test.closesAt))} at the latest.`}
        />
      )}
      {analysis?.corrections.map((correction, place) => (
        <Banner
          key={place}
          tone="chosen"
          icon={KeyRound}
          message={`Your score changed from ${marksText(correction.oldScore)} to ${marksText(correction.newScore)} on ${formatIndianDay(Date.parse(correction.at), 'd MMM')}: ${reasonFor(correction)}.`}
        />
      ))}
      {attempt.submittedAt === null && (
        <Banner message="No submission arrived in time, so this attempt was scored from the answers saved before." />
      )}
      {test.repeated && (
        <Banner icon={Repeat} message="This paper was a repeat, so it earns no ranking points." />
      )}
    </>
  );
}
