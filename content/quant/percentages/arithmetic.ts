// Shared by the key checks of percentages, ratios, work, speed and progressions.
import { range, sum } from '../../src/checking';

const entry = (values: number[], at: number): number => values[at] ?? NaN;

export const near = (a: number, b: number): boolean => Math.abs(a - b) < 1e-8;
export const mean = (values: number[]): number => sum(values) / values.length;
export const copies = (count: number, value: number): number[] => Array<number>(count).fill(value);

/** Where `f` is zero between `low` and `high`, by bisection. */
export function solve(f: (x: number) => number, low = 1e-6, high = 1e7): number {
  const lowSign = Math.sign(f(low));
  if (lowSign === Math.sign(f(high))) throw new Error(`No change of sign between ${low} and ${high}.`);
  for (let step = 0; step < 80; step++) {
    const middle = (low + high) / 2;
    if (Math.sign(f(middle)) === lowSign) low = middle;
    else high = middle;
  }
  return high;
}

/** Gauss-Jordan elimination on rows of coefficients, each followed by its right-hand side. */
function solveLinear(equations: number[][]): number[] {
  let rows = equations;
  for (const column of range(0, rows.length - 1)) {
    const [pivot = [], ...rest] = rows
      .slice(column)
      .sort((a, b) => Math.abs(entry(b, column)) - Math.abs(entry(a, column)));
    const unit = pivot.map((value) => value / entry(pivot, column));
    const clear = (row: number[]) => row.map((value, at) => value - entry(row, column) * entry(unit, at));
    rows = [...rows.slice(0, column).map(clear), unit, ...rest.map(clear)];
  }
  return rows.map((row) => entry(row, rows.length));
}

/** The unknowns that make every residual zero, by Newton's method from a guess. */
export function solveSystem(residuals: (unknowns: number[]) => number[], guess: number[]): number[] {
  const nudge = 1e-5;
  let point = guess;
  for (let step = 0; step < 50; step++) {
    const errors = residuals(point);
    const nudged = point.map((value, at) => residuals(point.with(at, value + nudge)));
    const moves = solveLinear(
      errors.map((error, row) => [...nudged.map((n) => (entry(n, row) - error) / nudge), error]),
    );
    point = point.map((value, at) => value - entry(moves, at));
  }
  if (!residuals(point).every((error) => near(error, 0))) throw new Error('The equations did not converge.');
  return point;
}

export const up = (value: number, percent: number): number => (value * (100 + percent)) / 100;
export const down = (value: number, percent: number): number => up(value, -percent);
export const percentChange = (from: number, to: number): number => (100 * (to - from)) / from;
export const compound = (value: number, percent: number, periods: number): number =>
  value * up(1, percent) ** periods;

/** What is still owed after the given year-end payments. */
export const loanBalance = (loan: number, percent: number, payments: number[]): number =>
  payments.reduce((owed, payment) => up(owed, percent) - payment, loan);

/** The joint time of workers who take these times alone. */
export const together = (...times: number[]): number => 1 / sum(times.map((time) => 1 / time));

/** When the work is first complete, given the rate in each period (counted from 1). */
export function finishTime(rateIn: (period: number, done: number) => number, work = 1): number {
  let done = 0;
  for (let period = 1; period <= 10_000; period++) {
    const rate = rateIn(period, done);
    if (done + rate >= work - 1e-9) return period - 1 + (work - done) / rate;
    done += rate;
  }
  return Infinity;
}

/** The distance from the start after travelling back and forth along a course. */
export const shuttle = (travelled: number, length: number): number =>
  length - Math.abs((travelled % (2 * length)) - length);

/** Hours since midnight as a time such as "9:24 am". */
export function clock(hours: number): string {
  const minutes = Math.round(hours * 60);
  const hour = Math.floor(minutes / 60);
  return `${hour % 12 || 12}:${String(minutes % 60).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
}

/** The first terms of a sequence in which `next` makes term n + 1 from term n. */
export function sequence(first: number, next: (term: number, n: number) => number, count: number): number[] {
  const terms = [first];
  for (let n = 1; n < count; n++) terms.push(next(entry(terms, n - 1), n));
  return terms;
}

export const ap = (first: number, step: number, count: number): number[] =>
  sequence(first, (term) => term + step, count);

export const gp = (first: number, ratio: number, count: number): number[] =>
  sequence(first, (term) => term * ratio, count);
