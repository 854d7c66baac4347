import { zodResolver } from '@hookform/resolvers/zod';
import type { AdminQuestion } from '@mba/domain/api/admin-bank';
import { type AdminTest, createTest, type TestDraft, updateTest } from '@mba/domain/api/admin-tests';
import { MOCK_EXAMS, poolFor, TEST_KINDS } from '@mba/domain/exams';
import { LIMITS } from '@mba/domain/limits';
import { useEffect } from 'react';
import { Controller, type FieldErrors, FormProvider, useForm, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { call, serverNow } from '../../api/call';
import { useAction } from '../../api/hooks';
import { Checkbox, SelectField, TextField } from '../../ui/Field';
import { FieldRow, PageForm } from '../../ui/Form';
import { Card } from '../../ui/Page';
import { Notice } from '../../ui/States';
import { AFTER_SAVE } from '../../ui/UnsavedGuard';
import { QuestionPicker } from '../bank/QuestionPicker';
import { TopicSelect } from '../bank/topics';
import { KIND_NAMES } from './test-columns';
import { startingValues, testValues, usualWindow } from './test-values';
import { TimingFields } from './TimingFields';

export function TestForm({ test, paper }: { test?: AdminTest; paper?: AdminQuestion[] }) {
  const navigate = useNavigate();
  const form = useForm({
    resolver: zodResolver(testValues),
    defaultValues: startingValues(serverNow(), test, paper),
  });
  const { register, control, setValue, trigger } = form;
  const { isDirty, isSubmitted, dirtyFields } = form.formState;
  const errors = form.formState.errors as FieldErrors<TestDraft>;
  const [kind, topicId, questions] = useWatch({ control, name: ['kind', 'topicId', 'questions'] });

  // Several rules span two fields, so after a failed save any change checks them all again.
  const values = useWatch({ control });
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [values, isSubmitted, trigger]);

  function offerWindow() {
    if (test || dirtyFields.opensAt || dirtyFields.closesAt) return;
    const usual = usualWindow(form.getValues('kind'), serverNow());
    for (const name of ['opensAt', 'closesAt'] as const) form.resetField(name, { defaultValue: usual[name] });
  }

  const save = useAction(
    (body: TestDraft) =>
      test ? call(updateTest, { params: { id: test.id }, body }) : call(createTest, { body }),
    {
      done: 'Draft saved',
      onDone: ({ id }) => void navigate(`/tests/${id}`, { ...AFTER_SAVE, replace: true }),
    },
  );

  return (
    <FormProvider {...form}>
      <PageForm
        onSubmit={form.handleSubmit((body) => save.mutate(body))}
        dirty={isDirty}
        save={save}
        saveLabel="Save draft"
      >
        <Card title="About the test">
          <TextField label="Title" error={errors.title?.message} {...register('title')} />
          <FieldRow>
            <SelectField
              label="Kind"
              hint="Live tests have a pool of their own, so choose this before the questions."
              {...register('kind', { onChange: offerWindow })}
            >
              {TEST_KINDS.map((one) => (
                <option
                  key={one}
                  value={one}
                  disabled={questions.length > 0 && poolFor(one) !== poolFor(kind)}
                >
                  {KIND_NAMES[one]}
                </option>
              ))}
            </SelectField>
            {kind === 'GRAND' && (
              <SelectField label="Exam" {...register('exam')}>
                {MOCK_EXAMS.map((exam) => (
                  <option key={exam}>{exam}</option>
                ))}
              </SelectField>
            )}
            {kind === 'TOPIC' && (
              <Controller
                control={control}
                name="topicId"
                render={({ field }) => <TopicSelect {...field} blank="Several topics" />}
              />
            )}
          </FieldRow>
          <Checkbox label="Premium" {...register('premium')} />
        </Card>
        <Card title="Questions">
          <QuestionPicker
            pool={poolFor(kind)}
            topicId={(kind === 'TOPIC' && topicId) || undefined}
            forTestId={test?.id}
            most={LIMITS.questionsPerTest}
            value={questions}
            onChange={(chosen) => setValue('questions', chosen, { shouldDirty: true })}
          />
          {errors.questionIds && <Notice tone="wrong">{errors.questionIds.message}</Notice>}
        </Card>
        <TimingFields errors={errors} />
      </PageForm>
    </FormProvider>
  );
}
