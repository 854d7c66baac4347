import type { SheetInput } from '@mba/domain/api/attempts';
import { countAttempt } from '@mba/domain/figures';
import { markPaper } from '@mba/domain/marking';
import { acceptsSheets } from '@mba/domain/schedule';
import { choicesOf, ForeignQuestionError, mergeSheet } from '@mba/domain/sheet';
import { batched } from '../../core/batch';
import { type Core, perServer } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { blankFigures } from '../tests/figures';
import { type Paper, papers } from '../tests/paper';
import { isScored } from './attempt-rows';
import { readRunning, type RunningAttempt, type Taker, writeAll, type Writes } from './commit-queries';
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

const MOST_TRIES = 10;

function score({ row, sheet, paper }: HeldAttempt, taker: Taker, writes: Writes): void {
  // Live tests stay out of topic accuracy.
  const tallied = paper.test.kind !== 'LIVE';
  const marks = markPaper(paper.questions, choicesOf(sheet), tallied ? taker.tallies : {});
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
  if (tallied) writes.takers.set(row.userId, taker);
}

function apply(change: Change, attempt: RunningAttempt, paper: Paper, writes: Writes): Outcome {
  const before = attempt.row;
  if (before.userId !== change.userId || isScored(before)) return null;
  if (acceptsSheets(before.deadline, change.arrivedAt) === (change.intent === 'expire')) return null;

  let sheet = unpackSheet(before.sheet, paper.questions.length);
  try {
    sheet = mergeSheet(sheet, change.sheet, paper.layout, change.arrivedAt - before.startedAt);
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
  if (change.intent !== 'save') score(held, attempt.taker, writes);
  attempt.row = held.row;
  writes.attempts.set(before.id, attempt);
  return held;
}

/** Null when another writer got in between, or a key has changed. */
async function tryToCommit(core: Core, changes: Change[], paperOf: (testId: string) => Promise<Paper>) {
  const attemptIds = changes.map(({ attemptId }) => attemptId);
  const running = await readRunning(
    core.db,
    attemptIds,
    changes.some(({ intent }) => intent !== 'save'),
  );
  const byTest = new Map<string, Paper>();
  for (const { row } of running.values())
    if (!byTest.has(row.testId)) byTest.set(row.testId, await paperOf(row.testId));

  const writes: Writes = { attempts: new Map(), takers: new Map(), additions: new Map() };
  const outcomes = changes.map((change) => {
    const attempt = running.get(change.attemptId);
    return attempt ? apply(change, attempt, byTest.get(attempt.row.testId) as Paper, writes) : null;
  });
  if (writes.attempts.size === 0) return outcomes;
  const histograms = await writeAll(core.db, writes);
  if (!histograms) return null;

  for (const held of outcomes) {
    if (!held || held instanceof Refusal || held.row.score === null) continue;
    const { id, testId, userId } = held.row;
    const overall = histograms.get(testId);
    // A test with a running attempt cannot have been published.
    held.scores = overall && { overall, pending: held.paper.test.kind === 'LIVE' };
    core.signals.send({ type: 'attempt.scored', attemptId: id, testId }, userId);
  }
  return outcomes;
}

async function commitChanges(core: Core, changes: Change[]): Promise<Outcome[]> {
  const cache = papers(core);
  for (let tries = 1; tries <= MOST_TRIES; tries++) {
    const outcomes = await tryToCommit(core, changes, (id) =>
      tries === 1 ? cache.get(id) : cache.reload(id),
    );
    if (outcomes) return outcomes;
  }
  throw new Refusal('unavailable', 'The server is busy. Try again in a moment.');
}

/** The only way that a running attempt changes. It answers after the commit, which concurrent changes share. */
export const commitChange = perServer((core) =>
  batched<Change, HeldAttempt | null>(core, (changes) => commitChanges(core, changes)),
);
