import { emptyFigures, type Figures } from '@mba/domain/figures';
import { histogramOf } from '@mba/domain/percentile';
import { asc, eq, sql } from 'drizzle-orm';
import { type Db, isAnyOf } from '../../db/database';
import { testFigures, tests } from '../../db/schema/tests';
import type { TestRow } from './test-rows';

/**
 * A stored format. `scores` is the overall histogram, lowest score first. `details` is each section's
 * histogram, then for each question the takers of its four options, the takers timed and their total time.
 */
export interface FlatFigures {
  scores: number[];
  details: number[];
}

export const blankFigures = ({ sections }: Pick<TestRow, 'sections'>): Figures =>
  emptyFigures(sections.map(({ count }) => count));

export function flatten({ overall, sections, questions }: Figures): FlatFigures {
  const details: number[] = [];
  for (const { counts } of sections) details.push(...counts);
  for (const { chose, timed, timeMs } of questions) details.push(...chose, timed, timeMs);
  return { scores: overall.counts, details };
}

export function unflatten({ scores, details }: FlatFigures, test: Pick<TestRow, 'sections'>): Figures {
  const blank = blankFigures(test);
  let read = 0;
  const take = (count: number) => details.slice(read, (read += count));
  return {
    overall: histogramOf(scores),
    sections: blank.sections.map(({ counts }) => histogramOf(take(counts.length))),
    questions: blank.questions.map(({ chose }) => {
      const options = take(chose.length);
      const [timed = 0, timeMs = 0] = take(2);
      return { chose: options, timed, timeMs };
    }),
  };
}

// Columns for a query that joins test_figures. They come as JSON, which parses far faster than an array.
export const overallScores = sql`to_json(${testFigures.scores})`.mapWith(histogramOf);
export const flatFigures = sql<FlatFigures>`json_build_object('scores', ${testFigures.scores}, 'details', ${testFigures.details})`;

export interface HeldFigures {
  testId: string;
  keyVersion: number;
  figures: Figures;
}

/** Until the transaction ends, nobody else scores or re-keys these tests. */
export async function lockFigures(tx: Db, testIds: string[]): Promise<HeldFigures[]> {
  const { testId, keyVersion } = testFigures;
  const rows = await tx
    .select({ testId, keyVersion, flat: flatFigures, sections: tests.sections })
    .from(testFigures)
    .innerJoin(tests, eq(tests.id, testId))
    .where(isAnyOf(testId, testIds))
    .orderBy(asc(testId))
    .for('no key update', { of: testFigures });
  return rows.map((row) => ({
    testId: row.testId,
    keyVersion: row.keyVersion,
    figures: unflatten(row.flat, row),
  }));
}

export async function writeFigures(tx: Db, held: HeldFigures[]): Promise<void> {
  for (const { testId, keyVersion, figures } of held) {
    await tx
      .update(testFigures)
      .set({ keyVersion, ...flatten(figures) })
      .where(eq(testFigures.testId, testId));
  }
}
