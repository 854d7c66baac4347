import { and, asc, eq, sql } from 'drizzle-orm';
import { SharedCache } from '../../core/cache';
import { type Core, perServer } from '../../core/core';
import type { Db } from '../../db/database';
import { questions, topics } from '../../db/schema/bank';

/** Neither archived nor voided. */
export const inUse = sql<boolean>`(not ${questions.archived} and ${questions.correctIndex} is not null)`;
export const isPractice = eq(questions.pool, 'PRACTICE');

async function readTopics(db: Db) {
  const counted = await db
    .select({
      topicId: questions.topicId,
      total: sql<number>`count(*) filter (where ${inUse})`,
      edition: sql<string>`count(*) || ':' || coalesce(sum(hashtext(${questions.id} || ${inUse}::text)), 0)`,
    })
    .from(questions)
    .where(isPractice)
    .groupBy(questions.topicId);
  const counts = new Map(counted.map(({ topicId, ...count }) => [topicId, count]));
  const rows = await db.select().from(topics).orderBy(asc(topics.order), asc(topics.id));
  return new Map(rows.map((row) => [row.id, { ...row, total: 0, edition: '', ...counts.get(row.id) }]));
}

// Async, because a bare query would run again each time that the cache's reader awaits it.
async function readOutline(db: Db, topicId: string) {
  const { id, setId, seq, difficulty, premium, correctIndex } = questions;
  return db
    .select({ id, setId, seq, difficulty, premium, correctIndex })
    .from(questions)
    .where(and(isPractice, eq(questions.topicId, topicId), inUse));
}

const caches = perServer((core) => ({
  topics: new SharedCache(core, 'practice-topics', 1, () => readTopics(core.db)),
  outlines: new SharedCache(core, 'practice-outlines', 500, (topicId) => readOutline(core.db, topicId)),
}));

/** Every topic by id, in order. A topic's `edition` changes whenever a practice question joins or leaves it. */
export const topicCatalogue = (core: Core) => caches(core).topics.get('all');

/** Empty while the catalogue is not loaded, since loading it reads the whole bank. */
export const knownEdition = (core: Core, topicId: string): string =>
  caches(core).topics.peek('all')?.get(topicId)?.edition ?? '';

/** What it takes to put a topic's practice questions in order, without their text. */
export const topicOutline = (core: Core, topicId: string) => caches(core).outlines.get(topicId);

/** Call after the commit of any change to topics or questions. */
export async function dropPracticeCatalogue(core: Core): Promise<void> {
  await Promise.all(Object.values(caches(core)).map((cache) => cache.drop()));
}
