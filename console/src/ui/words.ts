import { groupDigits } from '@mba/domain/characters';
import { formatIndianDay, indianClock } from '@mba/domain/india-time';

/** "1 question", "1,200 questions". */
export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${groupDigits(count)} ${count === 1 ? noun : plural}`;

/** "6 Jan 2027, 20:00" in Indian time, whatever the browser's zone. */
export function indianTime(iso: string): string {
  const time = Date.parse(iso);
  return `${formatIndianDay(time)}, ${indianClock(time)}`;
}
