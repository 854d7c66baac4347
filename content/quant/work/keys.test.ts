import { describe, it } from 'vitest';
import { expectKey, range, combinations, product, only, sum } from '../../src/checking';
import { copies, down, finishTime, near, solve, solveSystem, together } from '../percentages/arithmetic';

describe('practice', () => {
  it('work-practice-01', () => {
    const answer = solve((days) => together(20, days) - 12);
    expectKey('work-practice-01', answer);
  });

  it('work-practice-02', () => {
    const answer = solve((workers) => (workers * 9 * 16 * 360) / (18 * 8 * 15) - 480);
    expectKey('work-practice-02', answer);
  });

  it('work-practice-03', () => {
    const answer = solve((hours) => 7.5 / 6 - 7.5 / hours - 1) / 2;
    expectKey('work-practice-03', answer);
  });

  it('work-practice-04', () => {
    const answer = solve((days) => days - days / 1.6 - 9);
    expectKey('work-practice-04', answer);
  });

  it('work-practice-05', () => {
    const answer = (9000 * 4) / solve((days) => together(10, 15, days) - 4);
    expectKey('work-practice-05', answer);
  });

  it('work-practice-06', () => {
    const answer =
      1 /
      solveSystem(
        ([j, k, l]) => [20 * (j + k) - 1, 30 * (k + l) - 1, 5 * j + 15 * k + 30 * l - 1],
        [1, 1, 1],
      )[2];
    expectKey('work-practice-06', answer);
  });

  it('work-practice-07', () => {
    const answer = finishTime((day) => (day % 2 === 1 ? 1 / 9 : 1 / 12));
    expectKey('work-practice-07', answer);
  });

  it('work-practice-08', () => {
    const answer = solve((days) => days / 24 + (days - 4) / 16 - 1);
    expectKey('work-practice-08', answer);
  });

  it('work-practice-09', () => {
    const answer = finishTime((day) => (day <= 10 ? 300 : 400 * 0.9), 300 * 40) - 10;
    expectKey('work-practice-09', answer);
  });

  it('work-practice-10', () => {
    const [c, a] = solveSystem(([c, a]) => [10 * (3 * c + 4 * a) - 1, 8 * (5 * c + 2 * a) - 1], [1, 1]);
    expectKey('work-practice-10', 1 / (5 * c + 4 * a));
  });

  it('work-practice-11', () => {
    const perWorkerDay = 0.45 / (30 * 24);
    expectKey(
      'work-practice-11',
      only(
        range(0, 100).filter((more) =>
          near(
            finishTime((day) => perWorkerDay * (day <= 24 ? 30 : 30 + more)),
            40,
          ),
        ),
      ),
    );
  });

  it('work-practice-12', () => {
    const answer = finishTime((_hour, level) => (level < 30 ? 60 / 12 : 60 / 12 - 60 / 20), 60);
    expectKey('work-practice-12', answer);
  });

  it('work-practice-13', () => {
    const answer =
      1 / solveSystem(([r, s, t]) => [3 * r - s - t, 4 * s - r - t, 11 * (r + s + t) - 1], [1, 1, 1])[2];
    expectKey('work-practice-13', answer);
  });

  it('work-practice-14', () => {
    const answer = finishTime((day) => 10 + 2 * (day - 1), 10 * 19);
    expectKey('work-practice-14', answer);
  });

  it('work-practice-15', () => {
    const answer = solve((minutes) => 1 - minutes / 300 - 3 * (1 - minutes / 180), 0, 180);
    expectKey('work-practice-15', answer);
  });

  it('work-practice-16', () => {
    const [queue, arrivals] = solveSystem(([q, r]) => [q + 30 * r - 4 * 30, q + 15 * r - 6 * 15], [1, 1]);
    expectKey(
      'work-practice-16',
      range(0, 20).find(
        (more) => finishTime((minute) => (minute <= 10 ? 3 : 3 + more) - arrivals, queue) <= 18,
      ),
    );
  });

  it('work-practice-17', () => {
    const done = (order, days) =>
      sum(range(0, 10).map((day) => order[day % 3] * Math.min(1, Math.max(0, days - day))));
    expectKey(
      'work-practice-17',
      1 /
        solveSystem(
          ([a, b, c]) => [done([a, b, c], 10) - 1, done([b, c, a], 10.5) - 1, done([c, a, b], 10.25) - 1],
          [1, 1, 1],
        )[1],
    );
  });

  it('work-practice-18', () => {
    const times = range(0, 800).map((step) => {
      const faridaWires = step / 100;
      const girishWires = 12 * (1 - faridaWires / 8);
      const plumbed = solve((t) => (t - faridaWires) / 20 + (t - girishWires) / 10 - 1);
      return Math.max(plumbed, faridaWires, girishWires);
    });
    expectKey('work-practice-18', Math.min(...times));
  });

  it('work-practice-19', () => {
    const plans = product(range(0, 8), range(0, 8), range(0, 8)).filter(
      ([a, b, c]) => a / 12 + b / 20 + c / 30 > 1 - 1e-9,
    );
    expectKey('work-practice-19', Math.min(...plans.map(([a, b, c]) => 1500 * a + 800 * b + 700 * c)));
  });

  it('work-practice-20', () => {
    const answer = finishTime(
      (hour) => 1 / 20 + (hour % 2 === 1 ? 1 / 12 : 0) - (hour % 3 === 0 ? 1 / 10 : 0),
    );
    expectKey('work-practice-20', answer);
  });
});

describe('topic-test', () => {
  it('work-topic-test-01', () => {
    const answer = solve((days) => (12 * 0.4) / 8 + 4 / days - 1);
    expectKey('work-topic-test-01', answer);
  });

  it('work-topic-test-02', () => {
    const answer = finishTime(() => 120 / 4 + 150 / 6, 1650);
    expectKey('work-topic-test-02', answer);
  });

  it('work-topic-test-03', () => {
    const answer = finishTime((day) => (day <= 4 ? 1 : 0.75), 10);
    expectKey('work-topic-test-03', answer);
  });

  it('work-topic-test-04', () => {
    const answer = only(range(0, 9).filter((inlets) => near(3 * (inlets / 12 - (9 - inlets) / 18), 1)));
    expectKey('work-topic-test-04', answer);
  });

  it('work-topic-test-05', () => {
    const answer = only(
      range(0, 18).filter((shut) =>
        near(
          finishTime((minute) => 1 / 24 + (minute <= shut ? 1 / 40 : 0)),
          18,
        ),
      ),
    );
    expectKey('work-topic-test-05', answer);
  });

  it('work-topic-test-06', () => {
    const answer = solve((days) => together(days, 2 * (50 - days / 2)) - 21, 1, 50);
    expectKey('work-topic-test-06', answer);
  });

  it('work-topic-test-07', () => {
    const answer = `Day ${Math.ceil(finishTime((day) => (day % 3 ? 1 / 18 : 0) + (day % 4 ? 1 / 36 : 0)))}`;
    expectKey('work-topic-test-07', answer);
  });

  it('work-topic-test-08', () => {
    const answer = solve(
      (silted) => silted * (2 / 3 / 20 + 1 / 2 / 30) + (16 - silted) / together(20, 30) - 1,
      0,
      16,
    );
    expectKey('work-topic-test-08', answer);
  });

  it('work-topic-test-09', () => {
    const answer = solveSystem(
      ([total, first]) => [total / 12 + first / 15 - 1, total / 10 + (total - first) / 15 - 1.5],
      [1, 1],
    )[1];
    expectKey('work-topic-test-09', answer);
  });

  it('work-topic-test-10', () => {
    const answer = solveSystem(
      ([k, l]) => [
        together(k / 2, 3 * l) - 0.75 * together(k, l),
        together(k, l) - together(2 * k, l / 2) - 1,
      ],
      [20, 30],
    )[1];
    expectKey('work-topic-test-10', answer);
  });
});

describe('cat-1', () => {
  it('work-cat-1-01', () => {
    const answer = finishTime(() => 18 / 12 + 16 / 8 + 15 / 6, 18 + 16 + 15);
    expectKey('work-cat-1-01', answer);
  });

  it('work-cat-1-02', () => {
    const answer =
      1 /
      solveSystem(
        ([p, q, d]) => [7 * p + 4 * q - 1, 5 * p + 7 * q - 1, 7 * (p + q) - 4 * d - 1],
        [1, 1, 1],
      )[2];
    expectKey('work-cat-1-02', answer);
  });
});

describe('cat-2', () => {
  it('work-cat-2-01', () => {
    const answer = Math.min(...range(1, 20).map((n) => 66 / (n * (1 - 0.05 * (n - 1)))));
    expectKey('work-cat-2-01', answer);
  });

  it('work-cat-2-02', () => {
    const answer = sum(
      combinations(range(1, 49), 2)
        .filter(([m, n]) => near(together(m, n), 12))
        .map(([m]) => m),
    );
    expectKey('work-cat-2-02', answer);
  });
});

describe('xat-1', () => {
  it('work-xat-1-01', () => {
    const orderTime = (stitchers) => {
      const freeAt = copies(stitchers, 0);
      let packed = 0;
      for (const shirt of range(1, 25)) {
        const who = shirt % stitchers;
        freeAt[who] = Math.max(freeAt[who], 6 * shirt) + 10;
        packed = Math.max(packed, freeAt[who]) + 4;
      }
      return packed;
    };
    expectKey('work-xat-1-01', orderTime(1) - orderTime(2));
  });

  it('work-xat-1-02', () => {
    const [flow] = solveSystem(
      ([f, block]) => [7 * f - 24 * (1 - block), 34 * f - (60 - 24 * block)],
      [1, 0.5],
    );
    expectKey('work-xat-1-02', 60 / flow);
  });
});

describe('snap-1', () => {
  it('work-snap-1-01', () => {
    const answer = solve((posters) => posters / (10 * 9) - 180 / (6 * 6));
    expectKey('work-snap-1-01', answer);
  });

  it('work-snap-1-02', () => {
    const answer = finishTime(() => 6 / (8 * 25) + 11 / (12 * 25));
    expectKey('work-snap-1-02', answer);
  });
});

describe('live', () => {
  it('work-live-01', () => {
    const answer = solve((days) => together(days, (days * 5) / 3) - 15);
    expectKey('work-live-01', answer);
  });

  it('work-live-02', () => {
    const answer = only(
      product(range(6, 100), range(5, 100)).filter(
        ([n, d]) => (n + 5) * (d - 4) === n * d && (n - 5) * (d + 6) === n * d,
      ),
    )[1];
    expectKey('work-live-02', answer);
  });

  it('work-live-03', () => {
    const answer = 12 * solve((hours) => 12 * hours + 18 * (hours - 1.5) - 168);
    expectKey('work-live-03', answer);
  });

  it('work-live-04', () => {
    const answer = solve((litres) => 18 * (litres / 20 + litres / 30 - 15) - litres);
    expectKey('work-live-04', answer);
  });

  it('work-live-05', () => {
    const answer = finishTime(() => down(50, 10) + down(40, 5), 1494);
    expectKey('work-live-05', answer);
  });

  it('work-live-06', () => {
    const answer = solve((minutes) => 50 / 40 - 25 / minutes - 1);
    expectKey('work-live-06', answer);
  });

  it('work-live-07', () => {
    const answer = solve((km) => km / 30000 + km / 45000 - 3);
    expectKey('work-live-07', answer);
  });

  it('work-live-08', () => {
    const missed = only(range(0, 6).filter((x) => near((19 - x) / 20 + (19 - 2 * x) / 30, 1)));
    expectKey('work-live-08', 19 - 3 * missed);
  });
});
