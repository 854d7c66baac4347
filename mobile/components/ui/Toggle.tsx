import { View } from 'react-native';
import { cn } from '@/src/lib/cn';
import { Glide } from './Glide';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch with a full-size target. `label` is spoken, not shown: put it in a Row's `trailing`. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn('justify-center', disabled && 'opacity-40')}
    >
      <View className={cn('h-8 w-[52px] rounded-full p-1', value ? 'bg-brand-from' : 'bg-outline')}>
        <Glide x={value ? 20 : 0} style={{ width: 24 }}>
          <View className="h-6 rounded-full bg-page" />
        </Glide>
      </View>
    </Touchable>
  );
}
