import type { StateBlock } from 'markdown-it';
import { FENCE, pictureOpenedBy, tableCells, tableRuling } from './syntax';

/** A wider table is shown as typed. */
export const MAX_TABLE_COLUMNS = 30;

const linesOf = (state: StateBlock, first: number, last = first) =>
  state.src.slice(state.bMarks[first], state.eMarks[last]);

function pushInline(state: StateBlock, content: string) {
  Object.assign(state.push('inline', '', 0), { content, children: [] });
}

/** A fenced chart or figure. One that is never closed is its paragraph, so that the fault is reported. */
export function picture(state: StateBlock, start: number, end: number, silent: boolean): boolean {
  const kind = pictureOpenedBy(linesOf(state, start));
  if (!kind) return false;
  if (silent) return true;
  let close = start + 1;
  while (close < end && linesOf(state, close).trim() !== FENCE) close += 1;
  const token = state.push(kind, '', 0);
  token.markup = linesOf(state, start, Math.min(close, end - 1));
  token.content = close < end ? linesOf(state, start + 1, close - 1) : '';
  state.line = Math.min(close + 1, end);
  return true;
}

const fitting = (cells?: string[]) =>
  cells?.length && cells.length <= MAX_TABLE_COLUMNS ? cells : undefined;

function alignmentOf(ruling = ''): string | undefined {
  if (!ruling.endsWith(':')) return undefined;
  return ruling.startsWith(':') ? 'centre' : 'right';
}

/** Replaces markdown-it's table, which drops cells beyond the header's and splits maths at `|`. */
export function table(state: StateBlock, start: number, end: number, silent: boolean): boolean {
  const ruling = start + 1 < end ? tableRuling(linesOf(state, start + 1)) : undefined;
  const header = ruling && fitting(tableCells(linesOf(state, start)));
  if (!header) return false;
  if (silent) return true;

  const rows = [header];
  for (state.line = start + 2; state.line < end; state.line += 1) {
    const cells = fitting(tableCells(linesOf(state, state.line)));
    if (!cells) break;
    rows.push(cells);
  }
  const columns = Math.max(...rows.map((cells) => cells.length));
  state.push('table_open', 'table', 1);
  for (const cells of rows) {
    const tag = cells === header ? 'th' : 'td';
    state.push('tr_open', 'tr', 1);
    for (let column = 0; column < columns; column += 1) {
      const cell = state.push(`${tag}_open`, tag, 1);
      const alignment = alignmentOf(ruling[column]);
      if (alignment) cell.attrSet('class', alignment);
      pushInline(state, cells[column] ?? '');
      state.push(`${tag}_close`, tag, -1);
    }
    state.push('tr_close', 'tr', -1);
  }
  state.push('table_close', 'table', -1);
  return true;
}

/** Replaces markdown-it's paragraph, which trims the first line's indentation. */
export function paragraph(state: StateBlock, start: number, end: number): boolean {
  const interrupts = (line: number) =>
    state.isEmpty(line) || picture(state, line, end, true) || table(state, line, end, true);
  let next = start + 1;
  while (next < end && !interrupts(next)) next += 1;
  state.push('paragraph_open', 'p', 1);
  pushInline(state, linesOf(state, start, next - 1));
  state.push('paragraph_close', 'p', -1);
  state.line = next;
  return true;
}
