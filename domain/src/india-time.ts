import { format } from 'date-fns/format';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// A fixed offset, since India has no summer time and Hermes has had faults with Asia/Kolkata.
export const INDIA_OFFSET = 5.5 * HOUR;

export const startOfIndianDay = (time: number): number =>
  Math.floor((time + INDIA_OFFSET) / DAY) * DAY - INDIA_OFFSET;

/** Monday at 00:00, Indian time. */
export function startOfIndianWeek(time: number): number {
  const daysSinceMonday = (new Date(time + INDIA_OFFSET).getUTCDay() + 6) % 7;
  return startOfIndianDay(time) - daysSinceMonday * DAY;
}

export const toIso = (time: number): string => new Date(time).toISOString();

/** "2027-01-06T20:00" on India's wall clock. */
export const indianDateTime = (time: number): string => toIso(time + INDIA_OFFSET).slice(0, 16);

/** "2027-01-06". */
export const indianDate = (time: number): string => indianDateTime(time).slice(0, 10);

/** Reads "2027-01-06" or "2027-01-06T20:00" as Indian time. */
export const parseIndianTime = (text: string): number =>
  Date.parse(`${text.includes('T') ? text : `${text}T00:00`}+05:30`);

/** "20:00". */
export const indianClock = (time: number): string => indianDateTime(time).slice(11);

/** A date-fns pattern applied to the Indian date. Noon keeps it clear of the device's own summer-time gaps. */
export const formatIndianDay = (time: number, pattern = 'd MMM yyyy'): string =>
  format(new Date(`${indianDate(time)}T12:00`), pattern);
