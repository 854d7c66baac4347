import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatIndianDay, indianDateTime, MINUTE, parseIndianTime, startOfIndianWeek } from './india-time';
import { acceptsSheets, latestResultTime, liveWindowOn, runningSection, statusOf } from './schedule';

it('gives the status that stepping through the moves one millisecond at a time would', () => {
  const moment = fc.integer({ min: 0, max: 20 });
  fc.assert(
    fc.property(moment, moment, moment, fc.boolean(), (opensAt, length, now, scheduled) => {
      const closesAt = opensAt + 1 + length;
      let status = scheduled ? 'SCHEDULED' : 'DRAFT';
      for (let time = 0; time <= now; time++) {
        if (status === 'SCHEDULED' && time === opensAt) status = 'OPEN';
        if (status === 'OPEN' && time === closesAt) status = 'CLOSED';
      }
      expect(statusOf({ opensAt, closesAt, scheduled, published: false }, now)).toBe(status);
    }),
    { seed: 4, numRuns: 500 },
  );
  expect(statusOf({ opensAt: 0, closesAt: 1, scheduled: true, published: true }, 1)).toBe('PUBLISHED');
});

it('accepts a sheet through five minutes after the deadline', () => {
  expect([5 * MINUTE, 5 * MINUTE + 1].map((now) => acceptsSheets(0, now))).toEqual([true, false]);
});

it('moves to the next locked section exactly at its boundary', () => {
  const elapsed = [0, 40 * MINUTE - 1, 40 * MINUTE, 120 * MINUTE - 1, 120 * MINUTE];
  expect(elapsed.map((time) => runningSection([40, 40, 40], time))).toEqual([0, 0, 1, 2, -1]);
});

it('takes the live window from the Indian day', () => {
  const { opensAt, closesAt } = liveWindowOn(Date.parse('2027-01-05T18:30:00Z'));
  expect([opensAt, closesAt, latestResultTime(closesAt, 30)].map(indianDateTime)).toEqual([
    '2027-01-06T20:00',
    '2027-01-06T21:00',
    '2027-01-06T21:35',
  ]);
  expect(formatIndianDay(liveWindowOn(Date.parse('2027-01-05T18:29:59.999Z')).opensAt)).toBe('5 Jan 2027');
});

it('starts a week on Monday at 00:00 Indian time', () => {
  const monday = parseIndianTime('2027-01-04');
  expect([monday, monday - 1].map(startOfIndianWeek).map(indianDateTime)).toEqual([
    '2027-01-04T00:00',
    '2026-12-28T00:00',
  ]);
});
