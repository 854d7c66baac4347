import { and, eq, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { asJson, type Db } from '../../db/database';
import { users } from '../../db/schema/account';
import { topicProgress } from '../../db/schema/practice';
import { inUse, isPractice, topicCatalogue } from './catalogue';

/** One change at a time to a user's practice and notebook. A re-key locks its question first, so do the same. */
export async function lockLearner(tx: Db, userId: string): Promise<void> {
  const held = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  if (held.length === 0) throw new Refusal('signedOut', 'Sign in to continue.');
}

/** Every topic is done together, since a question may have moved from one to another. */
async function rebuild(tx: Db, userId: string, editions: Record<string, string>): Promise<void> {
  await lockLearner(tx, userId);
  await tx.delete(topicProgress).where(eq(topicProgress.userId, userId));
  await tx.execute(
    sql`insert into topic_progress (user_id, topic_id, edition, choices, done, last_at)
        select ${userId}::uuid, topic_id, coalesce(min(editions.value), ''),
          coalesce(json_object_agg(id, chosen_index) filter (where ${inUse}), '{}'),
          count(*) filter (where ${inUse}), max(at)
        from (
          select distinct on (question_id) question_id, chosen_index, at from practice_logs
          where user_id = ${userId} order by question_id, at desc, seq desc
        ) latest
        join questions on id = question_id and ${isPractice}
        left join json_each_text(${asJson(editions)}) editions on editions.key = topic_id
        group by topic_id`,
  );
}

/** A user's progress by topic id. Only the topic that is named comes with its `choices`. */
export async function progressOf(core: Core, userId: string, withChoicesOf = '') {
  const { topicId, edition, done, lastAt } = topicProgress;
  const choices = sql<Record<string, number> | null>`
    case when ${topicId} = ${withChoicesOf} then ${topicProgress.choices} end`;
  const read = (db: Db) =>
    db
      .select({ topicId, edition, done, lastAt, choices })
      .from(topicProgress)
      .where(eq(topicProgress.userId, userId));

  const catalogue = await topicCatalogue(core);
  let rows = await read(core.db);
  if (rows.some((row) => row.edition !== (catalogue.get(row.topicId)?.edition ?? ''))) {
    const editions = Object.fromEntries([...catalogue.values()].map((topic) => [topic.id, topic.edition]));
    rows = await core.transaction((tx) => rebuild(tx, userId, editions).then(() => read(tx)));
  }
  return new Map(rows.map((row) => [row.topicId, row]));
}

interface LatestAnswer {
  userId: string;
  topicId: string;
  questionId: string;
  chosenIndex: number;
  at: number;
}

/** Call under `lockLearner`. A first answer in a topic starts from `edition`; unless that is the present one, the next read rebuilds. */
export async function noteProgress(tx: Db, latest: LatestAnswer, edition: string): Promise<void> {
  const { userId, topicId } = latest;
  const thisTopic = and(eq(topicProgress.userId, userId), eq(topicProgress.topicId, topicId));
  const [before] = await tx.select().from(topicProgress).where(thisTopic);
  const choices = { ...before?.choices, [latest.questionId]: latest.chosenIndex };
  const after = {
    choices,
    done: Object.keys(choices).length,
    lastAt: Math.max(before?.lastAt ?? 0, latest.at),
  };
  if (before) await tx.update(topicProgress).set(after).where(thisTopic);
  else await tx.insert(topicProgress).values({ userId, topicId, edition, ...after });
}
