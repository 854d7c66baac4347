import { formatTimer } from '@mba/domain/exam-clock';
import { SECOND } from '@mba/domain/india-time';
import { phaseOf } from '@mba/domain/sitting';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon, Text, type Tone, TONES, Touchable, useCramped } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { useAppNavigation } from '@/src/lib/navigation';
import { useRunningAttempts } from '@/src/services/attempts';
import { useNow } from '@/src/services/server-clock';
import { attemptsIn, type Ending, usePlayer } from '@/src/stores/player';
import { useUser } from '@/src/stores/session';
import { Timer } from './Timer';
import { useAttempt } from './use-attempt';
import { WILL_SUBMIT } from './WaitingScreen';

interface StripProps {
  attemptId: string;
  title: string;
  /** Under the title. */
  children: ReactNode;
  look: { tone: Tone; icon: LucideIcon; action: string; route: 'TestPlayer' | 'Result' };
}

const RUNNING: StripProps['look'] = {
  tone: 'chosen',
  icon: TimerIcon,
  action: 'Resume',
  route: 'TestPlayer',
};
const WAITING: StripProps['look'] = { tone: 'warning', icon: CloudOff, action: 'View', route: 'TestPlayer' };
const SCORED: StripProps['look'] = { tone: 'brand', icon: CircleCheck, action: 'Result', route: 'Result' };
const CUT_SHORT: StripProps['look'] = { ...SCORED, tone: 'warning', icon: CircleAlert };

function Strip({ attemptId, title, children, look: { tone, icon, action, route } }: StripProps) {
  const navigation = useAppNavigation();
  const cramped = useCramped();
  const { tint, text, colour } = TONES[tone];
  return (
    <Touchable
      onPress={() => navigation.navigate(route, { attemptId })}
      className={cn('flex-row items-center gap-3 rounded-panel px-4 py-1.5', tint)}
    >
      {!cramped && <Icon icon={icon} colour={colour} />}
      <View className="flex-1">
        <Text numberOfLines={1} maxFontSizeMultiplier={1.3} className="font-semibold text-sm">
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {children}
        </Text>
      </View>
      <Text maxFontSizeMultiplier={1.3} className={cn('font-extrabold text-sm', text)}>
        {action}
      </Text>
    </Touchable>
  );
}

function OnThisPhone({ attemptId }: { attemptId: string }) {
  const { test, open } = useAttempt(attemptId, ({ sitting }) => ({
    test: sitting.test,
    open: phaseOf(sitting) === 'open',
  }));
  return (
    <Strip attemptId={attemptId} title={test.title} look={open ? RUNNING : WAITING}>
      {open && <Timer attemptId={attemptId} className="text-xs" />}
      {open ? ` left${test.sectionTimesMin ? ' in this section' : ''}` : WILL_SUBMIT}
    </Strip>
  );
}

function Elsewhere({ id, title, deadline }: { id: string; title: string; deadline: string }) {
  const seconds = Math.ceil((Date.parse(deadline) - useNow()) / SECOND);
  if (seconds <= 0) return null;
  return (
    <Strip attemptId={id} title={title} look={RUNNING}>
      {`${formatTimer(seconds)} left`}
    </Strip>
  );
}

function Ended({ attemptId, title, notice }: Ending & { attemptId: string }) {
  return (
    <Strip attemptId={attemptId} title={title} look={notice ? CUT_SHORT : SCORED}>
      {notice ?? 'Submitted'}
    </Strip>
  );
}

/** Home's header must leave room for Home; the Tests tab has the rest. */
const MOST_STRIPS = 2;

/** Strips in Home's header: tests that are running, here or on another device, and any that ended unseen. */
export function ResumeBanner() {
  const userId = useUser().id;
  const localIds = usePlayer(
    useShallow((state) => attemptsIn(state, userId).map(({ sitting }) => sitting.id)),
  );
  const endings = usePlayer(({ endings }) => endings);
  const running = useRunningAttempts().data ?? [];
  return [
    ...localIds.map((id) => <OnThisPhone key={id} attemptId={id} />),
    ...running
      .filter(({ id }) => !localIds.includes(id) && !endings[id])
      .map((each) => <Elsewhere key={each.id} {...each} />),
    ...Object.entries(endings)
      .filter(([, ending]) => ending.userId === userId && !ending.seen)
      .map(([id, ending]) => <Ended key={id} attemptId={id} {...ending} />),
  ].slice(0, MOST_STRIPS);
}
