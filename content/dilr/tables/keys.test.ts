import { describe, it } from 'vitest';
import { expectKey, expectKeyWhere, only, product, range, sum, tableOf } from '../../src/checking';
import { best, near, percent, rowsOf, total } from './data';

describe('tables-practice-s1', () => {
  const outlets = rowsOf('tables-practice-s1', ['baked', 'sold', 'price', 'cost']);

  it('tables-practice-s1-1', () =>
    expectKey('tables-practice-s1-1', best(outlets, (o) => 1 - o.sold / o.baked).name));
  it('tables-practice-s1-2', () =>
    expectKey(
      'tables-practice-s1-2',
      100 -
        percent(
          total(outlets, (o) => o.sold),
          total(outlets, (o) => o.baked),
        ),
    ));
  it('tables-practice-s1-3', () =>
    expectKey('tables-practice-s1-3', best(outlets, (o) => o.sold * o.price).name));
  it('tables-practice-s1-4', () =>
    expectKey(
      'tables-practice-s1-4',
      outlets.filter((o) => o.sold * o.price - o.baked * o.cost > 4500).length,
    ));
  it('tables-practice-s1-5', () => {
    const { baked, sold, price, cost } = outlets[3];
    expectKey(
      'tables-practice-s1-5',
      only(range(1, price).filter((cut) => sold * price + (baked - sold) * cut === 1.5 * baked * cost)),
    );
  });
});

describe('tables-practice-s2', () => {
  const centres = rowsOf('tables-practice-s2', ['took', 'from20', 'from40', 'from60', 'from80']);
  const lowestScores = (c) =>
    range(1, c.took).map(
      (rank) => 20 * [c.from20, c.from40, c.from60, c.from80].filter((n) => rank <= n).length,
    );
  const everyone = centres.flatMap(lowestScores);

  it('tables-practice-s2-1', () =>
    expectKey('tables-practice-s2-1', everyone.filter((score) => score === 40).length));
  it('tables-practice-s2-2', () =>
    expectKey('tables-practice-s2-2', best(centres, (c) => c.from80 / c.from40).name));
  it('tables-practice-s2-3', () =>
    expectKey(
      'tables-practice-s2-3',
      centres.filter((c) =>
        lowestScores(c)
          .slice(c.took / 2 - 1, c.took / 2 + 1)
          .every((score) => score === 40),
      ).length,
    ));
  it('tables-practice-s2-4', () =>
    expectKey('tables-practice-s2-4', sum(lowestScores(centres[0])) / centres[0].took));
  it('tables-practice-s2-5', () => {
    const rivals = everyone.filter((score) => score >= 60).length - 1;
    const ranks = range(everyone.filter((score) => score > 65).length, rivals).map((ahead) => ahead + 1);
    expectKey('tables-practice-s2-5', Math.max(...ranks) - Math.min(...ranks));
  });
});

describe('tables-practice-s3', () => {
  const [a, b, c, d, e] = rowsOf('tables-practice-s3', ['on', 'off']);
  const trips = only(
    product(range(0, a.on), range(0, b.on))
      .map(([AC, BD]) => ({
        AB: b.off,
        AC,
        AD: a.on - b.off - 2 * AC,
        AE: AC,
        BC: 12,
        BD,
        BE: b.on - 12 - BD,
        CD: 3 * BD,
        CE: c.on - 3 * BD,
        DE: d.on,
      }))
      .filter(
        (t) => t.AC + t.BC === c.off && t.AD + t.BD + t.CD === d.off && t.AE + t.BE + t.CE + t.DE === e.off,
      ),
  );
  const riders = Object.entries(trips).flatMap(([trip, count]) => Array(count).fill(trip));
  const fare = (trip) => 10 + 10 * (trip.charCodeAt(1) - trip.charCodeAt(0));
  const covers = (trip, stop) => trip[0] <= stop && stop < trip[1];
  const load = (stop) => riders.filter((trip) => covers(trip, stop)).length;

  it('tables-practice-s3-1', () =>
    expectKey(
      'tables-practice-s3-1',
      best(['A to B', 'B to C', 'C to D', 'D to E'], (leg) => load(leg[0])),
    ));
  it('tables-practice-s3-2', () => expectKey('tables-practice-s3-2', trips.AD));
  it('tables-practice-s3-3', () =>
    expectKey('tables-practice-s3-3', riders.filter((trip) => fare(trip) === 30).length));
  it('tables-practice-s3-4', () => expectKey('tables-practice-s3-4', total(riders, fare)));
  it('tables-practice-s3-5', () => {
    const stops = ['B', 'C', 'D'];
    const leastLoss = new Map([[stops.map((stop) => load(stop) - 42).join(), 0]]);
    for (const trip of riders) {
      for (const [excess, loss] of [...leastLoss]) {
        const left = excess
          .split(',')
          .map((n, at) => Math.max(0, Number(n) - Number(covers(trip, stops[at]))))
          .join();
        leastLoss.set(left, Math.min(leastLoss.get(left) ?? Infinity, loss + fare(trip)));
      }
    }
    expectKey('tables-practice-s3-5', leastLoss.get('0,0,0'));
  });
});

describe('tables-practice-s4', () => {
  const splits = product(range(1, 12), range(1, 12), range(1, 12)).map(([life, health, motor]) => ({
    life,
    health,
    motor,
  }));
  const candidates = rowsOf('tables-practice-s4', ['policies', 'pay']).map(({ policies, pay }) =>
    splits.filter(
      (s) =>
        s.life + s.health + s.motor === policies && 500 * s.life + 300 * s.health + 200 * s.motor === pay,
    ),
  );
  const cells = (grid) => grid.flatMap(Object.values);
  const grids = product(...candidates).filter((grid) => new Set(cells(grid)).size === 12);

  it('tables-practice-s4-1', () =>
    expectKey('tables-practice-s4-1', only(grids.map(([, bilal]) => bilal.life + bilal.motor))));
  it('tables-practice-s4-2', () =>
    expectKey(
      'tables-practice-s4-2',
      range(0, 11).filter((at) => new Set(grids.map((grid) => cells(grid)[at])).size === 1).length,
    ));
  it('tables-practice-s4-3', () =>
    expectKey('tables-practice-s4-3', only(grids.map((grid) => total(grid, (agent) => agent.health)))));
  it('tables-practice-s4-4', () => {
    const facts = {
      'Asha sold more life policies than Charu.': ([asha, , charu]) => asha.life > charu.life,
      'Asha sold more motor policies than Charu.': ([asha, , charu]) => asha.motor > charu.motor,
      'Asha sold more health policies than Dev.': ([asha, , , dev]) => asha.health > dev.health,
      'Charu sold fewer life policies than Dev.': ([, , charu, dev]) => charu.life < dev.life,
    };
    expectKeyWhere('tables-practice-s4-4', (option) => grids.filter(facts[option]).length === 1);
  });
  it('tables-practice-s4-5', () => {
    const margin = (counts) => {
      const [first, second] = counts.toSorted((x, y) => y - x);
      return first - second;
    };
    const bonus = (grid) =>
      100 * total(['life', 'health', 'motor'], (type) => margin(grid.map((agent) => agent[type])));
    expectKey('tables-practice-s4-5', Math.max(...grids.map(bonus)));
  });
});

describe('tables-topic-test-s1', () => {
  const plans = rowsOf('tables-topic-test-s1', ['base', 'km', 'perKm', 'hours', 'perHour']);
  const [mini, day, long, flexi] = plans;
  const bill = (p, km, hours) =>
    p.base + Math.max(0, km - p.km) * p.perKm + Math.max(0, hours - p.hours) * p.perHour;

  it('tables-topic-test-s1-1', () => expectKey('tables-topic-test-s1-1', bill(mini, 60, 5)));
  it('tables-topic-test-s1-2', () =>
    expectKey('tables-topic-test-s1-2', best(plans, (plan) => -bill(plan, 120, 9)).name));
  it('tables-topic-test-s1-3', () =>
    expectKey(
      'tables-topic-test-s1-3',
      only(range(0, 999).filter((km) => bill(day, km, 10) === bill(long, km, 10))),
    ));
  it('tables-topic-test-s1-4', () =>
    expectKey(
      'tables-topic-test-s1-4',
      range(0, 999).findLast((km) => plans.some((plan) => bill(plan, km, 12) <= 3000)),
    ));
  it('tables-topic-test-s1-5', () =>
    expectKey(
      'tables-topic-test-s1-5',
      range(0, 999).findLast((km) =>
        [mini, day, long].every((plan) => bill(flexi, km, 4) < bill(plan, km, 4)),
      ),
    ));
});

describe('tables-topic-test-s2', () => {
  const [sales, tech, accounts, support] = rowsOf('tables-topic-test-s2', [
    'staff',
    'share',
    'men',
    'women',
    'all',
  ]);
  const mean = (share, men, women) => (share * women + (100 - share) * men) / 100;
  const accountsStaff = 400 - sales.staff - tech.staff - support.staff;
  const techWomen = only(
    range(0, tech.staff).filter((n) => near(mean(percent(n, tech.staff), tech.men, tech.women), tech.all)),
  );

  it('tables-topic-test-s2-1', () =>
    expectKey('tables-topic-test-s2-1', mean(sales.share, sales.men, sales.women)));
  it('tables-topic-test-s2-2', () => expectKey('tables-topic-test-s2-2', techWomen));
  it('tables-topic-test-s2-3', () =>
    expectKey(
      'tables-topic-test-s2-3',
      only(range(18, 60).filter((age) => near(mean(accounts.share, accounts.men, age), accounts.all))),
    ));
  it('tables-topic-test-s2-4', () => {
    const women = (400 * 47 - sales.staff * sales.share - accountsStaff * accounts.share) / 100 - techWomen;
    expectKey(
      'tables-topic-test-s2-4',
      only(
        range(18, 60).filter((age) =>
          near(mean(percent(women, support.staff), age, support.women), support.all),
        ),
      ),
    );
  });
  it('tables-topic-test-s2-5', () => {
    const gap = (k) =>
      (accountsStaff * accounts.all - 45 * k) / (accountsStaff - k) -
      (tech.staff * tech.all + 45 * k) / (tech.staff + k);
    expectKey(
      'tables-topic-test-s2-5',
      range(1, 20).find((k) => Math.abs(gap(k)) < 5),
    );
  });
});

describe('tables-cat-1-s1', () => {
  const days = rowsOf('tables-cat-1-s1', ['bought', 'sold', 'discarded', 'revenue']);
  const fits = (entry, value) => entry === '?' || entry === value;
  const nextDays = (day, stock) => {
    const old = stock - day.discarded;
    if (old < 0) return [];
    return range(old + 1, 100)
      .filter((fresh) => fits(day.sold, fresh + old) && fits(day.revenue, 20 * fresh + 12 * old))
      .flatMap((fresh) =>
        range(fresh, 200)
          .filter((bought) => fits(day.bought, bought))
          .map((bought) => ({ bought, sold: fresh + old, left: bought - fresh })),
      );
  };
  const week = only(
    days.reduce(
      (weeks, day) =>
        weeks.flatMap((past) => nextDays(day, past.at(-1)?.left ?? 0).map((next) => [...past, next])),
      [[]],
    ),
  );

  it('tables-cat-1-s1-1', () => expectKey('tables-cat-1-s1-1', week[0].sold));
  it('tables-cat-1-s1-2', () => expectKey('tables-cat-1-s1-2', week[2].sold));
  it('tables-cat-1-s1-3', () => expectKey('tables-cat-1-s1-3', week[2].bought));
  it('tables-cat-1-s1-4', () => expectKey('tables-cat-1-s1-4', week[4].left));
  it('tables-cat-1-s1-5', () =>
    expectKey(
      'tables-cat-1-s1-5',
      ['Monday', 'Tuesday', 'Wednesday', 'Thursday'][
        best(range(0, 3), (at) => -days[at + 1].discarded / week[at].bought)
      ],
    ));
});

describe('tables-cat-2-s1', () => {
  const rows = tableOf('tables-cat-2-s1').slice(1);
  const candidates = range(1, 5).map((column) => ({
    sheet: rows.slice(0, 6).map((row) => row[column]),
    score: rows[6][column],
  }));
  const [, , , lalit, mona] = candidates;
  const sheets = product(...Array(6).fill(['T', 'F']));
  const marks = (sheet, key) => total(sheet, (answer, at) => (answer === key[at] ? 3 : -1));
  const keys = sheets.filter((key) =>
    candidates.every(({ sheet, score }) => score === '?' || marks(sheet, key) === score),
  );

  it('tables-cat-2-s1-1', () => expectKey('tables-cat-2-s1-1', keys.length));
  it('tables-cat-2-s1-2', () =>
    expectKey('tables-cat-2-s1-2', only(keys.map((key) => marks(lalit.sheet, key)))));
  it('tables-cat-2-s1-3', () => {
    const key = only(
      keys.filter(
        (k) =>
          marks(mona.sheet, k) < marks(lalit.sheet, k) && k.filter((answer) => answer === 'T').length > 3,
      ),
    );
    expectKey(
      'tables-cat-2-s1-3',
      range(1, 6)
        .filter((n) => key[n - 1] === 'F')
        .join(' and '),
    );
  });
  it('tables-cat-2-s1-4', () =>
    expectKey(
      'tables-cat-2-s1-4',
      Math.max(...sheets.map((sheet) => Math.min(...keys.map((key) => marks(sheet, key))))),
    ));
});

describe('tables-xat-1-s1', () => {
  const suppliers = rowsOf('tables-xat-1-s1', ['price', 'defective', 'capacity', 'fee']);
  const ordered = (s, good) => (100 * good) / (100 - s.defective);
  const cost = (s, good) => (good === 0 ? 0 : s.fee + s.price * ordered(s, good));

  it('tables-xat-1-s1-1', () =>
    expectKey('tables-xat-1-s1-1', best(suppliers, (s) => -s.price * ordered(s, 1)).name));
  it('tables-xat-1-s1-2', () =>
    expectKey(
      'tables-xat-1-s1-2',
      total(suppliers, (s) => s.capacity * s.defective) / total(suppliers, (s) => s.capacity),
      { within: 0.05 },
    ));
  it('tables-xat-1-s1-3', () =>
    expectKey('tables-xat-1-s1-3', Math.min(...suppliers.map((s) => cost(s, 720)))));
  it('tables-xat-1-s1-4', () =>
    expectKey(
      'tables-xat-1-s1-4',
      only(range(1, 1800).filter((good) => near(cost(suppliers[0], good), cost(suppliers[3], good)))),
    ));
  it('tables-xat-1-s1-5', () => {
    // Costs are linear and every capacity is a multiple of 60 good valves, so a best split is too.
    const amounts = suppliers.map((s) => range(0, 2940, 60).filter((good) => ordered(s, good) <= s.capacity));
    const splits = product(...amounts.slice(1))
      .map((rest) => [2940 - sum(rest), ...rest])
      .filter(([first]) => amounts[0].includes(first));
    expectKey(
      'tables-xat-1-s1-5',
      Math.min(...splits.map((split) => total(suppliers, (s, at) => cost(s, split[at])))),
    );
  });
});

describe('tables-live-s1', () => {
  const batters = rowsOf('tables-live-s1', ['innings', 'notOut', 'runs', 'balls']);
  const [arjun, , chirag, danish] = batters;

  it('tables-live-s1-1', () =>
    expectKey('tables-live-s1-1', best(batters, (b) => b.runs / (b.innings - b.notOut)).name));
  it('tables-live-s1-2', () =>
    expectKey(
      'tables-live-s1-2',
      only(range(0, 300).filter((runs) => (arjun.runs + runs) / (arjun.innings + 1 - arjun.notOut) === 52)),
    ));
  it('tables-live-s1-3', () =>
    expectKey(
      'tables-live-s1-3',
      only(range(0, 600).filter((runs) => percent(chirag.runs + runs, chirag.balls + 100) === 135)),
    ));
  it('tables-live-s1-4', () =>
    expectKey(
      'tables-live-s1-4',
      range(9, 59).find((second) => 60 + sum(range(second - (danish.innings - 2), second)) >= danish.runs),
    ));
});

describe('tables-live-s2', () => {
  const stations = rowsOf('tables-live-s2', ['km', 'arrives', 'leaves']);
  const minutes = (time) => 60 * Number(time.slice(0, 2)) + Number(time.slice(3));
  const runs = stations.slice(1).map((to, at) => {
    const from = stations[at];
    const start = minutes(from.leaves);
    return {
      name: `${from.name} to ${to.name}`,
      km: to.km - from.km,
      start,
      time: minutes(to.arrives) - start,
    };
  });
  const position = (now) =>
    total(runs, (run) => run.km * Math.min(1, Math.max(0, (now - run.start) / run.time)));

  it('tables-live-s2-1', () => expectKey('tables-live-s2-1', best(runs, (run) => run.km / run.time).name));
  it('tables-live-s2-2', () =>
    expectKey('tables-live-s2-2', (60 * total(runs, (run) => run.km)) / total(runs, (run) => run.time), {
      within: 0.05,
    }));
  it('tables-live-s2-3', () => expectKey('tables-live-s2-3', stations[4].km - position(minutes('08:05'))));
  it('tables-live-s2-4', () =>
    expectKey(
      'tables-live-s2-4',
      position(only(range(420, 720, 0.5).filter((now) => near(position(now), stations[4].km - (now - 420))))),
    ));
});

describe('tables-live-s3', () => {
  const hindi = 0.4 * 12000;
  const tamil = only(range(0, 12000).filter((n) => hindi + n + (n + 1200) === 12000));
  const hindiHard = only(range(0, hindi).filter((n) => hindi - n === 5 * n));
  const tamilHard = only(range(0, tamil).filter((n) => hindiHard + n + (n + 600) === 12000 / 4));

  it('tables-live-s3-1', () => expectKey('tables-live-s3-1', tamil));
  it('tables-live-s3-2', () => expectKey('tables-live-s3-2', tamil + 1200 - (tamilHard + 600)));
  it('tables-live-s3-3', () =>
    expectKey('tables-live-s3-3', percent(hindi - hindiHard, 12000 * 0.75), { within: 0.05 }));
  it('tables-live-s3-4', () =>
    expectKey(
      'tables-live-s3-4',
      only(range(0, hindi).filter((n) => 200 * (hindi - hindiHard - n) === 300 * (hindiHard + n))),
    ));
});
