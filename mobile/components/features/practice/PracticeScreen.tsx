import type { Notebook, Topic } from '@mba/domain/api/practice';
import { SECTION_NAMES, SECTIONS, type Section } from '@mba/domain/exams';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';
import { counted } from '@/components/features/tests/wording';
import { Screen } from '@/components/layout';
import { Badge, QueryState, Row, Text } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { useDuePages, useNotebook, useTopics } from '@/src/services/practice';
import { ContinueCard } from './ContinueCard';
import { DoneBar, doneText } from './TopicProgress';
import { UnsentAnswers } from './UnsentAnswers';
import { WorkOnNext } from './WorkOnNext';

const SECTION_LOOKS = {
  QUANT: { icon: Calculator, tone: 'brand' },
  DILR: { icon: ChartPie, tone: 'chosen' },
  VERBAL: { icon: BookOpenText, tone: 'marked' },
} as const;

function SectionRow({ section, topics }: { section: Section; topics: Topic[] }) {
  const navigation = useAppNavigation();
  const own = topics.filter((topic) => topic.section === section && topic.total > 0);
  const sum = (figure: 'done' | 'total') => own.reduce((total, topic) => total + topic[figure], 0);
  const progress = { done: sum('done'), total: sum('total') };
  const name = SECTION_NAMES[section];
  const hint = `${counted(own.length, 'topic')} · ${doneText(progress)}`;
  return (
    <Row
      {...SECTION_LOOKS[section]}
      title={name}
      hint={hint}
      aria-label={`${name}, ${hint}`}
      onPress={() => navigation.navigate('PracticeSection', { section })}
    >
      <DoneBar name={name} {...progress} className="mt-2" />
    </Row>
  );
}

function NotebookRow({ notebook }: { notebook?: Notebook }) {
  const navigation = useAppNavigation();
  const { due = 0, waiting = 0 } = notebook ?? {};
  // Fetched ahead, so that what is due can be revised offline.
  useDuePages(due > 0);
  const resting = waiting > 0 ? `None due today · ${waiting} to come` : 'Missed questions come back here';
  return (
    <Row
      icon={NotebookPen}
      tone="warning"
      title="Mistake notebook"
      hint={due > 0 ? undefined : resting}
      onPress={() => navigation.navigate('Notebook')}
    >
      {due > 0 && <Badge tone="warning" label={`${due} due`} />}
    </Row>
  );
}

export function PracticeScreen() {
  const navigation = useAppNavigation();
  const topics = useTopics();
  const notebook = useNotebook();
  const isDue = Boolean(notebook.data?.due);
  const notebookRow = <NotebookRow notebook={notebook.data} />;
  return (
    <Screen onRefresh={() => Promise.all([topics.refetch(), notebook.refetch()])}>
      <UnsentAnswers />
      <QueryState query={topics}>
        {({ items }) => (
          <>
            <ContinueCard topics={items} />
            {isDue && notebookRow}
            <View className="gap-3">
              <Text variant="heading" role="heading">
                Practise by section
              </Text>
              {SECTIONS.map((section) => (
                <SectionRow key={section} section={section} topics={items} />
              ))}
            </View>
            <WorkOnNext topics={items} />
            <View className="gap-3">
              <Text variant="heading" role="heading">
                Revise
              </Text>
              {!isDue && notebookRow}
              <Row
                icon={Bookmark}
                title="Bookmarks"
                hint="Questions that you kept"
                onPress={() => navigation.navigate('Bookmarks')}
              />
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
