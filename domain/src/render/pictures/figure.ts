import { centreOf, labelPlacer } from './placing';
import type { Figure } from './schemas';
import { arcPoints, type Box, element, type Point, polyline, svg, text } from './svg';

const ROOM = { width: 230, height: 180 };
const LABEL_SIZE = 13;
const RIGHT_ANGLE_SIZE = 9;
const MARGIN = 5;

function boundsOf(points: Point[]): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The author's y points up, and the screen's down. */
const flipped = ([x, y]: [number, number]): Point => ({ x, y: -y });

/** The figure's parts in picture units, scaled evenly to fill the room. */
function layOut(figure: Figure) {
  const named = (name: string) => flipped(figure.points[name] ?? [0, 0]);
  const curves = [...figure.circles.map((circle) => ({ ...circle, from: 0, to: 360 })), ...figure.arcs].map(
    ({ centre, radius, from, to }) =>
      arcPoints(named(centre), radius, radians(from), radians((((to - from) % 360) + 360) % 360 || 360)),
  );
  const spots = [...Object.values(figure.points), ...figure.labels.map(({ at }) => at)].map(flipped);
  const bounds = boundsOf([...spots, ...curves.flat()]);
  const fitting = Math.min(ROOM.width / bounds.width, ROOM.height / bounds.height);
  const scale = Number.isFinite(fitting) ? fitting : 1;
  const fit = ({ x, y }: Point) => ({ x: (x - bounds.x) * scale, y: (y - bounds.y) * scale });
  const at = (name: string) => fit(named(name));
  return {
    solid: [...figure.lines.map((names) => names.map(at)), ...curves.map((curve) => curve.map(fit))],
    dashed: figure.dashed.map((names) => names.map(at)),
    shaded: figure.shaded.map((names) => names.map(at)),
    corners: figure.rightAngles.map(([a, corner, b]) => rightAngleMark(at(a), at(corner), at(b))),
    points: Object.keys(figure.points)
      .filter((name) => !name.startsWith('_'))
      .map((name) => ({ name, spot: at(name) })),
    labels: figure.labels.map((label) => ({ name: label.text, spot: fit(flipped(label.at)) })),
    bounds: { x: 0, y: 0, width: bounds.width * scale, height: bounds.height * scale },
  };
}

function rightAngleMark(a: Point, corner: Point, b: Point): Point[] {
  const stepTowards = (from: Point, end: Point) => {
    const angle = Math.atan2(end.y - corner.y, end.x - corner.x);
    return { x: from.x + RIGHT_ANGLE_SIZE * Math.cos(angle), y: from.y + RIGHT_ANGLE_SIZE * Math.sin(angle) };
  };
  return [stepTowards(corner, a), stepTowards(stepTowards(corner, a), b), stepTowards(corner, b)];
}

export function figureHtml(figure: Figure): string {
  const { solid, dashed, shaded, corners, points, labels, bounds } = layOut(figure);
  const dots = points.map(({ spot }) => [spot]);
  const placer = labelPlacer([...solid, ...dashed, ...corners, ...dots], LABEL_SIZE);
  const middle = centreOf(bounds);
  const lettering = [
    ...labels.map(({ name, spot }) => text(name, placer.near(name, spot), 'middle', 'measure')),
    ...points.map(({ name, spot }) =>
      text(name, placer.beside(name, spot, Math.atan2(middle.y - spot.y, spot.x - middle.x))),
    ),
  ];
  const content = [
    ...shaded.map((shape) => polyline(shape, 'shaded')),
    ...corners.map((mark) => polyline(mark, 'axis')),
    ...dashed.map((stroke) => polyline(stroke, 'stroke dashed')),
    ...solid.map((stroke) => polyline(stroke, 'stroke')),
    ...points.map(({ spot }) => element('circle', { class: 'dot', cx: spot.x, cy: spot.y, r: 2.2 })),
    element('g', { 'font-size': LABEL_SIZE }, lettering.join('')),
  ];
  const frame = boundsOf(
    [bounds, ...placer.placed].flatMap(({ x, y, width, height }) => [
      { x: x - MARGIN, y: y - MARGIN },
      { x: x + width + MARGIN, y: y + height + MARGIN },
    ]),
  );
  return svg(frame, figure.alt, content.join(''));
}
