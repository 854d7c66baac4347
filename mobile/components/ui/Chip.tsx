import Check from 'lucide-react-native/icons/check';
import { cn } from '@/src/lib/cn';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` where only one of a group can be on. */
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

export function Chip({ label, selected, role = 'checkbox', ...props }: ChipProps) {
  return (
    <Touchable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={selected}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-1 rounded-full border py-2',
        // The tick takes the padding's place, so that choosing a chip does not reflow its row.
        selected ? 'border-brand-from bg-brand-from px-2.5' : 'border-border bg-card px-5',
        props.disabled && 'opacity-40',
      )}
    >
      {selected && <Icon icon={Check} colour="onFill" size={16} />}
      <Text className={cn('shrink font-semibold text-sm', selected && 'text-on-fill')}>{label}</Text>
    </Touchable>
  );
}
