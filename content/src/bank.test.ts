import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { SECTIONS } from '@mba/domain/exams';
import { livePapers } from '@mba/domain/live-paper';
import { renderProblems } from '@mba/domain/render/render';
import { expect, it } from 'vitest';
import { readBank } from './bank';

const folder = fileURLToPath(new URL('..', import.meta.url));
const { topics, items, tests } = readBank(folder);
const questionsOf = (some) =>
  some.flatMap(({ questions, ...item }) => questions.map((question) => ({ ...item, ...question })));
const all = questionsOf(items);
const idsOf = (some) => some.map(({ id }) => id);
const repeats = (some, keyOf) => {
  const seen = new Set();
  return idsOf(some.filter((question) => seen.size === seen.add(keyOf(question)).size));
};

it('has at least 1,200 questions, each with an id of its own, four distinct options and an explanation', () => {
  expect(all.length).toBeGreaterThanOrEqual(1200);
  expect(repeats([...all, ...items.filter(({ passage }) => passage)], ({ id }) => id)).toEqual([]);
  expect(
    idsOf(all.filter(({ options, explanation }) => new Set(options).size !== 4 || explanation.length < 60)),
  ).toEqual([]);
});

it.each(topics)('$name has practice at every difficulty and a test of 10', ({ id }) => {
  const practice = all.filter(({ topicId, pool }) => topicId === id && pool === 'PRACTICE');
  expect(practice.length).toBeGreaterThanOrEqual(20);
  expect(new Set(practice.map(({ difficulty }) => difficulty))).toEqual(new Set([1, 2, 3]));
  expect(questionsOf(tests.find(({ topicId }) => topicId === id).items)).toHaveLength(10);
});

it('keeps premium to a few practice questions', () => {
  const premium = all.filter((question) => question.premium);
  expect(new Set(premium.map(({ section, pool }) => `${section} ${pool}`))).toEqual(
    new Set(SECTIONS.map((name) => `${name} PRACTICE`)),
  );
  expect(premium.length).toBeLessThan(0.15 * all.filter(({ pool }) => pool === 'PRACTICE').length);
});

it.each([
  ['cat-1', [24, 22, 22], { durationMin: 120, sectionTimesMin: [40, 40, 40] }],
  ['cat-2', [24, 22, 22], { durationMin: 120, sectionTimesMin: [40, 40, 40], premium: true }],
  ['xat-1', [26, 21, 28], { durationMin: 170 }],
  ['snap-1', [15, 25, 20], { durationMin: 60 }],
])('%s has the shape of its exam', (id, counts, timing) => {
  const mock = tests.find((test) => test.id === id);
  expect(mock).toMatchObject(timing);
  expect(questionsOf(mock.items).map(({ section }) => section)).toEqual(
    ['VERBAL', 'DILR', 'QUANT'].flatMap((section, index) => Array(counts[index]).fill(section)),
  );
});

it('fills 21 live papers', () => {
  const live = items.filter(({ pool }) => pool === 'LIVE');
  expect(idsOf(live.filter(({ passage, questions }) => passage && questions.length !== 4))).toEqual([]);
  const units = live.map(({ section, questions }) => ({ section, questionIds: idsOf(questions) }));
  expect([...livePapers(units)].length).toBeGreaterThanOrEqual(21);
});

it('has sets of four or five, and reading passages of 350 to 550 words', () => {
  expect(
    idsOf(items.filter(({ passage, questions }) => passage && ![4, 5].includes(questions.length))),
  ).toEqual([]);
  const words = items
    .filter(({ topicId }) => topicId === 'reading')
    .map(({ passage }) => passage.split(/\s+/).length);
  expect(words.filter((count) => count < 350 || count > 550)).toEqual([]);
});

it('repeats no question or passage, and no question with other numbers within a paper', () => {
  const wording = ({ passage, stem }) => `${passage ?? ''} ${stem}`.toLowerCase().replace(/\s+/g, ' ');
  expect(repeats(all, (question) => wording(question) + question.options.toSorted())).toEqual([]);
  expect(
    repeats(
      items.filter(({ passage }) => passage),
      ({ passage }) => passage,
    ),
  ).toEqual([]);
  // A number series is nothing but its numbers, so there the numbers are the idea.
  const worded = all.filter(({ section, topicId }) => section !== 'VERBAL' && topicId !== 'series');
  const paperOf = ({ paper, topicId }) =>
    ['practice', 'topic-test'].includes(paper) ? paper + topicId : paper;
  const withoutNumbers = ({ passage, stem }) =>
    wording({ passage, stem: passage ? stem : stem.replace(/[\d,.]+/g, '#') });
  expect(repeats(worded, (question) => paperOf(question) + withoutNumbers(question))).toEqual([]);
});

it('renders all its maths, charts and figures', () => {
  const problems = all.flatMap(({ id, passage, stem, explanation, options }) =>
    [
      ...[passage ?? '', stem, explanation].flatMap((text) => renderProblems(text)),
      ...options.flatMap((text) => renderProblems(text, { option: true })),
    ].map((problem) => `${id}: ${problem}`),
  );
  expect(problems).toEqual([]);
});

it.each(SECTIONS)('puts 20 to 30%% of the keys of %s in each position', (name) => {
  const section = all.filter((question) => question.section === name);
  for (const position of [0, 1, 2, 3]) {
    const share = section.filter(({ correctIndex }) => correctIndex === position).length / section.length;
    expect(share).toBeGreaterThanOrEqual(0.2);
    expect(share).toBeLessThanOrEqual(0.3);
  }
});

it('does not give a Verbal key away by its length', () => {
  const lengthsOf = ({ options }) => options.map((option) => option.length);
  const uneven = all.filter(
    (question) => question.section === 'VERBAL' && new Set(lengthsOf(question)).size > 1,
  );
  const longest = uneven.filter(
    (question) => lengthsOf(question)[question.correctIndex] === Math.max(...lengthsOf(question)),
  );
  expect(longest.length / uneven.length).toBeLessThanOrEqual(0.35);
});

it('checks every Quant and DI & LR key by program', () => {
  const checksOf = ({ section, topicId }) =>
    readFileSync(`${folder}/${section.toLowerCase()}/${topicId}/keys.test.ts`, 'utf8');
  expect(
    idsOf(
      all.filter(
        (question) => question.section !== 'VERBAL' && !checksOf(question).includes(`'${question.id}'`),
      ),
    ),
  ).toEqual([]);
});
