import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Crowd } from '../core/batch';
import { lullIn } from '../core/lull';

/** Two full batches: enough that the database never waits for work. */
export const MOST_QUEUED = 500;
const ADMITTED_AT_A_TIME = 100;
const LONGEST_ACCEPTING_MS = 50;

/**
 * While the database is behind, connections take turns to be read. A request that waits in the kernel's
 * buffer costs this process nothing, and one that has been read costs 7 KB until it is answered.
 */
export function admitInTurn(server: Server, crowd: Crowd): void {
  const held: Socket[] = [];
  let accepted = 0;
  const isBehind = () => crowd.queued >= MOST_QUEUED;

  async function admit(): Promise<void> {
    while (held.length > 0) {
      await sleep(1);
      // Node accepts one connection a turn, so busy turns would leave new ones in the backlog to the end.
      await lullIn(() => accepted, LONGEST_ACCEPTING_MS);
      if (!isBehind()) for (const socket of held.splice(0, ADMITTED_AT_A_TIME)) socket.resume();
    }
  }

  function holdIfBehind(socket: Socket): void {
    if ((held.length > 0 || isBehind()) && held.push(socket.pause()) === 1) void admit();
  }

  server.on('connection', (socket) => {
    accepted += 1;
    crowd.arrivals += 1;
    // After the tick in which Node starts to read it.
    process.nextTick(holdIfBehind, socket);
  });
  server.on('request', ({ socket }, response) => response.on('finish', () => holdIfBehind(socket)));
}
