import { z } from 'zod';
import { MOCK_EXAMS, TEST_KINDS } from '../exams';
import { LIMITS } from '../limits';
import { TEST_STATUSES } from '../schedule';
import { byId, done, id, isoTime, listOf, optionIndex, paged, requiredText } from './common';
import { endpoint } from './endpoint';
import { testOutline } from './tests';

const MINUTES = `Give whole minutes, from 1 to ${LIMITS.testMinutes}.`;
const minutes = z.int(MINUTES).min(1, MINUTES).max(LIMITS.testMinutes, MINUTES);
const windowTime = isoTime.refine(
  (time) => /^2\d{3}/.test(time),
  'Give a time between the years 2000 and 2999.',
);

export const testDraft = z
  .object({
    title: requiredText('The title', LIMITS.title),
    kind: z.enum(TEST_KINDS),
    exam: z.enum(MOCK_EXAMS).nullish(),
    topicId: id.nullish(),
    questionIds: z
      .array(id)
      .min(1, 'Add at least one question.')
      .max(LIMITS.questionsPerTest, `A test can have at most ${LIMITS.questionsPerTest} questions.`)
      .refine((ids) => new Set(ids).size === ids.length, 'A question is in the list twice.'),
    durationMin: minutes,
    sectionTimesMin: z.array(minutes).max(3, 'A test has at most three sections.').nullish(),
    opensAt: windowTime,
    closesAt: windowTime,
    premium: z.boolean().default(false),
  })
  .refine(({ opensAt, closesAt }) => Date.parse(opensAt) < Date.parse(closesAt), {
    error: 'The test must close after it opens.',
    path: ['closesAt'],
  })
  .refine(
    ({ sectionTimesMin: times, durationMin }) =>
      !times?.length || times.reduce((sum, time) => sum + time, 0) === durationMin,
    { error: 'The section times must add up to the duration.', path: ['sectionTimesMin'] },
  );
export type TestDraft = z.infer<typeof testDraft>;

export const adminTest = testOutline.extend({
  questionIds: z.array(z.string()),
  status: z.enum(TEST_STATUSES),
  /** Built by the server because no admin scheduled that day's live test. */
  automatic: z.boolean(),
  takers: z.int(),
});
export type AdminTest = z.infer<typeof adminTest>;

const ofOneTest = { params: byId, reply: adminTest };

export const listAdminTests = endpoint({
  method: 'GET',
  path: '/admin/api/tests',
  summary: 'Every test, drafts too, the latest opening first',
  query: paged.extend({ kind: z.enum(TEST_KINDS).optional() }),
  reply: listOf(adminTest),
});

export const getAdminTest = endpoint({
  method: 'GET',
  path: '/admin/api/tests/:id',
  summary: 'One test',
  ...ofOneTest,
});

export const createTest = endpoint({
  method: 'POST',
  path: '/admin/api/tests',
  summary: 'Build a draft test',
  body: testDraft,
  reply: adminTest,
});

export const updateTest = endpoint({
  method: 'PUT',
  path: '/admin/api/tests/:id',
  summary: 'Change a test that has not opened; it becomes a draft again',
  body: testDraft,
  ...ofOneTest,
});

export const deleteTest = endpoint({
  method: 'DELETE',
  path: '/admin/api/tests/:id',
  summary: 'Delete a test that has not opened, and free its questions',
  params: byId,
  reply: done,
});

export const scheduleTest = endpoint({
  method: 'POST',
  path: '/admin/api/tests/:id/schedule',
  summary: 'Schedule a draft; an opening time in the past opens it at once',
  ...ofOneTest,
});

export const publishTest = endpoint({
  method: 'POST',
  path: '/admin/api/tests/:id/publish',
  summary: 'Publish a closed test; 409 while it is open or an attempt runs',
  ...ofOneTest,
});

export const listTestScores = endpoint({
  method: 'GET',
  path: '/admin/api/tests/:id/scores',
  summary: 'The first attempts at a test, the best score first',
  params: byId,
  query: paged,
  reply: listOf(
    z.object({
      attemptId: z.string(),
      displayName: z.string().nullable(),
      score: z.int(),
      correct: z.int(),
      wrong: z.int(),
      skipped: z.int(),
      percentile: z.number(),
      rank: z.int(),
    }),
  ).extend({ running: z.int() }),
});

export const getLiveOverview = endpoint({
  method: 'GET',
  path: '/admin/api/live',
  summary: 'The live tests from today on, and the days that unused live questions can still fill',
  reply: z.object({ tests: z.array(adminTest), daysOfStock: z.int() }),
});

export const rekeyQuestion = endpoint({
  method: 'POST',
  path: '/admin/api/questions/:id/rekey',
  summary: 'Change a key, or void the question with null, and rescore; a dry run only shows the effect',
  params: byId,
  body: z.object({ correctIndex: optionIndex.nullable(), dryRun: z.boolean().default(false) }),
  reply: z.object({
    dryRun: z.boolean(),
    oldIndex: z.int().nullable(),
    correctIndex: z.int().nullable(),
    tests: z.array(
      z.object({ id: z.string(), title: z.string(), attempts: z.int(), gained: z.int(), lost: z.int() }),
    ),
    /** Practice answers whose verdict changes. */
    practiceAnswers: z.int(),
  }),
});
