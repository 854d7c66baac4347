import type { AttemptSummary, TestOutline } from '@mba/domain/api/tests';
import { groupDigits } from '@mba/domain/characters';
import {
  DAY,
  formatIndianDay,
  HOUR,
  indianClock,
  MINUTE,
  SECOND,
  startOfIndianDay,
} from '@mba/domain/india-time';
import { formatPercentile } from '@mba/domain/percentile';

export const counted = (count: number, noun: string) =>
  `${groupDigits(count)} ${noun}${count === 1 ? '' : 's'}`;

/** With a true minus sign, which screen readers also say. */
export const marksText = (marks: number) => String(marks).replace('-', '−');
export const signedMarks = (marks: number) => (marks > 0 ? `+${marks}` : marksText(marks));

export const clockText = (time: number) => `${indianClock(time)} IST`;

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "today at 20:00 IST", or "on 9 Jan at 20:00 IST". */
export function whenText(time: number, now: number) {
  const days = (startOfIndianDay(time) - startOfIndianDay(now)) / DAY;
  return `${NEAR_DAYS[days] ?? `on ${formatIndianDay(time, 'd MMM')}`} at ${clockText(time)}`;
}

/** Its two largest units: "45s", "4m 05s", "2h 10m", "3d 4h". */
export function spanText(ms: number) {
  const whole = Math.round(Math.max(ms, 0) / SECOND) * SECOND;
  const count = (unit: number, within = Infinity) => Math.floor((whole % within) / unit);
  const padded = (unit: number, within: number) => String(count(unit, within)).padStart(2, '0');
  if (whole >= DAY) return `${count(DAY)}d ${count(HOUR, DAY)}h`;
  if (whole >= HOUR) return `${count(HOUR)}h ${padded(MINUTE, HOUR)}m`;
  if (whole >= MINUTE) return `${count(MINUTE)}m ${padded(SECOND, MINUTE)}s`;
  return `${count(SECOND)}s`;
}

/** Never "0s" while there is time left. */
export const countdownText = (until: number, now: number) =>
  spanText(Math.ceil((until - now) / SECOND) * SECOND);

export function kindText({ kind, exam }: TestOutline) {
  if (kind === 'GRAND') return exam ? `${exam} grand test` : 'Grand test';
  return kind === 'LIVE' ? 'Live test' : 'Topic test';
}

/** A closing time that is further off than this only says that the test stays open. */
export const closesSoon = ({ closesAt }: TestOutline, now: number) => Date.parse(closesAt) - now < 180 * DAY;

export const rankText = (rank: number, takers: number) => `${groupDigits(rank)} of ${groupDigits(takers)}`;

/** "87.50 percentile · Rank 3 of 17", or why there is none. */
export function standingText({ pending, percentile, rank, takers }: AttemptSummary) {
  if (pending) return 'Percentile pending';
  if (percentile === null || rank === null) return 'Not ranked';
  return `${formatPercentile(percentile)} percentile · Rank ${rankText(rank, takers)}`;
}
