import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <IconDisc icon={icon} tone={tone} size={72} />
      <Text variant="heading" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="hint" className="max-w-[320px] text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} size="sm" className="mt-3 px-6" />}
    </View>
  );
}
