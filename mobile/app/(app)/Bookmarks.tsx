import { BookmarksScreen } from '@/components/features/practice/BookmarksScreen';

export function Bookmarks() {
  return <BookmarksScreen />;
}
