import { TestLobbyScreen } from '@/components/features/tests/TestLobbyScreen';
import type { RouteProps } from '@/src/lib/routes';

export function TestLobby({ route }: RouteProps<'TestLobby'>) {
  return <TestLobbyScreen key={route.params.testId} {...route.params} />;
}
