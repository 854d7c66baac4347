import { Readable } from 'node:stream';
import { IMPORT_LIMITS } from '@mba/domain/api/import';
import { CsvError, parse } from 'csv-parse';
import { Refusal } from '../../core/refusal';
import {
  byteSlicesOf,
  CELLS_IN_A_QUESTION,
  checkRowCount,
  dateFault,
  errorFault,
  isFilled,
  quoted,
  type Row,
  type Table,
  tooLong,
  tooManyColumns,
  unreadable,
} from './table';

const SEPARATORS = ['\t', ';', ','];
const SAMPLE_LENGTH = 256 * 1024;
/** Excel's hint on a first line, which it does not show as a row. */
const SEPARATOR_HINT = /^"?sep=."?\r?\n/i;

const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
/** How a spreadsheet saves 1/2 or 3/50 once it has taken it for a date. */
const MADE_A_DATE = new RegExp(`^(\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`);
const FORMULA_ERROR = /^#(NAME\?|VALUE!|REF!|DIV\/0!|NUM!|NULL!|N\/A|ERROR!)$/;

function decode(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw unreadable();
  }
}

/** The separator that makes the most lines wide enough for a question. */
function separatorOf(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/(?<=^|[\t;,] ?)"(?:[^"]|"")*"/gm, '')
    .split(/[\r\n]+/);
  const wideLines = SEPARATORS.map(
    (separator) => lines.filter((line) => line.split(separator).length >= CELLS_IN_A_QUESTION).length,
  );
  const most = Math.max(...wideLines);
  return SEPARATORS.find((_, index) => most > 0 && wideLines[index] === most) ?? ',';
}

/** In a file typed by hand, a space follows nearly every separator and is no part of the cell. */
function isSpaced(text: string, separator: string): boolean {
  const [, ...after] = text.slice(0, SAMPLE_LENGTH).trimEnd().split(separator);
  const spaced = after.filter((piece) => /^[ \r\n]/.test(piece));
  return separator !== '\t' && spaced.length >= 0.9 * after.length;
}

function faultsIn(cells: string[]): Row['faults'] {
  const faults = new Map<number, string>();
  cells.forEach((cell, column) => {
    if (MADE_A_DATE.test(cell.trim())) faults.set(column, dateFault(`the date ${quoted(cell)}`));
    if (FORMULA_ERROR.test(cell.trim())) faults.set(column, errorFault(cell.trim()));
  });
  return faults;
}

const unclosedQuote = (row: number) =>
  new Refusal(
    'invalid',
    `A quotation mark in row ${row} is never closed. Close it, or save the file from a spreadsheet as "CSV UTF-8".`,
  );

/** A cell can start with a quote and span lines only if it was written with three; otherwise it took in the next rows. */
const swallowedRows = (cells: string[], raw: string) =>
  cells.some((cell) => cell.startsWith('"') && /[\r\n]/.test(cell)) && !raw.includes('"""');

export async function readCsv(content: Buffer): Promise<Table> {
  const text = decode(content).replace(SEPARATOR_HINT, '');
  const delimiter = separatorOf(text);
  const records: AsyncIterable<{ record: string[]; raw: string }> = Readable.from(
    byteSlicesOf(Buffer.from(text)),
  ).pipe(
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: isSpaced(text, delimiter),
      raw: true,
      // Whatever lies past the last allowed column arrives as one cell.
      ignore_last_delimiters: IMPORT_LIMITS.columns + 1,
    }),
  );
  const rows: Row[] = [];
  let number = 0;
  try {
    for await (const { record, raw } of records) {
      if (++number > IMPORT_LIMITS.lines) throw tooLong();
      if (/[^\s;,]/.test(record[IMPORT_LIMITS.columns] ?? '')) throw tooManyColumns();
      const cells = record.slice(0, IMPORT_LIMITS.columns);
      if (swallowedRows(cells, raw)) throw unclosedQuote(number);
      if (cells.some(isFilled)) checkRowCount(rows.push({ number, cells, faults: faultsIn(cells) }));
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw error.code === 'CSV_QUOTE_NOT_CLOSED' ? unclosedQuote(Number(error.records) + 1) : unreadable();
  }
  return { rows, notes: [] };
}
