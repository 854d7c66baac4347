// Tools for the keys.test.ts files, which work out each answer a second way.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { load } from 'js-yaml';
import { expect } from 'vitest';
import { optionValue } from './option-value';

interface Item {
  id: string;
  passage?: string;
  stem?: string;
  options?: string[];
  answer?: string;
  questions?: Item[];
}

let items: Map<string, Item> | undefined;

/** An item of the topic whose folder holds the running test. */
function itemOf(id: string): Item {
  if (!items) {
    const folder = join(expect.getState().testPath ?? '', '..');
    const listed = readdirSync(folder)
      .filter((name) => name.endsWith('.yaml'))
      .flatMap((name) => load(readFileSync(join(folder, name), 'utf8')) as Item[]);
    items = new Map(
      listed.flatMap((item) => [item, ...(item.questions ?? [])]).map((item) => [item.id, item]),
    );
  }
  const item = items.get(id);
  if (!item) throw new Error(`This topic has no item ${id}.`);
  return item;
}

const textOf = (id: string) => itemOf(id).passage ?? itemOf(id).stem ?? '';

/** Passes when exactly one option is right by `isRight`, and it is the key. */
export function expectKeyWhere(id: string, isRight: (option: string) => boolean, found = ''): void {
  const { options = [], answer } = itemOf(id);
  const right = options.flatMap((option, index) => (isRight(option) ? ['ABCD'[index]] : []));
  expect(right, `${id}: ${found} against ${options.join(' | ')}`).toEqual([answer]);
}

/** Passes when exactly one option equals the value, and it is the key. */
export function expectKey(id: string, value: number | string, { within = 1e-6 } = {}): void {
  const equals = (option: string) =>
    typeof value === 'string' ? option === value : Math.abs(optionValue(option) - value) <= within;
  expectKeyWhere(id, equals, String(value));
}

/** The rows of an item's nth table, header first; cells that are plain numbers become numbers. */
export function tableOf(id: string, nth = 0): (string | number)[][] {
  const table = textOf(id).match(/(^\|.*\|[ \t]*\n?)+/gm)?.[nth] ?? '';
  const rows = table.trim().split('\n');
  return rows
    .filter((_, index) => index !== 1)
    .map((row) => row.trim().slice(1, -1).split('|'))
    .map((cells) => cells.map((cell) => cell.trim()))
    .map((cells) => cells.map((cell) => (/^-?[\d,]+(\.\d+)?$/.test(cell) ? optionValue(cell) : cell)));
}

/** The data of an item's nth chart. */
export function chartOf(
  id: string,
  nth = 0,
): { labels: string[]; series: { name: string; values: number[] }[] } {
  return JSON.parse([...textOf(id).matchAll(/```chart\n([^]*?)```/g)][nth]?.[1] ?? '');
}

/** The one value that every solution agrees on. */
export function only<T>(values: T[]): T | undefined {
  expect([...new Set(values.map((value) => JSON.stringify(value)))]).toHaveLength(1);
  return values[0];
}

/** From `first` to `last`, both included. */
export const range = (first: number, last: number, step = 1): number[] =>
  Array.from({ length: Math.floor((last - first) / step + 1e-9) + 1 }, (_, index) => first + index * step);

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function permutations<T>(values: T[]): T[][] {
  if (values.length === 0) return [[]];
  return values.flatMap((value, at) => permutations(values.toSpliced(at, 1)).map((rest) => [value, ...rest]));
}

export function combinations<T>(values: T[], size: number): T[][] {
  if (size === 0) return [[]];
  return values.flatMap((value, at) =>
    combinations(values.slice(at + 1), size - 1).map((rest) => [value, ...rest]),
  );
}

/** Every way to take one value from each list. */
export const product = <T>(...lists: T[][]): T[][] =>
  lists.reduce<T[][]>((rows, list) => rows.flatMap((row) => list.map((value) => [...row, value])), [[]]);

export { optionValue };
