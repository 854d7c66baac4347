import { Screen, ScreenHeader } from '@/components/layout';

export function BookmarksScreen() {
  return <Screen header={<ScreenHeader title="Bookmarks" />} />;
}
