const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"' };
const decode = (html: string) =>
  html.replace(/&\w+;/g, (entity) => ENTITIES[entity as keyof typeof ENTITIES]);

/** Swaps each piece of typeset maths, spans within spans, for the source that it was drawn from. */
function withMathsAsSource(html: string): string {
  let depth = 0;
  return html.replace(/<[^>]*>|[^<]+/g, (part) => {
    if (depth === 0) {
      const source = /^<span class="maths.* data-source="([^"]*)"/s.exec(part)?.[1];
      if (source !== undefined) depth = 1;
      return source ?? part;
    }
    if (part.startsWith('<span')) depth += 1;
    if (part === '</span>') depth -= 1;
    return '';
  });
}

/** What a reader sees in rendered HTML, with maths and bold written back as an author types them. */
export const readBack = (html: string) =>
  decode(
    withMathsAsSource(html)
      .replace(/<\/?strong>/g, '**')
      .replace(/<\/p>/g, '\n')
      .replace(/<[^>]*>/g, ''),
  ).replace(/\n+$/, '');

export const mathsIn = (html: string) =>
  [...html.matchAll(/data-source="([^"]*)"/g)].map(([, tex = '']) => decode(tex));

export const cellsIn = (html: string) =>
  [...html.matchAll(/<tr>(.*?)<\/tr>/gs)].map(([, row = '']) =>
    [...row.matchAll(/<t[hd](?: [^>]*)?>(.*?)<\/t[hd]>/gs)].map(([, cell = '']) => readBack(cell)),
  );

/** The text as it should read back: runs of blank lines are one paragraph break, and `\$` is a dollar sign. */
export const asShown = (text: string) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/^[ \t]+$/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/^\n+|\n+$/g, '')
    .replace(/\\+\$/g, '$');
