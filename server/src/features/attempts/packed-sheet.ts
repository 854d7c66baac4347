import { blankSheet, type Sheet } from '@mba/domain/sheet';

// A stored format. Base64 of: markedAt (int32), then for each question a byte of flags, changedAt (int32)
// and timeMs (int32), all little-endian. It is a fifth of the size of JSON, and the database never parses it.
const HEAD = 4;
const ENTRY = 9;
const ANSWERED = 0b0100;
const MARKED = 0b1000;
const CHOICE = 0b0011;

const viewOf = ({ buffer, byteOffset, byteLength }: Buffer) => new DataView(buffer, byteOffset, byteLength);

export function packSheet({ entries, markedAt }: Sheet): string {
  const bytes = Buffer.allocUnsafe(HEAD + ENTRY * entries.length);
  const view = viewOf(bytes);
  view.setInt32(0, markedAt, true);
  let at = HEAD;
  for (const { choice, changedAt, timeMs, marked } of entries) {
    bytes[at] = (choice === null ? 0 : ANSWERED | choice) | (marked ? MARKED : 0);
    view.setInt32(at + 1, changedAt, true);
    view.setInt32(at + 5, timeMs, true);
    at += ENTRY;
  }
  return bytes.toString('base64');
}

/** An attempt that has had no change yet holds the empty string. */
export function unpackSheet(packed: string, questions: number): Sheet {
  const sheet = blankSheet(questions);
  if (packed === '') return sheet;
  const view = viewOf(Buffer.from(packed, 'base64'));
  sheet.markedAt = view.getInt32(0, true);
  let at = HEAD;
  for (const entry of sheet.entries) {
    const flags = view.getUint8(at);
    entry.choice = flags & ANSWERED ? flags & CHOICE : null;
    entry.marked = (flags & MARKED) !== 0;
    entry.changedAt = view.getInt32(at + 1, true);
    entry.timeMs = view.getInt32(at + 5, true);
    at += ENTRY;
  }
  return sheet;
}
