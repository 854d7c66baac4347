import { OPTION_LETTERS } from '@mba/domain/exams';
import { Refusal } from '../../core/refusal';
import { type Field, headingOf } from './headings';
import { CELLS_IN_A_QUESTION, columnName, isFilled, MOST_TITLE_ROWS, quoted, type Row } from './table';

/** Which column holds what, and which rows are questions. */
export interface Layout {
  columns: Partial<Record<Field, number>>;
  options: number[];
  /** Columns for a fifth or later option. */
  extraOptions: number[];
  /** Nothing may stand in this column or to its right. */
  end: number;
  hasHeader: boolean;
  /** The number that the header gives the first option, if it numbers them. */
  numberedFrom?: 0 | 1;
  rows: Row[];
  notes: string[];
}

const EXPECTED = 'Name the columns Question, Option A to Option D and Correct answer, as in the template.';
const refuse = (message: string) => new Refusal('invalid', message);
const filledCount = ({ cells }: Row) => cells.filter(isFilled).length;

/** Bare letters and one word do not make a header, since a question's own options can be A, B, C and "Right". */
function isHeader({ cells }: Row): boolean {
  const headings = cells.flatMap((cell) => headingOf(cell) ?? []);
  const fields = new Set(headings.flatMap((heading) => ('field' in heading ? heading.field : [])));
  const namesOptions = cells.some((cell) => /^\s*(option|choice)/i.test(cell) && headingOf(cell));
  return (
    headings.length >= 3 &&
    (fields.has('stem') ? fields.size > 1 || namesOptions : fields.has('answer') && namesOptions)
  );
}

const placeOfOption = (label: string, first: number) =>
  /\d/.test(label) ? Number(label) - first : label.charCodeAt(0) - 'a'.charCodeAt(0);

function readHeader(header: Row, body: Row[]): Omit<Layout, 'rows'> {
  const headings = header.cells.map(headingOf);
  const labels = headings.flatMap((heading) => (heading && 'option' in heading ? heading.option : []));
  const first = labels.includes('0') ? 0 : 1;
  const columnOf = new Map<Field | number, number>();
  const ignored: number[] = [];
  const nameOf = (column: number) => {
    const cell = header.cells[column] ?? '';
    return isFilled(cell) ? quoted(cell) : `column ${columnName(column)}`;
  };
  headings.forEach((heading, column) => {
    if (!heading) return void ignored.push(column);
    const meaning = 'field' in heading ? heading.field : placeOfOption(heading.option, first);
    const earlier = columnOf.get(meaning);
    if (earlier !== undefined) {
      const both = `${columnName(earlier)} (${nameOf(earlier)}) and ${columnName(column)} (${nameOf(column)})`;
      throw refuse(`Columns ${both} mean the same. Remove or rename one.`);
    }
    columnOf.set(meaning, column);
  });

  const needed: [Field | number, string][] = [
    ['stem', 'Question'],
    ...OPTION_LETTERS.map((letter, place): [number, string] => [place, `Option ${letter}`]),
    ['answer', 'Correct answer'],
  ];
  const missing = needed.flatMap(([meaning, name]) => (columnOf.has(meaning) ? [] : name));
  if (missing.length > 0)
    throw refuse(`The header in row ${header.number} has no column for ${missing.join(', ')}. ${EXPECTED}`);

  const columns: Layout['columns'] = {};
  const options: number[] = [];
  const extraOptions: number[] = [];
  for (const [meaning, column] of columnOf) {
    if (typeof meaning === 'string') columns[meaning] = column;
    else if (meaning < OPTION_LETTERS.length) options[meaning] = column;
    else extraOptions.push(column);
  }
  const afterOptions = Math.max(...options) + 1;
  if (!isFilled(header.cells[afterOptions])) extraOptions.push(afterOptions);

  const end = header.cells.findLastIndex(isFilled) + 1;
  const unread = ignored.filter(
    (column) =>
      column < end && !extraOptions.includes(column) && body.some((row) => isFilled(row.cells[column])),
  );
  const notes = [`Row ${header.number} is the header.`];
  if (unread.length > 0) notes.push(`These columns were not read: ${unread.map(nameOf).join(', ')}.`);
  const byIndex = headings.some((heading) => heading && 'word' in heading && heading.word === 'correctindex');
  const numberedFrom = byIndex || first === 0 ? 0 : labels.includes('1') ? 1 : undefined;
  return { columns, options, extraOptions, end, hasHeader: true, numberedFrom, notes };
}

function withoutHeader(body: Row[]): Omit<Layout, 'rows'> {
  const whole = body.filter((row) => filledCount(row) >= CELLS_IN_A_QUESTION);
  if (whole.length === 0) {
    throw refuse(
      `No questions were found. Each row needs a question, four options and the answer, each in its own column. ${EXPECTED}`,
    );
  }
  const stem = whole.reduce((least, { cells }) => Math.min(least, cells.findIndex(isFilled)), Infinity);
  return {
    columns: { stem, answer: stem + 5 },
    options: [1, 2, 3, 4].map((place) => stem + place),
    extraOptions: [],
    end: stem + CELLS_IN_A_QUESTION,
    hasHeader: false,
    notes: ['No header was found, so the columns were read as the question, four options and the answer.'],
  };
}

/** A title has a cell or two, such as "Prepared by" and a name. */
const isTitle = (row: Row) => filledCount(row) <= 2;

export function layoutOf(all: Row[]): Layout {
  const top = all.slice(0, MOST_TITLE_ROWS);
  const header = top.find(isHeader);
  const start = header ? top.indexOf(header) : top.findIndex((row) => !isTitle(row));
  const above = all.slice(0, Math.max(start, 0));
  const rows = all.slice(above.length + (header ? 1 : 0));
  const layout = header ? readHeader(header, rows) : withoutHeader(rows);
  const stray = above.find((row) => filledCount(row) >= CELLS_IN_A_QUESTION);
  if (stray) throw refuse(`Row ${stray.number} is above the header. Move it below, or remove it.`);
  if (rows.length === 0) throw refuse('This file has a header, but no questions under it.');
  const skipped = above.map(({ number }) => number).join(', ');
  if (skipped) layout.notes.unshift(`Skipped as a title: ${above.length > 1 ? 'rows' : 'row'} ${skipped}.`);
  return { ...layout, rows };
}
