import { type AdminTopic, BANK_LIMITS, type TopicChange, type TopicDraft } from '@mba/domain/api/admin-bank';
import { type Pool, SECTION_NAMES, SECTIONS } from '@mba/domain/exams';
import { asc, count, eq, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { questions, topics } from '../../db/schema/bank';
import { bankChanged } from './changed';

type TopicRow = typeof topics.$inferSelect;

const inOrder = (db: Db) => db.select().from(topics).orderBy(asc(topics.order), asc(topics.id));

export async function adminTopics(db: Db): Promise<AdminTopic[]> {
  const { topicId, pool, archived } = questions;
  const tallies = await db
    .select({ topicId, pool, count: count() })
    .from(questions)
    .where(eq(archived, false))
    .groupBy(topicId, pool);
  const counted = (id: string, pool: Pool) =>
    tallies.find((tally) => tally.topicId === id && tally.pool === pool)?.count ?? 0;
  return (await inOrder(db))
    .toSorted((a, b) => SECTIONS.indexOf(a.section) - SECTIONS.indexOf(b.section))
    .map((topic) => ({
      ...topic,
      counts: {
        PRACTICE: counted(topic.id, 'PRACTICE'),
        TEST: counted(topic.id, 'TEST'),
        LIVE: counted(topic.id, 'LIVE'),
      },
    }));
}

/** One change at a time, since names and places are checked against the whole list. */
async function changeTopics(core: Core, id: string, work: (tx: Db, all: TopicRow[]) => Promise<void>) {
  await core.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('mba-prep topics'))`);
    await work(tx, await inOrder(tx));
  });
  await bankChanged(core);
  const changed = (await adminTopics(core.db)).find((topic) => topic.id === id);
  return found(changed, 'topic');
}

function checkName(all: TopicRow[], { id, section, name }: TopicDraft & { id: string }): void {
  const twin = all.find(
    (other) =>
      other.id !== id && other.section === section && other.name.toLowerCase() === name.toLowerCase(),
  );
  if (!twin) return;
  const kind = twin.archived ? 'an archived topic' : 'a topic';
  throw new Refusal('conflict', `${SECTION_NAMES[section]} already has ${kind} called ${twin.name}.`);
}

export function addTopic(core: Core, draft: TopicDraft): Promise<AdminTopic> {
  const topic = { ...draft, id: newId('c') };
  return changeTopics(core, topic.id, async (tx, all) => {
    if (all.length >= BANK_LIMITS.topics)
      throw new Refusal('conflict', `There can be at most ${BANK_LIMITS.topics} topics.`);
    checkName(all, topic);
    await tx.insert(topics).values({ ...topic, order: (all.at(-1)?.order ?? 0) + 1 });
  });
}

async function moveTopic(tx: Db, all: TopicRow[], topic: TopicRow, by: number): Promise<void> {
  const siblings = all.filter(({ section }) => section === topic.section);
  const from = siblings.indexOf(topic);
  const first = siblings[0]?.order ?? 0;
  const moved = siblings.toSpliced(from, 1).toSpliced(Math.max(0, from + by), 0, topic);
  for (const [place, { id, order }] of moved.entries()) {
    if (order !== first + place)
      await tx
        .update(topics)
        .set({ order: first + place })
        .where(eq(topics.id, id));
  }
}

export const changeTopic = (core: Core, id: string, change: TopicChange): Promise<AdminTopic> =>
  changeTopics(core, id, async (tx, all) => {
    const topic = found(
      all.find((other) => other.id === id),
      'topic',
    );
    const { name = topic.name, archived = topic.archived, move } = change;
    if (name !== topic.name) checkName(all, { ...topic, name });
    await tx.update(topics).set({ name, archived }).where(eq(topics.id, id));
    if (move) await moveTopic(tx, all, topic, move === 'up' ? -1 : 1);
  });
