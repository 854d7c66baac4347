import type { Topic } from '@mba/domain/api/practice';
import { formatAccuracy, isWeak } from '@mba/domain/marking';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Badge, ProgressBar, Row, Text } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { useAppNavigation } from '@/src/lib/navigation';

type Progress = Pick<Topic, 'done' | 'total'>;

export const doneText = ({ done, total }: Progress) => `${done}/${total} done`;

export const WeakBadge = () => <Badge tone="wrong" icon={TriangleAlert} label="Weak" />;

export const DoneBar = ({ name, done, total, className }: Progress & { name: string; className: string }) => (
  <ProgressBar value={done / total} label={`${name} done`} className={cn('h-1.5', className)} />
);

export function TopicRow({ topic }: { topic: Topic }) {
  const navigation = useAppNavigation();
  const { id: topicId, name, accuracy } = topic;
  // Accuracy counts tests too, which would puzzle beside "0/20 done".
  const measure = topic.done > 0 ? 'accuracy' : 'in tests';
  const figures = [doneText(topic), ...(accuracy === null ? [] : [`${formatAccuracy(accuracy)} ${measure}`])];
  return (
    <Row
      title={name}
      aria-label={[name, ...figures, ...(isWeak(topic) ? ['weak'] : [])].join(', ')}
      onPress={() => navigation.navigate('PracticeTopic', { topicId })}
    >
      <Text variant="hint">{figures.join(' · ')}</Text>
      <View className="mt-0.5 flex-row items-center gap-3">
        <DoneBar {...topic} className="my-2 flex-1" />
        {isWeak(topic) && <WeakBadge />}
      </View>
    </Row>
  );
}
