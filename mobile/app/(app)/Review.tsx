import { ReviewScreen } from '@/components/features/result/ReviewScreen';
import type { RouteProps } from '@/src/lib/routes';

export function Review({ route }: RouteProps<'Review'>) {
  return <ReviewScreen key={route.params.attemptId} {...route.params} />;
}
