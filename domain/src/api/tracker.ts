import { z } from 'zod';
import { isoTime, listOf, section } from './common';
import { endpoint } from './endpoint';
import { attemptSummary } from './tests';

export const TRACKER_LIMITS = { liveTests: 30 } as const;

export const topicStat = z.object({
  topicId: z.string(),
  name: z.string(),
  section,
  attempted: z.int(),
  correct: z.int(),
  accuracy: z.number(),
  weak: z.boolean(),
});
export type TopicStat = z.infer<typeof topicStat>;

/** `id` is the attempt's. */
export const liveResult = attemptSummary.extend({ testId: z.string(), title: z.string(), opensAt: isoTime });
export type LiveResult = z.infer<typeof liveResult>;

export const listTopicStats = endpoint({
  method: 'GET',
  path: '/tracker/topics',
  summary: 'Accuracy in each topic that this user has answered, in practice and in topic and grand tests',
  reply: listOf(topicStat),
});

export const listLiveResults = endpoint({
  method: 'GET',
  path: '/tracker/live',
  summary: "This user's latest live tests, the oldest first; no percentile while one is pending",
  reply: listOf(liveResult),
});
