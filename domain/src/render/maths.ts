import katex from 'katex';
import { escapeHtml } from './escape';
import { plainTex } from './plain-tex';
import type { MathsSpan } from './syntax';

export const TEX_LIMITS = { characters: 2000, expansions: 1000, sizeEm: 10 };

// A few short macros can multiply into megabytes of output within the expansion limit.
const DEFINITION = /\\(?:[gex]?def|let|futurelet|(?:re)?newcommand|providecommand)(?![a-zA-Z])/;

function typeset({ tex, display }: MathsSpan, fullSize: boolean): string {
  if (tex.length > TEX_LIMITS.characters) throw new Error(`it is over ${TEX_LIMITS.characters} characters`);
  if (DEFINITION.test(tex)) throw new Error('macros cannot be defined');
  // TeX would drop the rest of the line after a bare % as a comment.
  const kept = tex.replace(/\\.|%/g, (mark) => (mark === '%' ? '\\%' : mark));
  return katex.renderToString(fullSize ? `\\displaystyle ${kept}` : kept, {
    displayMode: display,
    output: 'html',
    strict: 'ignore',
    maxExpand: TEX_LIMITS.expansions,
    maxSize: TEX_LIMITS.sizeEm,
    trust: ({ command }) => {
      throw new Error(`${command} is not allowed`);
    },
  });
}

function reasonOf(error: unknown): string {
  if (error instanceof katex.ParseError) return error.rawMessage;
  return error instanceof Error ? error.message : String(error);
}

/** Broken TeX comes back as its source, and its fault is added to `problems`. */
export function mathsHtml(span: MathsSpan, fullSize: boolean, problems: string[]): string {
  const source = escapeHtml(span.source);
  try {
    const kind = span.display ? 'maths display' : 'maths';
    const spoken = escapeHtml(plainTex(span.tex) || span.tex);
    return `<span class="${kind}" role="img" aria-label="${spoken}" data-source="${source}">${typeset(span, fullSize)}</span>`;
  } catch (error) {
    const excerpt = span.source.length > 60 ? `${span.source.slice(0, 60)}…` : span.source;
    problems.push(`The maths ${excerpt} cannot be drawn: ${reasonOf(error)}`);
    return `<code class="source">${source}</code>`;
  }
}
