import { WALL_LIMITS, type PostDraft } from '@mba/domain/api/wall';
import { countCharacters, groupDigits } from '@mba/domain/characters';
import type { ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Input } from '@/components/ui';

type DraftTextProps = ComponentProps<typeof Input> & {
  control: Control<PostDraft>;
  /** The length from which the count of characters shows. */
  countFrom?: number;
};

export function DraftText({ control, countFrom = 0, ...props }: DraftTextProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  const length = countCharacters(value);
  const count = `${groupDigits(length)} / ${groupDigits(WALL_LIMITS.characters)}`;
  const hint = length >= countFrom ? count : undefined;
  return (
    <Input
      {...props}
      multiline
      ref={ref}
      value={value}
      onChangeText={onChange}
      hint={hint}
      error={
        error?.message && (length > WALL_LIMITS.characters ? `${error.message} ${count}` : error.message)
      }
    />
  );
}
