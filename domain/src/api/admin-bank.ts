import { z } from 'zod';
import { POOLS } from '../exams';
import {
  byId,
  id,
  imageUrl,
  listOf,
  optionalText,
  optionIndex,
  paged,
  requiredText,
  section,
} from './common';
import { endpoint } from './endpoint';
import { passage, questionDraft, shownSet, solvedQuestion } from './questions';

export const BANK_LIMITS = {
  page: 100,
  search: 200,
  topicName: 60,
  topics: 300,
  questionsPerSet: 20,
} as const;

const pool = z.enum(POOLS);
const flag = z.enum(['true', 'false']).transform((word) => word === 'true');

export const adminTopic = z.object({
  id: z.string(),
  section,
  name: z.string(),
  order: z.int(),
  archived: z.boolean(),
  /** Questions that are not archived, by pool. */
  counts: z.record(pool, z.int()),
});
export type AdminTopic = z.infer<typeof adminTopic>;

const topicName = z.string('Enter a name.').trim().pipe(requiredText('The name', BANK_LIMITS.topicName));
export const topicDraft = z.object({ section, name: topicName });
export type TopicDraft = z.infer<typeof topicDraft>;

export const listAdminTopics = endpoint({
  method: 'GET',
  path: '/admin/api/topics',
  summary: 'Every topic, archived ones too, in order',
  reply: listOf(adminTopic),
});

export const createTopic = endpoint({
  method: 'POST',
  path: '/admin/api/topics',
  summary: 'Add a topic at the end of its section',
  body: topicDraft,
  reply: adminTopic,
});

export const topicChange = z.object({
  name: topicName.optional(),
  archived: z.boolean().optional(),
  move: z.enum(['up', 'down']).optional(),
});
export type TopicChange = z.infer<typeof topicChange>;

export const updateTopic = endpoint({
  method: 'PATCH',
  path: '/admin/api/topics/:id',
  summary: 'Rename, archive or restore a topic, or move it one place in its section',
  params: byId,
  body: topicChange,
  reply: adminTopic,
});

export const adminQuestion = solvedQuestion.extend({
  pool,
  premium: z.boolean(),
  archived: z.boolean(),
  /** The test that holds it. */
  testId: z.string().nullable(),
});
export type AdminQuestion = z.infer<typeof adminQuestion>;

/** `used`: it is in a test or has been answered, so its pool, topic, set and option order are fixed. */
export const questionDetail = adminQuestion.extend({ used: z.boolean() });
export type QuestionDetail = z.infer<typeof questionDetail>;

const bankFilter = paged.extend({
  pool: pool.optional(),
  section: section.optional(),
  topicId: id.optional(),
  search: optionalText('The search', BANK_LIMITS.search).optional(),
});
export type SetFilter = z.infer<typeof bankFilter>;

export const questionFilter = bankFilter.extend({
  difficulty: z.enum(['1', '2', '3']).transform(Number).optional(),
  /** Only archived questions, which are otherwise left out. */
  archived: flag.optional(),
  /** Only questions that a new test could take: not voided, and in no test. */
  available: flag.optional(),
  /** With `available`: the test being edited, whose own questions count as free. */
  forTestId: id.optional(),
  /** Only questions that are in no set. */
  standalone: flag.optional(),
});
export type QuestionFilter = z.infer<typeof questionFilter>;

const ofOneQuestion = { params: byId, reply: questionDetail };

export const listQuestions = endpoint({
  method: 'GET',
  path: '/admin/api/questions',
  summary: 'Whole questions, the newest first',
  query: questionFilter,
  reply: listOf(adminQuestion),
});

export const listTestQuestions = endpoint({
  method: 'GET',
  path: '/admin/api/tests/:id/questions',
  summary: "A test's whole questions, in the paper's order",
  params: byId,
  reply: listOf(adminQuestion),
});

export const createQuestion = endpoint({
  method: 'POST',
  path: '/admin/api/questions',
  summary: 'Write a question',
  body: questionDraft,
  reply: questionDetail,
});

export const getQuestion = endpoint({
  method: 'GET',
  path: '/admin/api/questions/:id',
  summary: 'One whole question',
  ...ofOneQuestion,
});

/** The key may be sent back as it is; only a re-key changes it. */
export const questionEdit = questionDraft.extend({ correctIndex: optionIndex.nullish() });
export type QuestionEdit = z.infer<typeof questionEdit>;

export const updateQuestion = endpoint({
  method: 'PUT',
  path: '/admin/api/questions/:id',
  summary: 'Correct a question; a used one keeps its pool, topic, set and option order',
  body: questionEdit,
  ...ofOneQuestion,
});

export const archiveQuestion = endpoint({
  method: 'POST',
  path: '/admin/api/questions/:id/archive',
  summary: 'Take a question out of practice and of future tests; a test that holds it keeps it',
  ...ofOneQuestion,
});

export const restoreQuestion = endpoint({
  method: 'POST',
  path: '/admin/api/questions/:id/restore',
  summary: 'Bring an archived question back',
  ...ofOneQuestion,
});

export const setDraft = questionDraft
  .pick({ topicId: true, pool: true })
  .extend({ passage, imageUrl: imageUrl.nullish() });
export type SetDraft = z.infer<typeof setDraft>;

export const adminSet = shownSet.extend({ topicId: z.string(), pool });

/** With its questions in order, archived ones too. */
export const setDetail = adminSet.extend({ questions: z.array(adminQuestion), used: z.boolean() });
export type SetDetail = z.infer<typeof setDetail>;

const ofOneSet = { params: byId, reply: setDetail };

export const listSets = endpoint({
  method: 'GET',
  path: '/admin/api/sets',
  summary: 'Sets of questions that share a passage, the newest first',
  query: bankFilter,
  reply: listOf(adminSet.extend({ questionCount: z.int() })),
});

export const createSet = endpoint({
  method: 'POST',
  path: '/admin/api/sets',
  summary: 'Start a set; a question joins it by its setId',
  body: setDraft,
  reply: setDetail,
});

export const getSet = endpoint({
  method: 'GET',
  path: '/admin/api/sets/:id',
  summary: 'One set, with its questions',
  ...ofOneSet,
});

export const updateSet = endpoint({
  method: 'PUT',
  path: '/admin/api/sets/:id',
  summary: 'Correct a passage, or move an unused set and its questions to another topic or pool',
  body: setDraft,
  ...ofOneSet,
});

export const archiveSet = endpoint({
  method: 'POST',
  path: '/admin/api/sets/:id/archive',
  summary: 'Archive every question of a set',
  ...ofOneSet,
});

export const restoreSet = endpoint({
  method: 'POST',
  path: '/admin/api/sets/:id/restore',
  summary: 'Restore every question of a set',
  ...ofOneSet,
});
