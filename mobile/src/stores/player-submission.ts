import { sheetInput, submitAttempt } from '@mba/domain/api/attempts';
import { deadlineOf, GRACE } from '@mba/domain/schedule';
import { wholeSheet } from '@mba/domain/sitting-sync';
import { z } from 'zod';
import { ApiError, call } from '@/src/services/api';
import { queryClient } from '@/src/services/query-client';
import { serverNow } from '@/src/services/server-clock';
import { defineJob } from './outbox';
import {
  loadSittings,
  moveSitting,
  myAttempt,
  patchAttempt,
  removeSitting,
  savedNotices,
  storeSitting,
} from './player';
import { discardPaper } from './player-papers';
import { currentUserId } from './session';

export const RUNNING_ATTEMPTS = ['running-attempts'];

/** Forgets an attempt that the server has closed. `notice` says why, unless this phone's submission did it. */
export async function endSitting(id: string, notice: string | null) {
  const userId = currentUserId();
  if (!userId) return;
  await loadSittings();
  const title = myAttempt(id)?.sitting.test.title ?? 'Your test';
  await removeSitting(userId, id, { userId, title, notice, seen: false });
  if (notice) await savedNotices.write(userId, notice, id);
  void discardPaper(userId, id);
  void queryClient.invalidateQueries({ queryKey: RUNNING_ATTEMPTS });
}

/** Only "gone" and "closed" say that an attempt is over. After any other refusal its answers can still count. */
export function endsAttempt(error: ApiError, id: string): boolean {
  const sitting = myAttempt(id)?.sitting;
  if (!error.isRefusal) return false;
  if (!sitting || error.status === 404 || error.status === 409) return true;
  return serverNow() > deadlineOf(sitting.startedAt, sitting.test.durationMin) + GRACE;
}

/** The phone is all that holds the work now, so a write that found no room is tried again. */
export function noteStall(id: string) {
  patchAttempt(id, { stalled: true });
  if (myAttempt(id)?.stored === false) void storeSitting(id);
}

export const submissions = defineJob({
  kind: 'submission',
  schema: z.object({ id: z.string(), sheet: sheetInput }),
  send: ({ id, sheet }) =>
    call(submitAttempt, { params: { id }, body: sheet }).catch((error: ApiError) => {
      if (endsAttempt(error, id)) throw error;
      noteStall(id);
      throw error.isRefusal ? new ApiError(null) : error;
    }),
  onSent: (_attempt, { id }) => endSitting(id, null),
  onRefused: ({ message }, { id }) => endSitting(id, message),
});

/** Locks the sitting for good and queues the whole sheet, so that the score rests on no earlier save. */
export function submitSitting(id: string) {
  const sitting = moveSitting(id, (open) => ({ ...open, submitted: true }));
  if (!sitting) return;
  void storeSitting(id);
  if (!submissions.isPending(id)) void submissions.enqueue({ id, sheet: wholeSheet(sitting) }, id);
}
