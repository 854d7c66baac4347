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

// A reader at the top sees new posts arrive; one further down keeps their place.
const KEEP_PLACE = { autoscrollToTopThreshold: 120 };

export function WallScreen() {
  const navigation = useAppNavigation();
  const feed = useFeed(useIsFocused());
  const older = useOlderPosts();
  const reload = useFeedReload();
  const [subject, setSubject] = useState<Post>();
  const next = feed.data?.next;
  const loadOlder = () => {
    if (next && !older.isPending) older.mutate(next);
  };

  return (
    <Screen scroll={false}>
      <FlashList
        data={feed.data?.items.filter(({ kind }) => kind === 'USER')}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <PostCard post={item} onOptions={setSubject} />
          </View>
        )}
        contentContainerStyle={useListPadding()}
        maintainVisibleContentPosition={KEEP_PLACE}
        refreshing={reload.isPending}
        onRefresh={() => reload.mutate(undefined, { onError: (error) => toast.error(errorMessage(error)) })}
        onEndReached={loadOlder}
        ListHeaderComponent={
          <View className="gap-3 pb-4">
            <DailyFourCard />
            <Button
              label="Write a post"
              icon={PenLine}
              size="sm"
              onPress={() => navigation.navigate('Compose')}
            />
          </View>
        }
        ListEmptyComponent={
          <QueryState query={feed}>
            {() => (
              <EmptyState
                icon={MessagesSquare}
                title="No posts yet"
                hint="Ask a doubt, and experts and other aspirants can answer."
              />
            )}
          </QueryState>
        }
        ListFooterComponent={
          next && older.isError ? (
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
