import { savePushToken, targetOf, type Message } from '@mba/domain/api/messages';
import { DAY, indianDate } from '@mba/domain/india-time';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { navigationRef } from '@/src/lib/navigation';
import type { Notice } from '@/src/platform/push-device';
import { defineJob } from '@/src/stores/outbox';
import { useSession } from '@/src/stores/session';
import { call } from './api';
import { inboxQuery, linkOf, newestId } from './messages';
import { updatePushMemory, type PushMemory } from './push-memory';
import { queryClient } from './query-client';
import { serverNow } from './server-clock';

export interface PushService {
  /** This device's token, for `PUT /me/push-token`. */
  register(): Promise<string>;
  /** Calls `handler` once for each notification to show, until the returned function is called. */
  onReceive(handler: (notice: Notice) => void): () => void;
}

/** After time away the rest wait in the inbox. */
const MOST_AT_ONCE = 3;

export const isTestOnScreen = () =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'TestPlayer';

const noticeOf = (message: Message): Notice => ({
  id: `message:${message.id}`,
  title: message.title,
  body: message.body,
  link: linkOf(message) ?? 'messages',
});

/** The arrivals worth a notification, oldest first, and what to remember of them. */
function sortArrivals(inbox: Message[], { handledThrough, dailyFourReminders = [] }: PushMemory) {
  const now = serverNow();
  const choices = useSession.getState().session?.user.notifications;
  // What the inbox holds on its first load is not news to this phone.
  const arrivals = inbox.filter(({ id }) => Number(id) > (handledThrough ?? Infinity)).reverse();
  const reminders = new Set(dailyFourReminders);
  // A reminder that has gone off stands for its day's first notice.
  const wasReminded = ({ targetRef }: Message) => {
    const { kind, id } = targetOf(targetRef);
    return (
      kind === 'daily-four' &&
      [...reminders].some((at) => at <= now && indianDate(at) === id && reminders.delete(at))
    );
  };
  const news = arrivals
    .filter((message) => !wasReminded(message))
    .filter(({ read, type, sentAt }) => !read && choices?.[type] && now - Date.parse(sentAt) < DAY);
  return {
    news: news.slice(-MOST_AT_ONCE),
    memory: {
      handledThrough: Math.max(handledThrough ?? 0, newestId(inbox)),
      dailyFourReminders: [...reminders],
    },
  };
}

/** Needs no vendor: it watches the inbox, which the socket or its 15-second poll keeps current. */
export const localPush = (userId: string): PushService => ({
  async register() {
    const fresh = `local:${randomUUID()}`;
    return (await updatePushMemory(userId, ({ token = fresh }) => ({ token })))?.token ?? fresh;
  },

  onReceive(handler) {
    const observer = new InfiniteQueryObserver(queryClient, inboxQuery);
    let checked: Message[] | undefined;
    function check() {
      const inbox = observer.getCurrentResult().data?.pages[0]?.items;
      // Arrivals wait until the user has left the test.
      if (!inbox || inbox === checked || isTestOnScreen()) return;
      checked = inbox;
      void updatePushMemory(userId, (before) => {
        const { news, memory } = sortArrivals(inbox, before);
        news.map(noticeOf).forEach((notice) => handler(notice));
        return memory;
      });
    }
    const stops = [observer.subscribe(check), navigationRef.addListener('state', check)];
    check();
    return () => stops.forEach((stop) => stop());
  },
});

const tokenUpload = defineJob({
  kind: 'push-token',
  schema: savePushToken.body,
  send: (body) => call(savePushToken, { body }),
  // Local notifications do not depend on it, so there is nothing for the user to do.
  onRefused: () => undefined,
});

export const sendPushToken = (token: string) => tokenUpload.enqueue({ token }, 'token');
