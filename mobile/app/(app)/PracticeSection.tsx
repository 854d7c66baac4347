import { PracticeSectionScreen } from '@/components/features/practice/PracticeSectionScreen';
import type { RouteProps } from '@/src/lib/routes';

export function PracticeSection({ route }: RouteProps<'PracticeSection'>) {
  return <PracticeSectionScreen key={route.params.section} {...route.params} />;
}
