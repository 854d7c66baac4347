import type { ColourName } from '@mba/domain/look';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColours } from '@/src/lib/theme';

interface IconProps {
  icon: LucideIcon;
  colour?: ColourName;
  size?: number;
  /** Fills the shape, as for a bookmark that is set. */
  filled?: boolean;
}

/** A decorative icon: the control or text beside it carries the name. */
export function Icon({ icon: Shape, colour = 'text', size = 20, filled }: IconProps) {
  const shade = useColours()[colour];
  return (
    <View aria-hidden>
      <Shape color={shade} size={size} fill={filled ? shade : 'none'} />
    </View>
  );
}
