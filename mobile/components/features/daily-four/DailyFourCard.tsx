import { formatIndianDay, MINUTE } from '@mba/domain/india-time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { useDailyFour } from '@/src/services/daily-four';
import { useNow } from '@/src/services/server-clock';

/** Pinned above the wall. It needs no data to show, so it is there offline too. */
export function DailyFourCard() {
  const navigation = useAppNavigation();
  const today = formatIndianDay(useNow(MINUTE), 'd MMM');
  const topics = new Set(useDailyFour().data?.items.map(({ topicName }) => topicName));
  return (
    <Card
      onPress={() => navigation.navigate('DailyFour')}
      className="flex-row items-center rounded-row border-brand bg-brand-tint p-4"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Pin} colour="brand" size={14} />
          <Text variant="label" className="shrink text-brand">
            Daily four · {today}
          </Text>
        </View>
        <Text variant="heading">Today’s four free questions</Text>
        <Text variant="hint" numberOfLines={2}>
          {[...topics].join(' · ') || 'With solutions, free to all until midnight.'}
        </Text>
      </View>
      <Icon icon={ChevronRight} colour="brand" />
    </Card>
  );
}
