import { canReach, positionOf } from '@mba/domain/sitting';
import { useMemo } from 'react';
import { toast } from '@/components/ui';
import { haptics } from '@/src/platform/haptics';
import { myAttempt } from '@/src/stores/player';
import { actionsFor } from '@/src/stores/player-actions';

function controlsFor(attemptId: string) {
  const actions = actionsFor(attemptId);
  // Read at the press, so that the buttons need not render again for each question.
  const here = () => {
    const sitting = myAttempt(attemptId)?.sitting;
    return sitting ? positionOf(sitting) : -1;
  };
  return {
    ...actions,
    choose(position: number, index: number) {
      haptics.tap();
      actions.choose(position, index);
    },
    answer: (index: number) => actions.choose(here(), index),
    clear: () => actions.choose(here(), null),
    mark: () => actions.toggleMark(here()),
    previous: () => actions.goTo(here() - 1),
    next() {
      const sitting = myAttempt(attemptId)?.sitting;
      const next = here() + 1;
      if (!sitting?.questions[next] || canReach(sitting, next)) return actions.goTo(next);
      toast.info('That was the last question here. The next section opens when this clock ends.');
    },
  };
}

export type Controls = ReturnType<typeof controlsFor>;

/** The taker's actions, applied to the question on screen. */
export const useControls = (attemptId: string) => useMemo(() => controlsFor(attemptId), [attemptId]);

/** What a key does on a computer, if anything. */
export function shortcutFor(key: string, controls: Controls): (() => void) | undefined {
  const option = Math.max(['a', 'b', 'c', 'd'].indexOf(key.toLowerCase()), ['1', '2', '3', '4'].indexOf(key));
  if (option >= 0) return () => controls.answer(option);
  const { previous, next, mark, clear } = controls;
  return { arrowleft: previous, arrowright: next, m: mark, x: clear }[key.toLowerCase()];
}
