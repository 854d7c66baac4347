import { useEffect, useState } from 'react';
import { createListeners } from '@/src/lib/listeners';

const listeners = createListeners<[serverTime: number]>();
let anchor: { server: number; wall: number; monotonic: number } | undefined;

/** Calls `listener` with the server's clock, in epoch ms, on every reply. */
export const onServerTime = listeners.add;

export function noteServerTime(server: number) {
  anchor = { server, wall: Date.now(), monotonic: performance.now() };
  listeners.emit(server);
}

export function forgetServerTime() {
  anchor = undefined;
}

/** The server's clock as last heard, moved on; the phone's own until the first reply. */
export function serverNow(): number {
  if (!anchor) return Date.now();
  // The monotonic clock stops in sleep, and the wall clock can be set back.
  return anchor.server + Math.round(Math.max(Date.now() - anchor.wall, performance.now() - anchor.monotonic));
}

/** `serverNow()`, refreshed at each whole `stepMs`. Call it in the smallest component that shows the time. */
export function useNow(stepMs = 1000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = () => {
      timer = setTimeout(tick, stepMs - (serverNow() % stepMs));
    };
    const tick = () => {
      clearTimeout(timer);
      setNow(serverNow());
      schedule();
    };
    schedule();
    const stopListening = onServerTime(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [stepMs]);
  return now;
}
