import type { SheetInput } from './api/attempts';
import { MINUTE } from './india-time';
import type { Choice } from './marking';
import { sectionEnds } from './schedule';

export const NEVER = -1;

/** What is known of one question. Times are milliseconds; `changedAt` counts from the attempt's start. */
export interface Entry {
  choice: Choice;
  changedAt: number;
  /** Above zero once the question has been visited. */
  timeMs: number;
  marked: boolean;
}

/** An attempt's answers, an entry for each question in the paper's order. */
export interface Sheet {
  entries: Entry[];
  markedAt: number;
}

/** A paper as merging sees it. */
export interface SheetLayout {
  questionIds: string[];
  positions: Map<string, number>;
  /** For each question, when its section ends, or else the deadline. */
  locksAt: number[];
  durationMs: number;
}

export function sheetLayout(
  questions: { id: string; sectionIndex: number }[],
  { durationMin, sectionTimesMin }: { durationMin: number; sectionTimesMin: number[] | null },
): SheetLayout {
  const durationMs = durationMin * MINUTE;
  const ends = sectionEnds(sectionTimesMin ?? []);
  return {
    questionIds: questions.map(({ id }) => id),
    positions: new Map(questions.map(({ id }, position) => [id, position])),
    locksAt: questions.map(({ sectionIndex }) => ends[sectionIndex] ?? durationMs),
    durationMs,
  };
}

export function blankSheet(questions: number): Sheet {
  const entries: Entry[] = [];
  while (entries.length < questions)
    entries.push({ choice: null, changedAt: NEVER, timeMs: 0, marked: false });
  return { entries, markedAt: NEVER };
}

export class ForeignQuestionError extends Error {
  constructor(questionId: string) {
    super(`Question ${questionId.slice(0, 64)} is not in this test.`);
  }
}

/**
 * Merges changes that arrive `elapsedMs` after the start. The latest change to each question wins,
 * so repeated and reordered requests are harmless. If it throws, `sheet` may be partly changed.
 */
export function mergeInPlace(
  sheet: Sheet,
  changes: SheetInput,
  layout: SheetLayout,
  elapsedMs: number,
): Sheet {
  const { entries } = sheet;
  const positionOf = (id: string) => layout.positions.get(id) ?? -1;
  const entryOf = (id: string, position = positionOf(id)): Entry => {
    const entry = entries[position];
    if (!entry) throw new ForeignQuestionError(id);
    return entry;
  };
  const arrival = Math.max(0, Math.min(elapsedMs, layout.durationMs));
  const { answers = {}, changedAt = {}, timeSpentMs = {}, marked, markedAt = arrival } = changes;

  for (const id in answers) {
    const position = positionOf(id);
    const entry = entryOf(id, position);
    const stamp = Math.round(changedAt[id] ?? arrival);
    const inTime = Math.min(stamp, elapsedMs) <= (layout.locksAt[position] ?? 0);
    if (inTime && stamp >= entry.changedAt) {
      entry.choice = answers[id] ?? null;
      entry.changedAt = stamp;
    }
  }
  for (const id in timeSpentMs) {
    const entry = entryOf(id);
    entry.timeMs = Math.max(entry.timeMs, Math.min(Math.ceil(timeSpentMs[id] ?? 0), layout.durationMs));
  }
  const markedEntries = marked?.map((id) => entryOf(id));
  if (!markedEntries || markedAt < sheet.markedAt) return sheet;
  for (const entry of entries) entry.marked = false;
  for (const entry of markedEntries) entry.marked = true;
  sheet.markedAt = Math.round(markedAt);
  return sheet;
}

/** The same on a copy. */
export const mergeSheet: typeof mergeInPlace = ({ entries, markedAt }, ...rest) =>
  mergeInPlace({ entries: entries.map((entry) => ({ ...entry })), markedAt }, ...rest);

/** A stamp for a new change, later than any that has been seen for the same thing. */
export const nextStamp = (latestSeen: number, elapsedMs: number): number =>
  Math.max(Math.floor(elapsedMs), latestSeen + 1);

export const choicesOf = ({ entries }: Sheet): Choice[] => entries.map(({ choice }) => choice);

/** The answers and review marks by question id. Questions never answered are left out. */
export function answersOf({ entries }: Sheet, { questionIds }: SheetLayout) {
  const answers: Record<string, Choice> = {};
  const marked: string[] = [];
  questionIds.forEach((id, position) => {
    const entry = entries[position];
    if (entry && entry.changedAt !== NEVER) answers[id] = entry.choice;
    if (entry?.marked) marked.push(id);
  });
  return { answers, marked };
}

/** The stamps and times by question id, which the other side needs in order to merge. */
export function stampsOf({ entries, markedAt }: Sheet, { questionIds }: SheetLayout) {
  const changedAt: Record<string, number> = {};
  const timeSpentMs: Record<string, number> = {};
  questionIds.forEach((id, position) => {
    const entry = entries[position];
    if (entry && entry.changedAt !== NEVER) changedAt[id] = entry.changedAt;
    if (entry?.timeMs) timeSpentMs[id] = entry.timeMs;
  });
  return { changedAt, timeSpentMs, markedAt: Math.max(markedAt, 0) };
}
