import type { PostDraft } from '@mba/domain/api/wall';
import { Screen, ScreenHeader } from '@/components/layout';
import { QueryState } from '@/components/ui';
import type { Routes } from '@/src/lib/routes';
import { useThread } from '@/src/services/wall-reading';
import { useOpeningDraft } from './drafts';
import { EDITING, NEW_POST, PostForm } from './PostForm';
import { PostGone } from './PostGone';

function Composer({ start, postId }: { start: PostDraft; postId?: string }) {
  const draftKey = postId ? `edit-${postId}` : 'new';
  const opening = useOpeningDraft(draftKey, start, !postId && Boolean(start.text || start.questionId));
  if (!opening) return <Screen header={<ScreenHeader title={(postId ? EDITING : NEW_POST).title} />} />;
  return <PostForm draftKey={draftKey} opening={opening} postId={postId} />;
}

function Editor({ postId }: { postId: string }) {
  const thread = useThread(postId, true);
  // A copy from an earlier visit may lack an edit made since.
  const data = thread.isFetchedAfterMount ? thread.data : undefined;
  if (data) {
    const { text, sectionTag, imageUrl, questionId } = data.post;
    return <Composer postId={postId} start={{ text, sectionTag, imageUrl, questionId }} />;
  }
  return (
    <Screen header={<ScreenHeader title={EDITING.title} />}>
      <QueryState query={{ ...thread, data }}>{() => <PostGone />}</QueryState>
    </Screen>
  );
}

export function ComposeScreen({ postId, text = '', sectionTag, questionId }: NonNullable<Routes['Compose']>) {
  if (postId) return <Editor key={postId} postId={postId} />;
  return <Composer key={`${questionId} ${text}`} start={{ text, sectionTag, questionId }} />;
}
