import type { TestDraft } from '@mba/domain/api/admin-tests';
import { SECTION_NAMES } from '@mba/domain/exams';
import { type FieldErrors, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { Checkbox, TextField } from '../../ui/Field';
import { FieldRow } from '../../ui/Form';
import { Card } from '../../ui/Page';
import { Notice } from '../../ui/States';
import { groupedBySection, sectionsOf, type TestValues } from './test-values';

export function TimingFields({ errors }: { errors: FieldErrors<TestDraft> }) {
  const { register, setValue, control } = useFormContext<TestValues>();
  const [questions, lockSections] = useWatch({ control, name: ['questions', 'lockSections'] });
  const grouped = groupedBySection(questions);
  const mixed = grouped.some((question, index) => question !== questions[index]);
  const timeError = (name: 'opensAt' | 'closesAt') =>
    errors[name] && (errors[name].type === 'custom' ? errors[name].message : 'Give a date and a time.');

  const sectionTimes = (
    <>
      <FieldRow>
        {sectionsOf(questions).map((section, index) => (
          <TextField
            key={section}
            label={`${SECTION_NAMES[section]} minutes`}
            type="number"
            error={errors.sectionTimesMin?.[index]?.message}
            {...register(`sectionMinutes.${section}`, { valueAsNumber: true })}
          />
        ))}
      </FieldRow>
      <Notice tone={errors.durationMin ? 'wrong' : 'neutral'}>
        The duration is the sum of the times of the paper's sections. {errors.durationMin?.message}
      </Notice>
      {mixed && (
        <Notice tone="warning">
          <div className="flex flex-wrap items-center justify-between gap-3">
            With section times, each section's questions must be together.
            <Button onClick={() => setValue('questions', grouped, { shouldDirty: true })}>
              Group by section
            </Button>
          </div>
        </Notice>
      )}
    </>
  );
  return (
    <Card title="Timing">
      <FieldRow>
        <TextField
          label="Opens (Indian time)"
          type="datetime-local"
          error={timeError('opensAt')}
          {...register('opensAt')}
        />
        <TextField
          label="Closes (Indian time)"
          type="datetime-local"
          error={timeError('closesAt')}
          {...register('closesAt')}
        />
        {!lockSections && (
          <TextField
            label="Duration in minutes"
            type="number"
            error={errors.durationMin?.message}
            {...register('durationMin', { valueAsNumber: true })}
          />
        )}
      </FieldRow>
      <Checkbox
        label="Give each section its own time, and lock the others meanwhile"
        {...register('lockSections')}
      />
      {lockSections && sectionTimes}
    </Card>
  );
}
