import type { LucideIcon } from 'lucide-react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';

interface CardActionProps {
  icon: LucideIcon;
  text: string;
  /** Where the text alone does not say what pressing does. */
  label?: string;
  lit?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function CardAction({ icon, text, label = text, lit, ...props }: CardActionProps) {
  return (
    <Touchable {...props} aria-label={label} className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} colour={lit ? 'brand' : 'secondary'} filled={lit} />
      <Text variant="hint" className={cn('shrink font-semibold', lit && 'text-brand')}>
        {text}
      </Text>
    </Touchable>
  );
}
