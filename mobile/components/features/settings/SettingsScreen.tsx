import { Screen, ScreenHeader } from '@/components/layout';

export function SettingsScreen() {
  return <Screen header={<ScreenHeader title="Settings" />} />;
}
