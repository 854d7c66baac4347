import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function UnlockScreen(_props: NonNullable<Routes['Unlock']>) {
  return <Screen header={<ScreenHeader title="Premium pass" />} />;
}
