import { setImmediate as nextTurn } from 'node:timers/promises';
import { isOutage } from '../db/database';
import type { Core } from './core';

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
// A commit has a fixed cost, so a lane beyond the first opens only for this many requests.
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
  // With a database server, one batch can be read from the network while another is marked and a third commits.
  const lanes = engine === 'embedded' ? 1 : 3;
  let freeLanes = lanes;
  const queue: Waiter<Request, Result>[] = [];
  let gathering = false;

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

  // A batch waits while each turn of the event loop brings more requests. On the embedded engine, which stops
  // this process while it works, that makes fuller batches. In a burst it lets the waiting connections in:
  // Node accepts one a turn, and those that overflow the backlog try again only after many seconds.
  async function gather(): Promise<void> {
    const until = performance.now() + LONGEST_GATHERING_MS;
    const worthWaiting = () => engine === 'embedded' || queue.length >= MOST_IN_A_BATCH;
    for (let quietTurns = 0; quietTurns < 2;) {
      const { arrivals } = crowd;
      await nextTurn();
      quietTurns = crowd.arrivals > arrivals ? 0 : quietTurns + 1;
      if (!worthWaiting() || performance.now() > until) return;
    }
  }

  async function drain(): Promise<void> {
    if (gathering || freeLanes === 0 || queue.length < (freeLanes === lanes ? 1 : WORTH_A_LANE)) return;
    gathering = true;
    await gather();
    gathering = false;
    const shares = Math.max(1, Math.min(freeLanes, Math.floor(queue.length / WORTH_A_LANE)));
    freeLanes -= 1;
    const size = Math.min(MOST_IN_A_BATCH, Math.ceil(queue.length / shares));
    crowd.queued -= size;
    const settling = settle(queue.splice(0, size));
    void drain();
    await settling;
    freeLanes += 1;
    void drain();
  }

  return (request) =>
    new Promise((resolve, reject) => {
      queue.push({ request, resolve, reject });
      crowd.queued += 1;
      crowd.arrivals += 1;
      void drain();
    });
}
