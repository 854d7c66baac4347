import { hash } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { and, asc, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { asJson, type Db, isAnyOf } from '../../db/database';
import { NOT_AS_IMPORTED, questions, questionSets } from '../../db/schema/bank';
import { slicesOf } from './table';

const digest = (texts: string[]) =>
  hash(
    'sha256',
    JSON.stringify(texts.map((text) => text.normalize().replace(/\s+/g, ' ').trim())),
    'base64url',
  ).slice(0, 22);

/** Two questions are the same when their passage, stem and options are, spacing aside. */
export const fingerprintOf = (question: {
  passage: string | null;
  stem: string;
  options: string[];
}): string => digest([question.passage ?? '', question.stem, ...question.options]);

export const setKeyOf = (set: { passage: string; topicId: string; pool: string }): string =>
  digest([set.passage, set.topicId, set.pool]);

const SLICE = 250;

/** Gives a fingerprint to each question that was written or edited since the last import. */
async function fillFingerprints(core: Core): Promise<void> {
  const { id, stem, options, setId, fingerprint } = questions;
  for (; ; await breathe()) {
    const rows = await core.db
      .select({
        id,
        stem,
        options,
        passage: questionSets.passage,
        version: sql<string>`questions.xmin::text`,
      })
      .from(questions)
      .leftJoin(questionSets, eq(questionSets.id, setId))
      .where(and(isNull(fingerprint), NOT_AS_IMPORTED))
      // The order keeps the planner on the index while its figures still say that most rows have none.
      .orderBy(asc(fingerprint))
      .limit(SLICE);
    if (rows.length === 0) return;
    const filled = rows.map((row) => ({ id: row.id, version: row.version, fingerprint: fingerprintOf(row) }));
    const inSlice = isAnyOf(
      id,
      rows.map((row) => row.id),
    );
    // A row that was edited meanwhile has another version, and is read again.
    await core.transaction((tx) =>
      tx.execute(
        sql`update questions set fingerprint = filled.fingerprint
            from json_to_recordset(${asJson(filled)}) as filled(id text, version text, fingerprint text)
            where ${inSlice} and questions.id = filled.id and questions.xmin::text = filled.version`,
      ),
    );
  }
}

/** Those of these fingerprints that a question has now, or had when it was imported. */
export async function fingerprintsInBank(core: Core, wanted: string[]): Promise<Set<string | null>> {
  await fillFingerprints(core);
  const { fingerprint, importedAs } = questions;
  const known = new Set<string | null>();
  for await (const slice of slicesOf(wanted, 1000)) {
    const rows = await core.db
      .select({ fingerprint })
      .from(questions)
      .where(and(isAnyOf(fingerprint, slice), NOT_AS_IMPORTED))
      .unionAll(
        core.db.select({ fingerprint: importedAs }).from(questions).where(isAnyOf(importedAs, slice)),
      );
    for (const row of rows) known.add(row.fingerprint);
  }
  return known;
}

/** By key, these topics' sets that can take another question: those that have some, and that no test holds. */
export async function openSetsOf(db: Db, topicIds: string[]): Promise<Map<string, string>> {
  const { id, passage, topicId, pool } = questionSets;
  const isOpen = sql<
    boolean | null
  >`(select bool_and(test_id is null) from questions where set_id = question_sets.id)`;
  const open = new Map<string, string>();
  for (let after = topicIds.length > 0 ? '' : undefined; after !== undefined; await breathe()) {
    const from: string = after;
    const sets = await db
      .select({ id, passage, topicId, pool, isOpen })
      .from(questionSets)
      .where(and(isAnyOf(topicId, topicIds), gt(id, from)))
      .orderBy(asc(id))
      .limit(SLICE);
    for (const set of sets) if (set.isOpen) open.set(setKeyOf(set), set.id);
    after = sets[SLICE - 1]?.id;
  }
  return open;
}
