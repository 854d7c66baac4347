import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { cn } from '@/src/lib/cn';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

interface CodeInputProps extends FieldProps {
  length: number;
  value: string;
  onChange: (digits: string) => void;
}

// iOS gives no touches to a view that is more transparent than this.
const UNSEEN = { opacity: 0.02, color: 'transparent', fontSize: 16 };

/** Boxes drawn under one real field, so that paste, autofill and screen readers all work. */
export function CodeInput({ length, value, onChange, ...field }: CodeInputProps) {
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(value.length, length - 1);
  return (
    <Field {...field}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length }, (_, place) => (
            <View
              key={place}
              className={cn(
                'min-h-14 flex-1 items-center justify-center rounded-panel border-2 bg-card',
                field.error ? 'border-wrong' : 'border-border',
                focused && place === cursor && 'border-brand',
              )}
            >
              <Text variant="title">{value[place]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={field.label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, length))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, UNSEEN]}
        />
      </View>
    </Field>
  );
}
