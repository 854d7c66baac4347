/** Finds the markup in a question's text. Whatever is not found here is shown as typed. */

export interface MathsSpan {
  /** The span with its delimiters. */
  source: string;
  tex: string;
  display: boolean;
}

const FENCED_MATHS = [
  { pattern: /\$\$((?:[^\\$]|\\[^])+)\$\$/y, display: true },
  { pattern: /\\\[((?:[^\\]|\\[^[\]])+)\\\]/y, display: true },
  { pattern: /\\\(((?:[^\\]|\\[^()])+)\\\)/y, display: false },
];
const DOLLAR_MATHS = /\$((?:[^\\$\n]|\\.)+)\$(?!\d)/y;
const TEX_MARK = /\\[a-zA-Z]{2}|\\[%$]|[\^_]\{/;
const TEX_WORDS = /\\(?:text|math|operatorname|mbox|begin|end)[a-z]*\s*\{[^{}]*\}|\\[a-zA-Z]+/g;

const hasProse = (tex: string) => /(?:^|\s)[a-zA-Z]{3,}(?:[\s,.]|$)/.test(tex.replace(TEX_WORDS, '#'));

/** Tells `$x$` from the stretch between two prices, as in "$5 and $10" or "Cost ($) | Price ($)". */
function isDollarMaths(body: string, before: string): boolean {
  if (/^\s|\s$/.test(body)) return TEX_MARK.test(body) && !hasProse(body);
  if (TEX_MARK.test(body)) return true;
  if (/^[),;:/]/.test(body) || (/\d/.test(before) && !/^[a-zA-Z^_]/.test(body))) return false;
  return !(/^[\d.]/.test(body) && /\s(?:[a-zA-Z]{3,}|or|to|is|in|at|of)\b/.test(body));
}

function matchAt(pattern: RegExp, text: string, position: number) {
  pattern.lastIndex = position;
  return pattern.exec(text);
}

export function mathsAt(text: string, position: number): MathsSpan | undefined {
  if (text[position] !== '$' && text[position] !== '\\') return undefined;
  for (const { pattern, display } of FENCED_MATHS) {
    const [source, tex] = matchAt(pattern, text, position) ?? [];
    if (source && tex?.trim()) return { source, tex, display };
  }
  const [source, tex] = matchAt(DOLLAR_MATHS, text, position) ?? [];
  if (source && tex && isDollarMaths(tex, text.charAt(position - 1))) return { source, tex, display: false };
  return undefined;
}

/** The one escape: a dollar sign that never starts maths. */
export const ESCAPED_DOLLAR = '\\$';

export function replaceMaths(text: string, replace: (span: MathsSpan) => string): string {
  let result = '';
  for (let position = 0; position < text.length;) {
    const span = mathsAt(text, position);
    const length = span?.source.length ?? (text.startsWith(ESCAPED_DOLLAR, position) ? 2 : 1);
    result += span ? replace(span) : text.slice(position, position + length);
    position += length;
  }
  return result;
}

/** Blanks out the maths, keeping every position, so that its `|` and `**` are not read as markup. */
const maskMaths = (text: string) => replaceMaths(text, ({ source }) => 'x'.repeat(source.length));

// The marks must stand outside words and numbers, so that the power 2**3**4 is left alone.
const BOLD = /(^|[^\p{L}\p{M}\p{N}*)\]])\*\*(?![\s*])((?:[^*\n]|\*(?!\*))*[^\s*])\*\*(?![\p{L}\p{N}*(])/gu;

/** Maps the position of each opening `**` to that of its closing one. */
export function boldRanges(text: string): Map<number, number> {
  const ranges = new Map<number, number>();
  for (const { 0: match, 1: before = '', index } of maskMaths(text).matchAll(BOLD)) {
    ranges.set(index + before.length, index + match.length - 2);
  }
  return ranges;
}

/** Reads an option such as `\frac{40}{3} days` as maths followed by its unit. */
export function bareTex(option: string): { span: MathsSpan; unit: string } | undefined {
  if (!TEX_MARK.test(option) || /[$\n]|\\[([]|\*\*/.test(option)) return undefined;
  const words = option.trim().split(' ');
  let end = words.length;
  while (/^[a-zA-Z][a-zA-Z/]+\.?$/.test(words[end - 1] ?? '')) end -= 1;
  const tex = words.slice(0, end).join(' ');
  if (hasProse(tex)) return undefined;
  return { span: { source: tex, tex, display: false }, unit: option.trim().slice(tex.length) };
}

/** A line's table cells, or nothing when it has no `|` outside maths. */
export function tableCells(line: string): string[] | undefined {
  const row = line.trim();
  const bars = [...maskMaths(row).matchAll(/\\\||\|/g)].filter(([bar]) => bar === '|');
  if (bars.length === 0) return undefined;
  const edges = [-1, ...bars.map(({ index }) => index), row.length];
  const cells = edges.slice(1).map((end, cell) => row.slice((edges[cell] ?? 0) + 1, end));
  if (cells[0] === '') cells.shift();
  if (cells[cells.length - 1] === '') cells.pop();
  return cells.map(unescapeBars);
}

function unescapeBars(cell: string): string {
  const masked = maskMaths(cell);
  return cell.replace(/\\\|/g, (bar, index: number) => (masked[index] === '\\' ? '|' : bar)).trim();
}

/** The cells of the `|---|--:|` line under a table's header, or nothing for any other line. */
export function tableRuling(line: string): string[] | undefined {
  if (!/^[\s|:-]+$/.test(line)) return undefined;
  const cells = tableCells(line);
  return cells?.length && cells.every((cell) => /^:?-+:?$/.test(cell)) ? cells : undefined;
}

export type PictureKind = 'chart' | 'figure';
export const FENCE = '```';

export const pictureOpenedBy = (line: string) =>
  (['chart', 'figure'] as const).find((kind) => line.trim() === FENCE + kind);
