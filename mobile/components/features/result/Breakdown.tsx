import { SECTION_NAMES } from '@mba/domain/exams';
import { SECOND } from '@mba/domain/india-time';
import { formatAccuracy, MARKS } from '@mba/domain/marking';
import { formatPercentile } from '@mba/domain/percentile';
import { View } from 'react-native';
import { Figure } from '@/components/features/tests/Figure';
import { Panel } from '@/components/features/tests/Panel';
import { marksText, rankText, spanText } from '@/components/features/tests/wording';
import { Card, Text } from '@/components/ui';
import type { Result } from '@/src/services/results';
import { SplitBar } from './SplitBar';
import { totalsOf } from './totals';

export function Totals({ result }: { result: Result }) {
  const totals = totalsOf(result);
  const { correct, wrong, skipped, score } = totals;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <Figure label="Correct" value={String(correct)} className="text-brand" />
        <Figure label="Wrong" value={String(wrong)} className="text-wrong" />
        <Figure label="Skipped" value={String(skipped)} className="text-secondary" />
        <Figure label="Accuracy" value={formatAccuracy(result.attempt.accuracy)} />
      </View>
      <SplitBar {...totals} />
      <Text variant="caption" className="text-center">
        {`${correct} correct × ${MARKS.correct} − ${wrong} wrong = ${marksText(score)}`}
      </Text>
    </Card>
  );
}

/** Until a live test is published, a section has only its time. */
export function BySection({ result: { attempt, test, analysis } }: { result: Result }) {
  return (
    <Panel title={analysis ? 'By section' : 'Time by section'}>
      {test.sections.map(({ section }, place) => {
        const part = analysis?.sections[place];
        const time = spanText((attempt.timeSpentSec[section] ?? 0) * SECOND);
        return (
          <View key={section} className={place > 0 && part ? 'gap-2 border-t border-border pt-4' : 'gap-2'}>
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="strong">{SECTION_NAMES[section]}</Text>
              <Text className="font-extrabold">
                {part ? marksText(part.score) : time}
                {part && <Text variant="hint"> / {part.maxScore}</Text>}
              </Text>
            </View>
            {part && (
              <>
                <SplitBar {...part} />
                <Text variant="caption">
                  {part.correct} correct · {part.wrong} wrong · {part.skipped} skipped
                  {part.standing && ` · Rank ${rankText(part.standing.rank, part.standing.takers)}`}
                </Text>
                <View className="flex-row flex-wrap gap-2 rounded-panel bg-muted py-2">
                  {part.standing && (
                    <Figure
                      of={SECTION_NAMES[section]}
                      label="Percentile"
                      value={formatPercentile(part.standing.percentile)}
                      className="text-base"
                    />
                  )}
                  <Figure
                    of={SECTION_NAMES[section]}
                    label="Accuracy"
                    value={formatAccuracy(part.accuracy)}
                    className="text-base"
                  />
                  <Figure of={SECTION_NAMES[section]} label="Time" value={time} className="text-base" />
                </View>
              </>
            )}
          </View>
        );
      })}
    </Panel>
  );
}
