import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { cn } from '@/src/lib/cn';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ message, tone = 'neutral', icon = Info, action, className }: BannerProps) {
  const { tint, text, colour } = TONES[tone];
  return (
    <View
      role={tone === 'wrong' ? 'alert' : 'status'}
      aria-live="polite"
      className={cn('flex-row items-center gap-3 rounded-panel px-4', tint, className)}
    >
      <Icon icon={icon} colour={colour} />
      {/* With large text the action drops below the message, instead of squeezing it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <Text className="shrink grow basis-40 py-3 text-sm">{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} className="max-w-full justify-center py-2">
            <Text className={cn('font-extrabold text-sm', text)}>{action.label}</Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
