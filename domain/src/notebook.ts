import { DAY, startOfIndianDay } from './india-time';
import type { Key } from './marking';

/** Days until a question comes back: after a miss, after one right answer, after two. The third takes it out. */
export const RETURN_DAYS = [1, 3, 7] as const;

export interface PastAnswer {
  at: number;
  chosenIndex: number;
}

export interface NotebookEntry {
  rightInARow: number;
  /** An Indian midnight. */
  dueAt: number;
}

function entryAfter(rightInARow: number, at: number): NotebookEntry | null {
  const days = RETURN_DAYS[rightInARow];
  return days === undefined ? null : { rightInARow, dueAt: startOfIndianDay(at) + days * DAY };
}

/**
 * Where a question stands after all of a user's answers to it, or null if it is not in the notebook.
 * It is worked out afresh each time, so answers that arrive late and corrected keys need no special case.
 */
export function notebookEntryOf(answers: PastAnswer[], key: Key): NotebookEntry | null {
  if (key === null) return null;
  let entry: NotebookEntry | null = null;
  for (const { at, chosenIndex } of [...answers].sort((one, other) => one.at - other.at)) {
    if (chosenIndex !== key) entry = entryAfter(0, at);
    // A right answer before the question is due shows only that the solution is still fresh.
    else if (entry && at >= entry.dueAt) entry = entryAfter(entry.rightInARow + 1, at);
  }
  return entry;
}
