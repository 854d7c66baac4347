import { Screen, ScreenHeader } from '@/components/layout';

export function NotebookScreen() {
  return <Screen header={<ScreenHeader title="Mistake notebook" />} />;
}
