import { labelPlacer } from './placing';
import type { Chart } from './schemas';
import { element, FONT_SIZE, type Point, polyline, text, widest, WIDTH } from './svg';

const PLOT = { top: 22, bottom: 140 };
const LINE_HEIGHT = 16;

function marker(series: number, { x, y }: Point): string {
  if (series === 0) return element('circle', { class: 'marker', cx: x, cy: y, r: 3.5 });
  if (series === 1) return element('rect', { class: 'marker', x: x - 3.5, y: y - 3.5, width: 7, height: 7 });
  return element('path', { class: 'marker', d: `M${x.toFixed(1)} ${(y - 5).toFixed(1)}l4.5 8h-9z` });
}

/** Each series has its own dashes and marker, so that colour is never the only signal. */
export const trace = (series: number, points: Point[], marked = points) =>
  element(
    'g',
    { class: `series-${series}` },
    polyline(points, 'trace') + marked.map((point) => marker(series, point)).join(''),
  );

/** One series has its values at its points. Several have them in rows below, as crossing lines confuse labels. */
export function lineChart({ labels, series }: Chart) {
  const all = series.flatMap(({ values }) => values);
  const highest = Math.max(...all);
  const left = series.length > 1 ? 14 : 0;
  const column = (WIDTH - left) / labels.length;
  const xOf = (index: number) => left + (index + 0.5) * column;
  const yOf = (value: number) => PLOT.bottom - (value / highest) * (PLOT.bottom - PLOT.top);
  const pointsOf = (values: number[]) => values.map((value, index) => ({ x: xOf(index), y: yOf(value) }));
  const baseline = [left, WIDTH].map((x) => ({ x, y: PLOT.bottom }));

  const parts = labels.map((_, index) =>
    polyline(
      [PLOT.top - 8, PLOT.bottom].map((y) => ({ x: xOf(index), y })),
      'grid',
    ),
  );
  parts.push(
    polyline(baseline, 'axis'),
    ...series.map(({ values }, index) => trace(index, pointsOf(values))),
  );

  let height = PLOT.bottom + 6;
  /** Text too wide for its column alternates between two lines. */
  const addRow = (cells: (string | number)[], kind: string) => {
    const lines = widest(cells) > column ? 2 : 1;
    const yAt = (index: number) => height + ((index % lines) + 0.5) * LINE_HEIGHT;
    parts.push(...cells.map((cell, index) => text(cell, { x: xOf(index), y: yAt(index) }, 'middle', kind)));
    height += lines * LINE_HEIGHT + 2;
  };
  addRow(labels, 'label');

  series.forEach(({ values }, index) => {
    if (series.length > 1) {
      parts.push(trace(index, [], [{ x: 6, y: height + LINE_HEIGHT / 2 }]));
      addRow(values, `value series-${index}`);
      return;
    }
    const points = pointsOf(values);
    const placer = labelPlacer([points, baseline], FONT_SIZE);
    points.forEach((point, at) => {
      const value = String(values[at]);
      parts.push(text(value, placer.beside(value, point, Math.PI / 2)));
    });
  });
  return { height, content: parts.join('') };
}
