import { setImmediate as breathe } from 'node:timers/promises';
import { IMPORT_LIMITS } from '@mba/domain/api/import';
import { groupDigits } from '@mba/domain/characters';
import { Refusal } from '../../core/refusal';
import { chunksOf } from '../../db/database';

/** A row that is not empty, with its cells as the spreadsheet shows them. */
export interface Row {
  number: number;
  cells: string[];
  /** Why a cell cannot be trusted, by its column: words that follow "Cell B7". */
  faults: Map<number, string>;
}

export interface Table {
  rows: Row[];
  notes: string[];
}

/** Why one row cannot be imported. Not an Error, since a file can have thousands and a stack trace is slow. */
export class Fault {
  constructor(readonly message: string) {}
}

/** A stem, four options and an answer. */
export const CELLS_IN_A_QUESTION = 6;
/** How far down the header is looked for. */
export const MOST_TITLE_ROWS = 30;

export const isFilled = (cell: string | undefined): boolean => Boolean(cell?.trim());

export const columnName = (column: number): string =>
  (column < 26 ? '' : columnName(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));

/** A cell's text, short enough for a message. */
export function quoted(text: string): string {
  const line = text.trim().slice(0, 200).replace(/\s+/g, ' ');
  return `"${line.length > 40 ? `${[...line].slice(0, 40).join('')}…` : line}"`;
}

export const dateFault = (shown: string): string =>
  `holds ${shown}, which the spreadsheet may have made from a value such as 1/2 or 3-4. Format the cell as Text and type it again.`;
export const errorFault = (shown: string): string =>
  `shows the error ${shown}. Format the cell as Text and type it again.`;

export const unreadable = (): Refusal =>
  new Refusal(
    'invalid',
    'This file cannot be read. In your spreadsheet, choose Save As, then "Excel Workbook (.xlsx)" or "CSV UTF-8", with no password.',
  );

const tooLarge = (limit: string) => new Refusal('tooLarge', `A file can have at most ${limit}.`);
export const tooManyRows = (): Refusal => tooLarge(`${groupDigits(IMPORT_LIMITS.rows)} rows of questions`);
export const tooManyColumns = (): Refusal => tooLarge(`${IMPORT_LIMITS.columns} columns`);
export const tooLong = (): Refusal =>
  tooLarge(`${groupDigits(IMPORT_LIMITS.lines)} rows, empty ones included`);

/** Stops a reader early. The exact count is checked once the header is known. */
export function checkRowCount(filledRows: number): void {
  if (filledRows > IMPORT_LIMITS.rows + MOST_TITLE_ROWS) throw tooManyRows();
}

/** Lets other requests be answered between slices. */
export async function* slicesOf<Item>(items: Item[], size = 250): AsyncGenerator<Item[]> {
  for (const slice of chunksOf(items, size)) {
    yield slice;
    await breathe();
  }
}

export async function* byteSlicesOf(bytes: Uint8Array, size = 16 * 1024): AsyncGenerator<Uint8Array> {
  for (let from = 0; from < bytes.length; from += size) {
    yield bytes.subarray(from, from + size);
    await breathe();
  }
}
