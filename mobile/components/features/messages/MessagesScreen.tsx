import { Screen, ScreenHeader } from '@/components/layout';

export function MessagesScreen() {
  return <Screen header={<ScreenHeader title="Messages" />} />;
}
