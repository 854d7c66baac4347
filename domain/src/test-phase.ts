import type { Test } from './api/tests';
import { DAY, HOUR, startOfIndianDay } from './india-time';
import { liveWindowOn, windowStatus } from './schedule';

/** Where a user stands with a test. `taken` is a finished attempt with its standing; `missed` is closed with none. */
export type Phase = 'upcoming' | 'open' | 'running' | 'pending' | 'taken' | 'missed';

/** Goes by the clock and not by the test's status, so that a reply fetched earlier stays right. */
export function windowAt(test: Test, now: number) {
  if (test.status === 'PUBLISHED') return 'CLOSED';
  return windowStatus({ opensAt: Date.parse(test.opensAt), closesAt: Date.parse(test.closesAt) }, now);
}

export function phaseOf(test: Test, now: number): Phase {
  if (test.running) return 'running';
  const [first] = test.attempts;
  if (first) return first.pending ? 'pending' : 'taken';
  return ({ SCHEDULED: 'upcoming', OPEN: 'open', CLOSED: 'missed' } as const)[windowAt(test, now)];
}

/** A live test gives one attempt; the others can be retaken for as long as they are open. */
export const canStart = (test: Test, now: number): boolean =>
  windowAt(test, now) === 'OPEN' && (test.kind !== 'LIVE' || test.attempts.length === 0);

/** When the next live test opens: as the server last said, or by the daily timetable once that has passed. */
export function nextLiveOpening(announced: string | null, now: number): number {
  if (announced && Date.parse(announced) > now) return Date.parse(announced);
  const tonight = liveWindowOn(now).opensAt;
  return tonight > now ? tonight : tonight + DAY;
}

export type LiveHeadline =
  | { phase: 'running' | 'open' | 'pending' | 'taken'; test: Test }
  | { phase: 'upcoming'; test: Test | undefined; opensAt: number };

/** The one thing that Home says about the live tests, given earliest first. Null when there are none. */
export function liveHeadline(tests: Test[], now: number): LiveHeadline | null {
  const last = tests.at(-1);
  if (!last) return null;
  const inPhase = (phase: Phase) => tests.filter((test) => phaseOf(test, now) === phase);
  for (const phase of ['running', 'open', 'pending'] as const) {
    const [test] = inPhase(phase);
    if (test) return { phase, test };
  }
  const [next] = inPhase('upcoming');
  const opensAt = nextLiveOpening(next?.opensAt ?? last.nextOpensAt, now);
  const taken = inPhase('taken').at(-1);
  // A result keeps the place until midnight, or until the next test is an hour away.
  if (taken && Date.parse(taken.closesAt) >= startOfIndianDay(now) && opensAt - now > HOUR)
    return { phase: 'taken', test: taken };
  return { phase: 'upcoming', test: next, opensAt };
}
