import type { TestOutline } from '@mba/domain/api/tests';
import { toIso } from '@mba/domain/india-time';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { cursorParts, pageOf } from '../../core/paging';
import { found } from '../../core/refusal';
import type { Db } from '../../db/database';
import { tests } from '../../db/schema/tests';

export type TestRow = typeof tests.$inferSelect;

const PAGE = 50;

export async function readTest(db: Db, testId: string): Promise<TestRow> {
  const [row] = await db.select().from(tests).where(eq(tests.id, testId));
  return found(row, 'test');
}

/** Holds off starts and other changes until the transaction ends. */
export async function lockTest(tx: Db, testId: string): Promise<TestRow> {
  const [row] = await tx.select().from(tests).where(eq(tests.id, testId)).for('update');
  return found(row, 'test');
}

export async function pageOfTests(db: Db, filter: SQL | undefined, cursor?: string) {
  const [opensAt, seq = 0] = cursorParts(cursor);
  const after = cursor ? sql`(${tests.opensAt}, ${tests.seq}) < (${opensAt}, ${seq})` : undefined;
  const rows = await db
    .select()
    .from(tests)
    .where(and(filter, after))
    .orderBy(desc(tests.opensAt), desc(tests.seq))
    .limit(PAGE + 1);
  return pageOf(rows, PAGE, (row) => [row.opensAt, row.seq]);
}

/** A live test shows no standing, key or analysis until it is published. */
export const isPending = ({ kind, published }: Pick<TestRow, 'kind' | 'published'>): boolean =>
  kind === 'LIVE' && !published;

export function outlineOf(row: TestRow): TestOutline {
  const { id, title, kind, exam, topicId, sections, durationMin, sectionTimesMin, premium, repeated } = row;
  return {
    ...{ id, title, kind, exam, topicId, sections, durationMin, sectionTimesMin, premium, repeated },
    questionCount: row.questionIds.length,
    opensAt: toIso(row.opensAt),
    closesAt: toIso(row.closesAt),
  };
}
