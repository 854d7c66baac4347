/**
 * The one source of design tokens, read by the app, the console and the question page.
 * Every colour is an opaque #RRGGBB, so that contrast can be tested and opacity added where it is used.
 */
const light = {
  page: '#FFFFFF',
  card: '#FAFAFA',
  /** Tracks, skeletons and neutral discs, on a page or a card. */
  muted: '#F0F0F2',
  border: '#E4E4E7',
  /** The edge of a control that has nothing else to show it by. */
  outline: '#8A8A93',
  text: '#18181B',
  secondary: '#52525B',
  scrim: '#09090B',

  brand: '#047857',
  brandTint: '#ECFDF5',
  brandFrom: '#047857',
  brandTo: '#065F46',
  /** A label on any solid accent: brand, wrong, warning, chosen or marked. */
  onFill: '#FFFFFF',

  wrong: '#BE123C',
  wrongTint: '#FFF1F2',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  /** The option picked in a test: blue, so that it never reads as "right". */
  chosen: '#1D4ED8',
  chosenTint: '#EFF6FF',
  marked: '#6D28D9',
  markedTint: '#F5F3FF',

  chart: '#10B981',
  chartSecond: '#3B82F6',
  chartThird: '#F59E0B',
  chartMuted: '#D4D4D8',
};

export type ColourName = keyof typeof light;
export type Colours = Record<ColourName, string>;

const dark: Colours = {
  page: '#09090B',
  card: '#18181B',
  muted: '#27272A',
  border: '#27272A',
  outline: '#71717A',
  text: '#FAFAFA',
  secondary: '#A1A1AA',
  scrim: '#000000',

  brand: '#34D399',
  brandTint: '#0F2A22',
  brandFrom: '#10B981',
  brandTo: '#059669',
  onFill: '#09090B',

  wrong: '#FB7185',
  wrongTint: '#2E1219',
  warning: '#FBBF24',
  warningTint: '#2D220D',
  chosen: '#60A5FA',
  chosenTint: '#111C33',
  marked: '#A78BFA',
  markedTint: '#1F1733',

  chart: '#10B981',
  chartSecond: '#60A5FA',
  chartThird: '#FBBF24',
  chartMuted: '#3F3F46',
};

export const colours = { light, dark };
export type Scheme = keyof typeof colours;

export const radii = { option: 12, panel: 16, input: 20, row: 24, card: 32 } as const;

/** Font size and line height. */
export const typeScale = {
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 24],
  lg: [18, 26],
  xl: [20, 28],
  '2xl': [24, 32],
  '3xl': [28, 36],
  '4xl': [32, 40],
} as const;

const kebab = (name: string) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

/** A scheme as CSS variables of RGB channels: `{'--brand-tint': '236 253 245'}`. */
export function cssVariables(scheme: Scheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colours[scheme]).map(([name, hex]) => [`--${kebab(name)}`, channels(hex)]),
  );
}

/** Tailwind's `theme.colors`, reading those variables: `bg-brand-tint`, `text-secondary`, `bg-scrim/50`. */
export const tailwindColours: Record<string, string> = Object.fromEntries(
  Object.keys(light).map((name) => [kebab(name), `rgb(var(--${kebab(name)}) / <alpha-value>)`]),
);
