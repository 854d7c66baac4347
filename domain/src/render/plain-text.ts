import { plainTex } from './plain-tex';
import { bareTex, boldRanges, ESCAPED_DOLLAR, replaceMaths, tableRuling } from './syntax';

const PICTURE = /^[ \t]*```(chart|figure)\s*$[^]*?^[ \t]*```[ \t]*$/gm;

function withoutBold(text: string): string {
  const marks = new Set([...boldRanges(text)].flat());
  return text.replace(/\*\*/g, (mark, index: number) => (marks.has(index) ? '' : mark));
}

/** A question's text on one line without markup. It loads neither KaTeX nor markdown-it. */
export function plainText(text: string, { option = false } = {}): string {
  const bare = option ? bareTex(text) : undefined;
  if (bare) return plainTex(bare.span.tex) + bare.unit;
  const prose = text
    .replace(PICTURE, '[$1]')
    .split('\n')
    .filter((line) => !tableRuling(line))
    .join('\n');
  return replaceMaths(withoutBold(prose), ({ tex }) => plainTex(tex))
    .split(ESCAPED_DOLLAR)
    .join('$')
    .replace(/\s+/g, ' ')
    .trim();
}
