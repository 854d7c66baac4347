import { describe, expect, it } from 'vitest';
import { indianDateTime, parseIndianTime as at } from './india-time';
import { dailyFourReminders, liveReminders } from './reminders';

describe('daily four reminders', () => {
  const first = (now, announced = []) => indianDateTime(dailyFourReminders(now, announced)[0]);

  it('come at 08:00 Indian time, and only in the future', () => {
    expect(first(at('2027-03-01T08:00') - 1)).toBe('2027-03-01T08:00');
    expect(first(at('2027-03-01T08:00'))).toBe('2027-03-02T08:00');
    expect(dailyFourReminders(at('2027-03-01'), [])).toHaveLength(7);
  });

  it('leave out a day that was announced early', () => {
    expect(first(at('2027-03-01T07:00'), ['2027-03-01'])).toBe('2027-03-02T08:00');
  });
});

describe('live test reminders', () => {
  it('come ten minutes before a known test, and before 20:00 on other days', () => {
    const reminders = liveReminders(at('2027-03-01T10:00'), [{ id: 't1', opensAt: at('2027-03-01T18:00') }]);
    expect(reminders.slice(0, 2).map((one) => [one.testId, indianDateTime(one.at)])).toEqual([
      ['t1', '2027-03-01T17:50'],
      [undefined, '2027-03-02T19:50'],
    ]);
  });

  it('are never set in the past', () => {
    expect(liveReminders(at('2027-03-01T19:50') - 1, [])).toHaveLength(7);
    expect(liveReminders(at('2027-03-01T19:50'), [])).toHaveLength(6);
  });
});
