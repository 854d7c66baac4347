import type { Analysis } from '@mba/domain/api/results';
import type { Figures } from '@mba/domain/figures';
import { toIso } from '@mba/domain/india-time';
import { lossesOf } from '@mba/domain/losses';
import { accuracyOf, type Counts, markPaper, MARKS, scoreOf } from '@mba/domain/marking';
import { type Histogram, scoreReaching, scoresOf, standingOf } from '@mba/domain/percentile';
import { choicesOf } from '@mba/domain/sheet';
import { asc, eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { corrections } from '../../db/schema/tests';
import { readAttempt } from '../attempts/reading';
import { attemptOf, type HeldAttempt, secondsBySection } from '../attempts/views';
import { testFor } from '../tests/listing';

const CUT_OFFS = [50, 90, 99];

const maxScoreOf = ({ correct, wrong, skipped }: Counts) => (correct + wrong + skipped) * MARKS.correct;

async function correctionsOf(core: Core, attemptId: string): Promise<Analysis['corrections']> {
  const rows = await core.db
    .select()
    .from(corrections)
    .where(eq(corrections.attemptId, attemptId))
    .orderBy(asc(corrections.seq));
  return rows.map((row) => ({ ...row, at: toIso(row.at) }));
}

function analyse(held: HeldAttempt, figures: Figures): Omit<Analysis, 'corrections'> {
  const { row, sheet, paper } = held;
  const marks = markPaper(paper.questions, choicesOf(sheet));
  const ranked = row.number === 1;
  const standingIn = (histogram: Histogram | undefined, counts: Counts) =>
    ranked && histogram ? standingOf(histogram, scoreOf(counts)) : null;
  const seconds = secondsBySection(held);
  const keys = paper.questions.map(({ key }) => key);
  return {
    standing: standingIn(figures.overall, marks),
    maxScore: maxScoreOf(marks),
    sections: paper.test.sections.map(({ section }, index) => {
      const counts = marks.sections[index] as Counts;
      return {
        ...counts,
        section,
        score: scoreOf(counts),
        maxScore: maxScoreOf(counts),
        accuracy: accuracyOf(counts.correct, counts.correct + counts.wrong),
        timeSpentSec: seconds[section] ?? 0,
        standing: standingIn(figures.sections[index], counts),
      };
    }),
    distribution: scoresOf(figures.overall),
    cutOffs: CUT_OFFS.map((percentile) => ({
      percentile,
      score: scoreReaching(figures.overall, percentile),
    })),
    losses: lossesOf(sheet, keys, marks.score, figures, ranked),
  };
}

export async function resultOf(core: Core, viewer: Viewer, attemptId: string) {
  const held = await readAttempt(core, viewer.id, attemptId);
  if (!held.scores)
    throw new Refusal('conflict', 'This attempt is still running. Submit it to see the result.');
  return {
    attempt: attemptOf(held, core.now()),
    test: await testFor(core, viewer, held.row.testId),
    analysis: held.scores.pending
      ? null
      : { ...analyse(held, held.figures), corrections: await correctionsOf(core, attemptId) },
  };
}
