import type { ReviewedQuestion } from '@mba/domain/api/results';
import { SECTION_NAMES } from '@mba/domain/exams';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { TextSizeControl } from '@/components/features/question/TextSizeControl';
import { spanText } from '@/components/features/tests/wording';
import { Badge, BottomSheet, Icon, Text, TONES, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';

const VERDICTS = {
  correct: { label: 'Correct', icon: Check, tone: 'brand' },
  wrong: { label: 'Wrong', icon: X, tone: 'wrong' },
  skipped: { label: 'Skipped', icon: Minus, tone: 'neutral' },
  voided: { label: 'Voided', icon: Ban, tone: 'warning' },
} as const;

function Tile({
  question,
  current,
  onPress,
}: {
  question: ReviewedQuestion;
  current: boolean;
  onPress: () => void;
}) {
  const { label, icon, tone } = VERDICTS[question.verdict];
  const time = spanText(question.timeMs);
  return (
    <Touchable
      aria-label={`Question ${question.number}, ${time}, ${label}`}
      aria-current={current}
      onPress={onPress}
      className={cn(
        'min-w-[72px] items-center rounded-panel border-2 px-1 py-1.5',
        TONES[tone].tint,
        current ? 'border-text' : 'border-transparent',
      )}
    >
      <View className="flex-row items-center gap-1">
        <Text className={cn('font-extrabold', TONES[tone].text)}>{question.number}</Text>
        <Icon icon={icon} colour={TONES[tone].colour} size={16} />
      </View>
      <Text variant="caption">{time}</Text>
    </Touchable>
  );
}

interface JumpListProps {
  questions: ReviewedQuestion[];
  currentId?: string;
  onPick: (question: ReviewedQuestion) => void;
  onClose: () => void;
}

export function JumpList({ questions, currentId, onPick, onClose }: JumpListProps) {
  const sections = [...new Set(questions.map(({ section }) => section))];
  return (
    <BottomSheet visible title="All questions" onClose={onClose} footer={<TextSizeControl />}>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(VERDICTS).map(([name, look]) => {
          const count = questions.filter(({ verdict }) => verdict === name).length;
          return count > 0 && <Badge key={name} {...look} label={`${look.label} ${count}`} />;
        })}
      </View>
      {sections.map((section) => (
        <View key={section} className="gap-2">
          <Text variant="label" role="heading">
            {SECTION_NAMES[section]}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {questions
              .filter((question) => question.section === section)
              .map((question) => (
                <Tile
                  key={question.id}
                  question={question}
                  current={question.id === currentId}
                  onPress={() => onPick(question)}
                />
              ))}
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}
