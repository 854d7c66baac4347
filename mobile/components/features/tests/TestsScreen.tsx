import { MOCK_EXAMS, type MockExam, type TestKind } from '@mba/domain/exams';
import { MINUTE } from '@mba/domain/india-time';
import { FlashList } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Screen, useListPadding } from '@/components/layout';
import { Button, Chip, EmptyState, QueryState, Segmented, Text } from '@/components/ui';
import type { HomeRoutes } from '@/src/lib/routes';
import { useNow } from '@/src/services/server-clock';
import { useTests } from '@/src/services/tests';
import { groupedRows } from './grouping';
import { TestCard } from './TestCard';

const KINDS = [
  { value: 'LIVE', label: 'Live' },
  { value: 'TOPIC', label: 'Topic-wise' },
  { value: 'GRAND', label: 'Grand' },
] as const;

const WHEN_EMPTY: Record<TestKind, { title: string; hint: string }> = {
  LIVE: { title: 'No live test yet', hint: 'They open at 20:00 IST. Try a topic-wise test meanwhile.' },
  TOPIC: { title: 'No topic tests yet', hint: 'Practise by topic until the first one is added.' },
  GRAND: { title: 'No grand tests here yet', hint: 'Try another exam, or a topic-wise test.' },
};

function ExamFilter({ exam, onChange }: { exam?: MockExam; onChange: (exam?: MockExam) => void }) {
  return (
    <View role="radiogroup" aria-label="Exam" className="flex-row flex-wrap gap-1.5">
      {[undefined, ...MOCK_EXAMS].map((choice) => (
        <Chip
          key={choice ?? 'All'}
          role="radio"
          label={choice ?? 'All'}
          selected={choice === exam}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}

/** A link's choice of segment holds until the user makes their own. */
export function TestsScreen({ asked }: { asked?: HomeRoutes['Tests'] }) {
  const [picked, setPicked] = useState<{ kind: TestKind; over: typeof asked }>();
  const wanted = picked && picked.over === asked ? picked.kind : asked?.kind;
  const kind = KINDS.find(({ value }) => value === wanted)?.value ?? 'LIVE';
  const [exam, setExam] = useState<MockExam>();
  const [refreshing, setRefreshing] = useState(false);
  const now = useNow(MINUTE);
  const query = useTests(kind);
  const { hasNextPage, fetchNextPage, fetchStatus, isError } = query;

  // Groups and the exam filter need the whole list; only past live tests grow without end.
  const wantsMore = kind !== 'LIVE' && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, fetchNextPage, query.data]);

  function refresh() {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  }

  const shown = (query.data ?? []).filter((test) => kind !== 'GRAND' || !exam || test.exam === exam);
  return (
    <Screen scroll={false}>
      <FlashList
        data={groupedRows(kind, shown, now)}
        extraData={now}
        keyExtractor={(row) => (typeof row === 'string' ? `heading ${row}` : row.id)}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useListPadding()}
        refreshing={refreshing && fetchStatus === 'fetching'}
        onRefresh={refresh}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <Segmented
              label="Kind of test"
              options={KINDS}
              value={kind}
              onChange={(next) => setPicked({ kind: next, over: asked })}
            />
            {kind === 'GRAND' && <ExamFilter exam={exam} onChange={setExam} />}
          </View>
        }
        ListEmptyComponent={
          <QueryState query={query} className="pt-2">
            {() => <EmptyState icon={ClipboardList} {...WHEN_EMPTY[kind]} />}
          </QueryState>
        }
        ListFooterComponent={
          hasNextPage ? (
            <Button
              label="Show more"
              variant="ghost"
              loading={query.isFetchingNextPage}
              onPress={() => fetchNextPage()}
            />
          ) : null
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="label" role="heading" className="px-1 py-2">
              {item}
            </Text>
          ) : (
            <View className="pb-3">
              <TestCard test={item} now={now} />
            </View>
          )
        }
      />
    </Screen>
  );
}
