import { canReach, positionOf } from '@mba/domain/sitting';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandFill, Icon, Text, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { useAttempt } from './use-attempt';
import type { Controls } from './use-controls';

interface ToolProps {
  icon: LucideIcon;
  caption: string;
  label: string;
  marked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const Tool = memo(function Tool({ icon, caption, label, marked, ...props }: ToolProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      className={cn(
        'h-12 max-w-24 flex-1 items-center justify-center rounded-panel',
        props.disabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} colour={marked ? 'marked' : 'text'} filled={marked} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className={cn(marked && 'text-marked')}
      >
        {caption}
      </Text>
    </Touchable>
  );
});

const Forward = memo(function Forward({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable
      onPress={onPress}
      className="ml-1 h-12 w-24 items-center justify-center rounded-full bg-brand-from"
    >
      <BrandFill />
      <Text maxFontSizeMultiplier={1.3} className="font-extrabold text-on-fill">
        {label}
      </Text>
    </Touchable>
  );
});

interface ActionBarProps {
  attemptId: string;
  controls: Controls;
  onPalette?: () => void;
  onFinish: () => void;
}

export function ActionBar({ attemptId, controls, onPalette, onFinish }: ActionBarProps) {
  const { bottom } = useSafeAreaInsets();
  const { first, last, answered, marked } = useAttempt(attemptId, ({ sitting }) => {
    const position = positionOf(sitting);
    const entry = sitting.sheet.entries[position];
    return {
      first: !canReach(sitting, position - 1),
      last: position === sitting.questions.length - 1,
      answered: typeof entry?.choice === 'number',
      marked: entry?.marked,
    };
  });
  return (
    <View className="border-t border-border bg-page" style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-[720px] flex-row items-center justify-between self-center py-1.5 pl-2 pr-3">
        <Tool
          icon={ChevronLeft}
          caption="Previous"
          label="Previous"
          disabled={first}
          onPress={controls.previous}
        />
        <Tool
          icon={Flag}
          caption={marked ? 'Marked' : 'Mark'}
          label={marked ? 'Marked for review; unmark' : 'Mark for review'}
          marked={marked}
          onPress={controls.mark}
        />
        <Tool
          icon={Eraser}
          caption="Clear"
          label="Clear response"
          disabled={!answered}
          onPress={controls.clear}
        />
        {onPalette && (
          <Tool icon={LayoutGrid} caption="Palette" label="Question palette" onPress={onPalette} />
        )}
        <Forward label={last ? 'Finish' : 'Next'} onPress={last ? onFinish : controls.next} />
      </View>
    </View>
  );
}
