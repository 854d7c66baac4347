import { zodResolver } from '@hookform/resolvers/zod';
import {
  createQuestion,
  type QuestionDetail,
  type QuestionEdit,
  questionEdit,
  type SetDetail,
  updateQuestion,
} from '@mba/domain/api/admin-bank';
import { questionDraft } from '@mba/domain/api/questions';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import type { z } from 'zod';
import { call } from '../../api/call';
import { useAction } from '../../api/hooks';
import { Checkbox, optionsOf, SelectField, TextArea } from '../../ui/Field';
import { FieldRow, PageForm } from '../../ui/Form';
import { AFTER_SAVE } from '../../ui/UnsavedGuard';
import { DIFFICULTY_NAMES } from '../bank/names';
import { WithPreview } from '../bank/Preview';
import { ImageField, PlaceFields } from '../bank/shared-fields';
import { OptionFields, type QuestionValues } from './OptionFields';

interface QuestionFormProps {
  /** Absent for a new question. */
  question?: QuestionDetail;
  set?: SetDetail;
}

/** An existing question's key is left out: a re-key may change it while the form is open. */
function startingValues({ question, set }: QuestionFormProps): QuestionValues {
  const { topicId = '', pool = 'PRACTICE' } = question ?? set ?? {};
  const { stem = '', options = ['', '', '', ''], explanation = '', imageUrl = null } = question ?? {};
  const { difficulty = 2, premium = false, setId = set?.id ?? null } = question ?? {};
  return { topicId, pool, setId, stem, imageUrl, options, explanation, difficulty, premium };
}

export function QuestionForm({ question, set }: QuestionFormProps) {
  const navigate = useNavigate();
  const schema: z.ZodType<QuestionEdit, QuestionValues> = question ? questionEdit : questionDraft;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: startingValues({ question, set }) });
  const { register, control, formState } = form;
  const [stem, imageUrl, options, chosenKey, explanation] = useWatch({
    control,
    name: ['stem', 'imageUrl', 'options', 'correctIndex', 'explanation'],
  });
  const correctIndex = question ? question.correctIndex : chosenKey;

  const save = useAction(
    (body: QuestionEdit) =>
      question
        ? call(updateQuestion, { params: { id: question.id }, body })
        : call(createQuestion, { body: questionDraft.parse(body) }),
    {
      done: 'Question saved',
      onDone(saved) {
        if (question) form.reset(startingValues({ question: saved }), { keepValues: true });
        else
          void navigate(set ? `/sets/${set.id}` : `/questions/${saved.id}`, { ...AFTER_SAVE, replace: true });
      },
    },
  );

  const passage = set && { passage: set.passage, imageUrl: set.imageUrl };
  return (
    <WithPreview question={{ set: passage, stem, imageUrl, options, correctIndex, explanation }}>
      <FormProvider {...form}>
        <PageForm
          onSubmit={form.handleSubmit((body) => save.mutate(body))}
          dirty={formState.isDirty}
          save={save}
          saveLabel="Save question"
        >
          <PlaceFields locked={Boolean(question?.used || question?.setId || set)} />
          <TextArea
            label="Question"
            rows={5}
            hint="Put maths between $ signs, and bold between ** marks."
            error={formState.errors.stem?.message}
            {...register('stem')}
          />
          <ImageField />
          <OptionFields correctIndex={correctIndex} keyFixed={Boolean(question)} />
          <TextArea
            label="Explanation"
            rows={5}
            error={formState.errors.explanation?.message}
            {...register('explanation')}
          />
          <FieldRow>
            <SelectField label="Difficulty" {...register('difficulty', { valueAsNumber: true })}>
              {optionsOf(DIFFICULTY_NAMES)}
            </SelectField>
            <Checkbox label="Premium" className="self-end" {...register('premium')} />
          </FieldRow>
        </PageForm>
      </FormProvider>
    </WithPreview>
  );
}
