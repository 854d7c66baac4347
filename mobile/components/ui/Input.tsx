import { use, useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { cn } from '@/src/lib/cn';
import { useColours } from '@/src/lib/theme';
import { Field, type FieldProps } from './Field';
import { MostTextScale } from './large-text';

interface InputProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function Input({ label, hint, error, className, onFocus, onBlur, ...props }: InputProps) {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.secondary}
        selectionColor={colours.chart}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={use(MostTextScale)}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={cn(
          'min-h-14 rounded-input border-2 bg-card px-4 py-3 font-normal text-[16px] text-text web:outline-none',
          focused ? 'border-brand' : 'border-border',
          error && 'border-wrong',
          props.multiline && 'min-h-32',
          className,
        )}
      />
    </Field>
  );
}
