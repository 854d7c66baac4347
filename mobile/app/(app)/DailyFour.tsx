import { DailyFourScreen } from '@/components/features/practice/DailyFourScreen';

export function DailyFour() {
  return <DailyFourScreen />;
}
