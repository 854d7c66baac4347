import { DailyFourScreen } from '@/components/features/daily-four/DailyFourScreen';

export function DailyFour() {
  return <DailyFourScreen />;
}
