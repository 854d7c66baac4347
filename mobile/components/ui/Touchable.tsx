import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { cn } from '@/src/lib/cn';
import { haptics } from '@/src/platform/haptics';
import { useReducedMotion } from '@/src/platform/reduced-motion';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

const DIMMED = { opacity: 0.8 };
const SHRUNK = { opacity: 0.9, transform: [{ scale: 0.96 }] };

/** The base of everything tappable: a button role, a 44-point target, a shrink and a light haptic. */
export function Touchable({ onPress, className, style, ...props }: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? DIMMED : SHRUNK;
  return (
    <Pressable
      role="button"
      {...props}
      className={cn('min-h-11 min-w-11 web:transition-transform', className)}
      style={[style, pressed && pressedStyle]}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={() => {
        haptics.tap();
        onPress?.();
      }}
    />
  );
}
