import { countUnsentAnswers } from '@mba/domain/sitting-sync';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { Icon, Text, TONES } from '@/components/ui';
import { useOnline } from '@/src/services/connectivity';
import { useAttempt } from './use-attempt';

function statusOf(held: number, unsent: number, reachable: boolean) {
  if (unsent > 0 && !reachable)
    return { icon: CloudOff, tone: TONES.warning, text: `Offline · ${unsent} to send` };
  if (unsent > 0) return { icon: CloudUpload, tone: TONES.neutral, text: 'Saving…' };
  const text = ['No answers yet', '1 answer saved'][held] ?? `All ${held} answers saved`;
  return { icon: reachable ? CloudCheck : CloudOff, tone: TONES.neutral, text };
}

/** What the server holds. */
export function SaveStatus({ attemptId }: { attemptId: string }) {
  const online = useOnline();
  const { held, unsent, stalled } = useAttempt(attemptId, ({ sitting, stalled }) => ({
    held: sitting.held.entries.filter(({ choice }) => choice !== null).length,
    unsent: countUnsentAnswers(sitting),
    stalled,
  }));
  const { icon, tone, text } = statusOf(held, unsent, online && !stalled);
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} colour={tone.colour} size={14} />
      <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.2} className={`shrink ${tone.text}`}>
        {text}
      </Text>
    </View>
  );
}
