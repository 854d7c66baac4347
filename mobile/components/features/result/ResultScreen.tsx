import { Screen, ScreenHeader } from '@/components/layout';
import type { Routes } from '@/src/lib/routes';

export function ResultScreen(_props: NonNullable<Routes['Result']>) {
  return <Screen header={<ScreenHeader title="Result" />} />;
}
