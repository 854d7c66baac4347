import { zodResolver } from '@hookform/resolvers/zod';
import { profile } from '@mba/domain/api/account';
import { TARGET_EXAMS, targetExamName } from '@mba/domain/exams';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Banner, Button, Chip, Field, Input } from '@/components/ui';
import { useSaveProfile } from '@/src/services/account';
import { errorMessage } from '@/src/services/api';
import { serverNow } from '@/src/services/server-clock';
import { useUser } from '@/src/stores/session';

function yearsOnOffer(saved: number | null) {
  const thisYear = new Date(serverNow()).getFullYear();
  const years = new Set([saved ?? thisYear, thisYear, thisYear + 1, thisYear + 2]);
  return { thisYear, years: [...years].sort((one, other) => one - other) };
}

const toggled = <Item,>(items: Item[], item: Item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

interface ProfileFormProps {
  submitLabel: string;
  header?: ReactNode;
  /** Shown above the fields. */
  intro?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
  onSaved?: () => void;
  /** Told whether the fields differ from the saved profile. */
  onEdited?: (edited: boolean) => void;
}

/** A whole screen that sets or changes the signed-in user's name, exams and year. */
export function ProfileForm({ submitLabel, header, intro, children, onSaved, onEdited }: ProfileFormProps) {
  const user = useUser();
  const save = useSaveProfile();
  const [{ thisYear, years }] = useState(() => yearsOnOffer(user.targetYear));
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(profile),
    defaultValues: {
      displayName: user.displayName ?? '',
      targetExams: user.targetExams,
      targetYear: user.targetYear ?? thisYear,
    },
  });
  useEffect(() => onEdited?.(isDirty), [onEdited, isDirty]);
  const submit = handleSubmit((values) => save.mutate(values, { onSuccess: () => onSaved?.() }));

  return (
    <Screen
      header={header}
      className="gap-6"
      footer={
        <>
          {save.isError && <Banner tone="wrong" message={errorMessage(save.error)} />}
          <Button label={submitLabel} loading={save.isPending} onPress={() => void submit()} />
        </>
      }
    >
      {intro}
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <Input
            label="Display name"
            hint="Others see it on the wall and in the ranking."
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="done"
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="targetExams"
        render={({ field, fieldState }) => (
          <Field label="Target exams" error={fieldState.error?.message} errorFirst>
            <View role="group" aria-label="Target exams" className="flex-row flex-wrap gap-2">
              {TARGET_EXAMS.map((exam) => (
                <Chip
                  key={exam}
                  label={targetExamName(exam)}
                  selected={field.value.includes(exam)}
                  onPress={() => field.onChange(toggled(field.value, exam))}
                />
              ))}
            </View>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="targetYear"
        render={({ field, fieldState }) => (
          <Field label="Target year" error={fieldState.error?.message}>
            <View role="radiogroup" aria-label="Target year" className="flex-row flex-wrap gap-2">
              {years.map((year) => (
                <Chip
                  key={year}
                  role="radio"
                  label={String(year)}
                  selected={field.value === year}
                  onPress={() => field.onChange(year)}
                />
              ))}
            </View>
          </Field>
        )}
      />
      {children}
    </Screen>
  );
}
