import type { PracticeQuestion } from '@mba/domain/api/practice';
import { SECTION_NAMES } from '@mba/domain/exams';
import { plainText } from '@mba/domain/render/plain-text';
import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen, ScreenHeader, useListPadding } from '@/components/layout';
import { Badge, Card, EmptyState, QueryState, Text } from '@/components/ui';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import { useBookmarkPages } from '@/src/services/practice';
import { joinPages, nextInOrder } from './next-sitting';
import { Sitting } from './Sitting';
import { DIFFICULTY_NAMES } from './wording';

function BookmarkCard({ question, onPress }: { question: PracticeQuestion; onPress: () => void }) {
  return (
    <Card onPress={onPress} className="mb-3 gap-2 rounded-row p-4">
      <View className="flex-row flex-wrap gap-2">
        <Badge tone="brand" label={SECTION_NAMES[question.section]} />
        <Badge label={DIFFICULTY_NAMES[question.difficulty] ?? ''} />
        {question.lastCorrect === false && <Badge tone="wrong" label="Missed" />}
        {question.locked && <Badge tone="warning" icon={Lock} label="Premium" />}
      </View>
      <Text numberOfLines={3} className="text-sm">
        {question.locked ? 'This question opens with a pass.' : plainText(question.stem)}
      </Text>
    </Card>
  );
}

export function BookmarksScreen() {
  const navigation = useAppNavigation();
  const query = useBookmarkPages();
  const padding = useListPadding();
  const [opened, setOpened] = useState<string>();
  const { items: all, sets } = joinPages(query.data?.pages);
  const items = all.filter(({ bookmarked }) => bookmarked);

  if (opened) {
    const rest = all.slice(all.findIndex(({ id }) => id === opened)).filter(({ bookmarked }) => bookmarked);
    const questions = nextInOrder({ items: rest, sets }, []);
    return <Sitting title="Bookmarks" questions={questions} onLeave={() => setOpened(undefined)} />;
  }

  const empty = (
    <EmptyState
      icon={Bookmark}
      title="No bookmarks yet"
      hint="Tap the bookmark under a practice question to keep it here."
      action={{ label: 'Practise a topic', onPress: () => goHome(navigation, 'Practice') }}
    />
  );
  return (
    <Screen scroll={false} header={<ScreenHeader title="Bookmarks" />}>
      <QueryState query={query} className="p-5">
        {() => (
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            contentContainerStyle={padding}
            renderItem={({ item }) => <BookmarkCard question={item} onPress={() => setOpened(item.id)} />}
            ListEmptyComponent={empty}
            onEndReached={() => void (query.hasNextPage && !query.isFetching && query.fetchNextPage())}
          />
        )}
      </QueryState>
    </Screen>
  );
}
