import { SECOND } from '@mba/domain/india-time';
import type { PracticeQuestion, PracticeQuestions } from '@mba/domain/api/practice';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { QuestionView } from '@/components/features/question/QuestionView';
import { spanText } from '@/components/features/tests/wording';
import { Screen, ScreenHeader } from '@/components/layout';
import { useAppNavigation } from '@/src/lib/navigation';
import { usePracticeImages } from '@/src/stores/practice-images';
import { LockedQuestion } from './LockedQuestion';
import { SittingFooter } from './SittingFooter';
import { SittingProgress } from './SittingProgress';
import { SittingSummary, type MoreAction } from './SittingSummary';
import { useSitting, type SittingState } from './useSitting';
import { DIFFICULTY_NAMES } from './wording';

interface SittingProps {
  title: string;
  subtitle?: string;
  /** Once the user has acted, only changes to these same questions are taken. Give a new `key` to start again. */
  questions: PracticeQuestions;
  startAt?: number;
  headerRight?: ReactNode;
  /** Offered on the summary, given the ids of the questions that this sitting held. */
  more?: (questionIds: string[]) => MoreAction | undefined;
  /** Replaces going back. */
  onLeave?: () => void;
  /** Shown when there are no questions. */
  children?: ReactNode;
}

function Page({ sitting, question }: { sitting: SittingState; question: PracticeQuestion }) {
  const imageAt = usePracticeImages(sitting.list);
  if (question.locked) {
    return (
      <ScrollView contentContainerClassName="grow justify-center px-5">
        <LockedQuestion />
      </ScrollView>
    );
  }
  const { list, position, outcomes, choose } = sitting;
  const setOf = ({ setId }: PracticeQuestion) => list.sets.find(({ id }) => id === setId);
  const set = setOf(question);
  const next = list.items[position + 1];
  const outcome = outcomes[question.id];
  const number = list.items.length > 1 && `Question ${position + 1} of ${list.items.length}`;
  const { correctIndex, explanation } = question;
  return (
    <QuestionView
      question={{
        ...question,
        imageUrl: imageAt(question.imageUrl),
        set: set && { ...set, imageUrl: imageAt(set.imageUrl) },
      }}
      heading={[number, DIFFICULTY_NAMES[question.difficulty]].filter(Boolean).join(' · ')}
      upcoming={next && !next.locked ? [{ ...next, set: setOf(next) }] : []}
      chosenIndex={outcome?.chosenIndex ?? null}
      reveal={
        outcome && { correctIndex, explanation, facts: [`Your time ${spanText(outcome.seconds * SECOND)}`] }
      }
      revealOnChoice={outcome ? undefined : { correctIndex, explanation }}
      onChoose={choose}
    />
  );
}

/** A whole screen that takes the user through questions, marking each at once, and ends with a summary. */
export function Sitting(props: SittingProps) {
  const { goBack } = useAppNavigation();
  const { title, subtitle, questions, startAt = 0, headerRight, more, onLeave = goBack, children } = props;
  const sitting = useSitting(questions, startAt);
  const [summarised, setSummarised] = useState(false);
  const { list, question, position, outcomes, goTo } = sitting;
  const count = list.items.length;
  const isLast = position === count - 1;

  function summarise() {
    setSummarised(true);
    goTo(count);
  }

  // One answer needs no summing up, and neither does a summary that has been read.
  const backSummarises = question && !summarised && Object.keys(outcomes).length > 1;
  const header = (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      right={headerRight}
      onBack={backSummarises ? summarise : onLeave}
    />
  );
  const action = () => more?.(list.items.map(({ id }) => id));
  if (count === 0) return <Screen header={header}>{children}</Screen>;
  if (!question) return <SittingSummary header={header} sitting={sitting} more={action()} onDone={onLeave} />;

  const finish = count === 1 && !action() ? onLeave : summarise;
  const onNext = isLast ? finish : () => goTo(position + 1);
  return (
    <Screen
      wide
      scroll={false}
      header={header}
      footer={<SittingFooter sitting={sitting} question={question} isLast={isLast} onNext={onNext} />}
    >
      {count > 1 && <SittingProgress sitting={sitting} />}
      <Page sitting={sitting} question={question} />
    </Screen>
  );
}
