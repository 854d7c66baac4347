import type { Post } from '@mba/domain/api/wall';
import { SECTION_NAMES } from '@mba/domain/exams';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { Badge, Banner, Button, Card, Text, toast, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { errorMessage } from '@/src/services/api';
import { setUpvote, useWallWrite } from '@/src/services/wall-writing';
import { Byline } from './Byline';
import { CardAction } from './CardAction';
import { PostImage } from './PostImage';

const PREVIEW_LINES = 6;

export const repliesIn = (count: number) => (count === 1 ? '1 reply' : `${count} replies`);

function Upvote({ post }: { post: Post }) {
  const vote = useWallWrite(setUpvote);
  // The list reuses its cells, so the vote under way may be another post's.
  const sending = vote.isPending && vote.variables.id === post.id;
  const upvoted = sending ? vote.variables.upvoted : post.upvoted;
  const count = post.upvotes + Number(upvoted) - Number(post.upvoted);
  return (
    <CardAction
      icon={ArrowBigUp}
      text={String(count)}
      label={`${upvoted ? 'Take back upvote' : 'Upvote'}, ${count} so far`}
      lit={upvoted}
      disabled={sending || post.hidden}
      onPress={() =>
        vote.mutate(
          { id: post.id, upvoted: !upvoted },
          { onError: (error) => toast.error(errorMessage(error)) },
        )
      }
    />
  );
}

interface PostCardProps {
  post: Post;
  /** In its own thread the post is shown whole, and leads nowhere. */
  whole?: boolean;
  onOptions: (post: Post) => void;
}

export function PostCard({ post, whole, onOptions }: PostCardProps) {
  const navigation = useAppNavigation();
  const { id: postId, questionId, sectionTag, replyCount } = post;
  const openThread = () => navigation.navigate('Thread', { postId });
  const content = (
    <View className="gap-3">
      <Text selectable={whole} numberOfLines={whole ? undefined : PREVIEW_LINES}>
        {post.text}
      </Text>
      {post.imageUrl && <PostImage imageUrl={post.imageUrl} whole={whole} />}
    </View>
  );
  return (
    <Card role="article" className="gap-2 rounded-row px-4 pb-1 pt-3">
      <Byline of={post} noun="post" onOptions={() => onOptions(post)} />
      {post.hidden && (
        <Banner
          tone="warning"
          icon={EyeOff}
          message="Reported, and hidden from others until an admin reviews it."
        />
      )}
      {whole ? (
        content
      ) : (
        <Touchable onPress={openThread} className="justify-center">
          {content}
        </Touchable>
      )}
      {questionId && (
        <Button
          label="Open the question"
          icon={Link}
          variant="tinted"
          size="sm"
          className="max-w-full self-start"
          onPress={() => navigation.navigate('SharedQuestion', { questionId })}
        />
      )}
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Upvote post={post} />
        {!whole && (
          <CardAction
            icon={MessageCircle}
            text={replyCount ? repliesIn(replyCount) : 'Reply'}
            onPress={openThread}
          />
        )}
        {sectionTag && <Badge label={SECTION_NAMES[sectionTag]} className="ml-auto self-center" />}
      </View>
    </Card>
  );
}
