import { firstProblem } from '@mba/domain/api/common';
import type { ImportedRow } from '@mba/domain/api/import';
import { passage as passageRule, questionDraft } from '@mba/domain/api/questions';
import { type Pool, type Section, SECTION_NAMES } from '@mba/domain/exams';
import type { topics } from '../../db/schema/bank';
import { type AnswerStyle, keyOf, type Readings, readingsOf } from './answers';
import { type Field, plainWord } from './headings';
import type { Layout } from './layout';
import { columnName, Fault, isFilled, quoted, type Row } from './table';

export type Topic = typeof topics.$inferSelect;

export interface Context {
  layout: Layout;
  style: AnswerStyle;
  topicsNamed: (word: string) => Topic[];
  /** For the rows that name none. */
  topic: Topic | undefined;
  pool: Pool;
}

function vocabulary<Value>(name: string, choices: string, meanings: [Value, RegExp][]) {
  return (cell: string): Value | undefined | Fault => {
    if (!isFilled(cell)) return undefined;
    // "2.0" is 2, but "-2" and "0.2" are not.
    const word = /^\s*-|\d[.,]0*[1-9]/.test(cell) ? cell : plainWord(cell.replace(/[.,]0+\s*$/, ''));
    const meaning = meanings.find(([, words]) => words.test(word));
    return meaning ? meaning[0] : new Fault(`${name} is ${quoted(cell)}; write ${choices}.`);
  };
}

const sectionIn = vocabulary<Section>('The section', 'Quant, DI & LR or Verbal', [
  ['QUANT', /^(quants?|qa|quantitative(aptitude|ability)?|maths?|mathematics)$/],
  ['DILR', /^(dilr|lrdi|di|lr|(datainterpretation|logicalreasoning){1,2})$/],
  ['VERBAL', /^(verbal(ability)?(readingcomprehension)?|va|varc|rc|english)$/],
]);
const poolIn = vocabulary<Pool>('The pool', 'Practice, Test or Live', [
  ['PRACTICE', /^practi[cs]e$/],
  ['TEST', /^tests?$/],
  ['LIVE', /^live(reserve|tests?)?$/],
]);
const difficultyIn = vocabulary('The difficulty', 'Easy, Medium or Hard, or 1, 2 or 3', [
  [1, /^(0?1|easy|low)$/],
  [2, /^(0?2|medium|moderate)$/],
  [3, /^(0?3|hard|difficult|tough|high)$/],
]);
const premiumIn = vocabulary('Premium', 'Yes or No', [
  [true, /^(yes|y|true|1|premium|paid)$/],
  [false, /^(no|n|false|0|free)$/],
]);

/** Finds topics by id or by name. */
export function topicFinder(all: Topic[]): Context['topicsNamed'] {
  const named = all.map((topic) => ({ topic, words: [topic.id, topic.name].map(plainWord) }));
  return (word) => named.flatMap(({ topic, words }) => (words.includes(word) ? topic : []));
}

function topicIn(cell: string, section: Section | undefined, context: Context): Topic | Fault {
  const named = isFilled(cell) ? context.topicsNamed(plainWord(cell)) : context.topic ? [context.topic] : [];
  const [any] = named;
  if (!any) {
    return new Fault(
      isFilled(cell)
        ? `There is no topic ${quoted(cell)}. Use a topic's name or id, or add the topic first.`
        : 'The topic is missing. Fill it in, or choose one for the whole file.',
    );
  }
  const inUse = named.filter(({ archived }) => !archived);
  if (inUse.length === 0) return new Fault(`The topic ${quoted(any.name)} is archived.`);
  const [topic, another] = inUse.filter((one) => !section || one.section === section);
  if (another)
    return new Fault(`Several topics are called ${quoted(cell)}. Give the section, or the topic's id.`);
  return (
    topic ??
    new Fault(
      `The topic ${quoted(any.name)} is in ${SECTION_NAMES[any.section]}, which is not this row's section.`,
    )
  );
}

/** As typed, but for the line ends, which depend on the computer that saved the file. */
const textAt = ({ cells }: Row, column: number | undefined): string =>
  (cells[column ?? -1] ?? '').replace(/\r\n?/g, '\n');

const optionsOf = (row: Row, layout: Layout) => layout.options.map((column) => textAt(row, column));

export const answerOf = (row: Row, layout: Layout): Readings =>
  readingsOf(textAt(row, layout.columns.answer), optionsOf(row, layout));

function shapeFault(row: Row, { columns, options, extraOptions, end, hasHeader }: Layout): Fault | undefined {
  const cell = (column: number) => `Cell ${columnName(column)}${row.number}`;
  const fifth = extraOptions.find((column) => isFilled(row.cells[column]));
  if (fifth !== undefined)
    return new Fault(`${cell(fifth)} holds a fifth option. A question has exactly four.`);
  const beyond = row.cells.findIndex((text, column) => column >= end && isFilled(text));
  if (beyond >= 0) {
    return new Fault(
      hasHeader
        ? `${cell(beyond)} is under no heading. Look for a fifth option, or a comma that split a cell.`
        : `${cell(beyond)} is one too many: with no header, a row is the question, four options and the answer. Remove a fifth option, or add a header.`,
    );
  }
  for (const [column, fault] of row.faults) {
    if (options.includes(column) || Object.values(columns).includes(column))
      return new Fault(`${cell(column)} ${fault}`);
  }
  const empty = options.find((column) => !isFilled(row.cells[column]));
  if (empty !== undefined) return new Fault(`${cell(empty)} is empty. A question has exactly four options.`);
  return undefined;
}

/** The question that a row holds, or the first thing wrong with it. */
export function draftOf(row: Row, answer: Readings, context: Context): ImportedRow | Fault {
  const { layout } = context;
  const misshapen = shapeFault(row, layout);
  if (misshapen) return misshapen;
  const cell = (field: Field) => textAt(row, layout.columns[field]);
  const section = sectionIn(cell('section'));
  if (section instanceof Fault) return section;
  const topic = topicIn(cell('topic'), section, context);
  if (topic instanceof Fault) return topic;

  const key = keyOf(answer, context.style);
  const coded = {
    pool: poolIn(cell('pool')) ?? context.pool,
    difficulty: difficultyIn(cell('difficulty')),
    premium: premiumIn(cell('premium')),
  };
  const unknown = Object.values(coded).find((value) => value instanceof Fault);
  if (unknown) return unknown;
  const draft = questionDraft.safeParse({
    ...coded,
    topicId: topic.id,
    stem: cell('stem'),
    options: optionsOf(row, layout),
    // The key's own fault comes last, since identical options would be its cause.
    correctIndex: key instanceof Fault ? 0 : key,
    explanation: isFilled(cell('explanation')) ? cell('explanation') : undefined,
  });
  if (!draft.success) return new Fault(firstProblem(draft.error));
  const passage = passageRule.nullable().safeParse(isFilled(cell('passage')) ? cell('passage') : null);
  if (!passage.success) return new Fault(firstProblem(passage.error));
  if (key instanceof Fault) return key;
  return { ...draft.data, row: row.number, topicName: topic.name, passage: passage.data };
}
