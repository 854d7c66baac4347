import type { User } from '@mba/domain/api/account';
import { DAY, indianClock, indianDate } from '@mba/domain/india-time';
import { dailyFourReminders, liveReminders } from '@mba/domain/reminders';
import { pushDevice } from '@/src/platform/push';
import type { Reminder } from '@/src/platform/push-device';
import { updatePushMemory } from './push-memory';
import { serverNow } from './server-clock';

export interface ReminderFacts {
  choices: Omit<User['notifications'], 'OFFER'>;
  liveTests: { id: string; opensAt: number }[];
  /** The Indian dates whose daily four is already in the inbox. */
  announcedDays: string[];
}

const ofDailyFour = (at: number): Reminder => ({
  id: `daily-four:${indianDate(at)}`,
  title: 'Today’s daily four are ready',
  body: 'Four questions with solutions, free to all until midnight.',
  link: 'daily-four',
  at,
});

const ofLiveTest = ({ testId, opensAt, at }: ReturnType<typeof liveReminders>[number]): Reminder => ({
  id: `live:${testId ?? indianDate(opensAt)}`,
  title: `The live test opens at ${indianClock(opensAt)} IST`,
  body: 'Find a quiet spot. You get one attempt.',
  link: testId ? `tests/${testId}` : 'tests',
  at,
});

/** Hands the system the coming week's reminders, which is all that can reach a closed app. */
export const scheduleReminders = (userId: string, { choices, liveTests, announcedDays }: ReminderFacts) =>
  updatePushMemory(userId, async ({ dailyFourReminders: earlier = [] }) => {
    const now = serverNow();
    // An open app hears of the daily four from its inbox.
    const fours =
      choices.NEW_SET && pushDevice.remindsWhenClosed ? dailyFourReminders(now, announcedDays) : [];
    const lives = choices.EXAM_UPDATE ? liveReminders(now, liveTests) : [];
    const phoneAhead = Date.now() - now;
    await pushDevice.schedule(
      [...fours.map(ofDailyFour), ...lives.map(ofLiveTest)].map((one) => ({
        ...one,
        at: one.at + phoneAhead,
      })),
    );
    return { dailyFourReminders: [...earlier.filter((at) => at <= now && at > now - DAY), ...fours] };
  });
