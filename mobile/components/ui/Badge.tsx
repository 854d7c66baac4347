import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { cn } from '@/src/lib/cn';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { tint, text, colour } = TONES[tone];
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1',
        tint,
        className,
      )}
    >
      {icon && <Icon icon={icon} colour={colour} size={14} />}
      <Text className={cn('shrink font-semibold text-xs', text)}>{label}</Text>
    </View>
  );
}
