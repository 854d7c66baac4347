import { z } from 'zod';
import { LIMITS } from '../limits';
import { MESSAGE_TYPES, type MessageType } from './account';
import { done, id, isoTime, listOf, paged, requiredText } from './common';
import { endpoint } from './endpoint';

export const MESSAGE_LIMITS = {
  title: LIMITS.title,
  body: 1_000,
  sendsPerHour: 60,
  perPage: 30,
  /** The badge counts the unread among this many of the newest. */
  counted: 100,
  pushToken: 4_096,
} as const;

export const MESSAGE_TYPE_NAMES: Record<MessageType, string> = {
  NEW_SET: 'New set',
  EXAM_UPDATE: 'Exam update',
  OFFER: 'Offer',
};

/** Digits that rise with each message. */
export const messageId = z.string().regex(/^\d{1,15}$/, 'That is not a message id.');
const messageType = z.enum(MESSAGE_TYPES, `The type is one of ${MESSAGE_TYPES.join(', ')}.`);

export const sentMessage = z.object({
  id: z.string(),
  type: messageType,
  title: z.string(),
  body: z.string(),
  /** "test:<id>", "topic:<id>", "result:<attempt id>", "daily-four:<date>" or "store". */
  targetRef: z.string().nullable(),
  sentAt: isoTime,
});
export type SentMessage = z.infer<typeof sentMessage>;

export const message = sentMessage.extend({ read: z.boolean() });
export type Message = z.infer<typeof message>;

export function targetOf(targetRef: string | null | undefined) {
  const [kind = '', id = ''] = targetRef?.split(':') ?? [];
  return { kind, id };
}

export const inboxPage = listOf(message).extend({ unread: z.int() });
export type InboxPage = z.infer<typeof inboxPage>;

export const listMessages = endpoint({
  method: 'GET',
  path: '/messages',
  summary: "This user's inbox, the newest first, with its unread count",
  query: paged,
  reply: inboxPage,
});

export const markMessageRead = endpoint({
  method: 'POST',
  path: '/messages/:id/read',
  summary: 'Mark one message as read',
  params: z.object({ id: messageId }),
  reply: done,
});

export const markInboxRead = endpoint({
  method: 'POST',
  path: '/messages/read',
  summary: 'Mark every message as read, up to the newest that the user has seen',
  body: z.object({ throughId: messageId }),
  reply: done,
});

export const savePushToken = endpoint({
  method: 'PUT',
  path: '/me/push-token',
  summary: "Store the token of this user's latest device",
  body: z.object({ token: requiredText('The token', MESSAGE_LIMITS.pushToken) }),
  reply: done,
});

const A_TARGET = 'Link to "test:<id>", "topic:<id>" or "store".';
export const messageDraft = z.object({
  /** Chosen by the sender, so that a retry is not sent twice. */
  sendId: id.optional(),
  type: messageType,
  title: requiredText('The title', MESSAGE_LIMITS.title),
  body: requiredText('The message', MESSAGE_LIMITS.body),
  targetRef: z
    .string(A_TARGET)
    .regex(/^((test|topic):[\w-]{1,64}|store)$/, A_TARGET)
    .nullish(),
});
export type MessageDraft = z.infer<typeof messageDraft>;

export const sendMessage = endpoint({
  method: 'POST',
  path: '/admin/api/messages',
  summary: 'Send a message to everybody',
  body: messageDraft,
  reply: sentMessage,
});

export const listSentMessages = endpoint({
  method: 'GET',
  path: '/admin/api/messages',
  summary: 'The messages sent to everybody, the newest first',
  query: paged,
  reply: listOf(sentMessage),
});
