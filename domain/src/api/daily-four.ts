import { z } from 'zod';
import { id, section } from './common';
import { endpoint } from './endpoint';
import { practiceQuestions } from './practice';

export const DAILY_FOUR = { size: 4, notifyHour: 8, daysAhead: 60 } as const;

const day = z.iso.date('Give a date such as 2027-01-06.');

export const getDailyFour = endpoint({
  method: 'GET',
  path: '/daily-four',
  summary: "An outline of today's four free questions",
  reply: z.object({ day, items: z.array(z.object({ id: z.string(), section, topicName: z.string() })) }),
});

export const listDailyFourQuestions = endpoint({
  method: 'GET',
  path: '/daily-four/questions',
  summary: "Today's four free questions, to answer as practice",
  reply: practiceQuestions,
});

export const dailyFourChoice = z.object({
  questionIds: z
    .array(id, 'Choose exactly four questions.')
    .length(DAILY_FOUR.size, 'Choose exactly four questions.')
    .refine((ids) => new Set(ids).size === ids.length, 'Choose four different questions.'),
});

export const plannedFour = z.object({
  day,
  /** False when the server drew them. */
  byAdmin: z.boolean(),
  notified: z.boolean(),
  questions: z.array(z.object({ id: z.string(), section, topicName: z.string(), stem: z.string() })),
});
export type PlannedFour = z.infer<typeof plannedFour>;

export const listPlannedFours = endpoint({
  method: 'GET',
  path: '/admin/api/daily-four',
  summary: "Today's four, then those published for later days",
  reply: z.object({ today: day, items: z.array(plannedFour) }),
});

export const publishDailyFour = endpoint({
  method: 'PUT',
  path: '/admin/api/daily-four/:day',
  summary: 'Publish the four of an Indian day. A new four for today notifies at once',
  params: z.object({ day }),
  body: dailyFourChoice,
  reply: plannedFour,
});
