import type { Attempt } from '@mba/domain/api/attempts';
import type { AttemptSummary } from '@mba/domain/api/tests';
import { SECOND, toIso } from '@mba/domain/india-time';
import { accuracyOf } from '@mba/domain/marking';
import { type Histogram, standingOf, takersOf } from '@mba/domain/percentile';
import { answersOf, NEVER, type Sheet, stampsOf } from '@mba/domain/sheet';
import type { Paper } from '../tests/paper';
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
    takers: takersOf(overall),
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

export function secondsBySection({ sheet, paper }: HeldAttempt): Attempt['timeSpentSec'] {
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

/** `answersOf` as JSON text. Building the object first and then serialising it would cost five times as much. */
function answersJson({ entries }: Sheet, questionIds: string[]): string {
  let answers = '';
  let marked = '';
  entries.forEach((entry, position) => {
    // An id is letters, digits, - and _, so it needs no escaping.
    if (entry.changedAt !== NEVER) answers += `${answers && ','}"${questionIds[position]}":${entry.choice}`;
    if (entry.marked) marked += `${marked && ','}"${questionIds[position]}"`;
  });
  return `"answers":{${answers}},"marked":[${marked}]`;
}

function withoutAnswers(held: HeldAttempt, now: number): Omit<Attempt, 'answers' | 'marked'> {
  const { row, sheet, paper, scores } = held;
  const scored = scores && isScored(row);
  const outline = {
    id: row.id,
    testId: row.testId,
    state: scored ? ('SCORED' as const) : ('IN_PROGRESS' as const),
    number: row.number,
    retake: row.number > 1,
    startedAt: toIso(row.startedAt),
    deadline: toIso(row.deadline),
    submittedAt: row.submittedAt === null ? null : toIso(row.submittedAt),
    serverTime: toIso(now),
    timeSpentSec: secondsBySection(held),
  };
  return scored
    ? Object.assign(outline, resultOf(row, scores.overall, scores.pending))
    : Object.assign(outline, NO_RESULT, stampsOf(sheet, paper.layout));
}

export const attemptOf = (held: HeldAttempt, now: number): Attempt => ({
  ...withoutAnswers(held, now),
  ...answersOf(held.sheet, held.paper.layout),
});

/** The same as JSON text, for the rush. */
export const attemptJson = (held: HeldAttempt, now: number): string =>
  `${JSON.stringify(withoutAnswers(held, now)).slice(0, -1)},${answersJson(held.sheet, held.paper.layout.questionIds)}}`;
