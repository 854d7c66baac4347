import { runInNewContext } from 'node:vm';

const INNERMOST_GROUPS: [RegExp, string][] = [
  [/(\d+)\s*\\[dt]?frac\{(\d+)\}\{(\d+)\}/, '($1+$2/$3)'],
  [/\\sqrt\[(\d+)\]\{([^{}]*)\}/, '(($2)**(1/$1))'],
  [/\\sqrt\{([^{}]*)\}/, '(($1)**0.5)'],
  [/\^\{([^{}]*)\}/, '**($1)'],
  [/\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/, '(($1)/($2))'],
];

function unfoldTex(tex: string): string {
  const rule = INNERMOST_GROUPS.find(([pattern]) => pattern.test(tex));
  return rule ? unfoldTex(tex.replace(...rule)) : tex;
}

/** An option read as a number, without its unit: "₹1,200", "12.5%", "3 : 4", "$\frac{7\pi}{2}$ cm". NaN if it is none. */
export function optionValue(option: string): number {
  const tex = option
    .replace(/\^\{?\\circ\}?|\\text\{[^}]*\}|\\left|\\right|\\[%,; ]|\{,\}|[$₹%°]/g, '')
    .replace(/(?<=\d),(?=\d)/g, '')
    .replace(/[−–]/g, '-')
    .replace(/\\times|\\cdot|×/g, '*')
    .replace(/\\pi|π/g, `(${Math.PI})`)
    .replace(/√(\d+)/g, '\\sqrt{$1}');
  const arithmetic = unfoldTex(tex)
    .replace(/\s*\p{L}[^\d]*$/u, '')
    .replace(/\^/g, '**')
    .replace(/^([^:]*):([^:]*)$/, '($1)/($2)')
    .replace(/(?<=[\d)])\s*\(/g, '*(');
  if (!/^[\d\s.+\-*/()]+$/.test(arithmetic)) return NaN;
  try {
    return Number(runInNewContext(`0+${arithmetic.replace(/^\s*-/, '0-')}`));
  } catch {
    return NaN;
  }
}
