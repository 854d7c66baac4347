import type { ReactNode } from 'react';
import { classes } from './classes';

export const TONES = {
  neutral: 'bg-muted text-secondary',
  brand: 'bg-brand-tint text-brand',
  wrong: 'bg-wrong-tint text-wrong',
  warning: 'bg-warning-tint text-warning',
  chosen: 'bg-chosen-tint text-chosen',
  marked: 'bg-marked-tint text-marked',
};
export type Tone = keyof typeof TONES;

export function Badge({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }) {
  return (
    <span
      className={classes('whitespace-nowrap rounded-full px-2.5 py-1 text-xs font-semibold', TONES[tone])}
    >
      {children}
    </span>
  );
}
