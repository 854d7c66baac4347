import { SECTION_NAMES } from '@mba/domain/exams';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Calculator from 'lucide-react-native/icons/calculator';
import { View } from 'react-native';
import { IconButton, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { SaveStatus } from './SaveStatus';
import { Timer } from './Timer';
import { useAttempt } from './use-attempt';

interface HallHeaderProps {
  attemptId: string;
  calculator?: { shown: boolean; toggle: () => void };
  onSubmit: () => void;
}

export function HallHeader({ attemptId, calculator, onSubmit }: HallHeaderProps) {
  const navigation = useAppNavigation();
  const timedSection = useAttempt(
    attemptId,
    ({ sitting: { test, sectionIndex } }) => test.sectionTimesMin && test.sections[sectionIndex]?.section,
  );
  return (
    <View className="flex-row items-center gap-1 border-b border-border py-1.5 pl-1 pr-3">
      <IconButton plain icon={ArrowLeft} label="Leave the test" onPress={navigation.goBack} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-1">
          {timedSection && (
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="shrink font-semibold text-sm text-secondary"
            >
              {SECTION_NAMES[timedSection]}
            </Text>
          )}
          <Timer attemptId={attemptId} className="text-xl" />
        </View>
        <SaveStatus attemptId={attemptId} />
      </View>
      {calculator && (
        <IconButton
          plain
          icon={Calculator}
          label="Calculator"
          aria-expanded={calculator.shown}
          colour={calculator.shown ? 'brand' : 'text'}
          className={calculator.shown ? 'bg-brand-tint' : undefined}
          onPress={calculator.toggle}
        />
      )}
      <Touchable onPress={onSubmit} className="justify-center rounded-full bg-brand-tint px-3.5">
        <Text maxFontSizeMultiplier={1.2} className="font-extrabold text-sm text-brand">
          Submit
        </Text>
      </Touchable>
    </View>
  );
}
