import { View } from 'react-native';
import { MessagesButton } from '@/components/features/messages/MessagesButton';
import { ResumeBanner } from '@/components/features/player/ResumeBanner';
import { LiveStatus } from '@/components/features/tests/LiveStatus';
import { Avatar, Text } from '@/components/ui';
import { useNow } from '@/src/services/server-clock';
import { useUser } from '@/src/stores/session';

function Greeting() {
  const hour = new Date(useNow(60_000)).getHours();
  const part = hour < 4 || hour >= 17 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
  return (
    <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
      Good {part}
    </Text>
  );
}

export function HomeHeader() {
  const name = useUser().displayName ?? '';
  return (
    <View className="gap-2 px-5 pt-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={44} ringed />
        <View className="flex-1">
          <Greeting />
          <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
        </View>
        <MessagesButton />
      </View>
      <LiveStatus />
      <ResumeBanner />
    </View>
  );
}
