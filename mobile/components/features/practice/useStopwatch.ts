import { PRACTICE_LIMITS } from '@mba/domain/api/practice';
import { SECOND } from '@mba/domain/india-time';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => focusManager.subscribe(listener);

/** Times each question while it is in view, so that a phone left in a pocket adds nothing. */
export function useStopwatch(shownId: string | undefined): (questionId: string) => number {
  const inForeground = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const timedId = useIsFocused() && inForeground ? shownId : undefined;
  const spent = useRef(new Map<string, number>());
  const startedAt = useRef(0);

  useEffect(() => {
    if (!timedId) return;
    const totals = spent.current;
    const start = (startedAt.current = performance.now());
    return () => void totals.set(timedId, (totals.get(timedId) ?? 0) + performance.now() - start);
  }, [timedId]);

  return (questionId) => {
    const running = questionId === timedId ? performance.now() - startedAt.current : 0;
    const seconds = Math.round(((spent.current.get(questionId) ?? 0) + running) / SECOND);
    return Math.min(Math.max(1, seconds), PRACTICE_LIMITS.secondsPerAnswer);
  };
}
