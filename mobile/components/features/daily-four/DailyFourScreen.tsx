import { Screen, ScreenHeader } from '@/components/layout';

export function DailyFourScreen() {
  return <Screen header={<ScreenHeader title="Daily four" />} />;
}
