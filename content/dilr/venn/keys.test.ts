import { describe, it } from 'vitest';
import { expectKey, expectKeyWhere, only, range } from '../../src/checking';
import { percent, rowsOf } from '../tables/data';
import { diagrams, everyone, inAll, inAtLeast, inExactly, size } from './diagrams';

const least = (values) => values.reduce((a, b) => Math.min(a, b));
const most = (values) => values.reduce((a, b) => Math.max(a, b));

describe('venn-practice-s1', () => {
  const flats = only(
    diagrams('he', [
      [everyone, 120],
      [inAll('h'), 70],
      [inAll('e'), 55],
      [inExactly(0), 20],
    ]),
  );

  it('venn-practice-s1-1', () => expectKey('venn-practice-s1-1', flats.he));
  it('venn-practice-s1-2', () => expectKey('venn-practice-s1-2', size(flats, inExactly(1))));
  it('venn-practice-s1-3', () => expectKey('venn-practice-s1-3', flats.e / (flats.e + flats[''])));
  it('venn-practice-s1-4', () =>
    expectKey(
      'venn-practice-s1-4',
      size({ ...flats, h: flats.h - 10, he: flats.he + 10 - 5, e: flats.e + 5 }, inExactly(1)),
    ));
  it('venn-practice-s1-5', () =>
    expectKey('venn-practice-s1-5', 150 * flats.h + 200 * flats.e + 300 * flats.he));
});

describe('venn-practice-s2', () => {
  const counts = rowsOf('venn-practice-s2', ['students']);
  const hostel = only(
    diagrams('cfb', [
      [everyone, 200],
      ...['c', 'f', 'b', 'cf', 'fb', 'cb', 'cfb'].map((sets, at) => [inAll(sets), counts[at].students]),
    ]),
  );

  it('venn-practice-s2-1', () => expectKey('venn-practice-s2-1', hostel['']));
  it('venn-practice-s2-2', () => expectKey('venn-practice-s2-2', hostel.c));
  it('venn-practice-s2-3', () => expectKey('venn-practice-s2-3', size(hostel, inAtLeast(2))));
  it('venn-practice-s2-4', () =>
    expectKey(
      'venn-practice-s2-4',
      size(hostel, (region) => /[cf]/.test(region) && !region.includes('b')),
    ));
  it('venn-practice-s2-5', () =>
    expectKey(
      'venn-practice-s2-5',
      size(hostel, (region) => (region === 'b' ? 'f' : region.replace('b', '')).length === 1),
    ));
});

describe('venn-practice-s3', () => {
  const firm = only(
    diagrams('pse', [
      [everyone, 150],
      [inExactly(0), 0],
      [inAll('p'), 66],
      [inAll('s'), 76],
      [inAll('e'), 86],
      [inExactly(2), 54],
    ]).filter((d) => d.p === 2 * d.pse && d.e === 2 * d.s),
  );

  it('venn-practice-s3-1', () => expectKey('venn-practice-s3-1', firm.pse));
  it('venn-practice-s3-2', () => expectKey('venn-practice-s3-2', firm.se));
  it('venn-practice-s3-3', () => expectKey('venn-practice-s3-3', size(firm, inAll('ps'))));
  it('venn-practice-s3-4', () => {
    const known = Object.entries(firm)
      .flatMap(([region, count]) => Array(count).fill(region.length))
      .sort((a, b) => b - a);
    expectKey(
      'venn-practice-s3-4',
      known.reduce((courses, tools, rank) => courses + Math.max(0, (rank < 40 ? 3 : 2) - tools), 0),
    );
  });
  it('venn-practice-s3-5', () => {
    const regions = Object.keys(firm);
    const groups = range(0, 2 ** regions.length - 1).map((mask) =>
      regions.filter((_, at) => mask & (1 << at)),
    );
    const failing = groups.filter((group) => group.every((a) => group.every((b) => new Set(a + b).size < 3)));
    expectKey(
      'venn-practice-s3-5',
      most(failing.map((group) => size(firm, (region) => group.includes(region)))) + 1,
    );
  });
});

describe('venn-practice-s4', () => {
  const results = diagrams('abc', [
    [everyone, 60],
    [inAll('a'), 48],
    [inAll('b'), 42],
    [inAll('c'), 36],
  ]);

  it('venn-practice-s4-1', () => expectKey('venn-practice-s4-1', least(results.map((d) => d.abc))));
  it('venn-practice-s4-2', () => expectKey('venn-practice-s4-2', most(results.map((d) => d.ab))));
  it('venn-practice-s4-3', () => expectKey('venn-practice-s4-3', most(results.map((d) => d.a + d.b + d.c))));
  it('venn-practice-s4-4', () =>
    expectKey('venn-practice-s4-4', most(results.filter((d) => d.abc === 20).map((d) => d['']))));
  it('venn-practice-s4-5', () =>
    expectKey(
      'venn-practice-s4-5',
      least(results.filter((d) => d[''] === 0 && d.a + d.b + d.c > d.ab + d.ac + d.bc).map((d) => d.abc)),
    ));
});

describe('venn-topic-test-s1', () => {
  const homes = only(
    diagrams('msk', [
      [everyone, 160],
      [inAll('m'), 90],
      [inAll('s'), 60],
      [inAll('k'), 45],
      [inExactly(0), 25],
      [inAll('sk'), 0],
    ]).filter((d) => d.ms === 2 * d.mk),
  );

  it('venn-topic-test-s1-1', () => expectKey('venn-topic-test-s1-1', size(homes, inExactly(2))));
  it('venn-topic-test-s1-2', () => expectKey('venn-topic-test-s1-2', homes.k));
  it('venn-topic-test-s1-3', () => expectKey('venn-topic-test-s1-3', homes.m / size(homes, inExactly(1))));
  it('venn-topic-test-s1-4', () =>
    expectKey(
      'venn-topic-test-s1-4',
      100 * size(homes, inExactly(1)) + 0.75 * 200 * size(homes, inExactly(2)),
    ));
  it('venn-topic-test-s1-5', () => {
    const outcomes = range(0, homes.m + homes.k).flatMap((single) =>
      range(0, homes.mk)
        .filter((double) => range(0, homes['']).includes(85 - single - double))
        .map((double) => homes.ms + homes.mk + single - double),
    );
    expectKey('venn-topic-test-s1-5', most(outcomes));
  });
});

describe('venn-topic-test-s2', () => {
  const lockers = range(1, 300).map((n) => ({ n, stickers: [4, 6, 10].filter((step) => n % step === 0) }));
  const withStickers = (count) => lockers.filter(({ stickers }) => stickers.length === count);

  it('venn-topic-test-s2-1', () => expectKey('venn-topic-test-s2-1', withStickers(0).length));
  it('venn-topic-test-s2-2', () =>
    expectKey('venn-topic-test-s2-2', withStickers(1).filter(({ stickers }) => stickers[0] === 6).length));
  it('venn-topic-test-s2-3', () => expectKey('venn-topic-test-s2-3', withStickers(2).length));
  it('venn-topic-test-s2-4', () =>
    expectKey(
      'venn-topic-test-s2-4',
      lockers.filter(({ n, stickers }) => n > 100 && n <= 200 && stickers.length > 0).length,
    ));
  it('venn-topic-test-s2-5', () => expectKey('venn-topic-test-s2-5', withStickers(2)[19].n));
});

describe('venn-cat-1-s1', () => {
  const batches = diagrams('dmqt', [
    [everyone, 80],
    [inExactly(0), 0],
    [inAll('d'), 32],
    [inAll('m'), 52],
    [inAll('q'), 30],
    [inAll('t'), 22],
    [inAll('dq'), 0],
    [(region) => region.includes('t') && !region.includes('m'), 0],
    [inExactly(3), 10],
  ]).filter((b) => b.d === 2 * b.dmt && b.q > b.d);

  it('venn-cat-1-s1-1', () => expectKey('venn-cat-1-s1-1', only(batches.map((b) => b.m))));
  it('venn-cat-1-s1-2', () => expectKey('venn-cat-1-s1-2', only(batches.map((b) => size(b, inExactly(2))))));
  it('venn-cat-1-s1-3', () => expectKey('venn-cat-1-s1-3', most(batches.map((b) => size(b, inAll('dm'))))));
  it('venn-cat-1-s1-4', () =>
    expectKeyWhere('venn-cat-1-s1-4', (option) => batches.some((b) => b.mq === Number(option))));
});

describe('venn-xat-1-s1', () => {
  const failures = diagrams('flp', [
    [everyone, 80],
    [inAll('f'), 40],
    [inAll('l'), 35],
    [inAll('p'), 30],
    [inExactly(0), 15],
    [inAll('fl'), 18],
  ]);

  it('venn-xat-1-s1-1', () => expectKey('venn-xat-1-s1-1', only(failures.map((d) => d.p))));
  it('venn-xat-1-s1-2', () => expectKey('venn-xat-1-s1-2', most(failures.map((d) => size(d, inExactly(1))))));
  it('venn-xat-1-s1-3', () =>
    expectKey('venn-xat-1-s1-3', only(failures.filter((d) => d.f === 0).map((d) => d.l))));
  it('venn-xat-1-s1-4', () => {
    const facts = {
      'In all, 24 failed exactly two audits.': (d) => size(d, inExactly(2)) === 24,
      'In all, 12 failed only Fire.': (d) => d.f === 12,
      'In all, 12 failed both Labour and Pollution.': (d) => d.lp + d.flp === 12,
      'In all, 14 failed Pollution but passed Fire.': (d) => d.p + d.lp === 14,
    };
    expectKeyWhere(
      'venn-xat-1-s1-4',
      (option) => new Set(failures.filter(facts[option]).map((d) => d.flp)).size === 1,
    );
  });
});

describe('venn-live-s1', () => {
  const [men, women] = rowsOf('venn-live-s1', ['all', 'car', 'bike', 'neither']).map((row) =>
    only(
      diagrams('cb', [
        [everyone, row.all],
        [inAll('c'), row.car],
        [inAll('b'), row.bike],
        [inExactly(0), row.neither],
      ]),
    ),
  );

  it('venn-live-s1-1', () => expectKey('venn-live-s1-1', men.cb + women.cb));
  it('venn-live-s1-2', () => expectKey('venn-live-s1-2', men.b / women.b));
  it('venn-live-s1-3', () =>
    expectKey('venn-live-s1-3', percent(size(men, inExactly(1)) + size(women, inExactly(1)), 200)));
  it('venn-live-s1-4', () =>
    expectKey(
      'venn-live-s1-4',
      range(0, men.c).find((holders) => holders + men.cb + women.c + women.cb >= 70),
    ));
});

describe('venn-live-s2', () => {
  // In percentages, with c for cards, w for wallets and q for cheques.
  const shares = diagrams('cwq', [
    [everyone, 100],
    [inAll('c'), 60],
    [inAll('w'), 50],
    [inAll('q'), 40],
    [inExactly(3), 12],
    [inExactly(0), 10],
  ]);
  const people = (share) => (210 * share) / only(shares.map((d) => d.c + d.w + d.q));

  it('venn-live-s2-1', () => expectKey('venn-live-s2-1', people(100)));
  it('venn-live-s2-2', () =>
    expectKey(
      'venn-live-s2-2',
      only(shares.map((d) => size(d, inAtLeast(2)) / (100 - size(d, inAtLeast(2))))),
    ));
  it('venn-live-s2-3', () =>
    expectKey('venn-live-s2-3', people(only(shares.filter((d) => d.c === 20).map((d) => d.wq)))));
  it('venn-live-s2-4', () => expectKey('venn-live-s2-4', people(least(shares.map((d) => d.c)))));
});

describe('venn-live-s3', () => {
  const modules = rowsOf('venn-live-s3', ['cleared']);
  const failures = diagrams('abcd', [
    [everyone, 30],
    ...[...'abcd'].map((set, at) => [inAll(set), 30 - modules[at].cleared]),
  ]);

  it('venn-live-s3-1', () =>
    expectKey('venn-live-s3-1', least(failures.map((d) => size(d, (region) => !/[cd]/.test(region))))));
  it('venn-live-s3-2', () => expectKey('venn-live-s3-2', most(failures.map((d) => d.a + d.b + d.c + d.d))));
  it('venn-live-s3-3', () =>
    expectKey('venn-live-s3-3', 30 - most(failures.map((d) => size(d, inAtLeast(2))))));
  it('venn-live-s3-4', () => expectKey('venn-live-s3-4', most(failures.map((d) => size(d, inExactly(3))))));
});
