import { z } from 'zod';
import { defineRecord } from '@/src/stores/records';
import { currentUserId } from '@/src/stores/session';

const schema = z.object({
  token: z.string().optional(),
  /** The newest message that has had its turn to notify. Missing until the inbox first loads. */
  handledThrough: z.number().optional(),
  /** When the system reminds, or lately reminded, of a daily four. */
  dailyFourReminders: z.array(z.number()).optional(),
  askedPermission: z.boolean().optional(),
});
export type PushMemory = z.infer<typeof schema>;

// Precious, because a phone that forgot it would notify again.
const record = defineRecord({ name: 'push', storage: 'precious', version: 1, schema });

let last: Promise<unknown> = Promise.resolve();

/** Notification work runs one piece at a time, so that a sign-out's clearing comes after any scheduling. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = last.then(work);
  last = result.catch(() => undefined);
  return result;
}

/** Changes what this phone remembers of a user's notifications. Does nothing once they have signed out. */
export const updatePushMemory = (
  userId: string,
  change: (memory: PushMemory) => PushMemory | Promise<PushMemory>,
) =>
  inTurn(async () => {
    const memory = (await record.read(userId)) ?? {};
    if (userId !== currentUserId()) return undefined;
    const changed = { ...memory, ...(await change(memory)) };
    if (userId === currentUserId()) await record.write(userId, changed);
    return changed;
  });
