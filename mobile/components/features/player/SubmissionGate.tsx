import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenHeader } from '@/components/layout';
import { Banner, SkeletonRows } from '@/components/ui';
import {
  loadSittings,
  markEndingSeen,
  myAttempt,
  savedNotices,
  usePlayer,
  useSittingsLoaded,
} from '@/src/stores/player';
import { submissions } from '@/src/stores/player-submission';
import { useUser } from '@/src/stores/session';
import { WaitingScreen } from './WaitingScreen';

interface SubmissionGateProps {
  attemptId: string;
  /** A whole screen. */
  children: ReactNode;
}

function useNotice(attemptId: string) {
  const userId = useUser().id;
  const [notice, setNotice] = useState<string | null>(null);
  useEffect(() => {
    markEndingSeen(attemptId);
    void savedNotices.read(userId, attemptId).then((saved) => saved && setNotice(saved));
  }, [userId, attemptId]);
  const fresh = usePlayer(({ endings: { [attemptId]: ending } }) =>
    ending?.userId === userId ? ending.notice : null,
  );
  return fresh ?? notice;
}

function WithNotice({ attemptId, children }: SubmissionGateProps) {
  const notice = useNotice(attemptId);
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      {notice && (
        <View className="w-full max-w-[720px] self-center px-5" style={{ paddingTop: insets.top + 12 }}>
          <Banner tone="wrong" icon={CircleAlert} message={notice} />
        </View>
      )}
      <SafeAreaInsetsContext value={notice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

/** Holds a result back until the server has had its submission. */
export function SubmissionGate({ attemptId, children }: SubmissionGateProps) {
  const loaded = useSittingsLoaded();
  const queued = submissions.usePending(attemptId);
  const submitted = usePlayer((state) => myAttempt(attemptId, state)?.sitting.submitted === true);
  useEffect(() => void loadSittings(), []);
  if (submitted) return <WaitingScreen attemptId={attemptId} />;
  if (loaded && !queued) return <WithNotice attemptId={attemptId}>{children}</WithNotice>;
  return (
    <Screen header={<ScreenHeader title="Result" />}>
      <SkeletonRows />
    </Screen>
  );
}
