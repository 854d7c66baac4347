import { SECTION_NAMES } from '@mba/domain/exams';
import { type PaletteState, summaryOf } from '@mba/domain/palette';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { useSections } from './use-attempt';

const COLUMNS = ['Answered', 'Marked', 'Not visited'];

function Line({ name, states, strong }: { name: string; states: PaletteState[]; strong?: boolean }) {
  const { answered, marked, notVisited, total } = summaryOf(states);
  const look = cn('flex-1 text-sm', strong ? 'font-extrabold' : 'font-semibold');
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${answered} of ${total} answered, ${marked} marked, ${notVisited} not visited`}
      className="flex-row items-center border-t border-border px-3 py-2.5"
    >
      {[name, `${answered}/${total}`, marked, notVisited].map((cell, column) => (
        <Text key={column} maxFontSizeMultiplier={1.3} className={cn(look, column > 0 && 'text-center')}>
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** Answered, marked and unvisited questions, by section. */
export function AnswerSummary({ attemptId }: { attemptId: string }) {
  const sections = useSections(attemptId);
  return (
    <View className="rounded-panel border border-border bg-card">
      <View aria-hidden className="flex-row items-center px-3 py-2">
        <View className="flex-1" />
        {COLUMNS.map((column) => (
          <Text key={column} variant="caption" maxFontSizeMultiplier={1.15} className="flex-1 text-center">
            {column}
          </Text>
        ))}
      </View>
      <View role="list" aria-label="Your answers">
        {sections.map(({ section, states }) => (
          <Line key={section} name={SECTION_NAMES[section]} states={states} />
        ))}
        {sections.length > 1 && (
          <Line name="Total" states={sections.flatMap(({ states }) => states)} strong />
        )}
      </View>
    </View>
  );
}
