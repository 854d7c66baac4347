import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

export interface GlideProps {
  x?: number;
  y?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const SPRING = { damping: 22, stiffness: 220, mass: 1 };

/** Springs to each new offset. Reanimated jumps instead when the user has asked for less motion. */
export function Glide({ x = 0, y = 0, style, children }: GlideProps) {
  const offset = useAnimatedStyle(
    () => ({ transform: [{ translateX: withSpring(x, SPRING) }, { translateY: withSpring(y, SPRING) }] }),
    [x, y],
  );
  return <Animated.View style={[style, offset]}>{children}</Animated.View>;
}
