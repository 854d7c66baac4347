import { createHash, hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { firstProblem, id, section } from '@mba/domain/api/common';
import { passage, type QuestionDraft, questionDraft } from '@mba/domain/api/questions';
import {
  MOCK_EXAMS,
  type MockExam,
  OPTION_LETTERS,
  type Pool,
  type Section,
  SECTIONS,
} from '@mba/domain/exams';
import { load } from 'js-yaml';
import { z } from 'zod';

const TOPIC_TEST_MINUTES: Record<Section, number> = { QUANT: 20, DILR: 25, VERBAL: 20 };

const topicsFile = z.record(section, z.record(id, z.string()));
const mocksFile = z.record(
  id,
  z.strictObject({
    title: z.string(),
    exam: z.enum(MOCK_EXAMS),
    sections: z.array(section),
    durationMin: z.int(),
    sectionTimesMin: z.array(z.int()).optional(),
    premium: z.boolean().optional(),
  }),
);
const writtenQuestion = questionDraft
  .pick({ stem: true, options: true, explanation: true, difficulty: true, premium: true })
  .extend({ id, answer: z.enum(OPTION_LETTERS) })
  .strict();
const writtenSet = z.strictObject({ id, passage, questions: z.array(writtenQuestion).min(2) });

/** A standalone question or a set. Ids are the ones written in the files. */
export interface BankItem {
  id: string;
  section: Section;
  topicId: string;
  /** The file's name: practice, topic-test, live, or a mock's id. */
  paper: string;
  pool: Pool;
  passage: string | null;
  questions: (QuestionDraft & { id: string })[];
}

export interface BankTest {
  id: string;
  title: string;
  kind: 'TOPIC' | 'GRAND';
  exam?: MockExam;
  topicId?: string;
  durationMin: number;
  sectionTimesMin?: number[];
  premium?: boolean;
  items: BankItem[];
}

export interface Bank {
  topics: { id: string; section: Section; name: string; order: number }[];
  items: BankItem[];
  tests: BankTest[];
}

const readYaml = (path: string): unknown => load(readFileSync(path, 'utf8'), { filename: path });

function checked<Schema extends z.ZodType>(schema: Schema, value: unknown, place: string): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`${place}: ${firstProblem(result.error)}`);
  return result.data;
}

function readPaper(path: string, topic: Bank['topics'][number]): BankItem[] {
  const paper = basename(path, '.yaml');
  const pool: Pool = paper === 'practice' ? 'PRACTICE' : paper === 'live' ? 'LIVE' : 'TEST';
  const place = { topicId: topic.id, pool };
  return checked(z.array(z.looseObject({ id })), readYaml(path), path).map((item) => {
    const where = `${path}, ${item.id}`;
    const set = 'questions' in item ? checked(writtenSet, item, where) : null;
    const questions = (set?.questions ?? [checked(writtenQuestion, item, where)]).map(
      ({ answer, ...question }) => ({
        ...question,
        ...place,
        stem: question.stem.trimEnd(),
        explanation: question.explanation.trimEnd(),
        correctIndex: OPTION_LETTERS.indexOf(answer),
      }),
    );
    return {
      ...place,
      id: item.id,
      section: topic.section,
      paper,
      passage: set?.passage.trimEnd() ?? null,
      questions,
    };
  });
}

/** A fixed shuffle, so that a mock or a day's live paper mixes its topics the same way everywhere. */
const mixed = (items: BankItem[]): BankItem[] =>
  items
    .map((item) => ({ item, place: hash('sha256', item.id) }))
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(({ item }) => item);

const yamlFilesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.yaml'))
    .sort()
    .map((name) => join(folder, name));

export function readBank(folder: string): Bank {
  const names = checked(topicsFile, readYaml(join(folder, 'topics.yaml')), 'topics.yaml');
  const mocks = checked(mocksFile, readYaml(join(folder, 'mocks.yaml')), 'mocks.yaml');
  const topics = SECTIONS.flatMap((section) =>
    Object.entries(names[section]).map(([id, name], index) => ({ id, section, name, order: index + 1 })),
  );
  const items = topics.flatMap((topic) =>
    yamlFilesIn(join(folder, topic.section.toLowerCase(), topic.id)).flatMap((path) =>
      readPaper(path, topic),
    ),
  );
  const stray = items.find(
    ({ pool, paper }) => pool === 'TEST' && paper !== 'topic-test' && !(paper in mocks),
  );
  if (stray)
    throw new Error(`${stray.topicId}/${stray.paper}.yaml is not the name of a paper; see mocks.yaml.`);
  const of = (paper: string) => items.filter((item) => item.paper === paper);

  const topicTests = topics.map((topic): BankTest => ({
    id: `topic-${topic.id}`,
    title: topic.name,
    kind: 'TOPIC',
    topicId: topic.id,
    durationMin: TOPIC_TEST_MINUTES[topic.section],
    items: of('topic-test').filter(({ topicId }) => topicId === topic.id),
  }));
  const grandTests = Object.entries(mocks).map(([id, { sections, ...mock }]): BankTest => ({
    ...mock,
    id,
    kind: 'GRAND',
    items: sections.flatMap((section) => mixed(of(id).filter((item) => item.section === section))),
  }));
  return {
    topics,
    items: [...items.filter(({ pool }) => pool !== 'LIVE'), ...mixed(of('live'))],
    tests: [...topicTests, ...grandTests].filter((test) => test.items.length > 0),
  };
}

/** Changes whenever a file of the bank does. */
export const bankDigest = (folder: string): string =>
  yamlFilesIn(folder)
    .reduce((digest, path) => digest.update(readFileSync(path)), createHash('sha256'))
    .digest('hex');
