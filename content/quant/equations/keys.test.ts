import { describe, it } from 'vitest';
import { expectKey, only, product, range, sum } from '../../src/checking';
import { count, distinct, maximum, minimum, multiply, near, root, roots, tuples } from './solving';
import { digits } from '../numbers/integers';

describe('practice', () => {
  it('equations-practice-01', () => {
    const prices = tuples(range(1, 100), 2).filter(
      ([i, d]) => 5 * i + 3 * d === 410 && 3 * i + 5 * d === 470,
    );
    expectKey('equations-practice-01', only(prices.map(sum)));
  });

  it('equations-practice-02', () =>
    expectKey(
      'equations-practice-02',
      count(range(-50, 50), (x) => -7 < 3 - 2 * x && 3 - 2 * x <= 11),
    ));

  it('equations-practice-03', () => {
    const smaller = root((x) => x * (x + 4) - 45, 0);
    expectKey('equations-practice-03', smaller + smaller + 4);
  });

  it('equations-practice-04', () => {
    const x = root((t) => t - 1 / t - 5, 1);
    expectKey('equations-practice-04', x ** 2 + 1 / x ** 2);
  });

  it('equations-practice-05', () => {
    const son = root((s) => 4 * s + 6 - 3 * (s + 6));
    expectKey(
      'equations-practice-05',
      root((years) => 4 * son + years - 2 * (son + years)),
    );
  });

  it('equations-practice-06', () => {
    const sameSlope = roots((k) => (k - 1) * (k + 3) - 12);
    expectKey('equations-practice-06', only(sameSlope.filter((k) => !near(6 / 4, 9 / (k + 3)))));
  });

  it('equations-practice-07', () =>
    expectKey('equations-practice-07', sum(roots((x) => Math.abs(2 * x - 1) - x * x + 4))));

  it('equations-practice-08', () =>
    expectKey(
      'equations-practice-08',
      count(tuples(range(1, 72), 2), ([x, y]) => 7 * x + 11 * y === 500),
    ));

  it('equations-practice-09', () =>
    expectKey(
      'equations-practice-09',
      count(range(-50, 50), (x) => ((x + 4) * (x - 1) ** 2) / (x - 6) < 0),
    ));

  it('equations-practice-10', () => {
    const [p, q] = roots((x) => x * x - 5 * x + 3);
    expectKey('equations-practice-10', p ** 2 / q + q ** 2 / p);
  });

  it('equations-practice-11', () =>
    expectKey('equations-practice-11', sum(roots((x) => Math.sqrt(3 * x + 19) - x + 3))));

  it('equations-practice-12', () =>
    expectKey(
      'equations-practice-12',
      minimum((x) => (x * x + 2 * x + 17) / (x + 1), -0.99),
    ));

  it('equations-practice-13', () =>
    expectKey(
      'equations-practice-13',
      count(range(-20, 20), (k) =>
        range(-50, 50, 0.25).every((x) => (k - 2) * x * x + 2 * (k - 2) * x + 7 > 0),
      ),
    ));

  it('equations-practice-14', () =>
    expectKey(
      'equations-practice-14',
      root((n) => 14400 / n - 14400 / (n + 6) - 80, 1, 200),
    ));

  it('equations-practice-15', () => {
    const common = root((x) => x * x - ((x * x + 12) / x + 2) * x + 20, 0.5);
    expectKey('equations-practice-15', 12 / common + 20 / common);
  });

  it('equations-practice-16', () => {
    const pairs = tuples(range(-60, 60), 2).filter(([p, q]) => p * q === 3 * (p + q) + 3);
    expectKey('equations-practice-16', sum(distinct(pairs.map(sum))));
  });

  it('equations-practice-17', () =>
    expectKey(
      'equations-practice-17',
      only(
        range(1, 100)
          .map((fifths) => fifths / 5)
          .filter((k) => roots((x) => Math.abs(x * x - 10 * x + 9) - k * x, -5, 40).length === 3),
      ),
    ));

  it('equations-practice-18', () => {
    const solvable = (x) => roots((y) => x * y + (x + y) * (9 - x - y) - 15, -10, 10).length > 0;
    const values = range(-10, 10, 0.125).filter(solvable);
    expectKey('equations-practice-18', Math.max(...values) - Math.min(...values));
  });

  it('equations-practice-19', () =>
    expectKey(
      'equations-practice-19',
      sum(roots((x) => x ** 4 - 7 * x ** 3 + 10 * x * x - 14 * x + 4).map((x) => x * x)),
    ));

  it('equations-practice-20', () =>
    expectKey(
      'equations-practice-20',
      count(tuples(range(-20, 20), 2), ([x, y]) => Math.abs(x + y) + Math.abs(x - 2 * y) <= 6),
    ));
});

describe('topic-test', () => {
  it('equations-topic-test-01', () => {
    const fits = ([a, b]) => near((a + 2) / (b + 2), 3 / 4) && near((a - 3) / (b - 3), 2 / 3);
    expectKey('equations-topic-test-01', only(tuples(range(1, 60), 2).filter(fits).map(sum)));
  });

  it('equations-topic-test-02', () =>
    expectKey(
      'equations-topic-test-02',
      sum(
        range(-20, 20).filter((k) =>
          near(
            minimum((x) => x * x - 2 * (k - 1) * x + k + 11),
            0,
          ),
        ),
      ),
    ));

  it('equations-topic-test-03', () => {
    const prices = tuples(range(1, 75), 2).map(([p, n]) => [p, n, (300 - 3 * p - 4 * n) / 2]);
    expectKey(
      'equations-topic-test-03',
      only(prices.filter(([p, n, f]) => 5 * p + 7 * n + 3 * f === 505).map(sum)),
    );
  });

  it('equations-topic-test-04', () =>
    expectKey(
      'equations-topic-test-04',
      minimum((x) => 3 * Math.abs(x - 2) + Math.abs(x - 7) + Math.abs(x - 15)),
    ));

  it('equations-topic-test-05', () =>
    expectKey('equations-topic-test-05', multiply(roots((x) => (x * x - 4 * x) ** 2 + x * x - 4 * x - 30))));

  it('equations-topic-test-06', () =>
    expectKey(
      'equations-topic-test-06',
      minimum((y) => minimum((x) => x * x - x * y, -4, 3), -5, 2),
    ));

  it('equations-topic-test-07', () => {
    const fits = (k) => {
      const found = roots((x) => x ** 3 - 12 * x * x + k * x - 30, -15, 20);
      return found.length === 3 && found.some((x) => near(2 * x, sum(found)));
    };
    expectKey('equations-topic-test-07', only(range(1, 60).filter(fits)));
  });

  it('equations-topic-test-08', () =>
    expectKey(
      'equations-topic-test-08',
      count(range(-50, 50), (x) => Math.abs(Math.abs(x - 3) - 5) < 3),
    ));

  it('equations-topic-test-09', () =>
    expectKey(
      'equations-topic-test-09',
      count(
        range(-20, 30),
        (k) =>
          count(
            roots((x) => x * x - 2 * k * x + k + 12, 0, 16),
            (x) => x > 1 && x < 15,
          ) === 2,
      ),
    ));

  it('equations-topic-test-10', () =>
    expectKey(
      'equations-topic-test-10',
      minimum((x) => x + (2 * (44 - 2 * x)) / (x + 3), 0, 22),
    ));
});

describe('cat-1', () => {
  it('equations-cat-1-01', () =>
    expectKey(
      'equations-cat-1-01',
      only(
        tuples(range(-15, 15, 0.5), 2)
          .filter(([x, y]) => 5 * x * x + y * y + 16 === 4 * x * (y + 2))
          .map(sum),
      ),
    ));

  it('equations-cat-1-02', () =>
    expectKey(
      'equations-cat-1-02',
      sum(
        range(-50, 50).filter((a) => count(range(-60, 60), (x) => 2 * x * x - (a + 8) * x + 4 * a < 0) === 3),
      ),
    ));

  it('equations-cat-1-03', () => {
    const fits = ([a, b]) => a + b <= 60 && b > a && 20 * a + 50 * b + 200 * (60 - a - b) === 4500;
    expectKey(
      'equations-cat-1-03',
      Math.max(
        ...tuples(range(0, 60), 2)
          .filter(fits)
          .map(([a]) => a),
      ),
    );
  });
});

describe('cat-2', () => {
  it('equations-cat-2-01', () => {
    const choices = roots((x) => x * x - 29 * x + 100).map((square) => roots((x) => x * x - square));
    expectKey('equations-cat-2-01', Math.min(...product(...choices).map(([a, b]) => a + b + a * b)));
  });

  it('equations-cat-2-02', () => {
    const solutions = (k) => roots((x) => 12 * x + k - (x + 2) ** 2, -10, 20).filter((x) => x + 2 >= 0);
    expectKey(
      'equations-cat-2-02',
      count(range(-30, 60), (k) => solutions(k).length === 2),
    );
  });
});

describe('xat-1', () => {
  it('equations-xat-1-01', () =>
    expectKey(
      'equations-xat-1-01',
      count(range(1, 300), (km) => 600 + 14 * Math.max(0, km - 20) < Math.min(22 * km, 1500)),
    ));

  it('equations-xat-1-02', () =>
    expectKey(
      'equations-xat-1-02',
      multiply(roots((x) => x ** 3 - 5 * x * x + 2 * x + 3).map((x) => x * x + 1)),
    ));

  it('equations-xat-1-03', () => {
    const first = ([x, y]) => x * x > y * y;
    const second = ([x, y]) => x + y < 0;
    const settles = (holds) =>
      distinct(
        tuples(range(-5, 5, 0.5), 2)
          .filter(holds)
          .map(([x, y]) => x > y),
      ).length === 1;
    const verdicts = [
      ['Statement I alone is sufficient', first],
      ['Statement II alone is sufficient', second],
      ['Both together are sufficient, but neither alone is', (pair) => first(pair) && second(pair)],
    ];
    expectKey(
      'equations-xat-1-03',
      only(verdicts.filter(([, holds]) => settles(holds)).map(([text]) => text)),
    );
  });
});

describe('snap-1', () => {
  it('equations-snap-1-01', () =>
    expectKey(
      'equations-snap-1-01',
      root((scooters) => 2 * scooters + 3 * (45 - scooters) - 107),
    ));

  it('equations-snap-1-02', () =>
    expectKey('equations-snap-1-02', (47 ** 3 - 29 ** 3 - 18 ** 3) / (47 * 29 * 6)));
});

describe('live', () => {
  it('equations-live-01', () => {
    const fits = (n) => n === 7 * sum(digits(n)) && n - Number(digits(n).reverse().join('')) === 27;
    expectKey('equations-live-01', multiply(digits(only(range(10, 99).filter(fits)))));
  });

  it('equations-live-02', () =>
    expectKey(
      'equations-live-02',
      Math.max(
        ...tuples(range(0, 40), 2)
          .filter(([r, w]) => r + w <= 40 && 5 * r - 2 * w === 97)
          .map(([, w]) => w),
      ),
    ));

  it('equations-live-03', () => {
    const x = 2 + Math.sqrt(7);
    expectKey('equations-live-03', x ** 3 - 6 * x * x + 5 * x + 11);
  });

  it('equations-live-04', () =>
    expectKey(
      'equations-live-04',
      only(
        tuples(range(1, 21), 3)
          .filter(([x, y, z]) => x * (y + z) === 22 && y * (z + x) === 40 && z * (x + y) === 42)
          .map(multiply),
      ),
    ));

  it('equations-live-05', () => {
    const fits = ([rooms, last]) => 4 * rooms + 19 === 7 * (rooms - 1) + last;
    expectKey(
      'equations-live-05',
      Math.max(
        ...product(range(1, 50), range(1, 6))
          .filter(fits)
          .map(([rooms]) => 4 * rooms + 19),
      ),
    );
  });

  it('equations-live-06', () =>
    expectKey(
      'equations-live-06',
      maximum((x) => x * x * ((20 - 4 * x) / 3) ** 3, 0, 5),
    ));

  it('equations-live-07', () =>
    expectKey(
      'equations-live-07',
      minimum((x) => (x * x - 1) * (x * x + 10 * x + 24), -10, 10),
    ));

  it('equations-live-08', () => {
    const fits = ([a, b]) => [2, -2].every((x) => x ** 3 + a * x * x + b * x === 12);
    expectKey(
      'equations-live-08',
      only(
        tuples(range(-20, 20), 2)
          .filter(fits)
          .map(([a, b]) => a - b),
      ),
    );
  });
});
