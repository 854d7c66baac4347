import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function PracticeTopicScreen(_props: NonNullable<Routes['PracticeTopic']>) {
  return <Screen header={<ScreenHeader title="Topic" />} />;
}
