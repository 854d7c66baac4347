import markdownIt, { type StateInline } from 'markdown-it';
import { paragraph, picture, table } from './block-rules';
import { escapeHtml } from './escape';
import { mathsHtml } from './maths';
import { pictureHtml } from './pictures/picture';
import { bareTex, boldRanges, ESCAPED_DOLLAR, mathsAt } from './syntax';

export interface RenderOptions {
  /** An answer option may be bare TeX, and its fractions are set at full size. */
  option?: boolean;
}

function maths(state: StateInline, silent: boolean): boolean {
  if (state.src.startsWith(ESCAPED_DOLLAR, state.pos)) {
    if (!silent) state.pending += '$';
    state.pos += ESCAPED_DOLLAR.length;
    return true;
  }
  const span = mathsAt(state.src, state.pos);
  if (!span) return false;
  if (!silent) {
    const token = state.push(span.display ? 'display_maths' : 'maths', '', 0);
    Object.assign(token, { content: span.tex, markup: span.source });
  }
  state.pos += span.source.length;
  return true;
}

const boldMarks = new WeakMap<StateInline, Map<number, 1 | -1>>();

function bold(state: StateInline, silent: boolean): boolean {
  if (!state.src.startsWith('**', state.pos)) return false;
  let marks = boldMarks.get(state);
  if (!marks) {
    marks = new Map();
    for (const [open, close] of boldRanges(state.src)) marks.set(open, 1).set(close, -1);
    boldMarks.set(state, marks);
  }
  const nesting = marks.get(state.pos);
  if (!nesting) return false;
  if (!silent) state.push(nesting === 1 ? 'strong_open' : 'strong_close', 'strong', nesting);
  state.pos += 2;
  return true;
}

// The zero preset knows no markup at all, so lists, headings, entities and the rest stay as typed.
const markdown = markdownIt('zero', { html: false });
markdown.block.ruler.at('paragraph', paragraph);
markdown.block.ruler.before('paragraph', 'picture', picture);
markdown.block.ruler.before('paragraph', 'lossless_table', table);
markdown.inline.ruler.push('maths', maths);
markdown.inline.ruler.push('bold', bold);
markdown.renderer.rules.table_open = () => '<div class="table" tabindex="0"><table>';
markdown.renderer.rules.table_close = () => '</table></div>';

function render(text: string, { option = false }: RenderOptions) {
  const problems: string[] = [];
  const bare = option ? bareTex(text) : undefined;
  if (bare)
    return { html: `<p>${mathsHtml(bare.span, true, problems)}${escapeHtml(bare.unit)}</p>`, problems };

  const blocks = markdown.parse(text, {});
  for (const token of blocks.flatMap((block) => block.children ?? [block])) {
    const { type, content, markup: source } = token;
    if (type === 'chart' || type === 'figure') {
      token.content = pictureHtml(type, content, source, problems);
    } else if (type === 'maths' || type === 'display_maths') {
      token.content = mathsHtml({ source, tex: content, display: type !== 'maths' }, option, problems);
    } else continue;
    token.type = 'html_inline';
  }
  const html = markdown.renderer.render(blocks, markdown.options, {});
  return { html, problems };
}

/** Safe HTML for a stem, option, passage or explanation. Paragraphs need `white-space: pre-wrap`. */
export const renderHtml = (text: string, options: RenderOptions = {}) => render(text, options).html;

/** Says, in words for the author, which maths, charts and figures would show as their source. */
export const renderProblems = (text: string, options: RenderOptions = {}) => render(text, options).problems;
