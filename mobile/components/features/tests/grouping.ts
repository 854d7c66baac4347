import type { Test } from '@mba/domain/api/tests';
import { MOCK_EXAMS, SECTION_NAMES, SECTIONS, type TestKind } from '@mba/domain/exams';
import { startOfIndianDay } from '@mba/domain/india-time';

function dayGroup({ opensAt }: Test, now: number) {
  const day = startOfIndianDay(Date.parse(opensAt));
  if (day === startOfIndianDay(now)) return 'Today';
  return day > now ? 'Coming up' : 'Past days';
}

const GROUPINGS: Record<TestKind, { headings: string[]; of: (test: Test, now: number) => string }> = {
  LIVE: { headings: ['Today', 'Coming up', 'Past days'], of: dayGroup },
  TOPIC: {
    headings: [...SECTIONS.map((section) => SECTION_NAMES[section]), 'Mixed'],
    of: ({ sections: [only, another] }) => (only && !another ? SECTION_NAMES[only.section] : 'Mixed'),
  },
  GRAND: { headings: [...MOCK_EXAMS, 'Other'], of: ({ exam }) => exam ?? 'Other' },
};

/** The rows of a list: each group's heading, then its tests. */
export function groupedRows(kind: TestKind, tests: Test[], now: number): (string | Test)[] {
  const { headings, of } = GROUPINGS[kind];
  return headings.flatMap((heading) => {
    const group = tests.filter((test) => of(test, now) === heading);
    // The server lists the latest first, but the nearest test matters most.
    if (heading === 'Coming up') group.reverse();
    return group.length > 0 ? [heading, ...group] : [];
  });
}
