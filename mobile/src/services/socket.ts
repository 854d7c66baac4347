import { serverEvent, SOCKET_PATH, SOCKET_SIGNED_OUT, type ServerEvent } from '@mba/domain/api/events';
import { focusManager, type QueryKey } from '@tanstack/react-query';
import { backoffMs } from '@/src/lib/backoff';
import { parseJson } from '@/src/lib/json';
import { createListeners } from '@/src/lib/listeners';
import { SERVER_URL } from '@/src/platform/server-url';
import { expireSession } from '@/src/stores/session';
import { onWake } from './connectivity';
import { queryClient } from './query-client';

export const POLL_MS = 15_000;
const HANDSHAKE_MS = 10_000;
/** Events this close together cost one fetch. */
const GATHER_MS = 250;

const listeners = createListeners<[event: ServerEvent]>();
const refreshed = new Map<QueryKey, ServerEvent['type'][]>();

/** Calls `listener` with every event. Events sent while disconnected are lost, so prefer `refreshOn`. */
export const onServerEvent = listeners.add;

/**
 * Keeps the queries under `queryKey` current: they are refreshed on these events, on reconnecting, and
 * every 15 seconds while disconnected. Call it at the top of the module that owns the key.
 */
export function refreshOn(queryKey: QueryKey, ...types: ServerEvent['type'][]) {
  refreshed.set(queryKey, [...(refreshed.get(queryKey) ?? []), ...types]);
}

function createRefresher() {
  const due = new Set<QueryKey>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    for (const queryKey of due) void queryClient.invalidateQueries({ queryKey });
    due.clear();
    timer = undefined;
  }

  return {
    /** `ready` stands for whatever was missed. */
    after(type: ServerEvent['type']) {
      for (const [queryKey, types] of refreshed)
        if (type === 'ready' || types.includes(type)) due.add(queryKey);
      timer ??= setTimeout(flush, GATHER_MS);
    },
    stop: () => clearTimeout(timer),
  };
}

/** Holds a socket open for this session until the returned function is called. */
export function connectSocket(token: string): () => void {
  const refresher = createRefresher();
  let socket: WebSocket | undefined;
  let ready = false;
  let failures = 0;
  /** The handshake's time limit, or the wait before the next try. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hangUp() {
    clearTimeout(timer);
    ready = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function dialLater() {
    hangUp();
    timer = setTimeout(dial, backoffMs(++failures));
  }

  function receive(text: string) {
    // An event that this release does not know is skipped.
    const event = parseJson(serverEvent, text);
    if (!event) return;
    if (event.type === 'ready') {
      clearTimeout(timer);
      ready = true;
      failures = 0;
    }
    refresher.after(event.type);
    listeners.emit(event);
  }

  function dial() {
    hangUp();
    timer = setTimeout(dialLater, HANDSHAKE_MS);
    socket = new WebSocket(SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => receive(String(data));
    socket.onclose = ({ code }) => {
      if (code !== SOCKET_SIGNED_OUT) return dialLater();
      hangUp();
      expireSession(token);
    };
  }

  const poll = setInterval(() => {
    if (!ready && focusManager.isFocused()) refresher.after('ready');
  }, POLL_MS);
  // A socket that slept or changed network may be dead without having closed.
  const stopWaking = onWake(dial);
  dial();

  return () => {
    stopWaking();
    clearInterval(poll);
    refresher.stop();
    hangUp();
  };
}
