import type { Analysis } from '@mba/domain/api/results';
import { groupDigits } from '@mba/domain/characters';
import { formatPercentile, SMALL_GROUP, type Standing as Place } from '@mba/domain/percentile';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Figure } from '@/components/features/tests/Figure';
import { Panel } from '@/components/features/tests/Panel';
import { counted, marksText } from '@/components/features/tests/wording';
import { Banner, Text } from '@/components/ui';
import { Distribution } from './Distribution';

function Working({ below, tied, takers, percentile }: Place) {
  const sum = `100 × (${groupDigits(below)} + 0.5 × ${groupDigits(tied)}) ÷ ${groupDigits(takers - 1)} = ${formatPercentile(percentile)}`;
  return (
    <View className="gap-1 rounded-panel bg-muted p-4">
      <Text className="font-semibold text-sm">
        {`${groupDigits(below)} below you, ${groupDigits(tied)} tied, ${counted(takers, 'taker')}`}
      </Text>
      {takers > 1 && <Text className="text-sm">{sum}</Text>}
      <Text variant="caption">
        {takers > 1
          ? 'Your percentile is the share of the other takers whom you beat. A tie counts as half.'
          : 'The only taker of a test is at the 100th percentile.'}
      </Text>
    </View>
  );
}

interface StandingProps {
  analysis: Analysis;
  score: number;
  /** Published figures no longer move as others finish. */
  final: boolean;
}

export function Standing({ analysis, score, final }: StandingProps) {
  const { standing, cutOffs, distribution } = analysis;
  const takers = distribution.reduce((sum, band) => sum + band.takers, 0);
  const hint = final ? 'These figures are final.' : 'These figures move as more people take the test.';
  return (
    <Panel
      title="Where you stand"
      hint={standing ? hint : 'This retake, against everybody’s first attempts.'}
    >
      <Distribution analysis={analysis} score={score} />
      {standing && <Working {...standing} />}
      {takers < SMALL_GROUP && (
        <Banner
          tone="warning"
          icon={Users}
          message={`This is a small group of ${counted(takers, 'taker')}, so read the percentile as a rough guide.`}
        />
      )}
      <View className="gap-2">
        <Text variant="label">Score for each percentile</Text>
        <View className="flex-row flex-wrap gap-2">
          {cutOffs.map((cutOff) => (
            <Figure
              key={cutOff.percentile}
              label={`${cutOff.percentile}th`}
              value={cutOff.score === null ? '—' : marksText(cutOff.score)}
              className={cutOff.score !== null && score >= cutOff.score ? 'text-brand' : undefined}
            />
          ))}
        </View>
      </View>
    </Panel>
  );
}
