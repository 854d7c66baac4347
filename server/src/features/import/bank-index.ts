import { hash } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { asc, eq, gt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { questions, questionSets } from '../../db/schema/bank';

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

export interface BankIndex {
  /** Of every question as it is now, and as it was imported. */
  fingerprints: Set<string>;
  /** By key, the sets that can take another question: those that no test holds. */
  openSets: Map<string, string>;
}

const SLICE = 500;

export async function readBankIndex(db: Db): Promise<BankIndex> {
  const { id, stem, options, importedAs, setId, testId, topicId, pool } = questions;
  const fingerprints = new Set<string>();
  const sets = new Map<string, string>();
  const held = new Set<string>();
  for (let after: string | undefined = ''; after !== undefined; await breathe()) {
    const from: string = after;
    const rows = await db
      .select({ id, stem, options, importedAs, setId, testId, topicId, pool, passage: questionSets.passage })
      .from(questions)
      .leftJoin(questionSets, eq(questionSets.id, setId))
      .where(gt(id, from))
      .orderBy(asc(id))
      .limit(SLICE);
    for (const row of rows) {
      fingerprints.add(fingerprintOf(row));
      if (row.importedAs) fingerprints.add(row.importedAs);
      if (row.setId === null || row.passage === null) continue;
      sets.set(setKeyOf({ ...row, passage: row.passage }), row.setId);
      if (row.testId) held.add(row.setId);
    }
    after = rows[SLICE - 1]?.id;
  }
  return { fingerprints, openSets: new Map([...sets].filter(([, set]) => !held.has(set))) };
}
