import { PracticeTopicScreen } from '@/components/features/practice/PracticeTopicScreen';
import type { RouteProps } from '@/src/lib/routes';

export function PracticeTopic({ route }: RouteProps<'PracticeTopic'>) {
  return <PracticeTopicScreen key={route.params.topicId} {...route.params} />;
}
