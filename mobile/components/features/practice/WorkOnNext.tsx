import type { Topic } from '@mba/domain/api/practice';
import { formatAccuracy, isWeak } from '@mba/domain/marking';
import { workOnNext } from '@mba/domain/work-on-next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { WeakBadge } from './TopicProgress';

function Suggestion({ topic }: { topic: Topic }) {
  const navigation = useAppNavigation();
  const { id: topicId, name, testId, correct, attempted, accuracy } = topic;
  return (
    <Card className="rounded-row p-4">
      <View className="gap-0.5">
        <Text variant="strong">{name}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            variant="hint"
            className="shrink"
          >{`${correct} of ${attempted} right · ${formatAccuracy(accuracy)}`}</Text>
          {isWeak(topic) && <WeakBadge />}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {topic.total > 0 && (
          <Button
            label="Practise"
            aria-label={`Practise ${name}`}
            variant="tinted"
            size="sm"
            className="grow"
            onPress={() => navigation.navigate('PracticeTopic', { topicId })}
          />
        )}
        {testId && (
          <Button
            label="Topic test"
            aria-label={`Topic test in ${name}`}
            variant="secondary"
            size="sm"
            className="grow"
            onPress={() => navigation.navigate('TestLobby', { testId })}
          />
        )}
      </View>
    </Card>
  );
}

export function WorkOnNext({ topics }: { topics: Topic[] }) {
  const weakest = workOnNext(topics.filter(({ total, testId }) => total > 0 || testId));
  if (weakest.length === 0) return null;
  return (
    <View role="region" aria-label="Work on next" className="gap-3">
      <Text variant="heading" role="heading">
        Work on next
      </Text>
      {weakest.map((topic) => (
        <Suggestion key={topic.id} topic={topic} />
      ))}
    </View>
  );
}
