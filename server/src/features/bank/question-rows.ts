import type { ShownSet } from '@mba/domain/api/questions';
import { eq, getTableColumns } from 'drizzle-orm';
import { type Db, isAnyOf } from '../../db/database';
import { questions, questionSets, topics } from '../../db/schema/bank';

/** Whole questions, each with its topic's section. */
export const selectQuestions = (db: Db) =>
  db
    .select({ ...getTableColumns(questions), section: topics.section })
    .from(questions)
    .innerJoin(topics, eq(topics.id, questions.topicId));

export type QuestionRow = Awaited<ReturnType<typeof selectQuestions>>[number];

/** In the order of `ids`; an unknown id is left out. */
export async function questionsById(db: Db, ids: string[]): Promise<QuestionRow[]> {
  const rows = await selectQuestions(db).where(isAnyOf(questions.id, ids));
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const setIdsOf = (rows: { setId: string | null }[]): string[] => [
  ...new Set(rows.flatMap(({ setId }) => setId ?? [])),
];

/** The sets that these questions belong to. */
export async function setsOf(db: Db, rows: { setId: string | null }[]): Promise<ShownSet[]> {
  const { id, passage, imageUrl } = questionSets;
  const setIds = setIdsOf(rows);
  return setIds.length === 0
    ? []
    : db.select({ id, passage, imageUrl }).from(questionSets).where(isAnyOf(id, setIds));
}
