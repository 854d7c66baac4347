import { zodResolver } from '@hookform/resolvers/zod';
import { postDraft, type PostDraft, type replyDraft } from '@mba/domain/api/wall';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { confirm } from '@/components/ui';
import { useWallWrite } from '@/src/services/wall-writing';
import { defineRecord } from '@/src/stores/records';
import { useUser } from '@/src/stores/session';

// A draft is kept even while its text breaks the rules.
const drafts = defineRecord({
  name: 'wall-draft',
  storage: 'precious',
  version: 1,
  schema: postDraft.extend({ text: z.string() }),
});

export const BLANK: PostDraft = { text: '', sectionTag: null, imageUrl: null, questionId: null };

export const isBlank = ({ text, imageUrl }: Partial<PostDraft>) => !text?.trim() && !imageUrl;

const replacesDraft = () =>
  confirm({
    title: 'Replace your draft?',
    message: 'You have a post that you have not sent yet.',
    confirmLabel: 'Replace it',
    cancelLabel: 'Keep my draft',
  });

/** What a form opens with: the saved draft, or else `start`. A prefill asks before it takes a draft's place. */
export function useOpeningDraft(key: string, start: PostDraft, isPrefill = false) {
  const userId = useUser().id;
  const [asked] = useState({ start, isPrefill });
  const [opening, setOpening] = useState<PostDraft>();
  useEffect(() => {
    void drafts.read(userId, key).then(async (saved) => {
      const sameQuestion = Boolean(saved?.questionId) && saved?.questionId === asked.start.questionId;
      const replaced = saved && asked.isPrefill && !sameQuestion && (await replacesDraft());
      setOpening(saved && !replaced ? saved : asked.start);
    });
  }, [userId, key, asked]);
  return opening;
}

interface DraftFormOptions {
  key: string;
  schema: typeof postDraft | typeof replyDraft;
  opening: PostDraft;
  send: (draft: PostDraft) => Promise<unknown>;
  onSent: () => void;
}

/** A form that is saved on the phone at each change, until the server has taken it. */
export function useDraftForm({ key, schema, opening, send, onSent }: DraftFormOptions) {
  const userId = useUser().id;
  const { control, subscribe, handleSubmit, setValue, reset } = useForm<PostDraft>({
    resolver: zodResolver(schema),
    defaultValues: opening,
  });
  // The same words keep their id, so sending them again cannot double them. Changed words must not pass for a retry.
  const [id, setId] = useState(() => opening.id ?? randomUUID());

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const draft = { ...values, id: randomUUID() };
          setId(draft.id);
          void (isBlank(draft) ? drafts.remove(userId, key) : drafts.write(userId, draft, key));
        },
      }),
    [subscribe, userId, key],
  );

  const sending = useWallWrite(async (draft: PostDraft) => {
    await drafts.write(userId, draft, key);
    await send(draft);
    await drafts.remove(userId, key);
  });
  const submit = () =>
    void handleSubmit((values) => sending.mutate({ ...values, id }, { onSuccess: onSent }))();

  return { control, setValue, sending, submit, clear: () => reset(BLANK) };
}
