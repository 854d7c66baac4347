import { isGoodResult } from '@mba/domain/result-reading';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { SubmissionGate } from '@/components/features/player/SubmissionGate';
import { AttemptRows } from '@/components/features/tests/AttemptRows';
import { Screen, ScreenHeader } from '@/components/layout';
import { Button, IconButton, QueryState, Skeleton, Text, toast } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { shareText } from '@/src/platform/share';
import { type Result, useResult } from '@/src/services/results';
import { BySection, Totals } from './Breakdown';
import { Celebration } from './Celebration';
import { Hero } from './Hero';
import { Losses } from './Losses';
import { NextSteps } from './NextSteps';
import { Notices } from './Notices';
import { Standing } from './Standing';
import { summaryText } from './summary';
import { totalsOf } from './totals';

async function share(result: Result) {
  try {
    const outcome = await shareText('MBA Prep result', summaryText(result));
    if (outcome === 'copied') toast.success('Summary copied. Paste it anywhere.');
  } catch {
    toast.error('Sharing did not open. You can still share to the wall.');
  }
}

function Report({ result }: { result: Result }) {
  const navigation = useAppNavigation();
  const { attempt, test, analysis } = result;
  return (
    <>
      <Hero result={result} />
      <Notices result={result} />
      <Totals result={result} />
      <Button
        label="Share to the wall"
        icon={MessagesSquare}
        variant="secondary"
        size="sm"
        onPress={() => navigation.navigate('Compose', { text: summaryText(result) })}
      />
      {analysis && (
        <Standing analysis={analysis} score={totalsOf(result).score} final={test.status === 'PUBLISHED'} />
      )}
      <BySection result={result} />
      {analysis && (
        <Losses
          losses={analysis.losses}
          onReview={(filter, number = 1) =>
            navigation.navigate('Review', {
              attemptId: attempt.id,
              filter,
              questionId: test.questionIds[number - 1],
            })
          }
        />
      )}
      {test.attempts.length > 1 && (
        <View className="gap-2">
          <Text variant="label" role="heading" className="px-1">
            Your attempts
          </Text>
          <AttemptRows
            attempts={test.attempts}
            currentId={attempt.id}
            onOpen={(attemptId) => navigation.setParams({ attemptId })}
          />
        </View>
      )}
      <NextSteps result={result} />
    </>
  );
}

const SKELETON = (
  <View className="gap-4">
    <Skeleton className="h-44 rounded-card" />
    <Skeleton className="h-32 rounded-card" />
    <Skeleton className="h-56 rounded-card" />
  </View>
);

function ScoredResult({ attemptId }: Routes['Result']) {
  const navigation = useAppNavigation();
  const query = useResult(attemptId);
  const result = query.data;
  return (
    <View className="flex-1">
      <Screen
        header={
          <ScreenHeader
            title="Result"
            subtitle={result?.test.title}
            right={result && <IconButton icon={Share2} label="Share summary" onPress={() => share(result)} />}
          />
        }
        footer={
          result && (
            <Button
              label="Review solutions"
              icon={BookOpenCheck}
              disabled={!result.analysis}
              onPress={() => navigation.navigate('Review', { attemptId })}
            />
          )
        }
        onRefresh={query.refetch}
      >
        <QueryState query={query} skeleton={SKELETON}>
          {(loaded) => <Report result={loaded} />}
        </QueryState>
      </Screen>
      {result?.analysis && isGoodResult(totalsOf(result).score, result.analysis) && (
        <Celebration attemptId={attemptId} />
      )}
    </View>
  );
}

export function ResultScreen({ attemptId }: Routes['Result']) {
  return (
    <SubmissionGate attemptId={attemptId}>
      <ScoredResult attemptId={attemptId} />
    </SubmissionGate>
  );
}
