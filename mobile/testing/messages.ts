import { listMessages, markInboxRead, markMessageRead } from '@mba/domain/api/messages';
import { act } from '@testing-library/react-native';
import { fakeApi } from './fake-api';
import { fakeSocket } from './fake-socket';

/** An inbox on the fake server, which keeps its read flags. Give each message as its changes from an offer. */
export function fakeInbox(...starting) {
  const items = [];
  const add = (changes) => {
    const id = String(items.length + 1);
    const sentAt = new Date().toISOString();
    items.unshift({
      id,
      type: 'OFFER',
      title: `Title ${id}`,
      body: 'A body.',
      targetRef: null,
      sentAt,
      read: false,
      ...changes,
    });
  };
  const mark = (isMeant) => {
    items.filter(isMeant).forEach((item) => (item.read = true));
    return { ok: true };
  };
  starting.forEach(add);
  fakeApi.on(listMessages, () => ({ items, unread: items.filter(({ read }) => !read).length }));
  fakeApi.on(markMessageRead, ({ params }) => mark(({ id }) => id === params.id));
  fakeApi.on(markInboxRead, ({ body }) => mark(({ id }) => Number(id) <= Number(body.throughId)));
  return {
    items,
    add,
    /** Adds messages, and says so on the socket. */
    deliver(...messages) {
      messages.forEach(add);
      act(() => fakeSocket.emit({ type: 'message.new' }));
    },
  };
}
