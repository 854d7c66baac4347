import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Puts the error above a control so tall that its foot may be off the screen. */
  errorFirst?: boolean;
}

/** A label above any control, with its error, or else its hint. */
export function Field({ label, hint, error, errorFirst, children }: FieldProps & { children: ReactNode }) {
  const problem = error ? (
    <Text role="alert" aria-live="polite" className="font-semibold text-sm text-wrong">
      {error}
    </Text>
  ) : null;
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      {errorFirst && problem}
      {children}
      {!errorFirst && problem}
      {hint && !error ? <Text variant="hint">{hint}</Text> : null}
    </View>
  );
}
