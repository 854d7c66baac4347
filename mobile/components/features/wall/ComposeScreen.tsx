import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function ComposeScreen(_props: NonNullable<Routes['Compose']>) {
  return <Screen header={<ScreenHeader title="New post" />} />;
}
