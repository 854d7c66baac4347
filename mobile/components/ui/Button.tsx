import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { cn } from '@/src/lib/cn';
import { useColours, withOpacity } from '@/src/lib/theme';
import { BrandFill } from './BrandFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { frame: 'bg-brand-from', text: 'text-on-fill', colour: 'onFill' },
  secondary: { frame: 'border border-border bg-card', text: 'text-text', colour: 'text' },
  tinted: { frame: 'bg-brand-tint', text: 'text-brand', colour: 'brand' },
  ghost: { frame: '', text: 'text-brand', colour: 'brand' },
  danger: { frame: 'bg-wrong', text: 'text-on-fill', colour: 'onFill' },
} as const;
const DISABLED = { frame: 'bg-muted', text: 'text-secondary', colour: 'secondary' } as const;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  variant?: keyof typeof LOOKS;
  size?: 'md' | 'sm';
  icon?: LucideIcon;
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'md',
  icon,
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const colours = useColours();
  const look = disabled ? DISABLED : LOOKS[variant];
  const glows = look === LOOKS.primary;
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...props}
      disabled={disabled || loading}
      style={glows && { boxShadow: `0 6px 16px ${withOpacity(colours.chart, 0.28)}` }}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        size === 'md' ? 'min-h-14 px-6' : 'px-4',
        look.frame,
        disabled && variant === 'ghost' && 'bg-transparent',
        className,
      )}
    >
      {glows && <BrandFill />}
      {loading && <ActivityIndicator aria-hidden color={colours[look.colour]} />}
      {!loading && icon && <Icon icon={icon} colour={look.colour} size={size === 'md' ? 20 : 18} />}
      <Text className={cn('shrink text-center font-extrabold', size === 'sm' && 'text-sm', look.text)}>
        {label}
      </Text>
    </Touchable>
  );
}
