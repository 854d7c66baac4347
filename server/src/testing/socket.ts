import { once } from 'node:events';
import { SOCKET_PATH, type ServerEvent } from '@mba/domain/api/events';
import { WebSocket } from 'ws';

/** A real socket that has said hello, with the events that it has heard and the code that it closes with. */
export async function openSocket(origin: string, token: string) {
  const socket = new WebSocket(origin + SOCKET_PATH);
  const events: ServerEvent[] = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { events, closed };
}
