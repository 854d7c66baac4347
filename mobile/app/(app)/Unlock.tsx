import { UnlockScreen } from '@/components/features/store/UnlockScreen';
import type { RouteProps } from '@/src/lib/routes';

export function Unlock({ route }: RouteProps<'Unlock'>) {
  return <UnlockScreen {...route.params} />;
}
