import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { MAX_TABLE_COLUMNS } from './block-rules';
import { TEX_LIMITS } from './maths';
import { renderHtml, renderProblems } from './render';
import { asShown, cellsIn, mathsIn, readBack } from './testing/reading';

const option = { option: true };
const tagsIn = (html) => new Set([...html.matchAll(/<(\w+)/g)].map(([, tag]) => tag));

describe('text', () => {
  it.each([
    '2*3*4',
    '2**3**4',
    '(2)**3 + (4)**(2)',
    'a<b',
    '<script>alert(1)</script>',
    '> 5',
    '- 3',
    '46.',
    '1. First\n3. Third\n2. Second',
    'one\ntwo  \nthree',
    '₹1,20,000',
    'भारत की राजधानी',
    'costs $5 and sells for $10',
    '$5-$10',
    'from $5 up to 10$',
    'Cost ($) or price ($)',
    'US$ 5 and A$ 7',
    'a\\b \\* \\\\ c\\',
    'a_1 and b_2, ____, _x_',
    '# of boys',
    'Total\n---',
    '    indented\n\tand tabbed',
    '&amp; &#35; &nbsp;',
    '`code` ~~x~~',
    '[a](b) ![c](d)',
    '[1]: note',
    'https://example.com',
    '"a" -- (c)...',
    '|x| + |y| = 3',
    '* one\n* two',
    '```\nplain\n```',
  ])('shows %j as typed', (text) => {
    for (const html of [renderHtml(text), renderHtml(text, option)]) {
      expect(readBack(html)).toBe(text);
      expect(tagsIn(html)).toEqual(new Set(['p']));
    }
  });

  it('sets bold, around maths too', () => {
    expect(renderHtml('is **not** true')).toBe('<p>is <strong>not</strong> true</p>\n');
    expect(renderHtml('**$x$ only:** yes')).toMatch(/^<p><strong><span class="maths".* only:<\/strong> yes/s);
  });

  it('starts a paragraph at a blank line', () => {
    expect(renderHtml('a\r\n\r\nb')).toBe('<p>a</p>\n<p>b</p>\n');
  });
});

describe('maths', () => {
  it.each([
    ['$a_2 b_8$', ['$a_2 b_8$']],
    ['\\(x\\) and \\[y\\]', ['\\(x\\)', '\\[y\\]']],
    ['$$\nx \\\\[2pt] y\n$$', ['$$\nx \\\\[2pt] y\n$$']],
    ['pay $5 for $x$ pens', ['$x$']],
    ['the $n$th of $2n$', ['$n$', '$2n$']],
    ['$ \\frac{1}{2} $', ['$ \\frac{1}{2} $']],
    ['a tip of $ 15 \\%$', ['$ 15 \\%$']],
    ['a bill of $ \\$60 $', ['$ \\$60 $']],
    ['$\\$5$ each', ['$\\$5$']],
    ['\\$x\\$', []],
  ])('finds the maths in %j', (text, expected) => {
    expect(mathsIn(renderHtml(text))).toEqual(expected);
  });

  it('reads bare TeX in an option only, leaving its unit as words', () => {
    expect(mathsIn(renderHtml('\\frac{40}{3} days', option))).toEqual(['\\frac{40}{3}']);
    expect(readBack(renderHtml('\\frac{40}{3} days', option))).toBe('\\frac{40}{3} days');
    expect(mathsIn(renderHtml('\\frac{40}{3}'))).toEqual([]);
    expect(mathsIn(renderHtml('less than \\pi', option))).toEqual([]);
    expect(mathsIn(renderHtml('2^10', option))).toEqual([]);
  });

  it('keeps what follows a percent sign', () => {
    expect(renderHtml('$50% + 7$').replace(/<[^>]*>/g, '')).toContain('50%+7');
  });

  it.each([
    ['$\\frac{1}{$', /end of input/],
    ['$\\nosuch x$', /Undefined control sequence/],
    ['$\\def\\a{\\a\\a}\\a$', /macros cannot be defined/],
    ['$\\href{https://example.com}{x}$', /\\href is not allowed/],
    [`$${'x'.repeat(TEX_LIMITS.characters + 1)}$`, /over 2000 characters/],
    [`$${'\\ne'.repeat(600)}$`, /Too many expansions/],
  ])('shows broken TeX as its source and says why (%#)', (text, reason) => {
    expect(renderHtml(text)).toBe(`<p><code class="source">${text}</code></p>\n`);
    expect(renderProblems(text)).toEqual([expect.stringMatching(reason)]);
  });

  it('draws TeX up to its limits', () => {
    expect(renderProblems(`$${'1'.repeat(TEX_LIMITS.characters)}$`)).toEqual([]);
    expect(renderHtml('$\\rule{900em}{900em}$')).toContain(`height:${TEX_LIMITS.sizeEm}em`);
  });
});

describe('tables', () => {
  it('keeps cells beyond the header, and bars in maths', () => {
    expect(cellsIn(renderHtml('| a | $|x|$ |\n|---|--:|\n| 1 | 2 | 3 |\n| \\|y\\| |'))).toEqual([
      ['a', '$|x|$', ''],
      ['1', '2', '3'],
      ['|y|', '', ''],
    ]);
  });

  it('does not read prices in neighbouring cells as maths', () => {
    expect(cellsIn(renderHtml('|Cost ($)|Price ($)|\n|-|-|\n|$5|$10|\n|5$|6$|'))).toEqual([
      ['Cost ($)', 'Price ($)'],
      ['$5', '$10'],
      ['5$', '6$'],
    ]);
  });

  it('needs no blank lines around it', () => {
    expect(renderHtml('Before\na | b\n-|-\n1 | 2\nAfter')).toMatch(
      /^<p>Before<\/p>.*<table>.*<p>After<\/p>/s,
    );
  });

  it('shows a table with too many columns as typed', () => {
    const tableOf = (columns) => `${'|a'.repeat(columns)}|\n${'|-'.repeat(columns)}|`;
    expect(cellsIn(renderHtml(tableOf(MAX_TABLE_COLUMNS)))[0]).toHaveLength(MAX_TABLE_COLUMNS);
    expect(readBack(renderHtml(tableOf(MAX_TABLE_COLUMNS + 1)))).toBe(tableOf(MAX_TABLE_COLUMNS + 1));
  });
});

describe('any text', () => {
  // KaTeX warns of each character, such as ₹, that it sets in a fallback font.
  vi.spyOn(console, 'warn').mockReturnValue();

  const pieces = [
    ...'$*_\\#<>&"`{}^()[]-.%₹क x2\n\t',
    '$$',
    '**',
    '\\(',
    '\\)',
    '\\[',
    '\\]',
    '\\frac',
    '\\pi',
    ' and ',
    '&lt;',
    '<img src=x onerror=a>',
    '\n\n',
    '```chart\n',
  ];
  const texts = (units) => fc.string({ unit: fc.constantFrom(...units), maxLength: 30, size: 'max' });
  const settings = { seed: 7, numRuns: 2000 };

  it('reads back as it was typed', () => {
    fc.assert(
      fc.property(texts(pieces.slice(0, -1)), (text) => {
        expect(asShown(readBack(renderHtml(text)))).toBe(asShown(text));
      }),
      settings,
    );
  });

  it('makes no element but our own, and loses no letter or digit', () => {
    const own = [
      'p',
      'strong',
      'span',
      'code',
      'pre',
      'svg',
      'path',
      'line',
      'div',
      'table',
      'tr',
      'th',
      'td',
    ];
    const letters = (text) => text.replace(/[^\p{L}\p{N}]/gu, '');
    fc.assert(
      fc.property(texts([...pieces, '|', '|', '|\n|-|\n']), fc.boolean(), (text, isOption) => {
        const html = renderHtml(text, { option: isOption });
        expect(own).toEqual(expect.arrayContaining([...tagsIn(html)]));
        expect(letters(readBack(html))).toBe(letters(text));
      }),
      settings,
    );
  });
});
