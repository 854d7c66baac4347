import type { Test } from '@mba/domain/api/tests';
import { phaseOf } from '@mba/domain/test-phase';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Badge, Card, Icon, ProgressBar, Text } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { StatusBadge, statusLook } from './StatusBadge';
import { closesSoon, counted, marksText, standingText, whenText } from './wording';

function timing(test: Test, now: number) {
  const phase = phaseOf(test, now);
  if (phase === 'upcoming') return `Opens ${whenText(Date.parse(test.opensAt), now)}`;
  if (phase === 'open' && closesSoon(test, now)) return `Closes ${whenText(Date.parse(test.closesAt), now)}`;
  return null;
}

export function TestCard({ test, now }: { test: Test; now: number }) {
  const navigation = useAppNavigation();
  const [first] = test.attempts;
  const size = `${counted(test.questionCount, 'question')} · ${test.durationMin} min`;
  const when = timing(test, now);
  const score = first && `Score ${marksText(first.score)}`;
  // A pass that has run out must not hide attempts that were made with it.
  const sendsToStore = test.locked && !first && !test.running;
  const name = [
    test.title,
    statusLook(test, now).label,
    test.locked && 'Premium',
    size,
    when,
    score,
    first && standingText(first),
    test.locked && 'Locked',
  ];
  return (
    <Card
      aria-label={name.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(sendsToStore ? 'Unlock' : 'TestLobby', { testId: test.id })}
      className="gap-2 rounded-row p-4"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1.5">
          <Text variant="strong">{test.title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <StatusBadge test={test} now={now} />
            {test.locked && <Badge label="Premium" tone="warning" />}
            <Text variant="hint">{size}</Text>
          </View>
          {when && <Text variant="hint">{when}</Text>}
        </View>
        <Icon icon={test.locked ? Lock : ChevronRight} colour={test.locked ? 'warning' : 'secondary'} />
      </View>
      {first && (
        <View className="mt-1 gap-2 border-t border-border pt-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text className="font-extrabold text-sm">{score}</Text>
            <Text variant="caption">{standingText(first)}</Text>
          </View>
          {first.percentile !== null && (
            <ProgressBar label="Percentile" value={first.percentile / 100} className="h-1.5" />
          )}
        </View>
      )}
    </Card>
  );
}
