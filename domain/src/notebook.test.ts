import { expect, it } from 'vitest';
import { answerTime } from './answer-time';
import { DAY, indianDateTime, parseIndianTime, toIso } from './india-time';
import { notebookEntryOf } from './notebook';

const at = (time) => parseIndianTime(`2027-03-${time}`);
const right = (time) => ({ at: at(time), chosenIndex: 0 });
const wrong = (time) => ({ at: at(time), chosenIndex: 1 });
const due = (answers, key = 0) => {
  const entry = notebookEntryOf(answers, key);
  return entry && indianDateTime(entry.dueAt).slice(8);
};

it('brings a miss back at the next Indian midnight', () => {
  expect(due([{ at: at('02T00:00') - 1, chosenIndex: 1 }])).toBe('02T00:00');
  expect(due([wrong('02T00:00')])).toBe('03T00:00');
  expect(due([wrong('02T05:29')])).toBe(due([wrong('02T05:31')]));
});

it('comes back after 1, 3 and 7 days, and leaves on the third right answer', () => {
  const answers = [wrong('01T23:59'), right('02T00:00'), right('05T23:59'), right('12T08:00')];
  expect([1, 2, 3, 4].map((count) => due(answers.slice(0, count)))).toEqual([
    '02T00:00',
    '05T00:00',
    '12T00:00',
    null,
  ]);
});

it('starts again after a miss, and takes no notice of a right answer before its day', () => {
  expect(due([wrong('01T10:00'), right('02T10:00'), wrong('03T10:00')])).toBe('04T00:00');
  expect(due([wrong('01T10:00'), right('01T10:01'), right('01T10:02'), right('01T23:59')])).toBe('02T00:00');
});

it('goes by when answers were given, not by when they arrived', () => {
  expect(due([right('02T10:00'), wrong('01T10:00')])).toBe('05T00:00');
});

it('holds nothing that was never missed by the present key, or is voided', () => {
  expect(due([right('01T10:00')])).toBeNull();
  expect(due([wrong('01T10:00')], 1)).toBeNull();
  expect(due([wrong('01T10:00')], null)).toBeNull();
});

it('dates an answer no later than now and no earlier than a week back', () => {
  const now = at('20T10:00');
  const claims = [undefined, toIso(now + 1), toIso(now - 7 * DAY + 1), toIso(now - 7 * DAY - 1)];
  expect(claims.map((claim) => now - answerTime(claim, now))).toEqual([0, 0, 7 * DAY - 1, 7 * DAY]);
});
