import { replyDraft, WALL_LIMITS, type PostDraft } from '@mba/domain/api/wall';
import Send from 'lucide-react-native/icons/send-horizontal';
import { View } from 'react-native';
import { Banner, IconButton } from '@/components/ui';
import { errorMessage } from '@/src/services/api';
import { sendReply } from '@/src/services/wall-writing';
import { BLANK, useDraftForm, useOpeningDraft } from './drafts';
import { DraftText } from './DraftText';

interface ReplyFormProps {
  postId: string;
  onSent: () => void;
}

const draftKeyOf = (postId: string) => `reply-${postId}`;

function Form({ postId, opening, onSent }: ReplyFormProps & { opening: PostDraft }) {
  const { control, sending, submit, clear } = useDraftForm({
    key: draftKeyOf(postId),
    schema: replyDraft,
    opening,
    send: (draft) => sendReply(postId, draft),
    onSent() {
      clear();
      onSent();
    },
  });
  return (
    <>
      {sending.isError && <Banner tone="wrong" message={errorMessage(sending.error)} />}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <DraftText
            control={control}
            label="Your reply"
            countFrom={WALL_LIMITS.characters * 0.9}
            readOnly={sending.isPending}
            className="max-h-32 min-h-14"
          />
        </View>
        <IconButton
          plain
          icon={Send}
          colour="onFill"
          label="Send reply"
          disabled={sending.isPending}
          className="mb-1.5 bg-brand-from"
          onPress={submit}
        />
      </View>
    </>
  );
}

export function ReplyForm(props: ReplyFormProps) {
  const opening = useOpeningDraft(draftKeyOf(props.postId), BLANK);
  return opening && <Form {...props} opening={opening} />;
}
