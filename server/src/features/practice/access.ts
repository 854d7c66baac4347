import { PRACTICE_LIMITS } from '@mba/domain/api/practice';
import { groupDigits } from '@mba/domain/characters';
import { Refusal } from '../../core/refusal';
import { hasPass, type Viewer } from '../../core/sessions';
import type { Db } from '../../db/database';
import { freeQuestionIds } from '../daily-four/draw';

export const needsPass = () =>
  new Refusal('forbidden', 'This is a premium question. Get a pass in the Store to open it.');

export const withdrawn = () => new Refusal('missing', 'This question has been withdrawn.');

/** Tells which practice questions are closed to this viewer at that time. */
export async function locksAt(db: Db, viewer: Viewer, time: number) {
  if (hasPass(viewer, time)) return () => false;
  const free = new Set(await freeQuestionIds(db, time));
  return ({ id, premium }: { id: string; premium: boolean }) => premium && !free.has(id);
}

export function checkRoomForAnswer(earlier: unknown[]): void {
  const most = PRACTICE_LIMITS.answersPerQuestion;
  if (earlier.length < most) return;
  throw new Refusal('conflict', `One question can be answered at most ${groupDigits(most)} times.`);
}
