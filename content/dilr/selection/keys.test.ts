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
  assignments,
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
} from '../arrangements/solving';

describe('selection-practice-s1', () => {
  const allowed = (team: string[]) => {
    const has = (name: string) => team.includes(name);
    return (
      count(['Ajay', 'Bhavna', 'Cyrus'], has) === 2 &&
      !(has('Ajay') && has('Deepa')) &&
      (!has('Bhavna') || has('Ehsan')) &&
      !(has('Farah') && has('Girish'))
    );
  };
  const all = combinations(['Ajay', 'Bhavna', 'Cyrus', 'Deepa', 'Ehsan', 'Farah', 'Girish'], 4).filter(
    allowed,
  );

  it('question 1', () => expectKeyWhere('selection-practice-s1-1', (team) => allowed(namesIn(team))));
  it('question 2', () =>
    expectKeyWhere('selection-practice-s1-2', (rest) =>
      all.filter((s) => s.includes('Deepa')).every((s) => namesIn(rest).every((name) => s.includes(name))),
    ));
  it('question 3', () =>
    expectKeyWhere('selection-practice-s1-3', (name) => all.every((s) => s.includes(name))));
  it('question 4', () => expectKey('selection-practice-s1-4', all.length));
  it('question 5', () =>
    expectKey(
      'selection-practice-s1-5',
      count(all, (s) => !s.includes('Girish')),
    ));
});

describe('selection-practice-s2', () => {
  const days = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
  const all = orders(['Ethics', 'Finance', 'Law', 'Marketing', 'Operations', 'Strategy']).filter(
    (s) =>
      s.Marketing === s.Finance + 2 &&
      s.Law === s.Strategy + 1 &&
      ![1, 6].includes(s.Ethics) &&
      s.Operations > s.Finance,
  );

  it('question 1', () =>
    expectKeyWhere('selection-practice-s2-1', (day) => all.every((s) => days[s.Finance - 1] !== day)));
  it('question 2', () => expectKey('selection-practice-s2-2', all.length));
  it('question 3', () =>
    expectKey(
      'selection-practice-s2-3',
      agreed(
        all.filter((s) => s.Marketing === 6),
        (s) => who(s, 3),
      ),
    ));
  it('question 4', () =>
    expectCertain(
      'selection-practice-s2-4',
      all.filter((s) => gap(s.Operations, s.Marketing) === 1 && s.Law === 6),
      {
        'Ethics and Operations are two days apart': (s) => gap(s.Ethics, s.Operations) === 2,
        'Ethics is on Tuesday': (s) => s.Ethics === 2,
        'Ethics is on the day before Strategy': (s) => s.Ethics === s.Strategy - 1,
        'Operations is on Tuesday': (s) => s.Operations === 2,
      },
    ));
  it('question 5', () =>
    expectKey('selection-practice-s2-5', most(all.map((s) => gap(s.Strategy, s.Operations) - 1))));
});

describe('selection-practice-s3', () => {
  const tasks = tableOf('selection-practice-s3')
    .slice(1)
    .map(([name, days, after]) => ({
      name: String(name),
      days: Number(days),
      after: after === 'None' ? [] : namesIn(String(after)),
    }));
  const sequences = permutations(tasks).filter((order) =>
    order.every((task, at) =>
      task.after.every((name) => order.slice(0, at).some((done) => done.name === name)),
    ),
  );
  /** The finishing day of each task when each in turn goes to the worker who is free first. */
  function finishes(order: typeof tasks, workers: number, extra: Record<string, number> = {}) {
    const free = range(1, workers).map(() => 0);
    const ends: Record<string, number> = {};
    for (const { name, days, after } of order) {
      const worker = free.indexOf(least(free));
      const start = most([free[worker], ...after.map((before) => ends[before])]);
      ends[name] = free[worker] = start + days + (extra[name] ?? 0);
    }
    return ends;
  }
  const length = (extra = {}) => most(Object.values(finishes(tasks, 7, extra)));

  it('question 1', () => expectKey('selection-practice-s3-1', finishes(tasks, 7).T));
  it('question 2', () => expectKey('selection-practice-s3-2', length()));
  it('question 3', () =>
    expectKey(
      'selection-practice-s3-3',
      most(range(0, 9).filter((days) => length({ Q: days }) === length())),
    ));
  it('question 4', () => expectKey('selection-practice-s3-4', length() - length({ S: -3 })));
  it('question 5', () =>
    expectKey(
      'selection-practice-s3-5',
      least(sequences.map((order) => most(Object.values(finishes(order, 2))))),
    ));
});

describe('selection-practice-s4', () => {
  const nights = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
  const duties = combinations(range(0, 4), 2)
    .filter(([a, b]) => gap(a, b) > 1)
    .map((pair) => pair.map((night) => nights[night]));
  const shared = (a: string[], b: string[]) => count(a, (night) => b.includes(night));
  const all = assignments(['Anand', 'Bose', 'Chitra', 'Dutta', 'Elias'], duties).filter(
    (s) =>
      nights.every((night) => count(Object.values(s), (duty) => duty.includes(night)) === 2) &&
      distinct(Object.values(s)) === 5 &&
      s.Anand.includes('Monday') &&
      shared(s.Bose, s.Chitra) === 1 &&
      shared(s.Anand, s.Dutta) === 0 &&
      !s.Chitra.includes('Friday'),
  );

  it('question 1', () =>
    expectKeyWhere(
      'selection-practice-s4-1',
      (pair) => !all.some((s) => Object.values(s).some((duty) => duty.join(' and ') === pair)),
    ));
  it('question 2', () =>
    expectKeyWhere('selection-practice-s4-2', (name) =>
      all.every((s) => s[name as keyof typeof s].includes('Friday')),
    ));
  it('question 3', () => expectKey('selection-practice-s4-3', all.length));
  it('question 4', () =>
    expectKey(
      'selection-practice-s4-4',
      agreed(
        all.filter((s) => s.Elias.includes('Tuesday')),
        (s) =>
          Object.entries(s)
            .filter(([, duty]) => duty.includes('Wednesday'))
            .map(([name]) => name)
            .join(' and '),
      ),
    ));
  it('question 5', () =>
    expectKeyWhere('selection-practice-s4-5', (pair) =>
      all.every((s) => {
        const [a, b] = namesIn(pair).map((name) => s[name as keyof typeof s]);
        return shared(a, b) === 1;
      }),
    ));
});

describe('selection-topic-test-s1', () => {
  const projects = tableOf('selection-topic-test-s1').slice(1);
  const total = (plan: string[], column: number) =>
    sum(projects.filter(([name]) => plan.includes(String(name))).map((line) => Number(line[column])));
  const cost = (plan: string[]) => total(plan, 1);
  const gain = (plan: string[]) => total(plan, 2);
  const plans = range(1, 6)
    .flatMap((size) => combinations([...'PQRSTU'], size))
    .filter((s) => !(s.includes('Q') && s.includes('T')) && (!s.includes('S') || s.includes('R')));
  const all = plans.filter((s) => cost(s) <= 20);

  it('question 1', () =>
    expectKeyWhere('selection-topic-test-s1-1', (plan) =>
      all.some((s) => s.join() === namesIn(plan).join()),
    ));
  it('question 2', () =>
    expectKey(
      'selection-topic-test-s1-2',
      count(all, (s) => s.length === 4),
    ));
  it('question 3', () => expectKey('selection-topic-test-s1-3', most(all.map(gain))));
  it('question 4', () =>
    expectKey('selection-topic-test-s1-4', most(all.filter((s) => !s.includes('R')).map(gain))));
  it('question 5', () =>
    expectKey('selection-topic-test-s1-5', least(plans.filter((s) => gain(s) >= 35).map(cost))));
});

describe('selection-topic-test-s2', () => {
  const postings = assignments(
    ['Hari', 'Ila', 'Jai', 'Kriti', 'Manu', 'Nita', 'Om'],
    ['Pune', 'Kochi', 'Indore'],
  ).filter(
    (s) =>
      namesIn(who(s, 'Pune')).length === 3 &&
      namesIn(who(s, 'Kochi')).length === 2 &&
      s.Hari === s.Ila &&
      s.Manu === 'Kochi' &&
      s.Nita !== 'Pune' &&
      s.Om !== s.Manu &&
      s.Om !== s.Hari,
  );
  const all = postings.filter((s) => s.Jai !== s.Kriti);

  it('question 1', () =>
    expectCertain('selection-topic-test-s2-1', all, {
      'Jai goes to Pune': (s) => s.Jai === 'Pune',
      'Kriti goes to Indore': (s) => s.Kriti === 'Indore',
      'Nita goes to Kochi': (s) => s.Nita === 'Kochi',
      'Om goes to Indore': (s) => s.Om === 'Indore',
    }));
  it('question 2', () => expectKey('selection-topic-test-s2-2', all.length));
  it('question 3', () =>
    expectKey(
      'selection-topic-test-s2-3',
      agreed(
        all.filter((s) => s.Kriti === 'Kochi'),
        (s) => who(s, 'Indore').replace(', ', ' and '),
      ),
    ));
  it('question 4', () =>
    expectKeyWhere('selection-topic-test-s2-4', (pair) =>
      all.every((s) => distinct(namesIn(pair).map((name) => s[name as keyof typeof s])) === 2),
    ));
  it('question 5', () => expectKey('selection-topic-test-s2-5', postings.length - all.length));
});

describe('selection-cat-1-s1', () => {
  // A student's choice is the initials of the electives.
  const choices = range(1, 4)
    .flatMap((size) => combinations([...'ABCD'], size))
    .map((letters) => letters.join(''))
    .filter((c) => !c.includes('C') || (c.includes('A') && !c.includes('D')));
  const all = combinations(choices, 5)
    .filter(
      (five) => [...'ABCD'].map((elective) => count(five, (c) => c.includes(elective))).join() === '4,3,2,2',
    )
    .flatMap(permutations)
    .map(([Pia = '', Qasim = '', Rohit = '', Sara = '', Tanvi = '']) => ({ Pia, Qasim, Rohit, Sara, Tanvi }))
    .filter(
      (s) =>
        s.Pia.length === 1 &&
        !s.Rohit.includes(s.Pia) &&
        s.Sara.includes('C') &&
        s.Qasim.length > s.Sara.length &&
        !s.Tanvi.includes('D'),
    );

  it('question 1', () =>
    expectKeyWhere('selection-cat-1-s1-1', (option) =>
      all.every(
        (s) =>
          s.Qasim ===
          namesIn(option)
            .map((name) => name[0])
            .join(''),
      ),
    ));
  it('question 2', () => expectKey('selection-cat-1-s1-2', all.length));
  it('question 3', () =>
    expectKeyWhere('selection-cat-1-s1-3', (name) =>
      all.filter((s) => !s.Rohit.includes('B')).every((s) => s.Pia === name[0]),
    ));
  it('question 4', () => {
    const facts: Record<string, (s: (typeof all)[number]) => boolean> = {
      'Tanvi takes exactly two electives': (s) => s.Tanvi.length === 2,
      'Rohit takes exactly two electives': (s) => s.Rohit.length === 2,
      'Pia takes Design': (s) => s.Pia === 'D',
      'Rohit takes Design': (s) => s.Rohit.includes('D'),
    };
    expectKeyWhere('selection-cat-1-s1-4', (option) => count(all, facts[option]) === 1);
  });
});

describe('selection-cat-2-s1', () => {
  const batches = tableOf('selection-cat-2-s1')
    .slice(1)
    .map(([, papers]) => namesIn(String(papers)));
  const all = assignments(
    ['Accounts', 'Banking', 'Costing', 'Data', 'Economics', 'Finance', 'Governance'],
    [1, 2, 3],
  ).filter(
    (s) =>
      s.Data < s.Economics &&
      s.Governance !== 3 &&
      batches.every(
        (papers) => distinct(papers.map((paper) => s[paper as keyof typeof s])) === papers.length,
      ),
  );

  it('question 1', () =>
    expectKeyWhere('selection-cat-2-s1-1', (pair) =>
      all.every((s) => distinct(namesIn(pair).map((paper) => s[paper as keyof typeof s])) === 1),
    ));
  it('question 2', () => expectKey('selection-cat-2-s1-2', all.length));
  it('question 3', () =>
    expectKeyWhere(
      'selection-cat-2-s1-3',
      (option) =>
        agreed(
          all.filter((s) => namesIn(who(s, 3)).length === 1),
          (s) => who(s, 2),
        ) === namesIn(option).join(', '),
    ));
  it('question 4', () =>
    expectImpossible('selection-cat-2-s1-4', all, {
      'Accounts is held on Tuesday': (s) => s.Accounts === 2,
      'Costing is held on Monday': (s) => s.Costing === 1,
      'Costing is held on Tuesday': (s) => s.Costing === 2,
      'Finance is held on Wednesday': (s) => s.Finance === 3,
    }));
  it('question 5', () =>
    expectKeyWhere(
      'selection-cat-2-s1-5',
      (option) =>
        agreed(
          all.filter((s) => gap(s.Data, s.Economics) === 2 && gap(s.Finance, s.Economics) === 2),
          (s) => who(s, 2),
        ) === namesIn(option).join(', '),
    ));
});

describe('selection-xat-1-s1', () => {
  const jobs = tableOf('selection-xat-1-s1')
    .slice(1)
    .map(([name, hours, due]) => ({ name, hours: Number(hours), due: Number(due) }));
  const all = permutations(jobs).map((order) => {
    const ends = order.map((_, at) => sum(order.slice(0, at + 1).map((job) => job.hours)));
    const delays = order.map((job, at) => Math.max(0, ends[at] - job.due));
    return { ends, delays, late: order.filter((_, at) => delays[at] > 0).map((job) => job.name) };
  });

  it('question 1', () => expectKey('selection-xat-1-s1-1', 5 - least(all.map((s) => s.late.length))));
  it('question 2', () => expectKey('selection-xat-1-s1-2', least(all.map((s) => sum(s.ends))) / 5));
  it('question 3', () => expectKey('selection-xat-1-s1-3', 500 * least(all.map((s) => sum(s.delays)))));
  it('question 4', () =>
    expectKey(
      'selection-xat-1-s1-4',
      least(all.filter((s) => !s.late.includes('R') && s.late.length <= 1).map((s) => sum(s.delays))),
    ));
});

describe('selection-snap-1-s1', () => {
  const all = combinations(['Barfi', 'Halwa', 'Jalebi', 'Laddoo', 'Peda'], 3).filter(
    (s) =>
      s.includes('Laddoo') !== s.includes('Barfi') &&
      (!s.includes('Jalebi') || s.includes('Laddoo')) &&
      !(s.includes('Jalebi') && s.includes('Halwa')),
  );

  it('question 1', () =>
    expectKeyWhere('selection-snap-1-s1-1', (sweet) => all.every((s) => s.includes(sweet))));
  it('question 2', () => expectKey('selection-snap-1-s1-2', all.length));
  it('question 3', () =>
    expectKeyWhere(
      'selection-snap-1-s1-3',
      (pair) =>
        !all.some((s) =>
          namesIn(pair).every((sweet) => s.join().toLowerCase().includes(sweet.toLowerCase())),
        ),
    ));
  it('question 4', () => {
    const prices: Record<string, number> = { Barfi: 120, Halwa: 90, Jalebi: 60, Laddoo: 100, Peda: 110 };
    expectKey('selection-snap-1-s1-4', least(all.map((s) => sum(s.map((sweet) => prices[sweet])))));
  });
});

describe('selection-live-s1', () => {
  const diary = tableOf('selection-live-s1')
    .slice(1)
    .map(([name, ...spells]) => ({
      name: String(name),
      busy: spells.flatMap((spell) => {
        const [from, to] = String(spell).split('–').map(Number);
        return range(from, to - 1);
      }),
    }));
  const freeFor = (start: number, hours: number) =>
    diary
      .filter(({ busy }) => busy.every((hour) => hour < start || hour >= start + hours))
      .map(({ name }) => name);

  it('question 1', () =>
    expectKey(
      'selection-live-s1-1',
      agreed(
        range(9, 16).filter((start) => freeFor(start, 1).length === 5),
        (start) => `${start}:00`,
      ),
    ));
  it('question 2', () =>
    expectKey(
      'selection-live-s1-2',
      count(range(9, 16), (start) => freeFor(start, 1).length >= 4),
    ));
  it('question 3', () =>
    expectKeyWhere('selection-live-s1-3', (pair) =>
      range(9, 14).some((start) => namesIn(pair).every((name) => freeFor(start, 3).includes(name))),
    ));
  it('question 4', () =>
    expectKey(
      'selection-live-s1-4',
      most(
        range(9, 15)
          .map((start) => freeFor(start, 2))
          .filter((people) => people.includes('Binita'))
          .map((people) => people.length),
      ),
    ));
});

describe('selection-live-s2', () => {
  // Jobs are numbered 1 to 4 in the order of the table's columns.
  const table = tableOf('selection-live-s2').slice(1);
  const all = orders(['Firoz', 'Ganesh', 'Harpal', 'Irfan']);
  const minutes = (plan: Record<string, number>) => table.map((line) => Number(line[plan[line[0]]]));
  const total = (plan: Record<string, number>) => sum(minutes(plan));

  it('question 1', () => expectKey('selection-live-s2-1', least(all.map(total))));
  it('question 2', () =>
    expectKey('selection-live-s2-2', least(all.filter((s) => s.Firoz === 1).map(total))));
  it('question 3', () => expectKey('selection-live-s2-3', least(all.map((s) => most(minutes(s))))));
  it('question 4', () =>
    expectKey(
      'selection-live-s2-4',
      count(all, (s) => most(minutes(s)) <= 20),
    ));
});

describe('selection-live-s3', () => {
  const requests = tableOf('selection-live-s3')
    .slice(1)
    .map(([name, from, to, fee]) => ({ name, from: Number(from), to: Number(to), fee: Number(fee) }));
  const all = range(1, 7)
    .flatMap((size) => combinations(requests, size))
    .filter((s) => s.slice(1).every((next, at) => next.from >= s[at].to));
  const income = (plan: typeof requests) => sum(plan.map((request) => request.fee));

  it('question 1', () => expectKey('selection-live-s3-1', most(all.map((s) => s.length))));
  it('question 2', () => expectKey('selection-live-s3-2', most(all.map(income))));
  it('question 3', () =>
    expectKey(
      'selection-live-s3-3',
      most(all.filter((s) => s.slice(1).every((next, at) => next.from > s[at].to)).map(income)),
    ));
  it('question 4', () => {
    const withT = all.filter((s) => s.some((request) => request.name === 'T'));
    expectKey('selection-live-s3-4', most(all.map(income)) - most(withT.map(income)));
  });
});

describe('selection-live-s4', () => {
  const crates = [15, 20, 25, 35, 40, 45, 55, 65];
  const all = product(...crates.map(() => [1, 2, 3]))
    .map((trips) => ({
      trip: (crate: number) => trips[crates.indexOf(crate)],
      load: (trip: number) => crates.filter((_, at) => trips[at] === trip),
    }))
    .filter(
      (s) =>
        [1, 2, 3].every((trip) => sum(s.load(trip)) <= 100) && s.trip(40) === 1 && s.trip(65) < s.trip(55),
    );

  it('question 1', () => expectKey('selection-live-s4-1', all.length));
  it('question 2', () =>
    expectKeyWhere(
      'selection-live-s4-2',
      (option) => distinct(all.map((s) => s.trip(Number(option.split(' ')[1])))) === 3,
    ));
  it('question 3', () =>
    expectKey(
      'selection-live-s4-3',
      agreed(
        all.filter((s) => s.load(2).length === 3),
        (s) =>
          `The ${s
            .load(s.trip(55))
            .filter((crate) => crate !== 55)
            .join()} kg crate`,
      ),
    ));
  it('question 4', () =>
    expectKey(
      'selection-live-s4-4',
      agreed(
        all.filter((s) => s.trip(15) !== s.trip(25)),
        (s) => s.load(1).length,
      ),
    ));
});
