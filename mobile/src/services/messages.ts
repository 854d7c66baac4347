import {
  inboxPage,
  listMessages,
  markInboxRead,
  markMessageRead,
  messageId,
  targetOf,
  type InboxPage,
  type Message,
} from '@mba/domain/api/messages';
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { defineJob } from '@/src/stores/outbox';
import { call } from './api';
import { persisted, queryClient } from './query-client';
import { refreshOn } from './socket';

const INBOX = ['inbox'];
refreshOn(INBOX, 'message.new');

/** The list, the badge and notifications all read this one query. */
export const inboxQuery = infiniteQueryOptions({
  queryKey: INBOX,
  queryFn: ({ pageParam, signal }) =>
    call(listMessages, { query: { cursor: pageParam ?? undefined } }, { signal }),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.next,
  ...persisted(z.object({ pages: z.array(inboxPage), pageParams: z.array(z.string().nullable()) })),
});

export const useInbox = () => useInfiniteQuery(inboxQuery);

export const newestId = (messages: Message[]) => Math.max(0, ...messages.map(({ id }) => Number(id)));

/** The screen that a message opens, if it names one that this release knows. */
export function linkOf({ targetRef }: Message): string | undefined {
  const { kind, id } = targetOf(targetRef);
  const links: Record<string, string> = {
    test: `tests/${id}`,
    topic: `topics/${id}`,
    result: `attempts/${id}/result`,
    'daily-four': 'daily-four',
    store: 'store',
  };
  return links[kind];
}

const refreshInbox = () => queryClient.invalidateQueries({ queryKey: INBOX });

const readMarks = defineJob({
  kind: 'message-read',
  schema: z.object({ id: messageId, andOlder: z.boolean() }),
  send: ({ id, andOlder }) =>
    andOlder ? call(markInboxRead, { body: { throughId: id } }) : call(markMessageRead, { params: { id } }),
  onSent: () => void refreshInbox(),
  onRefused: () => void refreshInbox(),
});

function changePages(change: (page: InboxPage) => InboxPage) {
  queryClient.setQueryData(
    inboxQuery.queryKey,
    (inbox) => inbox && { ...inbox, pages: inbox.pages.map(change) },
  );
}

export function markRead(id: string) {
  changePages((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === id ? { ...item, read: true } : item)),
    unread: Math.max(0, page.unread - page.items.filter((item) => item.id === id && !item.read).length),
  }));
  void readMarks.enqueue({ id, andOlder: false }, id);
}

export function markAllRead(shown: Message[]) {
  changePages((page) => ({ ...page, items: page.items.map((item) => ({ ...item, read: true })), unread: 0 }));
  void readMarks.enqueue({ id: String(newestId(shown)), andOlder: true }, 'all');
}
