import { View } from 'react-native';
import { cn } from '@/src/lib/cn';
import { TONES, type Tone } from './tones';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({ value, label, tone = 'brand', className }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cn('h-2 overflow-hidden rounded-full bg-muted', className)}
    >
      <View className={cn('h-full rounded-full', TONES[tone].fill)} style={{ width: `${percent}%` }} />
    </View>
  );
}
