import { MESSAGE_LIMITS, type MessageDraft, type SentMessage, targetOf } from '@mba/domain/api/messages';
import { HOUR } from '@mba/domain/india-time';
import { and, eq, isNull } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { pageOf } from '../../core/paging';
import { spend } from '../../core/rate-limit';
import { found, Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import { topics } from '../../db/schema/bank';
import { messages } from '../../db/schema/messages';
import { readTest } from '../tests/test-rows';
import { messageView, newestWhere, olderThan, placeOf } from './message-rows';

const SENDS = {
  key: 'messages to everybody',
  most: MESSAGE_LIMITS.sendsPerHour,
  withinMs: HOUR,
  refusal: `At most ${MESSAGE_LIMITS.sendsPerHour} messages can be sent in an hour. Try again later.`,
};

async function assertOpenable(db: Db, targetRef: MessageDraft['targetRef']): Promise<void> {
  const { kind, id } = targetOf(targetRef);
  if (kind === 'test' && !(await readTest(db, id)).scheduled) {
    throw new Refusal('conflict', 'That test is a draft, which nobody can open. Schedule it first.');
  }
  if (kind === 'topic') {
    const [topic] = await db
      .select()
      .from(topics)
      .where(and(eq(topics.id, id), eq(topics.archived, false)));
    found(topic, 'topic');
  }
}

async function sentBefore(db: Db, { sendId = '', type, title, body, targetRef = null }: MessageDraft) {
  const [row] = await db.select().from(messages).where(eq(messages.sendId, sendId));
  if (row?.type !== type || row.title !== title || row.body !== body || row.targetRef !== targetRef) {
    throw new Refusal('conflict', 'That sendId belongs to another message. Use a new one.');
  }
  return row;
}

export async function sendToEverybody(core: Core, draft: MessageDraft): Promise<SentMessage> {
  const sentAt = core.now();
  const sent = await core.transaction(async (tx) => {
    const [row] = await tx
      .insert(messages)
      .values({ ...draft, sentAt })
      .onConflictDoNothing({ target: messages.sendId })
      .returning();
    if (row) {
      await assertOpenable(tx, draft.targetRef);
      await spend(tx, SENDS, sentAt);
    }
    return row;
  });
  if (sent) core.signals.send({ type: 'message.new' });
  return messageView(sent ?? (await sentBefore(core.db, draft)));
}

export async function sentToEverybody({ db }: Core, cursor?: string) {
  const { perPage } = MESSAGE_LIMITS;
  const rows = await newestWhere(db, perPage + 1, isNull(messages.userId), olderThan(cursor));
  const { items, next } = pageOf(rows, perPage, placeOf);
  return { items: items.map(messageView), next };
}
