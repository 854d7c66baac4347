import { zodResolver } from '@hookform/resolvers/zod';
import { createTopic, type TopicDraft, topicDraft, updateTopic } from '@mba/domain/api/admin-bank';
import { SECTION_NAMES } from '@mba/domain/exams';
import { useForm } from 'react-hook-form';
import { call } from '../../api/call';
import { useAction } from '../../api/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/Field';
import { ErrorNotice } from '../../ui/States';

/** With an id it is renamed; without one, added. */
export type NamedTopic = TopicDraft & { id?: string };

export function TopicDialog({
  topic: { id, section, name },
  onClose,
}: {
  topic: NamedTopic;
  onClose(): void;
}) {
  const form = useForm({ resolver: zodResolver(topicDraft), defaultValues: { section, name } });
  const save = useAction(
    (body: TopicDraft) => (id ? call(updateTopic, { params: { id }, body }) : call(createTopic, { body })),
    { done: 'Topic saved', onDone: onClose },
  );
  return (
    <Dialog title={id ? 'Rename the topic' : `New topic in ${SECTION_NAMES[section]}`} onClose={onClose}>
      <form
        noValidate
        className="flex flex-col gap-4"
        onSubmit={form.handleSubmit((body) => save.mutate(body))}
      >
        <TextField label="Name" error={form.formState.errors.name?.message} {...form.register('name')} />
        <ErrorNotice error={save.error} />
        <Button type="submit" variant="primary" className="self-end" busy={save.isPending}>
          Save topic
        </Button>
      </form>
    </Dialog>
  );
}
