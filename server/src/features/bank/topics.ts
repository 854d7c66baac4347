import { type AdminTopic, BANK_LIMITS, type TopicChange, type TopicDraft } from '@mba/domain/api/admin-bank';
import { type Pool, POOLS, SECTION_NAMES, SECTIONS } from '@mba/domain/exams';
import { and, asc, count, eq, inArray, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import { asJson, type Db } from '../../db/database';
import { questions, topics } from '../../db/schema/bank';
import { bankChanged } from './changed';

type TopicRow = typeof topics.$inferSelect;

const inOrder = (db: Db) => db.select().from(topics).orderBy(asc(topics.order), asc(topics.id));

/** Every topic, or only the one that is named. */
export async function adminTopics(db: Db, onlyId?: string): Promise<AdminTopic[]> {
  const { topicId, pool, archived } = questions;
  const tallies = await db
    .select({ topicId, pool, count: count() })
    .from(questions)
    .where(and(eq(archived, false), onlyId ? and(inArray(pool, POOLS), eq(topicId, onlyId)) : undefined))
    .groupBy(topicId, pool);
  const counts = new Map(tallies.map((tally) => [`${tally.pool} ${tally.topicId}`, tally.count]));
  const counted = (id: string, pool: Pool) => counts.get(`${pool} ${id}`) ?? 0;
  return (await inOrder(db).where(onlyId ? eq(topics.id, onlyId) : undefined))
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
  return found((await adminTopics(core.db, id))[0], 'topic');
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
  const places = moved.flatMap(({ id, order }, index) =>
    order === first + index ? [] : { id, place: first + index },
  );
  await tx.execute(
    sql`update topics set "order" = place
        from json_to_recordset(${asJson(places)}) as moved(id text, place integer) where topics.id = moved.id`,
  );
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
