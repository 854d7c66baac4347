import type { Test } from '@mba/domain/api/tests';
import { SECTION_NAMES } from '@mba/domain/exams';
import { MARKS } from '@mba/domain/marking';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { Figure } from './Figure';
import { Panel } from './Panel';
import { clockText, counted, signedMarks } from './wording';

export function Marking({ test: { exam } }: { test: Test }) {
  return (
    <Panel title="Marking">
      <View className="flex-row flex-wrap gap-3">
        <Figure label="Correct" value={signedMarks(MARKS.correct)} className="text-brand" />
        <Figure label="Wrong" value={signedMarks(MARKS.wrong)} className="text-wrong" />
        <Figure label="Skipped" value={signedMarks(MARKS.skipped)} className="text-secondary" />
      </View>
      {exam && exam !== 'CAT' && (
        <Text variant="hint">
          The real {exam} is marked differently. This mock uses {signedMarks(MARKS.correct)} and{' '}
          {signedMarks(MARKS.wrong)}, with four options to a question, like every test here.
        </Text>
      )}
    </Panel>
  );
}

export function SectionTimes({ test: { sections, sectionTimesMin, durationMin } }: { test: Test }) {
  const shared = sections.length > 1 ? `They share the ${durationMin} minutes.` : undefined;
  return (
    <Panel title="Sections" hint={sectionTimesMin ? 'In this order, each on its own clock.' : shared}>
      {sections.map(({ section, count }, place) => {
        const minutes = sections.length === 1 ? durationMin : sectionTimesMin?.[place];
        return (
          <View key={section} className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="strong">{SECTION_NAMES[section]}</Text>
            <Text variant="hint">
              {counted(count, 'question')}
              {minutes ? ` · ${minutes} min` : ''}
            </Text>
          </View>
        );
      })}
    </Panel>
  );
}

function rulesOf({ kind, sections, sectionTimesMin, durationMin, closesAt, resultBy }: Test) {
  const rules: [LucideIcon, string][] = [
    [Timer, 'The timer cannot be paused. At zero, the test submits itself.'],
  ];
  if (sectionTimesMin)
    rules.push([Lock, 'You cannot leave a section early, or go back to one that has ended.']);
  else if (sections.length > 1) rules.push([ArrowLeftRight, 'Move between sections whenever you like.']);
  rules.push(
    [Flag, 'An answer counts even if you mark it for review.'],
    [
      WifiOff,
      'If your connection drops, carry on. Answers are saved on this phone, and count if you reconnect within 5 minutes of the end.',
    ],
  );
  if (kind === 'LIVE' && resultBy) {
    rules.push(
      [
        Trophy,
        `You get one attempt. Start before ${clockText(Date.parse(closesAt))} and you have the full ${durationMin} minutes.`,
      ],
      [
        Hourglass,
        `Your score shows at once. Percentile, rank and solutions follow by ${clockText(Date.parse(resultBy))}.`,
      ],
    );
  } else
    rules.push([Trophy, 'You can retake it, but only your first attempt counts for percentile and rank.']);
  return rules;
}

export function Rules({ test }: { test: Test }) {
  return (
    <Panel title="Rules">
      {rulesOf(test).map(([icon, rule]) => (
        <View key={rule} className="flex-row gap-3">
          <Icon icon={icon} colour="brand" />
          <Text className="flex-1 text-sm">{rule}</Text>
        </View>
      ))}
    </Panel>
  );
}
