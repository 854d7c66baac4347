import { StudyPatternScreen } from '@/components/features/ranking/StudyPatternScreen';
import type { RouteProps } from '@/src/lib/routes';

export function StudyPattern({ route }: RouteProps<'StudyPattern'>) {
  return <StudyPatternScreen {...route.params} />;
}
