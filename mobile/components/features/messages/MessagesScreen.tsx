import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen, ScreenHeader, useListPadding } from '@/components/layout';
import { EmptyState, ErrorCard, IconButton, QueryState, SkeletonRows } from '@/components/ui';
import { errorMessage } from '@/src/lib/api-error';
import { markAllRead, useInbox } from '@/src/services/messages';
import { usePushPermission } from '@/src/services/push-permission';
import { MessageRow } from './MessageRow';
import { NotificationPrompt } from './NotificationPrompt';

function OlderMessages({ inbox }: { inbox: ReturnType<typeof useInbox> }) {
  if (inbox.isFetchingNextPage) return <SkeletonRows />;
  if (!inbox.isFetchNextPageError) return null;
  return <ErrorCard message={errorMessage(inbox.error)} onRetry={() => inbox.fetchNextPage()} />;
}

export function MessagesScreen() {
  const inbox = useInbox();
  const padding = useListPadding();
  const canAsk = usePushPermission() === 'unasked';
  const [refreshing, setRefreshing] = useState(false);
  const messages = inbox.data?.pages.flatMap(({ items }) => items) ?? [];
  const hasUnread = Boolean(inbox.data?.pages[0]?.unread) || messages.some(({ read }) => !read);

  function refresh() {
    setRefreshing(true);
    void inbox.refetch().finally(() => setRefreshing(false));
  }

  const readAll = hasUnread && (
    <IconButton
      icon={CheckCheck}
      colour="brand"
      label="Mark all read"
      onPress={() => markAllRead(messages)}
    />
  );
  return (
    <Screen scroll={false} header={<ScreenHeader title="Messages" right={readAll} />}>
      <QueryState query={inbox} className="p-5">
        {() => (
          <FlashList
            data={messages}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <MessageRow message={item} />}
            contentContainerStyle={padding}
            // A new message must come into view at the top, not above it.
            maintainVisibleContentPosition={{ disabled: true }}
            // Offline, the fetch waits for the network; the spinner must not.
            refreshing={refreshing && !inbox.isPaused}
            onRefresh={refresh}
            onEndReached={() => inbox.hasNextPage && !inbox.isFetching && void inbox.fetchNextPage()}
            ListHeaderComponent={
              canAsk ? (
                <View className="mb-3">
                  <NotificationPrompt />
                </View>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon={Inbox}
                title="Nothing yet"
                hint="New question sets, exam updates and offers will arrive here."
              />
            }
            ListFooterComponent={<OlderMessages inbox={inbox} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
