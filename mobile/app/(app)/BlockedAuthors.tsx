import { BlockedAuthorsScreen } from '@/components/features/wall/BlockedAuthorsScreen';

export function BlockedAuthors() {
  return <BlockedAuthorsScreen />;
}
