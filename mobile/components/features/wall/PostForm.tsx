import { postDraft, type PostDraft } from '@mba/domain/api/wall';
import { SECTION_NAMES, SECTIONS } from '@mba/domain/exams';
import { openSettings } from 'expo-linking';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Screen, ScreenHeader } from '@/components/layout';
import { Banner, Button, Chip, confirm, Field, IconButton, toast } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { errorMessage } from '@/src/services/api';
import { editPost, sendPost } from '@/src/services/wall-writing';
import { isBlank, useDraftForm } from './drafts';
import { DraftText } from './DraftText';
import { PostImage } from './PostImage';
import { useImageAttachment } from './useImageAttachment';

export const NEW_POST = { title: 'New post', action: 'Post', done: 'Posted to the wall', draft: 'draft' };
export const EDITING = { title: 'Edit post', action: 'Save', done: 'Post updated', draft: 'changes' };

interface PostFormProps {
  draftKey: string;
  opening: PostDraft;
  /** The post being edited. */
  postId?: string;
}

export function PostForm({ draftKey, opening, postId }: PostFormProps) {
  const navigation = useAppNavigation();
  const words = postId ? EDITING : NEW_POST;
  const { control, setValue, sending, submit, clear } = useDraftForm({
    key: draftKey,
    schema: postDraft,
    opening,
    send: (draft) => (postId ? editPost(postId, draft) : sendPost(draft)),
    onSent() {
      toast.success(words.done);
      navigation.goBack();
    },
  });
  const draft = useWatch({ control });
  const image = useImageAttachment((imageUrl) => setValue('imageUrl', imageUrl));

  async function discard() {
    if (
      !(await confirm({ title: `Discard your ${words.draft}?`, confirmLabel: 'Discard', destructive: true }))
    )
      return;
    clear();
    navigation.goBack();
  }

  return (
    <Screen
      className="gap-5"
      header={
        <ScreenHeader
          title={words.title}
          right={
            !isBlank(draft) && (
              <IconButton icon={Trash} label={`Discard ${words.draft}`} onPress={() => void discard()} />
            )
          }
        />
      }
      footer={
        <>
          {sending.isError && (
            <Banner tone="wrong" message={`${errorMessage(sending.error)} Your text is saved.`} />
          )}
          <Button label={words.action} loading={sending.isPending} disabled={image.busy} onPress={submit} />
        </>
      }
    >
      <DraftText
        control={control}
        label="Your post"
        placeholder="Ask a doubt, or share what worked for you"
        readOnly={sending.isPending}
        className="min-h-40"
      />
      {draft.questionId && (
        <Banner
          tone="brand"
          icon={Link}
          message="Your post links to the question."
          action={{ label: 'Unlink', onPress: () => setValue('questionId', null) }}
        />
      )}
      <Field label="Section (optional)">
        <View role="group" aria-label="Section" className="flex-row flex-wrap gap-2">
          {SECTIONS.map((section) => (
            <Chip
              key={section}
              label={SECTION_NAMES[section]}
              selected={draft.sectionTag === section}
              onPress={() => setValue('sectionTag', draft.sectionTag === section ? null : section)}
            />
          ))}
        </View>
      </Field>
      <Field label="Image (optional)" error={image.problem ?? undefined} errorFirst>
        {image.denied && (
          <Banner
            tone="warning"
            message="Photo access is off. To attach an image, open your phone’s settings for MBA Prep and allow Photos."
            action={{ label: 'Open settings', onPress: () => void openSettings() }}
          />
        )}
        {draft.imageUrl && <PostImage imageUrl={draft.imageUrl} />}
        <Button
          variant="secondary"
          size="sm"
          loading={image.busy}
          {...(draft.imageUrl
            ? { label: 'Remove image', icon: Trash, onPress: () => setValue('imageUrl', null) }
            : { label: 'Attach an image', icon: ImagePlus, onPress: image.attach })}
        />
      </Field>
    </Screen>
  );
}
