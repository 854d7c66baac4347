import { setImmediate as nextTurn } from 'node:timers/promises';
import { isOutage } from '../db/database';
import type { Core } from './core';

interface Waiter<Request, Result> {
  request: Request;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

const MOST_IN_A_BATCH = 250;

/**
 * Group commit: requests that arrive while the database is busy go to it together, in the order of arrival.
 * `run` answers each request in its place, with an Error for one that it refuses. It must be safe to run again.
 */
export function batched<Request, Result>(
  { engine }: Pick<Core, 'engine'>,
  run: (requests: Request[]) => Promise<(Result | Error)[]>,
): (request: Request) => Promise<Result> {
  // With a database server, a second lane lets this process prepare one batch while the other commits.
  let freeLanes = engine === 'embedded' ? 1 : 2;
  // The embedded engine stops this process while it works, so there it pays to wait for a fuller batch.
  const gatherMs = engine === 'embedded' ? 25 : 0;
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

  // Node accepts one connection in each turn of its loop, so a batch waits for as long as each turn brings more.
  async function gather(): Promise<void> {
    const until = performance.now() + gatherMs;
    let size;
    do {
      size = queue.length;
      await nextTurn();
    } while (queue.length > size && queue.length < MOST_IN_A_BATCH && performance.now() < until);
  }

  async function drain(): Promise<void> {
    if (gathering || freeLanes === 0 || queue.length === 0) return;
    gathering = true;
    await gather();
    gathering = false;
    freeLanes -= 1;
    const settling = settle(queue.splice(0, MOST_IN_A_BATCH));
    void drain();
    await settling;
    freeLanes += 1;
    void drain();
  }

  return (request) =>
    new Promise((resolve, reject) => {
      queue.push({ request, resolve, reject });
      void drain();
    });
}
