import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function ReviewScreen(_props: NonNullable<Routes['Review']>) {
  return <Screen header={<ScreenHeader title="Solutions" />} />;
}
