import type { Post, PostReply } from '@mba/domain/api/wall';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Banner, BottomSheet, Button, Row, Text, toast } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { errorMessage } from '@/src/services/api';
import { blockAuthor, deletePost, deleteReply, reportPost, useWallWrite } from '@/src/services/wall-writing';
import { useUser } from '@/src/stores/session';

export type Subject = Post | PostReply;

interface Option {
  verb: 'Delete' | 'Report' | 'Block';
  object: string;
  icon: LucideIcon;
  warning: string;
  done: string;
  run: () => Promise<unknown>;
}

const deleting = (subject: Subject): Option => ({
  verb: 'Delete',
  icon: Trash,
  ...('postId' in subject
    ? {
        object: 'reply',
        warning: 'This cannot be undone.',
        done: 'Reply deleted',
        run: () => deleteReply(subject),
      }
    : {
        object: 'post',
        warning: 'Its replies go with it. This cannot be undone.',
        done: 'Post deleted',
        run: () => deletePost(subject.id),
      }),
});

const reporting = ({ id }: Subject): Option => ({
  verb: 'Report',
  object: 'post',
  icon: Flag,
  warning:
    'Report spam, abuse or leaked papers, and an admin will review it. The author is not told who reported.',
  done: 'Reported. Thank you.',
  run: () => reportPost(id),
});

const blocking = ({ authorId, authorName }: Subject): Option => ({
  verb: 'Block',
  object: authorName,
  icon: Ban,
  warning: 'You will no longer see their posts or replies. You can undo this in Settings.',
  done: 'Author blocked',
  run: () => blockAuthor(authorId),
});

interface OptionsSheetProps {
  subject: Subject;
  onClose: () => void;
  /** The post has been deleted, or its author blocked. */
  onPostLeft?: () => void;
}

/** What a user can do about a post or a reply. It asks for confirmation itself, so that a failure shows in place. */
export function OptionsSheet({ subject, onClose, onPostLeft }: OptionsSheetProps) {
  const navigation = useAppNavigation();
  const isOwn = subject.authorId === useUser().id;
  const isPost = 'kind' in subject;
  const [chosen, setChosen] = useState<Option>();
  const write = useWallWrite(async ({ run, done }: Option) => {
    await run();
    toast.success(done);
  });

  if (chosen) {
    const finish = () => {
      onClose();
      if (isPost && chosen.verb !== 'Report') onPostLeft?.();
    };
    return (
      <BottomSheet visible title={`${chosen.verb} ${chosen.object}?`} onClose={onClose}>
        <Text className="text-secondary">{chosen.warning}</Text>
        {write.isError && <Banner tone="wrong" message={errorMessage(write.error)} />}
        <Button
          label={chosen.verb}
          variant="danger"
          loading={write.isPending}
          onPress={() => write.mutate(chosen, { onSuccess: finish })}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </BottomSheet>
    );
  }

  const offered = isOwn ? [deleting] : isPost ? [reporting, blocking] : [blocking];
  const edit = () => {
    onClose();
    navigation.navigate('Compose', { postId: subject.id });
  };
  return (
    <BottomSheet visible title={isPost ? 'Post options' : 'Reply options'} onClose={onClose}>
      {isOwn && isPost && !subject.hidden && <Row title="Edit post" icon={Pencil} onPress={edit} />}
      {offered
        .map((optionFor) => optionFor(subject))
        .map((option) => (
          <Row
            key={option.verb}
            title={`${option.verb} ${option.object}`}
            icon={option.icon}
            tone="wrong"
            onPress={() => setChosen(option)}
          />
        ))}
    </BottomSheet>
  );
}
