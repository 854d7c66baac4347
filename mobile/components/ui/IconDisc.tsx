import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { cn } from '@/src/lib/cn';
import { Icon } from './Icon';
import { TONES, type Tone } from './tones';

export function IconDisc({
  icon,
  tone = 'brand',
  size = 44,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View
      className={cn('items-center justify-center rounded-full', TONES[tone].tint)}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} colour={TONES[tone].colour} size={Math.round(size * 0.46)} />
    </View>
  );
}
