import type { AdminQuestion } from '@mba/domain/api/admin-bank';
import { type AdminTest, testDraft } from '@mba/domain/api/admin-tests';
import { type MockExam, type Section, SECTIONS, type TestKind } from '@mba/domain/exams';
import { DAY, indianDateTime, parseIndianTime, toIso } from '@mba/domain/india-time';
import { LIVE_PAPER } from '@mba/domain/live-paper';
import { liveWindowOn, type TestWindow } from '@mba/domain/schedule';
import { z } from 'zod';

const SECTION_MINUTES = 40;
const OPEN_DAYS = 365;

/** A test as its form holds it. The window is on India's wall clock: "2027-03-01T20:00". */
export interface TestValues {
  title: string;
  kind: TestKind;
  exam: MockExam;
  topicId: string;
  questions: AdminQuestion[];
  durationMin: number;
  lockSections: boolean;
  sectionMinutes: Record<Section, number>;
  opensAt: string;
  closesAt: string;
  premium: boolean;
}

export const sectionsOf = (questions: { section: Section }[]): Section[] => [
  ...new Set(questions.map(({ section }) => section)),
];

export const groupedBySection = <Question extends { section: Section }>(questions: Question[]): Question[] =>
  sectionsOf(questions).flatMap((section) => questions.filter((question) => question.section === section));

const typed = ({ opensAt, closesAt }: TestWindow) => ({
  opensAt: indianDateTime(opensAt),
  closesAt: indianDateTime(closesAt),
});

/** The next evening's slot for a live test, and a year from now for any other. */
export function usualWindow(kind: TestKind, now: number) {
  if (kind !== 'LIVE') return typed({ opensAt: now, closesAt: now + OPEN_DAYS * DAY });
  return typed(liveWindowOn(now < liveWindowOn(now).opensAt ? now : now + DAY));
}

function sectionMinutesOf(test?: AdminTest) {
  const minutesFor = (section: Section) =>
    test?.sectionTimesMin?.[test.sections.findIndex((one) => one.section === section)] ?? SECTION_MINUTES;
  return Object.fromEntries(SECTIONS.map((section) => [section, minutesFor(section)])) as Record<
    Section,
    number
  >;
}

export function startingValues(now: number, test?: AdminTest, questions: AdminQuestion[] = []): TestValues {
  const { title = '', kind = 'TOPIC', durationMin = LIVE_PAPER.durationMin, premium = false } = test ?? {};
  return {
    ...{ title, kind, questions, durationMin, premium },
    exam: test?.exam ?? 'CAT',
    topicId: test?.topicId ?? '',
    lockSections: Boolean(test?.sectionTimesMin),
    sectionMinutes: sectionMinutesOf(test),
    ...(test
      ? typed({ opensAt: Date.parse(test.opensAt), closesAt: Date.parse(test.closesAt) })
      : usualWindow(kind, now)),
  };
}

function isoOf(wallClock: string): string {
  const time = parseIndianTime(wallClock);
  return Number.isNaN(time) ? '' : toIso(time);
}

function draftOf(values: TestValues): z.input<typeof testDraft> {
  const { title, kind, questions, premium } = values;
  const times = values.lockSections
    ? sectionsOf(questions).map((section) => values.sectionMinutes[section])
    : null;
  return {
    ...{ title, kind, premium },
    exam: kind === 'GRAND' ? values.exam : null,
    topicId: (kind === 'TOPIC' && values.topicId) || null,
    questionIds: questions.map(({ id }) => id),
    durationMin: times ? times.reduce((sum, minutes) => sum + minutes, 0) : values.durationMin,
    sectionTimesMin: times,
    opensAt: isoOf(values.opensAt),
    closesAt: isoOf(values.closesAt),
  };
}

/** The server's own rules, applied to the form. Errors come under the draft's names. */
export const testValues = z.custom<TestValues>().transform(draftOf).pipe(testDraft);
