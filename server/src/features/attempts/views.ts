import type { Attempt } from '@mba/domain/api/attempts';
import type { AttemptSummary } from '@mba/domain/api/tests';
import { SECOND, toIso } from '@mba/domain/india-time';
import { accuracyOf } from '@mba/domain/marking';
import { type Histogram, standingOf, takersOf } from '@mba/domain/percentile';
import { answersOf, NEVER, type Sheet, stampsOf } from '@mba/domain/sheet';
import { oncePerPaper, type Paper } from '../tests/paper';
import { type AttemptRow, isScored, type Scored } from './attempt-rows';

/** An attempt with what it takes to show it. `scores` is there once it is scored. */
export interface HeldAttempt {
  row: AttemptRow;
  sheet: Sheet;
  paper: Paper;
  scores?: { overall: Histogram; pending: boolean };
}

function resultOf(row: Scored & { number: number }, overall: Histogram, pending: boolean) {
  const { score, correct, wrong, skipped } = row;
  const standing = row.number === 1 && !pending ? standingOf(overall, score) : null;
  return {
    score,
    correct,
    wrong,
    skipped,
    accuracy: accuracyOf(correct, correct + wrong),
    percentile: standing?.percentile ?? null,
    rank: standing?.rank ?? null,
    takers: standing?.takers ?? takersOf(overall),
    pending,
  };
}

const NO_RESULT = {
  score: null,
  correct: null,
  wrong: null,
  skipped: null,
  accuracy: null,
  percentile: null,
  rank: null,
  takers: null,
  pending: false,
};

export const summaryOf = (
  row: Scored & Pick<AttemptRow, 'id' | 'number' | 'startedAt'>,
  overall: Histogram,
  pending: boolean,
): AttemptSummary => ({
  id: row.id,
  number: row.number,
  startedAt: toIso(row.startedAt),
  ...resultOf(row, overall, pending),
});

export function secondsBySection({
  sheet,
  paper,
}: Pick<HeldAttempt, 'sheet' | 'paper'>): Attempt['timeSpentSec'] {
  const totals = paper.test.sections.map(() => 0);
  paper.questions.forEach(({ sectionIndex }, position) => {
    totals[sectionIndex] = (totals[sectionIndex] ?? 0) + (sheet.entries[position]?.timeMs ?? 0);
  });
  const seconds: Attempt['timeSpentSec'] = {};
  paper.test.sections.forEach(
    ({ section }, index) => (seconds[section] = Math.round((totals[index] ?? 0) / SECOND)),
  );
  return seconds;
}

const CHOICES = [0, 1, 2, 3, null];
const CLEARED = CHOICES.indexOf(null);
const piecesOf = oncePerPaper(({ layout }) =>
  layout.questionIds.map((id) => ({
    id,
    answers: CHOICES.map((choice) => JSON.stringify({ [id]: choice }).slice(1, -1)),
  })),
);

/** `answersOf` as JSON text. Building the object first and then serialising it would cost several times as much. */
function answersJson({ sheet, paper }: HeldAttempt): string {
  const given: unknown[] = [];
  const marked: string[] = [];
  piecesOf(paper).forEach(({ id, answers }, position) => {
    const entry = sheet.entries[position];
    if (entry && entry.changedAt !== NEVER) given.push(answers[entry.choice ?? CLEARED]);
    if (entry?.marked) marked.push(id);
  });
  return `"answers":{${given.join()}},"marked":${JSON.stringify(marked)}`;
}

const outlineOf = ({ row, sheet, paper }: HeldAttempt, now: number) => ({
  id: row.id,
  testId: row.testId,
  state: isScored(row) ? ('SCORED' as const) : ('IN_PROGRESS' as const),
  number: row.number,
  retake: row.number > 1,
  startedAt: toIso(row.startedAt),
  deadline: toIso(row.deadline),
  submittedAt: row.submittedAt === null ? null : toIso(row.submittedAt),
  serverTime: toIso(now),
  timeSpentSec: secondsBySection({ sheet, paper }),
});

const resultOrStamps = ({ row, sheet, paper, scores }: HeldAttempt) =>
  scores && isScored(row)
    ? resultOf(row, scores.overall, scores.pending)
    : Object.assign(stampsOf(sheet, paper.layout), NO_RESULT);

export const attemptOf = (held: HeldAttempt, now: number): Attempt => ({
  ...outlineOf(held, now),
  ...resultOrStamps(held),
  ...answersOf(held.sheet, held.paper.layout),
});

/** The end of `attemptJson`, which needs no `scores` and so can be made before the commit has answered. */
export const endingOf = (held: HeldAttempt, now: number): string =>
  `${answersJson(held)},${JSON.stringify(outlineOf(held, now)).slice(1)}`;

/** `attemptOf` as JSON text, for the rush. */
export const attemptJson = (held: HeldAttempt, now: number, ending = endingOf(held, now)): string =>
  `${JSON.stringify(resultOrStamps(held)).slice(0, -1)},${ending}`;
