import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { Frame } from './frame';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces going back. */
  onBack?: () => void;
  /** Buttons at the far end. */
  right?: ReactNode;
}

/** A large title on a bottom tab; a smaller one with a Back button everywhere else. */
export function ScreenHeader({ title, subtitle, onBack, right }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { overTabBar } = use(Frame);
  return (
    <View className="flex-row items-center gap-3 px-5 pb-1 pt-3">
      {!overTabBar && <IconButton icon={ArrowLeft} label="Back" onPress={onBack ?? navigation.goBack} />}
      <View className="min-h-11 flex-1 justify-center">
        <Text
          variant={overTabBar ? 'title' : 'heading'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={overTabBar ? 1.5 : 1.2}
          className={overTabBar ? 'text-3xl' : 'text-xl'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="hint" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}
