import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function ThreadScreen(_props: NonNullable<Routes['Thread']>) {
  return <Screen header={<ScreenHeader title="Thread" />} />;
}
