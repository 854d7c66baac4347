import type { LiveResult } from '@mba/domain/api/tracker';
import { formatIndianDay } from '@mba/domain/india-time';
import { formatPercentile } from '@mba/domain/percentile';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { Fragment } from 'react';
import { View } from 'react-native';
import { counted, marksText } from '@/components/features/tests/wording';
import { EmptyState, QueryState, Row, Text } from '@/components/ui';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import { useLiveResults } from '@/src/services/tracker';
import { daysBetween, scoreRange } from './day-line';
import { DayChart } from './DayChart';

const openedAt = ({ opensAt }: LiveResult) => Date.parse(opensAt);

function Day({ result }: { result: LiveResult }) {
  const navigation = useAppNavigation();
  const { id: attemptId, score, percentile } = result;
  return (
    <Row
      title={formatIndianDay(openedAt(result), 'EEEE, d MMM')}
      hint={`Score ${marksText(score)} · percentile ${percentile === null ? 'pending' : formatPercentile(percentile)}`}
      onPress={() => navigation.navigate('Result', { attemptId })}
    />
  );
}

function Results({ results }: { results: LiveResult[] }) {
  const readings = (figure: 'score' | 'percentile') =>
    results.map((result) => ({ at: openedAt(result), value: result[figure] }));
  const range = scoreRange(results.map(({ score }) => score));
  return (
    <>
      <DayChart title="Score" readings={readings('score')} range={range} colour="chart" format={marksText} />
      <DayChart
        title="Percentile"
        readings={readings('percentile')}
        range={[0, 100]}
        colour="chartSecond"
        format={formatPercentile}
      />
      <View className="gap-3">
        <Text variant="heading" role="heading">
          Day by day
        </Text>
        {[...results].reverse().map((result, place, latestFirst) => {
          const before = latestFirst[place + 1];
          const missed = before ? daysBetween(openedAt(before), openedAt(result)) - 1 : 0;
          return (
            <Fragment key={result.id}>
              <Day result={result} />
              {missed > 0 && (
                <Text variant="caption" className="text-center">{`${counted(missed, 'day')} missed`}</Text>
              )}
            </Fragment>
          );
        })}
      </View>
    </>
  );
}

export function LiveTracker() {
  const navigation = useAppNavigation();
  const query = useLiveResults();
  const empty = (
    <EmptyState
      icon={ChartLine}
      title="No live tests yet"
      hint="Take the daily live test, and your score and percentile will be drawn here day by day."
      action={{ label: 'See live tests', onPress: () => goHome(navigation, 'Tests', { kind: 'LIVE' }) }}
    />
  );
  return (
    <QueryState query={query}>
      {({ items }) => (items.length > 0 ? <Results results={items} /> : empty)}
    </QueryState>
  );
}
