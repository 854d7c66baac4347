import type { Comparison } from '@mba/domain/api/ranking';
import { groupDigits } from '@mba/domain/characters';
import { SECTION_NAMES, SECTIONS } from '@mba/domain/exams';
import { MINUTE } from '@mba/domain/india-time';
import { LONGEST_GAP_IN_A_SESSION, type Period, type StudyPattern } from '@mba/domain/ranking';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Screen, ScreenHeader } from '@/components/layout';
import { Avatar, Card, EmptyState, QueryState, Text } from '@/components/ui';
import { ApiError } from '@/src/lib/api-error';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { useStudyPattern } from '@/src/services/ranking';
import { Measure, type Reading } from './Measure';
import { PERIOD_NAMES, pointsInWords } from './wording';

function Patterns({ comparison, period }: { comparison: Comparison; period: Period }) {
  const { displayName, standing, pattern, mine } = comparison;
  const both = (figure: (one: StudyPattern) => number): Reading[] => [
    { who: mine ? 'They' : 'You', value: figure(pattern) },
    ...(mine ? [{ who: 'You', value: figure(mine) }] : []),
  ];
  const place = standing
    ? `#${groupDigits(standing.rank)} · ${pointsInWords(standing.points)}`
    : 'Not ranked yet';
  return (
    // It holds no control, so it takes the focus itself for a keyboard to scroll it.
    <View role="region" aria-label="Study pattern" tabIndex={0} className="gap-4">
      <View className="flex-row items-center gap-4">
        <Avatar name={displayName} size={56} ringed />
        <View className="flex-1">
          <Text variant="heading" role="heading">
            {displayName}
          </Text>
          <Text variant="hint">
            {PERIOD_NAMES[period]} · {place}
          </Text>
        </View>
      </View>
      <Card className="gap-4">
        <Text variant="label" role="heading">
          Habits
        </Text>
        <Measure title="Questions per day" readings={both((one) => one.questionsPerDay)} />
        <Measure title="Average session" unit=" min" readings={both((one) => one.avgSessionMin)} />
        <Measure title="Tests taken" readings={both((one) => one.testsTaken)} />
        <Measure title="Days active" readings={both((one) => one.daysActive)} />
      </Card>
      <Card className="gap-4">
        <Text variant="label" role="heading">
          Section mix
        </Text>
        {SECTIONS.map((section) => (
          <Measure
            key={section}
            title={SECTION_NAMES[section]}
            unit="%"
            full={100}
            readings={both((one) => one.sectionMix[section])}
          />
        ))}
      </Card>
      <Text variant="caption" className="px-4 text-center">
        Questions per day counts active days only. A session ends after a break of more than{' '}
        {LONGEST_GAP_IN_A_SESSION / MINUTE} minutes.
      </Text>
    </View>
  );
}

export function StudyPatternScreen({ userId, period }: Routes['StudyPattern']) {
  const navigation = useAppNavigation();
  const query = useStudyPattern(userId, period);
  const withheld = query.error instanceof ApiError && query.error.isRefusal;
  return (
    <Screen header={<ScreenHeader title="Study pattern" />} onRefresh={query.refetch}>
      {withheld ? (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title="No study pattern to show"
          hint="This aspirant is private, or is not in this ranking."
          action={{ label: 'See the ranking', onPress: () => goHome(navigation, 'Ranking') }}
        />
      ) : (
        <QueryState query={query}>{(data) => <Patterns comparison={data} period={period} />}</QueryState>
      )}
    </Screen>
  );
}
