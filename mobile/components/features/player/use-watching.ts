import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useInForeground } from '@/src/services/connectivity';
import { actionsFor } from '@/src/stores/player-actions';

/** Time counts towards a question only while the taker can see it. */
export function useWatching(attemptId: string, shown: boolean) {
  const focused = useIsFocused();
  const watching = useInForeground() && focused && shown;
  useEffect(() => (watching ? actionsFor(attemptId).watch() : undefined), [attemptId, watching]);
}
