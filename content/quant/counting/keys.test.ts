import { describe, it } from 'vitest';
import { combinations, expectKey, permutations, product, range, sum } from '../../src/checking';
import { count, distinct, multiply, share, tuples } from '../equations/solving';
import { digits, divisors } from '../numbers/integers';
import { angle, integral, regularPolygon } from '../geometry/plane';
import { anagrams, seatings } from './arranging';

describe('practice', () => {
  it('counting-practice-01', () => expectKey('counting-practice-01', anagrams('KOLKATA').length));

  it('counting-practice-02', () =>
    expectKey(
      'counting-practice-02',
      count(combinations([...'MMMMMWWWW'], 3), (members) => members.includes('W')),
    ));

  it('counting-practice-03', () =>
    expectKey(
      'counting-practice-03',
      share(tuples(range(1, 6), 2), (dice) => multiply(dice) % 6 === 0),
    ));

  it('counting-practice-04', () =>
    expectKey(
      'counting-practice-04',
      count(range(100, 999, 2), (n) => distinct(digits(n)).length === 3 && Math.max(...digits(n)) <= 5),
    ));

  it('counting-practice-05', () =>
    expectKey(
      'counting-practice-05',
      share(combinations([...'RRRRRGGGGBBB'], 2), ([a, b]) => a === b),
    ));

  it('counting-practice-06', () =>
    expectKey(
      'counting-practice-06',
      count(tuples(range(2, 9), 4), (portions) => sum(portions) === 15),
    ));

  it('counting-practice-07', () =>
    expectKey(
      'counting-practice-07',
      count(seatings('ABCDEFG'), (ring) => /AB|BA/.test(ring) && !/AC|CA/.test(ring)),
    ));

  it('counting-practice-08', () =>
    expectKey('counting-practice-08', anagrams('SURAT').sort().indexOf('SURAT') + 1));

  it('counting-practice-09', () =>
    expectKey(
      'counting-practice-09',
      count(anagrams('EEEEEENNNN'), (route) => count([...route.slice(0, 5)], (move) => move === 'E') !== 3),
    ));

  it('counting-practice-10', () => {
    const faulty = tuples(range(1, 100), 2).filter(([plant, luck]) => luck <= (plant <= 60 ? 2 : 5));
    expectKey(
      'counting-practice-10',
      share(faulty, ([plant]) => plant > 60),
    );
  });

  it('counting-practice-11', () =>
    expectKey(
      'counting-practice-11',
      count(combinations([...'AAAAABBBBxyz'], 3), (three) => distinct(three).length > 1),
    ));

  it('counting-practice-12', () =>
    expectKey(
      'counting-practice-12',
      count(
        permutations(range(0, 5)),
        (order) => order.filter((tiffin, owner) => tiffin === owner).length === 2,
      ),
    ));

  it('counting-practice-13', () =>
    expectKey('counting-practice-13', sum(range(0, 100).map((rounds) => ((5 / 6) * (4 / 6)) ** rounds / 6))));

  it('counting-practice-14', () => expectKey('counting-practice-14', sum(anagrams('1338').map(Number))));

  it('counting-practice-15', () =>
    expectKey(
      'counting-practice-15',
      count(combinations(range(1, 12), 4), (off) => off.every((lamp) => !off.includes(lamp + 1))),
    ));

  it('counting-practice-16', () =>
    expectKey(
      'counting-practice-16',
      count(tuples([...'DMC'], 6), (cities) => distinct(cities).length === 3 && cities[0] !== cities[1]),
    ));

  it('counting-practice-17', () =>
    expectKey(
      'counting-practice-17',
      count(anagrams('MALAYALAM'), (word) => !/(.)\1/.test(word)),
    ));

  it('counting-practice-18', () =>
    expectKey(
      'counting-practice-18',
      count(
        combinations(regularPolygon(14), 3),
        ([a, b, c]) => Math.max(angle(a, b, c), angle(b, c, a), angle(c, a, b)) < 89.99,
      ),
    ));

  it('counting-practice-19', () => {
    const fiftiesAfter = (queue, served) =>
      1 + sum([...queue.slice(0, served)].map((note) => (note === 'F' ? 1 : -1)));
    expectKey(
      'counting-practice-19',
      share(anagrams('FFFFFHHHH'), (queue) =>
        range(1, 9).every((served) => fiftiesAfter(queue, served) >= 0),
      ),
    );
  });

  it('counting-practice-20', () =>
    expectKey(
      'counting-practice-20',
      count(
        tuples(range(1, 4), 6),
        (ring) => distinct(ring).length === 4 && ring.every((colour, at) => colour !== ring.at(at - 1)),
      ),
    ));
});

describe('topic-test', () => {
  it('counting-topic-test-01', () =>
    expectKey(
      'counting-topic-test-01',
      range(2, 30).find((teams) => 2 * combinations(range(1, teams), 2).length === 182),
    ));

  it('counting-topic-test-02', () =>
    expectKey(
      'counting-topic-test-02',
      share(product(range(1, 5), range(1, 4), range(1, 3)), ([a, b, c]) => a <= 2 || b === 1 || c === 1),
    ));

  it('counting-topic-test-03', () =>
    expectKey(
      'counting-topic-test-03',
      count(anagrams('KMNabcd'), (order) => /^[^MN]*K/.test(order)),
    ));

  it('counting-topic-test-04', () => {
    const splits = ([first, ...rest]) =>
      first
        ? rest.flatMap((mate) =>
            splits(rest.filter((other) => other !== mate)).map((pairs) => [first + mate, ...pairs]),
          )
        : [[]];
    expectKey(
      'counting-topic-test-04',
      count(splits([...'TUabcdef']), (pairs) => !pairs.includes('TU')),
    );
  });

  it('counting-topic-test-05', () => {
    const decided = (games) => [...'DE'].some((player) => count(games, (winner) => winner === player) >= 3);
    expectKey(
      'counting-topic-test-05',
      share(tuples([...'DDE'], 4), (games) => decided(games) && !decided(games.slice(0, 3))),
    );
  });

  it('counting-topic-test-06', () =>
    expectKey(
      'counting-topic-test-06',
      count(range(1001, 9999, 2).map(digits), ([a, b, c, d]) => a > b && b > c && c > d),
    ));

  it('counting-topic-test-07', () =>
    expectKey(
      'counting-topic-test-07',
      share(tuples(range(1, 6), 3), (dice) => Math.max(...dice) === 5),
    ));

  it('counting-topic-test-08', () => {
    const ways = (step) => {
      if (step === 6 || step > 10) return 0;
      return step === 10 ? 1 : ways(step + 1) + ways(step + 2);
    };
    expectKey('counting-topic-test-08', ways(0));
  });

  it('counting-topic-test-09', () =>
    expectKey(
      'counting-topic-test-09',
      count(range(1000, 9999), (n) => sum(digits(n)) === 20),
    ));

  it('counting-topic-test-10', () =>
    expectKey(
      'counting-topic-test-10',
      share(combinations([...'AABBCCDDEEFF'], 5), (shoes) => distinct(shoes).length === 4),
    ));
});

describe('cat-1', () => {
  it('counting-cat-1-01', () =>
    expectKey(
      'counting-cat-1-01',
      count(range(10000, 99998, 2), (n) => distinct([...String(n)]).length === 2),
    ));
});

describe('cat-2', () => {
  it('counting-cat-2-01', () =>
    expectKey(
      'counting-cat-2-01',
      count(
        tuples(
          divisors(1440).filter((d) => d % 2 === 0),
          3,
        ),
        (triple) => multiply(triple) === 1440,
      ),
    ));
});

describe('xat-1', () => {
  it('counting-xat-1-01', () => {
    const chanceFor = (gauri) => (Math.min(60, gauri + 10) - Math.max(0, gauri - 20)) / 60;
    expectKey('counting-xat-1-01', integral(chanceFor, 0, 60) / 60);
  });

  it('counting-xat-1-02', () =>
    expectKey(
      'counting-xat-1-02',
      share(
        tuples(range(1, 5), 4).filter((floors) => floors.includes(5)),
        (floors) => distinct(floors).length === 3,
      ),
    ));
});

describe('snap-1', () => {
  it('counting-snap-1-01', () =>
    expectKey(
      'counting-snap-1-01',
      count(
        product(combinations(range(0, 4), 2), combinations(range(0, 5), 2)),
        ([[top, bottom], [left, right]]) => bottom - top !== right - left,
      ),
    ));

  it('counting-snap-1-02', () =>
    expectKey(
      'counting-snap-1-02',
      share(product([...'SHDC'], range(1, 13)), ([suit, rank]) => suit === 'S' || rank > 10),
    ));
});

describe('live', () => {
  it('counting-live-01', () =>
    expectKey(
      'counting-live-01',
      count(product(range(0, 4), range(0, 3), range(0, 2)), ([mangoes]) => mangoes > 0),
    ));

  it('counting-live-02', () =>
    expectKey(
      'counting-live-02',
      share(
        tuples(range(1, 6), 2).filter((dice) => dice.includes(5)),
        (dice) => sum(dice) >= 9,
      ),
    ));

  it('counting-live-03', () => {
    const draws = product(...[9, 7, 4, 12].map((held) => range(0, held)));
    expectKey('counting-live-03', 1 + Math.max(...draws.filter((draw) => Math.max(...draw) < 8).map(sum)));
  });

  it('counting-live-04', () =>
    expectKey(
      'counting-live-04',
      share(
        [...'RRRBB'].flatMap((moved) => [...'RRBBBB', moved]),
        (ball) => ball === 'R',
      ),
    ));

  it('counting-live-05', () =>
    expectKey(
      'counting-live-05',
      count(combinations(tuples(range(1, 6), 2), 2), ([a, b]) => a[0] !== b[0] && a[1] !== b[1]),
    ));

  it('counting-live-06', () =>
    expectKey(
      'counting-live-06',
      count(combinations(range(1, 15), 3), ([a, b, c]) => a + c === 2 * b),
    ));

  it('counting-live-07', () =>
    expectKey(
      'counting-live-07',
      count(seatings('AaBbCcDd'), (ring) => !/(.)\1/.test(ring.toLowerCase())),
    ));

  it('counting-live-08', () =>
    expectKey(
      'counting-live-08',
      share(anagrams('FFGGGGG'), (order) => order.lastIndexOf('F') === 3),
    ));
});
