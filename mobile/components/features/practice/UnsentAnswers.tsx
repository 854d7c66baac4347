import CloudOff from 'lucide-react-native/icons/cloud-off';
import { counted } from '@/components/features/tests/wording';
import { Banner } from '@/components/ui';
import { useOnline } from '@/src/services/connectivity';
import { answerJobs } from '@/src/services/practice-outbox';

/** Online, the newest answer is always on its way for a moment, which is not worth a banner. */
export function UnsentAnswers() {
  const waiting = answerJobs.usePayloads().length;
  const online = useOnline();
  if (waiting <= (online ? 1 : 0)) return null;
  const message = `${counted(waiting, 'answer')} saved on this phone, to be sent when online.`;
  return <Banner icon={CloudOff} tone="warning" message={message} />;
}
