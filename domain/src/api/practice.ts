import { z } from 'zod';
import { byId, done, id, isoTime, listOf, optionIndex, paged, section, uuid } from './common';
import { endpoint } from './endpoint';
import { shownQuestion, shownSet } from './questions';

export const PRACTICE_LIMITS = {
  /** A page runs over to finish a set. */
  questionsPerPage: 30,
  answersPerQuestion: 1_000,
  secondsPerAnswer: 86_400,
  backdatedDays: 7,
  bookmarks: 2_000,
} as const;

export const topic = z.object({
  id: z.string(),
  section,
  name: z.string(),
  order: z.int(),
  /** Distinct questions answered, of `total`. */
  done: z.int(),
  total: z.int(),
  /** Answers in practice and in topic and grand tests. */
  attempted: z.int(),
  correct: z.int(),
  accuracy: z.number().nullable(),
  lastPractisedAt: isoTime.nullable(),
  /** An open topic test, if there is one. */
  testId: z.string().nullable(),
});
export type Topic = z.infer<typeof topic>;

const listedQuestion = shownQuestion.pick({ id: true, section: true, topicId: true, setId: true }).extend({
  /** Its place in the bank, which orders a set. */
  seq: z.int(),
  difficulty: z.int(),
  premium: z.boolean(),
  /** Whether this user's latest answer was right; null before their first. */
  lastCorrect: z.boolean().nullable(),
  bookmarked: z.boolean(),
});

/** It comes with its key, so that feedback never waits for the network. */
export const openQuestion = listedQuestion.extend({
  ...shownQuestion.shape,
  locked: z.literal(false),
  correctIndex: z.int(),
  explanation: z.string(),
  /** A test question whose solution is open to this user. Its answers go to the notebook's route. */
  fromTest: z.boolean(),
});
export type OpenQuestion = z.infer<typeof openQuestion>;

export const practiceQuestion = z.discriminatedUnion('locked', [
  openQuestion,
  listedQuestion.extend({ locked: z.literal(true) }),
]);
export type PracticeQuestion = z.infer<typeof practiceQuestion>;

export const practiceQuestions = listOf(practiceQuestion).extend({ sets: z.array(shownSet) });
export type PracticeQuestions = z.infer<typeof practiceQuestions>;

export const SHOWN = ['new', 'wrong', 'bookmarked'] as const;
export const practiceFilter = z.object({
  difficulty: z.enum(['1', '2', '3'], 'Difficulty is 1, 2 or 3.').optional(),
  show: z.enum(SHOWN, `Show one of ${SHOWN.join(', ')}.`).optional(),
});
export type PracticeFilter = z.infer<typeof practiceFilter>;

const SECONDS = 'Give the seconds taken, from 0 up to a day.';
export const practiceAnswer = z.object({
  id: uuid,
  questionId: id,
  chosenIndex: optionIndex,
  secondsTaken: z.number(SECONDS).min(0, SECONDS).max(PRACTICE_LIMITS.secondsPerAnswer, SECONDS),
  /** Dates an answer given offline. It is capped at now and at a week back. */
  at: isoTime.optional(),
});
export type PracticeAnswer = z.infer<typeof practiceAnswer>;

const marked = z.object({ correct: z.boolean() });

export const listTopics = endpoint({
  method: 'GET',
  path: '/topics',
  summary: "Every topic, with this user's progress",
  reply: listOf(topic),
});

export const listTopicQuestions = endpoint({
  method: 'GET',
  path: '/topics/:id/questions',
  summary: "A topic's practice questions: unseen first, easy to hard, sets whole, locked ones last",
  params: byId,
  query: paged.extend(practiceFilter.shape),
  reply: practiceQuestions,
});

export const answerPractice = endpoint({
  method: 'POST',
  path: '/practice/answers',
  summary: 'Mark and record an answer to a practice question; a repeated id counts once',
  body: practiceAnswer,
  reply: marked,
});

export const getSharedQuestion = endpoint({
  method: 'GET',
  path: '/questions/:id',
  summary: 'One question by its link; 403 without a pass, 409 while its solution is withheld',
  params: byId,
  reply: practiceQuestions,
});

export const listBookmarks = endpoint({
  method: 'GET',
  path: '/bookmarks',
  summary: 'Bookmarked questions, the latest first',
  query: paged,
  reply: practiceQuestions,
});

export const setBookmark = endpoint({
  method: 'PUT',
  path: '/bookmarks/:id',
  summary: 'Bookmark a practice question, or take its bookmark away',
  params: byId,
  body: z.object({ bookmarked: z.boolean() }),
  reply: done,
});

export const notebook = z.object({
  due: z.int(),
  /** Entries that come back on a later day, the first of them at `nextDueAt`. */
  waiting: z.int(),
  nextDueAt: isoTime.nullable(),
  /** Premium entries, which wait for a pass. */
  locked: z.int(),
});
export type Notebook = z.infer<typeof notebook>;

export const getNotebook = endpoint({
  method: 'GET',
  path: '/notebook',
  summary: "The counts of this user's mistake notebook",
  reply: notebook,
});

export const listDueQuestions = endpoint({
  method: 'GET',
  path: '/notebook/questions',
  summary: 'The notebook questions that are due, a page of those that have waited longest',
  reply: practiceQuestions,
});

export const answerInNotebook = endpoint({
  method: 'POST',
  path: '/notebook/answers',
  summary: 'Answer a test question again; it moves the notebook, and no points or topic accuracy',
  body: practiceAnswer,
  reply: marked,
});
