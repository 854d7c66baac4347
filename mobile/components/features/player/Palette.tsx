import { SECTION_NAMES } from '@mba/domain/exams';
import { countOf, PALETTE_STATES, type PaletteState } from '@mba/domain/palette';
import { positionOf } from '@mba/domain/sitting';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { TextSizeControl } from '@/components/features/question/TextSizeControl';
import { Icon, Segmented, Text, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { PaletteTile, STATE_NAMES } from './PaletteTile';
import { Timer } from './Timer';
import { useAttempt, useSections } from './use-attempt';

interface PaletteProps {
  attemptId: string;
  onPick: (position: number) => void;
}

interface CellProps extends Pick<PaletteProps, 'onPick'> {
  position: number;
  state: PaletteState;
  current: boolean;
}

const Cell = memo(function Cell({ position, state, current, onPick }: CellProps) {
  return (
    <Touchable
      aria-label={`Question ${position + 1}, ${STATE_NAMES[state].toLowerCase()}${current ? ', on screen' : ''}`}
      onPress={() => onPick(position)}
      className={cn(
        'h-[52px] w-[52px] items-center justify-center rounded-panel border-2',
        current ? 'border-text' : 'border-transparent',
      )}
    >
      <PaletteTile state={state} figure={position + 1} />
    </Touchable>
  );
});

function Legend({ states }: { states: PaletteState[] }) {
  return (
    <View role="list" aria-label="Legend" className="flex-row flex-wrap gap-y-2 rounded-panel bg-card p-3">
      {PALETTE_STATES.map((state) => (
        <View
          key={state}
          accessible
          role="listitem"
          aria-label={`${STATE_NAMES[state]}: ${countOf(states, state)}`}
          className="min-w-[50%] max-w-full flex-row items-center gap-2"
        >
          <PaletteTile small state={state} figure={countOf(states, state)} />
          <Text variant="caption" className="shrink">
            {STATE_NAMES[state]}
            {state === 'answeredAndMarked' && ' (will be scored)'}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Locked sections in their order, each with its own clock. */
function SectionClocks({ attemptId }: { attemptId: string }) {
  const { test, running } = useAttempt(attemptId, ({ sitting }) => ({
    test: sitting.test,
    running: sitting.sectionIndex,
  }));
  return (
    <View role="list" aria-label="Sections" className="flex-row gap-2">
      {test.sections.map(({ section }, index) => (
        <View
          key={section}
          accessible
          role="listitem"
          className={cn(
            'flex-1 items-center rounded-panel py-2',
            index === running ? 'bg-brand-tint' : 'bg-muted',
          )}
        >
          <Text
            maxFontSizeMultiplier={1.3}
            className={cn('font-semibold text-sm', index === running ? 'text-brand' : 'text-secondary')}
          >
            {SECTION_NAMES[section]}
          </Text>
          {index === running ? (
            <Timer attemptId={attemptId} className="text-xs" />
          ) : (
            <View className="flex-row items-center gap-1">
              <Icon icon={Lock} colour="secondary" size={12} />
              <Text variant="caption" maxFontSizeMultiplier={1.2}>
                {index < running ? 'Locked' : `${test.sectionTimesMin?.[index]} min`}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

/** One section's questions at a time. */
export function Palette({ attemptId, onPick }: PaletteProps) {
  const sections = useSections(attemptId);
  const { position, sectionIndex, locked } = useAttempt(attemptId, ({ sitting }) => ({
    position: positionOf(sitting),
    sectionIndex: sitting.sectionIndex,
    locked: sitting.test.sectionTimesMin !== null,
  }));
  // A look at another section lasts until the question changes.
  const [peek, setPeek] = useState<{ section: string; from: number }>();
  const peeked =
    peek?.from === position ? sections.find(({ section }) => section === peek.section) : undefined;
  const shown = peeked ?? sections[sectionIndex];
  if (!shown) return null;
  return (
    <>
      {locked && <SectionClocks attemptId={attemptId} />}
      {!locked && sections.length > 1 && (
        <Segmented
          label="Sections"
          options={sections.map(({ section }) => ({ value: section, label: SECTION_NAMES[section] }))}
          value={shown.section}
          onChange={(section) => setPeek({ section, from: position })}
        />
      )}
      <View className="flex-row flex-wrap">
        {shown.cells.map((cell) => (
          <Cell key={cell.position} {...cell} current={cell.position === position} onPick={onPick} />
        ))}
      </View>
      <Legend states={shown.states} />
      <TextSizeControl />
    </>
  );
}

/** The palette as a column of a wide screen, with `children` fixed under it. */
export function SidePalette({ children, ...props }: PaletteProps & { children: ReactNode }) {
  return (
    <View role="navigation" aria-label="Questions" className="w-[360px] border-l border-border">
      <ScrollView contentContainerClassName="gap-3 p-4">
        <Palette {...props} />
      </ScrollView>
      {children}
    </View>
  );
}
