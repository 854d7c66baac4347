import { blankSheet, type Sheet } from '@mba/domain/sheet';

// A stored format. Base64 of: markedAt (int32), then for each question a byte of flags, changedAt (int32)
// and timeMs (int32), all little-endian. It is a fifth of the size of JSON, and the database never parses it.
const HEAD = 4;
const ENTRY = 9;
const ANSWERED = 0b0100;
const MARKED = 0b1000;
const CHOICE = 0b0011;

export function packSheet({ entries, markedAt }: Sheet): string {
  const bytes = Buffer.allocUnsafe(HEAD + ENTRY * entries.length);
  bytes.writeInt32LE(markedAt);
  entries.forEach(({ choice, changedAt, timeMs, marked }, position) => {
    const at = HEAD + ENTRY * position;
    bytes[at] = (choice === null ? 0 : ANSWERED | choice) | (marked ? MARKED : 0);
    bytes.writeInt32LE(changedAt, at + 1);
    bytes.writeInt32LE(timeMs, at + 5);
  });
  return bytes.toString('base64');
}

/** An attempt that has had no change yet holds the empty string. */
export function unpackSheet(packed: string, questions: number): Sheet {
  const sheet = blankSheet(questions);
  if (packed === '') return sheet;
  const bytes = Buffer.from(packed, 'base64');
  sheet.markedAt = bytes.readInt32LE();
  sheet.entries.forEach((entry, position) => {
    const at = HEAD + ENTRY * position;
    const flags = bytes.readUInt8(at);
    entry.choice = flags & ANSWERED ? flags & CHOICE : null;
    entry.marked = (flags & MARKED) !== 0;
    entry.changedAt = bytes.readInt32LE(at + 1);
    entry.timeMs = bytes.readInt32LE(at + 5);
  });
  return sheet;
}
