import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { QUESTION_SHAPE } from '@/components/features/question/QuestionSkeleton';
import { Screen, ScreenHeader } from '@/components/layout';
import { EmptyState, QueryState } from '@/components/ui';
import { ApiError } from '@/src/lib/api-error';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { useSharedQuestion } from '@/src/services/practice';
import { LockedQuestion } from './LockedQuestion';
import { joinPages } from './next-sitting';
import { Sitting } from './Sitting';

function Refused({ error }: { error: ApiError }) {
  const navigation = useAppNavigation();
  if (error.status === 403) return <LockedQuestion />;
  return error.status === 409 ? (
    <EmptyState
      icon={ClipboardList}
      title="This question is not open"
      hint={error.message}
      action={{ label: 'Go to tests', onPress: () => goHome(navigation, 'Tests') }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="This question is not here"
      hint="It has been withdrawn, or the link is wrong."
      action={{ label: 'Practise a topic', onPress: () => goHome(navigation, 'Practice') }}
    />
  );
}

export function SharedQuestionScreen({ questionId }: Routes['SharedQuestion']) {
  const query = useSharedQuestion(questionId);
  if (query.error instanceof ApiError && query.error.isRefusal) {
    return (
      <Screen header={<ScreenHeader title="Question" />}>
        <Refused error={query.error} />
      </Screen>
    );
  }
  return (
    <Sitting key={questionId} title="Question" questions={joinPages(query.data && [query.data])}>
      <QueryState query={query} skeleton={QUESTION_SHAPE}>
        {() => null}
      </QueryState>
    </Sitting>
  );
}
