import type { Post } from '@mba/domain/api/wall';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { View } from 'react-native';
import { DailyFourCard } from '@/components/features/daily-four/DailyFourCard';
import { Screen, useListPadding } from '@/components/layout';
import { Button, EmptyState, ErrorCard, QueryState, SkeletonRows, toast } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { errorMessage } from '@/src/services/api';
import { useFeed, useFeedReload, useOlderPosts } from '@/src/services/wall-reading';
import { OptionsSheet } from './OptionsSheet';
import { PostCard } from './PostCard';

// The list holds its first visible row in place. Were this a header, each new post would scroll it away.
const PINNED = 'pinned' as const;

function Pinned() {
  const navigation = useAppNavigation();
  return (
    <View className="gap-3 pb-1">
      <DailyFourCard />
      <Button label="Write a post" icon={PenLine} size="sm" onPress={() => navigation.navigate('Compose')} />
    </View>
  );
}

export function WallScreen() {
  const feed = useFeed(useIsFocused());
  const older = useOlderPosts();
  const reload = useFeedReload();
  const [subject, setSubject] = useState<Post>();
  const posts = feed.data?.items.filter(({ kind }) => kind === 'USER') ?? [];
  const next = feed.data?.next;
  const loadOlder = () => {
    if (next && !older.isPending) older.mutate(next);
  };

  return (
    <Screen scroll={false}>
      <FlashList
        data={[PINNED, ...posts]}
        keyExtractor={(item) => (item === PINNED ? item : item.id)}
        getItemType={(item) => (item === PINNED ? item : item.kind)}
        renderItem={({ item }) => (
          <View className="pb-3">
            {item === PINNED ? <Pinned /> : <PostCard post={item} onOptions={setSubject} />}
          </View>
        )}
        contentContainerStyle={useListPadding()}
        refreshing={reload.isPending}
        onRefresh={() => reload.mutate(undefined, { onError: (error) => toast.error(errorMessage(error)) })}
        onEndReached={loadOlder}
        ListFooterComponent={
          posts.length === 0 ? (
            <QueryState query={feed}>
              {() => (
                <EmptyState
                  icon={MessagesSquare}
                  title="No posts yet"
                  hint="Ask a doubt, and experts and other aspirants can answer."
                />
              )}
            </QueryState>
          ) : next && older.isError ? (
            <ErrorCard
              title="Older posts did not load"
              message={errorMessage(older.error)}
              onRetry={loadOlder}
            />
          ) : (
            <SkeletonRows count={next ? 1 : 0} />
          )
        }
      />
      {subject && <OptionsSheet subject={subject} onClose={() => setSubject(undefined)} />}
    </Screen>
  );
}
