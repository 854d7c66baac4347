import {
  type AttemptWithPaper,
  getAttemptPaper,
  listRunningAttempts,
  startAttempt,
} from '@mba/domain/api/attempts';
import { beginSitting, phaseOf } from '@mba/domain/sitting';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { toast } from '@/src/lib/toast';
import {
  addSitting,
  attemptsIn,
  deviceTime,
  loadSittings,
  myAttempt,
  mySittings,
  storeSitting,
  usePlayer,
} from '@/src/stores/player';
import { gatherImages, keepPaper, restorePaper } from '@/src/stores/player-papers';
import { RUNNING_ATTEMPTS, submissions } from '@/src/stores/player-submission';
import { useUser } from '@/src/stores/session';
import { call } from './api';
import { TRY_TWICE } from './query-client';
import { refreshOn } from './socket';

refreshOn(RUNNING_ATTEMPTS, 'attempt.scored');

async function takeIn(userId: string, attempt: AttemptWithPaper) {
  addSitting(userId, beginSitting(attempt, deviceTime()));
  const [kept] = await Promise.all([keepPaper(userId, attempt.id, attempt), storeSitting(attempt.id)]);
  if (!kept) toast.error('Your storage is full, so reopening this test will need a connection.');
  // The clock is already running, so the taker does not wait for the images.
  void gatherImages(userId, attempt.id);
}

export async function startTest(userId: string, testId: string): Promise<string> {
  await loadSittings();
  // Asking the server would start a retake if the attempt here had ended meanwhile.
  const local = mySittings().find(({ test }) => test.id === testId);
  if (local) return local.id;
  const attempt = await call(startAttempt, { params: { id: testId } });
  await takeIn(userId, attempt);
  return attempt.id;
}

/** Gets an attempt ready to play, from the phone if it can. Resolves to false if the attempt is over. */
export async function openAttempt(userId: string, id: string): Promise<boolean> {
  await loadSittings();
  if (submissions.isPending(id) || myAttempt(id)?.sitting.submitted) return false;
  if (myAttempt(id) && (await restorePaper(userId, id))) {
    void gatherImages(userId, id);
    return true;
  }
  const attempt = await call(getAttemptPaper, { params: { id } });
  if (attempt.state !== 'IN_PROGRESS') return false;
  await takeIn(userId, attempt);
  return true;
}

/** Starts or resumes a test, with no network if it is already on this phone. Resolves to the attempt's id. */
export function useStartTest() {
  const userId = useUser().id;
  return useMutation({ mutationFn: (testId: string) => startTest(userId, testId), ...TRY_TWICE });
}

/** This phone's unfinished attempt at a test. Once it is `SUBMITTED` it only waits to be sent. */
export function useLocalAttempt(
  testId: string,
): { id: string; state: 'IN_PROGRESS' | 'SUBMITTED' } | undefined {
  const userId = useUser().id;
  return usePlayer(
    useShallow((state) => {
      const sitting = attemptsIn(state, userId).find(({ sitting }) => sitting.test.id === testId)?.sitting;
      return (
        sitting && { id: sitting.id, state: phaseOf(sitting) === 'submitted' ? 'SUBMITTED' : 'IN_PROGRESS' }
      );
    }),
  );
}

/** What the server has running for this user, whichever device began it. */
export const useRunningAttempts = () =>
  useQuery({
    queryKey: RUNNING_ATTEMPTS,
    queryFn: async ({ signal }) => (await call(listRunningAttempts, {}, { signal })).items,
  });

export function useOpenAttempt(id: string) {
  const userId = useUser().id;
  return useQuery({
    queryKey: ['open-attempt', id],
    queryFn: () => openAttempt(userId, id),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });
}
