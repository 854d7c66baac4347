// Tools for enumerating logic puzzles, shared with the selection and games topics.
import { expect } from 'vitest';
import { expectKeyWhere, only, permutations, product, range } from '../../src/checking';

type Plan<Name extends string, Value> = Record<Name, Value>;

const planOf = <Name extends string, Value>(names: Name[], values: Value[]) =>
  Object.fromEntries(names.map((name, index) => [name, values[index]])) as Plan<Name, Value>;

/** Every way to give the names different places, counted from 1. */
export const orders = <Name extends string>(names: Name[], places = range(1, names.length)) =>
  permutations(places).map((values) => planOf(names, values));

/** Every way to give each name one of the values, repeats allowed. */
export const assignments = <Name extends string, Value>(names: Name[], values: Value[]) =>
  product(...names.map(() => values)).map((chosen) => planOf(names, chosen));

/** The names that a plan gives this value, in the plan's order and joined by commas. */
export const who = <Value>(plan: Plan<string, Value>, value: Value) =>
  Object.keys(plan)
    .filter((name) => plan[name] === value)
    .join(', ');

export const gap = (first: number, second: number) => Math.abs(first - second);

export const count = <T>(values: T[], test: (value: T) => boolean) => values.filter(test).length;

export const distinct = <T>(values: T[]) => new Set(values.map((value) => JSON.stringify(value))).size;

export const most = (values: number[]) => values.reduce((best, value) => Math.max(best, value));

export const least = (values: number[]) => values.reduce((best, value) => Math.min(best, value));

/** The fact that all solutions share; fails if they differ or there are none. */
export const agreed = <T, Fact>(solutions: T[], fact: (solution: T) => Fact) =>
  only(solutions.map(fact)) as Fact;

/** The names in an option such as "Asha, Dev and Esha". */
export const namesIn = (option: string) => option.split(/, | and /);

/** Passes when the key is the one claim that holds in every solution. */
export function expectCertain<T>(
  id: string,
  solutions: T[],
  claims: Record<string, (solution: T) => boolean>,
) {
  expect(solutions).not.toHaveLength(0);
  expectKeyWhere(id, (option) => solutions.every(claims[option]));
}

/** Passes when the key is the one claim that holds in no solution. */
export function expectImpossible<T>(
  id: string,
  solutions: T[],
  claims: Record<string, (solution: T) => boolean>,
) {
  expectKeyWhere(id, (option) => !solutions.some(claims[option]));
}
