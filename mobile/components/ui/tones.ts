import type { ColourName } from '@mba/domain/look';

export type Tone = 'neutral' | 'brand' | 'wrong' | 'warning' | 'chosen' | 'marked';

/** Class names are spelt out because Tailwind finds them by reading the source. */
export const TONES: Record<Tone, { colour: ColourName; text: string; tint: string; fill: string }> = {
  neutral: { colour: 'secondary', text: 'text-secondary', tint: 'bg-muted', fill: 'bg-secondary' },
  brand: { colour: 'brand', text: 'text-brand', tint: 'bg-brand-tint', fill: 'bg-chart' },
  wrong: { colour: 'wrong', text: 'text-wrong', tint: 'bg-wrong-tint', fill: 'bg-wrong' },
  warning: { colour: 'warning', text: 'text-warning', tint: 'bg-warning-tint', fill: 'bg-warning' },
  chosen: { colour: 'chosen', text: 'text-chosen', tint: 'bg-chosen-tint', fill: 'bg-chosen' },
  marked: { colour: 'marked', text: 'text-marked', tint: 'bg-marked-tint', fill: 'bg-marked' },
};
