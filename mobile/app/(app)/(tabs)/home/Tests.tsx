import { TestsScreen } from '@/components/features/tests/TestsScreen';

export function Tests() {
  return <TestsScreen />;
}
