import { z } from 'zod';
import { PERIODS } from '../ranking';
import { byUuid, listOf, section } from './common';
import { endpoint } from './endpoint';

export const RANKING_LIMITS = { listed: 100 } as const;

const byPeriod = z.object({ period: z.enum(PERIODS, 'The period is WEEK or ALL.').default('WEEK') });

const standing = z.object({ rank: z.int(), points: z.number() });
export type Standing = z.infer<typeof standing>;

export const rankEntry = standing.extend({
  displayName: z.string(),
  /** Null for a private profile. */
  userId: z.string().nullable(),
  isMe: z.boolean(),
});
export type RankEntry = z.infer<typeof rankEntry>;

export const ranking = listOf(rankEntry).extend({
  /** The viewer's own place, in the list or below it. Null until they have earned anything in the period. */
  me: standing.nullable(),
  /** How many users have a place. */
  ranked: z.int(),
  /** Null until the period's first table is ready. */
  computedAt: z.string().nullable(),
});
export type Ranking = z.infer<typeof ranking>;

export const getRanking = endpoint({
  method: 'GET',
  path: '/ranking',
  summary: 'The national top 100, and your own place',
  query: byPeriod,
  reply: ranking,
});

const studyPattern = z.object({
  daysActive: z.int(),
  questionsPerDay: z.number(),
  avgSessionMin: z.number(),
  sectionMix: z.record(section, z.int()),
  testsTaken: z.int(),
});

export const comparison = z.object({
  displayName: z.string(),
  standing: standing.nullable(),
  pattern: studyPattern,
  /** The viewer's own pattern; null when they are looking at themselves. */
  mine: studyPattern.nullable(),
});
export type Comparison = z.infer<typeof comparison>;

export const getStudyPattern = endpoint({
  method: 'GET',
  path: '/ranking/:id',
  summary: "A ranked user's public study pattern, beside your own",
  params: byUuid,
  query: byPeriod,
  reply: comparison,
});
