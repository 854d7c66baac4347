import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/src/lib/cn';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { useCramped } from './large-text';
import { Text } from './Text';
import type { Tone } from './tones';

interface RowProps {
  title: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Stands in the icon's place. */
  leading?: ReactNode;
  /** Stands in the chevron's place. */
  trailing?: ReactNode;
  /** Shown under the title and hint. */
  children?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  className?: string;
}

export function Row({ title, hint, icon, tone, leading, trailing, children, className, ...props }: RowProps) {
  const cramped = useCramped();
  return (
    <Card {...props} className={cn('flex-row items-center rounded-row p-4', className)}>
      {leading ?? (icon && !cramped && <IconDisc icon={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {hint ? <Text variant="hint">{hint}</Text> : null}
        {children}
      </View>
      {trailing ?? (props.onPress && <Icon icon={ChevronRight} colour="secondary" />)}
    </Card>
  );
}
