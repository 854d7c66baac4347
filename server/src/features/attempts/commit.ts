import { setImmediate as nextTurn } from 'node:timers/promises';
import { saveAnswers, type SheetInput, submitAttempt } from '@mba/domain/api/attempts';
import { countAttempt } from '@mba/domain/figures';
import { markPaper } from '@mba/domain/marking';
import { acceptsSheets } from '@mba/domain/schedule';
import { choicesOf, ForeignQuestionError, mergeInPlace } from '@mba/domain/sheet';
import type { Store } from '../../core/core';
import { checkedBody } from '../../core/input';
import { Refusal, type RefusalKind } from '../../core/refusal';
import { packTallies } from '../account/topic-tallies';
import { blankFigures } from '../tests/figures';
import { type Paper, papers } from '../tests/paper';
import { isScored } from './attempt-rows';
import { readRunning, type RunningAttempt, writeAll, type Writes } from './commit-queries';
import { packSheet, unpackSheet } from './packed-sheet';
import { attemptJson, endingOf, type HeldAttempt } from './views';

export interface Change {
  /** `expire` scores what is held, for an attempt whose window has ended. */
  intent: 'save' | 'submit' | 'expire';
  attemptId: string;
  userId: string;
  /** The request's body, not yet checked. */
  body: string | null;
  arrivedAt: number;
}

export interface Batch {
  changes: Change[];
  now: number;
}

/**
 * Plain data, since it may cross threads. Null when the change did not apply: the attempt is not this user's,
 * not running, or out of time.
 */
export type Outcome = { json: string; testId: string } | { refused: RefusalKind; message: string } | null;

type Applied = HeldAttempt | Refusal | null;
const isHeld = (applied: Applied): applied is HeldAttempt =>
  applied !== null && !(applied instanceof Refusal);

const MOST_TRIES = 10;

function score({ row, sheet, paper }: HeldAttempt, attempt: RunningAttempt, writes: Writes): void {
  const marks = markPaper(paper.questions, choicesOf(sheet));
  row.score = marks.score;
  row.correct = marks.correct;
  row.wrong = marks.wrong;
  row.skipped = marks.skipped;
  const { testId } = row;
  // A retake adds nothing to the figures, but its key version is checked with them.
  const addition = writes.additions.get(testId) ?? {
    testId,
    keyVersion: paper.keyVersion,
    figures: blankFigures(paper.test),
  };
  writes.additions.set(testId, addition);
  if (row.number === 1) countAttempt(addition.figures, sheet, marks);
  // Live tests stay out of topic accuracy.
  if (paper.test.kind !== 'LIVE') attempt.tallies = packTallies(marks, paper);
}

function apply(
  change: Change,
  given: SheetInput,
  attempt: RunningAttempt,
  paper: Paper,
  writes: Writes,
): Applied {
  const before = attempt.row;
  if (before.userId !== change.userId || isScored(before)) return null;
  if (acceptsSheets(before.deadline, change.arrivedAt) === (change.intent === 'expire')) return null;

  const sheet = unpackSheet(before.sheet, paper.questions.length);
  try {
    mergeInPlace(sheet, given, paper.layout, change.arrivedAt - before.startedAt);
  } catch (error) {
    if (error instanceof ForeignQuestionError) return new Refusal('invalid', error.message);
    throw error;
  }
  const submittedAt = change.intent === 'submit' ? change.arrivedAt : null;
  const held: HeldAttempt = {
    row: { ...before, submittedAt, sheet: packSheet(sheet) },
    sheet,
    paper,
    scores: undefined,
  };
  if (change.intent !== 'save') score(held, attempt, writes);
  attempt.row = held.row;
  writes.attempts.set(before.id, attempt);
  return held;
}

const sheetIn = ({ intent, body }: Change): SheetInput | Refusal =>
  checkedBody((intent === 'save' ? saveAnswers : submitAttempt).body, body) ?? {};

/** Null when another writer got in between, or a key has changed. */
async function tryToCommit(
  store: Store,
  { changes, now }: Batch,
  paperOf: (testId: string) => Promise<Paper>,
) {
  const attemptIds = changes.map(({ attemptId }) => attemptId);
  const [running, checked] = await Promise.all([
    readRunning(store, attemptIds),
    // While the database reads.
    nextTurn().then(() => changes.map((change) => ({ change, given: sheetIn(change) }))),
  ]);
  const byTest = new Map<string, Paper>();
  for (const { row } of running.values())
    if (!byTest.has(row.testId)) byTest.set(row.testId, await paperOf(row.testId));

  const writes: Writes = { attempts: new Map(), additions: new Map() };
  const applied = checked.map(({ change, given }) => {
    if (given instanceof Refusal) return given;
    const attempt = running.get(change.attemptId);
    return attempt ? apply(change, given, attempt, byTest.get(attempt.row.testId) as Paper, writes) : null;
  });
  const [histograms, endings] = await Promise.all([
    writeAll(store, writes),
    // While the database writes.
    nextTurn().then(() => applied.map((held) => (isHeld(held) ? endingOf(held, now) : ''))),
  ]);
  if (!histograms) return null;

  return applied.map((held, index): Outcome => {
    if (!isHeld(held)) return held && { refused: held.kind, message: held.message };
    const overall = histograms.get(held.row.testId);
    // A test with a running attempt cannot have been published.
    held.scores = overall && { overall, pending: held.paper.test.kind === 'LIVE' };
    return { json: attemptJson(held, now, endings[index]), testId: held.row.testId };
  });
}

/** Checks, merges, marks and commits the changes together. */
export async function commitBatch(store: Store, batch: Batch): Promise<Outcome[]> {
  const cache = papers(store);
  for (let tries = 1; tries <= MOST_TRIES; tries++) {
    const outcomes = await tryToCommit(store, batch, (id) =>
      tries === 1 ? cache.get(id) : cache.reload(id),
    );
    if (outcomes) return outcomes;
  }
  return batch.changes.map(() => ({
    refused: 'unavailable',
    message: 'The server is busy. Try again in a moment.',
  }));
}
