import { describe, expect, it } from 'vitest';
import { expectKey, range, sum } from '../../src/checking';
import { clock, near, shuttle, solve, solveSystem } from '../percentages/arithmetic';

describe('practice', () => {
  it('speed-practice-01', () => {
    const answer = solve((t) => (240 / 12) * t - 240 - 360);
    expectKey('speed-practice-01', answer);
  });

  it('speed-practice-02', () => expectKey('speed-practice-02', 2 / (1 / 36 + 1 / 45)));

  it('speed-practice-03', () => {
    const answer = solveSystem(
      ([boat, current]) => [2 * (boat + current) - 36, 3 * (boat - current) - 36],
      [1, 1],
    )[1];
    expectKey('speed-practice-03', answer);
  });

  it('speed-practice-04', () => {
    const answer = solve((minutes) => minutes / 0.8 - minutes - 12);
    expectKey('speed-practice-04', answer);
  });

  it('speed-practice-05', () => {
    const answer = solve((metres) => (metres + 300) / 12 - metres / 10);
    expectKey('speed-practice-05', answer);
  });

  it('speed-practice-06', () => {
    const [km, hours] = solveSystem(([d, t]) => [d / 12 - t - 10 / 60, d / 15 - t + 2 / 60], [1, 1]);
    expectKey('speed-practice-06', km / hours);
  });

  it('speed-practice-07', () => {
    const bala = (1000 - 100) / 1000;
    const cyrus = (800 - 40) / (800 / bala);
    expectKey('speed-practice-07', 1000 - 1000 * cyrus);
  });

  it('speed-practice-08', () => {
    const answer = 50 + solve((t) => t / (t + 50) + t / (t + 72) - 1);
    expectKey('speed-practice-08', answer);
  });

  it('speed-practice-09', () => {
    const answer = new Set(range(1, 100).map((meeting) => (15 * meeting) % (15 + 9))).size;
    expectKey('speed-practice-09', answer);
  });

  it('speed-practice-10', () => {
    const answer = solveSystem(
      ([length, v]) => [(18 * (v - 3)) / 3.6 - length, (20 * (v - 6)) / 3.6 - length],
      [1, 1],
    )[0];
    expectKey('speed-practice-10', answer);
  });

  it('speed-practice-11', () => {
    const answer = solveSystem(([steps, e]) => [36 * (1 + e) - steps, (48 / 2) * (2 + e) - steps], [1, 1])[0];
    expectKey('speed-practice-11', answer);
  });

  it('speed-practice-12', () => {
    const lead = (minutes) => 6 * minutes - (120 + minutes / 2);
    expectKey('speed-practice-12', solve((m) => lead(m) - 90, 0, 60) - solve((m) => lead(m) + 90, 0, 60));
  });

  it('speed-practice-13', () => {
    const current = (boat) => solve((c) => 1 / 3 + ((boat - c) / 3 + 2) / (boat + c) - 2 / c, 0.1, boat);
    expect(current(5)).toBeCloseTo(current(9));
    expectKey('speed-practice-13', current(5));
  });

  it('speed-practice-14', () => {
    const answer =
      1 / solveSystem(([bus, cycle]) => [15 * (bus - cycle) - 1, 10 * (bus + cycle) - 1], [1, 1])[0];
    expectKey('speed-practice-14', answer);
  });

  it('speed-practice-15', () => {
    const delay = (trip, speed, fault) =>
      60 * (fault / speed + (trip - fault) / (0.75 * speed) - trip / speed);
    expectKey(
      'speed-practice-15',
      solveSystem(([d, v]) => [delay(d, v, 60) - 40, delay(d, v, 105) - 25], [150, 50])[0],
    );
  });

  it('speed-practice-16', () => {
    const first = (t) => shuttle(5 * t, 140);
    const second = (t) => 140 - shuttle(4 * t, 140);
    expectKey(
      'speed-practice-16',
      range(1, 840 * 9).filter((ninths) => near(first(ninths / 9), second(ninths / 9))).length,
    );
  });

  it('speed-practice-17', () => {
    const dropped = (km) => km / 25 + (40 - km) / 5;
    const fetched = (km) => {
      const pickUp = solve((t) => km - 25 * (t - km / 25) - 5 * t);
      return pickUp + (40 - 5 * pickUp) / 25;
    };
    expectKey('speed-practice-17', 60 * dropped(solve((km) => dropped(km) - fetched(km), 1, 40)));
  });

  it('speed-practice-18', () => {
    const places = range(1, 900)
      .map((t) => [shuttle(4 * t, 900), 900 - shuttle(5 * t, 900)])
      .filter(([a, b]) => a === b)
      .map(([place]) => place);
    expectKey('speed-practice-18', (900 * 60) / Math.abs(places[1] - places[2]));
  });

  it('speed-practice-19', () => {
    let [time, uday, velocity] = [0, 0, -3];
    let metAtStart = false;
    while (!metAtStart) {
      time += 1;
      uday += velocity;
      const met = (5 * time - uday) % 400 === 0;
      if (met) velocity = -velocity;
      metAtStart = met && uday % 400 === 0;
    }
    expectKey('speed-practice-19', time);
  });

  it('speed-practice-20', () => {
    const speed = solve((v) => 900 / (v - 1) + 900 / (v + 1) - 675, 1.01);
    expectKey('speed-practice-20', speed * 675);
  });
});

describe('topic-test', () => {
  it('speed-topic-test-01', () => {
    const answer = solve((halt) => (60 * (60 - halt)) / 60 - 48, 0, 60);
    expectKey('speed-topic-test-01', answer);
  });

  it('speed-topic-test-02', () => {
    const answer = solve((t) => (54 / 3.6) * t + (90 / 3.6) * t - 180 - 220);
    expectKey('speed-topic-test-02', answer);
  });

  it('speed-topic-test-03', () => {
    const answer = 2 * solveSystem(([walk, cycle]) => [walk + cycle - 70, 2 * cycle - 30], [1, 1])[0];
    expectKey('speed-topic-test-03', answer);
  });

  it('speed-topic-test-04', () => {
    const answer = clock(solve((t) => (t - 6) / 5 + (t - 7) / 7.5 - 1));
    expectKey('speed-topic-test-04', answer);
  });

  it('speed-topic-test-05', () => {
    const answer = solveSystem(
      ([b, c]) => [20 / (b - c) + 36 / (b + c) - 5, 30 / (b - c) + 24 / (b + c) - 5],
      [10, 0.5],
    )[0];
    expectKey('speed-topic-test-05', answer);
  });

  it('speed-topic-test-06', () => {
    const answer = solve((v) => 1800 / v - 1800 / (v + 180) - 0.5);
    expectKey('speed-topic-test-06', answer);
  });

  it('speed-topic-test-07', () => {
    const saved = (car) => (2 * solve((walked) => walked - car * (45 - walked), 0, 45)) / car;
    expectKey(
      'speed-topic-test-07',
      solve((car) => saved(car) - 10, 1, 100),
    );
  });

  it('speed-topic-test-08', () => {
    const heard = (firedAt, speed) => (50000 + 336 * firedAt) / (336 + speed);
    expectKey(
      'speed-topic-test-08',
      solve((v) => heard(660, v) - heard(0, v) - 630, 0, 100),
    );
  });

  it('speed-topic-test-09', () => {
    const answer =
      1000 / solveSystem(([k, l]) => [900 / l - 1000 / k - 25, k * (1000 / l - 60) - 950], [4.5, 3.5])[0];
    expectKey('speed-topic-test-09', answer);
  });

  it('speed-topic-test-10', () => {
    const catchTime = (car, speed, lead) => (speed * lead) / (car - speed);
    const car = solve((v) => catchTime(v, 60, 1) - catchTime(v, 40, 2) - 1, 61, 500);
    expectKey('speed-topic-test-10', car * catchTime(car, 60, 1));
  });
});

describe('cat-1', () => {
  it('speed-cat-1-01', () => {
    const answer = Math.min(...range(0, 5, 0.01).map((t) => Math.hypot(100 - 40 * t, 30 * t)));
    expectKey('speed-cat-1-01', answer);
  });

  it('speed-cat-1-02', () => {
    const boat = solve((b) => 1 / (b + 1) + 0.6 / (b - 1) - 0.4, 1.01);
    const backAtP = 1 / (boat + 1) + 1 / (boat - 1);
    expectKey(
      'speed-cat-1-02',
      solve((t) => (t - backAtP) * (boat + 1) - t),
    );
  });
});

describe('cat-2', () => {
  it('speed-cat-2-01', () => {
    const [speed, length] = solveSystem(
      ([v, a, b]) => [a + b - 12 * (v + 1), a + b - 60 * (v - 1), b - 27 * (v - 1)],
      [2, 1, 1],
    );
    expectKey('speed-cat-2-01', length / speed);
  });

  it('speed-cat-2-02', () => {
    const hours = (climb, descent) => climb / 10 + 12 / 15 + descent / 30;
    expectKey('speed-cat-2-02', solveSystem(([u, d]) => [hours(u, d) - 3, hours(d, u) - 7 / 3], [1, 1])[0]);
  });
});

describe('xat-1', () => {
  it('speed-xat-1-01', () => {
    const isGreen = (metres, speed) => ((metres * 3.6) / speed) % 60 >= 30;
    expectKey(
      'speed-xat-1-01',
      Math.max(...range(1, 70, 0.25).filter((v) => isGreen(600, v) && isGreen(1500, v))),
    );
  });

  it('speed-xat-1-02', () => {
    const answer = clock(8 + (58 / 60) * solve((hours) => 8 + (63 / 60) * hours - 18.5));
    expectKey('speed-xat-1-02', answer);
  });

  it('speed-xat-1-03', () => {
    const answer =
      60 * Math.min(...range(10, 200, 0.5).map((v) => 300 / v + Math.max(0, (300 * v) / 400 - 30) / 25));
    expectKey('speed-xat-1-03', answer);
  });
});

describe('snap-1', () => {
  it('speed-snap-1-01', () => expectKey('speed-snap-1-01', 360 * ((7 + 24 / 60) / 12 - 24 / 60)));

  it('speed-snap-1-02', () => expectKey('speed-snap-1-02', ((22 / 7) * 70 * 300 * 60) / 100000));
});

describe('live', () => {
  it('speed-live-01', () => {
    const answer = 3 / (1 / 20 + solve((t) => (30 * t) / 2 + (50 * t) / 2 - 2));
    expectKey('speed-live-01', answer);
  });

  it('speed-live-02', () => {
    let [gap, forward] = [4.5, 0];
    while (gap > 1e-12) {
      const out = gap / (12 + 5);
      forward += 12 * out;
      gap -= 9 * out;
      gap -= (9 * gap) / (12 + 4);
    }
    expectKey('speed-live-02', forward);
  });

  it('speed-live-03', () => {
    const answer = solve((km) => (km / 2 + 18) / 60 - (km / 2 - 18) / 48);
    expectKey('speed-live-03', answer);
  });

  it('speed-live-04', () => {
    const answer = solve((length) => (length + 300) / 25 - (length + 540) / 37);
    expectKey('speed-live-04', answer);
  });

  it('speed-live-05', () => {
    const answer = range(1, 10000).filter((metres) => (7 * metres - 5 * metres) % (7 * 400) === 0).length;
    expectKey('speed-live-05', answer);
  });

  it('speed-live-06', () => {
    const answer = sum(range(1, 63).map((km) => 60 / 18 + (km % 9 === 0 && km < 63 ? 6 : 0)));
    expectKey('speed-live-06', answer);
  });

  it('speed-live-07', () => {
    const [walk, belt] = solveSystem(([w, b]) => [40 * (w + b) - 1, 120 * (w - b) - 1], [1, 1]);
    expectKey('speed-live-07', 0.5 / belt + 0.5 / (walk + belt));
  });

  it('speed-live-08', () => {
    const answer = solve((v) => -150 + (45 * v) / 3.6 - ((45 * 12) / 3.6 + 150));
    expectKey('speed-live-08', answer);
  });
});
