import { SECOND } from '@mba/domain/india-time';
import { accuracyOf, formatAccuracy, isWeak } from '@mba/domain/marking';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure } from '@/components/features/tests/Figure';
import { counted, spanText } from '@/components/features/tests/wording';
import { Screen } from '@/components/layout';
import { Banner, Button, Card, Icon, Text, TONES, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { UnsentAnswers } from './UnsentAnswers';
import type { SittingState } from './useSitting';

export interface MoreAction {
  label: string;
  onPress: () => void;
}

const VERDICTS = {
  right: { icon: Check, tone: TONES.brand },
  wrong: { icon: X, tone: TONES.wrong },
  skipped: { icon: Minus, tone: TONES.neutral },
  locked: { icon: Lock, tone: TONES.warning },
};

function Questions({ sitting: { list, outcomes, goTo } }: { sitting: SittingState }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {list.items.map(({ id, locked }, place) => {
        const outcome = outcomes[id];
        const unanswered = locked ? 'locked' : 'skipped';
        const verdict = outcome ? (outcome.correct ? 'right' : 'wrong') : unanswered;
        const { icon, tone } = VERDICTS[verdict];
        return (
          <Touchable
            key={id}
            aria-label={`Question ${place + 1}, ${verdict}`}
            onPress={() => goTo(place)}
            className={cn(
              'min-w-14 flex-row items-center justify-center gap-1 rounded-option px-2',
              tone.tint,
            )}
          >
            <Text className={cn('font-extrabold text-sm', tone.text)}>{place + 1}</Text>
            <Icon icon={icon} colour={tone.colour} size={16} />
          </Touchable>
        );
      })}
    </View>
  );
}

interface SittingSummaryProps {
  header: ReactNode;
  sitting: SittingState;
  more?: MoreAction;
  onDone: () => void;
}

export function SittingSummary({ header, sitting, more, onDone }: SittingSummaryProps) {
  const outcomes = Object.values(sitting.outcomes);
  const attempted = outcomes.length;
  const correct = outcomes.filter((outcome) => outcome.correct).length;
  const seconds = outcomes.reduce((sum, outcome) => sum + outcome.seconds, 0);
  const footer = (
    <View className="flex-row gap-3">
      <Button label="Done" variant={more ? 'secondary' : 'primary'} className="grow" onPress={onDone} />
      {more && <Button {...more} className="shrink grow" />}
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <Card className="gap-5">
        <View className="items-center gap-1">
          <Text variant="label">This sitting</Text>
          <Text
            variant="display"
            role="heading"
            className={cn(
              'text-center',
              attempted > 0 && (isWeak({ correct, attempted }) ? 'text-wrong' : 'text-brand'),
            )}
          >
            {attempted > 0 ? `${correct} of ${attempted} right` : 'No answers'}
          </Text>
        </View>
        {attempted > 0 && (
          <View className="flex-row flex-wrap gap-3 border-t border-border pt-4">
            <Figure label="Accuracy" value={formatAccuracy(accuracyOf(correct, attempted))} />
            <Figure label="Time" value={spanText(seconds * SECOND)} />
            <Figure label="Average" value={spanText((seconds * SECOND) / attempted)} />
          </View>
        )}
      </Card>
      {correct < attempted && (
        <Banner
          icon={NotebookPen}
          message={`${counted(attempted - correct, 'mistake')} will come back in your notebook tomorrow.`}
        />
      )}
      <UnsentAnswers />
      <Text variant="label">Tap a question to see it again</Text>
      <Questions sitting={sitting} />
    </Screen>
  );
}
