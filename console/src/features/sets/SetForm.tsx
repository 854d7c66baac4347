import { zodResolver } from '@hookform/resolvers/zod';
import { createSet, type SetDetail, type SetDraft, setDraft, updateSet } from '@mba/domain/api/admin-bank';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { call } from '../../api/call';
import { useAction } from '../../api/hooks';
import { TextArea } from '../../ui/Field';
import { PageForm } from '../../ui/Form';
import { AFTER_SAVE } from '../../ui/UnsavedGuard';
import { WithPreview } from '../bank/Preview';
import { ImageField, PlaceFields } from '../bank/shared-fields';

function startingValues(set?: SetDetail): SetDraft {
  const { topicId = '', pool = 'PRACTICE', passage = '', imageUrl = null } = set ?? {};
  return { topicId, pool, passage, imageUrl };
}

export function SetForm({ set, children }: { set?: SetDetail; children?: ReactNode }) {
  const navigate = useNavigate();
  const form = useForm({ resolver: zodResolver(setDraft), defaultValues: startingValues(set) });
  const { errors, isDirty } = form.formState;
  const [passage, imageUrl] = useWatch({ control: form.control, name: ['passage', 'imageUrl'] });
  const save = useAction(
    (body: SetDraft) => (set ? call(updateSet, { params: { id: set.id }, body }) : call(createSet, { body })),
    {
      done: 'Set saved',
      onDone(saved) {
        if (set) form.reset(startingValues(saved), { keepValues: true });
        else void navigate(`/sets/${saved.id}`, { ...AFTER_SAVE, replace: true });
      },
    },
  );
  const { stem = '', options = [], imageUrl: stemImage } = set?.questions[0] ?? {};
  return (
    <WithPreview question={{ set: { passage, imageUrl }, stem, imageUrl: stemImage, options }}>
      <div className="flex min-w-0 grow flex-col gap-8">
        <FormProvider {...form}>
          <PageForm
            onSubmit={form.handleSubmit((body) => save.mutate(body))}
            dirty={isDirty}
            save={save}
            saveLabel="Save set"
          >
            <PlaceFields locked={set?.used ?? false} />
            <TextArea
              label="Passage"
              rows={12}
              error={errors.passage?.message}
              {...form.register('passage')}
            />
            <ImageField />
          </PageForm>
        </FormProvider>
        {children}
      </div>
    </WithPreview>
  );
}
