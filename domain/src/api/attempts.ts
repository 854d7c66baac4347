import { z } from 'zod';
import { DAY } from '../india-time';
import { LIMITS } from '../limits';
import { byId, byUuid, id, isoTime, listOf, optionIndex, section } from './common';
import { endpoint } from './endpoint';
import { shownQuestion, shownSet } from './questions';
import { testOutline } from './tests';

const A_TIME = 'Give milliseconds, from 0 up to 20 days.';
const milliseconds = z
  .number(A_TIME)
  .min(0, A_TIME)
  .max(20 * DAY, A_TIME);

/** Values by question id. z.record would copy the map and allocate for each entry: a third of a submission's cost. */
function byQuestion<Value extends z.ZodType>(value: Value, isPlainlyValid: (given: unknown) => boolean) {
  const record = z.record(z.string(), value, 'Give an object whose keys are question ids.');
  const { $schema, ...described } = z.toJSONSchema(record);
  const check = (given: unknown, context: z.RefinementCtx) => {
    if (given?.constructor === Object && Object.values(given).every(isPlainlyValid)) return;
    for (const { message, path } of record.safeParse(given).error?.issues.slice(0, 1) ?? []) {
      context.addIssue({ code: 'custom', message, path });
    }
  };
  return z.unknown().superRefine(check).meta(described) as unknown as typeof record;
}

const choices = byQuestion(
  optionIndex.nullable(),
  (given) => given === null || given === 0 || given === 1 || given === 2 || given === 3,
);
const times = byQuestion(milliseconds, (given) => typeof given === 'number' && given >= 0 && given <= DAY);

/** It may hold only what changed. Stamps count from the attempt's start. */
export const sheetInput = z.object({
  answers: choices.optional(),
  changedAt: times.optional(),
  /** The whole time on each question so far. */
  timeSpentMs: times.optional(),
  /** Every question that is marked for review, as at `markedAt`. */
  marked: z.array(id).max(LIMITS.questionsPerTest).optional(),
  markedAt: milliseconds.optional(),
});
export type SheetInput = z.infer<typeof sheetInput>;

export const attempt = z.object({
  id: z.string(),
  testId: z.string(),
  /** The server scores a sheet as it takes it; SUBMITTED is a phone's state while the sheet waits to be sent. */
  state: z.enum(['IN_PROGRESS', 'SUBMITTED', 'SCORED']),
  number: z.int(),
  retake: z.boolean(),
  startedAt: isoTime,
  deadline: isoTime,
  /** Null on a scored attempt when no submission came in time. */
  submittedAt: isoTime.nullable(),
  serverTime: isoTime,
  answers: z.record(z.string(), z.int().nullable()),
  marked: z.array(z.string()),
  /** These three come while the attempt is in progress. */
  changedAt: z.record(z.string(), z.number()).optional(),
  timeSpentMs: z.record(z.string(), z.number()).optional(),
  markedAt: z.number().optional(),
  timeSpentSec: z.partialRecord(section, z.int()),
  score: z.int().nullable(),
  correct: z.int().nullable(),
  wrong: z.int().nullable(),
  skipped: z.int().nullable(),
  accuracy: z.number().nullable(),
  percentile: z.number().nullable(),
  rank: z.int().nullable(),
  takers: z.int().nullable(),
  pending: z.boolean(),
});
export type Attempt = z.infer<typeof attempt>;

export const paper = z.object({
  test: testOutline,
  questions: z.array(shownQuestion),
  sets: z.array(shownSet),
});
export const attemptWithPaper = attempt.extend(paper.shape);
export type AttemptWithPaper = z.infer<typeof attemptWithPaper>;

export const startAttempt = endpoint({
  method: 'POST',
  path: '/tests/:id/attempts',
  summary: 'Start a test, or resume the running attempt',
  params: byId,
  reply: attemptWithPaper,
});

export const getAttemptPaper = endpoint({
  method: 'GET',
  path: '/attempts/:id/paper',
  summary: 'An attempt with its paper; this never starts a new one',
  params: byUuid,
  reply: attemptWithPaper,
});

export const listRunningAttempts = endpoint({
  method: 'GET',
  path: '/attempts',
  summary: 'The attempts that this user has in progress',
  reply: listOf(z.object({ id: z.string(), testId: z.string(), title: z.string(), deadline: isoTime })),
});

export const saveAnswers = endpoint({
  method: 'PUT',
  path: '/attempts/:id/answers',
  summary: 'Merge changes into a running attempt; 409 once it is submitted or its window has ended',
  params: byUuid,
  body: sheetInput,
  reply: attempt,
});

export const submitAttempt = endpoint({
  method: 'POST',
  path: '/attempts/:id/submit',
  summary: 'Merge the last changes and score; repeating it returns the same result',
  params: byUuid,
  body: sheetInput.nullish(),
  reply: attempt,
});

export const getAttempt = endpoint({
  method: 'GET',
  path: '/attempts/:id',
  summary: 'One attempt',
  params: byUuid,
  reply: attempt,
});
