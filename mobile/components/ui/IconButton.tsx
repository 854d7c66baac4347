import type { ColourName } from '@mba/domain/look';
import type { LucideIcon } from 'lucide-react-native';
import { cn } from '@/src/lib/cn';
import { CountDot } from './CountDot';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  colour?: ColourName;
  filled?: boolean;
  /** Drops the disc behind the icon. */
  plain?: boolean;
  count?: number;
}

export function IconButton({
  icon,
  label,
  colour,
  filled,
  plain,
  count = 0,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full',
        !plain && 'border border-border bg-card',
        props.disabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} colour={colour} filled={filled} />
      <CountDot count={count} />
    </Touchable>
  );
}
