import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import { View } from 'react-native';
import { IconButton, Text, toast } from '@/components/ui';
import { stepTextSize, TEXT_SIZES, useTextSize } from './text-size';

async function step(direction: 1 | -1) {
  if (!(await stepTextSize(direction)))
    toast.info('Your storage is full, so this size will not be remembered.');
}

/** A labelled row, for a sheet or the Settings screen. */
export function TextSizeControl() {
  const { size } = useTextSize();
  return (
    <View role="group" aria-label="Question text size" className="flex-row items-center gap-2">
      <Text variant="strong" className="flex-1">
        Text size
      </Text>
      <IconButton
        icon={AArrowDown}
        label="Smaller text"
        disabled={size === TEXT_SIZES[0]}
        onPress={() => step(-1)}
      />
      <Text variant="strong" aria-live="polite" className="min-w-14 text-center">
        {`${Math.round(size * 100)}%`}
      </Text>
      <IconButton
        icon={AArrowUp}
        label="Larger text"
        disabled={size === TEXT_SIZES[TEXT_SIZES.length - 1]}
        onPress={() => step(1)}
      />
    </View>
  );
}
