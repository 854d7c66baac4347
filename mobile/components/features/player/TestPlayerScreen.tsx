import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function TestPlayerScreen(_props: NonNullable<Routes['TestPlayer']>) {
  return <Screen header={<ScreenHeader title="Test player" />} />;
}
