import type { Test } from '@mba/domain/api/tests';
import { type Phase, phaseOf } from '@mba/domain/test-phase';
import { Badge, type Tone } from '@/components/ui';

const STATUSES: Record<Phase, { label: string; tone: Tone }> = {
  upcoming: { label: 'Upcoming', tone: 'chosen' },
  open: { label: 'Open', tone: 'brand' },
  running: { label: 'In progress', tone: 'warning' },
  pending: { label: 'Result pending', tone: 'warning' },
  taken: { label: 'Completed', tone: 'marked' },
  missed: { label: 'Closed', tone: 'neutral' },
};

export function statusLook(test: Test, now: number): { label: string; tone: Tone } {
  const phase = phaseOf(test, now);
  return phase === 'open' && test.kind === 'LIVE' ? { label: 'Live now', tone: 'wrong' } : STATUSES[phase];
}

export const StatusBadge = ({ test, now }: { test: Test; now: number }) => (
  <Badge {...statusLook(test, now)} />
);
