import { formatPercentile } from '@mba/domain/percentile';
import { type LiveHeadline, liveHeadline } from '@mba/domain/test-phase';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Radio from 'lucide-react-native/icons/radio';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { BrandFill, Icon, Text, TONES, Touchable, type Tone, useCramped, Skeleton } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import { useLocalAttempt } from '@/src/services/attempts';
import { useNow } from '@/src/services/server-clock';
import { useLiveToday } from '@/src/services/tests';
import { clockText, countdownText, marksText, whenText } from './wording';

interface Strip {
  icon: LucideIcon;
  /** Without one, the strip is filled with the brand's gradient. */
  tone?: Tone;
  title: string;
  hint: string;
  action?: string;
}

function stripFor(headline: LiveHeadline, now: number): Strip {
  if (headline.phase === 'upcoming') {
    const { opensAt } = headline;
    const title = `Live test in ${countdownText(opensAt, now)}`;
    return { icon: AlarmClock, tone: 'brand', title, hint: `Opens ${whenText(opensAt, now)}` };
  }
  const { closesAt, resultBy, attempts } = headline.test;
  const [attempt] = attempts;
  if (!attempt) {
    const hint = `Entry closes in ${countdownText(Date.parse(closesAt), now)}`;
    return { icon: Radio, title: 'Live test is on now', hint, action: 'Join' };
  }
  const score = `Score ${marksText(attempt.score)}`;
  if (attempt.percentile === null) {
    const hint = `${score} · Ready by ${clockText(Date.parse(resultBy ?? closesAt))}`;
    return { icon: Hourglass, tone: 'warning', title: 'Percentile pending', hint };
  }
  const hint = `${score} · ${formatPercentile(attempt.percentile)} percentile`;
  return { icon: Trophy, tone: 'brand', title: 'Your live result is ready', hint };
}

/** A full-width strip in Home's header, under the greeting: the day's live test. */
export function LiveStatus() {
  const navigation = useAppNavigation();
  const now = useNow();
  const cramped = useCramped();
  const today = useLiveToday();
  const headline = liveHeadline(today.data?.items ?? [], now);
  const local = useLocalAttempt(headline?.test?.id ?? '');
  // It keeps the strip's place, so that the tabs below do not move from under a thumb.
  if (today.isLoading) return <Skeleton className="h-[52px] rounded-panel" />;
  // The player's banner, just below, offers Resume for every running test.
  if (!headline || headline.phase === 'running' || local) return null;

  const { test } = headline;
  const { icon, tone, title, hint, action } = stripFor(headline, now);
  const colour = tone ? TONES[tone].colour : 'onFill';
  const onFill = !tone && 'text-on-fill';

  function open() {
    const attempt = test?.attempts[0];
    if (attempt) navigation.navigate('Result', { attemptId: attempt.id });
    else if (test) navigation.navigate('TestLobby', { testId: test.id });
    else goHome(navigation, 'Tests');
  }

  return (
    <Touchable
      testID="live-status"
      aria-label={[title, hint, action].filter(Boolean).join('. ')}
      onPress={open}
      className={cn('flex-row items-center gap-3 rounded-panel px-4 py-2', tone && TONES[tone].tint)}
    >
      {!tone && <BrandFill radius={16} />}
      {!cramped && <Icon icon={icon} colour={colour} size={22} />}
      <View className="flex-1">
        <Text maxFontSizeMultiplier={1.3} className={cn('font-extrabold text-sm', onFill)}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3} className={cn(onFill)}>
          {hint}
        </Text>
      </View>
      {action ? (
        <View className="rounded-full bg-page px-4 py-1.5">
          <Text maxFontSizeMultiplier={1.3} className="font-extrabold text-sm text-brand">
            {action}
          </Text>
        </View>
      ) : (
        <Icon icon={ChevronRight} colour={colour} />
      )}
    </Touchable>
  );
}
