import type { Analysis } from '@mba/domain/api/results';
import { formatPercentile } from '@mba/domain/percentile';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Panel } from '@/components/features/tests/Panel';
import { counted, spanText } from '@/components/features/tests/wording';
import { Badge, Icon, IconDisc, Text, Touchable } from '@/components/ui';
import type { ReviewFilter } from './review-filters';

function linesOf({ wrong, easySkips, sunkTime }: Analysis['losses']) {
  const lines = [
    {
      ...wrong,
      icon: CircleX,
      tone: 'wrong',
      filter: 'wrong',
      title: counted(wrong.questions.length, 'wrong answer'),
      cost: counted(wrong.marks, 'mark'),
      advice: 'The penalty alone. Answer once you can rule out an option or two.',
    },
    {
      ...easySkips,
      icon: SkipForward,
      tone: 'warning',
      filter: 'skipped',
      title: `${counted(easySkips.questions.length, 'easy question')} skipped`,
      cost: counted(easySkips.marks, 'mark'),
      advice: 'Most takers got these right. Read every question once before you settle on a hard one.',
    },
    {
      ...sunkTime,
      icon: Hourglass,
      tone: 'marked',
      filter: 'all',
      title: `${spanText(sunkTime.timeMs)} on wrong or skipped questions`,
      cost: `About ${counted(sunkTime.marks, 'mark')}`,
      advice: 'What that time would earn at your own pace. Move on sooner when you are stuck.',
    },
  ] as const;
  return lines.filter(({ questions }) => questions.length > 0).sort((a, b) => b.marks - a.marks);
}

interface LossesProps {
  losses: Analysis['losses'];
  onReview: (filter: ReviewFilter, questionNumber?: number) => void;
}

export function Losses({ losses, onReview }: LossesProps) {
  const lines = linesOf(losses);
  const hint =
    lines.length > 0
      ? 'The costliest first. Tap one to see its questions.'
      : 'No wrong answers, and no easy question skipped.';
  return (
    <Panel title="Where your marks went" hint={hint}>
      {lines.map(({ icon, tone, filter, title, cost, advice, questions, percentileCost }) => (
        <Touchable
          key={filter}
          onPress={() => onReview(filter, questions[0])}
          className="gap-2 border-t border-border pt-4"
        >
          <View className="flex-row items-center gap-3">
            <IconDisc icon={icon} tone={tone} size={36} />
            <Text variant="strong" className="flex-1">
              {title}
            </Text>
            <Icon icon={ChevronRight} colour="secondary" />
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Badge tone={tone} label={cost} />
            {percentileCost !== null && (
              <Badge
                label={
                  percentileCost > 0
                    ? `Cost ${formatPercentile(percentileCost)} percentile`
                    : 'Cost no percentile'
                }
              />
            )}
          </View>
          <Text variant="hint">{advice}</Text>
        </Touchable>
      ))}
    </Panel>
  );
}
