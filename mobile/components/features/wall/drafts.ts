import { zodResolver } from '@hookform/resolvers/zod';
import { postDraft, type PostDraft, type replyDraft } from '@mba/domain/api/wall';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { confirm } from '@/components/ui';
import { useWallWrite, type EarlierVersion } from '@/src/services/wall-writing';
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

const replacesEarlier = () =>
  confirm({
    title: 'Already on the wall',
    message: 'An earlier version of this did reach the wall. Replace it with this one?',
    confirmLabel: 'Replace it',
    cancelLabel: 'Keep both',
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
  send: (draft: PostDraft) => Promise<EarlierVersion | undefined>;
  onSent: () => void;
}

/** A form that is saved on the phone at each change, until the server has taken it. */
export function useDraftForm({ key, schema, opening, send, onSent }: DraftFormOptions) {
  const userId = useUser().id;
  const { control, subscribe, handleSubmit, setValue, reset } = useForm<PostDraft>({
    resolver: zodResolver(schema),
    defaultValues: opening,
  });
  // A draft keeps its id until it is emptied, so that sending it again, edited or not, cannot double it.
  const id = useRef(opening.id);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          if (isBlank(values)) id.current = undefined;
          void (isBlank(values)
            ? drafts.remove(userId, key)
            : drafts.write(userId, { ...values, id: id.current }, key));
        },
      }),
    [subscribe, userId, key],
  );

  async function deliver(values: PostDraft) {
    id.current ??= randomUUID();
    const draft = { ...values, id: id.current };
    await drafts.write(userId, draft, key);
    return send(draft);
  }

  const sending = useWallWrite(async (values: PostDraft) => {
    const earlier = await deliver(values);
    if (earlier && (await replacesEarlier())) await earlier.replace();
    else if (earlier) {
      id.current = undefined;
      await deliver(values);
    }
    await drafts.remove(userId, key);
  });
  const submit = () => void handleSubmit((values) => sending.mutate(values, { onSuccess: onSent }))();

  return { control, setValue, sending, submit, clear: () => reset(BLANK) };
}
