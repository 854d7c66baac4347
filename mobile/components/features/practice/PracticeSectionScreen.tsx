import { SECTION_NAMES, SECTIONS } from '@mba/domain/exams';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect } from 'react';
import { preloadQuestionView } from '@/components/features/question/QuestionView';
import { Screen, ScreenHeader } from '@/components/layout';
import { EmptyState, QueryState, Segmented } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { useTopics } from '@/src/services/practice';
import { TopicRow } from './TopicProgress';

const OPTIONS = SECTIONS.map((value) => ({ value, label: SECTION_NAMES[value] }));

export function PracticeSectionScreen({ section }: Routes['PracticeSection']) {
  const navigation = useAppNavigation();
  const query = useTopics();
  useEffect(() => void preloadQuestionView(), []);
  return (
    <Screen header={<ScreenHeader title="Pick a topic" />} onRefresh={query.refetch} className="gap-3">
      <Segmented
        label="Section"
        options={OPTIONS}
        value={section}
        onChange={(next) => navigation.setParams({ section: next })}
      />
      <QueryState query={query}>
        {({ items }) => {
          const topics = items.filter((topic) => topic.section === section && topic.total > 0);
          if (topics.length > 0) return topics.map((topic) => <TopicRow key={topic.id} topic={topic} />);
          return (
            <EmptyState icon={BookOpen} title="No topics here yet" hint="Try another section for now." />
          );
        }}
      </QueryState>
    </Screen>
  );
}
