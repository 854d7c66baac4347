import type { ReviewedQuestion } from '@mba/domain/api/results';
import { SECTION_NAMES } from '@mba/domain/exams';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { QUESTION_SHAPE } from '@/components/features/question/QuestionSkeleton';
import { QuestionView } from '@/components/features/question/QuestionView';
import { Screen, ScreenHeader } from '@/components/layout';
import { Button, EmptyState, IconButton, QueryState, Segmented } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { type Review, useReview } from '@/src/services/results';
import { JumpList } from './JumpList';
import { revealOf } from './reveal';
import { asFilter, filtered, REVIEW_FILTERS, type ReviewFilter } from './review-filters';

const WHEN_EMPTY: Record<ReviewFilter, string> = {
  all: 'This test has no questions',
  wrong: 'No wrong answers',
  skipped: 'You skipped nothing',
  marked: 'You marked nothing for review',
};

function Solutions({ review, ...opened }: { review: Review } & Omit<Routes['Review'], 'attemptId'>) {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(asFilter(opened.filter));
  const [questionId, setQuestionId] = useState(opened.questionId);
  const [jumping, setJumping] = useState(false);
  const { items, sets, takers, title } = review;

  const shown = filtered(items, filter);
  const place = Math.max(
    0,
    shown.findIndex(({ id }) => id === questionId),
  );
  const [previous, current, next] = [shown[place - 1], shown[place], shown[place + 1]];
  const withSet = (question: ReviewedQuestion) => ({
    ...question,
    set: sets.find(({ id }) => id === question.setId),
  });

  function changeFilter(chosen: ReviewFilter) {
    setFilter(chosen);
    setQuestionId(undefined);
  }

  function jumpTo(question: ReviewedQuestion) {
    if (!shown.includes(question)) setFilter('all');
    setQuestionId(question.id);
    setJumping(false);
  }

  return (
    <Screen
      wide
      scroll={false}
      header={
        <ScreenHeader
          title="Solutions"
          subtitle={title}
          right={<IconButton icon={LayoutGrid} label="All questions" onPress={() => setJumping(true)} />}
        />
      }
      footer={
        current && (
          <View className="flex-row items-center gap-2">
            <IconButton
              icon={ChevronLeft}
              label="Previous question"
              disabled={!previous}
              onPress={() => setQuestionId(previous?.id)}
            />
            <Button
              label="Ask on wall"
              variant="secondary"
              size="sm"
              className="shrink grow"
              onPress={() =>
                navigation.navigate('Compose', { questionId: current.id, sectionTag: current.section })
              }
            />
            <Button
              label={next ? 'Next' : 'Done'}
              size="sm"
              className="grow-[2]"
              onPress={() => (next ? setQuestionId(next.id) : navigation.goBack())}
            />
          </View>
        )
      }
    >
      <View className="px-5 py-1">
        <Segmented
          label="Questions to show"
          options={REVIEW_FILTERS}
          value={filter}
          onChange={changeFilter}
        />
      </View>
      {current ? (
        <QuestionView
          question={withSet(current)}
          heading={`Question ${current.number} of ${items.length} · ${SECTION_NAMES[current.section]}`}
          chosenIndex={current.chosenIndex}
          reveal={revealOf(current, takers)}
          upcoming={[next, previous].flatMap((near) => (near ? [withSet(near)] : []))}
        />
      ) : (
        <ScrollView>
          <EmptyState
            icon={CircleCheck}
            title={WHEN_EMPTY[filter]}
            action={{ label: 'Show all questions', onPress: () => changeFilter('all') }}
          />
        </ScrollView>
      )}
      {jumping && (
        <JumpList
          questions={items}
          currentId={current?.id}
          onPick={jumpTo}
          onClose={() => setJumping(false)}
        />
      )}
    </Screen>
  );
}

export function ReviewScreen({ attemptId, ...opened }: Routes['Review']) {
  const query = useReview(attemptId);
  if (query.data) return <Solutions review={query.data} {...opened} />;
  return (
    <Screen header={<ScreenHeader title="Solutions" />}>
      <QueryState query={query} skeleton={QUESTION_SHAPE}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
