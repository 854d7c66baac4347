import type { Entry } from './sheet';

export const PALETTE_STATES = [
  'answered',
  'notAnswered',
  'notVisited',
  'marked',
  'answeredAndMarked',
] as const;
export type PaletteState = (typeof PALETTE_STATES)[number];

export function paletteStateOf({ choice, marked, timeMs }: Entry): PaletteState {
  if (choice !== null) return marked ? 'answeredAndMarked' : 'answered';
  if (marked) return 'marked';
  return timeMs > 0 ? 'notAnswered' : 'notVisited';
}

export const countOf = (states: PaletteState[], ...wanted: PaletteState[]): number =>
  states.filter((state) => wanted.includes(state)).length;

/** A question that is answered and marked counts as answered, and as marked too. */
export const summaryOf = (states: PaletteState[]) => ({
  answered: countOf(states, 'answered', 'answeredAndMarked'),
  marked: countOf(states, 'marked', 'answeredAndMarked'),
  notVisited: countOf(states, 'notVisited'),
  total: states.length,
});
