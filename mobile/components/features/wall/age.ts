import { DAY, formatIndianDay, HOUR, MINUTE } from '@mba/domain/india-time';

export function ageOf(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE) return 'Just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  return formatIndianDay(time);
}
