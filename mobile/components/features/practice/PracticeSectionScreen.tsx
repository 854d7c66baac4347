import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function PracticeSectionScreen(_props: NonNullable<Routes['PracticeSection']>) {
  return <Screen header={<ScreenHeader title="Section" />} />;
}
