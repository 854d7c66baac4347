import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useColours } from '@/src/lib/theme';

/** The emerald gradient, laid behind its parent's content. Put `text-on-fill` on top. */
export function BrandFill({ radius = 999 }: { radius?: number }) {
  const { brandFrom, brandTo } = useColours();
  return (
    <LinearGradient
      colors={[brandFrom, brandTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
