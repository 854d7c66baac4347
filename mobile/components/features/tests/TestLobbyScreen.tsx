import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function TestLobbyScreen(_props: NonNullable<Routes['TestLobby']>) {
  return <Screen header={<ScreenHeader title="Test" />} />;
}
