import type { SetDraft } from '@mba/domain/api/admin-bank';
import { uploadQuestionImage } from '@mba/domain/api/images';
import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { call } from '../../api/call';
import { Button } from '../../ui/Button';
import { optionsOf, SelectField } from '../../ui/Field';
import { FileButton } from '../../ui/FileButton';
import { FieldRow } from '../../ui/Form';
import { ErrorNotice } from '../../ui/States';
import { POOL_NAMES } from './names';
import { TopicSelect } from './topics';

/** What the forms of a question and of a set both have. These fields need a FormProvider. */
type Shared = Pick<SetDraft, 'topicId' | 'pool' | 'imageUrl'>;

export function PlaceFields({ locked }: { locked: boolean }) {
  const topic = useController<Shared, 'topicId'>({ name: 'topicId' });
  const pool = useController<Shared, 'pool'>({ name: 'pool' });
  return (
    <FieldRow>
      <TopicSelect
        {...topic.field}
        blank="Choose a topic"
        disabled={locked}
        error={topic.fieldState.error && 'Choose a topic.'}
      />
      <SelectField {...pool.field} label="Pool" disabled={locked}>
        {optionsOf(POOL_NAMES)}
      </SelectField>
    </FieldRow>
  );
}

export function ImageField() {
  const { field } = useController<Shared, 'imageUrl'>({ name: 'imageUrl' });
  const upload = useMutation({
    mutationFn: (file: File) => call(uploadQuestionImage, { file }),
    onSuccess: ({ imageUrl }) => field.onChange(imageUrl),
  });
  const label = field.value ? 'Replace the image' : 'Add an image';
  return (
    <>
      <div className="flex flex-wrap items-center gap-3">
        {field.value && (
          <img src={field.value} alt="Attached" className="h-11 max-w-24 rounded border object-cover" />
        )}
        <FileButton
          label={upload.isPending ? 'Uploading…' : label}
          accept="image/jpeg,image/png,image/webp,image/gif"
          disabled={upload.isPending}
          onChoose={upload.mutate}
        />
        {field.value && (
          <Button variant="quiet" onClick={() => field.onChange(null)}>
            Remove the image
          </Button>
        )}
      </div>
      <ErrorNotice error={upload.error} />
    </>
  );
}
