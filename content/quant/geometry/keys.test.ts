import { describe, it } from 'vitest';
import { combinations, expectKey, only, product, range, sum } from '../../src/checking';
import { count, multiply, near, root, roots, tuples } from '../equations/solving';
import {
  ORIGIN,
  along,
  angle,
  area,
  circlePoints,
  distance,
  distanceToLine,
  integral,
  meet,
  perimeter,
  polar,
  regularPolygon,
  triangle,
} from './plane';

describe('practice', () => {
  it('geometry-practice-01', () => {
    const [b, c] = [polar(1, 0), polar(1, 44)];
    const d = polar(
      root((ad) => distance(b, polar(ad, 44)) - distance(b, c), 0, 0.9),
      44,
    );
    expectKey('geometry-practice-01', angle(ORIGIN, b, d));
  });

  it('geometry-practice-02', () => {
    const interior = (n) => angle(...regularPolygon(n));
    const sides = only(range(3, 40).filter((n) => near(interior(n) - (180 - interior(n)), 132)));
    expectKey('geometry-practice-02', combinations(range(1, sides), 2).length - sides);
  });

  it('geometry-practice-03', () =>
    expectKey(
      'geometry-practice-03',
      integral((z) => 36 - z * z, -6, 6) / integral((z) => ((2 * z) / 3) ** 2, 0, 3),
    ));

  it('geometry-practice-04', () => {
    const [a, b, c] = triangle(5, 6, 7);
    const [d, e] = [along(a, b, 2 / 5), along(a, c, 2 / 5)];
    expectKey('geometry-practice-04', (63 * area(a, d, e)) / area(d, b, c, e));
  });

  it('geometry-practice-05', () =>
    expectKey('geometry-practice-05', 2 * area(...triangle(68 / 4, 68 / 4, 16))));

  it('geometry-practice-06', () => {
    const [a, c] = [ORIGIN, [25, 0]];
    expectKey(
      'geometry-practice-06',
      perimeter(a, [9, root((height) => angle(a, [9, height], c) - 90, 1)], c),
    );
  });

  it('geometry-practice-07', () => {
    const y = root((t) => distance([4, t], [12, 0]) - distance([4, t], [0, 6]));
    expectKey('geometry-practice-07', distance([4, y], [-4, 0]));
  });

  it('geometry-practice-08', () => {
    const y = root((t) => distance([0, t], [24, 0]) - distance([0, t], [15, 27]));
    expectKey('geometry-practice-08', distance([0, y], [24, 0]));
  });

  it('geometry-practice-09', () => {
    const [a, b, d] = [ORIGIN, [1, 0], [0, 1]];
    const crossing = (top) => meet(a, [top, 1], b, d);
    const top = root((t) => area([t, 1], crossing(t), d) / area(a, crossing(t), b) - 18 / 50, 0.1, 2);
    expectKey('geometry-practice-09', (50 * area(a, b, [top, 1], d)) / area(a, crossing(top), b));
  });

  it('geometry-practice-10', () => {
    const touch = (turn) => polar(1, turn);
    const outside = (turn) => meet(touch(turn), polar(1, turn + 90, touch(turn)), ORIGIN, [1, 0]);
    const turn = root((t) => angle(touch(t), outside(t), touch(-t)) - 52, 1, 89);
    expectKey('geometry-practice-10', angle(touch(turn), polar(1, 10), touch(-turn)));
  });

  it('geometry-practice-11', () => {
    const obtuse = ([a, b, c]) => Math.max(angle(a, b, c), angle(b, c, a), angle(c, a, b)) > 90;
    expectKey(
      'geometry-practice-11',
      count(
        range(1, 40).map((x) => triangle(9, 14, x)),
        (corners) => area(...corners) > 0 && obtuse(corners),
      ),
    );
  });

  it('geometry-practice-12', () => {
    const radius = (15 * 216) / 360;
    const height = root((h) => Math.hypot(h, radius) - 15, 0);
    expectKey(
      'geometry-practice-12',
      integral((z) => Math.PI * ((radius * z) / height) ** 2, 0, height),
      { within: 0.001 },
    );
  });

  it('geometry-practice-13', () => {
    const [a, b, c] = triangle(12, 18, 20);
    expectKey(
      'geometry-practice-13',
      distance(a, [root((x) => angle(b, a, [x, 0]) - angle([x, 0], a, c), 0, 20), 0]),
    );
  });

  it('geometry-practice-14', () => {
    const corner = (through) => meet(ORIGIN, through, [12, 0], [0, 12]);
    expectKey('geometry-practice-14', area(ORIGIN, corner([1, 2]), corner([2, 1])));
  });

  it('geometry-practice-15', () => {
    const widthAt = (height) =>
      distance(along(ORIGIN, [10, 20], height / 20), along([30, 0], [10, 20], height / 20));
    expectKey('geometry-practice-15', root((side) => widthAt(side) - side, 0, 20) ** 2);
  });

  it('geometry-practice-16', () => {
    const [a, b, c] = triangle(5, 6, 7);
    const [d, e] = [along(b, c, 1 / 3), along(a, c, 3 / 5)];
    expectKey('geometry-practice-16', (165 * area(meet(a, d, b, e), d, c, e)) / area(a, b, c));
  });

  it('geometry-practice-17', () => {
    const centre = (r) => [r, Math.sqrt((12 - r) ** 2 - r * r)];
    expectKey('geometry-practice-17', centre(root((r) => distance(centre(r), [6, 0]) - 6 - r, 0.5, 5.5))[1]);
  });

  it('geometry-practice-18', () => {
    const turn = root((t) => distance(polar(9, 0), polar(9, t)) - 6, 0, 90);
    expectKey('geometry-practice-18', distance(polar(9, 0), polar(9, 2 * turn)));
  });

  it('geometry-practice-19', () => {
    const sphereOn = (floor) => root((r) => distanceToLine([0, floor + r], [15, 0], [0, 36]) - r, 0, 15);
    expectKey('geometry-practice-19', sphereOn(2 * sphereOn(0)));
  });

  it('geometry-practice-20', () =>
    expectKey(
      'geometry-practice-20',
      Math.min(...tuples(range(4, 7, 0.02), 2).map(([q, r]) => perimeter([7, 4], [q, 0], [r, r]))),
      { within: 0.001 },
    ));
});

describe('topic-test', () => {
  it('geometry-topic-test-01', () => {
    const armFor = (given, side) =>
      polar(1, side * root((t) => angle([-9, polar(1, t)[1]], polar(1, t), ORIGIN) - given, 1, 179));
    expectKey('geometry-topic-test-01', angle(armFor(140, 1), ORIGIN, armFor(115, -1)));
  });

  it('geometry-topic-test-02', () =>
    expectKey(
      'geometry-topic-test-02',
      only(
        tuples(range(1, 20), 3)
          .filter(([a, b, c]) => a * b === 24 && a * c === 40 && b * c === 60)
          .map(multiply),
      ),
    ));

  it('geometry-topic-test-03', () => {
    const [a, b, c] = triangle(11, 13, 16);
    expectKey('geometry-topic-test-03', distance(a, meet(b, along(a, c, 0.5), c, along(a, b, 0.5))));
  });

  it('geometry-topic-test-04', () => {
    const ends = (turn) => [polar(5, turn), polar(3, turn + 180, [17, 0])];
    expectKey(
      'geometry-topic-test-04',
      distance(...ends(root((turn) => angle(ORIGIN, ...ends(turn)) - 90, 1, 90))),
    );
  });

  it('geometry-topic-test-05', () => {
    const creaseAt = (y) => [root((x) => distance([x, y], ORIGIN) - distance([x, y], [16, 12])), y];
    expectKey('geometry-topic-test-05', distance(creaseAt(0), creaseAt(12)));
  });

  it('geometry-topic-test-06', () => {
    const [a, b, c, d, e, f] = regularPolygon(6);
    expectKey(
      'geometry-topic-test-06',
      (96 * area(along(a, b, 0.5), along(c, d, 0.5), along(e, f, 0.5))) / area(a, b, c, d, e, f),
    );
  });

  it('geometry-topic-test-07', () =>
    expectKey(
      'geometry-topic-test-07',
      root((depth) => 10 ** 2 * depth - 5 ** 2 * Math.min(depth, 30) - 10 ** 2 * 12) - 12,
    ));

  it('geometry-topic-test-08', () =>
    expectKey('geometry-topic-test-08', meet(ORIGIN, polar(1, 60), [0, 20], polar(1, 30, [0, 20]))[1]));

  it('geometry-topic-test-09', () => {
    const [a, b, c] = triangle(17, 18, 15);
    const fraction = 1 - (4 * area(a, b, c)) / perimeter(a, b, c) / a[1];
    expectKey('geometry-topic-test-09', distance(along(a, b, fraction), along(a, c, fraction)));
  });

  it('geometry-topic-test-10', () => {
    const d = polar(7, 60);
    expectKey('geometry-topic-test-10', distance(ORIGIN, meet([8, 0], [8, 1], d, polar(1, 150, d))));
  });
});

describe('cat-1', () => {
  it('geometry-cat-1-01', () => {
    const corners = (leg) => [ORIGIN, [leg, 0], [0, Math.sqrt(29 ** 2 - leg ** 2)]];
    const [leg] = roots((x) => distanceToLine([6, 6], ...corners(x).slice(1)) - 6, 13, 28);
    expectKey('geometry-cat-1-01', area(...corners(leg)));
  });

  it('geometry-cat-1-02', () => {
    const [a, b, c, d] = [ORIGIN, [12, 0], [15, 10], [3, 10]];
    const [e, f] = [along(b, c, 1 / 2), along(d, c, 1 / 3)];
    expectKey('geometry-cat-1-02', area(meet(a, e, b, d), e, c, f, meet(a, f, b, d)));
  });

  it('geometry-cat-1-03', () => {
    const onLine = (x) => [x, (16 - 3 * x) / 4];
    const circle = ([x, y]) => x * x + y * y - 6 * x + 4 * y - 12;
    expectKey('geometry-cat-1-03', distance(...roots((x) => circle(onLine(x))).map(onLine)));
  });
});

describe('cat-2', () => {
  it('geometry-cat-2-01', () => {
    const height = root((h) => distanceToLine([0, h / 2], [9, 0], [4, h]) - h / 2, 1);
    expectKey('geometry-cat-2-01', area([-9, 0], [9, 0], [4, height], [-4, height]));
  });

  it('geometry-cat-2-02', () => {
    const excess = ([a, b, c]) => angle(b, a, c) - 2 * angle(a, b, c);
    expectKey(
      'geometry-cat-2-02',
      area(
        ...triangle(
          7,
          9,
          root((bc) => excess(triangle(7, 9, bc)), 2.5, 15.5),
        ),
      ),
    );
  });

  it('geometry-cat-2-03', () => {
    const cut = root((t) => (t * t) / (1 - t * t) - 9 / 16, 0, 0.9);
    expectKey('geometry-cat-2-03', integral((z) => z * z, 0, cut) / integral((z) => z * z, cut, 1));
  });
});

describe('xat-1', () => {
  it('geometry-xat-1-01', () => {
    const ropeTo = (x, y) => {
      if (x < 0 || y < 0) return Math.hypot(x, y);
      return Math.min(
        x > 6 ? 6 + Math.hypot(x - 6, y) : Infinity,
        y > 4 ? 4 + Math.hypot(x, y - 4) : Infinity,
      );
    };
    const ticks = range(-7.975, 8, 0.05);
    expectKey(
      'geometry-xat-1-01',
      sum(ticks.map((x) => count(ticks, (y) => ropeTo(x, y) <= 8))) * 0.05 ** 2,
      { within: 0.3 },
    );
  });

  it('geometry-xat-1-02', () => {
    const sectorAngle = (360 * perimeter(...circlePoints(4))) / perimeter(...circlePoints(12));
    expectKey('geometry-xat-1-02', distance(polar(12, 0), polar(6, sectorAngle)));
  });

  it('geometry-xat-1-03', () => {
    // In each direction the strap touches whichever pipe reaches farther.
    const contacts = range(0.05, 360, 0.1).map((turn) =>
      polar(12, turn)[0] + 3 > 9 ? polar(3, turn, [12, 0]) : polar(9, turn),
    );
    expectKey('geometry-xat-1-03', perimeter(...contacts), { within: 0.001 });
  });

  it('geometry-xat-1-04', () =>
    expectKey('geometry-xat-1-04', distance(ORIGIN, polar(7, 180, polar(8, 90 + 30)))));
});

describe('snap-1', () => {
  it('geometry-snap-1-01', () => expectKey('geometry-snap-1-01', 330000 / ((22 / 7) * 70)));

  it('geometry-snap-1-02', () =>
    expectKey(
      'geometry-snap-1-02',
      count(product(range(0.5, 30), range(0.5, 20)), ([x, y]) => Math.min(x, y, 30 - x, 20 - y) < 2),
    ));
});

describe('live', () => {
  it('geometry-live-01', () => {
    const fits = ([x, y]) => 8 - x === 6 - 1 && 7 - y === 3 - 2;
    expectKey('geometry-live-01', `(${only(tuples(range(-20, 20), 2).filter(fits)).join(', ')})`);
  });

  it('geometry-live-02', () => {
    const radius = (x) => distance([x, 4], [8, 0]);
    expectKey(
      'geometry-live-02',
      radius(root((x) => Math.hypot(12, radius(x)) - distance(ORIGIN, [x, 4]), 8)),
    );
  });

  it('geometry-live-03', () => {
    const lengths = [20, 45, 70].map((turn) => {
      const [left, below] = polar(5, turn);
      const right = Math.sqrt(9 ** 2 - below ** 2);
      return Math.hypot(left, Math.sqrt(15 ** 2 - right ** 2)).toFixed(8);
    });
    expectKey('geometry-live-03', Number(only(lengths)));
  });

  it('geometry-live-04', () => {
    const blocks = tuples([0, 1, 2], 3).filter((block) => count(block, (at) => at === 1) < 2);
    const joins = count(
      combinations(blocks, 2),
      ([a, b]) => sum(a.map((at, axis) => Math.abs(at - b[axis]))) === 1,
    );
    expectKey('geometry-live-04', (6 * blocks.length - 2 * joins) * 2 ** 2);
  });

  it('geometry-live-05', () => {
    const c = polar(1, 72, [1, 0]);
    expectKey('geometry-live-05', angle([1, 1], c, polar(1, 144, c)));
  });

  it('geometry-live-06', () => {
    const [a, b] = [
      [(2 / 3) * 15, 0],
      [0, (2 / 3) * 10],
    ];
    expectKey('geometry-live-06', area(a, b, meet(a, [0, -10 / 3], b, [-15 / 3, 0])));
  });

  it('geometry-live-07', () =>
    expectKey(
      'geometry-live-07',
      integral((x) => 2 * Math.sqrt(36 - Math.max(x, 6 - x) ** 2), 0, 6),
      { within: 0.001 },
    ));

  it('geometry-live-08', () => {
    const b = polar(3, 0);
    const c = polar(8, 60, b);
    const d = polar(4, 120, c);
    const e = polar(6, 180, d);
    expectKey(
      'geometry-live-08',
      perimeter(ORIGIN, b, c, d, e, meet(e, polar(1, 240, e), ORIGIN, polar(1, 120))),
    );
  });

  it('geometry-live-09', () => {
    const centre = (fraction) => along([0, 21], [28, 0], fraction);
    expectKey('geometry-live-09', distance([0, 21], centre(root((t) => centre(t)[0] - centre(t)[1], 0, 1))));
  });
});
