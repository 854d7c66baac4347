// Reading and searching the data of a table or a chart.
import { chartOf, only, sum, tableOf } from '../../src/checking';

type Row<Column extends string> = { name: string } & Record<Column, number>;

function rowOf<Column extends string>(name: unknown, columns: Column[], values: unknown[]) {
  return { name, ...Object.fromEntries(columns.map((column, at) => [column, values[at]])) } as Row<Column>;
}

/** A table's rows, named by their first cell, with the other cells under the given names. */
export const rowsOf = <Column extends string>(id: string, columns: Column[]) =>
  tableOf(id)
    .slice(1)
    .map(([name, ...cells]) => rowOf(name, columns, cells));

/** One row for each label of a chart, with its series under the given names. */
export function pointsOf<Column extends string>(id: string, columns: Column[], nth = 0) {
  const { labels, series } = chartOf(id, nth);
  const valuesAt = (at: number) => series.map(({ values }) => values[at]);
  return labels.map((label, at) => rowOf(label, columns, valuesAt(at)));
}

/** The one item with the highest score; a tie fails the test. */
export function best<T>(items: T[], score: (item: T) => number): T | undefined {
  const top = Math.max(...items.map(score));
  return only(items.filter((item) => score(item) > top - 1e-9));
}

export const total = <T>(items: T[], value: (item: T, at: number) => number) => sum(items.map(value));
export const near = (a: number, b: number) => Math.abs(a - b) < 1e-6;
export const percent = (part: number, whole: number) => (100 * part) / whole;
export const growth = (from: number, to: number) => percent(to - from, from);
