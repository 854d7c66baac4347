import { expect, it, vi } from 'vitest';
import { plainText } from './plain-text';

vi.mock('katex', () => expect.unreachable('previews must not load KaTeX'));
vi.mock('markdown-it', () => expect.unreachable('previews must not load markdown-it'));

it.each([
  ['Which is **not** true?\nPick one.', 'Which is not true? Pick one.'],
  ['2**3**4 costs $5 and sells for $10', '2**3**4 costs $5 and sells for $10'],
  ['If $\\frac{x+1}{2} \\le \\sqrt{3}$', 'If (x+1)/2 ≤ √3'],
  ['\\(x^2 + 2^{10}\\) at $30^\\circ$', 'x² + 2¹⁰ at 30°'],
  ['$2\\frac{1}{2}$ or $\\left(\\dfrac{\\sqrt{3}}{2}\\right)^{n-1}$', '2 1/2 or (√3/2)^(n-1)'],
  ['$\\log_{2} 8 = 3\\text{ km}$, $5\\%$', 'log_2 8 = 3 km, 5%'],
  ['See\n```figure\n{"alt":"A"}\n```\nFind AB.', 'See [figure] Find AB.'],
  ['| a | b |\n|---|---|\n| 1 | 2 |', '| a | b | | 1 | 2 |'],
])('reads %j as %j', (text, expected) => {
  expect(plainText(text)).toBe(expected);
});

it('reads an option of bare TeX', () => {
  expect(plainText('\\frac{40}{3} days', { option: true })).toBe('40/3 days');
});
