import { Screen, ScreenHeader } from '@/components/layout';

export function StoreScreen() {
  return <Screen header={<ScreenHeader title="Store" />} />;
}
