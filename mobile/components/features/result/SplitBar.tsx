import type { Counts } from '@mba/domain/marking';
import { View } from 'react-native';

/** Correct, wrong and skipped to scale. The counts always stand beside it as text. */
export function SplitBar({ correct, wrong, skipped }: Counts) {
  const parts = [
    ['bg-chart', correct],
    ['bg-wrong', wrong],
    ['bg-chart-muted', skipped],
  ] as const;
  return (
    <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
      {parts.map(
        ([fill, count]) => count > 0 && <View key={fill} className={fill} style={{ flex: count }} />,
      )}
    </View>
  );
}
