import { dailyFourNoticeOn } from './daily-four';
import { DAY, indianDate, MINUTE } from './india-time';
import { liveWindowOn } from './schedule';

export const REMINDERS = { days: 7, minutesBeforeLive: 10 } as const;

const comingDays = (now: number) => Array.from({ length: REMINDERS.days }, (_, ahead) => now + ahead * DAY);

/** When to remind of the coming daily fours, leaving out the Indian dates that have had their notice. */
export const dailyFourReminders = (now: number, announcedDays: string[]): number[] =>
  comingDays(now)
    .map(dailyFourNoticeOn)
    .filter((at) => at > now && !announcedDays.includes(indianDate(at)));

/** When to remind of the coming live tests. A day with no known test will get one at the usual hour. */
export function liveReminders(now: number, known: { id: string; opensAt: number }[]) {
  return comingDays(now)
    .flatMap((time): { id?: string; opensAt: number }[] => {
      const thatDay = known.filter(({ opensAt }) => indianDate(opensAt) === indianDate(time));
      return thatDay.length > 0 ? thatDay : [liveWindowOn(time)];
    })
    .map(({ id, opensAt }) => ({ testId: id, opensAt, at: opensAt - REMINDERS.minutesBeforeLive * MINUTE }))
    .filter(({ at }) => at > now);
}
