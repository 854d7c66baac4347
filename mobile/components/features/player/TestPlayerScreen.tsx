import { phaseOf } from '@mba/domain/sitting';
import { useEffect } from 'react';
import { QUESTION_SHAPE } from '@/components/features/question/QuestionSkeleton';
import { Screen, ScreenHeader } from '@/components/layout';
import { ErrorCard } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { errorMessage } from '@/src/services/api';
import { useOpenAttempt } from '@/src/services/attempts';
import { myAttempt, usePlayer } from '@/src/stores/player';
import { usePapers } from '@/src/stores/player-papers';
import { ExamHall } from './ExamHall';
import { useWatching } from './use-watching';
import { WaitingScreen } from './WaitingScreen';

export function TestPlayerScreen({ attemptId }: Routes['TestPlayer']) {
  const navigation = useAppNavigation();
  const opening = useOpenAttempt(attemptId);
  const paper = usePapers((papers) => papers[attemptId]);
  const phase = usePlayer((state) => {
    const attempt = myAttempt(attemptId, state);
    return attempt && phaseOf(attempt.sitting);
  });
  const over = phase === 'submitted' || opening.data === false || (opening.isSuccess && !phase);
  useWatching(attemptId, !over && phase !== undefined && paper !== undefined);

  useEffect(() => {
    if (over) navigation.replace('Result', { attemptId });
  }, [over, navigation, attemptId]);

  if (!over && phase === 'timeUp') return <WaitingScreen attemptId={attemptId} />;
  if (!over && phase === 'open' && paper) return <ExamHall attemptId={attemptId} {...paper} />;
  return (
    <Screen header={<ScreenHeader title="Your test" />}>
      {opening.isError ? (
        <ErrorCard
          title="The test did not open"
          message={errorMessage(opening.error)}
          onRetry={opening.refetch}
          retrying={opening.isFetching}
        />
      ) : (
        QUESTION_SHAPE
      )}
    </Screen>
  );
}
