import { TestPlayerScreen } from '@/components/features/player/TestPlayerScreen';
import type { RouteProps } from '@/src/lib/routes';

export function TestPlayer({ route }: RouteProps<'TestPlayer'>) {
  return <TestPlayerScreen key={route.params.attemptId} {...route.params} />;
}
