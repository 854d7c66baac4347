import { View } from 'react-native';
import { cn } from '@/src/lib/cn';
import type { SittingState } from './useSitting';

/** A segment for each question, coloured as it is answered. The summary gives the same in words. */
export function SittingProgress({ sitting: { list, position, outcomes } }: { sitting: SittingState }) {
  function fillOf(id: string, place: number) {
    const outcome = outcomes[id];
    if (outcome) return outcome.correct ? 'bg-chart' : 'bg-wrong';
    return place === position ? 'bg-outline' : 'bg-muted';
  }
  return (
    <View
      role="progressbar"
      aria-label="Questions answered"
      aria-valuemin={0}
      aria-valuemax={list.items.length}
      aria-valuenow={Object.keys(outcomes).length}
      className="flex-row gap-1 px-5 pb-1 pt-2"
    >
      {list.items.map(({ id }, place) => (
        <View key={id} className={cn('h-1.5 flex-1 rounded-full', fillOf(id, place))} />
      ))}
    </View>
  );
}
