import type { PracticeFilter } from '@mba/domain/api/practice';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { QUESTION_SHAPE } from '@/components/features/question/QuestionSkeleton';
import { EmptyState, IconButton, QueryState } from '@/components/ui';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { useTopics } from '@/src/services/practice';
import { FilterSheet, filterNames } from './FilterSheet';
import { firstUnseen, hasOpen, nextSitting } from './next-sitting';
import { Sitting } from './Sitting';
import { useTopicQuestions } from './useTopicQuestions';

function TopicPractice({ topicId }: Routes['PracticeTopic']) {
  const navigation = useAppNavigation();
  const topic = useTopics().data?.items.find(({ id }) => id === topicId);
  const [filter, setFilter] = useState<PracticeFilter>({});
  const [covered, setCovered] = useState<string[]>([]);
  const [filtering, setFiltering] = useState(false);
  const { held, query, restock } = useTopicQuestions(topicId, filter);
  const questions = nextSitting(held, filter, covered);
  const filters = filterNames(filter);

  function applyFilter(next: PracticeFilter) {
    setFilter(next);
    setCovered([]);
  }

  function more(questionIds: string[]) {
    const after = [...covered, ...questionIds];
    if (hasOpen(nextSitting(held, filter, after))) {
      const onPress = () => {
        setCovered(after);
        restock();
      };
      return { label: 'Keep going', onPress };
    }
    const testId = topic?.testId;
    return testId
      ? { label: 'Topic test', onPress: () => navigation.navigate('TestLobby', { testId }) }
      : undefined;
  }

  const empty =
    filters.length > 0 ? (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No question matches"
        hint="Try another difficulty, or show every question."
        action={{ label: 'Clear filters', onPress: () => applyFilter({}) }}
      />
    ) : (
      <EmptyState
        icon={BookOpen}
        title="No questions here yet"
        hint="New sets are announced in Messages. Pick another topic meanwhile."
        action={{ label: 'Pick a topic', onPress: () => goHome(navigation, 'Practice') }}
      />
    );

  return (
    <>
      <Sitting
        key={[...filters, covered.length].join()}
        title={topic?.name ?? 'Practice'}
        subtitle={filters.join(' · ')}
        questions={questions}
        startAt={firstUnseen(questions)}
        more={more}
        headerRight={
          <IconButton
            icon={SlidersHorizontal}
            label="Filters and text size"
            colour={filters.length > 0 ? 'brand' : 'text'}
            onPress={() => setFiltering(true)}
          />
        }
      >
        <QueryState query={query} skeleton={QUESTION_SHAPE}>
          {() => empty}
        </QueryState>
      </Sitting>
      {filtering && <FilterSheet filter={filter} onApply={applyFilter} onClose={() => setFiltering(false)} />}
    </>
  );
}

/** A link can change the topic under an open screen, which must then start afresh. */
export const PracticeTopicScreen = ({ topicId }: Routes['PracticeTopic']) => (
  <TopicPractice key={topicId} topicId={topicId} />
);
