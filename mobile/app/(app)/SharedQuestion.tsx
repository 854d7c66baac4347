import { SharedQuestionScreen } from '@/components/features/practice/SharedQuestionScreen';
import type { RouteProps } from '@/src/lib/routes';

export function SharedQuestion({ route }: RouteProps<'SharedQuestion'>) {
  return <SharedQuestionScreen key={route.params.questionId} {...route.params} />;
}
