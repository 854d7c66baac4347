/** What passes between a sitting and the server. */

import type { SheetInput } from './api/attempts';
import {
  answersOf,
  blankSheet,
  type Entry,
  mergeSheet,
  NEVER,
  type Sheet,
  sheetLayout,
  stampsOf,
} from './sheet';
import type { Sitting } from './sitting';

const layoutOf = ({ questions, test }: Sitting) => sheetLayout(questions, test);

/** Merging as at the start takes every stamp as in time: whoever made it has already checked that. */
const mergeInto = (sheet: Sheet, changes: SheetInput, sitting: Sitting) =>
  mergeSheet(sheet, changes, layoutOf(sitting), 0);

const isNewer = (entry: Entry, other: Entry | undefined) => entry.changedAt > (other?.changedAt ?? NEVER);

export function wholeSheet(sitting: Sitting): SheetInput {
  const layout = layoutOf(sitting);
  return { ...answersOf(sitting.sheet, layout), ...stampsOf(sitting.sheet, layout) };
}

/** Only what the server lacks. */
export function unsentChanges(sitting: Sitting): SheetInput {
  const { sheet, held } = sitting;
  const entries = sheet.entries.map((entry, position) => ({
    ...entry,
    changedAt: isNewer(entry, held.entries[position]) ? entry.changedAt : NEVER,
    timeMs: entry.timeMs > (held.entries[position]?.timeMs ?? 0) ? entry.timeMs : 0,
  }));
  const { marked, markedAt, ...changes } = wholeSheet({ ...sitting, sheet: { ...sheet, entries } });
  return sheet.markedAt > held.markedAt ? { ...changes, marked, markedAt } : changes;
}

export const countUnsentAnswers = ({ sheet, held }: Sitting): number =>
  sheet.entries.filter((entry, position) => isNewer(entry, held.entries[position])).length;

/** Time on questions is not worth a request of its own; it goes along with the next change. */
export const hasUnsent = (sitting: Sitting): boolean =>
  countUnsentAnswers(sitting) > 0 || sitting.sheet.markedAt > sitting.held.markedAt;

/** Takes in the server's sheet, which is its reply to `sent`. Changes made since then are kept. */
export function takeReply(sitting: Sitting, reply: SheetInput, sent: SheetInput): Sitting {
  const held = mergeInto(blankSheet(sitting.questions.length), reply, sitting);
  const merged = mergeInto(sitting.sheet, reply, sitting);
  // The server has ruled on what was sent, so a change that it ignored is not offered for ever.
  const entries = merged.entries.map((entry, position) => {
    const theirs = held.entries[position];
    const wasSent = sent.changedAt?.[sitting.questions[position]?.id ?? ''] === entry.changedAt;
    return wasSent && theirs ? { ...entry, choice: theirs.choice, changedAt: theirs.changedAt } : entry;
  });
  const news = held.entries.some((entry, position) => isNewer(entry, sitting.sheet.entries[position]));
  return {
    ...sitting,
    held,
    sheet: { ...merged, entries },
    continuedElsewhere: sitting.continuedElsewhere || news,
  };
}

/** Takes in the copy on the disk, which another browser tab may have written. */
export function takeCopy(sitting: Sitting, copy: Sitting): Sitting {
  const { sheet } = copy;
  const news =
    sheet.markedAt > sitting.sheet.markedAt ||
    sheet.entries.some((entry, position) => isNewer(entry, sitting.sheet.entries[position]));
  if (!news && (sitting.submitted || !copy.submitted)) return sitting;
  return {
    ...sitting,
    sheet: mergeInto(sitting.sheet, wholeSheet(copy), sitting),
    submitted: sitting.submitted || copy.submitted,
  };
}
