// prettier-ignore
const SYMBOLS = new Map(Object.entries({
  times: '×', div: '÷', cdot: '·', pm: '±', le: '≤', leq: '≤', ge: '≥', geq: '≥', ne: '≠', neq: '≠',
  lt: '<', gt: '>', approx: '≈', equiv: '≡', infty: '∞', circ: '°', angle: '∠', triangle: '△', perp: '⊥',
  parallel: '∥', pi: 'π', theta: 'θ', alpha: 'α', beta: 'β', gamma: 'γ', Delta: 'Δ', sum: 'Σ', cup: '∪',
  cap: '∩', in: '∈', to: '→', rightarrow: '→', Rightarrow: '⇒', dots: '…', ldots: '…', cdots: '…',
  lfloor: '⌊', rfloor: '⌋', lceil: '⌈', rceil: '⌉', mid: '|', lvert: '|', rvert: '|', quad: ' ', qquad: ' ',
}));
const STYLING =
  /\\(?:left|right|[bB]igg?[lr]?|displaystyle|text(?:bf|it|rm)?|math[a-z]+|operatorname)(?![a-zA-Z])/g;
const POWERS = new Map([...'0123456789'].map((digit) => [digit, '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(digit))]));
const MAX_NESTING = 8;

const grouped = (part: string) => (/^[√\p{L}\p{N}.]+$/u.test(part) ? part : `(${part})`);
const raised = (digits: string) => [...digits].map((digit) => POWERS.get(digit)).join('');

/** Rewrites the groups that hold no other group. */
const flattenInnermost = (tex: string) =>
  tex
    .replace(/\^\{(\d+)\}|\^(\d)/g, (_, digits?: string, digit?: string) => raised(digits ?? digit ?? ''))
    .replace(/([\^_])\{([^{}]*)\}/g, (_, mark: string, part: string) => mark + grouped(part))
    .replace(/\\sqrt\{([^{}]*)\}/g, (_, part: string) => `√${grouped(part)}`)
    .replace(
      /(\d?)\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g,
      (_, whole: string, top: string, bottom: string) =>
        `${whole && `${whole} `}${grouped(top)}/${grouped(bottom)}`,
    );

/** Maths on one line, such as "(x + 1)/2", for previews and screen readers. */
export function plainTex(tex: string): string {
  let text = tex
    .replace(/\\[\\,;: ]|~/g, ' ')
    .replace(/\\!/g, '')
    .replace(STYLING, '')
    .replace(/\\([a-zA-Z]+)/g, (command, name: string) => SYMBOLS.get(name) ?? command);
  for (let depth = 0; depth < MAX_NESTING; depth += 1) text = flattenInnermost(text);
  return text
    .replace(/\^°/g, '°')
    .replace(/\}\{/g, ' ')
    .replace(/\\([^a-zA-Z])|[\\{}]/g, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}
