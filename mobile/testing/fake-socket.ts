import { SOCKET_SIGNED_OUT } from '@mba/domain/api/events';

const ABNORMAL_CLOSE = 1006;
let mode = 'up';

class FakeWebSocket {
  sent = [];
  closed = false;

  constructor(readonly url) {
    fakeSocket.opened.push(this);
    void Promise.resolve().then(() => (mode === 'down' ? this.close(ABNORMAL_CLOSE) : this.onopen?.()));
  }

  send(text) {
    this.sent.push(JSON.parse(text));
    if (mode === 'up') this.onmessage?.({ data: '{"type":"ready"}' });
  }

  close(code) {
    this.closed = true;
    this.onclose?.({ code });
  }
}

const openSockets = () => fakeSocket.opened.filter((socket) => !socket.closed);

/** Stands in for the server's end of the socket. */
export const fakeSocket = {
  opened: [],
  emit: (event) => openSockets().forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) })),
  /** Drops the connection and refuses new ones until `comeBack`. */
  goDown() {
    mode = 'down';
    openSockets().forEach((socket) => socket.close(ABNORMAL_CLOSE));
  },
  /** Accepts connections but never answers. */
  goSilent() {
    mode = 'silent';
  },
  comeBack() {
    mode = 'up';
  },
  signOut: () => openSockets().forEach((socket) => socket.close(SOCKET_SIGNED_OUT)),
  reset() {
    mode = 'up';
    fakeSocket.opened = [];
    globalThis.WebSocket = FakeWebSocket;
  },
};
