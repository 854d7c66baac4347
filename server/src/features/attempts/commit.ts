import type { SheetInput } from '@mba/domain/api/attempts';
import { countAttempt } from '@mba/domain/figures';
import { markPaper } from '@mba/domain/marking';
import { acceptsSheets } from '@mba/domain/schedule';
import { choicesOf, ForeignQuestionError, mergeSheet } from '@mba/domain/sheet';
import { batched } from '../../core/batch';
import { type Core, perServer } from '../../core/core';
import { Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { TallyChanges } from '../account/topic-tallies';
import { type HeldFigures, lockFigures, writeFigures } from '../tests/figures';
import { type Paper, paperWithin } from '../tests/paper';
import { type AttemptRow, isScored, lockRunning, writeAttempts } from './attempt-rows';
import { packSheet, unpackSheet } from './packed-sheet';
import type { HeldAttempt } from './views';

export interface Change {
  /** `expire` scores what is held, for an attempt whose window has ended. */
  intent: 'save' | 'submit' | 'expire';
  attemptId: string;
  userId: string;
  sheet: SheetInput;
  arrivedAt: number;
}

/** Null when the change did not apply: the attempt is not this user's, not running, or out of time. */
type Outcome = HeldAttempt | Refusal | null;

/** What one transaction has locked and is changing. */
interface Desk {
  running: Map<string, AttemptRow>;
  papers: Map<string, Paper>;
  figures: Map<string, HeldFigures>;
  changed: Map<string, AttemptRow>;
  tallies: TallyChanges;
}

async function openDesk(core: Core, tx: Db, changes: Change[]): Promise<Desk> {
  const rows = await lockRunning(
    tx,
    changes.map(({ attemptId }) => attemptId),
  );
  const running = new Map(rows.map((row) => [row.id, row]));
  const ending = changes.flatMap(
    ({ intent, attemptId }) => (intent !== 'save' && running.get(attemptId)?.testId) || [],
  );
  const figures = new Map((await lockFigures(tx, [...new Set(ending)])).map((held) => [held.testId, held]));
  const papers = new Map<string, Paper>();
  for (const testId of new Set(rows.map((row) => row.testId))) {
    papers.set(testId, await paperWithin(core, tx, testId, figures.get(testId)?.keyVersion));
  }
  return { running, papers, figures, changed: new Map(), tallies: new TallyChanges() };
}

function score(desk: Desk, { row, sheet, paper }: HeldAttempt): HeldAttempt['scores'] {
  const { figures } = desk.figures.get(row.testId) as HeldFigures;
  const marks = markPaper(paper.questions, choicesOf(sheet));
  row.score = marks.score;
  row.correct = marks.correct;
  row.wrong = marks.wrong;
  row.skipped = marks.skipped;
  if (row.number === 1) countAttempt(figures, sheet, marks);
  const live = paper.test.kind === 'LIVE';
  if (!live) desk.tallies.add(row.userId, marks.topics);
  // A test with a running attempt cannot have been published.
  return { overall: figures.overall, pending: live };
}

function apply(desk: Desk, change: Change): Outcome {
  const before = desk.running.get(change.attemptId);
  const paper = before && desk.papers.get(before.testId);
  if (!before || !paper || before.userId !== change.userId || isScored(before)) return null;
  if (acceptsSheets(before.deadline, change.arrivedAt) === (change.intent === 'expire')) return null;

  let sheet = unpackSheet(before.sheet, paper.questions.length);
  try {
    sheet = mergeSheet(sheet, change.sheet, paper.layout, change.arrivedAt - before.startedAt);
  } catch (error) {
    if (error instanceof ForeignQuestionError) return new Refusal('invalid', error.message);
    throw error;
  }
  const submittedAt = change.intent === 'submit' ? change.arrivedAt : null;
  const held: HeldAttempt = { row: { ...before, submittedAt, sheet: packSheet(sheet) }, sheet, paper };
  if (change.intent !== 'save') held.scores = score(desk, held);
  desk.running.set(before.id, held.row);
  desk.changed.set(before.id, held.row);
  return held;
}

async function commitChanges(core: Core, changes: Change[]): Promise<Outcome[]> {
  const { outcomes, rows } = await core.transaction(async (tx) => {
    const desk = await openDesk(core, tx, changes);
    const outcomes = changes.map((change) => apply(desk, change));
    const rows = [...desk.changed.values()];
    await writeAttempts(tx, rows);
    await writeFigures(tx, [...desk.figures.values()]);
    await desk.tallies.write(tx);
    return { outcomes, rows };
  });
  for (const { id, testId, userId } of rows.filter(isScored)) {
    core.signals.send({ type: 'attempt.scored', attemptId: id, testId }, userId);
  }
  return outcomes;
}

/** The only way that a running attempt changes. It answers after the commit, which concurrent changes share. */
export const commitChange = perServer((core) =>
  batched<Change, HeldAttempt | null>(core, (changes) => commitChanges(core, changes)),
);
