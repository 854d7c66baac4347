import { z } from 'zod';
import { MOCK_EXAMS, TEST_KINDS } from '../exams';
import { TEST_STATUSES } from '../schedule';
import { byId, isoTime, listOf, paged, section } from './common';
import { endpoint } from './endpoint';

/** What is the same about a test for everybody. */
export const testOutline = z.object({
  id: z.string(),
  title: z.string(),
  kind: z.enum(TEST_KINDS),
  exam: z.enum(MOCK_EXAMS).nullable(),
  topicId: z.string().nullable(),
  questionCount: z.int(),
  /** In the paper's order. */
  sections: z.array(z.object({ section, count: z.int() })),
  durationMin: z.int(),
  /** When set, sections are locked and run in order. */
  sectionTimesMin: z.array(z.int()).nullable(),
  opensAt: isoTime,
  closesAt: isoTime,
  premium: z.boolean(),
  /** A live paper of questions used before, which earns no ranking points. */
  repeated: z.boolean(),
});
export type TestOutline = z.infer<typeof testOutline>;

export const attemptSummary = z.object({
  id: z.string(),
  /** 1 for the attempt that counts. */
  number: z.int(),
  startedAt: isoTime,
  score: z.int(),
  correct: z.int(),
  wrong: z.int(),
  skipped: z.int(),
  accuracy: z.number().nullable(),
  percentile: z.number().nullable(),
  rank: z.int().nullable(),
  takers: z.int(),
  /** A live test that is not published yet. */
  pending: z.boolean(),
});
export type AttemptSummary = z.infer<typeof attemptSummary>;

export const test = testOutline.extend({
  questionIds: z.array(z.string()),
  status: z.enum(TEST_STATUSES),
  /** Premium, and this user has no pass. */
  locked: z.boolean(),
  /** Live tests: the latest time at which percentiles come, and when the next one opens. */
  resultBy: isoTime.nullable(),
  nextOpensAt: isoTime.nullable(),
  running: z.object({ id: z.string(), deadline: isoTime }).nullable(),
  /** This user's finished attempts, the first one first. */
  attempts: z.array(attemptSummary),
});
export type Test = z.infer<typeof test>;

export const listTests = endpoint({
  method: 'GET',
  path: '/tests',
  summary: 'Tests, the latest opening first',
  query: paged.extend({ kind: z.enum(TEST_KINDS).optional(), exam: z.enum(MOCK_EXAMS).optional() }),
  reply: listOf(test),
});

export const getTest = endpoint({
  method: 'GET',
  path: '/tests/:id',
  summary: 'One test, with the attempts of this user',
  params: byId,
  reply: test,
});

export const getLiveToday = endpoint({
  method: 'GET',
  path: '/live',
  summary: "Today's live tests, any that this user is still taking or waiting on, and the next to open",
  reply: listOf(test),
});
