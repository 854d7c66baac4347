import { SettingsScreen } from '@/components/features/settings/SettingsScreen';

export function Settings() {
  return <SettingsScreen />;
}
