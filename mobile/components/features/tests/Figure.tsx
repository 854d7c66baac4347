import { View } from 'react-native';
import { Text } from '@/components/ui';
import { cn } from '@/src/lib/cn';

interface FigureProps {
  label: string;
  value: string;
  /** Tells a screen reader which part it is a figure of. */
  of?: string;
  /** Styles the value. */
  className?: string;
}

/** A number over its name, read out as one phrase. Several share a wrapping row. */
export function Figure({ label, value, of, className }: FigureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}${of ? ` in ${of}` : ''}: ${value}`}
      className="grow items-center"
    >
      <Text variant="heading" className={cn('text-xl', className)}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}
