import { describe, it } from 'vitest';
import { expectKey, range, permutations, only, sum } from '../../src/checking';
import { compound, down, loanBalance, near, percentChange, solve, solveSystem, up } from './arithmetic';

describe('practice', () => {
  it('percentages-practice-01', () => {
    const answer = solve((cut) => 125 * (100 - cut) - 110 * 100);
    expectKey('percentages-practice-01', answer);
  });

  it('percentages-practice-02', () => {
    const answer = solve((cost) => down(up(cost, 40), 15) - cost - 228);
    expectKey('percentages-practice-02', answer);
  });

  it('percentages-practice-03', () => {
    const answer = solveSystem(([p, r]) => [up(p, 3 * r) - 9440, up(p, 5 * r) - 10400], [9000, 5])[1];
    expectKey('percentages-practice-03', answer);
  });

  it('percentages-practice-04', () => {
    const answer = solveSystem(
      ([max, pass]) => [0.32 * max + 18 - pass, 0.45 * max - 34 - pass],
      [100, 50],
    )[1];
    expectKey('percentages-practice-04', answer);
  });

  it('percentages-practice-05', () => expectKey('percentages-practice-05', percentChange(30 / 8, 24 / 5)));

  it('percentages-practice-06', () => {
    const answer = solve((loss) => 28800 - 14400 / up(1, 20) - 14400 / down(1, loss) - 800, 0, 90);
    expectKey('percentages-practice-06', answer);
  });

  it('percentages-practice-07', () => {
    const answer = solve((p) => up(up(up(p, 10), 10), 10) - up(p, 30) - 775);
    expectKey('percentages-practice-07', answer);
  });

  it('percentages-practice-08', () => {
    const answer = percentChange(800, down(up(1000, 20), 10));
    expectKey('percentages-practice-08', answer);
  });

  it('percentages-practice-09', () => {
    const valid = (listed) => down(down(listed, 15), 4);
    expectKey(
      'percentages-practice-09',
      solve((n) => 0.55 * valid(n) - 0.45 * valid(n) - 2040),
    );
  });

  it('percentages-practice-10', () => {
    const dried = solve((kg) => down(kg, 10) - down(1, 82));
    expectKey('percentages-practice-10', up(36, 25) / dried);
  });

  it('percentages-practice-11', () => {
    const answer = 2 * solve((x) => loanBalance(42000, 10, [x, x])) - 42000;
    expectKey('percentages-practice-11', answer);
  });

  it('percentages-practice-12', () => {
    const answer = solve((rise) => up(80, rise) + down(20, 5) - up(100, 15));
    expectKey('percentages-practice-12', answer);
  });

  it('percentages-practice-13', () => {
    const answer = solve((markup) => down(5 * up(100, markup), 10) - up(600, 20));
    expectKey('percentages-practice-13', answer);
  });

  it('percentages-practice-14', () => {
    const answer = solve((cost) => up(cost, 10) - 90 - up(down(cost, 20), 30));
    expectKey('percentages-practice-14', answer);
  });

  it('percentages-practice-15', () => {
    const answer = solve((s) => 9000 + 0.04 * (s - 50000) - 0.06 * s - 2200);
    expectKey('percentages-practice-15', answer);
  });

  it('percentages-practice-16', () => {
    const answer = Math.max(...range(0, 2500).map((i) => down(up(100, i / 10), 0.04 * i) - 100));
    expectKey('percentages-practice-16', answer);
  });

  it('percentages-practice-17', () => {
    const answer = range(1, 100).find((n) =>
      range(0, n).some((p) => 1000 * p > 710 * n && 1000 * p < 714 * n),
    );
    expectKey('percentages-practice-17', answer);
  });

  it('percentages-practice-18', () => {
    const answer = solveSystem(
      ([loan, x]) => [
        loanBalance(loan, 20, [x, x, x]),
        0.2 * loan - 0.2 * loanBalance(loan, 20, [x, x]) - 5500,
      ],
      [1000, 500],
    )[0];
    expectKey('percentages-practice-18', answer);
  });

  it('percentages-practice-19', () => {
    const falls = range(0, 12).filter((f) =>
      range(0, 12 - f).some((big) => near(0.8 ** f * 1.5 ** big * 1.25 ** (12 - f - big), 1.728)),
    );
    expectKey('percentages-practice-19', only(falls));
  });

  it('percentages-practice-20', () => {
    const profit = (lamps, markup, full) => percentChange(lamps, up(full + down(lamps - full, 40), markup));
    expectKey(
      'percentages-practice-20',
      solveSystem(([n, m]) => [profit(n, m, 30) - 14, profit(n, m, 45) - 26], [60, 40])[1],
    );
  });
});

describe('topic-test', () => {
  it('percentages-topic-test-01', () => {
    const answer = -percentChange(100, up(down(100, 25), 20));
    expectKey('percentages-topic-test-01', answer);
  });

  it('percentages-topic-test-02', () => {
    const answer = up(
      solve((base) => up(base, 18) - 4248),
      12,
    );
    expectKey('percentages-topic-test-02', answer);
  });

  it('percentages-topic-test-03', () => {
    const answer = solve((gain) => 45 * up(1, gain) - 45 - 9 * up(1, gain));
    expectKey('percentages-topic-test-03', answer);
  });

  it('percentages-topic-test-04', () => {
    const interest = (p, r, year) => compound(p, r, year) - compound(p, r, year - 1);
    expectKey(
      'percentages-topic-test-04',
      solveSystem(([p, r]) => [interest(p, r, 2) - 1620, interest(p, r, 3) - 1749.6], [20000, 7])[0],
    );
  });

  it('percentages-topic-test-05', () => {
    const answer = solve((price) => 1680 / down(price, 12.5) - 1680 / price - 5);
    expectKey('percentages-topic-test-05', answer);
  });

  it('percentages-topic-test-06', () => {
    const prices = (cost) => [20, 10, 25].reduce((list, gain) => [...list, up(list.at(-1), gain)], [cost]);
    const cost = solve((c) => prices(c)[3] - prices(c)[2] - (prices(c)[1] - c) - 520);
    expectKey('percentages-topic-test-06', prices(cost)[3]);
  });

  it('percentages-topic-test-07', () => {
    const answer =
      4 * only(range(1, 100).filter((blocks) => near((18 + 3 * blocks) / (45 + 4 * blocks), 0.6)));
    expectKey('percentages-topic-test-07', answer);
  });

  it('percentages-topic-test-08', () => {
    const answer = solve((rate) => up(9000 - 3000, (rate * 5) / 12) - 6450);
    expectKey('percentages-topic-test-08', answer);
  });

  it('percentages-topic-test-09', () => {
    const cycle = (price, x) => down(up(price, x), x);
    const [price, x] = solveSystem(
      ([p, x]) => [p - cycle(p, x) - 625, cycle(p, x) - cycle(cycle(p, x), x) - 600],
      [15000, 19],
    );
    expectKey('percentages-topic-test-09', up(price, x));
  });

  it('percentages-topic-test-10', () => {
    const answer = solve((discount) => (down(1100, 10) / 880) * down(100, discount) - 108);
    expectKey('percentages-topic-test-10', answer);
  });
});

describe('cat-1', () => {
  it('percentages-cat-1-01', () => {
    const answer = solve((p) => (60 * 25) / (60 * 25 + 40 * p) - 0.375);
    expectKey('percentages-cat-1-01', answer);
  });

  it('percentages-cat-1-02', () => {
    const answer = solve((r) => compound(60, 10, 4) + up(40, 2 * r) - compound(100, 10, 2) - 14.846);
    expectKey('percentages-cat-1-02', answer);
  });

  it('percentages-cat-1-03', () => {
    const table = solve((t) => up(t, 30) + down(100, 20) - up(t + 100, 10));
    const rise = solve((k) => percentChange(table, up(table, 30) + k) - 2 * percentChange(100, 80 + k));
    expectKey('percentages-cat-1-03', percentChange(table + 100, up(table, 30) + 80 + 2 * rise));
  });
});

describe('cat-2', () => {
  it('percentages-cat-2-01', () => {
    const cost = solve((c) => down(100, 10) - c - 3 * (c - down(100, 30)));
    expectKey('percentages-cat-2-01', percentChange(cost, down(100, 16)));
  });

  it('percentages-cat-2-02', () => {
    const answer = sum(
      solveSystem(
        ([y, e]) => [
          compound(y, 10, 4) - up(compound(e, 10, 2), 10),
          compound(y, 10, 4) + compound(e, 10, 2) - y - e - 69510,
        ],
        [1000, 1000],
      ),
    );
    expectKey('percentages-cat-2-02', answer);
  });
});

describe('xat-1', () => {
  it('percentages-xat-1-01', () => {
    const tax = (x) => 0.1 * Math.min(4, Math.max(0, x - 4)) + 0.25 * Math.max(0, x - 8);
    const income = solve((x) => tax(x) / x - 0.15);
    expectKey('percentages-xat-1-01', Math.round(percentChange(tax(income), tax(up(income, 25)))));
  });

  it('percentages-xat-1-02', () => {
    const coupons = [
      (bill) => down(bill, 20),
      (bill) => bill - 500,
      (bill) => bill - Math.min(350, bill / 10),
    ];
    expectKey(
      'percentages-xat-1-02',
      Math.min(...[...permutations(coupons)].map((order) => order.reduce((bill, use) => use(bill), 4000))),
    );
  });

  it('percentages-xat-1-03', () => {
    const answer = range(0, 2000).find((sold) => 10 * sold * (400 - 140 - 40) >= 11 * (90000 + 2000 * 110));
    expectKey('percentages-xat-1-03', answer);
  });
});

describe('snap-1', () => {
  it('percentages-snap-1-01', () => {
    const answer = 100 - [25, 20, 5].reduce((price, cut) => down(price, cut), 100);
    expectKey('percentages-snap-1-01', answer);
  });

  it('percentages-snap-1-02', () => {
    const rate = solve((r) => compound(1, r, 7) - 3, 0, 100);
    expectKey(
      'percentages-snap-1-02',
      solve((years) => compound(1, rate, years) - 27, 0, 100),
    );
  });
});

describe('live', () => {
  it('percentages-live-01', () => expectKey('percentages-live-01', -percentChange(5 / 4, up(5 / 8, 10))));

  it('percentages-live-02', () => {
    const answer = solve((rise) => down(10, 20) * up(100, rise) - up(1000, 12));
    expectKey('percentages-live-02', answer);
  });

  it('percentages-live-03', () => {
    const answer = solve((gain) => up(4, 24) + down(3, 8) + up(5, gain) - up(12, 16));
    expectKey('percentages-live-03', answer);
  });

  it('percentages-live-04', () => {
    const interest = (low) => 0.07 * low + 0.11 * (60000 - low);
    expectKey('percentages-live-04', interest(solve((low) => interest(60000 - low) - interest(low) - 480)));
  });

  it('percentages-live-05', () => {
    const answer = solve((price) => compound(price, -20, 2) - compound(price, -20, 3) - 19200);
    expectKey('percentages-live-05', answer);
  });

  it('percentages-live-06', () => {
    const answer = percentChange(up(5, 20) + up(3, 10) + down(2, 5), up(up(10, 25), 12));
    expectKey('percentages-live-06', answer);
  });

  it('percentages-live-07', () => {
    const answer = Number(solve((rate) => up(100 - 20 - 5, rate) - 100).toFixed(2));
    expectKey('percentages-live-07', answer);
  });

  it('percentages-live-08', () => {
    const cost = solve((c) => down(up(c, c / 100), 10) - 3510);
    expectKey('percentages-live-08', up(cost, cost / 100) - cost);
  });

  it('percentages-live-09', () => {
    const left = (salary) => down(down(salary, 30), 40);
    expectKey('percentages-live-09', (2 / 3) * left(solve((s) => 0.3 * s - left(s) / 3 - 9600)));
  });
});
