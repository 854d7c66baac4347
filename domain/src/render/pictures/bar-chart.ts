import { spread } from './placing';
import type { Chart } from './schemas';
import { type Box, element, polyline, sum, text, textWidth, widest, WIDTH } from './svg';

const STRIPED_SERIES = 2;

/** The three series are solid, hollow and striped, so that colour is never the only signal. */
export function bar(series: number, box: Box): string {
  const middle = box.y + box.height / 2;
  const stripes = { x1: box.x, x2: box.x + box.width, y1: middle, y2: middle, 'stroke-width': box.height };
  return element(
    'g',
    { class: `series-${series}` },
    element('rect', { class: 'bar', ...box }) +
      (series === STRIPED_SERIES ? element('line', { class: 'stripes', ...stripes }) : ''),
  );
}

const valuesAt = ({ series }: Chart, label: number) => series.map(({ values }) => values[label] ?? 0);

// prettier-ignore
const axis = (x: number, height: number) => polyline([{ x, y: 0 }, { x, y: height }], 'axis');

/** Bars run across, which leaves room on a phone for every label and value. */
export function groupedBars(chart: Chart) {
  const all = chart.series.flatMap(({ values }) => values);
  const left = widest(chart.labels) + 8;
  const scale = (WIDTH - left - widest(all) - 6) / Math.max(...all);
  const pitch = chart.series.length === 1 ? 20 : 14;
  const group = pitch * chart.series.length + 8;
  const rows = chart.labels.map((label, row) => {
    const bars = valuesAt(chart, row).map((value, series) => {
      const box = { x: left, y: row * group + 5 + series * pitch, width: value * scale, height: pitch - 3 };
      return bar(series, box) + text(value, { x: left + box.width + 5, y: box.y + box.height / 2 }, 'start');
    });
    return text(label, { x: left - 7, y: (row + 0.5) * group }, 'end', 'label') + bars.join('');
  });
  const height = group * rows.length;
  return { height, content: rows.join('') + axis(left, height) };
}

/** Values sit above their parts, in the same order, so that a thin part still shows its own. */
export function stackedBars(chart: Chart) {
  const pitch = 38;
  const left = widest(chart.labels) + 8;
  const scale = (WIDTH - left - 2) / Math.max(...chart.labels.map((_, row) => sum(valuesAt(chart, row))));
  const rows = chart.labels.map((label, row) => {
    const values = valuesAt(chart, row);
    const top = row * pitch + 18;
    const parts = values.map((value, series) => {
      const box = {
        x: left + sum(values.slice(0, series)) * scale,
        y: top,
        width: value * scale,
        height: 14,
      };
      return { value, box, centre: box.x + box.width / 2, size: textWidth(value) + 8 };
    });
    const centres = spread(parts, left, WIDTH);
    const drawn = parts.map(
      ({ value, box }, series) =>
        bar(series, box) +
        text(value, { x: centres[series] ?? left, y: top - 8 }, 'middle', `value series-${series}`),
    );
    return text(label, { x: left - 7, y: top + 7 }, 'end', 'label') + drawn.join('');
  });
  const height = pitch * rows.length;
  return { height, content: rows.join('') + axis(left, height) };
}
