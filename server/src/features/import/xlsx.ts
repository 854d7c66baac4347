import { IMPORT_LIMITS } from '@mba/domain/api/import';
import { format, isDateFormat, isValidFormat } from 'numfmt';
import { Refusal } from '../../core/refusal';
import {
  checkRowCount,
  columnName,
  dateFault,
  Fault,
  isFilled,
  quoted,
  type Row,
  slicesOf,
  type Table,
  unreadable,
} from './table';
import { readGrid } from './xlsx-grid';
import { placeOf, type SheetLooks, sheetLooks, workbookLooks } from './xlsx-looks';
import { unpack, visibleSheets } from './xlsx-parts';

const A_DATE = new Fault(dateFault('a date or a time'));
const UNKNOWN_FORMAT = new Fault(
  'has a number format that cannot be read here. Format the cell as Text and type it again.',
);

// A spreadsheet keeps 15 digits; the rest is binary noise that it never shows.
const asTyped = new Intl.NumberFormat('en', { useGrouping: false, maximumSignificantDigits: 15 });

function shownText(value: unknown, address: string, looks: SheetLooks): string | Fault {
  const fault = looks.faults.get(address);
  if (fault) return new Fault(fault);
  if (value instanceof Date) return A_DATE;
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (typeof value !== 'number') return typeof value === 'string' ? value : '';
  if (!looks.formats.has(address)) return asTyped.format(value);
  const code = looks.formats.get(address);
  if (!code || !isValidFormat(code)) return UNKNOWN_FORMAT;
  return isDateFormat(code) ? A_DATE : format(code, value).trim();
}

/** A cell merged down several rows, such as a passage beside its questions, belongs to each of them. */
function fillMerges(grid: unknown[][], looks: SheetLooks): void {
  let filled = 0;
  for (const range of looks.merges) {
    const [first = '', last = first] = range.split(':');
    const { column, row: top } = placeOf(first);
    const fault = looks.faults.get(first);
    grid.slice(top, placeOf(last).row).forEach((cells, below) => {
      if (++filled > IMPORT_LIMITS.rows * IMPORT_LIMITS.columns) throw unreadable();
      if (cells.every((cell) => cell === null)) return;
      const address = columnName(column) + (top + 1 + below);
      cells[column] = grid[top - 1]?.[column] ?? null;
      if (looks.formats.has(first)) looks.formats.set(address, looks.formats.get(first));
      if (fault) looks.faults.set(address, fault);
    });
  }
}

async function rowsIn(grid: unknown[][], looks: SheetLooks): Promise<Row[]> {
  const rows: Row[] = [];
  let number = 0;
  for await (const slice of slicesOf(grid)) {
    for (const values of slice) {
      number += 1;
      const faults: Row['faults'] = new Map();
      const cells = values.map((value, column) => {
        const shown = shownText(value, columnName(column) + number, looks);
        if (!(shown instanceof Fault)) return shown;
        faults.set(column, shown.message);
        return typeof value === 'string' ? value : '#';
      });
      if (cells.some(isFilled)) rows.push({ number, cells, faults });
    }
  }
  return rows;
}

async function readWorkbook(content: Buffer, threadFile?: string): Promise<Table> {
  const parts = await unpack(content);
  const workbook = await workbookLooks(parts);
  const sheets = [];
  for (const { name, part } of await visibleSheets(parts))
    sheets.push({ name, looks: await sheetLooks(part, workbook) });
  const chosen = sheets.find(({ looks }) => looks.holdsQuestions) ?? sheets[0];
  if (!chosen) throw unreadable();
  checkRowCount(chosen.looks.filledRows);

  const grid = await readGrid(parts, chosen.name, threadFile);
  fillMerges(grid, chosen.looks);
  const unread = sheets.filter((sheet) => sheet !== chosen && sheet.looks.filledRows > 0);
  const names = unread.map(({ name }) => quoted(name)).join(', ');
  const note = `Only the sheet ${quoted(chosen.name)} was read, and not ${names}. To import another, make it the first.`;
  return { rows: await rowsIn(grid, chosen.looks), notes: unread.length > 0 ? [note] : [] };
}

export const isZip = (content: Buffer): boolean => content.toString('latin1', 0, 4) === 'PK\x03\x04';

/** The first visible sheet that is wide enough to hold questions. */
export const readXlsx = (content: Buffer, threadFile?: string): Promise<Table> =>
  readWorkbook(content, threadFile).catch((error: unknown) => {
    throw error instanceof Refusal ? error : unreadable();
  });
