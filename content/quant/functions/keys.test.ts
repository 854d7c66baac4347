import { describe, it } from 'vitest';
import { expectKey, only, product, range, sum } from '../../src/checking';
import {
  count,
  distinct,
  log,
  lowestAt,
  maximum,
  minimum,
  multiply,
  near,
  optionFor,
  repeat,
  root,
  roots,
  tuples,
} from '../equations/solving';
import { digits } from '../numbers/integers';

describe('practice', () => {
  it('functions-practice-01', () => expectKey('functions-practice-01', log(4, 128) + log(27, 9)));

  it('functions-practice-02', () => {
    const f = (x) => 3 * x - 2;
    const g = (x) => x * x + 1;
    expectKey('functions-practice-02', f(g(2)) - g(f(2)));
  });

  it('functions-practice-03', () =>
    expectKey(
      'functions-practice-03',
      root((x) => 4 ** (x + 1) - 8 ** (x - 2)),
    ));

  it('functions-practice-04', () =>
    expectKey(
      'functions-practice-04',
      root((x) => (2 * x + 5) / (x - 3) - 4),
    ));

  it('functions-practice-05', () => expectKey('functions-practice-05', Math.log10(7.2), { within: 0.001 }));

  it('functions-practice-06', () =>
    expectKey(
      'functions-practice-06',
      count(range(-20, 20), (x) => x + 3 > 0 && Number.isFinite(Math.sqrt(36 - x * x) / Math.log10(x + 3))),
    ));

  it('functions-practice-07', () => {
    const fits = ([atTwo, atFour]) => 2 * atTwo + atFour === 3 * 2 ** 2 && 2 * atFour + atTwo === 3 * 4 ** 2;
    expectKey('functions-practice-07', only(tuples(range(-40, 40), 2).filter(fits))[0]);
  });

  it('functions-practice-08', () =>
    expectKey('functions-practice-08', sum(roots((x) => log(2, x - 3) + log(2, x + 4) - 3))));

  it('functions-practice-09', () => expectKey('functions-practice-09', digits(12n ** 30n).length));

  it('functions-practice-10', () =>
    expectKey(
      'functions-practice-10',
      maximum((x) => Math.min(3 * x + 2, x + 8, 18 - x)),
    ));

  it('functions-practice-11', () => {
    const f = (n) => (n === 1 ? 4 : f(n - 1) + f(1) + 2 * (n - 1));
    expectKey('functions-practice-11', f(12));
  });

  it('functions-practice-12', () =>
    expectKey(
      'functions-practice-12',
      repeat((x) => (x - 1) / (x + 1), 50, 3),
    ));

  it('functions-practice-13', () =>
    expectKey('functions-practice-13', sum(roots((x) => 4 ** x - 11 * 2 ** (x + 1) + 64))));

  it('functions-practice-14', () => {
    const a = log(6, 12);
    expectKey(
      'functions-practice-14',
      optionFor(log(18, 24), {
        '$\\frac{2a - 1}{3 - a}$': (2 * a - 1) / (3 - a),
        '$\\frac{3 - a}{2a - 1}$': (3 - a) / (2 * a - 1),
        '$\\frac{2a + 1}{3 - a}$': (2 * a + 1) / (3 - a),
        '$\\frac{2a - 1}{a + 1}$': (2 * a - 1) / (a + 1),
      }),
    );
  });

  it('functions-practice-15', () =>
    expectKey(
      'functions-practice-15',
      count(range(-50, 50), (x) => x * x - 6 * x > 0 && -Math.log2(x * x - 6 * x) >= -4),
    ));

  it('functions-practice-16', () =>
    expectKey(
      'functions-practice-16',
      count(range(-50, 50), (n) => Math.floor(Math.sqrt(10 * n - 14)) === n),
    ));

  it('functions-practice-17', () => {
    const sources = (c) => (c < -1 ? [] : [1 - Math.sqrt(1 + c), 1 + Math.sqrt(1 + c)]);
    expectKey('functions-practice-17', repeat((values) => distinct(values.flatMap(sources)), 4, [3]).length);
  });

  it('functions-practice-18', () => {
    const total = (n) => sum(range(1, n).map((k) => k.toString(3).length - 1));
    expectKey(
      'functions-practice-18',
      range(1, 500).find((n) => total(n) > 1500),
    );
  });

  it('functions-practice-19', () => {
    const logs = range(2, 2000).map(Math.log);
    expectKey(
      'functions-practice-19',
      sum(logs.map((a) => count(logs, (b) => Math.abs((2 * b) / a + (6 * a) / b - 7) < 1e-12))),
    );
  });

  it('functions-practice-20', () => {
    const f = (n) => (n === 0 ? 0 : f(Math.floor(n / 3)) + [0, 1, -1][n % 3]);
    expectKey(
      'functions-practice-20',
      count(range(1, 242), (n) => f(n) === 0),
    );
  });
});

describe('topic-test', () => {
  it('functions-topic-test-01', () =>
    expectKey('functions-topic-test-01', only(range(9, 1000).filter((x) => near(log(3, log(2, x - 7)), 2)))));

  it('functions-topic-test-02', () => {
    const x = root((t) => 2 * t - 1 - 5);
    expectKey('functions-topic-test-02', 4 * x * x + 2 * x);
  });

  it('functions-topic-test-03', () => {
    const values = tuples(range(-3, 3), 2).map(([a, b]) => {
      const c = (-6 - 9 - a * 4 ** 5 - b * 4 ** 3) / 4;
      return a * (-4) ** 5 + b * (-4) ** 3 - 4 * c + 9;
    });
    expectKey('functions-topic-test-03', only(values));
  });

  it('functions-topic-test-04', () =>
    expectKey('functions-topic-test-04', 1 / root((a) => 4 ** a - 10) + 2 / root((b) => 5 ** b - 10)));

  it('functions-topic-test-05', () =>
    expectKey(
      'functions-topic-test-05',
      count(range(-10, 10), (k) => roots((x) => (x * x + 8 * x + 4) / (x * x + 4) - k).length > 0),
    ));

  it('functions-topic-test-06', () =>
    expectKey(
      'functions-topic-test-06',
      multiply(roots((x) => log(3, x ** log(3, x) / (81 * x ** 3)), 0.125, 200)),
    ));

  it('functions-topic-test-07', () => {
    const inputs = [1, ...range(2, 10).flatMap((n) => [n, 1 / n])];
    expectKey('functions-topic-test-07', sum(inputs.map((x) => (3 * x * x + 1) / (x * x + 1))));
  });

  it('functions-topic-test-08', () => {
    const lines = product(range(-9, -1), range(-20, 20)).map(
      ([a, b]) =>
        (x) =>
          a * x + b,
    );
    expectKey(
      'functions-topic-test-08',
      only(lines.filter((f) => range(0, 3).every((x) => f(f(x)) === 9 * x - 8)).map((f) => f(2))),
    );
  });

  it('functions-topic-test-09', () => {
    const forced = repeat((zeros) => distinct(zeros.flatMap((x) => [x, 6 - x, 16 - x])), 60, [1]);
    expectKey(
      'functions-topic-test-09',
      count(forced, (x) => x >= -50 && x <= 103),
    );
  });

  it('functions-topic-test-10', () =>
    expectKey(
      'functions-topic-test-10',
      minimum((x) => log(x, 8) + log(512 / x, 4096), 1.01, 511),
    ));
});

describe('cat-1', () => {
  it('functions-cat-1-01', () =>
    expectKey('functions-cat-1-01', sum(roots((x) => log(x - 1, 2 * x * x - 9 * x + 11) - 2))));

  it('functions-cat-1-02', () => {
    const quadratics = tuples(range(-4, 4, 0.125), 2).map(
      ([a, b]) =>
        (x) =>
          9 + a * (x * x - 9) + b * (x - 3),
    );
    const inputs = range(-10, 10, 1 / 64);
    const bounded = quadratics.filter((f) => inputs.every((x) => 2 * x + 1 <= f(x) && f(x) <= x * x + 2));
    expectKey('functions-cat-1-02', only(bounded.map((f) => f(7))));
  });
});

describe('cat-2', () => {
  it('functions-cat-2-01', () => {
    const yFor = (x) => 4 ** (7 - log(2, x));
    const x = root((t) => log(4, t) + log(2, yFor(t)) - 8, 1, 200);
    expectKey('functions-cat-2-01', x + yFor(x));
  });

  it('functions-cat-2-02', () => {
    const values = range(0.5, 1500).map((tick) => sum([2, 3, 4].map((k) => Math.floor((k * tick) / 120))));
    expectKey(
      'functions-cat-2-02',
      count(distinct(values), (value) => value >= 1 && value <= 100),
    );
  });

  it('functions-cat-2-03', () => {
    const [two, three] = only(
      tuples(range(-20, 20), 2).filter(([a, b]) => a + a + b === 11 && a + b + b === 13),
    );
    expectKey(
      'functions-cat-2-03',
      root((value) => value + 4 * two - 3 * three),
    );
  });
});

describe('xat-1', () => {
  it('functions-xat-1-01', () =>
    expectKey(
      'functions-xat-1-01',
      Math.max(...range(1, 200).filter((n) => 10 * Math.log10(10 ** (70 / 10) * n) <= 85)),
    ));

  it('functions-xat-1-02', () => {
    const totals = product(range(-12, -6), range(10, 50), range(-80, -20)).flatMap(([a, b, c]) => {
      const p = (x) => x ** 4 + a * x ** 3 + b * x * x + c * x + (1 - a - b - c);
      return p(1) === 2 && p(2) === 5 && p(3) === 10 ? [p(6) + p(-2)] : [];
    });
    expectKey('functions-xat-1-02', only(totals));
  });

  it('functions-xat-1-03', () => {
    const values = { p: log(4, 9), q: log(9, 25), r: log(25, 125) };
    const order = Object.keys(values).sort((a, b) => values[a] - values[b]);
    expectKey('functions-xat-1-03', `$${order.join(' < ')}$`);
  });
});

describe('snap-1', () => {
  it('functions-snap-1-01', () => expectKey('functions-snap-1-01', 9 ** log(3, 5) + 8 ** log(2, 3)));

  it('functions-snap-1-02', () => {
    const star = (a, b) => a * b - a + 2 * b;
    expectKey(
      'functions-snap-1-02',
      root((x) => star(3, x) - 27),
    );
  });
});

describe('live', () => {
  it('functions-live-01', () =>
    expectKey('functions-live-01', root((x) => 3 ** (x + 2) - 3 ** x - 648) ** 3));

  it('functions-live-02', () =>
    expectKey(
      'functions-live-02',
      count(range(1, 500), (start) => repeat((n) => (n % 2 ? n + 5 : n / 2), 3, start) === 16),
    ));

  it('functions-live-03', () =>
    expectKey(
      'functions-live-03',
      only(range(2, 1000).filter((n) => near(sum([2, 3, 6].map((base) => 1 / log(base, n))), 2 / 3))),
    ));

  it('functions-live-04', () => {
    const f = (x) => Math.abs(x - 3) - 2;
    const g = (x) => 5 - 3 * f(2 * x + 1);
    expectKey('functions-live-04', lowestAt((x) => -g(x)) + maximum(g));
  });

  it('functions-live-05', () =>
    expectKey(
      'functions-live-05',
      maximum((x) => 0.5 ** (x * x - 6 * x + 5)),
    ));

  it('functions-live-06', () => {
    const f = (x) => x * x - 6 * x + 13;
    expectKey('functions-live-06', minimum(f, 1, 7) + maximum(f, 1, 7));
  });

  it('functions-live-07', () =>
    expectKey('functions-live-07', root((a) => a + 2 ** a - 12) + root((b) => b + log(2, b - 3) - 15)));

  it('functions-live-08', () => {
    const candidates = range(-20, 20, 0.5).map((k) => (x) => (k * x + 3) / (2 * x - 5));
    expectKey(
      'functions-live-08',
      only(candidates.filter((f) => range(6, 9).every((x) => near(f(f(x)), x))).map((f) => f(4))),
    );
  });
});
