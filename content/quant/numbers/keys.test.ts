import { describe, it } from 'vitest';
import { combinations, expectKey, only, product, range, sum } from '../../src/checking';
import { count, multiply, near, tuples } from '../equations/solving';
import { digits, divisors, factorial, gcd, isSquare, lcm, timesDividing } from './integers';

describe('practice', () => {
  it('numbers-practice-01', () => expectKey('numbers-practice-01', Number((7n ** 83n + 8n ** 46n) % 10n)));

  it('numbers-practice-02', () => expectKey('numbers-practice-02', divisors(1400).length));

  it('numbers-practice-03', () =>
    expectKey(
      'numbers-practice-03',
      range(1, 1000).find((minutes) => [16, 20, 24].every((gap) => minutes % gap === 0)),
    ));

  it('numbers-practice-04', () => {
    const value = Number(`0.3${'18'.repeat(8)}`);
    const denominator = range(1, 1000).find((d) => near(value * d, Math.round(value * d)));
    expectKey('numbers-practice-04', denominator + value * denominator);
  });

  it('numbers-practice-05', () =>
    expectKey(
      'numbers-practice-05',
      only(
        tuples(range(0, 9), 2)
          .filter(([x, y]) => Number(`6${x}83${y}`) % 72 === 0)
          .map(sum),
      ),
    ));

  it('numbers-practice-06', () => expectKey('numbers-practice-06', timesDividing(factorial(50), 24n)));

  it('numbers-practice-07', () => expectKey('numbers-practice-07', Number(2n ** 100n % 56n)));

  it('numbers-practice-08', () =>
    expectKey(
      'numbers-practice-08',
      range(1000, 9999).find((n) => n % 4 === 1 && n % 7 === 2 && n % 9 === 5),
    ));

  it('numbers-practice-09', () =>
    expectKey(
      'numbers-practice-09',
      count(range(1, 210), (a) => gcd(a, 420 - a) === 14),
    ));

  it('numbers-practice-10', () => {
    const fits = range(1, 1000).filter((n) => n % 21 === 3 * Math.floor(n / 21));
    expectKey('numbers-practice-10', sum(fits));
  });

  it('numbers-practice-11', () =>
    expectKey(
      'numbers-practice-11',
      count(range(1, 360), (y) => isSquare(360 + y * y)),
    ));

  it('numbers-practice-12', () => {
    const base = only(
      range(6, 36).filter((b) => parseInt('23', b) * parseInt('34', b) === parseInt('1145', b)),
    );
    expectKey('numbers-practice-12', parseInt('256', base));
  });

  it('numbers-practice-13', () =>
    expectKey('numbers-practice-13', sum(divisors(600).filter((d) => d % 2 === 0))));

  it('numbers-practice-14', () =>
    expectKey(
      'numbers-practice-14',
      count(range(1, 500), (n) => [4, 6, 10].every((d) => n % d !== 0)),
    ));

  it('numbers-practice-15', () =>
    expectKey(
      'numbers-practice-15',
      347 % range(1, 977).findLast((n) => 347 % n === 599 % n && 599 % n === 977 % n),
    ));

  it('numbers-practice-16', () =>
    expectKey(
      'numbers-practice-16',
      count(range(1, 1000), (n) => (n * n - 1) % 120 === 0),
    ));

  it('numbers-practice-17', () =>
    expectKey(
      'numbers-practice-17',
      count(tuples(divisors(360), 3), (triple) => triple.reduce(lcm) === 360 && triple.reduce(gcd) === 1),
    ));

  it('numbers-practice-18', () =>
    expectKey(
      'numbers-practice-18',
      count(range(1, 500).map(BigInt), (n) => (3n ** n + n ** 3n) % 7n === 0n),
    ));

  it('numbers-practice-19', () => {
    const zeros = range(0, 650, 5).map((n) => timesDividing(factorial(n), 10n));
    expectKey(
      'numbers-practice-19',
      count(range(1, 150), (k) => !zeros.includes(k)),
    );
  });

  it('numbers-practice-20', () =>
    expectKey('numbers-practice-20', sum(range(1, 5000).filter((n) => isSquare(n * n + 17 * n + 1)))));
});

describe('topic-test', () => {
  it('numbers-topic-test-01', () =>
    expectKey(
      'numbers-topic-test-01',
      range(1, 1000).find((k) => Math.round(Math.cbrt(1176 * k)) ** 3 === 1176 * k),
    ));

  it('numbers-topic-test-02', () =>
    expectKey('numbers-topic-test-02', only(range(75, 5000, 204).map((n) => (n * n) % 17))));

  it('numbers-topic-test-03', () =>
    expectKey(
      'numbers-topic-test-03',
      Number(
        range(1, 50)
          .map(factorial)
          .reduce((a, b) => a + b) % 35n,
      ),
    ));

  it('numbers-topic-test-04', () =>
    expectKey(
      'numbers-topic-test-04',
      count(range(1, 1200), (k) => (2 ** 7 * 3 ** 4 * 5 ** 3) % (k * k) === 0 && (k * k) % 12 === 0),
    ));

  it('numbers-topic-test-05', () =>
    expectKey('numbers-topic-test-05', sum(digits(4n ** 12n * 5n ** 20n - 7n))));

  it('numbers-topic-test-06', () =>
    expectKey(
      'numbers-topic-test-06',
      range(100, 999).findLast(
        (n) => n % 4 === 3 && Math.floor(n / 4) % 5 === 2 && Math.floor(n / 4 / 5) % 7 === 4,
      ),
    ));

  it('numbers-topic-test-07', () =>
    expectKey(
      'numbers-topic-test-07',
      range(1, 500).find((pages) => range(1, pages).join('').length === 1047),
    ));

  it('numbers-topic-test-08', () => {
    const [[base, power]] = [
      [2n, 70n],
      [3n, 42n],
      [5n, 28n],
      [11n, 21n],
    ].sort(([a, m], [b, n]) => Number(b ** n - a ** m));
    expectKey('numbers-topic-test-08', `$${base}^{${power}}$`);
  });

  it('numbers-topic-test-09', () =>
    expectKey(
      'numbers-topic-test-09',
      count(range(1, 500), (n) => gcd(n * n + 14, n + 7) > 1),
    ));

  it('numbers-topic-test-10', () =>
    expectKey(
      'numbers-topic-test-10',
      count(range(1000, 9999), (n) => n % 11 === 0 && sum(digits(n)) === 17),
    ));
});

describe('cat-1', () => {
  it('numbers-cat-1-01', () =>
    expectKey(
      'numbers-cat-1-01',
      count(product(range(1, 100), range(1, 200)), ([x, y]) => x < y && 2 * (3 * y + 5 * x) === x * y),
    ));

  it('numbers-cat-1-02', () => {
    const factorsOfSquare = (n) => 2 * count(range(1, n), (d) => (n * n) % d === 0) - 1;
    expectKey(
      'numbers-cat-1-02',
      count(range(1, 199), (n) => factorsOfSquare(n) === 45),
    );
  });
});

describe('cat-2', () => {
  it('numbers-cat-2-01', () =>
    expectKey('numbers-cat-2-01', sum(range(1, 3016).filter((n) => n + sum(digits(n)) === 3016))));

  it('numbers-cat-2-02', () =>
    expectKey(
      'numbers-cat-2-02',
      count(
        product(range(1, 945), range(2, 70, 2)),
        ([first, terms]) => (terms * (first + first + terms - 1)) / 2 === 1890,
      ),
    ));
});

describe('xat-1', () => {
  it('numbers-xat-1-01', () =>
    expectKey(
      'numbers-xat-1-01',
      only(range(500, 1000).filter((n) => n % 6 === 5 && n % 8 === 7 && n % 9 === 8 && n % 11 === 0)) % 25,
    ));

  it('numbers-xat-1-02', () => expectKey('numbers-xat-1-02', Number(BigInt(range(1, 60).join('')) % 99n)));
});

describe('snap-1', () => {
  it('numbers-snap-1-01', () =>
    expectKey(
      'numbers-snap-1-01',
      Math.min(
        ...divisors(840)
          .filter((side) => 540 % side === 0)
          .map((side) => (840 * 540) / side ** 2),
      ),
    ));

  it('numbers-snap-1-02', () =>
    expectKey(
      'numbers-snap-1-02',
      range(0, 500).find((extra) => isSquare(5400 + extra)),
    ));
});

describe('live', () => {
  it('numbers-live-01', () => {
    const primes = range(2, 40).filter((n) => divisors(n).length === 2);
    expectKey(
      'numbers-live-01',
      only(
        combinations(primes, 3)
          .filter((three) => sum(three) === 40)
          .map(multiply),
      ),
    );
  });

  it('numbers-live-02', () => expectKey('numbers-live-02', Number((41n ** 35n + 29n ** 35n + 100n) % 35n)));

  it('numbers-live-03', () => {
    const total = BigInt(multiply(divisors(72)));
    expectKey('numbers-live-03', timesDividing(total, 2n) + timesDividing(total, 3n));
  });

  it('numbers-live-04', () =>
    expectKey('numbers-live-04', sum(range(1, 83).filter((k) => gcd(k, 84) === 1)) / 84));

  it('numbers-live-05', () =>
    expectKey(
      'numbers-live-05',
      count(range(1, 750).flatMap(digits), (digit) => digit === 7),
    ));

  it('numbers-live-06', () => expectKey('numbers-live-06', Number(3n ** (5n ** 7n) % 17n)));

  it('numbers-live-07', () => {
    const payable = tuples(range(0, 40), 2).map(([a, b]) => 8 * a + 11 * b);
    expectKey(
      'numbers-live-07',
      range(1, 300).findLast((amount) => !payable.includes(amount)),
    );
  });

  it('numbers-live-08', () => {
    const euclid = (a, b) => (b === 0n ? a : euclid(b, a % b));
    expectKey('numbers-live-08', Number(euclid(2n ** 36n - 1n, 2n ** 60n - 1n)));
  });

  it('numbers-live-09', () =>
    expectKey(
      'numbers-live-09',
      range(5, 199, 2)
        .map((n) => (n * n - 1) * (n * n - 9))
        .reduce(gcd),
    ));
});
