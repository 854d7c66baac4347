import type { Section } from './exams';
import { MINUTE, startOfIndianDay, startOfIndianWeek } from './india-time';

export const PERIODS = ['WEEK', 'ALL'] as const;
export type Period = (typeof PERIODS)[number];

export const POINTS_PER_PRACTICE_QUESTION = 0.5;
export const PRIVATE_NAME = 'Private aspirant';
export const LONGEST_GAP_IN_A_SESSION = 30 * MINUTE;

export const startOfPeriod = (period: Period, now: number): number =>
  period === 'WEEK' ? startOfIndianWeek(now) : 0;

/** Adds ranks to entries that are sorted from the top. Equal points share a rank: 1, 2, 2, 4. */
export function withRanks<Entry extends { points: number }>(entries: Entry[]): (Entry & { rank: number })[] {
  let rank = 0;
  return entries.map((entry, place) => {
    if (entry.points !== entries[place - 1]?.points) rank = place + 1;
    return { ...entry, rank };
  });
}

/** One practice answer, or one attempt at a test. */
export interface Activity {
  from: number;
  to: number;
  isTest: boolean;
  answered: Partial<Record<Section, number>>;
}

export interface StudyPattern {
  daysActive: number;
  /** On the days with any activity. */
  questionsPerDay: number;
  avgSessionMin: number;
  /** Each section's share of the answered questions, in whole percents that add up to 100, or all zero. */
  sectionMix: Record<Section, number>;
  testsTaken: number;
}

/** A session is a run of activity with no gap over 30 minutes. */
export function sessionLengths(activities: Pick<Activity, 'from' | 'to'>[]): number[] {
  const sessions: { from: number; to: number }[] = [];
  for (const { from, to } of [...activities].sort((one, other) => one.from - other.from)) {
    const last = sessions[sessions.length - 1];
    if (last && from - last.to <= LONGEST_GAP_IN_A_SESSION) last.to = Math.max(last.to, to);
    else sessions.push({ from, to });
  }
  return sessions.map(({ from, to }) => to - from);
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const average = (total: number, count: number) => (count === 0 ? 0 : Math.round((10 * total) / count) / 10);

export function studyPatternOf(activities: Activity[]): StudyPattern {
  const answeredIn = (section: Section) => sum(activities.map(({ answered }) => answered[section] ?? 0));
  const [quant, dilr, verbal] = [answeredIn('QUANT'), answeredIn('DILR'), answeredIn('VERBAL')];
  const questions = quant + dilr + verbal;
  // Rounding the running totals keeps the sum at 100.
  const upTo = (count: number) => Math.round((100 * count) / (questions || 1));
  const daysActive = new Set(activities.map(({ to }) => startOfIndianDay(to))).size;
  const sessions = sessionLengths(activities);
  return {
    daysActive,
    questionsPerDay: average(questions, daysActive),
    avgSessionMin: average(sum(sessions) / MINUTE, sessions.length),
    sectionMix: {
      QUANT: upTo(quant),
      DILR: upTo(quant + dilr) - upTo(quant),
      VERBAL: upTo(questions) - upTo(quant + dilr),
    },
    testsTaken: activities.filter(({ isTest }) => isTest).length,
  };
}
