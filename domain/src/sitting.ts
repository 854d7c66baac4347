/** An attempt as the phone holds it, and every move that it can make. */

import { z } from 'zod';
import type { AttemptWithPaper } from './api/attempts';
import { testOutline } from './api/tests';
import { advanceClock, clockAt, type DeviceTime, elapsedOn } from './exam-clock';
import { MINUTE, SECOND } from './india-time';
import type { Choice } from './marking';
import { runningSection, sectionEnds } from './schedule';
import { blankSheet, type Entry, mergeSheet, nextStamp, sheetLayout } from './sheet';

const sheet = z.object({
  entries: z.array(
    z.object({ choice: z.int().nullable(), changedAt: z.number(), timeMs: z.number(), marked: z.boolean() }),
  ),
  markedAt: z.number(),
});

export const storedSitting = z.object({
  id: z.string(),
  test: testOutline.pick({
    id: true,
    title: true,
    exam: true,
    sections: true,
    durationMin: true,
    sectionTimesMin: true,
  }),
  questions: z.array(z.object({ id: z.string(), sectionIndex: z.int() })),
  startedAt: z.number(),
  clock: z.object({ sureMs: z.number(), unsureMs: z.number(), wall: z.number(), monotonic: z.number() }),
  sheet,
  /** The sheet as the server last reported it. */
  held: sheet,
  sectionIndex: z.int(),
  /** For each section, the position of the question last shown. */
  places: z.array(z.int()),
  /** The latest answers came from another device, which may hold more. */
  continuedElsewhere: z.boolean(),
  submitted: z.boolean(),
});
export type Sitting = z.infer<typeof storedSitting>;

export function beginSitting(attempt: AttemptWithPaper, device: DeviceTime): Sitting {
  const { id, test } = attempt;
  const sections = test.sections.map(({ section }) => section);
  const questions = attempt.questions.map(({ id, section }) => ({
    id,
    sectionIndex: sections.indexOf(section),
  }));
  const startedAt = Date.parse(attempt.startedAt);
  const held = mergeSheet(blankSheet(questions.length), attempt, sheetLayout(questions, test), 0);
  return {
    id,
    test,
    questions,
    startedAt,
    clock: clockAt(Date.parse(attempt.serverTime) - startedAt, device),
    sheet: held,
    held,
    sectionIndex: 0,
    places: sections.map((_, index) => questions.findIndex(({ sectionIndex }) => sectionIndex === index)),
    continuedElsewhere: false,
    submitted: false,
  };
}

export const positionOf = ({ places, sectionIndex }: Sitting): number => places[sectionIndex] ?? 0;

const durationOf = ({ test }: Sitting) => test.durationMin * MINUTE;

/** `timeUp` is locked but not submitted, and the server's time can still reopen it. */
export function phaseOf(sitting: Sitting): 'open' | 'timeUp' | 'submitted' {
  if (sitting.submitted) return 'submitted';
  return elapsedOn(sitting.clock) < durationOf(sitting) ? 'open' : 'timeUp';
}

/** The deadline has passed, and that does not rest on the wall clock. */
export const hasSurelyExpired = (sitting: Sitting): boolean => sitting.clock.sureMs >= durationOf(sitting);

/** Until the running section's end, or else the deadline. */
export function secondsLeft(sitting: Sitting): number {
  const end = sectionEnds(sitting.test.sectionTimesMin ?? [])[sitting.sectionIndex] ?? durationOf(sitting);
  return Math.max(0, Math.ceil((end - elapsedOn(sitting.clock)) / SECOND));
}

export function canReach(sitting: Sitting, position: number): boolean {
  const question = sitting.questions[position];
  if (!question || phaseOf(sitting) !== 'open') return false;
  return sitting.test.sectionTimesMin === null || question.sectionIndex === sitting.sectionIndex;
}

function withEntry(sitting: Sitting, position: number, change: (entry: Entry) => Partial<Entry>): Sitting {
  const entries = sitting.sheet.entries.map((entry, at) =>
    at === position ? { ...entry, ...change(entry) } : entry,
  );
  return { ...sitting, sheet: { ...sitting.sheet, entries } };
}

/** Brings a sitting up to the present. While it is `watched`, the time goes to the question on screen. */
export function passTime(before: Sitting, device: DeviceTime, watched: boolean): Sitting {
  if (before.submitted) return before;
  const clock = advanceClock(before.clock, device);
  const spent = Math.min(clock.sureMs - before.clock.sureMs, secondsLeft(before) * SECOND);
  const timed = watched
    ? withEntry(before, positionOf(before), ({ timeMs }) => ({
        timeMs: Math.max(1, Math.round(timeMs + spent)),
      }))
    : before;
  const times = before.test.sectionTimesMin;
  if (!times) return { ...timed, clock };
  const running = runningSection(times, elapsedOn(clock));
  return { ...timed, clock, sectionIndex: running < 0 ? times.length - 1 : running };
}

export function goTo(sitting: Sitting, position: number): Sitting {
  const sectionIndex = sitting.questions[position]?.sectionIndex;
  if (sectionIndex === undefined || !canReach(sitting, position)) return sitting;
  const places = sitting.places.map((place, index) => (index === sectionIndex ? position : place));
  return withEntry({ ...sitting, sectionIndex, places }, position, ({ timeMs }) => ({
    timeMs: Math.max(1, timeMs),
  }));
}

/** A null choice clears the answer. */
export function choose(sitting: Sitting, position: number, choice: Choice): Sitting {
  if (!canReach(sitting, position) || sitting.sheet.entries[position]?.choice === choice) return sitting;
  return withEntry({ ...sitting, continuedElsewhere: false }, position, ({ changedAt }) => ({
    choice,
    changedAt: nextStamp(changedAt, elapsedOn(sitting.clock)),
  }));
}

export function toggleMark(sitting: Sitting, position: number): Sitting {
  if (!canReach(sitting, position)) return sitting;
  const { entries, markedAt } = withEntry(sitting, position, ({ marked }) => ({ marked: !marked })).sheet;
  return { ...sitting, sheet: { entries, markedAt: nextStamp(markedAt, elapsedOn(sitting.clock)) } };
}
