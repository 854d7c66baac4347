import { expect, test } from 'vitest';
import { indianDateTime, parseIndianTime } from './india-time';
import { passExpiry, passIsRunning } from './pass';

test.each([
  ['premium_3m', '2027-01-06T20:00', '2027-04-06T20:00'],
  ['premium_12m', '2027-01-06T20:00', '2028-01-06T20:00'],
  ['premium_3m', '2027-01-31T12:00', '2027-04-30T12:00'],
  ['premium_3m', '2027-11-30T12:00', '2028-02-29T12:00'],
  ['premium_12m', '2028-02-29T12:00', '2029-02-28T12:00'],
  // Still the last day of February in UTC.
  ['premium_3m', '2027-03-01T00:10', '2027-06-01T00:10'],
])('%s bought at %s ends at %s', (productId, bought, ends) => {
  expect(indianDateTime(passExpiry(productId, null, parseIndianTime(bought)))).toBe(ends);
});

test('a running pass is extended, and a lapsed one is not', () => {
  const now = parseIndianTime('2027-01-06');
  expect(passExpiry('premium_3m', now + 1, now)).toBe(parseIndianTime('2027-04-06') + 1);
  expect(passExpiry('premium_3m', now - 1, now)).toBe(parseIndianTime('2027-04-06'));
});

test('a pass runs through its last millisecond', () => {
  expect([passIsRunning(5, 5), passIsRunning(5, 6), passIsRunning(null, 0)]).toEqual([true, false, false]);
});
