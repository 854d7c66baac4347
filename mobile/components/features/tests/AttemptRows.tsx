import type { AttemptSummary } from '@mba/domain/api/tests';
import { formatIndianDay } from '@mba/domain/india-time';
import { formatAccuracy } from '@mba/domain/marking';
import { View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { marksText, signedMarks, standingText } from './wording';

interface AttemptRowsProps {
  attempts: AttemptSummary[];
  /** The attempt on screen, which leads nowhere. */
  currentId?: string;
  onOpen: (attemptId: string) => void;
}

/** The first attempt with its standing, then each retake against it. */
export function AttemptRows({ attempts, currentId, onOpen }: AttemptRowsProps) {
  const firstScore = attempts[0]?.score ?? 0;
  return (
    <View className="gap-2">
      {attempts.map((attempt) => {
        const { id, number, score, startedAt, accuracy } = attempt;
        const title = number === 1 ? 'First attempt' : `Retake ${number - 1}`;
        const gain = score - firstScore;
        const against = gain === 0 ? 'Same score as the first' : `${signedMarks(gain)} on the first attempt`;
        const hint = number === 1 ? standingText(attempt) : against;
        const current = id === currentId;
        return (
          <Row
            key={id}
            title={title}
            hint={hint.replace(' · ', '\n')}
            aria-label={`${title}, score ${marksText(score)}, ${hint}`}
            onPress={current ? undefined : () => onOpen(id)}
            className={cn(current && 'border-brand')}
            leading={
              <View className="min-h-11 min-w-11 items-center justify-center rounded-full bg-brand-tint px-1.5">
                <Text className="font-extrabold text-brand">{marksText(score)}</Text>
              </View>
            }
          >
            <Text variant="caption">
              {formatIndianDay(Date.parse(startedAt))} · Accuracy {formatAccuracy(accuracy)}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}
