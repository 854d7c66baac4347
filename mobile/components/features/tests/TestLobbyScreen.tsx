import type { Test } from '@mba/domain/api/tests';
import { MINUTE } from '@mba/domain/india-time';
import { MARKS } from '@mba/domain/marking';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { Screen, ScreenHeader } from '@/components/layout';
import { Badge, Banner, Card, QueryState, Text } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { useNow } from '@/src/services/server-clock';
import { useTest } from '@/src/services/tests';
import { AttemptRows } from './AttemptRows';
import { Figure } from './Figure';
import { LobbyAction } from './LobbyAction';
import { Marking, Rules, SectionTimes } from './LobbyDetails';
import { StatusBadge } from './StatusBadge';
import { kindText } from './wording';

function Lobby({ test }: { test: Test }) {
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  return (
    <>
      <View className="gap-2">
        <Text variant="title" role="heading" className="text-3xl">
          {test.title}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <StatusBadge test={test} now={now} />
          {test.premium && <Badge label="Premium" tone="warning" />}
        </View>
      </View>
      <Card className="flex-row flex-wrap rounded-row border-0 bg-brand-tint py-4">
        <Figure label="Questions" value={String(test.questionCount)} />
        <Figure label="Minutes" value={String(test.durationMin)} />
        <Figure label="Marks" value={String(test.questionCount * MARKS.correct)} />
      </Card>
      {test.repeated && (
        <Banner
          tone="warning"
          icon={Repeat}
          message="This paper repeats questions from earlier live tests. You get a percentile, but no ranking points."
        />
      )}
      {test.attempts.length > 0 && (
        <>
          <Text variant="label" role="heading" className="-mb-2 px-1">
            Your attempts
          </Text>
          <AttemptRows
            attempts={test.attempts}
            onOpen={(attemptId) => navigation.navigate('Result', { attemptId })}
          />
        </>
      )}
      <Marking test={test} />
      <SectionTimes test={test} />
      <Rules test={test} />
    </>
  );
}

export function TestLobbyScreen({ testId }: Routes['TestLobby']) {
  const query = useTest(testId);
  const test = query.data;
  return (
    <Screen
      header={<ScreenHeader title={test ? kindText(test) : 'Test'} />}
      footer={test && <LobbyAction test={test} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(loaded) => <Lobby test={loaded} />}</QueryState>
    </Screen>
  );
}
