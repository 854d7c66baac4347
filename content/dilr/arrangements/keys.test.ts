import { describe, it } from 'vitest';
import {
  combinations,
  expectKey,
  expectKeyWhere,
  permutations,
  product,
  range,
  sum,
  tableOf,
} from '../../src/checking';
import {
  agreed,
  count,
  distinct,
  expectCertain,
  expectImpossible,
  gap,
  least,
  most,
  namesIn,
  orders,
  who,
} from './solving';

describe('arrangements-practice-s1', () => {
  const all = orders(['Asha', 'Bimal', 'Charu', 'Dev', 'Esha', 'Farid']).filter(
    (s) =>
      [1, 6].includes(s.Charu) &&
      ![1, 6].includes(s.Asha) &&
      gap(s.Charu, s.Dev) === 3 &&
      s.Farid === s.Asha + 1 &&
      s.Bimal > s.Dev + 1,
  );

  it('question 1', () =>
    expectKey(
      'arrangements-practice-s1-1',
      agreed(all, (s) => who(s, 6)),
    ));
  it('question 2', () =>
    expectKey(
      'arrangements-practice-s1-2',
      agreed(all, (s) => gap(s.Asha, s.Esha) - 1),
    ));
  it('question 3', () =>
    expectKey(
      'arrangements-practice-s1-3',
      agreed(all, (s) => who(s, s.Esha - 2)),
    ));
  it('question 4', () =>
    expectKeyWhere('arrangements-practice-s1-4', (pair) =>
      all.every((s) => {
        const [a, b] = namesIn(pair).map((name) => s[name as keyof typeof s]);
        return gap(a, b) === 1;
      }),
    ));
  it('question 5', () =>
    expectKey(
      'arrangements-practice-s1-5',
      agreed(
        all,
        (s) =>
          Object.keys(s)
            .sort()
            .filter((name, seat) => who(s, seat + 1) === name).length,
      ),
    ));
});

describe('arrangements-practice-s2', () => {
  // Seats run clockwise from Gauri, which is leftwards for someone facing the centre.
  const steps = (from: number, to: number) => (to - from + 8) % 8;
  const beside = (a: number, b: number) => [1, 7].includes(steps(a, b));
  const all = orders(['Harsh', 'Isha', 'Jatin', 'Kavya', 'Lalit', 'Meera', 'Nikhil'])
    .map((s) => ({ ...s, Gauri: 0 }))
    .filter(
      (s) =>
        s.Harsh === 4 &&
        s.Isha === 2 &&
        beside(s.Jatin, s.Kavya) &&
        gap(s.Lalit, s.Kavya) === 4 &&
        !beside(s.Meera, s.Gauri),
    );

  it('question 1', () =>
    expectKey(
      'arrangements-practice-s2-1',
      agreed(all, (s) => who(s, (s.Isha + 4) % 8)),
    ));
  it('question 2', () => expectKey('arrangements-practice-s2-2', all.length));
  it('question 3', () =>
    expectKeyWhere('arrangements-practice-s2-3', (name) =>
      all.every((s) => [who(s, 3), who(s, 5)].includes(name)),
    ));
  it('question 4', () =>
    expectKey(
      'arrangements-practice-s2-4',
      agreed(
        all.filter((s) => beside(s.Nikhil, s.Isha)),
        (s) => who(s, 5),
      ),
    ));
  it('question 5', () =>
    expectImpossible('arrangements-practice-s2-5', all, {
      'Lalit sits next to Gauri': (s) => beside(s.Lalit, s.Gauri),
      'Lalit sits next to Jatin': (s) => beside(s.Lalit, s.Jatin),
      'Meera sits next to Jatin': (s) => beside(s.Meera, s.Jatin),
      'Nikhil sits opposite Meera': (s) => gap(s.Nikhil, s.Meera) === 4,
    }));
});

describe('arrangements-practice-s3', () => {
  const jobs = orders(['Architect', 'Banker', 'Chef', 'Dentist', 'Editor']);
  const all = orders(['Omkar', 'Pooja', 'Rehan', 'Sneha', 'Tarun'])
    .flatMap((at) => jobs.map((job) => ({ at, job })))
    .filter(
      ({ at, job }) =>
        job.Chef === at.Pooja + 2 &&
        job.Dentist === at.Rehan &&
        at.Rehan % 2 === 0 &&
        job.Banker === at.Sneha - 1 &&
        at.Tarun > job.Chef &&
        job.Editor > job.Architect,
    );

  it('question 1', () =>
    expectKey(
      'arrangements-practice-s3-1',
      agreed(all, (s) => who(s.job, 5)),
    ));
  it('question 2', () => expectKey('arrangements-practice-s3-2', all.length));
  it('question 3', () =>
    expectKey(
      'arrangements-practice-s3-3',
      agreed(
        all.filter((s) => s.at.Rehan === 2),
        (s) => who(s.at, s.job.Banker),
      ),
    ));
  it('question 4', () =>
    expectImpossible('arrangements-practice-s3-4', all, {
      'Omkar is the architect': (s) => s.at.Omkar === s.job.Architect,
      'Pooja is the banker': (s) => s.at.Pooja === s.job.Banker,
      'Sneha is the architect': (s) => s.at.Sneha === s.job.Architect,
      'Sneha is the chef': (s) => s.at.Sneha === s.job.Chef,
    }));
  it('question 5', () => {
    const facts: Record<string, (s: (typeof all)[number]) => boolean> = {
      'Sneha lives on an even-numbered floor': (s) => s.at.Sneha % 2 === 0,
      'Omkar is the chef': (s) => s.at.Omkar === s.job.Chef,
      'Pooja is the architect': (s) => s.at.Pooja === s.job.Architect,
      'Tarun lives on floor 5': (s) => s.at.Tarun === 5,
    };
    expectKeyWhere('arrangements-practice-s3-5', (option) => count(all, facts[option]) === 1);
  });
});

describe('arrangements-practice-s4', () => {
  // Lockers are a b c / d e f / g h i; once b, d, f and h are chosen, the blocks fix the rest.
  const all = product(...range(1, 4).map(() => range(2, 9)))
    .map((edges) => {
      const [b, d, f, h] = edges as [number, number, number, number];
      const e = 24 - 1 - b - d;
      return { a: 1, b, c: 24 - b - e - f, d, e, f, g: 24 - d - e - h, h, i: 24 - e - f - h };
    })
    .filter((s) => s.b > s.d && range(1, 9).every((parcels) => Object.values(s).includes(parcels)));

  it('question 1', () =>
    expectKey(
      'arrangements-practice-s4-1',
      agreed(all, (s) => s.h),
    ));
  it('question 2', () => expectKey('arrangements-practice-s4-2', all.length));
  it('question 3', () =>
    expectKey(
      'arrangements-practice-s4-3',
      count(range(0, 8), (locker) => distinct(all.map((s) => Object.values(s)[locker])) === 1),
    ));
  it('question 4', () =>
    expectKey('arrangements-practice-s4-4', most(all.map((s) => s.a + s.c + s.g + s.i))));
  it('question 5', () =>
    expectKey(
      'arrangements-practice-s4-5',
      agreed(
        all.filter((s) => (s.c + s.f + s.i) % 2 === 1),
        (s) => s.d + s.e + s.f,
      ),
    ));
});

describe('arrangements-topic-test-s1', () => {
  // Seats run from west to east: rightwards for a host, leftwards for a visitor.
  const visitors = orders(['Paul', 'Qadir', 'Ritu', 'Sana']);
  const all = orders(['Anil', 'Bela', 'Chirag', 'Divya'])
    .flatMap((h) => visitors.map((v) => ({ h, v })))
    .filter(
      ({ h, v }) =>
        h.Bela === h.Anil + 2 &&
        v.Ritu === h.Bela &&
        v.Paul === v.Ritu + 1 &&
        h.Chirag !== v.Paul &&
        gap(v.Qadir, v.Ritu) > 1,
    );

  it('question 1', () =>
    expectKey(
      'arrangements-topic-test-s1-1',
      agreed(all, (s) => who(s.v, s.h.Chirag)),
    ));
  it('question 2', () =>
    expectKey(
      'arrangements-topic-test-s1-2',
      agreed(all, (s) => `${who(s.h, 4)} and ${who(s.v, 4)}`),
    ));
  it('question 3', () =>
    expectKey(
      'arrangements-topic-test-s1-3',
      agreed(all, (s) => who(s.v, s.v.Ritu - 2)),
    ));
  it('question 4', () =>
    expectKey(
      'arrangements-topic-test-s1-4',
      agreed(all, (s) => who(s.h, s.v.Sana + 1)),
    ));
  it('question 5', () =>
    expectKey(
      'arrangements-topic-test-s1-5',
      agreed(all, (s) => who(s.v, ((s.h.Anil + 1) % 4) + 1)),
    ));
});

describe('arrangements-topic-test-s2', () => {
  const all = orders(['Coffee', 'Dal', 'Flour', 'Rice', 'Salt', 'Sugar', 'Tea']).filter(
    (s) => s.Tea === s.Rice + 4 && s.Sugar === s.Dal + 1 && 7 - s.Coffee === s.Salt - 1 && s.Coffee > s.Salt,
  );

  it('question 1', () => expectKey('arrangements-topic-test-s2-1', all.length));
  it('question 2', () =>
    expectKeyWhere('arrangements-topic-test-s2-2', (item) => all.every((s) => who(s, 7) !== item)));
  it('question 3', () =>
    expectKey(
      'arrangements-topic-test-s2-3',
      agreed(
        all.filter((s) => s.Flour === 1),
        (s) => gap(s.Salt, s.Sugar) - 1,
      ),
    ));
  it('question 4', () =>
    expectCertain('arrangements-topic-test-s2-4', all, {
      'The coffee is above the tea': (s) => s.Coffee > s.Tea,
      'The dal and the rice are next to each other': (s) => gap(s.Dal, s.Rice) === 1,
      'The salt is below the rice': (s) => s.Salt < s.Rice,
      'The tea and the coffee are next to each other': (s) => gap(s.Tea, s.Coffee) === 1,
    }));
  it('question 5', () =>
    expectKey(
      'arrangements-topic-test-s2-5',
      sum([...new Set(all.filter((s) => s.Flour > s.Sugar).map((s) => s.Tea - 1))]),
    ));
});

describe('arrangements-cat-1-s1', () => {
  const lines = permutations([10, 20, 30, 40]);
  const seen = (line: number[]) => line.filter((height, at) => height === most(line.slice(0, at + 1))).length;
  const row = (grid: number[][], n: number) => grid[n - 1];
  const column = (grid: number[][], n: number) => grid.map((line) => line[n - 1]);
  const addRow = (grids: number[][][]) =>
    grids.flatMap((grid) =>
      lines
        .filter((line) => grid.every((above) => above.every((height, at) => height !== line[at])))
        .map((line) => [...grid, line]),
    );
  const all = range(1, 4)
    .reduce(addRow, [[]])
    .filter(
      (s) =>
        seen(row(s, 1)) === 3 &&
        seen(row(s, 1).toReversed()) === 2 &&
        seen(row(s, 2).toReversed()) === 3 &&
        seen(column(s, 1)) === 3 &&
        seen(column(s, 4).toReversed()) === 2,
    );

  it('question 1', () =>
    expectKey(
      'arrangements-cat-1-s1-1',
      agreed(all, (s) => `Column ${row(s, 3).indexOf(40) + 1}`),
    ));
  it('question 2', () => expectKey('arrangements-cat-1-s1-2', all.length));
  it('question 3', () =>
    expectKey(
      'arrangements-cat-1-s1-3',
      agreed(
        all.filter((s) => row(s, 4)[3] === 20),
        (s) => sum([1, 4].flatMap((n) => [row(s, n)[0], row(s, n)[3]])),
      ),
    ));
  it('question 4', () =>
    expectKey(
      'arrangements-cat-1-s1-4',
      agreed(
        all.filter((s) => seen(row(s, 3)) === 2),
        (s) => row(s, 2)[2],
      ),
    ));
  it('question 5', () => {
    const facts: Record<string, (s: number[][]) => boolean> = {
      'The north-east corner tower is 20 m tall': (s) => row(s, 1)[3] === 20,
      'The north-west corner tower is 20 m tall': (s) => row(s, 1)[0] === 20,
      'The south-east corner tower is 20 m tall': (s) => row(s, 4)[3] === 20,
      'The tower in Row 3, Column 2 is 10 m tall': (s) => row(s, 3)[1] === 10,
    };
    expectKeyWhere('arrangements-cat-1-s1-5', (option) => count(all, facts[option]) === 1);
  });
});

describe('arrangements-cat-2-s1', () => {
  // Places run clockwise from Uma; left is clockwise only for those who face the centre.
  const leftOf = (out: number[], place: number, steps: number) =>
    (place + (out.includes(place) ? -steps : steps) + 6) % 6;
  const facings = combinations(range(1, 5), 2).filter(([a, b]) => gap(a, b) > 1);
  const all = orders(['Tara', 'Vikram', 'Wasim', 'Yash', 'Zoya'])
    .flatMap((at) => facings.map((out) => ({ at: { ...at, Uma: 0 }, out })))
    .filter(
      ({ at, out }) =>
        at.Vikram === leftOf(out, 0, 2) &&
        at.Wasim === leftOf(out, at.Vikram, -1) &&
        at.Yash === leftOf(out, at.Wasim, -2) &&
        at.Zoya === leftOf(out, at.Yash, 1),
    );

  it('question 1', () =>
    expectKey(
      'arrangements-cat-2-s1-1',
      agreed(all, (s) => who(s.at, (s.at.Wasim + 3) % 6)),
    ));
  it('question 2', () => expectKey('arrangements-cat-2-s1-2', all.length));
  it('question 3', () =>
    expectKey(
      'arrangements-cat-2-s1-3',
      agreed(
        all.filter((s) => !s.out.includes(s.at.Wasim)),
        (s) => who(s.at, leftOf(s.out, s.at.Tara, -1)),
      ),
    ));
  it('question 4', () =>
    expectKeyWhere(
      'arrangements-cat-2-s1-4',
      (pair) => !all.some((s) => s.out.every((place) => namesIn(pair).includes(who(s.at, place)))),
    ));
});

describe('arrangements-xat-1-s1', () => {
  const all = combinations(range(1, 8), 5)
    .flatMap((bays) =>
      orders(['Blue', 'Grey', 'Red', 'White', 'Yellow'], bays).map((at) => ({
        at,
        empty: range(1, 8).filter((bay) => !bays.includes(bay)),
      })),
    )
    .filter(
      ({ at, empty }) =>
        empty.every((bay) => !empty.includes(bay + 1)) &&
        empty.includes(at.Red - 1) &&
        empty.includes(at.Red + 1) &&
        at.Blue === 2 * at.White &&
        gap(at.Grey, at.Blue) === 1 &&
        at.Yellow > at.Red,
    );

  it('question 1', () =>
    expectKeyWhere('arrangements-xat-1-s1-1', (bay) => all.every((s) => `Bay ${s.at.Blue}` !== bay)));
  it('question 2', () =>
    expectKey(
      'arrangements-xat-1-s1-2',
      agreed(
        all.filter((s) => !s.empty.includes(1)),
        (s) => `Bay ${s.at.Yellow}`,
      ),
    ));
  it('question 3', () => expectKey('arrangements-xat-1-s1-3', least(all.map((s) => sum(s.empty)))));
  it('question 4', () =>
    expectCertain(
      'arrangements-xat-1-s1-4',
      all.filter(
        (s) =>
          distinct(all.filter((other) => other.at.Grey === s.at.Grey).map((other) => other.at.Red)) === 1,
      ),
      {
        'Bay 3 is empty': (s) => s.empty.includes(3),
        'Bay 4 is empty': (s) => s.empty.includes(4),
        'Bay 5 is empty': (s) => s.empty.includes(5),
        'Bay 6 is empty': (s) => s.empty.includes(6),
      },
    ));
});

describe('arrangements-snap-1-s1', () => {
  // Rank 1 is the tallest.
  const all = orders(['Kiran', 'Lata', 'Mohan', 'Neha', 'Om']).filter(
    (s) => s.Kiran < s.Lata && s.Kiran > s.Mohan && s.Neha === 2 && s.Om < s.Lata && s.Om > s.Kiran,
  );

  it('question 1', () =>
    expectKey(
      'arrangements-snap-1-s1-1',
      agreed(all, (s) => who(s, 3)),
    ));
  it('question 2', () =>
    expectKey(
      'arrangements-snap-1-s1-2',
      agreed(all, (s) => s.Lata - s.Neha - 1),
    ));
  it('question 3', () =>
    expectKeyWhere('arrangements-snap-1-s1-3', (height) =>
      all.every(
        (s) => parseInt(height) < 170 === s.Kiran > s.Neha && parseInt(height) > 162 === s.Kiran < s.Om,
      ),
    ));
  it('question 4', () =>
    expectKey(
      'arrangements-snap-1-s1-4',
      agreed(all, (s) => [5, 4, 3, 2, 1].map((rank) => who(s, rank)).toSpliced(2, 0, 'Pia')[3]),
    ));
});

describe('arrangements-live-s1', () => {
  // Rank 1 is the tallest; the names are in queue order.
  const tallerAhead = (ranks: number[]) =>
    ranks.map((rank, at) => count(ranks.slice(0, at), (other) => other < rank));
  const counted = tableOf('arrangements-live-s1')
    .slice(1)
    .map((line) => line[2]);
  const all = orders(['Aman', 'Bina', 'Chetan', 'Dia', 'Eshan', 'Falak']).filter(
    (s) => tallerAhead(Object.values(s)).join() === counted.join(),
  );

  it('question 1', () =>
    expectKey(
      'arrangements-live-s1-1',
      agreed(all, (s) => who(s, 6)),
    ));
  it('question 2', () =>
    expectKey(
      'arrangements-live-s1-2',
      agreed(all, (s) => s.Chetan - 1),
    ));
  it('question 3', () =>
    expectKey(
      'arrangements-live-s1-3',
      agreed(all, (s) => sum(tallerAhead(Object.values(s).toReversed()))),
    ));
  it('question 4', () =>
    expectKey(
      'arrangements-live-s1-4',
      agreed(all, (s) => {
        const counts = tallerAhead([s.Eshan, s.Bina, s.Chetan, s.Dia, s.Aman]);
        return [counts[1], counts[2], counts[4]].join(', ');
      }),
    ));
});

describe('arrangements-live-s2', () => {
  // Berths 1 to 3 go up the left side, and 11 to 13 up the right.
  const onLeft = (berth: number) => berth < 10;
  const all = orders(['Gopal', 'Hema', 'Imran', 'Jaya', 'Kunal', 'Leela'], [1, 2, 3, 11, 12, 13]).filter(
    (s) =>
      s.Gopal === 1 &&
      s.Hema === s.Imran + 1 &&
      gap(s.Jaya, s.Kunal) === 10 &&
      onLeft(s.Leela) !== onLeft(s.Kunal),
  );

  it('question 1', () =>
    expectKey(
      'arrangements-live-s2-1',
      agreed(all, (s) => who(s, 2)),
    ));
  it('question 2', () =>
    expectKey(
      'arrangements-live-s2-2',
      agreed(all, (s) => who(s, s.Kunal - 1)),
    ));
  it('question 3', () =>
    expectKeyWhere('arrangements-live-s2-3', (option) =>
      all.every((s) =>
        [
          [1, 2, 3],
          [11, 12, 13],
        ].some((side) => side.every((berth) => namesIn(option).includes(who(s, berth)))),
      ),
    ));
  it('question 4', () =>
    expectKey(
      'arrangements-live-s2-4',
      agreed(all, (s) => {
        const first = { ...s, Imran: s.Jaya, Jaya: s.Imran };
        const second = { ...first, Jaya: first.Leela, Leela: first.Jaya };
        return who(second, second.Imran - 1);
      }),
    ));
});

describe('arrangements-live-s3', () => {
  const all = permutations(range(1, 7)).filter(
    (s) => s[0] === 4 && s.slice(1).every((card, at) => gap(card, s[at]) >= 3),
  );

  it('question 1', () => expectKey('arrangements-live-s3-1', all.length));
  it('question 2', () =>
    expectKey(
      'arrangements-live-s3-2',
      agreed(
        all.filter((s) => s[6] === 5),
        (s) => s[3],
      ),
    ));
  it('question 3', () =>
    expectKeyWhere('arrangements-live-s3-3', (pair) =>
      all.every((s) => {
        const [a, b] = namesIn(pair).map((card) => s.indexOf(Number(card)));
        return gap(a, b) === 1;
      }),
    ));
  it('question 4', () =>
    expectKey(
      'arrangements-live-s3-4',
      most(all.map((s) => sum(s.slice(1).map((card, at) => gap(card, s[at]))))),
    ));
});

describe('arrangements-live-s4', () => {
  const correct = (order: string[], guess: string) =>
    guess.split(' ').filter((flag, pole) => order[pole] === flag).length;
  const guesses = tableOf('arrangements-live-s4').slice(1);
  const all = permutations([...'PQRST']).filter((s) =>
    guesses.every(([, guess, score]) => correct(s, String(guess)) === score),
  );

  it('question 1', () =>
    expectKey(
      'arrangements-live-s4-1',
      count(range(0, 4), (pole) => distinct(all.map((s) => s[pole])) === 1),
    ));
  it('question 2', () =>
    expectImpossible('arrangements-live-s4-2', all, {
      'P is on pole 3': (s) => s[2] === 'P',
      'Q is on pole 1': (s) => s[0] === 'Q',
      'Q is on pole 3': (s) => s[2] === 'Q',
      'R is on pole 1': (s) => s[0] === 'R',
    }));
  it('question 3', () =>
    expectKey(
      'arrangements-live-s4-3',
      agreed(
        all.filter((s) => correct(s, 'S R Q P T') === 1),
        (s) => s.join(' '),
      ),
    ));
  it('question 4', () =>
    expectKeyWhere(
      'arrangements-live-s4-4',
      (guess) => distinct(all.map((s) => correct(s, guess))) === all.length,
    ));
});
