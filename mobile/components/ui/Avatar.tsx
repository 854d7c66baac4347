import { View } from 'react-native';
import { cn } from '@/src/lib/cn';
import { Text } from './Text';

/** A name's first letter on a disc. The name itself must stand beside it. */
export function Avatar({ name, size = 40, ringed }: { name: string; size?: number; ringed?: boolean }) {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center rounded-full bg-brand-tint',
        ringed && 'border-2 border-chart',
      )}
      style={{ width: size, height: size }}
    >
      <Text
        allowFontScaling={false}
        className="font-extrabold text-brand"
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
