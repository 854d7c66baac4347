import type { questionEdit } from '@mba/domain/api/admin-bank';
import { OPTION_LETTERS } from '@mba/domain/exams';
import { useFormContext, useFormState } from 'react-hook-form';
import type { z } from 'zod';
import { Checkbox, TextArea } from '../../ui/Field';
import { Notice } from '../../ui/States';

export type QuestionValues = z.input<typeof questionEdit>;

export function OptionFields({
  correctIndex,
  keyFixed,
}: {
  correctIndex?: number | null;
  keyFixed: boolean;
}) {
  const { register, setValue } = useFormContext<QuestionValues>();
  const { errors } = useFormState<QuestionValues>();
  const ofAllFour = errors.options?.root?.message ?? errors.options?.message;
  return (
    <fieldset className="flex min-w-0 flex-col gap-3">
      <legend className="sr-only">Options</legend>
      {OPTION_LETTERS.map((letter, index) => (
        <div key={letter} className="flex items-start gap-4">
          <TextArea
            label={`Option ${letter}`}
            rows={1}
            className="grow [&_textarea]:[field-sizing:content]"
            error={errors.options?.[index]?.message}
            {...register(`options.${index}`, { deps: 'options' })}
          />
          <Checkbox
            type="radio"
            name="key"
            label="Correct"
            aria-label={`${letter} is correct`}
            className="mt-[26px] gap-2"
            checked={correctIndex === index}
            disabled={keyFixed}
            onChange={() => setValue('correctIndex', index, { shouldDirty: true, shouldValidate: true })}
          />
        </div>
      ))}
      {ofAllFour && <Notice tone="wrong">{ofAllFour}</Notice>}
      {errors.correctIndex && <Notice tone="wrong">Mark the correct option.</Notice>}
      {keyFixed && <p className="text-xs text-secondary">To change the correct option, use Re-key.</p>}
    </fieldset>
  );
}
