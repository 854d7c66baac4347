import { DAILY_FOUR } from '@mba/domain/api/daily-four';
import { completeFour } from '@mba/domain/daily-four';
import type { Section } from '@mba/domain/exams';
import { indianDate } from '@mba/domain/india-time';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { found } from '../../core/refusal';
import { type Db, isAnyOf, rowsOf } from '../../db/database';
import { questions, topics } from '../../db/schema/bank';
import { dailyFours } from '../../db/schema/daily-four';

const isEligible = and(
  eq(questions.pool, 'PRACTICE'),
  isNull(questions.setId),
  isNotNull(questions.correctIndex),
  eq(questions.archived, false),
  eq(topics.archived, false),
);

/** Those of `ids` that may be in a daily four, in their order. */
export async function eligibleAmong(db: Db, ids: string[]) {
  const rows = await db
    .select({ id: questions.id, section: topics.section, topicName: topics.name, stem: questions.stem })
    .from(questions)
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .where(and(isEligible, isAnyOf(questions.id, ids)));
  return ids.flatMap((id) => rows.find((row) => row.id === id) ?? []);
}

/** A few from each section: those never used first, then those used longest ago, otherwise at random. */
const candidates = (db: Db) =>
  rowsOf<{ id: string; section: Section }>(
    db,
    sql`with used as (select id, max(day) as day from daily_fours, unnest(question_ids) id group by id),
        ranked as (
          select questions.id, topics.section, used.day,
            row_number() over (partition by topics.section order by used.day nulls first, random()) as place
          from questions join topics on topics.id = questions.topic_id left join used on used.id = questions.id
          where ${isEligible}
        )
        select id, section from ranked where place <= ${DAILY_FOUR.size} order by day nulls first, place, random()`,
  );

/** The day's row, made if need be and held to the end of the transaction, so that all processes agree on it. */
export async function lockDay(tx: Db, day: string) {
  await tx.insert(dailyFours).values({ day, questionIds: [] }).onConflictDoNothing();
  const [row] = await tx.select().from(dailyFours).where(eq(dailyFours.day, day)).for('update');
  return found(row, 'daily four');
}

async function fillDay(tx: Db, day: string): Promise<string[]> {
  const stored = await lockDay(tx, day);
  const kept = await eligibleAmong(tx, stored.questionIds);
  const questionIds = completeFour(kept, await candidates(tx)).map(({ id }) => id);
  if (questionIds.join() !== stored.questionIds.join()) {
    await tx.update(dailyFours).set({ questionIds }).where(eq(dailyFours.day, day));
  }
  return questionIds;
}

/** The questions that are free to all on the Indian day that holds `time`. Only reads, so it is safe in a transaction. */
export async function freeQuestionIds(db: Db, time: number): Promise<string[]> {
  const [row] = await db
    .select()
    .from(dailyFours)
    .where(eq(dailyFours.day, indianDate(time)));
  return row?.questionIds ?? [];
}

/** The ids of that Indian day's four, drawn on first need. One that is no longer eligible is replaced. */
export async function dailyFourOn(core: Core, time: number): Promise<string[]> {
  const stored = await freeQuestionIds(core.db, time);
  if ((await eligibleAmong(core.db, stored)).length === DAILY_FOUR.size) return stored;
  return core.transaction((tx) => fillDay(tx, indianDate(time)));
}
