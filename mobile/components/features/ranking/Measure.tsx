import { View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';

export interface Reading {
  who: string;
  value: number;
}

interface MeasureProps {
  title: string;
  /** The user who was opened, then the viewer. */
  readings: Reading[];
  unit?: string;
  /** What a full bar stands for; the largest reading by default. */
  full?: number;
}

/** One figure for two people, as bars on one scale. */
export function Measure({ title, readings, unit = '', full }: MeasureProps) {
  const scale = full ?? Math.max(...readings.map(({ value }) => value));
  return (
    <View className="gap-1.5">
      <Text variant="strong">{title}</Text>
      {readings.map(({ who, value }, place) => (
        <View
          key={who}
          accessible
          role="img"
          aria-label={`${title}, ${who}: ${value}${unit}`}
          className="flex-row items-center gap-3"
        >
          <Text variant="hint" maxFontSizeMultiplier={1.2} className="w-12">
            {who}
          </Text>
          <ProgressBar
            value={value / scale}
            label={who}
            tone={place === 0 ? 'brand' : 'chosen'}
            className="flex-1"
          />
          <Text maxFontSizeMultiplier={1.2} className="w-20 text-right font-extrabold text-sm">
            {value}
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}
