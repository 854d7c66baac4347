import { escapeHtml } from '../escape';
import { bar, groupedBars, stackedBars } from './bar-chart';
import { lineChart, trace } from './line-chart';
import { pieChart } from './pie-chart';
import type { Chart } from './schemas';
import { element, svg, WIDTH } from './svg';

const KINDS = {
  bar: { name: 'Bar chart', draw: groupedBars },
  stacked: { name: 'Stacked bar chart', draw: stackedBars },
  line: { name: 'Line chart', draw: lineChart },
  pie: { name: 'Pie chart', draw: pieChart },
};

function describe({ type, labels, series }: Chart): string {
  const readings = series.map(
    ({ name, values }) =>
      `${name}: ${values.map((value, index) => `${labels[index]}, ${value}`).join('; ')}.`,
  );
  return `${KINDS[type].name}. ${readings.join(' ')}`;
}

function caption({ title = '', unit, series }: Chart): string {
  // A lone series has no legend, so it is named here unless the title names it.
  const names = series.length === 1 ? series.map(({ name }) => name) : [];
  const notes = [...names.filter((name) => !title.toLowerCase().includes(name.toLowerCase())), unit];
  const note = notes.filter(Boolean).join(', ');
  if (!title) return `<figcaption>${escapeHtml(note)}</figcaption>`;
  return `<figcaption>${escapeHtml(title)}${note && ` <span>(${escapeHtml(note)})</span>`}</figcaption>`;
}

function legend({ type, series }: Chart): string {
  if (series.length === 1) return '';
  const keys = series.map(({ name }, index) => {
    const swatch =
      type === 'line'
        ? trace(
            index,
            [0, 26].map((x) => ({ x, y: 6 })),
            [{ x: 13, y: 6 }],
          )
        : bar(index, { x: 1, y: 1, width: 24, height: 10 });
    return `<span>${element('svg', { viewBox: '0 0 26 12' }, swatch)}${escapeHtml(name)}</span>`;
  });
  return `<div class="legend" aria-hidden="true">${keys.join('')}</div>`;
}

export function chartHtml(chart: Chart): string {
  const { height, content } = KINDS[chart.type].draw(chart);
  return caption(chart) + legend(chart) + svg({ x: 0, y: 0, width: WIDTH, height }, describe(chart), content);
}
