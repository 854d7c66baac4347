import type { Figures } from '@mba/domain/figures';
import type { Histogram } from '@mba/domain/percentile';
import { sql } from 'drizzle-orm';
import { asJson, type Db, rowsOf } from '../../db/database';
import { testFigures } from '../../db/schema/tests';

/** A column for a query that joins test_figures: the histogram of the test's scores. */
export const overallScores = sql<Histogram>`${testFigures.figures} -> 'overall'`;

export interface HeldFigures {
  testId: string;
  keyVersion: number;
  figures: Figures;
}

/** Until the transaction ends, nobody else scores or re-keys these tests. */
export async function lockFigures(tx: Db, testIds: string[]): Promise<HeldFigures[]> {
  if (testIds.length === 0) return [];
  return rowsOf(
    tx,
    sql`select test_id as "testId", key_version as "keyVersion", figures from test_figures
        where test_id = any(${sql.param(testIds)}) order by test_id for no key update`,
  );
}

export async function writeFigures(tx: Db, held: HeldFigures[]): Promise<void> {
  if (held.length === 0) return;
  await tx.execute(
    sql`update test_figures set figures = held.figures, key_version = held."keyVersion"
        from json_to_recordset(${asJson(held)}) as held("testId" text, "keyVersion" integer, figures json)
        where test_id = held."testId"`,
  );
}
