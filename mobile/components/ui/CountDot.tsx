import { View } from 'react-native';
import { Text } from './Text';

/** A red count on its parent's top corner. The parent's name must say the number. */
export function CountDot({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className="absolute -right-1.5 -top-1.5 h-5 min-w-5 items-center justify-center rounded-full border-2 border-page bg-wrong px-1"
    >
      <Text allowFontScaling={false} className="font-extrabold text-[10px] leading-[14px] text-on-fill">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
