import { ThreadScreen } from '@/components/features/wall/ThreadScreen';
import type { RouteProps } from '@/src/lib/routes';

export function Thread({ route }: RouteProps<'Thread'>) {
  return <ThreadScreen key={route.params.postId} {...route.params} />;
}
