import { type DeviceTime, restartClock } from '@mba/domain/exam-clock';
import { passTime, type Sitting, storedSitting } from '@mba/domain/sitting';
import { takeCopy } from '@mba/domain/sitting-sync';
import { z } from 'zod';
import { create } from 'zustand';
import { defineRecord } from './records';
import { currentUserId, useSession } from './session';

export interface LocalAttempt {
  userId: string;
  sitting: Sitting;
  /** False while the phone has no room for the latest changes. */
  stored: boolean;
  /** The last request for it failed. */
  stalled: boolean;
}

/** An attempt that the server has scored since the app opened. */
export interface Ending {
  userId: string;
  title: string;
  /** Why it did not end with this phone's submission, in the server's words. */
  notice: string | null;
  seen: boolean;
}

interface PlayerState {
  /** Those of a signed-out user stay, as the disk may have had no room for them. */
  attempts: Record<string, LocalAttempt>;
  endings: Record<string, Ending>;
  loadedUsers: string[];
  /** The attempt whose player is on screen. */
  watchedId: string | null;
}

const EMPTY: PlayerState = { attempts: {}, endings: {}, loadedUsers: [], watchedId: null };
export const usePlayer = create<PlayerState>(() => EMPTY);

const savedSittings = defineRecord({
  name: 'sitting',
  storage: 'precious',
  version: 1,
  schema: storedSitting,
});
export const savedNotices = defineRecord({
  name: 'notice',
  storage: 'cache',
  version: 1,
  schema: z.string(),
});

const loads = new Map<string, Promise<void>>();

export const deviceTime = (): DeviceTime => ({ wall: Date.now(), monotonic: performance.now() });

export const attemptsIn = ({ attempts }: PlayerState, userId: string | undefined) =>
  Object.values(attempts).filter((attempt) => attempt.userId === userId);

/** Here and below, only the signed-in user's attempts exist. */
export const mySittings = () =>
  attemptsIn(usePlayer.getState(), currentUserId()).map(({ sitting }) => sitting);

export function myAttempt(id: string, { attempts } = usePlayer.getState()): LocalAttempt | undefined {
  return attempts[id]?.userId === currentUserId() ? attempts[id] : undefined;
}

export function useSittingsLoaded(): boolean {
  const userId = useSession((state) => state.session?.user.id);
  return usePlayer(({ loadedUsers }) => userId !== undefined && loadedUsers.includes(userId));
}

export function patchAttempt(id: string, patch: Partial<LocalAttempt>) {
  const attempt = myAttempt(id);
  if (attempt)
    usePlayer.setState(({ attempts }) => ({ attempts: { ...attempts, [id]: { ...attempt, ...patch } } }));
}

/** Brings a sitting up to the present, then makes a move, so that no move is judged by an old time. */
export function moveSitting(id: string, move: (sitting: Sitting) => Sitting = (same) => same) {
  const before = myAttempt(id)?.sitting;
  if (!before) return undefined;
  const sitting = move(passTime(before, deviceTime(), usePlayer.getState().watchedId === id));
  patchAttempt(id, { sitting });
  return sitting;
}

/** Does nothing if the attempt is already here. */
export function addSitting(userId: string, sitting: Sitting) {
  const attempt = { userId, sitting: passTime(sitting, deviceTime(), false), stored: true, stalled: false };
  usePlayer.setState(({ attempts }) => ({ attempts: { [sitting.id]: attempt, ...attempts } }));
}

/** Writes the sheet, keeping whatever another browser tab has put there. */
export async function storeSitting(id: string) {
  const userId = myAttempt(id)?.userId;
  if (!userId) return;
  const copy = await savedSittings.read(userId, id);
  // The session may have ended meanwhile, and the change must be written all the same.
  const own = usePlayer.getState().attempts[id]?.sitting;
  if (!own) return;
  const sitting = copy ? takeCopy(own, copy) : own;
  if (sitting !== own) patchAttempt(id, { sitting });
  const stored = await savedSittings.write(userId, sitting, id);
  if (stored !== myAttempt(id)?.stored) patchAttempt(id, { stored });
}

export function removeSitting(userId: string, id: string, ending?: Ending) {
  usePlayer.setState(({ attempts: { [id]: _removed, ...attempts }, endings }) => ({
    attempts,
    endings: ending ? { ...endings, [id]: ending } : endings,
  }));
  return savedSittings.remove(userId, id);
}

export function markEndingSeen(id: string) {
  const ending = usePlayer.getState().endings[id];
  if (ending)
    usePlayer.setState(({ endings }) => ({ endings: { ...endings, [id]: { ...ending, seen: true } } }));
}

async function readSaved(userId: string) {
  for (const sitting of await savedSittings.list(userId)) {
    addSitting(userId, { ...sitting, clock: restartClock(sitting.clock, deviceTime()) });
  }
  usePlayer.setState(({ loadedUsers }) => ({ loadedUsers: [...loadedUsers, userId] }));
}

/** Reads the signed-in user's sittings from the disk, once. */
export async function loadSittings() {
  const userId = currentUserId();
  if (!userId) return;
  const load = loads.get(userId) ?? readSaved(userId);
  loads.set(userId, load);
  await load;
}

/** Empties the memory, as a restart does. */
export function unloadSittings() {
  loads.clear();
  usePlayer.setState(EMPTY);
}
