import type { PaletteState } from '@mba/domain/palette';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { cn } from '@/src/lib/cn';

export const STATE_NAMES: Record<PaletteState, string> = {
  answered: 'Answered',
  notAnswered: 'Not answered',
  notVisited: 'Not visited',
  marked: 'Marked for review',
  answeredAndMarked: 'Answered and marked',
};

/** The exam hall's own shapes: answered points up, not answered points down, marked is round. */
const SHAPES: Record<PaletteState, string> = {
  answered: 'rounded-b rounded-t-[16px] bg-brand',
  notAnswered: 'rounded-b-[16px] rounded-t bg-wrong',
  notVisited: 'rounded-lg border border-outline',
  marked: 'rounded-full bg-marked',
  answeredAndMarked: 'rounded-full bg-marked',
};

export function PaletteTile({
  state,
  figure,
  small,
}: {
  state: PaletteState;
  figure: number;
  small?: boolean;
}) {
  return (
    <View className={cn('items-center justify-center', small ? 'h-8 w-8' : 'h-10 w-10', SHAPES[state])}>
      <Text
        maxFontSizeMultiplier={1.2}
        className={cn(
          'font-extrabold',
          small ? 'text-xs' : 'text-sm',
          state !== 'notVisited' && 'text-on-fill',
        )}
      >
        {figure}
      </Text>
      {state === 'answeredAndMarked' && (
        <View className="absolute -bottom-1 -right-1 rounded-full border-2 border-page bg-brand p-px">
          <Icon icon={Check} colour="onFill" size={12} />
        </View>
      )}
    </View>
  );
}
