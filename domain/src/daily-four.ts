import { DAILY_FOUR } from './api/daily-four';
import { type Section, SECTIONS } from './exams';
import { HOUR, startOfIndianDay } from './india-time';

/** 08:00 on the Indian day that holds `time`. */
export const dailyFourNoticeOn = (time: number): number =>
  startOfIndianDay(time) + DAILY_FOUR.notifyHour * HOUR;

/** Tops `kept` up to four from `candidates`, which come best first, covering every section that has one. */
export function completeFour<Question extends { id: string; section: Section }>(
  kept: Question[],
  candidates: Question[],
): Question[] {
  const spare = candidates.filter(({ id }) => !kept.some((question) => question.id === id));
  const covering = SECTIONS.filter(
    (section) => !kept.some((question) => question.section === section),
  ).flatMap((section) => spare.find((question) => question.section === section) ?? []);
  return [...new Set([...kept, ...covering, ...spare])].slice(0, DAILY_FOUR.size);
}
