import { setImmediate as nextTurn } from 'node:timers/promises';
import { isOutage } from '../db/database';
import type { Core } from './core';
import { lullIn } from './lull';

interface Waiter<Request, Result> {
  request: Request;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** What presses on one server, over all of its queues. */
export interface Crowd {
  /** Requests that wait for a batch. */
  queued: number;
  /** Requests and connections so far. */
  arrivals: number;
}

const MOST_IN_A_BATCH = 250;
// A commit has a fixed cost, so a lane beyond the first opens only for this many requests, or after a wait.
const WORTH_A_LANE = 24;
const LONGEST_GATHERING_MS = 50;

/**
 * Group commit: requests that arrive while the database is busy go to it together, in the order of arrival.
 * `run` answers each request in its place, with an Error for one that it refuses. It must be safe to run again.
 */
export function batched<Request, Result>(
  { engine, crowd }: Pick<Core, 'engine' | 'crowd'>,
  run: (requests: Request[]) => Promise<(Result | Error)[]>,
): (request: Request) => Promise<Result> {
  // With a database server, batches can be read, marked, written and flushed to disk all at the same time.
  const lanes = engine === 'embedded' ? 1 : 4;
  let freeLanes = lanes;
  const queue: Waiter<Request, Result>[] = [];
  let gathering = false;
  let impatience: NodeJS.Timeout | undefined;

  async function settle(waiters: Waiter<Request, Result>[]): Promise<void> {
    try {
      const results = await run(waiters.map(({ request }) => request));
      waiters.forEach(({ resolve, reject }, index) => {
        const result = results[index] as Result | Error;
        if (result instanceof Error) reject(result);
        else resolve(result);
      });
    } catch (error) {
      if (waiters.length === 1 || isOutage(error)) return waiters.forEach(({ reject }) => reject(error));
      // Halving finds the request at fault, and the others still succeed.
      await settle(waiters.slice(0, waiters.length >> 1));
      await settle(waiters.slice(waiters.length >> 1));
    }
  }

  function send(): void {
    clearTimeout(impatience);
    impatience = undefined;
    if (freeLanes === 0 || queue.length === 0) return;
    const waiters = queue.splice(0, MOST_IN_A_BATCH);
    crowd.queued -= waiters.length;
    freeLanes -= 1;
    void settle(waiters).then(() => {
      freeLanes += 1;
      advance();
    });
    advance();
  }

  // The embedded engine stops this process while it works, so a batch waits while each turn of the event loop
  // brings more. That makes fuller batches, and in a burst it lets the waiting connections in: Node accepts
  // one a turn, and those that overflow the backlog try again only after many seconds.
  async function gather(): Promise<void> {
    gathering = true;
    await (engine === 'embedded' ? lullIn(() => crowd.arrivals, LONGEST_GATHERING_MS) : nextTurn());
    gathering = false;
    if (freeLanes === lanes) send();
  }

  function advance(): void {
    if (freeLanes === 0 || queue.length === 0) return;
    // At once, not at the turn's end: else the lanes fall into step, and every thread waits on one.
    if (lanes > 1 && queue.length >= WORTH_A_LANE) send();
    else if (freeLanes < lanes) impatience ??= setTimeout(send, LONGEST_GATHERING_MS);
    else if (!gathering) void gather();
  }

  return (request) =>
    new Promise((resolve, reject) => {
      queue.push({ request, resolve, reject });
      crowd.queued += 1;
      crowd.arrivals += 1;
      advance();
    });
}
