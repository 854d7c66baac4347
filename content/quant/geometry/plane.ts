// Coordinate constructions, so that a key check can build a figure from its givens and measure it.
import { range, sum } from '../../src/checking';

export type Point = [x: number, y: number];

export const ORIGIN: Point = [0, 0];

export const distance = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

export function polar(length: number, degrees: number, from = ORIGIN): Point {
  const radians = (degrees * Math.PI) / 180;
  return [from[0] + length * Math.cos(radians), from[1] + length * Math.sin(radians)];
}

/** The point a fraction of the way from a to b. */
export const along = (a: Point, b: Point, fraction: number): Point => [
  a[0] + (b[0] - a[0]) * fraction,
  a[1] + (b[1] - a[1]) * fraction,
];

const cross = (o: Point, a: Point, b: Point) => (a[0] - o[0]) * (b[1] - o[1]) - (a[1] - o[1]) * (b[0] - o[0]);

const dot = (o: Point, a: Point, b: Point) => (a[0] - o[0]) * (b[0] - o[0]) + (a[1] - o[1]) * (b[1] - o[1]);

/** The angle at the middle point, in degrees. */
export const angle = (a: Point, at: Point, b: Point): number =>
  (Math.atan2(Math.abs(cross(at, a, b)), dot(at, a, b)) * 180) / Math.PI;

/** Where line ab meets line cd. */
export const meet = (a: Point, b: Point, c: Point, d: Point): Point =>
  along(a, b, cross(c, d, a) / (cross(c, d, a) - cross(c, d, b)));

/** The foot of the perpendicular from p to line ab. */
export const foot = (p: Point, a: Point, b: Point): Point => along(a, b, dot(a, p, b) / dot(a, b, b));

export const distanceToLine = (p: Point, a: Point, b: Point): number => distance(p, foot(p, a, b));

const overEdges = (corners: Point[], measure: (a: Point, b: Point) => number) =>
  sum(corners.map((corner, at) => measure(corners.at(at - 1) ?? corner, corner)));

export const area = (...corners: Point[]): number =>
  Math.abs(overEdges(corners, (a, b) => cross(ORIGIN, a, b))) / 2;

export const perimeter = (...corners: Point[]): number => overEdges(corners, distance);

/** Corners A, B, C from the sides, with B at the origin and C on the x-axis. */
export function triangle(ab: number, ac: number, bc: number): [Point, Point, Point] {
  const x = (ab ** 2 + bc ** 2 - ac ** 2) / (2 * bc);
  return [[x, Math.sqrt(ab ** 2 - x ** 2)], ORIGIN, [bc, 0]];
}

export const regularPolygon = (sides: number, radius = 1): Point[] =>
  range(1, sides).map((index) => polar(radius, (360 * index) / sides));

/** Points close together on a circle about `centre`. */
export const circlePoints = (radius: number, centre = ORIGIN): Point[] =>
  range(1, 3600).map((tenth) => polar(radius, tenth / 10, centre));

export function integral(curve: (x: number) => number, from: number, to: number): number {
  const slices = 20000;
  const width = (to - from) / slices;
  return width * sum(range(1, slices).map((slice) => curve(from + (slice - 0.5) * width)));
}
