import { PracticeScreen } from '@/components/features/practice/PracticeScreen';

export function Practice() {
  return <PracticeScreen />;
}
