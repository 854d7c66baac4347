import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function SharedQuestionScreen(_props: NonNullable<Routes['SharedQuestion']>) {
  return <Screen header={<ScreenHeader title="Question" />} />;
}
