import { setImmediate as nextTurn } from 'node:timers/promises';

/** Waits until two turns of the event loop in a row add nothing to a count, or until the time is up. */
export async function lullIn(count: () => number, longestMs: number): Promise<void> {
  const until = performance.now() + longestMs;
  let quietTurns = 0;
  do {
    const before = count();
    await nextTurn();
    quietTurns = count() > before ? 0 : quietTurns + 1;
  } while (quietTurns < 2 && performance.now() < until);
}
