import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from '@/src/lib/cn';
import { MostTextScale } from './large-text';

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

/** These start large, and at this scale are still larger than body text at 200%. */
const MOST_TITLE_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
}

export function Text({ variant = 'body', className, ...props }: TextProps) {
  const most = use(MostTextScale);
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? Math.min(most, MOST_TITLE_SCALE) : most}
      {...props}
      className={cn('text-text', VARIANTS[variant], className)}
    />
  );
}
