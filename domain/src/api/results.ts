import { z } from 'zod';
import { attempt } from './attempts';
import { byUuid, isoTime, listOf, section } from './common';
import { endpoint } from './endpoint';
import { shownSet, solvedQuestion } from './questions';
import { test } from './tests';

const standing = z.object({
  percentile: z.number(),
  rank: z.int(),
  below: z.int(),
  tied: z.int(),
  takers: z.int(),
});

const loss = z.object({ questions: z.array(z.int()), marks: z.int(), percentileCost: z.number().nullable() });

export const analysis = z.object({
  /** Standings are null on a retake. */
  standing: standing.nullable(),
  maxScore: z.int(),
  sections: z.array(
    z.object({
      section,
      score: z.int(),
      maxScore: z.int(),
      correct: z.int(),
      wrong: z.int(),
      skipped: z.int(),
      accuracy: z.number().nullable(),
      timeSpentSec: z.int(),
      standing: standing.nullable(),
    }),
  ),
  distribution: z.array(z.object({ score: z.int(), takers: z.int() })),
  /** The lowest score that reached the 50th, 90th and 99th percentile, or null where none did. */
  cutOffs: z.array(z.object({ percentile: z.int(), score: z.int().nullable() })),
  losses: z.object({ wrong: loss, easySkips: loss, sunkTime: loss.extend({ timeMs: z.int() }) }),
  /** Re-keys that moved this score, oldest first. */
  corrections: z.array(
    z.object({
      questionNumber: z.int(),
      oldIndex: z.int().nullable(),
      newIndex: z.int().nullable(),
      oldScore: z.int(),
      newScore: z.int(),
      at: isoTime,
    }),
  ),
});
export type Analysis = z.infer<typeof analysis>;

export const getResult = endpoint({
  method: 'GET',
  path: '/attempts/:id/result',
  summary: 'A scored attempt with its test and analysis; the analysis is null until a live test is published',
  params: byUuid,
  reply: z.object({ attempt, test, analysis: analysis.nullable() }),
});

export const reviewedQuestion = solvedQuestion.extend({
  number: z.int(),
  chosenIndex: z.int().nullable(),
  verdict: z.enum(['correct', 'wrong', 'skipped', 'voided']),
  marked: z.boolean(),
  timeMs: z.int(),
  averageTimeMs: z.int().nullable(),
  /** How many of the takers chose each option. */
  chose: z.array(z.int()),
});
export type ReviewedQuestion = z.infer<typeof reviewedQuestion>;

export const getReview = endpoint({
  method: 'GET',
  path: '/attempts/:id/review',
  summary: 'Keys and explanations; 409 while they are withheld',
  params: byUuid,
  reply: listOf(reviewedQuestion).extend({ title: z.string(), takers: z.int(), sets: z.array(shownSet) }),
});
