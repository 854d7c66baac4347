import type { Topic } from '@mba/domain/api/practice';
import { SECTION_NAMES } from '@mba/domain/exams';
import { radii } from '@mba/domain/look';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { BrandFill, Icon, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { doneText } from './TopicProgress';

const practisedAt = (topic?: Topic) => topic?.lastPractisedAt ?? '';

/** Goes back to the topic last practised, on any phone. Its unseen questions come first, so it opens where the user stopped. */
export function ContinueCard({ topics }: { topics: Topic[] }) {
  const navigation = useAppNavigation();
  const topic = topics.reduce<Topic | undefined>(
    (latest, each) => (each.total > 0 && practisedAt(each) > practisedAt(latest) ? each : latest),
    undefined,
  );
  if (!topic) return null;
  return (
    <Touchable
      aria-label={`Continue ${topic.name}, ${SECTION_NAMES[topic.section]}, ${doneText(topic)}`}
      onPress={() => navigation.navigate('PracticeTopic', { topicId: topic.id })}
      className="flex-row items-center gap-3 rounded-row bg-brand-from p-5"
    >
      <BrandFill radius={radii.row} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" className="text-on-fill">
          Continue
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.4} className="text-on-fill">
          {topic.name}
        </Text>
        <Text
          maxFontSizeMultiplier={1.5}
          className="text-sm text-on-fill"
        >{`${SECTION_NAMES[topic.section]} · ${doneText(topic)}`}</Text>
      </View>
      <View className="h-12 w-12 items-center justify-center rounded-full bg-page">
        <Icon icon={Play} colour="brand" filled />
      </View>
    </Touchable>
  );
}
