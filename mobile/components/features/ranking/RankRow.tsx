import type { RankEntry } from '@mba/domain/api/ranking';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { formatPoints, pointsInWords } from './wording';

const PODIUM = 3;

export function RankRow({ entry, onPress }: { entry: RankEntry; onPress: () => void }) {
  const { rank, displayName, points, userId, isMe } = entry;
  const onPodium = rank <= PODIUM;
  return (
    <Touchable
      onPress={onPress}
      aria-label={`Rank ${rank}, ${displayName}${isMe ? ' (you)' : ''}, ${pointsInWords(points)}`}
      className={cn(
        'mb-2 flex-row items-center gap-3 rounded-row border py-3 pl-3 pr-4',
        isMe ? 'border-chart bg-brand-tint' : 'border-border bg-card',
      )}
    >
      <View
        className={cn(
          'min-h-8 min-w-8 items-center justify-center rounded-full',
          onPodium && 'bg-brand-from',
        )}
      >
        <Text
          maxFontSizeMultiplier={1.5}
          className={cn('font-extrabold text-sm', onPodium ? 'text-on-fill' : 'text-secondary')}
        >
          {rank}
        </Text>
      </View>
      {!userId && <Icon icon={Lock} colour="secondary" size={18} />}
      <View className="flex-1">
        <Text variant="strong" maxFontSizeMultiplier={1.75} className={cn(!userId && 'text-secondary')}>
          {displayName}
        </Text>
        {isMe && <Text className="font-semibold text-xs text-brand">You</Text>}
      </View>
      <Text maxFontSizeMultiplier={1.5} className="font-extrabold">
        {formatPoints(points)}
      </Text>
    </Touchable>
  );
}
