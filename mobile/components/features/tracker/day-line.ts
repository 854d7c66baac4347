import { DAY, startOfIndianDay } from '@mba/domain/india-time';

export interface Reading {
  at: number;
  /** Null for a result that is pending. */
  value: number | null;
}

export const daysBetween = (earlier: number, later: number) =>
  (startOfIndianDay(later) - startOfIndianDay(earlier)) / DAY;

/** Round bounds that hold zero and every score. */
export function scoreRange(scores: number[]): [low: number, high: number] {
  const STEP = 10;
  const low = Math.floor(Math.min(0, ...scores) / STEP) * STEP;
  return [low, Math.max(STEP, Math.ceil(Math.max(...scores) / STEP) * STEP)];
}

/**
 * Places readings, oldest first, with `x` and `y` from 0 to 1. Days are evenly spaced, so a missed day leaves
 * a gap, and the link across it is marked: it is never drawn as a score of zero.
 */
export function dayLine(readings: Reading[], [low, high]: [number, number]) {
  const first = readings[0]?.at ?? 0;
  const span = daysBetween(first, readings.at(-1)?.at ?? 0);
  const placed = readings.map(({ at, value }) => ({
    at,
    x: span === 0 ? 0.5 : daysBetween(first, at) / span,
    y: value === null ? null : (value - low) / (high - low),
  }));
  const points = placed.flatMap(({ y, ...point }) => (y === null ? [] : { ...point, y }));
  const links = points.flatMap((to, place) => {
    const from = points[place - 1];
    return from ? { from, to, skipsDays: daysBetween(from.at, to.at) > 1 } : [];
  });
  return { points, links, pending: placed.filter(({ y }) => y === null).map(({ x }) => x) };
}
