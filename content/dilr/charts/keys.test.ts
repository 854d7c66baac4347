import { describe, it } from 'vitest';
import { expectKey, expectKeyWhere, only, permutations, range, sum } from '../../src/checking';
import { best, growth, near, percent, pointsOf, total } from '../tables/data';

describe('charts-practice-s1', () => {
  const years = pointsOf('charts-practice-s1', ['petrol', 'electric']);
  const sold = (year) => year.petrol + year.electric;

  it('charts-practice-s1-1', () =>
    expectKey(
      'charts-practice-s1-1',
      years.filter((year) => year.petrol > total(years, (y) => y.petrol) / 5).length,
    ));
  it('charts-practice-s1-2', () =>
    expectKey(
      'charts-practice-s1-2',
      years[best(range(1, 4), (at) => growth(years[at - 1].electric, years[at].electric))].name,
    ));
  it('charts-practice-s1-3', () =>
    expectKey('charts-practice-s1-3', percent(years[3].electric, sold(years[3]))));
  it('charts-practice-s1-4', () =>
    expectKey(
      'charts-practice-s1-4',
      growth(years[4].electric, 1.2 * sold(years[4]) - (2 / 3) * years[4].petrol),
      { within: 0.5 },
    ));
  it('charts-practice-s1-5', () =>
    expectKey(
      'charts-practice-s1-5',
      only(years.filter((year) => year.petrol * 80000 === year.electric * 120000)).name,
    ));
});

describe('charts-practice-s2', () => {
  const later = pointsOf('charts-practice-s2', ['share'], 1);
  const heads = pointsOf('charts-practice-s2', ['share']).map(({ name, share }, at) => ({
    name,
    before: 500 * share,
    after: 800 * later[at].share,
  }));
  const [rent, food, school, travel, savings] = heads;

  it('charts-practice-s2-1', () =>
    expectKey('charts-practice-s2-1', best(heads, (head) => growth(head.before, head.after)).name));
  it('charts-practice-s2-2', () =>
    expectKey(
      'charts-practice-s2-2',
      `It ${rent.after > rent.before ? 'rose' : 'fell'} by ${Math.abs(growth(rent.before, rent.after)).toFixed(1)}%`,
    ));
  it('charts-practice-s2-3', () =>
    expectKey('charts-practice-s2-3', percent(savings.after - savings.before, 80000 - 50000)));
  it('charts-practice-s2-4', () =>
    expectKey(
      'charts-practice-s2-4',
      percent(0.2 * rent.after + 0.1 * school.after, food.after + travel.after),
      { within: 0.05 },
    ));
  it('charts-practice-s2-5', () =>
    expectKey(
      'charts-practice-s2-5',
      range(80000, 120000).find(
        (income) =>
          0.4 * income >= savings.after &&
          0.2 * income >= rent.after &&
          0.4 * income >= food.after + school.after + travel.after,
      ),
    ));
});

describe('charts-practice-s3', () => {
  const rates = pointsOf('charts-practice-s3', ['kaveri', 'lotus']);
  const index = (firm, year) =>
    rates.slice(0, year - 2020).reduce((value, rate) => value * (1 + rate[firm] / 100), 1);

  it('charts-practice-s3-1', () =>
    expectKey(
      'charts-practice-s3-1',
      best(range(2021, 2024), (year) => index('kaveri', year)),
    ));
  it('charts-practice-s3-2', () =>
    expectKey('charts-practice-s3-2', growth(index('lotus', 2022), index('lotus', 2024))));
  it('charts-practice-s3-3', () => expectKey('charts-practice-s3-3', 300 / index('kaveri', 2022)));
  it('charts-practice-s3-4', () => {
    const rise = (year) => index('kaveri', year) - index('kaveri', year - 1);
    expectKey('charts-practice-s3-4', rise(2021) / rise(2023));
  });
  it('charts-practice-s3-5', () => {
    const combined = (ratio, year) => ratio * index('kaveri', year) + index('lotus', year);
    expectKey(
      'charts-practice-s3-5',
      only(
        range(0.01, 5, 0.01).filter((ratio) =>
          near(growth(combined(ratio, 2022), combined(ratio, 2023)), 16),
        ),
      ),
    );
  });
});

describe('charts-practice-s4', () => {
  const counts = pointsOf('charts-practice-s4', ['first', 'second', 'third']);
  const batch = (joined) =>
    ['first', 'second', 'third'].map((stage, at) => counts[joined - 2020 + at]?.[stage] ?? 0);

  it('charts-practice-s4-1', () => expectKey('charts-practice-s4-1', batch(2021)[0] - batch(2021)[2]));
  it('charts-practice-s4-2', () =>
    expectKey(
      'charts-practice-s4-2',
      counts[2].first + counts[2].second - counts[3].second - counts[3].third,
    ));
  it('charts-practice-s4-3', () =>
    expectKey(
      'charts-practice-s4-3',
      best(range(2020, 2023), (year) => 1 - batch(year)[1] / batch(year)[0]),
    ));
  it('charts-practice-s4-4', () => {
    const appearances = range(2018, 2024).flatMap((year) =>
      range(1, 300).map((student) => batch(year).filter((size) => student <= size).length),
    );
    expectKey('charts-practice-s4-4', appearances.filter((times) => times === 2).length);
  });
  it('charts-practice-s4-5', () => {
    const worst = (from, to) => Math.min(...range(0, 3).map((at) => counts[at + 1][to] / counts[at][from]));
    expectKey(
      'charts-practice-s4-5',
      700 - counts[4].first * worst('first', 'second') - counts[4].second * worst('second', 'third'),
    );
  });
});

describe('charts-topic-test-s1', () => {
  const months = pointsOf('charts-topic-test-s1', ['inflow', 'release']);
  const stock = (after, { capacity = Infinity, extra = 0 } = {}) =>
    months.slice(0, after).reduce((held, m) => Math.min(capacity, held + m.inflow - m.release - extra), 100);

  it('charts-topic-test-s1-1', () => expectKey('charts-topic-test-s1-1', stock(6)));
  it('charts-topic-test-s1-2', () =>
    expectKeyWhere('charts-topic-test-s1-2', (option) =>
      option.startsWith(months[best(range(1, 6), (after) => stock(after)) - 1].name),
    ));
  it('charts-topic-test-s1-3', () =>
    expectKey(
      'charts-topic-test-s1-3',
      range(1, 6).filter((after) => Math.abs(growth(stock(after - 1), stock(after))) > 20).length,
    ));
  it('charts-topic-test-s1-4', () => expectKey('charts-topic-test-s1-4', stock(6, { capacity: 160 })));
  it('charts-topic-test-s1-5', () =>
    expectKey(
      'charts-topic-test-s1-5',
      range(0, 50, 0.25).findLast((extra) => range(1, 6).every((after) => stock(after, { extra }) >= 80)),
    ));
});

describe('charts-topic-test-s2', () => {
  const rates = pointsOf('charts-topic-test-s2', ['listed', 'admitted'], 1);
  const streams = pointsOf('charts-topic-test-s2', ['share']).map(({ name, share }, at) => {
    const applied = 240 * share;
    const listed = (applied * rates[at].listed) / 100;
    return { name, applied, listed, admitted: (listed * rates[at].admitted) / 100 };
  });
  const [engg, commerce, , science] = streams;

  it('charts-topic-test-s2-1', () => expectKey('charts-topic-test-s2-1', commerce.admitted));
  it('charts-topic-test-s2-2', () =>
    expectKey(
      'charts-topic-test-s2-2',
      percent(
        total(streams, (s) => s.listed),
        24000,
      ),
    ));
  it('charts-topic-test-s2-3', () =>
    expectKey('charts-topic-test-s2-3', best(streams, (s) => s.admitted / s.applied).name));
  it('charts-topic-test-s2-4', () =>
    expectKey('charts-topic-test-s2-4', (engg.listed - engg.admitted) / (science.listed - science.admitted)));
  it('charts-topic-test-s2-5', () =>
    expectKey(
      'charts-topic-test-s2-5',
      range(0, 720).find(
        (seats) => percent(engg.admitted + seats, total(streams, (s) => s.admitted) + seats) >= 30,
      ),
    ));
});

describe('charts-cat-2-s1', () => {
  const stores = pointsOf('charts-cat-2-s1', ['before', 'after']).map((s) => ({
    ...s,
    rise: s.after - s.before,
    rate: growth(s.before, s.after),
  }));
  const cases = permutations(stores)
    .map(([agra, bhuj, kochi, patna, surat, vapi]) => ({ agra, bhuj, kochi, patna, surat, vapi }))
    .filter(
      (c) =>
        c.agra.rise === c.bhuj.rise &&
        c.kochi.before === 2 * c.patna.before &&
        c.surat.after > c.vapi.after &&
        c.agra.before > c.bhuj.before,
    );

  it('charts-cat-2-s1-1', () =>
    expectKey('charts-cat-2-s1-1', only(cases.map((c) => c.kochi.after + c.surat.after))));
  it('charts-cat-2-s1-2', () =>
    expectKey(
      'charts-cat-2-s1-2',
      only(cases.filter((c) => c.vapi === best(stores, (s) => s.rate)).map((c) => c.agra.after)),
    ));
  it('charts-cat-2-s1-3', () => {
    const claims = {
      "Patna's percentage growth was higher than Surat's.": (c) => c.patna.rate > c.surat.rate,
      "Surat's sales were lower in 2024 than in 2023.": (c) => c.surat.rise < 0,
      'Agra sold more than Vapi in 2024.': (c) => c.agra.after > c.vapi.after,
      "Bhuj's percentage growth was higher than Agra's by over 10 points.": (c) =>
        c.bhuj.rate > c.agra.rate + 10,
    };
    expectKeyWhere('charts-cat-2-s1-3', (option) => cases.every(claims[option]));
  });
  it('charts-cat-2-s1-4', () => {
    const { bhuj, vapi } = only(cases.filter((c) => c.patna.after > c.agra.after));
    expectKey('charts-cat-2-s1-4', growth(bhuj.before + vapi.before, bhuj.after + vapi.after), {
      within: 0.05,
    });
  });
  it('charts-cat-2-s1-5', () => {
    const next = (store) => store.after * (1 + store.rate / 100);
    expectKey('charts-cat-2-s1-5', Math.min(...cases.map((c) => next(c.agra) + next(c.patna))));
  });
});

describe('charts-xat-1-s1', () => {
  const days = pointsOf('charts-xat-1-s1', ['received', 'packed', 'delivered']);
  const dayOf = (order, stage) => days.filter((day) => day[stage] < order).length;
  const orders = range(1, days[5].received).map((n) => ({
    received: dayOf(n, 'received'),
    packed: dayOf(n, 'packed'),
    delivered: dayOf(n, 'delivered'),
  }));

  it('charts-xat-1-s1-1', () => {
    const waiting = (day) => orders.filter((o) => o.received <= day && o.packed > day).length;
    expectKeyWhere('charts-xat-1-s1-1', (option) => option.startsWith(days[best(range(0, 5), waiting)].name));
  });
  it('charts-xat-1-s1-2', () =>
    expectKey(
      'charts-xat-1-s1-2',
      orders.filter((o) => o.delivered <= 5 && o.delivered - o.received === 2).length,
    ));
  it('charts-xat-1-s1-3', () =>
    expectKey('charts-xat-1-s1-3', orders.filter((o) => o.packed === o.received).length));
  it('charts-xat-1-s1-4', () =>
    expectKey(
      'charts-xat-1-s1-4',
      total(
        orders,
        (o) => 10 * range(0, 4).filter((night) => o.received <= night && night < o.delivered).length,
      ),
    ));
});

describe('charts-snap-1-s1', () => {
  const angles = pointsOf('charts-snap-1-s1', ['angle']).map(({ angle }) => angle);
  const [rice, wheat, , pulses, maize] = angles.map((angle) => (1800 * angle) / sum(angles));

  it('charts-snap-1-s1-1', () => expectKey('charts-snap-1-s1-1', pulses));
  it('charts-snap-1-s1-2', () => expectKey('charts-snap-1-s1-2', growth(pulses, wheat)));
  it('charts-snap-1-s1-3', () => expectKey('charts-snap-1-s1-3', (360 * (maize + rice / 4)) / 1800));
  it('charts-snap-1-s1-4', () => expectKey('charts-snap-1-s1-4', (4 * wheat) / (6 * maize)));
});

describe('charts-live-s1', () => {
  const team = pointsOf('charts-live-s1', ['target', 'actual']);

  it('charts-live-s1-1', () =>
    expectKey('charts-live-s1-1', best(team, (member) => growth(member.target, member.actual)).name));
  it('charts-live-s1-2', () =>
    expectKey(
      'charts-live-s1-2',
      growth(
        total(team, (m) => m.target),
        total(team, (m) => m.actual),
      ),
      { within: 0.05 },
    ));
  it('charts-live-s1-3', () =>
    expectKey(
      'charts-live-s1-3',
      total(team, (m) =>
        total(range(m.target + 1, m.actual), (lakh) => (percent(lakh, m.target) <= 110 ? 2000 : 5000)),
      ),
    ));
  it('charts-live-s1-4', () => {
    const met = (rise) => team.filter((m) => 100 * m.actual >= (100 + rise) * m.target);
    expectKey(
      'charts-live-s1-4',
      range(0, 50, 0.5).findLast(
        (rise) => 3 * total(met(rise), (m) => m.actual) > total(team, (m) => m.actual),
      ),
    );
  });
});

describe('charts-live-s2', () => {
  const [jan, feb, mar, apr, may] = pointsOf('charts-live-s2', ['onion', 'potato']);

  it('charts-live-s2-1', () => expectKey('charts-live-s2-1', -growth(mar.onion, may.onion)));
  it('charts-live-s2-2', () => expectKey('charts-live-s2-2', (36 * apr.onion) / feb.onion));
  it('charts-live-s2-3', () =>
    expectKey('charts-live-s2-3', may.onion / mar.onion / (may.potato / mar.potato)));
  it('charts-live-s2-4', () => {
    const bill = (month, onions) => onions * month.onion + (300 - onions) * month.potato;
    const onions = only(range(0, 300).filter((n) => near(growth(bill(jan, n), bill(may, n)), 17)));
    expectKey('charts-live-s2-4', growth(bill(jan, onions), bill(mar, onions)));
  });
});

describe('charts-live-s3', () => {
  const blends = pointsOf('charts-live-s3', ['assam', 'nilgiri', 'darjeeling']);
  const [gold, classic, strong, mild] = blends;

  it('charts-live-s3-1', () => expectKey('charts-live-s3-1', (20 * gold.nilgiri + 30 * mild.nilgiri) / 100));
  it('charts-live-s3-2', () => {
    const cost = (blend) => 3 * blend.assam + 2 * blend.nilgiri + 8 * blend.darjeeling;
    expectKey('charts-live-s3-2', cost(gold) - cost(classic));
  });
  it('charts-live-s3-3', () => {
    const mix = (leaf, share) => (share * gold[leaf] + (100 - share) * strong[leaf]) / 100;
    expectKey(
      'charts-live-s3-3',
      mix('darjeeling', only(range(0, 100).filter((share) => mix('assam', share) === 40))),
    );
  });
  it('charts-live-s3-4', () =>
    expectKey(
      'charts-live-s3-4',
      range(0, 500).findLast((kg) =>
        blends.some((b) => kg * b.assam <= 16800 && kg * b.nilgiri <= 9000 && kg * b.darjeeling <= 4000),
      ),
    ));
});
