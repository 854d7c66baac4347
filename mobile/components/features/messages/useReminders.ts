import { HOUR, indianDate } from '@mba/domain/india-time';
import { useEffect } from 'react';
import { useInbox } from '@/src/services/messages';
import { usePushPermission } from '@/src/services/push-permission';
import { scheduleReminders } from '@/src/services/reminders';
import { useNow } from '@/src/services/server-clock';
import { useLiveToday } from '@/src/services/tests';
import { useUser } from '@/src/stores/session';

/** Keeps the system's reminders in step with the user's choices, the live tests and the date. */
export function useReminders() {
  const { id, notifications } = useUser();
  const allowed = usePushPermission() === 'granted';
  const today = indianDate(useNow(HOUR / 2));
  const live = useLiveToday().data?.items;
  const announcedToday = Boolean(
    useInbox().data?.pages[0]?.items.some(({ targetRef }) => targetRef === `daily-four:${today}`),
  );
  const { NEW_SET, EXAM_UPDATE } = notifications;
  useEffect(() => {
    if (!allowed) return;
    void scheduleReminders(id, {
      choices: { NEW_SET, EXAM_UPDATE },
      liveTests: (live ?? []).map((test) => ({ id: test.id, opensAt: Date.parse(test.opensAt) })),
      announcedDays: announcedToday ? [today] : [],
    });
  }, [id, allowed, NEW_SET, EXAM_UPDATE, live, today, announcedToday]);
}
