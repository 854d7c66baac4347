import type { Notebook } from '@mba/domain/api/practice';
import { formatIndianDay, startOfIndianDay } from '@mba/domain/india-time';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { QUESTION_SHAPE } from '@/components/features/question/QuestionSkeleton';
import { counted } from '@/components/features/tests/wording';
import { Banner, EmptyState, QueryState } from '@/components/ui';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import { useDuePages, useNotebook } from '@/src/services/practice';
import { answerJobs } from '@/src/services/practice-outbox';
import { serverNow } from '@/src/services/server-clock';
import { joinPages, nextInOrder } from './next-sitting';
import { Sitting } from './Sitting';

const HOW_IT_WORKS =
  'A question that you miss in practice or a test comes back after 1, 3 and 7 days. Three right answers in a row clear it.';

function NothingDue({ notebook }: { notebook?: Notebook }) {
  const navigation = useAppNavigation();
  const { waiting = 0, nextDueAt, locked = 0 } = notebook ?? {};
  return (
    <>
      <EmptyState
        icon={NotebookPen}
        title="Nothing is due today"
        hint={HOW_IT_WORKS}
        action={{ label: 'Practise a topic', onPress: () => goHome(navigation, 'Practice') }}
      />
      {nextDueAt && (
        <Banner
          message={`${counted(waiting, 'question')} to come back, from ${formatIndianDay(Date.parse(nextDueAt), 'd MMM')}.`}
        />
      )}
      {locked > 0 && (
        <Banner
          icon={Lock}
          tone="warning"
          message={`${counted(locked, 'premium question')} waiting for a pass.`}
          action={{ label: 'See passes', onPress: () => navigation.navigate('Unlock') }}
        />
      )}
    </>
  );
}

export function NotebookScreen() {
  const notebook = useNotebook().data;
  const query = useDuePages();
  const [covered, setCovered] = useState<string[]>([]);
  const held = joinPages(query.data?.pages);
  const today = startOfIndianDay(serverNow());
  // The server still lists a question whose answer it has not been sent.
  const unsent = answerJobs
    .payloads()
    .flatMap(({ body }) => (body.at && Date.parse(body.at) >= today ? body.questionId : []));

  function more(questionIds: string[]) {
    const after = [...covered, ...questionIds];
    if (nextInOrder(held, [...after, ...unsent]).items.length === 0) return undefined;
    const onPress = () => {
      setCovered(after);
      void query.refetch();
    };
    return { label: 'Keep going', onPress };
  }

  return (
    <Sitting
      key={covered.length}
      title="Mistake notebook"
      questions={nextInOrder(held, [...covered, ...unsent])}
      more={more}
    >
      <QueryState query={query} skeleton={QUESTION_SHAPE}>
        {() => <NothingDue notebook={notebook} />}
      </QueryState>
    </Sitting>
  );
}
