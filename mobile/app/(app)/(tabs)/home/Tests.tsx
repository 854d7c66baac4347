import { TestsScreen } from '@/components/features/tests/TestsScreen';
import type { HomeRoutes } from '@/src/lib/routes';

export function Tests({ route }: { route: { params?: HomeRoutes['Tests'] } }) {
  return <TestsScreen asked={route.params} />;
}
