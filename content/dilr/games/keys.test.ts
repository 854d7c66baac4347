import { describe, it } from 'vitest';
import {
  combinations,
  expectKey,
  expectKeyWhere,
  only,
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
  least,
  most,
  orders,
  who,
} from '../arrangements/solving';

describe('games-practice-s1', () => {
  const players = ['Aditi', 'Bala', 'Chetna', 'Dinesh', 'Ekta'];
  const all = product(...combinations(players, 2).map((pair) => [pair, pair.toReversed()]))
    .map((results) => ({
      beaten: (name: string) => results.filter(([winner]) => winner === name).map(([, loser]) => loser),
    }))
    .filter(
      (s) =>
        players
          .slice(0, 4)
          .map((name) => s.beaten(name).length)
          .join() === '3,3,2,1' && s.beaten('Ekta').includes('Aditi'),
    );

  it('question 1', () =>
    expectKey(
      'games-practice-s1-1',
      agreed(all, (s) => 4 - s.beaten('Ekta').length),
    ));
  it('question 2', () =>
    expectKey(
      'games-practice-s1-2',
      agreed(all, (s) => players.filter((name) => s.beaten(name).includes('Bala')).join()),
    ));
  it('question 3', () =>
    expectKey(
      'games-practice-s1-3',
      agreed(all, (s) => s.beaten('Chetna').join(' and ')),
    ));
  it('question 4', () =>
    expectKey(
      'games-practice-s1-4',
      agreed(all, (s) => {
        const ranked = players.toSorted(
          (a, b) => s.beaten(b).length - s.beaten(a).length || (s.beaten(a).includes(b) ? -1 : 1),
        );
        return `${ranked[0]} and ${ranked[4]}`;
      }),
    ));
  it('question 5', () =>
    expectKey(
      'games-practice-s1-5',
      agreed(all, (s) =>
        count(combinations(players, 3), (trio) =>
          trio.every((name) => count(s.beaten(name), (loser) => trio.includes(loser)) === 1),
        ),
      ),
    ));
});

describe('games-practice-s2', () => {
  interface Outcome {
    winner: number;
    matches: { winner: number; loser: number; round: number }[];
  }
  function play(seeds: number[]): Outcome[] {
    if (seeds.length === 1) return [{ winner: seeds[0], matches: [] }];
    const round = Math.log2(seeds.length);
    const halves = [seeds.slice(0, seeds.length / 2), seeds.slice(seeds.length / 2)].map(play);
    return product(...halves).flatMap((pair) =>
      [pair, pair.toReversed()].map(([won, lost]) => ({
        winner: won.winner,
        matches: [...won.matches, ...lost.matches, { winner: won.winner, loser: lost.winner, round }],
      })),
    );
  }
  const all = play([1, 8, 4, 5, 2, 7, 3, 6].flatMap((match) => [match, 17 - match]));
  const upsets = (s: Outcome) => s.matches.filter((match) => match.winner > match.loser);
  const beatenBy = (s: Outcome, seed: number) =>
    s.matches.filter((match) => match.winner === seed).map((match) => match.loser);

  it('question 1', () =>
    expectKey(
      'games-practice-s2-1',
      agreed(
        all.filter((s) => upsets(s).length === 0),
        (s) => `Seed ${beatenBy(s, 2)[2]}`,
      ),
    ));
  it('question 2', () =>
    expectKey(
      'games-practice-s2-2',
      agreed(
        all.filter(
          (s) =>
            upsets(s)
              .map((match) => `${match.loser}/${match.round}`)
              .sort()
              .join() === '3/1,6/1',
        ),
        (s) => `Seed ${beatenBy(s, 2)[2]}`,
      ),
    ));
  it('question 3', () =>
    expectKeyWhere('games-practice-s2-3', (option) => {
      const pair = [5, Number(option.slice(5))];
      return all.every((s) =>
        s.matches.every(
          (match) => match.round === 4 || !pair.includes(match.winner) || !pair.includes(match.loser),
        ),
      );
    }));
  it('question 4', () =>
    expectKey('games-practice-s2-4', least(all.filter((s) => s.winner === 12).map((s) => upsets(s).length))));
  it('question 5', () =>
    expectKey('games-practice-s2-5', most(all.filter((s) => upsets(s).length === 2).map((s) => s.winner))));
});

describe('games-practice-s3', () => {
  /** Whether the player to move wins, for each size of pile. */
  function winning(moves: number[], lastWins = true) {
    const wins = [!lastWins];
    for (const pile of range(1, 60)) wins.push(moves.some((move) => move <= pile && !wins[pile - move]));
    return wins;
  }
  const wins = winning([1, 3, 4]);

  it('question 1', () => expectKeyWhere('games-practice-s3-1', (option) => !wins[parseInt(option)]));
  it('question 2', () =>
    expectKey('games-practice-s3-2', only([1, 3, 4].map((move) => 20 - move).filter((pile) => !wins[pile]))));
  it('question 3', () =>
    expectKey(
      'games-practice-s3-3',
      count(range(1, 50), (pile) => !wins[pile]),
    ));
  it('question 4', () =>
    expectKeyWhere(
      'games-practice-s3-4',
      (option) => count([1, 3, 4], (move) => !wins[parseInt(option) - move]) === 2,
    ));
  it('question 5', () =>
    expectKeyWhere('games-practice-s3-5', (option) => !winning([1, 3, 4], false)[parseInt(option)]));
});

describe('games-practice-s4', () => {
  const table = tableOf('games-practice-s4').slice(1);
  const clubs = table.map(([club]) => String(club));
  const rivals = (club: string) => clubs.filter((other) => other !== club);
  // Each club's goals are shared in every way among its three matches.
  const shares = table.map(([, , scored]) =>
    product(...range(1, 3).map(() => range(0, Number(scored)))).filter((goals) => sum(goals) === scored),
  );
  const all = product(...shares)
    .map((rows) => (club: string, rival: string) => rows[clubs.indexOf(club)][rivals(club).indexOf(rival)])
    .filter(
      (goals) =>
        goals('Goa', 'Shillong') > goals('Shillong', 'Goa') &&
        table.every(([name, points, , conceded]) => {
          const club = String(name);
          const margins = rivals(club).map((rival) => goals(club, rival) - goals(rival, club));
          return (
            sum(rivals(club).map((rival) => goals(rival, club))) === conceded &&
            3 * count(margins, (margin) => margin > 0) + count(margins, (margin) => margin === 0) === points
          );
        }),
    );
  type Goals = (typeof all)[number];
  const score = (goals: Goals, club: string, rival: string) => `${goals(club, rival)}–${goals(rival, club)}`;
  const totals = (goals: Goals) => combinations(clubs, 2).map(([a, b]) => goals(a, b) + goals(b, a));

  it('question 1', () =>
    expectCertain('games-practice-s4-1', all, {
      'Goa beat Shillong 3–0': (s) => score(s, 'Goa', 'Shillong') === '3–0',
      'Kochi beat Goa': (s) => s('Kochi', 'Goa') > s('Goa', 'Kochi'),
      'Kochi drew with Pune': (s) => s('Kochi', 'Pune') === s('Pune', 'Kochi'),
      'Pune beat Goa': (s) => s('Pune', 'Goa') > s('Goa', 'Pune'),
    }));
  it('question 2', () => expectKey('games-practice-s4-2', all.length));
  it('question 3', () =>
    expectKey(
      'games-practice-s4-3',
      agreed(
        all.filter((s) => count(totals(s), (goals) => goals === 0) === 2),
        (s) => score(s, 'Kochi', 'Pune'),
      ),
    ));
  it('question 4', () =>
    expectKey(
      'games-practice-s4-4',
      agreed(
        all.filter((s) => most(totals(s)) <= 4),
        (s) => s('Goa', 'Kochi'),
      ),
    ));
  it('question 5', () =>
    expectKey(
      'games-practice-s4-5',
      most(all.map((s) => count(combinations(clubs, 2), ([a, b]) => s(a, b) > 0 && s(b, a) > 0))),
    ));
});

describe('games-topic-test-s1', () => {
  const events = orders(['Agni', 'Jal', 'Prithvi', 'Vayu'], [6, 4, 2, 1]);
  type House = keyof (typeof events)[number];
  const total = (s: typeof events, house: House) => sum(s.map((event) => event[house]));
  // The events are the debate, the quiz and the relay, in that order.
  const all = product(events, events, events).filter(
    (s) =>
      total(s, 'Agni') === 14 &&
      total(s, 'Jal') === 11 &&
      total(s, 'Vayu') === 5 &&
      s[0].Jal === 6 &&
      s[1].Vayu === 1,
  );

  it('question 1', () =>
    expectKey(
      'games-topic-test-s1-1',
      agreed(all, (s) => total(s, 'Prithvi')),
    ));
  it('question 2', () =>
    expectKey(
      'games-topic-test-s1-2',
      agreed(all, (s) => who(s[2], 6)),
    ));
  it('question 3', () =>
    expectKey(
      'games-topic-test-s1-3',
      agreed(all, (s) => [6, 4, 2, 1].map((points) => who(s[1], points)).join(', ')),
    ));
  it('question 4', () => {
    const promoted: Record<number, number> = { 6: 1, 4: 6, 2: 4, 1: 2 };
    const revised = (s: typeof events, house: House) => total(s.slice(1), house) + promoted[s[0][house]];
    expectKey(
      'games-topic-test-s1-4',
      agreed(
        all,
        (s) =>
          revised(s, 'Agni') - most((['Jal', 'Prithvi', 'Vayu'] as const).map((house) => revised(s, house))),
      ),
    );
  });
  it('question 5', () =>
    expectKey(
      'games-topic-test-s1-5',
      agreed(all, (s) =>
        count(events, (extra) =>
          (['Agni', 'Prithvi', 'Vayu'] as const).every(
            (house) => total([...s, extra], 'Jal') > total([...s, extra], house),
          ),
        ),
      ),
    ));
});

describe('games-topic-test-s2', () => {
  const cards = range(1, 9);
  const all = combinations(cards, 3)
    .flatMap((Nisha) =>
      combinations(
        cards.filter((card) => !Nisha.includes(card)),
        3,
      ).map((Omar) => ({ Nisha, Omar, Priya: cards.filter((card) => ![...Nisha, ...Omar].includes(card)) })),
    )
    .filter((s) => sum(s.Nisha) === 12 && sum(s.Omar) === 15 && s.Omar.includes(9));
  const roundsWon = (mine: number[], second: number[], third: number[]) =>
    product(permutations(second), permutations(third)).map(
      ([a, b]) => mine.filter((card, round) => card > a[round] && card > b[round]).length,
    );

  it('question 1', () => expectKey('games-topic-test-s2-1', all.length));
  it('question 2', () =>
    expectKeyWhere('games-topic-test-s2-2', (card) => all.every((s) => !s.Priya.includes(Number(card)))));
  it('question 3', () =>
    expectKey(
      'games-topic-test-s2-3',
      agreed(
        all.filter((s) => s.Nisha.includes(8)),
        (s) => s.Priya.reduce((a, b) => a * b),
      ),
    ));
  it('question 4', () =>
    expectKey(
      'games-topic-test-s2-4',
      agreed(
        all.filter((s) => s.Priya.every((card) => card % 2 === 0)),
        (s) => most(s.Nisha),
      ),
    ));
  it('question 5', () =>
    expectKey(
      'games-topic-test-s2-5',
      count(all, (s) => most(roundsWon(s.Nisha, s.Omar, s.Priya)) >= 2),
    ));
});

describe('games-cat-1-s1', () => {
  const teams = ['Amritsar', 'Bhopal', 'Cuttack', 'Delhi', 'Ernakulam'];
  const fixtures = combinations(range(0, 4), 2) as [number, number][];
  // A season lists the points of the first-named team in each fixture.
  const reply = (points: number) => (points === 1 ? 1 : 3 - points);
  const totalOf = (season: number[], team: number) =>
    fixtures.reduce(
      (total, [a, b], at) => total + (a === team ? season[at] : b === team ? reply(season[at]) : 0),
      0,
    );
  const all = product(...fixtures.map(() => [0, 1, 3])).filter(
    (s) =>
      [1, 2, 3, 4].every((team) => totalOf(s, team - 1) === totalOf(s, team) + 1) &&
      s.includes(1) &&
      s.some((points) => points !== 1),
  );
  const earned = (s: number[], first: string, second: string) =>
    s[fixtures.findIndex(([a, b]) => teams[a] === first && teams[b] === second)];

  it('question 1', () =>
    expectKey(
      'games-cat-1-s1-1',
      agreed(all, (s) => totalOf(s, 2)),
    ));
  it('question 2', () =>
    expectKey(
      'games-cat-1-s1-2',
      agreed(all, (s) =>
        teams
          .filter((_, team) =>
            fixtures.every(([a, b], at) => !(a === team && s[at] === 0) && !(b === team && s[at] === 3)),
          )
          .join(),
      ),
    ));
  it('question 3', () => expectKey('games-cat-1-s1-3', all.length));
  it('question 4', () =>
    expectCertain(
      'games-cat-1-s1-4',
      all.filter((s) => earned(s, 'Cuttack', 'Delhi') === 0),
      {
        'Bhopal beat Amritsar': (s) => earned(s, 'Amritsar', 'Bhopal') === 0,
        'Cuttack beat Amritsar': (s) => earned(s, 'Amritsar', 'Cuttack') === 0,
        'Delhi beat Amritsar': (s) => earned(s, 'Amritsar', 'Delhi') === 0,
        'Delhi beat Ernakulam': (s) => earned(s, 'Delhi', 'Ernakulam') === 3,
      },
    ));
});

describe('games-cat-2-s1', () => {
  function play(stayerWins: boolean[]) {
    let [stayer, challenger, waiting] = ['Tara', 'Uday', 'Veer'];
    const out: string[] = [];
    const winners: string[] = [];
    for (const stays of stayerWins) {
      out.push(waiting);
      [stayer, challenger, waiting] = stays ? [stayer, waiting, challenger] : [challenger, waiting, stayer];
      winners.push(stayer);
    }
    return { out, winners };
  }
  const times = (names: string[], name: string) => count(names, (other) => other === name);
  const all = product(...range(1, 11).map(() => [true, false]))
    .map(play)
    .filter((s) => times(s.out, 'Tara') === 2 && times(s.out, 'Uday') === 4 && s.winners[10] === 'Tara');

  it('question 1', () =>
    expectKey(
      'games-cat-2-s1-1',
      agreed(all, (s) => times(s.out, 'Veer')),
    ));
  it('question 2', () =>
    expectKey(
      'games-cat-2-s1-2',
      agreed(all, (s) => times(s.winners, 'Tara')),
    ));
  it('question 3', () =>
    expectCertain(
      'games-cat-2-s1-3',
      all.filter((s) => s.out[4] === 'Tara' && s.out[7] === 'Tara'),
      {
        'Uday wins the fifth game': (s) => s.winners[4] === 'Uday',
        'Uday wins the ninth game': (s) => s.winners[8] === 'Uday',
        'Veer wins the fourth game': (s) => s.winners[3] === 'Veer',
        'Veer wins the seventh game': (s) => s.winners[6] === 'Veer',
      },
    ));
  it('question 4', () =>
    expectKey(
      'games-cat-2-s1-4',
      agreed(
        all.filter((s) => s.out[10] === 'Veer'),
        (s) => times(s.winners, 'Veer'),
      ),
    ));
});

describe('games-snap-1-s1', () => {
  const darts = [0, 2, 5, 9];
  const throws = product(darts, darts, darts);
  const scoring = (total: number) => throws.filter((three) => sum(three) === total);
  const totals = { Isha: 16, Kabir: 18, Mona: 12, Nitin: 15 };

  it('question 1', () =>
    expectKeyWhere('games-snap-1-s1-1', (name) =>
      scoring(totals[name as keyof typeof totals]).every((three) => three.includes(0)),
    ));
  it('question 2', () =>
    expectKey(
      'games-snap-1-s1-2',
      sum(
        Object.values(totals).map((total) =>
          agreed(scoring(total), (three) => count(three, (dart) => dart === 5)),
        ),
      ),
    ));
  it('question 3', () => expectKeyWhere('games-snap-1-s1-3', (total) => scoring(Number(total)).length === 0));
  it('question 4', () =>
    expectKey(
      'games-snap-1-s1-4',
      most(scoring(totals.Mona).map((three) => sum(three) - least(three) + most(darts))),
    ));
});

describe('games-live-s1', () => {
  const jumps = new Map(
    tableOf('games-live-s1')
      .slice(1)
      .map(([, from, to]) => [Number(from), Number(to)]),
  );
  function play(rolls: number[]) {
    let [square, ladders, snakes] = [0, 0, 0];
    for (const roll of rolls) {
      const landed = square + roll;
      square = jumps.get(landed) ?? landed;
      if (square > landed) ladders++;
      if (square < landed) snakes++;
    }
    return { rolls, square, ladders, snakes };
  }
  const all = permutations([2, 3, 5]).map(play);

  it('question 1', () => expectKey('games-live-s1-1', most(all.map((s) => s.square))));
  it('question 2', () => expectKey('games-live-s1-2', distinct(all.map((s) => s.square))));
  it('question 3', () =>
    expectKey(
      'games-live-s1-3',
      agreed(
        all.filter((s) => s.square === 9),
        (s) => s.rolls.join(', '),
      ),
    ));
  it('question 4', () =>
    expectCertain('games-live-s1-4', all, {
      'If the first roll is 2, the token climbs a ladder': (s) => s.rolls[0] !== 2 || s.ladders > 0,
      'If the last roll is 5, the token meets a snake': (s) => s.rolls[2] !== 5 || s.snakes > 0,
      'If the token climbs a ladder, it finishes beyond square 10': (s) => s.ladders === 0 || s.square > 10,
      'If the token meets a snake, it has also climbed a ladder': (s) => s.snakes === 0 || s.ladders > 0,
    }));
});

describe('games-live-s2', () => {
  const overs = [...new Map(permutations([0, 1, 1, 2, 4, 6]).map((runs) => [runs.join(), runs])).values()];
  const all = overs
    .map((runs) => ({
      runs,
      rohan: runs.filter((_, ball) => count(runs.slice(0, ball), (run) => run === 1) % 2 === 0),
    }))
    .filter(
      ({ runs, rohan }) =>
        sum(rohan) === 7 &&
        runs.indexOf(4) === runs.indexOf(0) + 1 &&
        runs.indexOf(6) < runs.indexOf(2) &&
        runs[5] !== 1,
    );

  it('question 1', () =>
    expectKey(
      'games-live-s2-1',
      agreed(all, (s) => 6 - s.rohan.length),
    ));
  it('question 2', () => expectKey('games-live-s2-2', all.length));
  it('question 3', () =>
    expectKey(
      'games-live-s2-3',
      agreed(
        all.filter((s) => s.runs[5] === 4),
        (s) => sum(s.runs.slice(0, 3)),
      ),
    ));
  it('question 4', () =>
    expectImpossible('games-live-s2-4', all, {
      'The fifth ball yields no run': (s) => s.runs[4] === 0,
      'The fourth ball is hit for six': (s) => s.runs[3] === 6,
      'The second ball is hit for four': (s) => s.runs[1] === 4,
      'The third ball is hit for four': (s) => s.runs[2] === 4,
    }));
});

describe('games-live-s3', () => {
  const rooks = [1900, 1700, 1500, 1300];
  const all = permutations([1800, 1600, 1500, 1200]);
  const points = (order: number[]) => sum(order.map((rating, board) => 1 + Math.sign(rating - rooks[board])));

  it('question 1', () => expectKey('games-live-s3-1', points([1800, 1600, 1500, 1200])));
  it('question 2', () => expectKey('games-live-s3-2', most(all.map(points))));
  it('question 3', () => expectKey('games-live-s3-3', most(all.filter((s) => s[0] === 1800).map(points))));
  it('question 4', () =>
    expectKey(
      'games-live-s3-4',
      count(all, (s) => points(s) > 4),
    ));
});

describe('games-live-s4', () => {
  const children = ['Aarav', 'Bhumi', 'Chinmay', 'Diya', 'Ehan', 'Fiza', 'Gagan'];
  /** The children in the order they leave, with the winner last. */
  function leaving(circle: string[], start = 0, step = 3): string[] {
    if (circle.length === 0) return [];
    const at = (start + step - 1) % circle.length;
    return [circle[at], ...leaving(circle.toSpliced(at, 1), at, step)];
  }

  it('question 1', () => expectKey('games-live-s4-1', leaving(children)[2]));
  it('question 2', () => expectKey('games-live-s4-2', leaving(children)[6]));
  it('question 3', () =>
    expectKeyWhere('games-live-s4-3', (name) => leaving(children, children.indexOf(name))[6] === 'Bhumi'));
  it('question 4', () => expectKey('games-live-s4-4', leaving(children, 0, 2)[6]));
});
