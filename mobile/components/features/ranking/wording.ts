import { groupDigits } from '@mba/domain/characters';
import type { Period } from '@mba/domain/ranking';

export const PERIOD_NAMES: Record<Period, string> = { WEEK: 'This week', ALL: 'All time' };

/** −1234.5 as "−1,234.5". */
export function formatPoints(points: number): string {
  const size = Math.abs(points);
  return `${points < 0 ? '−' : ''}${groupDigits(Math.floor(size))}${size % 1 === 0 ? '' : '.5'}`;
}

export const pointsInWords = (points: number) =>
  `${formatPoints(points)} ${points === 1 ? 'point' : 'points'}`;
