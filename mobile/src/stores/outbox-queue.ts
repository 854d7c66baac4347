import { z } from 'zod';
import { create } from 'zustand';
import { defineRecord } from './records';

const jobSchema = z.object({
  userId: z.string(),
  kind: z.string(),
  key: z.string(),
  /** Orders the jobs after a restart. */
  place: z.number(),
  payload: z.unknown(),
});
export type Job = z.infer<typeof jobSchema>;

// One record a job, so that a second browser tab cannot write over this one's work.
const savedJobs = defineRecord({ name: 'outbox', storage: 'precious', version: 1, schema: jobSchema });
const idOf = (job: Job) => `${job.kind}/${job.key}`;
const sameSlot = (one: Job, other: Job) => one.userId === other.userId && idOf(one) === idOf(other);

/** Every user's jobs, oldest first. Those of a signed-out user stay, as the disk may have had no room for them. */
export const useQueue = create<{ jobs: Job[] }>(() => ({ jobs: [] }));
const change = (next: (jobs: Job[]) => Job[]) => useQueue.setState(({ jobs }) => ({ jobs: next(jobs) }));

const loads = new Map<string, Promise<void>>();
const unsaved = new Set<Job>();

async function save(job: Job) {
  const saved = await savedJobs.write(job.userId, job, idOf(job));
  if (saved) unsaved.delete(job);
  else unsaved.add(job);
  return saved;
}

async function readSaved(userId: string) {
  const saved = (await savedJobs.list(userId)).sort((one, other) => one.place - other.place);
  change((jobs) => [...saved.filter((old) => !jobs.some((job) => sameSlot(job, old))), ...jobs]);
}

export const queue = {
  /** Reads a user's jobs from the disk, once. */
  load(userId: string): Promise<void> {
    const load = loads.get(userId) ?? readSaved(userId);
    loads.set(userId, load);
    return load;
  },
  add(fields: Omit<Job, 'place'>): Promise<boolean> {
    const place = useQueue.getState().jobs.reduce((next, job) => Math.max(next, job.place + 1), Date.now());
    const job = { ...fields, place };
    change((jobs) => [...jobs.filter((other) => !sameSlot(other, job)), job]);
    return save(job);
  },
  /** Does nothing if a newer job has taken this one's key. */
  remove(job: Job) {
    if (!useQueue.getState().jobs.includes(job)) return;
    change((jobs) => jobs.filter((other) => other !== job));
    void savedJobs.remove(job.userId, idOf(job));
  },
  moveToBack(job: Job) {
    change((jobs) => (jobs.includes(job) ? [...jobs.filter((other) => other !== job), job] : jobs));
  },
  /** Tries again to store the jobs that found the disk full. */
  saveUnsaved() {
    for (const job of unsaved) {
      if (useQueue.getState().jobs.includes(job)) void save(job);
      else unsaved.delete(job);
    }
  },
  /** Drops a user's jobs from memory, or everybody's. The disk is left as it is. */
  unload(userId?: string) {
    if (userId) loads.delete(userId);
    else loads.clear();
    change((jobs) => (userId ? jobs.filter((job) => job.userId !== userId) : []));
  },
};
