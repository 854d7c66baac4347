import { setImmediate as breathe } from 'node:timers/promises';
import websocket from '@fastify/websocket';
import { SOCKET_PATH, SOCKET_SIGNED_OUT, socketHello } from '@mba/domain/api/events';
import { LIMITS } from '@mba/domain/limits';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Core } from '../core/core';
import { Refusal } from '../core/refusal';
import { authenticate, VIEWERS } from '../core/sessions';

interface Listener {
  socket: WebSocket;
  token: string;
  answeredPing: boolean;
}

const HELLO_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const TRY_AGAIN = 1013;
// Writing to thousands of sockets in one go would hold up every request meanwhile.
const SLICE = 250;

const closeFor = (socket: WebSocket) => (error: unknown) =>
  socket.close(error instanceof Refusal ? SOCKET_SIGNED_OUT : TRY_AGAIN);

function tokenIn(message: string): string {
  try {
    return socketHello.parse(JSON.parse(message)).token;
  } catch {
    return '';
  }
}

export async function serveSockets(app: FastifyInstance, core: Core): Promise<void> {
  const byUser = new Map<string, Set<Listener>>();

  async function forEveryone(act: (listener: Listener) => void): Promise<void> {
    let count = 0;
    for (const listeners of byUser.values()) {
      listeners.forEach(act);
      if (++count % SLICE === 0) await breathe();
    }
  }

  async function admit(socket: WebSocket, token: string): Promise<void> {
    const { id } = await authenticate(core, token);
    if (socket.readyState !== socket.OPEN) return;
    const listeners = byUser.get(id) ?? new Set();
    if (listeners.size >= LIMITS.socketsPerUser) {
      return socket.close(TRY_AGAIN, `An account can have at most ${LIMITS.socketsPerUser} sockets.`);
    }
    const listener = { socket, token, answeredPing: true };
    byUser.set(id, listeners.add(listener));
    socket.on('pong', () => (listener.answeredPing = true));
    socket.on('close', () => listeners.delete(listener) && listeners.size === 0 && byUser.delete(id));
    socket.send('{"type":"ready"}');
  }

  core.signals.on('event', (event, userId) => {
    if (userId) return byUser.get(userId)?.forEach(({ socket }) => socket.send(JSON.stringify(event)));
    const message = JSON.stringify(event);
    void forEveryone(({ socket }) => socket.send(message));
  });
  core.signals.on('stale', (cache, userId) => {
    if (cache !== VIEWERS || !userId) return;
    // Deferred, so that the cache has dropped the old sessions first.
    queueMicrotask(() =>
      byUser
        .get(userId)
        ?.forEach(({ socket, token }) => void authenticate(core, token).catch(closeFor(socket))),
    );
  });
  // Events were missed; a client refreshes what it shows when it reconnects.
  core.signals.on('gap', () => void forEveryone(({ socket }) => socket.close(TRY_AGAIN)));

  const heartbeat = setInterval(() => {
    void forEveryone((listener) => {
      if (!listener.answeredPing) return listener.socket.terminate();
      listener.answeredPing = false;
      listener.socket.ping();
    });
  }, PING_EVERY_MS).unref();
  app.addHook('preClose', async () => {
    clearInterval(heartbeat);
    // A phone in a tunnel would never answer a polite close.
    app.websocketServer.clients.forEach((socket) => socket.terminate());
  });

  await app.register(websocket, { options: { maxPayload: 1024 } });
  app.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    const waiting = setTimeout(() => socket.close(TRY_AGAIN), HELLO_WITHIN_MS).unref();
    socket.once('message', (message) => {
      clearTimeout(waiting);
      admit(socket, tokenIn(String(message))).catch(closeFor(socket));
    });
  });
}
