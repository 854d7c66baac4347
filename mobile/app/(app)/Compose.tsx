import { ComposeScreen } from '@/components/features/wall/ComposeScreen';
import type { RouteProps } from '@/src/lib/routes';

export function Compose({ route }: RouteProps<'Compose'>) {
  return <ComposeScreen {...route.params} />;
}
