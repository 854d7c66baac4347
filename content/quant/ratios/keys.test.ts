import { describe, expect, it } from 'vitest';
import { expectKey, range, combinations, product, only, sum } from '../../src/checking';
import { copies, down, mean, near, percentChange, solve, solveSystem, up } from '../percentages/arithmetic';

describe('practice', () => {
  it('ratios-practice-01', () => {
    const answer = solveSystem(
      ([a, b, c]) => [4 * a - 3 * b, 6 * b - 5 * c, a + b + c - 11800],
      [1, 1, 1],
    )[2];
    expectKey('ratios-practice-01', answer);
  });

  it('ratios-practice-02', () => {
    const answer = mean([...copies(22, (24 * 62 - 38 - 55) / 22), 83, 46]);
    expectKey('ratios-practice-02', answer);
  });

  it('ratios-practice-03', () => {
    const answer = solve((kg) => (340 * kg + 460) / (kg + 1) - 385);
    expectKey('ratios-practice-03', answer);
  });

  it('ratios-practice-04', () => {
    const answer = 4 * only(range(1, 100).filter((k) => 2 * 7 * k + 5 * 4 * k + 10 * 3 * k === 960));
    expectKey('ratios-practice-04', answer);
  });

  it('ratios-practice-05', () => {
    const son = solve((age) => (3.5 * age + 10) / (age + 10) - 9 / 4);
    expectKey('ratios-practice-05', 3.5 * son - son);
  });

  it('ratios-practice-06', () => {
    const answer = [8, 16, 20].reduce((milk, drawn) => milk - (drawn * milk) / 80, 80);
    expectKey('ratios-practice-06', answer);
  });

  it('ratios-practice-07', () => {
    const jaya = sum(range(1, 12).map((month) => (month <= 6 ? 60 : 40)));
    const kiran = sum(range(1, 12).map((month) => (month <= 3 ? 0 : 80)));
    expectKey('ratios-practice-07', (66000 * kiran) / (jaya + kiran));
  });

  it('ratios-practice-08', () => {
    const mohanSpends = solve((spent) => 400 / spent - 3 / 2);
    expectKey('ratios-practice-08', 100 / (400 - mohanSpends));
  });

  it('ratios-practice-09', () => {
    const answer = solve((value) => value - sum([0.2, 0.3, 0.5].map((w) => value * w * w)) - 93000);
    expectKey('ratios-practice-09', answer);
  });

  it('ratios-practice-10', () => {
    const brought = solveSystem(
      ([a, b, c]) => [a / 3 + b / 4 + c / 5 - 9100, a - a / 3 - (b - b / 4), b - b / 4 - (c - c / 5)],
      [1, 1, 1],
    );
    expectKey('ratios-practice-10', sum(brought));
  });

  it('ratios-practice-11', () => {
    const [fixed, each] = solveSystem(([f, v]) => [f / 40 + v - 7000, f / 60 + v - 6200], [1, 1]);
    expectKey('ratios-practice-11', fixed / 80 + each);
  });

  it('ratios-practice-12', () => {
    const [before, , after] = solveSystem(
      ([a, x, b]) => [(a + x + b) / 11 - 48, (a + x) / 6 - 44, (x + b) / 6 - 55],
      [1, 1, 1],
    );
    expectKey('ratios-practice-12', (before + after) / 10);
  });

  it('ratios-practice-13', () => {
    const piece = (p, q) => solve((x) => (p * (12 - x) + q * x) / 12 - (q * (18 - x) + p * x) / 18);
    expect(piece(10, 70)).toBeCloseTo(piece(55, 30));
    expectKey('ratios-practice-13', piece(10, 70));
  });

  it('ratios-practice-14', () => {
    const answer = solve((water) => 54 - up(50 * (1 - water / 100), 35));
    expectKey('ratios-practice-14', answer);
  });

  it('ratios-practice-15', () => {
    const answer = solveSystem(
      ([a, n]) => [(a * n + 96) / (n + 1) - (a + 3), (a * n + 103) / (n + 2) - (a + 1)],
      [40, 15],
    )[0];
    expectKey('ratios-practice-15', answer);
  });

  it('ratios-practice-16', () => {
    const middle = only(range(1, 90).filter((m) => 5 * 18 + 5 * 42 - m === 9 * 30));
    const tops = [...combinations(range(middle + 1, 60), 3)].map((three) => 5 * 42 - middle - sum(three));
    expectKey('ratios-practice-16', Math.max(...tops));
  });

  it('ratios-practice-17', () => {
    const costs = range(0, 120).map((tenths) => {
      const mid = tenths / 10;
      const strong = solve((s) => 0.2 * (30 - mid - s) + 0.5 * mid + 0.8 * s - 18, 0, 30 - mid);
      return 30 * (30 - mid - strong) + 40 * mid + 90 * strong;
    });
    expectKey('ratios-practice-17', Math.min(...costs));
  });

  it('ratios-practice-18', () => {
    const transfer = (syrup, jug) => {
      const poured = (jug * syrup) / 30;
      return syrup - poured + (jug * (30 - syrup + poured)) / (30 + jug);
    };
    expectKey(
      'ratios-practice-18',
      solve((jug) => transfer(transfer(30, jug), jug) - (30 * 13) / 18, 0, 30),
    );
  });

  it('ratios-practice-19', () => {
    const erased = range(3, 200).flatMap((n) =>
      range(1, n - 1).filter((k) => near((sum(range(1, n)) - 2 * k - 1) / (n - 2), 24 + 13 / 46)),
    );
    expectKey('ratios-practice-19', only(erased));
  });

  it('ratios-practice-20', () => {
    const fits = product(range(1, 139), range(1, 139))
      .filter(([a, b]) => a + b > 125 && a + b < 140)
      .flatMap(([a, b]) =>
        range(1, b - 1).filter((k) => 60 * a + 66 * k === 61 * (a + k) && 75 * b - 66 * k === 76.5 * (b - k)),
      );
    expectKey('ratios-practice-20', only(fits));
  });
});

describe('topic-test', () => {
  it('ratios-topic-test-01', () => {
    const answer = solve((x) => (7 + x) / (13 + x) - (19 + x) / (31 + x), 0, 100);
    expectKey('ratios-topic-test-01', answer);
  });

  it('ratios-topic-test-02', () => {
    const answer = solve((kg) => mean([...copies(7, 65), kg]) - mean([...copies(7, 65), 58]) - 1.75);
    expectKey('ratios-topic-test-02', answer);
  });

  it('ratios-topic-test-03', () => {
    const answer = solve((lost) => (0.07 * 60) / (60 - lost) - 0.12, 0, 55);
    expectKey('ratios-topic-test-03', answer);
  });

  it('ratios-topic-test-04', () => {
    const answer = solve((total) => (total * (1 / 3)) / (1 / 2 + 1 / 3 + 1 / 5) - total * 0.3 - 140);
    expectKey('ratios-topic-test-04', answer);
  });

  it('ratios-topic-test-05', () => {
    const answer = solve((bill) => 7 * 450 + bill / 8 + 280 - bill);
    expectKey('ratios-topic-test-05', answer);
  });

  it('ratios-topic-test-06', () => {
    const answer = solve((v) => (0.7 * (v - 15)) / (0.3 * (v - 15) + 15) - 14 / 11, 15);
    expectKey('ratios-topic-test-06', answer);
  });

  it('ratios-topic-test-07', () => {
    const answer = solve((profit) => (5 / 8) * down(profit, 10) - (5 / 8) * down(profit, 20) - 7500);
    expectKey('ratios-topic-test-07', answer);
  });

  it('ratios-topic-test-08', () => {
    const child = solve((age) => mean([...copies(4, 27 + 5), age]) - 26);
    expectKey('ratios-topic-test-08', mean([...copies(4, 32 + 10 - child), 10]));
  });

  it('ratios-topic-test-09', () => {
    const answer = solveSystem(
      ([x, y, z]) => [(2 * x) / 3 + z / 3 - 39, x / 3 + (3 * y) / 4 - 39, y / 4 + (2 * z) / 3 - 39],
      [1, 1, 1],
    )[1];
    expectKey('ratios-topic-test-09', answer);
  });

  it('ratios-topic-test-10', () => {
    const average = (girls, boys) => (78 * girls + 66 * boys) / (girls + boys);
    const fits = product(range(1, 120), range(13, 120)).filter(
      ([g, b]) =>
        g > b && g + b > 40 && Number.isInteger(average(g, b)) && near(average(g, b) - average(g, b + 6), 1),
    );
    expectKey('ratios-topic-test-10', only(fits.map(([girls]) => girls)));
  });
});

describe('cat-1', () => {
  it('ratios-cat-1-01', () => {
    const answer = solve(
      (pay) => percentChange(mean([pay, 1, 1, 1, 1]), mean([up(pay, 20), 1, 1, 1, 1])) - 8,
    );
    expectKey('ratios-cat-1-01', answer);
  });

  it('ratios-cat-1-02', () => {
    const replace = (strength, part, added) => strength * (1 - part) + added * part;
    const part = solve((f) => replace(replace(40, f, 0), f, 100) - 47.5, 0, 1);
    expectKey('ratios-cat-1-02', replace(replace(40, part, 100), part, 0));
  });
});

describe('cat-2', () => {
  it('ratios-cat-2-01', () => {
    const numbers = solveSystem(
      ([a, b, c]) => [(a + b) / 7 - (b + c) / 8, (b + c) / 8 - (c + a) / 9, a * b * c - 480],
      [7, 7, 7],
    );
    expectKey('ratios-cat-2-01', sum(numbers.map((x) => x * x)));
  });

  it('ratios-cat-2-02', () => {
    const answer = solveSystem(
      ([k, x]) => [(5 * k - x) / 7 - (4 * k - 35) / 5, (4 * k - 35) / 5 - (3 * k + x + 35) / 8],
      [1, 1],
    )[1];
    expectKey('ratios-cat-2-02', answer);
  });

  it('ratios-cat-2-03', () => {
    const answer = solveSystem(
      ([p, r, m]) => [
        (50 * p + m) / (p + 1) - 56,
        (80 * r + m) / (r + 1) - 72,
        (50 * p + m + 80 * r) / (p + 1 + r) - 64,
      ],
      [1, 1, 60],
    )[2];
    expectKey('ratios-cat-2-03', answer);
  });
});

describe('xat-1', () => {
  it('ratios-xat-1-01', () => {
    const answer = solve((share) => 1 / (share / 20 + (1 - share) / 15) - 18, 0, 1);
    expectKey('ratios-xat-1-01', answer);
  });

  it('ratios-xat-1-02', () => {
    const count = (list, value) => list.filter((x) => x === value).length;
    const lists = product(range(1, 10), range(1, 10), range(1, 10), [10], range(10, 15), range(10, 15))
      .map((six) => [...six, 84 - sum(six)])
      .filter((list) => list[6] >= 10 && list.every((x) => x === 7 || count(list, x) < count(list, 7)));
    expectKey('ratios-xat-1-02', Math.max(...lists.map((list) => list[6])));
  });

  it('ratios-xat-1-03', () => {
    const stops = [9, 21, 30];
    const byStretch = sum(range(1, 30).map((km) => 30 / stops.filter((stop) => stop >= km).length));
    expectKey('ratios-xat-1-03', byStretch - (30 * 30 * 30) / sum(stops));
  });
});

describe('snap-1', () => {
  it('ratios-snap-1-01', () => {
    const answer = solve((x) => 12 / 18 - 18 / x) / solve((x) => 4 / x - x / 81);
    expectKey('ratios-snap-1-01', answer);
  });

  it('ratios-snap-1-02', () => {
    const first = only(range(1, 99, 2).filter((n) => mean(range(n, n + 12, 2)) === 41));
    expectKey('ratios-snap-1-02', mean(range(first, first + 18, 2)));
  });
});

describe('live', () => {
  it('ratios-live-01', () => expectKey('ratios-live-01', (12 * (25000 / 100) ** 2) / 10000));

  it('ratios-live-02', () => {
    const axle = solve((turns) => 18 * turns - 48 * 15);
    expectKey(
      'ratios-live-02',
      solve((turns) => 40 * turns - 30 * axle),
    );
  });

  it('ratios-live-03', () => {
    const [monday, middle] = solveSystem(
      ([m, rest]) => [(m + rest) / 4 - 34, (rest + 1.25 * m) / 4 - 36],
      [1, 1],
    );
    expectKey('ratios-live-03', (monday + middle + 1.25 * monday) / 5);
  });

  it('ratios-live-04', () => {
    const answer = solve((added) => (40 * 18 + added * 24) / (40 + added) - 22);
    expectKey('ratios-live-04', answer);
  });

  it('ratios-live-05', () => {
    const answer = only(range(9, 2000, 9).filter((n) => 6 * ((2 * n) / 9 - 20) === n + 30));
    expectKey('ratios-live-05', answer);
  });

  it('ratios-live-06', () => {
    const results = [36, 42, 46, 56];
    expectKey(
      'ratios-live-06',
      Math.max(...solveSystem((xs) => xs.map((x, i) => x + (sum(xs) - x) / 3 - results[i]), [1, 1, 1, 1])),
    );
  });

  it('ratios-live-07', () => {
    const juice = 2 * (1 / 2) + 3 * (2 / 3) + 2.5 * (4 / 5);
    expectKey('ratios-live-07', juice / (2 + 3 + 2.5 - juice));
  });

  it('ratios-live-08', () => {
    const answer = solve((rise) => (down(1, 25) * up(1, rise) ** 2) / up(1, 50) - 2);
    expectKey('ratios-live-08', answer);
  });

  it('ratios-live-09', () => {
    const old = only(range(1, 500).filter((n) => 42 * n + 500 === 44 * (n + 10)));
    expectKey(
      'ratios-live-09',
      range(1, 500).find((more) => 420 * old + 500 * (10 + more) >= 475 * (old + 10 + more)),
    );
  });
});
