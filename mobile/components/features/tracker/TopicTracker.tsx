import type { TopicStat } from '@mba/domain/api/tracker';
import { SECTION_NAMES, SECTIONS } from '@mba/domain/exams';
import { formatAccuracy } from '@mba/domain/marking';
import { weakestFirst } from '@mba/domain/work-on-next';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { View } from 'react-native';
import { WeakBadge } from '@/components/features/practice/TopicProgress';
import { UnsentAnswers } from '@/components/features/practice/UnsentAnswers';
import { Card, EmptyState, ProgressBar, QueryState, Text } from '@/components/ui';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import { useTopicStats } from '@/src/services/tracker';

function TopicBar({ stat }: { stat: TopicStat }) {
  const navigation = useAppNavigation();
  const { topicId, name, correct, attempted, weak } = stat;
  const accuracy = formatAccuracy(stat.accuracy);
  return (
    <Card
      aria-label={`${name}, ${weak ? 'weak, ' : ''}${correct}/${attempted}, ${accuracy} right`}
      onPress={() => navigation.navigate('PracticeTopic', { topicId })}
      className="gap-2 rounded-row p-4"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="shrink">
          {name}
        </Text>
        {weak && <WeakBadge />}
      </View>
      <View className="flex-row items-center gap-3">
        <ProgressBar
          value={stat.accuracy / 100}
          label={`${name} accuracy`}
          tone={weak ? 'wrong' : 'brand'}
          className="h-2.5 flex-1"
        />
        <Text variant="hint" className="min-w-12 text-right">{`${correct}/${attempted}`}</Text>
        <Text className="min-w-12 text-right font-extrabold text-sm">{accuracy}</Text>
      </View>
    </Card>
  );
}

function Sections({ stats }: { stats: TopicStat[] }) {
  return SECTIONS.map((section) => {
    const own = stats.filter((stat) => stat.section === section).sort(weakestFirst);
    if (own.length === 0) return null;
    return (
      <View key={section} className="gap-3">
        <Text variant="heading" role="heading">
          {SECTION_NAMES[section]}
        </Text>
        {own.map((stat) => (
          <TopicBar key={stat.topicId} stat={stat} />
        ))}
      </View>
    );
  });
}

export function TopicTracker() {
  const navigation = useAppNavigation();
  const query = useTopicStats();
  const empty = (
    <EmptyState
      icon={ChartBar}
      title="No attempts yet — start a topic test"
      hint="Your accuracy in each topic will show here, from practice and tests."
      action={{ label: 'See topic tests', onPress: () => goHome(navigation, 'Tests', { kind: 'TOPIC' }) }}
    />
  );
  return (
    <>
      <UnsentAnswers />
      <QueryState query={query}>
        {({ items }) => (items.length > 0 ? <Sections stats={items} /> : empty)}
      </QueryState>
    </>
  );
}
