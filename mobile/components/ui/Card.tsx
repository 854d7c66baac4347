import { View, type ViewProps } from 'react-native';
import { cn } from '@/src/lib/cn';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'className' | 'aria-label' | 'role' | 'testID'> {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
}

export function Card({ onPress, className, ...props }: CardProps) {
  const look = cn('gap-3 rounded-card border border-border bg-card p-5', className);
  return onPress ? (
    <Touchable {...props} onPress={onPress} className={look} />
  ) : (
    <View {...props} className={look} />
  );
}
