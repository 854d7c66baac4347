import { expect, it } from 'vitest';
import { expectKey, expectKeyWhere, only, permutations, product, range, sum } from '../../src/checking';
import { given } from './syllogisms';

const place = (letter) => letter.charCodeAt(0) - 64;
const letterAt = (n) => String.fromCharCode(65 + ((n + 25) % 26));
const shift = (word, by) => [...word].map((letter, at) => letterAt(place(letter) + by(at, letter))).join('');

/** The next term by a rule, which must also produce each given term after the first `seeds`. */
function next(terms, rule, seeds = 1) {
  const termAt = (at) => rule(terms[at - 1], at, terms);
  expect(range(seeds, terms.length - 1).map(termAt)).toEqual(terms.slice(seeds));
  return termAt(terms.length);
}

/** The next term of the lowest polynomial through the terms, found from their differences. */
function extend(terms) {
  expect(terms.length).toBeGreaterThan(1);
  if (new Set(terms).size === 1) return terms[0];
  return terms.at(-1) + extend(terms.slice(1).map((term, at) => term - terms[at]));
}

/** A coding rule, once it is shown to produce the examples. */
function fitted(examples, rule) {
  expect(Object.keys(examples).map((word) => rule(word))).toEqual(Object.values(examples));
  return rule;
}

it('series-practice-01', () => expectKey('series-practice-01', extend([7, 12, 22, 37, 57])));

it('series-practice-02', () =>
  expectKey(
    'series-practice-02',
    letterAt(next([...'KPNSQV'].map(place), (last, at) => last + (at % 2 ? 5 : -2))),
  ));

it('series-practice-03', () =>
  expectKey('series-practice-03', fitted({ MANGO: 'PDQJR' }, (word) => shift(word, () => 3))('GUAVA')));

it('series-practice-04', () =>
  expectKeyWhere('series-practice-04', given(['All potters are artists', 'No artists are bankers']).must));

it('series-practice-05', () =>
  expectKey(
    'series-practice-05',
    next([1440, 720, 240, 60], (last, at) => last / (at + 1)),
  ));

it('series-practice-06', () =>
  expectKey(
    'series-practice-06',
    next([4, 9, 29, 119, 599], (last, at) => last * (at + 1) + at),
  ));

it('series-practice-07', () =>
  expectKey(
    'series-practice-07',
    `${next([5, 11, 23, 47], (last) => 2 * last + 1)}, ${extend([96, 88, 72, 48])}`,
  ));

it('series-practice-08', () =>
  expectKey(
    'series-practice-08',
    only([2, 10, 30, 68, 132, 222, 350].filter((term, at) => term !== (at + 1) ** 3 + at + 1)),
  ));

it('series-practice-09', () =>
  expectKey(
    'series-practice-09',
    fitted({ TRAIN: 'OJBSU', BRICK: 'LDJSC' }, (word) => shift([...word].reverse(), () => 1))('CLOUD'),
  ));

it('series-practice-10', () => {
  const words = ['rain', 'fills', 'lakes', 'feed', 'farms', 'need'];
  const write = (codes, text) =>
    text
      .split(' ')
      .map((word) => codes[words.indexOf(word)])
      .sort()
      .join(' ');
  const languages = permutations(['ka', 'mo', 'ti', 'su', 're', 'pa']).filter(
    (codes) =>
      write(codes, 'rain fills lakes') === 'ka mo ti' &&
      write(codes, 'lakes feed farms') === 're su ti' &&
      write(codes, 'farms need rain') === 'mo pa su',
  );
  expectKey('series-practice-10', only(languages.map((codes) => write(codes, 'lakes need farms'))));
});

it('series-practice-11', () =>
  expectKeyWhere(
    'series-practice-11',
    given(['Some doctors are runners', 'No runners are smokers', 'All pilots are smokers']).must,
  ));

it('series-practice-12', () => expectKey('series-practice-12', 18 + (36 / 4) * 3 - 7));

it('series-practice-13', () => {
  const nextLetter = (letters) => letterAt(extend([...letters].map(place)));
  expectKey('series-practice-13', `${nextLetter('BDFH')}${extend([3, 8, 15, 24])}${nextLetter('YWTP')}`);
});

it('series-practice-14', () =>
  expectKey(
    'series-practice-14',
    fitted({ BAG: 30, FACE: 60, BE: 14 }, (word) => sum([...word].map(place)) * word.length)('HEDGE'),
  ));

it('series-practice-15', () => {
  const { can } = given(['All poets are dreamers', 'Some poets are teachers', 'No dreamers are misers']);
  expectKeyWhere('series-practice-15', (option) => !can(option));
});

it('series-practice-16', () => {
  const premises = ['All auditors are graduates', 'Some cyclists are not singers'];
  expectKeyWhere('series-practice-16', (option) =>
    given([...premises, option]).must('Some cyclists are not auditors'),
  );
});

it('series-practice-17', () => {
  const terms = [2, 3];
  while (terms.length < 306) terms.push((terms.at(-1) + 1) / terms.at(-2));
  expectKey('series-practice-17', sum(terms.filter((_, at) => at % 3 === 2)));
});

it('series-practice-18', () => {
  const pass = (word) => [...'MCOTPERU'].map((letter) => word['COMPUTER'.indexOf(letter)]).join('');
  expectKey('series-practice-18', range(1, 100).reduce(pass, 'DAUGHTER'));
});

it('series-practice-19', () => {
  const conclusions = [
    'Some investors are not lawyers',
    'Some engineers are not founders',
    'Some investors are not founders',
    'Some lawyers are not investors',
    'Some investors are engineers',
  ];
  expectKey(
    'series-practice-19',
    conclusions.filter(
      given([
        'Only engineers are founders',
        'No engineers are lawyers',
        'Some investors are founders',
        'Some investors are not engineers',
      ]).must,
    ).length,
  );
});

it('series-practice-20', () => {
  const readings = (code) =>
    code === ''
      ? ['']
      : range(1, 26)
          .filter((n) => code.startsWith(String(n)))
          .flatMap((n) => readings(code.slice(String(n).length)).map((rest) => letterAt(n) + rest));
  expectKey('series-practice-20', readings('2112610213').filter((word) => word.length === 7).length);
});

it('series-topic-test-01', () =>
  expectKey(
    'series-topic-test-01',
    next([34, 41, 46, 56, 67, 80], (last) => last + sum([...String(last)].map(Number))),
  ));

it('series-topic-test-02', () =>
  expectKey(
    'series-topic-test-02',
    fitted({ LAMP: 'OZNK' }, (word) => shift(word, (_, letter) => 27 - 2 * place(letter)))('DESK'),
  ));

it('series-topic-test-03', () =>
  expectKeyWhere(
    'series-topic-test-03',
    given(['All violinists are musicians', 'Some students are not musicians']).must,
  ));

it('series-topic-test-04', () =>
  expectKey(
    'series-topic-test-04',
    next([2, 3, 4, 9, 16, 29, 54], (_, at, terms) => sum(terms.slice(at - 3, at)), 3),
  ));

it('series-topic-test-05', () => {
  const code = fitted({ RIVER: 'SKYIW' }, (word) => shift(word, (at) => at + 1));
  expectKeyWhere('series-topic-test-05', (option) => code(option) === 'TJDVJ');
});

it('series-topic-test-06', () =>
  expectKey(
    'series-topic-test-06',
    range(0, 2)
      .map((at) => letterAt(extend(['AZM', 'CWN', 'ETP', 'GQS'].map((term) => place(term[at])))))
      .join(''),
  ));

it('series-topic-test-07', () => {
  const signs = { '@': (x, y) => x >= y, '#': (x, y) => x > y, '&': (x, y) => x <= y };
  const holds = ([x, , sign, , y], values) =>
    signs[sign](values['PQRST'.indexOf(x)], values['PQRST'.indexOf(y)]);
  const cases = product(...Array(5).fill(range(1, 5))).filter((values) =>
    ['P @ Q', 'Q # R', 'S & R', 'T @ R'].every((fact) => holds(fact, values)),
  );
  expectKeyWhere('series-topic-test-07', (option) => cases.every((values) => holds(option, values)));
});

it('series-topic-test-08', () =>
  expectKeyWhere('series-topic-test-08', (option) =>
    given(option.split('. ')).must('Some traders are not farmers'),
  ));

it('series-topic-test-09', () => {
  const typed = [6, 7, 1, 4, 2];
  const code = only(
    range(0, 3)
      .map((at) => typed.toSpliced(at, 2, typed[at + 1], typed[at]))
      .filter((digits) => sum(digits.map((digit, at) => digit * (at + 1))) % 11 === 0),
  );
  expectKey('series-topic-test-09', code[1] + code[3]);
});

it('series-topic-test-10', () => {
  const powers = range(1, 30).flatMap((n) => [n ** 2, n ** 3]);
  expectKey('series-topic-test-10', range(1, 900).filter((n) => !powers.includes(n))[499]);
});

it('series-snap-1-01', () =>
  expectKey(
    'series-snap-1-01',
    next([15, 16, 20, 29, 45], (last, at) => last + at ** 2),
  ));

it('series-snap-1-02', () =>
  expectKey('series-snap-1-02', extend([3, 7, 11, 15]) / next([4, 8, 16, 32], (last) => 2 * last)));

it('series-snap-1-03', () =>
  expectKey(
    'series-snap-1-03',
    fitted({ STONE: '52814', RAIN: '7391' }, (word) =>
      [...word].map((letter) => '528147391'['STONERAIN'.indexOf(letter)]).join(''),
    )('SENIOR'),
  ));

it('series-snap-1-04', () =>
  expectKeyWhere('series-snap-1-04', given(['Some bags are boxes', 'All boxes are gifts']).must));

it('series-snap-1-05', () =>
  expectKey(
    'series-snap-1-05',
    fitted({ 4: 18, 7: 54, 9: 88 }, (n) => (Number(n) - 1) * (Number(n) + 2))(12),
  ));

it('series-snap-1-06', () => {
  const fill = (option) =>
    option.split(' ').reduce((text, letter) => text.replace('_', letter), 'pq_rp_qr_qq_');
  expectKeyWhere('series-snap-1-06', (option) => /^(.+)\1\1$/.test(fill(option)));
});

it('series-snap-1-07', () =>
  expectKey(
    'series-snap-1-07',
    fitted({ GARDEN: 'AGDRNE' }, (word) => word.replace(/(.)(.)/g, '$2$1'))('SILVER'),
  ));

it('series-snap-1-08', () => {
  const { must } = given(['All lamps are clocks', 'All radios are clocks', 'No radios are toys']);
  const verdicts = [
    ['Neither I nor II', 'Only II'],
    ['Only I', 'Both I and II'],
  ];
  expectKey(
    'series-snap-1-08',
    verdicts[Number(must('Some lamps are radios'))][Number(must('Some clocks are not toys'))],
  );
});

it('series-snap-1-09', () =>
  expectKey(
    'series-snap-1-09',
    fitted({ TIGER: 'SJFFQ', EAGLE: 'FBFKF' }, (word) =>
      shift(word, (_, letter) => ('AEIOU'.includes(letter) ? 1 : -1)),
    )('HOUSE'),
  ));
