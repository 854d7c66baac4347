import { View } from 'react-native';
import type { GlideProps } from './Glide';

/** A CSS transition does Reanimated's work here, and keeps it out of the first load. */
export function Glide({ x = 0, y = 0, style, children }: GlideProps) {
  return (
    <View
      className="transition-transform duration-300 ease-[cubic-bezier(0.3,1.2,0.5,1)] motion-reduce:transition-none"
      style={[style, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      {children}
    </View>
  );
}
