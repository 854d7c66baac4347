import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '@/src/lib/api-error';
import { backoffMs } from '@/src/lib/backoff';
import { toast } from '@/src/lib/toast';
import { onWake } from '@/src/services/connectivity';
import { queue, useQueue, type Job } from './outbox-queue';
import { currentUserId, onUserChange, useSession } from './session';

export const JOBS_PER_KIND = 5_000;

interface JobKind<Payload, Result> {
  kind: string;
  /** Checks a payload read back from the disk. Later releases must go on accepting it. */
  schema: z.ZodType<Payload>;
  /** May run more than once for a job, so the route must be harmless to repeat. */
  send: (payload: Payload) => Promise<Result>;
  /** The job counts as pending until this has finished. */
  onSent?: (result: Result, payload: Payload) => unknown;
  /** The server said no for good. The job is dropped, so tell the user here. */
  onRefused: (error: ApiError, payload: Payload) => unknown;
}

/** Each kind is sent in order in a lane of its own, so that no kind holds up another. */
interface Lane {
  sendNow: () => void;
  rest: () => void;
}

const lanes = new Map<string, Lane>();
let running = false;

const jobsOf = (jobs: Job[], kind: string, userId: string | undefined) =>
  jobs.filter((job) => job.kind === kind && job.userId === userId);

function createLane(nextJob: () => Job | undefined, deliver: (job: Job) => Promise<void>): Lane {
  let busy = false;
  let wokenWhileBusy = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain(userId: string) {
    await queue.load(userId);
    for (let job = nextJob(); job && running && job.userId === userId; job = nextJob()) {
      try {
        await deliver(job);
        queue.remove(job);
        failures = 0;
      } catch (error) {
        // A job that the server keeps failing on must not starve the rest.
        const jobAtFault = !(error instanceof ApiError) || (error.status ?? 0) >= 500;
        if (jobAtFault) queue.moveToBack(job);
        queue.saveUnsaved();
        if (running) retry = setTimeout(sendNow, backoffMs(++failures));
        return;
      }
    }
  }

  function sendNow() {
    const userId = currentUserId();
    wokenWhileBusy = busy;
    if (busy || !running || !userId) return;
    clearTimeout(retry);
    busy = true;
    void drain(userId).finally(() => {
      busy = false;
      if (wokenWhileBusy) sendNow();
    });
  }

  function rest() {
    clearTimeout(retry);
    failures = 0;
  }

  return { sendNow, rest };
}

/** Declares a kind of work that must reach the server. Call it at the top of a module that loads with the app. */
export function defineJob<Payload, Result>({
  kind,
  schema,
  send,
  onSent,
  onRefused,
}: JobKind<Payload, Result>) {
  const mine = () => jobsOf(useQueue.getState().jobs, kind, currentUserId());
  const readable = (job: Job) => schema.safeParse(job.payload).success;
  const payloadsOf = (jobs: Job[]) => jobs.filter(readable).map((job) => job.payload as Payload);
  const holds = (jobs: Job[], key?: string) => jobs.some((job) => key === undefined || job.key === key);

  async function deliver(job: Job) {
    const payload = schema.parse(job.payload);
    const outcome = await send(payload).then(
      (result) => () => onSent?.(result, payload),
      (error: unknown) => {
        if (error instanceof ApiError && error.isRefusal) return () => onRefused(error, payload);
        throw error;
      },
    );
    // Handlers write to the signed-in user's screens, so the job waits for its owner to return.
    if (job.userId !== currentUserId()) throw new ApiError(401);
    await outcome();
  }

  const lane = createLane(() => mine().find(readable), deliver);
  lanes.set(kind, lane);
  lane.sendNow();

  function useMine<Selected>(select: (jobs: Job[]) => Selected) {
    const userId = useSession((state) => state.session?.user.id);
    return useQueue(useShallow(({ jobs }) => select(jobsOf(jobs, kind, userId))));
  }

  return {
    /**
     * Queues a job, in place of any waiting one with the same `key`. Resolves to whether it is on the disk;
     * if not, it is still sent while the app stays open.
     */
    async enqueue(payload: Payload, key: string = randomUUID()): Promise<boolean> {
      const userId = currentUserId();
      if (!userId) return false;
      const waiting = mine();
      if (waiting.length >= JOBS_PER_KIND && !holds(waiting, key)) {
        toast.error(`This phone holds at most ${JOBS_PER_KIND} unsent changes. Go online to send them.`);
        return false;
      }
      const saved = queue.add({ userId, kind, key, payload });
      lane.sendNow();
      return saved;
    },
    /** Skips the rest of the backoff, as for a "Try now" button. */
    sendNow: lane.sendNow,
    isPending: (key?: string) => holds(mine(), key),
    payloads: () => payloadsOf(mine()),
    /** Whether the job with `key`, or any of this kind, is still waiting. */
    usePending: (key?: string) => useMine((jobs) => holds(jobs, key)),
    usePayloads: () => useMine(payloadsOf),
  };
}

/** Resolves once `isPending` and `payloads` know of the jobs from before the last restart. */
export async function outboxLoaded() {
  const userId = currentUserId();
  if (userId) await queue.load(userId);
}

/** How many jobs of any kind the signed-in user has waiting. */
export function useUnsentCount() {
  const userId = useSession((state) => state.session?.user.id);
  return useQueue(({ jobs }) => jobs.filter((job) => job.userId === userId).length);
}

/** Sends the signed-in user's jobs until the returned function is called. */
export function startOutbox(): () => void {
  const wake = () =>
    lanes.forEach((lane) => {
      lane.rest();
      lane.sendNow();
    });
  running = true;
  const stops = [onWake(wake), onUserChange(wake)];
  wake();
  return () => {
    running = false;
    stops.forEach((stop) => stop());
    lanes.forEach((lane) => lane.rest());
  };
}
