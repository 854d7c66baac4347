import { indianClock, MINUTE } from '@mba/domain/india-time';
import { deadlineOf, GRACE } from '@mba/domain/schedule';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Screen, ScreenHeader } from '@/components/layout';
import { Banner, Button, Text } from '@/components/ui';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import { useOnline } from '@/src/services/connectivity';
import { saveNow } from '@/src/stores/player-autosave';
import { submissions } from '@/src/stores/player-submission';
import { AnswerSummary } from './AnswerSummary';
import { useAttempt } from './use-attempt';

export const WILL_SUBMIT = 'Saved, will submit when online';

/** A locked attempt that the server has yet to hear of: submitted, or out of time by this phone's clock. */
export function WaitingScreen({ attemptId }: { attemptId: string }) {
  const navigation = useAppNavigation();
  const { test, startedAt, submitted, stalled, stored } = useAttempt(
    attemptId,
    ({ sitting, stalled, stored }) => ({
      test: sitting.test,
      startedAt: sitting.startedAt,
      submitted: sitting.submitted,
      stalled,
      stored,
    }),
  );
  const waiting = !useOnline() || stalled;
  const lastMinute = indianClock(deadlineOf(startedAt, test.durationMin) + GRACE);
  const tryNow = () => (submitted ? submissions.sendNow() : saveNow(attemptId));

  return (
    <Screen
      header={<ScreenHeader title={submitted ? 'Test finished' : 'Time is up'} subtitle={test.title} />}
      footer={
        waiting && (
          <Button label="Back to tests" variant="secondary" onPress={() => goHome(navigation, 'Tests')} />
        )
      }
    >
      {waiting ? (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={
            stored ? WILL_SUBMIT : 'Your storage is full. Keep the app open: it will submit when online.'
          }
          action={{ label: 'Try now', onPress: tryNow }}
        />
      ) : (
        <Banner
          tone="brand"
          icon={CloudUpload}
          message={submitted ? 'Submitting your answers…' : 'Checking the time…'}
        />
      )}
      <AnswerSummary attemptId={attemptId} />
      {waiting && (
        <Text variant="hint">
          {`Get online with the app open before ${lastMinute} IST, ${GRACE / MINUTE} minutes after the test ends. After that, only the answers that had already reached the server count.`}
        </Text>
      )}
      {waiting && !submitted && (
        <Text variant="hint">
          If this phone’s clock is wrong, the test reopens as soon as you are online.
        </Text>
      )}
    </Screen>
  );
}
