import { describe, it } from 'vitest';
import { expectKey, range, combinations, product, only, sum } from '../../src/checking';
import { ap, gp, near, sequence, solve, solveSystem } from '../percentages/arithmetic';

describe('practice', () => {
  it('progressions-practice-01', () => {
    const [a, d] = solveSystem(([a, d]) => [ap(a, d, 7).at(-1) - 31, ap(a, d, 15).at(-1) - 71], [1, 1]);
    expectKey('progressions-practice-01', ap(a, d, 25).at(-1));
  });

  it('progressions-practice-02', () => {
    const answer = sum(range(100, 999).filter((n) => n % 15 === 2));
    expectKey('progressions-practice-02', answer);
  });

  it('progressions-practice-03', () => {
    const r = solve((x) => gp(18, x, 4).at(-1) - 486);
    expectKey('progressions-practice-03', sum(gp(18 / r / r, r, 6)));
  });

  it('progressions-practice-04', () => expectKey('progressions-practice-04', sum(ap(18, 3, 20))));

  it('progressions-practice-05', () => {
    const answer = solveSystem(([a, r]) => [sum(gp(a, r, 200)) - 45, a + a * r - 40], [25, 0.4])[0];
    expectKey('progressions-practice-05', answer);
  });

  it('progressions-practice-06', () => {
    const total = (n) => 4 * n * n + 7 * n;
    expectKey(
      'progressions-practice-06',
      `${only(range(1, 200).filter((n) => total(n) - total(n - 1) === 275))}th`,
    );
  });

  it('progressions-practice-07', () => {
    const answer = range(5, 401, 4).filter((n) => range(3, 500, 7).includes(n)).length;
    expectKey('progressions-practice-07', answer);
  });

  it('progressions-practice-08', () => {
    const answer = sum(gp(20, 0.6, 200).map((height) => height + 0.6 * height));
    expectKey('progressions-practice-08', answer);
  });

  it('progressions-practice-09', () => {
    const answer = sum(range(2, 47, 3).map((n) => 1 / (n * (n + 3))));
    expectKey('progressions-practice-09', answer);
  });

  it('progressions-practice-10', () => {
    const eighth = (total) => total(8) - total(7);
    expectKey('progressions-practice-10', eighth((n) => n * (3 * n + 5)) / eighth((n) => n * (5 * n - 1)));
  });

  it('progressions-practice-11', () => {
    const answer = Math.max(...range(1, 100).map((n) => sum(ap(61, -4, n))));
    expectKey('progressions-practice-11', answer);
  });

  it('progressions-practice-12', () => {
    const d = solve((x) => (8 + 2) / (8 - x + 1) - (8 + x + 8) / (8 + 2), 0, 8);
    expectKey('progressions-practice-12', (8 - d) * 8 * (8 + d));
  });

  it('progressions-practice-13', () => {
    const answer = sum(ap(2, 2, 100).slice(sum(range(1, 11)), sum(range(1, 12))));
    expectKey('progressions-practice-13', answer);
  });

  it('progressions-practice-14', () => {
    const answer = sum(ap(2, 3, 100).map((top, i) => top / 3 ** i));
    expectKey('progressions-practice-14', answer);
  });

  it('progressions-practice-15', () => {
    const r = solve((x) => sum(gp(1, x, 20)) / sum(gp(1, x, 10)) - 48 / 12, 0, 2);
    expectKey('progressions-practice-15', (12 * sum(gp(1, r, 30))) / sum(gp(1, r, 10)));
  });

  it('progressions-practice-16', () => {
    const answer = product(range(3, 35), range(1, 210)).filter(([n, d]) => sum(ap(6, d, n)) === 210).length;
    expectKey('progressions-practice-16', answer);
  });

  it('progressions-practice-17', () => {
    const answer = sum(sequence(1 / 2, (a, n) => a / (1 + (2 * n + 2) * a), 40));
    expectKey('progressions-practice-17', answer);
  });

  it('progressions-practice-18', () => {
    const d = solve((x) => (1 + 4 * x) ** 2 - (1 + x) * (1 + 13 * x), 0.1, 100);
    const sixth = gp(1 + d, (1 + 4 * d) / (1 + d), 6).at(-1);
    expectKey('progressions-practice-18', `${ap(1, d, 1000).findIndex((term) => near(term, sixth)) + 1}th`);
  });

  it('progressions-practice-19', () => {
    const totals = ap(3, 5, 13).reduce(
      (found, term) => [...found, term, ...found.map((total) => total + term)],
      [],
    );
    expectKey('progressions-practice-19', new Set(totals).size);
  });

  it('progressions-practice-20', () => {
    const totals = (d) => range(1, 60).map((n) => sum(ap(500, d, n)));
    const fits = range(-200, -1)
      .map(totals)
      .filter((list) => list.findLastIndex((s) => s > 0) + 1 === 23);
    expectKey('progressions-practice-20', Math.max(...fits.flat()));
  });
});

describe('topic-test', () => {
  it('progressions-topic-test-01', () => {
    const answer = sum(
      ap(
        4,
        solve((d) => ap(4, d, 10).at(-1) - 67),
        10,
      ).slice(1, -1),
    );
    expectKey('progressions-topic-test-01', answer);
  });

  it('progressions-topic-test-02', () => {
    const answer = `Day ${range(1, 30).find((n) => sum(gp(5, 2, n)) > 5000)}`;
    expectKey('progressions-topic-test-02', answer);
  });

  it('progressions-topic-test-03', () => {
    const answer = only([-2, 0, 2, 4].map((d) => sum(ap((46 - 19 * d) / 2, d, 20))));
    expectKey('progressions-topic-test-03', answer);
  });

  it('progressions-topic-test-04', () => {
    const total = (terms, parity) => sum(terms.filter((_, i) => (i + 1) % 2 === parity));
    expectKey(
      'progressions-topic-test-04',
      solveSystem(([a, d]) => [total(ap(a, d, 100), 1) - 7550, total(ap(a, d, 100), 0) - 7700], [1, 1])[0],
    );
  });

  it('progressions-topic-test-05', () => {
    const answer = only(range(1, 25).filter((top) => sum(range(top, 25)) === 270));
    expectKey('progressions-topic-test-05', answer);
  });

  it('progressions-topic-test-06', () => {
    const answer =
      1 /
      ap(
        1 / 12,
        solve((d) => 1 / ap(1 / 12, d, 4).at(-1) - 6),
        10,
      ).at(-1);
    expectKey('progressions-topic-test-06', answer);
  });

  it('progressions-topic-test-07', () => {
    const answer = sum(range(2, 59, 3).map((n, i) => (-1) ** i * n * n));
    expectKey('progressions-topic-test-07', answer);
  });

  it('progressions-topic-test-08', () => {
    const answer = sum(sequence(1, (a) => 2 * a + 3, 10));
    expectKey('progressions-topic-test-08', answer);
  });

  it('progressions-topic-test-09', () => {
    const firsts = range(-100, 100, 0.25).filter((a) => {
      const b = (a + 20) / 3;
      return near((20 - b) ** 2, b * (22 - a));
    });
    expectKey('progressions-topic-test-09', sum(firsts));
  });

  it('progressions-topic-test-10', () => {
    const answer = combinations(range(1, 50), 3).filter(([a, b, c]) => b * b === a * c).length;
    expectKey('progressions-topic-test-10', answer);
  });
});

describe('cat-1', () => {
  it('progressions-cat-1-01', () => {
    const answer = sum(sequence(2, (x) => (1 + x) / (1 - x), 50));
    expectKey('progressions-cat-1-01', answer);
  });

  it('progressions-cat-1-02', () => {
    const answer = sum(
      [...new Set([...ap(2, 3, 100), ...ap(3, 4, 100)])].sort((a, b) => a - b).slice(0, 100),
    );
    expectKey('progressions-cat-1-02', answer);
  });
});

describe('cat-2', () => {
  it('progressions-cat-2-01', () => {
    const d = solve((x) => sum(ap(60, x, 9)) - sum(ap(60, x, 16)), -100, 100);
    expectKey('progressions-cat-2-01', sum(ap(60, d, 25).map(Math.abs)));
  });

  it('progressions-cat-2-02', () => {
    const terms = (r) => gp(242 / sum(gp(1, r, 5)), r, 5);
    const found = terms(solve((r) => sum(terms(r).map((x) => 1 / x)) - 121 / 162, 1, 100));
    expectKey('progressions-cat-2-02', found[4] - found[0]);
  });
});

describe('xat-1', () => {
  it('progressions-xat-1-01', () => {
    const gap = sum(ap(280000, 20000, 20)) - sum(ap(600000, 60000, 10));
    expectKey(
      'progressions-xat-1-01',
      `The ${gap > 0 ? 'second' : 'first'} pays ₹${Math.abs(gap).toLocaleString('en-IN')} more`,
    );
  });

  it('progressions-xat-1-02', () => {
    const answer = sum(
      sequence(12, (side) => Math.hypot((3 * side) / 7, (4 * side) / 7), 200).map((side) => side * side),
    );
    expectKey('progressions-xat-1-02', answer);
  });

  it('progressions-xat-1-03', () => {
    const moves = gp(100, 0.75, 200);
    const along = (component) => sum(moves.map((length, i) => length * component((i * Math.PI) / 2)));
    expectKey('progressions-xat-1-03', Math.hypot(along(Math.cos), along(Math.sin)));
  });
});

describe('snap-1', () => {
  it('progressions-snap-1-01', () => {
    const answer = sum(range(9, 24).map((n) => n * n));
    expectKey('progressions-snap-1-01', answer);
  });

  it('progressions-snap-1-02', () => {
    const smaller = solve((x) => Math.sqrt(x * (50 - x)) - 20, 0, 25);
    expectKey('progressions-snap-1-02', 50 - smaller - smaller);
  });
});

describe('live', () => {
  it('progressions-live-01', () => {
    const answer = `${ap(95, -7, 50).findIndex((term) => term < 0) + 1}th`;
    expectKey('progressions-live-01', answer);
  });

  it('progressions-live-02', () => {
    const stops = ap(6, 4, 12).flatMap((place) => [0, place]);
    expectKey('progressions-live-02', sum(stops.slice(1).map((place, i) => Math.abs(place - stops[i]))));
  });

  it('progressions-live-03', () => {
    const answer = sum(range(1, 15).map((n) => n * (n + 2)));
    expectKey('progressions-live-03', answer);
  });

  it('progressions-live-04', () => {
    const answer =
      3 * solveSystem(([a, d]) => [Math.hypot(a - d, a) - (a + d), ((a - d) * a) / 2 - 216], [20, 5])[0];
    expectKey('progressions-live-04', answer);
  });

  it('progressions-live-05', () => {
    const answer = solveSystem(
      ([a, d]) => [sum(ap(a, d, 30)) - 72000, sum(ap(a, d, 30).slice(20)) - 34000],
      [1, 1],
    )[0];
    expectKey('progressions-live-05', answer);
  });

  it('progressions-live-06', () => {
    const fits = range(-50, 50, 0.25).filter((x) => (x + 4) ** 2 === (x - 2) * (5 * x + 2));
    expectKey('progressions-live-06', sum(fits.map((x) => gp(x - 2, (x + 4) / (x - 2), 4).at(-1))));
  });

  it('progressions-live-07', () => {
    const answer = sequence(3, (term, n) => term + 5 + 3 * (n - 1), 20).at(-1);
    expectKey('progressions-live-07', answer);
  });

  it('progressions-live-08', () => {
    const r = solve((x) => 4 * sum(gp(x, x, 200)) - 1, 0, 0.9);
    expectKey('progressions-live-08', sum(gp(8 / r, r, 200)));
  });
});
