import { ResultScreen } from '@/components/features/result/ResultScreen';
import type { RouteProps } from '@/src/lib/routes';

export function Result({ route }: RouteProps<'Result'>) {
  return <ResultScreen key={route.params.attemptId} {...route.params} />;
}
