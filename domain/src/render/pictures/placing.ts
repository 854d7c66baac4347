import { type Box, type Point, polar, textWidth } from './svg';

/** Moves labels along one axis just enough that none overlaps, keeping their order and their bounds. */
export function spread(labels: { centre: number; size: number }[], min: number, max: number): number[] {
  let edge = min;
  const pushed = labels.map(({ centre, size }) => {
    const start = Math.max(centre - size / 2, edge);
    edge = start + size;
    return { start, size };
  });
  edge = max;
  const centres = pushed.reverse().map(({ start, size }) => {
    edge = Math.min(start, edge - size);
    return edge + size / 2;
  });
  return centres.reverse();
}

const SAMPLE_STEP = 3;
const DIRECTIONS = 24;
/** A label this far from everything is as clear as it needs to be. */
const CLEAR = 3;

function distance(box: Box, { x, y }: Point): number {
  const across = Math.max(box.x - x, x - box.x - box.width);
  const down = Math.max(box.y - y, y - box.y - box.height);
  return across > 0 && down > 0 ? Math.hypot(across, down) : Math.max(across, down);
}

/** Each stroke as the points along it, with one point for each small cell of the picture. */
function inkOf(strokes: Point[][]): Point[] {
  const cells = new Map<number, Point>();
  for (const stroke of strokes) {
    stroke.forEach((to, index) => {
      const from = stroke[index - 1] ?? to;
      const steps = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / SAMPLE_STEP));
      for (let step = 1; step <= steps; step += 1) {
        const x = from.x + ((to.x - from.x) * step) / steps;
        const y = from.y + ((to.y - from.y) * step) / steps;
        cells.set(Math.round(x / 2) * 4096 + Math.round(y / 2), { x, y });
      }
    });
  }
  return [...cells.values()];
}

export const centreOf = (box: Box): Point => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

/** Finds each label a place that is clear of the strokes and of the labels placed before it. */
export function labelPlacer(strokes: Point[][], fontSize: number) {
  const ink = inkOf(strokes);
  const placed: Box[] = [];

  const boxAt = (content: string, { x, y }: Point): Box => {
    const [width, height] = [textWidth(content, fontSize), fontSize * 0.85];
    return { x: x - width / 2, y: y - height / 2, width, height };
  };
  const gapBetween = (a: Box, b: Box) =>
    distance(
      { x: a.x - b.width, y: a.y - b.height, width: a.width + b.width, height: a.height + b.height },
      b,
    );

  function best(anchor: Point, candidates: { box: Box; cost: number }[]): Box {
    const reach = (candidates[0]?.box.width ?? 0) + 40;
    const near = ink.filter(({ x, y }) => Math.abs(x - anchor.x) < reach && Math.abs(y - anchor.y) < 50);
    const scored = candidates.map(({ box, cost }) => {
      let room = Math.min(CLEAR * 3, ...placed.map((other) => gapBetween(box, other) - 1));
      for (const point of near) room = Math.min(room, distance(box, point));
      return { box, score: Math.min(room, CLEAR) * 10 + room * 0.3 - cost };
    });
    const { box } = scored.reduce((leader, other) => (other.score > leader.score ? other : leader));
    placed.push(box);
    return box;
  }

  const angles = Array.from({ length: DIRECTIONS }, (_, step) => (2 * Math.PI * step) / DIRECTIONS);

  return {
    placed,
    /** Next to a point, on the side of the `preferred` angle where that is clear. */
    beside(content: string, point: Point, preferred: number): Point {
      const { width, height } = boxAt(content, point);
      const candidates = [5, 9, 14].flatMap((gap) =>
        angles.map((angle) => {
          const toEdge = Math.min(
            width / 2 / Math.abs(Math.cos(angle)),
            height / 2 / Math.abs(Math.sin(angle)),
          );
          return {
            box: boxAt(content, polar(point, toEdge + gap, angle)),
            cost: gap - Math.cos(angle - preferred),
          };
        }),
      );
      return centreOf(best(point, candidates));
    },
    /** At a spot, or nudged from it by as little as clears it. It never hops over the line it may be naming. */
    near(content: string, spot: Point): Point {
      const crossesInk = (to: Point) => {
        const path = inkOf([[spot, to]]);
        const close = ink.filter(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) < 24);
        const gapTo = (point: Point) =>
          Math.min(...close.map(({ x, y }) => Math.hypot(x - point.x, y - point.y)));
        return path.some((point) => gapTo(point) < Math.min(2.5, gapTo(spot) - 0.5));
      };
      const open = angles.filter((angle) => !crossesInk(polar(spot, 12, angle)));
      const nudged = [3, 6, 9, 12, 16, 20].flatMap((nudge) =>
        open.map((angle) => ({ box: boxAt(content, polar(spot, nudge, angle)), cost: nudge })),
      );
      return centreOf(best(spot, [{ box: boxAt(content, spot), cost: 0 }, ...nudged]));
    },
  };
}
