// Searches that the key checks use in place of the algebra in the explanations.
import { only, product, range } from '../../src/checking';

type Curve = (x: number) => number;

export const near = (a: number, b: number): boolean => Math.abs(a - b) < 1e-7;

export const count = <T>(values: T[], holds: (value: T) => boolean): number => values.filter(holds).length;

export const share = <T>(values: T[], holds: (value: T) => boolean): number =>
  count(values, holds) / values.length;

export const distinct = <T>(values: T[]): T[] => [...new Set(values)];

export const multiply = (values: number[]): number => values.reduce((total, value) => total * value, 1);

/** Every list of `size` values, with repeats allowed. */
export const tuples = <T>(values: T[], size: number): T[][] =>
  product(...Array.from({ length: size }, () => values));

function bisect(curve: Curve, low: number, high: number): number {
  const middle = (low + high) / 2;
  if (high - low < 1e-12) return middle;
  return curve(low) * curve(middle) <= 0 ? bisect(curve, low, middle) : bisect(curve, middle, high);
}

/** The zeros in an interval, ascending. One that only touches the axis is found if it lies on a step. */
export function roots(curve: Curve, from = -50, to = 50, step = 1 / 64): number[] {
  return range(from, to, step)
    .flatMap((x) => {
      if (curve(x) === 0) return [x];
      return curve(x) * curve(x + step) < 0 ? [bisect(curve, x, x + step)] : [];
    })
    .filter((x) => near(curve(x), 0));
}

/** The zero of a curve that has exactly one in the interval. */
export const root = (curve: Curve, from?: number, to?: number): number => only(roots(curve, from, to)) ?? NaN;

/** Where a curve is lowest in an interval, by ever finer scans. */
export function lowestAt(curve: Curve, from = -50, to = 50): number {
  const step = (to - from) / 100;
  const best = range(0, 100)
    .map((index) => from + index * step)
    .reduce((a, b) => (curve(b) < curve(a) ? b : a));
  return step < 1e-9 ? best : lowestAt(curve, Math.max(from, best - step), Math.min(to, best + step));
}

export const minimum = (curve: Curve, from?: number, to?: number): number => curve(lowestAt(curve, from, to));

export const maximum = (curve: Curve, from?: number, to?: number): number =>
  -minimum((x) => -curve(x), from, to);

export const log = (base: number, value: number): number => Math.log(value) / Math.log(base);

export const repeat = <T>(step: (value: T) => T, times: number, start: T): T =>
  range(1, times).reduce((value) => step(value), start);

/** The option whose meaning, written beside its text, equals the value. */
export const optionFor = (value: number, meanings: Record<string, number>): string =>
  only(Object.entries(meanings).flatMap(([text, meaning]) => (near(meaning, value) ? [text] : []))) ?? '';
