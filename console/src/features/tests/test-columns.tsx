import type { AdminTest } from '@mba/domain/api/admin-tests';
import { groupDigits } from '@mba/domain/characters';
import type { TestKind } from '@mba/domain/exams';
import type { TestStatus } from '@mba/domain/schedule';
import { Link } from 'react-router';
import { Badge, type Tone } from '../../ui/Badge';
import type { Column } from '../../ui/Table';
import { indianTime } from '../../ui/words';

export const KIND_NAMES: Record<TestKind, string> = { TOPIC: 'Topic-wise', GRAND: 'Grand', LIVE: 'Live' };

export const kindOf = ({ kind, exam }: AdminTest): string => KIND_NAMES[kind] + (exam ? `, ${exam}` : '');

const STATUSES: Record<TestStatus, [name: string, tone: Tone]> = {
  DRAFT: ['Draft', 'neutral'],
  SCHEDULED: ['Scheduled', 'chosen'],
  OPEN: ['Open', 'brand'],
  CLOSED: ['Closed', 'warning'],
  PUBLISHED: ['Published', 'neutral'],
};

export function TestBadges({ status, automatic, repeated, premium }: AdminTest) {
  const [name, tone] = STATUSES[status];
  return (
    <span className="flex flex-wrap gap-1">
      <Badge tone={tone}>{name}</Badge>
      {automatic && <Badge>Automatic</Badge>}
      {repeated && <Badge tone="warning">Repeated questions</Badge>}
      {premium && <Badge tone="marked">Premium</Badge>}
    </span>
  );
}

export const TEST_COLUMNS: Column<AdminTest>[] = [
  {
    header: 'Test',
    className: 'min-w-48',
    cell: ({ id, title }) => (
      <Link to={`/tests/${id}`} className="link flex min-h-11 items-center [overflow-wrap:anywhere]">
        {title}
      </Link>
    ),
  },
  { header: 'Kind', className: 'whitespace-nowrap', cell: kindOf },
  { header: 'Status', cell: (test) => <TestBadges {...test} /> },
  { header: 'Opens (IST)', className: 'whitespace-nowrap', cell: ({ opensAt }) => indianTime(opensAt) },
  { header: 'Questions', className: 'text-right', cell: ({ questionCount }) => questionCount },
  { header: 'Takers', className: 'text-right', cell: ({ takers }) => groupDigits(takers) },
];
