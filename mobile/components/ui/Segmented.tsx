import { View } from 'react-native';
import { cn } from '@/src/lib/cn';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: SegmentedProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-full bg-muted p-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={cn(
              'shrink grow items-center justify-center rounded-full px-1',
              selected && 'bg-brand-from',
            )}
          >
            <Text
              maxFontSizeMultiplier={options.length > 3 ? 1.25 : 1.5}
              className={cn(
                'text-center font-semibold text-sm',
                selected ? 'text-on-fill' : 'text-secondary',
              )}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
