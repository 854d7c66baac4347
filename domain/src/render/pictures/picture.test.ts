import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { renderHtml, renderProblems } from '../render';
import { readBack } from '../testing/reading';
import { spread } from './placing';

const block = (kind, data) => `\`\`\`${kind}\n${JSON.stringify(data)}\n\`\`\``;
const printed = (html) =>
  [...html.matchAll(/<text [^>]*x="([^"]+)" y="([^"]+)"[^>]*>([^<]*)/g)].map(([, x, y, text]) => ({
    text,
    x: Number(x),
    y: Number(y),
  }));

const north = { name: 'North', values: [12, 18] };
const sales = { type: 'bar', title: 'Sales', labels: ['2021', '2022'], series: [north] };
const triangle = {
  alt: 'Triangle ABC',
  points: { A: [0, 3], B: [0, 0], C: [4, 0] },
  lines: [['A', 'B', 'C', 'A']],
};

describe('charts', () => {
  it('draws bars in proportion', () => {
    const widths = [...renderHtml(block('chart', sales)).matchAll(/<rect[^>]* width="([^"]+)"/g)];
    expect(widths[1][1] / widths[0][1]).toBeCloseTo(18 / 12, 2);
  });

  it('reads its data to a screen reader', () => {
    expect(renderHtml(block('chart', sales))).toContain('aria-label="Bar chart. North: 2021, 12; 2022, 18."');
  });

  it('keeps its words as text', () => {
    const series = [north, { ...north, name: '"><img>' }];
    expect(
      renderHtml(block('chart', { ...sales, title: '<img>', unit: '<img>', labels: ['<img>', 'b'], series })),
    ).not.toContain('<img');
  });

  it('prints every label and value of any chart', () => {
    const charts = fc
      .tuple(fc.constantFrom('bar', 'stacked', 'line', 'pie'), fc.integer({ min: 1, max: 6 }))
      .chain(([type, size]) => {
        const values = fc
          .array(fc.nat(99999), { minLength: size, maxLength: size })
          .filter((all) => all.some(Boolean));
        return fc.record({
          type: fc.constant(type),
          labels: fc.constant(Array.from({ length: size }, (_, index) => `Label ${index}`)),
          series: fc.array(fc.record({ name: fc.constant('S'), values }), {
            minLength: 1,
            maxLength: type === 'pie' ? 1 : 3,
          }),
        });
      });
    fc.assert(
      fc.property(charts, (chart) => {
        const html = renderHtml(block('chart', chart));
        const expected = [...chart.labels, ...chart.series.flatMap(({ values }) => values.map(String))];
        expect(
          printed(html)
            .map(({ text }) => text)
            .sort(),
        ).toEqual(expected.sort());
        expect(html).not.toMatch(/NaN|Infinity/);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

describe('figures', () => {
  it('is drawn to scale with y upwards, and labelled outside its lines', () => {
    const html = renderHtml(block('figure', triangle));
    expect(html).toContain('points="0,0 0,172.5 230,172.5 0,0"');
    const [a, b, c] = printed(html);
    expect(a.y).toBeLessThan(0);
    expect(b.x).toBeLessThan(0);
    expect(c.x).toBeGreaterThan(230);
  });

  it('moves a label off the line that it was put on', () => {
    const html = renderHtml(block('figure', { ...triangle, labels: [{ at: [2, 0], text: '4 cm' }] }));
    expect(Math.abs(printed(html)[0].y - 172.5)).toBeGreaterThan(7);
  });

  it('leaves a point that starts with an underscore unnamed', () => {
    const html = renderHtml(block('figure', { alt: 'A point', points: { _a: [1, 1] } }));
    expect(html).toContain('viewBox="-5 -5 10 10"');
    expect(printed(html)).toEqual([]);
  });
});

it.each([
  ['```chart\n{"type":\n```', /chart cannot be drawn: .*JSON/],
  ['```chart\n{}\nFind x.', /closing line/],
  [block('chart', { ...sales, labels: ['2021'] }), /one value for each label/],
  [block('chart', { ...sales, labels: [...'abcdefg'] }), /labels: Too big/],
  [block('chart', { ...sales, series: [{ ...north, values: [-1, 2] }] }), /series.0.values.0: Too small/],
  [block('chart', { ...sales, type: 'pie', series: [north, north] }), /a pie has one series/],
  [block('figure', { ...triangle, dashed: [['A', 'Z']] }), /point Z is not in "points"/],
  [block('figure', { ...triangle, circle: [] }), /Unrecognized key: "circle"/],
])('shows a bad block as its source and says why (%#)', (text, reason) => {
  expect(readBack(renderHtml(text))).toBe(text);
  expect(renderProblems(text)).toEqual([expect.stringMatching(reason)]);
});

it('spreads crowded labels apart within their bounds', () => {
  expect(
    spread(
      [90, 95, 99].map((centre) => ({ centre, size: 20 })),
      0,
      100,
    ),
  ).toEqual([50, 70, 90]);
});
