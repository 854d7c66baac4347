import { Screen, ScreenHeader } from '@/components/layout';

export function BlockedAuthorsScreen() {
  return <Screen header={<ScreenHeader title="Blocked authors" />} />;
}
