import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function StudyPatternScreen(_props: NonNullable<Routes['StudyPattern']>) {
  return <Screen header={<ScreenHeader title="Study pattern" />} />;
}
