import { formatTimer } from '@mba/domain/exam-clock';
import { secondsLeft } from '@mba/domain/sitting';
import { Text } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { WARNINGS } from './use-announcements';
import { useAttempt } from './use-attempt';

/** The one part of the player that renders each second. */
export function Timer({ attemptId, className }: { attemptId: string; className?: string }) {
  const seconds = useAttempt(attemptId, ({ sitting }) => secondsLeft(sitting));
  const time = formatTimer(seconds);
  return (
    <Text
      role="timer"
      aria-label={`${time} left`}
      maxFontSizeMultiplier={1.2}
      style={{ fontVariant: ['tabular-nums'] }}
      className={cn(
        'font-extrabold',
        seconds <= WARNINGS.first && 'text-warning',
        seconds <= WARNINGS.last && 'text-wrong',
        className,
      )}
    >
      {time}
    </Text>
  );
}
