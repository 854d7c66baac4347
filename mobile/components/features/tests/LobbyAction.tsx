import type { Test } from '@mba/domain/api/tests';
import { canStart, nextLiveOpening, windowAt } from '@mba/domain/test-phase';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Banner, Button, Text } from '@/components/ui';
import { errorMessage } from '@/src/lib/api-error';
import { useAppNavigation } from '@/src/lib/navigation';
import { useLocalAttempt, useStartTest } from '@/src/services/attempts';
import { useOnline } from '@/src/services/connectivity';
import { useNow } from '@/src/services/server-clock';
import { refreshTestsSoon } from '@/src/services/tests';
import { closesSoon, countdownText, whenText } from './wording';

function windowNote(test: Test, now: number): string | null {
  const opensAt = Date.parse(test.opensAt);
  const closesAt = Date.parse(test.closesAt);
  const window = windowAt(test, now);
  if (window === 'SCHEDULED') return `Opens ${whenText(opensAt, now)}, in ${countdownText(opensAt, now)}.`;
  if (canStart(test, now))
    return closesSoon(test, now) ? `Entry closes in ${countdownText(closesAt, now)}.` : null;
  if (test.kind !== 'LIVE') return 'This test has closed.';
  const why = test.attempts.length > 0 ? 'You have had your attempt.' : 'This test has closed.';
  return `${why} The next live test opens ${whenText(nextLiveOpening(test.nextOpensAt, now), now)}.`;
}

function Note({ children }: { children: string | null }) {
  return children ? (
    <Text variant="hint" className="text-center">
      {children}
    </Text>
  ) : null;
}

/** The lobby's one button, and the reason when it cannot be pressed. */
export function LobbyAction({ test }: { test: Test }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const online = useOnline();
  const local = useLocalAttempt(test.id);
  const start = useStartTest();
  const play = (attemptId: string) => navigation.replace('TestPlayer', { attemptId });
  const showResult = (attemptId: string) => navigation.navigate('Result', { attemptId });
  const [first] = test.attempts;
  const running = local ?? test.running;

  if (local?.state === 'SUBMITTED') return <Button label="See result" onPress={() => showResult(local.id)} />;
  if (running && !start.isPending)
    return <Button label="Resume" icon={Play} onPress={() => play(running.id)} />;
  if (first && !canStart(test, now)) {
    return (
      <>
        <Note>{windowNote(test, now)}</Note>
        <Button label="See result" onPress={() => showResult(first.id)} />
      </>
    );
  }
  if (test.locked && windowAt(test, now) !== 'CLOSED') {
    return (
      <>
        <Note>This test comes with the premium pass.</Note>
        <Button
          label="Unlock"
          icon={Lock}
          onPress={() => navigation.navigate('Unlock', { testId: test.id })}
        />
      </>
    );
  }
  const waitsForNetwork = !online && canStart(test, now);
  return (
    <>
      {start.error && <Banner tone="wrong" message={errorMessage(start.error)} />}
      <Note>
        {waitsForNetwork ? 'You are offline. Starting a test needs a connection.' : windowNote(test, now)}
      </Note>
      <Button
        label={first ? 'Retake' : 'Start'}
        icon={first ? RotateCcw : Play}
        disabled={!online || !canStart(test, now)}
        loading={start.isPending}
        onPress={() => start.mutate(test.id, { onSuccess: play, onSettled: refreshTestsSoon })}
      />
    </>
  );
}
