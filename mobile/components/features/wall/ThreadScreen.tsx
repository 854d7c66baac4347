import { mayAccept, type PostReply } from '@mba/domain/api/wall';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Screen, ScreenHeader, useListPadding } from '@/components/layout';
import { QueryState, Text } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { useThread } from '@/src/services/wall-reading';
import { useUser } from '@/src/stores/session';
import { OptionsSheet, type Subject } from './OptionsSheet';
import { PostCard, repliesIn } from './PostCard';
import { PostGone } from './PostGone';
import { ReplyCard } from './ReplyCard';
import { ReplyForm } from './ReplyForm';

// Accepting a reply moves it to the top, and the list must not chase the others.
const NO_ANCHOR = { disabled: true };

export function ThreadScreen({ postId }: Routes['Thread']) {
  const navigation = useAppNavigation();
  const user = useUser();
  const thread = useThread(postId, useIsFocused());
  const padding = useListPadding();
  const list = useRef<FlashListRef<PostReply>>(null);
  const [subject, setSubject] = useState<Subject>();
  const header = <ScreenHeader title="Thread" />;

  if (!thread.data) {
    return (
      <Screen header={header}>
        <QueryState query={thread}>{() => <PostGone />}</QueryState>
      </Screen>
    );
  }

  const { post, replies } = thread.data;
  const canAccept = !post.hidden && mayAccept(user, post);
  const showLast = () => requestAnimationFrame(() => list.current?.scrollToEnd());
  return (
    <Screen
      scroll={false}
      header={header}
      footer={!post.hidden && <ReplyForm key={postId} postId={postId} onSent={showLast} />}
    >
      <FlashList
        ref={list}
        data={replies}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pt-3">
            <ReplyCard reply={item} canAccept={canAccept} onOptions={setSubject} />
          </View>
        )}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-5">
            <PostCard whole post={post} onOptions={setSubject} />
            <Text variant="label" role="heading">
              {replies.length > 0 ? repliesIn(replies.length) : 'No replies yet'}
            </Text>
          </View>
        }
      />
      {subject && (
        <OptionsSheet
          subject={subject}
          onClose={() => setSubject(undefined)}
          onPostLeft={navigation.goBack}
        />
      )}
    </Screen>
  );
}
