import { zodResolver } from '@hookform/resolvers/zod';
import { MESSAGE_TYPE_NAMES, type MessageDraft, messageDraft, sendMessage } from '@mba/domain/api/messages';
import { Send } from 'lucide-react';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { call } from '../../api/call';
import { useAction } from '../../api/hooks';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { optionsOf, SelectField, TextArea, TextField } from '../../ui/Field';
import { Card } from '../../ui/Page';
import { UnsavedGuard } from '../../ui/UnsavedGuard';
import { TargetFields } from './TargetFields';

// `randomUUID` is missing on a page served over plain HTTP.
const newSendId = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

export function MessageForm() {
  // Kept until a send is known to have worked, so that a retry after a lost reply is not doubled.
  const [sendId, setSendId] = useState(newSendId);
  const [confirming, setConfirming] = useState<MessageDraft | null>(null);
  const { register, control, handleSubmit, reset, formState } = useForm<MessageDraft>({
    resolver: zodResolver(messageDraft),
    defaultValues: { type: 'NEW_SET', title: '', body: '', targetRef: null },
  });
  const { errors, isDirty } = formState;
  const send = useAction((draft: MessageDraft) => call(sendMessage, { body: { ...draft, sendId } }), {
    done: 'Message sent',
    onDone() {
      setConfirming(null);
      setSendId(newSendId());
      reset();
    },
  });

  function askFirst(draft: MessageDraft) {
    // An edited draft is another message.
    if (JSON.stringify(draft) !== JSON.stringify(send.variables ?? draft)) setSendId(newSendId());
    setConfirming(draft);
  }

  return (
    <Card title="New message">
      <form noValidate className="flex flex-col gap-4" onSubmit={handleSubmit(askFirst)}>
        <TextField label="Title" error={errors.title?.message} {...register('title')} />
        <TextArea label="Message" rows={3} error={errors.body?.message} {...register('body')} />
        <div className="grid gap-4 md:grid-cols-3">
          <SelectField label="Type" {...register('type')}>
            {optionsOf(MESSAGE_TYPE_NAMES)}
          </SelectField>
          <Controller
            name="targetRef"
            control={control}
            render={({ field, fieldState }) => (
              <TargetFields value={field.value} invalid={fieldState.invalid} onChange={field.onChange} />
            )}
          />
        </div>
        <Button type="submit" variant="primary" icon={Send} className="self-start">
          Send to everybody
        </Button>
      </form>
      {confirming && (
        <ConfirmDialog
          title="Send to everybody?"
          confirmLabel="Send"
          action={send}
          onConfirm={() => send.mutate(confirming)}
          onClose={() => setConfirming(null)}
        >
          “{confirming.title}” cannot be changed or taken back afterwards.
        </ConfirmDialog>
      )}
      <UnsavedGuard dirty={isDirty} />
    </Card>
  );
}
