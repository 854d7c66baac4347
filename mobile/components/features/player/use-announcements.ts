import { SECTION_NAMES } from '@mba/domain/exams';
import { secondsLeft, type Sitting } from '@mba/domain/sitting';
import { useEffect } from 'react';
import { toast } from '@/components/ui';
import { haptics } from '@/src/platform/haptics';
import { usePlayer } from '@/src/stores/player';

export const WARNINGS = { last: 60, first: 300 };

function announcementOf(before: Sitting, now: Sitting): string | undefined {
  const { sections, sectionTimesMin } = now.test;
  const section = sections[now.sectionIndex]?.section;
  const name = sectionTimesMin && section ? SECTION_NAMES[section] : undefined;
  if (name && now.sectionIndex > before.sectionIndex)
    return `Time is up for that section. ${name} has begun.`;
  const left = secondsLeft(now);
  const crossed = Object.values(WARNINGS).some((mark) => secondsLeft(before) > mark && left <= mark);
  if (!crossed || left === 0) return undefined;
  const minutes = Math.ceil(left / 60);
  return `${minutes} ${minutes === 1 ? 'minute' : 'minutes'} left${name ? ` in ${name}` : ''}`;
}

/** A quiet word at five minutes, at one, and when a locked section gives way to the next. */
export function useAnnouncements(attemptId: string) {
  useEffect(
    () =>
      usePlayer.subscribe(({ attempts: { [attemptId]: now } }, { attempts: { [attemptId]: before } }) => {
        const message = now && before && announcementOf(before.sitting, now.sitting);
        if (!message) return;
        toast.info(message);
        haptics.warning();
      }),
    [attemptId],
  );
}
