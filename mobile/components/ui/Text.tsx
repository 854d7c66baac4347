import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from '@/src/lib/cn';

const VARIANTS = {
  display: 'font-extrabold text-4xl tracking-[-1px]',
  title: 'font-extrabold text-2xl tracking-[-0.6px]',
  heading: 'font-extrabold text-lg tracking-[-0.3px]',
  strong: 'font-semibold text-base',
  body: 'font-normal text-base',
  hint: 'font-normal text-sm text-secondary',
  caption: 'font-normal text-xs text-secondary',
  label: 'font-semibold text-xs uppercase tracking-[1.2px] text-secondary',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
}

export function Text({ variant = 'body', className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      className={cn('text-text', VARIANTS[variant], className)}
    />
  );
}
