import { HOUR, MINUTE, startOfIndianDay } from './india-time';

export const TEST_STATUSES = ['DRAFT', 'SCHEDULED', 'OPEN', 'CLOSED', 'PUBLISHED'] as const;
export type TestStatus = (typeof TEST_STATUSES)[number];

/** How long after the deadline a sheet is still accepted. */
export const GRACE = 5 * MINUTE;
export const WINDOW_ENDED = 'Submission window ended.';

export interface TestWindow {
  opensAt: number;
  closesAt: number;
}

/** Only scheduling and publishing are stored; opening and closing follow from the clock. */
export function statusOf(
  test: TestWindow & { scheduled: boolean; published: boolean },
  now: number,
): TestStatus {
  if (test.published) return 'PUBLISHED';
  return test.scheduled ? windowStatus(test, now) : 'DRAFT';
}

export function windowStatus(
  { opensAt, closesAt }: TestWindow,
  now: number,
): 'SCHEDULED' | 'OPEN' | 'CLOSED' {
  if (now < opensAt) return 'SCHEDULED';
  return now < closesAt ? 'OPEN' : 'CLOSED';
}

export const deadlineOf = (startedAt: number, durationMin: number): number =>
  startedAt + durationMin * MINUTE;

export const acceptsSheets = (deadline: number, now: number): boolean => now <= deadline + GRACE;

/** By this time the last starter's grace is over, so the test is published. */
export const latestResultTime = (closesAt: number, durationMin: number): number =>
  deadlineOf(closesAt, durationMin) + GRACE;

/** When each locked section ends, in milliseconds since the start. */
export function sectionEnds(sectionTimesMin: number[]): number[] {
  let end = 0;
  return sectionTimesMin.map((minutes) => (end += minutes * MINUTE));
}

/** The locked section that is running, or -1 once the last has ended. */
export const runningSection = (sectionTimesMin: number[], elapsedMs: number): number =>
  sectionEnds(sectionTimesMin).findIndex((end) => elapsedMs < end);

/** 20:00 to 21:00 on the Indian day that holds `time`. */
export function liveWindowOn(time: number): TestWindow {
  const opensAt = startOfIndianDay(time) + 20 * HOUR;
  return { opensAt, closesAt: opensAt + HOUR };
}
