import { spread } from './placing';
import type { Chart } from './schemas';
import { arcPoints, polar, polyline, sum, text, widest, WIDTH } from './svg';

const LABEL_HEIGHT = 31;
const LEADER = 16;
const UNIT_SIGNS = new Map(Object.entries({ '%': '%', degrees: '°' }));

/** Each slice is named beside it, so the pie needs no legend. */
export function pieChart({ labels, series, unit = '' }: Chart) {
  const values = series[0]?.values ?? [];
  const printed = values.map((value) => `${value}${UNIT_SIGNS.get(unit) ?? ''}`);
  const radius = Math.max(40, Math.min(76, WIDTH / 2 - LEADER - widest([...labels, ...printed])));
  const turn = (2 * Math.PI) / sum(values);
  const slices = values.map((value, index) => {
    const from = Math.PI / 2 - sum(values.slice(0, index)) * turn;
    return { index, from, sweep: -value * turn, middle: from - (value * turn) / 2 };
  });
  const right = slices.filter(({ middle }) => middle >= -Math.PI / 2);
  const left = slices.filter((slice) => !right.includes(slice)).reverse();
  const height = Math.max(2 * radius + 28, LABEL_HEIGHT * Math.max(left.length, right.length));
  const centre = { x: WIDTH / 2, y: height / 2 };

  const wedges = slices.map(({ index, from, sweep }) =>
    polyline([centre, ...arcPoints(centre, radius, from, sweep), centre], `slice series-${index}`),
  );
  const names = [right, left].flatMap((side) => {
    const [direction, anchor] = side === right ? ([1, 'start'] as const) : ([-1, 'end'] as const);
    const wanted = side.map(({ middle }) => ({
      centre: polar(centre, radius + 7, middle).y,
      size: LABEL_HEIGHT,
    }));
    const levels = spread(wanted, 0, height);
    const x = centre.x + direction * (radius + LEADER);
    return side.map(({ index, middle }, place) => {
      const y = levels[place] ?? centre.y;
      const leader = [
        polar(centre, radius, middle),
        polar(centre, radius + 7, middle),
        { x: x - direction * 3, y },
      ];
      return (
        polyline(leader, 'axis') +
        text(labels[index] ?? '', { x, y: y - 7 }, anchor, 'label') +
        text(printed[index] ?? '', { x, y: y + 7 }, anchor)
      );
    });
  });
  return { height, content: wedges.join('') + names.join('') };
}
