/** How cells look in the spreadsheet, which read-excel-file drops: number formats, errors, raised text and merges. */
import { IMPORT_LIMITS } from '@mba/domain/api/import';
import { CELLS_IN_A_QUESTION, errorFault, tooLong, tooManyColumns } from './table';
import { type Parts, walk } from './xlsx-parts';

/** The formats that a workbook names by number alone (ECMA-376, 18.8.30). Dates are left to the reader. */
const BUILT_IN_FORMATS: Record<string, string> = {
  0: 'General',
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  37: '#,##0 ;(#,##0)',
  38: '#,##0 ;(#,##0)',
  39: '#,##0.00;(#,##0.00)',
  40: '#,##0.00;(#,##0.00)',
  48: '##0.0E+0',
  49: 'General',
};

const RAISED_TEXT =
  'has raised or lowered text, which would be stored flat. Type it as x², or as maths: $x^2$, $x_1$.';
const UNSAVED_FORMULA =
  'has a formula with no saved result. Open the file in a spreadsheet and save it again.';
const LAST_ROW_OF_A_SHEET = 1_048_576;

export interface WorkbookLooks {
  /** By style. Undefined for a format that depends on the computer's region. */
  formats: (string | undefined)[];
  raisedStrings: Set<number>;
}

export interface SheetLooks {
  /** By address, for the cells whose format is not General. */
  formats: Map<string, string | undefined>;
  faults: Map<string, string>;
  merges: string[];
  filledRows: number;
  holdsQuestions: boolean;
}

const isRaised = (tag: string, attribute: (name: string) => string | undefined) =>
  tag === 'vertAlign' && attribute('val') !== 'baseline';

export async function workbookLooks(parts: Parts): Promise<WorkbookLooks> {
  const looks: WorkbookLooks = { formats: [], raisedStrings: new Set() };
  const codes = new Map<string | undefined, string | undefined>(Object.entries(BUILT_IN_FORMATS));
  let list = '';
  await walk(parts['xl/styles.xml'], {
    open(tag, attribute) {
      if (/^(numFmts|cellXfs|cellStyleXfs|dxfs)$/.test(tag)) list = tag;
      if (tag === 'numFmt' && list === 'numFmts') codes.set(attribute('numFmtId'), attribute('formatCode'));
      if (tag === 'xf' && list === 'cellXfs') looks.formats.push(codes.get(attribute('numFmtId') ?? '0'));
    },
  });
  let index = -1;
  await walk(parts['xl/sharedStrings.xml'], {
    open(tag, attribute) {
      if (tag === 'si') index += 1;
      if (isRaised(tag, attribute)) looks.raisedStrings.add(index);
    },
  });
  return looks;
}

/** "B7" as column 1 and row 7. */
export function placeOf(address: string): { column: number; row: number } {
  const [, letters = '', digits] = /^([A-Z]{1,3})(\d+)$/.exec(address) ?? [];
  if (!digits) throw new Error('A cell has no address.');
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
  return { column, row: Number(digits) };
}

/** Also refuses a sheet whose far-off cells would make the reader fill memory with blanks. */
export async function sheetLooks(part: Uint8Array | undefined, workbook: WorkbookLooks): Promise<SheetLooks> {
  const looks: SheetLooks = {
    formats: new Map(),
    faults: new Map(),
    merges: [],
    filledRows: 0,
    holdsQuestions: false,
  };
  const blank = { address: '', type: 'n', style: 0, value: '', formula: false, raised: false };
  let cell = blank;
  let within = '';
  let filledCells = 0;

  function noteCell({ address, type, style, value, formula, raised }: typeof blank) {
    if (!value) {
      if (formula && type === 'n') looks.faults.set(address, UNSAVED_FORMULA);
      return;
    }
    const { column, row } = placeOf(address);
    if (row > IMPORT_LIMITS.lines) throw tooLong();
    if (column >= IMPORT_LIMITS.columns) throw tooManyColumns();
    if (++filledCells === 1) looks.filledRows += 1;
    if (filledCells >= CELLS_IN_A_QUESTION) looks.holdsQuestions = true;
    const format = style < workbook.formats.length ? workbook.formats[style] : 'General';
    if (type === 'n' && format?.toLowerCase() !== 'general') looks.formats.set(address, format);
    if (type === 'e') looks.faults.set(address, errorFault(value.slice(0, 20)));
    if (raised || (type === 's' && workbook.raisedStrings.has(Number(value))))
      looks.faults.set(address, RAISED_TEXT);
  }

  await walk(part, {
    open(tag, attribute) {
      within = tag;
      if (tag === 'c') {
        const [address = '', type = 'n', style = 0] = ['r', 't', 's'].map(attribute);
        cell = { ...blank, address, type, style: Number(style) };
        if (placeOf(address).row > LAST_ROW_OF_A_SHEET) throw tooLong();
      } else if (tag === 'row') {
        filledCells = 0;
        if (Number(attribute('r')) > LAST_ROW_OF_A_SHEET) throw tooLong();
      } else if (tag === 'f') cell = { ...cell, formula: true };
      else if (tag === 'mergeCell') looks.merges.push(attribute('ref') ?? '');
      else if (isRaised(tag, attribute)) cell = { ...cell, raised: true };
    },
    text(text) {
      if (within === 'v' || within === 't') cell = { ...cell, value: text };
    },
    close(tag) {
      within = '';
      if (tag === 'c') noteCell(cell);
    },
  });
  return looks;
}
