import { PRACTICE_LIMITS } from './api/practice';
import { DAY } from './india-time';

/** When an answer counts as given: the phone's word, but not in the future nor more than a week back. */
export const answerTime = (claimed: string | undefined, now: number): number =>
  Math.max(now - PRACTICE_LIMITS.backdatedDays * DAY, Math.min(now, claimed ? Date.parse(claimed) : now));
