import { NotebookScreen } from '@/components/features/practice/NotebookScreen';

export function Notebook() {
  return <NotebookScreen />;
}
