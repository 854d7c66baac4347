import { saveAnswers } from '@mba/domain/api/attempts';
import { hasSurelyExpired, phaseOf } from '@mba/domain/sitting';
import { hasUnsent, takeReply, unsentChanges } from '@mba/domain/sitting-sync';
import { backoffMs } from '@/src/lib/backoff';
import { type ApiError, call } from '@/src/services/api';
import { moveSitting, myAttempt, patchAttempt, removeSitting, storeSitting, usePlayer } from './player';
import { discardPaper, gatherImages } from './player-papers';
import { endsAttempt, endSitting, noteStall, submitSitting } from './player-submission';

/** Changes are gathered for a random time in this range, so that a hall of phones does not save in step. */
export const AUTOSAVE_MS = { least: 1_500, most: 4_000 };

/** One request at a time for each attempt. */
interface Line {
  timer?: ReturnType<typeof setTimeout>;
  busy: boolean;
  askedWhileBusy: boolean;
  failures: number;
}

const lines = new Map<string, Line>();

function lineOf(id: string): Line {
  const line = lines.get(id) ?? { busy: false, askedWhileBusy: false, failures: 0 };
  lines.set(id, line);
  return line;
}

/** The server holds everything and has confirmed that time is up. */
function finish(userId: string, id: string, continuedElsewhere: boolean) {
  // The first submission wins, so an idle device must not shut out the one in use, which may be offline.
  if (!continuedElsewhere || usePlayer.getState().watchedId === id) return submitSitting(id);
  void removeSitting(userId, id);
  void discardPaper(userId, id);
}

async function exchange(id: string, line: Line) {
  const attempt = myAttempt(id);
  if (!attempt || attempt.sitting.submitted) return;
  const sent = unsentChanges(attempt.sitting);
  const outcome = await call(saveAnswers, { params: { id }, body: sent }).catch((error: ApiError) => error);
  if (lines.get(id) !== line || myAttempt(id)?.sitting.submitted !== false) return;

  if (outcome instanceof Error) {
    if (endsAttempt(outcome, id)) return endSitting(id, outcome.message);
    noteStall(id);
    clearTimeout(line.timer);
    line.timer = setTimeout(() => saveNow(id), backoffMs(++line.failures));
    return;
  }
  line.failures = 0;
  patchAttempt(id, { stalled: false });
  const sitting = moveSitting(id, (now) => takeReply(now, outcome, sent));
  if (!sitting) return;
  if (hasSurelyExpired(sitting)) {
    return finish(attempt.userId, id, sitting.continuedElsewhere && !hasUnsent(sitting));
  }
  void storeSitting(id);
  void gatherImages(attempt.userId, id);
  if (hasUnsent(sitting) || phaseOf(sitting) === 'timeUp') saveSoon(id);
}

/** Sends what has changed, if anything. The reply brings the server's time and another device's answers. */
export function saveNow(id: string) {
  const line = lineOf(id);
  line.askedWhileBusy = line.busy;
  if (line.busy) return;
  clearTimeout(line.timer);
  line.timer = undefined;
  line.busy = true;
  void exchange(id, line).finally(() => {
    line.busy = false;
    if (line.askedWhileBusy && lines.get(id) === line) saveNow(id);
  });
}

export function saveSoon(id: string) {
  const line = lineOf(id);
  const { least, most } = AUTOSAVE_MS;
  line.timer ??= setTimeout(() => saveNow(id), least + Math.random() * (most - least));
}

export function stopAutosaves() {
  for (const { timer } of lines.values()) clearTimeout(timer);
  lines.clear();
}
