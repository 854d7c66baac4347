import { countAttempt } from '@mba/domain/figures';
import { markPaper } from '@mba/domain/marking';
import { choicesOf } from '@mba/domain/sheet';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Core } from '../src/core/core';
import { attempts } from '../src/db/schema/tests';
import { talliesOf } from '../src/features/account/topic-tallies';
import { unpackSheet } from '../src/features/attempts/packed-sheet';
import { blankFigures, lockFigures } from '../src/features/tests/figures';
import { readPaper } from '../src/features/tests/paper';

const TOPIC = 'test-quant';

/**
 * Checks that every score, the test's figures and each taker's topic tally are what the stored sheets and keys
 * give, and answers the attempts. The test is of one topic, and is the only one that its takers have taken.
 */
export async function audit(core: Core, testId: string) {
  const { test, questions } = await readPaper(core.db, testId);
  const rows = await core.db.select().from(attempts).where(eq(attempts.testId, testId));
  const tallies = await Promise.all(rows.map(({ userId }) => talliesOf(core.db, userId)));
  const figures = blankFigures(test);
  const audited = rows.map((row, index) => {
    const sheet = unpackSheet(row.sheet, questions.length);
    const marks = markPaper(questions, choicesOf(sheet));
    const { score, correct, wrong, skipped } = marks;
    const scored = row.score !== null;
    if (scored) countAttempt(figures, sheet, marks);
    expect(row).toMatchObject({ number: 1, ...(scored && { score, correct, wrong, skipped }) });
    expect(tallies[index]?.[TOPIC]).toEqual(
      scored && correct + wrong > 0 ? [correct + wrong, correct] : undefined,
    );
    return { userId: row.userId, score: row.score, choices: choicesOf(sheet) };
  });
  const [held] = await core.transaction((tx) => lockFigures(tx, [testId]));
  expect(held?.figures).toEqual(figures);
  return audited;
}
