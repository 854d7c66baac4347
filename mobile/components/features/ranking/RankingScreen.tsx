import { type RankEntry, RANKING_LIMITS } from '@mba/domain/api/ranking';
import { indianClock } from '@mba/domain/india-time';
import { type Period, PERIODS, POINTS_PER_PRACTICE_QUESTION } from '@mba/domain/ranking';
import { FlashList } from '@shopify/flash-list';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen, useListPadding } from '@/components/layout';
import { Button, Dialog, EmptyState, QueryState, Segmented, Text } from '@/components/ui';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import { useRanking } from '@/src/services/ranking';
import { useUser } from '@/src/stores/session';
import { OwnPlace } from './OwnPlace';
import { RankRow } from './RankRow';
import { PERIOD_NAMES } from './wording';

const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: PERIOD_NAMES[value] }));
const HOW_POINTS_WORK = `Points are your first-attempt test scores, plus ${POINTS_PER_PRACTICE_QUESTION} for each practice question that you get right. The table updates every hour, and a week starts on Monday.`;

export function RankingScreen() {
  const navigation = useAppNavigation();
  const ownId = useUser().id;
  const [period, setPeriod] = useState<Period>('WEEK');
  const [explainingPrivacy, setExplainingPrivacy] = useState(false);
  const [pulled, setPulled] = useState(false);
  const query = useRanking(period);
  const entries = query.data?.items ?? [];

  const openPattern = (userId: string) => navigation.navigate('StudyPattern', { userId, period });
  function open({ isMe, userId }: RankEntry) {
    const shown = isMe ? ownId : userId;
    if (shown) openPattern(shown);
    else setExplainingPrivacy(true);
  }
  function refresh() {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  const header = (
    <View className="gap-4 pb-3">
      <Segmented label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <QueryState query={query}>
        {(table) =>
          table.computedAt && entries.length > 0 ? (
            <>
              <OwnPlace table={table} onPress={() => openPattern(ownId)} />
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text variant="label" role="heading">
                  National top {RANKING_LIMITS.listed}
                </Text>
                <Text variant="caption">Points at {indianClock(Date.parse(table.computedAt))} IST</Text>
              </View>
            </>
          ) : (
            <EmptyState
              icon={Trophy}
              title={period === 'WEEK' ? 'No points yet this week' : 'No points yet'}
              hint={HOW_POINTS_WORK}
              action={{ label: 'Take a test', onPress: () => goHome(navigation, 'Tests') }}
            />
          )
        }
      </QueryState>
    </View>
  );
  const footer = (
    <Text variant="caption" className="px-4 pt-2 text-center">
      {HOW_POINTS_WORK}
    </Text>
  );

  const closeExplanation = () => setExplainingPrivacy(false);
  return (
    <Screen scroll={false}>
      <FlashList
        data={entries}
        renderItem={({ item }) => <RankRow entry={item} onPress={() => open(item)} />}
        ListHeaderComponent={header}
        ListFooterComponent={entries.length > 0 ? footer : null}
        contentContainerStyle={useListPadding()}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={pulled}
        onRefresh={refresh}
      />
      <Dialog
        visible={explainingPrivacy}
        title="This profile is private"
        message="This aspirant is ranked, but does not share a name or a study pattern."
        onClose={closeExplanation}
        actions={<Button label="OK" variant="secondary" onPress={closeExplanation} />}
      />
    </Screen>
  );
}
